import type { Colony } from '../../../types/colony';
import type { Farm } from '../../../types/farm';
import type { StatSample } from '../../../types/records';
import { roundTo } from '../../math';
import { createDailyCounters } from '../farm/createFarm';
import { countRestingWorkers, getFarmPopulation } from '../farm/population';
import { getStoredUg, MICROGRAMS_PER_GRAM } from '../farm/stores';
import { createOutdoorSample } from '../island/outdoorSample';
import { getDay } from '../time/calendar';

/** The values for which All is the sum of Farm and Outdoor. */
const SUMMED_FIELDS = [
  'population',
  'queens',
  'workers',
  'eggs',
  'larvae',
  'pupae',
  'eggsLaid',
  'births',
  'deaths',
  'deathsAge',
  'deathsStarvation',
  'deathsPredator',
  'deathsRival',
  'deathsWeather',
  'broodDeaths',
  'nurses',
  'diggers',
  'foragers',
  'undertakers',
  'scouts',
  'restingWorkers',
  'foodG',
  'nestCount',
] as const;

function createFarmSample(farm: Farm, day: number): StatSample {
  const { today, roleCounts, broodCounts, habitat, ecology } = farm;
  return {
    day,
    scope: 'farm',
    population: getFarmPopulation(farm),
    queens: farm.queen ? 1 : 0,
    workers: farm.workers.length,
    eggs: broodCounts.egg,
    larvae: broodCounts.larva,
    pupae: broodCounts.pupa,
    eggsLaid: today.eggsLaid,
    births: today.births,
    deaths: today.deathsAge + today.deathsStarvation,
    deathsAge: today.deathsAge,
    deathsStarvation: today.deathsStarvation,
    deathsPredator: 0,
    deathsRival: 0,
    deathsWeather: 0,
    broodDeaths: today.broodDeaths,
    nurses: roleCounts.nurse,
    diggers: roleCounts.digger,
    foragers: roleCounts.forager,
    undertakers: roleCounts.undertaker,
    scouts: roleCounts.scout,
    restingWorkers: countRestingWorkers(farm),
    foodG: roundTo((getStoredUg(farm, 'sugar') + getStoredUg(farm, 'protein')) / MICROGRAMS_PER_GRAM, 10000),
    tempC: roundTo(habitat.temperatureC, 10),
    moisturePct: roundTo(habitat.moisturePct, 10),
    mouldPct: roundTo(ecology.mouldPct, 10),
    springtails: Math.floor(ecology.springtails),
    algaePct: roundTo(ecology.algaePct, 10),
    mossPct: roundTo(ecology.mossPct, 10),
    grassPct: roundTo(ecology.grassPct, 10),
    nestAreaCm2: roundTo(farm.nest.dugAreaMm2 / 100, 10),
    nestCount: 1,
    territoryM2: null,
  };
}

function createEmptyOutdoorSample(farmSample: StatSample): StatSample {
  const sample: StatSample = {
    ...farmSample,
    scope: 'outdoor',
    tempC: null,
    moisturePct: null,
    mouldPct: null,
    springtails: null,
    algaePct: null,
    mossPct: null,
    grassPct: null,
    nestAreaCm2: null,
    territoryM2: 0,
  };
  for (const field of SUMMED_FIELDS) sample[field] = 0;
  return sample;
}

/** Climate, ecology and nest area cannot be added, so All repeats the farm's. */
function combineSamples(farmSample: StatSample, outdoorSample: StatSample): StatSample {
  const sample: StatSample = { ...farmSample, scope: 'all', territoryM2: outdoorSample.territoryM2 };
  for (const field of SUMMED_FIELDS) sample[field] += outdoorSample[field];
  sample.foodG = roundTo(sample.foodG, 10000);
  return sample;
}

/** Appends one sample for each scope and resets the daily counters. */
export function recordDailySamples(colony: Colony): void {
  const day = getDay(colony.tick);
  const farmSample = createFarmSample(colony.farm, day);
  const outdoorSample = colony.island
    ? createOutdoorSample(colony, colony.island, day)
    : createEmptyOutdoorSample(farmSample);
  colony.records.pendingSamples.push(farmSample, outdoorSample, combineSamples(farmSample, outdoorSample));
  colony.farm.today = createDailyCounters();
}
