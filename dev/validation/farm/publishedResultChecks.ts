import type { Colony } from '../../../src/types/colony';
import { SPECIES_IDS } from '../../../src/utils/simulation/species/speciesCatalog';
import { listFarmSamples } from '../../testColonies';
import type { ValidationCheck, ValidationResult } from '../validationCheck';
import {
  measureAreaLinearity,
  measureDiggingAfterGrowthStops,
  measureFirstBroodDays,
  measureForagerRecovery,
  summarizeAges,
} from './colonyMeasurements';
import { measureShortBranchShare } from './doubleBridge';
import { copyGrowingColony, getUntouchedRun, measureEverySpecies, SEEDS } from './referenceRuns';

/** Kipyatkov et al. (2004): days from the first egg to the first worker of Lasius niger. */
const PUBLISHED_DEVELOPMENT = [
  { temperatureC: 20.5, days: 70.5 },
  { temperatureC: 22.6, days: 54.4 },
  { temperatureC: 25, days: 41.1 },
  { temperatureC: 27, days: 35.7 },
];
const BRIDGE_SEEDS = Array.from({ length: 40 }, (_, index) => String(index + 1));
/** Below this many workers, a single ant moves the resting share by whole points. */
const MIN_RESTING_SAMPLE_WORKERS = 150;

function checkDevelopment(): ValidationResult[] {
  const coldDays = measureFirstBroodDays('black_garden', 15, 150);
  return [
    ...PUBLISHED_DEVELOPMENT.map(({ temperatureC, days }) => {
      const measuredDays = measureFirstBroodDays('black_garden', temperatureC, 150) ?? Infinity;
      return {
        subject: `${temperatureC} °C (published ${days})`,
        measured: `${measuredDays.toFixed(1)} days`,
        isPassed: Math.abs(measuredDays / days - 1) <= 0.1,
      };
    }),
    { subject: '15 °C', measured: coldDays === null ? 'no worker' : `${coldDays} days`, isPassed: coldDays === null },
  ];
}

function checkDoubleBridge(): ValidationResult[] {
  const winCount = BRIDGE_SEEDS.filter((seed) => measureShortBranchShare(seed, true) > 0.5).length;
  const controlShares = BRIDGE_SEEDS.map((seed) => 100 * measureShortBranchShare(seed, false));
  return [
    {
      subject: 'with scent',
      measured: `${winCount} of ${BRIDGE_SEEDS.length} seeds`,
      isPassed: winCount >= 0.85 * BRIDGE_SEEDS.length,
    },
    {
      subject: 'without scent',
      measured: `${Math.min(...controlShares).toFixed(0)} to ${Math.max(...controlShares).toFixed(0)}% on the short branch`,
      isPassed: controlShares.every((sharePct) => Math.abs(sharePct - 50) <= 10),
    },
  ];
}

function checkAgeOrder(colony: Colony, subject: string): ValidationResult {
  const nurses = summarizeAges(colony, ['nurse']);
  const middle = summarizeAges(colony, ['digger', 'undertaker']);
  const foragers = summarizeAges(colony, ['forager', 'scout']);
  const isOrdered = nurses.medianDays < middle.medianDays && middle.medianDays < foragers.medianDays;
  const isOverlapping = nurses.maxDays > middle.minDays && middle.maxDays > foragers.minDays;
  const measured = [nurses, middle, foragers].map(({ medianDays }) => medianDays.toFixed(0)).join(', ');
  return { subject, measured: `${measured} days`, isPassed: isOrdered && isOverlapping };
}

export const PUBLISHED_RESULT_CHECKS: ValidationCheck[] = [
  {
    name: 'Development follows temperature',
    expected: 'within 10%, and no worker in 150 days at 15 °C',
    run: checkDevelopment,
  },
  {
    name: 'The shorter branch wins',
    expected: 'in 85% of seeds, and 50 ± 10% of the traffic without scent',
    run: checkDoubleBridge,
  },
  {
    name: 'Nest size follows population',
    expected: 'R² of at least 0.9',
    run: () =>
      measureEverySpecies(
        (speciesId, seed) => measureAreaLinearity(listFarmSamples(getUntouchedRun(speciesId, seed))),
        (fit) => fit >= 0.9,
        3,
      ),
  },
  {
    name: 'Digging stops when growth stops',
    expected: 'below 10% of the earlier rate',
    run: () =>
      measureEverySpecies(
        (speciesId, seed) => 100 * measureDiggingAfterGrowthStops(copyGrowingColony(speciesId, seed)),
        (ratePct) => ratePct < 10,
      ),
  },
  {
    name: 'Jobs shift with age',
    expected: 'median age of nurses < diggers and undertakers < foragers, with overlapping ranges',
    run: () =>
      SPECIES_IDS.flatMap((speciesId) =>
        SEEDS.map((seed) => checkAgeOrder(copyGrowingColony(speciesId, seed), `${speciesId}, seed ${seed}`)),
      ),
  },
  {
    name: 'Many workers rest',
    expected: `30 to 60% in every daily sample of ${MIN_RESTING_SAMPLE_WORKERS} workers or more`,
    run: () =>
      measureEverySpecies(
        (speciesId, seed) =>
          listFarmSamples(getUntouchedRun(speciesId, seed))
            .filter(({ workers }) => workers >= MIN_RESTING_SAMPLE_WORKERS)
            .map(({ restingWorkers, workers }) => (100 * restingWorkers) / workers),
        (sharePct) => sharePct >= 30 && sharePct <= 60,
      ),
  },
  {
    name: 'Idle workers replace removed foragers',
    expected: 'at least 90% of the earlier share after 7 days',
    run: () =>
      measureEverySpecies(
        (speciesId, seed) => 100 * measureForagerRecovery(copyGrowingColony(speciesId, seed)),
        (sharePct) => sharePct >= 90,
      ),
  },
];
