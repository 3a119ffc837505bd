import { growColony, listFarmSamples, reloadColony } from '../../../../dev/testColonies';
import {
  measureAreaLinearity,
  measureDiggingAfterGrowthStops,
  measureFirstBroodDays,
  measureForagerRecovery,
  summarizeAges,
} from '../../../../dev/validation/farm/colonyMeasurements';
import { measureShortBranchShare } from '../../../../dev/validation/farm/doubleBridge';

const colony = growColony('fire', 480);

describe('development', () => {
  it.each([
    [20.5, 70.5],
    [22.6, 54.4],
    [25, 41.1],
    [27, 35.7],
  ])('of Lasius niger at %d °C takes %d days, within a tenth', (temperatureC, publishedDays) => {
    const measuredDays = measureFirstBroodDays('black_garden', temperatureC, 150) ?? Infinity;

    expect(Math.abs(measuredDays - publishedDays)).toBeLessThanOrEqual(publishedDays / 10);
  });

  it('yields no worker in 150 days at 15 °C', () => {
    expect(measureFirstBroodDays('black_garden', 15, 150)).toBeNull();
  });
});

describe('the double bridge', () => {
  it('draws most traffic to the short branch', () => {
    expect(measureShortBranchShare('1', true)).toBeGreaterThan(0.5);
  });

  it('splits the traffic evenly without scent', () => {
    expect(Math.abs(measureShortBranchShare('1', false) - 0.5)).toBeLessThanOrEqual(0.1);
  });
});

describe('the nest', () => {
  it('grows linearly with the workers', () => {
    expect(measureAreaLinearity(listFarmSamples(colony))).toBeGreaterThanOrEqual(0.9);
  });

  it('nearly stops growing when the colony does', () => {
    expect(measureDiggingAfterGrowthStops(reloadColony(colony))).toBeLessThan(0.1);
  });
});

describe('the workers', () => {
  const nurses = summarizeAges(colony, ['nurse']);
  const diggersAndUndertakers = summarizeAges(colony, ['digger', 'undertaker']);
  const foragers = summarizeAges(colony, ['forager', 'scout']);

  it('nurse when young and forage when old', () => {
    expect(nurses.medianDays).toBeLessThan(diggersAndUndertakers.medianDays);
    expect(diggersAndUndertakers.medianDays).toBeLessThan(foragers.medianDays);
  });

  it('overlap in age between jobs', () => {
    expect(nurses.maxDays).toBeGreaterThan(diggersAndUndertakers.minDays);
    expect(diggersAndUndertakers.maxDays).toBeGreaterThan(foragers.minDays);
  });

  it('rest 30 to 60% at a time', () => {
    const shares = listFarmSamples(colony)
      .filter(({ workers }) => workers >= 150)
      .map(({ restingWorkers, workers }) => restingWorkers / workers);

    expect(Math.min(...shares)).toBeGreaterThanOrEqual(0.3);
    expect(Math.max(...shares)).toBeLessThanOrEqual(0.6);
  });

  it('replace removed foragers within 7 days', () => {
    expect(measureForagerRecovery(reloadColony(colony))).toBeGreaterThanOrEqual(0.9);
  });
});
