import type { RecordedFrame, SceneArea } from '../../types/camera';
import type { LodgePropId } from '../../types/lodge';
import type { SimulationRunner } from '../../types/runner';
import type { Camera, DrawnAntFinder } from '../../types/scene';
import type { Services, Unsubscribe } from '../../types/services';
import { areCamerasEqual } from '../rendering/camera/cameraMath';
import { recordPicture } from '../rendering/common/canvas';
import { adaptSpriteBudget, INITIAL_SPRITE_BUDGET } from '../rendering/spriteBudget';
import { colonyViewStore, updateColonyView } from '../runner/colonyViewStore';
import { settingsStore } from '../settings/settingsStore';
import type { CameraDirector } from './cameraDirector';
import { createLiveFrame } from './liveFrame';
import { createRendererCache } from './rendererCache';

const CAMERA_PUBLISH_INTERVAL_MS = 250;
const MAX_FRAME_DELTA_MS = 250;

export interface PresenterInput {
  area: SceneArea;
  pixelRatio: number;
  /** A covered scene draws no frames. */
  isCovered: boolean;
  isReducedMotion: boolean;
  pressedPropId: LodgePropId | null;
}

export interface PresenterOutput {
  /** Takes ownership of frame.picture. */
  presentFrame(frame: RecordedFrame): void;
  onLoadingChange(isLoading: boolean): void;
  onError(error: unknown): void;
}

export interface ScenePresenter {
  setInput(input: PresenterInput): void;
  requestDraw(): void;
  findDrawnAnt: DrawnAntFinder;
  dispose(): void;
}

/** Records one picture per frame while the simulation runs, and otherwise only when something visible changes. */
export function createScenePresenter(
  runner: SimulationRunner,
  director: CameraDirector,
  { clock, graphics, appState }: Pick<Services, 'clock' | 'graphics' | 'appState'>,
  output: PresenterOutput,
): ScenePresenter {
  const renderers = createRendererCache(graphics, runner.colony, requestDraw, output.onError);
  let input: PresenterInput | null = null;
  let cancelDraw: Unsubscribe | null = null;
  let spriteBudget = INITIAL_SPRITE_BUDGET;
  let previousDrawMs = 0;
  let previousPublishMs = -Infinity;
  let wasLoading = true;

  function requestDraw(): void {
    if (runner.getEffectiveSpeed() > 0 || !appState.isActive() || input?.isCovered) return;
    cancelDraw ??= clock.requestFrame(drawFrame);
  }

  /** Returns true while the view's camera is out of date. */
  function publishCamera(camera: Camera, sceneWidthPt: number, nowMs: number): boolean {
    const view = colonyViewStore.getState();
    if (view.camera && areCamerasEqual(view.camera, camera) && view.sceneWidthPt === sceneWidthPt) return false;
    if (view.camera && nowMs - previousPublishMs < CAMERA_PUBLISH_INTERVAL_MS) return true;
    previousPublishMs = nowMs;
    updateColonyView({ camera, sceneWidthPt });
    return false;
  }

  function recordFrame(currentInput: PresenterInput): void {
    const { area } = currentInput;
    const startMs = clock.getMonotonicMs();
    const { camera, isFollowing, isMoving } = director.updateShot(
      area,
      Math.min(startMs - previousDrawMs, MAX_FRAME_DELTA_MS),
    );
    previousDrawMs = startMs;

    const renderer = renderers.getRenderer(colonyViewStore.getState());
    const frame = createLiveFrame(runner, clock, { ...currentInput, camera, spriteBudget });
    let isUnsettled = false;
    const picture = recordPicture(graphics, (canvas) => {
      isUnsettled = renderer?.draw(canvas, runner.colony, frame) ?? false;
    });
    output.presentFrame({ picture, camera, widthPt: area.widthPt, heightPt: area.heightPt, isFollowing });

    if (frame.speed > 0) spriteBudget = adaptSpriteBudget(spriteBudget, clock.getMonotonicMs() - startMs);
    const isLoading = renderer === null;
    if (isLoading !== wasLoading) output.onLoadingChange(isLoading);
    wasLoading = isLoading;
    const isCameraStale = publishCamera(camera, area.widthPt, startMs);
    if (isUnsettled || isMoving || isCameraStale) requestDraw();
  }

  function drawFrame(): void {
    cancelDraw?.();
    cancelDraw = null;
    if (input === null || input.isCovered || runner.getStatus().fatalError !== null) return;
    try {
      recordFrame(input);
    } catch (error) {
      output.onError(error);
    }
  }

  const subscriptions = [
    runner.subscribeToFrames(drawFrame),
    runner.subscribe(requestDraw),
    colonyViewStore.subscribe(requestDraw),
    settingsStore.subscribe(requestDraw),
  ];

  return {
    setInput: (nextInput) => {
      input = nextInput;
      requestDraw();
    },
    requestDraw,
    findDrawnAnt: (x, y, maxDistance) =>
      renderers.getRenderer(colonyViewStore.getState())?.findDrawnAnt?.(x, y, maxDistance) ?? null,
    dispose: () => {
      input = null;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      cancelDraw?.();
      renderers.dispose();
    },
  };
}
