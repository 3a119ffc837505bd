import { readFileSync } from 'node:fs';

import type { SkData } from '@shopify/react-native-skia';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

import type { Graphics } from '../src/types/graphics';

/** Returns Skia's headless API. A source is a file path, which is what an asset import evaluates to in Node. */
export async function createNodeGraphics(): Promise<Graphics> {
  Object.assign(globalThis, { CanvasKit: await initializeCanvasKit() });
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the module reads the CanvasKit global
  const headless = require('@shopify/react-native-skia/lib/commonjs/headless');
  const Skia: Graphics['Skia'] = headless.getSkiaExports().Skia;

  function decodeFile<Result>(source: number, decode: (data: SkData) => Result | null): Result {
    const result = decode(Skia.Data.fromBytes(new Uint8Array(readFileSync(source))));
    if (result === null) throw new Error(`Cannot decode the asset at source ${source}`);
    return result;
  }

  return {
    ...headless,
    Skia,
    loadImage: async (source) => decodeFile(source, (data) => Skia.Image.MakeImageFromEncoded(data)),
    loadTypeface: async (source) => decodeFile(source, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data)),
  };
}
