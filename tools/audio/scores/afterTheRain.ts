import { PROGRAMS } from '../music/programs';
import type { Instrument, Score } from '../music/score';

const RIGHT_HAND: Instrument = { program: PROGRAMS.piano, velocity: 68, volume: 118, pan: 0.15, strumSeconds: 0.008 };
const LEFT_HAND: Instrument = {
  program: PROGRAMS.piano,
  velocity: 46,
  volume: 110,
  pan: -0.05,
  strumSeconds: 0.01,
  lowestVoicePitch: 53,
};
const BASS: Instrument = { program: PROGRAMS.doubleBass, velocity: 70, volume: 78, pan: -0.2 };
const BRUSHES: Instrument = { program: PROGRAMS.brushKit, velocity: 54, volume: 112, pan: 0.2, isDrumKit: true };

const TWO_FEEL = [
  { instrument: LEFT_HAND, pattern: '1+2+3:1.5 r:1 1+2+3:1 r:.5 | r:.5 1+2+3:1.5 1+2+3:1.5 r:.5' },
  { instrument: BASS, pattern: 'root:2 root:1.5 fifth:.5 | root:2 root:1 lead' },
  { instrument: BRUSHES, pattern: 'swirl:1 tap+hat:.5 tap swirl:1 tap+hat' },
];
const WALKING = [
  TWO_FEEL[0],
  { instrument: BASS, pattern: 'root:1 fifth octave lead | root:1 octave fifth lead' },
  { instrument: BRUSHES, pattern: 'swirl+ride:1 tap+hat+ride:.5 ride swirl+ride:1 tap+hat+ride:.5 ride' },
];
const ANSWER_CHORDS = 'Ebmaj7 | Cm7 | Fm7 | Bb9 | Gm7 | C7 | Fm7 Bb7 | Eb6';

/** A piano trio with brushes in E flat: AABA, with a solo chorus before the last A. */
export const AFTER_THE_RAIN: Score = {
  beatsPerMinute: 84,
  beatsPerBar: 4,
  rubato: 0.015,
  offbeatPosition: 0.645,
  roomSize: 0.45,
  lowPassHz: 11000,
  sections: [
    { chords: 'Fm7 | Bb9', intensity: 0.9, parts: TWO_FEEL },
    {
      chords: 'Ebmaj7 | Cm7 | Fm7 | Bb9 | Gm7 | C7 | Fm7 | Bb7',
      intensity: 0.94,
      parts: [
        ...TWO_FEEL,
        {
          instrument: RIGHT_HAND,
          melody: `r:.5 G4 Bb4 D5:1.5 F5:1 | Eb5:2.5 D5:.5 C5 Bb4 | C5:1.5 Ab4:2.5 | r:2 G4:.5 Ab4 Bb4 C5 |
            D5:1.5 F5:1.5 D5:1 | E5:1.5 G5:.5 Bb4:2 | r:.5 Ab4 C5 Eb5:1.5 G5:1 | F5:3 r:1`,
        },
      ],
    },
    {
      chords: ANSWER_CHORDS,
      intensity: 1,
      parts: [
        ...TWO_FEEL,
        {
          instrument: RIGHT_HAND,
          melody: `r:.5 G4 Bb4 D5:1.5 F5:.5 G5 | G5:1.5 Eb5:1 D5:.5 C5 Bb4 | C5:.5 Eb5 C5 Ab4:2.5 | r:1.5 F4:.5 Ab4 C5 D5 F5 |
            Bb5:1.5 F5:1.5 D5:1 | E5:1.5 Db5:.5 C5:1 Bb4 | Ab4:.5 C5 Eb5 G5 F5:1 D5 | Eb5:3 r:1`,
        },
      ],
    },
    {
      chords: 'Abmaj7 | Db9 | Gm7 | Cm7 | Am7b5 | D7 | Gm7 C7 | Fm7 Bb7',
      intensity: 1.05,
      parts: [
        ...TWO_FEEL,
        {
          instrument: RIGHT_HAND,
          melody: `C5+G5:1.5 C5+G5:.5 F5:1 Eb5 | B4+F5:3 Eb5:1 | Bb4+F5:1.5 Bb4+F5:.5 D5:1 Bb4 | G4+Eb5:3 r:1 |
            r:.5 A4 C5 Eb5 G5:2 | F#5:1.5 A5:.5 C6:2 | D5+Bb5:1.5 A5:.5 E5+G5:2 | C5+Ab5:1.5 G5:.5 D5+F5:2`,
        },
      ],
    },
    {
      chords: 'Ebmaj7 | Cm7 | Fm7 | Bb9 | Gm7 | C7 | Fm7 | Bb7',
      intensity: 1.04,
      parts: [
        ...WALKING,
        {
          instrument: RIGHT_HAND,
          melody: `r:.5 F#5 G5 Bb5 D6 C6 Bb5 G5 | Bb5:1 G5:.5 Eb5 D5 C5 r:1 | r:.5 E5 F5 Ab5 C6 Eb6 C6 Ab5 | G5:1 F5:.5 D5 C5 Bb4 r:1 |
            r:.5 D5 F5 A5 Bb5 D6 F6 D6 | E6:.5 Db6 C6 Bb5 G5 E5 r G5 | Ab5:.5 G5 F5 Eb5 C5 Ab4 G4 Ab4 | C5:.5 B4 Bb4:2 r:1`,
        },
      ],
    },
    {
      chords: ANSWER_CHORDS,
      intensity: 0.97,
      parts: [
        ...TWO_FEEL,
        {
          instrument: RIGHT_HAND,
          melody: `r:.5 G4 Bb4 G4+D5:1.5 Bb4+F5:1 | G4+Eb5:2.5 D5:.5 C5 Bb4 | Ab4+C5:1.5 C5+Ab5:2.5 | r:2 G5:.5 Ab5 Bb5 C6 |
            F5+D6:1.5 Bb5:1.5 F5:1 | E5+G5:1.5 E5:.5 Bb4:2 | Ab4:.5 C5 Eb5 G5 Ab4+F5:1 D5 | G4+Eb5:3 r:1`,
        },
      ],
    },
    {
      chords: 'Abmaj7 | Db9 | Ebmaj7',
      intensity: 0.84,
      ritardando: 0.35,
      parts: [
        { instrument: LEFT_HAND, pattern: '1+2+3:4' },
        { instrument: BASS, pattern: 'root:4' },
        { instrument: BRUSHES, pattern: 'swirl+ride:4' },
        { instrument: RIGHT_HAND, melody: 'r:.5 Ab4 C5 Eb5:1.5 G5:1 | F5:2 Eb5:1 B4 | Bb4+D5+F5+Bb5:4' },
      ],
    },
  ],
};
