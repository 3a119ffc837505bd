import type { Colony } from '../../../types/colony';
import type { Island, OutdoorNest } from '../../../types/island';
import { clamp } from '../../math';
import { nextIndex } from '../random/randomStream';
import { getSpecies } from '../species/speciesCatalog';
import { getDay, TICKS_PER_DAY } from '../time/calendar';
import { scheduleAnt } from './antMovement';
import { addEmergingAnt, getAvailableWorkerCount } from './ants';
import { trySendSiteScout } from './behavior/expeditions';
import { tryStartFight } from './behavior/fights';
import { startNestTask } from './behavior/nestWorker';
import { updateFoodSources } from './foodSources';
import { isHazardAt } from './hazards';
import { getLocalVacancyCount } from './individualBudget';
import { addIslandNote } from './islandNotes';
import { removeNest, tryAbandonNest } from './nestLoss';
import {
  getDailyFoodNeedG,
  getNestBroodCount,
  getNestPopulation,
  getNestWorkerCount,
  killCountedWorkers,
} from './nests';
import { OUTDOOR_HABITS } from './outdoorHabits';
import { nextRoundedCount } from './roundedCount';
import { BIOME_NAMES } from './terrain/terrainGrid';
import { measureTerritory } from './territory';
import { getNestTemperatureC, getSpellCondition, isDormantSeason, SPELL_DAYS } from './weather';

/** A nest holds this many ants and brood in the least and the most suitable biome. */
const CAPACITY = { min: 750, max: 1700 };
const MAX_BROOD_PER_WORKER = 2.5;
/** The share of a nest's free room for brood that it fills in a day. */
const DAILY_BROOD_INTAKE_RATIO = 0.08;
const MIN_STORE_DAYS_FOR_BROOD = 4;
const RIVAL_EGGS_PER_WORKER_DAY = 0.03;
const DAILY_SPOILAGE_RATIO = 0.01;
const DAILY_STARVATION_RATIO = { larvae: 0.05, workers: 0.012 };
/** Ants eat and age at their full rate from this temperature, and at MIN_METABOLIC_RATE in the cold. */
const FULL_METABOLISM_C = 25;
const ZERO_METABOLISM_C = 5;
const MIN_METABOLIC_RATE = 0.08;
const MIN_VIABLE_WORKER_COUNT = 8;
const MAX_DAILY_EMERGENCE_COUNT = 16;
const TERRITORY_INTERVAL_DAYS = 10;

export function getNestCapacity(nest: OutdoorNest): number {
  return CAPACITY.min + (CAPACITY.max - CAPACITY.min) * OUTDOOR_HABITS[nest.speciesId].biomeSuitability[nest.biome];
}

/** Returns the number of eggs that nest has the room, the nurses and the food to take today. */
export function getNestBroodDemand(nest: OutdoorNest): number {
  if (nest.foodG < getDailyFoodNeedG(nest) * MIN_STORE_DAYS_FOR_BROOD) return 0;
  const nursingRoom = getNestWorkerCount(nest) * MAX_BROOD_PER_WORKER - getNestBroodCount(nest);
  const room = Math.min(nursingRoom, getNestCapacity(nest) - getNestPopulation(nest));
  return Math.max(0, Math.floor(room * DAILY_BROOD_INTAKE_RATIO));
}

/** Moves the share of each brood stage that the day's degree-days complete into the next stage. */
function developBrood(island: Island, nest: OutdoorNest, temperatureC: number): void {
  const { thresholdC, degreeDays, eggRatio, larvaRatio } = getSpecies(nest.speciesId).development;
  const progress = Math.max(0, temperatureC - thresholdC) / degreeDays;
  const countMatured = (count: number, stageRatio: number): number =>
    Math.min(count, nextRoundedCount(island.random, (count * progress) / stageRatio));
  const emergedCount = countMatured(nest.pupae, 1 - eggRatio - larvaRatio);
  const pupatedCount = countMatured(nest.larvae, larvaRatio);
  const hatchedCount = countMatured(nest.eggs, eggRatio);
  nest.eggs -= hatchedCount;
  nest.larvae += hatchedCount - pupatedCount;
  nest.pupae += pupatedCount - emergedCount;
  nest.countedWorkers += emergedCount;
  if (nest.kind === 'outdoor') island.today.births += emergedCount;
}

function feedNest(island: Island, nest: OutdoorNest, metabolicRate: number): void {
  const needG = getDailyFoodNeedG(nest) * metabolicRate;
  const shortfall = needG > nest.foodG ? (1 - nest.foodG / needG) * metabolicRate : 0;
  nest.foodG = Math.max(0, nest.foodG - needG) * (1 - DAILY_SPOILAGE_RATIO * metabolicRate);
  if (shortfall === 0) return;
  const larvaDeathCount = nextRoundedCount(island.random, nest.larvae * DAILY_STARVATION_RATIO.larvae * shortfall);
  nest.larvae -= larvaDeathCount;
  if (nest.kind === 'outdoor') island.today.broodDeaths += larvaDeathCount;
  const workerDeathCount = nextRoundedCount(
    island.random,
    nest.countedWorkers * DAILY_STARVATION_RATIO.workers * shortfall,
  );
  killCountedWorkers(island, nest, workerDeathCount, 'deathsStarvation');
}

function sendWorkersOut(colony: Colony, island: Island, nest: OutdoorNest): void {
  if (isHazardAt(island, nest.x, nest.y)) return;
  const vacancyCount = getLocalVacancyCount(nest);
  const count = getAvailableWorkerCount(island, nest, Math.min(vacancyCount, MAX_DAILY_EMERGENCE_COUNT));
  for (let index = 0; index < count; index++) {
    const ant = addEmergingAnt(colony, island, nest, colony.tick + nextIndex(island.random, TICKS_PER_DAY));
    startNestTask(island, ant, nest, ant.emergeTick);
    scheduleAnt(island, ant, colony.tick);
  }
}

/** Runs one day of a nest, the player's or a rival's. */
export function updateNest(colony: Colony, island: Island, nest: OutdoorNest): void {
  const day = getDay(colony.tick);
  const temperatureC = getNestTemperatureC(colony.tick);
  const warmth = (temperatureC - ZERO_METABOLISM_C) / (FULL_METABOLISM_C - ZERO_METABOLISM_C);
  const metabolicRate = clamp(warmth, MIN_METABOLIC_RATE, 1);
  developBrood(island, nest, temperatureC);
  feedNest(island, nest, metabolicRate);
  const expectedDeathCount = (nest.countedWorkers * metabolicRate) / getSpecies(nest.speciesId).workerLifespanDays;
  killCountedWorkers(island, nest, nextRoundedCount(island.random, expectedDeathCount), 'deathsAge');

  if (getNestWorkerCount(nest) < MIN_VIABLE_WORKER_COUNT) {
    const owner = nest.kind === 'outdoor' ? 'Your' : 'A rival';
    addIslandNote(
      colony,
      'island',
      `${owner} nest in the ${BIOME_NAMES[nest.biome].toLowerCase()} has died out.`,
      nest,
    );
    return removeNest(island, nest, 'deathsStarvation');
  }
  updateFoodSources(colony, island, nest, getSpellCondition(colony.seed, Math.floor(day / SPELL_DAYS)) === 'drought');
  if ((day + nest.id) % TERRITORY_INTERVAL_DAYS === 0) measureTerritory(island, nest);
  if (isDormantSeason(colony.tick)) return tryAbandonNest(colony, island, nest);

  sendWorkersOut(colony, island, nest);
  trySendSiteScout(colony, island, nest);
  if (nest.kind === 'rival') {
    // Rivals have queens in every nest.
    nest.eggs += Math.min(getNestBroodDemand(nest), Math.ceil(getNestWorkerCount(nest) * RIVAL_EGGS_PER_WORKER_DAY));
    tryStartFight(colony, island, nest);
  }
}
