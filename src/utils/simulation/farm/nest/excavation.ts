import type { DigSite, FarmNest, PathPoint, Room, Tunnel } from '../../../../types/farmNest';
import type { Rectangle } from '../../../../types/scene';
import { getDistance, roundTo } from '../../../math';
import { hashToFloat } from '../../random/hash';
import { isNearRoom } from './clearance';
import { logNestChange } from './nestChanges';
import { addNode, addTunnel, indexUsableRooms, isTunnelOpen, openTunnel } from './nestGraph';
import { getRoomArea, ROOM_GROWTH_STEP_COUNT, updateRoomOutline, USABLE_GROWTH_STEP } from './roomShape';
import { PATH_STEP_MM } from './routePath';
import { getSurfaceY, updateSurface } from './surface';
import { dropWanderRoutesThrough } from './wanderRoutes';

const CHIMNEY_STEP_MM = 8;
const CHIMNEY_SWAY_MM = 2;
/** A room's area as a fraction of its bounding box. */
const ROOM_FILL_RATIO = 0.78;
/** A walkway through a room that is already dug needs almost no work. */
const WALKWAY_COST_MM2 = 1;

function getSegmentBounds(from: PathPoint, to: PathPoint): Rectangle {
  const radiusMm = Math.max(from.radiusMm, to.radiusMm);
  return {
    x: Math.min(from.x, to.x) - radiusMm,
    y: Math.min(from.y, to.y) - radiusMm,
    width: Math.abs(to.x - from.x) + 2 * radiusMm,
    height: Math.abs(to.y - from.y) + 2 * radiusMm,
  };
}

/** Returns the tunnel whose face is being dug, or null when only the room remains. */
export function getActiveTunnel(nest: FarmNest, site: DigSite): Tunnel | null {
  const tunnelId = site.tunnelIds.find((id) => !isTunnelOpen(nest.tunnels[id]));
  return tunnelId === undefined ? null : nest.tunnels[tunnelId];
}

function findEnclosingRoom({ rooms }: FarmNest, point: PathPoint): Room | null {
  const { y, radiusMm } = point;
  for (let index = 0; index < rooms.length; index++) {
    const room = rooms[index];
    const riseMm = room.floorY - y;
    if (riseMm >= 0 && riseMm <= room.plannedHeightMm && isNearRoom(point, room, -radiusMm)) return room;
  }
  return null;
}

/** Advances the face by one point if the site has enough progress. */
function extendTunnel(nest: FarmNest, site: DigSite, tunnel: Tunnel): boolean {
  const index = Math.max(1, tunnel.dugPointCount);
  const point = tunnel.points[index];
  const previous = tunnel.points[index - 1];
  if (site.progressMm2 < WALKWAY_COST_MM2) return false;
  const enclosingRoom = findEnclosingRoom(nest, point);
  const isInCavity = enclosingRoom !== null && enclosingRoom.growthStep > 0;
  const costMm2 = isInCavity ? WALKWAY_COST_MM2 : 2 * point.radiusMm * PATH_STEP_MM;
  if (site.progressMm2 < costMm2) return false;

  site.progressMm2 -= costMm2;
  // The area inside a room is counted when the room is widened.
  if (!enclosingRoom) nest.dugAreaMm2 += 2 * point.radiusMm * getDistance(previous.x, previous.y, point.x, point.y);
  tunnel.dugPointCount = index + 1;
  if (isTunnelOpen(tunnel)) openTunnel(nest, tunnel);
  logNestChange(nest, getSegmentBounds(previous, point));
  return true;
}

/** Widens the room by one step if the site has enough progress. */
function widenRoom(nest: FarmNest, site: DigSite, room: Room): boolean {
  const costMm2 = (room.plannedWidthMm * room.plannedHeightMm * ROOM_FILL_RATIO) / ROOM_GROWTH_STEP_COUNT;
  if (site.progressMm2 < costMm2) return false;
  site.progressMm2 -= costMm2;
  const previousAreaMm2 = getRoomArea(room);
  room.growthStep++;
  updateRoomOutline(nest, room);
  nest.dugAreaMm2 += getRoomArea(room) - previousAreaMm2;
  if (room.growthStep === USABLE_GROWTH_STEP) {
    nest.usableRooms = indexUsableRooms(nest.rooms);
    dropWanderRoutesThrough(nest, room.nodeId);
  }
  const top = Math.min(...room.ceilingYs);
  logNestChange(nest, { x: room.x - room.widthMm / 2, y: top, width: room.widthMm, height: room.floorY + 1 - top });
  return true;
}

/** Removes areaMm2 of soil from the site. Returns true when that finishes it, and then drops it from the nest. */
export function excavateSite(nest: FarmNest, site: DigSite, areaMm2: number): boolean {
  site.progressMm2 += areaMm2;
  for (let tunnel = getActiveTunnel(nest, site); tunnel; tunnel = getActiveTunnel(nest, site)) {
    if (!extendTunnel(nest, site, tunnel)) return false;
  }
  const room = site.roomId === null ? null : nest.rooms[site.roomId];
  while (room && room.growthStep < ROOM_GROWTH_STEP_COUNT) {
    if (!widenRoom(nest, site, room)) return false;
  }
  nest.digSites = nest.digSites.filter((other) => other !== site);
  return true;
}

/** The ants keep a passage open through the mound, so its top node always stands above the surface. */
function extendChimney(nest: FarmNest): void {
  const surfaceY = getSurfaceY(nest, nest.mound.x);
  let top = nest.nodes[nest.chimneyNodeIds[nest.chimneyNodeIds.length - 1]];
  while (top.y > surfaceY && nest.mound.heightMm > 0) {
    const swayMm = (hashToFloat(nest.shapeSeed, nest.chimneyNodeIds.length) * 2 - 1) * CHIMNEY_SWAY_MM;
    const node = addNode(nest, {
      x: roundTo(nest.mound.x + swayMm, 10),
      y: top.y - CHIMNEY_STEP_MM,
      radiusMm: top.radiusMm,
    });
    openTunnel(nest, addTunnel(nest, top, node));
    logNestChange(nest, getSegmentBounds(top, node));
    nest.chimneyNodeIds.push(node.id);
    nest.entranceNodeId = top.id;
    top = node;
  }
}

export function depositSoil(nest: FarmNest, areaMm2: number): void {
  nest.mound.depositedMm2 += areaMm2;
  updateSurface(nest);
  extendChimney(nest);
}

/** Turns every queen's chamber but the newest into a brood room or a garden. Returns true if there was one. */
export function retireOldQueenRooms(nest: FarmNest): boolean {
  const oldRooms = nest.usableRooms.queen.slice(0, -1);
  const growsFungus = nest.architecture.laterRooms.includes('fungus');
  for (const room of oldRooms) {
    room.type = growsFungus ? 'fungus' : 'brood';
    room.broodStage = growsFungus ? null : 'larva';
  }
  nest.usableRooms = indexUsableRooms(nest.rooms);
  return oldRooms.length > 0;
}
