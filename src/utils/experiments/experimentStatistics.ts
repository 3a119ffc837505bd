import type { ExperimentGroup, ExperimentMetric, ExperimentPair } from '../../types/experiment';

export interface SeriesSummary {
  means: number[];
  minimums: number[];
  maximums: number[];
}

/** Returns each day's mean and range of metric over the replicates of one group. */
export function summarizeGroup(
  pairs: readonly ExperimentPair[],
  group: ExperimentGroup,
  metric: ExperimentMetric,
): SeriesSummary {
  const valuesByDay = pairs[0][group][metric].map((_value, day) => pairs.map((pair) => pair[group][metric][day]));
  return {
    means: valuesByDay.map((values) => values.reduce((sum, value) => sum + value, 0) / values.length),
    minimums: valuesByDay.map((values) => Math.min(...values)),
    maximums: valuesByDay.map((values) => Math.max(...values)),
  };
}

export function getFinalValue(values: readonly number[]): number {
  return values[values.length - 1];
}

/** Returns the treatment's final value minus the control's, for each replicate. */
export function listFinalDifferences(pairs: readonly ExperimentPair[], metric: ExperimentMetric): number[] {
  return pairs.map(({ control, treatment }) => getFinalValue(treatment[metric]) - getFinalValue(control[metric]));
}
