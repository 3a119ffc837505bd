import { type ReactElement, useState } from 'react';
import styled from 'styled-components/native';

import { useColonyView } from '../../hooks/useColonyView';
import { useDockedCard, useIsSheetOpen } from '../../hooks/useDockedCard';
import { useLayout } from '../../hooks/useLayout';
import { useSceneCover } from '../../hooks/useSceneCover';
import { CONTROLS_MARGIN, getSceneInsets, getUncoveredSceneRect, isFolded } from '../../utils/layout/colonyRegions';
import { FirstRunHint } from '../hints/FirstRunHint';
import { IslandOverlay } from '../island/IslandOverlay';
import { Region } from '../layout/Region';
import { ActivityNotice } from './ActivityNotice';
import { Caption } from './Caption';
import { CardDock } from './CardDock';
import { ColonyWarning } from './ColonyWarning';
import { isLodgeVisible } from './lodgeVisibility';
import { hasRoomInHeader, ScentToggle } from './ScentToggle';

const SCALE_BAR_CLEARANCE = 32;
/** In a tall scene, messages start below the lodge's shelf so that its props stay reachable. */
const SHELF_HEIGHT_RATIO = 0.17;

interface SceneOverlayProps {
  isResumedColony: boolean;
}

/** Everything that floats over the uncovered part of the scene. */
export function SceneOverlay({ isResumedColony }: SceneOverlayProps): ReactElement {
  const layout = useLayout();
  const sceneId = useColonyView((view) => view.sceneId);
  const hasDockedCard = useDockedCard() !== null && !isFolded(layout);
  const rect = getUncoveredSceneRect(layout);
  const arePropsVisible = useColonyView(isLodgeVisible);
  const shelfHeight = arePropsVisible && rect.height > rect.width ? rect.height * SHELF_HEIGHT_RATIO : 0;
  // Over the lodge the toggle would cover a prop; the speed panel offers it there.
  const hasScentToggle = !arePropsVisible && !hasRoomInHeader(layout) && !hasDockedCard;
  const isSheetOpen = useIsSheetOpen();
  const [dockHeight, setDockHeight] = useState(0);
  const isLandscape = layout.kind === 'phoneLandscape';
  const isSceneBottomCovered = hasDockedCard && !isLandscape;
  useSceneCover(isSceneBottomCovered ? getSceneInsets(layout).bottom + CONTROLS_MARGIN + dockHeight : 0);

  return (
    <Container rect={rect} style={{ flexDirection: isLandscape ? 'row' : 'column' }}>
      <FreeArea pointerEvents="box-none">
        {sceneId === 'island' && <IslandOverlay />}
        <Messages pointerEvents="box-none" style={{ marginTop: shelfHeight }}>
          <ColonyWarning />
          <Caption />
          <FirstRunHint isResumedColony={isResumedColony} />
        </Messages>
        {hasScentToggle && (
          <BottomRight>
            <ScentToggle />
          </BottomRight>
        )}
        <BottomCenter pointerEvents="box-none" style={sceneId === 'island' && { marginBottom: SCALE_BAR_CLEARANCE }}>
          {!isSheetOpen && <ActivityNotice />}
        </BottomCenter>
      </FreeArea>
      {hasDockedCard && <CardDock onLayout={(event) => setDockHeight(event.nativeEvent.layout.height)} />}
    </Container>
  );
}

const Container = styled(Region)`
  gap: ${({ theme }) => theme.spacing.tiny}px;
  padding: ${CONTROLS_MARGIN}px;
`;

const FreeArea = styled.View`
  flex: 1;
  gap: ${({ theme }) => theme.spacing.small}px;
`;

const Messages = styled.View`
  align-self: center;
  width: 100%;
  max-width: 440px;
  gap: ${({ theme }) => theme.spacing.small}px;
`;

const BottomCenter = styled.View`
  flex: 1;
  justify-content: flex-end;
  margin: 0 ${({ theme }) => theme.sizes.control + theme.spacing.tiny}px;
`;

const BottomRight = styled.View`
  position: absolute;
  right: 0;
  bottom: 0;
`;
