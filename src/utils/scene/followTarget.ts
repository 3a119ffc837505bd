import type { Colony } from '../../types/colony';
import type { IslandAnt } from '../../types/island';
import type { SimulationRunner } from '../../types/runner';
import type { SceneLocation } from '../../types/scene';
import {
  colonyViewStore,
  deselectAnt,
  followAnt,
  showCaption,
  showScene,
  stopFollowing,
  updateColonyView,
} from '../runner/colonyViewStore';
import { findFoodCarrier, locateAnt } from '../simulation/colony/antQueries';
import { findFoodItem } from '../simulation/farm/foodItems';
import { getSurfaceY } from '../simulation/farm/nest/surface';
import { findIslandAnt } from '../simulation/island/islandQueries';

const DEATH_CAPTION = 'Her life has come to an end. Her sisters carry on.';
const NEST_ENTRY_CAPTION = 'She has gone down into the nest, to work among her sisters.';
const FOOD_VIEW_WIDTH_MM = 130;

/** Returns the followed ant's location, or null when no ant is followed. */
type FollowTargetUpdater = () => SceneLocation | null;

/**
 * The returned function also updates the view: it shows followed food until an ant picks it up, changes the scene when
 * the followed ant has passed through the tube, and says why a watched ant is gone.
 */
export function createFollowTargetUpdater(runner: SimulationRunner): FollowTargetUpdater {
  const { colony } = runner;
  let shownFoodItemId: number | null = null;
  /** Retained because only the removed object tells a death from a return to a nest's counted workers. */
  let watchedIslandAnt: IslandAnt | null = null;

  function followFoodCarrier(foodItemId: number): void {
    const carrierId = findFoodCarrier(colony, foodItemId);
    const item = findFoodItem(colony.farm, foodItemId);
    if (carrierId !== null) {
      followAnt(carrierId);
    } else if (item === null || item.remainingUg === 0) {
      stopFollowing();
      showCaption('That food has already been carried home.');
    } else if (foodItemId !== shownFoodItemId) {
      const location = { scene: 'farm', x: item.x, y: getSurfaceY(colony.farm.nest, item.x) } as const;
      updateColonyView({ cameraRequest: { location, viewWidth: FOOD_VIEW_WIDTH_MM, pace: 'normal' } });
    }
  }

  function reportLostAnt(antId: number): void {
    const hasEnteredNest = watchedIslandAnt?.id === antId && watchedIslandAnt.isRetired;
    deselectAnt();
    showCaption(hasEnteredNest ? NEST_ENTRY_CAPTION : DEATH_CAPTION);
  }

  return () => {
    const { followedFoodItemId } = colonyViewStore.getState();
    if (followedFoodItemId !== null) followFoodCarrier(followedFoodItemId);
    shownFoodItemId = followedFoodItemId;

    const { followedAntId, selectedAntId, sceneId } = colonyViewStore.getState();
    const antId = followedAntId ?? selectedAntId;
    if (antId === null) return null;
    const location = locateAnt(colony, antId, runner.getTime());
    if (location === null) {
      reportLostAnt(antId);
      return null;
    }
    if (colony.island && watchedIslandAnt?.id !== antId && location.scene === 'island')
      watchedIslandAnt = findIslandAnt(colony.island, antId);
    if (followedAntId === null) return null;
    if (location.scene !== sceneId) updateColonyView({ sceneId: location.scene, nestId: null, camera: null });
    return location;
  };
}

/** The overview of an unsettled island shows no ant, so this says where to find them. */
export function announceUnsettledIsland({ island }: Colony): void {
  const { followedAntId, cameraRequest, cinematicMode } = colonyViewStore.getState();
  const isCameraDirected = followedAntId !== null || cameraRequest !== null || cinematicMode !== null;
  if (isCameraDirected || island?.nests.some((nest) => nest.kind === 'outdoor')) return;
  showCaption('No nests yet. Double-tap the lodge to watch the workers in the tube.');
}

/** Returns to the map when the nest whose inside is shown no longer exists. */
export function leaveLostNest({ island }: Colony): void {
  const { nestId } = colonyViewStore.getState();
  if (nestId === null || island?.nests.some((nest) => nest.id === nestId)) return;
  showScene('island');
  showCaption('That nest has been lost.');
}
