import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Colony } from '../types/colony';
import type { RunnerStatus } from '../types/runner';
import { useColonyRunner } from './useColonyRunner';

/**
 * Evaluates selectValue at each runner notification, 4 times a second, and renders when the result changes.
 * The colony is mutable and results are compared shallowly, so selectValue returns primitives or a flat copy.
 */
export function useColonyValue<Value>(selectValue: (colony: Colony) => Value): Value {
  const runner = useColonyRunner();
  const selectStableValue = useShallow(selectValue);
  return useSyncExternalStore(runner.subscribe, () => selectStableValue(runner.colony));
}

export function useRunnerStatus<Value>(selectValue: (status: RunnerStatus) => Value): Value {
  const runner = useColonyRunner();
  const selectStableValue = useShallow(selectValue);
  return useSyncExternalStore(runner.subscribe, () => selectStableValue(runner.getStatus()));
}
