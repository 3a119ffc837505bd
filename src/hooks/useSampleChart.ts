import { useCallback } from 'react';

import type { ChartData, RangePreset } from '../types/chart';
import type { RecordScope, StatSample } from '../types/records';
import type { ChartDefinition } from '../utils/charts/chartDefinitions';
import { getPresetRange } from '../utils/charts/rangePresets';
import { createSampleChart, loadChartSamples } from '../utils/charts/sampleChart';
import { getDay } from '../utils/simulation/time/calendar';
import { type LoadRecords, type RecordQuery, useRecordQuery } from './useRecordQuery';

interface SampleChart {
  samples: StatSample[];
  /** Null when the definition does not apply to the scope. */
  chart: ChartData | null;
}

const MAX_MARKER_COUNT = 200;

export function useSampleChart(
  definition: ChartDefinition,
  scope: RecordScope,
  preset: RangePreset,
): RecordQuery<SampleChart> {
  const loadChart = useCallback<LoadRecords<SampleChart>>(
    async (reader, colony, previous) => {
      const query = { ...getPresetRange(preset, getDay(colony.tick)), scope };
      const [samples, actions] = await Promise.all([
        loadChartSamples(reader, { ...query, definition }, previous?.samples),
        definition.areMarkersHidden
          ? []
          : reader.listFieldNotes({ ...query, isPlayerAction: true, limit: MAX_MARKER_COUNT }),
      ]);
      const markers = actions.map(({ tick, text }) => ({ day: getDay(tick), text }));
      return { samples, chart: createSampleChart(definition, samples, markers) };
    },
    [definition, scope, preset],
  );
  return useRecordQuery(loadChart);
}
