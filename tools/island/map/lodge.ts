import type { Vector2 } from '../../../src/types/geometry';
import { TAU } from '../../../src/utils/math';
import { mixColors, parseHexColor, type Rgb } from '../../../src/utils/rendering/common/color';
import {
  LODGE_DECK,
  LODGE_PORCH_WINDOWS,
  LODGE_WALL_WINDOWS,
} from '../../../src/utils/rendering/island/sprites/spriteCatalog';
import { offsetPoint, ORIGIN, samplePointInDisc, scaleColor, SHADOW_ANGLE, type Random } from '../geometry';
import type { Painter } from '../painter';
import { paintBarrel, paintPlanks, paintWindow, SHADOW_COLOR, TRIM_COLOR } from './buildingParts';

interface RoofFacet {
  points: string;
  /** The direction from ridge to eave. */
  downhillAngle: number;
  color: string;
  snowColor: string;
}

const MAIN_ROOF: RoofFacet[] = [
  { points: '-4.4,-3.3 4.4,-3.3 2.3,-.85 -2.3,-.85', downhillAngle: -TAU / 4, color: '#78A8CC', snowColor: '#FBFCFF' },
  { points: '-4.4,-3.3 -2.3,-.85 -4.4,2', downhillAngle: TAU / 2, color: '#8CBAD6', snowColor: '#FFFFFF' },
  { points: '4.4,-3.3 4.4,2 2.3,-.85', downhillAngle: 0, color: '#325686', snowColor: '#AFC2E2' },
  { points: '-4.4,2 -2.3,-.85 2.3,-.85 4.4,2', downhillAngle: TAU / 4, color: '#4877A8', snowColor: '#CFDCF1' },
];
const PORCH_ROOF: RoofFacet[] = [
  { points: '0,-.35 0,1.8 -1.95,2.85 -1.95,1.75', downhillAngle: TAU / 2, color: '#8AB8D6', snowColor: '#FFFFFF' },
  { points: '0,-.35 0,1.8 1.95,2.85 1.95,1.75', downhillAngle: 0, color: '#34598A', snowColor: '#AFC2E2' },
];
const RIDGE_PATH = 'M-4.4-3.3L-2.3-.85-4.4 2M4.4-3.3L2.3-.85 4.4 2M-2.3-.85H2.3';
const RIDGE_COLOR = '#A3B8D0';
const RAILING_PATH = 'M-4.1 3.2V4.9H-.9M.9 4.9H4.1V3.2';
const EAVE_SHADOW_COLOR = '#1D1410';

function paintSlates(painter: Painter, random: Random, color: Rgb): void {
  for (let row = 16; row >= -8; row--) {
    for (let column = -12; column <= 12; column++) {
      const x = row * 0.31;
      const y = (column + (row & 1) * 0.5) * 0.4;
      const stain: Rgb = random() < 0.12 ? [0.55, 0.62, 0.45] : [0.62, 0.56, 0.66];
      const slateColor = scaleColor(mixColors(color, stain, random(0, 0.2)), random(0.93, 1.08) * (1.06 - row * 0.011));
      painter.drawBox([x + 0.05, y, 0.42, 0.4], { color: scaleColor(color, 0.66), cornerRadius: 0.1 });
      painter.drawBox([x, y + 0.012, 0.42, 0.376], { color: slateColor, cornerRadius: 0.1 });
    }
  }
  for (let patch = 0; patch < 16; patch++) {
    const center: Vector2 = [random(1.2, 4.6), random(-4.5, 4.5)];
    for (let speck = 0; speck < 16; speck++) {
      const mossColor = scaleColor([0.95, 1.12, 0.45], color[1] * random(0.85, 1.15));
      painter.drawCircle(samplePointInDisc(random, 0.3, center), random(0.03, 0.085), {
        color: mossColor,
        alpha: 0.55,
      });
    }
  }
}

function paintRoofFacet(painter: Painter, random: Random, facet: RoofFacet, hasSnow: boolean): void {
  const color = parseHexColor(facet.color);
  painter.drawPolygon(facet.points, { color: scaleColor(color, 0.6) });
  painter.drawClipped(facet.points, () =>
    painter.drawTransformed({ angle: facet.downhillAngle }, () => paintSlates(painter, random, color)),
  );
  const sunlight = painter.createLinearGradient(
    offsetPoint(ORIGIN, SHADOW_ANGLE, -4),
    offsetPoint(ORIGIN, SHADOW_ANGLE, 5),
    ['#FFE9B044', '#FFE9B000', '#14204A38'],
  );
  painter.drawPolygon(facet.points, { shader: sunlight });
  if (hasSnow) painter.drawPolygon(facet.points, { color: facet.snowColor, alpha: 0.94 });
}

function paintDeck(painter: Painter, random: Random, hasSnow: boolean): void {
  painter.drawBox([-4.1, 3.3, 8.6, 2.15], { color: SHADOW_COLOR, alpha: 0.45, blur: 0.1 });
  const deckColor = hasSnow ? '#E2E4EC' : '#D2A771';
  const { minX, minY, maxX, maxY } = LODGE_DECK;
  paintPlanks(painter, random, [minX, minY, maxX - minX, maxY - minY], {
    color: deckColor,
    plankWidth: 0.27,
    isVertical: true,
  });
  painter.drawBox([-4.2, 5.08, 8.4, 0.14], { color: '#6A4529' });
  paintPlanks(painter, random, [-0.8, 5.2, 1.6, 0.62], { color: '#DDB57F', plankWidth: 0.3 });
  const roofShadow = '-4,3.1 4.2,3.1 4.2,4.55 -.7,4.55 -1.5,3.75 -3.5,3.75';
  painter.drawPolygon(roofShadow, { color: SHADOW_COLOR, alpha: 0.32, blur: 0.12 });
  painter.drawTransformed({ origin: [0.22, 0.3] }, () =>
    painter.drawPath(RAILING_PATH, { color: SHADOW_COLOR, alpha: 0.3, width: 0.1 }),
  );
  painter.drawPath(RAILING_PATH, { color: TRIM_COLOR, width: 0.09 });
  for (const side of [-1, 1]) {
    for (const x of [0.9, 1.7, 2.5, 3.3, 4.1]) painter.drawCircle([side * x, 4.9], 0.085, {});
    for (const y of [3.2, 4.05]) painter.drawCircle([side * 4.1, y], 0.085, {});
  }
}

function paintFrontWall(painter: Painter, random: Random): void {
  paintPlanks(painter, random, [-4, 1.9, 8, 1.3], { color: '#A96F40', plankWidth: 0.2 });
  for (const box of LODGE_WALL_WINDOWS) paintWindow(painter, box);
  painter.drawBox([-4, 1.9, 8, 0.32], { color: EAVE_SHADOW_COLOR, alpha: 0.45, blur: 0.05 });
}

function paintPorch(painter: Painter, random: Random, hasSnow: boolean): void {
  painter.drawPolygon('0,-.3 2.6,1.6 2.6,3.2 0,3', { color: SHADOW_COLOR, alpha: 0.35, blur: 0.1 });
  painter.drawClipped('-1.65,2.75 0,1.85 1.65,2.75 1.65,3.95 -1.65,3.95', () =>
    paintPlanks(painter, random, [-1.7, 1.8, 3.4, 2.2], { color: '#BD814B', plankWidth: 0.2 }),
  );
  for (const box of LODGE_PORCH_WINDOWS) paintWindow(painter, box);
  painter.drawBox([-0.38, 2.9, 0.76, 1.05], { color: '#2D7F7A', cornerRadius: 0.06 });
  painter.drawBox([-0.38, 2.9, 0.76, 1.05], { color: TRIM_COLOR, width: 0.07, cornerRadius: 0.06 });
  painter.drawCircle([0.22, 3.48], 0.045, { color: '#FFD98E' });
  painter.drawPolyline('-1.55,2.85 0,2 1.55,2.85', { color: EAVE_SHADOW_COLOR, alpha: 0.4, width: 0.3, blur: 0.06 });
  painter.drawCircle([0, 2.48], 0.19, { color: '#FFE2A0' });
  painter.drawCircle([0, 2.48], 0.19, { color: TRIM_COLOR, width: 0.06 });
  for (const facet of PORCH_ROOF) paintRoofFacet(painter, random, facet, hasSnow);
  painter.drawPolyline('0,-.35 0,1.8', { color: RIDGE_COLOR, width: 0.13 });
  painter.drawPolyline('-1.95,2.85 0,1.8 1.95,2.85', { color: TRIM_COLOR, width: 0.15 });
}

function paintChimney(painter: Painter, random: Random): void {
  painter.drawPolygon('1.4,-1.6 2.2,-2.1 3.3,-.9 3.3,0 2.4,0', { color: SHADOW_COLOR, alpha: 0.35, blur: 0.08 });
  painter.drawBox([1.3, -2.3, 0.9, 1.2], { color: '#756E6A', cornerRadius: 0.06 });
  for (let stone = 0; stone < 9; stone++) {
    painter.drawBox([1.32 + (stone % 3) * 0.29, -1.56 + Math.floor(stone / 3) * 0.15, 0.26, 0.12], {
      color: scaleColor([0.62, 0.58, 0.54], random(0.85, 1.15)),
      cornerRadius: 0.03,
    });
  }
  painter.drawBox([1.24, -2.36, 1.02, 0.8], { color: '#DDD3C2', cornerRadius: 0.08 });
  painter.drawBox([1.47, -2.17, 0.56, 0.42], { color: '#2A2426', cornerRadius: 0.08 });
  for (let puff = 0; puff < 11; puff++) {
    const center: Vector2 = [1.8 + puff * 0.25 + Math.sin(puff) * 0.14, -2.1 - puff * 0.3];
    painter.drawCircle(center, 0.16 + puff * 0.05, { alpha: 0.34 - puff * 0.027, blur: 0.1 + puff * 0.025 });
  }
}

function paintWoodpile(painter: Painter, random: Random): void {
  painter.drawBox([4.6, -1.3, 1.2, 2.7], { color: SHADOW_COLOR, alpha: 0.4, blur: 0.1 });
  for (let log = 0; log < 10; log++) {
    const y = -1.5 + log * 0.26;
    const shader = painter.createLinearGradient([0, y], [0, y + 0.24], ['#A57A4E', '#4E3422']);
    painter.drawBox([4.5 + random(0, 0.12), y, 0.95, 0.24], { shader, cornerRadius: 0.08 });
  }
}

/** Paints in metres from the lodge's landmark. The south wall is foreshortened so that its windows show. */
export function paintLodge(painter: Painter, random: Random, hasSnow: boolean): void {
  const castShadow = '-4.3,-3.2 4.4,-3.2 7,-.5 7.2,5 5.6,6.6 -1.6,6.3 -4.2,3.6';
  painter.drawPolygon(castShadow, { color: SHADOW_COLOR, alpha: 0.5, blur: 0.16 });
  painter.drawBox([-4.6, -3.5, 9.3, 8.8], { color: SHADOW_COLOR, alpha: 0.4, blur: 0.35 });
  paintDeck(painter, random, hasSnow);
  paintFrontWall(painter, random);
  for (const facet of MAIN_ROOF) paintRoofFacet(painter, random, facet, hasSnow);
  painter.drawPath(RIDGE_PATH, { color: '#2C4064', width: 0.2, alpha: 0.6 });
  painter.drawPath(RIDGE_PATH, { color: RIDGE_COLOR, width: 0.13 });
  const fascia = painter.createLinearGradient([-2, -4], [2, 3], ['#D9C39A', '#6A4C36']);
  painter.drawBox([-4.4, -3.3, 8.8, 5.3], { shader: fascia, width: 0.11 });
  paintPorch(painter, random, hasSnow);
  paintChimney(painter, random);
  paintBarrel(painter, [-4.9, 2.2], 0.42, '#5FB4C0');
  paintBarrel(painter, [-1.9, 4.4], 0.26, '#8CC658');
  paintWoodpile(painter, random);
}
