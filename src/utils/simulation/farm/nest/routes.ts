import type { FarmNest, Route, RouteCache, Tunnel } from '../../../../types/farmNest';
import { hashToFloat } from '../../random/hash';
import { USABLE_GROWTH_STEP } from './roomShape';
import { createRoute } from './routePath';

export const WANDER_VARIANT_COUNT = 10;

/** A wandering ant walks on through rooms until she has come this far. */
const MIN_WANDER_TUNNEL_COUNT = 14;
const MAX_WANDER_TUNNEL_COUNT = 40;
const UNREACHABLE = 1e6;
/** Exceeds every node id, so that a pair of ids maps to one integer key. */
const NODE_KEY_FACTOR = 4096;
const MAX_CACHED_ROUTE_COUNT = 6000;
/** A forager ignores a branch that is this many times longer than the distance that it gains her. */
const MAX_DETOUR_RATIO = 2.2;

export function createRouteCache(): RouteCache {
  return { distances: new Map(), routes: new Map(), branches: new Map(), wanderRoutes: new Map() };
}

function getOtherNodeId(tunnel: Tunnel, nodeId: number): number {
  return tunnel.fromNodeId === nodeId ? tunnel.toNodeId : tunnel.fromNodeId;
}

/** A tunnel into new soil leaves every shortest route valid; one that closes a loop may shorten any of them. */
export function updateRouteCache(nest: FarmNest, openedTunnel: Tunnel): void {
  const { routeCache } = nest;
  routeCache.branches.clear();
  routeCache.wanderRoutes.clear();
  if (nest.nodes[openedTunnel.toNodeId].tunnels.length > 1) {
    routeCache.distances.clear();
    routeCache.routes.clear();
    return;
  }
  routeCache.distances.forEach((distances) => {
    while (distances.length < nest.nodes.length) distances.push(UNREACHABLE);
    distances[openedTunnel.toNodeId] = distances[openedTunnel.fromNodeId] + openedTunnel.points.length - 1;
  });
}

/** Returns each node's distance from goalNodeId, in path steps. The graph is nearly a tree, so few nodes repeat. */
export function getNodeDistances(nest: FarmNest, goalNodeId: number): readonly number[] {
  const cached = nest.routeCache.distances.get(goalNodeId);
  if (cached) return cached;
  const distances = new Array<number>(nest.nodes.length).fill(UNREACHABLE);
  distances[goalNodeId] = 0;
  const queue = [goalNodeId];
  for (let queueIndex = 0; queueIndex < queue.length; queueIndex++) {
    const nodeId = queue[queueIndex];
    const { tunnels } = nest.nodes[nodeId];
    for (let index = 0; index < tunnels.length; index++) {
      const tunnel = tunnels[index];
      const neighborId = tunnel.fromNodeId === nodeId ? tunnel.toNodeId : tunnel.fromNodeId;
      const distance = distances[nodeId] + tunnel.points.length - 1;
      if (distance >= distances[neighborId]) continue;
      distances[neighborId] = distance;
      queue.push(neighborId);
    }
  }
  nest.routeCache.distances.set(goalNodeId, distances);
  return distances;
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

function traceWanderRoute(nest: FarmNest, startNodeId: number, seed: number): Route | null {
  const tunnels: Tunnel[] = [];
  let node = nest.nodes[startNodeId];
  let tunnelCountToRoom = 0;
  while (tunnels.length < MAX_WANDER_TUNNEL_COUNT) {
    const previous = tunnels[tunnels.length - 1];
    const exitCount = node.tunnels.length - (previous ? 1 : 0);
    if (exitCount === 0) break;
    const exit = node.tunnels[(hashToFloat(seed, tunnels.length) * exitCount) | 0];
    // The last tunnel stands in for the one that she came by.
    const tunnel = exit === previous ? node.tunnels[exitCount] : exit;
    tunnels.push(tunnel);
    node = nest.nodes[getOtherNodeId(tunnel, node.id)];
    if (!node.room || node.room.growthStep < USABLE_GROWTH_STEP) continue;
    tunnelCountToRoom = tunnels.length;
    if (tunnelCountToRoom >= MIN_WANDER_TUNNEL_COUNT) break;
  }
  return tunnelCountToRoom > 0 ? createRoute(nest, startNodeId, tunnels.slice(0, tunnelCountToRoom)) : null;
}

/**
 * Returns a walk from startNodeId that takes random turnings and ends in a usable room, or null if it finds
 * none. variant, below WANDER_VARIANT_COUNT, selects the turnings.
 */
export function getWanderRoute(nest: FarmNest, startNodeId: number, variant: number): Route | null {
  const key = startNodeId * WANDER_VARIANT_COUNT + variant;
  const cached = nest.routeCache.wanderRoutes.get(key);
  if (cached !== undefined) return cached;
  const route = traceWanderRoute(nest, startNodeId, key);
  nest.routeCache.wanderRoutes.set(key, route);
  return route;
}
