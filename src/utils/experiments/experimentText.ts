import type { ExperimentCondition, ExperimentDesign, ExperimentMetric, ExperimentResult } from '../../types/experiment';
import { formatCount, formatQuantity } from '../format/formatCount';
import { getFinalValue, listFinalDifferences, summarizeGroup } from './experimentStatistics';

interface MetricText {
  label: string;
  axisTitle: string;
  noun: string;
  isCountable: boolean;
}

export const METRIC_TEXTS: Record<ExperimentMetric, MetricText> = {
  workers: { label: 'Workers', axisTitle: 'Workers in the farm', noun: 'workers', isCountable: true },
  brood: { label: 'Brood', axisTitle: 'Eggs, larvae and pupae', noun: 'brood', isCountable: false },
  births: { label: 'Births', axisTitle: 'New workers so far', noun: 'births', isCountable: true },
  foodG: { label: 'Food', axisTitle: 'Stored food (g)', noun: 'stored food', isCountable: false },
};

const DEVICE_NAMES = { heat: 'heat mat', mister: 'mister', feeder: 'feeder' };

/** "20 °C", "Heat mat off", "Mister on" */
export function formatCondition(condition: ExperimentCondition): string {
  if (condition.factor === 'heat' && condition.enabled) return `${condition.targetC} °C`;
  const name = DEVICE_NAMES[condition.factor];
  return `${name[0].toUpperCase()}${name.slice(1)} ${condition.enabled ? 'on' : 'off'}`;
}

/** "at 20 °C", "with the mister off" */
function formatConditionPhrase(condition: ExperimentCondition): string {
  const isTemperature = condition.factor === 'heat' && condition.enabled;
  return isTemperature ? `at ${formatCondition(condition)}` : `with the ${formatCondition(condition).toLowerCase()}`;
}

export function hasNoChange({ control, treatment }: ExperimentDesign): boolean {
  return formatCondition(control) === formatCondition(treatment);
}

/** "20 °C against 27 °C", "Mister off against mister on" */
export function formatExperimentTitle({ control, treatment }: ExperimentDesign): string {
  const controlText = formatCondition(control);
  return `${formatCondition(treatment)} against ${controlText[0].toLowerCase()}${controlText.slice(1)}`;
}

export function formatExperimentScale({ durationDays, replicateCount }: ExperimentDesign): string {
  return `${durationDays} days · ${formatQuantity(replicateCount, 'replicate')}`;
}

export function formatMetricValue(metric: ExperimentMetric, value: number): string {
  return metric === 'foodG' ? `${value.toFixed(value < 1 ? 3 : 2)} g` : formatCount(value);
}

/** "After 60 days at 20 °C there were 38% fewer workers than at 27 °C." */
export function describeOutcome({ design, pairs }: ExperimentResult, metric: ExperimentMetric): string {
  const { noun, isCountable } = METRIC_TEXTS[metric];
  const control = getFinalValue(summarizeGroup(pairs, 'control', metric).means);
  const treatment = getFinalValue(summarizeGroup(pairs, 'treatment', metric).means);
  const opening = `After ${design.durationDays} days ${formatConditionPhrase(design.treatment)} there ${isCountable ? 'were' : 'was'}`;
  const controlPhrase = formatConditionPhrase(design.control);
  const asMany = isCountable ? 'as many' : 'as much';

  if (control === 0 && treatment === 0) return `${opening} no ${noun}, and none ${controlPhrase} either.`;
  if (control === treatment) return `${opening} exactly ${asMany} ${noun} as ${controlPhrase}.`;
  if (control === 0) return `${opening} some ${noun}, against none ${controlPhrase}.`;
  if (treatment === 0) return `${opening} no ${noun}, against ${formatMetricValue(metric, control)} ${controlPhrase}.`;
  const changePct = Math.round((Math.abs(treatment - control) / control) * 100);
  if (changePct === 0) return `${opening} about ${asMany} ${noun} as ${controlPhrase}.`;
  const decrease = isCountable ? 'fewer' : 'less';
  return `${opening} ${formatCount(changePct)}% ${treatment > control ? 'more' : decrease} ${noun} than ${controlPhrase}.`;
}

/** Says how far the replicates support the outcome. */
export function describeAgreement({ pairs }: ExperimentResult, metric: ExperimentMetric): string {
  const signs = listFinalDifferences(pairs, metric).map(Math.sign);
  if (signs.every((sign) => sign === 0)) return 'The control and the treatment ended level.';
  if (signs.length === 1) return 'One replicate cannot rule out chance. Run more to be sure.';
  if (signs.some((sign) => sign !== signs[0])) return 'The replicates disagree, so the difference may be chance.';
  return signs.length === 2
    ? 'Both replicates went the same way.'
    : `All ${signs.length} replicates went the same way.`;
}

/** "a few seconds", "about 40 seconds", "about 3 minutes" */
export function formatEstimatedTime(durationMs: number): string {
  const seconds = Math.round(durationMs / 5000) * 5;
  if (seconds <= 5) return 'a few seconds';
  return seconds < 60 ? `about ${seconds} seconds` : `about ${formatQuantity(seconds / 60, 'minute')}`;
}
