import type { Colony } from '../../../src/types/colony';
import type { SpeciesId } from '../../../src/types/species';
import { SPECIES_IDS } from '../../../src/utils/simulation/species/speciesCatalog';
import { DAYS_PER_YEAR } from '../../../src/utils/simulation/time/calendar';
import { advanceDays, growColony, releaseColony, reloadColony } from '../../testColonies';
import type { ValidationResult } from '../validationCheck';

export const SEEDS = ['1', '2', '9007199254740993'];
export const RUN_YEAR_COUNT = 5;

const GROWING_WORKER_COUNT = 300;
const colonies = new Map<string, Colony>();

function getCachedColony(key: string, createValue: () => Colony): Colony {
  const colony = colonies.get(key) ?? createValue();
  colonies.set(key, colony);
  return colony;
}

/** Returns a colony that ran untouched for RUN_YEAR_COUNT years, with its whole history. Callers must not change it. */
export function getUntouchedRun(speciesId: SpeciesId, seed: string): Colony {
  return getCachedColony(`untouched ${speciesId} ${seed}`, () => {
    const colony = releaseColony(speciesId, seed);
    advanceDays(colony, RUN_YEAR_COUNT * DAYS_PER_YEAR);
    return colony;
  });
}

/** Returns a new copy of a colony of about 300 workers. */
export function copyGrowingColony(speciesId: SpeciesId, seed: string): Colony {
  return reloadColony(
    getCachedColony(`growing ${speciesId} ${seed}`, () => growColony(speciesId, GROWING_WORKER_COUNT, seed)),
  );
}

/** Gives one result per species: the range of the values that measure returns over SEEDS, all of which must pass. */
export function measureEverySpecies(
  measure: (speciesId: SpeciesId, seed: string) => number | number[],
  isValid: (value: number) => boolean,
  fractionDigits = 0,
): ValidationResult[] {
  return SPECIES_IDS.map((speciesId) => {
    const values = SEEDS.flatMap((seed) => measure(speciesId, seed));
    const [min, max] = [Math.min(...values), Math.max(...values)].map((value) => value.toFixed(fractionDigits));
    return {
      subject: speciesId,
      measured: min === max ? min : `${min} to ${max}`,
      isPassed: values.length > 0 && values.every(isValid),
    };
  });
}
