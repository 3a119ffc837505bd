import type { Posture } from '../../src/types/layout';
import type { PostureSource } from '../../src/types/services';
import { createListenerSet } from '../../src/utils/runner/listenerSet';

export interface FakePostureSource extends PostureSource {
  setPosture(posture: Posture): void;
}

/** Returns the posture of a window of the given size that is folded across its middle. */
export function createCenteredPosture(kind: Posture['kind'], width: number, height: number): Posture {
  if (kind === 'tabletop') return { kind, hinge: { x: 0, y: height / 2, width, height: 0 } };
  if (kind === 'book') return { kind, hinge: { x: width / 2, y: 0, width: 0, height } };
  return { kind: 'flat' };
}

export function createFakePostureSource(): FakePostureSource {
  const listeners = createListenerSet();
  let currentPosture: Posture = { kind: 'flat' };
  return {
    getPosture: () => currentPosture,
    subscribe: listeners.subscribe,
    setPosture: (posture) => {
      currentPosture = posture;
      listeners.notifyListeners();
    },
  };
}
