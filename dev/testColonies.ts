import type { Colony } from '../src/types/colony';
import type { Island } from '../src/types/island';
import type { StatSample } from '../src/types/records';
import type { SpeciesId } from '../src/types/species';
import { advanceColony } from '../src/utils/simulation/colony/advanceColony';
import { createColonySnapshot, restoreColony } from '../src/utils/simulation/colony/colonySnapshot';
import { createColony } from '../src/utils/simulation/colony/createColony';
import { TICKS_PER_DAY } from '../src/utils/simulation/time/calendar';

const TIMEOUT_TICKS = 1500 * TICKS_PER_DAY;

export type OpenColony = Colony & { island: Island };

export function createTestColony(overrides: Partial<Parameters<typeof createColony>[0]> = {}): Colony {
  return createColony({
    id: 'colony-1',
    name: 'Clover Hill',
    speciesId: 'black_garden',
    soilId: 'loam',
    seed: '1',
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  });
}

export function releaseColony(speciesId: SpeciesId, seed = '1'): Colony {
  return createTestColony({ speciesId, seed });
}

export function advanceDays(colony: Colony, dayCount: number): void {
  advanceColony(colony, dayCount * TICKS_PER_DAY);
}

/** Advances by stepTicks at a time until isDone holds, and returns the elapsed ticks. Throws after timeoutTicks. */
export function advanceUntil(
  colony: Colony,
  isDone: () => boolean,
  timeoutTicks = TIMEOUT_TICKS,
  stepTicks = 1,
): number {
  const startTick = colony.tick;
  while (!isDone()) {
    if (colony.tick - startTick >= timeoutTicks)
      throw new Error(`The condition did not hold within ${timeoutTicks} ticks`);
    advanceColony(colony, stepTicks);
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
export function reloadColony<Source extends Colony>(colony: Source): Source {
  return restoreColony(JSON.parse(JSON.stringify(createColonySnapshot(colony))), colony.terrain) as Source;
}

export function listFarmSamples(colony: Colony): StatSample[] {
  return colony.records.pendingSamples.filter((sample) => sample.scope === 'farm');
}
