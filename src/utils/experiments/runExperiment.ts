import type { Colony } from '../../types/colony';
import type { ExperimentDesign, ExperimentPair, ExperimentProgress } from '../../types/experiment';
import type { Services } from '../../types/services';
import { getColonyConditions } from './experimentDesign';
import { createExperimentTask, type ExperimentTask } from './experimentTask';

type ExperimentServices = Pick<Services, 'clock' | 'appState'>;

interface RunOptions {
  signal: AbortSignal;
  onProgress?: (progress: ExperimentProgress) => void;
}

const FRAME_MS = 1000 / 60;
/** Leaves the rest of a frame to touches and drawing. */
const FRAME_BUDGET_MS = 11;
const PROGRESS_INTERVAL_MS = 200;
const PROBE_DAYS = 3;

function waitForFrame({ clock }: ExperimentServices): Promise<void> {
  return new Promise((resolve) => clock.requestFrame(resolve));
}

/** Runs task a slice in each frame, and does no work while the app is in the background. */
async function runInFrames<Result>(
  services: ExperimentServices,
  task: Iterator<ExperimentProgress, Result>,
  { signal, onProgress }: RunOptions,
): Promise<Result | null> {
  const { clock, appState } = services;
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

/** Runs design on copies of colony. Resolves to null if the signal aborts. It writes nothing, so stopping is safe. */
export async function runExperiment(
  services: ExperimentServices,
  colony: Colony,
  design: ExperimentDesign,
  options: RunOptions,
): Promise<ExperimentPair[] | null> {
  return runInFrames(services, createExperimentTask(colony, design), options);
}

/** Returns the time spent in the treatment's slices. The control before it is a warm-up, and copying is left out. */
function* measureTreatmentMs(
  { clock }: ExperimentServices,
  task: ExperimentTask,
): Generator<ExperimentProgress, number> {
  let workMs = 0;
  for (let slice = task.next(); !slice.done;) {
    const isTimed = slice.value.group === 'treatment';
    yield slice.value;
    const startMs = clock.getMonotonicMs();
    slice = task.next();
    if (isTimed) workMs += clock.getMonotonicMs() - startMs;
  }
  return workMs;
}

/** Times a short trial run on this device, and resolves to the real milliseconds per sim-day, or null if aborted. */
export async function measureMsPerDay(
  services: ExperimentServices,
  colony: Colony,
  signal: AbortSignal,
): Promise<number | null> {
  const { mister } = getColonyConditions(colony);
  const design = { control: mister, treatment: mister, durationDays: PROBE_DAYS, replicateCount: 1 };
  const workMs = await runInFrames(services, measureTreatmentMs(services, createExperimentTask(colony, design)), {
    signal,
  });
  return workMs === null ? null : (workMs / PROBE_DAYS) * (FRAME_MS / FRAME_BUDGET_MS);
}
