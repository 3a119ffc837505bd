import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { SimulationRunner } from '../types/runner';
import { openColonyStore } from '../utils/runner/openColony';

export function useOptionalColonyRunner(): SimulationRunner | null {
  return useStore(openColonyStore, (state) => state.runner);
}

/** Returns the runner that was open when the component mounted, so that a screen can animate out after closeColony. */
export function useColonyRunner(): SimulationRunner {
  const [runner] = useState(() => openColonyStore.getState().runner);
  if (runner === null) throw new Error('useColonyRunner requires an open colony');
  return runner;
}

export function useSuspendSimulation(isSuspended: boolean): void {
  const runner = useColonyRunner();
  useEffect(() => (isSuspended ? runner.suspend() : undefined), [runner, isSuspended]);
}
