import type { DigSite, FarmNest, NestNode, PathPoint, Room, RoomPurpose } from '../../../../types/farmNest';
import { getDistance } from '../../../math';
import { nextChance, nextInRange, pickItem } from '../../random/randomStream';
import { GROUND_Y } from '../farmGeometry';
import { isPathClear } from './clearance';
import { addNode, addRoom, addTunnel } from './nestGraph';
import { getForkIndex, traceRoomLink, traceShaft } from './passageShapes';
import { proposeRoom, type RoomProposal, type Survey } from './roomProposals';
import { ROOM_GROWTH_STEP_COUNT } from './roomShape';
import { PATH_STEP_MM } from './routePath';
import { getNodeDistances } from './routes';

const ATTEMPTS_PER_ROUND = 40;
const PROPOSALS_PER_ROUND = 3;
/** After this many fruitless rounds in a row the soil counts as used up. */
const MAX_FAILED_PLAN_COUNT = 140;
const MIN_ROOM_COUNT_FOR_LOOPS = 6;
const LOOP_ATTEMPT_CHANCE = 0.6;
/** One attempt tries further source rooms until it has checked this many pairs. */
const LOOP_ROOM_PAIR_BUDGET = 36;
const MAX_LINK_GAP_MM = 42;
/** A link is dug only where it shortens the walk between its rooms by this much. */
const MIN_SHORTCUT_MM = 55;
/** The queen moves to a new chamber when the nest is this much deeper than hers. */
const QUEEN_MOVE_DEPTH_MM = 75;
/** She prefers a room at least this wide, where her species digs such rooms, and leaves the tall vaults to the fungus. */
const QUEEN_ROOM_WIDTH_MM = 54;
const MAX_QUEEN_ROOM_HEIGHT_MM = 38;

function chooseRoomPurpose(nest: FarmNest): RoomPurpose {
  const { firstRooms, laterRooms } = nest.architecture;
  const { rooms } = nest;
  if (rooms.length < firstRooms.length) return firstRooms[rooms.length];
  return laterRooms[(rooms.length - firstRooms.length) % laterRooms.length];
}

function traceShafts(nest: FarmNest): PathPoint[][] {
  const mainLine = traceShaft(nest, nest.shafts[0], nest.nodes[0]);
  return nest.shafts.map((shaft, index) =>
    index === 0 ? mainLine : traceShaft(nest, shaft, mainLine[getForkIndex(index)]),
  );
}

function surveyNest(nest: FarmNest): Survey {
  nest.shaftLines ??= traceShafts(nest);
  const { shaftLines } = nest;
  // The queen's own two rooms may lie where a side shaft will later pass.
  const reservedLines = nest.rooms.length < 2 ? shaftLines.slice(0, 1) : shaftLines;
  const undugLines = reservedLines.map((line, index) => line.slice(nest.shafts[index].nodeIds.length));
  return {
    purpose: chooseRoomPurpose(nest),
    shaftLines,
    obstacles: ([] as PathPoint[]).concat(...undugLines, nest.nodes),
  };
}

/** Ants prefer to dig in the mound and near the entrance, and downwards rather than sideways. */
function getProposalCost(nest: FarmNest, { room }: RoomProposal): number {
  const depthY = Math.max(GROUND_Y, room.floorY);
  return getDistance(0, GROUND_Y, (room.x - nest.mound.x) * 1.2, depthY) * nextInRange(nest.random, 0.85, 1.15);
}

/** Adds a site with one undug tunnel per point of path. The last tunnel ends at end if that is given. */
function addDigSite(nest: FarmNest, start: NestNode, path: readonly PathPoint[], end: NestNode | null): DigSite {
  let from = start;
  const tunnelIds = path.map((point, index) => {
    const to = end && index === path.length - 1 ? end : addNode(nest, point);
    const tunnel = addTunnel(nest, from, to);
    from = to;
    return tunnel.id;
  });
  const site = { id: nest.nextDigSiteId++, tunnelIds, roomId: null, progressMm2: 0 };
  nest.digSites.push(site);
  return site;
}

function isSuitableForQueen(nest: FarmNest, { room }: RoomProposal): boolean {
  const { architecture, rooms } = nest;
  const isDeep = rooms.every((other) => other.type !== 'queen' || room.floorY > other.floorY + QUEEN_MOVE_DEPTH_MM);
  const isWide = room.plannedWidthMm >= Math.min(QUEEN_ROOM_WIDTH_MM, architecture.roomWidthMm.max * 0.85);
  return (
    isDeep &&
    isWide &&
    room.plannedHeightMm <= MAX_QUEEN_ROOM_HEIGHT_MM &&
    rooms.length >= architecture.firstRooms.length
  );
}

function acceptProposal(nest: FarmNest, proposal: RoomProposal, intendedPurpose: RoomPurpose): void {
  const purpose = isSuitableForQueen(nest, proposal) ? 'queen' : intendedPurpose;
  const firstNodeId = nest.nodes.length;
  const site = addDigSite(nest, proposal.start, proposal.path, null);
  const { nodeIds } = nest.shafts[proposal.shaftIndex];
  if (nodeIds.length === 0) nodeIds.push(proposal.start.id);
  for (let index = 0; index < proposal.shaftPointCount; index++) nodeIds.push(firstNodeId + index);

  const isBroodRoom = purpose === 'egg' || purpose === 'larva' || purpose === 'pupa';
  site.roomId = addRoom(nest, {
    ...proposal.room,
    id: nest.rooms.length,
    type: isBroodRoom ? 'brood' : purpose,
    broodStage: isBroodRoom ? purpose : null,
    nodeId: nest.nodes.length - 1,
    growthStep: 0,
    sugarUg: 0,
    proteinUg: 0,
    refuseCount: 0,
  }).id;
}

function planRoom(nest: FarmNest, survey: Survey): boolean {
  let best: RoomProposal | null = null;
  let bestCost = Infinity;
  let proposalCount = 0;
  for (let attempt = 0; attempt < ATTEMPTS_PER_ROUND && proposalCount < PROPOSALS_PER_ROUND; attempt++) {
    const proposal = proposeRoom(nest, survey);
    if (!proposal) continue;
    proposalCount++;
    const cost = getProposalCost(nest, proposal);
    if (cost < bestCost) [best, bestCost] = [proposal, cost];
  }
  if (best) acceptProposal(nest, best, survey.purpose);
  return best !== null;
}

/** Plans a shortcut from source to a neighbour among finishedRooms. */
function planShortcut(nest: FarmNest, survey: Survey, source: Room, finishedRooms: readonly Room[]): boolean {
  const start = nest.nodes[source.nodeId];
  const distances = getNodeDistances(nest, start.id);
  for (const target of finishedRooms) {
    const spanMm = Math.abs(target.x - source.x);
    const riseMm = Math.abs(target.floorY - source.floorY);
    const gapMm = Math.max(0, spanMm - (target.plannedWidthMm + source.plannedWidthMm) / 2);
    if (target === source || gapMm + riseMm - source.plannedHeightMm > MAX_LINK_GAP_MM) continue;
    if (distances[target.nodeId] * PATH_STEP_MM < spanMm + riseMm + MIN_SHORTCUT_MM) continue;
    const path = traceRoomLink(nest, source, target);
    if (!isPathClear(nest, start, path, [source, target], survey.obstacles)) continue;
    addDigSite(nest, start, path, nest.nodes[target.nodeId]);
    return true;
  }
  return false;
}

function planLoop(nest: FarmNest, survey: Survey): boolean {
  const finishedRooms = nest.rooms.filter((room) => room.growthStep === ROOM_GROWTH_STEP_COUNT);
  if (finishedRooms.length < MIN_ROOM_COUNT_FOR_LOOPS) return false;
  for (let checkedCount = 0; checkedCount < LOOP_ROOM_PAIR_BUDGET; checkedCount += finishedRooms.length) {
    if (planShortcut(nest, survey, pickItem(nest.random, finishedRooms), finishedRooms)) return true;
  }
  return false;
}

export function hasSpaceToDig(nest: FarmNest): boolean {
  return nest.failedPlanCount < MAX_FAILED_PLAN_COUNT;
}

/** Runs one bounded round of the search for a new dig site, and adds the site if it finds one. */
export function planDigSite(nest: FarmNest): void {
  const survey = surveyNest(nest);
  const loopCount = nest.tunnels.length - nest.nodes.length + 1;
  const isLoopDue = loopCount + 1 <= nest.rooms.length * nest.architecture.loopsPerRoom;
  if (isLoopDue && nextChance(nest.random, LOOP_ATTEMPT_CHANCE) && planLoop(nest, survey)) return;
  nest.failedPlanCount = planRoom(nest, survey) ? Math.floor(nest.failedPlanCount * 0.75) : nest.failedPlanCount + 1;
}
