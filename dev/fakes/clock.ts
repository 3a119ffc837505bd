import type { Clock } from '../../src/types/services';

export const FRAME_DURATION_MS = 1000 / 60;
const INITIAL_EPOCH_MS = Date.UTC(2027, 0, 1, 12);

export interface FakeClock extends Clock {
  /** Advances time without running a frame. */
  advanceTime(durationMs: number): void;
  /** Advances time by durationMs, then runs one frame. */
  advanceFrame(durationMs: number): void;
  /** Runs frameCount frames at 60 frames a second. */
  advanceFrames(frameCount: number): void;
  getPendingFrameCount(): number;
}

export function createFakeClock(): FakeClock {
  const frameRequests = new Set<{ callback: () => void }>();
  let elapsedMs = 0;

  function advanceFrame(durationMs: number): void {
    elapsedMs += durationMs;
    for (const request of [...frameRequests]) {
      if (frameRequests.delete(request)) request.callback();
    }
  }

  return {
    getEpochMs: () => INITIAL_EPOCH_MS + Math.floor(elapsedMs),
    getMonotonicMs: () => elapsedMs,
    requestFrame: (callback) => {
      const request = { callback };
      frameRequests.add(request);
      return () => frameRequests.delete(request);
    },
    advanceTime: (durationMs) => {
      elapsedMs += durationMs;
    },
    advanceFrame,
    advanceFrames: (frameCount) => {
      for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) advanceFrame(FRAME_DURATION_MS);
    },
    getPendingFrameCount: () => frameRequests.size,
  };
}
