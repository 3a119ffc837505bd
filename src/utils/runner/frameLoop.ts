import type { Clock, Unsubscribe } from '../../types/services';

/** A longer gap between frames is a stall, and only this much of it counts as elapsed time. */
const MAX_FRAME_DELTA_MS = 250;

export interface FrameLoop {
  /** Starts or stops the loop. Time spent stopped is never reported as elapsed. */
  setRunning(isRunning: boolean): void;
}

export function createFrameLoop(clock: Clock, onFrame: (deltaMs: number) => void): FrameLoop {
  let cancelFrame: Unsubscribe | null = null;
  let previousFrameMs = 0;

  function runFrame(): void {
    cancelFrame = clock.requestFrame(runFrame);
    const nowMs = clock.getMonotonicMs();
    const deltaMs = Math.min(nowMs - previousFrameMs, MAX_FRAME_DELTA_MS);
    previousFrameMs = nowMs;
    onFrame(deltaMs);
  }

  return {
    setRunning: (isRunning) => {
      if (isRunning && cancelFrame === null) {
        previousFrameMs = clock.getMonotonicMs();
        cancelFrame = clock.requestFrame(runFrame);
      } else if (!isRunning && cancelFrame !== null) {
        cancelFrame();
        cancelFrame = null;
      }
    },
  };
}
