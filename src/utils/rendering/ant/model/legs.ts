import type { AntPart, Vector3 } from '../../../../types/antModel';
import { createPart, type Rig } from './rig';
import { OUTLINES } from './shapes';
import { addScaled, getDirection, getDotProduct, normalizeVector } from './vector';

/** The distance that a planted foot travels under the body, for a leg scale of 1. */
export const STEP_LENGTH = 22;

/** Directions and offsets are for the right side. A pole is the direction in which the knee bends. */
interface LegLayout {
  /** The hip's x as a fraction of the thorax's length, and its y and depth as fractions of the half width. */
  hip: Vector3;
  coxaDirection: Vector3;
  coxaLength: number;
  coxaHalfWidth: number;
  femurLength: number;
  tibiaLength: number;
  tarsusLength: number;
  ankleX: number;
  ankleY: number;
  tarsusYaw: number;
  topPole: Vector3;
  sidePole: Vector3;
  deadAnkleX: number;
  deadPoleX: number;
}

const LEG_LAYOUTS: LegLayout[] = [
  {
    hip: [0.22, 0.42, 0.55],
    coxaDirection: [0.3, 0.62, -0.72],
    coxaLength: 8.5,
    coxaHalfWidth: 2.6,
    femurLength: 19,
    tibiaLength: 16,
    tarsusLength: 17,
    ankleX: 17,
    ankleY: 16,
    tarsusYaw: 34,
    topPole: [-0.3, 0.7, 0.75],
    sidePole: [-0.1, 0.6, 1],
    deadAnkleX: -3,
    deadPoleX: 1,
  },
  {
    hip: [-0.13, 0.34, 0.74],
    coxaDirection: [-0.05, 0.78, -0.6],
    coxaLength: 6.5,
    coxaHalfWidth: 2.15,
    femurLength: 21,
    tibiaLength: 19,
    tarsusLength: 22,
    ankleX: -9,
    ankleY: 28,
    tarsusYaw: 120,
    topPole: [0.6, 0.1, 0.85],
    sidePole: [0.75, 0.6, 1],
    deadAnkleX: 2,
    deadPoleX: -0.8,
  },
  {
    hip: [-0.33, 0.34, 0.74],
    coxaDirection: [-0.45, 0.7, -0.55],
    coxaLength: 7,
    coxaHalfWidth: 2.15,
    femurLength: 25,
    tibiaLength: 25,
    tarsusLength: 28,
    ankleX: -29,
    ankleY: 25,
    tarsusYaw: 146,
    topPole: [0.35, 0.55, 0.8],
    sidePole: [0, 1, 0.62],
    deadAnkleX: 9,
    deadPoleX: -1,
  },
];

const TARSOMERES = [
  { lengthFraction: 0.46, halfWidth: 0.7, pitch: -27 },
  { lengthFraction: 0.17, halfWidth: 0.66, pitch: -16 },
  { lengthFraction: 0.13, halfWidth: 0.6, pitch: -9 },
  { lengthFraction: 0.1, halfWidth: 0.55, pitch: -4 },
  { lengthFraction: 0.14, halfWidth: 0.56, pitch: 0 },
];

interface LegJoints {
  hip: Vector3;
  coxaEnd: Vector3;
  knee: Vector3;
  /** The ankle followed by the end of each tarsomere. */
  tarsusJoints: Vector3[];
}

/** Two-bone inverse kinematics: returns the knee between hip and ankle, bent towards pole. */
function solveKnee(hip: Vector3, ankle: Vector3, femurLength: number, tibiaLength: number, pole: Vector3): Vector3 {
  const span = addScaled(ankle, hip, -1);
  const axis = normalizeVector(span);
  const distance = Math.min(Math.hypot(...span), femurLength + tibiaLength - 0.01);
  const along = (femurLength ** 2 - tibiaLength ** 2 + distance ** 2) / (2 * distance);
  const normal = normalizeVector(addScaled(pole, axis, -getDotProduct(pole, axis)));
  return addScaled(addScaled(hip, axis, along), normal, Math.sqrt(Math.max(0, femurLength ** 2 - along ** 2)));
}

/** Returns advance in -0.5..0.5 steps and lift in 0..1. The foot is planted for the first half of each cycle. */
function getFootOffset(phase: number): { advance: number; lift: number } {
  const cycle = phase - Math.floor(phase);
  if (cycle < 0.5) return { advance: 0.5 - cycle * 2, lift: 0 };
  const swingAngle = (cycle - 0.5) * 2 * Math.PI;
  return { advance: -0.5 * Math.cos(swingAngle), lift: Math.sin(swingAngle) };
}

interface LegTarget {
  ankle: Vector3;
  pole: Vector3;
  getTarsomereDirection(tarsomereIndex: number): Vector3;
}

function getLegTarget({ anatomy, pose, isSideView }: Rig, legIndex: number, side: number, coxaEnd: Vector3): LegTarget {
  const layout = LEG_LAYOUTS[legIndex];
  const { scale } = anatomy.leg;
  const isForeleg = legIndex === 0;
  if (pose.posture === 'pupa') {
    return {
      ankle: addScaled(coxaEnd, [-3 - legIndex, 0, -7 + legIndex * 1.2]),
      pole: [-0.3 * (legIndex + 1), side * 1.1, 0.6],
      getTarsomereDirection: (index) => getDirection(180, -22 - legIndex * 7 + index * 3, side),
    };
  }
  if (pose.posture === 'dead') {
    return {
      ankle: addScaled(coxaEnd, [layout.deadAnkleX + side * 2.5, 0, -14 - legIndex * 2 + side * 1.5], scale),
      pole: [layout.deadPoleX, side * 0.9, -0.4],
      getTarsomereDirection: (index) => getDirection(isForeleg ? 180 : 0, -35 + index * 26, side),
    };
  }
  // Tripod gait: the fore and hind legs of one side move with the middle leg of the other.
  const tripodPhase = (legIndex + (side > 0 ? 0 : 1)) / 2;
  const { advance, lift } =
    pose.gaitPhase === null ? { advance: 0, lift: 0 } : getFootOffset(pose.gaitPhase + tripodPhase);
  const sideViewStagger = isSideView ? side * 2 : 0;
  const [poleX, poleY, poleZ] = isSideView ? layout.sidePole : layout.topPole;
  return {
    ankle: [
      coxaEnd[0] + (layout.ankleX + advance * STEP_LENGTH + sideViewStagger) * scale,
      coxaEnd[1] + side * (layout.ankleY - lift * 2) * scale,
      layout.tarsusLength * scale * 0.29 + lift * 5,
    ],
    pole: [poleX, poleY * side, poleZ],
    getTarsomereDirection: (index) =>
      getDirection(layout.tarsusYaw + index * (isForeleg ? 5 : -4), TARSOMERES[index].pitch - lift * index * 4, side),
  };
}

function solveLegJoints(rig: Rig, legIndex: number, side: number): LegJoints {
  const { thorax, leg, isQueen } = rig.anatomy;
  const layout = LEG_LAYOUTS[legIndex];
  const lengthScale = leg.scale * (rig.pose.posture === 'alive' ? 1 : 0.85);
  const [hipX, hipY, hipDepth] = layout.hip;
  const [coxaX, coxaY, coxaZ] = layout.coxaDirection;
  const hip: Vector3 = [hipX * thorax.length, side * hipY * thorax.halfWidth, rig.height - hipDepth * thorax.halfWidth];
  const coxaEnd = addScaled(hip, [coxaX, coxaY * side, coxaZ], layout.coxaLength * (isQueen ? 1.15 : 1));
  const { ankle, pole, getTarsomereDirection } = getLegTarget(rig, legIndex, side, coxaEnd);
  const tarsusJoints = [ankle];
  TARSOMERES.forEach(({ lengthFraction }, index) => {
    const length = layout.tarsusLength * lengthScale * lengthFraction;
    tarsusJoints.push(addScaled(tarsusJoints[index], getTarsomereDirection(index), length));
  });
  const knee = solveKnee(coxaEnd, ankle, layout.femurLength * lengthScale, layout.tibiaLength * lengthScale, pole);
  return { hip, coxaEnd, knee, tarsusJoints };
}

function buildLeg(rig: Rig, legIndex: number, side: number): AntPart[] {
  const { cuticle, leg, isQueen } = rig.anatomy;
  const { hip, coxaEnd, knee, tarsusJoints } = solveLegJoints(rig, legIndex, side);
  const thickness = leg.thickness * (isQueen ? 1.16 : 1);
  const coxaColor = leg.coxaColor ?? leg.color;
  const exposure = rig.isSideView && side < 0 ? 0.55 : 1;
  const shared = {
    isLimb: true,
    flip: legIndex === 0 ? side : -side,
    exposure,
    silk: cuticle.silk * 0.3,
    gloss: Math.min(cuticle.gloss, 0.72),
    translucency: 1,
  };
  const coxa = createPart(rig, 'leg', {
    ...shared,
    outline: OUTLINES.coxa,
    start: hip,
    end: coxaEnd,
    halfWidth: LEG_LAYOUTS[legIndex].coxaHalfWidth * thickness,
    color: coxaColor,
    overlap: 1.1,
    amberEnds: [0, 0.2],
    rootFade: rig.isSideView ? 0.2 : 0,
    exposure: exposure * 0.76,
  });
  const tarsomeres = TARSOMERES.map(({ halfWidth }, index) =>
    createPart(rig, 'leg', {
      ...shared,
      outline: OUTLINES.segment,
      start: tarsusJoints[index],
      end: tarsusJoints[index + 1],
      halfWidth: halfWidth * thickness,
      color: leg.tarsusColor,
      overlap: 0.22,
      amberEnds: [0.5, 0],
      bristleCount: index === 0 ? 12 : 3,
      hasClaws: index === TARSOMERES.length - 1 && rig.pose.posture !== 'pupa',
    }),
  );
  const tibia = createPart(rig, 'leg', {
    ...shared,
    outline: OUTLINES.tibia,
    start: knee,
    end: tarsusJoints[0],
    halfWidth: 1.14 * thickness,
    color: leg.color,
    overlap: 0.5,
    amberEnds: [0.9, 0.45],
    bristleCount: 18,
    hasSpur: true,
  });
  const femur = createPart(rig, 'leg', {
    ...shared,
    outline: OUTLINES.femur,
    start: coxaEnd,
    end: knee,
    halfWidth: 1.72 * thickness,
    color: leg.color,
    patch: [coxaColor, 0, 0, 0.3, 9],
    overlap: 0.6,
    amberEnds: [0.5, 0.5],
    bristleCount: 10,
  });
  const trochanter = createPart(rig, 'leg', {
    ...shared,
    outline: OUTLINES.ellipse,
    start: coxaEnd,
    end: addScaled(coxaEnd, normalizeVector(addScaled(knee, coxaEnd, -1)), 1.4),
    halfWidth: 1.08 * thickness,
    color: coxaColor,
    overlap: 1.1,
    amberEnds: [0, 0.3],
    rootFade: 0.55,
    gloss: 0.3,
    exposure: exposure * 0.85,
  });
  return [coxa, ...tarsomeres, tibia, femur, trochanter];
}

/** Returns the hind, middle and fore leg of one side. */
export function buildLegs(rig: Rig, side: number): AntPart[] {
  return [2, 1, 0].flatMap((legIndex) => buildLeg(rig, legIndex, side));
}
