import type { Solid } from '../../../src/types/antModel';
import { formatHair } from '../../../src/utils/rendering/ant/hairs';
import { createSplineOutline } from '../../../src/utils/rendering/ant/model/outline';
import { type ArtContext, createSolid, drawAt, drawClipped, drawSolids, drawSvgPath } from '../artwork';
import { GRAIN_OUTLINE } from './outlines';

export const SEEDS = {
  wheat: createSolid([0, 0, 0, 44, 10.5], {
    outline: GRAIN_OUTLINE,
    color: '#D8A258',
    gloss: 0.45,
    grain: 1,
    bumps: [[0.5, 0, 0.5, 0.13, -0.75]],
    patch: ['#EED8A6', 1, 0, 0.2, 2],
  }),
  millet: createSolid([0, 0, 0, 21, 8], {
    outline: GRAIN_OUTLINE,
    color: '#E8BA64',
    gloss: 0.9,
    grain: 0.1,
    patch: ['#6A3C18', 0, 0, 0.1, 0.5],
  }),
  grass: createSolid([0, 0, 0, 46, 5.2], {
    outline: GRAIN_OUTLINE,
    color: '#CCB472',
    gloss: 0.3,
    grain: 0.8,
    bumps: [
      [0.5, 0.45, 0.6, 0.12, -0.45],
      [0.5, 0, 0.6, 0.12, -0.4],
    ],
  }),
  flax: createSolid([0, 0, 0, 27, 7.2], {
    outline: GRAIN_OUTLINE,
    color: '#74391A',
    gloss: 1,
    grain: 0.15,
    depth: 0.6,
  }),
  poppy: createSolid([0, 0, 0, 10, 4.2], { color: '#4E5560', gloss: 0.4, facetSize: 1.4 }),
} satisfies Record<string, Solid>;

const OAT_FLAKE_OUTLINE = createSplineOutline(
  '0 0.1, 0.08 0.6, 0.22 0.74, 0.4 1, 0.62 0.84, 0.84 0.76, 1 0.1, 0.93 -0.4, 0.78 -0.8, 0.55 -0.86, 0.34 -0.98, 0.1 -0.62',
  3,
);
const LEAF_FRAGMENT_PATH =
  'M-26 2Q-14 -8 -14 -33Q2 -26 18 -31Q42 -8 30 20L24 19L22 24L16 22L13 28L7 25L3 30L-2 26L-8 29Q-12 10 -26 2Z';
const LEAF_PATH =
  'M-40 0C-38 -16 -24 -27 -10 -26L-5 -28L-2 -25L5 -26L7 -22L15 -22L16 -18L24 -17L25 -13L33 -11L34 -7Q42 -4 50 0Q42 4 34 7L33 11L25 13L24 17L16 18L15 22L7 22L5 26L-2 25L-5 28L-10 26C-24 27 -38 16 -40 0Z';

export function drawHusk(context: ArtContext): void {
  const husk = createSolid([0, 0, 0, 40, 8], {
    outline: GRAIN_OUTLINE,
    color: '#C8AC78',
    gloss: 0.1,
    grain: 1.2,
    depth: 0.4,
    patch: ['#7A5830', 0.42, 0.15, 0.36, 0.55],
    bumps: [[0.45, 0, 0.35, 0.5, -0.5]],
  });
  drawSolids(context, [husk], {}, 3);
}

export function drawOatFlake(context: ArtContext): void {
  const flake = createSolid([0, 0, 0, 44, 14], {
    outline: OAT_FLAKE_OUTLINE,
    color: '#EAD6AC',
    gloss: 0.05,
    grain: 2,
    depth: 0.25,
    patch: ['#B88A50', 0.5, 0, 0.62, 0.1],
    bumps: [[0.5, 0, 0.5, 0.1, -0.3]],
  });
  drawSolids(context, [flake], {}, 4);
}

function drawLeafBlade(context: ArtContext, outlinePath: string): void {
  drawAt(context, { x: 1, y: 2 }, () => drawSvgPath(context, outlinePath, '#140A04', { alpha: 0.35, blur: 2 }));
  drawSvgPath(
    context,
    outlinePath,
    context.createLinearGradient([-18, -30], [24, 28], ['#A8C46C', '#6E9846', '#3E682C']),
  );
  drawClipped(context, outlinePath, () => {
    drawSvgPath(context, 'M-40 2L50 0L50 8L-40 10Z', '#24481A', { alpha: 0.35, blur: 3 });
    let veins = formatHair([-42, 0], [92, 0], 2, 0.01);
    for (let x = -34; x < 36; x += 10)
      veins += formatHair([x, 0], [18, -32], 0.8, -0.12) + formatHair([x + 3, 0], [20, 30], 0.8, 0.12);
    drawSvgPath(context, veins, '#DCEAA4', { alpha: 0.8 });
    drawSvgPath(context, outlinePath, '#D4E49A', { alpha: 0.6, strokeWidth: 1.2 });
  });
}

export function drawLeafFragment(context: ArtContext): void {
  drawLeafBlade(context, LEAF_FRAGMENT_PATH);
}

export function drawLeaf(context: ArtContext): void {
  drawSvgPath(context, 'M-38 0Q-45 0 -50 3', '#6E8A3C', { strokeWidth: 2 });
  drawLeafBlade(context, LEAF_PATH);
}

export function drawSugarDrop(context: ArtContext): void {
  const outline = 'M-36 2C-38 -20 -18 -33 3 -32C24 -31 38 -17 37 3C36 22 20 32 -1 31C-20 30 -35 20 -36 2Z';
  drawAt(context, { x: 4, y: 6 }, () => drawSvgPath(context, outline, '#6A3A0C', { alpha: 0.5, blur: 3 }));
  context.canvas.drawOval(
    { x: 6, y: 18, width: 28, height: 16 },
    context.createPaint('#FFD678', { blur: 3, alpha: 0.8 }),
  );
  drawSvgPath(
    context,
    outline,
    context.createRadialGradient([11, 14], 58, ['#FFEFB4', '#F6C25C', '#D48C28', '#8A4A10'], [0, 0.32, 0.66, 1]),
  );
  drawClipped(context, outline, () => {
    drawSvgPath(context, outline, '#7A3C08', { strokeWidth: 2.6, blur: 1.3, alpha: 0.75 });
    drawSvgPath(context, 'M-14 24Q20 32 32 2Q20 22 -14 24Z', '#FFFBE0', { blur: 1.2, alpha: 0.9 });
    const reflection = context.createLinearGradient([-22, -22], [-10, -8], ['#FFFFFFF8', '#FFFFFF70']);
    drawSvgPath(
      context,
      'M-28 -6C-27 -17 -17 -25 -5 -26Q-2 -22 -4 -17C-12 -16 -17 -11 -19 -4Q-24 -3 -28 -6Z',
      reflection,
      { blur: 0.35 },
    );
    context.canvas.drawOval(
      { x: 1, y: -26, width: 6, height: 4 },
      context.createPaint('#FFFFFF', { alpha: 0.7, blur: 0.4 }),
    );
    const bubblePaint = context.createPaint('#FFF8DC', { strokeWidth: 0.4, alpha: 0.8 });
    context.canvas.drawCircle(12, -6, 1.7, bubblePaint);
    context.canvas.drawCircle(17, 1, 1, bubblePaint);
    context.canvas.drawCircle(-8, 10, 1.2, bubblePaint);
  });
}

/** A bead of syrup that stands on y = 0. */
export function drawSugarBead(context: ArtContext): void {
  const outline = 'M-38 0C-38 -22 -20 -36 0 -36C20 -36 38 -22 38 0Q0 4 -38 0Z';
  drawSvgPath(
    context,
    outline,
    context.createRadialGradient([8, -4], 48, ['#FFEFB4F4', '#F6C25CF0', '#D48C28F0', '#8A4A10F0'], [0, 0.35, 0.7, 1]),
  );
  drawClipped(context, outline, () => {
    drawSvgPath(context, outline, '#7A3C08', { strokeWidth: 2.4, blur: 1.2, alpha: 0.7 });
    drawSvgPath(context, 'M-28 -14C-24 -25 -14 -31 -3 -31L-3 -25C-12 -24 -18 -20 -21 -12Z', '#FFFFFF', {
      blur: 0.5,
      alpha: 0.85,
    });
    drawSvgPath(context, 'M-4 -3Q22 -2 31 -13Q22 -8 -4 -3Z', '#FFFBE0', { blur: 1, alpha: 0.9 });
  });
}
