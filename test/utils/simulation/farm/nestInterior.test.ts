import type { Farm } from '../../../../src/types/farm';
import type { SpeciesId } from '../../../../src/types/species';
import { listChangedRectangles } from '../../../../src/utils/simulation/farm/nest/nestChanges';
import { advanceNestInterior, createNestInterior } from '../../../../src/utils/simulation/farm/nestInterior';
import { SPECIES_IDS } from '../../../../src/utils/simulation/species/speciesCatalog';

function createInterior(workerCount: number, speciesId: SpeciesId = 'wood'): Farm {
  return createNestInterior({ seed: '7', speciesId, workerCount, broodCount: Math.floor(workerCount / 4), foodG: 0.5 });
}

describe('createNestInterior', () => {
  it.each(SPECIES_IDS)('holds the given %s workers and brood, and no queen', (speciesId) => {
    const { workers, brood, queen } = createInterior(200, speciesId);

    expect([workers.length, brood.length, queen]).toEqual([200, 50, null]);
  });

  it('gives an empty nest two rooms', () => {
    expect(createInterior(0).nest.usableRooms.all).toHaveLength(2);
  });

  it('extends the same nest for a larger population', () => {
    const [small, large] = [100, 900].map((workerCount) =>
      createInterior(workerCount).nest.rooms.map(({ x, floorY }) => [x, floorY]),
    );

    expect(large.length).toBeGreaterThan(small.length);
    expect(large.slice(0, small.length)).toEqual(small);
  });

  it.each(SPECIES_IDS)('digs loops in a large %s nest', (speciesId) => {
    const { tunnels, nodes } = createInterior(1800, speciesId).nest;

    expect(tunnels.length).toBeGreaterThanOrEqual(nodes.length);
  });
});

describe('advanceNestInterior', () => {
  it('moves the ants', () => {
    const interior = createInterior(100);
    const initialXs = interior.workers.map(({ toX }) => toX);
    advanceNestInterior(interior, 600);

    expect(interior.workers.filter(({ toX }, index) => toX !== initialXs[index]).length).toBeGreaterThan(80);
  });

  it('changes neither the counts nor the nest', () => {
    const interior = createInterior(100);
    const { revision } = interior.nest;
    advanceNestInterior(interior, 3000);

    expect([interior.workers.length, interior.brood.length, listChangedRectangles(interior.nest, revision)]).toEqual([
      100,
      25,
      [],
    ]);
  });
});
