import type { FarmNest, NestNode, PathPoint, Room, RoomRecord, Tunnel } from '../../../../types/farmNest';
import { getDistance, lerp } from '../../../math';
import { hashToFloat } from '../../random/hash';
import { getRoomPurpose } from './roomLabel';
import { updateRoomOutline, USABLE_GROWTH_STEP } from './roomShape';
import { PATH_STEP_MM } from './routePath';
import { updateRouteCache } from './routes';

const RADIUS_ROUGHNESS = 0.16;

export function addNode(nest: FarmNest, point: PathPoint): NestNode {
  const node = { x: point.x, y: point.y, radiusMm: point.radiusMm, id: nest.nodes.length, tunnels: [], room: null };
  nest.nodes.push(node);
  return node;
}

/** Adds an undug tunnel. Its points depend only on its nodes and its id, so a save need not hold them. */
export function addTunnel(nest: FarmNest, from: NestNode, to: NestNode): Tunnel {
  const id = nest.tunnels.length;
  const stepCount = Math.max(1, Math.round(getDistance(from.x, from.y, to.x, to.y) / PATH_STEP_MM));
  const points: PathPoint[] = [];
  for (let step = 0; step <= stepCount; step++) {
    const ratio = step / stepCount;
    const roughness = step === 0 || step === stepCount ? 0 : (hashToFloat(id, step) - 0.5) * RADIUS_ROUGHNESS;
    points.push({
      x: lerp(from.x, to.x, ratio),
      y: lerp(from.y, to.y, ratio),
      radiusMm: lerp(from.radiusMm, to.radiusMm, ratio) * (1 + roughness),
    });
  }
  const tunnel = { id, fromNodeId: from.id, toNodeId: to.id, points, dugPointCount: 0, scent: 0 };
  nest.tunnels.push(tunnel);
  return tunnel;
}

export function isTunnelOpen(tunnel: Tunnel): boolean {
  return tunnel.dugPointCount === tunnel.points.length;
}

/** Marks the tunnel as fully dug and lets routes use it. */
export function openTunnel(nest: FarmNest, tunnel: Tunnel): void {
  tunnel.dugPointCount = tunnel.points.length;
  for (const node of [nest.nodes[tunnel.fromNodeId], nest.nodes[tunnel.toNodeId]]) {
    node.tunnels.push(tunnel);
    // Routes break ties by this order, which must not depend on the order of digging.
    if (node.tunnels.length > 1) node.tunnels.sort((first, second) => first.id - second.id);
  }
  updateRouteCache(nest, tunnel);
}

export function addRoom(nest: FarmNest, record: RoomRecord): Room {
  const room: Room = {
    ...getRoomRecord(record),
    widthMm: 0,
    heightMm: 0,
    floorYs: [],
    ceilingYs: [],
    broodCounts: { egg: 0, larva: 0, pupa: 0 },
  };
  updateRoomOutline(nest, room);
  nest.rooms.push(room);
  nest.nodes[room.nodeId].room = room;
  return room;
}

/** Copies the fields of a room that a save holds. */
export function getRoomRecord(room: RoomRecord): RoomRecord {
  return {
    id: room.id,
    type: room.type,
    broodStage: room.broodStage,
    nodeId: room.nodeId,
    x: room.x,
    floorY: room.floorY,
    plannedWidthMm: room.plannedWidthMm,
    plannedHeightMm: room.plannedHeightMm,
    growthStep: room.growthStep,
    sugarUg: room.sugarUg,
    proteinUg: room.proteinUg,
    refuseCount: room.refuseCount,
  };
}

export function indexUsableRooms(rooms: readonly Room[]): FarmNest['usableRooms'] {
  const all = rooms.filter((room) => room.growthStep >= USABLE_GROWTH_STEP);
  const select = (...purposes: string[]): Room[] => all.filter((room) => purposes.includes(getRoomPurpose(room)));
  return {
    all,
    storage: select('food', 'fungus'),
    queen: select('queen'),
    egg: select('egg', 'queen'),
    larva: select('larva', 'fungus'),
    pupa: select('pupa', 'fungus'),
    food: select('food'),
    fungus: select('fungus'),
    midden: select('midden'),
    general: select('general'),
  };
}
