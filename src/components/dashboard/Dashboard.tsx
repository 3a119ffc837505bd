import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { LatestNotes } from '../data/LatestNotes';
import { PopulationChart } from '../data/PopulationChart';
import { HabitatReadings } from '../habitat/HabitatReadings';
import { Columns } from '../layout/Columns';

interface DashboardProps {
  /** Replaces the second column. */
  sideCard?: ReactNode;
}

export function Dashboard({ sideCard }: DashboardProps): ReactElement {
  // Below a horizontal hinge the chart needs a whole column's height.
  const isTabletop = useLayout().kind === 'tabletop';
  return (
    <ScrollView style={{ flex: 1 }}>
      <Columns
        container="panel"
        first={
          <>
            {!isTabletop && <HabitatReadings />}
            <PopulationChart />
          </>
        }
        second={
          sideCard || (
            <>
              {isTabletop && <HabitatReadings />}
              <LatestNotes />
            </>
          )
        }
      />
    </ScrollView>
  );
}
