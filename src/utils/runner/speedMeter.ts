import type { RunnerStatus } from '../../types/runner';
import { TICK_DURATION_MS } from './tickPacer';

const MEASUREMENT_INTERVAL_MS = 3000;
const LAG_THRESHOLD_RATIO = 0.9;

type SpeedReading = Pick<RunnerStatus, 'isLagging' | 'deliveredSpeed'>;

const INITIAL_READING: SpeedReading = { isLagging: false, deliveredSpeed: 0 };

export interface SpeedMeter {
  addFrame(tickCount: number, elapsedMs: number, requestedSpeed: number): void;
  /** Returns the result of the latest complete measurement interval. */
  getReading(): SpeedReading;
  reset(): void;
}

export function createSpeedMeter(): SpeedMeter {
  let reading = INITIAL_READING;
  let totalTickCount = 0;
  let totalMs = 0;

  function startInterval(latestReading: SpeedReading): void {
    reading = latestReading;
    totalTickCount = 0;
    totalMs = 0;
  }

  return {
    addFrame: (tickCount, elapsedMs, requestedSpeed) => {
      totalTickCount += tickCount;
      totalMs += elapsedMs;
      if (totalMs < MEASUREMENT_INTERVAL_MS) return;
      const speed = (totalTickCount * TICK_DURATION_MS) / totalMs;
      startInterval({ isLagging: speed < requestedSpeed * LAG_THRESHOLD_RATIO, deliveredSpeed: Math.round(speed) });
    },
    getReading: () => reading,
    reset: () => startInterval(INITIAL_READING),
  };
}
