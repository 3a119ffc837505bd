import type { Ant } from '../../../types/ant';
import type { Farm } from '../../../types/farm';
import { clamp } from '../common/math';
import { getDrawnLengthMm } from './antSize';

/** A worker that is being drawn. */
export interface CrowdMember {
  ant: Ant;
  lengthMm: number;
  /** From 0 to 1; it rises after she joins and falls once isLeaving is set. */
  opacity: number;
  isLeaving: boolean;
  /** Where the latest frame drew her; NaN before the first. */
  x: number;
  y: number;
}

/** The subset of the workers that is drawn. It does not depend on the camera, so panning and zooming change nobody. */
export interface Crowd {
  members: CrowdMember[];
  memberIds: Set<number>;
  /** The index in Farm.workers of the next candidate. */
  scanIndex: number;
}

/** Every worker of a colony up to this size is drawn. */
const MIN_CROWD_SIZE = 150;
const MAX_CROWD_SIZE = 560;
/** The cavity area that keeps one ant distinct from her neighbors, as a multiple of the square of her length. */
const AREA_PER_ANT_RATIO = 1.05;
const FADE_DURATION_S = 0.5;
const CANDIDATES_PER_SECOND = 3600;
/** A stride through Farm.workers that is prime, so that a partial scan still samples all ages. */
const SCAN_STRIDE = 7919;
/** The number of ants by which priority members may exceed the limit before others make way for them. */
const PRIORITY_MARGIN = 24;

export function createCrowd(): Crowd {
  return { members: [], memberIds: new Set(), scanIndex: 0 };
}

function getCrowdLimit({ nest, species }: Farm, spriteBudget: number): number {
  const { min, max } = species.workerLengthMm;
  const typicalLengthMm = getDrawnLengthMm(min + (max - min) * (species.isPolymorphic ? 0.3 : 0.5), false);
  const legibleCount = nest.dugAreaMm2 / (AREA_PER_ANT_RATIO * typicalLengthMm ** 2);
  return Math.floor(Math.min(clamp(legibleCount, MIN_CROWD_SIZE, MAX_CROWD_SIZE), spriteBudget - PRIORITY_MARGIN));
}

/** The player has a reason to look for the ants that carry offered food or leave for the island. */
function hasPriority(farm: Farm, ant: Ant): boolean {
  if (ant.task === 'walkToPort') return true;
  return ant.foodItemId >= 0 && farm.foodItems.some(({ id, type }) => id === ant.foodItemId && type !== 'auto');
}

function addMember(crowd: Crowd, ant: Ant): void {
  const lengthMm = getDrawnLengthMm(ant.sizeMm, false);
  crowd.members.push({ ant, lengthMm, opacity: 0, isLeaving: false, x: NaN, y: NaN });
  crowd.memberIds.add(ant.id);
}

function admitWorkers(crowd: Crowd, farm: Farm, limit: number, candidateCount: number): void {
  const { workers } = farm;
  for (let count = 0; count < candidateCount; count++) {
    crowd.scanIndex = (crowd.scanIndex + SCAN_STRIDE) % workers.length;
    const ant = workers[crowd.scanIndex];
    const vacancyCount = limit - crowd.members.length;
    const isAdmitted = vacancyCount > 0 || (vacancyCount > -PRIORITY_MARGIN && hasPriority(farm, ant));
    if (isAdmitted && !crowd.memberIds.has(ant.id)) addMember(crowd, ant);
  }
}

/** Resting ants leave first, and the others only if the crowd is still far too large. */
function dismissSurplus({ members }: Crowd, limit: number): void {
  if (members.length <= limit) return;
  let surplusCount = members.filter((member) => !member.isLeaving).length - limit;
  for (const isRestingOnly of [true, false]) {
    for (const member of members) {
      if (surplusCount <= (isRestingOnly ? 0 : PRIORITY_MARGIN)) break;
      if (member.isLeaving || (isRestingOnly && member.ant.task !== 'rest')) continue;
      member.isLeaving = true;
      surplusCount--;
    }
  }
}

/** Removes the dead, fills or trims the crowd to its limit, and advances the fades. Returns true during a fade. */
export function updateCrowd(crowd: Crowd, farm: Farm, spriteBudget: number, elapsedS: number): boolean {
  const { members } = crowd;
  const { workers } = farm;
  const limit = getCrowdLimit(farm, spriteBudget);
  const candidateCount =
    workers.length <= MIN_CROWD_SIZE ? workers.length : Math.ceil(elapsedS * CANDIDATES_PER_SECOND);
  admitWorkers(crowd, farm, limit, Math.min(workers.length, candidateCount));
  dismissSurplus(crowd, limit);

  const fadeStep = elapsedS / FADE_DURATION_S;
  let isFading = false;
  let keptCount = 0;
  for (let index = 0; index < members.length; index++) {
    const member = members[index];
    const { ant } = member;
    if (member.isLeaving || member.opacity < 1) {
      member.opacity = member.isLeaving ? member.opacity - fadeStep : Math.min(1, member.opacity + fadeStep);
      isFading ||= member.opacity < 1;
    }
    if (workers[ant.workerIndex] === ant && member.opacity >= 0) members[keptCount++] = member;
    else crowd.memberIds.delete(ant.id);
  }
  members.length = keptCount;
  return isFading || keptCount < Math.min(limit, workers.length);
}
