import type { Unsubscribe } from '../../types/services';

export interface ListenerSet {
  subscribe(listener: () => void): Unsubscribe;
  notifyListeners(): void;
}

export function createListenerSet(): ListenerSet {
  const listeners = new Set<() => void>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners: () => listeners.forEach((listener) => listener()),
  };
}
