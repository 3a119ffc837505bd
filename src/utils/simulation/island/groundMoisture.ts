import type { Colony } from '../../../types/colony';
import type { Island } from '../../../types/island';
import { clamp, getDistance } from '../../math';
import { TICKS_PER_DAY } from '../time/calendar';
import { MAX_BYTE, sampleLayer } from './terrain/terrainGrid';
import { getIslandWeather } from './weather';

const DOWNPOUR_MOISTURE_PCT = 60;
const DOWNPOUR_DRYING_TICKS = 20 * TICKS_PER_DAY;

/** weatherOffsetPct is IslandWeather.moistureOffsetPct, which a caller that samples many points computes once. */
export function getGroundMoisturePct(
  colony: Colony,
  island: Island,
  x: number,
  y: number,
  weatherOffsetPct = getIslandWeather(colony).moistureOffsetPct,
): number {
  let soakPct = 0;
  for (const event of island.recentWeatherEvents) {
    if (event.kind !== 'downpour' || getDistance(x, y, event.x, event.y) > event.radiusM) continue;
    soakPct = Math.max(soakPct, DOWNPOUR_MOISTURE_PCT * (1 - (colony.tick - event.tick) / DOWNPOUR_DRYING_TICKS));
  }
  const terrainPct = (sampleLayer(island.terrain, island.terrain.moisture, x, y) / MAX_BYTE) * 100;
  return clamp(terrainPct + weatherOffsetPct + soakPct, 0, 100);
}
