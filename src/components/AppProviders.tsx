import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';

import { ServicesContext } from '../hooks/useServices';
import { useSettings } from '../hooks/useSettings';
import type { Services } from '../types/services';
import { CLASSIC_THEME } from '../utils/theme/classicTheme';
import { GLASS_THEME } from '../utils/theme/glassTheme';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

const THEMES = { glass: GLASS_THEME, classic: CLASSIC_THEME };

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const theme = THEMES[useSettings((settings) => settings.look)];
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider theme={theme}>{children}</ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
