import type { SkRect } from '@shopify/react-native-skia';

import type { Graphics } from '../../../../types/graphics';
import type { Atlas, AtlasFrame } from '../../../../types/islandMap';
import { computeAtlasLayout, type AtlasCell } from './atlasLayout';
import type { SpriteCatalog } from './spriteCatalog';

function convertCellToRect({ x, y, sizePx }: AtlasCell): SkRect {
  return { x, y, width: sizePx, height: sizePx };
}

export async function loadAtlas<Name extends string>(
  graphics: Graphics,
  source: number,
  catalog: SpriteCatalog<Name>,
  shadowHex: string,
): Promise<Atlas<Name>> {
  const image = await graphics.loadImage(source);
  const shadowColor = graphics.Skia.Color(shadowHex);
  const { variants } = computeAtlasLayout(catalog);
  const frames = {} as Record<Name, AtlasFrame[]>;
  for (const name of Object.keys(catalog) as Name[]) {
    frames[name] = variants[name].map(({ body, shadow }) => ({
      image,
      body: convertCellToRect(body),
      shadow: shadow && convertCellToRect(shadow),
      shadowColor,
    }));
  }
  return { frames, dispose: () => image.dispose() };
}

/** variant is in [0, 1). */
export function selectVariant(frames: AtlasFrame[], variant: number): AtlasFrame {
  return frames[Math.floor(variant * frames.length)];
}
