import type { SceneArea } from '../../types/camera';
import type { LodgePropId } from '../../types/lodge';
import type { Camera, Rectangle } from '../../types/scene';
import { convertWorldToScreen, getRectangleCenter } from '../rendering/camera/cameraMath';
import { getAreaLodgeLayout } from './sceneLimits';

const MIN_TARGET_SIZE_PT = 44;

export interface PropTarget {
  propId: LodgePropId;
  /** In the scene's screen points. */
  rect: Rectangle;
}

/** Returns the start and length of a target along one axis: at least 44 pt long, and inside 0 to sceneLength. */
function fitTargetAxis(center: number, length: number, sceneLength: number): [number, number] {
  const fittedLength = Math.max(MIN_TARGET_SIZE_PT, Math.min(length, 2 * center, 2 * (sceneLength - center)));
  return [Math.min(Math.max(center - fittedLength / 2, 0), sceneLength - fittedLength), fittedLength];
}

/** Returns the press target of each prop whose center is in view. */
export function listPropTargets(camera: Camera, area: SceneArea): PropTarget[] {
  return getAreaLodgeLayout(area).props.flatMap(({ id, rect }) => {
    const center = convertWorldToScreen(camera, area, getRectangleCenter(rect));
    if (center.x < 0 || center.x > area.widthPt || center.y < 0 || center.y > area.heightPt) return [];
    const [x, width] = fitTargetAxis(center.x, rect.width * camera.scale, area.widthPt);
    const [y, height] = fitTargetAxis(center.y, rect.height * camera.scale, area.heightPt);
    return [{ propId: id, rect: { x, y, width, height } }];
  });
}
