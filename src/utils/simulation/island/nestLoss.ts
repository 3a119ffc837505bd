import type { Island, OutdoorDeathCause, OutdoorNest } from '../../../types/island';
import { killAnt } from './ants';
import { removeFoodSources } from './foodSources';
import { getNestBroodCount, killCountedWorkers } from './nests';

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
