import type { Outline } from '../../../src/types/antModel';
import { OUTLINES } from '../../../src/utils/rendering/ant/model/shapes';
import { createWingPainter } from '../../../src/utils/rendering/ant/wingPainter';
import { createArtRandom } from '../../../src/utils/rendering/common/random';
import { type ArtContext, createSegment, createSolid, drawSolids } from '../artwork';
import { SPIRAL_STEP_ANGLE } from './brood';
import { CAPSULE_OUTLINE, GRAIN_OUTLINE } from './outlines';

const CRUMB_COUNT = 26;

/** Draws a clump about 24 units wide. */
function drawCrumbClump(context: ArtContext, colors: string[], outline: Outline, elongation: number): void {
  const random = createArtRandom(9);
  const crumbs = Array.from({ length: CRUMB_COUNT }, (_, index) => {
    const radius = 1.8 * Math.sqrt(CRUMB_COUNT - 1 - index);
    const angle = index * SPIRAL_STEP_ANGLE;
    return createSolid(
      [
        Math.cos(angle) * radius,
        Math.sin(angle) * radius,
        random() * 180,
        (5 + random() * 3) * elongation,
        (2.4 + random()) / elongation,
      ],
      { outline, color: colors[index % colors.length], gloss: 0.05, grain: 1.5, isFlush: true },
    );
  });
  drawSolids(context, crumbs, {}, 3);
}

export function drawSoilPellet(context: ArtContext): void {
  drawCrumbClump(context, ['#8A623A', '#6E4A2A', '#A67C4A', '#7A5634', '#C4A070'], OUTLINES.node, 1);
}

export function drawSawdust(context: ArtContext): void {
  drawCrumbClump(context, ['#E8CC98', '#D2AC70', '#F2DEB2', '#BC9258'], GRAIN_OUTLINE, 1.5);
}

export function drawRefuse(context: ArtContext): void {
  drawCrumbClump(context, ['#4A3A2A', '#2E241C', '#75603E', '#54402C', '#948258'], GRAIN_OUTLINE, 1.3);
}

export function drawNeedle(context: ArtContext): void {
  const needle = createSolid([0, 0, 0, 100, 2.6], {
    outline: GRAIN_OUTLINE,
    color: '#A8622A',
    patch: ['#54321A', 0, 0, 0.14, 9],
    gloss: 0.5,
  });
  drawSolids(context, [needle], {}, 3);
}

export function drawShedWing({ canvas, ...scope }: ArtContext): void {
  createWingPainter(scope)(canvas, { x: -50, y: 0, degrees: 0, length: 100, widthScale: 1 });
}

export function drawPreyPiece(context: ArtContext): void {
  const shell = { gloss: 0.7, grain: 0.7, amberColor: '#E0B068' };
  drawSolids(
    context,
    [
      createSegment([4, 2], [19, 9], 1.5, { ...shell, outline: OUTLINES.tibia, color: '#8A5A26', bristleCount: 10 }),
      createSolid([-8, 0, 20, 18, 8], { outline: OUTLINES.node, color: '#E2B890', gloss: 0.9, grain: 1.6 }),
      createSolid([1, -1, -8, 26, 9], {
        ...shell,
        outline: CAPSULE_OUTLINE,
        color: '#7A4A20',
        sutures: [0.7, 0.42, -1, -1],
        sutureDepth: 0.2,
        margin: 0.6,
      }),
    ],
    {},
    3,
  );
}
