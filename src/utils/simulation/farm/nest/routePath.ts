import type { FarmNest, PathPoint, Room, Route, Tunnel } from '../../../../types/farmNest';

/** The nominal distance between two points of a tunnel or a route. */
export const PATH_STEP_MM = 3;

/** A route stops up to this far from the centre of its room, in planned widths, and the ant walks on freely. */
const ROOM_CORE_RATIO = 0.26;
const MAX_WALKWAY_RISE_MM = 2;

export function getOtherNodeId(tunnel: Tunnel, nodeId: number): number {
  return tunnel.fromNodeId === nodeId ? tunnel.toNodeId : tunnel.fromNodeId;
}

/** Returns how many steps of tunnel cross the core of the room at its end. At least one step remains. */
function countCoreSteps({ points }: Tunnel, room: Room): number {
  const stepCount = points.length - 1;
  const riseMm = points[stepCount].y - points[0].y;
  if (riseMm > MAX_WALKWAY_RISE_MM || riseMm < -MAX_WALKWAY_RISE_MM) return 0;
  const coreStepCount = ((room.plannedWidthMm * ROOM_CORE_RATIO) / PATH_STEP_MM) | 0;
  return coreStepCount < stepCount ? coreStepCount : stepCount - 1;
}

/** Builds the route through tunnels, which must be consecutive and not empty, from startNodeId. */
export function createRoute(nest: FarmNest, startNodeId: number, tunnels: Tunnel[]): Route {
  let endNodeId = startNodeId;
  let stepCount = 0;
  for (let index = 0; index < tunnels.length; index++) {
    const tunnel = tunnels[index];
    stepCount += tunnel.points.length - 1;
    endNodeId = tunnel.fromNodeId === endNodeId ? tunnel.toNodeId : tunnel.fromNodeId;
  }
  return createMeasuredRoute(nest, startNodeId, endNodeId, tunnels, stepCount);
}

/** Like createRoute, for a caller that already knows endNodeId and the total stepCount of tunnels. */
export function createMeasuredRoute(
  { nodes }: FarmNest,
  startNodeId: number,
  endNodeId: number,
  tunnels: Tunnel[],
  stepCount: number,
): Route {
  const firstTunnel = tunnels[0];
  const lastTunnel = tunnels[tunnels.length - 1];
  const startRoom = nodes[startNodeId].room;
  const endRoom = nodes[endNodeId].room;
  const skippedStepCount = startRoom ? countCoreSteps(firstTunnel, startRoom) : 0;
  const endStepCount = endRoom && tunnels.length > 1 ? countCoreSteps(lastTunnel, endRoom) : 0;
  const firstPoints = firstTunnel.points;
  const lastPoints = lastTunnel.points;
  const startsReversed = firstTunnel.fromNodeId !== startNodeId;
  const endsReversed = lastTunnel.fromNodeId === endNodeId;
  const exitIndex = endsReversed ? endStepCount : lastPoints.length - 1 - endStepCount;
  return {
    startNodeId,
    endNodeId,
    tunnels,
    stepCount,
    skippedStepCount,
    entry: firstPoints[startsReversed ? firstPoints.length - 1 - skippedStepCount : skippedStepCount],
    exit: lastPoints[exitIndex],
    approach: lastPoints[endsReversed ? exitIndex + 1 : exitIndex - 1],
    lengthMm: (stepCount - skippedStepCount - endStepCount) * PATH_STEP_MM,
    points: null,
  };
}

function extrapolatePoint(end: PathPoint, neighbor: PathPoint): PathPoint {
  return { x: 2 * end.x - neighbor.x, y: 2 * end.y - neighbor.y, radiusMm: end.radiusMm };
}

/** Returns the points from entry to exit, with one extrapolated point before the first and after the last. */
export function getRoutePoints(route: Route): PathPoint[] {
  if (route.points) return route.points;
  const points = [route.entry, route.entry];
  let pointCount = points.length;
  let nodeId = route.startNodeId;
  for (let index = 0; index < route.tunnels.length; index++) {
    const tunnel = route.tunnels[index];
    const lastStep = tunnel.points.length - 1;
    const isForward = tunnel.fromNodeId === nodeId;
    for (let step = index === 0 ? route.skippedStepCount + 1 : 1; step <= lastStep; step++) {
      points[pointCount++] = tunnel.points[isForward ? step : lastStep - step];
    }
    nodeId = isForward ? tunnel.toNodeId : tunnel.fromNodeId;
  }
  points[0] = extrapolatePoint(points[1], points[2]);
  points[route.lengthMm / PATH_STEP_MM + 2] = extrapolatePoint(route.exit, route.approach);
  route.points = points;
  return points;
}
