import blackGardenQueen from '../../../assets/ants/guide/black_garden-queen.webp';
import blackGardenSide from '../../../assets/ants/guide/black_garden-side.webp';
import blackGardenWorker from '../../../assets/ants/guide/black_garden-worker.webp';
import carpenterQueen from '../../../assets/ants/guide/carpenter-queen.webp';
import carpenterSide from '../../../assets/ants/guide/carpenter-side.webp';
import carpenterWorker from '../../../assets/ants/guide/carpenter-worker.webp';
import fireQueen from '../../../assets/ants/guide/fire-queen.webp';
import fireSide from '../../../assets/ants/guide/fire-side.webp';
import fireWorker from '../../../assets/ants/guide/fire-worker.webp';
import foundingChamber from '../../../assets/ants/guide/founding-chamber.webp';
import harvesterQueen from '../../../assets/ants/guide/harvester-queen.webp';
import harvesterSide from '../../../assets/ants/guide/harvester-side.webp';
import harvesterWorker from '../../../assets/ants/guide/harvester-worker.webp';
import jobs from '../../../assets/ants/guide/jobs.webp';
import leafcutterQueen from '../../../assets/ants/guide/leafcutter-queen.webp';
import leafcutterSide from '../../../assets/ants/guide/leafcutter-side.webp';
import leafcutterWorker from '../../../assets/ants/guide/leafcutter-worker.webp';
import lifeCycle from '../../../assets/ants/guide/life-cycle.webp';
import neighbors from '../../../assets/ants/guide/neighbors.webp';
import nestSection from '../../../assets/ants/guide/nest-section.webp';
import pupaTypes from '../../../assets/ants/guide/pupa-types.webp';
import scentTrail from '../../../assets/ants/guide/scent-trail.webp';
import wingShedding from '../../../assets/ants/guide/wing-shedding.webp';
import woodQueen from '../../../assets/ants/guide/wood-queen.webp';
import woodSide from '../../../assets/ants/guide/wood-side.webp';
import woodWorker from '../../../assets/ants/guide/wood-worker.webp';
import type { ChapterFigureId } from '../../types/fieldGuide';
import type { SpeciesId } from '../../types/species';

export const SPECIES_PLATES: Record<SpeciesId, Record<'worker' | 'queen' | 'side', number>> = {
  black_garden: { worker: blackGardenWorker, queen: blackGardenQueen, side: blackGardenSide },
  fire: { worker: fireWorker, queen: fireQueen, side: fireSide },
  wood: { worker: woodWorker, queen: woodQueen, side: woodSide },
  leafcutter: { worker: leafcutterWorker, queen: leafcutterQueen, side: leafcutterSide },
  carpenter: { worker: carpenterWorker, queen: carpenterQueen, side: carpenterSide },
  harvester: { worker: harvesterWorker, queen: harvesterQueen, side: harvesterSide },
};

export const CHAPTER_FIGURES: Record<ChapterFigureId, number> = {
  'wing-shedding': wingShedding,
  'founding-chamber': foundingChamber,
  'life-cycle': lifeCycle,
  'pupa-types': pupaTypes,
  jobs: jobs,
  'scent-trail': scentTrail,
  'nest-section': nestSection,
  neighbors: neighbors,
};
