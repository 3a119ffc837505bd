import type { Rectangle } from '../../src/types/scene';
import { TAU } from '../../src/utils/math';
import { mixHexColors } from '../../src/utils/rendering/common/color';
import { createArtRandom } from '../../src/utils/rendering/common/random';
import { withDrawingScope } from '../../src/utils/rendering/common/drawingScope';
import type { ArtContext } from './artwork';

const GRAIN_CORNER_COUNT = 7;

/** Fills bounds with irregular grains of about grainRadius, lit from the upper left. */
export function drawSoilGrains(
  { canvas, graphics, createPaint }: ArtContext,
  bounds: Rectangle,
  colors: string[],
  grainRadius: number,
): void {
  const random = createArtRandom(7);
  const grainCount = (bounds.width * bounds.height) / grainRadius ** 2;
  canvas.drawRect(bounds, createPaint(mixHexColors(colors[0], '#2A1406', 0.25)));
  for (let index = 0; index < grainCount; index++) {
    const x = bounds.x + random() * bounds.width;
    const y = bounds.y + random() * bounds.height;
    const radius = grainRadius * (0.5 + random() ** 4 * 1.3);
    const color = colors[index % colors.length];
    const corners = Array.from({ length: GRAIN_CORNER_COUNT }, (_, corner) => {
      const angle = ((corner + random() * 0.7) * TAU) / GRAIN_CORNER_COUNT;
      const reach = radius * (0.75 + random() * 0.35);
      return [x + Math.cos(angle) * reach, y + Math.sin(angle) * reach] as const;
    });
    withDrawingScope(graphics, (scope) => {
      const shades = [mixHexColors(color, '#FFF2D8', 0.16), color, mixHexColors(color, '#2A1406', 0.3)];
      const shading = scope.createRadialGradient(
        [x - radius * 0.3, y - radius * 0.35],
        radius * 1.5,
        shades,
        [0, 0.55, 1],
      );
      canvas.drawPath(scope.createPolygon(corners), scope.createPaint(shading));
    });
  }
}
