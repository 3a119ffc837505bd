import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '../../src/types/graphics';
import { lerp, TAU } from '../../src/utils/math';
import { mixHexColors } from '../../src/utils/rendering/common/color';
import { GRAIN_TILE_MM, GRAIN_TILE_PX, THATCH_TILE_MM } from '../../src/utils/rendering/farm/textureLayout';
import { renderArt } from './artContext';
import { createStoneSheet } from './stones';

const STONE_STYLE = { columnCount: 7, cellPx: 128, sharpness: 4, maxTilt: Math.PI, shadowAlpha: 0.55 };
const GRAIN_LAYERS = [
  { count: 7000, minSizeMm: 0.6, maxSizeMm: 1.1, shade: 0.2 },
  { count: 1200, minSizeMm: 0.8, maxSizeMm: 1.6, shade: 0.1 },
  { count: 90, minSizeMm: 1.5, maxSizeMm: 2.7, shade: 0.1 },
  { count: 300, minSizeMm: 0.4, maxSizeMm: 0.8, shade: 0.1 },
];
const MINERAL_COLORS = ['#8c8886', '#ffffff', '#ffffff', '#f0ceb4', '#f0ceb4', ...Array<string>(19).fill('#e4e2de')];
/** Brightens the tile to the mean of 0.5 that the shaders assume. */
const MEAN_CORRECTION_COLOR = '#181e22';

const THATCH_TILE_PX = 768;
const NEEDLE_COUNT = 2600;
const NEEDLE_COLORS = ['#3c2210', '#6a3c1a', '#a06a30', '#d4a058', '#84502a', '#b88444'];

/** Calls draw at (x, y) and at each copy of it, one tile away, that is within margin of the tile. */
function drawWrapped(
  x: number,
  y: number,
  tileSize: number,
  margin: number,
  draw: (x: number, y: number) => void,
): void {
  const listCopies = (value: number): number[] =>
    [value - tileSize, value, value + tileSize].filter((copy) => copy > -margin && copy < tileSize + margin);
  for (const copyX of listCopies(x)) for (const copyY of listCopies(y)) draw(copyX, copyY);
}

/** Returns a tileable heap of lit grains. */
export function createGrainTile(graphics: Graphics): SkImage {
  const { Skia, BlendMode, FilterMode, MipmapMode } = graphics;
  const stones = createStoneSheet(graphics, STONE_STYLE);
  const { columnCount, cellPx } = STONE_STYLE;
  return renderArt(graphics, GRAIN_TILE_PX, GRAIN_TILE_PX, ({ canvas, scope, nextInRange, pickItem }) => {
    canvas.clear(Skia.Color('#483e34'));
    canvas.scale(GRAIN_TILE_PX / GRAIN_TILE_MM, GRAIN_TILE_PX / GRAIN_TILE_MM);
    const paint = scope.createPaint('#ffffff');
    const pickCellOffset = (): number => Math.floor(nextInRange(0, columnCount)) * cellPx;
    for (const { count, minSizeMm, maxSizeMm, shade } of GRAIN_LAYERS) {
      for (let index = 0; index < count; index++) {
        const size = lerp(minSizeMm, maxSizeMm, nextInRange(0, 1) ** 1.5);
        const tint = Skia.Color(mixHexColors(pickItem(MINERAL_COLORS), '#000000', shade + nextInRange(-0.1, 0.1)));
        paint.setColorFilter(scope.track(Skia.ColorFilter.MakeBlend(tint, BlendMode.Modulate)));
        const source = { x: pickCellOffset(), y: pickCellOffset(), width: cellPx, height: cellPx };
        drawWrapped(nextInRange(0, GRAIN_TILE_MM), nextInRange(0, GRAIN_TILE_MM), GRAIN_TILE_MM, size, (x, y) => {
          const destination = { x: x - size / 2, y: y - size / 2, width: size, height: size };
          canvas.drawImageRectOptions(stones, source, destination, FilterMode.Linear, MipmapMode.Linear, paint);
        });
      }
    }
    canvas.drawPaint(scope.createPaint(MEAN_CORRECTION_COLOR, { blendMode: 'ColorDodge' }));
  });
}

/** Returns a tileable heap of conifer needles. */
export function createThatchTile(graphics: Graphics): SkImage {
  return renderArt(graphics, THATCH_TILE_PX, THATCH_TILE_PX, ({ canvas, nextInRange, pickItem, drawLine }) => {
    canvas.clear(graphics.Skia.Color('#24140a'));
    canvas.scale(THATCH_TILE_PX / THATCH_TILE_MM, THATCH_TILE_PX / THATCH_TILE_MM);
    for (let index = 0; index < NEEDLE_COUNT; index++) {
      const [angle, halfLength, width] = [nextInRange(0, TAU), nextInRange(2, 5.5), nextInRange(0.35, 0.8)];
      const [dx, dy] = [Math.cos(angle) * halfLength, Math.sin(angle) * halfLength * 0.6];
      const color = mixHexColors('#24140a', pickItem(NEEDLE_COLORS), (index / NEEDLE_COUNT) ** 2);
      drawWrapped(nextInRange(0, THATCH_TILE_MM), nextInRange(0, THATCH_TILE_MM), THATCH_TILE_MM, 7, (x, y) => {
        const drawStroke = (offsetY: number, strokeWidth: number, strokeColor: string): void =>
          drawLine([x - dx, y - dy + offsetY], [x + dx, y + dy + offsetY], strokeWidth, strokeColor);
        drawStroke(0.25, width * 1.3, '#140a0460');
        drawStroke(0, width, color);
        drawStroke(-width * 0.2, width * 0.3, mixHexColors(color, '#ffe0a8', 0.25));
      });
    }
  });
}
