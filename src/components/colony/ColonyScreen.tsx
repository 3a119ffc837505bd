import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';

import { useRunnerStatus } from '../../hooks/useColonyValue';
import { useColonyView } from '../../hooks/useColonyView';
import { useIsSheetOpen } from '../../hooks/useDockedCard';
import { useLayout } from '../../hooks/useLayout';
import { useLeaveColony } from '../../hooks/useLeaveColony';
import { useSoundscape } from '../../hooks/useSoundscape';
import type { ScreenProps } from '../../types/navigation';
import { getCinematicRect, getSceneInsets } from '../../utils/layout/colonyRegions';
import { closeTopmostView, colonyViewStore, showScene } from '../../utils/runner/colonyViewStore';
import { openColonyStore } from '../../utils/runner/openColony';
import { LensOverlay } from '../ant/LensOverlay';
import { Backdrop } from '../layout/Backdrop';
import { Region } from '../layout/Region';
import { PortDecision } from '../port/PortDecision';
import { ColonyScene } from '../scene/ColonyScene';
import { ColonyControls } from './ColonyControls';
import { ColonySheets } from './ColonySheets';
import { DarkStatusBar } from './DarkStatusBar';
import { SceneOverlay } from './SceneOverlay';
import { UnsavedColonyDialog } from './UnsavedColonyDialog';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** The scene has one position in the tree in every layout, so a layout change never remounts it. */
export function ColonyScreen({ navigation, route }: ScreenProps<'Colony'>): ReactElement {
  const layout = useLayout();
  const isFocused = useIsFocused();
  const isCinematic = useColonyView((view) => view.cinematicMode !== null);
  const isLensOpen = useColonyView((view) => view.lensAntId !== null);
  const fatalError = useRunnerStatus((status) => status.fatalError);
  const sceneRect = isCinematic ? getCinematicRect(layout) : layout.sceneRect;
  const isFollowingBesidePanel = useColonyView(
    (view) => view.followedAntId !== null && (view.selectedAntId ?? view.panelId) !== null,
  );
  const isInNest = useColonyView((view) => view.sceneId === 'nest');
  const isDockExcluded = useIsSheetOpen() || isInNest || isFollowingBesidePanel;
  const sceneInsets = useMemo(() => getSceneInsets(layout, isDockExcluded), [layout, isDockExcluded]);
  const [isPortDecisionRequested, setIsPortDecisionRequested] = useState(false);
  const { hasSaveFailed, saveAndLeave, leaveWithoutSaving, cancelLeaving } = useLeaveColony(navigation.popToTop);

  /** Unlike Android's Back button, the header's ignores open panels and the followed ant. */
  function navigateUp(): void {
    const { sceneId } = colonyViewStore.getState();
    if (sceneId === 'farm') saveAndLeave();
    else showScene(sceneId === 'nest' ? 'island' : 'farm');
  }

  // Android's Back button arrives here. The screen is removed only once its colony is closed.
  usePreventRemove(true, ({ data: { action } }) => {
    if (openColonyStore.getState().runner === null) navigation.dispatch(action);
    else if (!closeTopmostView()) saveAndLeave();
  });
  useSoundscape();
  if (fatalError) throw fatalError;

  return (
    <Backdrop>
      {isFocused && <DarkStatusBar />}
      <View style={StyleSheet.absoluteFill} aria-hidden={isLensOpen}>
        {isCinematic && <CinematicBackdrop accessible={false} onPress={closeTopmostView} />}
        <Region rect={sceneRect} style={{ overflow: 'hidden' }}>
          <ColonyScene
            size={sceneRect}
            insets={isCinematic ? NO_INSETS : sceneInsets}
            isCovered={!isFocused || isLensOpen}
            onOpenData={() => navigation.navigate('Data')}
            onOpenFieldGuide={() => navigation.navigate('FieldGuide')}
          />
        </Region>
        {!isCinematic && (
          <>
            <SceneOverlay isResumedColony={!route.params?.isNew} />
            <ColonyControls onBack={navigateUp} />
            <ColonySheets onShowPortDecision={() => setIsPortDecisionRequested(true)} />
          </>
        )}
      </View>
      <LensOverlay />
      <PortDecision
        canShow={isFocused && !isCinematic && !isLensOpen && !hasSaveFailed}
        isRequested={isPortDecisionRequested}
        onClose={() => setIsPortDecisionRequested(false)}
      />
      {hasSaveFailed && (
        <UnsavedColonyDialog onRetry={saveAndLeave} onLeave={leaveWithoutSaving} onStay={cancelLeaving} />
      )}
    </Backdrop>
  );
}

/** Visible across the hinge in a folded posture. */
const CinematicBackdrop = styled.Pressable`
  flex: 1;
  background-color: black;
`;
