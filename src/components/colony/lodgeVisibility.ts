import type { ColonyViewState } from '../../types/colonyView';
import { FARM_WIDTH_MM } from '../../utils/simulation/farm/farmGeometry';

/** Returns true when the camera is far enough from the farm to show the lodge's props. */
export function isLodgeVisible({ sceneId, camera, sceneWidthPt }: ColonyViewState): boolean {
  return sceneId === 'farm' && (camera === null || sceneWidthPt / camera.scale > FARM_WIDTH_MM);
}
