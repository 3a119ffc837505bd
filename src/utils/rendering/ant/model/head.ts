import type { AntPart, Bump, HeadShape, Vector3 } from '../../../../types/antModel';
import { createPart, type Rig } from './rig';
import { createMandibleOutline, HEAD_SIDE_OUTLINE, HEAD_TOP_OUTLINES, OUTLINES } from './shapes';
import { addScaled, getDirection, normalizeVector } from './vector';

/** The unit head coordinates of the eye and of the mandible's hinge. */
const HEAD_LAYOUTS: Record<HeadShape, { eyeX: number; eyeY: number; hingeX: number; hingeY: number }> = {
  oval: { eyeX: 0.43, eyeY: 0.85, hingeX: 0.84, hingeY: 0.5 },
  rounded: { eyeX: 0.5, eyeY: 0.9, hingeX: 0.87, hingeY: 0.5 },
  square: { eyeX: 0.5, eyeY: 0.9, hingeX: 0.87, hingeY: 0.56 },
  heart: { eyeX: 0.6, eyeY: 0.81, hingeX: 0.87, hingeY: 0.44 },
  trapezoid: { eyeX: 0.5, eyeY: 0.8, hingeX: 0.87, hingeY: 0.5 },
};

const FACE_BUMPS: Bump[] = [
  [0.72, 0.34, 0.09, 0.13, -0.34],
  [0.67, 0.19, 0.11, 0.05, 0.17],
  [0.88, 0, 0.1, 0.22, 0.2],
  [0.82, 0.52, 0.04, 0.16, -0.16],
  [0.5, 0, 0.2, 0.025, -0.16],
];

const OCELLUS_POSITIONS = [
  [0.31, 0],
  [0.22, -0.17],
  [0.22, 0.17],
];

const EYE_SURFACE = { gloss: 0.85, grain: 0, silk: 0, isSurfaceDetail: true, translucency: 0.2 };

function getNeckJoint({ anatomy, pose, isSideView, height }: Rig): Vector3 {
  const thoraxFront = anatomy.thorax.length / 2;
  if (isSideView) return [thoraxFront + (pose.posture === 'alive' ? -0.8 : 3.5), 0, height + 4];
  if (anatomy.isQueen) return [thoraxFront - 2.8, 0, height + 2];
  const notchDepth = anatomy.head.shape === 'heart' ? 0.045 * anatomy.head.length : 0;
  return [thoraxFront - 1.7 - notchDepth, 0, height + 2];
}

/** Converts unit head coordinates (x from the neck, y and z in half widths) to skeleton space. */
export function getHeadPoint(rig: Rig, x: number, y = 0, z = 0): Vector3 {
  const { length, halfWidth } = rig.anatomy.head;
  const sideViewPitch = rig.pose.posture === 'alive' ? -30 : -72;
  const pitch = rig.isSideView ? sideViewPitch : 0;
  const axisPoint = addScaled(getNeckJoint(rig), getDirection(0, pitch), x * length);
  return addScaled(addScaled(axisPoint, [0, y * halfWidth, 0]), getDirection(0, pitch + 90), z * halfWidth * 0.72);
}

function buildMandible(rig: Rig, side: number): AntPart {
  const { head, mandible } = rig.anatomy;
  const { hingeX, hingeY } = HEAD_LAYOUTS[head.shape];
  const shared = {
    outline: createMandibleOutline(mandible.toothCount),
    color: mandible.color,
    patch: ['#1E0E08', 0.75, -1.1, 0.7, 0.5] as const,
    gloss: 0.62,
    depth: 0.6,
    translucency: 1,
    castsShadow: true,
  };
  if (rig.isSideView) {
    const start = getHeadPoint(rig, 0.87, hingeY, 0.08);
    const direction = normalizeVector(addScaled(getHeadPoint(rig, 1), getHeadPoint(rig, 0, 0, -0.2), -1));
    return createPart(rig, 'mandible', {
      ...shared,
      start,
      end: addScaled(start, direction, mandible.length * 1.25),
      halfWidth: 5.2,
    });
  }
  const start = getHeadPoint(rig, hingeX, side * hingeY);
  const end = addScaled(start, getDirection(rig.pose.mandibleOpening * 48 - 5, 0, side), mandible.length * 1.12);
  return createPart(rig, 'mandible', { ...shared, start, end, halfWidth: head.halfWidth * hingeY * 1.04, flip: side });
}

function buildCapsule(rig: Rig): AntPart {
  const { shape, halfWidth, color, patch, furrowDepth = 0.08 } = rig.anatomy.head;
  const shared = {
    start: getHeadPoint(rig, 0),
    end: getHeadPoint(rig, 1),
    color,
    isBody: true,
    hairCount: 36,
    hairLean: 1,
    depth: 0.8,
    translucency: 0.7,
  };
  if (rig.isSideView) {
    return createPart(rig, 'head', {
      ...shared,
      outline: HEAD_SIDE_OUTLINE,
      halfWidth: halfWidth * 0.72,
      doming: 0.1,
      patch: patch && [patch[0], 0.2, 0.8, 0.6, 0.95],
    });
  }
  return createPart(rig, 'head', {
    ...shared,
    outline: HEAD_TOP_OUTLINES[shape],
    halfWidth,
    doming: 0.42,
    hasClypeus: true,
    patch,
    bumps: [...FACE_BUMPS, [0.08, 0, 0.42, 0.05 + furrowDepth * 0.4, -furrowDepth]],
  });
}

function buildEye(rig: Rig, side: number): AntPart {
  const { shape, length, eyeSize } = rig.anatomy.head;
  const { eyeX, eyeY } = HEAD_LAYOUTS[shape];
  const unitRadius = (2.85 * eyeSize) / length;
  return createPart(rig, 'head', {
    ...EYE_SURFACE,
    outline: OUTLINES.ellipse,
    start: getHeadPoint(rig, eyeX - unitRadius, side * (eyeY + 0.02), 0.25),
    end: getHeadPoint(rig, eyeX + unitRadius, side * (eyeY - 0.03), 0.25),
    halfWidth: (rig.isSideView ? 2.1 : 1.72) * eyeSize,
    color: '#332A25',
    facetSize: 0.44,
    castsShadow: true,
  });
}

function buildOcelli(rig: Rig): AntPart[] {
  const radius = rig.anatomy.isQueen ? 0.5 : 0.34;
  const unitRadius = radius / rig.anatomy.head.length;
  return OCELLUS_POSITIONS.map(([x, y]) =>
    createPart(rig, 'head', {
      ...EYE_SURFACE,
      outline: OUTLINES.ellipse,
      start: getHeadPoint(rig, x - unitRadius, y, 1),
      end: getHeadPoint(rig, x + unitRadius, y, 1),
      halfWidth: radius,
      color: '#5C3E24',
    }),
  );
}

/** Returns the mandibles, the head capsule and the eyes. */
export function buildHead(rig: Rig): AntPart[] {
  const { head, mandible } = rig.anatomy;
  const mouth = createPart(rig, 'head', {
    outline: OUTLINES.ellipse,
    start: getHeadPoint(rig, 0.85),
    end: getHeadPoint(rig, 1.06),
    halfWidth: head.halfWidth * 0.3,
    color: mandible.color,
    exposure: 0.3,
    gloss: 0.2,
    isSurfaceDetail: true,
  });
  return [
    ...(rig.isSideView ? [] : [mouth]),
    ...rig.visibleSides.map((side) => buildMandible(rig, side)),
    buildCapsule(rig),
    ...rig.visibleSides.map((side) => buildEye(rig, side)),
    ...(head.hasOcelli && !rig.isSideView ? buildOcelli(rig) : []),
  ];
}
