import { getSkyLight } from '../../../../../src/utils/rendering/island/weather/skyLight';

const MIDDAY = { daylight: 1, twilight: 0 };
const MIDNIGHT = { daylight: 0, twilight: 0 };
const FAIR = { cloudCover: 0.15, storm: 0, drought: 0 };

describe('getSkyLight', () => {
  it('leaves a fair midday unchanged', () => {
    expect(getSkyLight(MIDDAY, FAIR, false)).toEqual([1, 1, 1]);
  });

  it('dims the day for the Scent view', () => {
    expect(Math.max(...getSkyLight(MIDDAY, FAIR, true))).toBeLessThan(0.7);
  });

  it('keeps a stormy night in the Scent view bright enough to see', () => {
    expect(Math.min(...getSkyLight(MIDNIGHT, { ...FAIR, cloudCover: 1, storm: 1 }, true))).toBeGreaterThanOrEqual(0.4);
  });
});
