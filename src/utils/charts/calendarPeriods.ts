import type { SeasonBand } from '../../types/chart';
import type { DayRange } from '../../types/recordStore';
import { DAYS_PER_YEAR, getCalendarDate, getSeason } from '../simulation/time/calendar';

type CalendarPeriod = 'month' | 'season' | 'year';

const FIRST_YEAR_DAYS = Array.from({ length: DAYS_PER_YEAR }, (_value, day) => day);

/** The days within the first 365 on which each period starts. The calendar repeats after that. */
const PERIOD_START_OFFSETS: Record<CalendarPeriod, number[]> = {
  month: FIRST_YEAR_DAYS.filter((day) => getCalendarDate(day).dayOfMonth === 1),
  season: FIRST_YEAR_DAYS.filter((day) => getSeason(day) !== getSeason(day - 1)),
  year: FIRST_YEAR_DAYS.filter((day) => getCalendarDate(day).dayOfYear === 0),
};

export function listPeriodStartDays(period: CalendarPeriod, { firstDay, lastDay }: DayRange): number[] {
  const startDays: number[] = [];
  const firstCycleDay = Math.floor(firstDay / DAYS_PER_YEAR) * DAYS_PER_YEAR;
  for (let cycleDay = firstCycleDay; cycleDay <= lastDay; cycleDay += DAYS_PER_YEAR) {
    startDays.push(...PERIOD_START_OFFSETS[period].map((offset) => cycleDay + offset));
  }
  return startDays.filter((day) => day >= firstDay && day <= lastDay);
}

/** Divides range at each change of season. */
export function listSeasonBands(range: DayRange): SeasonBand[] {
  const startDays = [range.firstDay, ...listPeriodStartDays('season', { ...range, firstDay: range.firstDay + 1 })];
  return startDays.map((firstDay, index) => ({
    season: getSeason(firstDay),
    firstDay,
    lastDay: index + 1 < startDays.length ? startDays[index + 1] - 1 : range.lastDay,
  }));
}
