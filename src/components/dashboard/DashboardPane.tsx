import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

import type { WindowRect } from '../../types/layout';
import { Region } from '../layout/Region';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Dashboard } from './Dashboard';

interface DashboardPaneProps {
  rect: WindowRect;
}

export function DashboardPane({ rect }: DashboardPaneProps): ReactElement {
  const { spacing } = useTheme();
  return (
    <Region rect={rect} style={{ padding: spacing.medium }}>
      <Card style={{ flex: 1 }}>
        <AppText role="heading" variant="title">
          Dashboard
        </AppText>
        <Dashboard isWide={false} />
      </Card>
    </Region>
  );
}
