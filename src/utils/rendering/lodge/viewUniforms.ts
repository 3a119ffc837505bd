import { lerp, smoothstep } from '../../math';
import { createSkyColors, getSkyColor } from './lighting';
import type { OutdoorConditions } from './outdoorConditions';

/** In the order of the color uniforms of SKY_AND_SEA_SHADER. */
const SKY_AND_SEA_COLORS = [
  createSkyColors('#4478a4', '#3c4880', '#070c24', '#3c4650'),
  createSkyColors('#90b8cc', '#c8808c', '#14244c', '#5c6870'),
  createSkyColors('#f4e0b8', '#ffb060', '#38507c', '#8c9494'),
  createSkyColors('#fdf2dc', '#ffb484', '#5c70a0', '#788288'),
  createSkyColors('#9cacbc', '#6c5480', '#1c2a50', '#3c444c'),
  createSkyColors('#a0c0bc', '#e09870', '#30487c', '#6c787c'),
  createSkyColors('#2c6c80', '#3c4470', '#101c3c', '#30444c'),
];
const LAND_TINTS = createSkyColors('#ffffff', '#b87c60', '#30486c', '#6c7878');
const LAND_HAZE_COLORS = createSkyColors('#000000', '#281428', '#040a1c', '#1c2228');
const DROP_COLORS = createSkyColors('#ffffff', '#f0c8b0', '#7c8cb4', '#e4ecf0');

/** View units above the horizon per unit of elevation. */
const SUN_ARC_HEIGHT = 150;
const MOON_ARC_HEIGHT = 42;
const LIGHTNING_INTERVAL_S = 7;
const LIGHTNING_DURATION_S = 0.35;

export interface ViewGeometry {
  skyHeight: number;
  landHeight: number;
  bayX: number;
}

export function getSkyAndSeaUniforms(
  { sky, weather, overcast }: OutdoorConditions,
  view: ViewGeometry,
  timeS: number,
): number[] {
  const clearness = 1 - smoothstep(0.2, 0.7, overcast);
  const moonVisibility = smoothstep(-0.08, -0.26, sky.sunElevation);
  return [
    timeS,
    view.skyHeight,
    view.landHeight,
    ...SKY_AND_SEA_COLORS.flatMap((colors) => getSkyColor(colors, sky, overcast)),
    ...[view.bayX, -sky.sunElevation * SUN_ARC_HEIGHT, clearness * (1 - moonVisibility)],
    ...[view.bayX, sky.sunElevation * MOON_ARC_HEIGHT, clearness * moonVisibility],
    weather.cloudCover,
  ];
}

export function getWeatherUniforms(
  { sky, weather, overcast, foliageId }: OutdoorConditions,
  view: ViewGeometry,
  timeS: number,
): number[] {
  const calm = 1 - Math.min(1, overcast * 1.5);
  const flashAgeS = timeS % LIGHTNING_INTERVAL_S;
  const flash = smoothstep(0, 0.04, flashAgeS) * smoothstep(LIGHTNING_DURATION_S, 0.04, flashAgeS);
  return [
    timeS,
    view.skyHeight,
    view.landHeight,
    ...getSkyColor(DROP_COLORS, sky, overcast),
    weather.rain,
    weather.snowfall,
    foliageId === 'autumn' ? 1 : 0,
    foliageId === 'summer' || foliageId === 'spring' ? calm * (1 - sky.daylight) : 0,
    calm * sky.daylight,
    flash * weather.storm,
  ];
}

/** Returns the 4 x 5 color matrix that turns the daylight landscape into the present light. A drought yellows it. */
export function getLandColorMatrix({ sky, weather, overcast }: OutdoorConditions): number[] {
  const [red, green, blue] = getSkyColor(LAND_TINTS, sky, overcast);
  const [hazeRed, hazeGreen, hazeBlue] = getSkyColor(LAND_HAZE_COLORS, sky, overcast);
  const redFromGreen = 0.7 * weather.drought;
  return [
    [red * (1 - redFromGreen * 0.9), red * redFromGreen, 0, 0, hazeRed],
    [0, green, 0, 0, hazeGreen],
    [0, 0, blue * lerp(1, 0.8, weather.drought), 0, hazeBlue],
    [0, 0, 0, 1, 0],
  ].flat();
}
