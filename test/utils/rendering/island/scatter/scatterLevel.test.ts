import type { IslandBounds } from '../../../../../src/types/terrain';
import { OVERVIEW_LEVEL } from '../../../../../src/utils/rendering/island/scatter/mapLevels';
import { scatterLayer } from '../../../../../src/utils/rendering/island/scatter/scatterLevel';
import { createSiteSampler } from '../../../../../src/utils/rendering/island/scatter/site';
import { isDryLand } from '../../../../../src/utils/simulation/island/terrain/terrainGrid';
import { getCoarseTerrain } from '../islandFixtures';

const terrain = getCoarseTerrain();
const sampler = createSiteSampler(terrain, new Uint8Array(terrain.gridSize ** 2 * 4));
const treeLayer = OVERVIEW_LEVEL.layers[OVERVIEW_LEVEL.layers.length - 1];
const WHOLE_GRID = { minX: -160, minY: -160, maxX: 160, maxY: 160 };

const scatterTrees = (bounds: IslandBounds) => scatterLayer(sampler, treeLayer, bounds);

describe('scatterLayer', () => {
  const trees = scatterTrees(WHOLE_GRID);

  it('plants a wood', () => {
    expect(trees.length).toBeGreaterThan(50);
  });

  it('gives the same sprites for two halves as for the whole', () => {
    expect([...scatterTrees({ ...WHOLE_GRID, maxY: 32 }), ...scatterTrees({ ...WHOLE_GRID, minY: 32 })]).toEqual(trees);
  });

  it('plants no tree in water', () => {
    expect(trees.filter(({ x, y }) => !isDryLand(terrain, x, y))).toEqual([]);
  });

  it('plants no tree on the lodge', () => {
    expect(trees.filter(({ x, y }) => Math.hypot(x, y) < 8)).toEqual([]);
  });
});
