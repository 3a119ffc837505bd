import type { AdultCaste } from '../../types/ant';
import type { SpeciesId } from '../../types/species';
import { buildPortraitModel, fitModelInSquare } from '../rendering/ant/portrait';

/** Phones do not report their physical density. This is the nominal 160 points per inch. */
export const DEFAULT_POINTS_PER_MM = 6.3;

export const POINTS_PER_MM_RANGE = { min: 4, max: 8 };

/** The short edge of an ISO/IEC 7810 ID-1 card. */
export const BANK_CARD_SHORT_EDGE_MM = 53.98;

/** Returns the side, in points, at which a square portrait shows a body of lengthMm at its true size. */
export function getTrueSizePortraitSide(
  speciesId: SpeciesId,
  caste: AdultCaste,
  lengthMm: number,
  pointsPerMm: number,
): number {
  const bodyFraction = fitModelInSquare(buildPortraitModel(speciesId, caste), 1).length;
  return (lengthMm * pointsPerMm) / bodyFraction;
}
