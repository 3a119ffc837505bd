import type { ChartData, ChartMarker, ChartSeries } from '../../types/chart';
import { formatDate } from '../format/formatDate';
import { formatChartValue } from './formatChartValue';

const MARKER_TOLERANCE_RATIO = 0.015;
const MAX_NEARBY_MARKER_COUNT = 3;

export function formatChartDay(chart: ChartData, index: number): string {
  return chart.timeAxis === 'calendar' ? formatDate(chart.days[index]) : `Day ${chart.days[index]}`;
}

function getUnitSuffix(chart: ChartData, series: ChartSeries): string {
  return (series.isOnSecondaryAxis && chart.secondaryAxis ? chart.secondaryAxis : chart.axis).unitSuffix;
}

/** "786", "26.5 °C", or with a band "41 (38–45)". */
export function formatSeriesValue(chart: ChartData, series: ChartSeries, index: number): string {
  const value = formatChartValue(series.values[index]) + getUnitSuffix(chart, series);
  if (!series.band) return value;
  const { minimums, maximums } = series.band;
  if (minimums[index] === maximums[index]) return value;
  return `${value} (${formatChartValue(minimums[index])}–${formatChartValue(maximums[index])})`;
}

/** Returns the date and the value of every series at days[index], for screen readers. */
export function describeChartDay(chart: ChartData, index: number): string {
  const values = chart.series.map((series) => `${series.label} ${formatSeriesValue(chart, series, index)}`);
  return `${formatChartDay(chart, index)}: ${values.join(', ')}`;
}

function describeSeries(chart: ChartData, series: ChartSeries): string {
  const lastIndex = chart.days.length - 1;
  const peakIndex = series.values.indexOf(Math.max(...series.values));
  const [first, last, peak] = [0, lastIndex, peakIndex].map((index) => formatSeriesValue(chart, series, index));
  if (series.values.every((value) => value === series.values[0])) return `${series.label} stayed at ${first}.`;
  return `${series.label} went from ${first} to ${last}, with a peak of ${peak} on ${formatChartDay(chart, peakIndex)}.`;
}

/** Returns the chart's period and the course of every series, for screen readers. */
export function describeChart(chart: ChartData): string {
  const lastIndex = chart.days.length - 1;
  if (lastIndex === 0) return `${chart.title} chart. ${describeChartDay(chart, 0)}.`;
  const period = `${formatChartDay(chart, 0)} to ${formatChartDay(chart, lastIndex)}`;
  return [`${chart.title} chart, ${period}.`, ...chart.series.map((series) => describeSeries(chart, series))].join(' ');
}

/** Returns the newest few markers that lie under a finger at days[index]. */
export function findNearbyMarkers(chart: ChartData, index: number): ChartMarker[] {
  const toleranceDays = (chart.days[chart.days.length - 1] - chart.days[0]) * MARKER_TOLERANCE_RATIO;
  const markers = (chart.markers ?? []).filter(({ day }) => Math.abs(day - chart.days[index]) <= toleranceDays);
  return markers.slice(0, MAX_NEARBY_MARKER_COUNT);
}
