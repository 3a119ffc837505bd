import { createCoastline, getRidgeDepth } from '../../../../src/utils/rendering/lodge/coastline';

describe('createCoastline', () => {
  it('returns the same hills for the same seed', () => {
    expect(createCoastline('42')).toEqual(createCoastline('42'));
  });

  it('returns different hills for seeds that differ only beyond 53 bits', () => {
    expect(createCoastline('9007199254740993').headlands).not.toEqual(createCoastline('9007199254740992').headlands);
  });

  it('leaves the horizon open where the sun sets, for 200 seeds', () => {
    const blockedSeeds = Array.from({ length: 200 }, (_, seed) => String(seed)).filter((seed) => {
      const { headlands, bayX } = createCoastline(seed);
      return headlands.some((headland) => getRidgeDepth(headland, bayX) < 0);
    });
    expect(blockedSeeds).toEqual([]);
  });
});
