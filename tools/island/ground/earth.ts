import type { Vector2 } from '../../../src/types/geometry';
import { smoothstep, TAU } from '../../../src/utils/math';
import { mixColors, parseHexColor, type Rgb } from '../../../src/utils/rendering/common/color';
import {
  createFractalNoise,
  createRandom,
  offsetPoint,
  ORIGIN,
  pickItem,
  samplePointInDisc,
  scaleColor,
  varyColor,
  type Random,
} from '../geometry';
import type { Painter } from '../painter';
import { halveBitmap, type Bitmap } from '../relief/bitmap';
import { addEllipsoid, addStroke, addSurface, createRelief, type Relief } from '../relief/relief';
import { shadeRelief } from '../relief/shading';
import { addStone } from '../relief/stone';

const PEBBLE_COLORS = ['#9C9488', '#B5A284', '#7E7D7A', '#AD8462', '#C9BAA0', '#857664'].map(parseHexColor);
const GRIT_COLORS = ['#E2B47C', '#D09A62', '#ECC694', '#C28A56', '#DCA86E', '#F2D8B0', '#B47C4E', '#D6A472'].map(
  parseHexColor,
);
const SOIL_COLOR: Rgb = [0.56, 0.42, 0.29];
const SAND_COLOR: Rgb = [0.84, 0.75, 0.62];
const FIBER_COLORS: Rgb[] = [
  [0.72, 0.6, 0.4],
  [0.33, 0.23, 0.15],
];
const SOIL_TILE_SIZE_PX = 1024;
const sampleNoise = createFractalNoise(23);

export function buildPebble(relief: Relief, random: Random, variantIndex: number): void {
  const color = PEBBLE_COLORS[variantIndex];
  addStone(relief, random, ORIGIN, { radius: 0.92, color, rounding: 0.13, mottle: 0.12, gloss: 0.08 });
  const veinAngle = random(0, TAU);
  const veinOffset = random(-0.3, 0.9);
  relief.height.forEach((z, index) => {
    if (z <= 0) return;
    const [x, y] = [index % relief.size, index / relief.size].map((value) => (value / relief.size) * 2 - 1);
    const veinDistance = x * Math.cos(veinAngle) + y * Math.sin(veinAngle) + z * 0.5 - veinOffset;
    const vein = smoothstep(0.04, 0.01, Math.abs(veinDistance + sampleNoise(x, y, 0.7, 3) * 0.06));
    const [red, green, blue] = relief.albedo.subarray(index * 3, index * 3 + 3);
    const veinedColor = mixColors([red, green, blue], [0.9, 0.86, 0.78], vein * 0.55);
    const speckledColor = scaleColor(veinedColor, 1 + sampleNoise(x, y, 0.06, 2) ** 3 * 0.3);
    const dirt = smoothstep(0.34, 0, z + sampleNoise(x, y, 0.3, 3) * 0.1);
    relief.albedo.set(mixColors(speckledColor, [0.4, 0.28, 0.18], dirt * 0.7), index * 3);
  });
}

export function buildGrit(relief: Relief, random: Random, variantIndex: number): void {
  addStone(relief, random, ORIGIN, { radius: 0.92, color: GRIT_COLORS[variantIndex], rounding: 0.06, gloss: 0.15 });
}

/** Builds a ring of excavated grains around an entrance. */
export function buildCrater(relief: Relief, random: Random): void {
  const getHeight = (distance: number): number =>
    0.02 + 0.1 * smoothstep(0.06, 0.3, distance) * smoothstep(0.8, 0.28, distance);
  const getExposure = (distance: number): number => 0.04 + 0.96 * smoothstep(0.075, 0.24, distance) ** 0.8;
  addSurface(relief, ORIGIN, 0.5, 0, (u, v) => {
    const distance = Math.hypot(u, v * 1.08);
    return distance < 0.46 ? [getHeight(distance), scaleColor(SOIL_COLOR, getExposure(distance))] : null;
  });
  for (let grain = 0; grain < 7000; grain++) {
    const distance = 0.1 + Math.abs(random(0, 0.3) + random(-0.12, 0.22) + (grain % 4 ? 0 : random(0, 0.34)));
    addStone(relief, random, offsetPoint(ORIGIN, random(0, TAU), distance), {
      radius: 0.009 + random() ** 3 * 0.016,
      color: scaleColor(pickItem(random, GRIT_COLORS), getExposure(distance) * 0.84),
      z: getHeight(distance) + random(0, 0.006),
      rounding: 0.08,
      mottle: 0,
      gloss: 0.1,
    });
  }
}

/** Builds a funnel of loose sand with the larva's jaws at the bottom, open or closed. */
export function buildAntlionPit(relief: Relief, random: Random, areJawsOpen: boolean): void {
  const rimRadius = 0.62;
  const getHeight = (distance: number): number =>
    0.03 + (distance < rimRadius ? distance * 0.6 : rimRadius * 0.6 - smoothstep(rimRadius, 1, distance) * 0.08);
  for (let grain = 0; grain < 60_000; grain++) {
    const center = samplePointInDisc(random, 1);
    const distance = Math.hypot(...center);
    const color = scaleColor(varyColor(random, SAND_COLOR, 0.04), 0.5 + 0.5 * smoothstep(0, 0.5, distance));
    addEllipsoid(relief, center, getHeight(distance), { length: random(0.008, 0.016), thickness: 0.006, color });
  }
  const chitinColor: Rgb = [0.42, 0.26, 0.14];
  addEllipsoid(relief, [0, 0.08], 0.12, { length: 0.08, width: 0.1, thickness: 0.04, color: chitinColor });
  for (const side of [-1, 1]) {
    const angle = -TAU / 4 + side * (areJawsOpen ? 1 : 0.3);
    const jaw = { angle, length: 0.28, rise: 0.12, curl: -side * 1.3, width: 0.022, color: chitinColor };
    addStroke(relief, [side * 0.05, 0.02], 0.15, jaw);
  }
}

/** Paints a soft white patch, which the app tints into the damp ground under plants. */
export function paintHumus(painter: Painter, random: Random): void {
  for (let patch = 0; patch < 7; patch++) {
    painter.drawCircle(samplePointInDisc(random, 0.34), random(0.22, 0.36), { alpha: 0.6, blur: 0.12 });
  }
}

/** Returns repeating soil: clods, crumbs, sand grains and root fibers. */
export function bakeSoilTile(): Bitmap {
  const random = createRandom(22);
  const relief = createRelief(SOIL_TILE_SIZE_PX * 2, true);
  const samplePoint = (): Vector2 => [random(-1, 1), random(-1, 1)];
  const toCell = (value: number): number => Math.floor((value + 1) * SOIL_TILE_SIZE_PX);

  addSurface(relief, ORIGIN, 1, 0, () => [0.001, SOIL_COLOR]);
  for (let clod = 0; clod < 900; clod++) {
    addEllipsoid(relief, samplePoint(), 0, {
      length: random(0.02, 0.06),
      width: random(0.02, 0.05),
      thickness: random(0.003, 0.008),
      angle: random(0, TAU),
      color: SOIL_COLOR,
    });
  }
  for (let grain = 0; grain < 120_000; grain++) {
    const [x, y] = samplePoint();
    const radius = 0.002 + random() ** 7 * 0.0085;
    addEllipsoid(relief, [x, y], relief.height[toCell(y) * relief.size + toCell(x)] - radius * 0.15, {
      length: radius * 1.25,
      width: radius,
      thickness: radius * 0.55,
      angle: random(0, TAU),
      color: random() < 0.03 ? pickItem(random, GRIT_COLORS) : varyColor(random, SOIL_COLOR, 0.07),
    });
  }
  for (let fiber = 0; fiber < 80; fiber++) {
    addStroke(relief, samplePoint(), 0.009, {
      angle: random(0, TAU),
      length: random(0.03, 0.11),
      curl: random(-1.4, 1.4),
      width: 0.0026,
      tipWidth: 0.0014,
      color: pickItem(random, FIBER_COLORS),
    });
  }
  const shading = { formRadius: 0.008, detailWeight: 0.6, occlusion: 55, selfShadow: 0.62, selfShadowReach: 0.02 };
  return halveBitmap(shadeRelief(relief, shading));
}
