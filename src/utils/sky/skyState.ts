import type { SkyMode } from '../../types/settings';
import type { SkyState } from '../../types/sky';
import { clamp } from '../math';

const SLOW_DAY_MS = 12 * 60 * 1000;
const TIME_LAPSE_DAY_MS = SLOW_DAY_MS / 25;
const SECONDS_PER_DAY = 24 * 60 * 60;
const MIDDAY = 0.5;
/** Raises the sun's arc so that it rises at 05:00 and sets at 19:00. */
const SUN_ARC_OFFSET = 0.26;
/** Daylight and twilight change while the sun's elevation is within this distance of 0. */
const TWILIGHT_ELEVATION = 0.26;

function getDayFraction(mode: SkyMode, nowMs: number): number {
  switch (mode) {
    case 'slow':
      return (nowMs % SLOW_DAY_MS) / SLOW_DAY_MS;
    case 'time_lapse':
      return (nowMs % TIME_LAPSE_DAY_MS) / TIME_LAPSE_DAY_MS;
    case 'local': {
      const date = new Date(nowMs);
      return (date.getHours() * 3600 + date.getMinutes() * 60 + date.getSeconds()) / SECONDS_PER_DAY;
    }
    case 'off':
      return MIDDAY;
  }
}

/** Returns the sky at the wall-clock time nowMs (Unix milliseconds). The simulation never reads it. */
export function getSkyState(mode: SkyMode, nowMs: number): SkyState {
  const dayFraction = getDayFraction(mode, nowMs);
  const sunElevation = (SUN_ARC_OFFSET - Math.cos(dayFraction * 2 * Math.PI)) / (1 + SUN_ARC_OFFSET);
  const transition = clamp(sunElevation / TWILIGHT_ELEVATION, -1, 1);
  return {
    dayFraction,
    sunElevation,
    daylight: (1 + Math.sin((transition * Math.PI) / 2)) / 2,
    twilight: (1 + Math.cos(transition * Math.PI)) / 2,
  };
}
