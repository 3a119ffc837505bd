import type { Habitat } from '../../../types/farm';
import type { SkyState } from '../../../types/sky';
import { lerp } from '../../math';
import { mixColors, parseHexColor, type Rgb } from '../common/color';
import { getLampLight } from '../farm/lampLight';

/** A color at each time of day, and under full cloud by day. */
export interface SkyColors {
  day: Rgb;
  twilight: Rgb;
  night: Rgb;
  overcast: Rgb;
}

export interface RoomLight {
  ambient: Rgb;
  window: Rgb;
  sunbeam: Rgb;
  /** The light that the farm throws into the room. */
  lamp: Rgb;
  /** The halo around the lamp's tube. */
  tubeGlow: Rgb;
  /** Multipliers for the images of objects, by position. */
  shelfTint: Rgb;
  deskTint: Rgb;
  frameTint: Rgb;
}

/** Light from the farm has crossed its soil and timber, which warms it. */
const FARM_REFLECTANCE: Rgb = [1, 0.86, 0.66];
const MAX_TWILIGHT_RATIO = 0.88;

export function createSkyColors(day: string, twilight: string, night: string, overcast: string): SkyColors {
  return {
    day: parseHexColor(day),
    twilight: parseHexColor(twilight),
    night: parseHexColor(night),
    overcast: parseHexColor(overcast),
  };
}

const AMBIENT_COLORS = createSkyColors('#645a50', '#5c4440', '#30303e', '#54504e');
const WINDOW_COLORS = createSkyColors('#888a86', '#b86c40', '#203058', '#54585c');
const SUNBEAM_COLORS = createSkyColors('#181510', '#2c160a', '#03060e', '#000000');
const SHELF_COLORS = createSkyColors('#f4f0ea', '#e4b496', '#62688c', '#ccccd0');
const DESK_COLORS = createSkyColors('#d0cac0', '#b8947c', '#605c68', '#b0aeac');

function addLight(base: Rgb, light: Rgb, gain: number): Rgb {
  const addChannel = (channel: number): number => 1 - (1 - base[channel]) * (1 - Math.min(1, light[channel] * gain));
  return [addChannel(0), addChannel(1), addChannel(2)];
}

/** overcast is 0 under a clear sky and 1 in a storm. */
export function getSkyColor(colors: SkyColors, sky: SkyState, overcast: number): Rgb {
  const nightColor = mixColors(colors.night, [0, 0, 0], overcast * 0.2);
  const color = mixColors(nightColor, mixColors(colors.day, colors.overcast, overcast), sky.daylight);
  return mixColors(color, colors.twilight, sky.twilight * MAX_TWILIGHT_RATIO * (1 - overcast * 0.8));
}

export function computeRoomLight(sky: SkyState, overcast: number, habitat: Habitat): RoomLight {
  const { color, intensity } = getLampLight(habitat);
  const lampColor = parseHexColor(color);
  const strength = Math.sqrt(intensity) * lerp(0.92, 1.05, sky.daylight);
  const lamp = lampColor.map((channel, index) => channel * FARM_REFLECTANCE[index] * strength) as Rgb;
  const deskLight = getSkyColor(DESK_COLORS, sky, overcast);
  return {
    ambient: getSkyColor(AMBIENT_COLORS, sky, overcast),
    window: getSkyColor(WINDOW_COLORS, sky, overcast),
    sunbeam: getSkyColor(SUNBEAM_COLORS, sky, overcast),
    lamp,
    tubeGlow: lampColor.map((channel) => channel * channel) as Rgb,
    shelfTint: addLight(getSkyColor(SHELF_COLORS, sky, overcast), lamp, 0.35),
    deskTint: addLight(deskLight, lamp, 0.85),
    frameTint: addLight(deskLight, lamp, 1.15),
  };
}
