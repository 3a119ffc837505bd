import type { Biome, Terrain, TerrainGenerator } from '../../../../types/terrain';
import { createRandomStream } from '../../random/randomStream';
import { computeBiomes } from './biomes';
import { computeLayer, type Field, type SlicedTask } from './field';
import { computeFreshWater } from './freshWater';
import { createIslandPlan } from './islandPlan';
import { computeLandmarks } from './landmarks';
import { createNoiseFactory } from './noise';
import { computeOutline, createMainland, type GenerationContext } from './outline';
import { computeRelief, resampleToLayer } from './relief';
import { BIOMES, COAST_RANGE_M, encodeDistance, FRESH_WATER_RANGE_M } from './terrainGrid';

const GRID_SIZE = 256;
const PREVIEW_GRID_SIZE = 72;
/** The usual number of slices at GRID_SIZE. It varies by about 1% with the seed. */
const EXPECTED_SLICE_COUNT = 6620;
const MAX_UNFINISHED_PROGRESS = 0.99;

function encodeDistanceLayer({ gridSize, values }: Field, rangeM: number): SlicedTask<Uint8Array> {
  return computeLayer(gridSize, (_x, _y, index) => encodeDistance(values[index], rangeM));
}

/** No random draw depends on gridSize, so every resolution shows the same island. */
function* computeTerrain(seed: string, gridSize: number): SlicedTask<Terrain> {
  const random = createRandomStream(seed, 'terrain');
  const createNoise = createNoiseFactory(random);
  const context: GenerationContext = { random, createNoise, gridSize, coarseGridSize: gridSize / 2 };
  const plan = createIslandPlan(random);
  const mainland = yield* createMainland(context, plan);
  const outline = yield* computeOutline(context, plan, mainland);
  const biomeMap = yield* computeBiomes(context, plan, mainland, outline);
  const freshWater = yield* computeFreshWater(context, plan, mainland, biomeMap, outline.coast);
  const relief = yield* computeRelief(context, mainland, biomeMap.weights, outline.coast, freshWater);
  const biomeLayers = {} as Record<Biome, Uint8Array>;
  for (const biome of BIOMES) biomeLayers[biome] = yield* resampleToLayer(biomeMap.weights[biome], gridSize);
  return {
    gridSize,
    landmarks: yield* computeLandmarks(plan.id, mainland, outline.coast),
    coast: yield* encodeDistanceLayer(outline.coast, COAST_RANGE_M),
    freshWater: yield* encodeDistanceLayer(freshWater, FRESH_WATER_RANGE_M),
    ...relief,
    ...biomeLayers,
  };
}

function runToCompletion<Result>(task: SlicedTask<Result>): Result {
  for (;;) {
    const slice = task.next();
    if (slice.done) return slice.value;
  }
}

export function createTerrainGenerator(seed: string): TerrainGenerator {
  const task = computeTerrain(seed, GRID_SIZE);
  let terrain: Terrain | null = null;
  let sliceCount = 0;
  return {
    step() {
      if (terrain) return terrain;
      const slice = task.next();
      sliceCount++;
      if (slice.done) terrain = slice.value;
      return terrain;
    },
    getProgress: () => (terrain ? 1 : Math.min(sliceCount / EXPECTED_SLICE_COUNT, MAX_UNFINISHED_PROGRESS)),
  };
}

export function generateTerrain(seed: string): Terrain {
  return runToCompletion(computeTerrain(seed, GRID_SIZE));
}

/** Returns the same island as generateTerrain on a coarse grid. */
export function generateTerrainPreview(seed: string): Terrain {
  return runToCompletion(computeTerrain(seed, PREVIEW_GRID_SIZE));
}
