import type { Vector2 } from '../../../src/types/geometry';
import { createArtRandom } from '../../../src/utils/rendering/common/random';
import type { Materials } from '../materials';
import type { Painter } from '../painter';

const SEED_VARIANTS = [0, 0, 1, 1, 1, 2, 2, 3];
const SEED_PIXELS_PER_UNIT = 8;
const BRIGHTENING_MATRIX = [1.4, 0, 0, 0, 0.03, 0, 1.4, 0, 0, 0.02, 0, 0, 1.45, 0, 0.01, 0, 0, 0, 1, 0];

export function drawKnob({ drawCircle, createVerticalGradient }: Painter, x: number, y: number, radius: number): void {
  drawCircle(x, y + radius * 0.35, radius * 1.1, '#000000a0', { blur: radius * 0.25 });
  drawCircle(x, y, radius, createVerticalGradient(y - radius, y + radius, ['#fbe4a4', '#b07c30', '#4a2e10']));
  drawCircle(x, y, radius * 0.62, createVerticalGradient(y - radius, y + radius, ['#8c6024', '#f0cc80']));
}

export function drawSeeds(
  { canvas, scope, materials: { itemBatch } }: Painter,
  positions: Vector2[],
  length: number,
): void {
  const random = createArtRandom(positions.length);
  itemBatch.begin(SEED_PIXELS_PER_UNIT);
  positions.forEach(([x, y], index) =>
    itemBatch.addItem('seed', SEED_VARIANTS[index % SEED_VARIANTS.length], x, y, (random() - 0.5) * 1.6, length),
  );
  // The sprites are lit for the inside of a nest, so they are brightened for the desk.
  const paint = scope.createPaint('#ffffff');
  paint.setColorFilter(scope.track(scope.graphics.Skia.ColorFilter.MakeMatrix(BRIGHTENING_MATRIX)));
  canvas.saveLayer(paint);
  itemBatch.draw(canvas);
  canvas.restore();
}

/** Draws a worker's portrait, centered on the origin. */
export function drawAnt(
  { canvas, scope, materials }: Painter,
  speciesId: keyof Materials['antImages'],
  size: number,
): void {
  const { FilterMode, MipmapMode } = scope.graphics;
  const image = materials.antImages[speciesId];
  canvas.drawImageRectOptions(
    image,
    { x: 0, y: 0, width: image.width(), height: image.height() },
    { x: -size / 2, y: -size / 2, width: size, height: size },
    FilterMode.Linear,
    MipmapMode.Linear,
  );
}
