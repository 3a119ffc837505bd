import * as SkiaModule from '@shopify/react-native-skia';

import type { Graphics } from '../../types/graphics';

const { Skia, loadData } = SkiaModule;

async function decodeAsset<Result>(
  source: number,
  decode: (data: SkiaModule.SkData) => Result | null,
): Promise<Result> {
  const result = await loadData(source, decode);
  if (result === null) throw new Error(`Cannot decode the asset with source ${source}`);
  return result;
}

export const deviceGraphics: Graphics = {
  ...SkiaModule,
  loadImage: (source) => decodeAsset(source, (data) => Skia.Image.MakeImageFromEncoded(data)),
  loadTypeface: (source) => decodeAsset(source, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data)),
};
