import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GLASS_THEME } from '../../utils/theme/glassTheme';

/** The scene needs light status icons in every look, so the part of the status bar beside the scene is dark too. */
export function DarkStatusBar(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <>
      <StatusBar style="light" />
      <View style={{ height: top, backgroundColor: GLASS_THEME.colors.background }} />
    </>
  );
}
