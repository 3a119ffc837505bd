import type { AntNature } from '../../../types/ant';
import type { Island, IslandActivity, IslandAnt, Trail } from '../../../types/island';
import type { IslandPoint } from '../../../types/terrain';
import { getDistance } from '../../math';
import { MAX_DELAY_TICKS, scheduleItem } from '../time/timingWheel';
import { roundToMillimeter } from './geometry';
import { getPathPoint } from './trailPath';

/** 60 mm/s; bold ants walk faster. */
const METERS_PER_TICK: Record<AntNature, number> = { bold: 0.0066, calm: 0.006, curious: 0.0061, steady: 0.006 };

const MOUND_PACE_RATIO = 0.5;

const scratchPoint: IslandPoint = { x: 0, y: 0 };

/** Returns the completed fraction of the ant's segment at time. */
export function getSegmentProgress(ant: IslandAnt, time: number): number {
  if (time <= ant.startTick) return 0;
  return time >= ant.endTick ? 1 : (time - ant.startTick) / (ant.endTick - ant.startTick);
}

/** Writes the ant's position at time, without the sway of her pose, into result and returns result. */
export function getAntPoint(ant: IslandAnt, time: number, result: IslandPoint): IslandPoint {
  const progress = getSegmentProgress(ant, time);
  if (ant.trail) {
    return getPathPoint(ant.trail.path, ant.fromDistanceM + (ant.toDistanceM - ant.fromDistanceM) * progress, result);
  }
  result.x = ant.fromX + (ant.toX - ant.fromX) * progress;
  result.y = ant.fromY + (ant.toY - ant.fromY) * progress;
  return result;
}

export function setAntTrail(ant: IslandAnt, trail: Trail | null): void {
  if (ant.trail) ant.trail.walkerCount--;
  if (trail) trail.walkerCount++;
  ant.trail = trail;
}

/** Sets the distances of a segment along the ant's trail, and the end points that follow from them. */
export function setTrailSegment(ant: IslandAnt, trail: Trail, fromDistanceM: number, toDistanceM: number): void {
  ant.fromDistanceM = roundToMillimeter(fromDistanceM);
  ant.toDistanceM = roundToMillimeter(toDistanceM);
  getPathPoint(trail.path, ant.fromDistanceM, scratchPoint);
  ant.fromX = roundToMillimeter(scratchPoint.x);
  ant.fromY = roundToMillimeter(scratchPoint.y);
  getPathPoint(trail.path, ant.toDistanceM, scratchPoint);
  ant.toX = roundToMillimeter(scratchPoint.x);
  ant.toY = roundToMillimeter(scratchPoint.y);
}

function beginSegment(ant: IslandAnt, activity: IslandActivity, startTick: number, lengthM: number): void {
  ant.previousDirectionX = ant.toX - ant.fromX;
  ant.previousDirectionY = ant.toY - ant.fromY;
  ant.activity = activity;
  ant.startTick = startTick;
  const metersPerTick = METERS_PER_TICK[ant.nature] * (activity === 'tendingMound' ? MOUND_PACE_RATIO : 1);
  ant.endTick = startTick + 1 + ((lengthM / metersPerTick) | 0);
}

/** Starts a straight walk from the end of the ant's last segment. target must be rounded to millimetres. */
export function walkTo(ant: IslandAnt, activity: IslandActivity, target: IslandPoint, startTick: number): void {
  beginSegment(ant, activity, startTick, getDistance(ant.toX, ant.toY, target.x, target.y));
  setAntTrail(ant, null);
  ant.fromX = ant.toX;
  ant.fromY = ant.toY;
  ant.toX = target.x;
  ant.toY = target.y;
}

export function walkTrailSection(
  ant: IslandAnt,
  activity: IslandActivity,
  trail: Trail,
  fromDistanceM: number,
  toDistanceM: number,
  startTick: number,
): void {
  beginSegment(ant, activity, startTick, Math.abs(toDistanceM - fromDistanceM));
  setAntTrail(ant, trail);
  setTrailSegment(ant, trail, fromDistanceM, toDistanceM);
}

/** Starts a walk from the start of trail to its end. */
export function walkTrailOut(ant: IslandAnt, activity: IslandActivity, trail: Trail, startTick: number): void {
  walkTrailSection(ant, activity, trail, 0, trail.path.lengthM, startTick);
}

/** Starts a walk to the start of trail: from the ant's position if she is on it, and otherwise from its end. */
export function walkTrailBack(ant: IslandAnt, activity: IslandActivity, trail: Trail, startTick: number): void {
  walkTrailSection(ant, activity, trail, ant.trail === trail ? ant.toDistanceM : trail.path.lengthM, 0, startTick);
}

/** Stops the ant where she is at tick, and postpones the rest of her segment by delayTicks. */
export function delayAnt(ant: IslandAnt, tick: number, delayTicks: number): void {
  if (ant.trail) {
    const distanceM = ant.fromDistanceM + (ant.toDistanceM - ant.fromDistanceM) * getSegmentProgress(ant, tick);
    setTrailSegment(ant, ant.trail, distanceM, ant.toDistanceM);
  } else {
    getAntPoint(ant, tick, scratchPoint);
    ant.fromX = roundToMillimeter(scratchPoint.x);
    ant.fromY = roundToMillimeter(scratchPoint.y);
  }
  if (tick > ant.startTick) {
    ant.previousDirectionX = 0;
    ant.previousDirectionY = 0;
  }
  if (ant.emergeTick > tick) ant.emergeTick += delayTicks;
  ant.startTick = Math.max(ant.startTick, tick) + delayTicks;
  ant.endTick = Math.max(ant.endTick + delayTicks, ant.startTick + 1);
}

/** Schedules the ant for her endTick, or as late as the wheel allows. An ant that is due early is scheduled again. */
export function scheduleAnt(island: Island, ant: IslandAnt, tick: number): void {
  scheduleItem(island.wheel, ant, ant.endTick - tick > MAX_DELAY_TICKS ? tick + MAX_DELAY_TICKS : ant.endTick);
}
