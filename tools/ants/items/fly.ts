import { OUTLINES } from '../../../src/utils/rendering/ant/model/shapes';
import { type ArtContext, createSolid, drawAt, drawSolids, drawSvgPath, type SolidOptions } from '../artwork';
import { createInsectLeg, type LegStyle, parseJoints } from './insectLeg';
import { CAPSULE_OUTLINE } from './outlines';

const LEG: LegStyle = { color: '#241C18', gloss: 0.5, amberEnds: [0.3, 0.3], femurHalfWidth: 1.9, tibiaHalfWidth: 1.2 };
const ABDOMEN: SolidOptions = {
  outline: OUTLINES.gaster,
  color: '#2C6238',
  patch: ['#6A7A2A', 0.6, 0, 0.4, 0.6],
  gloss: 0.9,
  sutures: [0.76, 0.52, 0.28, -1],
  sutureBows: [0.05, 0.05, 0.05, 0],
  sutureDepth: 0.15,
  hairCount: 70,
};
const THORAX: SolidOptions = {
  outline: CAPSULE_OUTLINE,
  color: '#2A6846',
  patch: ['#5E8436', 0.55, 0, 0.4, 0.55],
  gloss: 0.85,
  doming: 0.3,
  sutures: [0.58, -1, -1, -1],
  sutureDepth: 0.12,
  hairCount: 60,
};
const HEAD: SolidOptions = {
  color: '#9A9480',
  patch: ['#221C18', 0.4, 0, 0.8, 0.2],
  gloss: 0.2,
  hairCount: 12,
  hairLean: 1,
};
const EYE: SolidOptions = { color: '#8E2C18', gloss: 0.6, facetSize: 0.7, isFlush: true };
const STYLE = { hairColor: '#120E0A' };

const TOP_LEG_JOINTS = ['16 7, 25 19, 38 21, 50 28', '7 9, 9 26, 3 39, 3 53', '0 8, -11 25, -27 34, -40 44'];
const FAR_LEG_JOINTS = ['18 -16, 31 -19, 37 -6, 47 -1', '10 -15, 3 -18, 0 -5, -7 -1', '2 -15, -16 -17, -27 -5, -39 -1'];
const NEAR_LEG_JOINTS = ['16 -17, 25 -17, 28 -4, 38 0', '9 -16, 15 -19, 14 -5, 20 0', '2 -16, -10 -20, -17 -5, -29 0'];

const WING_PATH = 'M0 0C-12 7 -40 10 -54 4C-61 0 -56 -7 -44 -11C-32 -15 -18 -14 -12 -8C-8 -9 -3 -5 0 0Z';
const WING_VEIN_PATH =
  'M0 0Q-14 3 -26 6.6M-2 0Q-24 3 -44 6.6M-4 0Q-30 1 -55 3M-4 -1Q-26 -3 -43 -6Q-46 -1 -56 1.6M-5 -2Q-20 -7 -37 -12.6M-25 0.8L-26 -3.2M-38 -5L-35 -11.6M-7 -4L-20 -11';

function drawWing(context: ArtContext, widthScale: number): void {
  context.canvas.scale(1, widthScale);
  const sheen = context.createLinearGradient(
    [0, 0],
    [-56, -8],
    ['#B88A48B0', '#E4E0D278', '#C8DCE070', '#E8D2DC68', '#EEEAD880'],
  );
  drawSvgPath(context, WING_PATH, sheen);
  drawSvgPath(context, WING_VEIN_PATH, '#3E2A16', { strokeWidth: 0.36, alpha: 0.85 });
  drawSvgPath(context, WING_PATH, '#3E2A16', { strokeWidth: 0.3, alpha: 0.7 });
  drawSvgPath(context, 'M-16 2Q-32 5 -46 4', '#FFFFFF', { strokeWidth: 1.6, blur: 0.9, alpha: 0.6 });
}

export function drawFly(context: ArtContext): void {
  const solids = [
    ...[-1, 1].flatMap((side) => TOP_LEG_JOINTS.flatMap((joints) => createInsectLeg(parseJoints(joints, side), LEG))),
    createSolid([-20, 0, 0, 36, 14], ABDOMEN),
    createSolid([-5, 0, 180, 13, 7], { outline: OUTLINES.scutum, color: '#2C6644', gloss: 0.85, hairCount: 10 }),
    createSolid([11, 0, 0, 28, 13], THORAX),
    createSolid([31, 0, 0, 15, 9], HEAD),
    ...[-1, 1].map((side) => createSolid([30.5, side * 7.4, -side * 16, 14, 5.2], EYE)),
  ];
  drawSolids(context, solids, STYLE, 9);
  for (const side of [-1, 1])
    drawAt(context, { x: 8, y: side * 10, degrees: -side * 21 }, () => drawWing(context, side));
}

export function drawFlyFromSide(context: ArtContext): void {
  drawAt(context, { x: 9, y: -33, degrees: 17 }, () => drawWing(context, -0.6));
  const solids = [
    ...FAR_LEG_JOINTS.flatMap((joints) => createInsectLeg(parseJoints(joints, 1), { ...LEG, exposure: 0.6 })),
    createSolid([-19, -20, -14, 36, 11.5], ABDOMEN),
    createSolid([11, -25, -4, 31, 12.5], THORAX),
    createSolid([33, -12, 80, 10, 1.8], { color: '#3A2E24' }),
    createSolid([32, -25, 90, 21, 7.5], HEAD),
    createSolid([32.5, -27, 84, 15.5, 5.8], EYE),
    ...NEAR_LEG_JOINTS.flatMap((joints) => createInsectLeg(parseJoints(joints, 1), LEG)),
  ];
  drawSolids(context, solids, STYLE, 0);
  drawAt(context, { x: 10, y: -30, degrees: 6 }, () => drawWing(context, -0.7));
}
