import { TAU } from '../../../src/utils/math';
import { BRASS_COLORS, type Painter } from '../painter';
import { drawKnob } from './details';

// The origin of each prop is its bottom center.

const DIAL_X = 18;
const DIAL_Y = -30;

function drawKeyboard({ drawPath, drawBox, createVerticalGradient }: Painter): void {
  drawPath(
    'M-32 -7h56l5 6.5v2.5h-67v-2.5Z',
    createVerticalGradient(-7, 2, ['#a89878', '#dccca8', '#6c5c40'], [0, 0.7, 0.8]),
  );
  for (let row = 0; row < 3; row++) {
    for (let column = 0; column < 13; column++) {
      const x = -31 - row * 1.8 + column * (4.2 + row * 0.26);
      const isReturnKey = column === 12 && row === 1;
      drawBox(x, -6.5 + row * 2, 3.4 + row * 0.2, 1.5, 0.4, '#5a4c3480');
      drawBox(x, -6.8 + row * 2, 3.4 + row * 0.2, 1.4, 0.4, isReturnKey ? '#d8843c' : '#f0e6cc');
    }
  }
}

export function drawComputer(painter: Painter): void {
  const {
    drawPath,
    drawBox,
    drawLine,
    drawCircle,
    createLinearGradient,
    createVerticalGradient,
    createHorizontalGradient,
  } = painter;
  drawPath('M26 -68l11 5q2 1 2 3v50l-11 5Z', createHorizontalGradient(28, 40, ['#8c8068', '#b8b49c']));
  for (let vent = 0; vent < 6; vent++) drawLine(33, -26 + vent * 2.4, 37, -26.6 + vent * 2.3, 0.6, '#4a4232');
  drawBox(-31, -10, 59, 7, 1, '#4a4030');
  drawBox(-34, -69, 65, 61, 5.5, createLinearGradient(-34, -69, 14, 0, ['#e8dcc0', '#cdbd9a', '#9c8864']));
  const rim = createVerticalGradient(-69, -8, ['#fffaeac0', '#fffaea10', '#f2b45a80']);
  drawBox(-33.4, -68.4, 63.8, 59.8, 5, rim, { strokeWidth: 0.8 });
  drawBox(-29.5, -64.5, 56, 43, 5, createVerticalGradient(-64, -21, ['#6c6048', '#a89878', '#f4ebda']));
  drawBox(-27.5, -62.5, 52, 39, 4.5, '#0a100c');
  drawBox(-29, -19.4, 55, 8.4, 2, createVerticalGradient(-19.4, -11, ['#2c1c10', '#54381e']));
  for (let slot = 0; slot < 9; slot++) drawLine(-18 + slot * 2.6, -17.4, -18 + slot * 2.6, -13, 0.7, '#140c06');
  drawKnob(painter, 12, -15.3, 2.6);
  drawKnob(painter, 20, -15.3, 2.6);
  drawCircle(-24.5, -15.2, 1.2, '#b4e878');
  drawKeyboard(painter);
}

export function drawComputerScreen(painter: Painter): void {
  const { drawPath, drawBox, drawLine, drawLabel, drawGlow, createRadialGradient, createVerticalGradient } = painter;
  const curve = 'M-22 -30C-12 -30 -9 -33 -4 -39S6 -45 10 -49S16 -53 19 -54';
  drawBox(-26.5, -61.5, 50, 37, 4, createRadialGradient(-2, -43, 34, ['#244430', '#0c1a14']));
  for (let row = 0; row < 4; row++) drawLine(-22, -29 - row * 7, 19, -29 - row * 7, 0.3, '#8fb26a50');
  drawPath(`${curve}V-29H-22Z`, createVerticalGradient(-54, -29, ['#b4e87880', '#b4e87808']));
  drawPath(curve, '#b4e878', { strokeWidth: 2, blur: 1.4 });
  drawPath(curve, '#e0ffb0', { strokeWidth: 0.9 });
  drawPath('M-22 -29.5C-10 -30 -6 -35 0 -34S12 -39 19 -38', '#f2b45a', { strokeWidth: 0.8 });
  drawLabel('Data', -13.6, -52, 7.6, '#d4f4a8', 'sans');
  drawPath('M-26.5 -57.5q0 -4 4 -4h29q-21 6 -33 23Z', '#ffffff12');
  drawGlow(-2, -43, 33, '#8fd88a', 0.14);
}

function drawDialMarks({ drawLine, drawCircle }: Painter): void {
  for (let mark = 0; mark < 13; mark++) {
    const [cosine, sine] = [Math.cos(2.5 + mark * 0.37), Math.sin(2.5 + mark * 0.37)];
    const innerRadius = mark % 3 === 0 ? 6 : 7.2;
    drawLine(
      DIAL_X + cosine * innerRadius,
      DIAL_Y + sine * innerRadius,
      DIAL_X + cosine * 8.4,
      DIAL_Y + sine * 8.4,
      0.45,
      '#4a2c10',
    );
  }
  drawLine(DIAL_X, DIAL_Y, DIAL_X + 4.5, DIAL_Y - 6, 0.9, '#b0301a');
  drawCircle(DIAL_X, DIAL_Y, 1.4, '#3a200c');
}

export function drawRadio(painter: Painter): void {
  const {
    drawPath,
    drawBox,
    drawLine,
    drawCircle,
    createLinearGradient,
    createVerticalGradient,
    createRadialGradient,
  } = painter;
  const cabinet = 'M-34 -5v-28q0 -14 14 -14h40q14 0 14 14v28q0 2 -2 2h-64q-2 0 -2 -2Z';
  drawLine(22, -44, 8, -80, 0.9, '#c8c0b0');
  drawCircle(8, -80, 1.3, '#e8e0d0');
  for (const footX of [-27, 20]) drawBox(footX, -4, 7, 4, 1, '#1c1008');
  drawPath(cabinet, painter.createWoodShader('#4a1e0c', '#a85a28', 7));
  drawPath(cabinet, createLinearGradient(-30, -47, 10, 6, ['#ffe0b040', '#00000000', '#00000070']));
  drawPath(cabinet, createLinearGradient(-34, -47, 0, 0, ['#ffe8c0d0', '#ffe0b010', '#f2b45a50']), {
    strokeWidth: 0.8,
  });
  painter.withClip('M-29 -9v-23q0 -10 10 -10h22v33Z', () => {
    drawBox(-30, -43, 34, 35, 0, createVerticalGradient(-43, -8, ['#6c5430', '#c8ac74', '#a88c58'], [0, 0.25, 1]));
    for (let offset = 0; offset < 35; offset += 1.3) {
      drawLine(-30, -43 + offset, 4, -43 + offset, 0.4, '#3a281060');
      drawLine(-30 + offset, -43, -30 + offset, -8, 0.4, '#3a281040');
    }
    for (const barY of [-34, -26, -18]) {
      drawLine(-30, barY + 1.3, 4, barY + 1.3, 1.6, '#00000070');
      drawLine(-30, barY, 4, barY, 1.7, createVerticalGradient(barY - 1, barY + 1, ['#ffe8a8', '#946424']));
    }
  });
  drawKnob(painter, DIAL_X, DIAL_Y, 11.4);
  drawCircle(DIAL_X, DIAL_Y, 9.4, createRadialGradient(DIAL_X, DIAL_Y + 2, 11, ['#e4d4ac', '#b8945c']));
  drawDialMarks(painter);
  drawKnob(painter, 11, -12, 3.6);
  drawKnob(painter, 25, -12, 3.6);
}

export function drawLitDial(painter: Painter): void {
  painter.drawGlow(DIAL_X, DIAL_Y, 20, '#ffb040', 0.9);
  painter.drawCircle(DIAL_X, DIAL_Y, 9.4, painter.createRadialGradient(DIAL_X, DIAL_Y + 2, 11, ['#fffbe0', '#ffc050']));
  drawDialMarks(painter);
}

export function drawLoudspeaker(painter: Painter): void {
  const { drawPath, drawBox, drawOval, createLinearGradient, createHorizontalGradient, createRadialGradient } = painter;
  drawBox(-13, -5, 30, 5, 1.5, createHorizontalGradient(-13, 17, ['#7c4420', '#4a240e', '#20100a']));
  drawPath('M-8 -5q1 -7 10 -7t10 7Z', createHorizontalGradient(-8, 12, BRASS_COLORS));
  drawPath(
    'M-0.5 -11C0 -20 13 -22 12 -31C11 -37 2 -33 -6 -27L-2 -70C4 -56 20 -50 20 -33C20 -20 6 -19 5 -11Z',
    createLinearGradient(0, -56, 24, -30, ['#f8dc94', '#b88030', '#5a3610', '#8c6024']),
  );
  drawPath('M3 -60C9 -51 18 -46 17.5 -34', '#fff2c8a0', { strokeWidth: 1, blur: 0.5 });
  painter.withPlacement({ x: -5, y: -48, degrees: 9 }, () => {
    drawOval(0, 0, 17, 22.5, createLinearGradient(-14, -20, 14, 20, ['#fff0c0', '#c8923c', '#f0cc80']));
    drawOval(
      0.2,
      0,
      15.6,
      21,
      createRadialGradient(5, 2, 23, ['#0c0602', '#3a200a', '#a06c28', '#eec474'], [0.08, 0.26, 0.62, 1]),
    );
    for (let seam = 0; seam < 10; seam++) {
      const [cosine, sine] = [Math.cos((seam / 10) * TAU), Math.sin((seam / 10) * TAU)];
      const seamPath = `M${5 + cosine * 3} ${2 + sine * 4}Q${2 + cosine * 7} ${sine * 11} ${cosine * 15.4} ${sine * 20.8}`;
      drawPath(seamPath, '#3a200a60', { strokeWidth: 0.5 });
    }
    painter.drawGlow(-5, 11, 7, '#fff0c0', 0.55);
  });
}
