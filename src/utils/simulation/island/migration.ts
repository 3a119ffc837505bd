import type { AntIdentity } from '../../../types/ant';
import type { Colony } from '../../../types/colony';
import type { Island, OutdoorNest } from '../../../types/island';
import { getSpecies } from '../species/speciesCatalog';
import { scheduleAnt, walkTrailOut } from './antMovement';
import { addAnt, MAX_INDIVIDUAL_COUNT } from './ants';
import { findMouthExpedition } from './behavior/expeditions';
import { getNestBroodDemand } from './nestLife';
import { getDailyFoodNeedG, listFactionNests, PLAYER_FACTION_ID } from './nests';
import { getTube } from './trails';
import { isDormantSeason } from './weather';

/** The workers that the tube and its mouth hold while no nest takes them in. */
const PIONEER_COUNT = 40;
/** Workers who reach the port together enter the tube this far apart, so that they walk in single file. */
const DEPARTURE_INTERVAL_TICKS = 4;
const MAX_DEPARTURE_DELAY_TICKS = PIONEER_COUNT * DEPARTURE_INTERVAL_TICKS;

/** A young colony draws this many workers from the farm in one worker's lifespan, and an established one a few. */
const YOUNG_EMIGRANTS_PER_LIFESPAN = 1500;
const ESTABLISHED_DAILY_EMIGRANT_COUNT = 1;
const ESTABLISHED_NEST_COUNT = 10;
/** A nest sends the farm up to this share of its stores each day while they exceed MIN_STORE_DAYS_FOR_FARM. */
const DAILY_FARM_SHARE = 0.02;
const MIN_STORE_DAYS_FOR_FARM = 20;

function listSuppliedNests(island: Island): OutdoorNest[] {
  return island.nests.filter((nest) => nest.isSupplied);
}

function getNextDepartureTick(island: Island, tick: number): number {
  let departureTick = tick;
  for (const { activity, startTick } of island.ants) {
    if (activity === 'emigrating') departureTick = Math.max(departureTick, startTick + DEPARTURE_INTERVAL_TICKS);
  }
  return Math.min(departureTick, tick + MAX_DEPARTURE_DELAY_TICKS);
}

/** Puts a worker who has reached the port into the tube. Beyond MAX_INDIVIDUAL_COUNT she is counted in a nest. */
export function admitWorker(colony: Colony, island: Island, identity: AntIdentity): void {
  const [nest] = island.ants.length >= MAX_INDIVIDUAL_COUNT ? listFactionNests(island, PLAYER_FACTION_ID) : [];
  if (nest) {
    nest.countedWorkers++;
    return;
  }
  const tube = getTube(island);
  const ant = addAnt(island, identity, null, tube.path.points[0]);
  ant.emergeTick = getNextDepartureTick(island, colony.tick);
  walkTrailOut(ant, 'emigrating', tube, ant.emergeTick);
  scheduleAnt(island, ant, colony.tick);
}

/** Returns the number of eggs that the nests joined to the tube can take today. */
function getBroodDemand(colony: Colony, island: Island): number {
  if (isDormantSeason(colony.tick)) return 0;
  return listSuppliedNests(island).reduce((sum, nest) => sum + getNestBroodDemand(nest), 0);
}

/** Shares eggCount eggs among the nests joined to the tube, in proportion to their demand. */
export function admitBrood(island: Island, eggCount: number): void {
  const nests = listSuppliedNests(island);
  if (nests.length === 0) {
    island.today.broodDeaths += eggCount;
    return;
  }
  const weights = nests.map((nest) => getNestBroodDemand(nest) + 0.01);
  let remainingWeight = weights.reduce((sum, weight) => sum + weight, 0);
  let remainingCount = eggCount;
  nests.forEach((nest, index) => {
    const count = Math.round((remainingCount * weights[index]) / remainingWeight);
    nest.eggs += count;
    remainingCount -= count;
    remainingWeight -= weights[index];
  });
}

function getEmigrantDemand(colony: Colony, island: Island, suppliedNestCount: number): number {
  const room = MAX_INDIVIDUAL_COUNT - island.ants.length;
  // Reinforcements follow the first founders at once, because the tube takes two weeks to walk.
  const hasDestination = suppliedNestCount > 0 || findMouthExpedition(island) !== null;
  if (!hasDestination || isDormantSeason(colony.tick)) {
    const pioneerCount = island.ants.filter((ant) => ant.nest === null).length;
    return Math.max(0, Math.min(PIONEER_COUNT - pioneerCount, room));
  }
  if (suppliedNestCount >= ESTABLISHED_NEST_COUNT) return Math.min(ESTABLISHED_DAILY_EMIGRANT_COUNT, room);
  return Math.min(Math.round(YOUNG_EMIGRANTS_PER_LIFESPAN / getSpecies(colony.speciesId).workerLifespanDays), room);
}

/** Returns the most workers and eggs that the island takes from the farm today. */
export function getIslandDemand(colony: Colony, island: Island): { workerCount: number; broodCount: number } {
  return {
    workerCount: getEmigrantDemand(colony, island, listSuppliedNests(island).length),
    broodCount: getBroodDemand(colony, island),
  };
}

/** Takes up to requestedG of spare food from the nests joined to the tube, and returns the grams taken. */
export function takeFoodForFarm(island: Island, requestedG: number): number {
  let takenG = 0;
  for (const nest of listSuppliedNests(island)) {
    if (nest.foodG < getDailyFoodNeedG(nest) * MIN_STORE_DAYS_FOR_FARM) continue;
    const shareG = Math.min(nest.foodG * DAILY_FARM_SHARE, requestedG - takenG);
    nest.foodG -= shareG;
    takenG += shareG;
  }
  return takenG;
}
