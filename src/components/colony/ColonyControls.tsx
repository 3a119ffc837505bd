import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { useDockedCard, useIsSheetOpen } from '../../hooks/useDockedCard';
import { useLayout } from '../../hooks/useLayout';
import { CONTROLS_MARGIN, isFolded } from '../../utils/layout/colonyRegions';
import { Dashboard } from '../dashboard/Dashboard';
import { DashboardPane } from '../dashboard/DashboardPane';
import { Region } from '../layout/Region';
import { BottomBar } from './BottomBar';
import { CardDock } from './CardDock';
import { ColonyHeader } from './ColonyHeader';
import { DockedCard } from './DockedCard';

interface ColonyControlsProps {
  onBack: () => void;
}

/** The header and the bar, with the dashboard in the layouts that have one. */
export function ColonyControls({ onBack }: ColonyControlsProps): ReactElement {
  const layout = useLayout();
  const hasDockedCard = useDockedCard() !== null;
  const isSheetOpen = useIsSheetOpen();
  const isLandscape = layout.kind === 'phoneLandscape';
  const isReplacedBySheet = isSheetOpen && (isLandscape || isFolded(layout));
  return (
    <>
      <Controls
        rect={layout.controlsRect}
        style={{ flexDirection: isLandscape ? 'row' : 'column', display: isReplacedBySheet ? 'none' : 'flex' }}
      >
        <HeaderColumn pointerEvents="box-none">
          <ColonyHeader onBack={onBack} />
          {isFolded(layout) && <Dashboard sideCard={layout.kind === 'tabletop' && hasDockedCard && <DockedCard />} />}
          {layout.kind === 'book' && hasDockedCard && <CardDock />}
        </HeaderColumn>
        <BottomBar isVertical={isLandscape} />
      </Controls>
      {layout.dashboardRect && <DashboardPane rect={layout.dashboardRect} isCovered={isSheetOpen} />}
    </>
  );
}

const Controls = styled(Region)`
  gap: ${CONTROLS_MARGIN}px;
  padding: ${CONTROLS_MARGIN}px;
`;

const HeaderColumn = styled.View`
  flex: 1;
  gap: ${CONTROLS_MARGIN}px;
`;
