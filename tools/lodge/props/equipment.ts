import type { Vector2 } from '../../../src/types/geometry';
import { lerp } from '../../../src/utils/math';
import { createArtRandom } from '../../../src/utils/rendering/common/random';
import { BRASS_COLORS, formatPolyline, type Painter } from '../painter';
import { drawAnt, drawKnob, drawSeeds } from './details';

// The origin of each prop is its bottom center.

export function drawFoodJar(painter: Painter): void {
  const { drawPath, drawBox, drawOval, createVerticalGradient, createHorizontalGradient } = painter;
  const body = 'M-15 -50v3q-7 3 -7 11v29q0 7 7 7h30q7 0 7 -7v-29q0 -8 -7 -11v-3Z';
  const random = createArtRandom(3);
  const seedPositions = Array.from({ length: 330 }, (): Vector2 => {
    const x = lerp(-19, 19, random());
    return [x, lerp(-36 + x * 0.1, -4, random())];
  });
  drawPath(body, '#3c2c1890');
  painter.withClip(body, () => {
    drawBox(-20, -33, 40, 31, 4, '#5a3410');
    drawSeeds(painter, seedPositions, 6);
    drawPath(
      'M-14 -28q14 2 28 0v17q-14 2 -28 0Z',
      createHorizontalGradient(-14, 14, ['#cdbd9a', '#f8f0de', '#f4ebda', '#b8a684']),
    );
    drawPath('M-12.4 -26.2q12.4 1.8 24.8 0v13.8q-12.4 1.8 -24.8 0Z', '#8c4a2a', { strokeWidth: 0.4 });
    painter.drawLabel('Feed', 0, -15.6, 8.6, '#3a2410');
    drawBox(
      -22,
      -50,
      44,
      50,
      0,
      createHorizontalGradient(-22, 22, ['#140a04a0', '#140a0400', '#140a0400', '#140a04b0'], [0, 0.22, 0.66, 1]),
    );
  });
  drawPath(body, createVerticalGradient(-50, 0, ['#fff0d0d0', '#fff0d040', '#f2b45a90']), { strokeWidth: 0.9 });
  drawPath('M-13 -44q-5 3 -5 9v25', createVerticalGradient(-44, -8, ['#ffffffe0', '#ffffff20']), {
    strokeWidth: 1.8,
    blur: 0.3,
  });
  drawPath('M15 -43q4 3 4 8v8', '#ffffff70', { strokeWidth: 0.9 });
  drawPath(
    'M-14 -51l-1.5 -9h31l-1.5 9Z',
    createHorizontalGradient(-15, 15, ['#8c6034', '#d8ac70', '#b4844c', '#5c3c1c']),
  );
  drawOval(0, -60, 15.5, 2.6, '#f0cc90');
  for (let pore = 0; pore < 40; pore++) {
    drawOval(lerp(-13, 13, random()), lerp(-58, -52, random()), lerp(0.3, 0.9, random()), 0.3, '#4a2c1080');
  }
  drawBox(
    -17,
    -52,
    34,
    3.6,
    1.8,
    createHorizontalGradient(-17, 17, ['#8c8468', '#fffaea', '#a89c7c', '#6c6448', '#c8bc98']),
  );
}

export function drawSprayBottle(painter: Painter): void {
  const { drawPath, drawBox, drawOval, drawLine, createVerticalGradient, createHorizontalGradient } = painter;
  const body = 'M-5 -50v6C-5 -38 -17 -36 -17 -24v19q0 5 5 5h24q5 0 5 -5v-19C17 -36 5 -38 5 -44v-6Z';
  drawPath(body, createHorizontalGradient(-17, 17, ['#123c38e8', '#4c9484b0', '#2c6c60b8', '#0c2826f0']));
  painter.withClip(body, () => {
    drawBox(-17, -25, 34, 25, 0, painter.createRadialGradient(2, -7, 24, ['#b4e8b8d0', '#3c9080a0', '#0c3430a0']));
    drawOval(0, -25, 16.5, 2.2, '#c8f4e070');
    drawPath('M0 -48v24q0 14 6 21', '#e8fff070', { strokeWidth: 1.1 });
    for (const ribX of [-11, -5, 5, 11]) drawLine(ribX, -21, ribX, -3, 0.7, '#06201c38');
    for (const [x, y] of [
      [6, -32],
      [-3, -35],
      [10, -28],
      [3, -29],
    ]) {
      drawOval(x, y, 0.9, 1, createVerticalGradient(y - 1, y + 1, ['#140c0460', '#fff4d880']));
    }
  });
  drawPath(body, createVerticalGradient(-50, 0, ['#f0ffe8b0', '#b8f0d840', '#b8f0d880']), { strokeWidth: 0.8 });
  drawPath('M-6 -38q-7.5 5 -7.5 14v15', createVerticalGradient(-38, -8, ['#ffffffe8', '#ffffff20']), {
    strokeWidth: 1.7,
    blur: 0.3,
  });
  drawBox(-7, -54, 14, 7, 1.2, createHorizontalGradient(-7, 7, BRASS_COLORS));
  for (let ridgeX = -5; ridgeX <= 5; ridgeX += 2) drawLine(ridgeX, -53, ridgeX, -48, 0.35, '#3a240c90');
  drawPath('M-8 -60q-1 8 -9 15q8 -1 13 -14Z', createHorizontalGradient(-17, -4, ['#f8dc94', '#946424']));
  drawPath(
    'M-17 -67h20q10 0 12 9l-9 -1l-1 5h-10l-1 -6h-11Z',
    createVerticalGradient(-67, -54, ['#fff0c0', '#d09c44', '#6c4618'], [0, 0.3, 1]),
  );
  drawBox(-22, -66.5, 5.5, 6, 1.2, createVerticalGradient(-67, -60, ['#f8dc94', '#5a3a14']));
}

function drawMagnifier(painter: Painter): void {
  const { drawOval, createLinearGradient, createVerticalGradient, createRadialGradient } = painter;
  drawOval(0.8, 1.6, 22, 20, '#14240f');
  drawOval(0, 0, 22, 20, createLinearGradient(-12, -20, 10, 20, ['#a4c47c', '#40642c', '#1c3414']));
  drawOval(0, 0, 18, 16.2, createVerticalGradient(-17, 17, ['#8c6024', '#fbe4a4']));
  drawOval(0, 0, 16.6, 14.9, createRadialGradient(0, 2, 17, ['#fbe2a8', '#e8b468', '#94602c'], [0, 0.65, 1]));
  painter.withPlacement({ degrees: 62 }, () => drawAnt(painter, 'harvester', 27));
  drawOval(0, 0, 16, 14.3, '#fff8e0', { strokeWidth: 1, blur: 0.7 });
  painter.drawPath('M-13 -3a14 12 0 0 1 14 -9q-9 2 -14 9Z', '#ffffffb0');
}

export function drawLamp(painter: Painter): void {
  const { drawPath, drawLine, createHorizontalGradient } = painter;
  const rods = [
    [13, -12, 30, -40],
    [17, -11, 34, -38],
    [32, -40, 9, -58],
    [30, -37, 7, -54],
  ];
  const springPoints = Array.from({ length: 22 }, (_, index): Vector2 => [
    21 + index * 0.5 + (index % 2) * 2,
    -11 - index * 0.82 + (index % 2) * 1.1,
  ]);
  drawPath('M-5 -5v2.5a20 4.5 0 0 0 40 0v-2.5Z', createHorizontalGradient(-5, 35, BRASS_COLORS));
  painter.drawOval(15, -5, 20, 4.6, painter.createLinearGradient(0, -10, 24, 0, ['#fbe4a4', '#a87830']));
  drawPath('M7 -6q1 -7 8 -7t8 7q-8 2.5 -16 0Z', createHorizontalGradient(7, 23, BRASS_COLORS));
  for (const [x0, y0, x1, y1] of rods) {
    drawLine(x0, y0, x1, y1, 2.1, '#7c5420');
    drawLine(x0 - 0.4, y0 - 0.4, x1 - 0.4, y1 - 0.4, 0.8, '#f8dc94');
  }
  drawPath(formatPolyline(springPoints), '#c8c0a8', { strokeWidth: 0.45 });
  drawKnob(painter, 32, -39, 3.8);
  drawKnob(painter, 15, -13, 3);
  drawKnob(painter, 8, -55, 3.2);
  painter.withPlacement({ x: -13, y: -46, degrees: -14 }, () => drawMagnifier(painter));
}

/** The Lens's dish and brush, with a few spilled seeds. */
export function drawSpecimenDish(painter: Painter): void {
  const { drawPath, drawOval, drawLine, drawTaper, createVerticalGradient, createHorizontalGradient } = painter;
  const random = createArtRandom(9);
  drawOval(0, -1, 24, 5, '#050201d0', { blur: 1.8 });
  drawPath(
    'M-22 -8v4.5a22 6 0 0 0 44 0v-4.5Z',
    createHorizontalGradient(-22, 22, ['#8c8068', '#ece0c4', '#c8bc9c', '#6c604c']),
  );
  drawOval(0, -8, 22, 6, '#f8f0de');
  drawOval(0, -7.8, 20, 5, createVerticalGradient(-13, -3, ['#94866c', '#e8dcc0']));
  drawLine(-6, -7, 34, -16, 2, '#00000050', { blur: 1 });
  drawTaper([2, -10.4], [38, -20.6], 1.2, '#8c2c18');
  drawLine(-2, -9.3, 3, -10.7, 2.4, '#e8c47c');
  drawTaper([-2, -9.3], [-11, -6.6], 1.4, '#3c2410');
  drawSeeds(
    painter,
    Array.from({ length: 11 }, (): Vector2 => [lerp(-40, -20, random()), lerp(1, 10, random())]),
    5.4,
  );
}
