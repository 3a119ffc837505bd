import type { ExperimentFactor } from '../../types/experiment';
import type { IconName } from '../ui/Icon';

export const FACTOR_ICONS: Record<ExperimentFactor, IconName> = {
  heat: 'thermometer',
  mister: 'water-outline',
  feeder: 'seed-outline',
};
