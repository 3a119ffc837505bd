import type { Ant, AntPose } from '../../../types/ant';
import type { FarmNest, Route } from '../../../types/farmNest';
import { getRoutePoints, PATH_STEP_MM } from './nest/routePath';
import { getSurfaceY } from './nest/surface';

// eslint-disable-next-line no-restricted-properties -- A pose is only drawn: no simulation state depends on it.
const { atan2, sqrt, PI } = Math;

/** She completes a turn over this distance. */
const TURN_DISTANCE_MM = 4;
/** Her offset from a tunnel's centre line fades in and out over this distance. */
const LANE_FADE_MM = 9;
/** Her greatest offset from the centre line, in tunnel radii. */
const LANE_REACH_RATIO = 0.6;
const WEAVE_CYCLES_PER_MM = 1 / 46;
const GOLDEN_RATIO = 0.618034;
/** Half the distance over which the surface's slope is measured. */
const SLOPE_SPAN_MM = 3;

export function createAntPose(): AntPose {
  return { x: 0, y: 0, heading: 0, view: 'top', isWalking: false, walkedMm: 0 };
}

function turnTowards(fromHeading: number, toHeading: number, ratio: number): number {
  const difference = toHeading - fromHeading;
  return (
    fromHeading + ratio * (difference > PI ? difference - 2 * PI : difference < -PI ? difference + 2 * PI : difference)
  );
}

/** Measures the movement that the ant has just been given. Sets pathLengthMm and the fields that only poses read. */
export function measureMovement(ant: Ant): void {
  const { route } = ant;
  const entry = route && route.entry;
  const leadInX = (entry ? entry.x : ant.toX) - ant.fromX;
  const leadInY = (entry ? entry.y : ant.toY) - ant.fromY;
  ant.walkedMm += ant.pathLengthMm;
  ant.startHeading = ant.endHeading;
  ant.leadInMm = sqrt(leadInX * leadInX + leadInY * leadInY);
  ant.leadInHeading = ant.leadInMm > 0.2 ? atan2(leadInY, leadInX) : ant.startHeading;
  if (!route) {
    ant.pathLengthMm = ant.leadInMm;
    ant.endHeading = ant.leadInHeading;
    return;
  }
  const { exit } = route;
  const leadOutX = ant.toX - exit.x;
  const leadOutY = ant.toY - exit.y;
  const leadOutMm = sqrt(leadOutX * leadOutX + leadOutY * leadOutY);
  ant.pathLengthMm = ant.leadInMm + route.lengthMm + leadOutMm;
  ant.endHeading = leadOutMm > 0.2 ? atan2(leadOutY, leadOutX) : getExitHeading(route);
}

function getExitHeading({ exit, approach }: Route): number {
  return atan2(exit.y - approach.y, exit.x - approach.x);
}

function setSurfacePose(nest: FarmNest, x: number, isFacingRight: boolean, pose: AntPose): void {
  const riseMm = getSurfaceY(nest, x + SLOPE_SPAN_MM) - getSurfaceY(nest, x - SLOPE_SPAN_MM);
  pose.x = x;
  pose.y = getSurfaceY(nest, x);
  pose.heading = isFacingRight ? atan2(riseMm, 2 * SLOPE_SPAN_MM) : atan2(-riseMm, -2 * SLOPE_SPAN_MM);
  pose.view = 'side';
}

/** Follows the route as a quadratic B-spline, weaving across the tunnel in her own phase. */
function setRoutePose(ant: Ant, route: Route, distanceMm: number, pose: AntPose): void {
  const position = distanceMm / PATH_STEP_MM + 0.5;
  const index = position | 0;
  const fraction = position - index;
  const points = route.points ?? getRoutePoints(route);
  const previous = points[index];
  const current = points[index + 1];
  const next = points[index + 2];
  const inX = (current.x - previous.x) * (1 - fraction);
  const inY = (current.y - previous.y) * (1 - fraction);
  const outX = (next.x - current.x) * fraction;
  const outY = (next.y - current.y) * fraction;
  const tangentX = inX + outX;
  const tangentY = inY + outY;

  const cycle = distanceMm * WEAVE_CYCLES_PER_MM + ant.id * GOLDEN_RATIO;
  const phase = 2 * (cycle - (cycle | 0)) - 1;
  const weave = 4 * phase * (phase > 0 ? 1 - phase : 1 + phase);
  const remainingMm = route.lengthMm - distanceMm;
  const endDistanceMm = distanceMm < remainingMm ? distanceMm : remainingMm;
  const fade = endDistanceMm < LANE_FADE_MM ? endDistanceMm / LANE_FADE_MM : 1;
  // The queen is as wide as a tunnel, so she keeps to its centre line.
  const reachMm = ant.caste === 'queen' ? 0 : current.radiusMm * LANE_REACH_RATIO;
  const lane = ((0.55 * weave + (ant.id & 3) * 0.3 - 0.45) * fade * reachMm) / PATH_STEP_MM;

  pose.x = current.x + (outX * fraction - inX * (1 - fraction)) / 2 - tangentY * lane;
  pose.y = current.y + (outY * fraction - inY * (1 - fraction)) / 2 + tangentX * lane;
  const heading = atan2(tangentY, tangentX);
  pose.heading =
    distanceMm < TURN_DISTANCE_MM ? turnTowards(ant.leadInHeading, heading, distanceMm / TURN_DISTANCE_MM) : heading;
}

function setLeadOutPose(ant: Ant, route: Route, distanceMm: number, pose: AntPose): void {
  const { exit } = route;
  const leadOutMm = ant.pathLengthMm - ant.leadInMm - route.lengthMm;
  const ratio = leadOutMm > 0 ? distanceMm / leadOutMm : 1;
  const turnRatio = leadOutMm < TURN_DISTANCE_MM ? ratio : distanceMm / TURN_DISTANCE_MM;
  pose.x = exit.x + (ant.toX - exit.x) * ratio;
  pose.y = exit.y + (ant.toY - exit.y) * ratio;
  pose.heading = turnRatio < 1 ? turnTowards(getExitHeading(route), ant.endHeading, turnRatio) : ant.endHeading;
}

function setLeadInPose(ant: Ant, distanceMm: number, pose: AntPose): void {
  const entry = ant.route && ant.route.entry;
  const ratio = distanceMm / ant.leadInMm;
  const turnRatio = ant.leadInMm < TURN_DISTANCE_MM ? ratio : distanceMm / TURN_DISTANCE_MM;
  pose.x = ant.fromX + ((entry ? entry.x : ant.toX) - ant.fromX) * ratio;
  pose.y = ant.fromY + ((entry ? entry.y : ant.toY) - ant.fromY) * ratio;
  pose.heading = turnRatio < 1 ? turnTowards(ant.startHeading, ant.leadInHeading, turnRatio) : ant.leadInHeading;
}

function setWalkingPose(nest: FarmNest, ant: Ant, time: number, pose: AntPose): void {
  const { route, leadInMm } = ant;
  const ratio = time > ant.startTick ? (time - ant.startTick) / (ant.arriveTick - ant.startTick) : 0;
  const distanceMm = ratio * ant.pathLengthMm;
  pose.isWalking = true;
  pose.walkedMm = ant.walkedMm + distanceMm;
  pose.view = 'top';
  if (route) {
    if (distanceMm < leadInMm) setLeadInPose(ant, distanceMm, pose);
    else if (distanceMm < leadInMm + route.lengthMm) setRoutePose(ant, route, distanceMm - leadInMm, pose);
    else setLeadOutPose(ant, route, distanceMm - leadInMm - route.lengthMm, pose);
  } else if (ant.toFooting === 'surface' && ant.fromFooting === 'surface') {
    setSurfacePose(nest, ant.fromX + (ant.toX - ant.fromX) * ratio, ant.toX > ant.fromX, pose);
  } else {
    setLeadInPose(ant, distanceMm, pose);
    if (ant.task === 'land') {
      pose.heading = 0;
      pose.view = 'side';
    }
    if (ant.toFooting !== 'floor' || ant.fromFooting !== 'floor') return;
    pose.heading = ant.leadInHeading;
    pose.view = 'side';
  }
}

/** Writes the ant's pose at the fractional tick time into pose. */
export function computeAntPose(nest: FarmNest, ant: Ant, time: number, pose: AntPose): void {
  if (time < ant.arriveTick) {
    setWalkingPose(nest, ant, time, pose);
    return;
  }
  const { toFooting, endHeading } = ant;
  pose.isWalking = false;
  pose.walkedMm = ant.walkedMm + ant.pathLengthMm;
  pose.x = ant.toX;
  pose.y = ant.toY;
  if (toFooting === 'wall') {
    pose.heading = endHeading;
    pose.view = 'top';
    return;
  }
  const isFacingRight = endHeading > -PI / 2 && endHeading < PI / 2;
  if (toFooting === 'surface') {
    setSurfacePose(nest, ant.toX, isFacingRight, pose);
    return;
  }
  pose.heading = isFacingRight ? 0 : PI;
  pose.view = 'side';
}
