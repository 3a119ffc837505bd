import type { Colony } from '../../../types/colony';
import type { IslandWeather, WeatherCondition } from '../../../types/island';
import type { Season } from '../../../types/simulation';
import { clamp, lerp } from '../../math';
import { hashString, hashToFloat } from '../random/hash';
import { DAYS_PER_YEAR, getCalendarDate, getDay, getSeason, getSeasonalWarmth, TICKS_PER_DAY } from '../time/calendar';

// The weather is a pure function of the seed and the tick, so it needs no state and exists before the port opens.

/** The condition holds for one spell: about a minute at 1×. */
export const SPELL_DAYS = 6;

const MIDWINTER_NEST_TEMPERATURE_C = 5;
const MIDSUMMER_NEST_TEMPERATURE_C = 27;
const MIDWINTER_AIR_TEMPERATURE_C = -2;
const MIDSUMMER_AIR_TEMPERATURE_C = 25;
const TRANSITION_DAYS = 0.8;
const SPELL_HASH_SALT = 101;
const DROUGHT_HASH_SALT = 102;
const DROUGHT_YEAR_PROBABILITY = 0.25;
const DROUGHT_DAYS = 48;
/** A drought starts between mid-June and mid-July. */
const DROUGHT_START_DAY_OF_YEAR = { min: 165, max: 195 };
/** 1 December, counted from the release on 1 April. */
const FIRST_WINTER_START_DAY = 244;
const WINTER_DAYS = 90;

interface ConditionTraits {
  cloudCover: number;
  rain: number;
  storm: number;
  snowfall: number;
  temperatureOffsetC: number;
  moistureOffsetPct: number;
}

const CONDITION_TRAITS: Record<WeatherCondition, ConditionTraits> = {
  clear: { cloudCover: 0.15, rain: 0, storm: 0, snowfall: 0, temperatureOffsetC: 1, moistureOffsetPct: -3 },
  cloudy: { cloudCover: 0.6, rain: 0, storm: 0, snowfall: 0, temperatureOffsetC: -1, moistureOffsetPct: 0 },
  rain: { cloudCover: 0.85, rain: 0.55, storm: 0, snowfall: 0, temperatureOffsetC: -2, moistureOffsetPct: 14 },
  storm: { cloudCover: 1, rain: 1, storm: 1, snowfall: 0, temperatureOffsetC: -3, moistureOffsetPct: 20 },
  snow: { cloudCover: 0.8, rain: 0, storm: 0, snowfall: 1, temperatureOffsetC: -2, moistureOffsetPct: 10 },
  drought: { cloudCover: 0, rain: 0, storm: 0, snowfall: 0, temperatureOffsetC: 6, moistureOffsetPct: -20 },
};

/** The probability of each condition for a spell that starts in a season. The remainder is clear. */
const CONDITION_PROBABILITIES: Record<Season, readonly [WeatherCondition, number][]> = {
  spring: [
    ['storm', 0.05],
    ['rain', 0.17],
    ['cloudy', 0.25],
  ],
  summer: [
    ['storm', 0.09],
    ['rain', 0.07],
    ['cloudy', 0.16],
  ],
  autumn: [
    ['storm', 0.12],
    ['rain', 0.2],
    ['cloudy', 0.28],
  ],
  winter: [
    ['snow', 0.42],
    ['cloudy', 0.25],
  ],
};

function isDroughtDay(seed: string, day: number): boolean {
  const { year, dayOfYear } = getCalendarDate(day);
  const roll = hashToFloat(hashString(seed, DROUGHT_HASH_SALT), year);
  if (roll >= DROUGHT_YEAR_PROBABILITY) return false;
  const startDay = lerp(DROUGHT_START_DAY_OF_YEAR.min, DROUGHT_START_DAY_OF_YEAR.max, roll / DROUGHT_YEAR_PROBABILITY);
  return dayOfYear >= startDay && dayOfYear < startDay + DROUGHT_DAYS;
}

/** Returns the condition of the spell that starts on day spellIndex × SPELL_DAYS. */
export function getSpellCondition(seed: string, spellIndex: number): WeatherCondition {
  // A queen is always released in fine weather.
  if (spellIndex <= 0) return 'clear';
  const startDay = spellIndex * SPELL_DAYS;
  if (isDroughtDay(seed, startDay)) return 'drought';
  let roll = hashToFloat(hashString(seed, SPELL_HASH_SALT), spellIndex);
  for (const [condition, probability] of CONDITION_PROBABILITIES[getSeason(startDay)]) {
    roll -= probability;
    if (roll < 0) return condition;
  }
  return 'clear';
}

/** Returns the days since the latest 1 December. */
function getWinterDay(day: number): number {
  return (day - FIRST_WINTER_START_DAY + DAYS_PER_YEAR) % DAYS_PER_YEAR;
}

/** Rises to 1 over rampDays from the start of winter and falls to 0 over rampDays from its end. */
function getWinterCover(day: number, rampDays: number): number {
  const winterDay = getWinterDay(day);
  return clamp(Math.min(winterDay, WINTER_DAYS + rampDays - winterDay) / rampDays, 0, 1);
}

export function getIslandWeather({ seed, tick }: Pick<Colony, 'seed' | 'tick'>): IslandWeather {
  const day = tick / TICKS_PER_DAY;
  const spellIndex = Math.floor(day / SPELL_DAYS);
  const spellDay = day - spellIndex * SPELL_DAYS;
  const condition = getSpellCondition(seed, spellIndex);
  const previousCondition = getSpellCondition(seed, spellIndex - 1);
  const previous = CONDITION_TRAITS[previousCondition];
  const current = CONDITION_TRAITS[condition];
  const skyRatio = Math.min(spellDay / TRANSITION_DAYS, 1);
  const groundRatio = spellDay / SPELL_DAYS;
  const warmth = getSeasonalWarmth(day);
  return {
    condition: skyRatio < 1 ? previousCondition : condition,
    temperatureC:
      lerp(MIDWINTER_AIR_TEMPERATURE_C, MIDSUMMER_AIR_TEMPERATURE_C, warmth) +
      lerp(previous.temperatureOffsetC, current.temperatureOffsetC, skyRatio),
    cloudCover: lerp(previous.cloudCover, current.cloudCover, skyRatio),
    rain: lerp(previous.rain, current.rain, skyRatio),
    storm: lerp(previous.storm, current.storm, skyRatio),
    snowfall: lerp(previous.snowfall, current.snowfall, skyRatio),
    snowCover: getWinterCover(day, 12),
    pondIce: getWinterCover(day, 8),
    drought: lerp(previousCondition === 'drought' ? 1 : 0, condition === 'drought' ? 1 : 0, groundRatio),
    moistureOffsetPct: lerp(16, -8, warmth) + lerp(previous.moistureOffsetPct, current.moistureOffsetPct, groundRatio),
  };
}

export function getNestTemperatureC(tick: number): number {
  return lerp(MIDWINTER_NEST_TEMPERATURE_C, MIDSUMMER_NEST_TEMPERATURE_C, getSeasonalWarmth(getDay(tick)));
}

/** Every species stays underground in winter. */
export function isDormantSeason(tick: number): boolean {
  return getWinterDay(getDay(tick)) < WINTER_DAYS;
}
