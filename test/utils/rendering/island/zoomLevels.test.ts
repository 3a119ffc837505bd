import {
  getEnlargement,
  getMoundRadiusPt,
  getNestMarkerLiftPt,
  getZoomOpacity,
} from '../../../../src/utils/rendering/island/zoomLevels';

describe('getZoomOpacity', () => {
  it.each([
    [5, 0],
    [15, 0.5],
    [50, 1],
    [150, 0.5],
    [300, 0],
  ])('at scale %d returns %d', (scale, expected) => {
    expect(getZoomOpacity({ fadeIn: [10, 20], fadeOut: [100, 200] }, scale)).toBe(expected);
  });
});

describe('getEnlargement', () => {
  it('is 1 at the deepest zoom', () => {
    expect(getEnlargement(18_000)).toBe(1);
  });

  it('never lets an ant shrink on screen while the camera descends', () => {
    const lengthsPt = Array.from({ length: 100 }, (_, step) => 2 * 1.1 ** step).map((scale) =>
      Math.round(getEnlargement(scale) * scale * 6),
    );
    expect(lengthsPt).toEqual([...lengthsPt].sort((first, second) => first - second));
  });
});

describe('getMoundRadiusPt', () => {
  it.each([20, 200])('is 18 at scale %d', (scale) => {
    expect(getMoundRadiusPt(scale)).toBe(18);
  });

  it('follows the true crater close up', () => {
    expect(getMoundRadiusPt(1000)).toBeCloseTo(70);
  });
});

describe('getNestMarkerLiftPt', () => {
  it('is 0 on the overview', () => {
    expect(getNestMarkerLiftPt(2)).toBe(0);
  });
});
