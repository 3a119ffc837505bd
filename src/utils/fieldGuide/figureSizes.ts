import type { ChapterFigureId } from '../../types/fieldGuide';

/** The sizes are in the units in which the figures are drawn. All figures have the same width. */
export const FIGURE_WIDTH = 340;

export const SIDE_PLATE_HEIGHT = 125;

export const CHAPTER_FIGURE_HEIGHTS: Record<ChapterFigureId, number> = {
  'wing-shedding': 170,
  'founding-chamber': 170,
  'life-cycle': 120,
  'pupa-types': 90,
  jobs: 125,
  'scent-trail': 130,
  'nest-section': 230,
  neighbors: 115,
};
