import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { prepareBrowser } from './preview/prepareBrowser';

// On web, the Skia module reads global.CanvasKit when it is evaluated, so the app is imported after prepareBrowser.
const DevApp = lazy(async () => {
  if (Platform.OS === 'web') await prepareBrowser();
  const { createDevApp } = await import('./createDevApp');
  return { default: await createDevApp() };
});

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
