import { createStore } from 'zustand/vanilla';

import type { SettingsStorage, Unsubscribe } from '../../types/services';
import type { Settings } from '../../types/settings';
import { DEFAULT_SETTINGS, parseSettings } from './parseSettings';

const STORAGE_KEY = 'settings';

export const settingsStore = createStore<Settings>(() => DEFAULT_SETTINGS);

let stopPersisting: Unsubscribe | undefined;

/** Reads the settings from storage and writes every later change to it. A storage failure never blocks the app. */
export async function loadSettings(storage: SettingsStorage): Promise<void> {
  stopPersisting?.();
  const json = await storage.getItem(STORAGE_KEY).catch(() => null);
  settingsStore.setState(parseSettings(json ?? '{}'));
  stopPersisting = settingsStore.subscribe((settings) => {
    storage.setItem(STORAGE_KEY, JSON.stringify(settings)).catch((error: unknown) => {
      console.warn('Writing the settings failed', error);
    });
  });
}

export function updateSettings(changes: Partial<Settings>): void {
  settingsStore.setState(changes);
}
