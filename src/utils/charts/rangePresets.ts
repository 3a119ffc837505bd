import type { RangePreset } from '../../types/chart';
import type { DayRange } from '../../types/recordStore';
import { DAYS_PER_YEAR } from '../simulation/time/calendar';

const PRESET_DAY_COUNTS: Record<RangePreset, number> = { month: 30, season: 91, year: DAYS_PER_YEAR, all: Infinity };

export const RANGE_PRESET_OPTIONS: { value: RangePreset; label: string; description: string }[] = [
  { value: 'month', label: '30 days', description: 'The last 30 days' },
  { value: 'season', label: 'Season', description: 'The last 91 days' },
  { value: 'year', label: 'Year', description: 'The last 365 days' },
  { value: 'all', label: 'All time', description: 'Every day since the queen’s release' },
];

export function getPresetRange(preset: RangePreset, lastDay: number): DayRange {
  return { firstDay: Math.max(0, lastDay - PRESET_DAY_COUNTS[preset] + 1), lastDay };
}
