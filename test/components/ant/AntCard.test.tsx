import { act, screen } from '@testing-library/react-native';

import { createTestColony } from '../../../dev/testColonies';
import { AntCard } from '../../../src/components/ant/AntCard';
import { colonyViewStore, selectAnt } from '../../../src/utils/runner/colonyViewStore';
import { pressControl, renderWithColony } from '../appHarness';

async function renderQueenCard(): Promise<number> {
  const { colony } = await renderWithColony(<AntCard />, createTestColony({ speciesId: 'harvester' }));
  const queenId = colony.farm.queen!.id;
  act(() => selectAnt(queenId));
  return queenId;
}

describe('AntCard', () => {
  it('shows the facts of the selected ant', async () => {
    await renderQueenCard();
    expect(screen.getByRole('heading', { name: 'The queen' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Size: 15.0 mm')).toBeOnTheScreen();
  });

  it('starts Ant cam', async () => {
    const queenId = await renderQueenCard();
    await pressControl('Follow');
    expect(colonyViewStore.getState().followedAntId).toBe(queenId);
  });

  it('stops Ant cam and keeps the selection', async () => {
    const queenId = await renderQueenCard();
    await pressControl('Follow');
    await pressControl('Stop following');
    expect(colonyViewStore.getState()).toMatchObject({ followedAntId: null, selectedAntId: queenId });
  });

  it('opens the Lens on her', async () => {
    const queenId = await renderQueenCard();
    await pressControl('Lens');
    expect(colonyViewStore.getState().lensAntId).toBe(queenId);
  });

  it('clears the selection when closed', async () => {
    await renderQueenCard();
    await pressControl('Close ant card');
    expect(colonyViewStore.getState().selectedAntId).toBeNull();
  });

  it('says so when the selected ant no longer exists', async () => {
    await renderQueenCard();
    act(() => selectAnt(9999));
    expect(screen.getByText(/She is gone/)).toBeOnTheScreen();
  });
});
