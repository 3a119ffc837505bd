import type { FarmNest, Route, Tunnel } from '../../../../types/farmNest';
import { hashToFloat } from '../../random/hash';
import { USABLE_GROWTH_STEP } from './roomShape';
import { createRoute } from './routePath';

export const WANDER_VARIANT_COUNT = 8;

/** A wandering ant walks on through rooms until she has come this far. */
const MIN_WANDER_TUNNEL_COUNT = 14;
const MAX_WANDER_TUNNEL_COUNT = 40;

/** Call it when the node gains a tunnel or its room becomes usable. */
export function dropWanderRoutesThrough({ routeCache }: FarmNest, nodeId: number): void {
  if (nodeId >= routeCache.wanderKeys.length) return;
  for (const key of routeCache.wanderKeys[nodeId]) routeCache.wanderRoutes.delete(key);
  routeCache.wanderKeys[nodeId] = [];
}

function traceWanderRoute(nest: FarmNest, startNodeId: number, key: number): Route | null {
  const { nodes } = nest;
  const { wanderKeys } = nest.routeCache;
  while (wanderKeys.length < nodes.length) wanderKeys.push([]);
  wanderKeys[startNodeId].push(key);

  const tunnels: Tunnel[] = [];
  let previous: Tunnel | null = null;
  let nodeId = startNodeId;
  let tunnelCountToRoom = 0;
  for (let tunnelCount = 0; tunnelCount < MAX_WANDER_TUNNEL_COUNT;) {
    const exits = nodes[nodeId].tunnels;
    const exitCount: number = exits.length - (previous ? 1 : 0);
    if (exitCount === 0) break;
    const exit: Tunnel = exits[exitCount === 1 ? 0 : (hashToFloat(key, tunnelCount) * exitCount) | 0];
    // The last tunnel stands in for the one that she came by.
    const tunnel: Tunnel = exit === previous ? exits[exitCount] : exit;
    tunnels[tunnelCount++] = tunnel;
    previous = tunnel;
    nodeId = tunnel.fromNodeId === nodeId ? tunnel.toNodeId : tunnel.fromNodeId;
    const visitorKeys = wanderKeys[nodeId];
    visitorKeys[visitorKeys.length] = key;
    const { room } = nodes[nodeId];
    if (!room || room.growthStep < USABLE_GROWTH_STEP) continue;
    tunnelCountToRoom = tunnelCount;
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
