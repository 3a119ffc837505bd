import type { SkCanvas } from '@shopify/react-native-skia';

import type { FarmLayer } from '../../../types/farmRendering';
import { lerp, smoothstep } from '../../math';
import { FARM_HEIGHT_MM, FARM_WIDTH_MM, PORT_X, PORT_Y } from '../../simulation/farm/farmGeometry';
import type { DrawingScope } from '../common/drawingScope';
import { createArtRandom } from '../common/random';
import { getLampLight } from './lampLight';
import { createPictureCache } from './pictureCache';
import type { SceneryPainter } from './sceneryPainter';

const MAX_DROPLET_COUNT = 360;
const DROPLET_COUNT_STEP = 20;
const PORT_RADIUS_MM = 15;
const EDGE_SHADOW_MM = 7;

/** The first droplets gather in the upper corners. In a wet farm the later ones cover the whole pane above the soil. */
function drawCondensation(canvas: SkCanvas, drawScenery: SceneryPainter, dropletCount: number): void {
  const random = createArtRandom(2);
  for (let index = 0; index < dropletCount; index++) {
    const reachMm = lerp(50, 220, (index / MAX_DROPLET_COUNT) ** 2);
    const insetMm = random() * random() * reachMm;
    const x = random() < 0.7 ? FARM_WIDTH_MM - insetMm : insetMm * 0.6;
    const y = 2 + random() ** 1.4 * 68;
    const scale = lerp(0.35, 1.5, random() ** 4);
    if (Math.hypot(x - PORT_X, y - PORT_Y) > PORT_RADIUS_MM)
      drawScenery(canvas, 'droplet', { x, y, scale, opacity: 0.85 });
  }
}

/** Draws what belongs to the pane itself: condensation, two reflections and the frame's shadow. */
export function createGlassLayer(scope: DrawingScope, drawScenery: SceneryPainter): FarmLayer {
  const condensationCache = createPictureCache(scope.graphics);
  const reflections = [
    { svg: 'M0 0H118L0 250Z', fill: scope.createLinearGradient([0, 0], [110, 130], ['#ffffff03', '#e8f4ff12']) },
    { svg: 'M132 0h14L0 310v-30Z', fill: scope.createLinearGradient([0, 0], [0, 310], ['#e8f4ff1a', '#e8f4ff03']) },
  ].map(({ svg, fill }) => ({ path: scope.parsePath(svg), paint: scope.createPaint(fill) }));
  const edgeShadows = [0, FARM_WIDTH_MM].map((edgeX) => {
    const innerX = Math.abs(edgeX - EDGE_SHADOW_MM);
    const fill = scope.createLinearGradient([edgeX, 0], [innerX, 0], ['#0c060290', '#0c060224', '#0c060200']);
    return {
      rect: { x: Math.min(edgeX, innerX), y: 0, width: EDGE_SHADOW_MM, height: FARM_HEIGHT_MM },
      paint: scope.createPaint(fill),
    };
  });

  return {
    draw(canvas, { habitat }, { frame }) {
      const stepCount = Math.round((smoothstep(25, 95, habitat.moisturePct) * MAX_DROPLET_COUNT) / DROPLET_COUNT_STEP);
      condensationCache.draw(canvas, stepCount, (pictureCanvas) =>
        drawCondensation(pictureCanvas, drawScenery, stepCount * DROPLET_COUNT_STEP),
      );
      for (const { rect, paint } of edgeShadows) canvas.drawRect(rect, paint);

      // Reflections fade as the camera nears the glass.
      const reflectionOpacity =
        smoothstep(3.2, 1.6, frame.camera.scale) * Math.min(1, 0.4 + getLampLight(habitat).intensity);
      if (reflectionOpacity === 0) return;
      for (const { path, paint } of reflections) {
        paint.setAlphaf(reflectionOpacity);
        canvas.drawPath(path, paint);
      }
    },
    dispose: condensationCache.dispose,
  };
}
