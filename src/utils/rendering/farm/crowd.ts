import type { Ant } from '../../../types/ant';
import type { Farm } from '../../../types/farm';
import type { SceneFrame } from '../../../types/scene';
import type { Species } from '../../../types/species';
import { clamp } from '../../math';
import { getDrawnLengthMm } from './antSize';
import { createPosedSprite, type PosedSprite } from './posedSprite';
import { claimCell, createStandingGrid, NO_CELL, releaseCell, type StandingGrid } from './standingGrid';

/** A worker that is being drawn. */
export interface CrowdMember {
  ant: Ant;
  sprite: PosedSprite;
  /** From 0 to 1. */
  opacity: number;
  isLeaving: boolean;
  /** The cell of her destination. With NO_CELL, another ant stands there, and she fades out behind her on arrival. */
  cellIndex: number;
  /** The startTick of the movement for which cellIndex was claimed. */
  claimTick: number;
  /** Whether the latest frame posed sprite. */
  isPosed: boolean;
  /** The startTick of the movement whose final pose sprite holds, or NaN. */
  finalPoseTick: number;
}

/** The subset of the workers that is drawn. It does not depend on the camera, so panning and zooming change nobody. */
export interface Crowd {
  members: CrowdMember[];
  memberIds: Set<number>;
  grid: StandingGrid;
  /** The index in Farm.workers of the latest candidate. */
  scanIndex: number;
}

type CrowdFrame = Pick<SceneFrame, 'time' | 'speed' | 'spriteBudget'>;

/** In a colony of up to this many workers, every one is drawn at all times. */
const MAX_UNTHINNED_WORKER_COUNT = 60;
const MIN_CROWD_SIZE = 150;
const MAX_CROWD_SIZE = 500;
/** The cavity area that keeps one ant distinct from her neighbors, as a multiple of the square of her length. */
const AREA_PER_ANT_RATIO = 0.95;
const FADE_DURATION_S = 0.5;
const CANDIDATES_PER_SECOND = 1200;
/** A prime stride through Farm.workers, so that a partial scan still samples all ages. */
const SCAN_STRIDE = 7919;
/** One traveling candidate in this many is admitted; all of them would fill the main shaft solid. */
const TRAVELER_INTERVAL = 3;
/** The number of ants by which priority members may exceed the limit before others make way for them. */
const PRIORITY_MARGIN = 24;

function getTypicalLengthMm({ workerLengthMm: { min, max }, isPolymorphic }: Species): number {
  return getDrawnLengthMm(min + (max - min) * (isPolymorphic ? 0.3 : 0.5), false);
}

export function createCrowd(species: Species): Crowd {
  return { members: [], memberIds: new Set(), grid: createStandingGrid(getTypicalLengthMm(species)), scanIndex: 0 };
}

function getCrowdLimit({ nest, species }: Farm, spriteBudget: number): number {
  const legibleCount = nest.dugAreaMm2 / (AREA_PER_ANT_RATIO * getTypicalLengthMm(species) ** 2);
  return Math.floor(Math.min(clamp(legibleCount, MIN_CROWD_SIZE, MAX_CROWD_SIZE), spriteBudget - PRIORITY_MARGIN));
}

/** The player has a reason to look for the ants that carry offered food or leave for the island. */
function hasPriority(farm: Farm, ant: Ant): boolean {
  if (ant.task === 'walkToPort') return true;
  return ant.foodItemId >= 0 && farm.foodItems.some(({ id, type }) => id === ant.foodItemId && type !== 'auto');
}

/** Takes workers who are traveling or whose spot is free, which spreads the crowd evenly over the nest. */
function admitWorkers(crowd: Crowd, farm: Farm, limit: number, candidateCount: number): void {
  const { workers } = farm;
  const isThinned = workers.length > MAX_UNTHINNED_WORKER_COUNT;
  for (let count = 0; count < candidateCount && crowd.members.length < limit + PRIORITY_MARGIN; count++) {
    crowd.scanIndex = (crowd.scanIndex + SCAN_STRIDE) % workers.length;
    const ant = workers[crowd.scanIndex];
    const isRequired = !isThinned || hasPriority(farm, ant);
    if ((!isRequired && crowd.members.length >= limit) || crowd.memberIds.has(ant.id)) continue;
    const isInTunnel = ant.route !== null && ant.arriveTick > farm.tick;
    if (!isRequired && isInTunnel && ant.id % TRAVELER_INTERVAL !== 0) continue;
    const cellIndex = claimCell(crowd.grid, ant.toX, ant.toY);
    if (!isRequired && !isInTunnel && cellIndex === NO_CELL) continue;
    crowd.members.push({
      ant,
      sprite: createPosedSprite(getDrawnLengthMm(ant.sizeMm, false)),
      opacity: 0,
      isLeaving: false,
      cellIndex,
      claimTick: ant.startTick,
      isPosed: false,
      finalPoseTick: NaN,
    });
    crowd.memberIds.add(ant.id);
  }
}

/** Ants without a spot of their own leave first, then resting ants, and others only if far too many remain. */
function dismissSurplus({ members }: Crowd, limit: number): void {
  if (members.length <= limit) return;
  let surplusCount = members.filter((member) => !member.isLeaving).length - limit;
  const dismissWhere = (isDismissible: (member: CrowdMember) => boolean, toleratedCount: number): void => {
    for (let index = 0; index < members.length && surplusCount > toleratedCount; index++) {
      if (members[index].isLeaving || !isDismissible(members[index])) continue;
      members[index].isLeaving = true;
      surplusCount--;
    }
  };
  dismissWhere(({ opacity, cellIndex }) => opacity === 0 && cellIndex === NO_CELL, 0);
  dismissWhere(({ ant }) => ant.task === 'rest', 0);
  dismissWhere(() => true, PRIORITY_MARGIN);
}

/** Removes the dead, fills or trims the crowd to its limit, and advances the fades. Returns true during a fade. */
export function updateCrowd(
  crowd: Crowd,
  farm: Farm,
  { time, speed, spriteBudget }: CrowdFrame,
  elapsedS: number,
): boolean {
  const { members, grid } = crowd;
  const { workers } = farm;
  const isThinned = workers.length > MAX_UNTHINNED_WORKER_COUNT;
  const limit = getCrowdLimit(farm, spriteBudget);
  const candidateCount = isThinned ? Math.ceil(elapsedS * CANDIDATES_PER_SECOND) : workers.length;
  admitWorkers(crowd, farm, limit, Math.min(workers.length, candidateCount));
  dismissSurplus(crowd, limit);

  const fadeStep = (elapsedS / FADE_DURATION_S) * Math.sqrt(Math.max(1, speed));
  let isFading = false;
  let keptCount = 0;
  for (let index = 0, memberCount = members.length; index < memberCount; index++) {
    const member = members[index];
    const { ant, isLeaving } = member;
    if (member.claimTick !== ant.startTick) {
      releaseCell(grid, member.cellIndex);
      member.cellIndex = claimCell(grid, ant.toX, ant.toY);
      member.claimTick = ant.startTick;
    }
    let hasLeft = workers[ant.workerIndex] !== ant;
    if (isLeaving || (member.cellIndex === NO_CELL && isThinned && time >= ant.arriveTick)) {
      if (member.opacity > fadeStep) {
        member.opacity -= fadeStep;
        isFading = true;
      } else {
        member.opacity = 0;
        hasLeft ||= isLeaving || ant.task === 'rest';
      }
    } else if (member.opacity < 1) {
      member.opacity = clamp(member.opacity + fadeStep, 0, 1);
      isFading ||= member.opacity < 1;
    }
    if (hasLeft) {
      releaseCell(grid, member.cellIndex);
      crowd.memberIds.delete(ant.id);
    } else {
      if (keptCount !== index) members[keptCount] = member;
      keptCount++;
    }
  }
  members.length = keptCount;
  return isFading;
}
