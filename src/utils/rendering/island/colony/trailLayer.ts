import type { SkPaint } from '@shopify/react-native-skia';

import type { Trail } from '../../../../types/island';
import type { MapScene } from '../../../../types/islandMap';
import { lerp, smoothstep } from '../../../math';
import { PLAYER_FACTION_ID } from '../../../simulation/island/nests';
import type { DrawingScope } from '../../common/drawingScope';
import { PLAYER_COLORS, RIVAL_COLORS, type TeamColors } from '../mapColors';
import { getZoomOpacity, ZOOM_RANGES } from '../zoomLevels';
import { getPathUnitsPerPoint, type PathPainter, type Stroke } from './pathPainter';

const DOT_SPACING_PT = 6;
const DOT_SPEED_PT_PER_S = 7;
const TRACK_WIDTH_PT = 5.4;
const TRUE_TRACK_WIDTH_M = 0.02;
const FOOD_TRACK_WIDTH_RATIO = 0.6;
/** A trail shorter than this on screen lies under its nest's marker. */
const MIN_TRAIL_LENGTH_PT = 14;
const BLOCKED_OPACITY = 0.3;
/** Nested strokes, as [width ratio, alpha], make a soft glow without a blur. */
const GLOW_PROFILE = [
  [3.6, 0.14],
  [2.4, 0.2],
  [1.3, 0.4],
];

export interface TrailLayer {
  /** Worn tracks on the ground, for close views. */
  drawTracks(scene: MapScene): void;
  /** Dotted lines over the canopy, for the overview. */
  drawLines(scene: MapScene): void;
  /** The scent of every trail, as light. */
  drawScent(scene: MapScene): void;
}

type TeamPaints = Record<'outline' | 'main' | 'glow' | 'core', SkPaint>;

/** A faint trail stays visible, while the strongest still stand out. */
function getTrailOpacity({ strength, isBlocked }: Trail): number {
  return Math.sqrt(Math.min(1, strength * 1.6)) * (isBlocked ? BLOCKED_OPACITY : 1);
}

export function createTrailLayer(scope: DrawingScope, painter: PathPainter): TrailLayer {
  const createTeamPaints = (colors: TeamColors): TeamPaints => ({
    outline: scope.createPaint(colors.outline, { strokeWidth: 1 }),
    main: scope.createPaint(colors.main, { strokeWidth: 1 }),
    glow: scope.createPaint(colors.scent, { strokeWidth: 1, blendMode: 'Plus' }),
    core: scope.createPaint(colors.highlight, { strokeWidth: 1, blendMode: 'Plus' }),
  });
  const playerPaints = createTeamPaints(PLAYER_COLORS);
  const rivalPaints = createTeamPaints(RIVAL_COLORS);
  const dotPaint = scope.createPaint('#FFF6DC', { strokeWidth: 1 });

  function drawTrails(
    scene: MapScene,
    opacity: number,
    getStrokes: (paints: TeamPaints, trail: Trail) => Stroke[],
  ): void {
    const minLengthM = MIN_TRAIL_LENGTH_PT / scene.view.scale;
    for (const trail of scene.island.trails) {
      if (trail.kind === 'tube' || trail.path.lengthM < minLengthM || !painter.isInView(scene, trail)) continue;
      const paints = trail.factionId === PLAYER_FACTION_ID ? playerPaints : rivalPaints;
      painter.drawTrail(scene, trail, getStrokes(paints, trail), opacity * getTrailOpacity(trail));
    }
  }

  function getTrackWidthPt({ view }: MapScene, trail: Trail): number {
    return Math.max(
      TRACK_WIDTH_PT * (trail.kind === 'food' ? FOOD_TRACK_WIDTH_RATIO : 1),
      TRUE_TRACK_WIDTH_M * view.scale,
    );
  }

  return {
    drawTracks(scene) {
      const opacity = getZoomOpacity(ZOOM_RANGES.trailTracks, scene.view.scale) * (1 - scene.weather.snowCover * 0.6);
      if (opacity === 0) return;
      // On the soil, the bare corridor between the plants takes over from the painted track.
      const soilOpacity = getZoomOpacity(ZOOM_RANGES.soil, scene.view.scale);
      drawTrails(scene, opacity, (paints, trail) => {
        const widthPt = getTrackWidthPt(scene, trail);
        return [
          { paint: paints.outline, widthPt: widthPt * 2, alpha: 0.2 * (1 - soilOpacity) },
          { paint: paints.main, widthPt: widthPt * 1.4, alpha: lerp(0.4, 0.05, soilOpacity) },
          { paint: paints.main, widthPt: widthPt * 0.9, alpha: lerp(0.85, 0.06, soilOpacity) },
        ];
      });
    },
    drawLines(scene) {
      const { scale, motionTimeS } = scene.view;
      const opacity = getZoomOpacity(ZOOM_RANGES.trailLines, scale);
      if (opacity === 0) return;
      const phasePt = DOT_SPACING_PT - ((motionTimeS * DOT_SPEED_PT_PER_S) % DOT_SPACING_PT);
      const unitsPerPoint = getPathUnitsPerPoint(scene.view);
      const dots = scope.graphics.Skia.PathEffect.MakeDash(
        [1, DOT_SPACING_PT * unitsPerPoint],
        phasePt * unitsPerPoint,
      );
      dotPaint.setPathEffect(dots);
      drawTrails(scene, opacity, (paints, trail) => [
        { paint: paints.outline, widthPt: 4.2, alpha: 0.5 },
        { paint: paints.main, widthPt: 2.2, alpha: 1 },
        { paint: dotPaint, widthPt: 1.5, alpha: trail.walkerCount > 0 ? 1 : 0 },
      ]);
      dots.dispose();
    },
    drawScent(scene) {
      const closeness = smoothstep(100, 600, scene.view.scale);
      drawTrails(scene, lerp(1, 0.55, closeness), (paints, trail) => {
        const widthPt = getTrackWidthPt(scene, trail) * lerp(0.35, 0.7, trail.strength);
        const glow = GLOW_PROFILE.map(([ratio, alpha]) => ({ paint: paints.glow, widthPt: widthPt * ratio, alpha }));
        return [...glow, { paint: paints.core, widthPt: widthPt * 0.5, alpha: lerp(0.9, 0.2, closeness) }];
      });
    },
  };
}
