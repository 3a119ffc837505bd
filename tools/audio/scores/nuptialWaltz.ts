import { PROGRAMS } from '../music/programs';
import type { Instrument, Score } from '../music/score';

const CLARINET: Instrument = { program: PROGRAMS.clarinet, velocity: 64, volume: 62, pan: 0.2 };
const PIANO_TUNE: Instrument = { program: PROGRAMS.piano, velocity: 68, volume: 125, pan: 0 };
const PIANO_CHORDS: Instrument = { program: PROGRAMS.piano, velocity: 42, volume: 106, pan: -0.2, strumSeconds: 0.008 };
const BASS: Instrument = { program: PROGRAMS.pizzicato, velocity: 58, volume: 73, pan: -0.1 };
const STRINGS: Instrument = {
  program: PROGRAMS.slowStrings,
  velocity: 44,
  volume: 56,
  pan: -0.35,
  lowestVoicePitch: 57,
};

const RHYTHM = [
  { instrument: PIANO_CHORDS, pattern: 'root:1 1+2+3:.75 r:.25 1+2+3:.5 r' },
  { instrument: BASS, pattern: 'root:2 r:1' },
];
const MINOR_CHORDS = 'Am | Am/G | Fmaj7 | E7 | Am | C | Dm | E7 | Dm | G7 | C | F | Bm7b5 | E7 | Am | Am';
const MAJOR_CHORDS = 'A | C#m7 | D | A/C# | Bm7 | E7 | A | A7 | D | Dm6 | A/C# | F#m | Bm7 | E7 | A | E7';

/** A slow waltz: a clarinet's tune in A minor, a trio in A major for piano, then both together. */
export const NUPTIAL_WALTZ: Score = {
  beatsPerMinute: 92,
  beatsPerBar: 3,
  rubato: 0.1,
  roomSize: 0.68,
  lowPassHz: 8000,
  sections: [
    { chords: 'Am | Dm6 | Am | E7', intensity: 0.9, ritardando: 0.08, parts: RHYTHM },
    {
      chords: MINOR_CHORDS,
      intensity: 0.95,
      ritardando: 0.1,
      parts: [
        ...RHYTHM,
        {
          instrument: CLARINET,
          melody: `E4:1 A4 B4 | C5:2 E5:1 | E5:1.5 D5:.5 C5:1 | B4:2.5 r:.5 | E4:1 A4 C5 | E5:2 G5:1 | F5:1.5 E5:.5 D5:1 | E5:2.5 r:.5 |
            F5:1 D5 A4 | B4:1.5 D5:.5 F5:1 | E5:1 C5 G4 | A4:2.5 r:.5 | D5:1.5 C5:.5 B4:1 | G#4:1 B4 D5 | C5:1.5 B4:.5 A4:1 | A4:2 r:1`,
        },
      ],
    },
    {
      chords: MAJOR_CHORDS,
      intensity: 1.05,
      ritardando: 0.22,
      parts: [
        ...RHYTHM,
        { instrument: STRINGS, pattern: '1+3:3' },
        {
          instrument: PIANO_TUNE,
          melody: `C#5:.5 E5 A5:1 B5 | G#5:2 E5:1 | D5:.5 F#5 A5:1 B5 | A5:2 E5:1 | D5:.5 F#5 B5:1 C#6 | D6:1.5 B5:.5 G#5:1 | A5:1 C#6 E6 | E6:2 C#6:1 |
            F#5+D6:2 A5:1 | F5+B5:2 A5:1 | E5+A5:1.5 B5:.5 C#6:1 | A5:2 F#5:1 | D5:.5 F#5 A5:1 F#5 | G#5:1.5 F#5:.5 E5:1 | C#5+A5:3 | B4+G#5:3`,
        },
      ],
    },
    {
      chords: MINOR_CHORDS,
      intensity: 1.04,
      ritardando: 0.1,
      parts: [
        ...RHYTHM,
        {
          instrument: PIANO_TUNE,
          melody: `E5:1 A5 B5 | C6:2 E6:1 | E6:1.5 D6:.5 C6:1 | B5:1.5 G#5:.5 F5 D5 | E5:1 A5 C6 | E6:2 G6:1 | F6:1 E6:.5 D6 A5 D6 | E6:3 |
            F6:.5 E6 D6:1 A5 | B5:1.5 D6:.5 F6:1 | E6:.5 D6 C6:1 G5 | A5:3 | D6:1.5 C6:.5 B5:1 | G#5:1 B5 D6 | C6:1.5 B5:.5 A5:1 | A5:3`,
        },
        {
          instrument: CLARINET,
          melody: `C5:3 | A4:3 | A4:2 F4:1 | G#4:1 B4 r | C5:3 | G4:2 E4:1 | F4:2 A4:1 | G#4:1 B4 r |
            A4:3 | G4:2 B4:1 | C5:3 | C5:1 A4 r | F4:3 | E4:2 G#4:1 | A4:2 E4:1 | C4:2 r:1`,
        },
      ],
    },
    {
      chords: 'Dm | G7 | C | F | Dm6 | E7 | Asus4 | A',
      intensity: 0.88,
      parts: [
        ...RHYTHM,
        { instrument: STRINGS, pattern: '1+3:3' },
        {
          instrument: CLARINET,
          melody: 'F5:1 D5 A4 | B4:2.5 r:.5 | E5:1 C5 G4 | A4:2.5 r:.5 | F4:1 A4 B4 | D5:2 E5:1 | D5:3 | C#5:3',
        },
      ],
      ritardando: 0.3,
    },
    {
      chords: 'A | A',
      intensity: 0.78,
      ritardando: 0.2,
      parts: [
        { instrument: PIANO_CHORDS, pattern: 'root+1+2+3:3 | ~:3' },
        { instrument: PIANO_TUNE, melody: 'E5:1 A5 B5 | E5+C#6:3' },
      ],
    },
  ],
};
