import type { SceneArea } from '../../types/camera';
import type { LiveFrame } from '../../types/liveFrame';
import type { LodgePropId } from '../../types/lodge';
import type { SimulationRunner } from '../../types/runner';
import type { Camera } from '../../types/scene';
import type { Clock } from '../../types/services';
import { colonyViewStore } from '../runner/colonyViewStore';
import { settingsStore } from '../settings/settingsStore';
import { getSkyState } from '../sky/skyState';
import { getAreaLodgeLayout } from './sceneLimits';

const OVERSCAN_PT = 64;

interface FrameOptions {
  area: SceneArea;
  camera: Camera;
  pixelRatio: number;
  spriteBudget: number;
  isReducedMotion: boolean;
  pressedPropId: LodgePropId | null;
}

export function createLiveFrame(runner: SimulationRunner, clock: Clock, options: FrameOptions): LiveFrame {
  const { area, camera, pixelRatio, spriteBudget, isReducedMotion, pressedPropId } = options;
  const { selectedAntId, followedAntId, isScentVisible, cinematicMode } = colonyViewStore.getState();
  const { sky: skyMode, isRadioOn, isLoudspeakerOn } = settingsStore.getState();
  const sky = getSkyState(skyMode, clock.getEpochMs());
  return {
    camera,
    viewport: { widthPt: area.widthPt, heightPt: area.heightPt, pixelRatio, overscanPt: OVERSCAN_PT },
    time: runner.getTime(),
    speed: runner.getEffectiveSpeed(),
    animationTimeS: clock.getMonotonicMs() / 1000,
    selectedAntId,
    followedAntId,
    isScentVisible,
    areLabelsVisible: cinematicMode === null,
    isReducedMotion,
    spriteBudget,
    lodgeLayout: getAreaLodgeLayout(area),
    sky,
    pressedPropId,
    isRadioOn,
    isLoudspeakerOn,
  };
}
