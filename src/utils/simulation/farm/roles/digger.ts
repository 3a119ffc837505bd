import type { Ant, LoadKind } from '../../../../types/ant';
import type { Farm } from '../../../../types/farm';
import type { DigSite, Room, Tunnel } from '../../../../types/farmNest';
import { clamp, getDistance, lerp } from '../../../math';
import { nextChance, nextFloat, nextInRange, pickItem } from '../../random/randomStream';
import { getCrowdingMm2 } from '../digging';
import { drawDuration, getRouteTo, setDestination, setMouthDestination, startTask, walkOnSurface } from '../movement';
import { depositSoil, excavateSite, getActiveTunnel, retireOldQueenRooms } from '../nest/excavation';
import { getRoomCeilingY, getRoomFloorY } from '../nest/roomShape';
import { startPatrol } from './idle';

/** A trip lasts days on the calendar, so a pellet stands for this area shared among the diggers. */
const SHARED_LOAD_MM2 = 700;
/** A site attracts no more diggers than it takes to remove this much. */
const MAX_WORK_PER_SITE_MM2 = 1300;
const LOAD_MM2 = { min: 6, max: 60 };
/** The queen takes several bites before each trip to the surface. */
const QUEEN_BITES_PER_LOAD = 12;
/** Her bite is this share of the area of one of her species' largest rooms, plus a minimum. */
const QUEEN_BITE_RATIO = 0.011;
const MIN_QUEEN_BITE_MM2 = 58;
const QUEEN_BITE_TICKS = 3;
/** She steps straight on to a face that is this near, instead of returning to her last node. */
const NEAR_FACE_MM = 9;
const ROOM_FACE_OFFSET_RATIO = 0.4;

function getLoadMm2(farm: Farm, digger: Ant): number {
  if (digger.caste === 'queen') {
    const { roomWidthMm, roomHeightMm } = farm.nest.architecture;
    return MIN_QUEEN_BITE_MM2 + Math.round(roomWidthMm.max * roomHeightMm.max * QUEEN_BITE_RATIO);
  }
  return Math.round(clamp(SHARED_LOAD_MM2 / (farm.roleCounts.digger || 1), LOAD_MM2.min, LOAD_MM2.max));
}

function setTunnelFaceDestination(farm: Farm, digger: Ant, tunnel: Tunnel): void {
  const face = tunnel.points[Math.max(0, tunnel.dugPointCount - 1)];
  if (digger.task === 'dig' && getDistance(digger.toX, digger.toY, face.x, face.y) < NEAR_FACE_MM) {
    digger.nodeId = tunnel.fromNodeId;
  }
  const offsetMm = (nextFloat(farm.random) - 0.5) * face.radiusMm * 0.6;
  setDestination(digger, getRouteTo(farm, digger, tunnel.fromNodeId), face.x + offsetMm, face.y, 'wall');
}

function setRoomFaceDestination(farm: Farm, digger: Ant, room: Room): void {
  const center = farm.nest.nodes[room.nodeId];
  const isInside = digger.task === 'dig' && digger.nodeId === room.nodeId;
  const offset = isInside
    ? (digger.toX - room.x) / (room.widthMm || 1) + nextInRange(farm.random, -0.15, 0.15)
    : nextInRange(farm.random, -0.6, 0.6);
  const x = room.x + room.widthMm * clamp(offset, -ROOM_FACE_OFFSET_RATIO, ROOM_FACE_OFFSET_RATIO);
  const y = room.growthStep === 0 ? center.y : lerp(getRoomFloorY(room, x), getRoomCeilingY(room, x), 0.6);
  setDestination(digger, getRouteTo(farm, digger, room.nodeId), x, y, 'wall');
}

export function walkToFace(farm: Farm, digger: Ant, site: DigSite): void {
  const tunnel = getActiveTunnel(farm.nest, site);
  if (tunnel) setTunnelFaceDestination(farm, digger, tunnel);
  else if (site.roomId !== null) setRoomFaceDestination(farm, digger, farm.nest.rooms[site.roomId]);
  digger.targetId = site.id;
  if (digger.caste === 'queen') startTask(farm, digger, 'dig', QUEEN_BITE_TICKS, digger.route ? 1.2 : 2);
  else startTask(farm, digger, 'dig', drawDuration(farm, 20, 45));
}

/** The more crowded the nest is, the more of the diggers dig. */
export function startDigging(farm: Farm, digger: Ant): void {
  const { digSites } = farm.nest;
  const capacityMm2 = farm.roleCounts.digger * getLoadMm2(farm, digger);
  if (
    digSites.length > 0 &&
    nextChance(farm.random, Math.min(getCrowdingMm2(farm), digSites.length * MAX_WORK_PER_SITE_MM2) / capacityMm2)
  ) {
    walkToFace(farm, digger, pickItem(farm.random, digSites));
  } else {
    startPatrol(farm, digger, 'inspectWalls');
  }
}

function getSpoilKind(farm: Farm, digger: Ant): LoadKind {
  const { log, architecture } = farm.nest;
  if (log) return digger.toY > log.y ? 'sawdust' : 'soilPellet';
  return architecture.mound.material === 'thatch' && digger.caste === 'worker' && digger.id % 2 === 0
    ? 'needle'
    : 'soilPellet';
}

function reportFinishedSite(farm: Farm, site: DigSite): void {
  if (site.roomId === null) return;
  const room = farm.nest.rooms[site.roomId];
  const hasQueenMoved = room.type === 'queen' && retireOldQueenRooms(farm.nest);
  farm.events.push({ type: hasQueenMoved ? 'queenMoved' : 'roomFinished', room });
}

/** Other diggers may have finished the site while she was on her way. */
export function finishBite(farm: Farm, digger: Ant): void {
  const { nest } = farm;
  const site = nest.digSites.find(({ id }) => id === digger.targetId);
  if (!site) return;
  const loadMm2 = getLoadMm2(farm, digger);
  const isFinished = excavateSite(nest, site, loadMm2);
  digger.loadSoilMm2 += loadMm2;
  if (isFinished) reportFinishedSite(farm, site);
  if (digger.caste === 'queen' && digger.loadSoilMm2 < loadMm2 * QUEEN_BITES_PER_LOAD && !isFinished) {
    walkToFace(farm, digger, site);
    return;
  }
  digger.load = getSpoilKind(farm, digger);
  setMouthDestination(farm, digger, getRouteTo(farm, digger, nest.entranceNodeId));
  startTask(farm, digger, 'carrySoil', 0);
}

export function finishCarryingSoil(farm: Farm, digger: Ant): void {
  const { mound } = farm.nest;
  const distanceMm = 6 + mound.halfWidthMm * 0.6 * nextFloat(farm.random);
  walkOnSurface(farm, digger, 'dropSoil', mound.x + (nextChance(farm.random, 0.5) ? distanceMm : -distanceMm), 4);
}

export function finishDroppingSoil(farm: Farm, digger: Ant): void {
  depositSoil(farm.nest, digger.loadSoilMm2);
  digger.loadSoilMm2 = 0;
  digger.load = null;
}
