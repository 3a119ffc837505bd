import type { ReactElement } from 'react';

import type { WindowRect } from '../../types/layout';
import { CONTROLS_MARGIN } from '../../utils/layout/colonyRegions';
import { Region } from '../layout/Region';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Dashboard } from './Dashboard';

interface DashboardPaneProps {
  rect: WindowRect;
  isCovered: boolean;
}

export function DashboardPane({ rect, isCovered }: DashboardPaneProps): ReactElement {
  return (
    <Region rect={rect} aria-hidden={isCovered} style={{ padding: CONTROLS_MARGIN }}>
      <Card style={{ flex: 1 }}>
        <AppText role="heading" variant="title">
          Dashboard
        </AppText>
        <Dashboard />
      </Card>
    </Region>
  );
}
