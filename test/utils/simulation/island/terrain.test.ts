import { createHash } from 'node:crypto';

import type { Terrain } from '../../../../src/types/terrain';
import {
  createTerrainGenerator,
  generateTerrainPreview,
} from '../../../../src/utils/simulation/island/terrain/generateTerrain';
import { createIslandPlan } from '../../../../src/utils/simulation/island/terrain/islandPlan';
import {
  BIOMES,
  getBiomeAt,
  getCellBiome,
  getCellCenter,
  isDryCell,
  isDryLand,
} from '../../../../src/utils/simulation/island/terrain/terrainGrid';
import { createRandomStream } from '../../../../src/utils/simulation/random/randomStream';
import { getTestTerrain, ISLAND_SEED } from '../../../fixtures/islandColony';

function computeChecksum(terrain: Terrain): string {
  const hash = createHash('sha256').update(JSON.stringify(terrain.landmarks));
  const layers = [terrain.coast, terrain.freshWater, terrain.elevation, terrain.moisture, terrain.cliff];
  for (const layer of [...layers, ...BIOMES.map((biome) => terrain[biome])]) hash.update(layer);
  return hash.digest('hex').slice(0, 16);
}

function listCellIndices(terrain: Terrain): number[] {
  return [...terrain.coast.keys()];
}

describe('generateTerrain', () => {
  it('gives the same island for the same seed', () => {
    expect(computeChecksum(getTestTerrain())).toBe('0cadf1d2f6988ed6');
  });

  it('has dry land in all five biomes', () => {
    const terrain = getTestTerrain();
    const dryCells = listCellIndices(terrain).filter((index) => isDryCell(terrain, index));
    expect(new Set(dryCells.map((index) => getCellBiome(terrain, index))).size).toBe(5);
  });

  it('has ponds inland', () => {
    const terrain = getTestTerrain();
    const pondCells = listCellIndices(terrain).filter(
      (index) => terrain.coast[index] > 200 && terrain.freshWater[index] > 127,
    );
    expect(pondCells.length).toBeGreaterThan(50);
  });

  it('puts the lodge, the field station and the tube on dry land', () => {
    const terrain = getTestTerrain();
    const { lodge, station, tube } = terrain.landmarks;
    expect([lodge, station, ...tube].every(({ x, y }) => isDryLand(terrain, x, y))).toBe(true);
  });

  it('reports no biome beyond the grid', () => {
    expect(getBiomeAt(getTestTerrain(), 5000, -5000)).toBeNull();
  });
});

describe('createTerrainGenerator', () => {
  const generator = createTerrainGenerator(ISLAND_SEED);
  const progressValues: number[] = [];
  beforeAll(() => {
    while (!generator.step()) progressValues.push(generator.getProgress());
  });

  it('produces the same island in slices', () => {
    expect(computeChecksum(generator.step() as Terrain)).toBe(computeChecksum(getTestTerrain()));
  });

  it('reports about half of the progress after half of the slices', () => {
    expect(progressValues[progressValues.length >> 1]).toBeCloseTo(0.5, 1);
  });

  it('reports a progress of 1 only when it is complete', () => {
    expect([Math.max(...progressValues) < 1, generator.getProgress()]).toEqual([true, 1]);
  });
});

describe('generateTerrainPreview', () => {
  it('shows the same land and biomes as the full terrain', () => {
    const preview = generateTerrainPreview(ISLAND_SEED);
    const points = listCellIndices(preview).map((index) => getCellCenter(preview, index));
    const matches = points.filter(({ x, y }) => getBiomeAt(preview, x, y) === getBiomeAt(getTestTerrain(), x, y));
    expect(matches.length / points.length).toBeGreaterThan(0.96);
  });

  it('tells apart two seeds that round to the same double', () => {
    const [first, second] = ['9007199254740992', '9007199254740993'].map(generateTerrainPreview);
    expect(computeChecksum(first)).not.toBe(computeChecksum(second));
  });
});

describe('createIslandPlan', () => {
  it('uses five different plans across seeds', () => {
    const planIds = Array.from(
      { length: 40 },
      (_, seed) => createIslandPlan(createRandomStream(String(seed), 'terrain')).id,
    );
    expect(new Set(planIds).size).toBe(5);
  });
});
