import type { Vector2 } from '../../../src/types/geometry';
import { parseHexColor } from '../../../src/utils/rendering/common/color';
import { offsetPoint, scaleColor, SHADOW_ANGLE, type Random } from '../geometry';
import type { Box, Painter } from '../painter';

export const SHADOW_COLOR = '#0F2F3C';
export const TRIM_COLOR = '#EFE3C8';
const PLANK_GAP_M = 0.03;

interface Planks {
  color: string;
  plankWidth: number;
  isVertical?: boolean;
}

export function paintPlanks(painter: Painter, random: Random, box: Box, planks: Planks): void {
  const [x, y, width, height] = box;
  const color = parseHexColor(planks.color);
  const span = planks.isVertical ? width : height;
  const plankCount = Math.round(span / planks.plankWidth);
  const pitch = span / plankCount;
  painter.drawBox(box, { color: scaleColor(color, 0.5) });
  for (let index = 0; index < plankCount; index++) {
    const plank: Box = planks.isVertical
      ? [x + index * pitch, y, pitch - PLANK_GAP_M, height]
      : [x, y + index * pitch, width, pitch - PLANK_GAP_M];
    painter.drawBox(plank, { color: scaleColor(color, random(0.88, 1.08)), cornerRadius: 0.03 });
  }
}

export function paintWindow(painter: Painter, box: Box): void {
  const [x, y, width, height] = box;
  painter.drawBox(box, { shader: painter.createLinearGradient([x, y], [x, y + height], ['#FFF0BC', '#F5B552']) });
  painter.drawBox(box, { color: TRIM_COLOR, width: 0.08 });
  for (const fraction of width < 1 ? [0.5] : [0.33, 0.67]) {
    painter.drawPath(`M${x + width * fraction},${y}v${height}`, { color: '#8A5A36', width: 0.05 });
  }
}

export function paintBarrel(painter: Painter, center: Vector2, radius: number, contentColor: string): void {
  const getShadedPoint = (radii: number): Vector2 => offsetPoint(center, SHADOW_ANGLE, radius * radii);
  painter.drawCircle(getShadedPoint(0.7), radius, { color: SHADOW_COLOR, alpha: 0.45, blur: 0.07 });
  painter.drawCircle(center, radius, {
    shader: painter.createLinearGradient(getShadedPoint(-1), getShadedPoint(1), ['#D3A169', '#6E4529']),
  });
  painter.drawCircle(center, radius * 0.76, {
    shader: painter.createRadialGradient(getShadedPoint(0.3), radius, [contentColor, '#1D4044']),
  });
}
