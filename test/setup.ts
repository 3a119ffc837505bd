import { cleanupAsync } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { resetColonyView } from '../src/utils/runner/colonyViewStore';
import { discardOpenColony } from '../src/utils/runner/openColony';
import { DEFAULT_SETTINGS } from '../src/utils/settings/parseSettings';
import { updateSettings } from '../src/utils/settings/settingsStore';

setUpTests();
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

beforeEach(() => {
  resetColonyView();
  updateSettings(DEFAULT_SETTINGS);
});

afterEach(async () => {
  await cleanupAsync();
  discardOpenColony();
});
