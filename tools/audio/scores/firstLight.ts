import { PROGRAMS } from '../music/programs';
import type { Instrument, Score } from '../music/score';

const RIGHT_HAND: Instrument = { program: PROGRAMS.piano, velocity: 60, volume: 120, pan: 0.1, strumSeconds: 0.012 };
const LEFT_HAND: Instrument = {
  program: PROGRAMS.piano,
  velocity: 41,
  volume: 104,
  pan: -0.1,
  isSustained: true,
  strumSeconds: 0.03,
};
const CELLO: Instrument = { program: PROGRAMS.cello, velocity: 46, volume: 76, pan: -0.35 };

const QUARTERS = 'root:1 1 root+2 3';
const EIGHTHS = 'root:.5 fifth 1 2 root+3 2 1 2';
const ANSWER_CHORDS = 'D | A/C# | Bm7 | Gmaj7 | D/F# | Em7 | Asus4 A7 | D';

/** Felt piano in D major: theme, decorated answer, a middle in B minor, and the theme in sixths over a cello. */
export const FIRST_LIGHT: Score = {
  beatsPerMinute: 70,
  beatsPerBar: 4,
  rubato: 0.12,
  roomSize: 0.7,
  lowPassHz: 3600,
  sections: [
    { chords: 'Dadd9 | Gmaj7', intensity: 0.9, parts: [{ instrument: LEFT_HAND, pattern: 'root:1 1 2 3' }] },
    {
      chords: 'D | A/C# | Bm7 | Gmaj7 | D/F# | Em7 | Gmaj7 | Asus4 A',
      intensity: 0.92,
      ritardando: 0.08,
      parts: [
        { instrument: LEFT_HAND, pattern: QUARTERS },
        {
          instrument: RIGHT_HAND,
          melody: `F#5:1.5 E5:.5 D5:1 A4 | E5:4 | D5:1.5 C#5:.5 B4:1 F#5 | D5:3.5 B4:.5 |
            A4:1 D5 F#5 A5 | G5:1.5 F#5:.5 E5:1 D5 | B4:1.5 D5:.5 F#5:1 E5 | D5:2 C#5`,
        },
      ],
    },
    {
      chords: ANSWER_CHORDS,
      intensity: 1,
      ritardando: 0.08,
      parts: [
        { instrument: LEFT_HAND, pattern: EIGHTHS },
        {
          instrument: RIGHT_HAND,
          melody: `F#5:1.5 E5:.5 D5 E5 F#5 A5 | E5:2.5 A4:.5 C#5 E5 | D5:1.5 C#5:.5 B4 D5 F#5 A5 | B5:2 A5:1 F#5 |
            A5:1.5 F#5:.5 D5:1 F#5 | G5:1 B4 D5 F#5 | E5:2.5 D5:.5 C#5 E5 | D5:4`,
        },
      ],
    },
    {
      chords: 'Bm | F#m7 | Gmaj7 | D/F# | Em7 | Bm7 | Cadd9 | Asus4 A',
      intensity: 1.1,
      ritardando: 0.2,
      parts: [
        { instrument: LEFT_HAND, pattern: 'root:.5 fifth 1 2 3 4 3 2' },
        {
          instrument: RIGHT_HAND,
          melody: `r:1 F#5:.5 G5 F#5:1 B5 | C#5+A5:3 E5:1 | r:1 D5:.5 E5 D5:1 B5 | D5+A5:2 F#5 |
            r:1 G5:.5 A5 B5:1 G5+D6 | C#6:1 B5 D5+F#5:2 | G5:1.5 E5:.5 D5:1 E5 | A4+E5:4`,
        },
      ],
    },
    {
      chords: ANSWER_CHORDS,
      intensity: 1.04,
      ritardando: 0.12,
      parts: [
        { instrument: LEFT_HAND, pattern: EIGHTHS },
        { instrument: CELLO, melody: 'A3:4 | A3:2 C#4 | D4:4 | B3:2 D4 | F#4:3 D4:1 | E4:2 B3 | D4:2 C#4 | D4:4' },
        {
          instrument: RIGHT_HAND,
          melody: `A4+F#5:1.5 E5:.5 D5:1 A5 | C#5+E5:3 A5:1 | F#5+D6:1.5 C#6:.5 D5+B5:1 F#5 | D5+B5:3 A5:.5 G5 |
            F#5:1 A5 F#5+D6 A5 | B4+G5:1.5 F#5:.5 E5:1 D5 | A4+E5:2.5 D5:.5 C#5 E5 | D5:4`,
        },
      ],
    },
    {
      chords: 'Gmaj7 | Gm6 | Dadd9',
      intensity: 0.82,
      ritardando: 0.35,
      parts: [
        { instrument: LEFT_HAND, pattern: 'root:1 1 2 3 | root:1 1 2 3 | root+fifth+1+3:4' },
        { instrument: RIGHT_HAND, melody: 'F#5:1.5 E5:.5 D5:1 B4 | E5:2 D5:1 Bb4 | A4+D5+F#5:4' },
      ],
    },
  ],
};
