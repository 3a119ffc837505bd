import type { ChartData, ChartSeries } from '../../types/chart';
import type { ExperimentGroup, ExperimentMetric, ExperimentResult } from '../../types/experiment';
import { roundTo } from '../math';
import { GROUP_STYLES, GROUPS } from './experimentGroups';
import { summarizeGroup } from './experimentStatistics';
import { formatCondition, METRIC_TEXTS } from './experimentText';

/** Shows the control and the treatment as the mean of their replicates, with a band for the range. */
export function createExperimentChart({ design, pairs }: ExperimentResult, metric: ExperimentMetric): ChartData {
  const isMass = metric === 'foodG';
  const createSeries = (group: ExperimentGroup): ChartSeries => {
    const { means, minimums, maximums } = summarizeGroup(pairs, group, metric);
    const { name, color, shape } = GROUP_STYLES[group];
    return {
      label: `${name} (${formatCondition(design[group])})`,
      color,
      shape,
      values: means.map((mean) => roundTo(mean, isMass ? 10000 : 1)),
      band: pairs.length > 1 ? { minimums, maximums } : undefined,
    };
  };
  return {
    title: METRIC_TEXTS[metric].label,
    timeAxis: 'elapsed',
    days: pairs[0].control[metric].map((_value, day) => day),
    series: GROUPS.map(createSeries),
    axis: {
      title: METRIC_TEXTS[metric].axisTitle + (pairs.length > 1 ? ', mean and range' : ''),
      unitSuffix: isMass ? ' g' : '',
      minimumExtent: isMass ? 0.001 : 4,
    },
  };
}
