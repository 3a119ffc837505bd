import type { AntModel } from '../../src/types/antModel';
import type { AntForm, AntView } from '../../src/types/antSprite';
import type { Graphics } from '../../src/types/graphics';
import type { SpeciesId } from '../../src/types/species';
import { getCyclePose } from '../../src/utils/rendering/ant/animation';
import type { AntStyle } from '../../src/utils/rendering/ant/antPainter';
import { getAntAnatomy } from '../../src/utils/rendering/ant/model/anatomy';
import { buildAntModel } from '../../src/utils/rendering/ant/model/antModel';
import { IDLE_FRAME_COUNT, WALK_FRAME_COUNT } from '../../src/utils/rendering/ant/spriteLayout';
import { drawAntModel } from './artwork';
import { type Bitmap, halveBitmap, renderBitmap } from './bitmap';

/** How one rendering exaggerates the ant so that she still reads after it is reduced. */
interface Exaggeration {
  lengthPx: number;
  minLimbWidthPx: number;
  bodyWidthScale: number;
  style: Partial<AntStyle>;
}

// A sprite rotates with its shadow, so the shadow lies directly below her.
const SHADOW_STYLE = { shadowColor: '#1E0C02', shadowOffsetScale: 0, hairDensity: 0 };
const FINE: Exaggeration = {
  lengthPx: 128,
  minLimbWidthPx: 2.3,
  bodyWidthScale: 1.03,
  style: { ...SHADOW_STYLE, shadowOpacity: 0.24, rimIntensity: 0.7 },
};
const BOLD: Exaggeration = {
  lengthPx: 64,
  minLimbWidthPx: 1.75,
  bodyWidthScale: 1.2,
  style: { ...SHADOW_STYLE, shadowOpacity: 0.12, rimIntensity: 0.3, exposure: 0.72 },
};

function renderAnt(
  graphics: Graphics,
  model: AntModel,
  { lengthPx, minLimbWidthPx, bodyWidthScale, style }: Exaggeration,
): Bitmap {
  const minLimbHalfWidth = (minLimbWidthPx * model.bodyLength) / lengthPx / 2;
  const parts = model.parts.map((part) => ({
    ...part,
    halfWidth: part.isLimb
      ? Math.max(part.halfWidth * bodyWidthScale, minLimbHalfWidth)
      : part.halfWidth * bodyWidthScale,
  }));
  const placement = { x: 0, y: 0, heading: 0, length: 1 };
  return renderBitmap(graphics, (context) => drawAntModel(context, { ...model, parts }, placement, style), 1, lengthPx);
}

/** Returns the levels of 16, 32 and 64 px, and of 128 px when hasLargeLevel is true. */
function renderAntLevels(graphics: Graphics, model: AntModel, hasLargeLevel: boolean): Bitmap[] {
  const bold = renderAnt(graphics, model, BOLD);
  const small = halveBitmap(graphics, bold);
  const smallLevels = [halveBitmap(graphics, small), small];
  if (!hasLargeLevel) return [...smallLevels, bold];
  const fine = renderAnt(graphics, model, FINE);
  return [...smallLevels, halveBitmap(graphics, fine), fine];
}

/** Returns the levels of each walking frame, followed by those of each idle frame. */
export function renderAntFrames(graphics: Graphics, speciesId: SpeciesId, form: AntForm, view: AntView): Bitmap[][] {
  const anatomy = getAntAnatomy(speciesId, form);
  // Winged ants are only seen briefly or from afar, and the close-up of the founding queen is drawn live.
  const hasLargeLevel = form !== 'flier' && form !== 'wingedQueen';
  const renderCycle = (isWalking: boolean, frameCount: number): Bitmap[][] =>
    Array.from({ length: frameCount }, (_, index) =>
      renderAntLevels(
        graphics,
        buildAntModel(anatomy, getCyclePose(form, view, isWalking, index / frameCount)),
        hasLargeLevel,
      ),
    );
  const walkFrames = renderCycle(true, WALK_FRAME_COUNT);
  // A flier beats her wings in the same way whether or not she is moving.
  if (form === 'flier') return [...walkFrames, ...walkFrames.filter((_, index) => index % IDLE_FRAME_COUNT === 0)];
  return [...walkFrames, ...renderCycle(false, IDLE_FRAME_COUNT)];
}
