import { lerp } from '../../../src/utils/math';
import { mixHexColors } from '../../../src/utils/rendering/common/color';
import { createArtRandom } from '../../../src/utils/rendering/common/random';
import { type Painter, scaleColor } from '../painter';
import { drawAnt } from './details';

const FROND_COUNT = 13;
const FROND_STEP_COUNT = 22;
const LEAFLET_ANGLE = 1.15;

/** A potted fern whose longest frond measures size. The origin is the pot's bottom center. */
export function drawFern(
  { drawPath, drawBox, drawLine, drawTaper, createHorizontalGradient }: Painter,
  size: number,
): void {
  const random = createArtRandom(size);
  for (let frond = 0; frond < FROND_COUNT; frond++) {
    const side = frond % 2 === 0 ? -1 : 1;
    const stepLength = (size * lerp(0.7, 1, random())) / FROND_STEP_COUNT;
    const curl = side * lerp(0.03, 0.075, random());
    const color = mixHexColors('#24401c', '#8fb26a', frond / 16 + random() * 0.25);
    let [x, y, angle] = [0, -22, -Math.PI / 2 + side * (0.08 + frond * 0.075)];
    for (let step = 0; step < FROND_STEP_COUNT; step++) {
      const [nextX, nextY] = [x + Math.cos(angle) * stepLength, y + Math.sin(angle) * stepLength];
      const leafletLength = Math.sin(((step + 1) / 23.5) * Math.PI) ** 0.8 * size * 0.12;
      drawLine(x, y, nextX, nextY, 0.6, color);
      for (const turn of step > 2 ? [-LEAFLET_ANGLE, LEAFLET_ANGLE] : []) {
        const tipX = x + Math.cos(angle + turn) * leafletLength;
        const tipY = y + (Math.sin(angle + turn) + 0.2) * leafletLength;
        drawTaper([x, y], [tipX, tipY], stepLength * 0.42, scaleColor(color, turn * Math.cos(angle) < 0 ? 1.15 : 0.8));
      }
      [x, y, angle] = [nextX, nextY, angle + curl];
    }
  }
  drawPath('M-14 -20h28l-4 20h-20Z', createHorizontalGradient(-14, 14, ['#6c3018', '#c87440', '#8c4422', '#40200f']));
  drawBox(-16, -25, 32, 6, 1.2, createHorizontalGradient(-16, 16, ['#7c3c1c', '#e08c54', '#9c5028', '#4a2410']));
}

function drawPictureFrame(
  { drawBox, drawLabel, createLinearGradient, createRadialGradient }: Painter,
  caption: string,
): void {
  drawBox(-25, -28, 52, 66, 1, '#000000a0', { blur: 3 });
  drawBox(-26, -32, 52, 64, 1, createLinearGradient(-26, -32, 26, 32, ['#6c4420', '#2c180a']));
  drawBox(-22.5, -28.5, 45, 57, 0, createRadialGradient(-6, 0, 44, ['#c0a878', '#80663c']));
  drawBox(-19.5, -25.5, 39, 51, 0, '#4c381c80', { strokeWidth: 0.3 });
  drawLabel(caption, 0, 23, 3.8, '#34220f');
}

/** The origin is the picture's center. */
export function drawAntPicture(painter: Painter): void {
  drawPictureFrame(painter, 'Formica rufa');
  painter.withPlacement({ y: -3.5 }, () => drawAnt(painter, 'wood', 41));
}

/** The origin is the picture's center. */
export function drawLeafPicture(painter: Painter): void {
  drawPictureFrame(painter, 'Dryopteris');
  painter.drawPath('M-2 18Q0 -2 3 -21', '#2c3c1c', { strokeWidth: 0.5 });
  for (let index = 0; index < 13; index++) {
    const stemX = -1.4 + index * 0.34;
    for (const side of [-1, 1]) {
      painter.drawTaper([stemX, 13 - index * 2.7], [stemX + side * (14 - index), 9 - index * 2.55], 1.1, '#384c22e6');
    }
  }
}
