import { createCountingGraphics } from '../../../../../dev/benchmark/countingGraphics';
import type { ScatterLevel } from '../../../../../src/utils/rendering/island/scatter/scatterLevel';
import { createSiteSampler } from '../../../../../src/utils/rendering/island/scatter/site';
import { createTileCache } from '../../../../../src/utils/rendering/island/scatter/tileCache';
import { createAtlasBatch } from '../../../../../src/utils/rendering/island/sprites/atlasBatch';
import { createTestView, getCoarseTerrain } from '../islandFixtures';

const VIEW = createTestView(0, 0, 20);
const createUnlimitedBudget = () => ({ remaining: Infinity });

function createTestCache() {
  const { graphics } = createCountingGraphics();
  const terrain = getCoarseTerrain();
  const getPlacement = jest.fn(() => ({ name: 'stone' as const, radiusM: 1 }));
  const level: ScatterLevel<'stone'> = {
    tileSizeM: 8,
    reachM: 0,
    passes: [{ zoomRange: { fadeIn: [5, 10] }, shadowOpacity: 0 }],
    layers: [{ passIndex: 0, spacingM: 4, clearanceM: -10, getPlacement }],
  };
  const sampler = createSiteSampler(terrain, new Uint8Array(terrain.gridSize ** 2 * 4));
  const cache = createTileCache({ graphics, sampler, batch: createAtlasBatch(graphics) }, level);
  return { cache, getPlacement, style: { key: 'summer', createSelector: jest.fn(() => () => null) } };
}

describe('createTileCache', () => {
  it('reports pending tiles when the budget runs out', () => {
    const { cache, style } = createTestCache();
    expect(cache.update(VIEW, style, { remaining: 1 })).toBe(true);
  });

  it('finishes within one update per visible tile', () => {
    const { cache, style } = createTestCache();
    const results = Array.from({ length: 16 }, () => cache.update(VIEW, style, { remaining: 1 }));
    expect(results.indexOf(false)).toBe(15);
  });

  it('scatters nothing outside its zoom range', () => {
    const { cache, getPlacement, style } = createTestCache();
    cache.update(createTestView(0, 0, 4), style, createUnlimitedBudget());
    expect(getPlacement).not.toHaveBeenCalled();
  });

  it('styles the tiles again for a new key without scattering them again', () => {
    const { cache, getPlacement, style } = createTestCache();
    cache.update(VIEW, style, createUnlimitedBudget());
    jest.clearAllMocks();

    cache.update(VIEW, { ...style, key: 'autumn' }, createUnlimitedBudget());

    expect([style.createSelector.mock.calls.length, getPlacement.mock.calls.length]).toEqual([16, 0]);
  });

  it('reaches every tile although the key changes on every update', () => {
    const { cache, style } = createTestCache();
    for (let index = 0; index < 16; index++) cache.update(VIEW, { ...style, key: String(index) }, { remaining: 1 });
    expect(new Set(style.createSelector.mock.calls.flat()).size).toBe(16);
  });
});
