import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { useColonyRunner, useSuspendSimulation } from '../../hooks/useColonyRunner';
import { useColonyView } from '../../hooks/useColonyView';
import { useSceneCamera } from '../../hooks/useSceneCamera';
import { useSceneGesture } from '../../hooks/useSceneGesture';
import { useScenePicture } from '../../hooks/useScenePicture';
import { useScenePresenter } from '../../hooks/useScenePresenter';
import { useSceneTapHandlers } from '../../hooks/useSceneTapHandlers';
import type { Insets, WindowSize } from '../../types/layout';
import type { LodgePropId } from '../../types/lodge';
import { openPanel } from '../../utils/runner/colonyViewStore';
import { createCameraDirector } from '../../utils/scene/cameraDirector';
import { mistFarm, openLens, toggleLoudspeaker } from '../../utils/scene/propActions';
import { createSceneArea } from '../../utils/scene/sceneLimits';
import { GLASS_THEME } from '../../utils/theme/glassTheme';
import { CinematicOverlay } from '../cinematic/CinematicOverlay';
import { LodgePropButtons } from './LodgePropButtons';
import { SceneCanvas } from './SceneCanvas';
import { SceneLoadingCover } from './SceneLoadingCover';
import { SceneSummary } from './SceneSummary';

interface ColonySceneProps {
  size: WindowSize;
  /** The points that the header and the bottom bar cover. */
  insets: Insets;
  /** A covered scene draws no frames. */
  isCovered: boolean;
  onOpenData: () => void;
  onOpenFieldGuide: () => void;
}

/** The open colony's lodge, map or nest, with its gestures. */
export function ColonyScene({ size, insets, isCovered, onOpenData, onOpenFieldGuide }: ColonySceneProps): ReactElement {
  const runner = useColonyRunner();
  const { scale: pixelRatio } = useWindowDimensions();
  const isReducedMotion = useReducedMotion();
  const [sceneId, cinematicMode, coveredBottomPt] = useColonyView(
    (view) => [view.sceneId, view.cinematicMode, view.coveredBottomPt] as const,
  );
  const [pressedPropId, setPressedPropId] = useState<LodgePropId | null>(null);

  const { width, height } = size;
  const area = useMemo(
    () => createSceneArea({ width, height }, insets, coveredBottomPt),
    [width, height, insets, coveredBottomPt],
  );
  const input = useMemo(
    () => ({ area, pixelRatio, isCovered, isReducedMotion, pressedPropId }),
    [area, pixelRatio, isCovered, isReducedMotion, pressedPropId],
  );

  const sceneCamera = useSceneCamera();
  const director = useMemo(
    () => createCameraDirector(runner, sceneCamera.controller, isReducedMotion),
    [runner, sceneCamera, isReducedMotion],
  );
  const { picture, transform, presentFrame } = useScenePicture(sceneCamera);
  const { isLoading, findDrawnAnt } = useScenePresenter(director, sceneCamera, presentFrame, input);
  const gesture = useSceneGesture(sceneCamera, useSceneTapHandlers(director, sceneCamera.controller, findDrawnAnt));
  // Otherwise a new queen would land behind the loading cover.
  useSuspendSimulation(isLoading && sceneId === 'farm');

  const propActions: Record<LodgePropId, () => void> = {
    computer: onOpenData,
    foodJar: () => openPanel('feed'),
    books: onOpenFieldGuide,
    lamp: () => openLens(runner),
    sprayBottle: () => mistFarm(runner),
    radio: () => openPanel('radio'),
    loudspeaker: toggleLoudspeaker,
  };

  return (
    <View style={styles.scene} testID="scene" aria-busy={isLoading}>
      <SceneCanvas picture={picture} transform={transform} />
      <SceneLoadingCover isLoading={isLoading} isIsland={sceneId === 'island'} />
      <GestureDetector gesture={gesture}>
        <View style={StyleSheet.absoluteFill} collapsable={false} aria-hidden={cinematicMode !== null}>
          <SceneSummary sceneId={sceneId} onShowOverview={director.showOverview} />
          {sceneId === 'farm' && !isLoading && (
            <LodgePropButtons
              area={area}
              onPressedPropChange={setPressedPropId}
              onPropPress={(propId) => propActions[propId]()}
            />
          )}
        </View>
      </GestureDetector>
      {cinematicMode && <CinematicOverlay mode={cinematicMode} director={director} />}
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1, backgroundColor: GLASS_THEME.colors.background } });
