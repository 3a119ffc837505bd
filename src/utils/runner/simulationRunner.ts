import type { Colony, Speed } from '../../types/colony';
import type { Moment } from '../../types/records';
import type { RunnerStatus, SimulationRunner } from '../../types/runner';
import type { Services } from '../../types/services';
import { advanceColony } from '../simulation/colony/advanceColony';
import { applyCommand } from '../simulation/colony/applyCommand';
import { createFrameLoop } from './frameLoop';
import { createListenerSet } from './listenerSet';
import { createSpeedMeter } from './speedMeter';
import { createTerrainLoop } from './terrainLoop';
import { createTickPacer } from './tickPacer';

const NOTIFICATION_INTERVAL_MS = 250;
const SEEK_SPEED = 25;

/** Starts running colony. onMomentReached is called when seekNextMoment has stopped at a moment. */
export function createSimulationRunner(
  colony: Colony,
  { clock, appState, saveStore }: Pick<Services, 'clock' | 'appState' | 'saveStore'>,
  onMomentReached?: (moment: Moment) => void,
): SimulationRunner {
  const changeListeners = createListenerSet();
  const frameListeners = createListenerSet();
  const pacer = createTickPacer(clock);
  const speedMeter = createSpeedMeter();
  const frameLoop = createFrameLoop(clock, runFrame);
  const terrainLoop = createTerrainLoop(colony, clock, (terrainProgress) => updateStatus({ terrainProgress }));
  const unsubscribeFromAppState = appState.subscribe(applyStateChange);
  const suspensions = new Set<symbol>();

  let status: RunnerStatus = {
    ...speedMeter.getReading(),
    isSeekingMoment: false,
    terrainProgress: colony.terrain ? 1 : 0,
    saveError: null,
    fatalError: null,
  };
  let isDisposed = false;
  let hasUnsavedChanges = false;
  let latestSave = Promise.resolve(true);
  let msSinceNotification = 0;

  function isAlive(): boolean {
    return !isDisposed && status.fatalError === null;
  }

  function getEffectiveSpeed(): number {
    if (!isAlive() || !appState.isActive() || suspensions.size > 0 || colony.isPaused) return 0;
    return status.isSeekingMoment ? SEEK_SPEED : colony.speed;
  }

  function applyStateChange(): void {
    frameLoop.setRunning(getEffectiveSpeed() > 0);
    terrainLoop.setRunning(isAlive() && appState.isActive());
    changeListeners.notifyListeners();
  }

  function updateStatus(changes: Partial<RunnerStatus>): void {
    status = { ...status, ...changes };
    applyStateChange();
  }

  function setPace(speed: Speed, isPaused: boolean, isSeekingMoment = false): void {
    colony.speed = speed;
    colony.isPaused = isPaused;
    hasUnsavedChanges = true;
    speedMeter.reset();
    updateStatus({ isSeekingMoment, ...speedMeter.getReading() });
  }

  /** An exception can leave the colony half updated, so it stops the runner and forbids further saves. */
  function mutateColony<Result>(mutate: () => Result): Result | null {
    if (!isAlive()) return null;
    hasUnsavedChanges = true;
    try {
      return mutate();
    } catch (fatalError) {
      updateStatus({ fatalError });
      return null;
    }
  }

  /** Returns false when the tick reached the moment that was sought. */
  function runTick(): boolean {
    const previousMoment = colony.records.latestMoment;
    advanceColony(colony, 1);
    const moment = colony.records.latestMoment;
    if (!status.isSeekingMoment || moment === null || moment === previousMoment) return true;
    setPace(1, false);
    onMomentReached?.(moment);
    return false;
  }

  function runFrame(elapsedMs: number): void {
    const speed = getEffectiveSpeed();
    const tickCount = mutateColony(() => pacer.runDueTicks(elapsedMs, speed, runTick));
    if (tickCount === null) return;
    speedMeter.addFrame(tickCount, elapsedMs, speed);
    frameListeners.notifyListeners();

    msSinceNotification += elapsedMs;
    if (msSinceNotification < NOTIFICATION_INTERVAL_MS) return;
    msSinceNotification = 0;
    updateStatus(speedMeter.getReading());
  }

  async function writeColony(): Promise<boolean> {
    try {
      await saveStore.saveColony(colony);
      if (status.saveError !== null) updateStatus({ saveError: null });
      return true;
    } catch (saveError) {
      hasUnsavedChanges = true;
      updateStatus({ saveError });
      return false;
    }
  }

  function save(): Promise<boolean> {
    if (status.fatalError !== null) return Promise.resolve(false);
    if (hasUnsavedChanges) {
      hasUnsavedChanges = false;
      latestSave = writeColony();
    }
    return latestSave;
  }

  applyStateChange();

  return {
    colony,
    getStatus: () => status,
    getTime: () => colony.tick + pacer.getTickFraction(),
    getEffectiveSpeed,
    subscribe: changeListeners.subscribe,
    subscribeToFrames: frameListeners.subscribe,
    dispatch: (command) => {
      const result = mutateColony(() => applyCommand(colony, command));
      changeListeners.notifyListeners();
      return result ?? { isAccepted: false, message: 'The colony has stopped.' };
    },
    setSpeed: (speed) => setPace(speed, false),
    pause: () => setPace(colony.speed, true),
    seekNextMoment: () => setPace(colony.speed, false, true),
    suspend: () => {
      const suspension = Symbol('suspension');
      suspensions.add(suspension);
      applyStateChange();
      return () => {
        suspensions.delete(suspension);
        applyStateChange();
      };
    },
    save,
    dispose: () => {
      isDisposed = true;
      unsubscribeFromAppState();
      applyStateChange();
    },
  };
}
