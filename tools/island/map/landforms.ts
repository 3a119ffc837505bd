import { smoothstep, TAU } from '../../../src/utils/math';
import { mixColors, type Rgb } from '../../../src/utils/rendering/common/color';
import {
  createFractalNoise,
  offsetPoint,
  ORIGIN,
  pickItem,
  samplePointInDisc,
  scaleColor,
  SHADOW_ANGLE,
  varyColor,
  type Random,
} from '../geometry';
import type { Painter } from '../painter';
import { addEllipsoid, addStroke, addSurface, type Relief } from '../relief/relief';
import { addStone } from '../relief/stone';

const ROCK_COLORS: Rgb[] = [
  [0.72, 0.7, 0.69],
  [0.65, 0.65, 0.68],
  [0.75, 0.71, 0.67],
];
const sampleNoise = createFractalNoise(8);

export function buildRocks(relief: Relief, random: Random): void {
  const color = pickItem(random, ROCK_COLORS);
  addStone(relief, random, samplePointInDisc(random, 0.12), { radius: 0.74, color, lichen: 0.55 });
  for (let stone = 0; stone < 4; stone++) {
    const center = offsetPoint(ORIGIN, random(0, TAU), 0.62);
    addStone(relief, random, center, {
      radius: random(0.16, 0.34),
      color: varyColor(random, color, 0.04),
      lichen: 0.3,
    });
  }
}

export function buildLog(relief: Relief, random: Random): void {
  const angle = random(-0.9, 0.9);
  const barkColor: Rgb = [0.52, 0.38, 0.27];
  addSurface(relief, ORIGIN, 1, angle, (u, v) => {
    const radius = 0.16 - u * 0.025;
    const bark = sampleNoise(u * 0.15, v, 0.05, 2);
    if (Math.abs(v) > radius || Math.abs(u) > 0.86 + bark * 0.05) return null;
    const mossCover = smoothstep(0.15, 0.4, sampleNoise(u, v, 0.35, 3, 3));
    const color = mixColors(scaleColor(barkColor, 1 + bark * 0.2), [0.47, 0.62, 0.24], mossCover);
    return [0.06 + Math.sqrt(radius ** 2 - v * v) + bark * 0.008, color];
  });
  const stub = { angle: angle - 0.8, length: 0.45, rise: 0.12, width: 0.06, tipWidth: 0.035, color: barkColor };
  addStroke(relief, offsetPoint(ORIGIN, angle, 0.2), 0.1, stub);
}

export function buildMound(relief: Relief, random: Random): void {
  const rimRadius = 0.24;
  for (let grain = 0; grain < 5200; grain++) {
    const distance = random() ** 0.8 * (grain % 5 ? 0.72 : 0.95);
    const z = 0.02 + 0.3 * Math.exp(-(((distance - rimRadius) / (distance < rimRadius ? 0.13 : 0.32)) ** 2));
    addEllipsoid(relief, offsetPoint(ORIGIN, random(0, TAU), distance), z, {
      length: random(0.012, 0.03),
      color: scaleColor(varyColor(random, [0.7, 0.53, 0.37], 0.1), 0.12 + 0.88 * smoothstep(0.09, 0.18, distance)),
    });
  }
}

/** Paints a patch of trodden gravel. Overlapping patches form a path. */
export function paintFootpath(painter: Painter, random: Random, hasSnow: boolean): void {
  const [vergeColor, edgeColor, centerColor] = hasSnow
    ? ['#D5DDEC', '#BCC6DA', '#CBD3E2']
    : ['#C9C270', '#B49A66', '#DEC793'];
  painter.drawCircle(ORIGIN, 0.7, { color: vergeColor, alpha: 0.1, blur: 0.12 });
  painter.drawCircle(samplePointInDisc(random, 0.1), 0.5, { color: edgeColor, alpha: 0.3, blur: 0.06 });
  for (let patch = 0; patch < 5; patch++) {
    painter.drawCircle(samplePointInDisc(random, 0.22), random(0.2, 0.3), {
      color: centerColor,
      alpha: 0.6,
      blur: 0.05,
    });
  }
  for (let stone = 0; stone < 12; stone++) {
    const center = samplePointInDisc(random, 0.58);
    const radius = 0.018 + random() ** 5 * 0.07;
    painter.drawCircle(offsetPoint(center, SHADOW_ANGLE, radius / 2), radius, { color: '#6E5A3C', alpha: 0.5 });
    painter.drawCircle(center, radius, { color: scaleColor([0.92, 0.85, 0.7], random(0.8, 1.08)) });
  }
}
