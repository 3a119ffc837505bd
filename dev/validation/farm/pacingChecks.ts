import type { StatSample } from '../../../src/types/records';
import type { SpeciesId } from '../../../src/types/species';
import { FARM_HEIGHT_MM, FARM_WIDTH_MM, GROUND_Y } from '../../../src/utils/simulation/farm/farmGeometry';
import { SPECIES_IDS } from '../../../src/utils/simulation/species/speciesCatalog';
import { DAYS_PER_YEAR, getDay, TICKS_PER_SECOND } from '../../../src/utils/simulation/time/calendar';
import { advanceUntil, growColony, listFarmSamples, releaseColony } from '../../testColonies';
import type { ValidationCheck } from '../validationCheck';
import { listNextMomentKinds } from './colonyMeasurements';
import { getUntouchedRun, measureEverySpecies, RUN_YEAR_COUNT, SEEDS } from './referenceRuns';

const FOUNDING_SEED_COUNT = 30;
const SOIL_AREA_CM2 = (FARM_WIDTH_MM * (FARM_HEIGHT_MM - GROUND_Y)) / 100;
const YEAR_INDICES = Array.from({ length: RUN_YEAR_COUNT }, (_, index) => index);

function listSamples(speciesId: SpeciesId, seed: string): StatSample[] {
  return listFarmSamples(getUntouchedRun(speciesId, seed));
}

function getFullDay(speciesId: SpeciesId, seed: string): number {
  const note = getUntouchedRun(speciesId, seed).records.pendingNotes.find(({ text }) => text.includes('95% full'));
  return note ? getDay(note.tick) : Infinity;
}

function measureFoundingSeconds(speciesId: SpeciesId, seed: string, milestone: 'dig' | 'egg'): number[] {
  return Array.from({ length: FOUNDING_SEED_COUNT }, (_, index) => {
    const colony = releaseColony(speciesId, String(BigInt(seed) * 100n + BigInt(index)));
    const { farm } = colony;
    return (
      advanceUntil(colony, () => (milestone === 'dig' ? farm.nest.dugAreaMm2 > 0 : farm.brood.length > 0)) /
      TICKS_PER_SECOND
    );
  });
}

/** Compares 90-day means, because each day's population varies with that day's deaths. */
function measureLateGrowth(speciesId: SpeciesId, seed: string): number {
  const endDay = getFullDay(speciesId, seed) + 2 * DAYS_PER_YEAR;
  const getMean = (firstDay: number): number =>
    listSamples(speciesId, seed)
      .slice(firstDay, firstDay + 90)
      .reduce((sum, { population }) => sum + population, 0) / 90;
  return getMean(endDay) - getMean(endDay - 90);
}

export const PACING_CHECKS: ValidationCheck[] = [
  {
    name: 'The queen digs at once',
    expected: 'within 10 s',
    run: () =>
      measureEverySpecies(
        (speciesId, seed) => measureFoundingSeconds(speciesId, seed, 'dig'),
        (seconds) => seconds <= 10,
        1,
      ),
  },
  {
    name: 'The queen lays soon',
    expected: 'within 60 s',
    run: () =>
      measureEverySpecies(
        (speciesId, seed) => measureFoundingSeconds(speciesId, seed, 'egg'),
        (seconds) => seconds <= 60,
      ),
  },
  {
    name: 'Five presses of Next moment',
    expected: '5 different kinds of event',
    run: () =>
      measureEverySpecies(
        (speciesId, seed) => new Set(listNextMomentKinds(releaseColony(speciesId, seed), 5)).size,
        (count) => count === 5,
      ),
  },
  {
    name: 'Rooms dug by the first 50 workers',
    expected: '4 or 5',
    run: () =>
      measureEverySpecies(
        (speciesId, seed) => growColony(speciesId, 50, seed).farm.nest.usableRooms.all.length,
        (count) => count === 4 || count === 5,
      ),
  },
  {
    name: 'The day on which the farm fills',
    expected: '250 to 1,000',
    run: () => measureEverySpecies(getFullDay, (day) => day >= 250 && day <= 1000),
  },
  {
    name: 'The order in which the species fill the farm',
    expected: 'fire first and carpenter last',
    run: () =>
      SEEDS.map((seed) => {
        const order = [...SPECIES_IDS].sort((first, second) => getFullDay(first, seed) - getFullDay(second, seed));
        return {
          subject: `seed ${seed}`,
          measured: order.join(', '),
          isPassed: order[0] === 'fire' && order[5] === 'carpenter',
        };
      }),
  },
  {
    name: 'The nest’s share of the soil when the farm is full',
    expected: 'about 35%, read as 30 to 40%',
    run: () =>
      measureEverySpecies(
        (speciesId, seed) =>
          (100 * (listSamples(speciesId, seed)[getFullDay(speciesId, seed)].nestAreaCm2 ?? 0)) / SOIL_AREA_CM2,
        (sharePct) => sharePct >= 30 && sharePct <= 40,
      ),
  },
  {
    name: 'The largest population in five contained years',
    expected: 'at most 4,500',
    run: () =>
      measureEverySpecies(
        (speciesId, seed) => Math.max(...listSamples(speciesId, seed).map(({ population }) => population)),
        (count) => count <= 4500,
      ),
  },
  {
    name: 'Growth per 90 days, two years after the farm fills',
    expected: 'above 0',
    run: () => measureEverySpecies(measureLateGrowth, (count) => count > 0, 1),
  },
  {
    name: 'Births in each of five untouched years',
    expected: 'above 0',
    run: () =>
      measureEverySpecies(
        (speciesId, seed) =>
          YEAR_INDICES.map((yearIndex) =>
            listSamples(speciesId, seed)
              .slice(yearIndex * DAYS_PER_YEAR, (yearIndex + 1) * DAYS_PER_YEAR)
              .reduce((sum, { births }) => sum + births, 0),
          ),
        (count) => count > 0,
      ),
  },
  {
    name: 'Starvation and brood deaths in five untouched years',
    expected: 'none',
    run: () =>
      measureEverySpecies(
        (speciesId, seed) =>
          listSamples(speciesId, seed).reduce((sum, sample) => sum + sample.deathsStarvation + sample.broodDeaths, 0),
        (count) => count === 0,
      ),
  },
  {
    name: 'Field notes in each untouched year',
    expected: '30 to 150',
    run: () =>
      measureEverySpecies(
        (speciesId, seed) => {
          const noteYears = getUntouchedRun(speciesId, seed).records.pendingNotes.map(({ tick }) =>
            Math.floor(getDay(tick) / DAYS_PER_YEAR),
          );
          return YEAR_INDICES.map((yearIndex) => noteYears.filter((noteYear) => noteYear === yearIndex).length);
        },
        (count) => count >= 30 && count <= 150,
      ),
  },
];
