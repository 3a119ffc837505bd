import type { Colony } from '../../types/colony';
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

const LOST_ANT_CAPTIONS = {
  farm: 'Her life has come to an end. Her sisters carry on.',
  island: 'She has gone from the open ground. Her sisters carry on.',
};

function followFoodCarrier({ colony }: SimulationRunner, foodItemId: number): void {
  const carrierId = findFoodCarrier(colony, foodItemId);
  const isFoodLeft = colony.farm.foodItems.some((item) => item.id === foodItemId && item.remainingUg > 0);
  if (carrierId !== null) {
    followAnt(carrierId);
  } else if (!isFoodLeft) {
    stopFollowing();
    showCaption('That food has already been carried home.');
  }
}

/**
 * Returns the followed ant's location, or null when no ant is followed. Updates the view when followed food has been
 * picked up, when the ant has passed through the tube, and when she is gone.
 */
export function updateFollowTarget(runner: SimulationRunner): SceneLocation | null {
  const { followedFoodItemId } = colonyViewStore.getState();
  if (followedFoodItemId !== null) followFoodCarrier(runner, followedFoodItemId);

  const { followedAntId, selectedAntId, sceneId } = colonyViewStore.getState();
  if (selectedAntId !== null && locateAnt(runner.colony, selectedAntId, runner.getTime()) === null) {
    deselectAnt();
    showCaption(LOST_ANT_CAPTIONS[sceneId === 'farm' ? 'farm' : 'island']);
  }
  if (followedAntId === null) return null;

  const location = locateAnt(runner.colony, followedAntId, runner.getTime());
  if (location === null) {
    stopFollowing();
  } else if (location.scene !== sceneId) {
    updateColonyView({ sceneId: location.scene, nestId: null, camera: null });
  }
  return location;
}

/** Returns to the map when the nest whose inside is shown no longer exists. */
export function leaveLostNest({ island }: Colony): void {
  const { nestId } = colonyViewStore.getState();
  if (nestId === null || island?.nests.some((nest) => nest.id === nestId)) return;
  showScene('island');
  showCaption('That nest has been lost.');
}
