import type { Vector2 } from '../../../src/types/geometry';
import { TAU } from '../../../src/utils/math';
import type { Rgb } from '../../../src/utils/rendering/common/color';
import { offsetPoint, ORIGIN, scaleColor, type Random } from '../geometry';
import type { Painter } from '../painter';
import { paintAntGlyph } from './markers';

// Every flier faces +x.
const BACK_COLOR: Rgb = [0.62, 0.68, 0.77];
const WING_COLOR: Rgb = [0.3, 0.31, 0.38];
const WING_FEATHER_COUNT = 13;

function paintFeather(painter: Painter, root: Vector2, angle: number, length: number, color: Rgb): void {
  painter.drawTransformed({ origin: offsetPoint(root, angle, length / 2), angle }, () => {
    painter.drawEllipse(ORIGIN, length / 2 + 0.008, 0.058, { color: scaleColor(color, 0.55) });
    painter.drawEllipse(ORIGIN, length / 2, 0.048, { color });
    painter.drawPath(`M${-length / 2},0h${length * 0.9}`, { color: '#FFFFFF', alpha: 0.45, width: 0.008 });
  });
}

/** Paints a wheatear. wingSpread is 1 in level flight and 0 when the wings are folded. */
export function paintBird(painter: Painter, random: Random, wingSpread: number): void {
  for (let feather = -2; feather <= 2; feather++) {
    const angle = Math.PI + feather * (0.04 + 0.09 * wingSpread);
    paintFeather(painter, [-0.2, 0], angle, 0.58, scaleColor([1, 0.97, 0.92], random(0.9, 1)));
  }
  painter.drawEllipse([0.05, 0], 0.42, 0.2, {
    shader: painter.createRadialGradient([0.15, 0], 0.45, [scaleColor(BACK_COLOR, 1.25), scaleColor(BACK_COLOR, 0.7)]),
  });
  for (const side of [-1, 1]) {
    for (const { length, gain } of [
      { length: 0.5, gain: 0.8 },
      { length: 0.26, gain: 1.7 },
    ]) {
      for (let feather = 0; feather < WING_FEATHER_COUNT; feather++) {
        const fraction = 1 - feather / (WING_FEATHER_COUNT - 1);
        const root: Vector2 = [0.2 + fraction * 0.08, side * (0.1 + fraction * (0.05 + 0.33 * wingSpread))];
        const angle = side * (Math.PI - fraction ** 1.5 * 1.5 * wingSpread);
        paintFeather(
          painter,
          root,
          angle,
          length * (0.82 + fraction * 0.18),
          scaleColor(WING_COLOR, gain * random(0.92, 1.08)),
        );
      }
    }
  }
  painter.drawPolygon('.58,-.04 .76,0 .58,.04', { color: '#1A1614' });
  painter.drawEllipse([0.47, 0], 0.15, 0.125, {
    shader: painter.createRadialGradient([0.48, 0], 0.17, [scaleColor(BACK_COLOR, 1.3), scaleColor(BACK_COLOR, 0.8)]),
  });
  for (const side of [-1, 1]) painter.drawCircle([0.53, side * 0.095], 0.022, { color: '#0A0604' });
}

/** wingSweep moves the wing tips forwards, in sprite radii. */
export function paintGull(painter: Painter, wingSweep: number): void {
  const tipX = -0.14 + wingSweep;
  painter.drawPath('M.36 0L.1.07-.1.08-.38.1V-.1L-.1-.08.1-.07Z', {});
  for (const side of [-1, 1]) {
    const wrist = `${0.26 + wingSweep / 3},${side * 0.46}`;
    const tip = `${tipX},${side * (0.96 - Math.abs(wingSweep) / 2)}`;
    painter.drawPath(`M.1,0Q.3,${side * 0.3} ${wrist}Q.14,${side * 0.76} ${tip}Q.04,${side * 0.6} -.1,0Z`, {});
  }
}

/** wingAngle is each forewing's angle from the body axis, in radians. */
export function paintWingedAnt(painter: Painter, wingAngle: number): void {
  painter.drawTransformed({ angle: TAU / 4, scale: 0.11 }, () => paintAntGlyph(painter, '#2A160C'));
  for (const angle of [wingAngle, -wingAngle]) {
    painter.drawTransformed({ origin: [0.05, 0], angle }, () => {
      painter.drawEllipse([0.47, 0], 0.44, 0.14, { color: '#F4FAFF', alpha: 0.72 });
      painter.drawPath('M.03 0Q.4-.08.85-.02M.03 0Q.4.02.75.08', { color: '#8A6A40', alpha: 0.6, width: 0.015 });
    });
  }
}
