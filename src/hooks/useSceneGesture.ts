import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '../types/geometry';
import { panCamera, zoomCamera } from '../utils/rendering/camera/cameraMath';
import { stopFollowing } from '../utils/runner/colonyViewStore';
import type { SceneCamera } from './useSceneCamera';

const INERTIA_DURATION_MS = 750;
/** A cubic ease-out that starts at velocity v covers v * duration / 3. */
const INERTIA_TRAVEL_S = INERTIA_DURATION_MS / 3000;
const MAX_TAP_DISTANCE_PT = 12;
const MAX_DOUBLE_TAP_DELAY_MS = 220;

export interface TapHandlers {
  onTap(point: Point): void;
  onDoubleTap(point: Point): void;
}

/** Returns pan and pinch with inertia, tap and double tap. The callbacks of the gestures run on the UI thread. */
export function useSceneGesture(sceneCamera: SceneCamera, { onTap, onDoubleTap }: TapHandlers): ComposedGesture {
  const hasPinched = useSharedValue(false);

  return useMemo(() => {
    const { camera, limits, startMotion, stopMotion } = sceneCamera;

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onBegin(() => hasPinched.set(false))
      .onStart((event) => {
        stopMotion();
        if (event.numberOfPointers === 1) scheduleOnRN(stopFollowing);
      })
      .onChange((event) => {
        const currentLimits = limits.get();
        if (currentLimits) camera.set(panCamera(camera.get(), currentLimits, event.changeX, event.changeY));
      })
      .onEnd(({ velocityX, velocityY }) => {
        const currentLimits = limits.get();
        if (!currentLimits || hasPinched.get()) return;
        const target = panCamera(
          camera.get(),
          currentLimits,
          velocityX * INERTIA_TRAVEL_S,
          velocityY * INERTIA_TRAVEL_S,
        );
        startMotion('glide', target, INERTIA_DURATION_MS);
      });

    const pinch = Gesture.Pinch()
      .onStart(() => {
        stopMotion();
        hasPinched.set(true);
      })
      .onChange(({ focalX, focalY, scaleChange }) => {
        const currentLimits = limits.get();
        if (currentLimits) camera.set(zoomCamera(camera.get(), currentLimits, { x: focalX, y: focalY }, scaleChange));
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
      .maxDistance(MAX_TAP_DISTANCE_PT * 3)
      .onStart(({ x, y }) => scheduleOnRN(onDoubleTap, { x, y }));

    const tap = Gesture.Tap()
      .maxDistance(MAX_TAP_DISTANCE_PT)
      .onStart(({ x, y }) => scheduleOnRN(onTap, { x, y }));

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
  }, [hasPinched, onDoubleTap, onTap, sceneCamera]);
}
