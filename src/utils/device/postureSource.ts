import { type NativeModule, requireOptionalNativeModule } from 'expo';

import type { Posture } from '../../types/layout';
import type { PostureSource } from '../../types/services';
import { createListenerSet } from '../runner/listenerSet';

type FoldPostureEvents = { onPostureChange(posture: Posture): void };

/** The native module exists only in Android builds; on iOS and in Expo Go the posture stays flat. */
export function createPostureSource(): PostureSource {
  const listeners = createListenerSet();
  let currentPosture: Posture = { kind: 'flat' };

  const nativeModule = requireOptionalNativeModule<InstanceType<typeof NativeModule<FoldPostureEvents>>>('FoldPosture');
  nativeModule?.addListener('onPostureChange', (posture) => {
    currentPosture = posture;
    listeners.notifyListeners();
  });

  return { getPosture: () => currentPosture, subscribe: listeners.subscribe };
}
