import type { NestState } from '../../../../types/colonySnapshot';
import type { DigSite, FarmNest, RoomRecord, RoomType, Shaft } from '../../../../types/farmNest';
import type { NestArchitecture } from '../../../../types/species';
import { getRandomState, restoreRandomStream } from '../../random/randomStream';
import { BROOD_STAGES } from '../brood';
import { FARM_HEIGHT_MM, FARM_WIDTH_MM } from '../farmGeometry';
import { createEmptyNest } from '../nest/createNest';
import { addNode, addRoom, addTunnel, indexUsableRooms, isTunnelOpen, openTunnel } from '../nest/nestGraph';
import { ROOM_GROWTH_STEP_COUNT } from '../nest/roomShape';
import { updateSurface } from '../nest/surface';
import { assertValid, getValidItem, isCount } from './validation';

const ROOM_TYPES: readonly RoomType[] = ['queen', 'brood', 'food', 'midden', 'general', 'fungus'];

function copyShaft(shaft: Shaft): Shaft {
  return { ...shaft, nodeIds: [...shaft.nodeIds] };
}

function copyDigSite(site: DigSite): DigSite {
  return { ...site, tunnelIds: [...site.tunnelIds] };
}

export function createNestState(nest: FarmNest): NestState {
  const { log } = nest;
  return {
    shapeSeed: nest.shapeSeed,
    random: getRandomState(nest.random),
    nodes: nest.nodes.map((node) => [node.x, node.y, node.radiusMm]),
    tunnels: nest.tunnels.map((tunnel) => [tunnel.fromNodeId, tunnel.toNodeId, tunnel.dugPointCount, tunnel.scent]),
    shafts: nest.shafts.map(copyShaft),
    chimneyNodeIds: [...nest.chimneyNodeIds],
    entranceNodeId: nest.entranceNodeId,
    digSites: nest.digSites.map(copyDigSite),
    nextDigSiteId: nest.nextDigSiteId,
    failedPlanCount: nest.failedPlanCount,
    dugAreaMm2: nest.dugAreaMm2,
    moundDepositedMm2: nest.mound.depositedMm2,
    log: log && [log.x, log.y, log.width, log.height],
  };
}

export function isInFarm(x: number, y: number): boolean {
  return (
    typeof x === 'number' && typeof y === 'number' && x >= 0 && x <= FARM_WIDTH_MM && y >= 0 && y <= FARM_HEIGHT_MM
  );
}

function restoreGraph(nest: FarmNest, state: NestState): void {
  for (const [x, y, radiusMm] of state.nodes) {
    assertValid(isInFarm(x, y) && radiusMm > 0, 'a nest node lies outside the farm');
    addNode(nest, { x, y, radiusMm });
  }
  for (const [fromNodeId, toNodeId, dugPointCount, scent] of state.tunnels) {
    const tunnel = addTunnel(
      nest,
      getValidItem(nest.nodes, fromNodeId, 'node'),
      getValidItem(nest.nodes, toNodeId, 'node'),
    );
    assertValid(isCount(dugPointCount) && dugPointCount <= tunnel.points.length, 'a tunnel has a bad dugPointCount');
    assertValid(Number.isFinite(scent) && scent >= 0, 'a tunnel has a bad scent');
    tunnel.dugPointCount = dugPointCount;
    tunnel.scent = scent;
    if (isTunnelOpen(tunnel)) openTunnel(nest, tunnel);
  }
}

function restoreRoom(nest: FarmNest, room: RoomRecord): void {
  const isValid =
    room.id === nest.rooms.length &&
    ROOM_TYPES.includes(room.type) &&
    (room.broodStage === null || BROOD_STAGES.includes(room.broodStage)) &&
    isInFarm(room.x, room.floorY) &&
    isInFarm(room.plannedWidthMm, room.plannedHeightMm) &&
    [room.growthStep, room.sugarUg, room.proteinUg, room.refuseCount].every(isCount) &&
    room.growthStep <= ROOM_GROWTH_STEP_COUNT;
  assertValid(isValid, `room ${room.id} has a bad value`);
  getValidItem(nest.nodes, room.nodeId, 'node');
  addRoom(nest, room);
}

function validateReferences(nest: FarmNest): void {
  const nodeIds = [nest.entranceNodeId, ...nest.chimneyNodeIds, ...nest.shafts.flatMap((shaft) => shaft.nodeIds)];
  for (const nodeId of nodeIds) getValidItem(nest.nodes, nodeId, 'node');
  assertValid(nest.shafts.length === nest.architecture.shafts.length, 'the number of shafts is wrong');
  assertValid(
    nest.shafts.every((shaft) => Number.isFinite(shaft.offsetMm) && isInFarm(0, shaft.endY)),
    'a shaft has a bad value',
  );
  for (const site of nest.digSites) {
    assertValid(isCount(site.id) && isCount(Math.floor(site.progressMm2)), `dig site ${site.id} has a bad value`);
    for (const tunnelId of site.tunnelIds) getValidItem(nest.tunnels, tunnelId, 'tunnel');
    if (site.roomId !== null) getValidItem(nest.rooms, site.roomId, 'room');
  }
}

export function restoreNest(architecture: NestArchitecture, state: NestState, rooms: readonly RoomRecord[]): FarmNest {
  const totals = [
    state.shapeSeed,
    state.nextDigSiteId,
    state.failedPlanCount,
    state.dugAreaMm2,
    state.moundDepositedMm2,
  ];
  assertValid(
    totals.every((value) => Number.isFinite(value) && value >= 0),
    'the nest has a bad total',
  );
  assertValid(state.log === null || state.log.every(Number.isFinite), 'the log has a bad value');
  const nest = createEmptyNest(architecture, state.shapeSeed, restoreRandomStream(state.random));
  restoreGraph(nest, state);
  for (const room of rooms) restoreRoom(nest, room);
  nest.usableRooms = indexUsableRooms(nest.rooms);
  nest.shafts = state.shafts.map(copyShaft);
  nest.chimneyNodeIds = [...state.chimneyNodeIds];
  nest.entranceNodeId = state.entranceNodeId;
  nest.digSites = state.digSites.map(copyDigSite);
  nest.nextDigSiteId = state.nextDigSiteId;
  nest.failedPlanCount = state.failedPlanCount;
  nest.dugAreaMm2 = state.dugAreaMm2;
  nest.log = state.log && { x: state.log[0], y: state.log[1], width: state.log[2], height: state.log[3] };
  nest.mound.x = getValidItem(nest.nodes, 0, 'node').x;
  nest.mound.depositedMm2 = state.moundDepositedMm2;
  validateReferences(nest);
  updateSurface(nest);
  return nest;
}
