import type { SkCanvas, SkPoint } from '@shopify/react-native-skia';

import type { Habitat } from '../../../types/farm';
import type { FarmView } from '../../../types/farmRendering';
import { smoothstep } from '../../math';
import { MISTER_X } from '../../simulation/farm/farmGeometry';
import { hashToFloat } from '../../simulation/random/hash';
import type { DrawingScope } from '../common/drawingScope';
import type { SceneryPainter } from './sceneryPainter';

/** Returns true while the mister is spraying. */
type MistPainter = (canvas: SkCanvas, habitat: Habitat, view: FarmView) => boolean;

const NOZZLE_Y = 17;
const SPRAY_LENGTH_MM = 64;
/** A spray lasts for real seconds, so that it is visible at any speed and while paused. */
const SPRAY_DURATION_S = 2.6;
const DROP_CYCLES_PER_SECOND = 0.9;
const DROP_COUNT = 70;

export function createMistPainter(scope: DrawingScope, drawScenery: SceneryPainter): MistPainter {
  const dropPaint = scope.createPaint('#ffffff', { strokeWidth: 0.5 });
  const drops = Array.from({ length: DROP_COUNT }, (_, index) => ({
    phase: hashToFloat(index, 1),
    spread: (hashToFloat(index, 2) + hashToFloat(index, 3) - 1) * 0.55,
  }));
  let ageS = Infinity;

  function getDropPositions(timeS: number): SkPoint[] {
    return drops.map(({ phase, spread }) => {
      const distanceMm = ((phase + timeS * DROP_CYCLES_PER_SECOND) % 1) * Math.min(1, ageS * 2) * SPRAY_LENGTH_MM;
      return { x: MISTER_X + spread * distanceMm, y: NOZZLE_Y + distanceMm };
    });
  }

  let seenMistTick: number | null = null;
  let seenMoisturePct = 0;
  return (canvas, { lastMistTick, moisturePct }, { elapsedS, frame }) => {
    ageS += elapsedS;
    // While paused, a second misting falls on the same tick and shows only in the moisture.
    const isNewMisting = lastMistTick !== seenMistTick || (frame.speed === 0 && moisturePct > seenMoisturePct);
    if (isNewMisting && seenMistTick !== null) ageS = ageS < SPRAY_DURATION_S / 2 ? Math.min(ageS, 0.5) : 0;
    seenMistTick = lastMistTick;
    seenMoisturePct = moisturePct;
    if (ageS >= SPRAY_DURATION_S) return false;

    const opacity = smoothstep(0, 0.25, ageS) * smoothstep(SPRAY_DURATION_S, SPRAY_DURATION_S / 2, ageS);
    drawScenery(canvas, 'mistCone', { x: MISTER_X, y: NOZZLE_Y - 1, opacity });
    dropPaint.setAlphaf(opacity * 0.7);
    canvas.drawPoints(
      scope.graphics.PointMode.Points,
      getDropPositions(frame.isReducedMotion ? 0 : frame.animationTimeS),
      dropPaint,
    );
    return true;
  };
}
