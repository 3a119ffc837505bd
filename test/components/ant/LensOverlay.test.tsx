import { act, screen } from '@testing-library/react-native';

import { LensOverlay } from '../../../src/components/ant/LensOverlay';
import { colonyViewStore, updateColonyView } from '../../../src/utils/runner/colonyViewStore';
import { pressControl, renderWithColony } from '../appHarness';

const FRAME_COUNT = 60;

async function renderLensOnQueen() {
  const rendered = await renderWithColony(<LensOverlay />);
  await act(async () => updateColonyView({ lensAntId: rendered.colony.farm.queen!.id }));
  return rendered;
}

describe('LensOverlay', () => {
  it('names the species and the caste', async () => {
    await renderLensOnQueen();
    expect(screen.getByRole('heading', { name: 'Black garden ant queen' })).toBeOnTheScreen();
  });

  it('pauses the simulation', async () => {
    const { colony, services } = await renderLensOnQueen();
    act(() => services.clock.advanceFrames(FRAME_COUNT));
    expect(colony.tick).toBe(0);
  });

  it('resumes the simulation when closed', async () => {
    const { colony, services } = await renderLensOnQueen();
    await pressControl('Close lens');
    act(() => services.clock.advanceFrames(FRAME_COUNT));
    expect(colony.tick).toBeGreaterThan(0);
  });

  it('lifts her into the dish', async () => {
    await renderLensOnQueen();
    await pressControl('Lift into dish');
    expect(screen.getByText(/In the dish/)).toBeOnTheScreen();
  });

  it('names a part without a tap on the picture', async () => {
    await renderLensOnQueen();
    await pressControl('Next part');
    expect(screen.getByRole('heading', { name: 'Head' })).toBeOnTheScreen();
  });

  it('closes when the ant no longer exists', async () => {
    await renderWithColony(<LensOverlay />);
    act(() => updateColonyView({ lensAntId: 9999 }));
    expect(colonyViewStore.getState().lensAntId).toBeNull();
  });
});
