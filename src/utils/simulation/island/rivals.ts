import type { Colony } from '../../../types/colony';
import type { Island, OutdoorNest } from '../../../types/island';
import type { NumberRange } from '../../../types/simulation';
import { nextChance, nextInRange } from '../random/randomStream';
import { getSpecies } from '../species/speciesCatalog';
import { getDay, getSeason } from '../time/calendar';
import { nextPointNear } from './geometry';
import { addIslandNote } from './islandNotes';
import { chooseNestSite } from './nestSites';
import { addNest, getDailyFoodNeedG, getTubeMouth, listFactionNests } from './nests';
import { findReachableCells } from './routing';
import { BIOME_NAMES, getCellIndex } from './terrain/terrainGrid';
import { measureTerritory } from './territory';

interface RivalStart {
  factionId: number;
  /** From the tube's mouth. One rival starts close enough for an early border. */
  distanceM: NumberRange;
}

const RIVAL_STARTS: readonly RivalStart[] = [
  { factionId: 1, distanceM: { min: 48, max: 66 } },
  { factionId: 2, distanceM: { min: 75, max: 125 } },
  { factionId: 3, distanceM: { min: 75, max: 125 } },
];
const CANDIDATE_COUNT = 12;
const MAX_INITIAL_ATTEMPT_COUNT = 20;
const LANDING_DISTANCE_M: NumberRange = { min: 50, max: 135 };
const SPACING_M = { initial: 42, later: 26 };
const WORKER_COUNT = { initial: { min: 450, max: 800 }, later: { min: 60, max: 90 } };
const INITIAL_STORE_DAYS = 45;
const DAILY_LANDING_PROBABILITY = 1 / 30;

function trySettleRival(
  colony: Colony,
  island: Island,
  start: RivalStart,
  stage: 'initial' | 'later',
  reachableCells: Uint8Array,
): OutdoorNest | null {
  const candidates = Array.from({ length: CANDIDATE_COUNT }, () =>
    nextPointNear(island.random, getTubeMouth(island), start.distanceM.min, start.distanceM.max),
  ).filter(({ x, y }) => reachableCells[getCellIndex(island.terrain, x, y)] === 1);
  const site = chooseNestSite(island, island.rivalSpeciesId, candidates, SPACING_M[stage]);
  if (!site) return null;
  const nest = addNest(colony, island, start.factionId, site);
  nest.countedWorkers = Math.round(nextInRange(island.random, WORKER_COUNT[stage].min, WORKER_COUNT[stage].max));
  nest.larvae = Math.round(nest.countedWorkers / 4);
  nest.foodG = getDailyFoodNeedG(nest) * INITIAL_STORE_DAYS;
  measureTerritory(island, nest);
  return nest;
}

/** Places the rival colonies that live on the island when the port opens. */
export function settleInitialRivals(colony: Colony, island: Island): void {
  const reachableCells = findReachableCells(island.terrain, getTubeMouth(island));
  for (const start of RIVAL_STARTS) {
    for (let attempt = 0; attempt < MAX_INITIAL_ATTEMPT_COUNT; attempt++) {
      if (trySettleRival(colony, island, start, 'initial', reachableCells)) break;
    }
  }
}

/** Once a day in summer: queens from the mainland may replace a rival colony that has died out. */
export function tryReplaceRivals(colony: Colony, island: Island): void {
  if (getSeason(getDay(colony.tick)) !== 'summer' || !nextChance(island.random, DAILY_LANDING_PROBABILITY)) return;
  const vacantStart = RIVAL_STARTS.find((start) => listFactionNests(island, start.factionId).length === 0);
  if (!vacantStart) return;
  const reachableCells = findReachableCells(island.terrain, getTubeMouth(island));
  const nest = trySettleRival(
    colony,
    island,
    { ...vacantStart, distanceM: LANDING_DISTANCE_M },
    'later',
    reachableCells,
  );
  if (!nest) return;
  const name = getSpecies(nest.speciesId).commonName.toLowerCase();
  addIslandNote(
    colony,
    'island',
    `A new ${name} colony has appeared in the ${BIOME_NAMES[nest.biome].toLowerCase()}.`,
    nest,
  );
}
