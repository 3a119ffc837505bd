import type { Vector2 } from '../../../src/types/geometry';
import { TAU } from '../../../src/utils/math';
import { mixColors, type Rgb } from '../../../src/utils/rendering/common/color';
import { offsetPoint, samplePointInDisc, scaleColor, SHADOW_ANGLE, type Random } from '../geometry';
import type { Painter } from '../painter';

const BLADE_COUNT = 34;
const SEGMENT_COUNT = 16;
const STRAW_COLOR: Rgb = [0.78, 0.7, 0.38];

interface BladeNode {
  point: Vector2;
  normalAngle: number;
  halfWidth: number;
  height: number;
}

function createSpine(random: Random, maxLength: number): BladeNode[] {
  const heading = random(0, TAU);
  const curl = random(-1.1, 1.1);
  const length = maxLength * random(0.55, 1);
  const halfWidth = random(0.016, 0.028);
  let point = samplePointInDisc(random, 0.11);
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const fraction = index / SEGMENT_COUNT;
    const angle = heading + curl * fraction ** 2;
    if (index > 0) point = offsetPoint(point, angle, length / SEGMENT_COUNT);
    return {
      point,
      normalAngle: angle + TAU / 4,
      halfWidth: halfWidth * Math.min(1, 0.6 + fraction * 2) * (1 - fraction ** 3.2),
      height: length * 0.15 * fraction * (2 - fraction),
    };
  });
}

/** side runs from -1 at one edge of the blade to 1 at the other. */
function getBladeLine(spine: BladeNode[], side: number): Vector2[] {
  return spine.map(({ point, normalAngle, halfWidth }) => offsetPoint(point, normalAngle, side * halfWidth));
}

function getBladeStrip(spine: BladeNode[], firstSide: number, secondSide: number): Vector2[] {
  return [...getBladeLine(spine, firstSide), ...getBladeLine(spine, secondSide).reverse()];
}

function paintDewDrop(painter: Painter, center: Vector2, radius: number): void {
  const getShadedPoint = (radii: number): Vector2 => offsetPoint(center, SHADOW_ANGLE, radius * radii);
  painter.drawCircle(getShadedPoint(0.45), radius, { color: '#0E2A12', alpha: 0.45, blur: radius * 0.2 });
  painter.drawCircle(center, radius, {
    shader: painter.createRadialGradient(getShadedPoint(0.55), radius * 1.5, ['#EEFFC4', '#8CC254', '#2A5A26']),
  });
  painter.drawCircle(getShadedPoint(-0.42), radius * 0.26, {});
}

function paintBlade(painter: Painter, spine: BladeNode[], color: Rgb): void {
  const litSide = Math.cos(spine[SEGMENT_COUNT / 2].normalAngle - SHADOW_ANGLE) > 0 ? 1 : -1;
  const outline = getBladeStrip(spine, 1, -1);
  const fillStrip = (points: Vector2[], gain: number): void => {
    const litColor = scaleColor(color, gain);
    const colors = [scaleColor(litColor, 0.62), litColor, mixColors(litColor, [0.9, 0.95, 0.5], 0.3)];
    painter.drawPolygon(points, {
      shader: painter.createLinearGradient(spine[0].point, spine[SEGMENT_COUNT].point, colors),
    });
  };
  const contactShadow = outline.map((point) => offsetPoint(point, SHADOW_ANGLE, 0.013));
  painter.drawPolygon(contactShadow, { color: '#0C2210', alpha: 0.3, blur: 0.007 });
  fillStrip(outline, 0.8);
  fillStrip(getBladeStrip(spine, litSide, 0), 1.1);
  for (const side of [0, -litSide]) {
    painter.drawPolyline(getBladeLine(spine, side).slice(2), { color: '#E4F5A6', alpha: 0.36, width: 0.0024 });
  }
}

export function paintGrassTuft(painter: Painter, random: Random, isDry: boolean): void {
  const [lowColor, highColor]: Rgb[] = isDry
    ? [
        [0.58, 0.52, 0.28],
        [0.86, 0.78, 0.48],
      ]
    : [
        [0.34, 0.6, 0.22],
        [0.64, 0.82, 0.3],
      ];
  const spines = Array.from({ length: BLADE_COUNT }, (_, index) =>
    createSpine(random, 0.84 - (index / BLADE_COUNT) * 0.2),
  );
  for (const spine of spines) {
    const shadowSpine = spine.map((node) => ({ ...node, point: offsetPoint(node.point, SHADOW_ANGLE, node.height) }));
    painter.drawPolygon(getBladeStrip(shadowSpine, 1, -1), {
      color: '#0F1A16',
      alpha: isDry ? 0.18 : 0.28,
      blur: 0.01,
    });
  }
  spines.forEach((spine, index) => {
    const color = mixColors(lowColor, highColor, (index / BLADE_COUNT) * 0.7 + random(0, 0.3));
    paintBlade(painter, spine, random() < 0.08 ? STRAW_COLOR : color);
    const dewNode = spine[Math.floor(random(6, 12))];
    if (!isDry && random() < 0.2) paintDewDrop(painter, dewNode.point, dewNode.halfWidth * 0.8);
  });
}
