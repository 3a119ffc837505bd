import { PROGRAMS } from '../music/programs';
import type { Instrument, Score } from '../music/score';

const HIGH_HARP: Instrument = { program: PROGRAMS.harp, velocity: 82, volume: 122, pan: 0.2, strumSeconds: 0.04 };
const LOW_HARP: Instrument = {
  program: PROGRAMS.harp,
  velocity: 54,
  volume: 80,
  pan: -0.25,
  isSustained: true,
  strumSeconds: 0.06,
};
const FLUTE: Instrument = { program: PROGRAMS.flute, velocity: 54, volume: 78, pan: 0.3 };
const STRINGS: Instrument = { program: PROGRAMS.slowStrings, velocity: 42, volume: 59, pan: -0.1 };

const RISING = { instrument: LOW_HARP, pattern: 'root:1 fifth 1 2 3 2' };
const RIPPLING = { instrument: LOW_HARP, pattern: 'root:.5 fifth 1 2 3 4 5 4 3 2 1 fifth' };
const THEME_CHORDS = 'Em | D | G | A | Em | Bm | Cmaj7 | D';
const ANSWER_CHORDS = 'Em | D | G | A | Cmaj7 | G/B | D | Em';
const THEME = `B4:2 E5:1 G5:2 F#5:1 | F#5:2 D5:1 A4:3 | B4:2 D5:1 G5:1.5 A5:.5 B5:1 | A5:2 E5:1 C#5:3 |
  B4:2 E5:1 G5:2 B5:1 | D6:2 B5:1 F#5:3 | G5:1.5 F#5:.5 E5:1 B4:2 E5:1 | F#5:6`;
const ANSWER = `B4:2 E5:1 G5:1.5 A5:.5 G5:1 | F#5:1 A5 F#5 D5:3 | B4:1 D5 G5 B5:2 D6:1 | E6:2 C#6:1 A5:3 |
  B5:2 G5:1 E5:2 G5:1 | D5:2 G5:1 B4:3 | A4:1 D5 F#5 A5:1.5 G5:.5 F#5:1 | E5:6`;

/** A harp air in 6/8 and E Dorian (a beat is an eighth note). A flute sings the middle and the return. */
export const TIDE_POOLS: Score = {
  beatsPerMinute: 156,
  beatsPerBar: 6,
  rubato: 0.1,
  roomSize: 0.8,
  lowPassHz: 10000,
  sections: [
    { chords: 'Em | A | Cmaj7 | D', intensity: 0.95, ritardando: 0.1, parts: [RISING] },
    { chords: THEME_CHORDS, intensity: 0.92, parts: [RISING, { instrument: HIGH_HARP, melody: THEME }] },
    {
      chords: ANSWER_CHORDS,
      intensity: 1,
      ritardando: 0.1,
      parts: [RISING, { instrument: HIGH_HARP, melody: ANSWER }],
    },
    {
      chords: 'G | D/F# | Am7 | Em | Cmaj7 | G/B | Am7 | Bsus4',
      intensity: 1,
      ritardando: 0.18,
      parts: [
        RIPPLING,
        {
          instrument: FLUTE,
          melody:
            'D5:3 B5 | A5:4 G5:1 F#5 | E5:3 C6 | B5:5 r:1 | G5:2 B5:1 E6:3 | D6:3 B5:2 G5:1 | A5:2 G5:1 E5:2 G5:1 | F#5:5 r:1',
        },
      ],
    },
    {
      chords: 'Cmaj7 | D | Bm7 | Em | Am7 | Bm7 | Cmaj7 | Dsus4',
      intensity: 0.88,
      ritardando: 0.2,
      parts: [
        { instrument: LOW_HARP, pattern: 'root+fifth+1+2+3:6' },
        { instrument: STRINGS, pattern: '1+2+3:6' },
        {
          instrument: HIGH_HARP,
          melody: `r:1 B5 E6 G6:3 | r:1 A5 D6 F#6:3 | r:1 F#5 B5 D6:2 A5:1 | B5:6 |
            r:1 E5 A5 C6:3 | r:1 F#5 B5 D6:3 | E6:.5 D6 B5 G5 E5 D5 B4:1 E5 G5 | A5:6`,
        },
      ],
    },
    {
      chords: THEME_CHORDS,
      intensity: 1.05,
      parts: [RIPPLING, { instrument: STRINGS, pattern: 'octave+2:6' }, { instrument: FLUTE, melody: THEME }],
    },
    {
      chords: ANSWER_CHORDS,
      intensity: 1,
      ritardando: 0.1,
      parts: [
        RISING,
        { instrument: HIGH_HARP, melody: ANSWER },
        { instrument: FLUTE, melody: 'G5:6 | A5:5 r:1 | G5:6 | E5:5 r:1 | G5:3 B5 | G5:5 r:1 | F#5:3 D5 | B4:5 r:1' },
      ],
    },
    {
      chords: 'Cmaj7 | Dadd9 | E',
      intensity: 0.84,
      ritardando: 0.35,
      parts: [
        { instrument: LOW_HARP, pattern: `${RISING.pattern} | ${RISING.pattern} | root+fifth+1+2+3+4:6` },
        { instrument: HIGH_HARP, melody: 'B4:2 E5:1 G5:3 | A4:2 D5:1 F#5:3 | r:1 B4+E5+G#5+B5:5' },
      ],
    },
  ],
};
