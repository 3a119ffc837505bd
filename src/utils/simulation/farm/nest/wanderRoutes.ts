import type { FarmNest, Route, Tunnel } from '../../../../types/farmNest';
import { hashToFloat } from '../../random/hash';
import { USABLE_GROWTH_STEP } from './roomShape';
import { createRoute, getOtherNodeId } from './routePath';

export const WANDER_VARIANT_COUNT = 8;

/** A wandering ant walks on through rooms until she has come this far. */
const MIN_WANDER_TUNNEL_COUNT = 14;
const MAX_WANDER_TUNNEL_COUNT = 40;

function registerVisit({ routeCache: { wanderKeys } }: FarmNest, nodeId: number, key: number): void {
  while (wanderKeys.length <= nodeId) wanderKeys.push([]);
  wanderKeys[nodeId].push(key);
}

/** Call it when the node gains a tunnel or its room becomes usable. */
export function dropWanderRoutesThrough({ routeCache }: FarmNest, nodeId: number): void {
  if (nodeId >= routeCache.wanderKeys.length) return;
  for (const key of routeCache.wanderKeys[nodeId]) routeCache.wanderRoutes.delete(key);
  routeCache.wanderKeys[nodeId] = [];
}

function traceWanderRoute(nest: FarmNest, startNodeId: number, key: number): Route | null {
  const tunnels: Tunnel[] = [];
  let node = nest.nodes[startNodeId];
  let tunnelCountToRoom = 0;
  registerVisit(nest, startNodeId, key);
  while (tunnels.length < MAX_WANDER_TUNNEL_COUNT) {
    const previous = tunnels[tunnels.length - 1];
    const exitCount = node.tunnels.length - (previous ? 1 : 0);
    if (exitCount === 0) break;
    const exit = node.tunnels[exitCount === 1 ? 0 : (hashToFloat(key, tunnels.length) * exitCount) | 0];
    // The last tunnel stands in for the one that she came by.
    const tunnel = exit === previous ? node.tunnels[exitCount] : exit;
    tunnels.push(tunnel);
    node = nest.nodes[getOtherNodeId(tunnel, node.id)];
    registerVisit(nest, node.id, key);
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
