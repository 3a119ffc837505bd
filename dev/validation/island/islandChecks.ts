import type { SpeciesId } from '../../../src/types/species';
import { createColonySnapshot } from '../../../src/utils/simulation/colony/colonySnapshot';
import { createIsland } from '../../../src/utils/simulation/island/island';
import { getOutdoorPopulation } from '../../../src/utils/simulation/island/outdoorSample';
import { generateTerrain } from '../../../src/utils/simulation/island/terrain/generateTerrain';
import { BIOMES, getCellBiome, isDryCell } from '../../../src/utils/simulation/island/terrain/terrainGrid';
import { SPECIES_IDS } from '../../../src/utils/simulation/species/speciesCatalog';
import { type OpenColony, releaseColony } from '../../testColonies';
import { measureEverySpecies, SEEDS } from '../farm/referenceRuns';
import type { ValidationCheck, ValidationResult } from '../validationCheck';
import {
  countLateDrownings,
  countMovementFaults,
  countReloadDifferences,
  countUnreachableNests,
  measureDryAreaM2,
  measureMinNestSpacingM,
  measureStaleTrafficDropPct,
} from './islandMeasurements';
import { advanceYear, copySettledColony, countPlayerNests, getOpeningRun } from './islandRuns';

const TERRAIN_SEED_COUNT = 100;
/** About 150 m². */
const MIN_BIOME_CELL_COUNT = 100;
const BALANCE_YEAR_COUNT = 30;
const LONGEST_RUN = { speciesId: 'black_garden', yearCount: 50 };
const MAX_TERRITORY_PCT = 75;
const MAX_SAVE_GROWTH_RATIO = 1.2;
/** By this year the colony has its full number of nests, so later saves compare at an equal population. */
const SAVE_REFERENCE_YEAR = 10;

function listTerrainFaults(seed: string): string[] {
  const terrain = generateTerrain(seed);
  const island = createIsland(releaseColony('black_garden', seed), terrain);
  const cellBiomes = [...terrain.coast.keys()]
    .filter((index) => isDryCell(terrain, index))
    .map((index) => getCellBiome(terrain, index));
  const missingBiomes = BIOMES.filter(
    (biome) => cellBiomes.filter((other) => other === biome).length < MIN_BIOME_CELL_COUNT,
  );
  return [
    ...missingBiomes.map((biome) => `no ${biome}`),
    ...(island.nests.length < 2 ? ['fewer than 2 rivals'] : []),
    ...(countUnreachableNests(island) > 0 ? ['an unreachable nest'] : []),
  ].map((fault) => `seed ${seed} has ${fault}`);
}

function formatRange(values: number[]): string {
  return `${Math.round(Math.min(...values))} to ${Math.round(Math.max(...values))}`;
}

function measureBalance(speciesId: SpeciesId, seed: string): ValidationResult {
  const colony = copySettledColony(speciesId, seed);
  const { island } = colony;
  const dryAreaM2 = measureDryAreaM2(island.terrain);
  const yearCount = speciesId === LONGEST_RUN.speciesId ? LONGEST_RUN.yearCount : BALANCE_YEAR_COUNT;
  const measureTerritoryPct = (kind: string): number =>
    (100 * island.nests.reduce((sum, nest) => sum + (nest.kind === kind ? nest.territoryM2 : 0), 0)) / dryAreaM2;
  const years = Array.from({ length: yearCount }, () => {
    advanceYear(colony);
    return {
      playerNestCount: countPlayerNests(island),
      rivalNestCount: island.nests.length - countPlayerNests(island),
      population: getOutdoorPopulation(island),
      territoryPct: Math.max(measureTerritoryPct('outdoor'), measureTerritoryPct('rival')),
      saveLength: JSON.stringify(createColonySnapshot(colony)).length,
      isLayoutValid: countUnreachableNests(island) === 0 && measureMinNestSpacingM(island) >= 10,
    };
  });
  const saveGrowthRatio = years[yearCount - 1].saveLength / years[SAVE_REFERENCE_YEAR - 1].saveLength;
  return {
    subject: `${speciesId}, ${yearCount} years`,
    measured: [
      `${formatRange(years.map((year) => year.playerNestCount))} nests`,
      `${formatRange(years.map((year) => year.population))} ants`,
      `${formatRange(years.map((year) => year.rivalNestCount))} rival nests`,
      `largest territory ${formatRange(years.map((year) => year.territoryPct))}%`,
      `save size × ${saveGrowthRatio.toFixed(2)}`,
    ].join(', '),
    isPassed:
      saveGrowthRatio <= MAX_SAVE_GROWTH_RATIO &&
      years.every(
        (year) =>
          year.playerNestCount > 0 &&
          year.rivalNestCount > 0 &&
          year.territoryPct < MAX_TERRITORY_PCT &&
          year.isLayoutValid,
      ),
  };
}

function measureSettledColonies(
  measure: (colony: OpenColony) => number,
  isValid: (value: number) => boolean,
): ValidationResult[] {
  return measureEverySpecies((speciesId, seed) => measure(copySettledColony(speciesId, seed)), isValid);
}

export const ISLAND_CHECKS: ValidationCheck[] = [
  {
    name: 'Island terrain is complete and connected',
    expected: "five biomes, rivals, and every nest reachable from the tube's mouth",
    run() {
      const faults = Array.from({ length: TERRAIN_SEED_COUNT }, (_, index) =>
        listTerrainFaults(String(index + 1)),
      ).flat();
      return [
        {
          subject: `${TERRAIN_SEED_COUNT} seeds`,
          measured: faults.join('; ') || 'no faults',
          isPassed: faults.length === 0,
        },
      ];
    },
  },
  {
    name: 'Island pacing: ants enter the tube',
    expected: 'within 10 s',
    run: () =>
      measureEverySpecies(
        (speciesId, seed) => getOpeningRun(speciesId, seed).firstTubeAntSeconds,
        (seconds) => seconds <= 10,
        1,
      ),
  },
  {
    name: 'Island pacing: the first nest is founded',
    expected: 'within 360 s',
    run: () =>
      measureEverySpecies(
        (speciesId, seed) => getOpeningRun(speciesId, seed).firstNestSeconds,
        (seconds) => seconds <= 360,
      ),
  },
  {
    name: 'Island pacing: nests after two years',
    expected: '8 or more',
    run: () =>
      measureEverySpecies(
        (speciesId, seed) => getOpeningRun(speciesId, seed).twoYearNestCount,
        (count) => count >= 8,
      ),
  },
  {
    name: 'Island ants neither stall nor walk on water',
    expected: '0 ants',
    run: () => measureSettledColonies(countMovementFaults, (count) => count === 0),
  },
  {
    name: 'Island trails to exhausted food fade',
    expected: 'traffic falls by at least 90%',
    run: () => measureSettledColonies(measureStaleTrafficDropPct, (dropPct) => dropPct >= 90),
  },
  {
    name: 'Island ants stop walking into a flood',
    expected: '0 drowned after the first day',
    run: () => measureSettledColonies(countLateDrownings, (count) => count === 0),
  },
  {
    name: 'Island records survive reloads',
    expected: '0 differing days',
    run: () => measureSettledColonies(countReloadDifferences, (count) => count === 0),
  },
  {
    name: 'Island balance over decades',
    expected: `both sides keep nests, neither holds ${MAX_TERRITORY_PCT}% of the land, nests stay reachable and 10 m apart`,
    run: () => SPECIES_IDS.map((speciesId, index) => measureBalance(speciesId, SEEDS[index % SEEDS.length])),
  },
];
