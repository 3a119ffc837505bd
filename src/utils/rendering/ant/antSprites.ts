import type { SkImage } from '@shopify/react-native-skia';

import type { AntSprites, SpriteFrame, SpriteLevels } from '../../../types/antSprite';
import type { Graphics } from '../../../types/graphics';
import type { SpeciesId } from '../../../types/species';
import { mapValues } from '../common/mapValues';
import { RIVAL_SHEETS, type SheetAsset, SPECIES_SHEETS } from './sheetAssets';
import { LEVEL_LENGTHS_PX, type LevelIndices, type SheetLayout } from './spriteLayout';

type SheetSprites = Pick<AntSprites, 'forms' | 'items'>;

interface SharedSheet {
  image: Promise<SkImage>;
  sprites: SheetSprites;
  referenceCount: number;
}

const sheetCaches = new WeakMap<Graphics, Map<SheetAsset, SharedSheet>>();

function resolveLayout({ Skia }: Graphics, layout: SheetLayout): SheetSprites {
  const frames = layout.frames.map(([x, y, width, height, pivotX, pivotY, length]): SpriteFrame => ({
    rect: Skia.XYWHRect(x, y, width, height),
    pivotX: pivotX / length,
    pivotY: pivotY / length,
    lengthsPerPixel: 1 / length,
  }));
  const resolveSprites = (sprites: LevelIndices[]): SpriteLevels[] =>
    sprites.map((indices) => LEVEL_LENGTHS_PX.map((_, level) => frames[indices[Math.min(level, indices.length - 1)]]));
  return {
    forms: mapValues(layout.forms, (form) => ({
      ...form,
      top: resolveSprites(form.top),
      sideRight: resolveSprites(form.sideRight),
      sideLeft: resolveSprites(form.sideLeft),
    })),
    items: mapValues(layout.items, resolveSprites),
  };
}

/** A decoded sheet takes 16 to 24 MB, so the farm, the island and the nest view share one. */
async function acquireSheet(graphics: Graphics, asset: SheetAsset): Promise<AntSprites> {
  const cache = sheetCaches.get(graphics) ?? new Map<SheetAsset, SharedSheet>();
  sheetCaches.set(graphics, cache);
  const sheet = cache.get(asset) ?? {
    image: graphics.loadImage(asset.imageSource),
    sprites: resolveLayout(graphics, asset.layout),
    referenceCount: 0,
  };
  cache.set(asset, sheet);
  sheet.referenceCount++;
  const image = await sheet.image.catch((error: unknown) => {
    cache.delete(asset);
    throw error;
  });

  function dispose(): void {
    sheet.referenceCount--;
    if (sheet.referenceCount !== 0) return;
    cache.delete(asset);
    image.dispose();
  }

  return { ...sheet.sprites, image, dispose };
}

export function loadAntSprites(graphics: Graphics, speciesId: SpeciesId): Promise<AntSprites> {
  return acquireSheet(graphics, SPECIES_SHEETS[speciesId]);
}

/** Loads a small sheet in which every form and view is the worker from above, and every item is her corpse. */
export function loadRivalSprites(graphics: Graphics, speciesId: SpeciesId): Promise<AntSprites> {
  return acquireSheet(graphics, RIVAL_SHEETS[speciesId]);
}
