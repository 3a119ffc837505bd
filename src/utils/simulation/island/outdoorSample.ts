import type { AntRole } from '../../../types/ant';
import type { Colony } from '../../../types/colony';
import type { Island, OutdoorCounters, OutdoorNest } from '../../../types/island';
import type { StatSample } from '../../../types/records';
import { roundTo } from '../../math';
import { ACTIVITY_ROLES } from './ants';
import { getGroundMoisturePct } from './groundMoisture';
import { getNestBroodCount, getTubeMouth, listFactionNests, PLAYER_FACTION_ID } from './nests';
import { getIslandWeather, getNestTemperatureC, isDormantSeason } from './weather';

/** Workers inside nests are not individuals, so their jobs are fixed shares. The remainder are nurses. */
const COUNTED_ROLE_SHARES = { digger: 0.2, forager: 0.28, undertaker: 0.07 };
const COUNTED_RESTING_SHARE = 0.5;

export function createOutdoorCounters(): OutdoorCounters {
  return {
    births: 0,
    broodDeaths: 0,
    deathsAge: 0,
    deathsStarvation: 0,
    deathsPredator: 0,
    deathsRival: 0,
    deathsWeather: 0,
  };
}

/** Returns the player's ants and brood on the island, the tube included. */
export function getOutdoorPopulation(island: Island): number {
  let population = island.ants.length;
  for (const nest of island.nests) {
    population += nest.kind === 'outdoor' ? nest.countedWorkers + getNestBroodCount(nest) : -nest.individualCount;
  }
  return population;
}

function countIndividualRoles(island: Island): Record<AntRole, number> {
  const counts = { nurse: 0, digger: 0, forager: 0, undertaker: 0, scout: 0, none: 0 };
  const { ants } = island;
  for (let index = 0; index < ants.length; index++) {
    if (ants[index].factionId === PLAYER_FACTION_ID) counts[ACTIVITY_ROLES[ants[index].activity]]++;
  }
  return counts;
}

/** Returns the mean ground moisture at the nests, or at the tube's mouth while there are none. */
function getMeanMoisturePct(colony: Colony, island: Island, nests: readonly OutdoorNest[]): number {
  const points = nests.length > 0 ? nests : [getTubeMouth(island)];
  const { moistureOffsetPct } = getIslandWeather(colony);
  let sumPct = 0;
  for (const { x, y } of points) sumPct += getGroundMoisturePct(colony, island, x, y, moistureOffsetPct);
  return sumPct / points.length;
}

/** Returns the day's record of the player's outdoor nests, and resets the daily counters. */
export function createOutdoorSample(colony: Colony, island: Island, day: number): StatSample {
  const nests = listFactionNests(island, PLAYER_FACTION_ID);
  const sumNests = (getValue: (nest: OutdoorNest) => number): number =>
    nests.reduce((sum, nest) => sum + getValue(nest), 0);
  const { today } = island;
  island.today = createOutdoorCounters();

  const population = getOutdoorPopulation(island);
  const workers = population - sumNests(getNestBroodCount);
  const countedWorkers = sumNests((nest) => nest.countedWorkers);
  const roles = countIndividualRoles(island);
  const diggers = roles.digger + Math.floor(countedWorkers * COUNTED_ROLE_SHARES.digger);
  const foragers = roles.forager + Math.floor(countedWorkers * COUNTED_ROLE_SHARES.forager);
  const undertakers = Math.floor(countedWorkers * COUNTED_ROLE_SHARES.undertaker);
  return {
    day,
    scope: 'outdoor',
    population,
    queens: 0,
    workers,
    eggs: sumNests((nest) => nest.eggs),
    larvae: sumNests((nest) => nest.larvae),
    pupae: sumNests((nest) => nest.pupae),
    eggsLaid: 0,
    ...today,
    deaths: today.deathsAge + today.deathsStarvation + today.deathsPredator + today.deathsRival + today.deathsWeather,
    nurses: workers - diggers - foragers - undertakers - roles.scout,
    diggers,
    foragers,
    undertakers,
    scouts: roles.scout,
    restingWorkers: isDormantSeason(colony.tick) ? countedWorkers : Math.floor(countedWorkers * COUNTED_RESTING_SHARE),
    foodG: roundTo(
      sumNests((nest) => nest.foodG),
      1000,
    ),
    tempC: roundTo(getNestTemperatureC(colony.tick), 10),
    moisturePct: roundTo(getMeanMoisturePct(colony, island, nests), 10),
    mouldPct: null,
    springtails: null,
    algaePct: null,
    mossPct: null,
    grassPct: null,
    nestAreaCm2: null,
    nestCount: nests.length,
    territoryM2: Math.round(sumNests((nest) => nest.territoryM2)),
  };
}
