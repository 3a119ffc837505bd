import type { Colony } from '../../../types/colony';
import type { FoodSource, FoodSourceKind, Island, OutdoorNest } from '../../../types/island';
import type { Season } from '../../../types/simulation';
import type { Biome } from '../../../types/terrain';
import { nextChance, nextInRange } from '../random/randomStream';
import { getDay, getSeason, TICKS_PER_DAY } from '../time/calendar';
import { nextPointNear } from './geometry';
import { getRegrowthRatio, isHazardAt } from './hazards';
import { OUTDOOR_HABITS } from './outdoorHabits';
import { getCellIndex } from './terrain/terrainGrid';
import { hasFaded } from './trails';

export const FORAGING_RANGE_M = 1.8;

const MIN_SOURCE_DISTANCE_M = 0.6;
const MAX_SOURCES_PER_NEST = 3;
/** The daily chance of a new source where the nest's whole diet is at full abundance. */
const PEAK_DAILY_PROBABILITY = 0.2;
const DROUGHT_YIELD_RATIO = 0.35;
const SOURCE_AMOUNT_G = { min: 0.25, max: 0.65 };
const SOURCE_LIFETIME_TICKS = 45 * TICKS_PER_DAY;

const FOOD_KINDS: readonly FoodSourceKind[] = ['seeds', 'honeydew', 'insect', 'leaves'];

const BIOME_ABUNDANCE: Record<Biome, Record<FoodSourceKind, number>> = {
  woodland: { seeds: 0.5, honeydew: 1, insect: 0.9, leaves: 1 },
  meadow: { seeds: 1, honeydew: 0.9, insect: 0.9, leaves: 0.8 },
  heath: { seeds: 0.8, honeydew: 0.65, insect: 0.7, leaves: 0.5 },
  dunes: { seeds: 0.9, honeydew: 0.3, insect: 0.5, leaves: 0.3 },
  wetland: { seeds: 0.4, honeydew: 0.7, insect: 1, leaves: 0.8 },
};

const SEASON_ABUNDANCE: Record<Season, Record<FoodSourceKind, number>> = {
  spring: { seeds: 0.55, honeydew: 0.8, insect: 0.75, leaves: 1 },
  summer: { seeds: 1, honeydew: 1, insect: 1, leaves: 1 },
  autumn: { seeds: 1, honeydew: 0.55, insect: 0.7, leaves: 0.55 },
  winter: { seeds: 0, honeydew: 0, insect: 0, leaves: 0 },
};

export function addFoodSource(island: Island, nest: OutdoorNest, source: FoodSource): void {
  island.foodSources.push(source);
  nest.foodSources.push(source);
}

function growFoodSource(colony: Colony, island: Island, nest: OutdoorNest, kind: FoodSourceKind): void {
  const { x, y } = nextPointNear(island.random, nest, MIN_SOURCE_DISTANCE_M, FORAGING_RANGE_M);
  if (!nextChance(island.random, getRegrowthRatio(island, getCellIndex(island.terrain, x, y), colony.tick))) return;
  const amountG = nextInRange(island.random, SOURCE_AMOUNT_G.min, SOURCE_AMOUNT_G.max);
  addFoodSource(island, nest, {
    id: island.nextEntityId++,
    kind,
    nestId: nest.id,
    x,
    y,
    amountG,
    initialAmountG: amountG,
    expiryTick: colony.tick + SOURCE_LIFETIME_TICKS,
    trail: null,
  });
}

export function removeFoodSources(island: Island, nest: OutdoorNest, sources: readonly FoodSource[]): void {
  if (sources.length === 0) return;
  nest.foodSources = nest.foodSources.filter((source) => !sources.includes(source));
  island.foodSources = island.foodSources.filter((source) => !sources.includes(source));
}

/** Runs one day of the food around nest: sources spoil, burn or wash away, and new ones appear. */
export function updateFoodSources(colony: Colony, island: Island, nest: OutdoorNest, isDrought: boolean): void {
  let liveCount = 0;
  for (const source of nest.foodSources) {
    if (colony.tick >= source.expiryTick || isHazardAt(island, source.x, source.y)) source.amountG = 0;
    if (source.amountG > 0) liveCount++;
  }
  const spentSources = nest.foodSources.filter(({ amountG, trail }) => amountG === 0 && (!trail || hasFaded(trail)));
  removeFoodSources(island, nest, spentSources);
  if (liveCount >= MAX_SOURCES_PER_NEST) return;

  const { dietShares } = OUTDOOR_HABITS[nest.speciesId];
  const seasonAbundance = SEASON_ABUNDANCE[getSeason(getDay(colony.tick))];
  const peakProbability = PEAK_DAILY_PROBABILITY * (isDrought ? DROUGHT_YIELD_RATIO : 1);
  for (const kind of FOOD_KINDS) {
    const probability = peakProbability * dietShares[kind] * BIOME_ABUNDANCE[nest.biome][kind] * seasonAbundance[kind];
    if (probability > 0 && nextChance(island.random, probability)) growFoodSource(colony, island, nest, kind);
  }
}
