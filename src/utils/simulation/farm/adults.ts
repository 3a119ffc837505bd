import type { AdultCaste, Ant, AntIdentity, AntNature, AntProfile, AntRole } from '../../../types/ant';
import type { Farm } from '../../../types/farm';
import type { RandomStream } from '../../../types/simulation';
import type { Species } from '../../../types/species';
import { lerp, roundTo } from '../../math';
import { nextFloat, pickItem } from '../random/randomStream';
import { TICKS_PER_DAY } from '../time/calendar';

export const ANT_NATURES: readonly AntNature[] = ['bold', 'calm', 'curious', 'steady'];
export const NO_TARGET = -1;

const CALLOW_TICKS = 3 * TICKS_PER_DAY;
/** A colony of this many workers raises the species' whole range of sizes. */
const FULL_SIZE_RANGE_WORKER_COUNT = 400;
const FIRST_WORKER_SIZE_RATIO = 0.3;

/** A young colony raises only small workers, and a polymorphic one few large ones at any age. */
export function createAntIdentity(
  species: Species,
  random: RandomStream,
  id: number,
  birthTick: number,
  workerCount: number,
): AntIdentity {
  const sample = nextFloat(random);
  const sizeRatio = species.isPolymorphic ? 0.25 * sample + 0.75 * sample * sample * sample * sample : sample;
  const colonyRatio = lerp(FIRST_WORKER_SIZE_RATIO, 1, Math.min(1, workerCount / FULL_SIZE_RANGE_WORKER_COUNT));
  const sizeMm = roundTo(lerp(species.workerLengthMm.min, species.workerLengthMm.max, sizeRatio * colonyRatio), 10);
  return { id, birthTick, nature: pickItem(random, ANT_NATURES), sizeMm };
}

/** The only factory of adults, so that they all share one object shape. She stands still and is not scheduled. */
export function createAnt(identity: AntIdentity, caste: AdultCaste, role: AntRole, x: number, y: number): Ant {
  return {
    id: identity.id,
    birthTick: identity.birthTick,
    nature: identity.nature,
    sizeMm: identity.sizeMm,
    caste,
    role,
    deathTick: identity.birthTick,
    task: 'rest',
    targetId: NO_TARGET,
    load: null,
    foodItemId: NO_TARGET,
    loadSugarUg: 0,
    loadProteinUg: 0,
    loadSoilMm2: 0,
    nodeId: 0,
    route: null,
    fromX: x,
    fromY: y,
    toX: x,
    toY: y,
    fromFooting: 'floor',
    toFooting: 'floor',
    startTick: 0,
    arriveTick: 0,
    endTick: 0,
    workerIndex: 0,
    leadInMm: 0,
    pathLengthMm: 0,
    startHeading: 0,
    leadInHeading: 0,
    endHeading: 0,
    walkedMm: 0,
  };
}

/** Foragers and scouts swap roles on most trips, and Hermes caches a named property but not a computed one. */
function addToRoleTotals(farm: Farm, role: AntRole, countChange: number, birthTickChange: number): void {
  const { roleCounts, roleBirthTickSums } = farm;
  if (role === 'forager') {
    roleCounts.forager += countChange;
    roleBirthTickSums.forager += birthTickChange;
  } else if (role === 'scout') {
    roleCounts.scout += countChange;
    roleBirthTickSums.scout += birthTickChange;
  } else {
    roleCounts[role] += countChange;
    roleBirthTickSums[role] += birthTickChange;
  }
}

export function addAdult(farm: Farm, ant: Ant): void {
  farm.adultsById.set(ant.id, ant);
  if (ant.caste === 'queen') {
    farm.queen = ant;
    return;
  }
  ant.workerIndex = farm.workers.length;
  farm.workers.push(ant);
  addToRoleTotals(farm, ant.role, 1, ant.birthTick);
}

/** Removes a worker who is not waiting in the timing wheel. */
export function removeWorker(farm: Farm, worker: Ant): void {
  const last = farm.workers[farm.workers.length - 1];
  last.workerIndex = worker.workerIndex;
  farm.workers[worker.workerIndex] = last;
  farm.workers.pop();
  farm.adultsById.delete(worker.id);
  addToRoleTotals(farm, worker.role, -1, -worker.birthTick);
  farm.progress.unreplacedLossCount++;
}

export function setRole(farm: Farm, worker: Ant, role: AntRole): void {
  const previousRole = worker.role;
  if (previousRole === role || worker.caste === 'queen') return;
  addToRoleTotals(farm, previousRole, -1, -worker.birthTick);
  addToRoleTotals(farm, role, 1, worker.birthTick);
  worker.role = role;
}

/** A newly emerged worker is pale. */
export function isCallow(ant: Pick<AntIdentity, 'birthTick'>, tick: number): boolean {
  return tick - ant.birthTick < CALLOW_TICKS;
}

export function hasWings(ant: Ant): boolean {
  return ant.task === 'land' || ant.task === 'shedWings';
}

export function getAntAgeFacts(ant: AntIdentity, tick: number): Pick<AntProfile, 'ageDays' | 'isCallow'> {
  return { ageDays: Math.floor((tick - ant.birthTick) / TICKS_PER_DAY), isCallow: isCallow(ant, tick) };
}
