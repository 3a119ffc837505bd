import type { SpeciesAccount } from '../../types/fieldGuide';
import type { SpeciesId } from '../../types/species';

export const SPECIES_ACCOUNTS: Record<SpeciesId, SpeciesAccount> = {
  black_garden: {
    workerLength: '3.5–5 mm',
    queenLength: '8–9 mm',
    home: 'Meadow',
    introduction:
      'A small, dark ant with a sweet tooth. Her queen can live for 15 years, and a mature colony usually holds 4,000 to 7,000 workers.',
    fieldMarks:
      'Grey-brown to nearly black, under a silvery down. Upright hairs stand on her antennae and shins. The queen’s thorax is wider than her head.',
    nest: 'Dug in soil, sometimes under a mound of earth. Workers often roof their surface paths with soil too.',
    diet: 'Sugar above all: the stronger the syrup, the stronger the trail that she lays to it. A large insect is hollowed out where it lies.',
    habits:
      'She tends aphids and drives off the ladybirds that hunt them. Young queens fly in July and August, and the colony rests from October to March.',
    simplifications:
      'A real queen raises only a few dozen workers in her first year. Yours lays much faster, and only slows down in winter.',
  },
  fire: {
    workerLength: '2.4–6 mm',
    queenLength: '6–9.5 mm',
    home: 'Meadow',
    introduction:
      'Small, stinging and astonishingly quick to multiply. A colony can reach 7,000 workers in its first year and 220,000 within six.',
    fieldMarks:
      'Copper-brown with a darker gaster, two knobs at the waist and a sting. Each antenna has ten segments and ends in a club of two. Workers vary in size, but a young colony has only small ones.',
    nest: 'A dome of soil packed with narrow tunnels. After three years it can stand 30 cm high and 60 cm wide, over a nest 2 m deep.',
    diet: 'Workers drink sweet liquids and take the oil from seeds. They reach their feeding grounds through tunnels up to 30 m long.',
    habits:
      'They forage by day or night, but only at night when it is hotter than 35 °C. In a flood, the ants link together into a living raft.',
    simplifications:
      'Your colony grows more slowly than a wild one, and its queen outlives the real six or seven years. Outdoors, the game lets fire ants lie dormant all winter.',
  },
  wood: {
    workerLength: '4.5–9 mm',
    queenLength: '9.5–11 mm',
    home: 'Woodland',
    introduction:
      'Her colony piles needles and twigs into a great dome in a sunny corner of the wood. A large one is home to as many as 400,000 workers.',
    fieldMarks:
      'Red, with a dark patch on her crown and another on her thorax, and a brown-black gaster. Her waist has one knob. The queen’s gaster shines.',
    nest: 'A thatched dome up to 2 m wide, usually built over a stump, with galleries at least as deep as it is high. In summer the inside stays at 25 to 30 °C.',
    diet: 'Honeydew is the staple. Large prey is bitten, sprayed with acid and hauled home by a team.',
    habits:
      'Foragers use the same cleared trails day and night. In spring they bask on the dome in dense clusters, and young queens fly in May and June.',
    simplifications:
      'A wild queen cannot start alone. She takes over another species’ nest, or moves out with workers from her own. That is why her solo start is marked Experimental.',
  },
  leafcutter: {
    workerLength: '2–14 mm',
    queenLength: '25–30 mm',
    home: 'Woodland',
    introduction:
      'A farmer. The leaves that she carries home feed a fungus, and the fungus feeds the colony, which can grow to five million ants.',
    fieldMarks:
      'Red-brown to amber, with paler legs and three pairs of spines on her thorax. Soldiers reach 23 mm and have huge, woolly heads.',
    nest: 'Up to 3,000 chambers, reaching 6 m down. Workers move their gardens to the dampest chamber that they can find.',
    diet: 'Leaves, petals and fruit go to the garden, which feeds the queen and the brood. Workers also drink sugar water, and oat flakes can keep the fungus going.',
    habits:
      'A young queen brings a pellet of fungus with her to start her own garden. Tiny workers ride home on the cut leaves and fend off parasitic flies.',
    simplifications:
      'Real leafcutters have no winter rest; on your island they lie dormant until spring. The game has no giant soldiers, and Seeds become oat flakes for this species.',
  },
  carpenter: {
    workerLength: '6–14 mm',
    queenLength: '15–18 mm',
    home: 'Woodland',
    introduction:
      'A large ant that hollows out damp wood but never eats it. A colony takes three to five years to reach 2,000 workers.',
    fieldMarks:
      'Black, sometimes reddish at the legs and waist, with yellowish hairs that are thickest on her gaster. From the side, her thorax is one smooth arch.',
    nest: 'Galleries cut along the grain of dead, damp wood, with the sawdust tipped outside. Colonies also keep satellite nests that hold workers and brood, but no queen.',
    diet: 'Sugar and insects. Prey is drained where it lies, and most of the shell is left behind.',
    habits:
      'She works mainly at night, up to 90 m from home. Larvae spend the winter in the nest, and young queens fly from April to June.',
    simplifications:
      'Your colony grows much faster than a wild one, although it is still the slowest of the six, and its foragers work day and night.',
  },
  harvester: {
    workerLength: '3–13 mm',
    queenLength: '14–16.5 mm',
    home: 'Dunes',
    introduction:
      'A gatherer of seeds, which she stores in granaries underground. A colony grows to several thousand, and its queen can live for 20 years.',
    fieldMarks:
      'Glossy black, with two knobs at the waist and no spines. Large workers have an oversized, box-shaped red head, and most queens’ heads are red too.',
    nest: 'A crater of soil rings the entrance of a nest that can be over 2 m deep, with up to 200 granaries. Seeds and pupae are kept dry, eggs and larvae damp.',
    diet: 'Seeds, which groups of workers chew into a paste called ant bread. Insects are taken for the brood. Sugar water interests her only when she is thirsty.',
    habits:
      'Foragers are busiest when the ground is at 25 to 30 °C. Young queens fly in autumn, and the colony rests for about four months in winter.',
    simplifications:
      'Your queen lays faster than a wild one, and slows down in winter instead of stopping. Stored seeds count as both sugar and protein.',
  },
};
