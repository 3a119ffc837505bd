import type { ReactElement } from 'react';

import type { RangePreset } from '../../../types/chart';
import type { RecordScope } from '../../../types/records';
import { CHART_DEFINITIONS } from '../../../utils/charts/chartDefinitions';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { CardList } from '../CardList';
import { SampleChartCard } from './SampleChartCard';

interface ChartListProps {
  scope: RecordScope;
  preset: RangePreset;
  isPortOpen: boolean;
  onOpenExperiments: () => void;
}

export function ChartList({ scope, preset, isPortOpen, onOpenExperiments }: ChartListProps): ReactElement {
  return (
    <CardList
      label="Charts"
      items={CHART_DEFINITIONS[isPortOpen ? scope : 'farm']}
      getKey={(definition) => definition.title}
      renderItem={(definition) => <SampleChartCard definition={definition} scope={scope} preset={preset} />}
      footer={
        <Card>
          <ListRow
            title="Run an experiment"
            subtitle="Change one condition in a copy of this colony and compare."
            icon="flask-outline"
            trailing={<Icon name="chevron-right" color="mutedText" />}
            onPress={onOpenExperiments}
          />
        </Card>
      }
    />
  );
}
