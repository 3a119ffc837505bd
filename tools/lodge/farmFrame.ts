import { FRAME_RECTS, NAME_PLATE_RECT, READOUT_RECT } from '../../src/utils/rendering/lodge/artLayout';
import { BRASS_COLORS, type Painter } from './painter';

// Coordinates are the farm's millimeters.

const INDICATOR_X = READOUT_RECT.x + 5;
const INDICATOR_Y = READOUT_RECT.y + READOUT_RECT.height / 2;

function drawPost(painter: Painter, partId: 'leftPost' | 'rightPost'): void {
  const { drawBox, drawCircle, drawLine, createVerticalGradient, createHorizontalGradient, createWoodShader } = painter;
  const { x, y, width, height } = FRAME_RECTS[partId];
  const [innerX, outerX] = partId === 'leftPost' ? [x + width, x] : [x, x + width];
  drawBox(x, y, width, height, 0, createWoodShader('#4a2610', '#a06834', 14 + x, true));
  drawBox(
    x,
    y,
    width,
    height,
    0,
    createHorizontalGradient(innerX, outerX, ['#ffd89080', '#00000000', '#00000090'], [0, 0.25, 1]),
  );
  drawBox(x, y, width, height, 0, createVerticalGradient(0, 400, ['#ffd08030', '#00000000', '#00000060'], [0, 0.3, 1]));
  for (const screwY of [14, 200, 386]) {
    drawCircle(x + 3.5, screwY, 1.7, createVerticalGradient(screwY - 2, screwY + 2, ['#fff0c0', '#7c5420']));
    drawLine(x + 2.5, screwY + 0.5, x + 4.5, screwY - 0.5, 0.35, '#3a240c');
  }
}

function drawNamePlate({ drawBox, drawCircle, createLinearGradient }: Painter): void {
  const { x, y, width, height } = NAME_PLATE_RECT;
  drawBox(x, y + 0.6, width, height + 0.4, 1.4, '#00000090', { blur: 0.8 });
  drawBox(x, y, width, height, 1.4, createLinearGradient(130, 396, 152, 428, ['#fbe4a4', '#dcb060', '#b08034']));
  for (const rivetX of [x + 3.4, x + width - 3.4]) drawCircle(rivetX, y + height / 2, 0.85, '#5a3a14');
}

function drawReadout({ drawBox, drawCircle, createVerticalGradient }: Painter): void {
  const { x, y, width, height } = READOUT_RECT;
  drawBox(x, y, width, height, 2.4, '#140c08');
  drawBox(x, y, width, height, 2.4, createVerticalGradient(y, y + height, ['#5a3a14', '#e0b468']), {
    strokeWidth: 0.6,
  });
  drawCircle(INDICATOR_X, INDICATOR_Y, 1.1, '#4a2c1c');
}

function drawHeatMatWires({ drawLine }: Painter, color: string): void {
  for (let x = -13; x < 314; x += 4) drawLine(x, 422, x + (x - 150) * 0.008, 424.6, 0.5, color);
}

function drawPlinth(painter: Painter): void {
  const { drawPath, drawBox, createVerticalGradient, createWoodShader } = painter;
  const shadeColors = ['#ffd890a0', '#ffd89010', '#00000020', '#00000090'];
  drawPath('M-16 418h332l4 10h-340Z', '#000000e0', { blur: 1.2 });
  drawPath('M-13 412h326l7 14h-340Z', '#1c1614');
  drawBox(-20, 425.5, 340, 2.6, 1.3, '#0c0908');
  drawHeatMatWires(painter, '#54443c70');
  drawBox(-11, 400, 322, 19, 2, createWoodShader('#40200c', '#94582a', 17));
  drawBox(-11, 400, 322, 19, 2, createVerticalGradient(400, 419, shadeColors, [0, 0.13, 0.5, 0.95]));
  drawNamePlate(painter);
  drawReadout(painter);
}

function drawHeatMatGlow(painter: Painter): void {
  const { drawBox, drawGlow, drawCircle, createHorizontalGradient } = painter;
  drawBox(-10, 419, 320, 2.6, 1.3, '#ff6a20', { blur: 2, alpha: 0.8 });
  drawBox(
    -9,
    419,
    318,
    1,
    0.5,
    createHorizontalGradient(-9, 309, ['#ff803000', '#ffb060', '#ffb060', '#ff803000'], [0, 0.1, 0.9, 1]),
  );
  drawHeatMatWires(painter, '#e8702c70');
  drawGlow(INDICATOR_X, INDICATOR_Y, 4, '#ff6a20', 0.9);
  drawCircle(INDICATOR_X, INDICATOR_Y, 1.1, '#ffb070');
}

function drawLampBar({ drawBox, createVerticalGradient }: Painter): void {
  drawBox(
    -10,
    -12,
    320,
    12,
    0,
    createVerticalGradient(-12, 0, ['#6c5c44', '#2c241c', '#14100c', '#3c2c18'], [0, 0.16, 0.7, 1]),
  );
  drawBox(5, -2.7, 290, 2.6, 1.3, '#5c564c');
  for (const capX of [-10.5, 298.5])
    drawBox(capX, -12.4, 12, 12.4, 2.4, createVerticalGradient(-12.4, 0, BRASS_COLORS));
}

/** White, so that the renderer can give it the lamp's color. */
function drawLampTube({ drawBox }: Painter): void {
  drawBox(4, -4, 292, 6, 3, '#ffffffb0', { blur: 5 });
  drawBox(5, -3.1, 290, 3.4, 1.7, '#ffffff', { blur: 1.2 });
}

export const FRAME_DRAWINGS: Record<keyof typeof FRAME_RECTS, (painter: Painter) => void> = {
  leftPost: (painter) => drawPost(painter, 'leftPost'),
  rightPost: (painter) => drawPost(painter, 'rightPost'),
  plinth: drawPlinth,
  lampBar: drawLampBar,
  lampTube: drawLampTube,
  heatMatGlow: drawHeatMatGlow,
};
