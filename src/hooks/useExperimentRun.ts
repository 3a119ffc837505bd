import { useEffect, useRef, useState } from 'react';

import type { Colony } from '../types/colony';
import type { ExperimentDesign, ExperimentProgress, ExperimentResult } from '../types/experiment';
import { measureMsPerDay, runExperiment } from '../utils/experiments/runExperiment';
import { openColonyStore } from '../utils/runner/openColony';
import { getDay } from '../utils/simulation/time/calendar';
import { useServices } from './useServices';

type RunState = { status: 'idle' } | { status: 'running'; progress: ExperimentProgress } | { status: 'failed' };

interface ExperimentRun {
  state: RunState;
  /** The real time per sim-day on this device; null until a trial run has measured it. */
  msPerDay: number | null;
  /** Resolves to null if the run is cancelled or fails, or if one is already in progress. */
  start(design: ExperimentDesign): Promise<ExperimentResult | null>;
  /** Stops a run, or dismisses a failure. */
  reset(): void;
}

const INITIAL_PROGRESS: ExperimentProgress = { replicateIndex: 0, group: 'control', day: 0, ratio: 0 };

/** Runs experiments on copies of colony. The open colony waits during a run, and unmounting cancels it. */
export function useExperimentRun(colony: Colony): ExperimentRun {
  const services = useServices();
  const [state, setState] = useState<RunState>({ status: 'idle' });
  const [msPerDay, setMsPerDay] = useState<number | null>(null);
  const activeController = useRef<AbortController | null>(null);

  const needsMeasurement = msPerDay === null && state.status === 'idle';
  useEffect(() => {
    if (!needsMeasurement) return undefined;
    const controller = new AbortController();
    measureMsPerDay(services, colony, controller.signal).then(setMsPerDay, () => setState({ status: 'failed' }));
    return () => controller.abort();
  }, [needsMeasurement, services, colony]);

  useEffect(() => () => activeController.current?.abort(), []);

  async function start(design: ExperimentDesign): Promise<ExperimentResult | null> {
    if (activeController.current?.signal.aborted === false) return null;
    const controller = new AbortController();
    activeController.current = controller;
    const resumeOpenColony = openColonyStore.getState().runner?.suspend();
    const startDay = getDay(colony.tick);
    const onProgress = (progress: ExperimentProgress): void => setState({ status: 'running', progress });
    onProgress(INITIAL_PROGRESS);
    try {
      const pairs = await runExperiment(services, colony, design, { signal: controller.signal, onProgress });
      if (!pairs) return null;
      setState({ status: 'idle' });
      const createdAt = new Date(services.clock.getEpochMs()).toISOString();
      return { id: services.createUuid(), createdAt, startDay, design, pairs };
    } catch {
      setState({ status: 'failed' });
      return null;
    } finally {
      controller.abort();
      resumeOpenColony?.();
    }
  }

  function reset(): void {
    activeController.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, msPerDay, start, reset };
}
