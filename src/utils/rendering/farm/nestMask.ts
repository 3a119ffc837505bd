import type { SkShader } from '@shopify/react-native-skia';

import type { FarmNest } from '../../../types/farmNest';
import type { Graphics } from '../../../types/graphics';
import type { Rectangle } from '../../../types/scene';
import { listChangedRectangles } from '../../simulation/farm/nest/nestChanges';
import { createDrawingScope } from '../common/drawingScope';
import { GLASS_RECT } from './farmView';
import { createMaskPainter } from './maskPainter';
import { listAffectedTiles } from './maskTiles';
import { createTexture } from './textures';

/** A blurred picture of the cavities and the air, from which the shaders derive every outline. */
export interface NestMask {
  /** Repaints a few of the tiles that digging has changed, and returns the latest complete mask. */
  update(nest: FarmNest, elapsedS: number): SkShader;
  isCurrent(nest: FarmNest): boolean;
  dispose(): void;
}

const PIXELS_PER_MM = 1.5;
/** One tile in a frame at 60 Hz. A slower display paints more in each frame, so that it does not fall behind. */
const TILES_PER_SECOND = 60;
/** Each new mask is copied to the GPU, so changes are collected for this long. */
const MIN_UPDATE_INTERVAL_S = 0.1;

export function createNestMask(graphics: Graphics): NestMask {
  const scope = createDrawingScope(graphics);
  const surface = graphics.Skia.Surface.Make(GLASS_RECT.width * PIXELS_PER_MM, GLASS_RECT.height * PIXELS_PER_MM);
  if (surface === null) throw new Error('Cannot create the surface of the nest mask');
  const canvas = scope.track(surface).getCanvas();
  canvas.scale(PIXELS_PER_MM, PIXELS_PER_MM);
  const paintRegion = createMaskPainter(scope);

  let texture: SkShader | null = null;
  let paintedNest: FarmNest | null = null;
  let queuedRevision = 0;
  let queuedTiles: Rectangle[] = [];
  let secondsSincePublishing = 0;

  const publishTexture = (): SkShader => {
    const image = surface.makeImageSnapshot();
    texture?.dispose();
    texture = createTexture(graphics, image, GLASS_RECT, 'Clamp');
    image.dispose();
    secondsSincePublishing = 0;
    return texture;
  };

  function update(nest: FarmNest, elapsedS: number): SkShader {
    if (texture === null || nest !== paintedNest) {
      paintedNest = nest;
      queuedRevision = nest.revision;
      queuedTiles = [];
      paintRegion(canvas, nest, GLASS_RECT);
      return publishTexture();
    }
    secondsSincePublishing += elapsedS;
    if (queuedTiles.length === 0) {
      if (nest.revision === queuedRevision || secondsSincePublishing < MIN_UPDATE_INTERVAL_S) return texture;
      queuedTiles = listAffectedTiles(listChangedRectangles(nest, queuedRevision) ?? [GLASS_RECT]);
      queuedRevision = nest.revision;
    }
    const tileCount = Math.max(1, Math.round(elapsedS * TILES_PER_SECOND));
    for (const tile of queuedTiles.splice(0, tileCount)) paintRegion(canvas, nest, tile);
    return queuedTiles.length === 0 ? publishTexture() : texture;
  }

  return {
    update,
    isCurrent: (nest) => nest === paintedNest && nest.revision === queuedRevision && queuedTiles.length === 0,
    dispose() {
      texture?.dispose();
      scope.dispose();
    },
  };
}
