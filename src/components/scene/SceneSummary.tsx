import { type ReactElement, useRef } from 'react';
import { type AccessibilityActionEvent, AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useColonyRunner } from '../../hooks/useColonyRunner';
import { useColonyValue } from '../../hooks/useColonyValue';
import type { SceneId } from '../../types/colonyView';
import { describeScene, listSceneDestinations, showQueen } from '../../utils/scene/sceneSummary';

interface SceneSummaryProps {
  sceneId: SceneId;
  onShowOverview: () => void;
}

/** What a screen reader finds in place of the canvas: a summary, and actions that replace the gestures. */
export function SceneSummary({ sceneId, onShowOverview }: SceneSummaryProps): ReactElement {
  const { colony } = useColonyRunner();
  const summary = useColonyValue((currentColony) => describeScene(currentColony, sceneId));
  const destinationIndex = useRef(-1);
  const destinationNoun = sceneId === 'farm' ? 'room' : 'nest';

  function showDestination(step: number): void {
    const destinations = listSceneDestinations(colony, sceneId);
    if (destinations.length === 0) {
      AccessibilityInfo.announceForAccessibility(`There is no ${destinationNoun} yet.`);
      return;
    }
    destinationIndex.current = (destinationIndex.current + step + destinations.length) % destinations.length;
    const destination = destinations[destinationIndex.current];
    destination.show();
    AccessibilityInfo.announceForAccessibility(destination.description);
  }

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'showQueen') showQueen(colony);
    else if (actionName === 'showOverview') onShowOverview();
    else showDestination(actionName === 'showNext' ? 1 : -1);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      accessibilityActions={[
        { name: 'showQueen', label: 'Follow the queen' },
        { name: 'showNext', label: `Next ${destinationNoun}` },
        { name: 'showPrevious', label: `Previous ${destinationNoun}` },
        { name: 'showOverview', label: 'Show everything' },
      ]}
      onAccessibilityAction={handleAction}
      style={StyleSheet.absoluteFill}
    />
  );
}
