import type { Chapter } from '../../types/fieldGuide';

const FOUNDING_CHAPTER: Chapter = {
  title: 'The queen and founding',
  summary: 'How one ant starts a city',
  sections: [
    {
      heading: 'One flight',
      text: 'A colony begins in the air. Young queens leave home on a mating flight, each species in its own season: carpenter ants in spring, black garden ants in high summer, harvesters in autumn. Fire ants wait for rain.',
      figure: {
        id: 'wing-shedding',
        description: 'A queen with her wings spread, and the same queen beside her shed wings',
        labels: ['In flight', 'After landing'],
      },
    },
    {
      heading: 'Sealed in',
      text: 'Most queens then shut themselves in a small chamber and raise their first daughters on the reserves in their own bodies. A fire ant queen digs down about 7 cm. A leafcutter goes 20 to 30 cm deep and brings a pellet of fungus to plant. The first brood is small: 15 to 20 workers for a black garden or fire ant.',
      figure: {
        id: 'founding-chamber',
        description: 'A queen and a clump of eggs in a sealed chamber',
        caption: 'A black garden queen with her first eggs.',
      },
    },
    {
      heading: 'The exception',
      text: 'A wood ant queen cannot do this. She takes over the nest of a related species, or moves out with workers from the colony where she was raised.',
    },
    {
      heading: 'A long reign',
      text: 'A fire ant queen lives six or seven years, and a harvester or wood ant queen up to twenty. In good conditions a colony’s final size follows a simple rule: the eggs that she lays each day, times the days that a worker lives.',
    },
  ],
  simplifications:
    'Your queen never dies, and every species starts alone on 1 April. Until she has workers she fetches food herself, which a sealed-in queen would not do.',
};

const DEVELOPMENT_CHAPTER: Chapter = {
  title: 'From egg to worker',
  summary: 'Brood, warmth and growing up',
  sections: [
    {
      heading: 'Four stages',
      text: 'Every ant is first an egg, then a larva, then a pupa. Together these young are called the brood. At 25 °C a black garden ant spends about 17 days as an egg, 10 as a larva and 14 as a pupa.',
      figure: {
        id: 'life-cycle',
        description: 'Eggs, a larva, a cocoon and a pale new worker',
        labels: ['Eggs', 'Larva', 'Pupa', 'Worker'],
      },
    },
    {
      heading: 'Warmth sets the pace',
      text: 'The same journey takes 71 days at 20.5 °C, but only 36 at 27 °C. At 17 °C the larvae stop developing, and no workers emerge at all. Nurses make use of this by carrying the brood to wherever the temperature suits it. One kind of carpenter ant picks a spot near 31 °C at midday, and a cooler one after dark.',
    },
    {
      heading: 'Wrapped or bare',
      text: 'Black garden, wood and carpenter larvae spin a cocoon before they change. Fire, leafcutter and harvester ants do not, so you can watch the new ant take shape.',
      figure: {
        id: 'pupa-types',
        description: 'A silk cocoon beside a naked pupa with folded legs',
        labels: ['Cocoon', 'Naked pupa'],
      },
    },
    {
      heading: 'A tidy nursery',
      text: 'Brood is sorted, not heaped. In one species kept in flat nests, eggs and the smallest larvae lay in the middle, with bigger larvae in rings around them. Harvesters keep eggs and larvae in damp rooms, and pupae in dry ones.',
    },
  ],
  simplifications:
    'Brood develops by adding up each day’s warmth, tuned to published times where they exist. The moisture and heat limits that harm it are the game’s own, and the same for all six species.',
};

const JOBS_CHAPTER: Chapter = {
  title: 'Jobs and scent trails',
  summary: 'Who does what, and how they find food',
  sections: [
    {
      heading: 'A career',
      text: 'Workers tend to change jobs as they age, from nursing to cleaning to foraging. When every ant in some carpenter colonies was tracked, about four in ten were nurses, three were cleaners and three were foragers.',
      figure: {
        id: 'jobs',
        description: 'Four workers carrying a larva, soil, a seed and a dead nestmate',
        labels: ['Nurse', 'Digger', 'Forager', 'Undertaker'],
      },
    },
    {
      heading: 'The reserve',
      text: 'At any moment, about half the workers are doing nothing. They are not wasted. When researchers removed the busiest ants, idle ones took over within a week.',
    },
    {
      heading: 'Follow the scent',
      text: 'A scout that finds food marks the way home with scent, and nestmates follow it out. Black garden ants lay a stronger trail to sweeter syrup, so the best food draws the biggest crowd. Left alone, their trail fades in about 47 minutes.',
      figure: {
        id: 'scent-trail',
        description: 'Ants following a winding trail from their nest to a drop of syrup',
        caption: 'The scent is invisible; it is coloured here.',
      },
    },
    {
      heading: 'A shared meal',
      text: 'Many foragers carry liquid food in a pouch called the crop, and pass it on mouth to mouth. In one experiment, sugar reached all 200 workers of a colony within half an hour. Well-fed ants accept food slowly, and that alone makes the foragers ease off.',
    },
    {
      heading: 'Carrying out the dead',
      text: 'Undertakers know a corpse by the fatty acids that build up after death. In one study they removed only 15% of fresh corpses, but 80% of those that were one to six days old.',
    },
  ],
  simplifications:
    'Walking and scent run at a speed that you can watch, not on the calendar, so one trip can last days of colony time. An ant’s nature (bold, calm, curious or steady) is the game’s invention.',
};

const NEST_CHAPTER: Chapter = {
  title: 'Nest, seasons and neighbours',
  summary: 'Life below ground and beyond it',
  sections: [
    {
      heading: 'Built without a plan',
      text: 'A typical soil nest is a set of shafts with flat-floored chambers along them. In the Florida harvester ant, chambers stay about 1 cm high however wide they grow, and half of the floor space lies in the top quarter of the nest. Studies of leafcutters show that rooms are not dug in advance: they appear where ants gather around the brood.',
      figure: {
        id: 'nest-section',
        description: 'A nest in cross-section, with three rooms off one shaft',
        caption: 'A granary, a nursery and the queen’s room.',
      },
    },
    {
      heading: 'The winter rest',
      text: 'Ants of cool countries pause for the winter. Some species stop only when it turns cold. Others follow an inner timer, and rest however warm they are kept. Carpenter ants keep larvae through the winter, wood ants keep no brood at all, and tropical leafcutters never stop.',
    },
    {
      heading: 'Lodgers and crops',
      text: 'Springtails are up to 3 mm long, jump with a forked tail and graze on threads of fungus. Their eggs fail above 28 °C. For leafcutters, a fungus is the crop that the whole colony depends on.',
      figure: {
        id: 'neighbors',
        description: 'A springtail, a fungus garden and a worker carrying a piece of leaf',
        labels: ['Springtail', 'Fungus garden', 'Leafcutter'],
      },
    },
    {
      heading: 'Enemies and outposts',
      text: 'Spiders, birds, dragonflies and other ants all eat fire ants, and woodpeckers hunt carpenter ants. Tiny parasitic flies pursue both fire ants and leafcutters. A colony need not stay in one place: carpenter ants keep satellite nests, with workers and brood but no queen.',
    },
  ],
  simplifications:
    'All six species found satellite nests, and any of them can live on the same island. Temperate queens lay at half speed in winter rather than stopping, and fire and leafcutter ants lie dormant outdoors.',
};

export const CHAPTERS: readonly Chapter[] = [FOUNDING_CHAPTER, DEVELOPMENT_CHAPTER, JOBS_CHAPTER, NEST_CHAPTER];
