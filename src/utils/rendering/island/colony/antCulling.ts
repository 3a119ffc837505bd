import type { IslandAnt } from '../../../../types/island';
import type { MapView } from '../../../../types/islandMap';
import type { SceneFrame } from '../../../../types/scene';

const SWAY_MARGIN_M = 0.04;
const SPRITE_MARGIN_PT = 20;
/** Further out, the workers on a mound would merge into one blot. */
const MOUND_WORKER_MIN_SCALE = 90;
/** The most ants that are posed in one frame, whatever the device could draw. */
const MAX_ANT_COUNT = 320;
const RANK_COUNT = 64;
/** An odd multiplier spreads consecutive ids over the ranks. */
const RANK_MULTIPLIER = 37;

/**
 * Returns the ants that may be in view, judged without their poses. Beyond the budget it thins them by id, so that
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
  const areMoundWorkersHidden = view.scale < MOUND_WORKER_MIN_SCALE;
  const candidates: IslandAnt[] = [];

  for (let index = 0; index < ants.length; index++) {
    const ant = ants[index];
    const { trail } = ant;
    if (trail !== null) {
      const { bounds } = trail.path;
      if (bounds.maxY < minY || bounds.minY > maxY || bounds.maxX < minX || bounds.minX > maxX) continue;
    } else {
      const { fromX, fromY, toX, toY } = ant;
      if ((fromY < minY && toY < minY) || (fromY > maxY && toY > maxY)) continue;
      if ((fromX < minX && toX < minX) || (fromX > maxX && toX > maxX)) continue;
      if (areMoundWorkersHidden && ant.activity === 'tendingMound') continue;
    }
    if (time >= ant.emergeTick) candidates.push(ant);
  }

  const maxCount = Math.min(spriteBudget, MAX_ANT_COUNT);
  if (candidates.length <= maxCount) return candidates;
  const rankLimit = Math.floor((RANK_COUNT * maxCount) / candidates.length);
  return candidates.filter((ant) => (ant.id * RANK_MULTIPLIER) % RANK_COUNT < rankLimit);
}
