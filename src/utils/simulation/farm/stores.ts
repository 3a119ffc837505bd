import type { Farm, Nutrient, StoreLevels } from '../../../types/farm';
import type { Species } from '../../../types/species';
import { killBrood } from './brood';

export const MICROGRAMS_PER_GRAM = 1e6;

const WORKER_SUGAR_UG_PER_DAY = 25;
const QUEEN_SUGAR_UG_PER_DAY = 100;
const LARVA_PROTEIN_UG_PER_DAY = 100;
const EGG_PROTEIN_UG = 20;
/** However little brood there is, the colony plans for a protein need of this share of its sugar need. */
const MIN_PROTEIN_NEED_RATIO = 0.4;
const RESERVE_UG_PER_FIRST_WORKER = 5500;

const LOW_STORE_DAYS = 5;
/** The queen stops laying below this many days of stores. */
const MIN_LAYING_STORE_DAYS = 2;
const LARVA_FASTING_DAYS = 4;
const LARVA_DAILY_STARVATION_RATIO = 0.12;
const WORKER_FASTING_DAYS = 14;
const WORKER_DAILY_STARVATION_RATIO = 0.05;
const MIN_DAILY_STARVATION_COUNT = 0.5;

const STORE_FIELDS = { sugar: 'sugarUg', protein: 'proteinUg' } as const;

export function getInitialReserveUg(species: Species): number {
  return species.fecundity.firstBroodCount * RESERVE_UG_PER_FIRST_WORKER;
}

export function getStoredUg(farm: Farm, nutrient: Nutrient): number {
  const rooms = farm.nest.usableRooms.storage;
  let totalUg = 0;
  if (nutrient === 'sugar') for (let index = 0; index < rooms.length; index++) totalUg += rooms[index].sugarUg;
  else for (let index = 0; index < rooms.length; index++) totalUg += rooms[index].proteinUg;
  return totalUg;
}

/** Returns the daily need that the colony plans for, which is never zero. */
export function getDailyNeedUg(farm: Farm, nutrient: Nutrient): number {
  const sugarUg = QUEEN_SUGAR_UG_PER_DAY + farm.workers.length * WORKER_SUGAR_UG_PER_DAY;
  if (nutrient === 'sugar') return sugarUg;
  const proteinUg = farm.broodCounts.larva * LARVA_PROTEIN_UG_PER_DAY;
  return proteinUg > sugarUg * MIN_PROTEIN_NEED_RATIO ? proteinUg : sugarUg * MIN_PROTEIN_NEED_RATIO;
}

export function getStoreLevels(farm: Farm): StoreLevels {
  const sugarUg = getStoredUg(farm, 'sugar');
  const proteinUg = getStoredUg(farm, 'protein');
  const sugarDays = sugarUg / getDailyNeedUg(farm, 'sugar');
  const proteinDays = proteinUg / getDailyNeedUg(farm, 'protein');
  return {
    sugarG: sugarUg / MICROGRAMS_PER_GRAM,
    proteinG: proteinUg / MICROGRAMS_PER_GRAM,
    sugarDays,
    proteinDays,
    days: Math.min(sugarDays, proteinDays),
    hasReserves: farm.nutrition.reserveUg > 0,
  };
}

/** Returns the nutrient that is about to run out, the scarcer one if both are. */
export function getFoodWarning(farm: Farm): Nutrient | null {
  const { sugarDays, proteinDays, days, hasReserves } = getStoreLevels(farm);
  if (hasReserves || days >= LOW_STORE_DAYS) return null;
  return sugarDays <= proteinDays ? 'sugar' : 'protein';
}

export function hasFoodForLaying(farm: Farm): boolean {
  const { days, hasReserves } = getStoreLevels(farm);
  return hasReserves || days >= MIN_LAYING_STORE_DAYS;
}

/** Takes needUg from the stores, in proportion to each room's share, then from the reserves. Returns true if met. */
function consumeNutrient(farm: Farm, nutrient: Nutrient, needUg: number): boolean {
  const field = STORE_FIELDS[nutrient];
  let unvisitedUg = getStoredUg(farm, nutrient);
  let missingUg = needUg;
  for (const room of farm.nest.usableRooms.storage) {
    if (room[field] === 0) continue;
    const takenUg = Math.min(room[field], Math.round((missingUg * room[field]) / unvisitedUg));
    unvisitedUg -= room[field];
    room[field] -= takenUg;
    missingUg -= takenUg;
  }
  const fromReserveUg = Math.min(missingUg, farm.nutrition.reserveUg);
  farm.nutrition.reserveUg -= fromReserveUg;
  return missingUg === fromReserveUg;
}

function getStarvationCount(count: number, dailyRatio: number): number {
  return Math.min(count, Math.max(MIN_DAILY_STARVATION_COUNT, count * dailyRatio));
}

/** Feeds the colony for one day. A queen without workers fasts, and her reserves last only for the founding. */
export function consumeDailyFood(farm: Farm): void {
  const { nutrition, workers, broodCounts } = farm;
  const proteinUg = broodCounts.larva * LARVA_PROTEIN_UG_PER_DAY + farm.today.eggsLaid * EGG_PROTEIN_UG;
  const hasSugar = consumeNutrient(farm, 'sugar', workers.length > 0 ? getDailyNeedUg(farm, 'sugar') : 0);
  const hasProtein = consumeNutrient(farm, 'protein', proteinUg);
  if (workers.length > farm.species.fecundity.firstBroodCount * 2) nutrition.reserveUg = 0;
  nutrition.daysWithoutSugar = hasSugar ? 0 : nutrition.daysWithoutSugar + 1;
  nutrition.daysWithoutLarvalFood = hasSugar && hasProtein ? 0 : nutrition.daysWithoutLarvalFood + 1;

  if (nutrition.daysWithoutLarvalFood > LARVA_FASTING_DAYS) {
    nutrition.pendingLarvaDeaths += getStarvationCount(broodCounts.larva, LARVA_DAILY_STARVATION_RATIO);
    const deathCount = Math.floor(nutrition.pendingLarvaDeaths);
    nutrition.pendingLarvaDeaths -= deathCount;
    killBrood(farm, deathCount, 'larva');
  }
  const isStarving = nutrition.daysWithoutSugar > WORKER_FASTING_DAYS;
  nutrition.pendingWorkerDeaths = isStarving
    ? nutrition.pendingWorkerDeaths + getStarvationCount(workers.length, WORKER_DAILY_STARVATION_RATIO)
    : 0;
}
