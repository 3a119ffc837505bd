import type { SkCanvas, SkPoint } from '@shopify/react-native-skia';

import type { Farm } from '../../../types/farm';
import type { FarmLayer } from '../../../types/farmRendering';
import type { Graphics } from '../../../types/graphics';
import { clamp, lerp } from '../../math';
import { getSurfaceY } from '../../simulation/farm/nest/surface';
import { withDrawingScope } from '../common/drawingScope';
import { advanceFade } from './farmView';
import { createPictureCache } from './pictureCache';

export interface ScentTrail {
  points: SkPoint[];
  /** From 1 (barely there) to LEVEL_COUNT (a busy highway). */
  level: number;
}

const LEVEL_COUNT = 8;
const MIN_VISIBLE_SCENT = 0.15;
const FULL_SCENT = 60;
const SURFACE_STEP_MM = 3;
const REFRESH_INTERVAL_S = 0.25;
const FADE_DURATION_S = 0.3;
/** Dusk falls over the farm, so that the trails glow. */
const DIMMING_COLOR = '#061426';
const DIMMING_ALPHA = 0.6;
const GLOW_STROKES = [
  { color: '#ff7a14', widthMm: 12, alpha: 0.07 },
  { color: '#ff7a14', widthMm: 9, alpha: 0.12 },
  { color: '#ffa82e', widthMm: 6.2, alpha: 0.22 },
  { color: '#ffb848', widthMm: 3.8, alpha: 0.42 },
  { color: '#fff0c0', widthMm: 1.7, alpha: 0.85 },
];

function getLevel(scent: number): number {
  const ratio = Math.log(scent / MIN_VISIBLE_SCENT) / Math.log(FULL_SCENT / MIN_VISIBLE_SCENT);
  return clamp(Math.ceil(ratio * LEVEL_COUNT), 1, LEVEL_COUNT);
}

export function listScentTrails({ nest, foodItems }: Farm): ScentTrail[] {
  const tunnelTrails = nest.tunnels
    .filter(({ scent }) => scent > MIN_VISIBLE_SCENT)
    .map(({ points, scent }) => ({ points, level: getLevel(scent) }));
  const surfaceTrails = foodItems
    .filter(({ trailScent }) => trailScent > MIN_VISIBLE_SCENT)
    .map(({ x: foodX, trailScent }) => {
      const stepCount = Math.ceil(Math.abs(foodX - nest.mound.x) / SURFACE_STEP_MM) + 1;
      const points = Array.from({ length: stepCount + 1 }, (_, index) => {
        const x = lerp(nest.mound.x, foodX, index / stepCount);
        return { x, y: getSurfaceY(nest, x) };
      });
      return { points, level: getLevel(trailScent) };
    });
  return [...tunnelTrails, ...surfaceTrails];
}

function drawTrails(graphics: Graphics, canvas: SkCanvas, trails: ScentTrail[], opacity: number): void {
  withDrawingScope(graphics, (scope) => {
    canvas.drawPaint(scope.createPaint(DIMMING_COLOR, { alpha: DIMMING_ALPHA * opacity }));
    // One path per level keeps the joints between tunnels from showing as brighter beads.
    for (const level of new Set(trails.map((trail) => trail.level))) {
      const builder = scope.track(graphics.Skia.PathBuilder.Make());
      for (const trail of trails) if (trail.level === level) builder.addPoly(trail.points, false);
      const path = scope.track(builder.build());
      const strength = level / LEVEL_COUNT;
      for (const { color, widthMm, alpha } of GLOW_STROKES) {
        const options = {
          alpha: alpha * lerp(0.25, 1, strength) * opacity,
          strokeWidth: widthMm * lerp(0.45, 1, strength),
        };
        canvas.drawPath(path, scope.createPaint(color, options));
      }
    }
  });
}

export function createScentLayer(graphics: Graphics): FarmLayer & { isFading(): boolean } {
  const cache = createPictureCache(graphics);
  let opacity = 0;
  let targetOpacity = 0;
  return {
    draw(canvas, farm, view) {
      const { isScentVisible, speed, animationTimeS } = view.frame;
      targetOpacity = isScentVisible ? 1 : 0;
      opacity = advanceFade(opacity, targetOpacity, FADE_DURATION_S, view.elapsedS);
      if (opacity === 0) return;
      const version = speed === 0 ? `tick ${farm.tick}` : Math.floor(animationTimeS / REFRESH_INTERVAL_S);
      cache.draw(canvas, `${version} ${opacity}`, (pictureCanvas) =>
        drawTrails(graphics, pictureCanvas, listScentTrails(farm), opacity),
      );
    },
    isFading: () => opacity !== targetOpacity,
    dispose: cache.dispose,
  };
}
