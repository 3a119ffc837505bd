import type { AntPartName } from '../../types/antModel';
import type { SpeciesId } from '../../types/species';
import { SPECIES_ANATOMY } from '../rendering/ant/model/speciesAnatomy';

/** From the front of the ant to the back. */
export const ANT_PART_NAMES: readonly AntPartName[] = [
  'head',
  'antenna',
  'mandible',
  'thorax',
  'petiole',
  'gaster',
  'leg',
];

export const ANT_PART_LABELS: Record<AntPartName, string> = {
  head: 'Head',
  antenna: 'Antenna',
  mandible: 'Mandible',
  thorax: 'Thorax',
  petiole: 'Petiole',
  gaster: 'Gaster',
  leg: 'Leg',
};

const DESCRIPTIONS: Record<AntPartName, string> = {
  head: 'Holds her eyes, her brain and the big muscles that work her jaws.',
  antenna: 'An elbowed feeler for smelling, touching and recognising nestmates.',
  mandible: 'A jaw for cutting, digging, carrying and fighting.',
  thorax: 'The muscular middle that drives all six legs, and a young queen’s wings.',
  petiole: 'The narrow waist that lets her swing her gaster around.',
  gaster: 'Holds her gut, her heart, a sting or acid gland, and a pouch for food.',
  leg: 'One of six, tipped with claws and a pad that grips even glass.',
};

export function describeAntPart(partName: AntPartName, speciesId: SpeciesId): string {
  if (partName !== 'petiole') return DESCRIPTIONS[partName];
  const { nodeCount } = SPECIES_ANATOMY[speciesId].worker.petiole;
  return `${DESCRIPTIONS.petiole} Hers has ${nodeCount === 1 ? 'one knob' : 'two knobs'}.`;
}

/** Steps through ANT_PART_NAMES and wraps around. From no part, it starts at the first or the last. */
export function getAdjacentPartName(partName: AntPartName | null, step: 1 | -1): AntPartName {
  const count = ANT_PART_NAMES.length;
  if (partName === null) return ANT_PART_NAMES[step === 1 ? 0 : count - 1];
  return ANT_PART_NAMES[(ANT_PART_NAMES.indexOf(partName) + step + count) % count];
}
