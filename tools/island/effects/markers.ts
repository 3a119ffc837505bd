import { TAU } from '../../../src/utils/math';
import { PLAYER_COLORS, RIVAL_COLORS, type TeamColors } from '../../../src/utils/rendering/island/mapColors';
import { ORIGIN } from '../geometry';
import type { Painter } from '../painter';

const GLYPH_LIMB_PATH =
  'M-3.3-2.1L-2.2-.9 0-.4 2.2-.9 3.3-2.1M-3.7.8L-2.4.2H2.4L3.7.8M-3.2 3.6L-2.3 1.6 0 .6 2.3 1.6 3.2 3.6' +
  'M-2-5.6L-.9-5.2-.5-3.6M2-5.6L.9-5.2.5-3.6M0-2V2';
/** The marker's face has a radius of 9 in these units, and its halo fills the sprite. */
const SPRITE_RADIUS = 18;

type ShapePainter = (radius: number, style: Parameters<Painter['drawCircle']>[2]) => void;

/** Paints an ant 11 units long that faces -y. */
export function paintAntGlyph(painter: Painter, color: string): void {
  painter.drawEllipse([0, 3.7], 1.55, 2.05, { color });
  painter.drawEllipse(ORIGIN, 0.85, 1.5, { color });
  painter.drawEllipse([0, -2.9], 1.4, 1.25, { color });
  painter.drawPath(GLYPH_LIMB_PATH, { color, width: 0.58 });
}

function paintMarker(painter: Painter, paintShape: ShapePainter, colors: TeamColors, glyphColor: string): void {
  painter.drawTransformed({ scale: 1 / SPRITE_RADIUS }, () => {
    paintShape(10.5, { color: colors.main, alpha: 0.45, blur: 2.4 });
    painter.drawTransformed({ origin: [0.9, 1.5] }, () =>
      paintShape(9.4, { color: '#10202A', alpha: 0.65, blur: 1.4 }),
    );
    paintShape(9, { color: '#FFF8E8' });
    paintShape(7.7, { shader: painter.createLinearGradient([0, -8], [0, 1], [colors.highlight, colors.main]) });
    paintAntGlyph(painter, glyphColor);
  });
}

export function paintPlayerMarker(painter: Painter): void {
  const paintDisc: ShapePainter = (radius, style) => painter.drawCircle(ORIGIN, radius, style);
  paintMarker(painter, paintDisc, PLAYER_COLORS, PLAYER_COLORS.outline);
}

/** A rival's marker is a diamond, so that it differs from the player's without color. */
export function paintRivalMarker(painter: Painter): void {
  const paintDiamond: ShapePainter = (radius, style) =>
    painter.drawTransformed({ angle: TAU / 8 }, () =>
      painter.drawBox([-radius * 0.9, -radius * 0.9, radius * 1.8, radius * 1.8], {
        ...style,
        cornerRadius: radius * 0.24,
      }),
    );
  paintMarker(painter, paintDiamond, RIVAL_COLORS, '#FFF4EC');
}
