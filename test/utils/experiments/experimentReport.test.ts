import type { ExperimentResult, ExperimentSeries } from '../../../src/types/experiment';
import { createExperimentChart } from '../../../src/utils/experiments/experimentChart';
import { formatExperimentCsv } from '../../../src/utils/experiments/experimentCsv';
import { suggestTreatment } from '../../../src/utils/experiments/experimentDesign';
import { describeAgreement, describeOutcome, formatEstimatedTime } from '../../../src/utils/experiments/experimentText';

function createSeries(finalValue: number): ExperimentSeries {
  const values = [10, finalValue];
  return { workers: values, brood: values, births: values, foodG: values };
}

/** Each entry of finalValues is one replicate's [control, treatment]. */
function createResult(...finalValues: [number, number][]): ExperimentResult {
  return {
    id: 'result-1',
    createdAt: '2027-01-01T00:00:00.000Z',
    startDay: 100,
    design: {
      control: { factor: 'heat', enabled: true, targetC: 27 },
      treatment: { factor: 'heat', enabled: true, targetC: 20 },
      durationDays: 60,
      replicateCount: finalValues.length,
    },
    pairs: finalValues.map(([control, treatment]) => ({
      control: createSeries(control),
      treatment: createSeries(treatment),
    })),
  };
}

describe('describeOutcome', () => {
  it.each([
    [100, 62, 'After 60 days at 20 °C there were 38% fewer workers than at 27 °C.'],
    [100, 150, 'After 60 days at 20 °C there were 50% more workers than at 27 °C.'],
    [100, 100, 'After 60 days at 20 °C there were exactly as many workers as at 27 °C.'],
    [1000, 1001, 'After 60 days at 20 °C there were about as many workers as at 27 °C.'],
    [12, 0, 'After 60 days at 20 °C there were no workers, against 12 at 27 °C.'],
    [0, 12, 'After 60 days at 20 °C there were some workers, against none at 27 °C.'],
    [0, 0, 'After 60 days at 20 °C there were no workers, and none at 27 °C either.'],
  ])('compares a control of %d with a treatment of %d', (control, treatment, expectedText) => {
    expect(describeOutcome(createResult([control, treatment]), 'workers')).toBe(expectedText);
  });

  it('names a device that is switched off', () => {
    const result = createResult([100, 50]);
    result.design = {
      ...result.design,
      control: { factor: 'mister', enabled: true },
      treatment: { factor: 'mister', enabled: false },
    };
    expect(describeOutcome(result, 'brood')).toBe(
      'After 60 days with the mister off there was 50% less brood than with the mister on.',
    );
  });
});

describe('describeAgreement', () => {
  it('warns when the replicates disagree', () => {
    expect(describeAgreement(createResult([10, 12], [10, 9]), 'workers')).toContain('may be chance');
  });

  it('says so when every replicate agrees', () => {
    expect(describeAgreement(createResult([10, 8], [10, 9], [11, 7]), 'workers')).toBe(
      'All 3 replicates went the same way.',
    );
  });
});

describe('createExperimentChart', () => {
  it('shows the mean and the range of the replicates', () => {
    const [control] = createExperimentChart(createResult([100, 60], [120, 70]), 'workers').series;
    expect(control).toMatchObject({ values: [10, 110], band: { minimums: [10, 100], maximums: [10, 120] } });
  });
});

describe('formatExperimentCsv', () => {
  it('writes the header note and one row per replicate, group and day', () => {
    const lines = formatExperimentCsv({ speciesId: 'fire', seed: '7' }, createResult([100, 62]))
      .trim()
      .split('\r\n');
    expect(lines).toEqual([
      expect.stringContaining('# Simplified simulation data from Queenright'),
      'replicate,group,factor,enabled,heat_target_c,day,colony_day,workers,brood,cumulative_births,food_g',
      '1,"control","heat",1,27,0,100,10,10,10,10',
      '1,"control","heat",1,27,1,101,100,100,100,100',
      '1,"treatment","heat",1,20,0,100,10,10,10,10',
      '1,"treatment","heat",1,20,1,101,62,62,62,62',
    ]);
  });
});

describe('suggestTreatment', () => {
  it("stays within the heat mat's range", () => {
    expect(suggestTreatment({ factor: 'heat', enabled: true, targetC: 16 })).toMatchObject({ targetC: 21 });
  });
});

describe('formatEstimatedTime', () => {
  it.each([
    [900, 'a few seconds'],
    [41_000, 'about 40 seconds'],
    [59_000, 'about 1 minute'],
    [185_000, 'about 3 minutes'],
  ])('rounds %d ms', (durationMs, expectedText) => {
    expect(formatEstimatedTime(durationMs)).toBe(expectedText);
  });
});
