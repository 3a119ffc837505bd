import type { Ant, LoadKind } from '../../../types/ant';
import type { ManualFoodType } from '../../../types/command';
import type { Farm, FoodItem, FoodType, Nutrient } from '../../../types/farm';
import type { Room } from '../../../types/farmNest';
import { clamp } from '../../math';
import { nextChance, nextInRange } from '../random/randomStream';
import { NO_TARGET } from './adults';
import { FARM_WIDTH_MM, FEEDER_X } from './farmGeometry';
import { getForagerCount } from './population';
import { getDailyNeedUg, getStoredUg } from './stores';

export const MAX_UNEATEN_FOOD_COUNT = 4;
export const DISH_ID = 0;

const MANUAL_FOODS: Record<ManualFoodType, { massUg: number; sugarRatio: number; load: LoadKind }> = {
  seeds: { massUg: 500000, sugarRatio: 0.6, load: 'seed' },
  sugar: { massUg: 500000, sugarRatio: 1, load: 'droplet' },
  fly: { massUg: 120000, sugarRatio: 0.3, load: 'preyPiece' },
  cricket: { massUg: 450000, sugarRatio: 0.3, load: 'preyPiece' },
};
export const MANUAL_FOOD_TYPES = Object.keys(MANUAL_FOODS) as readonly ManualFoodType[];

const PIECE_COUNT = { min: 4, max: 48 };
const WORKERS_PER_EXTRA_PIECE = 12;
const DROP_DISTANCE_MM = { min: 30, max: 100 };
const MIN_FOOD_SPACING_MM = 24;
const DROP_ATTEMPT_COUNT = 12;

const DISH_CAPACITY_DAYS = 8;
const MIN_DISH_CAPACITY_UG = 30000;
/** A trip lasts days on the calendar, so one load stands for the need of this many days shared among the foragers. */
const FORAGING_CYCLE_DAYS = 10;
/** Loads shrink to nothing as the stores approach this many days of need. */
const SATIATED_STORE_DAYS = 36;
const APPETITE_RANGE_DAYS = 10;
const MAX_APPETITE = 3;
const FEEDER_REFUSE_CHANCE = 0.04;

function createFoodItem(id: number, type: FoodType, x: number, placedTick: number, massUg: number): FoodItem {
  return {
    id,
    type,
    x,
    placedTick,
    initialUg: massUg,
    remainingUg: massUg,
    trailScent: 0,
    carrierAntIds: [],
    carriedToRoomId: null,
  };
}

export function createDish(): FoodItem {
  return createFoodItem(DISH_ID, 'auto', FEEDER_X, 0, MIN_DISH_CAPACITY_UG);
}

export function findFoodItem(farm: Farm, id: number): FoodItem | null {
  const { foodItems } = farm;
  for (let index = 0; index < foodItems.length; index++) if (foodItems[index].id === id) return foodItems[index];
  return null;
}

export function isUneatenOffering(item: FoodItem): boolean {
  return item.id !== DISH_ID && item.remainingUg > 0;
}

export function countUneatenFood(farm: Farm): number {
  return farm.foodItems.filter(isUneatenOffering).length;
}

/** Drops the food near the entrance, clear of the dish and of other food where possible. */
export function placeFood(farm: Farm, type: ManualFoodType): FoodItem {
  let x = 0;
  for (let attempt = 0; attempt < DROP_ATTEMPT_COUNT; attempt++) {
    const offsetMm = nextInRange(farm.random, DROP_DISTANCE_MM.min, DROP_DISTANCE_MM.max);
    const candidateX = Math.round(
      clamp(farm.nest.mound.x + (nextChance(farm.random, 0.5) ? offsetMm : -offsetMm), 20, FARM_WIDTH_MM - 40),
    );
    const isTaken = (item: FoodItem): boolean => item.id === DISH_ID || item.remainingUg > 0;
    x = candidateX;
    if (!farm.foodItems.some((item) => isTaken(item) && Math.abs(item.x - candidateX) < MIN_FOOD_SPACING_MM)) break;
  }
  const item = createFoodItem(farm.progress.nextFoodItemId++, type, x, farm.tick, MANUAL_FOODS[type].massUg);
  farm.foodItems.push(item);
  return item;
}

/** Fills the dish while the auto-feeder is on, and empties it while it is off. */
export function updateDish(farm: Farm): void {
  const dish = farm.foodItems[0];
  const needUg = getDailyNeedUg(farm, 'sugar') + getDailyNeedUg(farm, 'protein');
  dish.initialUg = Math.max(MIN_DISH_CAPACITY_UG, Math.round(needUg * DISH_CAPACITY_DAYS));
  dish.remainingUg = farm.nutrition.isAutoFeederOn ? dish.initialUg : 0;
}

/** The fuller the stores are, the less a forager takes. */
function getDesiredLoadUg(farm: Farm, nutrient: Nutrient): number {
  const needUg = getDailyNeedUg(farm, nutrient);
  const appetite = clamp(
    (SATIATED_STORE_DAYS - getStoredUg(farm, nutrient) / needUg) / APPETITE_RANGE_DAYS,
    0,
    MAX_APPETITE,
  );
  return ((needUg * FORAGING_CYCLE_DAYS * appetite) / (getForagerCount(farm) || 1)) | 0;
}

function loadFromDish(farm: Farm, ant: Ant, dish: FoodItem): void {
  const { sugarLoad, proteinLoad } = farm.species.diet;
  const sugarUg = getDesiredLoadUg(farm, 'sugar');
  const proteinUg = getDesiredLoadUg(farm, 'protein');
  const totalUg = clamp(sugarUg + proteinUg, 1, dish.remainingUg);
  const sugarRatio = sugarUg + proteinUg > 0 ? sugarUg / (sugarUg + proteinUg) : 1;
  if (sugarLoad === proteinLoad) ant.loadSugarUg = (totalUg * sugarRatio) | 0;
  else ant.loadSugarUg = nextChance(farm.random, sugarRatio) ? totalUg : 0;
  ant.loadProteinUg = totalUg - ant.loadSugarUg;
  ant.load = ant.loadSugarUg > 0 ? sugarLoad : proteinLoad;
  dish.remainingUg -= totalUg;
}

function loadFromOffering(farm: Farm, ant: Ant, item: FoodItem, type: ManualFoodType): void {
  const { diet } = farm.species;
  const food = MANUAL_FOODS[type];
  const pieceCount = Math.min(
    PIECE_COUNT.max,
    PIECE_COUNT.min + Math.floor(farm.workers.length / WORKERS_PER_EXTRA_PIECE),
  );
  const pieceUg = Math.min(item.remainingUg, Math.ceil(item.initialUg / pieceCount));
  const edibleUg = diet.unsuitableFoods[type] ? 0 : pieceUg;
  ant.loadSugarUg = Math.round(edibleUg * food.sugarRatio);
  ant.loadProteinUg = edibleUg - ant.loadSugarUg;
  ant.load = type === 'seeds' ? diet.seedLoad : food.load;
  item.remainingUg -= pieceUg;
  item.carrierAntIds.push(ant.id);
}

/** Gives the ant one load from item, which must not be exhausted. */
export function takeFoodLoad(farm: Farm, ant: Ant, item: FoodItem): void {
  ant.foodItemId = item.id;
  if (item.type === 'auto') loadFromDish(farm, ant, item);
  else loadFromOffering(farm, ant, item, item.type);
}

/** Adds the ant's load to the room's stores. A load with no nourishment becomes refuse. */
export function storeFoodLoad(farm: Farm, ant: Ant, room: Room): void {
  room.sugarUg += ant.loadSugarUg;
  room.proteinUg += ant.loadProteinUg;
  const isInedible = ant.loadSugarUg + ant.loadProteinUg === 0;
  if (isInedible || (ant.load !== 'droplet' && nextChance(farm.random, FEEDER_REFUSE_CHANCE))) room.refuseCount++;

  const item = ant.foodItemId === DISH_ID ? null : findFoodItem(farm, ant.foodItemId);
  if (item) {
    item.carrierAntIds = item.carrierAntIds.filter((id) => id !== ant.id);
    if (item.carriedToRoomId === null) farm.events.push({ type: 'foodDelivered', item, room });
    item.carriedToRoomId ??= room.id;
  }
  ant.load = null;
  ant.foodItemId = NO_TARGET;
  ant.loadSugarUg = 0;
  ant.loadProteinUg = 0;
}
