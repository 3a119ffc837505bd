import type { AxisTick, ChartData } from '../../types/chart';
import type { DayRange } from '../../types/recordStore';
import { formatDayAndMonth } from '../format/formatDate';
import { getCalendarDate } from '../simulation/time/calendar';
import { listPeriodStartDays } from './calendarPeriods';

interface LabeledDay {
  day: number;
  label: string;
}

const ROUND_STEP_FACTORS = [1, 2, 2.5, 5, 10];
const MAX_DAY_TICK_COUNT = 5;
const MAX_DAY_LABELED_SPAN_DAYS = 75;
/** A label nearer to the end of the axis would overflow the card. */
const MAX_TICK_RATIO = 0.97;
const MAX_MONTH_LABELED_SPAN_DAYS = 640;

/** Returns the smallest round step that is at least minimumStep. A step of 1 or more is an integer. */
export function getRoundStep(minimumStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const steps = ROUND_STEP_FACTORS.map((factor) => factor * magnitude);
  return steps.find((step) => step >= minimumStep && (step < 1 || Number.isInteger(step))) ?? 10 * magnitude;
}

function listMultiples(step: number, { firstDay, lastDay }: DayRange): number[] {
  const multiples: number[] = [];
  for (let day = Math.ceil(firstDay / step) * step; day <= lastDay; day += step) multiples.push(day);
  return multiples;
}

function listMonthTicks(range: DayRange): LabeledDay[] {
  const startDays = listPeriodStartDays('month', range);
  const monthStep = [1, 2, 3, 4].find((step) => startDays.length <= step * MAX_DAY_TICK_COUNT) ?? 6;
  return startDays
    .filter((day) => getCalendarDate(day).monthIndex % monthStep === 0)
    .map((day) => {
      const { monthIndex, year } = getCalendarDate(day);
      return { day, label: monthIndex === 0 ? `Year ${year}` : formatDayAndMonth(day) };
    });
}

function listYearTicks(range: DayRange): LabeledDay[] {
  const startDays = listPeriodStartDays('year', range);
  const yearStep = getRoundStep(Math.max(1, startDays.length / MAX_DAY_TICK_COUNT));
  return startDays
    .filter((day) => getCalendarDate(day).year % yearStep === 0)
    .map((day) => ({ day, label: `Year ${getCalendarDate(day).year}` }));
}

/** Labels a calendar axis with days, months or years, whichever suits the length of range. */
function listLabeledDays(timeAxis: ChartData['timeAxis'], range: DayRange): LabeledDay[] {
  const spanDays = range.lastDay - range.firstDay;
  if (timeAxis === 'calendar' && spanDays > MAX_MONTH_LABELED_SPAN_DAYS) return listYearTicks(range);
  if (timeAxis === 'calendar' && spanDays > MAX_DAY_LABELED_SPAN_DAYS) return listMonthTicks(range);
  return listMultiples(getRoundStep(Math.max(1, spanDays / MAX_DAY_TICK_COUNT)), range).map((day) => ({
    day,
    label: timeAxis === 'calendar' ? formatDayAndMonth(day) : `Day ${day}`,
  }));
}

export function getDayRatio(day: number, { firstDay, lastDay }: DayRange): number {
  return (day - firstDay) / (lastDay - firstDay);
}

export function listDayTicks(timeAxis: ChartData['timeAxis'], range: DayRange): AxisTick[] {
  return listLabeledDays(timeAxis, range)
    .map(({ day, label }) => ({ ratio: getDayRatio(day, range), label }))
    .filter(({ ratio }) => ratio <= MAX_TICK_RATIO);
}
