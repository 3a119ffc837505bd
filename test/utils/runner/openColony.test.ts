import { colonyViewStore } from '../../../src/utils/runner/colonyViewStore';
import { closeColony, discardOpenColony, openColony, openColonyStore } from '../../../src/utils/runner/openColony';
import { createReleasedColony, createRunnerServices } from '../../fakes/runner';

function openRunningColony() {
  const services = createRunnerServices();
  const runner = openColony(createReleasedColony(), services);
  services.clock.advanceFrames(10);
  return { ...services, runner };
}

beforeEach(() => jest.useFakeTimers());
afterEach(discardOpenColony);

it('autosaves after 30 real seconds', () => {
  const { saveStore } = openRunningColony();
  jest.advanceTimersByTime(30_000);
  expect(saveStore.saveColony).toHaveBeenCalledTimes(1);
});

it('saves without a timer when the app leaves the foreground', () => {
  const { saveStore, appState } = openRunningColony();
  appState.setActive(false);
  expect(saveStore.saveColony).toHaveBeenCalledTimes(1);
});

it('saves on closing', async () => {
  const { saveStore } = openRunningColony();
  await closeColony();
  expect(saveStore.saveColony).toHaveBeenCalledTimes(1);
});

it('leaves no frame or timer pending after closing', async () => {
  const { clock } = openRunningColony();
  await closeColony();
  expect([clock.getPendingFrameCount(), jest.getTimerCount()]).toEqual([0, 0]);
});

it('keeps the colony open when the closing save fails', async () => {
  const { saveStore, runner } = openRunningColony();
  saveStore.saveColony.mockRejectedValueOnce(new Error('database or disk is full'));
  await closeColony();
  expect(openColonyStore.getState().runner).toBe(runner);
});

it('opens a new colony with the camera on the queen', () => {
  const { runner } = openRunningColony();
  expect(colonyViewStore.getState().followedAntId).toBe(runner.colony.farm.queen.id);
});
