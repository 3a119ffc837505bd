import type { AntPart, ColorPatch, Material, Vector3, Wing } from '../../../../types/antModel';
import { lerp } from '../../../math';
import { createPart, projectPoint, type Rig } from './rig';
import { OUTLINES, THORAX_SIDE_OUTLINES, THORAX_TOP_OUTLINES } from './shapes';
import { addScaled, getDirection } from './vector';

/** The hind wing and the fore wing: the root's unit x on the thorax, and the relative size. */
const WING_ROOTS = [
  { x: 0.35, size: 0.72 },
  { x: 0.5, size: 1 },
];

const SPINES = [
  { x: 0.7, y: 0.5, z: 0.75, yaw: 72, length: 12 },
  { x: 0.52, y: 0.4, z: 0.75, yaw: 112, length: 7.5 },
  { x: 0.15, y: 0.3, z: 0.25, yaw: 156, length: 11 },
];

/** Converts unit thorax coordinates (x from the rear, y and z in half widths) to skeleton space. */
function getThoraxPoint({ anatomy: { thorax }, height }: Rig, x: number, y = 0, z = 0): Vector3 {
  return [(x - 0.5) * thorax.length, y * thorax.halfWidth, height + z * thorax.halfWidth];
}

function getWingRoot(rig: Rig, { x, size }: (typeof WING_ROOTS)[number], side: number): Vector3 {
  return getThoraxPoint(rig, x, side * (0.54 + size * 0.28), 0.42);
}

function getTopSurface({ anatomy: { thorax, isQueen } }: Rig): Partial<Material> {
  return {
    patch: isQueen ? [thorax.plateColor ?? thorax.color, 0.5, 0, 0.42, 0.95] : thorax.patch,
    sutures: isQueen ? [0.2, -1, -1, -1] : [0.36, 0.55, -1, -1],
    sutureBows: isQueen ? [0.06, 0.1, 0, 0] : [0.02, -0.15, 0, 0],
    bumps: [
      [0.13, 0.48, 0.025, 0.08, -0.5],
      [0.53, 0.52, 0.12, 0.1, isQueen ? 0 : -0.25],
    ],
  };
}

function getSideSurface({ anatomy: { thorax, isQueen } }: Rig): Partial<Material> {
  const workerPatch: ColorPatch | undefined = thorax.patch && [
    thorax.patch[0],
    thorax.patch[1],
    1,
    thorax.patch[3],
    0.5,
  ];
  return {
    patch: isQueen ? [thorax.plateColor ?? thorax.color, 0.55, 1, 0.45, 0.75] : workerPatch,
    sutures: isQueen ? [0.2, 0.72, -1, -1] : [0.36, 0.56, -1, -1],
    sutureBows: isQueen ? [0.06, 0.1, 0, 0] : [0.08, -0.12, 0, 0],
    bumps: [
      [0.14, 0, 0.018, 0.08, -0.45],
      [0.42, -0.3, 0.14, 0.3, 0.2],
      [0.55, 0.3, 0.3, 0.06, isQueen ? -0.5 : -0.12],
    ],
  };
}

/** Returns the three plates over a queen's flight muscles. */
function buildPlates(rig: Rig): AntPart[] {
  const { halfWidth, color, plateColor = color, grain = rig.anatomy.cuticle.grain } = rig.anatomy.thorax;
  const shared = { color: plateColor, grain, isBody: true, isSurfaceDetail: true, isFlush: true };
  const getSpan = (startX: number, endX: number): { start: Vector3; end: Vector3 } => ({
    start: getThoraxPoint(rig, startX),
    end: getThoraxPoint(rig, endX),
  });
  return [
    createPart(rig, 'thorax', {
      ...shared,
      ...getSpan(0.17, 0.32),
      outline: OUTLINES.ellipse,
      halfWidth: halfWidth * 0.6,
      depth: 0.3,
    }),
    createPart(rig, 'thorax', {
      ...shared,
      ...getSpan(0.43, 0.21),
      outline: OUTLINES.scutum,
      halfWidth: halfWidth * 0.56,
      depth: 0.42,
    }),
    createPart(rig, 'thorax', {
      ...shared,
      ...getSpan(0.39, 0.91),
      outline: OUTLINES.scutum,
      halfWidth: halfWidth * 0.9,
      depth: 0.6,
      hairCount: 14,
      bumps: [
        [0.32, 0.55, 0.26, 0.035, -0.4],
        [0.8, 0, 0.2, 0.03, -0.3],
      ],
    }),
  ];
}

function buildWingScars(rig: Rig, side: number): AntPart[] {
  const { color, plateColor = color } = rig.anatomy.thorax;
  const direction = getDirection(140, 0, side);
  const shared = { isWingScar: true, isSurfaceDetail: true, flip: side };
  return WING_ROOTS.flatMap((wingRoot) => {
    const { size } = wingRoot;
    const root = getWingRoot(rig, wingRoot, side);
    return [
      createPart(rig, 'thorax', {
        ...shared,
        outline: OUTLINES.wingStub,
        start: root,
        end: addScaled(root, direction, 6.2 * size),
        halfWidth: 1.65 * size,
        color: '#24140C',
        patch: ['#CC9A62', 1, 0, 0.6, 9],
        depth: 0.35,
        gloss: 0.4,
        bumps: [[0.6, 0.35, 0.6, 0.12, -0.7]],
        castsShadow: true,
      }),
      createPart(rig, 'thorax', {
        ...shared,
        outline: OUTLINES.ellipse,
        start: addScaled(root, direction, -1.1),
        end: addScaled(root, direction, 1.5 * size),
        halfWidth: 1.05 * size,
        color: plateColor,
        amberEnds: [0, 0.25],
        depth: 0.5,
        rootFade: 0.5,
      }),
    ];
  });
}

function buildSpines(rig: Rig, side: number): AntPart[] {
  return SPINES.map(({ x, y, z, yaw, length }) => {
    const start = getThoraxPoint(rig, x, side * y, z);
    return createPart(rig, 'thorax', {
      outline: OUTLINES.spine,
      start,
      end: addScaled(start, getDirection(yaw, rig.isSideView ? 52 : 28, side), length),
      halfWidth: 1.8,
      color: rig.anatomy.thorax.color,
      patch: ['#4A200E', 1, 0, 0.5, 9],
      isSurfaceDetail: true,
      rootFade: 0.24,
      gloss: 0.6,
    });
  });
}

export function buildThorax(rig: Rig): AntPart[] {
  const { anatomy, isSideView, visibleSides } = rig;
  const { shape, halfWidth, color, hasSpines, grain = anatomy.cuticle.grain } = anatomy.thorax;
  const neck = createPart(rig, 'thorax', {
    outline: OUTLINES.ellipse,
    start: getThoraxPoint(rig, 0.9),
    end: getThoraxPoint(rig, 1.12),
    halfWidth: 2.4,
    color,
    exposure: 0.5,
    amberEnds: [0, 0.6],
  });
  const thorax = createPart(rig, 'thorax', {
    ...(isSideView ? getSideSurface(rig) : getTopSurface(rig)),
    outline: (isSideView ? THORAX_SIDE_OUTLINES : THORAX_TOP_OUTLINES)[shape],
    start: getThoraxPoint(rig, 0),
    end: getThoraxPoint(rig, 1),
    halfWidth,
    color,
    grain,
    isBody: true,
    hairCount: 26,
    translucency: 0.9,
    sutureDepth: shape === 'wedge' ? 0.15 : 0.3,
  });
  return [
    neck,
    thorax,
    ...(anatomy.isQueen && !isSideView ? buildPlates(rig) : []),
    ...(anatomy.isQueen ? visibleSides.flatMap((side) => buildWingScars(rig, side)) : []),
    ...(hasSpines ? visibleSides.flatMap((side) => buildSpines(rig, side)) : []),
  ];
}

export function buildWings(rig: Rig): Wing[] {
  const { anatomy, pose, isSideView } = rig;
  const spread = pose.wingSpread;
  if (spread === null) return [];
  const foreWingLength = anatomy.thorax.length * 0.5 + anatomy.gaster.length * 1.35;
  return [-1, 1].flatMap((side) =>
    WING_ROOTS.map((wingRoot) => {
      const [x, y] = projectPoint(rig, getWingRoot(rig, wingRoot, side));
      const sweepDegrees = lerp(0, 88 * wingRoot.size, spread);
      return {
        x,
        y,
        length: foreWingLength * wingRoot.size,
        degrees: isSideView ? 189 - side * 3 + sweepDegrees : 180 - side * (sweepDegrees + 2),
        widthScale: isSideView ? -0.7 : side,
      };
    }),
  );
}
