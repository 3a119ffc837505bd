import type { Clock } from '../../types/services';
import { TICKS_PER_SECOND } from '../simulation/time/calendar';

export const TICK_DURATION_MS = 1000 / TICKS_PER_SECOND;
/** A longer gap between frames is a stall, and only this much of it is simulated. */
const MAX_FRAME_DELTA_MS = 250;
const MIN_WORK_BUDGET_MS = 8;
/** The share of a slow frame that the simulation may use, so that a slow display alone does not slow the clock. */
const WORK_BUDGET_RATIO = 0.5;
/** Ticks deferred by a spike are caught up for this long; beyond it the clock slows instead. */
const MAX_BACKLOG_MS = 100;
const MAX_TICK_FRACTION = 0.999;

export interface TickPacer {
  /**
   * Calls runTick once for each tick that is due after elapsedMs at speed, within the frame's work budget.
   * runTick returns false to end the frame early. Returns the number of ticks run.
   */
  runDueTicks(elapsedMs: number, speed: number, runTick: () => boolean): number;
  /** Returns the progress towards the next tick, in [0, 1). */
  getTickFraction(): number;
}

export function createTickPacer(clock: Clock): TickPacer {
  let dueTicks = 0;

  return {
    runDueTicks: (elapsedMs, speed, runTick) => {
      const deltaMs = Math.min(elapsedMs, MAX_FRAME_DELTA_MS);
      const deadlineMs = clock.getMonotonicMs() + Math.max(MIN_WORK_BUDGET_MS, deltaMs * WORK_BUDGET_RATIO);
      const maxBacklogTicks = (MAX_BACKLOG_MS * speed) / TICK_DURATION_MS;
      dueTicks = Math.min(dueTicks, maxBacklogTicks) + (deltaMs * speed) / TICK_DURATION_MS;

      let tickCount = 0;
      while (dueTicks >= 1) {
        dueTicks -= 1;
        tickCount += 1;
        if (!runTick()) dueTicks = 0;
        if (clock.getMonotonicMs() >= deadlineMs) break;
      }
      return tickCount;
    },
    getTickFraction: () => Math.min(dueTicks, MAX_TICK_FRACTION),
  };
}
