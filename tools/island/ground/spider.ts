import type { Vector2 } from '../../../src/types/geometry';
import { TAU } from '../../../src/utils/math';
import { mixPoints } from '../../points';
import { createRandom, offsetPoint, type Random } from '../geometry';
import type { Painter } from '../painter';

// The body is 1 unit long and faces +x. Each leg lists its joints from hip to tip.
const LEGS: Vector2[][] = [
  [
    [0.26, 0.08],
    [0.52, 0.34],
    [0.88, 0.36],
    [1.16, 0.24],
  ],
  [
    [0.2, 0.12],
    [0.36, 0.48],
    [0.62, 0.68],
    [0.88, 0.76],
  ],
  [
    [0.13, 0.12],
    [0.05, 0.48],
    [-0.1, 0.74],
    [-0.14, 0.98],
  ],
  [
    [0.07, 0.09],
    [-0.2, 0.42],
    [-0.58, 0.56],
    [-0.94, 0.74],
  ],
];
const PALP: Vector2[] = [
  [0.36, 0.05],
  [0.47, 0.12],
  [0.58, 0.09],
];
const SEGMENT_WIDTHS = [0.074, 0.054, 0.03];
const BODY_SEGMENTS = [
  { x: -0.27, radiusX: 0.29, radiusY: 0.195 },
  { x: 0.2, radiusX: 0.215, radiusY: 0.16 },
];
const EYES = [
  { x: 0.385, y: 0.036, radius: 0.027 },
  { x: 0.32, y: 0.062, radius: 0.02 },
];
const STRIPE_PATH = 'M.37 0Q.24 .06 .02 .015V-.015Q.24-.06 .37 0ZM-.02 0Q-.12 .085-.3 0Q-.12-.085-.02 0Z';
const CHEVRON_PATH =
  'M.31 .11Q.18 .165 .04 .085M.31-.11Q.18-.165 .04-.085M-.36 .11L-.3 0-.36-.11M-.43 .09L-.38 0-.43-.09M-.49 .06L-.455 0-.49-.06';
const SHADOW_COLOR = '#1E120E';
const PALE_HAIR_COLOR = '#C9B18C';

function paintHair(painter: Painter, root: Vector2, angle: number, length: number, color: string): void {
  painter.drawPolyline([root, offsetPoint(root, angle, length)], { color, alpha: 0.6, width: 0.008 });
}

function paintLimb(painter: Painter, random: Random, joints: Vector2[], thickness: number): void {
  joints.slice(1).forEach((end, index) => {
    const start = joints[index];
    const width = SEGMENT_WIDTHS[index] * thickness;
    const heading = Math.atan2(end[1] - start[1], end[0] - start[0]);
    painter.drawPolyline([start, end], { color: '#170E09', width: width * 1.12 });
    for (const bandStart of [0.14, 0.62]) {
      const band = [mixPoints(start, end, bandStart), mixPoints(start, end, bandStart + 0.21)];
      painter.drawPolyline(band, { color: '#8A633C', width: width * 0.5, blur: 0.006 });
    }
    for (let hair = 0; hair < 12; hair++) {
      const color = hair % 2 ? '#1F1611' : PALE_HAIR_COLOR;
      paintHair(painter, mixPoints(start, end, random()), heading + random(-0.9, 0.9), 0.075, color);
    }
  });
}

function paintBody(painter: Painter, random: Random): void {
  for (const { x, radiusX, radiusY } of BODY_SEGMENTS) {
    const shader = painter.createRadialGradient([x, 0], radiusX * 1.1, ['#8A6238', '#3C2514', '#140C07']);
    painter.drawEllipse([x, 0], radiusX, radiusY, { shader });
  }
  painter.drawPath(STRIPE_PATH, { color: '#DCC49A', alpha: 0.9, blur: 0.006 });
  painter.drawPath(CHEVRON_PATH, { color: '#CDB387', alpha: 0.75, width: 0.02, blur: 0.005 });
  painter.drawPath('M-.05 0Q-.12 .035-.24 0Q-.12-.035-.05 0Z', { color: '#33241A' });
  for (let hair = 0; hair < 170; hair++) {
    const angle = random(0, TAU);
    const fraction = Math.sqrt(random());
    const root: Vector2 = [-0.26 + Math.cos(angle) * fraction * 0.27, Math.sin(angle) * fraction * 0.19];
    paintHair(painter, root, Math.PI - Math.sin(angle) * 0.6, 0.04, hair % 3 ? '#2A1D14' : PALE_HAIR_COLOR);
  }
  for (const { x, y, radius } of EYES) {
    for (const side of [-1, 1]) {
      painter.drawCircle([x, y * side], radius, { color: '#050404' });
      painter.drawCircle([x, y * side], radius * 0.3, {});
    }
  }
}

/** Paints a wolf spider at gaitPhase (radians). The sprite is rotated, so its light comes from overhead. */
export function paintSpider(painter: Painter, gaitPhase: number): void {
  // Every gait frame needs the same hairs.
  const random = createRandom(8);
  const legs = [-1, 1].flatMap((side) =>
    LEGS.map((joints, legIndex) => {
      const swing = Math.sin(gaitPhase + legIndex * 2.6) * side * 0.04;
      return joints.map(([x, y], jointIndex): Vector2 => [x + swing * jointIndex, y * side]);
    }),
  );
  painter.drawTransformed({ scale: 0.72 }, () => {
    for (const joints of legs)
      painter.drawPolyline(joints, { color: SHADOW_COLOR, alpha: 0.4, width: 0.12, blur: 0.04 });
    painter.drawEllipse([-0.06, 0], 0.55, 0.27, { color: SHADOW_COLOR, alpha: 0.6, blur: 0.06 });
    for (const joints of legs) paintLimb(painter, random, joints, 1);
    for (const side of [-1, 1])
      paintLimb(
        painter,
        random,
        PALP.map(([x, y]) => [x, y * side]),
        0.6,
      );
    paintBody(painter, random);
  });
}
