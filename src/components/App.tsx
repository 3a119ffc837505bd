import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';

import type { Services } from '../types/services';
import { loadSettings } from '../utils/settings/settingsStore';
import { FONT_ASSETS } from '../utils/theme/fonts';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './navigation/ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';

interface AppProps {
  services: Services;
}

const FONTS = { ...FONT_ASSETS, ...MaterialCommunityIcons.font };

export function App({ services }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);
  // After a font error the app continues with the system font.
  const isReady = areSettingsLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadSettings(services.settingsStorage).then(() => setAreSettingsLoaded(true));
  }, [services]);

  useEffect(() => {
    if (isReady) void hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services}>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
