import { getDropHeightMm } from '../../../../src/utils/rendering/farm/looseItemLayer';

describe('getDropHeightMm', () => {
  it('starts food above the lid', () => {
    expect(getDropHeightMm(0.5)).toBeGreaterThan(86);
  });

  it('rests food on the surface after one second', () => {
    expect(getDropHeightMm(10)).toBeCloseTo(0);
  });
});
