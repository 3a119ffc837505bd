import type { TerrainLayers } from '../../../../types/terrain';
import { clamp, getDistance, smoothstep } from '../../../math';
import type { BiomeMap } from './biomes';
import { blurField, computeField, computeLayer, sampleField, type Field, type SlicedTask } from './field';
import type { GenerationContext, Mainland } from './outline';
import { ELEVATION_STEP_M, MAX_BYTE } from './terrainGrid';

const CLIFF_HEIGHT_M = 4.5;
const TERRACE_HEIGHT_M = 4.5;
/** Hummocks give flat ground hollows for a flood to find. */
const HUMMOCK_HEIGHT_M = 0.28;

/** Turns noise into a ridge along its zero contour: about 0.9 on the crest and 0 far from it. */
function getRidgeHeight(noise: number): number {
  return 1 - Math.sqrt(noise * noise + 0.01);
}

/** Converts a field of ratios (0 to 1) to bytes on a grid of gridSize. */
export function resampleToLayer(field: Field, gridSize: number): SlicedTask<Uint8Array> {
  return computeLayer(gridSize, (x, y) => sampleField(field, x, y) * MAX_BYTE + 0.5);
}

/** Raises ridges under the heath, keeps the wetland and the dunes low, and derives cliffs and moisture. */
export function* computeRelief(
  { createNoise, gridSize, coarseGridSize }: GenerationContext,
  { harbor }: Mainland,
  { heath, dunes, wetland, woodland }: BiomeMap['weights'],
  coast: Field,
  freshWater: Field,
): SlicedTask<Pick<TerrainLayers, 'elevation' | 'moisture' | 'cliff'>> {
  const highland = yield* blurField(heath, 10);
  const lowland = yield* blurField(
    yield* computeField(coarseGridSize, (_x, _y, index) => wetland.values[index] + dunes.values[index]),
    6,
  );
  const nearWater = yield* blurField(
    yield* computeField(coarseGridSize, (x, y) => smoothstep(-4, 0, sampleField(freshWater, x, y))),
    4,
  );
  const coarseCoast = yield* computeField(coarseGridSize, (x, y) => sampleField(coast, x, y));
  const smoothCoast = yield* blurField(coarseCoast, 5);

  const cliffNoise = createNoise(45, 1);
  const cliff = yield* computeField(coarseGridSize, (x, y, index) => {
    const steepness = highland.values[index] + woodland.values[index] * 0.25 - lowland.values[index];
    const harborClearance = smoothstep(2, 9, getDistance(x, y, harbor.x, harbor.y) - harbor.radiusM);
    return smoothstep(0.25, 0.6, steepness + cliffNoise(x, y) * 0.4) * harborClearance;
  });

  const hillNoise = createNoise(46, 2);
  const ridgeNoise = createNoise(52, 2);
  const cragNoise = createNoise(30, 1);
  const terraceNoise = createNoise(20, 2);
  const duneNoise = createNoise(19, 1);
  const hills = yield* computeField(coarseGridSize, (x, y, index) => {
    const coastM = coarseCoast.values[index];
    if (coastM < -6) return 0;
    const highlandWeight = highland.values[index];
    const rollingM = 5.2 + hillNoise(x, y) * 5 * smoothstep(8, 34, getDistance(0, 0, x, y));
    let heightM = rollingM * (1 - lowland.values[index] * 0.85);
    if (highlandWeight > 0.01) {
      heightM += highlandWeight * (getRidgeHeight(ridgeNoise(x, y)) * 11 + getRidgeHeight(cragNoise(x, y)) * 4.5);
    }
    heightM *= smoothstep(-4, 36, smoothCoast.values[index]) * (1 - nearWater.values[index] * 0.55);
    if (highlandWeight > 0.01) {
      const terrace = heightM / TERRACE_HEIGHT_M + terraceNoise(x, y) * 0.25;
      const fraction = terrace - Math.floor(terrace);
      heightM += (smoothstep(0.3, 0.7, fraction) - fraction) * 1.1 * highlandWeight;
    }
    return heightM + dunes.values[index] * (0.7 + duneNoise(x, y) * 0.7) * smoothstep(2, 9, coastM);
  });

  const hummockNoise = createNoise(9, 1);
  const elevation = yield* computeLayer(gridSize, (x, y, index) => {
    const coastM = coast.values[index];
    if (coastM <= 0) return 0;
    const shoreM = sampleField(cliff, x, y) * CLIFF_HEIGHT_M + (1 + hummockNoise(x, y)) * HUMMOCK_HEIGHT_M;
    const heightM = sampleField(hills, x, y) + shoreM * smoothstep(0, 4.5, coastM);
    return clamp(heightM / ELEVATION_STEP_M + 0.5, 0, MAX_BYTE);
  });

  const moistureNoise = createNoise(34, 3);
  const moisture = yield* computeField(coarseGridSize, (x, y, index) => {
    const biomeOffset =
      woodland.values[index] * 0.2 +
      wetland.values[index] * 0.25 -
      heath.values[index] * 0.12 -
      dunes.values[index] * 0.32;
    const noise = coarseCoast.values[index] < -6 ? 0 : moistureNoise(x, y) * 0.18;
    return clamp(0.45 + noise + nearWater.values[index] * 0.3 + biomeOffset, 0, 1);
  });
  return {
    elevation,
    moisture: yield* resampleToLayer(moisture, gridSize),
    cliff: yield* resampleToLayer(cliff, gridSize),
  };
}
