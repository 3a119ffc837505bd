import type { Colony } from '../../../types/colony';
import type { Island, OutdoorDeathCause, OutdoorNest } from '../../../types/island';
import type { IslandPoint } from '../../../types/terrain';
import { getCellBiome, getCellIndex } from './terrain/terrainGrid';

/** The farm's id among the nests. On the island it stands for the tube's mouth. */
export const FARM_NEST_ID = 0;
export const PLAYER_FACTION_ID = 0;
export const MIN_FOUNDER_COUNT = 20;
/** The food that one worker or larva needs each day. */
export const DAILY_RATION_G = 0.00003;

export function getNestWorkerCount(nest: OutdoorNest): number {
  return nest.countedWorkers + nest.individualCount;
}

export function getNestBroodCount(nest: OutdoorNest): number {
  return nest.eggs + nest.larvae + nest.pupae;
}

export function getNestPopulation(nest: OutdoorNest): number {
  return getNestWorkerCount(nest) + getNestBroodCount(nest);
}

export function getDailyFoodNeedG(nest: OutdoorNest): number {
  return (getNestWorkerCount(nest) + nest.larvae) * DAILY_RATION_G;
}

export function findNest(island: Island, nestId: number | null): OutdoorNest | null {
  return island.nests.find((nest) => nest.id === nestId) ?? null;
}

export function listFactionNests(island: Island, factionId: number): OutdoorNest[] {
  return island.nests.filter((nest) => nest.factionId === factionId);
}

export function getTubeMouth(island: Island): IslandPoint {
  const { tube } = island.terrain.landmarks;
  return tube[tube.length - 1];
}

/** Adds an empty nest at site. */
export function addNest(colony: Colony, island: Island, factionId: number, site: IslandPoint): OutdoorNest {
  const isRival = factionId !== PLAYER_FACTION_ID;
  const nest: OutdoorNest = {
    id: island.nextEntityId++,
    kind: isRival ? 'rival' : 'outdoor',
    factionId,
    speciesId: isRival ? island.rivalSpeciesId : colony.speciesId,
    seed: island.random.next(),
    x: site.x,
    y: site.y,
    biome: getCellBiome(island.terrain, getCellIndex(island.terrain, site.x, site.y)),
    foundedTick: colony.tick,
    countedWorkers: 0,
    individualCount: 0,
    travelerCount: 0,
    localQuota: MIN_FOUNDER_COUNT,
    eggs: 0,
    larvae: 0,
    pupae: 0,
    foodG: 0,
    isSupplied: false,
    territoryRadiusM: 0,
    territoryM2: 0,
    foodSources: [],
  };
  island.nests.push(nest);
  island.revisions.layout++;
  return nest;
}

/** Kills up to count workers inside nest and returns the number that died. */
export function killCountedWorkers(island: Island, nest: OutdoorNest, count: number, cause: OutdoorDeathCause): number {
  const deathCount = Math.min(count, nest.countedWorkers);
  nest.countedWorkers -= deathCount;
  if (nest.kind === 'outdoor') island.today[cause] += deathCount;
  return deathCount;
}
