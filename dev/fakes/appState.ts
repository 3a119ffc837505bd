import type { AppStateSource } from '../../src/types/services';
import { createListenerSet } from '../../src/utils/runner/listenerSet';

export interface FakeAppState extends AppStateSource {
  setActive(isActive: boolean): void;
}

export function createFakeAppState(): FakeAppState {
  const listeners = createListenerSet();
  let isAppActive = true;
  return {
    isActive: () => isAppActive,
    subscribe: listeners.subscribe,
    setActive: (isActive) => {
      isAppActive = isActive;
      listeners.notifyListeners();
    },
  };
}
