import type { SpeciesId } from './species';

export type ChapterFigureId =
  | 'wing-shedding'
  | 'founding-chamber'
  | 'life-cycle'
  | 'pupa-types'
  | 'jobs'
  | 'scent-trail'
  | 'nest-section'
  | 'neighbors';

export interface ChapterFigure {
  id: ChapterFigureId;
  /** What the picture shows, for screen readers. */
  description: string;
  /** Labels under equal columns of the picture. */
  labels?: readonly string[];
  caption?: string;
}

export interface ChapterSection {
  heading: string;
  text: string;
  figure?: ChapterFigure;
}

export interface Chapter {
  title: string;
  summary: string;
  sections: readonly ChapterSection[];
  /** Where the game departs from the facts. */
  simplifications: string;
}

export interface SpeciesAccount {
  /** The lengths of wild ants; the simulation uses values within these ranges. */
  workerLength: string;
  queenLength: string;
  home: string;
  introduction: string;
  fieldMarks: string;
  nest: string;
  diet: string;
  habits: string;
  /** Where the game departs from the facts. */
  simplifications: string;
}

export type GuidePage =
  | { kind: 'species'; title: string; overline: string; speciesId: SpeciesId }
  | { kind: 'chapter'; title: string; overline: string; chapter: Chapter }
  | { kind: 'anatomy'; title: string; overline: string };
