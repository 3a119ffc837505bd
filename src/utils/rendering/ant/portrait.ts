import type { AdultCaste } from '../../../types/ant';
import type { AntModel, AntPlacement } from '../../../types/antModel';
import type { SpeciesId } from '../../../types/species';
import { getAntAnatomy } from './model/anatomy';
import { buildAntModel } from './model/antModel';

/** The distance, in model units, by which the shadow extends behind her. */
const SHADOW_LENGTH = 9;
/** The fraction of the square that is left free on each side. */
const MARGIN_RATIO = 0.025;

export function buildPortraitModel(speciesId: SpeciesId, caste: AdultCaste): AntModel {
  return buildAntModel(getAntAnatomy(speciesId, caste === 'queen' ? 'queen' : 'major'));
}

/** Returns the placement that centers a top view, head up and limbs included, in a square of size at the origin. */
export function fitModelInSquare({ parts, bodyLength, centerX }: AntModel, size: number): AntPlacement {
  const joints = parts.flatMap(({ start, end }) => [start, end]);
  const front = Math.max(...joints.map(([x]) => x));
  const rear = Math.min(...joints.map(([x]) => x)) - SHADOW_LENGTH;
  const width = 2 * Math.max(...joints.map(([, y]) => Math.abs(y)));
  const scale = (size * (1 - 2 * MARGIN_RATIO)) / Math.max(front - rear, width);
  return {
    x: size / 2,
    y: size / 2 + ((front + rear) / 2 - centerX) * scale,
    heading: -Math.PI / 2,
    length: bodyLength * scale,
  };
}

/** Returns the placement that fits a top view, limbs included, in the circle inscribed in a square of size. */
export function fitModelInCircle(
  { parts, bodyLength, centerX }: AntModel,
  size: number,
  heading: number,
): AntPlacement {
  const radius = Math.max(
    ...parts.flatMap(({ start, end }) => [start, end]).map(([x, y]) => Math.hypot(x - centerX, y)),
  );
  return { x: size / 2, y: size / 2, heading, length: (bodyLength * size * (0.5 - MARGIN_RATIO)) / radius };
}
