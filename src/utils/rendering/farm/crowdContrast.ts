import type { SkColorFilter } from '@shopify/react-native-skia';

import type { SpeciesId } from '../../../types/species';
import { smoothstep } from '../../math';
import { createContrastFilter } from '../ant/contrastFilter';
import type { DrawingScope } from '../common/drawingScope';

/** In points per millimeter. The filter is strongest for the whole farm and ends where an ant's legs are legible. */
const FULL_STRENGTH_SCALE = 1.3;
const NO_STRENGTH_SCALE = 6;
const FILTER_STEP_COUNT = 8;

/** The returned function gives the color filter that keeps the workers visible at the camera's scale. */
export function createCrowdFilters(scope: DrawingScope, speciesId: SpeciesId): (scale: number) => SkColorFilter {
  const filters = Array.from({ length: FILTER_STEP_COUNT + 1 }, (_, step) =>
    createContrastFilter(scope, speciesId, step / FILTER_STEP_COUNT),
  );
  return (scale) => filters[Math.round(smoothstep(NO_STRENGTH_SCALE, FULL_STRENGTH_SCALE, scale) * FILTER_STEP_COUNT)];
}
