export interface Instrument {
  /** Zero-based General MIDI program; for a drum kit, the kit's program. */
  program: number;
  /** MIDI velocity at a section intensity of 1. */
  velocity: number;
  /** MIDI channel volume, 0 to 127. */
  volume: number;
  /** -1 (left) to 1 (right). */
  pan: number;
  /** Accompaniment notes sound until the chord changes, as with a sustain pedal. */
  isSustained?: boolean;
  /** Delay in seconds between the notes of a chord, from the lowest upwards. */
  strumSeconds?: number;
  /** MIDI pitch at which the chord voicing starts. */
  lowestVoicePitch?: number;
  isDrumKit?: boolean;
}

/**
 * Bars are separated by "|". A token is "pitches:beats"; without ":beats" it keeps the previous length.
 * Pitches are joined by "+"; "r" is a rest and "~" extends the previous token.
 *
 * - melody: note names such as F#5, for every bar of the section.
 * - pattern: repeats to fill the section. "root" is the chord's bass note, "fifth" and "octave" lie above it,
 *   "lead" approaches the next bass note, 1 to 7 are the voices of the chord, and drum names select drums.
 */
export type Part = { instrument: Instrument; transpose?: number } & ({ melody: string } | { pattern: string });

export interface Section {
  /** Bars are separated by "|"; the chords within a bar share it equally. */
  chords: string;
  /** Multiplies every velocity. */
  intensity: number;
  /** Semitones added to every pitched part. */
  transpose?: number;
  /** The fraction by which beats lengthen at the end of the section's last two bars. */
  ritardando?: number;
  parts: Part[];
}

export interface Score {
  beatsPerMinute: number;
  beatsPerBar: number;
  /** The fraction by which the tempo rises and falls within a four-bar phrase. */
  rubato: number;
  /** The position of the offbeat within a beat: 0.5 is straight and 0.67 is triplet swing. */
  offbeatPosition?: number;
  /** FluidSynth's reverb room size, 0 to 1. */
  roomSize: number;
  lowPassHz: number;
  sections: Section[];
}
