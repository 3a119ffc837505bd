import type { Ant, AntPose } from '../../../types/ant';
import type { FarmNest, Route } from '../../../types/farmNest';
import { FARM_WIDTH_MM } from './farmGeometry';
import { getRoutePoints, PATH_STEP_MM } from './nest/routePath';

// eslint-disable-next-line no-restricted-properties -- A pose is only drawn: no simulation state depends on it.
const { atan2, sqrt, PI } = Math;

/** She completes a turn over this distance. */
const TURN_DISTANCE_MM = 4;
/** Her offset from a tunnel's centre line fades in and out over this distance. */
const LANE_FADE_MM = 9;
/** Her greatest offset from the centre line, in tunnel radii. */
const LANE_REACH_RATIO = 0.6;
const LANE_REACH_PER_STEP = LANE_REACH_RATIO / PATH_STEP_MM;
/** Scales the weave's parabolic arcs, which peak at 0.25, to 0.55 of the greatest offset. */
const WEAVE_GAIN = 2.2;
const WEAVE_CYCLES_PER_MM = 1 / 46;
const GOLDEN_RATIO = 0.618034;
const QUARTER_TURN = PI / 2;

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

/** Reads surfaceYs directly, instead of calling getSurfaceY three times. The slope spans x ± one sample. */
function setSurfacePose({ surfaceYs }: FarmNest, x: number, isFacingRight: boolean, pose: AntPose): void {
  const lastIndex = surfaceYs.length - 1;
  const stepMm = FARM_WIDTH_MM / lastIndex;
  const position = x / stepMm;
  const index = position < 1 ? 1 : position > lastIndex - 2 ? lastIndex - 2 : position | 0;
  const fraction = position - index;
  const leftY = surfaceYs[index];
  const rightY = surfaceYs[index + 1];
  const leftRiseMm = rightY - surfaceYs[index - 1];
  const riseMm = leftRiseMm + (surfaceYs[index + 2] - leftY - leftRiseMm) * fraction;
  pose.x = x;
  pose.y = leftY + (rightY - leftY) * fraction;
  pose.heading = isFacingRight ? atan2(riseMm, 2 * stepMm) : atan2(-riseMm, -2 * stepMm);
  pose.view = 'side';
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

/** Poses an ant that walks without a route and has covered ratio of her straight path. */
function setDirectWalkPose(nest: FarmNest, ant: Ant, ratio: number, pose: AntPose): void {
  const { fromFooting, toFooting, fromX, toX } = ant;
  if (toFooting === 'surface' && fromFooting === 'surface') {
    setSurfacePose(nest, fromX + (toX - fromX) * ratio, toX > fromX, pose);
    return;
  }
  setLeadInPose(ant, ratio * ant.pathLengthMm, pose);
  if (toFooting === 'floor' && fromFooting === 'floor') {
    pose.heading = ant.leadInHeading;
    pose.view = 'side';
  } else if (ant.task === 'land') {
    pose.heading = 0;
    pose.view = 'side';
  } else {
    pose.view = 'top';
  }
}

/** Between the lead-in and the lead-out, she follows the route as a quadratic B-spline and weaves in her own phase. */
function setRoutePose(ant: Ant, route: Route, pathDistanceMm: number, pose: AntPose): void {
  const distanceMm = pathDistanceMm - ant.leadInMm;
  const remainingMm = route.lengthMm - distanceMm;
  let fade = 1;
  // The lead-in and the lead-out lie within this range too, so the middle of a route needs only this test.
  if (distanceMm < LANE_FADE_MM || remainingMm < LANE_FADE_MM) {
    if (distanceMm < 0) return setLeadInPose(ant, pathDistanceMm, pose);
    if (remainingMm <= 0) return setLeadOutPose(ant, route, -remainingMm, pose);
    fade = (distanceMm < remainingMm ? distanceMm : remainingMm) / LANE_FADE_MM;
  }

  const position = distanceMm / PATH_STEP_MM + 0.5;
  const index = position | 0;
  const fraction = position - index;
  const points = route.points || getRoutePoints(route);
  const previous = points[index];
  const { x, y, radiusMm } = points[index + 1];
  const next = points[index + 2];
  const inX = x - previous.x;
  const inY = y - previous.y;
  const tangentX = inX + (next.x - x - inX) * fraction;
  const tangentY = inY + (next.y - y - inY) * fraction;

  const { id } = ant;
  const cycle = distanceMm * WEAVE_CYCLES_PER_MM + id * GOLDEN_RATIO;
  const phase = 2 * (cycle - (cycle | 0)) - 1;
  const weave = WEAVE_GAIN * phase * (phase > 0 ? 1 - phase : 1 + phase);
  // The queen is as wide as a tunnel, so she keeps to its centre line.
  const lane = ant.caste === 'queen' ? 0 : (weave + (id & 3) * 0.3 - 0.45) * fade * radiusMm * LANE_REACH_PER_STEP;

  pose.x = x + ((inX + tangentX) * fraction - inX) / 2 - tangentY * lane;
  pose.y = y + ((inY + tangentY) * fraction - inY) / 2 + tangentX * lane;
  const heading = atan2(tangentY, tangentX);
  pose.heading =
    distanceMm < TURN_DISTANCE_MM ? turnTowards(ant.leadInHeading, heading, distanceMm / TURN_DISTANCE_MM) : heading;
}

/** Writes the ant's pose at the fractional tick time into pose. pose.walkedMm is written only while she walks. */
export function computeAntPose(nest: FarmNest, ant: Ant, time: number, pose: AntPose): void {
  const { arriveTick } = ant;
  if (time < arriveTick) {
    const { route, startTick } = ant;
    const ratio = time > startTick ? (time - startTick) / (arriveTick - startTick) : 0;
    const distanceMm = ratio * ant.pathLengthMm;
    pose.isWalking = true;
    pose.walkedMm = ant.walkedMm + distanceMm;
    if (route) {
      pose.view = 'top';
      setRoutePose(ant, route, distanceMm, pose);
    } else {
      setDirectWalkPose(nest, ant, ratio, pose);
    }
    return;
  }

  const { toFooting, endHeading } = ant;
  pose.isWalking = false;
  pose.x = ant.toX;
  pose.y = ant.toY;
  if (toFooting === 'wall') {
    pose.heading = endHeading;
    pose.view = 'top';
    return;
  }
  const isFacingRight = endHeading > -QUARTER_TURN && endHeading < QUARTER_TURN;
  if (toFooting === 'floor') {
    pose.heading = isFacingRight ? 0 : PI;
    pose.view = 'side';
  } else {
    setSurfacePose(nest, ant.toX, isFacingRight, pose);
  }
}
