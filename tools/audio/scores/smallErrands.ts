import { PROGRAMS } from '../music/programs';
import type { Instrument, Score } from '../music/score';

const LEAD_MARIMBA: Instrument = { program: PROGRAMS.marimba, velocity: 78, volume: 98, pan: 0.2 };
const LOW_MARIMBA: Instrument = {
  program: PROGRAMS.marimba,
  velocity: 56,
  volume: 98,
  pan: -0.35,
  lowestVoicePitch: 55,
};
const VIBRAPHONE: Instrument = { program: PROGRAMS.vibraphone, velocity: 88, volume: 127, pan: 0.35 };
const BASS: Instrument = { program: PROGRAMS.doubleBass, velocity: 66, volume: 86, pan: 0 };
const SHAKER: Instrument = { program: PROGRAMS.standardKit, velocity: 46, volume: 110, pan: 0.3, isDrumKit: true };

const OSTINATO = { instrument: LOW_MARIMBA, pattern: 'octave:.5 2 3 1 r 2 3 2' };
const BASS_LINE = { instrument: BASS, pattern: 'root:1.5 fifth:1.5 root:1' };
const FULL_RHYTHM = [
  OSTINATO,
  BASS_LINE,
  { instrument: SHAKER, pattern: 'r:.5 shaker r shaker r shaker shaker shaker' },
];
const THEME_CHORDS = 'F | Dm7 | Bb | C | F | Am7 | Gm7 | C';
const ANSWER_CHORDS = 'F | Dm7 | Bb | C | Dm7 | Bb | C7 | F';
const THEME = `C5:.5 F5 r A5 r G5 F5:1 | D5:1.5 F5:.5 A4:2 | Bb4:.5 D5 r F5 r G5 F5:1 | E5:1.5 D5:.5 C5:2 |
  C5:.5 F5 r A5 r C6 A5:1 | G5:1.5 E5:.5 C5:1 E5 | D5:.5 F5 r Bb5 r A5 G5 F5 | G5:2 r`;
const ANSWER = `C5:.5 F5 r A5 r G5 F5 G5 | A5:1.5 F5:.5 D5:2 | Bb4:.5 D5 r F5 r Bb5 D6:1 | C6:1.5 G5:.5 E5:2 |
  F5:.5 A5 r C6 r A5 F5:1 | G5:.5 F5 r D5 r F5 D5:1 | C5:.5 E5 G5 Bb5 r G5 E5:1 | F5:2 r`;

/** Marimbas in F major. The parts enter one by one, and the theme returns a tone higher after a solo. */
export const SMALL_ERRANDS: Score = {
  beatsPerMinute: 102,
  beatsPerBar: 4,
  rubato: 0.02,
  offbeatPosition: 0.52,
  roomSize: 0.55,
  lowPassHz: 10000,
  sections: [
    { chords: 'F | Dm7 | Bb | C', intensity: 0.95, parts: [OSTINATO] },
    { chords: THEME_CHORDS, intensity: 0.92, parts: [OSTINATO, { instrument: LEAD_MARIMBA, melody: THEME }] },
    { chords: ANSWER_CHORDS, intensity: 1, parts: [OSTINATO, BASS_LINE, { instrument: LEAD_MARIMBA, melody: ANSWER }] },
    {
      chords: 'Bbmaj7 | Am7 | Gm7 | Dm7 | Bbmaj7 | Am7 | Ebmaj7 | Csus4',
      intensity: 0.95,
      parts: [
        { instrument: LOW_MARIMBA, pattern: '1+3:1.5 1+3 2:1' },
        { instrument: BASS, pattern: 'root:3 fifth:1' },
        {
          instrument: VIBRAPHONE,
          melody:
            'D5:1 F5 A5:2 | G5:3 E5:1 | Bb4:1 D5 F5:2 | E5:1 D5:3 | D5:1 F5 A5 D6 | C6:3 G5:1 | Bb5:2 G5:1 D5 | F5:2 G5',
        },
      ],
    },
    {
      chords: 'Dm7 | Bb | F | C | Dm7 | Bb | Gm7 | Dsus4',
      intensity: 1.02,
      parts: [
        ...FULL_RHYTHM,
        {
          instrument: LEAD_MARIMBA,
          melody: `A5:.5 F5 D5 F5 A5:.25 C6 A5:.5 G5 F5 | D5:.5 F5 r Bb4 D5:2 | A5:.5 F5 C5 F5 A5:.25 C6 D6:.5 C6 A5 | G5:.5 E5 r C5 G5:2 |
            D6:.5 C6 A5 C6 A5 G5 F5 A5 | G5:.5 F5 D5 F5 D5 C5 Bb4 D5 | G4:.5 Bb4 D5 F5 G5 Bb5 D6:1 | A5:1.5 G5:.5 A5:2`,
        },
      ],
    },
    {
      chords: THEME_CHORDS,
      intensity: 1.05,
      transpose: 2,
      parts: [
        ...FULL_RHYTHM,
        { instrument: LEAD_MARIMBA, melody: THEME },
        {
          instrument: VIBRAPHONE,
          melody: 'A4:4 | r:2 C6:.5 A5 F5:1 | D5:4 | r:2 G5:.5 C6 E6:1 | C6:4 | C5:4 | Bb4:4 | r:1.5 E5:.5 G5 C6 E6:1',
        },
      ],
    },
    {
      chords: ANSWER_CHORDS,
      intensity: 1,
      transpose: 2,
      parts: [
        ...FULL_RHYTHM,
        { instrument: VIBRAPHONE, melody: ANSWER },
        { instrument: LEAD_MARIMBA, melody: ANSWER, transpose: -12 },
      ],
    },
    {
      chords: 'Bb | C7 | F',
      intensity: 0.85,
      transpose: 2,
      ritardando: 0.2,
      parts: [
        { instrument: LOW_MARIMBA, pattern: `${OSTINATO.pattern} | ${OSTINATO.pattern} | octave+1+2+3:4` },
        { instrument: BASS, pattern: 'root:4' },
        { instrument: VIBRAPHONE, melody: 'Bb4:.5 D5 r F5 r G5 F5:1 | C5:.5 E5 r G5 r Bb5 G5:1 | A4+F5+A5:4' },
      ],
    },
  ],
};
