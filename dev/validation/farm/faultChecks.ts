import type { Colony } from '../../../src/types/colony';
import type { SpeciesId } from '../../../src/types/species';
import { TICKS_PER_DAY } from '../../../src/utils/simulation/time/calendar';
import { advanceDays, releaseColony, reloadColony } from '../../testColonies';
import type { ValidationCheck } from '../validationCheck';
import { measureLargestStoreRiseUg, measureStaleTrailTraffic } from './colonyMeasurements';
import { listHomingTimeRatios, listUnsupportedPoses, measureLongestStallSeconds } from './movementMeasurements';
import { copyGrowingColony, getUntouchedRun, measureEverySpecies } from './referenceRuns';

const RELOAD_INTERVAL_DAYS = 7;
const RELOADED_WEEK_COUNT = 60;

function copyFullColony(speciesId: SpeciesId, seed: string): Colony {
  return reloadColony(getUntouchedRun(speciesId, seed));
}

function countUnsupportedPoses(speciesId: SpeciesId, seed: string): number {
  return [
    ...listUnsupportedPoses(releaseColony(speciesId, seed), 120 * TICKS_PER_DAY, 1),
    ...listUnsupportedPoses(copyGrowingColony(speciesId, seed), 60 * TICKS_PER_DAY, 23),
    ...listUnsupportedPoses(copyFullColony(speciesId, seed), 500, 50),
  ].length;
}

/** Returns the number of samples in which a colony that is reloaded every week differs from one that never is. */
function countReloadDifferences(speciesId: SpeciesId, seed: string): number {
  let colony = releaseColony(speciesId, seed);
  const samples = [];
  for (let week = 0; week < RELOADED_WEEK_COUNT; week++) {
    advanceDays(colony, RELOAD_INTERVAL_DAYS);
    samples.push(...colony.records.pendingSamples);
    colony = reloadColony(colony);
  }
  const expectedSamples = getUntouchedRun(speciesId, seed).records.pendingSamples;
  return samples.filter((sample, index) => JSON.stringify(sample) !== JSON.stringify(expectedSamples[index])).length;
}

export const FAULT_CHECKS: ValidationCheck[] = [
  {
    name: 'The longest time that a walking ant stays in one spot',
    expected: 'below 60 s',
    run: () =>
      measureEverySpecies(
        (speciesId, seed) => measureLongestStallSeconds(copyFullColony(speciesId, seed), 900),
        (seconds) => seconds < 60,
      ),
  },
  {
    name: 'A laden forager’s travel time',
    expected: 'at most 3 times the direct time',
    run: () =>
      measureEverySpecies(
        (speciesId, seed) => listHomingTimeRatios(copyFullColony(speciesId, seed), 900),
        (ratio) => ratio <= 3,
        1,
      ),
  },
  {
    name: 'Poses in the soil or in the air',
    expected: 'none',
    run: () => measureEverySpecies(countUnsupportedPoses, (count) => count === 0),
  },
  {
    name: 'The largest rise of the stores with no feeder and no prey',
    expected: '0 µg',
    run: () =>
      measureEverySpecies(
        (speciesId, seed) => measureLargestStoreRiseUg(copyGrowingColony(speciesId, seed), 40),
        (riseUg) => riseUg <= 0,
      ),
  },
  {
    name: 'Traffic on the trail to an exhausted source',
    expected: 'at most 10% after two minutes',
    run: () =>
      measureEverySpecies(
        (speciesId, seed) => 100 * measureStaleTrailTraffic(copyGrowingColony(speciesId, seed)),
        (sharePct) => sharePct <= 10,
      ),
  },
  {
    name: 'Samples changed by weekly reloads',
    expected: 'none',
    run: () => measureEverySpecies(countReloadDifferences, (count) => count === 0),
  },
];
