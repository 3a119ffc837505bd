import { Asset } from 'expo-asset';

/** A browser rejects play() before the first tap, and expo-audio's web player leaves that promise unhandled. */
function ignoreRefusedPlayback(): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function playIfAllowed(): Promise<void> {
    return play.call(this).catch(() => undefined);
  };
}

/** Loads CanvasKit from the dev server and disables Chromium's swipe-to-go-back gesture. */
export async function prepareBrowser(): Promise<void> {
  document.documentElement.style.overscrollBehavior = 'none';
  document.body.style.overscrollBehavior = 'none';
  ignoreRefusedPlayback();
  // canvaskit.js requires "fs" and "path"; the dynamic import keeps it out of the Android and iOS dev bundles.
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves the asset
  const wasmAsset = Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm'));
  await LoadSkiaWeb({ locateFile: () => wasmAsset.uri });
}
