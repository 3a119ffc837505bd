import type { Clock, Unsubscribe } from '../../types/services';

export interface FrameLoop {
  /** Starts or stops the loop. Time spent stopped is never reported as elapsed. */
  setRunning(isRunning: boolean): void;
}

export function createFrameLoop(clock: Clock, onFrame: (elapsedMs: number) => void): FrameLoop {
  let cancelFrame: Unsubscribe | null = null;
  let previousFrameMs = 0;

  function runFrame(): void {
    cancelFrame = clock.requestFrame(runFrame);
    const nowMs = clock.getMonotonicMs();
    const elapsedMs = nowMs - previousFrameMs;
    previousFrameMs = nowMs;
    onFrame(elapsedMs);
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
