import type { SkCanvas } from '@shopify/react-native-skia';

import type { Farm } from '../../../types/farm';
import type { FarmRendererOptions, NestInteriorFrame, NestInteriorRenderer } from '../../../types/farmRendering';
import type { Vector2 } from '../../../types/geometry';
import type { Graphics } from '../../../types/graphics';
import type { Season } from '../../../types/simulation';
import type { SkyState } from '../../../types/sky';
import { FARM_HEIGHT_MM, FARM_WIDTH_MM, GROUND_Y } from '../../simulation/farm/farmGeometry';
import { getSurfaceY } from '../../simulation/farm/nest/surface';
import { mixHexColors } from '../common/color';
import { type DrawingScope, withDrawingScope } from '../common/drawingScope';
import { createNestScene } from './nestScene';
import { createPictureCache } from './pictureCache';
import type { Vegetation } from './vegetation';

const UNBOUNDED_EXTENT_MM = 4000;
const BOUNDS = {
  x: -UNBOUNDED_EXTENT_MM,
  y: -UNBOUNDED_EXTENT_MM,
  width: 2 * UNBOUNDED_EXTENT_MM,
  height: 2 * UNBOUNDED_EXTENT_MM,
};
const SKY_RECT = { ...BOUNDS, height: UNBOUNDED_EXTENT_MM + GROUND_Y + 10 };
/** The sky is recorded again after each of this many steps of a day. */
const DAY_STEP_COUNT = 720;
const SNOW_DEPTH_MM = 5;

const SEASON_PLANTS: Record<Season, Pick<Vegetation, 'mossCover' | 'grassCover' | 'tint'>> = {
  spring: { mossCover: 1, grassCover: 0.62 },
  summer: { mossCover: 1, grassCover: 1 },
  autumn: { mossCover: 0.9, grassCover: 1, tint: '#ffc070' },
  winter: { mossCover: 0, grassCover: 0.5, tint: '#d0a890' },
};

const ZENITH_COLORS = { night: '#0a1230', day: '#4f94c4', twilight: '#4a4a80' };
const HORIZON_COLORS = { night: '#22335a', day: '#dcead4', twilight: '#f0a468' };

function getSkyColor({ night, day, twilight }: typeof ZENITH_COLORS, sky: SkyState): string {
  return mixHexColors(mixHexColors(night, day, sky.daylight), twilight, sky.twilight * 0.75);
}

function drawSky(canvas: SkCanvas, scope: DrawingScope, sky: SkyState): void {
  const colors = [getSkyColor(ZENITH_COLORS, sky), getSkyColor(HORIZON_COLORS, sky)];
  const paint = scope.createPaint(scope.createLinearGradient([0, -130], [0, GROUND_Y], colors));
  paint.setDither(true);
  canvas.drawRect(SKY_RECT, paint);
}

function drawSnow(canvas: SkCanvas, scope: DrawingScope, { nest }: Farm): void {
  const xs = Array.from({ length: (FARM_WIDTH_MM * 3) / 2 + 1 }, (_, index) => index * 2 - FARM_WIDTH_MM);
  const getDepth = (x: number): number =>
    (SNOW_DEPTH_MM + Math.sin(x / 9) * 0.6 + Math.sin(x / 23)) *
    Math.min(1, Math.max(0, Math.abs(x - nest.mound.x) - 6) / 14);
  const topEdge = xs.map((x): Vector2 => [x, getSurfaceY(nest, x) - getDepth(x)]);
  const bottomEdge = xs.map((x): Vector2 => [x, getSurfaceY(nest, x) + getDepth(x) * 0.25]).reverse();
  canvas.drawPath(scope.createPolygon([...topEdge, ...bottomEdge]), scope.createPaint('#eef3f8'));
}

/** The ground darkens with distance from the nest, so that it needs no edge. */
function drawDistanceShade(canvas: SkCanvas, scope: DrawingScope): void {
  const [clear, dark] = ['#14100c00', '#14100cf0'];
  const depthShade = scope.createLinearGradient([0, FARM_HEIGHT_MM - 30], [0, FARM_HEIGHT_MM + 70], [clear, dark]);
  const sideShade = scope.createLinearGradient(
    [-FARM_WIDTH_MM, 0],
    [2 * FARM_WIDTH_MM, 0],
    [dark, clear, clear, dark],
    [0, 0.28, 0.72, 1],
  );
  canvas.drawPaint(scope.createPaint(depthShade));
  canvas.drawPaint(scope.createPaint(sideShade));
}

/** Returns the renderer of a cross-section through an outdoor nest. */
export async function createNestInteriorRenderer(
  graphics: Graphics,
  options: FarmRendererOptions,
): Promise<NestInteriorRenderer> {
  const scene = await createNestScene(graphics, options);
  const [skyCache, snowCache, shadeCache] = [0, 1, 2].map(() => scene.scope.track(createPictureCache(graphics)));

  function draw(canvas: SkCanvas, interior: Farm, frame: NestInteriorFrame): boolean {
    const drawCached = (
      cache: typeof skyCache,
      key: number,
      record: (canvas: SkCanvas, scope: DrawingScope) => void,
    ): void =>
      cache.draw(canvas, key, (pictureCanvas) => withDrawingScope(graphics, (scope) => record(pictureCanvas, scope)));
    const { sky } = frame;
    return scene.draw(canvas, interior, frame, {
      bounds: BOUNDS,
      vegetation: { ...SEASON_PLANTS[frame.season], clearingX: null, repeatCount: 1 },
      drawAir: () =>
        drawCached(skyCache, Math.floor(sky.dayFraction * DAY_STEP_COUNT), (skyCanvas, scope) =>
          drawSky(skyCanvas, scope, sky),
        ),
      drawFixtures: () => {
        if (frame.season !== 'winter') return;
        drawCached(snowCache, interior.nest.mound.heightMm, (snowCanvas, scope) =>
          drawSnow(snowCanvas, scope, interior),
        );
      },
      drawLight: () => drawCached(shadeCache, 0, drawDistanceShade),
    });
  }

  return { draw, dispose: scene.scope.dispose };
}
