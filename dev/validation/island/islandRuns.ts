import type { Colony } from '../../../src/types/colony';
import type { Island } from '../../../src/types/island';
import type { SpeciesId } from '../../../src/types/species';
import { applyCommand } from '../../../src/utils/simulation/colony/applyCommand';
import { isPortDecisionDue } from '../../../src/utils/simulation/colony/colonyStatus';
import { listFactionNests, PLAYER_FACTION_ID } from '../../../src/utils/simulation/island/nests';
import {
  DAYS_PER_YEAR,
  getCalendarDate,
  getDay,
  TICKS_PER_DAY,
  TICKS_PER_SECOND,
} from '../../../src/utils/simulation/time/calendar';
import { advanceDays, advanceUntil, type OpenColony, releaseColony, reloadColony } from '../../testColonies';

export interface OpeningRun {
  firstTubeAntSeconds: number;
  firstNestSeconds: number;
  twoYearNestCount: number;
  /** The colony on the first 1 July after those two years. */
  colony: OpenColony;
}

/** The port opens as soon as the farm is full, but not between November and February. */
const OPENING_MONTH_INDICES = { min: 2, max: 9 };
const FIRST_OF_JULY = 181;
const runs = new Map<string, OpeningRun>();

export function countPlayerNests(island: Island): number {
  return listFactionNests(island, PLAYER_FACTION_ID).length;
}

function runOpening(speciesId: SpeciesId, seed: string): OpeningRun {
  const colony = releaseColony(speciesId, seed) as OpenColony;
  const getDate = (): ReturnType<typeof getCalendarDate> => getCalendarDate(getDay(colony.tick));
  advanceUntil(colony, () => isPortDecisionDue(colony));
  advanceUntil(
    colony,
    () => getDate().monthIndex >= OPENING_MONTH_INDICES.min && getDate().monthIndex <= OPENING_MONTH_INDICES.max,
  );
  applyCommand(colony, { type: 'setPortState', portState: 'open' });
  const { island, tick: openingTick } = colony;

  const tubeTicks = advanceUntil(colony, () => island.ants.some((ant) => ant.trail?.kind === 'tube'));
  const nestTicks = tubeTicks + advanceUntil(colony, () => countPlayerNests(island) > 0);
  advanceUntil(colony, () => colony.tick - openingTick >= 2 * DAYS_PER_YEAR * TICKS_PER_DAY);
  const twoYearNestCount = countPlayerNests(island);
  advanceUntil(colony, () => getDate().dayOfYear === FIRST_OF_JULY);
  return {
    firstTubeAntSeconds: tubeTicks / TICKS_PER_SECOND,
    firstNestSeconds: nestTicks / TICKS_PER_SECOND,
    twoYearNestCount,
    colony: reloadColony(colony),
  };
}

export function getOpeningRun(speciesId: SpeciesId, seed: string): OpeningRun {
  const key = `${speciesId} ${seed}`;
  const run = runs.get(key) ?? runOpening(speciesId, seed);
  runs.set(key, run);
  return run;
}

/** Returns a new copy of a colony in the third summer of its open port. */
export function copySettledColony(speciesId: SpeciesId, seed: string): OpenColony {
  return reloadColony(getOpeningRun(speciesId, seed).colony);
}

/** Advances a year and drops its samples, which a run of decades would otherwise accumulate. */
export function advanceYear(colony: Colony): void {
  advanceDays(colony, DAYS_PER_YEAR);
  colony.records.pendingSamples.length = 0;
}
