import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Settings } from '../types/settings';
import { settingsStore } from '../utils/settings/settingsStore';

export function useSettings<Value>(selectValue: (settings: Settings) => Value): Value {
  return useStore(settingsStore, useShallow(selectValue));
}
