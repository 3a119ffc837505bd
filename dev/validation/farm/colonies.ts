import type { Colony } from '../../../src/types/colony';
import type { StatSample } from '../../../src/types/records';
import type { SpeciesId } from '../../../src/types/species';
import { advanceColony } from '../../../src/utils/simulation/colony/advanceColony';
import { createColonySnapshot, restoreColony } from '../../../src/utils/simulation/colony/colonySnapshot';
import { createColony } from '../../../src/utils/simulation/colony/createColony';
import { TICKS_PER_DAY } from '../../../src/utils/simulation/time/calendar';

const TIMEOUT_TICKS = 1500 * TICKS_PER_DAY;

export function releaseColony(speciesId: SpeciesId, seed = '1'): Colony {
  return createColony({
    id: 'test',
    name: 'Test',
    speciesId,
    soilId: 'loam',
    seed,
    createdAt: '2026-04-01T00:00:00.000Z',
  });
}

export function advanceDays(colony: Colony, dayCount: number): void {
  advanceColony(colony, dayCount * TICKS_PER_DAY);
}

/** Advances tick by tick until isDone holds, and returns the ticks that took. Throws after timeoutTicks. */
export function advanceUntil(colony: Colony, isDone: () => boolean, timeoutTicks = TIMEOUT_TICKS): number {
  const startTick = colony.tick;
  while (!isDone()) {
    if (colony.tick - startTick >= timeoutTicks)
      throw new Error(`The condition did not hold within ${timeoutTicks} ticks`);
    advanceColony(colony, 1);
  }
  return colony.tick - startTick;
}

/** Returns a colony on default settings at the end of the first day on which it has workerCount workers. */
export function growColony(speciesId: SpeciesId, workerCount: number, seed = '1'): Colony {
  const colony = releaseColony(speciesId, seed);
  advanceUntil(colony, () => colony.farm.workers.length >= workerCount && colony.tick % TICKS_PER_DAY === 0);
  return colony;
}

/** Copies the colony through JSON, as a save and a load do. The copy has no pending records. */
export function reloadColony(colony: Colony): Colony {
  return restoreColony(JSON.parse(JSON.stringify(createColonySnapshot(colony))), colony.terrain);
}

export function listFarmSamples(colony: Colony): StatSample[] {
  return colony.records.pendingSamples.filter((sample) => sample.scope === 'farm');
}
