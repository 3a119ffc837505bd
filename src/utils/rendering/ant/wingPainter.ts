import type { SkCanvas } from '@shopify/react-native-skia';

import type { Wing } from '../../../types/antModel';
import type { DrawingScope } from '../common/drawingScope';

/** The paths below are this long, with the root at the origin and the leading edge at negative y. */
const WING_PATH_LENGTH = 100;
const MEMBRANE_PATH = 'M0 0C22 -7 62 -13 86 -10C102 -7 104 3 90 9C72 17 40 15 22 8C12 5 5 3 0 0Z';
const VEIN_PATH =
  'M0 0Q30 -8 60 -10M2 0Q28 -3 46 -3L56 -9M46 -3Q66 -2 72 -3Q84 -7 92 -7M4 1Q24 3 38 3L46 -3M38 3Q60 7 78 12M58 -2.5L56 6M58 -2.5Q76 2 93 5M6 2Q22 7 36 8L38 3M64 -9L66 -2.6';
const STIGMA_PATH = 'M54 -10Q62 -12 69 -10.6Q63 -6.6 54 -10Z';
const GLINT_PATH = 'M24 -2Q54 -7 84 -4';

export function createWingPainter(scope: DrawingScope): (canvas: SkCanvas, wing: Wing) => void {
  const membrane = scope.parsePath(MEMBRANE_PATH);
  const sheen = scope.createLinearGradient(
    [0, 0],
    [WING_PATH_LENGTH, 8],
    ['#B88A4898', '#E0C89858', '#D8DCC848', '#E8D2C044', '#F2E4C058'],
  );
  const layers = [
    { path: membrane, paint: scope.createPaint(sheen) },
    { path: membrane, paint: scope.createPaint('#5A3C1C', { strokeWidth: 0.45, alpha: 0.65 }) },
    { path: scope.parsePath(VEIN_PATH), paint: scope.createPaint('#5A3616', { strokeWidth: 0.6, alpha: 0.8 }) },
    { path: scope.parsePath(STIGMA_PATH), paint: scope.createPaint('#4A2810', { alpha: 0.85 }) },
    { path: scope.parsePath(GLINT_PATH), paint: scope.createPaint('#FFFFFF', { strokeWidth: 2, alpha: 0.28 }) },
  ];
  return (canvas, { x, y, degrees, length, widthScale }) => {
    const scale = length / WING_PATH_LENGTH;
    canvas.save();
    canvas.translate(x, y);
    canvas.rotate(degrees, 0, 0);
    canvas.scale(scale, scale * widthScale);
    for (const { path, paint } of layers) canvas.drawPath(path, paint);
    canvas.restore();
  };
}
