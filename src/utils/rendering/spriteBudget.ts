const MIN_SPRITE_COUNT = 300;
const MAX_SPRITE_COUNT = 2000;
export const INITIAL_SPRITE_BUDGET = 1000;

/** The share of a 60 Hz frame that is left for recording once the simulation has run. */
const SLOW_RECORDING_MS = 8;
const FAST_RECORDING_MS = 5;

/** Returns the next frame's sprite budget. The steps are small, so that one slow frame changes nothing visible. */
export function adaptSpriteBudget(spriteBudget: number, recordingMs: number): number {
  if (recordingMs > SLOW_RECORDING_MS) return Math.max(MIN_SPRITE_COUNT, spriteBudget - 6);
  if (recordingMs < FAST_RECORDING_MS) return Math.min(MAX_SPRITE_COUNT, spriteBudget + 2);
  return spriteBudget;
}
