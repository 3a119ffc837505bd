import type { IslandWeather } from '../../../../types/island';
import type { SkyState } from '../../../../types/sky';
import { smoothstep } from '../../../math';
import { mixColors, type Rgb } from '../../common/color';

/** Night stays bright enough to watch the ants. */
const MOONLIGHT: Rgb = [0.4, 0.48, 0.74];
const DAYLIGHT: Rgb = [1, 1, 1];
const TWILIGHT: Rgb = [0.98, 0.7, 0.58];
const OVERCAST_LIGHT: Rgb = [0.84, 0.87, 0.94];
const STORM_LIGHT: Rgb = [0.5, 0.5, 0.7];
const DROUGHT_LIGHT: Rgb = [1, 0.95, 0.82];
/** The Scent view dims the land, so that the trails glow. */
const SCENT_LIGHT: Rgb = [0.42, 0.46, 0.6];

/** Returns the factor for each color channel. Of the sky, the weather and the Scent view, the darkest wins. */
export function getSkyLight(
  { daylight, twilight }: Pick<SkyState, 'daylight' | 'twilight'>,
  { cloudCover, storm, drought }: Pick<IslandWeather, 'cloudCover' | 'storm' | 'drought'>,
  isScentVisible: boolean,
): number[] {
  const timeLight = mixColors(mixColors(MOONLIGHT, DAYLIGHT, daylight), TWILIGHT, twilight * 0.6);
  const fairLight = mixColors(DAYLIGHT, DROUGHT_LIGHT, drought);
  const weatherLight = mixColors(
    mixColors(fairLight, OVERCAST_LIGHT, smoothstep(0.6, 0.85, cloudCover)),
    STORM_LIGHT,
    storm,
  );
  const viewLight = isScentVisible ? SCENT_LIGHT : DAYLIGHT;
  return timeLight.map((channel, index) => Math.min(channel, weatherLight[index], viewLight[index]));
}
