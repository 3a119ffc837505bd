import type { OutdoorNest } from '../../../../types/island';
import type { AtlasFrame, MapScene } from '../../../../types/islandMap';
import { lerp, smoothstep } from '../../../math';
import { getNestPopulation, getTubeMouth } from '../../../simulation/island/nests';
import type { DrawingScope } from '../../common/drawingScope';
import { isInView, projectX, projectY } from '../mapView';
import type { LiveSprites } from '../sprites/liveSprites';
import { PLAYER_COLORS, RIVAL_COLORS } from '../mapColors';
import {
  getMoundRadiusPt,
  getNestMarkerLiftPt,
  getNestMarkerLiftRatio,
  getZoomOpacity,
  ZOOM_RANGES,
} from '../zoomLevels';

/** The sprite's radius, which is twice that of the marker's face. */
const MARKER_RADIUS_PT = { small: 15, large: 20, lifted: 22 };
const LARGE_NEST_POPULATION = 3000;
const TUBE_MOUND_RATIO = 0.6;
const RING_RATIO = 1.08;
const FIGHT_RADIUS_PT = 16;
const FIGHT_PULSES_PER_S = 1.2;
const FIGHT_GLOW_TINT = Float32Array.of(1, 0.3, 0.2, 0.9);

export interface NestLayer {
  drawMounds(scene: MapScene, moundFrame: AtlasFrame): void;
  drawMarkers(scene: MapScene): void;
}

function getMarkerRadiusPt(nest: OutdoorNest, liftRatio: number): number {
  const size = Math.sqrt(Math.min(1, getNestPopulation(nest) / LARGE_NEST_POPULATION));
  return lerp(lerp(MARKER_RADIUS_PT.small, MARKER_RADIUS_PT.large, size), MARKER_RADIUS_PT.lifted, liftRatio);
}

export function createNestLayer(scope: DrawingScope, { ground, effects, batch }: LiveSprites): NestLayer {
  const [playerRingPaint, rivalRingPaint] = [PLAYER_COLORS, RIVAL_COLORS].map(({ main }) =>
    scope.createPaint(main, { strokeWidth: 2 }),
  );
  const ringOutlinePaint = scope.createPaint(PLAYER_COLORS.outline, { strokeWidth: 4 });

  function drawFights({ canvas, view, island }: MapScene, opacity: number): void {
    const pulse = (view.motionTimeS * FIGHT_PULSES_PER_S + 0.4) % 1;
    for (const fight of island.fights) {
      if (fight.startTick === null || !isInView(view, fight, 2 * FIGHT_RADIUS_PT)) continue;
      const [x, y] = [projectX(view, fight.x), projectY(view, fight.y)];
      batch.addBody(effects.glow[0], x, y, FIGHT_RADIUS_PT, 0, FIGHT_GLOW_TINT);
      rivalRingPaint.setAlphaf((1 - pulse) * opacity);
      canvas.drawCircle(x, y, FIGHT_RADIUS_PT * (0.4 + pulse), rivalRingPaint);
    }
    batch.flush(canvas, opacity * smoothstep(120, 40, view.scale));
  }

  return {
    drawMounds({ canvas, view, island }, moundFrame) {
      if (getNestMarkerLiftRatio(view.scale) === 0) return;
      const radiusPt = getMoundRadiusPt(view.scale);
      const nests = island.nests.filter((nest) => isInView(view, nest, 2 * radiusPt));
      const craterOpacity = getZoomOpacity(ZOOM_RANGES.soil, view.scale);
      if (craterOpacity < 1) {
        const mouth = getTubeMouth(island);
        batch.addBody(moundFrame, projectX(view, mouth.x), projectY(view, mouth.y), radiusPt * TUBE_MOUND_RATIO);
        for (const { x, y } of nests) {
          batch.addShadow(moundFrame, projectX(view, x), projectY(view, y), radiusPt * 0.8);
          batch.addBody(moundFrame, projectX(view, x), projectY(view, y), radiusPt);
        }
        batch.flush(canvas, 1 - craterOpacity);
      }
      if (craterOpacity === 0) return;
      for (const { x, y } of nests) batch.addBody(ground.crater[0], projectX(view, x), projectY(view, y), radiusPt);
      batch.flush(canvas, craterOpacity);
    },
    drawMarkers(scene) {
      const { canvas, view, island } = scene;
      const opacity = getZoomOpacity(ZOOM_RANGES.nestMarkers, view.scale);
      if (opacity === 0) return;
      drawFights(scene, opacity);
      const liftRatio = getNestMarkerLiftRatio(view.scale);
      const liftPt = getNestMarkerLiftPt(view.scale);
      const ringRadiusPt = getMoundRadiusPt(view.scale) * RING_RATIO;
      ringOutlinePaint.setAlphaf(liftRatio * opacity * 0.4);
      for (const paint of [playerRingPaint, rivalRingPaint]) paint.setAlphaf(liftRatio * opacity);
      for (const nest of island.nests) {
        if (!isInView(view, nest, liftPt + MARKER_RADIUS_PT.lifted)) continue;
        const [x, y] = [projectX(view, nest.x), projectY(view, nest.y)];
        const isRival = nest.kind === 'rival';
        if (liftRatio > 0) {
          canvas.drawCircle(x, y, ringRadiusPt, ringOutlinePaint);
          canvas.drawCircle(x, y, ringRadiusPt, isRival ? rivalRingPaint : playerRingPaint);
        }
        batch.addBody(
          (isRival ? effects.rivalMarker : effects.playerMarker)[0],
          x,
          y - liftPt,
          getMarkerRadiusPt(nest, liftRatio),
        );
      }
      batch.flush(canvas, opacity);
    },
  };
}
