import type { BroodStage } from '../../../types/ant';
import type { Farm } from '../../../types/farm';
import type { FarmNest } from '../../../types/farmNest';
import type { SpeciesId } from '../../../types/species';
import { createRandomStream, nextIndex } from '../random/randomStream';
import { getSpecies } from '../species/speciesCatalog';
import { TICKS_PER_DAY } from '../time/calendar';
import { advanceAnts } from './advanceFarm';
import { addBroodItem, addNewWorker } from './brood';
import { createEmptyFarm } from './createFarm';
import { getRequiredAreaMm2 } from './digging';
import { updateDish } from './foodItems';
import { workInPlace } from './movement';
import { createNest } from './nest/createNest';
import { depositSoil, excavateSite, retireOldQueenRooms } from './nest/excavation';
import { indexUsableRooms } from './nest/nestGraph';
import { hasSpaceToDig, planDigSite } from './nest/planner';
import { pickSpaciousRoom } from './roomChoice';
import { MICROGRAMS_PER_GRAM } from './stores';

export interface NestInteriorOptions {
  seed: string;
  speciesId: SpeciesId;
  workerCount: number;
  broodCount: number;
  foodG: number;
}

/** Larger nests are shown at this size, with their brood in proportion. */
const MAX_WORKER_COUNT = 1800;
const MIN_ROOM_COUNT = 2;
const EXCAVATION_STEP_MM2 = 250;
const MIN_AGE_DAYS = 4;
const AGE_RANGE_DAYS = 100;
const FIRST_TASK_TICKS = 60;
/** The ants run for this long before they are first seen, so that they are spread over their tasks. */
const WARM_UP_TICKS = 120;
const SUGAR_RATIO = 0.6;

/** The planner's choices depend only on the seed, so a larger areaMm2 extends the same nest. */
function growNest(nest: FarmNest, areaMm2: number): void {
  while (nest.usableRooms.all.length < MIN_ROOM_COUNT || (nest.dugAreaMm2 < areaMm2 && hasSpaceToDig(nest))) {
    if (nest.digSites.length === 0) {
      planDigSite(nest);
      continue;
    }
    if (excavateSite(nest, nest.digSites[0], EXCAVATION_STEP_MM2)) {
      retireOldQueenRooms(nest);
      depositSoil(nest, Math.max(0, nest.dugAreaMm2 - nest.mound.depositedMm2));
    }
  }
  nest.digSites = [];
  // Outdoor nests have no queen, so her chamber holds the eggs that are brought to them.
  for (const room of nest.rooms.filter(({ type }) => type === 'queen')) {
    room.type = 'brood';
    room.broodStage = 'egg';
  }
  nest.usableRooms = indexUsableRooms(nest.rooms);
}

function addBrood(interior: Farm, count: number): void {
  const { eggRatio, larvaRatio } = interior.species.development;
  const { usableRooms } = interior.nest;
  for (let index = 0; index < count; index++) {
    const development = 1 - index / count;
    const stage: BroodStage = development > eggRatio + larvaRatio ? 'pupa' : development > eggRatio ? 'larva' : 'egg';
    const roomId = pickSpaciousRoom(interior, usableRooms[stage].length > 0 ? usableRooms[stage] : usableRooms.egg).id;
    addBroodItem(interior, {
      id: interior.progress.nextAntId++,
      stage,
      laidTick: 0,
      laidDegreeDays: 0,
      roomId,
      isCarried: false,
    });
  }
}

function addWorkers(interior: Farm, count: number): void {
  const { random, nest, progress } = interior;
  for (let index = 0; index < count; index++) {
    const birthTick = -(MIN_AGE_DAYS + nextIndex(random, AGE_RANGE_DAYS)) * TICKS_PER_DAY;
    const worker = addNewWorker(
      interior,
      progress.nextAntId++,
      birthTick,
      pickSpaciousRoom(interior, nest.usableRooms.all),
    );
    worker.deathTick = Infinity;
    workInPlace(interior, worker, index % 2 === 0 ? 'rest' : 'groom', 1 + nextIndex(random, FIRST_TASK_TICKS));
  }
}

function addFood(interior: Farm, foodG: number): void {
  const rooms = interior.nest.usableRooms.storage;
  const totalWidthMm = rooms.reduce((sum, room) => sum + room.widthMm, 0);
  for (const room of rooms) {
    const roomUg = (foodG * MICROGRAMS_PER_GRAM * room.widthMm) / totalWidthMm;
    room.sugarUg = Math.round(roomUg * SUGAR_RATIO);
    room.proteinUg = Math.round(roomUg * (1 - SUGAR_RATIO));
  }
}

/** Moves the interior's ants. Nobody is born, dies, eats or digs. */
export function advanceNestInterior(interior: Farm, tickCount: number): void {
  updateDish(interior);
  for (let index = 0; index < tickCount; index++) advanceAnts(interior);
  interior.events.length = 0;
}

/** Creates a throw-away view of the inside of an outdoor nest, which is no part of any colony's state. */
export function createNestInterior({ seed, speciesId, workerCount, broodCount, foodG }: NestInteriorOptions): Farm {
  const species = getSpecies(speciesId);
  const shownRatio = Math.min(1, MAX_WORKER_COUNT / Math.max(1, workerCount));
  const shownWorkerCount = Math.round(workerCount * shownRatio);
  const nest = createNest(species.nest, seed);
  growNest(nest, getRequiredAreaMm2(species.nest, shownWorkerCount));
  const interior = createEmptyFarm(species, nest, createRandomStream(seed, 'interior'));
  addBrood(interior, Math.round(broodCount * shownRatio));
  addWorkers(interior, shownWorkerCount);
  addFood(interior, foodG * shownRatio);
  advanceNestInterior(interior, WARM_UP_TICKS);
  return interior;
}
