import type { Farm, FoodItem } from '../../../types/farm';
import type { Route } from '../../../types/farmNest';
import { nextFloat } from '../random/randomStream';
import { DISH_ID } from './foodItems';

export const EVAPORATION_INTERVAL_TICKS = 20;

/** The share of the scent that remains after one interval: a half-life of about 30 s. */
const RETAINED_RATIO = 0.955;
/** A surface trail, which is exposed to the air, has a half-life of about 15 s. */
const SURFACE_RETAINED_RATIO = 0.91;
/** A weaker scent cannot be sensed, and counts as none. */
const MIN_SCENT = 0.05;
/** The attraction of an unmarked branch, k in the choice function (k + A)² / ((k + A)² + (k + B)²). */
const UNMARKED_ATTRACTION = 6;

function getRemainingScent(scent: number, retainedRatio: number): number {
  // Rounding down to thousandths keeps saves short.
  return scent < MIN_SCENT ? 0 : ((scent * retainedRatio * 1000) | 0) / 1000;
}

function isFoodItemInUse(item: FoodItem): boolean {
  return item.id === DISH_ID || item.remainingUg > 0 || item.carrierAntIds.length > 0 || item.trailScent > 0;
}

/** Runs once every EVAPORATION_INTERVAL_TICKS, and forgets the food of which nothing is left. */
export function evaporateScent(farm: Farm): void {
  const { tunnels } = farm.nest;
  for (let index = 0; index < tunnels.length; index++) {
    const tunnel = tunnels[index];
    const { scent } = tunnel;
    if (scent > 0) tunnel.scent = getRemainingScent(scent, RETAINED_RATIO);
  }
  for (const item of farm.foodItems) item.trailScent = getRemainingScent(item.trailScent, SURFACE_RETAINED_RATIO);
  farm.foodItems = farm.foodItems.filter(isFoodItemInUse);
}

export function depositScent({ tunnels }: Route): void {
  for (let index = 0; index < tunnels.length; index++) tunnels[index].scent++;
}

function getBranchWeight(branch: Route): number {
  const attraction = UNMARKED_ATTRACTION + branch.tunnels[0].scent;
  return attraction * attraction;
}

/** Picks one of branches, which must not be empty, by the scent at its mouth (Goss et al. 1989). */
export function chooseBranch(farm: Farm, branches: readonly Route[]): Route {
  if (branches.length === 1) return branches[0];
  let totalWeight = 0;
  for (let index = 0; index < branches.length; index++) totalWeight += getBranchWeight(branches[index]);
  let draw = nextFloat(farm.random) * totalWeight;
  for (let index = 1; index < branches.length; index++) {
    draw -= getBranchWeight(branches[index]);
    if (draw < 0) return branches[index];
  }
  return branches[0];
}

/**
 * Picks a surface trail in proportion to its scent, or returns null with a weight of searchWeight.
 * The trail's food may be gone.
 */
export function chooseTrail(farm: Farm, searchWeight: number): FoodItem | null {
  const { foodItems } = farm;
  let totalWeight = searchWeight;
  for (let index = 0; index < foodItems.length; index++) totalWeight += foodItems[index].trailScent;
  let draw = nextFloat(farm.random) * totalWeight;
  for (let index = 0; index < foodItems.length; index++) {
    draw -= foodItems[index].trailScent;
    if (draw < 0) return foodItems[index];
  }
  return null;
}
