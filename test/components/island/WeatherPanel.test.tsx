import { screen } from '@testing-library/react-native';

import { WeatherPanel } from '../../../src/components/island/WeatherPanel';
import { colonyViewStore } from '../../../src/utils/runner/colonyViewStore';
import { pressControl, renderWithColony } from '../appHarness';

describe('WeatherPanel', () => {
  it('warns that lightning kills the player’s own ants', async () => {
    await renderWithColony(<WeatherPanel />);
    expect(screen.getByText(/within 1\.5\sm, yours too/)).toBeOnTheScreen();
  });

  it('selects the downpour for the next tap', async () => {
    await renderWithColony(<WeatherPanel />);
    await pressControl('Downpour', 'radio');
    expect(colonyViewStore.getState().weatherTool).toBe('downpour');
  });
});
