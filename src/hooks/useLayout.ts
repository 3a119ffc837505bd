import { useMemo, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Layout } from '../types/layout';
import { computeLayout } from '../utils/layout/computeLayout';
import { useServices } from './useServices';

/** Used until the window reports its size. */
const ASSUMED_WINDOWS = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

export function useLayout(): Layout {
  const { postureSource, isTabletDevice } = useServices();
  const { width, height } = useWindowDimensions();
  const safeAreaInsets = useSafeAreaInsets();
  const posture = useSyncExternalStore(postureSource.subscribe, postureSource.getPosture);
  return useMemo(() => {
    const assumedWindow = ASSUMED_WINDOWS[isTabletDevice ? 'tablet' : 'phone'];
    return computeLayout(width > 0 ? { width, height } : assumedWindow, safeAreaInsets, posture);
  }, [width, height, isTabletDevice, safeAreaInsets, posture]);
}
