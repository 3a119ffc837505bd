import type { Ant, AntPose } from '../../../src/types/ant';
import type { Colony } from '../../../src/types/colony';
import type { FarmNest, Room } from '../../../src/types/farmNest';
import { getDistance } from '../../../src/utils/math';
import { advanceColony } from '../../../src/utils/simulation/colony/advanceColony';
import { computeAntPose, createAntPose } from '../../../src/utils/simulation/farm/antPose';
import { getRoomCeilingY, getRoomFloorY } from '../../../src/utils/simulation/farm/nest/roomShape';
import { getShortestRoute } from '../../../src/utils/simulation/farm/nest/routes';
import { getSurfaceY } from '../../../src/utils/simulation/farm/nest/surface';
import { TICKS_PER_SECOND } from '../../../src/utils/simulation/time/calendar';

/** Less than the width of the lip that is drawn around every cavity. */
const TOLERANCE_MM = 1;
const NOMINAL_SPEED_MM_PER_TICK = 2;

function isInRoom(room: Room, x: number, y: number): boolean {
  if (room.growthStep === 0 || Math.abs(x - room.x) > room.widthMm / 2) return false;
  return y <= getRoomFloorY(room, x) + TOLERANCE_MM && y >= getRoomCeilingY(room, x) - TOLERANCE_MM;
}

function isInTunnel(nest: FarmNest, x: number, y: number): boolean {
  // The queen's first bite is taken at the mouth, before any tunnel exists.
  const mouth = nest.nodes[0];
  if (getDistance(x, y, mouth.x, mouth.y) <= mouth.radiusMm) return true;
  return nest.tunnels.some(({ points, dugPointCount }) => {
    for (let index = 0; index < dugPointCount; index++) {
      if (getDistance(x, y, points[index].x, points[index].y) <= points[index].radiusMm + TOLERANCE_MM) return true;
    }
    return false;
  });
}

/** Returns true when (x, y) is on the surface, or below it and inside a cavity. */
function isSupported(nest: FarmNest, x: number, y: number): boolean {
  const depthMm = y - getSurfaceY(nest, x);
  if (depthMm <= TOLERANCE_MM) return depthMm >= -2 * TOLERANCE_MM;
  return nest.rooms.some((room) => isInRoom(room, x, y)) || isInTunnel(nest, x, y);
}

/**
 * Advances by tickCount ticks, posing every adult at a fractional time every intervalTicks. Describes each pose or
 * corpse that lies in the soil or in the air. The flying queen and ants that climb the glass to the port are exempt.
 */
export function listUnsupportedPoses(colony: Colony, tickCount: number, intervalTicks: number): string[] {
  const { farm } = colony;
  const pose = createAntPose();
  const faults: string[] = [];
  for (let elapsedTicks = 0; elapsedTicks < tickCount; elapsedTicks += intervalTicks) {
    advanceColony(colony, intervalTicks);
    farm.adultsById.forEach((ant) => {
      computeAntPose(farm.nest, ant, colony.tick + (ant.id % 10) / 10, pose);
      if (ant.task === 'land' || ant.task === 'climbToPort' || isSupported(farm.nest, pose.x, pose.y)) return;
      faults.push(`tick ${colony.tick}: ant ${ant.id} (${ant.task}) at ${pose.x.toFixed(1)}, ${pose.y.toFixed(1)}`);
    });
    for (const { id, x, y } of farm.corpses) {
      if (!isSupported(farm.nest, x, y)) faults.push(`tick ${colony.tick}: corpse ${id} at ${x}, ${y}`);
    }
  }
  return faults;
}

/** Returns the longest time, in seconds, for which a walking ant stays within her own length of one point. */
export function measureLongestStallSeconds(colony: Colony, tickCount: number): number {
  const { farm } = colony;
  const anchors = new Map<Ant, { pose: AntPose; tick: number }>();
  let longestTicks = 0;
  for (let elapsedTicks = 0; elapsedTicks < tickCount; elapsedTicks += TICKS_PER_SECOND) {
    advanceColony(colony, TICKS_PER_SECOND);
    for (const ant of farm.workers) {
      const pose = createAntPose();
      computeAntPose(farm.nest, ant, colony.tick, pose);
      const anchor = anchors.get(ant);
      const isStalled =
        anchor?.pose.isWalking &&
        pose.isWalking &&
        getDistance(pose.x, pose.y, anchor.pose.x, anchor.pose.y) <= ant.sizeMm;
      if (isStalled) longestTicks = Math.max(longestTicks, colony.tick - anchor.tick);
      else anchors.set(ant, { pose, tick: colony.tick });
    }
  }
  return longestTicks / TICKS_PER_SECOND;
}

/** Returns, for each load that is carried home, its travel time as a multiple of that along the shortest way. */
export function listHomingTimeRatios(colony: Colony, tickCount: number): number[] {
  const { farm } = colony;
  const departures = new Map<Ant, { x: number; tick: number }>();
  const ratios: number[] = [];
  for (let tick = 0; tick < tickCount; tick++) {
    advanceColony(colony, 1);
    for (const ant of farm.workers) {
      if (ant.startTick !== colony.tick) continue;
      if (ant.task === 'carryFoodHome') departures.set(ant, { x: ant.fromX, tick: colony.tick });
      const departure = ant.task === 'storeFood' ? departures.get(ant) : undefined;
      if (!departure) continue;
      const route = getShortestRoute(farm.nest, farm.nest.entranceNodeId, ant.nodeId);
      const roomMm = route ? getDistance(route.exit.x, route.exit.y, ant.toX, ant.toY) : 0;
      const directMm = Math.abs(departure.x - farm.nest.mound.x) + (route?.lengthMm ?? 0) + roomMm;
      ratios.push((ant.arriveTick - departure.tick) / (directMm / NOMINAL_SPEED_MM_PER_TICK));
    }
  }
  return ratios;
}
