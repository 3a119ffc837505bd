import type { GuidePage } from '../../types/fieldGuide';
import { getSpecies, SPECIES_IDS } from '../simulation/species/speciesCatalog';
import { CHAPTERS } from './chapters';

/** In reading order. */
export const GUIDE_PAGES: readonly GuidePage[] = [
  ...SPECIES_IDS.map((speciesId, index): GuidePage => ({
    kind: 'species',
    speciesId,
    title: getSpecies(speciesId).commonName,
    overline: `Species ${index + 1} of ${SPECIES_IDS.length}`,
  })),
  ...CHAPTERS.map((chapter, index): GuidePage => ({
    kind: 'chapter',
    chapter,
    title: chapter.title,
    overline: `Chapter ${index + 1} of ${CHAPTERS.length}`,
  })),
  { kind: 'anatomy', title: 'The parts of an ant', overline: 'Anatomy' },
];
