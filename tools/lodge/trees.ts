import type { Vector2 } from '../../src/types/geometry';
import { lerp, TAU } from '../../src/utils/math';
import { mixHexColors } from '../../src/utils/rendering/common/color';
import { createArtRandom } from '../../src/utils/rendering/common/random';
import {
  CONIFER_VARIANT_COUNT,
  FOLIAGE_IDS,
  type FoliageId,
  getTreeCell,
  TREE_VARIANT_COUNT,
} from '../../src/utils/rendering/lodge/artLayout';
import { formatPolyline, type Painter } from './painter';

// Each tree is drawn in a square of CELL_UNITS, standing on the origin.

const CELL_UNITS = 100;
const BARK_COLOR = '#3c2c20';
const SNOW_COLOR = '#eef3f8';
const CONIFER_TIER_COUNT = 8;

/** The shaded and the lit color of each broadleaf variant; absent where the trees are bare. */
const LEAF_COLORS: Partial<Record<FoliageId, [shade: string, lit: string][]>> = {
  spring: [
    ['#2c5028', '#a4c860'],
    ['#8c6c70', '#fce4e4'],
  ],
  summer: [
    ['#1c3824', '#88a848'],
    ['#203c20', '#a8b058'],
  ],
  autumn: [
    ['#6c2c14', '#e88830'],
    ['#705014', '#f0c448'],
  ],
};

function drawConifer(painter: Painter, variant: number, isSnowy: boolean): void {
  const random = createArtRandom(variant);
  painter.drawBox(-1.6, -14, 3.2, 13, 0, BARK_COLOR);
  for (let tier = 0; tier < CONIFER_TIER_COUNT; tier++) {
    const halfWidth = (29 - variant * 4) * (1 - tier / (CONIFER_TIER_COUNT + 0.6));
    const baseY = -9 - tier * 10;
    const apexY = Math.max(-98, baseY - 27);
    const fringe = Array.from({ length: 15 }, (_, index): Vector2 => {
      const ratio = index / 7 - 1;
      return [ratio * halfWidth, baseY + (1 - ratio * ratio) * 3 - (index % 2) * lerp(1.5, 4, random())];
    });
    const outline = `${formatPolyline(fringe)}Q${halfWidth * 0.3} ${baseY - 9} 0 ${apexY}Q${-halfWidth * 0.3} ${baseY - 9} ${-halfWidth} ${baseY}Z`;
    painter.drawPath(
      outline,
      painter.createHorizontalGradient(-halfWidth, halfWidth, ['#16301f', '#1f4028', '#4c7440'], [0, 0.4, 1]),
    );
    const topColors = isSnowy ? [SNOW_COLOR, `${SNOW_COLOR}00`] : ['#0c1c12a0', '#0c1c1200'];
    painter.drawPath(outline, painter.createVerticalGradient(baseY - 8, baseY - 1, topColors));
  }
}

function drawBranch(painter: Painter, random: () => number, [x, y]: Vector2, angle: number, length: number): void {
  const end: Vector2 = [x + Math.sin(angle) * length, y - Math.cos(angle) * length];
  painter.drawLine(x, y, end[0], end[1], length * length * 0.007 + 0.35, length > 9 ? BARK_COLOR : '#5c4838');
  if (length < 5) return;
  for (const turn of [-0.62, 0.05, 0.6]) {
    drawBranch(painter, random, end, angle * 0.85 + turn + (random() - 0.5) * 0.4, length * lerp(0.62, 0.76, random()));
  }
}

function drawBroadleaf(painter: Painter, variant: number, foliageId: FoliageId): void {
  const random = createArtRandom(variant);
  drawBranch(painter, random, [0, -3], 0, 25);
  const leafColors = LEAF_COLORS[foliageId]?.[variant - CONIFER_VARIANT_COUNT];
  if (!leafColors) return;
  for (let lobe = 0; lobe < 20; lobe++) {
    const distance = Math.sqrt(1 - lobe / 20);
    const [lobeX, lobeY] = [Math.cos(lobe * 2.4) * distance * 29, -50 + Math.sin(lobe * 2.4) * distance * 24];
    for (let leaf = 0; leaf < 70; leaf++) {
      const [angle, radius] = [random() * TAU, Math.sqrt(random()) * 12];
      const [offsetX, offsetY] = [Math.cos(angle) * radius, Math.sin(angle) * radius];
      const light = 0.42 + (offsetX - offsetY * 1.4) * 0.016 + (lobeX - (lobeY + 50)) * 0.005 + (random() - 0.5) * 0.15;
      painter.drawCircle(
        lobeX + offsetX,
        lobeY + offsetY,
        lerp(1.5, 3, random()),
        mixHexColors(...leafColors, Math.max(0, light)),
      );
    }
  }
}

/** Draws the tree sheet in pixels. */
export function drawTreeSheet(painter: Painter): void {
  for (const foliageId of FOLIAGE_IDS) {
    for (let variant = 0; variant < TREE_VARIANT_COUNT; variant++) {
      for (const { x, y, width, height } of [true, false].map((isNear) => getTreeCell(foliageId, variant, isNear))) {
        painter.withPlacement({ x: x + width / 2, y: y + height, scale: width / CELL_UNITS }, () => {
          if (variant < CONIFER_VARIANT_COUNT) drawConifer(painter, variant, foliageId === 'snow');
          else drawBroadleaf(painter, variant, foliageId);
        });
      }
    }
  }
}
