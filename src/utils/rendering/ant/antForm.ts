import type { AntForm } from '../../../types/antSprite';
import type { SpeciesId } from '../../../types/species';
import { SPECIES_ANATOMY } from './model/speciesAnatomy';

interface AntTraits {
  isQueen: boolean;
  isCallow: boolean;
  sizeMm: number;
}

export function getMajorMinLengthMm(speciesId: SpeciesId): number {
  return SPECIES_ANATOMY[speciesId].majorMinLengthMm;
}

export function getAntForm(speciesId: SpeciesId, { isQueen, isCallow, sizeMm }: AntTraits): AntForm {
  if (isQueen) return 'queen';
  if (isCallow) return 'callow';
  return sizeMm >= getMajorMinLengthMm(speciesId) ? 'major' : 'minor';
}
