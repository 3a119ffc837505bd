import { fireEvent, screen } from '@testing-library/react-native';

import { settingsStore } from '../../../src/utils/settings/settingsStore';
import { createServicesWithColonies, pressControl, renderApp } from '../appHarness';

beforeEach(async () => {
  await renderApp(await createServicesWithColonies());
  await pressControl('Settings');
});

describe('SettingsScreen', () => {
  it('applies the Classic look at once', async () => {
    await pressControl('Classic', 'radio');
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#2B2118' });
  });

  it('sets the sky', async () => {
    await pressControl(/Time-lapse/, 'radio');
    expect(settingsStore.getState().sky).toBe('time_lapse');
  });

  it('sets the ambient volume', () => {
    fireEvent(screen.getByLabelText('Ambient volume'), 'change', 25);
    expect(settingsStore.getState().ambientVolume).toBe(0.25);
  });

  it('leads to the privacy statement', async () => {
    await pressControl(/About Queenright/);
    expect(screen.getByText('No ads, no accounts, no data collection.')).toBeOnTheScreen();
  });
});
