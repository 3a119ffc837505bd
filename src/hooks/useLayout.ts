import { createContext, useContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Layout, Posture } from '../types/layout';
import { computeLayout } from '../utils/layout/computeLayout';

export const PostureContext = createContext<Posture>({ kind: 'flat' });

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const safeAreaInsets = useSafeAreaInsets();
  const posture = useContext(PostureContext);
  return useMemo(
    () => computeLayout({ width, height }, safeAreaInsets, posture),
    [width, height, safeAreaInsets, posture],
  );
}
