import type { Colony } from '../../../types/colony';
import type { Island, OutdoorDeathCause, OutdoorNest } from '../../../types/island';
import { nextChance } from '../random/randomStream';
import { DAYS_PER_YEAR, TICKS_PER_DAY } from '../time/calendar';
import { killAnt } from './ants';
import { removeFoodSources } from './foodSources';
import { addIslandNote } from './islandNotes';
import { findNest, getNestBroodCount, killCountedWorkers } from './nests';
import { BIOME_NAMES } from './terrain/terrainGrid';
import { isLinkInUse } from './trails';

const MIN_ABANDONMENT_AGE_TICKS = 3 * DAYS_PER_YEAR * TICKS_PER_DAY;
/** About one chance in seven over a winter. */
const DAILY_ABANDONMENT_PROBABILITY = 0.002;

/** Removes nest with all of its workers and brood. Its trails stay until they fade. */
export function removeNest(island: Island, nest: OutdoorNest, cause: OutdoorDeathCause): void {
  for (const ant of island.ants.filter((candidate) => candidate.nest === nest)) killAnt(island, ant, cause);
  killCountedWorkers(island, nest, nest.countedWorkers, cause);
  if (nest.kind === 'outdoor') island.today.broodDeaths += getNestBroodCount(nest);
  removeFoodSources(island, nest, nest.foodSources);
  for (const trail of island.trails) {
    if (trail.fromNestId === nest.id || trail.toNestId === nest.id) trail.toNestId = null;
  }
  island.expeditions = island.expeditions.filter((expedition) => expedition.parentNestId !== nest.id);
  island.nests = island.nests.filter((other) => other !== nest);
  island.revisions.layout++;
}

/**
 * Once a day in winter: an old nest at the end of a trail may move in with its neighbour, which frees the colony to
 * settle elsewhere. No ant dies.
 */
export function tryAbandonNest(colony: Colony, island: Island, nest: OutdoorNest): void {
  const isOld = colony.tick - nest.foundedTick >= MIN_ABANDONMENT_AGE_TICKS;
  if (nest.kind !== 'outdoor' || !isOld || nest.individualCount > 0) return;
  if (!nextChance(island.random, DAILY_ABANDONMENT_PROBABILITY)) return;
  const links = island.trails.filter(
    (trail) => isLinkInUse(trail) && [trail.fromNestId, trail.toNestId].includes(nest.id),
  );
  const neighbor = links.length === 1 ? findNest(island, links[0].fromNestId) : null;
  if (!neighbor || neighbor === nest) return;
  for (const key of ['countedWorkers', 'eggs', 'larvae', 'pupae', 'foodG'] as const) {
    neighbor[key] += nest[key];
    nest[key] = 0;
  }
  removeNest(island, nest, 'deathsAge');
  const text = `An old nest in the ${BIOME_NAMES[nest.biome].toLowerCase()} was abandoned. Its ants moved in with their neighbours.`;
  addIslandNote(colony, 'island', text, nest);
}
