import type { Vector2 } from '../../../src/types/geometry';
import { mixHexColors } from '../../../src/utils/rendering/common/color';
import { createArtRandom } from '../../../src/utils/rendering/common/random';
import { formatPolyline, type Painter, scaleColor } from '../painter';

const GILT_COLOR = '#e8c47c';

const STACKED_BOOKS = [
  { x: -42, width: 80, height: 15, color: '#6c2418', title: 'Island Flora' },
  { x: -36, width: 72, height: 13, color: '#24404c', title: 'Colony Life' },
  { x: -40, width: 70, height: 16, color: '#3c5a2c', title: 'Field Guide' },
];

const UPRIGHT_BOOKS = [
  { width: 11, height: 54, color: '#5c3420', degrees: 0 },
  { width: 8, height: 48, color: '#2c4438', degrees: 0 },
  { width: 13, height: 58, color: '#6c2c1c', degrees: 0 },
  { width: 9, height: 50, color: '#8c7040', degrees: 0 },
  { width: 10, height: 53, color: '#283c4c', degrees: 0 },
  { width: 11, height: 50, color: '#4c4a28', degrees: -15 },
];

export function drawBookStack(painter: Painter): void {
  const { drawPath, drawBox, drawLine, createVerticalGradient, createHorizontalGradient } = painter;
  let y = 0;
  for (const { x, width, height, color, title } of STACKED_BOOKS) {
    y -= height;
    const right = x + width;
    drawPath(
      `M${x + 1} ${y + 1}l9 -8h${width - 2}l-8 8Z`,
      createVerticalGradient(y - 7, y + 1, [mixHexColors(color, '#f2b45a', 0.55), scaleColor(color, 1.3)]),
    );
    drawPath(
      `M${right - 1} ${y + 1}l8 -7v${height - 3}l-8 8Z`,
      createHorizontalGradient(right, right + 8, ['#a08c64', '#ecd8a8']),
    );
    for (let page = 2; page < height - 1; page += 1.8)
      drawLine(right, y + page, right + 7, y + page - 6.6, 0.25, '#5a462890');
    drawLine(right - 1, y + height - 0.6, right + 8, y + height - 8.6, 1.3, scaleColor(color, 0.7));
    const spineColors = [1.7, 1.15, 0.85, 0.35].map((gain) => scaleColor(color, gain));
    drawBox(x, y, width, height, 2.4, createVerticalGradient(y, y + height, spineColors, [0, 0.2, 0.7, 1]));
    for (const bandX of [x + 5, x + 8, right - 8, right - 5]) {
      drawLine(
        bandX,
        y + 0.8,
        bandX,
        y + height - 1,
        0.8,
        createVerticalGradient(y, y + height, ['#ffe8b0', '#b08440', '#5a3c18']),
      );
    }
    painter.drawLabel(title, x + width / 2, y + height / 2 + 2.5, height * 0.5, GILT_COLOR);
  }
  drawPath('M31 -38q5 3 5 15l2 -2l2 2.5q0 -13 -5 -18Z', '#c4482c');
}

export function drawUprightBooks({ drawBox, drawLine, createHorizontalGradient, withPlacement }: Painter): void {
  let x = -40;
  for (const { width, height, color, degrees } of UPRIGHT_BOOKS) {
    withPlacement({ x: x - degrees * 0.85, degrees }, () => {
      drawBox(
        0,
        -height,
        width,
        height,
        1.6,
        createHorizontalGradient(
          0,
          width,
          [1.5, 1.1, 0.45].map((gain) => scaleColor(color, gain)),
        ),
      );
      for (const bandY of [4, 7, height - 7, height - 4]) drawLine(0.6, -bandY, width - 0.6, -bandY, 0.6, GILT_COLOR);
      drawBox(1.8, -height + 12, width - 3.6, 10, 0.6, '#1c1008a0');
      for (const lineY of [15, 17, 19]) drawLine(3, lineY - height, width - 3, lineY - height, 0.45, GILT_COLOR);
    });
    x += width + 0.4;
  }
}

/** An open notebook with a sketch of a nest, and a pencil. The origin is its center. */
export function drawNotebook({ drawPath, drawLine, createHorizontalGradient }: Painter): void {
  const random = createArtRandom(5);
  drawPath('M-62 -18h124l16 48h-156Z', '#000000a0', { blur: 3 });
  drawPath('M-62 -20h124l12 44h-148Z', '#3a1c10');
  for (const side of [-1, 1]) {
    const page = `M0 -19Q${side * 22} -25 ${side * 59} -21L${side * 70} 20Q${side * 28} 16 0 22Z`;
    drawPath(page, createHorizontalGradient(0, side * 70, ['#9c8660', '#ecdcb8', '#dcc8a0'], [0, 0.2, 1]));
  }
  for (let row = 0; row < 8; row++) {
    const handwriting = Array.from({ length: 60 - Math.floor(random() * 18) }, (_, index): Vector2 => [
      -54 - row * 1.2 + index * 0.8,
      -16.6 + row * 4 + random() * 1.2,
    ]);
    drawPath(formatPolyline(handwriting), '#4a341c90', { strokeWidth: 0.35 });
  }
  const nestSketch =
    'M12 -14q10 -1 17 -3q6 2 22 2M29 -17q3 6 0 11t2 10t-1 8M30 -6q8 -5 16 0h-16M29 2q-7 -5 -14 0h14M31 11q10 -6 20 0h-20';
  drawPath(nestSketch, '#5a3c20c0', { strokeWidth: 0.55 });
  drawLine(58, 19, 96, -4, 3, '#00000080', { blur: 1.2 });
  drawLine(58, 16, 96, -7, 2.6, '#c88c34');
  drawPath('M57.3 14.9l-5.5 4.8l6.9 -2.6Z', '#ecd8a8');
}
