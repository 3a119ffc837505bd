import type { AntAnatomy } from '../../../../types/antModel';
import type { AntForm } from '../../../../types/antSprite';
import type { SpeciesId } from '../../../../types/species';
import { mixHexColors } from '../../common/color';
import { type AnatomyOverrides, SPECIES_ANATOMY } from './speciesAnatomy';

const CALLOW_COLOR = '#F2B070';
const CALLOW_COLOR_FRACTION = 0.6;

export function overrideAnatomy(anatomy: AntAnatomy, overrides: AnatomyOverrides): AntAnatomy {
  return {
    isQueen: anatomy.isQueen,
    cuticle: { ...anatomy.cuticle, ...overrides.cuticle },
    head: { ...anatomy.head, ...overrides.head },
    mandible: { ...anatomy.mandible, ...overrides.mandible },
    antenna: { ...anatomy.antenna, ...overrides.antenna },
    thorax: { ...anatomy.thorax, ...overrides.thorax },
    petiole: { ...anatomy.petiole, ...overrides.petiole },
    gaster: { ...anatomy.gaster, ...overrides.gaster },
    leg: { ...anatomy.leg, ...overrides.leg },
  };
}

/** Returns anatomy without its patches, and with every color mixed with tintColor by fraction (0 to 1). */
export function tintAnatomy(anatomy: AntAnatomy, tintColor: string, fraction: number): AntAnatomy {
  const tint = (color: string): string => mixHexColors(color, tintColor, fraction);
  const { cuticle, head, mandible, antenna, thorax, petiole, gaster, leg } = anatomy;
  return overrideAnatomy(anatomy, {
    cuticle: { amberColor: tint(cuticle.amberColor) },
    head: { color: tint(head.color), patch: undefined },
    mandible: { color: tint(mandible.color) },
    antenna: { color: tint(antenna.color) },
    thorax: { color: tint(thorax.color), patch: undefined },
    petiole: { color: tint(petiole.color) },
    gaster: { color: tint(gaster.color), patch: undefined },
    leg: { color: tint(leg.color), coxaColor: undefined, tarsusColor: tint(leg.tarsusColor) },
  });
}

export function getAntAnatomy(speciesId: SpeciesId, form: AntForm): AntAnatomy {
  const { worker, minor = {}, queen } = SPECIES_ANATOMY[speciesId];
  const major = { ...worker, isQueen: false };
  switch (form) {
    case 'major':
      return major;
    case 'minor':
      return overrideAnatomy(major, minor);
    case 'callow':
      return tintAnatomy(overrideAnatomy(major, minor), CALLOW_COLOR, CALLOW_COLOR_FRACTION);
    default:
      return overrideAnatomy(overrideAnatomy({ ...major, isQueen: true }, queen), {
        head: { hasOcelli: true },
        thorax: { shape: 'queen' },
      });
  }
}
