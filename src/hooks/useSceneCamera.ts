import { useMemo } from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { CameraController, CameraLimits, CameraMotion, CameraMotionKind } from '../types/camera';
import type { Camera } from '../types/scene';
import { interpolateMotion } from '../utils/rendering/camera/cameraMotion';
import { createListenerSet, type ListenerSet } from '../utils/runner/listenerSet';

const INITIAL_CAMERA: Camera = { centerX: 0, centerY: 0, scale: 1 };

export interface SceneCamera {
  camera: SharedValue<Camera>;
  limits: SharedValue<CameraLimits | null>;
  /** A worklet. A durationMs of 0 jumps. */
  startMotion(kind: CameraMotionKind, target: Camera, durationMs: number): void;
  /** A worklet. */
  stopMotion(): void;
  controller: CameraController;
  /** Notified on the JavaScript thread when controller.getCamera() has changed. */
  subscribe: ListenerSet['subscribe'];
}

/** The JavaScript thread's copy of the camera. A report that was sent before the latest jump is ignored. */
function createCameraMirror(): ListenerSet & {
  getCamera(): Camera;
  receiveReport(camera: Camera, jumpCount: number): void;
  recordJump(camera: Camera): number;
} {
  const listeners = createListenerSet();
  let mirroredCamera = INITIAL_CAMERA;
  let latestJumpCount = 0;
  return {
    ...listeners,
    getCamera: () => mirroredCamera,
    receiveReport: (camera, jumpCount) => {
      if (jumpCount !== latestJumpCount) return;
      mirroredCamera = camera;
      listeners.notifyListeners();
    },
    recordJump: (camera) => {
      mirroredCamera = camera;
      return ++latestJumpCount;
    },
  };
}

/** Keeps the camera on the UI thread, where gestures and flights move it without waiting for the simulation. */
export function useSceneCamera(): SceneCamera {
  const camera = useSharedValue(INITIAL_CAMERA);
  const limits = useSharedValue<CameraLimits | null>(null);
  const motion = useSharedValue<CameraMotion | null>(null);
  const progress = useSharedValue(0);
  const jumpCount = useSharedValue(0);
  const mirror = useMemo(() => createCameraMirror(), []);
  const { receiveReport } = mirror;

  useAnimatedReaction(
    () => progress.get(),
    (fraction, previousFraction) => {
      const currentMotion = motion.get();
      if (currentMotion && fraction !== previousFraction)
        camera.set(interpolateMotion(currentMotion, fraction, camera.get()));
    },
  );
  useAnimatedReaction(
    () => camera.get(),
    (currentCamera) => scheduleOnRN(receiveReport, currentCamera, jumpCount.get()),
  );

  return useMemo(() => {
    const stopMotion = (): void => {
      'worklet';
      cancelAnimation(progress);
      motion.set(null);
    };

    const startMotion = (kind: CameraMotionKind, target: Camera, durationMs: number): void => {
      'worklet';
      stopMotion();
      if (durationMs === 0) {
        camera.set(target);
        return;
      }
      // A glide continues a finger's movement, so it starts at full speed.
      const easing = kind === 'glide' ? Easing.out(Easing.cubic) : Easing.inOut(Easing.sin);
      motion.set({ kind, from: camera.get(), to: target });
      progress.set(0);
      progress.set(withTiming(1, { duration: durationMs, easing }));
    };

    const controller: CameraController = {
      getCamera: mirror.getCamera,
      setLimits: (nextLimits) => limits.set(nextLimits),
      moveCamera: (kind, target, durationMs) => {
        if (durationMs === 0) jumpCount.set(mirror.recordJump(target));
        scheduleOnUI(startMotion, kind, target, durationMs);
      },
    };

    return { camera, limits, startMotion, stopMotion, controller, subscribe: mirror.subscribe };
  }, [camera, jumpCount, limits, mirror, motion, progress]);
}
