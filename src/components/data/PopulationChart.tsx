import type { ReactElement } from 'react';
import { View } from 'react-native';

import { POPULATION_CHART } from '../../utils/charts/chartDefinitions';
import { SampleChartCard } from './chart/SampleChartCard';

const DASHBOARD_CHART = { ...POPULATION_CHART, areMarkersHidden: true };

/** The dashboard's chart. The wrapper stops the card from growing into the dashboard's free space. */
export function PopulationChart(): ReactElement {
  return (
    <View>
      <SampleChartCard definition={DASHBOARD_CHART} scope="all" preset="all" variant="inset" />
    </View>
  );
}
