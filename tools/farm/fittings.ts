import type { SkShader } from '@shopify/react-native-skia';

import { TAU } from '../../src/utils/math';
import { withTransform } from '../../src/utils/rendering/common/canvas';
import type { ArtContext } from './artContext';

const BRASS_COLORS = ['#5a3a14', '#f8dc94', '#c8923c', '#6c4618', '#a87830'];
const HOPPER_GLASS = 'M-9 0h18v23h-18Z';

function createBrass({ scope }: ArtContext, halfWidth: number): SkShader {
  return scope.createLinearGradient([-halfWidth, 0], [halfWidth, 0], BRASS_COLORS);
}

export function drawHopper(art: ArtContext, pelletCount: number): void {
  const { canvas, scope } = art;
  canvas.save();
  canvas.clipPath(scope.parsePath(HOPPER_GLASS), scope.graphics.ClipOp.Intersect, true);
  art.drawPath(HOPPER_GLASS, '#3a2a1470');
  for (let index = 0; index < pelletCount; index++) {
    const color = art.pickItem(['#fbe0a0', '#e8b458', '#c47830']);
    const placement = { x: art.nextInRange(-8, 8), y: art.nextInRange(8, 24), degrees: art.nextInRange(-50, 50) };
    withTransform(canvas, placement, () =>
      art.drawOval([0, 0], 1.5, 0.8, scope.createLinearGradient([0, -0.8], [0, 0.8], [color, '#7a4a1c'])),
    );
  }
  const sheen = ['#20140880', '#ffffff70', '#ffffff08', '#ffffff00', '#20140890'];
  art.drawPath(HOPPER_GLASS, scope.createLinearGradient([-9, 0], [9, 0], sheen, [0, 0.17, 0.3, 0.7, 1]));
  canvas.restore();
  art.drawPath('M-9.5 22h19v3l-7 6v4h-5v-4l-7 -6Z', createBrass(art, 10));
  art.drawPath('M-10 0h20v3.4h-20Z', createBrass(art, 10));
  art.drawLine([-9.3, 25], [9.3, 25], 0.25, '#3a240c90');
}

export function drawDish(art: ArtContext): void {
  const glaze = art.scope.createLinearGradient([-13, 0], [13, 0], ['#b0a488', '#fffaea', '#e0d4b8', '#8c8068']);
  art.drawOval([0, 1.5], 10, 0.8, '#0c080490', { blur: 0.4 });
  art.drawPath('M-13 -2.6h26q-2 4.2 -7 4.2h-12q-5 0 -7 -4.2Z', glaze);
  art.drawLine([-12.9, -2.6], [12.9, -2.6], 0.45, '#fffdf4');
}

export function drawNozzle(art: ArtContext): void {
  art.drawPath('M-2 0h4v9h-4Z', createBrass(art, 2));
  art.drawPath('M-5 8h10v5l-3.5 4.5h-3l-3.5 -4.5Z', createBrass(art, 5));
  art.drawLine([-4.8, 10.5], [4.8, 10.5], 0.4, '#3a240c');
}

function drawPortFlange(art: ArtContext): void {
  const { scope } = art;
  art.drawOval([0, 1.8], 13.6, 13.6, '#0c0804a0', { blur: 1.2 });
  art.drawOval(
    [0, 0],
    14,
    14,
    scope.createLinearGradient([-9, -13], [9, 13], ['#fbe4a4', '#b88434', '#5a3a14', '#a87830']),
  );
  art.drawOval([0, 0], 10.2, 10.2, scope.createLinearGradient([0, -10], [0, 10], ['#2c1a08', '#f0cc80']));
  for (let index = 0; index < 6; index++) {
    const angle = (index * TAU) / 6;
    art.drawOval([Math.cos(angle) * 12.1, Math.sin(angle) * 12.1], 0.8, 0.8, '#4a2e10');
  }
}

export function drawClosedPort(art: ArtContext): void {
  const { scope } = art;
  drawPortFlange(art);
  art.drawOval([0, 0], 9.2, 9.2, scope.createRadialGradient([-2, -4], 14, ['#dcb47c', '#94683a']));
  for (let index = 0; index < 70; index++) {
    const [angle, radius] = [art.nextInRange(0, TAU), Math.sqrt(art.nextInRange(0, 1)) * 8.4];
    art.drawOval([Math.cos(angle) * radius, Math.sin(angle) * radius], art.nextInRange(0.2, 0.7), 0.25, '#5a381a80');
  }
  art.drawOval([0, 1.8], 3, 3, '#3a200a90', { strokeWidth: 1.1, blur: 0.4 });
  art.drawOval([0, 0.8], 3, 3, scope.createLinearGradient([0, -3], [0, 4], ['#fff0c0', '#a87830']), {
    strokeWidth: 1.1,
  });
}

/** A clear tube turns out of the flange toward the right wall, with daylight in it. */
export function drawOpenPort(art: ArtContext): void {
  const { scope } = art;
  drawPortFlange(art);
  art.drawOval(
    [0, 0],
    9.2,
    9.2,
    scope.createRadialGradient([2, 0], 11, ['#f4fadc', '#b4d08c', '#2c3c1c'], [0, 0.5, 1]),
  );
  const tube = 'M0 -7.6H25v15.2H0a7.6 7.6 0 0 1 0 -15.2Z';
  const sheen = ['#f0fbffb0', '#e0f4f040', '#d8ecd858', '#60806c70', '#f0fbff90'];
  art.drawPath(tube, scope.createLinearGradient([0, -7.6], [0, 7.6], sheen, [0, 0.16, 0.55, 0.86, 1]));
  art.drawPath(tube, '#f4fcffa0', { strokeWidth: 0.35 });
  art.drawLine([-1, -5], [18, -5], 0.7, '#ffffffc0');
  art.drawPath('M19 -8.8h6v17.6h-6Z', scope.createLinearGradient([0, -9], [0, 9], BRASS_COLORS));
}
