import type { ExperimentGroup, ExperimentResult, ExperimentSeries } from '../../types/experiment';
import { formatCsvFile, type CsvColumn, type CsvSource } from '../export/csv';
import { GROUPS } from './experimentGroups';

interface ExperimentRow {
  replicate: number;
  group: ExperimentGroup;
  day: number;
  series: ExperimentSeries;
}

/** Returns one row per replicate, group and day. */
export function formatExperimentCsv(source: CsvSource, { design, pairs, startDay }: ExperimentResult): string {
  const getHeatTargetC = ({ group }: ExperimentRow): number | null => {
    const condition = design[group];
    return condition.factor === 'heat' && condition.enabled ? condition.targetC : null;
  };
  const columns: CsvColumn<ExperimentRow>[] = [
    { name: 'replicate', getValue: (row) => row.replicate },
    { name: 'group', getValue: (row) => row.group },
    { name: 'factor', getValue: () => design.treatment.factor },
    { name: 'enabled', getValue: (row) => (design[row.group].enabled ? 1 : 0) },
    { name: 'heat_target_c', getValue: getHeatTargetC },
    { name: 'day', getValue: (row) => row.day },
    { name: 'colony_day', getValue: (row) => startDay + row.day },
    { name: 'workers', getValue: (row) => row.series.workers[row.day] },
    { name: 'brood', getValue: (row) => row.series.brood[row.day] },
    { name: 'cumulative_births', getValue: (row) => row.series.births[row.day] },
    { name: 'food_g', getValue: (row) => row.series.foodG[row.day] },
  ];
  const rows = pairs.flatMap((pair, index) =>
    GROUPS.flatMap((group) =>
      pair[group].workers.map((_value, day) => ({ replicate: index + 1, group, day, series: pair[group] })),
    ),
  );
  return formatCsvFile(source, columns, rows);
}
