import type { Farm } from '../../../../src/types/farm';
import type { SpeciesId } from '../../../../src/types/species';
import { createNestInterior } from '../../../../src/utils/simulation/farm/nestInterior';

/** Returns a dug and inhabited nest without simulating its history. */
export function createInhabitedFarm(workerCount: number, speciesId: SpeciesId = 'harvester'): Farm {
  return createNestInterior({ seed: '5', speciesId, workerCount, broodCount: workerCount / 2, foodG: 1 });
}
