import type { SkPaint } from '@shopify/react-native-skia';

import type { Bump, Solid } from '../../../types/antModel';
import { parseHexColor } from '../common/color';
import type { DrawingScope } from '../common/drawingScope';
import { compileShader } from '../common/shader';
import { CHITIN_SHADER } from './chitinShader';

const BUMP_COUNT = 6;
const FLAT_BUMP: Bump = [0, 0, 1, 1, 0];
const DEFAULT_AMBER_COLOR = '#C9772E';
const FLUSH_RIM_INTENSITY = 0.15;

export interface ChitinLighting {
  /** Device pixels per model unit; it fades details that would alias. */
  pixelsPerUnit: number;
  exposure?: number;
  rimIntensity?: number;
  /** Bumps are mirrored about the long axis except in a side view. */
  isSideView?: boolean;
}

function toLinearColor(hex: string): number[] {
  return parseHexColor(hex).map((channel) => channel ** 2.2);
}

/** screenAngle and screenFlip orient the solid on the screen, where the light stays at the upper left. */
export function createChitinPaint(
  scope: DrawingScope,
  solid: Solid,
  lighting: ChitinLighting,
  screenAngle: number,
  screenFlip: number,
): SkPaint {
  const [patchColor, ...patchArea] = solid.patch ?? [solid.color, 9, 9, 1, 1];
  const bumps = Array.from({ length: BUMP_COUNT }, (_, index) => solid.bumps?.[index] ?? FLAT_BUMP);
  const cos = Math.cos(screenAngle);
  const sin = Math.sin(screenAngle);
  const rimIntensity = solid.isFlush || solid.rootFade ? FLUSH_RIM_INTENSITY : (lighting.rimIntensity ?? 1);
  // One element per uniform, in the order of the shader's declarations.
  const uniforms = [
    solid.outline.profile,
    [solid.length, solid.halfWidth, solid.depth ?? 1, solid.doming ?? 0],
    [cos, -sin * screenFlip, sin, cos * screenFlip],
    [
      lighting.pixelsPerUnit,
      (solid.exposure ?? 1) * (lighting.exposure ?? 1),
      rimIntensity,
      lighting.isSideView ? 0 : 1,
    ],
    [solid.gloss ?? 0.6, solid.grain ?? 0.4, solid.silk ?? 0, solid.translucency ?? 0.6],
    [solid.facetSize ?? 0, solid.ribCount ?? 0, ...(solid.amberEnds ?? [0, 0])],
    patchArea,
    solid.sutures ?? [-1, -1, -1, -1],
    solid.sutureBows ?? [0, 0, 0, 0],
    [solid.sutureDepth ?? 0, solid.margin ?? 0],
    [solid.rootFade ?? 0],
    bumps.flatMap((bump) => bump.slice(0, 4)),
    bumps.map((bump) => bump[4]),
    toLinearColor(solid.color),
    toLinearColor(patchColor),
    toLinearColor(solid.amberColor ?? DEFAULT_AMBER_COLOR),
  ];
  const shader = compileShader(scope.graphics, CHITIN_SHADER).makeShader(uniforms.flat());
  const paint = scope.createPaint(shader);
  // Each live shader handle counts as 1 MB towards Hermes's heap limit of 3 GB, and one ant needs over a thousand.
  // The paint keeps its own reference.
  shader.dispose();
  return paint;
}
