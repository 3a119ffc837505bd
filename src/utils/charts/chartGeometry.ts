import type { ChartAxis, ChartData, ChartGeometry, ChartSeries } from '../../types/chart';
import { getRoundStep, listDayTicks } from './axisTicks';
import { listSeasonBands } from './calendarPeriods';
import { formatChartValue } from './formatChartValue';

const MAX_INTERVAL_COUNT = 5;
const MIN_SPAN_DAYS = 7;
const MIN_AREA_HEIGHT_RATIO = 0.01;
/** Gives a chart of zeros or of small counts an axis of whole numbers. */
const DEFAULT_MINIMUM_EXTENT = 4;

interface SeriesEdges {
  values: number[];
  lower: number[];
  upper: number[];
}

function stackSeries(seriesList: ChartSeries[], dayCount: number): SeriesEdges[] {
  let stackTop = new Array<number>(dayCount).fill(0);
  return seriesList.map(({ shape, values, band }) => {
    if (shape !== 'area') return { values, lower: band?.minimums ?? values, upper: band?.maximums ?? values };
    const lower = stackTop;
    stackTop = values.map((value, index) => lower[index] + value);
    return { values: stackTop, lower, upper: stackTop };
  });
}

function getAxisExtent(axis: ChartAxis, edges: SeriesEdges[]): number {
  return Math.max(axis.minimumExtent ?? DEFAULT_MINIMUM_EXTENT, ...edges.map(({ upper }) => Math.max(...upper)));
}

export function computeChartGeometry(chart: ChartData): ChartGeometry {
  const { days, series } = chart;
  const edges = stackSeries(series, days.length);
  const primaryEdges = edges.filter((_edges, index) => !series[index].isOnSecondaryAxis);
  const secondaryEdges = edges.filter((_edges, index) => series[index].isOnSecondaryAxis);

  const extent = getAxisExtent(chart.axis, primaryEdges);
  const step = getRoundStep(extent / MAX_INTERVAL_COUNT);
  const intervalCount = Math.ceil(extent / step);
  // Both axes have the same number of intervals, so they share their grid lines.
  const secondaryStep = getRoundStep(getAxisExtent(chart.secondaryAxis ?? chart.axis, secondaryEdges) / intervalCount);
  const createTicks = (labelStep: number): ChartGeometry['valueTicks'] =>
    Array.from({ length: intervalCount + 1 }, (_value, index) => ({
      ratio: index / intervalCount,
      label: formatChartValue(index * labelStep),
    }));

  const rows = days.map((day): Record<string, number> => ({ day }));
  edges.forEach(({ values, lower, upper }, seriesIndex) => {
    const scale = 1 / (intervalCount * (series[seriesIndex].isOnSecondaryAxis ? secondaryStep : step));
    const keys = getSeriesKeys(seriesIndex);
    rows.forEach((row, index) => {
      row[keys.value] = values[index] * scale;
      row[keys.lower] = lower[index] * scale;
      row[keys.upper] = upper[index] * scale;
    });
  });

  const range = { firstDay: days[0], lastDay: Math.max(days[days.length - 1], days[0] + MIN_SPAN_DAYS) };
  return {
    dayRange: range,
    dayTicks: listDayTicks(chart.timeAxis, range),
    valueTicks: createTicks(step),
    secondaryTicks: secondaryEdges.length > 0 ? createTicks(secondaryStep) : null,
    seasonBands: chart.timeAxis === 'calendar' ? listSeasonBands(range) : [],
    rows,
  };
}

/** Returns the keys under which ChartGeometry.rows holds a series. */
export function getSeriesKeys(seriesIndex: number): { value: string; lower: string; upper: string } {
  return { value: `value${seriesIndex}`, lower: `lower${seriesIndex}`, upper: `upper${seriesIndex}` };
}

/** Returns false where the area of a series is too thin to see, and its edge would only hide the one below. */
export function isSeriesVisible(series: ChartSeries, seriesIndex: number, row: ChartGeometry['rows'][number]): boolean {
  const { lower, upper } = getSeriesKeys(seriesIndex);
  return series.shape !== 'area' || row[upper] - row[lower] >= MIN_AREA_HEIGHT_RATIO;
}

export function findNearestDayIndex(days: number[], day: number): number {
  const nextIndex = days.findIndex((candidate) => candidate >= day);
  if (nextIndex === -1) return days.length - 1;
  return nextIndex > 0 && day - days[nextIndex - 1] < days[nextIndex] - day ? nextIndex - 1 : nextIndex;
}
