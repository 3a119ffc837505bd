import type { Rectangle } from '../../src/types/scene';
import { mixHexColors } from '../../src/utils/rendering/common/color';
import { type Painter, scaleColor } from './painter';

const CURTAIN_STRIPE_COUNT = 120;
const GLAZING_BAR_MM = 3.2;

function drawCasing(
  { drawPath, drawBox, createWoodShader, createVerticalGradient, withClip }: Painter,
  glass: Rectangle,
): void {
  const { x, y, width, height } = glass;
  const outsideGlass = `M${x - 40} ${y - 40}h${width + 80}v${height + 80}h${-width - 80}ZM${x} ${y}v${height}h${width}v${-height}Z`;
  withClip(outsideGlass, () => {
    drawBox(x - 9, y - 7, width + 18, height + 16, 2, '#000000b0', { blur: 4 });
    drawBox(x - 8, y - 8, width + 16, height + 16, 1.5, createWoodShader('#2c190c', '#64401f', 9, true));
    drawBox(x - 2.5, y - 2.5, width + 5, height + 5, 0, createVerticalGradient(y, y + height, ['#3c2814', '#c8a878']));
  });
  withClip(glass, () => {
    drawPath(`M${x + width * 0.3} ${y}h${width * 0.2}l${-height * 0.5} ${height}h${-width * 0.2}Z`, '#ffffff0c');
    drawBox(x, y, width, height, 0, '#140c0690', { strokeWidth: 3, blur: 2 });
  });
}

function drawGlazingBars({ drawBox }: Painter, { x, y, width, height }: Rectangle): void {
  const isPortrait = height > width;
  for (const ratio of isPortrait ? [0.5] : [0.27, 0.73]) {
    const barX = x + width * ratio - GLAZING_BAR_MM / 2;
    drawBox(barX, y, GLAZING_BAR_MM, height, 0, '#4c3420');
    drawBox(barX + GLAZING_BAR_MM, y, 0.55, height, 0, '#f8ecd0c0');
  }
  const barY = y + height * (isPortrait ? 0.36 : 0.2) - GLAZING_BAR_MM / 2;
  drawBox(x, barY, width, GLAZING_BAR_MM, 0, '#4c3420');
  drawBox(x, barY - 0.55, width, 0.55, 0, '#f8ecd0c0');
}

/** direction is 1 for the left curtain and -1 for the right one. */
function drawCurtain(
  { drawPath, createVerticalGradient, withClip }: Painter,
  glass: Rectangle,
  direction: number,
): void {
  const width = glass.width * 0.17;
  const [topY, tieY, bottomY] = [glass.y - 10, glass.y + glass.height * 0.62, glass.y + glass.height + 2];
  const anchorX = glass.x + glass.width / 2 - (direction * (glass.width + width)) / 2;
  const formatFold = (ratio: number): string => {
    const getX = (spread: number): number => anchorX + direction * width * spread * ratio;
    const tieX = getX(0.42) + direction * 2;
    return `M${getX(1.25)} ${topY}C${getX(1.2)} ${topY + (tieY - topY) * 0.6} ${tieX} ${tieY - (tieY - topY) * 0.2} ${tieX} ${tieY}Q${tieX} ${tieY + 12} ${getX(0.62)} ${bottomY}`;
  };
  withClip({ x: glass.x - width * 2, y: topY, width: glass.width + width * 4, height: bottomY - topY }, () => {
    drawPath(formatFold(0.45), '#00000080', { strokeWidth: width * 0.6, blur: 3.5 });
    for (let stripe = 0; stripe <= CURTAIN_STRIPE_COUNT; stripe++) {
      const ratio = stripe / CURTAIN_STRIPE_COUNT;
      const fold = 0.5 + 0.5 * Math.sin(ratio * 27 + Math.sin(ratio * 9) * 1.5);
      const color = mixHexColors(
        mixHexColors('#241c10', '#5c5030', fold),
        mixHexColors('#6c5c30', '#c8b478', fold),
        ratio ** 2.2,
      );
      const shades = [0.55, 1, 0.62, 0.85].map((gain) => scaleColor(color, gain));
      drawPath(formatFold(ratio), createVerticalGradient(topY, bottomY, shades, [0, 0.35, 0.66, 1]), {
        strokeWidth: width * 0.028,
      });
    }
  });
  const tie = `M${anchorX + direction * 2} ${tieY - 3}q${direction * width * 0.2} 5 ${direction * width * 0.42} 3`;
  drawPath(tie, '#a88040', { strokeWidth: width * 0.04 });
}

/** Draws everything in front of and around the view, and leaves glass transparent. */
export function drawWindowFrame(painter: Painter, glass: Rectangle): void {
  const [rodY, rodOverhang] = [glass.y - 10, glass.width * 0.12];
  const brass = painter.createVerticalGradient(rodY - 2, rodY + 2, ['#c89848', '#2c1c0c']);
  const rodEnds = [glass.x - rodOverhang, glass.x + glass.width + rodOverhang];
  drawCasing(painter, glass);
  drawGlazingBars(painter, glass);
  drawCurtain(painter, glass, 1);
  drawCurtain(painter, glass, -1);
  painter.drawLine(rodEnds[0], rodY, rodEnds[1], rodY, 2.3, brass);
  for (const endX of rodEnds) painter.drawCircle(endX, rodY, 2.3, brass);
}
