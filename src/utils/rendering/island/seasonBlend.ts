import type { SeasonBlend } from '../../../types/islandMap';
import { DAYS_PER_YEAR, getDay, getSeason, TICKS_PER_DAY } from '../../simulation/time/calendar';

/** The foliage starts to turn this long before a season's first day, and has turned this long after it. */
const TURN_HALF_DAYS = 8;

export function getSeasonBlend(tick: number): SeasonBlend {
  // Adding a year keeps the look-back positive in the first days.
  const day = getDay(tick) + DAYS_PER_YEAR;
  const from = getSeason(day - TURN_HALF_DAYS);
  const to = getSeason(day + TURN_HALF_DAYS);
  if (from === to) return { from, to, progress: 0 };
  let elapsedDays = 0;
  while (getSeason(day + TURN_HALF_DAYS - elapsedDays - 1) === to) elapsedDays++;
  return { from, to, progress: (elapsedDays + (tick % TICKS_PER_DAY) / TICKS_PER_DAY) / (2 * TURN_HALF_DAYS) };
}
