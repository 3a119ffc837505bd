import type { Solid } from '../../../src/types/antModel';
import type { SpeciesId } from '../../../src/types/species';
import { formatHair } from '../../../src/utils/rendering/ant/hairs';
import { getAntAnatomy, overrideAnatomy, tintAnatomy } from '../../../src/utils/rendering/ant/model/anatomy';
import { buildAntModel } from '../../../src/utils/rendering/ant/model/antModel';
import { createSplineOutline } from '../../../src/utils/rendering/ant/model/outline';
import { createArtRandom } from '../../../src/utils/rendering/common/random';
import {
  type ArtContext,
  createSolid,
  drawAntModel,
  drawAt,
  drawSolids,
  drawSvgPath,
  type SolidPlacement,
} from '../artwork';
import { CAPSULE_OUTLINE } from './outlines';

export const PALE_STYLE = {
  occlusionColor: '#5A3A14',
  occlusionOpacity: 0.45,
  rimIntensity: 0.4,
  hairColor: '#FFF6E0',
};
export const SPIRAL_STEP_ANGLE = 2.4;

const LARVA_OUTLINE = createSplineOutline(
  '0 0.05, 0.05 0.62, 0.25 1, 0.55 0.98, 0.8 0.6, 0.96 -0.05, 1 -0.6, 0.94 -0.88, 0.84 -0.6, 0.68 -0.45, 0.45 -0.68, 0.2 -0.78, 0.05 -0.5',
  3.6,
);

function createEgg(placement: SolidPlacement, exposure: number): Solid {
  return createSolid(placement, {
    color: '#EADFC4',
    patch: ['#FAF5E6', 0.52, 0, 0.4, 0.8],
    gloss: 1,
    grain: 0,
    translucency: 1.3,
    exposure,
  });
}

export function drawEgg(context: ArtContext): void {
  drawSolids(context, [createEgg([0, 0, 0, 22, 6.5], 1.15)], PALE_STYLE, 3);
}

export function drawEggClump(context: ArtContext): void {
  const random = createArtRandom(4);
  const count = 22;
  const eggs = Array.from({ length: count }, (_, index) => {
    const radius = 7.4 * Math.sqrt(count - index - 0.8);
    const angle = index * SPIRAL_STEP_ANGLE;
    return createEgg(
      [Math.cos(angle) * radius, Math.sin(angle) * radius * 0.85, random() * 180, 21, 6.5],
      0.66 + (0.3 * index) / count,
    );
  });
  drawSolids(context, eggs, PALE_STYLE);
}

export function drawLarva(context: ArtContext, halfWidth = 13.5): void {
  const head = createSolid([23, halfWidth * 0.78, 120, 7.4, 3.1], { color: '#E8CE9C', gloss: 0.9, grain: 0 });
  const body = createSolid([0, 0, 0, 52, halfWidth], {
    outline: LARVA_OUTLINE,
    flip: -1,
    color: '#F4EAD4',
    exposure: 1.05,
    patch: ['#D6BE9C', 0.36, 0.12, 0.27, 0.5],
    ribCount: 12,
    gloss: 0.85,
    grain: 0.1,
    translucency: 0.9,
    hairCount: 36,
  });
  drawSolids(context, [head, body], PALE_STYLE);
}

export function drawCocoon(context: ArtContext, color = '#E6D0A8'): void {
  const cocoon = createSolid([0, 0, 0, 66, 15], {
    outline: CAPSULE_OUTLINE,
    color,
    patch: ['#4A301A', 0.01, 0, 0.055, 0.3],
    gloss: 0.2,
    grain: 0.35,
    silk: 0.2,
    translucency: 0.5,
  });
  drawSolids(context, [cocoon], PALE_STYLE, 7);
  const random = createArtRandom(1);
  for (let index = 0; index < 220; index++) {
    const thread = formatHair(
      [random() * 48 - 23, random() * 18 - 9],
      [random() * 12 - 6, random() * 9 - 4.5],
      0.2,
      0.25,
    );
    drawSvgPath(context, thread, index % 3 === 0 ? '#7A5A30' : '#FFF3D6', { alpha: 0.3 });
  }
}

/** color tans from ivory to amber as the pupa matures. */
export function drawNakedPupa(context: ArtContext, color = '#F4E8CE'): void {
  const anatomy = overrideAnatomy(tintAnatomy(getAntAnatomy('fire', 'major'), color, 1), {
    cuticle: { gloss: 0.7, grain: 0.1 },
    gaster: { hasSting: false, margin: 0 },
    leg: { thickness: 1.6, scale: 0.8 },
  });
  const solids = buildAntModel(anatomy, { view: 'side', posture: 'pupa' }).parts.map((part) => ({
    ...part,
    halfWidth: part.halfWidth * (part.name === 'antenna' ? 1.5 : 1.18),
    patch: undefined,
    ...(part.name === 'gaster' && { sutures: undefined, ribCount: 5 }),
  }));
  const isOnNearSide = (solid: Solid): boolean => !solid.isLimb || (solid.exposure ?? 1) > 0.65;
  drawAt(context, { x: 12, y: 13 }, () =>
    drawSolids(context, solids.filter(isOnNearSide), { ...PALE_STYLE, hairDensity: 0, isSideView: true }),
  );
}

/** The corpse lies on her back, about 80 units long. */
export function drawCorpse(context: ArtContext, speciesId: SpeciesId): void {
  const model = buildAntModel(getAntAnatomy(speciesId, 'minor'), { view: 'side', posture: 'dead' });
  const parts = model.parts.map((part) => (part.isLimb ? { ...part, halfWidth: part.halfWidth * 1.4 } : part));
  drawAt(context, { y: -10, degrees: 170 }, () =>
    drawAntModel(
      context,
      { ...model, parts },
      { x: 0, y: 0, heading: 0, length: 100 },
      { shadowOpacity: 0, hairDensity: 0, exposure: 0.85 },
    ),
  );
}
