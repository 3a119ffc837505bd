import type { FarmNest, PathPoint } from '../../../../types/farmNest';
import { FARM_HEIGHT_MM, FARM_WIDTH_MM, GROUND_Y } from '../farmGeometry';
import type { RoomPlan } from './passageShapes';
import { getSurfaceY } from './surface';

/** An obstacle further than this from a room or a path cannot touch it. */
export const OBSTACLE_MARGIN_MM = 16;

const GLASS_MARGIN_MM = 6;
const MIN_COVER_MM = 5;
/** Rooms stay this far below the ground line unless the species lives in its mound. */
const TOPSOIL_DEPTH_MM = 12;
const LOG_BARK_MM = 12;
const LOG_END_MM = 20;
/** The nest may widen by this much on each side per millimetre above its base. */
const NEST_FLARE_RATIO = 0.6;
const MIN_WALL_MM = 2.5;
/** The vertical gap between rooms grows by its own size over this depth. */
const GAP_DOUBLING_DEPTH_MM = 600;

/** Returns true when the circle at point comes within marginMm of the room's final outline. */
export function isNearRoom(point: PathPoint, room: RoomPlan, marginMm: number): boolean {
  const reachMm = point.radiusMm + marginMm;
  const rise = room.floorY - point.y;
  if (rise < -reachMm || rise > room.plannedHeightMm + reachMm) return false;
  const offsetX = (point.x - room.x) / (room.plannedWidthMm / 2 + reachMm);
  const offsetY = rise > 0 ? rise / (room.plannedHeightMm * 1.15 + reachMm) : 0;
  return offsetX * offsetX + offsetY * offsetY * offsetY * offsetY < 1;
}

function isRoomInBounds(nest: FarmNest, room: RoomPlan): boolean {
  const { architecture, log } = nest;
  const halfWidthMm = room.plannedWidthMm / 2;
  const top = room.floorY - room.plannedHeightMm;
  const right = log ? log.x + log.width - LOG_END_MM : FARM_WIDTH_MM - GLASS_MARGIN_MM;
  if (room.x - halfWidthMm < GLASS_MARGIN_MM || room.x + halfWidthMm > right) return false;
  const heightAboveBaseMm = architecture.maxFloorY - room.floorY;
  const maxOffsetMm = architecture.baseHalfWidthMm + heightAboveBaseMm * NEST_FLARE_RATIO;
  if (heightAboveBaseMm < 0 || Math.abs(room.x - FARM_WIDTH_MM / 2) > maxOffsetMm) return false;
  if (log) return top > log.y + LOG_BARK_MM && room.floorY < log.y + log.height - LOG_BARK_MM;
  if (!architecture.mound.isInhabited) return top > GROUND_Y + TOPSOIL_DEPTH_MM;
  const shoulderY = room.floorY - room.plannedHeightMm * 0.6;
  return (
    top > getSurfaceY(nest, room.x) + MIN_COVER_MM &&
    shoulderY > getSurfaceY(nest, room.x - halfWidthMm) + MIN_COVER_MM &&
    shoulderY > getSurfaceY(nest, room.x + halfWidthMm) + MIN_COVER_MM
  );
}

/** Returns true when room is buried and leaves a wall to every other room. */
export function hasSpaceForRoom(nest: FarmNest, room: RoomPlan): boolean {
  if (!isRoomInBounds(nest, room)) return false;
  const { roomGapMm } = nest.architecture;
  const verticalGapMm = roomGapMm * (1 + Math.max(0, room.floorY - GROUND_Y) / GAP_DOUBLING_DEPTH_MM);
  const { rooms } = nest;
  const { x, floorY, plannedWidthMm } = room;
  const clearTopY = floorY - room.plannedHeightMm - verticalGapMm;
  for (let index = 0; index < rooms.length; index++) {
    const other = rooms[index];
    const otherFloorY = other.floorY;
    if (otherFloorY <= clearTopY || floorY <= otherFloorY - other.plannedHeightMm - verticalGapMm) continue;
    if (Math.abs(other.x - x) < (other.plannedWidthMm + plannedWidthMm) / 2 + roomGapMm * 0.4) return false;
  }
  return true;
}

/** Returns those of points that lie within marginMm of the room's bounding box. */
export function listPointsAround(room: RoomPlan, points: readonly PathPoint[], marginMm: number): PathPoint[] {
  const top = room.floorY - room.plannedHeightMm - marginMm;
  const bottom = room.floorY + marginMm;
  const reachMm = room.plannedWidthMm / 2 + marginMm;
  const left = room.x - reachMm;
  const right = room.x + reachMm;
  const nearby: PathPoint[] = [];
  for (let index = 0, { length } = points; index < length; index++) {
    const point = points[index];
    const { y } = point;
    if (y > top && y < bottom && point.x > left && point.x < right) nearby.push(point);
  }
  return nearby;
}

/** Returns true when room leaves a wall to every one of obstacles. */
export function isRoomClearOf(room: RoomPlan, obstacles: readonly PathPoint[]): boolean {
  return !obstacles.some((point) => isNearRoom(point, room, MIN_WALL_MM));
}

function getPathBounds(path: readonly PathPoint[]): RoomPlan {
  const xs = path.map(({ x }) => x);
  const ys = path.map(({ y }) => y);
  const [left, right, floorY] = [Math.min(...xs), Math.max(...xs), Math.max(...ys)];
  return { x: (left + right) / 2, floorY, plannedWidthMm: right - left, plannedHeightMm: floorY - Math.min(...ys) };
}

/** Returns the rooms that come within OBSTACLE_MARGIN_MM of the vertical extent of bounds. */
function listRoomsAtDepth({ rooms }: FarmNest, bounds: RoomPlan): RoomPlan[] {
  const top = bounds.floorY - bounds.plannedHeightMm - OBSTACLE_MARGIN_MM;
  const bottom = bounds.floorY + OBSTACLE_MARGIN_MM;
  return rooms.filter((room) => room.floorY > top && room.floorY - room.plannedHeightMm < bottom);
}

function isPointInBounds(nest: FarmNest, point: PathPoint): boolean {
  const marginMm = point.radiusMm + GLASS_MARGIN_MM / 2;
  if (point.x < marginMm || point.x > FARM_WIDTH_MM - marginMm || point.y > FARM_HEIGHT_MM - marginMm) return false;
  return point.y > getSurfaceY(nest, point.x) + point.radiusMm + MIN_COVER_MM / 2;
}

/**
 * Returns true when path stays buried and breaks into no room other than joinedRooms. Outside those rooms and away
 * from origin, it must also leave a wall to every one of obstacles.
 */
export function isPathClear(
  nest: FarmNest,
  origin: PathPoint,
  path: readonly PathPoint[],
  joinedRooms: readonly RoomPlan[],
  obstacles: readonly PathPoint[],
): boolean {
  const bounds = getPathBounds(path);
  const nearby = listPointsAround(bounds, obstacles, OBSTACLE_MARGIN_MM);
  const otherRooms = listRoomsAtDepth(nest, bounds).filter((room) => !joinedRooms.includes(room));
  return path.every((point) => {
    if (!isPointInBounds(nest, point)) return false;
    if (joinedRooms.some((room) => isNearRoom(point, room, -point.radiusMm))) return true;
    if (otherRooms.some((room) => isNearRoom(point, room, MIN_WALL_MM / 2))) return false;
    const reachMm = point.radiusMm * 2 + MIN_WALL_MM;
    const isWithinReach = (other: PathPoint): boolean =>
      Math.abs(other.y - point.y) < reachMm && Math.abs(other.x - point.x) < reachMm;
    if (isWithinReach(origin)) return true;
    return !nearby.some(
      (other) => isWithinReach(other) && !joinedRooms.some((room) => isNearRoom(other, room, -other.radiusMm)),
    );
  });
}
