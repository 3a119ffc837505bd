import { PROGRAMS } from '../music/programs';
import type { Instrument, Score } from '../music/score';

const PAD: Instrument = { program: PROGRAMS.warmPad, velocity: 56, volume: 71, pan: -0.15, lowestVoicePitch: 55 };
const STRINGS: Instrument = { program: PROGRAMS.slowStrings, velocity: 44, volume: 76, pan: 0.3 };
const KEYS: Instrument = { program: PROGRAMS.electricPiano, velocity: 62, volume: 112, pan: 0.1, strumSeconds: 0.03 };
const BELLS: Instrument = {
  program: PROGRAMS.vibraphone,
  velocity: 60,
  volume: 120,
  pan: -0.4,
  isSustained: true,
  lowestVoicePitch: 70,
};

const CHORDS = { instrument: PAD, pattern: 'root+1+2+3:4' };
const SNOWFALL = { instrument: BELLS, pattern: 'r:1.5 4:1 2 3:.5 | r:2.5 3:.5 1:1' };

/** Night pads in D flat. A three-note call on electric piano widens into a tune, rises in the strings and subsides. */
export const WINTER_CLUSTER: Score = {
  beatsPerMinute: 56,
  beatsPerBar: 4,
  rubato: 0.06,
  roomSize: 0.88,
  lowPassHz: 6500,
  sections: [
    { chords: 'Dbadd9 | Gbmaj7', intensity: 0.95, parts: [CHORDS, SNOWFALL] },
    {
      chords: 'Dbadd9 | Bbm7 | Gbmaj7 | Absus4 | Fm7 | Bbm7 | Ebm7 | Absus4',
      intensity: 0.92,
      parts: [
        CHORDS,
        {
          instrument: KEYS,
          melody: `r:1 Ab4:.5 Eb5 F5:2 | ~:3 Db5:1 | r:1 Bb4:.5 F5 Db5:2 | Eb5:4 |
            r:1 Ab4:.5 Eb5 Ab5:2 | F5:3 Db5:1 | Gb5:1.5 F5:.5 Db5:1 Bb4 | Eb5:4`,
        },
      ],
    },
    {
      chords: 'Gbmaj7 | Ab6 | Fm7 | Bbm7 | Bmaj7 | Gb/Bb | Ebm7 | Absus4',
      intensity: 1.06,
      ritardando: 0.12,
      parts: [
        CHORDS,
        { instrument: STRINGS, melody: 'Db5:4 | C5:2 Eb5 | Eb5:4 | F5:4 | Gb5:4 | Gb5:2 Db5 | Db5:4 | Eb5:4' },
        {
          instrument: KEYS,
          melody: `Bb4:.5 F5 Bb5:2 Ab5:1 | F5:1.5 Eb5:.5 C5:2 | C5:.5 Ab5 C6:2 Bb5:1 | Ab5:1.5 F5:.5 Db5:2 |
            Eb5:.5 Bb5 Eb6:2 Db6:1 | Bb5:2 Gb5:1 Ab5 | Bb5:1.5 Gb5:.5 F5:1 Db5 | Eb5:4`,
        },
      ],
    },
    {
      chords: 'Dbadd9 | Bbm7 | Gbmaj7 | Db/F | Ebm7 | Gbmaj7 | Absus4 | Dbadd9',
      intensity: 0.98,
      parts: [
        CHORDS,
        SNOWFALL,
        {
          instrument: KEYS,
          melody: `r:1 Ab4:.5 Eb5 Ab4+F5:2 | ~:2 Ab5:1 F5 | r:1 Bb4:.5 F5 Db5+Bb5:2 | Db5+Ab5:4 |
            Bb4+Gb5:1.5 F5:.5 Db5:2 | Bb4:1 Db5 Bb4+F5:2 | Ab4+Eb5:3 Db5:1 | F4+Db5:4`,
        },
      ],
    },
    {
      chords: 'Gbmaj7 | Gbm6 | Dbadd9',
      intensity: 0.8,
      ritardando: 0.3,
      parts: [CHORDS, { instrument: KEYS, melody: 'r:1 Bb4:.5 F5 Db5:2 | r:1 A4:.5 Eb5 Db5:2 | Ab4+Eb5+F5:4' }],
    },
  ],
};
