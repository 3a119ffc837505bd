import type { Colony } from '../../../types/colony';
import type { IslandWeather } from '../../../types/island';
import type { SkyState } from '../../../types/sky';
import { smoothstep } from '../../math';
import { getIslandWeather } from '../../simulation/island/weather';
import { getDay, getSeason } from '../../simulation/time/calendar';
import type { FoliageId } from './artLayout';

export interface OutdoorConditions {
  sky: SkyState;
  weather: IslandWeather;
  /** 0 under a clear sky to 1 in a storm. */
  overcast: number;
  foliageId: FoliageId;
}

const MIN_VISIBLE_SNOW_COVER = 0.35;

export function getOutdoorConditions(colony: Colony, sky: SkyState): OutdoorConditions {
  const weather = getIslandWeather(colony);
  return {
    sky,
    weather,
    overcast: Math.max(smoothstep(0.45, 1, weather.cloudCover) * 0.75, weather.storm),
    foliageId: weather.snowCover >= MIN_VISIBLE_SNOW_COVER ? 'snow' : getSeason(getDay(colony.tick)),
  };
}
