import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { LatestNotes } from '../data/LatestNotes';
import { PopulationChart } from '../data/PopulationChart';
import { HabitatReadings } from '../habitat/HabitatReadings';
import { Column } from '../ui/Stack';

interface DashboardProps {
  /** Sets the notes beside the readings instead of below them. */
  isWide: boolean;
}

export function Dashboard({ isWide }: DashboardProps): ReactElement {
  return (
    <ScrollView aria-label="Dashboard" style={{ flex: 1 }}>
      <Column style={{ flexDirection: isWide ? 'row' : 'column' }}>
        <Column gap="small" fill={isWide}>
          <HabitatReadings />
          <PopulationChart />
        </Column>
        <Column fill={isWide}>
          <LatestNotes />
        </Column>
      </Column>
    </ScrollView>
  );
}
