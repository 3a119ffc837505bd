/* eslint-disable no-restricted-properties -- A pose is only drawn: no simulation state depends on these results. */
import type { IslandAnt, IslandAntPose } from '../../../types/island';
import type { IslandPoint } from '../../../types/terrain';
import { getSegmentProgress } from './antMovement';
import { getPathPoint } from './trailPath';

/** Each ant strays from her segment by a smooth function of her position and id, so the offset never jumps. */
const SWAY_M = 0.011;
const TUBE_SWAY_M = 0.002;
const SWAY_RADIANS_PER_METER = 30;
const SWAY_SHEAR = 0.6;
const PHASE_PER_ID = { x: 2.399, y: 1.173 };
/** The sway shrinks to nothing over this distance from a nest entrance, and to TUBE_SWAY_M inside the tube. */
const SWAY_TAPER_M = 0.06;
const HEADING_BASELINE_M = 0.03;
const TURN_TICKS = 2.5;

const aheadPoint: IslandPoint = { x: 0, y: 0 };

export function createIslandAntPose(): IslandAntPose {
  return { x: 0, y: 0, heading: 0, isWalking: false, walkedM: 0, isUnderground: false };
}

/** Writes the ant's pose at a fractional tick into pose. */
export function computeIslandAntPose(ant: IslandAnt, time: number, pose: IslandAntPose): void {
  const progress = getSegmentProgress(ant, time);
  const { trail, nest } = ant;
  let swayM = SWAY_M;
  let entranceDistanceM = SWAY_TAPER_M;
  let directionX = ant.toX - ant.fromX;
  let directionY = ant.toY - ant.fromY;
  if (trail) {
    const spanM = ant.toDistanceM - ant.fromDistanceM;
    const distanceM = ant.fromDistanceM + spanM * progress;
    const { lengthM } = trail.path;
    // The heading looks ahead along the path, or behind her where the path ends.
    const lookSign = distanceM + HEADING_BASELINE_M > lengthM ? -1 : 1;
    const headingSign = spanM < 0 ? -lookSign : lookSign;
    getPathPoint(trail.path, distanceM, pose);
    getPathPoint(trail.path, distanceM + lookSign * HEADING_BASELINE_M, aheadPoint);
    directionX = (aheadPoint.x - pose.x) * headingSign;
    directionY = (aheadPoint.y - pose.y) * headingSign;
    pose.walkedM = (spanM < 0 ? -spanM : spanM) * progress;
    // A link ends at a nest, or at the site where one is about to be dug.
    if (trail.kind === 'link') entranceDistanceM = Math.min(entranceDistanceM, lengthM - distanceM);
    if (trail.kind === 'tube') swayM = Math.max(TUBE_SWAY_M, SWAY_M * (1 - (lengthM - distanceM) / SWAY_TAPER_M));
  } else {
    pose.x = ant.fromX + directionX * progress;
    pose.y = ant.fromY + directionY * progress;
    pose.walkedM = Math.sqrt(directionX * directionX + directionY * directionY) * progress;
  }
  if (nest) {
    const squaredDistance = (pose.x - nest.x) * (pose.x - nest.x) + (pose.y - nest.y) * (pose.y - nest.y);
    if (squaredDistance < entranceDistanceM * entranceDistanceM) entranceDistanceM = Math.sqrt(squaredDistance);
  }
  swayM *= entranceDistanceM / SWAY_TAPER_M;

  const phaseX = (pose.x * SWAY_SHEAR + pose.y) * SWAY_RADIANS_PER_METER + ant.id * PHASE_PER_ID.x;
  const phaseY = (pose.x - pose.y * SWAY_SHEAR) * SWAY_RADIANS_PER_METER + ant.id * PHASE_PER_ID.y;
  pose.x += swayM * Math.sin(phaseX);
  pose.y += swayM * Math.sin(phaseY);
  const slope = swayM * SWAY_RADIANS_PER_METER;
  let heading = Math.atan2(
    directionY + slope * Math.cos(phaseY) * (directionX - directionY * SWAY_SHEAR),
    directionX + slope * Math.cos(phaseX) * (directionX * SWAY_SHEAR + directionY),
  );

  // She keeps her previous heading while she pauses, and turns as she sets off.
  const turnRatio = (time - ant.startTick) / TURN_TICKS + 0.6;
  if (
    turnRatio < 1 &&
    ant.emergeTick < ant.startTick &&
    (ant.previousDirectionX !== 0 || ant.previousDirectionY !== 0)
  ) {
    const difference = Math.atan2(ant.previousDirectionY, ant.previousDirectionX) - heading;
    const shortestDifference = difference - 2 * Math.PI * Math.round(difference / (2 * Math.PI));
    heading += shortestDifference * (turnRatio < 0 ? 1 : 1 - turnRatio);
  }
  pose.heading = heading;
  pose.isWalking = time > ant.startTick && time < ant.endTick;
  pose.isUnderground = time < ant.emergeTick;
}
