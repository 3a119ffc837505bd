import type { Solid } from '../../../src/types/antModel';
import { mixPoints } from '../../points';
import { type ArtContext, createSegment, createSolid, drawSolids, type SolidOptions } from '../artwork';
import { PALE_STYLE } from './brood';
import { parseJoints } from './insectLeg';
import { CAPSULE_OUTLINE, GRAIN_OUTLINE } from './outlines';

const CUTICLE: SolidOptions = { color: '#E8E2D6', gloss: 0.5, grain: 0.3, amberColor: '#E8DCC0', translucency: 0.8 };
const TRUNK: SolidOptions = {
  ...CUTICLE,
  outline: GRAIN_OUTLINE,
  ribCount: 9,
  patch: ['#A8A2A4', 0.45, 0, 0.36, 0.32],
  hairCount: 70,
  hairLean: 1,
};
const STYLE = { ...PALE_STYLE, hairColor: '#8A8070' };

// Three legs, an antenna and a prong of the tail fork.
const TOP_LIMB_JOINTS = [
  '17 5, 22 12, 27 15, 30 19',
  '9 6, 10 14, 9 20, 11 24',
  '1 6, -3 14, -9 19, -11 24',
  '35 3, 40 6, 46 10, 51 15, 55 23',
  '-34 1.5, -45 2, -54 4.5',
];
const SIDE_LIMB_JOINTS = [
  '18 -12, 23 -7, 25 -3, 28 0',
  '9 -11, 11 -6, 10 -3, 12 0',
  '0 -11, -3 -6, -7 -3, -8 0',
  '35 -18, 41 -23, 47 -25, 53 -24, 58 -20',
  '-34 -12, -27 -5, -16 -4',
];

function createLimb(jointText: string, side: number): Solid[] {
  const joints = parseJoints(jointText, side);
  return joints.slice(1).map((end, index) =>
    createSegment(mixPoints(joints[index], end, -0.12), end, 1.9 * (1 - index * 0.13), {
      ...CUTICLE,
      outline: CAPSULE_OUTLINE,
      bristleCount: 6,
    }),
  );
}

export function drawSpringtail(context: ArtContext): void {
  const limbs = [-1, 1].flatMap((side) => TOP_LIMB_JOINTS.flatMap((joints) => createLimb(joints, side)));
  drawSolids(
    context,
    [...limbs, createSolid([-7, 0, 180, 64, 9.6], TRUNK), createSolid([30, 0, 0, 16, 6.6], CUTICLE)],
    STYLE,
  );
}

export function drawSpringtailFromSide(context: ArtContext): void {
  const limbs = SIDE_LIMB_JOINTS.flatMap((joints) => createLimb(joints, 1));
  drawSolids(
    context,
    [...limbs, createSolid([-7, -16, 178, 64, 9], TRUNK), createSolid([30, -15, 20, 16, 6.4], CUTICLE)],
    STYLE,
    0,
  );
}
