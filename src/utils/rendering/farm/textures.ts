import type { SkImage, SkShader } from '@shopify/react-native-skia';

import type { Graphics } from '../../../types/graphics';
import type { Rectangle } from '../../../types/scene';
import { renderImage } from '../common/canvas';
import { type DrawingScope, withDrawingScope } from '../common/drawingScope';

type TileModeName = 'Repeat' | 'Clamp' | 'Mirror';

/** Returns the level of a texture that suits a density, in device pixels per unit of its rectangle. */
export type LevelSelector = (pixelsPerUnit: number) => SkShader;

const MIN_LEVEL_WIDTH_PX = 32;
const MAX_TEXELS_PER_PIXEL = 1.7;

export function createSquare(size: number): Rectangle {
  return { x: 0, y: 0, width: size, height: size };
}

/** Returns a shader that maps image onto rectangle. The caller disposes of it. */
export function createTexture(
  graphics: Graphics,
  image: SkImage,
  rectangle: Rectangle,
  tileMode: TileModeName,
): SkShader {
  const { Skia, TileMode, FilterMode, MipmapMode } = graphics;
  const matrix = Skia.Matrix();
  matrix.translate(rectangle.x, rectangle.y);
  matrix.scale(rectangle.width / image.width(), rectangle.height / image.height());
  const mode = TileMode[tileMode];
  const shader = image.makeShaderOptions(mode, mode, FilterMode.Linear, MipmapMode.None, matrix);
  matrix.dispose();
  return shader;
}

function renderTile(graphics: Graphics, image: SkImage, sizePx: number, blurPx = 0): SkImage {
  return renderImage(graphics, sizePx, sizePx, (canvas) =>
    withDrawingScope(graphics, (scope) => {
      const paint = scope.createPaint(scope.track(createTexture(graphics, image, createSquare(sizePx), 'Repeat')));
      if (blurPx > 0) {
        paint.setImageFilter(
          scope.track(graphics.Skia.ImageFilter.MakeBlur(blurPx, blurPx, graphics.TileMode.Decal, null)),
        );
      }
      canvas.drawPaint(paint);
    }),
  );
}

/**
 * Returns a square image followed by copies of half the size each. Skia's CPU backend ignores mipmaps in the
 * children of a runtime effect, and a GPU leaves their level undefined inside a branch.
 */
export function createImageLevels(scope: DrawingScope, image: SkImage): SkImage[] {
  const levels = [image];
  for (let sizePx = image.width() / 2; sizePx >= MIN_LEVEL_WIDTH_PX; sizePx /= 2) {
    levels.push(scope.track(renderTile(scope.graphics, levels[levels.length - 1], sizePx)));
  }
  return levels;
}

/** Maps each level onto a repeating square of tileSize units. */
export function createLevelSelector(scope: DrawingScope, levels: SkImage[], tileSize: number): LevelSelector {
  const shaders = levels.map((level) =>
    scope.track(createTexture(scope.graphics, level, createSquare(tileSize), 'Repeat')),
  );
  const densities = levels.map((level) => level.width() / tileSize);
  return (pixelsPerUnit) => {
    const index = densities.findIndex((density) => density <= pixelsPerUnit * MAX_TEXELS_PER_PIXEL);
    return shaders[index < 0 ? shaders.length - 1 : index];
  };
}

export function createBlurredTile(scope: DrawingScope, image: SkImage, tileSize: number, blur: number): SkShader {
  const sizePx = image.width();
  const blurred = scope.track(renderTile(scope.graphics, image, sizePx, (blur * sizePx) / tileSize));
  return scope.track(createTexture(scope.graphics, blurred, createSquare(tileSize), 'Repeat'));
}
