import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ColonyViewState } from '../types/colonyView';
import { colonyViewStore } from '../utils/runner/colonyViewStore';

export function useColonyView<Value>(selectValue: (view: ColonyViewState) => Value): Value {
  return useStore(colonyViewStore, useShallow(selectValue));
}
