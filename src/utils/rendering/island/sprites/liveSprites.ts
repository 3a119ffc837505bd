import effectsSource from '../../../../../assets/island/effects.webp';
import groundSource from '../../../../../assets/island/ground.webp';
import type { AtlasFrame } from '../../../../types/islandMap';
import type { DrawingScope } from '../../common/drawingScope';
import { loadAtlas } from './atlas';
import { createAtlasBatch, type AtlasBatch } from './atlasBatch';
import { EFFECT_SPRITES, GROUND_SPRITES, type EffectSpriteName, type GroundSpriteName } from './spriteCatalog';

const GROUND_SHADOW_HEX = '#1A0F12';
const CLOUD_SHADOW_HEX = '#031A40';

/** The sprites that only the live map needs, and the batch that draws them. */
export interface LiveSprites {
  ground: Record<GroundSpriteName, AtlasFrame[]>;
  effects: Record<EffectSpriteName, AtlasFrame[]>;
  batch: AtlasBatch;
}

export async function loadLiveSprites(scope: DrawingScope): Promise<LiveSprites> {
  const { graphics } = scope;
  return {
    ground: scope.track(await loadAtlas(graphics, groundSource, GROUND_SPRITES, GROUND_SHADOW_HEX)).frames,
    effects: scope.track(await loadAtlas(graphics, effectsSource, EFFECT_SPRITES, CLOUD_SHADOW_HEX)).frames,
    batch: scope.track(createAtlasBatch(graphics)),
  };
}
