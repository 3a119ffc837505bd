import type { Vector2 } from '../../../src/types/geometry';
import { lerp } from '../../../src/utils/math';
import { STATION_WINDOW } from '../../../src/utils/rendering/island/sprites/spriteCatalog';
import type { Random } from '../geometry';
import type { Box, Painter } from '../painter';
import { paintBarrel, paintPlanks, paintWindow, SHADOW_COLOR } from './buildingParts';

const MAST = { x: -2.5, baseY: 0.9, topY: -4.3 };
const MAST_OUTLINE_COLOR = '#25393F';
const STATION_ROOF: Box = [-1.8, -1.45, 3.6, 2.57];
const ROOF_SLOPES = [
  { y: -1.45, height: 1.15, color: '#FFFBEE', ribColor: '#D9D6C8' },
  { y: -0.3, height: 1.42, color: '#C9CFD0', ribColor: '#98A5B0' },
];
const HORN_PATH = 'M0-.15H.35Q.85-.17 1.15-.52V.52Q.85.17.35.15H0Z';
const HULL_PATH = 'M-2-.65Q.8-1.15 2.3 0Q.8 1.15-2 .65Z';

function paintStationRoof(painter: Painter, random: Random, hasSnow: boolean): void {
  for (const { y, height, color, ribColor } of ROOF_SLOPES) {
    painter.drawBox([-1.8, y, 3.6, height], { color });
    for (let rib = 0; rib < 15; rib++) {
      painter.drawBox([-1.68 + rib * 0.235, y, 0.08, height], { color: ribColor, alpha: hasSnow ? 0.2 : 1 });
    }
  }
  for (let stain = 0; stain < 14; stain++) {
    const center: Vector2 = [random(-1.7, 1.7), stain % 2 ? -1.2 : 0.88];
    painter.drawEllipse(center, 0.06, random(0.12, 0.24), { color: '#A8703C', alpha: 0.35, blur: 0.04 });
  }
  const sunlight = painter.createLinearGradient([-1.8, -1.4], [1.8, 1.1], ['#FFE2A033', '#20405E33']);
  painter.drawBox(STATION_ROOF, { shader: sunlight });
  painter.drawBox(STATION_ROOF, { color: '#5E6E6C', width: 0.05 });
  painter.drawPath('M-1.8-.3H1.8', { width: 0.12 });
}

function paintSolarPanel(painter: Painter): void {
  painter.drawBox([-0.28, 0.03, 1.85, 0.95], { color: SHADOW_COLOR, alpha: 0.4, blur: 0.04 });
  painter.drawBox([-0.38, -0.08, 1.85, 0.95], { color: '#E4ECF2', cornerRadius: 0.04 });
  const shader = painter.createLinearGradient([-0.4, -0.1], [1.4, 0.9], ['#5C92D0', '#1C3566']);
  for (let cell = 0; cell < 10; cell++) {
    painter.drawBox([-0.33 + (cell % 5) * 0.355, -0.03 + Math.floor(cell / 5) * 0.435, 0.325, 0.41], { shader });
  }
}

function paintMast(painter: Painter): void {
  const getLegPoint = (fraction: number, side: number): Vector2 => [
    MAST.x + side * (0.27 - fraction * 0.2),
    lerp(MAST.baseY, MAST.topY, fraction),
  ];
  const bracing = Array.from({ length: 15 }, (_, index) => getLegPoint(index / 14, index % 2 ? 1 : -1));
  painter.drawBox([MAST.x - 0.42, MAST.baseY - 0.2, 0.84, 0.55], { color: '#BFBBAE', cornerRadius: 0.06 });
  painter.drawPath('M-4.3 1.9L-2.5-2.7-4.2-1.4M-.6-2.3L-2.5-2.7', { alpha: 0.55, width: 0.025 });
  for (const { color, extraWidth } of [
    { color: MAST_OUTLINE_COLOR, extraWidth: 0.06 },
    { color: '#FAF7EE', extraWidth: 0 },
  ]) {
    painter.drawPolyline(bracing, { color, width: 0.04 + extraWidth * 0.6 });
    for (const side of [-1, 1]) {
      const cup: Vector2 = [MAST.x + side * 0.6, MAST.topY - side * 0.1];
      painter.drawPolyline([getLegPoint(0, side), getLegPoint(1, side)], { color, width: 0.07 + extraWidth });
      painter.drawPolyline([[MAST.x, MAST.topY], cup], { color, width: 0.05 + extraWidth });
      painter.drawCircle(cup, 0.1 + extraWidth / 2, { color });
    }
  }
}

function paintLoudspeaker(painter: Painter): void {
  painter.drawPath(HORN_PATH, { color: MAST_OUTLINE_COLOR, width: 0.07 });
  painter.drawPath(HORN_PATH, {
    shader: painter.createLinearGradient([0, -0.4], [0, 0.45], ['#FFFFFF', '#F0E8D2', '#8D9AA0']),
  });
  painter.drawEllipse([1.15, 0], 0.22, 0.54, { color: '#FFFBEE' });
  painter.drawEllipse([1.17, 0], 0.16, 0.45, { color: '#33474F' });
  painter.drawCircle([1.15, 0], 0.08, { color: '#C9CFD0' });
}

/** Paints in metres from the field station's landmark. */
export function paintStation(painter: Painter, random: Random, hasSnow: boolean): void {
  const castShadow = '-1.7,-1.3 1.8,-1.3 3.3,.2 3.3,3.3 -.4,3.3 -1.6,2.1';
  painter.drawPolygon(castShadow, { color: SHADOW_COLOR, alpha: 0.48, blur: 0.16 });
  painter.drawPath('M-2.5.9L1.05 4.7', { color: SHADOW_COLOR, alpha: 0.4, width: 0.24, blur: 0.05 });
  painter.drawPath('M.1 4.34h1.2', { color: SHADOW_COLOR, alpha: 0.36, width: 0.12, blur: 0.04 });
  paintPlanks(painter, random, [-1.55, 1, 3.1, 1.1], { color: '#2F7F7C', plankWidth: 0.24, isVertical: true });
  paintWindow(painter, STATION_WINDOW);
  painter.drawBox([-1.05, 1.25, 0.7, 0.85], { color: '#E9D9B4' });
  painter.drawBox([-1.55, 1.05, 3.1, 0.26], { color: '#0B1D1E', alpha: 0.45, blur: 0.04 });
  paintStationRoof(painter, random, hasSnow);
  paintSolarPanel(painter);
  paintBarrel(painter, [2.1, 1.7], 0.34, '#5FB4C0');
  paintMast(painter);
  painter.drawTransformed({ origin: [MAST.x, MAST.topY + 1.15], angle: 0.25 }, () => paintLoudspeaker(painter));
}

/** Paints in metres from the jetty's landward end; the sea lies along +x. */
export function paintJetty(painter: Painter, random: Random): void {
  painter.drawBox([0.3, -0.6, 9, 1.7], { color: SHADOW_COLOR, alpha: 0.35, blur: 0.2 });
  paintPlanks(painter, random, [0, -0.8, 9, 1.6], { color: '#C49A68', plankWidth: 0.45, isVertical: true });
  for (const x of [2, 4.25, 6.5, 8.75]) {
    for (const y of [-0.85, 0.85]) painter.drawCircle([x, y], 0.2, { color: '#6A4529' });
  }
  painter.drawTransformed({ origin: [7.6, 2.4], angle: 0.2 }, () => {
    painter.drawPath(HULL_PATH, { color: SHADOW_COLOR, alpha: 0.35, width: 0.6, blur: 0.2 });
    painter.drawPath(HULL_PATH, { color: '#A9713F' });
    for (const x of [-1.1, 0.4]) painter.drawBox([x, -0.72, 0.4, 1.44], { color: '#E9CC98' });
    painter.drawPath(HULL_PATH, { width: 0.24 });
  });
}
