import { PROGRAMS } from '../music/programs';
import type { Instrument, Score } from '../music/score';

const LEAD_GUITAR: Instrument = {
  program: PROGRAMS.nylonGuitar,
  velocity: 80,
  volume: 112,
  pan: 0.25,
  strumSeconds: 0.02,
};
const PICKED_GUITAR: Instrument = {
  program: PROGRAMS.nylonGuitar,
  velocity: 56,
  volume: 80,
  pan: -0.3,
  isSustained: true,
  strumSeconds: 0.022,
};
const FLUTE: Instrument = { program: PROGRAMS.flute, velocity: 56, volume: 84, pan: 0.05 };

const PICKING = 'root+3:1 1:.5 2 root 3 1 2';
const THEME_CHORDS = 'G | D/F# | Em7 | C | G/B | Am7 | C | Dsus4 D';
const ANSWER_CHORDS = 'G | D/F# | Em7 | C | G/B | Am7 | C D7 | G';
const THEME = `r:.5 D4 G4 A4 B4:1.5 D5:.5 | A4:1.5 F#4:.5 A4:2 | r:.5 E4 G4 A4 B4:1.5 E5:.5 | D5:1 C5:.5 B4 G4:2 |
  B4:1.5 D5:.5 G5:1 D5 | E5:1.5 C5:.5 A4:1 B4:.5 C5 | E5:1 D5:.5 C5 G4:1 E4 | G4:2 F#4`;

/** Two nylon guitars in G major. A flute takes the theme after the middle section, and the guitar answers it. */
export const CLOVER_PATH: Score = {
  beatsPerMinute: 88,
  beatsPerBar: 4,
  rubato: 0.06,
  offbeatPosition: 0.53,
  roomSize: 0.5,
  lowPassHz: 9000,
  sections: [
    { chords: 'G | Cadd9 | Em7 | Dsus4 D', intensity: 0.95, parts: [{ instrument: PICKED_GUITAR, pattern: PICKING }] },
    {
      chords: THEME_CHORDS,
      intensity: 0.95,
      parts: [
        { instrument: PICKED_GUITAR, pattern: PICKING },
        { instrument: LEAD_GUITAR, melody: THEME },
      ],
    },
    {
      chords: ANSWER_CHORDS,
      intensity: 1,
      ritardando: 0.05,
      parts: [
        { instrument: PICKED_GUITAR, pattern: PICKING },
        {
          instrument: LEAD_GUITAR,
          melody: `r:.5 D4 G4 A4 B4:1 D5:.5 E5 | D5:1.5 A4:.5 F#4 A4 D5 F#5 | G5:1.5 E5:.5 B4:1 D5 | E5:.75 D5:.25 C5:.5 B4 C5:2 |
            D5:1.5 B4:.5 G4 A4 B4 D5 | C5:1.5 B4:.5 A4:1 E4 | G4:1 E4:.5 G4 A4:1 F#4 | G4:4`,
        },
      ],
    },
    {
      chords: 'Em | Bm7 | Cmaj7 | G | Am7 | Em | Fadd9 | Dsus4 D',
      intensity: 1.06,
      ritardando: 0.15,
      parts: [
        { instrument: PICKED_GUITAR, pattern: 'root:.5 1 2 3 root+2 3 2 1' },
        {
          instrument: LEAD_GUITAR,
          melody: `G4+E5:2 r:.5 B4 E5 F#5 | F#4+D5:3 B4:1 | E4+C5:2 r:.5 G4 C5 E5 | B4+D5:3 B4:1 |
            C5+E5:1.5 G5:.5 C5+A5:2 | B4+G5:1.5 F#5:.5 G4+E5:2 | A4+F5:1 E5:.5 C5 A4:1 G4 | A4:4`,
        },
      ],
    },
    {
      chords: THEME_CHORDS,
      intensity: 1,
      parts: [
        { instrument: PICKED_GUITAR, pattern: PICKING },
        { instrument: FLUTE, melody: THEME, transpose: 12 },
        {
          instrument: LEAD_GUITAR,
          melody: 'B4:4 | r:2 D5:.5 A4 F#4:1 | G4:4 | r:2 E5:.5 D5 C5:1 | D5:4 | C5:4 | G4:2 C5 | D5:2 A4',
        },
      ],
    },
    {
      chords: ANSWER_CHORDS,
      intensity: 1.03,
      parts: [
        { instrument: PICKED_GUITAR, pattern: PICKING },
        {
          instrument: FLUTE,
          melody: 'D6:3.5 r:.5 | A5:3.5 r:.5 | B5:2 G5 | E5:3 r:1 | G5:2 B5 | A5:3.5 r:.5 | E5:2 F#5 | G5:3 r:1',
        },
        {
          instrument: LEAD_GUITAR,
          melody: `r:.5 D4 G4 A4 G4+B4:1.5 D5:.5 | F#4+A4:1.5 D5:.5 A4+F#5:2 | r:.5 E4 G4 A4 G4+B4:1.5 E5:.5 | D5:1 C5:.5 B4 E4+C5:2 |
            B4:1.5 D5:.5 B4+G5:1 D5 | C5+E5:1.5 C5:.5 A4:1 B4:.5 C5 | E5:1 C5 A4 C5 | G4+B4:4`,
        },
      ],
    },
    {
      chords: 'Cadd9 | Cm6 | G',
      intensity: 0.85,
      ritardando: 0.3,
      parts: [
        { instrument: PICKED_GUITAR, pattern: `${PICKING} | ${PICKING} | root+fifth+1+2+3:4` },
        { instrument: LEAD_GUITAR, melody: 'r:.5 E4 G4 A4 C5:1.5 E5:.5 | Eb5:1.5 C5:.5 A4:2 | B4+D5+G5:4' },
      ],
    },
  ],
};
