import type { IslandAnt } from '../../../../types/island';
import type { MapView } from '../../../../types/islandMap';
import type { SceneFrame } from '../../../../types/scene';
import { getDistance } from '../../../math';
import { getSegmentProgress } from '../../../simulation/island/antMovement';
import { getEnlargement } from '../zoomLevels';

const SWAY_MARGIN_M = 0.04;
const SPRITE_MARGIN_PT = 20;
/** Enlarged ants would merge into a blot, so beyond these enlargements a crowd is thinned in proportion. */
const MAX_UNTHINNED_ENLARGEMENT = { mound: 2.5, foodTrail: 5, otherTrail: 14 };
/** The most ants that are posed in one frame, whatever the device could draw. */
const MAX_ANT_COUNT = 320;
const RANK_COUNT = 64;
/** An odd multiplier spreads consecutive ids over the ranks. */
const RANK_MULTIPLIER = 37;

function getRank(ant: IslandAnt): number {
  return (ant.id * RANK_MULTIPLIER) % RANK_COUNT;
}

/** An ant is no further from an end of her segment than she is along the trail, however the trail bends. */
function canReachCircle(ant: IslandAnt, time: number, centerX: number, centerY: number, radiusM: number): boolean {
  const spanM = Math.abs(ant.toDistanceM - ant.fromDistanceM);
  const walkedM = spanM * getSegmentProgress(ant, time);
  return (
    getDistance(ant.fromX, ant.fromY, centerX, centerY) <= walkedM + radiusM &&
    getDistance(ant.toX, ant.toY, centerX, centerY) <= spanM - walkedM + radiusM
  );
}

/**
 * Returns the ants that may be in view, judged without their poses. Crowds are thinned by id, so that
 * the same ants stay on screen from frame to frame.
 */
export function listAntsInView(
  ants: IslandAnt[],
  view: MapView,
  { time, spriteBudget }: Pick<SceneFrame, 'time' | 'spriteBudget'>,
): IslandAnt[] {
  const marginM = SWAY_MARGIN_M + SPRITE_MARGIN_PT / view.scale;
  const minX = view.bounds.minX - marginM;
  const maxX = view.bounds.maxX + marginM;
  const minY = view.bounds.minY - marginM;
  const maxY = view.bounds.maxY + marginM;
  const centerX = (minX + maxX) / 2;
  const centerY = (minY + maxY) / 2;
  const radiusM = getDistance(minX, minY, centerX, centerY);
  const ranksPerEnlargement = RANK_COUNT / getEnlargement(view.scale);
  const moundRankLimit = MAX_UNTHINNED_ENLARGEMENT.mound * ranksPerEnlargement;
  const foodRankLimit = MAX_UNTHINNED_ENLARGEMENT.foodTrail * ranksPerEnlargement;
  const trailRankLimit = MAX_UNTHINNED_ENLARGEMENT.otherTrail * ranksPerEnlargement;
  const candidates: IslandAnt[] = [];

  for (let index = 0; index < ants.length; index++) {
    const ant = ants[index];
    const { trail } = ant;
    if (trail !== null) {
      const { bounds } = trail.path;
      if (bounds.maxY < minY || bounds.minY > maxY || bounds.maxX < minX || bounds.minX > maxX) continue;
      if (getRank(ant) >= (trail.kind === 'food' ? foodRankLimit : trailRankLimit)) continue;
      if (trail.path.lengthM > radiusM && !canReachCircle(ant, time, centerX, centerY, radiusM)) continue;
    } else {
      const { fromX, fromY, toX, toY } = ant;
      if ((fromY < minY && toY < minY) || (fromY > maxY && toY > maxY)) continue;
      if ((fromX < minX && toX < minX) || (fromX > maxX && toX > maxX)) continue;
      if (ant.activity === 'tendingMound' && getRank(ant) >= moundRankLimit) continue;
    }
    if (time >= ant.emergeTick) candidates.push(ant);
  }

  const maxCount = Math.min(spriteBudget, MAX_ANT_COUNT);
  if (candidates.length <= maxCount) return candidates;
  return candidates
    .sort((first, second) => getRank(first) - getRank(second) || first.id - second.id)
    .slice(0, maxCount);
}
