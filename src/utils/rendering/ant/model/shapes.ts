import type { HeadShape, Outline, ThoraxShape } from '../../../../types/antModel';
import type { Vector2 } from '../../../../types/geometry';
import { TAU } from '../../../math';
import { createOutline, createSplineOutline, createSymmetricOutline, parsePoints } from './outline';

const ELLIPSE_POINT_COUNT = 64;

function sampleEllipse(): Vector2[] {
  return Array.from({ length: ELLIPSE_POINT_COUNT }, (_, index) => {
    const angle = (index * TAU) / ELLIPSE_POINT_COUNT;
    return [0.5 + 0.5 * Math.cos(angle), Math.sin(angle)];
  });
}

export const OUTLINES = {
  ellipse: createOutline(sampleEllipse),
  scutum: createSymmetricOutline('0 0, 0.01 0.45, 0.07 0.84, 0.3 1, 0.62 0.92, 0.89 0.54, 1 0'),
  gaster: createSymmetricOutline('0 0, 0.022 0.17, 0.11 0.52, 0.3 0.86, 0.55 1, 0.77 0.92, 0.92 0.62, 0.985 0.27, 1 0'),
  node: createSymmetricOutline('0 0, 0.06 0.55, 0.34 1, 0.66 0.85, 0.92 0.45, 1 0'),
  coxa: createSymmetricOutline('0 0, 0.06 0.7, 0.3 1, 0.65 0.82, 0.94 0.5, 1 0', 4),
  femur: createSplineOutline(
    '0 0, 0.02 0.52, 0.12 0.72, 0.34 1.05, 0.62 0.95, 0.86 0.6, 0.97 0.6, 1 0, 0.97 -0.58, 0.86 -0.55, 0.6 -0.75, 0.3 -0.92, 0.12 -0.68, 0.02 -0.52',
    12,
  ),
  tibia: createSplineOutline(
    '0 0, 0.02 0.55, 0.11 0.6, 0.35 1, 0.7 1.1, 0.92 0.9, 0.985 0.7, 1 0, 0.985 -0.75, 0.92 -0.85, 0.7 -0.8, 0.35 -0.55, 0.11 -0.42, 0.02 -0.55',
    14,
  ),
  segment: createSymmetricOutline('0 0, 0.03 0.5, 0.3 0.78, 0.72 1, 0.94 0.82, 1 0', 4),
  scape: createSplineOutline(
    '0 0, 0.015 0.6, 0.1 0.7, 0.4 1.25, 0.75 1.3, 0.96 0.95, 1 0, 0.97 -0.9, 0.75 -0.55, 0.4 -0.15, 0.1 -0.35, 0.015 -0.6',
    18,
  ),
  spine: createSymmetricOutline('0 0, 0.05 0.9, 0.22 0.8, 0.55 0.38, 0.96 0.07, 1 0', 5),
  wingStub: createOutline(
    () =>
      parsePoints(
        '0 0.3, 0.25 0.7, 0.6 0.95, 0.86 1, 0.76 0.55, 1 0.3, 0.8 -0.05, 0.9 -0.4, 0.68 -0.6, 0.66 -0.95, 0.3 -0.7, 0 -0.3',
      ),
    sampleEllipse,
  ),
};

export const HEAD_TOP_OUTLINES: Record<HeadShape, Outline> = {
  oval: createSymmetricOutline(
    '0.008 0, 0.012 0.36, 0.09 0.74, 0.25 0.95, 0.45 1, 0.66 0.88, 0.84 0.7, 0.9 0.52, 0.975 0.26, 1 0',
  ),
  rounded: createSymmetricOutline(
    '0.03 0, 0.005 0.4, 0.07 0.8, 0.26 0.98, 0.52 1, 0.75 0.91, 0.89 0.74, 0.94 0.48, 0.99 0.22, 1 0',
  ),
  square: createSymmetricOutline(
    '0.045 0, 0.005 0.34, 0.035 0.68, 0.17 0.92, 0.42 1, 0.68 0.96, 0.88 0.82, 0.945 0.58, 0.985 0.3, 1 0',
  ),
  heart: createSymmetricOutline(
    '0.19 0, 0.12 0.1, 0.015 0.36, 0.02 0.7, 0.17 0.96, 0.4 0.98, 0.66 0.8, 0.89 0.62, 0.97 0.38, 1 0',
  ),
  trapezoid: createSymmetricOutline(
    '0.04 0, 0.005 0.45, 0.05 0.82, 0.2 0.99, 0.45 0.98, 0.72 0.86, 0.9 0.68, 0.97 0.4, 1 0',
  ),
};

export const THORAX_TOP_OUTLINES: Record<ThoraxShape, Outline> = {
  saddle: createSymmetricOutline(
    '0 0, 0.02 0.38, 0.1 0.62, 0.24 0.66, 0.37 0.56, 0.48 0.65, 0.6 0.84, 0.72 1, 0.84 0.9, 0.93 0.52, 0.99 0.3, 1 0',
    4,
  ),
  domed: createSymmetricOutline(
    '0 0, 0.02 0.36, 0.1 0.58, 0.24 0.62, 0.36 0.54, 0.48 0.72, 0.62 0.94, 0.75 1, 0.86 0.82, 0.93 0.46, 0.99 0.28, 1 0',
    4,
  ),
  wedge: createSymmetricOutline(
    '0 0, 0.02 0.3, 0.12 0.52, 0.3 0.6, 0.48 0.73, 0.62 0.92, 0.74 1, 0.86 0.85, 0.94 0.48, 0.99 0.28, 1 0',
    4,
  ),
  queen: createSymmetricOutline(
    '0 0, 0.02 0.36, 0.11 0.62, 0.28 0.8, 0.5 0.98, 0.68 0.98, 0.84 0.76, 0.94 0.42, 0.99 0.2, 1 0',
    3,
  ),
};

// In the side outlines, positive y is dorsal.
export const HEAD_SIDE_OUTLINE = createSplineOutline(
  '0 0.1, 0.06 0.7, 0.28 1, 0.6 0.86, 0.88 0.5, 1 0, 0.92 -0.45, 0.6 -0.8, 0.25 -0.9, 0.06 -0.55',
);

export const THORAX_SIDE_OUTLINES: Record<ThoraxShape, Outline> = {
  saddle: createSplineOutline(
    '0 -0.55, 0.04 0, 0.14 0.55, 0.26 0.6, 0.37 0.4, 0.48 0.76, 0.64 1, 0.82 0.82, 0.95 0.34, 1 0, 0.92 -0.42, 0.72 -0.74, 0.5 -0.85, 0.25 -0.95, 0.08 -0.9',
    4,
  ),
  domed: createSplineOutline(
    '0 -0.55, 0.04 -0.05, 0.12 0.38, 0.26 0.48, 0.36 0.34, 0.48 0.82, 0.66 1.12, 0.84 0.86, 0.95 0.32, 1 0, 0.92 -0.42, 0.72 -0.72, 0.5 -0.82, 0.25 -0.9, 0.08 -0.86',
    4,
  ),
  wedge: createSplineOutline(
    '0 -0.55, 0.04 0, 0.15 0.52, 0.38 0.86, 0.62 1, 0.82 0.76, 0.95 0.3, 1 0, 0.92 -0.42, 0.72 -0.74, 0.5 -0.85, 0.25 -0.95, 0.08 -0.9',
    4,
  ),
  queen: createSplineOutline(
    '0 -0.45, 0.05 0.1, 0.17 0.6, 0.32 0.94, 0.6 1.02, 0.82 0.82, 0.94 0.32, 1 -0.05, 0.9 -0.48, 0.7 -0.78, 0.45 -0.92, 0.2 -0.85, 0.06 -0.72',
    3,
  ),
};

function sampleCubicBezier(controlPoints: string): Vector2[] {
  const points = parsePoints(controlPoints);
  return Array.from({ length: 21 }, (_, step) => {
    const t = step / 20;
    const weights = [(1 - t) ** 3, 3 * (1 - t) ** 2 * t, 3 * (1 - t) * t * t, t ** 3];
    const getCoordinate = (axis: number): number =>
      weights.reduce((sum, weight, index) => sum + weight * points[index][axis], 0);
    return [getCoordinate(0), getCoordinate(1)];
  });
}

/** Returns a triangular mandible whose cutting edge (negative y) has toothCount teeth. */
export function createMandibleOutline(toothCount: number): Outline {
  const sampleOuterEdge = (): Vector2[] => sampleCubicBezier('0 0.28, 0.42 0.36, 0.86 -0.1, 1 -1.14');
  const sampleInnerEdge = (): Vector2[] => sampleCubicBezier('0.36 -0.86, 0.28 -0.55, 0.15 -0.36, 0 -0.32');
  const toothPitch = 0.6 / (toothCount - 0.6);
  const teeth: Vector2[] = [];
  for (let index = 1; index < toothCount; index++) {
    const x = 0.96 - (index + 0.4) * toothPitch;
    teeth.push([x + toothPitch * 0.62, -0.8 - index * 0.008], [x + 0.035, -1 + index * 0.012]);
  }
  return createOutline(
    () => [...sampleOuterEdge(), ...teeth, ...sampleInnerEdge()],
    () => [...sampleOuterEdge(), ...sampleInnerEdge()],
  );
}
