import type { Ant, AntTask, Footing } from '../../../types/ant';
import type { Farm } from '../../../types/farm';
import type { Room, Route } from '../../../types/farmNest';
import { clamp } from '../../math';
import { nextIndex, nextInRange } from '../random/randomStream';
import { MAX_DELAY_TICKS, scheduleItem } from '../time/timingWheel';
import { measureMovement } from './antPose';
import { FARM_WIDTH_MM } from './farmGeometry';
import { OUTLINE_SEGMENT_COUNT, USABLE_GROWTH_STEP } from './nest/roomShape';
import { getShortestRoute } from './nest/routes';
import { getSurfaceY } from './nest/surface';

const TRAVEL_SPEED_MM_PER_TICK = 2;
/** Within one room she strolls. */
const ROOM_SPEED_MM_PER_TICK = 0.7;
const BOLD_SPEED_RATIO = 1.15;
/** Rests and unhurried jobs lengthen with the colony between these multiples, and are halfway at this size. */
const MIN_DURATION_RATIO = 0.3;
const MAX_DURATION_RATIO = 1.55;
const HALF_UNHURRIED_WORKER_COUNT = 720;
const SURFACE_MARGIN_MM = 8;
/** Positions in a room avoid this many outline segments at each end. */
const ROOM_END_SEGMENT_COUNT = 2;
const WALL_MARGIN_MM = 2;
const FLOOR_CHANCE = 0.2;
/** A power of two. */
const POSITION_STEP_COUNT = 1024;

/** Sets where the next task takes place. It must be followed by startTask. */
export function setDestination(ant: Ant, route: Route | null, x: number, y: number, footing: Footing): void {
  ant.route = route;
  ant.fromX = ant.toX;
  ant.fromY = ant.toY;
  ant.fromFooting = ant.toFooting;
  // Positions are multiples of 0.1 mm, so that a save holds them as integers.
  ant.toX = ((x * 10 + 0.5) | 0) / 10;
  ant.toY = ((y * 10 + 0.5) | 0) / 10;
  ant.toFooting = footing;
  if (route) ant.nodeId = route.endNodeId;
}

/** Schedules the walk to the destination, followed by workTicks of task. */
export function startTask(farm: Farm, ant: Ant, task: AntTask, workTicks: number, speedRatio = 1): void {
  measureMovement(ant);
  const { tick } = farm;
  const { pathLengthMm } = ant;
  const isStrolling = !ant.route && ant.toFooting !== 'surface' && ant.fromFooting !== 'surface';
  const individualRatio = (ant.nature === 'bold' ? BOLD_SPEED_RATIO : 1) * (0.88 + (ant.id % 7) * 0.04);
  const speed = (isStrolling ? ROOM_SPEED_MM_PER_TICK : TRAVEL_SPEED_MM_PER_TICK) * individualRatio * speedRatio;
  const walkTicks = pathLengthMm > 0 ? 1 + ((pathLengthMm / speed) | 0) : 0;
  const totalTicks = walkTicks + workTicks;
  const isTruncated = totalTicks > MAX_DELAY_TICKS;
  const endTick = tick + (isTruncated ? MAX_DELAY_TICKS : totalTicks < 1 ? 1 : totalTicks);
  ant.task = task;
  ant.startTick = tick;
  ant.endTick = endTick;
  ant.arriveTick = isTruncated ? endTick : tick + walkTicks;
  scheduleItem(farm.wheel, ant, endTick);
}

/** Returns the usable room in which the ant stands, if any. */
export function getCurrentRoom(farm: Farm, ant: Ant): Room | null {
  const { room } = farm.nest.nodes[ant.nodeId];
  return room && ant.toFooting !== 'surface' && room.growthStep >= USABLE_GROWTH_STEP ? room : null;
}

/** Returns the route to nodeId. An ant on the surface must be at the entrance. */
export function getRouteTo(farm: Farm, ant: Ant, nodeId: number): Route | null {
  if (ant.toFooting === 'surface') ant.nodeId = farm.nest.entranceNodeId;
  return ant.nodeId === nodeId ? null : getShortestRoute(farm.nest, ant.nodeId, nodeId);
}

/** Sets a random position on the room's floor or back wall as the destination. route must end in the room. */
export function setRoomDestination(farm: Farm, ant: Ant, route: Route | null, room: Room): void {
  const isQueen = ant.caste === 'queen';
  const endSegmentCount = isQueen ? OUTLINE_SEGMENT_COUNT * 0.4 : ROOM_END_SEGMENT_COUNT;
  // One draw supplies both coordinates.
  const draw = nextIndex(farm.random, POSITION_STEP_COUNT * POSITION_STEP_COUNT);
  const across = (draw & (POSITION_STEP_COUNT - 1)) / POSITION_STEP_COUNT;
  const height = draw / (POSITION_STEP_COUNT * POSITION_STEP_COUNT);
  const position = endSegmentCount + across * (OUTLINE_SEGMENT_COUNT - 2 * endSegmentCount);
  const index = (position + 0.5) | 0;
  const x = room.x + room.widthMm * (position / OUTLINE_SEGMENT_COUNT - 0.5);
  const floorY = room.floorYs[index];
  const wallSpanMm = floorY - room.ceilingYs[index] - 2 * WALL_MARGIN_MM;
  if (isQueen || height < FLOOR_CHANCE || wallSpanMm < 0) {
    setDestination(ant, route, x, floorY, 'floor');
  } else {
    const wallRatio = (height - FLOOR_CHANCE) / (1 - FLOOR_CHANCE);
    setDestination(ant, route, x, floorY - WALL_MARGIN_MM - wallSpanMm * wallRatio, 'wall');
  }
}

export function walkToRoom(farm: Farm, ant: Ant, task: AntTask, room: Room, workTicks: number): void {
  setRoomDestination(farm, ant, getRouteTo(farm, ant, room.nodeId), room);
  startTask(farm, ant, task, workTicks);
}

/** Sets the mouth of the nest as the destination. route must end at the entrance node. */
export function setMouthDestination(farm: Farm, ant: Ant, route: Route | null): void {
  const { nest } = farm;
  setDestination(ant, route, nest.mound.x, getSurfaceY(nest, nest.mound.x), 'surface');
}

/** The ant must be on the surface. */
export function walkOnSurface(farm: Farm, ant: Ant, task: AntTask, x: number, workTicks: number, speedRatio = 1): void {
  const clampedX = clamp(x, SURFACE_MARGIN_MM, FARM_WIDTH_MM - SURFACE_MARGIN_MM);
  setDestination(ant, null, clampedX, getSurfaceY(farm.nest, clampedX), 'surface');
  startTask(farm, ant, task, workTicks, speedRatio);
}

export function workInPlace(farm: Farm, ant: Ant, task: AntTask, workTicks: number): void {
  setDestination(ant, null, ant.toX, ant.toY, ant.toFooting);
  startTask(farm, ant, task, workTicks);
}

/** Returns a duration in [minTicks, maxTicks). */
export function drawDuration(farm: Farm, minTicks: number, maxTicks: number): number {
  return minTicks + nextIndex(farm.random, maxTicks - minTicks);
}

/** Draws from [minTicks, maxTicks) and scales by the colony's size: in a small one every worker is needed. */
export function drawUnhurriedDuration(farm: Farm, minTicks: number, maxTicks: number): number {
  const workerCount = farm.workers.length;
  const ratio =
    MIN_DURATION_RATIO +
    ((MAX_DURATION_RATIO - MIN_DURATION_RATIO) * workerCount) / (workerCount + HALF_UNHURRIED_WORKER_COUNT);
  return (nextInRange(farm.random, minTicks, maxTicks) * ratio) | 0;
}
