import type { Camera, SceneFrame, Viewport } from '../../types/scene';
import { getSkyState } from '../sky/skyState';
import { INITIAL_SPRITE_BUDGET } from './spriteBudget';

/** Returns a frame for a single picture at tick: midday, with no selection, labels or motion. */
export function createStillFrame(camera: Camera, viewport: Viewport, tick: number): SceneFrame {
  return {
    camera,
    viewport,
    time: tick,
    speed: 0,
    animationTimeS: 0,
    sky: getSkyState('off', 0),
    selectedAntId: null,
    followedAntId: null,
    isScentVisible: false,
    areLabelsVisible: false,
    isReducedMotion: true,
    spriteBudget: INITIAL_SPRITE_BUDGET,
  };
}
