import type { Colony } from '../../../types/colony';
import type { Farm } from '../../../types/farm';
import type { Island } from '../../../types/island';
import { takeNewestEggs } from '../farm/brood';
import { FULL_POPULATION, getFarmPopulation } from '../farm/population';
import { callEmigrants } from '../farm/roles/emigrant';
import { getDailyNeedUg, getStoreLevels, MICROGRAMS_PER_GRAM } from '../farm/stores';
import { createIsland } from '../island/island';
import { admitBrood, getIslandDemand, takeFoodForFarm } from '../island/migration';
import { generateTerrain } from '../island/terrain/generateTerrain';
import { pickItem } from '../random/randomStream';

/** The farm asks the island for food below this many days of stores, and takes at most two days' need at a time. */
const IMPORT_STORE_DAYS = 20;
const MAX_IMPORT_DAYS = 2;
/** At most this share of the farm's workers sets out in one day. */
const MAX_EMIGRANT_RATIO = 0.05;

function setEmigrantQuota(farm: Farm, demandCount: number): void {
  farm.progress.emigrantQuota = Math.floor(Math.min(demandCount, farm.workers.length * MAX_EMIGRANT_RATIO));
}

export function openPort(colony: Colony): void {
  colony.terrain ??= generateTerrain(colony.seed);
  colony.portState = 'open';
  colony.phase = 'expanding';
  colony.island = createIsland(colony, colony.terrain);
  setEmigrantQuota(colony.farm, getIslandDemand(colony, colony.island).workerCount);
  callEmigrants(colony.farm);
}

function importFood(farm: Farm, island: Island): void {
  const { storage } = farm.nest.usableRooms;
  const { sugarDays, proteinDays } = getStoreLevels(farm);
  const sugarUg = sugarDays < IMPORT_STORE_DAYS ? getDailyNeedUg(farm, 'sugar') * MAX_IMPORT_DAYS : 0;
  const proteinUg = proteinDays < IMPORT_STORE_DAYS ? getDailyNeedUg(farm, 'protein') * MAX_IMPORT_DAYS : 0;
  const requestedG = (sugarUg + proteinUg) / MICROGRAMS_PER_GRAM;
  if (requestedG === 0 || storage.length === 0) return;
  const suppliedRatio = takeFoodForFarm(island, requestedG) / requestedG;
  const room = pickItem(farm.random, storage);
  room.sugarUg += Math.round(sugarUg * suppliedRatio);
  room.proteinUg += Math.round(proteinUg * suppliedRatio);
}

/** Sends the day's surplus of brood out and brings food in. Returns the brood that the island takes in a day. */
export function exchangeWithIsland(colony: Colony, island: Island): number {
  const { farm } = colony;
  const { workerCount, broodCount } = getIslandDemand(colony, island);
  const surplusCount = Math.max(0, getFarmPopulation(farm) - FULL_POPULATION);
  const eggs = takeNewestEggs(farm, Math.floor(Math.min(broodCount, surplusCount)));
  if (eggs > 0) admitBrood(island, eggs);
  setEmigrantQuota(farm, workerCount);
  importFood(farm, island);
  return broodCount;
}
