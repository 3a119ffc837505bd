import type { MapScene } from '../../../../types/islandMap';
import type { IslandPoint } from '../../../../types/terrain';
import { clamp, lerp, smoothstep } from '../../../math';
import { withTransform } from '../../common/canvas';
import type { DrawingScope } from '../../common/drawingScope';
import { createArtRandom } from '../../common/random';
import { isInView, projectX, projectY } from '../mapView';
import type { LiveSprites } from '../sprites/liveSprites';
import { addParticles, RAIN } from './particles';
import { getBoltOpacity, getFlashStrength, STRIKE_DURATION_S, type Strike } from './strikeTracker';

const BOLT_SHAPE_COUNT = 4;
/** The bolt's points run from BOLT_TOP to the origin, in units of its height. */
const BOLT_TOP = { x: 0.04, y: -1 };
const MIN_BOLT_HEIGHT_PT = 260;
const BOLT_STROKES = [
  { color: '#6F68FF', widthPt: 26, alpha: 0.08 },
  { color: '#6F68FF', widthPt: 13, alpha: 0.16 },
  { color: '#AEBBFF', widthPt: 5, alpha: 0.5 },
  { color: '#FFFFFF', widthPt: 2.2, alpha: 1 },
];
const BRANCH_WIDTH_RATIO = 0.42;
const IMPACT_RADIUS_PT = 60;
const IMPACT_TINT = Float32Array.of(0.86, 0.88, 1, 1);
const DOWNPOUR_SHADE_TINT = Float32Array.of(0.06, 0.1, 0.22, 0.85);
/** A reach smaller than this gets a contracting ring that points it out. */
const MIN_OBVIOUS_REACH_PT = 22;
const MAX_REACH_PT = 4000;

/** Displaces midpoints recursively. The result excludes start. */
function subdivideSegment(random: () => number, start: IslandPoint, end: IslandPoint, depth: number): IslandPoint[] {
  if (depth === 0) return [end];
  const offset = lerp(-0.2, 0.2, random());
  const middle = {
    x: (start.x + end.x) / 2 - (end.y - start.y) * offset,
    y: (start.y + end.y) / 2 + (end.x - start.x) * offset,
  };
  return [...subdivideSegment(random, start, middle, depth - 1), ...subdivideSegment(random, middle, end, depth - 1)];
}

function createBoltOutlines(seed: number): { trunk: string; branches: string } {
  const random = createArtRandom(seed);
  const convertToSvg = (points: IslandPoint[]): string =>
    `M${points.map(({ x, y }) => `${x.toFixed(4)},${y.toFixed(4)}`).join(' ')}`;
  const trunk = [BOLT_TOP, ...subdivideSegment(random, BOLT_TOP, { x: 0, y: 0 }, 6)];
  const branches = [10, 19, 27, 40, 52].map((trunkIndex, index) => {
    const start = trunk[trunkIndex];
    const length = -start.y * lerp(0.2, 0.36, random());
    const end = { x: start.x + (index % 2 ? 0.5 : -0.8) * length, y: start.y + 0.8 * length };
    return convertToSvg([start, ...subdivideSegment(random, start, end, 4)]);
  });
  return { trunk: convertToSvg(trunk), branches: branches.join('') };
}

/** Returns a function that draws bolts, cloudbursts and the reach of each. */
export function createStrikeLayer(
  scope: DrawingScope,
  sprites: LiveSprites,
): (scene: MapScene, strikes: Strike[]) => void {
  const { effects, batch } = sprites;
  const bolts = Array.from({ length: BOLT_SHAPE_COUNT }, (_, index) => {
    const { trunk, branches } = createBoltOutlines(47 + index);
    return [
      { path: scope.parsePath(trunk), widthRatio: 1 },
      { path: scope.parsePath(branches), widthRatio: BRANCH_WIDTH_RATIO },
    ];
  });
  const boltPaints = BOLT_STROKES.map(({ color }) => scope.createPaint(color, { strokeWidth: 1, blendMode: 'Plus' }));
  const reachOutlinePaint = scope.createPaint('#14100C', { strokeWidth: 4.5 });
  const lightningReachPaint = scope.createPaint('#FFF1A8', { strokeWidth: 2 });
  const downpourReachPaint = scope.createPaint('#BFE6FF', { strokeWidth: 2 });

  function drawBolt({ canvas, frame }: MapScene, strike: Strike, x: number, y: number): void {
    const opacity = getBoltOpacity(strike);
    if (opacity === 0) return;
    const heightPt = Math.max(y + 20, MIN_BOLT_HEIGHT_PT);
    withTransform(canvas, { x, y, scale: heightPt }, () =>
      BOLT_STROKES.forEach(({ widthPt, alpha }, index) => {
        boltPaints[index].setAlphaf(alpha * opacity);
        for (const { path, widthRatio } of bolts[strike.event.id % BOLT_SHAPE_COUNT]) {
          boltPaints[index].setStrokeWidth((widthPt * widthRatio) / heightPt);
          canvas.drawPath(path, boltPaints[index]);
        }
      }),
    );
    batch.addBody(effects.glow[0], x, y, IMPACT_RADIUS_PT, 0, IMPACT_TINT);
    batch.flush(canvas, getFlashStrength(strike, frame.isReducedMotion));
  }

  function drawCloudburst({ canvas, view }: MapScene, x: number, y: number, reachPt: number, opacity: number): void {
    const halfSizePt = Math.min(reachPt, view.heightPt / 2);
    const centerX = reachPt > halfSizePt ? view.widthPt / 2 : x;
    const centerY = reachPt > halfSizePt ? view.heightPt / 2 : y;
    batch.addBody(effects.glow[0], x, y, Math.min(reachPt * 1.6, MAX_REACH_PT), 0, DOWNPOUR_SHADE_TINT);
    batch.flush(canvas, opacity * 0.6);
    const circle = {
      rect: { x: x - reachPt, y: y - reachPt, width: 2 * reachPt, height: 2 * reachPt },
      rx: reachPt,
      ry: reachPt,
    };
    canvas.save();
    canvas.clipRRect(circle, scope.graphics.ClipOp.Intersect, true);
    const area = { x: centerX - halfSizePt, y: centerY - halfSizePt, width: 2 * halfSizePt, height: 2 * halfSizePt };
    addParticles(sprites, RAIN, area, view.motionTimeS, clamp(halfSizePt / 200, 0.12, 0.6));
    batch.flush(canvas, opacity);
    canvas.restore();
  }

  function drawReach(
    { canvas, frame }: MapScene,
    { event, ageS }: Strike,
    x: number,
    y: number,
    opacity: number,
  ): void {
    const reachPt = event.radiusM * frame.camera.scale;
    if (reachPt > MAX_REACH_PT) return;
    const paint = event.kind === 'lightning' ? lightningReachPaint : downpourReachPaint;
    reachOutlinePaint.setAlphaf(opacity * 0.45);
    paint.setAlphaf(opacity);
    canvas.drawCircle(x, y, reachPt, reachOutlinePaint);
    canvas.drawCircle(x, y, reachPt, paint);
    if (reachPt >= MIN_OBVIOUS_REACH_PT) return;
    const phase = frame.isReducedMotion ? 0 : ageS % 1;
    paint.setAlphaf(opacity * 0.6);
    canvas.drawCircle(x, y, lerp(MIN_OBVIOUS_REACH_PT, reachPt, phase), paint);
  }

  return (scene, strikes) => {
    const { view } = scene;
    for (const strike of strikes) {
      const { event } = strike;
      const reachPt = event.radiusM * view.scale;
      if (!isInView(view, event, reachPt + IMPACT_RADIUS_PT)) continue;
      const [x, y] = [projectX(view, event.x), projectY(view, event.y)];
      const opacity = smoothstep(STRIKE_DURATION_S, STRIKE_DURATION_S - 1, strike.ageS);
      if (event.kind === 'downpour') drawCloudburst(scene, x, y, reachPt, opacity);
      if (event.source === 'player') drawReach(scene, strike, x, y, opacity);
      drawBolt(scene, strike, x, y);
    }
  };
}
