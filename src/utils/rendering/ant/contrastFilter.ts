import type { SkColorFilter } from '@shopify/react-native-skia';

import type { SpeciesId } from '../../../types/species';
import type { DrawingScope } from '../common/drawingScope';

const MAX_CONTRAST_GAIN = 0.35;
const MAX_ALPHA_GAIN = 0.4;
/** Red species need the most. With more, black ones would merge into flat silhouettes. */
const SPECIES_STRENGTHS: Record<SpeciesId, number> = {
  black_garden: 0.35,
  fire: 0.75,
  wood: 0.45,
  leafcutter: 0.5,
  carpenter: 0.2,
  harvester: 0.3,
};

/**
 * Returns a filter that keeps small sprites distinct from pale soil, with an amount from 0 to 1. It darkens bodies,
 * leaves white loads white, and restores the opacity that thin legs lose when they are minified.
 */
export function createContrastFilter(scope: DrawingScope, speciesId: SpeciesId, amount = 1): SkColorFilter {
  const strength = SPECIES_STRENGTHS[speciesId] * amount;
  const gain = 1 + MAX_CONTRAST_GAIN * strength;
  const rows = [
    [gain, 0, 0, 0, 1 - gain],
    [0, gain, 0, 0, 1 - gain],
    [0, 0, gain, 0, 1 - gain],
    [0, 0, 0, 1 + MAX_ALPHA_GAIN * strength, 0],
  ];
  return scope.track(scope.graphics.Skia.ColorFilter.MakeMatrix(rows.flat()));
}
