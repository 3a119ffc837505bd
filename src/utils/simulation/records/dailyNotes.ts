import type { Colony } from '../../../types/colony';
import type { HabitatWarning } from '../../../types/farm';
import type { NoteCategory } from '../../../types/records';
import { formatCount, formatQuantity } from '../../format/formatCount';
import { DAMP_PATCH_LOCATION } from '../farm/farmLocations';
import { getHabitatWarning, isHabitatHarmful } from '../farm/habitat';
import { isLayingSlowedByWinter } from '../farm/laying';
import { getFoodWarning, getStoreLevels, MICROGRAMS_PER_GRAM } from '../farm/stores';
import { DAYS_PER_YEAR, getCalendarDate, getDay } from '../time/calendar';
import { addFieldNote, markReported } from './colonyRecords';
import { reportFirst } from './eventNotes';
import { formatArea, formatMass } from './noteText';

const WORKER_MILESTONES = [10, 50, 100, 250, 500, 1000, 2000, 3000];
const VISIBLE_MOULD_PCT = 1;
const VISIBLE_PLANT_PCT = 10;
const PLANTS = [
  { field: 'algaePct', name: 'Algae' },
  { field: 'mossPct', name: 'Moss' },
  { field: 'grassPct', name: 'Grass' },
] as const;
/** A warning about the stores ends at this many days, so that it does not come and go. */
const RECOVERED_STORE_DAYS = 10;
/** March, June, September and December open a season. */
const SEASON_START_MONTH_REMAINDER = 2;

/** Writes getStartText when a condition begins and, if there is one, endText when it ends. */
function trackCondition(
  colony: Colony,
  key: string,
  isActive: boolean,
  category: NoteCategory,
  getStartText: () => string,
  endText?: string,
): void {
  const memory = colony.records.noteMemory;
  if (isActive === memory.activeWarnings.includes(key)) return;
  memory.activeWarnings = isActive
    ? [...memory.activeWarnings, key]
    : memory.activeWarnings.filter((other) => other !== key);
  const text = isActive ? getStartText() : endText;
  if (text) addFieldNote(colony, { category, text });
}

function writeHabitatNotes(colony: Colony): void {
  const { habitat } = colony.farm;
  const memory = colony.records.noteMemory;
  const isHarmful = isHabitatHarmful(habitat);
  const describeHarm = (): string => {
    const causes: Record<HabitatWarning, string> = {
      dry: `The soil is too dry, at ${Math.round(habitat.moisturePct)}%.`,
      wet: `The soil is too wet, at ${Math.round(habitat.moisturePct)}%.`,
      hot: `The mat is too hot, at ${habitat.heatTargetC} °C.`,
    };
    return `${causes[getHabitatWarning(habitat) ?? 'dry']} Laying and development have paused, and brood will die after 3 days.`;
  };
  trackCondition(
    colony,
    'habitat',
    isHarmful,
    'habitat',
    describeHarm,
    'The habitat is safe again, and the brood is developing.',
  );
  if (!isHarmful) memory.activeWarnings = memory.activeWarnings.filter((key) => key !== 'broodLoss');
}

function writeFoodNotes(colony: Colony): void {
  const { farm } = colony;
  const levels = getStoreLevels(farm);
  const { activeWarnings } = colony.records.noteMemory;
  const hasWarning = getFoodWarning(farm) !== null;
  for (const nutrient of ['sugar', 'protein'] as const) {
    const days = nutrient === 'sugar' ? levels.sugarDays : levels.proteinDays;
    const isLow = days < RECOVERED_STORE_DAYS && (hasWarning || activeWarnings.includes(nutrient));
    const risk =
      nutrient === 'sugar' ? 'the workers will starve' : 'the queen will stop laying and the larvae will die';
    const getText = (): string =>
      `The stores hold ${formatQuantity(Math.floor(days), 'day')} of ${nutrient}. Without more, ${risk}.`;
    trackCondition(
      colony,
      nutrient,
      isLow,
      'food',
      getText,
      `The ${nutrient} stores have recovered to ${Math.floor(days)} days.`,
    );
  }
  const isStarving =
    farm.nutrition.daysWithoutSugar > 0 && (farm.today.deathsStarvation > 0 || activeWarnings.includes('starvation'));
  const getStarvationText = (): string =>
    `Workers are starving, after ${farm.nutrition.daysWithoutSugar} days without sugar.`;
  trackCondition(colony, 'starvation', isStarving, 'food', getStarvationText);
}

function writeEcologyFirsts(colony: Colony): void {
  const { ecology } = colony.farm;
  if (ecology.mouldPct >= VISIBLE_MOULD_PCT && markReported(colony, 'firstMould')) {
    addFieldNote(colony, {
      category: 'ecology',
      text: 'Mould has appeared on the damp soil under the mister. It does no harm.',
      location: DAMP_PATCH_LOCATION,
    });
  }
  if (ecology.springtails >= 1) {
    const moment = {
      kind: 'firstSpringtail',
      caption: 'The first springtail comes to graze the mould',
      location: DAMP_PATCH_LOCATION,
      antId: null,
    };
    reportFirst(colony, moment, 'ecology', 'The first springtail hatched, and is grazing the mould.');
  }
  for (const { field, name } of PLANTS) {
    if (ecology[field] >= VISIBLE_PLANT_PCT && markReported(colony, field)) {
      addFieldNote(colony, {
        category: 'ecology',
        text: `${name} now covers ${Math.round(ecology[field])}% of the surface.`,
      });
    }
  }
}

function writePopulationNotes(colony: Colony, day: number): void {
  const { farm } = colony;
  for (const count of WORKER_MILESTONES) {
    if (farm.workers.length >= count && markReported(colony, `workers${count}`)) {
      addFieldNote(colony, {
        category: 'population',
        text: `The farm reached ${formatCount(count)} workers on day ${day}.`,
      });
    }
  }
  const winterText = 'Winter has come, and the queen lays at half her usual rate.';
  trackCondition(
    colony,
    'winter',
    isLayingSlowedByWinter(farm),
    'population',
    () => winterText,
    'With spring, the queen is laying at her full rate again.',
  );
  if (day % DAYS_PER_YEAR === 0) {
    const text = `The colony is ${formatQuantity(day / DAYS_PER_YEAR, 'year')} old. Its nest in the farm covers ${formatArea(farm.nest.dugAreaMm2)}.`;
    addFieldNote(colony, { category: 'nest', text });
  }
}

function writeMonthlyNotes(colony: Colony): void {
  const { farm } = colony;
  const memory = colony.records.noteMemory;
  const workerCount = farm.workers.length;
  if (workerCount + memory.monthStartWorkers > 0) {
    const change = `from ${formatCount(memory.monthStartWorkers)} to ${formatQuantity(workerCount, 'worker')}`;
    const text = `Last month the farm went ${change}: ${formatCount(memory.monthBirths)} emerged and ${formatCount(memory.monthDeaths)} died.`;
    addFieldNote(colony, { category: 'population', text });
    const { sugarG, proteinG, days } = getStoreLevels(farm);
    const amounts = `${formatMass(sugarG * MICROGRAMS_PER_GRAM)} of sugar and ${formatMass(proteinG * MICROGRAMS_PER_GRAM)} of protein`;
    addFieldNote(colony, {
      category: 'food',
      text: `The stores hold ${amounts}, enough for ${formatQuantity(Math.floor(days), 'day')}.`,
    });
  }
  memory.monthBirths = 0;
  memory.monthDeaths = 0;
  memory.monthStartWorkers = workerCount;
}

function writeSeasonalNotes(colony: Colony): void {
  const { ecology, roleCounts, workers } = colony.farm;
  const plants = `Moss covers ${Math.round(ecology.mossPct)}% of the surface and grass ${Math.round(ecology.grassPct)}%.`;
  const grazers = `${formatQuantity(Math.floor(ecology.springtails), 'springtail')} on ${Math.round(ecology.mouldPct)}% mould`;
  addFieldNote(colony, { category: 'ecology', text: `${plants} The season opens with ${grazers}.` });
  if (workers.length === 0) return;
  const insideJobs = `${formatQuantity(roleCounts.nurse, 'nurse')}, ${formatQuantity(roleCounts.digger, 'digger')}`;
  const outsideJobs = `${formatQuantity(roleCounts.undertaker, 'undertaker')} and ${formatCount(roleCounts.forager + roleCounts.scout)} foraging`;
  addFieldNote(colony, { category: 'population', text: `The farm has ${insideJobs}, ${outsideJobs}.` });
}

/** Reports the measured changes of the day that has just ended. Call it before the daily counters are reset. */
export function writeDailyNotes(colony: Colony): void {
  const day = getDay(colony.tick);
  const { today } = colony.farm;
  const { dayOfMonth, monthIndex } = getCalendarDate(day);
  colony.records.noteMemory.monthBirths += today.births;
  colony.records.noteMemory.monthDeaths += today.deathsAge + today.deathsStarvation;
  writeHabitatNotes(colony);
  writeFoodNotes(colony);
  writeEcologyFirsts(colony);
  writePopulationNotes(colony, day);
  if (dayOfMonth !== 1) return;
  writeMonthlyNotes(colony);
  if (monthIndex % 3 === SEASON_START_MONTH_REMAINDER) writeSeasonalNotes(colony);
}
