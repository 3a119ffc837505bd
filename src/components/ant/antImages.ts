import cricket from '../../../assets/ants/foods/cricket.webp';
import fly from '../../../assets/ants/foods/fly.webp';
import leaves from '../../../assets/ants/foods/leaves.webp';
import oats from '../../../assets/ants/foods/oats.webp';
import seeds from '../../../assets/ants/foods/seeds.webp';
import sugar from '../../../assets/ants/foods/sugar.webp';
import blackGardenMinor from '../../../assets/ants/portraits/black_garden-minor.webp';
import blackGardenQueen from '../../../assets/ants/portraits/black_garden-queen.webp';
import blackGardenWorker from '../../../assets/ants/portraits/black_garden-worker.webp';
import carpenterMinor from '../../../assets/ants/portraits/carpenter-minor.webp';
import carpenterQueen from '../../../assets/ants/portraits/carpenter-queen.webp';
import carpenterWorker from '../../../assets/ants/portraits/carpenter-worker.webp';
import fireMinor from '../../../assets/ants/portraits/fire-minor.webp';
import fireQueen from '../../../assets/ants/portraits/fire-queen.webp';
import fireWorker from '../../../assets/ants/portraits/fire-worker.webp';
import harvesterMinor from '../../../assets/ants/portraits/harvester-minor.webp';
import harvesterQueen from '../../../assets/ants/portraits/harvester-queen.webp';
import harvesterWorker from '../../../assets/ants/portraits/harvester-worker.webp';
import leafcutterMinor from '../../../assets/ants/portraits/leafcutter-minor.webp';
import leafcutterQueen from '../../../assets/ants/portraits/leafcutter-queen.webp';
import leafcutterWorker from '../../../assets/ants/portraits/leafcutter-worker.webp';
import woodMinor from '../../../assets/ants/portraits/wood-minor.webp';
import woodQueen from '../../../assets/ants/portraits/wood-queen.webp';
import woodWorker from '../../../assets/ants/portraits/wood-worker.webp';
import type { SpeciesId } from '../../types/species';

// Square images on a transparent background, drawn to be shown on cream.

/** The largest worker of each species. */
export const WORKER_IMAGES: Record<SpeciesId, number> = {
  black_garden: blackGardenWorker,
  fire: fireWorker,
  wood: woodWorker,
  leafcutter: leafcutterWorker,
  carpenter: carpenterWorker,
  harvester: harvesterWorker,
};

export const MINOR_WORKER_IMAGES: Record<SpeciesId, number> = {
  black_garden: blackGardenMinor,
  fire: fireMinor,
  wood: woodMinor,
  leafcutter: leafcutterMinor,
  carpenter: carpenterMinor,
  harvester: harvesterMinor,
};

export const QUEEN_IMAGES: Record<SpeciesId, number> = {
  black_garden: blackGardenQueen,
  fire: fireQueen,
  wood: woodQueen,
  leafcutter: leafcutterQueen,
  carpenter: carpenterQueen,
  harvester: harvesterQueen,
};

export const FOOD_IMAGES = { seeds, sugar, fly, cricket, leaves, oats };
