import type { SkImage } from '@shopify/react-native-skia';
import { createNoise2D } from 'simplex-noise';

import type { Graphics } from '../../src/types/graphics';
import { clamp, lerp, smoothstep } from '../../src/utils/math';
import { parseHexColor } from '../../src/utils/rendering/common/color';
import { createArtRandom } from '../../src/utils/rendering/common/random';
import { createPixelImage, type Rgba } from '../pixelImage';

/** Nominal size; the image is stretched over the simulation's log. */
const LENGTH_MM = 300;
const DIAMETER_MM = 270;
const PIXELS_PER_MM = 4;

const KNOTS = [
  { x: 58, y: 66, radius: 8 },
  { x: 214, y: 182, radius: 11 },
  { x: 132, y: 226, radius: 5 },
];

const HEARTWOOD = parseHexColor('#623a20');
const SAPWOOD = parseHexColor('#7d5430');
const ROT = parseHexColor('#3d2618');
const INNER_BARK = parseHexColor('#4f2413');
const OUTER_BARK = parseHexColor('#4b3c2f');

const sampleNoise = createNoise2D(createArtRandom(19));

function mixChannels(start: number[], end: number[], fraction: number): number[] {
  return start.map((value, channel) => lerp(value, end[channel], fraction));
}

/** Returns the distance in millimeters inside the bark's outer face, and inside the splintered ends. */
function getInsets(x: number, y: number): { side: number; end: number } {
  const sideIndex = y < DIAMETER_MM / 2 ? 0 : 40;
  const swell = sampleNoise(x / 110, sideIndex) * 3 + sampleNoise(x / 22, sideIndex) * 1.3;
  const plates = Math.round(sampleNoise(x / 11, sideIndex + y / 30) * 1.6) * 0.9;
  const endIndex = x < LENGTH_MM / 2 ? 0 : 40;
  const splinters =
    sampleNoise(endIndex, y / 40) * 3.5 + sampleNoise(endIndex, y / 7) * 2.6 + sampleNoise(endIndex, y / 1.8);
  const side = Math.min(y, DIAMETER_MM - y) - 7 + swell + plates;
  const cornerRounding = smoothstep(45, 0, side) ** 2 * 9;
  return { side, end: Math.min(x, LENGTH_MM - x) - 7 + splinters - cornerRounding };
}

/** Returns the color of a lengthwise cut, whose growth rings part around the knots. */
function getWoodColor(x: number, y: number, endInset: number): number[] {
  let fiberY = y + sampleNoise(x / 170, y / 70) * 4.5 + sampleNoise(x / 46, y / 22) * 0.9;
  let knotGain = 1;
  for (const knot of KNOTS) {
    fiberY -=
      (y - knot.y) * Math.exp(-(((x - knot.x) / (knot.radius * 3.4)) ** 2 + ((y - knot.y) / (knot.radius * 2)) ** 2));
    const distanceRatio = Math.hypot((x - knot.x) / 1.35, y - knot.y) / knot.radius + sampleNoise(x / 9, y / 9) * 0.07;
    knotGain *= lerp(1, 0.5 + 0.1 * Math.sin(distanceRatio * 24), smoothstep(1.15, 0.85, distanceRatio));
  }
  const radialMm = Math.hypot(fiberY - DIAMETER_MM * 0.47, 14 + x * 0.085);
  const ringPhase = (radialMm / 5.2 + sampleNoise(radialMm / 17, 3) * 0.7 + sampleNoise(x / 5, y * 1.4) * 0.05) % 1;
  const latewood = smoothstep(0.45, 0.9, ringPhase) * smoothstep(1, 0.9, ringPhase);
  const fibers = sampleNoise(x / 34, fiberY / 0.7) * 0.07 + sampleNoise(x / 90, fiberY / 5) * 0.07;
  const crackWidth = smoothstep(0.25, 0.9, sampleNoise(x / 120, fiberY / 26 + 8) + smoothstep(50, 0, endInset) * 0.7);
  const crack = crackWidth > 0 ? smoothstep(crackWidth * 0.09, 0, Math.abs(sampleNoise(x / 900, fiberY / 13 + 60))) : 0;
  const decay =
    sampleNoise(x / 95, fiberY / 30 + 20) * 0.6 +
    sampleNoise(x / 20, fiberY / 4) * 0.2 +
    smoothstep(34, 0, endInset) * 0.7;

  const sound = mixChannels(HEARTWOOD, SAPWOOD, smoothstep(78, 98, radialMm + sampleNoise(x / 60, y / 12) * 6));
  const gain = (1.08 + fibers - latewood * 0.27) * knotGain * (1 - crack * 0.78);
  return mixChannels(sound, ROT, smoothstep(0.1, 1, decay) * 0.8).map((value) => value * gain);
}

function getBarkColor(x: number, y: number, sideInset: number): number[] {
  const layer = sampleNoise(x / 17, sideInset / 2.4 + y / 60);
  const fissure = smoothstep(0.16, 0, Math.abs(layer)) + smoothstep(0.07, 0, Math.abs(sampleNoise(x / 14, y / 34)));
  const gain = (1 + layer * 0.3 + sampleNoise(x / 2, y / 0.9) * 0.14) * (1 - clamp(fissure, 0, 1) * 0.62);
  return mixChannels(OUTER_BARK, INNER_BARK, smoothstep(6, 10, sideInset)).map((value) => value * gain);
}

/** Returns a decaying log that the glass cuts lengthwise, with a shadow on the surrounding soil. */
export function createLogImage(graphics: Graphics): SkImage {
  return createPixelImage(graphics, LENGTH_MM * PIXELS_PER_MM, DIAMETER_MM * PIXELS_PER_MM, (pixelX, pixelY): Rgba => {
    const [x, y] = [pixelX / PIXELS_PER_MM, pixelY / PIXELS_PER_MM];
    const { side, end } = getInsets(x, y);
    const inset = Math.min(side, end);
    const borderFade = smoothstep(0, 2, Math.min(x, y, LENGTH_MM - x, DIAMETER_MM - y));
    if (inset < 0) return [0.04, 0.02, 0.01, smoothstep(-4, 0, inset) * 0.45 * borderFade];

    const cambiumInset = 12 + sampleNoise(x / 40, y / 40) * 1.5;
    const color = side < cambiumInset ? getBarkColor(x, y, side) : getWoodColor(x, y, end);
    const gain =
      lerp(0.45, 1, smoothstep(0, 1.1, Math.abs(side - cambiumInset))) * lerp(0.6, 1, smoothstep(0, 2.5, inset));
    return [color[0] * gain, color[1] * gain, color[2] * gain, borderFade];
  });
}
