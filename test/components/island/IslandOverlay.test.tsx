import { act, screen } from '@testing-library/react-native';

import { IslandOverlay } from '../../../src/components/island/IslandOverlay';
import { updateColonyView } from '../../../src/utils/runner/colonyViewStore';
import { createIslandColony } from '../../utils/rendering/island/islandFixtures';
import { renderWithColony } from '../appHarness';

describe('IslandOverlay', () => {
  it('counts the player’s nests apart from the rivals’', async () => {
    const colony = createIslandColony();
    const [rival] = colony.island.nests;
    colony.island.nests = [rival, rival, { ...rival, kind: 'outdoor' }];
    await renderWithColony(<IslandOverlay />, colony);
    expect(screen.getAllByText(/^(1 nest|2 rivals)$/)).toHaveLength(2);
  });

  it('shows the temperature', async () => {
    await renderWithColony(<IslandOverlay />, createIslandColony());
    expect(screen.getByText(/^\d+ °C$/)).toBeOnTheScreen();
  });

  it('reports a fire', async () => {
    const colony = createIslandColony();
    colony.island.burningCells.push({ cellIndex: 0, igniteTick: 0, endTick: 100, vigor: 1 });
    await renderWithColony(<IslandOverlay />, colony);
    expect(screen.getByText('Fire')).toBeOnTheScreen();
  });

  it('labels the scale bar for the camera', async () => {
    await renderWithColony(<IslandOverlay />, createIslandColony());
    act(() => updateColonyView({ camera: { centerX: 0, centerY: 0, scale: 650 } }));
    expect(screen.getByLabelText('Map scale: 10 cm')).toBeOnTheScreen();
  });
});
