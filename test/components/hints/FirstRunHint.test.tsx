import { act, screen } from '@testing-library/react-native';

import { FirstRunHint } from '../../../src/components/hints/FirstRunHint';
import { openPanel } from '../../../src/utils/runner/colonyViewStore';
import { settingsStore } from '../../../src/utils/settings/settingsStore';
import { renderWithColony } from '../appHarness';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  await renderWithColony(<FirstRunHint isResumedColony={false} />);
});

afterEach(() => jest.useRealTimers());

describe('FirstRunHint', () => {
  it('shows a hint and records it as shown', async () => {
    await act(async () => jest.advanceTimersByTime(8000));
    expect(screen.getByText(/Pinch to zoom/)).toBeOnTheScreen();
    expect(settingsStore.getState().shownHintIds).toEqual(['pinch']);
  });

  it('waits while a sheet is open', () => {
    openPanel('habitat');
    act(() => jest.advanceTimersByTime(8000));
    expect(settingsStore.getState().shownHintIds).toEqual([]);
  });
});
