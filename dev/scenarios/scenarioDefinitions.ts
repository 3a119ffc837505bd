import type { Colony, SoilId } from '../../src/types/colony';
import type { SpeciesId } from '../../src/types/species';
import { advanceColony } from '../../src/utils/simulation/colony/advanceColony';
import { applyCommand } from '../../src/utils/simulation/colony/applyCommand';
import { getPopulation } from '../../src/utils/simulation/colony/colonyStatus';
import { createColony } from '../../src/utils/simulation/colony/createColony';
import { FULL_POPULATION } from '../../src/utils/simulation/farm/population';
import { getIslandWeather } from '../../src/utils/simulation/island/weather';
import { SPECIES_IDS } from '../../src/utils/simulation/species/speciesCatalog';
import { DAYS_PER_YEAR, getDay, getSeason, TICKS_PER_DAY } from '../../src/utils/simulation/time/calendar';

const MAX_SCENARIO_DAYS = 25 * DAYS_PER_YEAR;
const SCENARIO_SEED = '48151623';
const SPECIES_SOILS: Record<SpeciesId, SoilId> = {
  black_garden: 'sand',
  fire: 'volcanic',
  wood: 'peat',
  leafcutter: 'red_clay',
  carpenter: 'chalk',
  harvester: 'loam',
};

/** loadScenario returns a copy of another scenario to continue from. */
type ScenarioBuilder = (loadScenario: (name: string) => Colony) => Colony;

function releaseQueen(speciesId: SpeciesId): Colony {
  const soilId = SPECIES_SOILS[speciesId];
  return createColony({
    id: '',
    name: 'Clover Hill',
    speciesId,
    soilId,
    seed: SCENARIO_SEED,
    createdAt: '2027-01-01T12:00:00.000Z',
  });
}

function advanceUntil(colony: Colony, isDone: (colony: Colony) => boolean): Colony {
  while (!isDone(colony)) {
    if (getDay(colony.tick) > MAX_SCENARIO_DAYS)
      throw new Error(`Condition ${isDone} was not met in ${MAX_SCENARIO_DAYS} days`);
    advanceColony(colony, TICKS_PER_DAY);
  }
  return colony;
}

function countPlayerNests({ island }: Colony): number {
  return island?.nests.filter((nest) => nest.kind === 'outdoor').length ?? 0;
}

function isClearSummerDay(colony: Colony): boolean {
  const { condition, cloudCover } = getIslandWeather(colony);
  const isClear = condition === 'clear' && cloudCover < 0.2 && colony.island?.floods.length === 0;
  return isClear && getSeason(getDay(colony.tick)) === 'summer';
}

function settleIsland(colony: Colony): Colony {
  applyCommand(colony, { type: 'setPortState', portState: 'open' });
  colony.name = 'The Long March';
  return advanceUntil(colony, () => countPlayerNests(colony) >= 8 && isClearSummerDay(colony));
}

const SPECIES_SCENARIOS = SPECIES_IDS.flatMap((speciesId): [string, ScenarioBuilder][] => [
  [`growing-${speciesId}`, () => advanceUntil(releaseQueen(speciesId), (colony) => getPopulation(colony) >= 1250)],
  [
    `full-${speciesId}`,
    (load) => advanceUntil(load(`growing-${speciesId}`), (colony) => getPopulation(colony) >= FULL_POPULATION),
  ],
]);

export const SCENARIO_BUILDERS: Record<string, ScenarioBuilder> = {
  ...Object.fromEntries(SPECIES_SCENARIOS),
  founding: () => advanceUntil(releaseQueen('harvester'), (colony) => getDay(colony.tick) >= 14),
  growing: (load) => load('growing-harvester'),
  full: (load) => load('full-harvester'),
  island: (load) => settleIsland(load('full')),
  winter: (load) => advanceUntil(load('island'), (colony) => getIslandWeather(colony).snowCover > 0.9),
  storm: (load) => advanceUntil(load('island'), (colony) => getIslandWeather(colony).storm > 0.6),
  'island-large': (load) =>
    advanceUntil(
      load('island'),
      (colony) => countPlayerNests(colony) >= 30 && getPopulation(colony) >= 30_000 && isClearSummerDay(colony),
    ),
  // The dev entry damages this colony's row after saving it.
  'corrupt-save': (load) => ({ ...load('founding'), name: 'Old Oak' }),
};
