import type { FarmNest, Route, RouteCache, Tunnel } from '../../../../types/farmNest';
import { createRoute, getOtherNodeId } from './routePath';
import { dropWanderRoutesThrough } from './wanderRoutes';

const UNREACHABLE = 1e6;
/** Exceeds every node id, so that a pair of ids maps to one integer key. */
const NODE_KEY_FACTOR = 4096;
const MAX_CACHED_ROUTE_COUNT = 6000;
const MAX_TEMPORARY_GOAL_COUNT = 8;
/** A forager ignores a branch that is this many times longer than the distance that it gains her. */
const MAX_DETOUR_RATIO = 2.2;

/** A ring buffer, far longer than the front of any search. */
const QUEUE_MASK = 4095;
const relaxationQueue = new Uint16Array(QUEUE_MASK + 1);

export function createRouteCache(): RouteCache {
  return { distances: new Map(), routes: new Map(), branches: new Map(), wanderRoutes: new Map(), wanderKeys: [] };
}

/** Spreads every shortening of distances outwards from startNodeId. The graph is nearly a tree, so few nodes repeat. */
function relaxDistances({ nodes }: FarmNest, distances: number[], startNodeId: number): void {
  relaxationQueue[0] = startNodeId;
  for (let head = 0, tail = 1; head !== tail; head = (head + 1) & QUEUE_MASK) {
    const nodeId = relaxationQueue[head];
    const { tunnels } = nodes[nodeId];
    for (let index = 0; index < tunnels.length; index++) {
      const tunnel = tunnels[index];
      const neighborId = tunnel.fromNodeId === nodeId ? tunnel.toNodeId : tunnel.fromNodeId;
      const distance = distances[nodeId] + tunnel.points.length - 1;
      if (distance >= distances[neighborId]) continue;
      distances[neighborId] = distance;
      relaxationQueue[tail] = neighborId;
      tail = (tail + 1) & QUEUE_MASK;
    }
  }
}

/** A tunnel into new soil leaves every shortest route valid; one that closes a loop may shorten any of them. */
export function updateRouteCache(nest: FarmNest, { fromNodeId, toNodeId }: Tunnel): void {
  const { routeCache } = nest;
  const isLoop = nest.nodes[toNodeId].tunnels.length > 1;
  if (isLoop) routeCache.routes.clear();
  // Lengthening a dead end creates no junction, so it changes no branch.
  if (isLoop || nest.nodes[fromNodeId].tunnels.length > 2) routeCache.branches.clear();
  dropWanderRoutesThrough(nest, fromNodeId);
  dropWanderRoutesThrough(nest, toNodeId);
  routeCache.distances.forEach((distances) => {
    while (distances.length < nest.nodes.length) distances.push(UNREACHABLE);
    relaxDistances(nest, distances, distances[fromNodeId] < distances[toNodeId] ? fromNodeId : toNodeId);
  });
}

/** Returns each node's distance from goalNodeId, in path steps. */
export function getNodeDistances(nest: FarmNest, goalNodeId: number): readonly number[] {
  const cached = nest.routeCache.distances.get(goalNodeId);
  if (cached) return cached;
  const distances = new Array<number>(nest.nodes.length).fill(UNREACHABLE);
  distances[goalNodeId] = 0;
  relaxDistances(nest, distances, goalNodeId);
  // A dig face is a goal only briefly, and every cached goal must be kept up to date.
  const isLastingGoal = nest.nodes[goalNodeId].room !== null || goalNodeId === nest.entranceNodeId;
  if (!isLastingGoal) dropTemporaryGoals(nest);
  nest.routeCache.distances.set(goalNodeId, distances);
  return distances;
}

function dropTemporaryGoals({ routeCache, nodes, rooms, entranceNodeId }: FarmNest): void {
  if (routeCache.distances.size < rooms.length + MAX_TEMPORARY_GOAL_COUNT) return;
  routeCache.distances.forEach((_, nodeId) => {
    if (nodes[nodeId].room === null && nodeId !== entranceNodeId) routeCache.distances.delete(nodeId);
  });
}

/** Returns the shortest route, or null when both nodes are the same. Throws when no dug route exists. */
export function getShortestRoute(nest: FarmNest, startNodeId: number, endNodeId: number): Route | null {
  if (startNodeId === endNodeId) return null;
  const { routes } = nest.routeCache;
  const key = startNodeId * NODE_KEY_FACTOR + endNodeId;
  const cached = routes.get(key);
  if (cached) return cached;

  const distances = getNodeDistances(nest, endNodeId);
  if (!(distances[startNodeId] < UNREACHABLE)) throw new Error(`No route from node ${startNodeId} to ${endNodeId}`);
  const tunnels: Tunnel[] = [];
  for (let nodeId = startNodeId; nodeId !== endNodeId;) {
    const exits = nest.nodes[nodeId].tunnels;
    for (let index = 0; ; index++) {
      const tunnel = exits[index];
      const neighborId = tunnel.fromNodeId === nodeId ? tunnel.toNodeId : tunnel.fromNodeId;
      if (distances[neighborId] + tunnel.points.length - 1 !== distances[nodeId]) continue;
      tunnels.push(tunnel);
      nodeId = neighborId;
      break;
    }
  }
  const route = createRoute(nest, startNodeId, tunnels);
  if (routes.size >= MAX_CACHED_ROUTE_COUNT) routes.clear();
  routes.set(key, route);
  return route;
}

interface Passage {
  tunnels: Tunnel[];
  endNodeId: number;
}

/** Lists the unbranched passages from nodeId that end at a junction nearer to the goal. There is at least one. */
function listOnwardPassages(nest: FarmNest, nodeId: number, goalNodeId: number): Passage[] {
  const distances = getNodeDistances(nest, goalNodeId);
  const passages: Passage[] = [];
  for (const firstTunnel of nest.nodes[nodeId].tunnels) {
    const tunnels = [firstTunnel];
    let endNodeId = getOtherNodeId(firstTunnel, nodeId);
    let stepCount = firstTunnel.points.length - 1;
    while (endNodeId !== goalNodeId && endNodeId !== nodeId && nest.nodes[endNodeId].tunnels.length === 2) {
      const exits = nest.nodes[endNodeId].tunnels;
      const tunnel = exits[0] === tunnels[tunnels.length - 1] ? exits[1] : exits[0];
      tunnels.push(tunnel);
      stepCount += tunnel.points.length - 1;
      endNodeId = getOtherNodeId(tunnel, endNodeId);
    }
    const gainedStepCount = distances[nodeId] - distances[endNodeId];
    if (stepCount <= gainedStepCount * MAX_DETOUR_RATIO) passages.push({ tunnels, endNodeId });
  }
  return passages;
}

/**
 * Lists the ways from nodeId towards goalNodeId, which must differ. Each runs to the goal or to the next junction
 * that offers a choice. Their lengths play no part in which one a forager takes.
 */
export function listBranches(nest: FarmNest, nodeId: number, goalNodeId: number): readonly Route[] {
  const key = nodeId * NODE_KEY_FACTOR + goalNodeId;
  const cached = nest.routeCache.branches.get(key);
  if (cached) return cached;
  const branches = listOnwardPassages(nest, nodeId, goalNodeId).map(({ tunnels, endNodeId }) => {
    const onward = endNodeId === goalNodeId ? [] : listBranches(nest, endNodeId, goalNodeId);
    return createRoute(nest, nodeId, onward.length === 1 ? tunnels.concat(onward[0].tunnels) : tunnels);
  });
  nest.routeCache.branches.set(key, branches);
  return branches;
}
