import type { Vector2 } from '../../src/types/geometry';
import { clamp, lerp, TAU } from '../../src/utils/math';
import { withTransform } from '../../src/utils/rendering/common/canvas';
import { mixHexColors } from '../../src/utils/rendering/common/color';
import type { ArtContext } from './artContext';

const BLADE_COLORS = ['#2c4418', '#7ca040', '#dce68c'];
const MOSS_COLORS = ['#22361a', '#3c5820', '#628030', '#8faa50', '#ccd47c'];
const STEM_POINT_COUNT = 17;
const ROOT_STEP_MM = 1.2;

/** Returns a stem that rises from base and bends by lean; droop lowers its tip. */
export function getStemPoints([baseX, baseY]: Vector2, length: number, lean: number, droop = 0): Vector2[] {
  return Array.from({ length: STEM_POINT_COUNT }, (_, index) => {
    const fraction = index / (STEM_POINT_COUNT - 1);
    return [baseX + lean * fraction ** 2.4, baseY - length * fraction + droop * fraction ** 5];
  });
}

export function drawGrassTuft(art: ArtContext, bladeCount: number, height: number): void {
  for (let index = 0; index < bladeCount; index++) {
    const length = height * art.nextInRange(0.4, 1);
    const lean = clamp(art.nextNormal() * 0.3, -0.42, 0.42) * length;
    const colors = BLADE_COLORS.map((color) => mixHexColors(color, '#0c1406', 0.42 * (1 - index / bladeCount)));
    const points = getStemPoints([art.nextInRange(-3, 3), 1.5], length, lean, Math.abs(lean) * 0.5);
    const fill = art.scope.createLinearGradient([0, 0], [0, -length], colors);
    art.drawTaperedLine(points, art.nextInRange(0.5, 0.85), 0.05, fill);
    art.drawTaperedLine(points, 0.1, 0.02, '#eef6b030');
  }
}

export function drawSeededGrass(art: ArtContext): void {
  drawGrassTuft(art, 26, 44);
  const floretFill = art.scope.createLinearGradient([-0.6, 0], [0.6, 0], ['#fbe7a8', '#c09a48']);
  for (const [length, lean] of [
    [59, 5],
    [50, -10],
    [43, 13],
  ]) {
    art.drawTaperedLine(getStemPoints([0, 1], length, lean), 0.35, 0.15, '#c4c070');
    for (let index = 0; index < 10; index++) {
      const fraction = 1 - (index * 1.15) / length;
      const degrees = (lean / length) * 120 + (index % 2 ? 26 : -26);
      withTransform(art.canvas, { x: lean * fraction ** 2.4, y: 1 - length * fraction, degrees }, () => {
        art.drawOval([0, -1.3], 0.55, 1.5, floretFill);
        art.drawLine([0, -2.5], [0, -5.5], 0.12, '#fbe7a8b0');
      });
    }
  }
}

export function drawClover(art: ArtContext): void {
  const leafFill = art.scope.createLinearGradient([-2, -5], [2, 0], ['#b8d880', '#4c7a30']);
  for (const [length, lean, scale] of [
    [9, -3.5, 0.65],
    [15.5, 2, 0.9],
  ]) {
    art.drawTaperedLine(getStemPoints([0, 1], length, lean), 0.3, 0.2, '#8fb26a');
    for (const degrees of [-80, 0, 80]) {
      withTransform(art.canvas, { x: lean, y: 1 - length, degrees: degrees + lean * 4, scale }, () => {
        art.drawPath('M0 0C-4.4 -2.6 -2.6 -6 0 -4.6C2.6 -6 4.4 -2.6 0 0', leafFill);
        art.drawLine([0, 0], [0, -4.2], 0.14, '#e0f0b0');
      });
    }
  }
}

export function drawMossCushion(art: ArtContext, halfWidth: number, height: number): void {
  const getHeight = (x: number): number => height * (1 - (x / halfWidth) ** 2) ** 0.7 * (1 + 0.16 * Math.sin(x * 0.9));
  for (let index = 0; index < 4; index++) {
    const x = art.nextInRange(-0.6, 0.6) * halfWidth;
    const points = getStemPoints([x, -1], art.nextInRange(6, 8.6), art.nextNormal());
    art.drawTaperedLine(points, 0.09, 0.06, '#d89850');
    art.drawOval(points[points.length - 1], 0.4, 0.7, '#e8a850');
  }
  const shootCount = 900;
  for (let index = 0; index < shootCount; index++) {
    const x = art.nextInRange(-1, 1) * halfWidth;
    const fraction = clamp(1 - index / shootCount + art.nextNormal() * 0.1, 0, 1);
    const y = lerp(2.4 * (getHeight(x) / height) + 0.6, 1 - getHeight(x), fraction);
    const shade = clamp(Math.round(fraction * 3 + art.nextInRange(-0.5, 1) + Math.sin(x * 1.3 + y) * 0.5), 0, 4);
    const lean = art.nextNormal() * 0.4 + x / halfWidth / 2;
    for (const spread of [-0.7, 0, 0.7]) {
      const length = spread === 0 ? 1.2 : 0.75;
      art.drawLine(
        [x, y],
        [x + Math.sin(lean + spread) * length, y - Math.cos(lean + spread) * length],
        0.22,
        MOSS_COLORS[shade],
      );
    }
  }
}

interface RootBranch {
  start: Vector2;
  angle: number;
  length: number;
  radius: number;
  level: number;
}

function drawRootBranch(art: ArtContext, { start, angle, length, radius, level }: RootBranch): void {
  const points: Vector2[] = [start];
  let [x, y] = start;
  let heading = angle;
  let curvature = 0;
  for (let traveled = 0; traveled < length; traveled += ROOT_STEP_MM) {
    curvature = curvature * 0.6 + art.nextInRange(-0.17, 0.17);
    heading = lerp(heading + curvature, Math.PI / 2 + x * 0.035, 0.07);
    x += Math.cos(heading) * ROOT_STEP_MM;
    y += Math.sin(heading) * ROOT_STEP_MM;
    points.push([x, y]);
    const remaining = 1 - traveled / length;
    if (level < 2 && traveled > 3 && art.nextInRange(0, 1) < 0.2) {
      drawRootBranch(art, {
        start: [x, y],
        angle: heading + art.pickItem([-1.1, 1.1]),
        length: Math.max(2, length * art.nextInRange(0.15, 0.4) * remaining),
        radius: radius * lerp(0.25, 0.5, remaining),
        level: level + 1,
      });
    }
  }
  const shadowPoints = points.map(([pointX, pointY]): Vector2 => [pointX + 0.15, pointY + 0.3]);
  art.drawTaperedLine(shadowPoints, radius * 1.4, 0.08, '#1a0c0470');
  art.drawTaperedLine(points, radius, 0.05, level === 0 ? '#cdb080d8' : '#cdb080a8');
}

export function drawRoots(art: ArtContext, angles: number[], length: number): void {
  for (const angle of angles) drawRootBranch(art, { start: [0, 0], angle, length, radius: 0.46, level: 0 });
}

export function drawMould(art: ArtContext, threadCount: number): void {
  const haze = art.scope.createRadialGradient([0, 0], 9, ['#e8f4e070', '#d8e8d028', '#d8e8d000']);
  art.drawOval([0, 0], 9, 9, haze, { alpha: Math.min(1, threadCount / 700) });
  for (let index = 0; index < threadCount; index++) {
    const [x, y] = [art.nextNormal() * 2.5, art.nextNormal() * 2.5];
    const [angle, length] = [art.nextInRange(0, TAU), art.nextInRange(0.6, 2.2)];
    const color = Math.hypot(x, y) < 2 ? '#d0e4cc60' : '#f4f8ec48';
    art.drawLine([x, y], [x + Math.cos(angle) * length, y + Math.sin(angle) * length], 0.07, color);
    if (index % 12 === 0) art.drawOval([x, y], 0.17, 0.17, '#ffffffb0');
  }
}
