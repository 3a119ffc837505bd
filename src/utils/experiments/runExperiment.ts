import type { Colony } from '../../types/colony';
import type { ExperimentDesign, ExperimentPair, ExperimentProgress } from '../../types/experiment';
import type { Services } from '../../types/services';
import { countSimulatedDays, getColonyConditions } from './experimentDesign';
import { createExperimentTask } from './experimentTask';

type ExperimentServices = Pick<Services, 'clock' | 'appState'>;

interface RunOptions {
  signal: AbortSignal;
  onProgress?: (progress: ExperimentProgress) => void;
}

/** Leaves the rest of a 60 Hz frame to touches and drawing. */
const FRAME_BUDGET_MS = 11;
const PROGRESS_INTERVAL_MS = 200;
const PROBE_DAYS = 3;

function waitForFrame({ clock }: ExperimentServices): Promise<void> {
  return new Promise((resolve) => clock.requestFrame(resolve));
}

/**
 * Runs design on copies of colony, a slice in each frame, and does no work while the app is in the background.
 * Resolves to null if signal aborts. It writes nothing, so stopping at any point is safe.
 */
export async function runExperiment(
  services: ExperimentServices,
  colony: Colony,
  design: ExperimentDesign,
  { signal, onProgress }: RunOptions,
): Promise<ExperimentPair[] | null> {
  const { clock, appState } = services;
  const task = createExperimentTask(colony, design);
  let nextProgressMs = -Infinity;
  for (;;) {
    await waitForFrame(services);
    if (signal.aborted) return null;
    if (!appState.isActive()) continue;
    const deadlineMs = clock.getMonotonicMs() + FRAME_BUDGET_MS;
    let slice = task.next();
    while (!slice.done && clock.getMonotonicMs() < deadlineMs) slice = task.next();
    if (slice.done) return slice.value;
    if (deadlineMs >= nextProgressMs) {
      nextProgressMs = deadlineMs + PROGRESS_INTERVAL_MS;
      onProgress?.(slice.value);
    }
  }
}

/** Times a short trial run on this device, and resolves to the real milliseconds per sim-day, or null if aborted. */
export async function measureMsPerDay(
  services: ExperimentServices,
  colony: Colony,
  signal: AbortSignal,
): Promise<number | null> {
  const { mister } = getColonyConditions(colony);
  const design = { control: mister, treatment: mister, durationDays: PROBE_DAYS, replicateCount: 1 };
  const startMs = services.clock.getMonotonicMs();
  const pairs = await runExperiment(services, colony, design, { signal });
  return pairs && (services.clock.getMonotonicMs() - startMs) / countSimulatedDays(design);
}
