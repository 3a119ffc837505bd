import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '../src/types/graphics';

const ASSET_DIRECTORY = path.resolve(__dirname, '../assets');
const DEFAULT_QUALITY = 90;
/** WebP is lossless at this quality. */
export const LOSSLESS_QUALITY = 100;

/** relativePath is relative to assets/. */
export function writeAsset(relativePath: string, content: Uint8Array | string): void {
  const filePath = path.join(ASSET_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

/** The extension of relativePath selects the format. */
export function writeImageAsset(
  graphics: Graphics,
  relativePath: string,
  image: SkImage,
  quality = DEFAULT_QUALITY,
): void {
  const { PNG, JPEG, WEBP } = graphics.ImageFormat;
  const format = { '.png': PNG, '.jpg': JPEG, '.webp': WEBP }[path.extname(relativePath)];
  if (format === undefined) throw new Error(`relativePath ${relativePath} must end in .png, .jpg or .webp`);
  writeAsset(relativePath, image.encodeToBytes(format, quality));
}
