import type { ChartSeries } from '../../types/chart';
import type { ExperimentGroup } from '../../types/experiment';

export const GROUPS: readonly ExperimentGroup[] = ['control', 'treatment'];

export const GROUP_STYLES: Record<ExperimentGroup, { name: string } & Pick<ChartSeries, 'color' | 'shape'>> = {
  control: { name: 'Control', color: 'info', shape: 'dashedLine' },
  treatment: { name: 'Treatment', color: 'accent', shape: 'line' },
};
