import type { EffectSpriteName } from '../../../src/utils/rendering/island/sprites/spriteCatalog';
import type { SpriteModel } from '../bakeAtlas';
import { ORIGIN, samplePointInDisc, type Random } from '../geometry';
import type { Painter } from '../painter';
import { buildCloud, shadeCloud } from './clouds';
import { paintGull, paintBird, paintWingedAnt } from './fliers';
import { paintPlayerMarker, paintRivalMarker } from './markers';

const BIRD_WING_SPREADS = [1, 0.6, 0];
const GULL_WING_SWEEPS = [0, 0.22, -0.2];
const ANT_WING_ANGLES = [1.7, 2.4];
const RIPPLE_ALPHAS = [0.7, 0.42, 0.18];
const PETAL_COLORS = ['#FFD9E6', '#FFF3F5'];
const LEAF_GRADIENTS = [
  ['#FFD764', '#EE9A2A'],
  ['#FF9C44', '#CC4E20'],
  ['#F2733A', '#A9321C'],
];
const LEAF_PATH = 'M-.65 0Q-.2-.6 .75 0Q-.2 .5-.65 0Z';

function paintRadialFade(painter: Painter, colors: string[]): void {
  painter.drawCircle(ORIGIN, 1, { shader: painter.createRadialGradient(ORIGIN, 1, colors) });
}

function paintSmoke(painter: Painter, random: Random): void {
  for (let puff = 0; puff < 9; puff++) {
    painter.drawCircle(samplePointInDisc(random, 0.36), random(0.18, 0.32), { alpha: 0.4, blur: 0.13 });
  }
}

function paintFallingLeaf(painter: Painter, colors: string[]): void {
  painter.drawPath(LEAF_PATH, { color: '#1E1408', alpha: 0.45, width: 0.12, blur: 0.08 });
  painter.drawPath(LEAF_PATH, { shader: painter.createLinearGradient([0, -0.3], [0, 0.3], colors) });
  painter.drawPath('M-.92 .08Q-.4-.05 .55 0', { color: '#7A3414', alpha: 0.8, width: 0.055 });
}

export const EFFECT_MODELS: Record<EffectSpriteName, SpriteModel> = {
  cloud: { shading: { shadowStart: 1, shadowLength: 0.2, shadowBlurPx: 2 }, build: buildCloud, shade: shadeCloud },
  bird: { paint: (painter, random, index) => paintBird(painter, random, BIRD_WING_SPREADS[index]) },
  playerMarker: { paint: paintPlayerMarker },
  rivalMarker: { paint: paintRivalMarker },
  wingedAnt: { paint: (painter, _, index) => paintWingedAnt(painter, ANT_WING_ANGLES[index]) },
  gull: { paint: (painter, _, index) => paintGull(painter, GULL_WING_SWEEPS[index]) },
  glow: {
    paint: (painter) => paintRadialFade(painter, ['#FFFFFF', '#FFFFFFA0', '#FFFFFF48', '#FFFFFF14', '#FFFFFF00']),
  },
  smoke: { paint: paintSmoke },
  raindrop: {
    paint: (painter) =>
      painter.drawPath('M-.97 0H.97', {
        shader: painter.createLinearGradient([-1, 0], [1, 0], ['#C9D8FF00', '#C9D8FF']),
        width: 0.05,
      }),
  },
  ripple: {
    paint(painter, _, index) {
      const style = { color: '#DCEAFF', alpha: RIPPLE_ALPHAS[index], width: 0.08 };
      for (const radius of [0.9, 0.45]) painter.drawCircle(ORIGIN, radius, style);
    },
  },
  fallingLeaf: { paint: (painter, _, index) => paintFallingLeaf(painter, LEAF_GRADIENTS[index]) },
  petal: { paint: (painter, _, index) => painter.drawEllipse(ORIGIN, 0.9, 0.52, { color: PETAL_COLORS[index] }) },
  snowflake: { paint: (painter) => paintRadialFade(painter, ['#FFFFFF', '#FFFFFFE0', '#FFFFFF00']) },
  spark: { paint: (painter) => paintRadialFade(painter, ['#FFF2B0', '#FF9A30C0', '#FF5A1000']) },
};
