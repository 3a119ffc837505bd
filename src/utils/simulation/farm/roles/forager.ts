import type { Ant, AntNature } from '../../../../types/ant';
import type { Farm, FoodItem } from '../../../../types/farm';
import type { Room, Route } from '../../../../types/farmNest';
import { nextChance, nextInRange, pickItem } from '../../random/randomStream';
import { NO_TARGET, setRole } from '../adults';
import { DAMP_PATCH, FARM_WIDTH_MM } from '../farmGeometry';
import { DISH_ID, findFoodItem, storeFoodLoad, takeFoodLoad } from '../foodItems';
import {
  drawDuration,
  setDestination,
  setMouthDestination,
  setRoomDestination,
  startTask,
  walkOnSurface,
  workInPlace,
} from '../movement';
import { listBranches } from '../nest/routes';
import { getForagerCount } from '../population';
import { chooseBranch, chooseTrail, depositScent } from '../scent';
import { tryEmigrating } from './emigrant';
import { returnToEntrance } from './idle';

/** The scent at which a lone forager is as likely to search as to follow a trail, by nature. */
const SEARCH_WEIGHTS: Record<AntNature, number> = { bold: 0.3, calm: 0.3, curious: 0.9, steady: 0.1 };
const FORAGERS_PER_SEARCH_WEIGHT = 4;
const SEARCH_STEP_MM = { min: 45, max: 140 };
const SEARCH_SPEED_RATIO = 0.7;
const KEEP_SEARCHING_CHANCE = 0.6;
/** A scout smells food from this far. Offered food smells stronger than the dish. */
const DISH_SMELL_RANGE_MM = 45;
const OFFERING_SMELL_RANGE_MM = 110;
/** Rich food earns a stronger trail. */
const OFFERING_SCENT = 6;
const FOOD_APPROACH_MM = 9;
const STORING_TICKS = 12;

const SPRINGTAIL_PROTEIN_UG = 30;
/** This many springtails always find shelter. */
const SHELTERED_SPRINGTAIL_COUNT = 6;
/** The more hunters there are, the warier the springtails. */
const CATCH_CHANCE_PER_SPRINGTAIL = 0.1;
const MAX_CATCH_CHANCE = 0.3;

/** Picks the next stretch towards goalNodeId by its scent. Returns null when she is there already. */
function chooseStretch(farm: Farm, ant: Ant, goalNodeId: number): Route | null {
  return ant.nodeId === goalNodeId ? null : chooseBranch(farm, listBranches(farm.nest, ant.nodeId, goalNodeId));
}

function setJunctionDestination(farm: Farm, ant: Ant, route: Route): void {
  const { x, y } = farm.nest.nodes[route.endNodeId];
  setDestination(ant, route, x, y, 'wall');
}

export function startForaging(farm: Farm, ant: Ant): void {
  const { entranceNodeId } = farm.nest;
  const route = chooseStretch(farm, ant, entranceNodeId);
  if (route && route.endNodeId !== entranceNodeId) setJunctionDestination(farm, ant, route);
  else setMouthDestination(farm, ant, route);
  startTask(farm, ant, 'leaveNest', 0);
}

function walkToFood(farm: Farm, ant: Ant, task: 'followTrail' | 'approachFood', item: FoodItem): void {
  ant.targetId = item.id;
  const x = item.x + nextInRange(farm.random, -FOOD_APPROACH_MM, FOOD_APPROACH_MM);
  walkOnSurface(farm, ant, task, x, drawDuration(farm, 8, 22));
}

/** Returns the newest food within rangeRatio times the range of her sense of smell. */
function smellFood(farm: Farm, ant: Ant, rangeRatio: number): FoodItem | null {
  for (let index = farm.foodItems.length - 1; index >= 0; index--) {
    const item = farm.foodItems[index];
    const rangeMm = (item.id === DISH_ID ? DISH_SMELL_RANGE_MM : OFFERING_SMELL_RANGE_MM) * rangeRatio;
    if (item.remainingUg > 0 && Math.abs(item.x - ant.toX) < rangeMm) return item;
  }
  return null;
}

function startSearch(farm: Farm, ant: Ant): void {
  setRole(farm, ant, 'scout');
  const stepMm = nextInRange(farm.random, SEARCH_STEP_MM.min, SEARCH_STEP_MM.max);
  const x = ant.toX + (nextChance(farm.random, 0.5) ? stepMm : -stepMm);
  // She turns back at the glass.
  const reflectedX = x < 0 ? -x : x > FARM_WIDTH_MM ? 2 * FARM_WIDTH_MM - x : x;
  walkOnSurface(farm, ant, 'search', reflectedX, drawDuration(farm, 2, 20), SEARCH_SPEED_RATIO);
}

export function finishLeavingNest(farm: Farm, ant: Ant): void {
  if (ant.toFooting !== 'surface') return startForaging(farm, ant);
  if (tryEmigrating(farm, ant)) return;
  const smelled = smellFood(farm, ant, ant.caste === 'queen' ? Infinity : 1);
  const isUntrailed = smelled !== null && smelled.id !== DISH_ID && smelled.trailScent === 0;
  if (smelled && (isUntrailed || ant.caste === 'queen')) {
    setRole(farm, ant, 'scout');
    return walkToFood(farm, ant, 'approachFood', smelled);
  }
  if (ant.caste === 'queen') return;
  const trail = chooseTrail(
    farm,
    SEARCH_WEIGHTS[ant.nature] * (0.5 + getForagerCount(farm) / FORAGERS_PER_SEARCH_WEIGHT),
  );
  if (trail) walkToFood(farm, ant, 'followTrail', trail);
  else startSearch(farm, ant);
}

export function finishSearch(farm: Farm, scout: Ant): void {
  if (tryEmigrating(farm, scout)) return;
  const smelled = smellFood(farm, scout, 1);
  const hasPrey = farm.ecology.springtails >= SHELTERED_SPRINGTAIL_COUNT + 1;
  if (smelled) walkToFood(farm, scout, 'approachFood', smelled);
  else if (hasPrey && Math.abs(scout.toX - DAMP_PATCH.x) < DAMP_PATCH.radiusMm)
    workInPlace(farm, scout, 'huntSpringtail', 15);
  else if (nextChance(farm.random, KEEP_SEARCHING_CHANCE)) startSearch(farm, scout);
}

function carryFoodHome(farm: Farm, ant: Ant): void {
  setRole(farm, ant, 'forager');
  walkOnSurface(farm, ant, 'carryFoodHome', farm.nest.mound.x, 0);
}

export function finishHunt(farm: Farm, scout: Ant): void {
  const exposedCount = farm.ecology.springtails - SHELTERED_SPRINGTAIL_COUNT;
  const chance = Math.min(MAX_CATCH_CHANCE, (exposedCount * CATCH_CHANCE_PER_SPRINGTAIL) / getForagerCount(farm));
  if (exposedCount < 1 || !nextChance(farm.random, chance)) return startSearch(farm, scout);
  farm.ecology.springtails--;
  scout.load = 'springtail';
  scout.foodItemId = NO_TARGET;
  scout.loadProteinUg = SPRINGTAIL_PROTEIN_UG;
  farm.events.push({ type: 'springtailCaught', ant: scout });
  carryFoodHome(farm, scout);
}

/** A forager who finds the food gone lays no scent, so its trail fades. */
export function finishWalkToFood(farm: Farm, ant: Ant): void {
  if (tryEmigrating(farm, ant)) return;
  const item = findFoodItem(farm, ant.targetId);
  if (item && item.remainingUg > 0) {
    takeFoodLoad(farm, ant, item);
    carryFoodHome(farm, ant);
  } else if (ant.caste === 'queen') {
    returnToEntrance(farm, ant);
  } else {
    startSearch(farm, ant);
  }
}

/** Leaves and oats go to a fungus garden. Of two random stores, she takes the emptier for its size. */
function chooseStore(farm: Farm, ant: Ant): Room {
  const { food, fungus } = farm.nest.usableRooms;
  const rooms = fungus.length > 0 && (ant.load === 'leafFragment' || ant.load === 'oatFlake') ? fungus : food;
  const first = pickItem(farm.random, rooms);
  const second = pickItem(farm.random, rooms);
  const firstFill = (first.sugarUg + first.proteinUg) / (first.widthMm * first.heightMm);
  return firstFill <= (second.sugarUg + second.proteinUg) / (second.widthMm * second.heightMm) ? first : second;
}

function carryFoodDown(farm: Farm, ant: Ant): void {
  const store = farm.nest.rooms[ant.targetId];
  const route = chooseStretch(farm, ant, store.nodeId);
  if (route && route.endNodeId !== store.nodeId) {
    setJunctionDestination(farm, ant, route);
    startTask(farm, ant, 'carryFoodDown', 0);
  } else {
    setRoomDestination(farm, ant, route, store);
    startTask(farm, ant, 'storeFood', STORING_TICKS);
  }
}

export function finishCarryingFoodHome(farm: Farm, ant: Ant): void {
  const item = findFoodItem(farm, ant.foodItemId);
  if (item) item.trailScent += item.id === DISH_ID ? 1 : OFFERING_SCENT;
  ant.nodeId = farm.nest.entranceNodeId;
  ant.targetId = chooseStore(farm, ant).id;
  carryFoodDown(farm, ant);
}

export function finishCarryingFoodDown(farm: Farm, ant: Ant): void {
  if (ant.route) depositScent(ant.route);
  carryFoodDown(farm, ant);
}

export function finishStoringFood(farm: Farm, ant: Ant): void {
  if (ant.route) depositScent(ant.route);
  storeFoodLoad(farm, ant, farm.nest.rooms[ant.targetId]);
}
