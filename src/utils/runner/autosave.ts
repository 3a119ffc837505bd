import type { SimulationRunner } from '../../types/runner';
import type { AppStateSource, Unsubscribe } from '../../types/services';

const AUTOSAVE_INTERVAL_MS = 30_000;

/** Saves every 30 real seconds, and without a timer as soon as the app leaves the foreground. */
export function startAutosave(runner: SimulationRunner, appState: AppStateSource): Unsubscribe {
  const intervalId = setInterval(runner.save, AUTOSAVE_INTERVAL_MS);
  const unsubscribe = appState.subscribe(() => {
    if (!appState.isActive()) void runner.save();
  });
  return () => {
    clearInterval(intervalId);
    unsubscribe();
  };
}
