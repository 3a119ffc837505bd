import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '../../src/types/graphics';
import { BACKDROP_HEIGHT_MM } from '../../src/utils/rendering/farm/textureLayout';
import { FARM_WIDTH_MM } from '../../src/utils/simulation/farm/farmGeometry';
import { type ArtContext, renderArt } from './artContext';
import { getStemPoints } from './plants';

const BACKDROP_PIXELS_PER_MM = 3;

function drawGlow(
  { canvas, scope, drawOval }: ArtContext,
  y: number,
  radiusX: number,
  radiusY: number,
  colors: string[],
): void {
  canvas.save();
  canvas.translate(0, y);
  canvas.scale(radiusX, radiusY);
  drawOval([0, 0], 1, 1, scope.createRadialGradient([0, 0], 1, colors));
  canvas.restore();
}

/** White light and its rays, which the renderer tints with the lamp's color. */
export function drawLampGlow(art: ArtContext): void {
  const { scope } = art;
  art.drawPath(
    'M-150 0h300v60h-300Z',
    scope.createLinearGradient([0, 0], [0, 56], ['#ffffffa0', '#ffffff38', '#ffffff0c', '#ffffff00']),
  );
  const rayFill = scope.createLinearGradient([0, 0], [0, 90], ['#ffffff20', '#ffffff00']);
  for (let index = 0; index < 9; index++) {
    const x = -132 + index * 33 + art.nextInRange(-8, 8);
    const width = art.nextInRange(4, 11);
    art.drawPath(`M${x - width} 0h${width * 2}L${x * 1.2 + width * 1.8} 90h${-width * 3.6}Z`, rayFill, { blur: 2.5 });
  }
  drawGlow(art, 0, 190, 48, ['#ffffff90', '#ffffff58', '#ffffff24', '#ffffff0a', '#ffffff00']);
  drawGlow(art, 70, 110, 30, ['#ffffff40', '#ffffff28', '#ffffff10', '#ffffff04', '#ffffff00']);
}

export function drawMistCone(art: ArtContext): void {
  const fill = art.scope.createLinearGradient([0, 0], [0, 68], ['#f0fbffb0', '#e0f4f438', '#e0f4f400']);
  art.drawPath('M0 1L-32 68h64Z', fill, { blur: 2.6 });
}

export function drawDroplet(art: ArtContext): void {
  art.drawOval(
    [0, 0],
    1,
    1.12,
    art.scope.createLinearGradient([0, -1], [0, 1], ['#140c046c', '#8080700c', '#fff4d890']),
  );
  art.drawOval([-0.25, -0.5], 0.32, 0.2, '#ffffffe6');
}

export function drawShadow(art: ArtContext): void {
  drawGlow(art, 0, 1, 1, ['#2a1406c8', '#2a1406b0', '#2a140670', '#2a140600']);
}

/** Returns out-of-focus grass on a transparent ground, to stand behind the surface. */
export function createBackdrop(graphics: Graphics): SkImage {
  const [widthPx, heightPx] = [FARM_WIDTH_MM * BACKDROP_PIXELS_PER_MM, BACKDROP_HEIGHT_MM * BACKDROP_PIXELS_PER_MM];
  return renderArt(graphics, widthPx, heightPx, (art) => {
    const { Skia, TileMode } = graphics;
    const layerPaint = art.scope.createPaint('#ffffff');
    layerPaint.setImageFilter(art.scope.track(Skia.ImageFilter.MakeBlur(0.9, 0.9, TileMode.Decal, null)));
    art.canvas.scale(BACKDROP_PIXELS_PER_MM, BACKDROP_PIXELS_PER_MM);
    art.canvas.saveLayer(layerPaint);
    for (let index = 0; index < 190; index++) {
      const x = art.nextInRange(0, FARM_WIDTH_MM);
      const length = art.nextInRange(20, 56) * (0.6 + Math.abs(x - 140) / 220);
      const points = getStemPoints([x, BACKDROP_HEIGHT_MM], length, art.nextInRange(-12, 12));
      art.drawTaperedLine(points, 1.2, 0.1, art.pickItem(['#1c2c16', '#2c421e', '#5c7434']));
    }
    art.canvas.restore();
  });
}
