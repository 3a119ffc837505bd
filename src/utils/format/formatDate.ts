import { format } from 'date-fns/format';

import type { Season } from '../../types/simulation';
import { getCalendarDate } from '../simulation/time/calendar';

/** The sim calendar has no leap days, so its dates map onto any common year. */
const COMMON_YEAR = 2001;
const SEASON_NAMES: Record<Season, string> = { spring: 'Spring', summer: 'Summer', autumn: 'Autumn', winter: 'Winter' };
const labelsByDayOfYear = new Map<number, string>();

export function formatSeason(season: Season): string {
  return SEASON_NAMES[season];
}

/** Formats a day count since the release as "14 Jul". */
export function formatDayAndMonth(day: number): string {
  const { dayOfYear, monthIndex, dayOfMonth } = getCalendarDate(day);
  const label = labelsByDayOfYear.get(dayOfYear) ?? format(new Date(COMMON_YEAR, monthIndex, dayOfMonth), 'd MMM');
  labelsByDayOfYear.set(dayOfYear, label);
  return label;
}

/** "14 Jul, Year 3" */
export function formatDate(day: number): string {
  return `${formatDayAndMonth(day)}, Year ${getCalendarDate(day).year}`;
}

/** "Summer · 14 Jul, Year 3" */
export function formatSeasonAndDate(day: number): string {
  return `${formatSeason(getCalendarDate(day).season)} · ${formatDate(day)}`;
}
