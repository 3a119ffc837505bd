import type { CameraController, CameraLimits, CameraMotionKind, SceneArea } from '../../types/camera';
import type { CameraRequest, SceneId } from '../../types/colonyView';
import type { SimulationRunner } from '../../types/runner';
import type { Camera, SceneLocation } from '../../types/scene';
import {
  clampCamera,
  createFocusedCamera,
  createOverviewCamera,
  getScaleForViewWidth,
  isAtOverview,
} from '../rendering/camera/cameraMath';
import { getFlightDurationMs } from '../rendering/camera/cameraMotion';
import { createFollowTracker, type FollowTracker } from '../rendering/camera/followTracker';
import { colonyViewStore, stopFollowing, updateColonyView } from '../runner/colonyViewStore';
import { getAntCamViewWidth, getApproachScale } from './antCamFraming';
import { announceUnsettledIsland, createFollowTargetUpdater, leaveLostNest } from './followTarget';
import { getCameraLimits } from './sceneLimits';

const DURATION_FACTORS: Record<CameraRequest['pace'], number> = { instant: 0, normal: 1, slow: 3.5 };
const SETTLE_TIME_MS: Record<CameraRequest['pace'], number> = { instant: 260, normal: 260, slow: 800 };

/** A scene without an entry shows its overview. */
export type SceneCameras = Partial<Record<SceneId, Camera>>;

export interface Shot {
  camera: Camera;
  /** True while the director, not the UI thread, sets the camera's center. */
  isFollowing: boolean;
  isMoving: boolean;
}

export interface CameraDirector {
  /** Applies the view's scene, camera request and followed ant, and returns the camera to draw with. */
  updateShot(area: SceneArea, deltaMs: number): Shot;
  getLimits(): CameraLimits | null;
  flyCamera(target: Camera): void;
  showOverview(): void;
  saveCameras(): SceneCameras;
  restoreCameras(cameras: SceneCameras): void;
}

interface Follow {
  antId: number;
  /** Null for Ant cam, whose width depends on the ant's size and on the speed. */
  viewWidth: number | null;
  pace: CameraRequest['pace'];
  /** The remaining duration of the flight that brings the ant into view. */
  approachMs: number;
  tracker: FollowTracker | null;
  framedViewWidth: number | null;
}

export function createCameraDirector(
  runner: SimulationRunner,
  controller: CameraController,
  isReducedMotion: boolean,
): CameraDirector {
  const updateFollowTarget = createFollowTargetUpdater(runner);
  let sceneId: SceneId | null = null;
  let limits: CameraLimits | null = null;
  let savedCameras: SceneCameras = {};
  let follow: Follow | null = null;

  function moveCamera(kind: CameraMotionKind, target: Camera, pace: CameraRequest['pace']): number {
    const factor = isReducedMotion ? 0 : DURATION_FACTORS[pace];
    const durationMs = getFlightDurationMs(controller.getCamera(), target) * factor;
    controller.moveCamera(kind, target, durationMs);
    return durationMs;
  }

  function saveCameras(): SceneCameras {
    if (sceneId === null || limits === null) return savedCameras;
    const camera = controller.getCamera();
    return { ...savedCameras, [sceneId]: isAtOverview(camera, limits) ? undefined : camera };
  }

  /** A card or sheet changes only freeRect, and must not move the camera. */
  function applyScene(nextSceneId: SceneId, area: SceneArea): CameraLimits {
    if (nextSceneId === sceneId && limits?.area === area) return limits;
    const nextLimits = getCameraLimits(nextSceneId, area, runner.colony);
    controller.setLimits(nextLimits);

    const hasSameOverview = JSON.stringify(limits?.area.overviewRect) === JSON.stringify(area.overviewRect);
    if (nextSceneId !== sceneId || !hasSameOverview) {
      savedCameras = saveCameras();
      if (nextSceneId !== sceneId) {
        savedCameras.nest = undefined;
        follow = null;
      }
      const camera = savedCameras[nextSceneId];
      if (sceneId === 'farm' && nextSceneId === 'island' && !camera) announceUnsettledIsland(runner.colony);
      moveCamera('glide', camera ? clampCamera(camera, nextLimits) : createOverviewCamera(nextLimits), 'instant');
      if (follow) follow.framedViewWidth = null;
    }
    sceneId = nextSceneId;
    limits = nextLimits;
    return nextLimits;
  }

  function startFollow(
    antId: number,
    target: SceneLocation,
    request: CameraRequest | null,
    sceneLimits: CameraLimits,
  ): Follow {
    const pace = request?.pace ?? 'normal';
    const viewWidth = request?.viewWidth ?? getAntCamViewWidth(runner, antId, target.scene);
    const scale = getScaleForViewWidth(sceneLimits.area, viewWidth);
    const isCut = pace === 'instant' || isReducedMotion;
    const approachScale = isCut ? scale : getApproachScale(controller.getCamera(), sceneLimits.area, target, scale);
    const approachMs =
      approachScale === null ? 0 : moveCamera('flight', createFocusedCamera(sceneLimits, target, approachScale), pace);
    return { antId, viewWidth: request?.viewWidth ?? null, pace, approachMs, tracker: null, framedViewWidth: null };
  }

  function continueFollow(state: Follow, target: SceneLocation, sceneLimits: CameraLimits, deltaMs: number): Shot {
    state.approachMs -= deltaMs;
    if (state.approachMs > 0) return { camera: controller.getCamera(), isFollowing: false, isMoving: true };

    const viewWidth = state.viewWidth ?? getAntCamViewWidth(runner, state.antId, target.scene);
    if (viewWidth !== state.framedViewWidth) {
      state.framedViewWidth = viewWidth;
      const scale = getScaleForViewWidth(sceneLimits.area, viewWidth);
      moveCamera('zoom', createFocusedCamera(sceneLimits, target, scale), state.pace);
    }
    state.tracker ??= createFollowTracker(SETTLE_TIME_MS[state.pace]);
    const camera = state.tracker.trackTarget(controller.getCamera(), sceneLimits, target, deltaMs);
    return { camera, isFollowing: true, isMoving: !state.tracker.isSettled() };
  }

  function updateShot(area: SceneArea, deltaMs: number): Shot {
    leaveLostNest(runner.colony);
    const target = updateFollowTarget();
    const { sceneId: viewSceneId, cameraRequest, followedAntId } = colonyViewStore.getState();
    const sceneLimits = applyScene(viewSceneId, area);
    if (cameraRequest) updateColonyView({ cameraRequest: null });

    if (target !== null && followedAntId !== null) {
      if (cameraRequest || follow?.antId !== followedAntId)
        follow = startFollow(followedAntId, target, cameraRequest, sceneLimits);
      return continueFollow(follow, target, sceneLimits, deltaMs);
    }

    follow = null;
    if (cameraRequest) {
      const scale = getScaleForViewWidth(area, cameraRequest.viewWidth);
      moveCamera('flight', createFocusedCamera(sceneLimits, cameraRequest.location, scale), cameraRequest.pace);
    }
    return { camera: controller.getCamera(), isFollowing: false, isMoving: false };
  }

  return {
    updateShot,
    getLimits: () => limits,
    flyCamera: (target) => void moveCamera('flight', target, 'normal'),
    showOverview: () => {
      stopFollowing();
      if (limits) moveCamera('flight', createOverviewCamera(limits), 'normal');
    },
    saveCameras,
    restoreCameras: (cameras) => {
      savedCameras = cameras;
      sceneId = null;
    },
  };
}
