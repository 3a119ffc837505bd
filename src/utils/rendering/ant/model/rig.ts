import type {
  AntAnatomy,
  AntPart,
  AntPartName,
  AntPose,
  Material,
  Outline,
  PartDetails,
  Vector3,
} from '../../../../types/antModel';
import type { Vector2 } from '../../../../types/geometry';

/** The inputs that every builder of parts shares. */
export interface Rig {
  anatomy: AntAnatomy;
  pose: AntPose;
  isSideView: boolean;
  /** The z of the thorax's axis. */
  height: number;
  /** The sides whose eyes, mandibles and spines can be seen: -1 is the left and 1 the right. */
  visibleSides: number[];
}

export interface PartOptions extends Material, PartDetails {
  outline: Outline;
  start: Vector3;
  end: Vector3;
  halfWidth: number;
  /** The distance by which the part extends beyond start and end, to close the joints. */
  overlap?: number;
  flip?: number;
}

export function createRig(anatomy: AntAnatomy, pose: AntPose): Rig {
  const isSideView = pose.view === 'side';
  const height = (isSideView ? 15 : 12) * anatomy.leg.scale + anatomy.thorax.halfWidth * 1.3;
  return { anatomy, pose, isSideView, height, visibleSides: isSideView ? [1] : [-1, 1] };
}

/** The side view looks slightly down on the feet, which separates the near ones from the far ones. */
export function projectPoint(rig: Rig, [x, y, z]: Vector3): Vector2 {
  return rig.isSideView ? [x, -z + y * 0.1 * Math.max(0, 1 - z / 14)] : [x, y];
}

export function createPart(rig: Rig, name: AntPartName, options: PartOptions): AntPart {
  const [startX, startY] = projectPoint(rig, options.start);
  const [endX, endY] = projectPoint(rig, options.end);
  const angle = Math.atan2(endY - startY, endX - startX);
  const overlap = options.overlap ?? 0;
  const { gloss, grain, silk, amberColor } = rig.anatomy.cuticle;
  return {
    name,
    angle,
    gloss,
    grain,
    silk,
    amberColor,
    flip: rig.isSideView ? -1 : 1,
    x: startX - Math.cos(angle) * overlap,
    y: startY - Math.sin(angle) * overlap,
    length: Math.hypot(endX - startX, endY - startY) + 2 * overlap,
    ...options,
  };
}
