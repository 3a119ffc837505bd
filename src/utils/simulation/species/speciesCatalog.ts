import type { Species, SpeciesId } from '../../../types/species';
import { BLACK_GARDEN_ANT } from './blackGardenAnt';
import { CARPENTER_ANT } from './carpenterAnt';
import { FIRE_ANT } from './fireAnt';
import { HARVESTER_ANT } from './harvesterAnt';
import { LEAFCUTTER_ANT } from './leafcutterAnt';
import { WOOD_ANT } from './woodAnt';

const SPECIES_BY_ID: Record<SpeciesId, Species> = {
  black_garden: BLACK_GARDEN_ANT,
  fire: FIRE_ANT,
  wood: WOOD_ANT,
  leafcutter: LEAFCUTTER_ANT,
  carpenter: CARPENTER_ANT,
  harvester: HARVESTER_ANT,
};

export const SPECIES_IDS = Object.keys(SPECIES_BY_ID) as readonly SpeciesId[];

export function getSpecies(speciesId: SpeciesId): Species {
  return SPECIES_BY_ID[speciesId];
}
