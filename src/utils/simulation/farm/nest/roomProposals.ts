import type { FarmNest, NestNode, PathPoint, Room, RoomPurpose } from '../../../../types/farmNest';
import { lerp, roundTo } from '../../../math';
import { nextChance, nextFloat, nextIndex, nextInRange, pickItem } from '../../random/randomStream';
import { GROUND_Y } from '../farmGeometry';
import { hasSpaceForRoom, isPathClear, isRoomClearOf, listPointsAround, OBSTACLE_MARGIN_MM } from './clearance';
import {
  clampToDoors,
  DOOR_OFFSET_RATIO,
  getWalkwayPoint,
  type RoomPlan,
  getForkIndex,
  traceRoomLink,
  traceTunnel,
  traceWalkway,
} from './passageShapes';
import { ROOM_GROWTH_STEP_COUNT } from './roomShape';

/** A new room, with the passage from an existing node to its centre. */
export interface RoomProposal {
  room: RoomPlan;
  start: NestNode;
  /** The first shaftPointCount points of path extend the shaft with index shaftIndex. */
  path: PathPoint[];
  shaftIndex: number;
  shaftPointCount: number;
}

/** What one planning round knows about the soil. */
export interface Survey {
  purpose: RoomPurpose;
  /** The line of each shaft, dug or not. */
  shaftLines: PathPoint[][];
  /** Every node, and the undug remainder of every shaft. */
  obstacles: PathPoint[];
}

const MIN_ROOM_SCALE = 0.62;
const MIN_GAP_FILLER_SCALE = 0.55;
const SCALE_GAIN_PER_ROOM = 0.07;
const SCALE_LOSS_PER_FAILURE = 0.024;
const MIN_QUEEN_ROOM_MM = { width: 44, height: 15 };
const FIRST_FOOD_ROOM_MM = { width: 30, height: 11 };
/** Up to this height a scaled-down room loses less height than width, so that ants still fit. */
const MAX_FLAT_ROOM_HEIGHT_MM = 20;
const MAX_MIDDEN_MM = { width: 50, height: 18 };
const FOUNDING_DEPTH_MM = 48;
/** A room may lie this many nodes beyond the dug end of its shaft. */
const MAX_SHAFT_EXTENSION = 9;
/** Each side shaft can be started once the nest has this many more rooms. */
const ROOMS_PER_SHAFT = 3;
const CHAIN_DIRECTIONS = ['left', 'right', 'below', 'below', 'above'] as const;
const MOUND_ROOM_CHANCE = 0.2;
/** Once the shafts are lined with rooms, at least this share of the attempts start from a room. */
const CROWDED_CHAIN_CHANCE = 0.5;
const GALLERY_SPACING_MM = 25;
const FIRST_GALLERY_DEPTH_MM = 30;

/** Early rooms are smaller than the species' range, and so are those fitted into the last gaps. */
function createRoomPlan(nest: FarmNest, purpose: RoomPurpose): RoomPlan {
  const { random, architecture, rooms } = nest;
  const scale =
    Math.min(1, MIN_ROOM_SCALE + SCALE_GAIN_PER_ROOM * rooms.length) *
    Math.max(MIN_GAP_FILLER_SCALE, 1 - SCALE_LOSS_PER_FAILURE * nest.failedPlanCount);
  const size = nextFloat(random) * (rooms.length === 0 ? 0.5 : 1);
  let width = lerp(architecture.roomWidthMm.min, architecture.roomWidthMm.max, size) * scale;
  let height = lerp(architecture.roomHeightMm.min, architecture.roomHeightMm.max, (size + nextFloat(random)) / 2);
  height = Math.max(height * scale, Math.min((height * (1 + scale)) / 2, MAX_FLAT_ROOM_HEIGHT_MM));
  if (purpose === 'queen')
    [width, height] = [Math.max(width, MIN_QUEEN_ROOM_MM.width), Math.max(height, MIN_QUEEN_ROOM_MM.height)];
  if (purpose === 'midden')
    [width, height] = [Math.min(width, MAX_MIDDEN_MM.width), Math.min(height, MAX_MIDDEN_MM.height)];
  if (rooms.length === 1) [width, height] = [FIRST_FOOD_ROOM_MM.width, FIRST_FOOD_ROOM_MM.height];
  return { x: 0, floorY: 0, plannedWidthMm: roundTo(width, 10), plannedHeightMm: roundTo(height, 10) };
}

/** In a log, floors follow the grain at regular levels. */
function positionRoom(nest: FarmNest, room: RoomPlan, x: number, floorY: number): void {
  room.x = roundTo(x, 10);
  room.floorY = roundTo(floorY, 10);
  if (!nest.log) return;
  const firstFloorY = nest.log.y + FIRST_GALLERY_DEPTH_MM;
  const level = Math.max(0, Math.round((floorY - firstFloorY) / GALLERY_SPACING_MM));
  room.floorY = roundTo(firstFloorY + level * GALLERY_SPACING_MM + nextInRange(nest.random, -1.2, 1.2), 10);
}

function proposeRoomBeside(
  nest: FarmNest,
  survey: Survey,
  line: PathPoint[],
  anchor: PathPoint,
): Pick<RoomProposal, 'room' | 'path'> | null {
  const { random, architecture } = nest;
  const room = createRoomPlan(nest, survey.purpose);
  const offset = nextInRange(random, architecture.roomOffset.min, architecture.roomOffset.max);
  const tunnelLengthMm = Math.max(0, (offset - DOOR_OFFSET_RATIO) * room.plannedWidthMm);
  const x = anchor.x + (nextChance(random, 0.5) ? 1 : -1) * offset * room.plannedWidthMm;
  positionRoom(nest, room, x, anchor.y + architecture.tunnelRadiusMm + tunnelLengthMm * nextInRange(random, 0, 0.6));
  if (!hasSpaceForRoom(nest, room)) return null;

  // Where the species builds its rooms around a shaft, that shaft is no obstacle.
  const isAroundShaft = architecture.roomOffset.min < 0.5;
  const marginMm = OBSTACLE_MARGIN_MM + tunnelLengthMm;
  const nearbyLine = listPointsAround(room, line, marginMm);
  const isOnLine = (point: PathPoint): boolean => nearbyLine.some(({ x, y }) => x === point.x && y === point.y);
  const nearby = listPointsAround(room, survey.obstacles, marginMm);
  const obstacles = nearby.filter((point) => !isOnLine(point));
  if (!isRoomClearOf(room, isAroundShaft ? obstacles : nearby)) return null;

  const door = getWalkwayPoint(nest, room, clampToDoors(room, anchor.x));
  const isAtDoor = Math.abs(door.x - anchor.x) + Math.abs(door.y - anchor.y) < 3;
  const path = [
    ...(isAtDoor ? [] : traceTunnel(nest, anchor, door, nextInRange(random, -0.12, 0.12))),
    ...traceWalkway(door, getWalkwayPoint(nest, room, room.x)),
  ];
  return path.length > 0 && isPathClear(nest, anchor, path, [room], obstacles) ? { room, path } : null;
}

function isNodeDug(node: NestNode): boolean {
  return node.id === 0 || node.tunnels.length > 0;
}

/** Returns a random position on a shaft that is dug as far as lastIndex. The queen keeps her own digging short. */
function chooseAnchorIndex(nest: FarmNest, line: readonly PathPoint[], lastIndex: number): number {
  const { random, rooms, failedPlanCount } = nest;
  const maxIndex = line.length - 1;
  if (rooms.length === 0) {
    const foundingIndex = line.filter((point) => point.y < GROUND_Y + FOUNDING_DEPTH_MM).length;
    return Math.min(maxIndex, foundingIndex + nextIndex(random, 2 + failedPlanCount));
  }
  const extension = rooms.length === 1 ? 1 + failedPlanCount : MAX_SHAFT_EXTENSION;
  return 1 + nextIndex(random, Math.min(maxIndex, lastIndex + extension));
}

function proposeShaftRoom(nest: FarmNest, survey: Survey): RoomProposal | null {
  const shaftCount = Math.min(nest.shafts.length, 1 + Math.floor(nest.rooms.length / ROOMS_PER_SHAFT));
  const shaftIndex = nextIndex(nest.random, shaftCount);
  const line = survey.shaftLines[shaftIndex];
  const { nodeIds } = nest.shafts[shaftIndex];
  const lastIndex = Math.max(0, nodeIds.length - 1);
  const anchorIndex = chooseAnchorIndex(nest, line, lastIndex);

  const startId =
    nodeIds.length > 0 ? nodeIds[Math.min(anchorIndex, lastIndex)] : nest.shafts[0].nodeIds[getForkIndex(shaftIndex)];
  const start = nest.nodes[startId];
  const proposal = isNodeDug(start) ? proposeRoomBeside(nest, survey, line, line[anchorIndex]) : null;
  if (!proposal) return null;
  const extension = line.slice(lastIndex + 1, anchorIndex + 1);
  return {
    room: proposal.room,
    start,
    path: [...extension, ...proposal.path],
    shaftIndex,
    shaftPointCount: extension.length,
  };
}

function proposeMoundRoom(nest: FarmNest, survey: Survey): RoomProposal | null {
  const line = nest.chimneyNodeIds.map((nodeId) => nest.nodes[nodeId]);
  const start = pickItem(nest.random, line);
  const proposal = proposeRoomBeside(nest, survey, [...line, ...survey.shaftLines[0].slice(0, 3)], start);
  return proposal && { ...proposal, start, shaftIndex: 0, shaftPointCount: 0 };
}

function proposeChainedRoom(nest: FarmNest, survey: Survey, source: Room): RoomProposal | null {
  if (source.growthStep < ROOM_GROWTH_STEP_COUNT) return null;
  const { random, architecture } = nest;
  const room = createRoomPlan(nest, survey.purpose);
  const spanMm = (source.plannedWidthMm + room.plannedWidthMm) / 2;
  const gapMm = architecture.roomGapMm * nextInRange(random, 1.1, 2.4);
  const direction = pickItem(random, CHAIN_DIRECTIONS);
  if (direction === 'left' || direction === 'right') {
    const riseMm = nextInRange(random, -0.7, 1) * room.plannedHeightMm;
    positionRoom(nest, room, source.x + (direction === 'right' ? 1 : -1) * (spanMm + gapMm), source.floorY + riseMm);
  } else {
    const isBelow = direction === 'below';
    const floorY = isBelow
      ? source.floorY + room.plannedHeightMm + gapMm
      : source.floorY - source.plannedHeightMm - gapMm;
    positionRoom(nest, room, source.x + nextInRange(random, -1, 1) * spanMm, floorY);
  }
  if (!hasSpaceForRoom(nest, room)) return null;
  if (!isRoomClearOf(room, listPointsAround(room, survey.obstacles, OBSTACLE_MARGIN_MM))) return null;

  const start = nest.nodes[source.nodeId];
  const path = traceRoomLink(nest, source, room);
  if (!isPathClear(nest, start, path, [source, room], survey.obstacles)) return null;
  return { room, start, path, shaftIndex: 0, shaftPointCount: 0 };
}

/** Tries one random position for a room. Returns null when the room or its passage does not fit there. */
export function proposeRoom(nest: FarmNest, survey: Survey): RoomProposal | null {
  const { random, architecture, rooms } = nest;
  if (rooms.length === 0) return proposeShaftRoom(nest, survey);
  if (architecture.mound.isInhabited && rooms.length > 1 && nextChance(random, MOUND_ROOM_CHANCE)) {
    return proposeMoundRoom(nest, survey);
  }
  const chainChance =
    nest.failedPlanCount > 2 ? Math.max(CROWDED_CHAIN_CHANCE, architecture.chainChance) : architecture.chainChance;
  if (nextChance(random, chainChance)) return proposeChainedRoom(nest, survey, pickItem(random, rooms));
  return proposeShaftRoom(nest, survey);
}
