import type { SkPaint } from '@shopify/react-native-skia';

import type { MapScene } from '../../../../types/islandMap';
import { lerp, toDegrees } from '../../../math';
import { getPathPoint } from '../../../simulation/island/trailPath';
import { withTransform } from '../../common/canvas';
import type { DrawingScope } from '../../common/drawingScope';
import { projectX, projectY } from '../mapView';
import { getEnlargement, getZoomOpacity, ZOOM_RANGES } from '../zoomLevels';
import type { PathPainter, Stroke } from './pathPainter';

const TRUE_WIDTH_M = 0.018;
const MAX_WIDTH_M = 0.56;
const SOFT_WIDTH_RATIOS = [1, 0.92, 0.82, 0.7, 0.56, 0.4, 0.22];
const COLLAR_COUNT = 5;
/** In tube widths, along and across the tube. */
const COLLAR = { rect: { x: -0.17, y: -0.6, width: 0.34, height: 1.2 }, rx: 0.1, ry: 0.1 };
const HEADING_BASELINE_M = 0.02;

/** The glass tube from the lodge. Its ants are drawn between the two parts. */
export interface TubeLayer {
  drawFloor(scene: MapScene): void;
  drawGlass(scene: MapScene): void;
}

function getWidthPt(scale: number): number {
  return Math.min(TRUE_WIDTH_M * getEnlargement(scale), MAX_WIDTH_M) * scale;
}

/** Nested strokes, each with alpha, add up to a soft edge without a blur. */
function createSoftStrokes(paint: SkPaint, widthPt: number, alpha: number): Stroke[] {
  return SOFT_WIDTH_RATIOS.map((ratio) => ({ paint, widthPt: widthPt * ratio, alpha }));
}

export function createTubeLayer(scope: DrawingScope, painter: PathPainter): TubeLayer {
  const [shadowPaint, wallPaint, borePaint, highlightPaint] = ['#0F2F3C', '#E6F8FF', '#7FB0B8', '#FFFFFF'].map(
    (color) => {
      const paint = scope.createPaint(color, { strokeWidth: 1 });
      paint.setStrokeCap(scope.graphics.StrokeCap.Butt);
      return paint;
    },
  );
  const collarPaint = scope.createPaint(
    scope.createLinearGradient([0, -0.6], [0, 0.6], ['#9A6B24', '#FFE9A8', '#B8842E']),
  );

  function drawCollars({ canvas, view, island }: MapScene, widthPt: number): void {
    const { path } = island.trails[0];
    for (let index = 0; index < COLLAR_COUNT; index++) {
      const distanceM = (path.lengthM * index) / (COLLAR_COUNT - 1);
      const center = getPathPoint(path, distanceM, { x: 0, y: 0 });
      const behind = getPathPoint(path, distanceM - HEADING_BASELINE_M, { x: 0, y: 0 });
      const ahead = getPathPoint(path, distanceM + HEADING_BASELINE_M, { x: 0, y: 0 });
      const degrees = toDegrees(Math.atan2(ahead.y - behind.y, ahead.x - behind.x));
      const placement = { x: projectX(view, center.x), y: projectY(view, center.y), degrees, scale: widthPt };
      withTransform(canvas, placement, () => canvas.drawRRect(COLLAR, collarPaint));
    }
  }

  return {
    drawFloor(scene) {
      const [tube] = scene.island.trails;
      if (!painter.isInView(scene, tube)) return;
      const widthPt = getWidthPt(scene.view.scale);
      withTransform(scene.canvas, { x: widthPt * 0.4, y: widthPt * 0.45 }, () =>
        painter.drawTrail(scene, tube, createSoftStrokes(shadowPaint, widthPt * 1.25, 0.04), 1),
      );
      // From afar the glass is milky, so that it stands out; close up it is clear.
      const opacity = lerp(1, 0.42, getZoomOpacity(ZOOM_RANGES.soil, scene.view.scale));
      const strokes = [
        { paint: wallPaint, widthPt, alpha: 0.72 },
        ...createSoftStrokes(borePaint, widthPt * 0.92, 0.08),
      ];
      painter.drawTrail(scene, tube, strokes, opacity);
    },
    drawGlass(scene) {
      const [tube] = scene.island.trails;
      if (!painter.isInView(scene, tube)) return;
      const widthPt = getWidthPt(scene.view.scale);
      withTransform(scene.canvas, { x: -widthPt * 0.27, y: -widthPt * 0.27 }, () =>
        painter.drawTrail(scene, tube, createSoftStrokes(highlightPaint, widthPt * 0.16, 0.11), 1),
      );
      drawCollars(scene, widthPt);
    },
  };
}
