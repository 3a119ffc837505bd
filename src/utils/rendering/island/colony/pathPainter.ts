import type { SkPaint, SkPath } from '@shopify/react-native-skia';

import type { Trail, TrailPath } from '../../../../types/island';
import type { MapScene, MapView } from '../../../../types/islandMap';
import { MILLIMETERS_PER_METER } from '../../../simulation/island/geometry';
import type { DrawingScope } from '../../common/drawingScope';
import { areBoundsNear, projectX, projectY } from '../mapView';

const CULLING_MARGIN_PT = 20;
const CULLING_MARGIN_M = 0.05;

export interface Stroke {
  paint: SkPaint;
  widthPt: number;
  alpha: number;
}

export interface PathPainter {
  /** Releases the paths of trails that have gone. */
  update(scene: MapScene): void;
  isInView(scene: MapScene, trail: Trail): boolean;
  drawTrail(scene: MapScene, trail: Trail, strokes: Stroke[], opacity: number): void;
}

/** Paths are in millimetres, because the native binding truncates a dash phase to an integer. */
export function getPathUnitsPerPoint(view: MapView): number {
  return MILLIMETERS_PER_METER / view.scale;
}

/** Keeps one Skia path per trail, relative to the trail's start, which keeps its coordinates small. */
export function createPathPainter(scope: DrawingScope): PathPainter {
  const paths = new Map<TrailPath, SkPath>();
  let layoutRevision = -1;
  scope.track({ dispose: () => paths.forEach((path) => path.dispose()) });

  function getPath(trailPath: TrailPath): SkPath {
    const cachedPath = paths.get(trailPath);
    if (cachedPath) return cachedPath;
    const [start] = trailPath.points;
    const builder = scope.graphics.Skia.PathBuilder.Make();
    builder.addPoly(
      trailPath.points.map(({ x, y }) => ({
        x: (x - start.x) * MILLIMETERS_PER_METER,
        y: (y - start.y) * MILLIMETERS_PER_METER,
      })),
      false,
    );
    const path = builder.build();
    builder.dispose();
    paths.set(trailPath, path);
    return path;
  }

  return {
    update({ island }) {
      if (island.revisions.layout === layoutRevision) return;
      layoutRevision = island.revisions.layout;
      const currentPaths = new Set(island.trails.map((trail) => trail.path));
      paths.forEach((path, trailPath) => {
        if (currentPaths.has(trailPath)) return;
        path.dispose();
        paths.delete(trailPath);
      });
    },
    isInView: ({ view }, { path }) =>
      areBoundsNear(path.bounds, view.bounds, CULLING_MARGIN_M + CULLING_MARGIN_PT / view.scale),
    drawTrail({ canvas, view }, { path }, strokes, opacity) {
      if (opacity <= 0) return;
      const skiaPath = getPath(path);
      const unitsPerPoint = getPathUnitsPerPoint(view);
      canvas.save();
      canvas.translate(projectX(view, path.points[0].x), projectY(view, path.points[0].y));
      canvas.scale(1 / unitsPerPoint, 1 / unitsPerPoint);
      for (const { paint, widthPt, alpha } of strokes) {
        if (alpha === 0) continue;
        paint.setStrokeWidth(widthPt * unitsPerPoint);
        paint.setAlphaf(alpha * opacity);
        canvas.drawPath(skiaPath, paint);
      }
      canvas.restore();
    },
  };
}
