import type { Colony } from '../../types/colony';
import type { CinematicMode } from '../../types/colonyView';
import type { Unsubscribe } from '../../types/services';
import { colonyViewStore, updateColonyView } from '../runner/colonyViewStore';
import type { CameraDirector } from './cameraDirector';
import { startTour } from './tour';

/** Starts the mode's camera work. The returned function ends it and restores the view and the cameras. */
export function startCinematic(colony: Colony, mode: CinematicMode, director: CameraDirector): Unsubscribe {
  if (mode === 'hold') return () => undefined;

  const { sceneId, nestId, followedAntId } = colonyViewStore.getState();
  const cameras = director.saveCameras();
  const stopTour = startTour(colony, mode);
  return () => {
    stopTour();
    director.restoreCameras(cameras);
    updateColonyView({ sceneId, nestId, followedAntId, cameraRequest: null, camera: null });
  };
}
