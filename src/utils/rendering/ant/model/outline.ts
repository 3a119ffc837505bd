import type { Outline, Solid } from '../../../../types/antModel';
import type { Vector2 } from '../../../../types/geometry';
import { clamp, lerp } from '../../../math';

const PROFILE_SAMPLE_COUNT = 24;
const VALUES_PER_PROFILE_SAMPLE = 4;
const SAMPLES_PER_SPAN = 8;
const DEFAULT_ASPECT_RATIO = 2.4;

interface Span {
  center: number;
  halfSpan: number;
}

/** Parses "x y, x y, ..." as points. */
export function parsePoints(text: string): Vector2[] {
  return text.split(',').map((pair) => {
    const [x, y] = pair.trim().split(' ').map(Number);
    return [x, y];
  });
}

/** Interpolates one coordinate of a centripetal Catmull-Rom span between the middle two of four values. */
function interpolateSpan(
  [before, start, end, after]: number[],
  [gapBefore, gap, gapAfter]: number[],
  t: number,
): number {
  const startTangent = gap * ((start - before) / gapBefore - (end - before) / (gapBefore + gap) + (end - start) / gap);
  const endTangent = gap * ((end - start) / gap - (after - start) / (gap + gapAfter) + (after - end) / gapAfter);
  const square = t * t;
  const cube = square * t;
  return (
    (2 * cube - 3 * square + 1) * start +
    (cube - 2 * square + t) * startTangent +
    (3 * square - 2 * cube) * end +
    (cube - square) * endTangent
  );
}

function sampleClosedSpline(controlPoints: Vector2[], aspectRatio: number): Vector2[] {
  const count = controlPoints.length;
  return controlPoints.flatMap((_, index) => {
    const neighbors = [-1, 0, 1, 2].map((offset) => controlPoints[(index + offset + count) % count]);
    const xs = neighbors.map(([x]) => x);
    const ys = neighbors.map(([, y]) => y);
    const gaps = [0, 1, 2].map((gap) =>
      Math.sqrt(Math.hypot((xs[gap + 1] - xs[gap]) * aspectRatio, ys[gap + 1] - ys[gap])),
    );
    return Array.from({ length: SAMPLES_PER_SPAN }, (__, step): Vector2 => {
      const t = step / SAMPLES_PER_SPAN;
      return [interpolateSpan(xs, gaps, t), interpolateSpan(ys, gaps, t)];
    });
  });
}

/** Returns the middle and the half extent of the polygon along the vertical line at x. */
function measureSpan(polygon: readonly Vector2[], x: number): Span {
  let minY = Infinity;
  let maxY = -Infinity;
  let previous = polygon[polygon.length - 1];
  for (const point of polygon) {
    if (previous[0] <= x !== point[0] <= x) {
      const y = previous[1] + ((point[1] - previous[1]) * (x - previous[0])) / (point[0] - previous[0]);
      minY = Math.min(minY, y);
      maxY = Math.max(maxY, y);
    }
    previous = point;
  }
  return maxY < minY ? { center: 0, halfSpan: 0 } : { center: (minY + maxY) / 2, halfSpan: (maxY - minY) / 2 };
}

function computeProfile(hull: readonly Vector2[]): number[] {
  return Array.from({ length: PROFILE_SAMPLE_COUNT }, (_, index) => {
    const x = clamp((1 - Math.cos((Math.PI * index) / (PROFILE_SAMPLE_COUNT - 1))) / 2, 0.003, 0.997);
    const step = Math.min(0.06, Math.min(x, 1 - x) * 0.7);
    const [before, current, after] = [x - step, x, x + step].map((sampleX) => measureSpan(hull, sampleX));
    return [
      current.halfSpan ** 2,
      (after.halfSpan ** 2 - before.halfSpan ** 2) / (2 * step),
      current.center,
      (after.center - before.center) / (2 * step),
    ];
  }).flat();
}

/** Returns the span of outline at unit x, as the shader interpolates it. */
export function interpolateProfile({ profile }: Outline, x: number): Span {
  const position = (Math.acos(1 - 2 * clamp(x, 0.002, 0.998)) / Math.PI) * (PROFILE_SAMPLE_COUNT - 1);
  const offset = Math.floor(position) * VALUES_PER_PROFILE_SAMPLE;
  const nextOffset = offset + VALUES_PER_PROFILE_SAMPLE;
  return {
    center: lerp(profile[offset + 2], profile[nextOffset + 2], position % 1),
    halfSpan: Math.sqrt(lerp(profile[offset], profile[nextOffset], position % 1)),
  };
}

/** Returns a function that calls compute on its first call only. */
function memoizeResult<Value>(compute: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= compute());
}

/**
 * The points and the profile are computed on first use, which keeps them out of the app's start-up.
 * computeHull returns the smooth polygon that the shader inflates, if it differs from the silhouette.
 */
export function createOutline(
  computePoints: () => readonly Vector2[],
  computeHull?: () => readonly Vector2[],
): Outline {
  const getPoints = memoizeResult(computePoints);
  const getProfile = memoizeResult(() => computeProfile((computeHull ?? getPoints)()));
  return {
    get points() {
      return getPoints();
    },
    get profile() {
      return getProfile();
    },
  };
}

/** aspectRatio is the typical length / halfWidth of the parts that use the outline. */
export function createSplineOutline(controlPoints: string, aspectRatio = DEFAULT_ASPECT_RATIO): Outline {
  return createOutline(() => sampleClosedSpline(parsePoints(controlPoints), aspectRatio));
}

/** halfControlPoints run from x = 0 to x = 1 and are mirrored about y = 0. */
export function createSymmetricOutline(halfControlPoints: string, aspectRatio = DEFAULT_ASPECT_RATIO): Outline {
  return createOutline(() => {
    const half = parsePoints(halfControlPoints);
    const mirroredHalf = half.slice(1, -1).map(([x, y]): Vector2 => [x, -y]);
    return sampleClosedSpline([...half, ...mirroredHalf.reverse()], aspectRatio);
  });
}

/** Returns outline with a step in its silhouette at each suture, where one plate overlaps the next. */
export function addPlateSteps(outline: Outline, sutures: readonly number[]): Outline {
  const getInset = (x: number): number =>
    sutures.reduce((sum, suture) => sum + (x < suture ? 0.035 * Math.exp((x - suture) / 0.06) : 0), 0);
  return createOutline(
    () => outline.points.map(([x, y]) => [x, y - Math.sign(y) * Math.min(Math.abs(y), getInset(x))]),
    () => outline.points,
  );
}

/** Returns the outline of solid in the space that holds it. */
export function getSolidPolygon({ outline, x, y, angle, length, halfWidth, flip = 1 }: Solid): Vector2[] {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return outline.points.map(([unitX, unitY]) => {
    const along = unitX * length;
    const across = unitY * halfWidth * flip;
    return [x + along * cos - across * sin, y + along * sin + across * cos];
  });
}
