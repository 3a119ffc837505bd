import { releaseColony } from '../../../dev/testColonies';
import type { Colony } from '../../../src/types/colony';
import type { ExperimentCondition, ExperimentPair } from '../../../src/types/experiment';
import { createExperimentTask } from '../../../src/utils/experiments/experimentTask';
import { runExperiment } from '../../../src/utils/experiments/runExperiment';
import { advanceColony } from '../../../src/utils/simulation/colony/advanceColony';
import { applyCommand } from '../../../src/utils/simulation/colony/applyCommand';
import { createColonySnapshot } from '../../../src/utils/simulation/colony/colonySnapshot';
import { createFakeAppState } from '../../../dev/fakes/appState';
import { createFakeClock } from '../../../dev/fakes/clock';
import { createEmptyIsland, ISLAND_SEED } from '../../fixtures/islandColony';

const AT_27_C: ExperimentCondition = { factor: 'heat', enabled: true, targetC: 27 };
const AT_20_C: ExperimentCondition = { factor: 'heat', enabled: true, targetC: 20 };

const colony = releaseColony('black_garden', ISLAND_SEED);
applyCommand(colony, { type: 'setHeatMat', enabled: true, targetC: 27 });
// The experiments start in the middle of day 60.
advanceColony(colony, 60 * 107 + 50);

function runToEnd(
  source: Colony,
  treatment: ExperimentCondition,
  replicateCount: number,
  durationDays = 30,
): ExperimentPair[] {
  const task = createExperimentTask(source, { control: AT_27_C, treatment, durationDays, replicateCount });
  for (;;) {
    const slice = task.next();
    if (slice.done) return slice.value;
  }
}

describe('createExperimentTask', () => {
  const snapshotBefore = createColonySnapshot(colony);
  const pairs = runToEnd(colony, AT_20_C, 3);

  it('gives identical control and treatment when nothing changes', () => {
    const [{ control, treatment }] = runToEnd(colony, AT_27_C, 1);
    expect(treatment).toEqual(control);
  });

  it('shows slower development at 20 °C than at 27 °C in every replicate', () => {
    expect(pairs.map(({ control, treatment }) => treatment.births[30] < control.births[30])).toEqual([
      true,
      true,
      true,
    ]);
  });

  it('gives each replicate its own random stream', () => {
    expect(pairs[0].control).not.toEqual(pairs[1].control);
  });

  it('starts from the colony as it stands', () => {
    const { workers, births } = pairs[0].treatment;
    expect([workers[0], births[0], workers.length]).toEqual([colony.farm.workers.length, 0, 31]);
  });

  it('counts the births of the experiment only', () => {
    const { workers, births } = pairs[0].control;
    expect(births[30]).toBe(workers[30] - workers[0]);
  });

  it('leaves the colony unchanged', () => {
    expect(createColonySnapshot(colony)).toEqual(snapshotBefore);
  });

  it('runs on a colony with an open port', () => {
    expect(runToEnd(createEmptyIsland(5), AT_20_C, 1, 3)[0].treatment.brood).toHaveLength(4);
  });
});

describe('runExperiment', () => {
  /** Starts a run on a clock where each reading costs 1 ms, so that one frame holds only part of the work. */
  function startRun() {
    const fakeClock = createFakeClock();
    const clock = { ...fakeClock, getMonotonicMs: () => (fakeClock.advanceTime(1), fakeClock.getMonotonicMs()) };
    const appState = createFakeAppState();
    const controller = new AbortController();
    const onProgress = jest.fn();
    const design = { control: AT_27_C, treatment: AT_20_C, durationDays: 30, replicateCount: 1 };
    const promise = runExperiment({ clock, appState }, colony, design, { signal: controller.signal, onProgress });
    const advanceFrames = async (frameCount: number) => {
      for (let index = 0; index < frameCount; index++) {
        fakeClock.advanceFrames(1);
        await Promise.resolve();
      }
    };
    return { appState, controller, onProgress, promise, advanceFrames };
  }

  it('spreads the work over frames and reports rising progress', async () => {
    const { onProgress, advanceFrames } = startRun();
    await advanceFrames(30);
    const ratios = onProgress.mock.calls.map(([progress]) => progress.ratio);
    expect(ratios[ratios.length - 1]).toBeGreaterThan(ratios[0]);
    expect(ratios[ratios.length - 1]).toBeLessThan(1);
  });

  it('resolves to null when it is cancelled', async () => {
    const { controller, promise, advanceFrames } = startRun();
    await advanceFrames(3);
    controller.abort();
    await advanceFrames(1);
    await expect(promise).resolves.toBeNull();
  });

  it('does no work while the app is in the background', async () => {
    const { appState, onProgress, advanceFrames } = startRun();
    appState.setActive(false);
    await advanceFrames(30);
    expect(onProgress).not.toHaveBeenCalled();
  });

  it('gives the same result after a stay in the background', async () => {
    const { appState, promise, advanceFrames } = startRun();
    await advanceFrames(10);
    appState.setActive(false);
    await advanceFrames(10);
    appState.setActive(true);
    await advanceFrames(200);
    await expect(promise).resolves.toEqual(runToEnd(colony, AT_20_C, 1));
  });
});
