import type { DayRange } from '../../types/recordStore';
import { TICKS_PER_DAY } from '../simulation/time/calendar';

/** Returns the first and the last tick of range. */
export function getTickRange({ firstDay, lastDay }: DayRange): [number, number] {
  return [firstDay * TICKS_PER_DAY, (lastDay + 1) * TICKS_PER_DAY - 1];
}

export function isDayInRange(day: number, range: DayRange): boolean {
  return day >= range.firstDay && day <= range.lastDay;
}

/** Returns consecutive ranges of dayCount days. The last one may be shorter. */
export function splitDayRange({ firstDay, lastDay }: DayRange, dayCount: number): DayRange[] {
  const ranges: DayRange[] = [];
  for (let day = firstDay; day <= lastDay; day += dayCount) {
    ranges.push({ firstDay: day, lastDay: Math.min(day + dayCount - 1, lastDay) });
  }
  return ranges;
}
