import type { CalendarDate, Season } from '../../../types/simulation';
import { smoothstep } from '../../math';

export const TICKS_PER_SECOND = 10;
export const TICKS_PER_DAY = 107;
export const DAYS_PER_YEAR = 365;

/** 1 April. */
const RELEASE_DAY_OF_YEAR = 90;
/** 15 January. */
const MIDWINTER_DAY_OF_YEAR = 14;
const MONTH_START_DAYS = [0, 31, 59, 90, 120, 151, 181, 212, 243, 273, 304, 334];
const SEASONS_FROM_DECEMBER: readonly Season[] = ['winter', 'spring', 'summer', 'autumn'];

/** Returns the number of whole sim-days since the release. */
export function getDay(tick: number): number {
  return Math.floor(tick / TICKS_PER_DAY);
}

/** Converts a day count since the release (day 0 is 1 April, Year 1) to a date. */
export function getCalendarDate(day: number): CalendarDate {
  const yearIndex = Math.floor((day + RELEASE_DAY_OF_YEAR) / DAYS_PER_YEAR);
  const dayOfYear = day + RELEASE_DAY_OF_YEAR - yearIndex * DAYS_PER_YEAR;
  let monthIndex = MONTH_START_DAYS.length - 1;
  while (MONTH_START_DAYS[monthIndex] > dayOfYear) monthIndex--;
  return {
    year: yearIndex + 1,
    monthIndex,
    dayOfMonth: dayOfYear - MONTH_START_DAYS[monthIndex] + 1,
    dayOfYear,
    season: SEASONS_FROM_DECEMBER[Math.floor(((monthIndex + 1) % 12) / 3)],
  };
}

export function getSeason(day: number): Season {
  return getCalendarDate(day).season;
}

/** Returns a smooth annual curve: 0 on 15 January and 1 in mid-July. day may be fractional. */
export function getSeasonalWarmth(day: number): number {
  const phase = ((day + RELEASE_DAY_OF_YEAR - MIDWINTER_DAY_OF_YEAR) % DAYS_PER_YEAR) / DAYS_PER_YEAR;
  return smoothstep(0, 1, 1 - Math.abs(2 * phase - 1));
}
