import type { ChartData, ChartSeries } from '../../../src/types/chart';
import { listDayTicks } from '../../../src/utils/charts/axisTicks';
import { listSeasonBands } from '../../../src/utils/charts/calendarPeriods';
import { computeChartGeometry, findNearestDayIndex } from '../../../src/utils/charts/chartGeometry';
import { describeChart, formatSeriesValue } from '../../../src/utils/charts/chartText';
import { formatChartValue } from '../../../src/utils/charts/formatChartValue';

function createChart(seriesList: (Partial<ChartSeries> & Pick<ChartSeries, 'values'>)[]): ChartData {
  return {
    title: 'Population',
    timeAxis: 'calendar',
    days: seriesList[0].values.map((_value, day) => day),
    series: seriesList.map((series) => ({ label: 'Workers', color: 'accent', shape: 'area', ...series })),
    axis: { title: 'Ants', unitSuffix: '' },
  };
}

describe('computeChartGeometry', () => {
  it('chooses round ticks above the stacked total', () => {
    const { valueTicks } = computeChartGeometry(createChart([{ values: [786] }, { values: [450] }]));

    expect(valueTicks.map(({ label }) => label)).toEqual(['0', '250', '500', '750', '1,000', '1,250']);
  });

  it('stacks an area on the area before it', () => {
    const { rows } = computeChartGeometry(createChart([{ values: [1] }, { values: [2] }]));

    expect(rows[0]).toMatchObject({ lower1: 0.25, upper1: 0.75 });
  });

  it('scales a secondary series to its own axis', () => {
    const chart = createChart([{ values: [4] }, { values: [200], shape: 'line', isOnSecondaryAxis: true }]);

    const { rows, secondaryTicks } = computeChartGeometry(chart);

    expect([rows[0].value1, secondaryTicks?.at(-1)?.label]).toEqual([1, '200']);
  });

  it("makes room for a line's band", () => {
    const chart = createChart([{ values: [10], shape: 'line', band: { minimums: [5], maximums: [40] } }]);

    expect(computeChartGeometry(chart).rows[0]).toMatchObject({ lower0: 0.125, value0: 0.25, upper0: 1 });
  });

  it('gives a single sample of zero a week and a whole-number axis', () => {
    const { dayRange, valueTicks } = computeChartGeometry(createChart([{ values: [0] }]));

    expect(dayRange).toEqual({ firstDay: 0, lastDay: 7 });
    expect(valueTicks.map(({ label }) => label)).toEqual(['0', '1', '2', '3', '4']);
  });
});

describe('listDayTicks', () => {
  it.each([
    [29, ['1 Apr', '11 Apr', '21 Apr']],
    [364, ['1 Apr', '1 Jul', '1 Oct', 'Year 2']],
    [1200, ['Year 2', 'Year 3', 'Year 4']],
    [18_250, ['Year 10', 'Year 20', 'Year 30', 'Year 40']],
  ])('labels days 0 to %d', (lastDay, expectedLabels) => {
    expect(listDayTicks('calendar', { firstDay: 0, lastDay }).map(({ label }) => label)).toEqual(expectedLabels);
  });
});

describe('listSeasonBands', () => {
  it('divides a range on 1 December and 1 March', () => {
    expect(listSeasonBands({ firstDay: 200, lastDay: 400 })).toEqual([
      { season: 'autumn', firstDay: 200, lastDay: 243 },
      { season: 'winter', firstDay: 244, lastDay: 333 },
      { season: 'spring', firstDay: 334, lastDay: 400 },
    ]);
  });
});

describe('findNearestDayIndex', () => {
  it.each([
    [-5, 0],
    [14, 1],
    [16, 2],
    [99, 2],
  ])('finds day %d at index %d', (day, expectedIndex) => {
    expect(findNearestDayIndex([0, 10, 20], day)).toBe(expectedIndex);
  });
});

describe('chart text', () => {
  it.each([
    [1036, '1,036'],
    [26.5, '26.5'],
    [0.1 + 0.2, '0.3'],
  ])('formats %d as %s', (value, expectedText) => {
    expect(formatChartValue(value)).toBe(expectedText);
  });

  it('shows the range of a band beside its value', () => {
    const chart = createChart([{ values: [41], band: { minimums: [38], maximums: [45] } }]);

    expect(formatSeriesValue(chart, chart.series[0], 0)).toBe('41 (38–45)');
  });

  it('summarizes the course and the peak of each series', () => {
    expect(describeChart(createChart([{ values: [1, 9, 4] }]))).toBe(
      'Population chart, 1 Apr, Year 1 to 3 Apr, Year 1. Workers went from 1 to 4, with a peak of 9 on 2 Apr, Year 1.',
    );
  });
});
