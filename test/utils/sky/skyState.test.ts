import { getSkyState } from '../../../src/utils/sky/skyState';

const MINUTE_MS = 60_000;

function getLocalSky(hour: number, minute = 0) {
  return getSkyState('local', new Date(2027, 5, 1, hour, minute).getTime());
}

describe('getSkyState', () => {
  it('passes through one day in 12 minutes in Slow mode', () => {
    const fractions = [0, 3, 6, 9, 12].map((minutes) => getSkyState('slow', minutes * MINUTE_MS).dayFraction);
    expect(fractions).toEqual([0, 0.25, 0.5, 0.75, 0]);
  });

  it('runs 25 times as fast as Slow in Time-lapse mode', () => {
    expect(getSkyState('time_lapse', 10_000).dayFraction).toBeCloseTo(getSkyState('slow', 250_000).dayFraction);
  });

  it("follows the device's clock in Local time mode", () => {
    expect(getLocalSky(18).dayFraction).toBe(0.75);
  });

  it.each([0, 123_456, 987_654_321])('stays at midday in Off mode at %i ms', (nowMs) => {
    expect(getSkyState('off', nowMs)).toEqual({ dayFraction: 0.5, sunElevation: 1, daylight: 1, twilight: 0 });
  });

  it('is dark at midnight', () => {
    expect(getLocalSky(0)).toMatchObject({ daylight: 0, twilight: 0 });
  });

  it.each([5, 19])('has full twilight at %i:00', (hour) => {
    expect(getLocalSky(hour).twilight).toBeCloseTo(1);
  });

  it('changes the daylight by less than 2% from one minute to the next', () => {
    const steps = Array.from({ length: 1440 }, (_, minute) =>
      Math.abs(getLocalSky(0, minute + 1).daylight - getLocalSky(0, minute).daylight),
    );
    expect(Math.max(...steps)).toBeLessThan(0.02);
  });
});
