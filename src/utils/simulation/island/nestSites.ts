import type { Island } from '../../../types/island';
import type { SpeciesId } from '../../../types/species';
import type { IslandPoint } from '../../../types/terrain';
import { nextFloat } from '../random/randomStream';
import { FORAGING_RANGE_M } from './foodSources';
import { findBest, getPointDistance } from './geometry';
import { OUTDOOR_HABITS } from './outdoorHabits';
import { getObstacleClearanceM } from './routing';
import { getCellBiome, getCellIndex } from './terrain/terrainGrid';
import { getPathEnd } from './trailPath';
import { findTrail } from './trails';

/** No nest lies closer than this to another nest or to the farm. */
export const MIN_NEST_SPACING_M = 10;

/** Scouts prefer sites with this much room around them. */
const ROOMY_SPACING_M = 28;
/** A nest's whole foraging range is dry and open, so ants there walk straight without routing. */
const MIN_SITE_CLEARANCE_M = FORAGING_RANGE_M + 0.9;
const ROOM_WEIGHT = 0.8;
const CHANCE_WEIGHT = 0.15;

/** Lists the positions of the farm, the nests and the sites that expeditions have claimed. */
function listOccupiedSites(island: Island): IslandPoint[] {
  const claimedSites = island.expeditions.flatMap(({ trailId }) => {
    const trail = findTrail(island, trailId);
    return trail ? [getPathEnd(trail.path)] : [];
  });
  return [island.terrain.landmarks.tube[0], ...island.nests, ...claimedSites];
}

function getNearestDistanceM(points: readonly IslandPoint[], point: IslandPoint): number {
  let nearestM = Infinity;
  for (const other of points) nearestM = Math.min(nearestM, getPointDistance(other, point));
  return nearestM;
}

/** Returns the candidate that best suits the species among those that can hold a nest, or null if none can. */
export function chooseNestSite(
  island: Island,
  speciesId: SpeciesId,
  candidates: readonly IslandPoint[],
  minSpacingM: number,
): IslandPoint | null {
  const { terrain } = island;
  const occupiedSites = listOccupiedSites(island);
  const { biomeSuitability } = OUTDOOR_HABITS[speciesId];
  return findBest(candidates, (site) => {
    if (getObstacleClearanceM(terrain, site) < MIN_SITE_CLEARANCE_M) return -Infinity;
    const spacingM = getNearestDistanceM(occupiedSites, site);
    if (spacingM < minSpacingM) return -Infinity;
    return (
      biomeSuitability[getCellBiome(terrain, getCellIndex(terrain, site.x, site.y))] +
      ROOM_WEIGHT * Math.min(spacingM / ROOMY_SPACING_M, 1) +
      CHANCE_WEIGHT * nextFloat(island.random)
    );
  });
}
