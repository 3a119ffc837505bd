import { PROGRAMS } from '../music/programs';
import type { Instrument, Score } from '../music/score';

const MUSIC_BOX: Instrument = { program: PROGRAMS.musicBox, velocity: 76, volume: 94, pan: 0.15, strumSeconds: 0.025 };
const CELESTA: Instrument = {
  program: PROGRAMS.celesta,
  velocity: 48,
  volume: 102,
  pan: -0.3,
  isSustained: true,
  strumSeconds: 0.04,
  lowestVoicePitch: 59,
};
const STRINGS: Instrument = { program: PROGRAMS.slowStrings, velocity: 42, volume: 57, pan: 0 };

const ROCKING = { instrument: CELESTA, pattern: 'octave:1 2 3' };
const TURNING = { instrument: CELESTA, pattern: 'octave:.5 1 2 3 2 1' };
const LOW_STRINGS = { instrument: STRINGS, pattern: 'root+1+2:3' };
const THEME_CHORDS = 'C | Em | F | C/E | Dm7 | Am | Fmaj7 | G';
const ANSWER_CHORDS = 'C | Em | F | Fm6 | C/G | Am | G7 | C';
const THEME = 'G5:2 E5:1 | G5:2 B5:1 | A5:1 C6 A5 | G5:3 | F5:2 D5:1 | E5:1 A5 C6 | A5:1.5 G5:.5 F5:1 | D5:3';

/** A lullaby for music box in C major. The theme strays to A flat, returns decorated, and the spring runs down. */
export const NURSERY: Score = {
  beatsPerMinute: 80,
  beatsPerBar: 3,
  rubato: 0.06,
  roomSize: 0.72,
  lowPassHz: 7000,
  sections: [
    { chords: 'C | Fmaj7 | C | Gsus4', intensity: 1, parts: [ROCKING] },
    { chords: THEME_CHORDS, intensity: 0.95, parts: [ROCKING, { instrument: MUSIC_BOX, melody: THEME }] },
    {
      chords: ANSWER_CHORDS,
      intensity: 1,
      ritardando: 0.1,
      parts: [
        ROCKING,
        {
          instrument: MUSIC_BOX,
          melody: 'G5:2 E5:1 | G5:1 B5 E6 | C6:1.5 D6:.5 C6:1 | Ab5:3 | G5:1 C6 E6 | C6:2 A5:1 | B5:1 F5 D5 | C5+E5:3',
        },
      ],
    },
    {
      chords: 'Am | Em | F | C | Dm7 | Em7 | Fm | Eb7',
      intensity: 1.02,
      ritardando: 0.15,
      parts: [
        TURNING,
        LOW_STRINGS,
        {
          instrument: MUSIC_BOX,
          melody:
            'E6:1 C6 A5 | B5:2 G5:1 | C6:1 A5 F5 | G5:2 E5:1 | D5:1 F5 A5 | B5:1 G5 D6 | C6:2 Ab5:1 | G5:1 Bb5 Db6',
        },
      ],
    },
    {
      chords: 'Ab | Cm | Db | Ab/C | Bbm7 | Fm | Dm7b5 | G7',
      intensity: 0.96,
      ritardando: 0.22,
      parts: [
        ROCKING,
        LOW_STRINGS,
        {
          instrument: MUSIC_BOX,
          melody:
            'Eb6:2 C6:1 | Eb6:2 G6:1 | F6:1 Ab6 F6 | Eb6:3 | Db6:2 Bb5:1 | C6:1 F6 C6 | Ab5:1.5 G5:.5 F5:1 | G5:1 B5 D6',
        },
      ],
    },
    {
      chords: THEME_CHORDS,
      intensity: 1.04,
      parts: [
        TURNING,
        LOW_STRINGS,
        {
          instrument: MUSIC_BOX,
          melody: `G5:1 C6:.5 G5 E5 F5 | G5:1 E6:.5 D6 B5 G5 | A5:.5 C6 F6 E6 C6 A5 | E5+G5:3 |
            F5:1 A5:.5 F5 D5 F5 | E5:.5 A5 B5 C6 E6 C6 | A5:1 C6:.5 A5 G5 F5 | D5+B5:3`,
        },
      ],
    },
    {
      chords: ANSWER_CHORDS,
      intensity: 0.9,
      ritardando: 0.35,
      parts: [
        ROCKING,
        {
          instrument: MUSIC_BOX,
          melody:
            'E5+G5:2 E5:1 | G5:1 B5 E6 | A5+C6:1.5 D6:.5 C6:1 | F5+Ab5:3 | G5:1 C6 E6 | E5+C6:2 A5:1 | B5:1 F5 D5 | E5:3',
        },
      ],
    },
    {
      chords: 'Fm6 | C',
      intensity: 0.78,
      ritardando: 0.8,
      parts: [
        { instrument: CELESTA, pattern: 'octave+1+2+3:3' },
        { instrument: MUSIC_BOX, melody: 'Ab5:2 D5:1 | E5+G5+C6:3' },
      ],
    },
  ],
};
