import { act, screen } from '@testing-library/react-native';

import { NestPanel } from '../../../src/components/island/NestPanel';
import type { OutdoorNest } from '../../../src/types/island';
import { colonyViewStore, openNest } from '../../../src/utils/runner/colonyViewStore';
import { createIslandColony } from '../../utils/rendering/island/islandFixtures';
import { pressControl, renderWithColony } from '../appHarness';

async function renderNest(overrides: Partial<OutdoorNest> = {}): Promise<void> {
  const colony = createIslandColony();
  const counts = { countedWorkers: 1234, eggs: 10, larvae: 20, pupae: 30 };
  const nest = Object.assign(
    colony.island.nests[0],
    counts,
    { kind: 'outdoor', isSupplied: true, biome: 'heath', foundedTick: 107 },
    overrides,
  );
  await renderWithColony(<NestPanel />, colony);
  act(() => openNest(nest.id));
}

describe('NestPanel', () => {
  it.each(['1,294', '1,234 workers', '60 brood', 'Heath', 'Founded 2 Apr, Year 1'])('shows "%s"', async (text) => {
    await renderNest();
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('names a rival’s species', async () => {
    await renderNest({ kind: 'rival', speciesId: 'fire' });
    expect(screen.getByRole('heading')).toHaveTextContent('Rival nest · Fire ant');
  });

  it('warns of a nest that no trail supplies', async () => {
    await renderNest({ isSupplied: false });
    expect(screen.getByText('Cut off from the farm')).toBeOnTheScreen();
  });

  it('says when the nest no longer exists', async () => {
    await renderNest();
    act(() => openNest(9999));
    expect(screen.getByRole('heading')).toHaveTextContent('This nest is lost');
  });

  it('returns to the map', async () => {
    await renderNest();
    await pressControl('Back to the map');
    expect(colonyViewStore.getState().sceneId).toBe('island');
  });
});
