import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { FarmLayer } from '../../../types/farmRendering';
import type { Graphics } from '../../../types/graphics';
import type { Rectangle } from '../../../types/scene';
import { lerp, smoothstep } from '../../math';
import { FARM_HEIGHT_MM, FARM_WIDTH_MM, GROUND_Y } from '../../simulation/farm/farmGeometry';
import { mixHexColors } from '../common/color';
import { withDrawingScope } from '../common/drawingScope';
import { createArtRandom } from '../common/random';
import { isNearRectangle } from './farmView';
import { getLogImageRect } from './groundPainter';
import { createPictureCache } from './pictureCache';
import type { SoilPalette } from './soilPalettes';
import { PEBBLE_CELL_PX, PEBBLE_COLUMN_COUNT } from './textureLayout';

interface Pebble {
  x: number;
  y: number;
  size: number;
  variant: number;
  color: string;
}

/** Large stones keep to the gravel at the bottom and to the sides, where the ants seldom dig. */
const PEBBLE_GROUPS = [
  { zone: 'soil', count: 430, minSizeMm: 2.4, maxSizeMm: 5.5 },
  { zone: 'soil', count: 80, minSizeMm: 5, maxSizeMm: 11 },
  { zone: 'sides', count: 16, minSizeMm: 10, maxSizeMm: 21 },
  { zone: 'gravel', count: 240, minSizeMm: 3, maxSizeMm: 10 },
  { zone: 'gravel', count: 60, minSizeMm: 11, maxSizeMm: 25 },
] as const;
const CLUSTER_COUNT = 22;

function createPebbles(palette: SoilPalette): Pebble[] {
  const random = createArtRandom(21);
  const nextNormal = (): number => (random() + random() + random() - 1.5) * 2;
  const nextSoilY = (): number => lerp(GROUND_Y + 12, FARM_HEIGHT_MM, random());
  const clusters = Array.from({ length: CLUSTER_COUNT }, () => ({ x: random() * FARM_WIDTH_MM, y: nextSoilY() }));
  const createPosition = {
    soil: (index: number) => {
      const { x, y } = clusters[index % CLUSTER_COUNT];
      return { x: x + nextNormal() * 24, y: Math.max(GROUND_Y + 9, y + nextNormal() * 9) };
    },
    sides: (index: number, count: number) => ({
      x: Math.abs((index % 2) * FARM_WIDTH_MM - random() * 44),
      y: lerp(GROUND_Y + 14, FARM_HEIGHT_MM - 30, (index + random()) / count),
    }),
    gravel: (index: number, count: number, size: number) => ({
      x: ((index + random()) / count) * FARM_WIDTH_MM,
      y: FARM_HEIGHT_MM + 1 - Math.abs(nextNormal()) * (size > 10 ? 11 : 15),
    }),
  };
  return PEBBLE_GROUPS.flatMap(({ zone, count, minSizeMm, maxSizeMm }) =>
    Array.from({ length: count }, (_, index) => {
      const size = lerp(minSizeMm, maxSizeMm, random() ** 2);
      const { x, y } = createPosition[zone](index, count, size);
      const stoneColor = mixHexColors(
        palette.stones[Math.floor(random() * palette.stones.length)],
        palette.beds[2],
        0.3,
      );
      const color = mixHexColors(stoneColor, '#140a02', 0.18 * smoothstep(220, FARM_HEIGHT_MM, y));
      return { x, y, size, color, variant: Math.floor(random() * PEBBLE_COLUMN_COUNT ** 2) };
    }),
  );
}

function drawPebbles(graphics: Graphics, canvas: SkCanvas, sheet: SkImage, pebbles: Pebble[]): void {
  const { Skia, BlendMode, FilterMode, MipmapMode } = graphics;
  withDrawingScope(graphics, (scope) => {
    const getCell = ({ variant }: Pebble): Rectangle => ({
      x: (variant % PEBBLE_COLUMN_COUNT) * PEBBLE_CELL_PX,
      y: Math.floor(variant / PEBBLE_COLUMN_COUNT) * PEBBLE_CELL_PX,
      width: PEBBLE_CELL_PX,
      height: PEBBLE_CELL_PX,
    });
    const transforms = pebbles.map(({ x, y, size }) =>
      Skia.RSXform(size / PEBBLE_CELL_PX, 0, x - size / 2, y - size / 2),
    );
    const colors = pebbles.map(({ color }) => Skia.Color(color));
    const sampling = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };
    canvas.drawAtlas(
      sheet,
      pebbles.map(getCell),
      transforms,
      scope.createPaint('#ffffff'),
      BlendMode.Modulate,
      colors,
      sampling,
    );
  });
}

export function createPebbleLayer(graphics: Graphics, sheet: SkImage, palette: SoilPalette): FarmLayer {
  const pebbles = createPebbles(palette);
  const cache = createPictureCache(graphics);
  return {
    draw(canvas, { nest }) {
      cache.draw(canvas, nest.shapeSeed, (pictureCanvas) => {
        const logRect = nest.log && getLogImageRect(nest.log);
        const isInSoil = ({ x, y }: Pebble): boolean => logRect === null || !isNearRectangle(logRect, x, y, -2);
        drawPebbles(graphics, pictureCanvas, sheet, pebbles.filter(isInSoil));
      });
    },
    dispose: cache.dispose,
  };
}
