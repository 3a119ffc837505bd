import type { StatSample } from '../../../src/types/records';
import { CHART_DEFINITIONS, POPULATION_CHART } from '../../../src/utils/charts/chartDefinitions';
import { createSampleChart, loadChartSamples } from '../../../src/utils/charts/sampleChart';
import { createRecordReader, type RecordReader } from '../../../src/utils/storage/recordReader';
import { createSample, createAgedColony, openTestStore } from '../storage/storeFixtures';

const [, JOBS_CHART, DEATHS_CHART, , CLIMATE_CHART, ECOLOGY_CHART] = CHART_DEFINITIONS.farm;

describe('loadChartSamples with 50 years of records', () => {
  const LAST_DAY = 18_250;
  const FULL_QUERY = { scope: 'farm', firstDay: 0, lastDay: LAST_DAY } as const;
  const OUTLIERS: Record<number, Partial<StatSample>> = {
    7001: { population: 9000 },
    7003: { population: 2 },
    12_345: { deathsWeather: 300 },
  };
  let reader: RecordReader;

  beforeAll(async () => {
    const { store } = await openTestStore();
    const colony = createAgedColony();
    const template = createSample(0);
    colony.records.pendingSamples = Array.from({ length: LAST_DAY + 1 }, (_value, day) => ({
      ...template,
      day,
      population: 1000 + ((day * 37) % 101),
      nurses: (day * 13) % 97,
      foragers: (day * 29) % 89,
      ...OUTLIERS[day],
    }));
    await store.saveColony(colony);
    reader = createRecordReader(store, { ...colony, tick: LAST_DAY * 107 });
  });

  it('loads only a few hundred samples', async () => {
    const samples = await loadChartSamples(reader, { ...FULL_QUERY, definition: JOBS_CHART });

    expect(samples.length).toBeLessThanOrEqual(402);
  });

  it('keeps the first and the last day', async () => {
    const samples = await loadChartSamples(reader, { ...FULL_QUERY, definition: POPULATION_CHART });

    expect([samples[0].day, samples.at(-1)?.day]).toEqual([0, LAST_DAY]);
  });

  it('keeps a one-day peak and a one-day trough of the total', async () => {
    const samples = await loadChartSamples(reader, { ...FULL_QUERY, definition: POPULATION_CHART });

    expect(samples.map(({ population }) => population)).toEqual(expect.arrayContaining([9000, 2]));
  });

  it('keeps a one-day peak of a single series', async () => {
    const samples = await loadChartSamples(reader, { ...FULL_QUERY, definition: DEATHS_CHART });

    expect(samples).toContainEqual(expect.objectContaining({ day: 12_345, deathsWeather: 300 }));
  });

  it('loads every day of one year', async () => {
    const samples = await loadChartSamples(reader, {
      scope: 'farm',
      firstDay: 1000,
      lastDay: 1364,
      definition: JOBS_CHART,
    });

    expect(samples).toHaveLength(365);
  });

  it('moves a loaded range forward by reading only the new days', async () => {
    const query = { scope: 'farm', definition: POPULATION_CHART } as const;
    const previous = await loadChartSamples(reader, { ...query, firstDay: 10, lastDay: 12 });
    const listSamples = jest.spyOn(reader, 'listSamples');

    const samples = await loadChartSamples(reader, { ...query, firstDay: 12, lastDay: 14 }, previous);

    expect(samples.map(({ day }) => day)).toEqual([12, 13, 14]);
    expect(listSamples).toHaveBeenLastCalledWith({ scope: 'farm', firstDay: 13, lastDay: 14 });
  });
});

describe('createSampleChart', () => {
  it('starts on the first day that has a value instead of charting zeros', () => {
    const samples = [createSample(0, { tempC: null, moisturePct: null }), createSample(1, { tempC: 12 })];

    expect(createSampleChart(CLIMATE_CHART, samples)?.days).toEqual([1]);
  });

  it('returns null when no sample has a value', () => {
    const sample = createSample(0, {
      algaePct: null,
      mossPct: null,
      grassPct: null,
      mouldPct: null,
      springtails: null,
    });

    expect(createSampleChart(ECOLOGY_CHART, [sample])).toBeNull();
  });

  it('omits the causes of death that did not occur', () => {
    const chart = createSampleChart(DEATHS_CHART, [createSample(0, { deathsRival: 2 })]);

    expect(chart?.series.map(({ label }) => label)).toEqual(['Born', 'Old age', 'Rivals']);
  });

  it('headlines the largest job', () => {
    const chart = createSampleChart(JOBS_CHART, [createSample(0, { workers: 50, nurses: 10, foragers: 22 })]);

    expect(chart?.getHeadline?.(0)).toBe('44% foragers');
  });
});
