import type { Solid } from '../../../src/types/antModel';
import type { Vector2 } from '../../../src/types/geometry';
import { formatHair } from '../../../src/utils/rendering/ant/hairs';
import { addPlateSteps } from '../../../src/utils/rendering/ant/model/outline';
import { HEAD_TOP_OUTLINES, OUTLINES } from '../../../src/utils/rendering/ant/model/shapes';
import { mixPoints } from '../../points';
import { type ArtContext, createSegment, createSolid, drawSolids, drawSvgPath, type SolidOptions } from '../artwork';
import { createInsectLeg, type LegStyle, parseJoints } from './insectLeg';
import { CAPSULE_OUTLINE } from './outlines';

const LIMB: SolidOptions = { color: '#B0823F', gloss: 0.55, grain: 0.7, amberEnds: [0.3, 0.3], amberColor: '#5A3416' };
const WALKING_LEG: LegStyle = { ...LIMB, femurHalfWidth: 2.4, tibiaHalfWidth: 1.4 };
const JUMPING_LEG: LegStyle = { ...LIMB, femurHalfWidth: 5.8, tibiaHalfWidth: 1.5, patch: ['#5A3618', 1, 0, 0.2, 9] };
const CERCUS: SolidOptions = { ...LIMB, outline: OUTLINES.spine, bristleCount: 24 };
const ABDOMEN_SUTURES = [0.4, 0.3, 0.2, 0.1] as const;
const ABDOMEN: SolidOptions = {
  outline: addPlateSteps(CAPSULE_OUTLINE, ABDOMEN_SUTURES),
  color: '#5E3C1E',
  sutures: ABDOMEN_SUTURES,
  sutureBows: [0.03, 0.03, 0.03, 0.03],
  margin: 0.6,
  amberColor: '#E0B068',
  gloss: 0.5,
  silk: 0.4,
};
const WINGS: SolidOptions = {
  outline: CAPSULE_OUTLINE,
  color: '#94682F',
  patch: ['#54341A', 0.1, 0, 0.4, 0.7],
  gloss: 0.62,
  depth: 0.6,
};
const HEAD: SolidOptions = { color: '#BA8C48', patch: ['#3E2412', 0.45, 0, 0.26, 1.4], gloss: 0.85 };
const PRONOTUM: SolidOptions = {
  outline: HEAD_TOP_OUTLINES.square,
  color: '#AC7C3C',
  patch: ['#472A14', 0.5, 0, 0.4, 0.72],
  doming: 0.3,
  depth: 0.7,
  hairCount: 20,
};
const EYE: SolidOptions = { color: '#241A14', gloss: 0.9, facetSize: 0.5, isFlush: true };
const VEIN_COLOR = '#38200C';
const ANTENNA_COLOR = '#6A4420';

function createJumpingLeg(joints: Vector2[], exposure = 1): Solid[] {
  const spines = [0.35, 0.5, 0.65, 0.8, 0.95].flatMap((fraction) => {
    const [x, y] = mixPoints(joints[1], joints[2], fraction);
    return [-1, 1].map((edge) =>
      createSegment([x, y], [x - 3.5, y + edge * 3.2], 0.5, { outline: OUTLINES.spine, color: '#5A3416' }),
    );
  });
  return [...spines, ...createInsectLeg(joints, { ...JUMPING_LEG, exposure })];
}

export function drawCricket(context: ArtContext): void {
  const limbs = [-1, 1].flatMap((side) => [
    createSegment([-36, side * 3], [-62, side * 13], 1.3, CERCUS),
    ...createInsectLeg(parseJoints('23 6, 29 18, 40 20, 48 26', side), WALKING_LEG),
    ...createInsectLeg(parseJoints('12 7, 11 22, 3 32, 1 42', side), WALKING_LEG),
    ...createJumpingLeg(parseJoints('3 7, -29 30, -54 26, -67 33', side)),
  ]);
  const body = [
    createSolid([-14, 0, 0, 52, 11.6], ABDOMEN),
    createSolid([-3, 0, 180, 42, 11.4], WINGS),
    createSolid([34, 0, 0, 17, 8.6], HEAD),
    createSolid([21.5, 0, 0, 15, 10.4], PRONOTUM),
    ...[-1, 1].map((side) => createSolid([37, side * 6.6, -side * 25, 5.4, 1.9], EYE)),
  ];
  drawSolids(context, [...limbs, ...body], {}, 9);
  let veins = 'M13 -3Q0 3 -23.5 0';
  for (const side of [-1, 1]) {
    veins += `M13 ${side * 7}Q-6 ${side * 10} -21 ${side * 4}`;
    for (let x = 10; x > -16; x -= 3.2) veins += `M${x} ${side * 7.6}q-3 ${-side * 4} -8 ${-side * 8.4}`;
  }
  drawSvgPath(context, veins, VEIN_COLOR, { strokeWidth: 0.28, alpha: 0.55 });
  drawSvgPath(
    context,
    formatHair([41, -3], [24, -52], 1, 0.42) + formatHair([41, 3], [30, 48], 1, -0.36),
    ANTENNA_COLOR,
  );
}

export function drawCricketFromSide(context: ArtContext): void {
  const farLeg = { ...WALKING_LEG, exposure: 0.55 };
  const solids = [
    ...createJumpingLeg(parseJoints('6 -12, -20 -39, -33 -4, -46 -1', 1), 0.55),
    ...createInsectLeg(parseJoints('24 -11, 35 -15, 42 -4, 51 -1', 1), farLeg),
    ...createInsectLeg(parseJoints('14 -10, 18 -14, 21 -4, 28 -1', 1), farLeg),
    createSegment([-36, -15], [-63, -25], 1.3, CERCUS),
    createSegment([-36, -13], [-64, -16], 1.3, CERCUS),
    createSolid([-13, -14, -3, 54, 9.5], ABDOMEN),
    createSolid([-4, -20, 179, 44, 6], WINGS),
    createSolid([34, -16.5, 72, 20, 7.6], { ...HEAD, patch: ['#3E2412', 0.1, 0, 0.3, 1.4] }),
    createSolid([21.5, -18, 0, 15, 8.6], PRONOTUM),
    createSolid([36, -19.5, 75, 5.6, 2.1], EYE),
    ...createInsectLeg(parseJoints('23 -11, 30 -14, 33 -3, 42 0', 1), WALKING_LEG),
    ...createInsectLeg(parseJoints('13 -11, 6 -13, 3 -3, -5 0', 1), WALKING_LEG),
    ...createJumpingLeg(parseJoints('5 -11, -28 -35, -46 -3, -60 0', 1)),
  ];
  drawSolids(context, solids, {}, 0);
  drawSvgPath(
    context,
    formatHair([40, -19], [34, -30], 1, -0.3) + formatHair([40, -18], [40, -6], 1, -0.4),
    ANTENNA_COLOR,
  );
}
