import blackGardenLayout from '../../../../assets/ants/sheets/black_garden.json';
import blackGardenImage from '../../../../assets/ants/sheets/black_garden.webp';
import blackGardenRivalLayout from '../../../../assets/ants/sheets/black_garden-rival.json';
import blackGardenRivalImage from '../../../../assets/ants/sheets/black_garden-rival.webp';
import fireLayout from '../../../../assets/ants/sheets/fire.json';
import fireImage from '../../../../assets/ants/sheets/fire.webp';
import fireRivalLayout from '../../../../assets/ants/sheets/fire-rival.json';
import fireRivalImage from '../../../../assets/ants/sheets/fire-rival.webp';
import woodLayout from '../../../../assets/ants/sheets/wood.json';
import woodImage from '../../../../assets/ants/sheets/wood.webp';
import woodRivalLayout from '../../../../assets/ants/sheets/wood-rival.json';
import woodRivalImage from '../../../../assets/ants/sheets/wood-rival.webp';
import leafcutterLayout from '../../../../assets/ants/sheets/leafcutter.json';
import leafcutterImage from '../../../../assets/ants/sheets/leafcutter.webp';
import leafcutterRivalLayout from '../../../../assets/ants/sheets/leafcutter-rival.json';
import leafcutterRivalImage from '../../../../assets/ants/sheets/leafcutter-rival.webp';
import carpenterLayout from '../../../../assets/ants/sheets/carpenter.json';
import carpenterImage from '../../../../assets/ants/sheets/carpenter.webp';
import carpenterRivalLayout from '../../../../assets/ants/sheets/carpenter-rival.json';
import carpenterRivalImage from '../../../../assets/ants/sheets/carpenter-rival.webp';
import harvesterLayout from '../../../../assets/ants/sheets/harvester.json';
import harvesterImage from '../../../../assets/ants/sheets/harvester.webp';
import harvesterRivalLayout from '../../../../assets/ants/sheets/harvester-rival.json';
import harvesterRivalImage from '../../../../assets/ants/sheets/harvester-rival.webp';
import type { SpeciesId } from '../../../types/species';
import type { SheetLayout } from './spriteLayout';

export interface SheetAsset {
  imageSource: number;
  layout: SheetLayout;
}

export const SPECIES_SHEETS: Record<SpeciesId, SheetAsset> = {
  black_garden: { imageSource: blackGardenImage, layout: blackGardenLayout },
  fire: { imageSource: fireImage, layout: fireLayout },
  wood: { imageSource: woodImage, layout: woodLayout },
  leafcutter: { imageSource: leafcutterImage, layout: leafcutterLayout },
  carpenter: { imageSource: carpenterImage, layout: carpenterLayout },
  harvester: { imageSource: harvesterImage, layout: harvesterLayout },
};

export const RIVAL_SHEETS: Record<SpeciesId, SheetAsset> = {
  black_garden: { imageSource: blackGardenRivalImage, layout: blackGardenRivalLayout },
  fire: { imageSource: fireRivalImage, layout: fireRivalLayout },
  wood: { imageSource: woodRivalImage, layout: woodRivalLayout },
  leafcutter: { imageSource: leafcutterRivalImage, layout: leafcutterRivalLayout },
  carpenter: { imageSource: carpenterRivalImage, layout: carpenterRivalLayout },
  harvester: { imageSource: harvesterRivalImage, layout: harvesterRivalLayout },
};
