import type { ChartData, ChartMarker } from '../../types/chart';
import type { RecordScope, StatSample } from '../../types/records';
import type { DayRange } from '../../types/recordStore';
import type { RecordReader } from '../storage/recordReader';
import { type ChartDefinition, sumSampleFields } from './chartDefinitions';

/** About one point per horizontal point of a phone's screen, and enough to show a year without downsampling. */
const MAX_LOADED_SAMPLE_COUNT = 400;
/** Samples are appended to a chart as days pass, until it has this many and is loaded again. */
const MAX_APPENDED_SAMPLE_COUNT = 520;

export interface ChartSampleQuery extends DayRange {
  definition: ChartDefinition;
  scope: RecordScope;
}

/**
 * Returns real daily samples, never averages, so that every point of a chart equals a row of the export.
 * previousSamples is the last result for the same definition and scope, which saves reading the range again.
 */
export async function loadChartSamples(
  reader: RecordReader,
  { definition, ...query }: ChartSampleQuery,
  previousSamples: StatSample[] = [],
): Promise<StatSample[]> {
  const keptSamples = previousSamples.filter((sample) => sample.day >= query.firstDay);
  if (keptSamples.length > 0 && keptSamples.length < MAX_APPENDED_SAMPLE_COUNT) {
    const firstDay = keptSamples[keptSamples.length - 1].day + 1;
    return keptSamples.concat(await reader.listSamples({ ...query, firstDay }));
  }
  if (query.lastDay - query.firstDay < MAX_LOADED_SAMPLE_COUNT) return reader.listSamples(query);

  const minimumFields = definition.mainFields;
  const maximumFields = [...new Set([...minimumFields, ...definition.series.flatMap((series) => series.fields)])];
  const bucketCount = Math.floor(MAX_LOADED_SAMPLE_COUNT / (minimumFields.length + maximumFields.length));
  return reader.listSampleExtremes({ ...query, bucketCount, maximumFields, minimumFields });
}

/** Charts the samples to which the definition applies. Returns null if there are none. */
export function createSampleChart(
  definition: ChartDefinition,
  allSamples: StatSample[],
  markers: ChartMarker[] = [],
): ChartData | null {
  const samples = allSamples.filter((sample) => definition.mainFields.every((field) => sample[field] !== null));
  if (samples.length === 0) return null;

  const series = definition.series
    .map((seriesDefinition) => ({
      ...seriesDefinition,
      values: samples.map((sample) => sumSampleFields(sample, seriesDefinition.fields)),
    }))
    .filter(({ isHiddenWhileZero, values }) => !isHiddenWhileZero || values.some((value) => value > 0));
  return {
    title: definition.title,
    timeAxis: 'calendar',
    days: samples.map((sample) => sample.day),
    series,
    axis: definition.axis,
    secondaryAxis: definition.secondaryAxis,
    markers: markers.filter(({ day }) => day >= samples[0].day),
    getHeadline: (index) => definition.getHeadline(samples[index]),
  };
}
