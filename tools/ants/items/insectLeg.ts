import type { Solid } from '../../../src/types/antModel';
import type { Vector2 } from '../../../src/types/geometry';
import { parsePoints } from '../../../src/utils/rendering/ant/model/outline';
import { OUTLINES } from '../../../src/utils/rendering/ant/model/shapes';
import { mixPoints } from '../../points';
import { createSegment, type SolidOptions } from '../artwork';

const TARSOMERE_SPANS = parsePoints('-0.03 0.42, 0.39 0.64, 0.61 0.82, 0.79 1');
/** A femur wider than this is a ribbed jumping leg. */
const MAX_WALKING_FEMUR_HALF_WIDTH = 4;

export interface LegStyle extends SolidOptions {
  femurHalfWidth: number;
  tibiaHalfWidth: number;
}

/** Parses "x y, x y, ..." and mirrors the points about y = 0 when side is -1. */
export function parseJoints(joints: string, side: number): Vector2[] {
  return parsePoints(joints).map(([x, y]) => [x, y * side]);
}

/** Returns the tarsomeres, tibia and femur through the hip, knee, ankle and foot. */
export function createInsectLeg(
  [hip, knee, ankle, foot]: Vector2[],
  { femurHalfWidth, tibiaHalfWidth, ...material }: LegStyle,
): Solid[] {
  const isJumpingLeg = femurHalfWidth > MAX_WALKING_FEMUR_HALF_WIDTH;
  const tarsomeres = TARSOMERE_SPANS.map(([start, end]) =>
    createSegment(mixPoints(ankle, foot, start), mixPoints(ankle, foot, end), tibiaHalfWidth * 0.62, {
      ...material,
      outline: OUTLINES.segment,
      bristleCount: 3,
      hasClaws: end === 1,
    }),
  );
  return [
    ...tarsomeres,
    createSegment(mixPoints(knee, ankle, -0.04), ankle, tibiaHalfWidth, {
      ...material,
      outline: OUTLINES.tibia,
      bristleCount: 16,
    }),
    createSegment(hip, mixPoints(hip, knee, 1.04), femurHalfWidth, {
      ...material,
      outline: isJumpingLeg ? OUTLINES.coxa : OUTLINES.femur,
      bristleCount: 8,
      ribCount: isJumpingLeg ? 13 : 0,
    }),
  ];
}
