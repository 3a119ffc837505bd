import type { Ant, BroodItem, BroodStage } from '../../../types/ant';
import type { Farm } from '../../../types/farm';
import type { Room } from '../../../types/farmNest';
import { roundTo } from '../../math';
import { nextIndex, nextInRange } from '../random/randomStream';
import { TICKS_PER_DAY } from '../time/calendar';
import { addAdult, createAnt, createAntIdentity } from './adults';
import { drawDuration, setRoomDestination, workInPlace } from './movement';

export const BROOD_STAGES: readonly BroodStage[] = ['egg', 'larva', 'pupa'];

/** A worker lives between these multiples of her species' mean lifespan. */
const LIFESPAN_RATIO = { min: 0.6, max: 1.4 };

export function addBroodItem(farm: Farm, item: BroodItem): void {
  farm.brood.push(item);
  farm.broodCounts[item.stage]++;
  if (!item.isCarried) farm.nest.rooms[item.roomId].broodCounts[item.stage]++;
}

export function layEgg(farm: Farm, room: Room): void {
  const { progress } = farm;
  const laidDegreeDays = roundTo(progress.degreeDays, 1);
  addBroodItem(farm, {
    id: progress.nextAntId++,
    stage: 'egg',
    laidTick: farm.tick,
    laidDegreeDays,
    roomId: room.id,
    isCarried: false,
  });
  farm.today.eggsLaid++;
}

export function findBroodItem(farm: Farm, id: number): BroodItem | null {
  const { brood } = farm;
  let low = 0;
  let high = brood.length - 1;
  while (low <= high) {
    const middle = (low + high) >> 1;
    const middleId = brood[middle].id;
    if (middleId === id) return brood[middle];
    if (middleId < id) low = middle + 1;
    else high = middle - 1;
  }
  return null;
}

export function liftBroodItem(farm: Farm, item: BroodItem): void {
  farm.nest.rooms[item.roomId].broodCounts[item.stage]--;
  item.isCarried = true;
}

export function setDownBroodItem(item: BroodItem, room: Room): void {
  item.isCarried = false;
  item.roomId = room.id;
  room.broodCounts[item.stage]++;
}

function uncountBroodItem(farm: Farm, item: BroodItem): void {
  farm.broodCounts[item.stage]--;
  if (!item.isCarried) farm.nest.rooms[item.roomId].broodCounts[item.stage]--;
}

/** Kills count random items of the given stage, or of any stage if it is null. Returns the number killed. */
export function killBrood(farm: Farm, count: number, stage: 'larva' | null): number {
  const firstIndex = stage ? farm.broodCounts.pupa : 0;
  const candidateCount = stage ? farm.broodCounts.larva : farm.brood.length;
  const deathCount = Math.min(count, candidateCount);
  let remainingCount = deathCount;
  // Selection sampling keeps the survivors in order in a single pass.
  farm.brood = farm.brood.filter((item, index) => {
    const unseenCount = firstIndex + candidateCount - index;
    if (index < firstIndex || remainingCount === 0 || nextIndex(farm.random, unseenCount) >= remainingCount)
      return true;
    remainingCount--;
    uncountBroodItem(farm, item);
    return false;
  });
  farm.today.broodDeaths += deathCount;
  farm.progress.unreplacedLossCount += deathCount;
  return deathCount;
}

/** Removes up to count of the newest eggs and returns the number removed. */
export function takeNewestEggs(farm: Farm, count: number): number {
  const eggs = farm.brood.splice(farm.brood.length - Math.min(count, farm.broodCounts.egg));
  for (const egg of eggs) uncountBroodItem(farm, egg);
  return eggs.length;
}

/** Adds a nurse with the given id at a random position in room. */
export function addNewWorker(farm: Farm, id: number, birthTick: number, room: Room): Ant {
  const { species, random } = farm;
  const identity = createAntIdentity(species, random, id, birthTick, farm.workers.length);
  const worker = createAnt(identity, 'worker', 'nurse', room.x, room.floorY);
  const lifespanDays = species.workerLifespanDays * nextInRange(random, LIFESPAN_RATIO.min, LIFESPAN_RATIO.max);
  worker.deathTick = birthTick + Math.round(lifespanDays * TICKS_PER_DAY);
  worker.nodeId = room.nodeId;
  setRoomDestination(farm, worker, null, room);
  addAdult(farm, worker);
  return worker;
}

/** Advances the items from index on that have reached degreeDays of development to stage. */
function advanceStage(farm: Farm, firstIndex: number, from: BroodStage, to: BroodStage, degreeDays: number): void {
  const latestLaying = farm.progress.degreeDays - degreeDays;
  for (let index = firstIndex; index < farm.brood.length; index++) {
    const item = farm.brood[index];
    if (item.stage !== from || item.laidDegreeDays > latestLaying) return;
    uncountBroodItem(farm, item);
    item.stage = to;
    const room = farm.nest.rooms[item.roomId];
    if (!item.isCarried) room.broodCounts[to]++;
    if (++farm.broodCounts[to] === 1) farm.events.push({ type: 'broodDeveloped', stage: to, room });
  }
}

function emergeWorkers(farm: Farm): void {
  const latestLaying = farm.progress.degreeDays - farm.species.development.degreeDays;
  let count = 0;
  while (farm.broodCounts.pupa > 0 && farm.brood[count].laidDegreeDays <= latestLaying) {
    const pupa = farm.brood[count++];
    uncountBroodItem(farm, pupa);
    const worker = addNewWorker(farm, pupa.id, farm.tick, farm.nest.rooms[pupa.roomId]);
    workInPlace(farm, worker, 'emerge', drawDuration(farm, 40, 70));
    farm.today.births++;
    farm.events.push({ type: 'workerEmerged', ant: worker });
  }
  if (count > 0) farm.brood = farm.brood.slice(count);
}

/** All brood shares one temperature, so it develops in order of laying and only the oldest of each stage is checked. */
export function developBrood(farm: Farm, elapsedDays: number): void {
  const { thresholdC, degreeDays, eggRatio, larvaRatio } = farm.species.development;
  const { broodCounts } = farm;
  farm.progress.degreeDays += Math.max(0, farm.habitat.temperatureC - thresholdC) * elapsedDays;
  advanceStage(farm, broodCounts.pupa + broodCounts.larva, 'egg', 'larva', degreeDays * eggRatio);
  advanceStage(farm, broodCounts.pupa, 'larva', 'pupa', degreeDays * (eggRatio + larvaRatio));
  emergeWorkers(farm);
}
