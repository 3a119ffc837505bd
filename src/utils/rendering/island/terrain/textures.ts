import type { SkImage, SkShader } from '@shopify/react-native-skia';

import type { Graphics } from '../../../../types/graphics';
import type { DrawingScope } from '../../common/drawingScope';

/** Shaders address every map in this many cells per side, whatever its resolution. */
export const MAP_CELL_COUNT = 256;

/** bytes holds 1 byte (alpha) or 4 bytes (opaque RGBA) per cell of a square grid, and fills its whole buffer. */
export function createGridImage(
  { Skia, AlphaType, ColorType }: Graphics,
  bytes: Uint8Array,
  gridSize: number,
): SkImage {
  const rowByteCount = bytes.length / gridSize;
  const colorType = rowByteCount === gridSize ? ColorType.Alpha_8 : ColorType.RGBA_8888;
  const data = Skia.Data.fromBytes(bytes);
  const info = { width: gridSize, height: gridSize, alphaType: AlphaType.Premul, colorType };
  const image = Skia.Image.MakeImage(info, data, rowByteCount);
  data.dispose();
  if (!image) throw new Error(`Cannot create an image of gridSize ${gridSize} from ${bytes.length} bytes`);
  return image;
}

/** Returns a shader that stretches image over MAP_CELL_COUNT cells. scope disposes of the shader and the image. */
export function createMapTexture(scope: DrawingScope, image: SkImage): SkShader {
  const { Skia, TileMode, FilterMode, MipmapMode } = scope.graphics;
  const cellsPerPixel = MAP_CELL_COUNT / scope.track(image).width();
  const matrix = scope.track(Skia.Matrix());
  matrix.scale(cellsPerPixel, cellsPerPixel);
  return scope.track(
    image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None, matrix),
  );
}

export async function loadTileTexture(scope: DrawingScope, source: number): Promise<SkShader> {
  const { TileMode, FilterMode, MipmapMode } = scope.graphics;
  const image = scope.track(await scope.graphics.loadImage(source));
  return scope.track(image.makeShaderOptions(TileMode.Repeat, TileMode.Repeat, FilterMode.Linear, MipmapMode.None));
}
