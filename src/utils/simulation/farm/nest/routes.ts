import type { FarmNest, Route, RouteCache, Tunnel } from '../../../../types/farmNest';
import { createMeasuredRoute, createRoute, getOtherNodeId } from './routePath';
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
/** Holds the path being traced. On Hermes, overwriting and slicing it is cheaper than growing a new array. */
const traceBuffer: Tunnel[] = [];

export function createRouteCache(): RouteCache {
  return { distances: new Map(), routes: new Map(), branches: new Map(), wanderRoutes: new Map(), wanderKeys: [] };
}

/** Spreads every shortening of distances outwards from startNodeId. The graph is nearly a tree, so few nodes repeat. */
function relaxDistances({ nodes }: FarmNest, distances: number[], startNodeId: number): void {
  relaxationQueue[0] = startNodeId;
  for (let head = 0, tail = 1; head !== tail; head = (head + 1) & QUEUE_MASK) {
    const nodeId = relaxationQueue[head];
    const { tunnels } = nodes[nodeId];
    const nodeDistance = distances[nodeId];
    for (let index = 0; index < tunnels.length; index++) {
      const tunnel = tunnels[index];
      const neighborId = tunnel.fromNodeId === nodeId ? tunnel.toNodeId : tunnel.fromNodeId;
      const distance = nodeDistance + tunnel.points.length - 1;
      if (distance >= distances[neighborId]) continue;
      distances[neighborId] = distance;
      relaxationQueue[tail] = neighborId;
      tail = (tail + 1) & QUEUE_MASK;
    }
  }
}

function searchDistances(nest: FarmNest, goalNodeId: number): number[] {
  const distances = new Array<number>(nest.nodes.length).fill(UNREACHABLE);
  distances[goalNodeId] = 0;
  relaxDistances(nest, distances, goalNodeId);
  return distances;
}

/** A way of equal length counts too, because a route traced after a reload could take it. */
function dropRoutesShortenedBy(nest: FarmNest, tunnel: Tunnel): void {
  const { routes } = nest.routeCache;
  const fromDistances = searchDistances(nest, tunnel.fromNodeId);
  const toDistances = searchDistances(nest, tunnel.toNodeId);
  routes.forEach(({ startNodeId, endNodeId, stepCount }, key) => {
    const forwardStepCount = fromDistances[startNodeId] + toDistances[endNodeId];
    const backwardStepCount = toDistances[startNodeId] + fromDistances[endNodeId];
    const shortcutStepCount = Math.min(forwardStepCount, backwardStepCount) + tunnel.points.length - 1;
    if (shortcutStepCount <= stepCount) routes.delete(key);
  });
}

/** A tunnel into new soil leaves every shortest route valid; one that closes a loop may shorten any of them. */
export function updateRouteCache(nest: FarmNest, tunnel: Tunnel): void {
  const { fromNodeId, toNodeId } = tunnel;
  const { routeCache } = nest;
  const isLoop = nest.nodes[toNodeId].tunnels.length > 1;
  if (isLoop) dropRoutesShortenedBy(nest, tunnel);
  // Lengthening a dead end creates no junction, so it changes no branch.
  if (isLoop || nest.nodes[fromNodeId].tunnels.length > 2) routeCache.branches.clear();
  dropWanderRoutesThrough(nest, fromNodeId);
  dropWanderRoutesThrough(nest, toNodeId);
  routeCache.distances.forEach((distances) => {
    while (distances.length < nest.nodes.length) distances.push(UNREACHABLE);
    relaxDistances(nest, distances, distances[fromNodeId] < distances[toNodeId] ? fromNodeId : toNodeId);
  });
}

function measureDistances(nest: FarmNest, goalNodeId: number): number[] {
  const exits = nest.nodes[goalNodeId].tunnels;
  // Every way to a dead end, such as a dig face, passes its only neighbor, which was the previous face.
  const neighborDistances = exits.length === 1 && nest.routeCache.distances.get(getOtherNodeId(exits[0], goalNodeId));
  if (neighborDistances) {
    const stepCount = exits[0].points.length - 1;
    const distances = neighborDistances.slice();
    for (let nodeId = 0; nodeId < distances.length; nodeId++) {
      if (distances[nodeId] < UNREACHABLE) distances[nodeId] += stepCount;
    }
    distances[goalNodeId] = 0;
    return distances;
  }
  return searchDistances(nest, goalNodeId);
}

/** Returns each node's distance from goalNodeId, in path steps. */
export function getNodeDistances(nest: FarmNest, goalNodeId: number): readonly number[] {
  const cached = nest.routeCache.distances.get(goalNodeId);
  if (cached) return cached;
  const distances = measureDistances(nest, goalNodeId);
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

/** Descends distances, which are measured from endNodeId, and returns the tunnels passed. */
function traceShortestPath(
  { nodes }: FarmNest,
  distances: readonly number[],
  startNodeId: number,
  endNodeId: number,
): Tunnel[] {
  let tunnelCount = 0;
  let previous: Tunnel | null = null;
  for (let nodeId = startNodeId; nodeId !== endNodeId;) {
    const exits = nodes[nodeId].tunnels;
    let tunnel = exits[0];
    if (previous && exits.length === 2) {
      if (tunnel === previous) tunnel = exits[1];
    } else {
      const distance = distances[nodeId];
      for (let index = 0; index < exits.length; index++) {
        tunnel = exits[index];
        const neighborId = tunnel.fromNodeId === nodeId ? tunnel.toNodeId : tunnel.fromNodeId;
        if (distances[neighborId] + tunnel.points.length - 1 === distance) break;
      }
    }
    traceBuffer[tunnelCount++] = tunnel;
    nodeId = tunnel.fromNodeId === nodeId ? tunnel.toNodeId : tunnel.fromNodeId;
    previous = tunnel;
  }
  return traceBuffer.slice(0, tunnelCount);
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
  const tunnels = traceShortestPath(nest, distances, startNodeId, endNodeId);
  const route = createMeasuredRoute(nest, startNodeId, endNodeId, tunnels, distances[startNodeId]);
  if (routes.size >= MAX_CACHED_ROUTE_COUNT) routes.clear();
  routes.set(key, route);
  return route;
}

interface Passage {
  tunnels: Tunnel[];
  endNodeId: number;
  stepCount: number;
}

/** Lists the unbranched passages from nodeId that end at a junction nearer to the goal. There is at least one. */
function listOnwardPassages(nest: FarmNest, nodeId: number, goalNodeId: number): Passage[] {
  const distances = getNodeDistances(nest, goalNodeId);
  const passages: Passage[] = [];
  const { nodes } = nest;
  const firstTunnels = nodes[nodeId].tunnels;
  for (let index = 0; index < firstTunnels.length; index++) {
    let tunnel = firstTunnels[index];
    let endNodeId = nodeId;
    let tunnelCount = 0;
    let stepCount = 0;
    for (;;) {
      traceBuffer[tunnelCount++] = tunnel;
      stepCount += tunnel.points.length - 1;
      endNodeId = tunnel.fromNodeId === endNodeId ? tunnel.toNodeId : tunnel.fromNodeId;
      const exits = nodes[endNodeId].tunnels;
      if (exits.length !== 2 || endNodeId === goalNodeId || endNodeId === nodeId) break;
      tunnel = exits[0] === tunnel ? exits[1] : exits[0];
    }
    const gainedStepCount = distances[nodeId] - distances[endNodeId];
    if (stepCount > gainedStepCount * MAX_DETOUR_RATIO) continue;
    passages.push({ tunnels: traceBuffer.slice(0, tunnelCount), endNodeId, stepCount });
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
  const branches = listOnwardPassages(nest, nodeId, goalNodeId).map(({ tunnels, endNodeId, stepCount }) => {
    const onward = endNodeId === goalNodeId ? [] : listBranches(nest, endNodeId, goalNodeId);
    return onward.length === 1
      ? createRoute(nest, nodeId, tunnels.concat(onward[0].tunnels))
      : createMeasuredRoute(nest, nodeId, endNodeId, tunnels, stepCount);
  });
  nest.routeCache.branches.set(key, branches);
  return branches;
}
