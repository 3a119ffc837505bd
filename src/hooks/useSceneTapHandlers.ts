import { useMemo } from 'react';

import type { CameraController } from '../types/camera';
import type { Point } from '../types/geometry';
import type { DrawnAntFinder } from '../types/scene';
import { stopFollowing } from '../utils/runner/colonyViewStore';
import type { CameraDirector } from '../utils/scene/cameraDirector';
import { handleSceneDoubleTap, handleSceneTap, type SceneTap } from '../utils/scene/sceneTaps';
import { useColonyRunner } from './useColonyRunner';
import type { TapHandlers } from './useSceneGesture';
import { useServices } from './useServices';

export function useSceneTapHandlers(
  director: CameraDirector,
  controller: CameraController,
  findDrawnAnt: DrawnAntFinder,
): TapHandlers {
  const runner = useColonyRunner();
  const { haptics } = useServices();

  return useMemo(() => {
    function createTap(point: Point): SceneTap | null {
      const limits = director.getLimits();
      return limits && { runner, camera: controller.getCamera(), limits, point, findDrawnAnt };
    }

    return {
      onTap: (point) => {
        const tap = createTap(point);
        if (tap) handleSceneTap(tap, haptics);
      },
      onDoubleTap: (point) => {
        const tap = createTap(point);
        const target = tap && handleSceneDoubleTap(tap);
        if (!target) return;
        stopFollowing();
        director.flyCamera(target);
      },
    };
  }, [controller, director, findDrawnAnt, haptics, runner]);
}
