import { createNoise4D } from 'simplex-noise';

import type { Vector2 } from '../../src/types/geometry';
import { clamp, TAU } from '../../src/utils/math';
import type { Rgb } from '../../src/utils/rendering/common/color';
import { createRandom, offsetPoint, ORIGIN, samplePointInDisc, type Random } from './geometry';
import { createOpaqueBitmap, halveBitmap, type Bitmap } from './relief/bitmap';
import { addEllipsoid, addSurface, createRelief, type Relief } from './relief/relief';
import { shadeRelief } from './relief/shading';
import { addStone } from './relief/stone';

const NOISE_SIZE_PX = 256;
const NOISE_TORUS_RADII = [0.7, 1.5, 3.2, 6.6];
const DETAIL_SIZE_PX = 512;
const CELLS_PER_SIDE = 20;

const createGray = (value: number): Rgb => [value, value, value];

/** Returns three independent channels of noise. Sampling a torus makes the tile repeat. */
export function bakeNoiseTile(): Bitmap {
  const sampleSimplex = createNoise4D(createRandom(11));
  return createOpaqueBitmap(NOISE_SIZE_PX, (column, row) => {
    const sampleChannel = (channel: number): number =>
      NOISE_TORUS_RADII.reduce((sum, radius, octave) => {
        const first = offsetPoint([channel * 19, 0], (column / NOISE_SIZE_PX) * TAU, radius);
        const second = offsetPoint([0, octave * 7], (row / NOISE_SIZE_PX) * TAU, radius);
        return sum + 0.33 * 0.56 ** octave * sampleSimplex(...first, ...second);
      }, 0.5);
    return [sampleChannel(0), sampleChannel(1), sampleChannel(2)];
  });
}

function addGrassClump(relief: Relief, random: Random, center: Vector2): void {
  const brightness = random(0.42, 0.58);
  for (let blade = 0; blade < 6; blade++) {
    const angle = -1.1 + random(-0.75, 0.75);
    addEllipsoid(relief, offsetPoint(samplePointInDisc(random, 0.008, center), angle, 0.016), random(0.006, 0.012), {
      length: random(0.012, 0.024),
      width: 0.0034,
      thickness: 0.002,
      angle,
      slope: 0.25,
      color: createGray(brightness + random(-0.04, 0.04)),
    });
  }
}

function bakeScatteredRelief(
  random: Random,
  itemCount: number,
  addItem: (relief: Relief, center: Vector2) => void,
): Bitmap {
  const relief = createRelief(DETAIL_SIZE_PX * 2, true);
  addSurface(relief, ORIGIN, 1, 0, () => [0.001, createGray(0.42)]);
  for (let item = 0; item < itemCount; item++) addItem(relief, [random(-1, 1), random(-1, 1)]);
  const shading = {
    formRadius: 0.01,
    formWeight: 0,
    detailWeight: 0.6,
    occlusion: 14,
    selfShadow: 0.45,
    selfShadowReach: 0.04,
  };
  return halveBitmap(shadeRelief(relief, shading));
}

/** Returns 1 on the edges of a repeating Voronoi pattern and 0 inside its cells. */
function getCellEdge(sites: Vector2[], u: number, v: number): number {
  const wrapIndex = (index: number): number => (index + CELLS_PER_SIDE) % CELLS_PER_SIDE;
  const distances = Array.from({ length: 9 }, (_, neighbor) => {
    const column = Math.floor(u) + (neighbor % 3) - 1;
    const row = Math.floor(v) + Math.floor(neighbor / 3) - 1;
    const [siteU, siteV] = sites[wrapIndex(row) * CELLS_PER_SIDE + wrapIndex(column)];
    return Math.hypot(column + siteU - u, row + siteV - v);
  }).sort((first, second) => first - second);
  return clamp(1 - (distances[1] - distances[0]) * 2.2, 0, 1) ** 2;
}

/** Red holds lit grass strokes, green lit rock facets, and blue the cell edges of caustics, foam and cracks. */
export function bakeDetailTile(): Bitmap {
  const random = createRandom(12);
  const grass = bakeScatteredRelief(random, 5200, (relief, center) => addGrassClump(relief, random, center));
  const stones = bakeScatteredRelief(random, 2600, (relief, center) =>
    addStone(relief, random, center, {
      radius: random(0.015, 0.055),
      color: createGray(random(0.46, 0.56)),
      mottle: 0,
      z: 0.002,
    }),
  );
  const sites = Array.from({ length: CELLS_PER_SIDE ** 2 }, (): Vector2 => [random(), random()]);
  const cellsPerPixel = CELLS_PER_SIDE / DETAIL_SIZE_PX;
  return createOpaqueBitmap(DETAIL_SIZE_PX, (column, row) => {
    const greenIndex = (row * DETAIL_SIZE_PX + column) * 4 + 1;
    const cellEdge = getCellEdge(sites, column * cellsPerPixel, row * cellsPerPixel);
    return [grass.pixels[greenIndex], stones.pixels[greenIndex], cellEdge];
  });
}
