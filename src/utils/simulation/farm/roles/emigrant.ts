import type { Ant } from '../../../../types/ant';
import type { Farm } from '../../../../types/farm';
import { lerp, roundTo } from '../../../math';
import { nextInRange } from '../../random/randomStream';
import { unscheduleItem } from '../../time/timingWheel';
import { removeWorker, setRole } from '../adults';
import { PORT_X, PORT_Y } from '../farmGeometry';
import { setDestination, startTask, walkOnSurface } from '../movement';

const HURRY_SPEED_RATIO = 1.6;
const PORT_SPREAD_MM = 6;

/** Sends an unladen worker on the surface to the port if the island wants more. Returns true if she goes. */
export function tryEmigrating(farm: Farm, ant: Ant): boolean {
  if (farm.progress.emigrantQuota < 1 || ant.caste === 'queen') return false;
  farm.progress.emigrantQuota--;
  setRole(farm, ant, 'scout');
  const x = PORT_X + nextInRange(farm.random, -PORT_SPREAD_MM, PORT_SPREAD_MM);
  walkOnSurface(farm, ant, 'walkToPort', x, 0, HURRY_SPEED_RATIO);
  return true;
}

function isFreeOnSurface(ant: Ant): boolean {
  const isLeaving = ant.task === 'walkToPort' || ant.task === 'climbToPort';
  return ant.fromFooting === 'surface' && ant.toFooting === 'surface' && !ant.route && !ant.load && !isLeaving;
}

function getSurfaceX(ant: Ant, tick: number): number {
  if (tick >= ant.arriveTick) return ant.toX;
  return roundTo(lerp(ant.fromX, ant.toX, (tick - ant.startTick) / (ant.arriveTick - ant.startTick)), 10);
}

/** Turns the free workers on the surface towards the port at once, nearest first, up to the quota. */
export function callEmigrants(farm: Farm): void {
  const candidates = farm.workers.filter(isFreeOnSurface);
  candidates.sort(
    (first, second) => getSurfaceX(second, farm.tick) - getSurfaceX(first, farm.tick) || first.id - second.id,
  );
  for (const ant of candidates.slice(0, farm.progress.emigrantQuota)) {
    unscheduleItem(farm.wheel, ant, ant.endTick);
    ant.toX = getSurfaceX(ant, farm.tick);
    tryEmigrating(farm, ant);
  }
}

export function finishWalkToPort(farm: Farm, ant: Ant): void {
  setDestination(ant, null, PORT_X, PORT_Y, 'wall');
  startTask(farm, ant, 'climbToPort', 0, HURRY_SPEED_RATIO);
}

export function finishClimbToPort(farm: Farm, ant: Ant): void {
  removeWorker(farm, ant);
  const { id, birthTick, nature, sizeMm } = ant;
  farm.events.push({ type: 'workerDeparted', identity: { id, birthTick, nature, sizeMm } });
}
