import type { SkImage, SkShader } from '@shopify/react-native-skia';

import type { Graphics } from '../../../../types/graphics';
import { createDrawingScope } from '../../common/drawingScope';
import { createGridImage, createMapTexture } from './textures';

const MIN_REBUILD_INTERVAL_S = 0.2;
const OPAQUE_BLACK = [0, 0, 0, 255];

/** A map that follows the simulation. It is black until its first update. */
export interface CachedTexture {
  /** Calls createImage if key has changed, a few times a second at most. Returns true while the texture is stale. */
  update(key: string, nowS: number, createImage: () => SkImage): boolean;
  getShader(): SkShader;
  dispose(): void;
}

export function createCachedTexture(graphics: Graphics): CachedTexture {
  const scope = createDrawingScope(graphics);
  let shader = createMapTexture(scope, createGridImage(graphics, Uint8Array.from(OPAQUE_BLACK), 1));
  let builtKey: string | null = null;
  let builtTimeS = -Infinity;
  return {
    update(key, nowS, createImage) {
      if (key === builtKey) return false;
      if (Math.abs(nowS - builtTimeS) < MIN_REBUILD_INTERVAL_S) return true;
      scope.dispose();
      shader = createMapTexture(scope, createImage());
      builtKey = key;
      builtTimeS = nowS;
      return false;
    },
    getShader: () => shader,
    dispose: scope.dispose,
  };
}
