import type { PortState } from '../../../types/colony';
import type { Farm } from '../../../types/farm';
import { clamp } from '../../math';
import { nextInRange } from '../random/randomStream';
import { getDay, getSeason } from '../time/calendar';
import { isHabitatHarmful } from './habitat';
import { FARM_CAPACITY, FULL_POPULATION, getFarmPopulation } from './population';
import { getStoreLevels, hasFoodForLaying } from './stores';

const FIRST_BROOD_EGGS_PER_DAY = 3;
/** Once her first brood is complete, a lone queen adds eggs at this share of her base rate, up to half as many again. */
const FOUNDING_RATE_RATIO = 0.4;
const WINTER_RATE_RATIO = 0.5;
/** Normal net growth per day, as a share of the space left below the capacity. */
const DAILY_GROWTH_RATIO = 0.024;
const CONTAINED_GROWTH_RATIO = 0.1;
const MIN_GROWTH_STORE_DAYS = 7;
const OPEN_PORT_RATE_RATIO = 10;
/** The queen's vigor keeps this share of its deviation from 1 each day, and takes a random step of up to this size. */
const VIGOR_PERSISTENCE = 0.95;
const VIGOR_STEP = 0.05;
const DAILY_RATE_VARIATION = 0.4;

export function isLayingSlowedByWinter(farm: Farm): boolean {
  return farm.species.fecundity.slowsInWinter && getSeason(getDay(farm.tick)) === 'winter';
}

function getWarmthRatio({ species, habitat }: Farm): number {
  const { thresholdC } = species.development;
  return clamp((habitat.temperatureC - thresholdC) / (species.preferredTemperatureC - thresholdC), 0, 1);
}

/** Advances the queen's vigor by a day and returns that day's factor on her laying rate, whose mean is 1. */
function drawRateVariation({ progress, random }: Farm): number {
  progress.vigor = 1 + (progress.vigor - 1) * VIGOR_PERSISTENCE + nextInRange(random, -VIGOR_STEP, VIGOR_STEP);
  return progress.vigor * nextInRange(random, 1 - DAILY_RATE_VARIATION, 1 + DAILY_RATE_VARIATION);
}

function getFoundingRate(farm: Farm): number {
  const { firstBroodCount, baseEggsPerDay } = farm.species.fecundity;
  const missingCount = firstBroodCount - farm.brood.length - farm.progress.eggCredit;
  if (missingCount > 0) return Math.min(FIRST_BROOD_EGGS_PER_DAY, missingCount);
  return missingCount > -firstBroodCount / 2 ? baseEggsPerDay * FOUNDING_RATE_RATIO : 0;
}

/** The queen replaces her losses, and adds a growth that tapers to zero at the capacity. */
function getContainedRate(farm: Farm, rateRatio: number): number {
  const { fecundity } = farm.species;
  const { progress } = farm;
  const population = getFarmPopulation(farm);
  const isFull = population + progress.unreplacedLossCount >= FULL_POPULATION;
  const fullGrowthRatio = isFull && getStoreLevels(farm).days > MIN_GROWTH_STORE_DAYS ? CONTAINED_GROWTH_RATIO : 0;
  const spaceCount = Math.max(0, FARM_CAPACITY - population - progress.unreplacedLossCount);
  const growth = spaceCount * DAILY_GROWTH_RATIO * rateRatio * (isFull ? fullGrowthRatio : 1);
  const maxRate =
    (fecundity.baseEggsPerDay + fecundity.eggsPerWorkerDay * farm.workers.length) * rateRatio * getWarmthRatio(farm);
  const replacedCount = Math.min(progress.unreplacedLossCount, Math.floor(maxRate));
  // A farm that has fallen below full regrows at the normal rate, so its losses are not carried over.
  progress.unreplacedLossCount = population >= FULL_POPULATION ? progress.unreplacedLossCount - replacedCount : 0;
  return Math.min(maxRate, replacedCount + growth);
}

/** She keeps the farm full and lays for the island as well, up to a multiple of her contained replacement rate. */
function getOpenPortRate(farm: Farm, seasonRatio: number, islandDemand: number): number {
  const { workerLifespanDays, development, preferredTemperatureC } = farm.species;
  const developmentDays = development.degreeDays / (preferredTemperatureC - development.thresholdC);
  const replacementRate = FULL_POPULATION / (workerLifespanDays + developmentDays);
  const maxRate = replacementRate * OPEN_PORT_RATE_RATIO * seasonRatio * getWarmthRatio(farm);
  const expectedLossCount = Math.min(farm.progress.unreplacedLossCount, replacementRate);
  farm.progress.unreplacedLossCount = 0;
  return clamp(islandDemand + expectedLossCount + FULL_POPULATION - getFarmPopulation(farm), 0, maxRate);
}

/** Sets the eggs that the queen may lay in the coming day. islandDemand is the brood that the island would take. */
export function planDailyLaying(farm: Farm, portState: PortState, islandDemand: number): void {
  const { progress } = farm;
  if (isHabitatHarmful(farm.habitat) || !hasFoodForLaying(farm)) {
    progress.eggCredit = 0;
    progress.unreplacedLossCount = 0;
    return;
  }
  const seasonRatio = isLayingSlowedByWinter(farm) ? WINTER_RATE_RATIO : 1;
  if (farm.workers.length === 0) progress.eggCredit += getFoundingRate(farm);
  else if (portState === 'open') progress.eggCredit += getOpenPortRate(farm, seasonRatio, islandDemand);
  else progress.eggCredit += getContainedRate(farm, seasonRatio * drawRateVariation(farm));
}
