import type { Ecology, Habitat } from '../../../types/farm';
import { clamp } from '../../math';

const MOULD_MOISTURE_PCT = 70;
/** The soil under the mister is this much wetter than the farm's mean. */
const DAMP_PATCH_EXCESS_PCT = 22;
const DAMP_PATCH_AREA_PCT = 6;
const MOULD_DAILY_GROWTH_RATIO = 0.09;
const MOULD_DAILY_DECAY_RATIO = 0.1;
const GRAZED_PCT_PER_SPRINGTAIL_DAY = 0.003;

const SPRINGTAILS_PER_MOULD_PCT = 14;
const SPRINGTAIL_DAILY_GROWTH_RATIO = 0.12;
const SPRINGTAIL_DAILY_DEATH_RATIO = 0.15;
/** Eggs that lie in the soil hatch at this daily rate per percent of mould. */
const SPRINGTAILS_HATCHED_PER_MOULD_PCT = 0.025;
/** Most springtail eggs fail above this temperature. */
const MAX_SPRINGTAIL_BREEDING_C = 28;

const MIN_PLANT_MOISTURE_PCT = 30;
const PLANT_DAILY_WILTING_RATIO = 0.03;

export function createEcology(): Ecology {
  return { mouldPct: 0, springtails: 0, algaePct: 0, mossPct: 0, grassPct: 0, dampDays: 0 };
}

/** Returns the percentage of the soil that is wet enough for mould. */
function getDampAreaPct(moisturePct: number): number {
  if (moisturePct + DAMP_PATCH_EXCESS_PCT <= MOULD_MOISTURE_PCT) return 0;
  return DAMP_PATCH_AREA_PCT + clamp((moisturePct - 62) * 3, 0, 100 - DAMP_PATCH_AREA_PCT);
}

function updateMould(ecology: Ecology, habitat: Habitat): void {
  const dampAreaPct = getDampAreaPct(habitat.moisturePct);
  ecology.dampDays = dampAreaPct > 0 ? ecology.dampDays + 1 : 0;
  const spacePct = (ecology.dampDays > 1 ? dampAreaPct : 0) - ecology.mouldPct;
  const changePct = spacePct * (spacePct > 0 ? MOULD_DAILY_GROWTH_RATIO : MOULD_DAILY_DECAY_RATIO);
  ecology.mouldPct = Math.max(0, ecology.mouldPct + changePct - ecology.springtails * GRAZED_PCT_PER_SPRINGTAIL_DAY);
}

function updateSpringtails(ecology: Ecology, habitat: Habitat): void {
  const capacity = ecology.mouldPct * SPRINGTAILS_PER_MOULD_PCT;
  if (ecology.springtails >= capacity) {
    ecology.springtails -= (ecology.springtails - capacity) * SPRINGTAIL_DAILY_DEATH_RATIO;
    return;
  }
  const growthRatio = SPRINGTAIL_DAILY_GROWTH_RATIO * (habitat.temperatureC > MAX_SPRINGTAIL_BREEDING_C ? 0.5 : 1);
  const offspringCount = ecology.springtails * growthRatio * (1 - ecology.springtails / capacity);
  ecology.springtails += offspringCount + ecology.mouldPct * SPRINGTAILS_HATCHED_PER_MOULD_PCT;
}

/** Returns coverPct after one day of logistic growth towards limitPct. */
function growCover(coverPct: number, limitPct: number, dailyGrowthRatio: number): number {
  if (coverPct >= limitPct) return coverPct - (coverPct - limitPct) * PLANT_DAILY_WILTING_RATIO;
  return Math.min(limitPct, coverPct + (coverPct + 3) * dailyGrowthRatio * (1 - coverPct / limitPct));
}

/** Each plant prepares the ground for the next, and is then partly shaded out by it. */
function updatePlants(ecology: Ecology, habitat: Habitat): void {
  const isMoist = habitat.moisturePct >= MIN_PLANT_MOISTURE_PCT;
  const hasMossBed = ecology.algaePct > 15 || ecology.mossPct > 5;
  const hasGrassBed = ecology.mossPct > 20 || ecology.grassPct > 5;
  ecology.algaePct = growCover(ecology.algaePct, isMoist ? 70 - ecology.mossPct * 0.5 : 0, 0.2);
  ecology.mossPct = growCover(ecology.mossPct, isMoist && hasMossBed ? 85 - ecology.grassPct * 0.2 : 0, 0.13);
  ecology.grassPct = growCover(ecology.grassPct, isMoist && hasGrassBed ? 75 : 0, 0.09);
}

/** Advances the ecology by one day. */
export function advanceEcology(ecology: Ecology, habitat: Habitat): void {
  updateMould(ecology, habitat);
  updateSpringtails(ecology, habitat);
  updatePlants(ecology, habitat);
}
