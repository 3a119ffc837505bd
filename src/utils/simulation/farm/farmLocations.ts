import type { Ant } from '../../../types/ant';
import type { Farm } from '../../../types/farm';
import type { Room } from '../../../types/farmNest';
import type { SceneLocation } from '../../../types/scene';
import { roundTo } from '../../math';
import { computeAntPose, createAntPose } from './antPose';
import { DAMP_PATCH } from './farmGeometry';

export const DAMP_PATCH_LOCATION: SceneLocation = { scene: 'farm', x: DAMP_PATCH.x, y: DAMP_PATCH.y };

const pose = createAntPose();

export function locateFarmAnt(farm: Farm, ant: Ant, time: number): SceneLocation {
  computeAntPose(farm.nest, ant, time, pose);
  return { scene: 'farm', x: pose.x, y: pose.y };
}

/** Returns where the ant's current task began, which unlike her pose is the same on every engine. */
export function locateTaskStart(ant: Ant): SceneLocation {
  return { scene: 'farm', x: ant.fromX, y: ant.fromY };
}

export function locateRoom(room: Room): SceneLocation {
  return { scene: 'farm', x: room.x, y: roundTo(room.floorY - room.heightMm / 2, 10) };
}
