import { type Chord, parseChords, parsePitch, parseTokens } from './notation';
import type { Instrument, Part, Section } from './score';

/** A note as written, before the performer's timing and dynamics. Beats count from the section's start. */
export interface WrittenNote {
  instrument: Instrument;
  pitch: number;
  startBeat: number;
  endBeat: number;
  /** The note's index within its chord. */
  strumIndex: number;
  isMelody: boolean;
}

const LOWEST_BASS_PITCH = 38;
const DEFAULT_LOWEST_VOICE_PITCH = 54;
const DRUM_PITCHES: Record<string, number> = { kick: 36, tap: 38, swirl: 40, hat: 44, ride: 51, shaker: 82 };

function getLowestPitchFrom(minPitch: number, pitchClass: number): number {
  return minPitch + ((((pitchClass - minPitch) % 12) + 12) % 12);
}

/** Keeping every chord within the same octave makes each voice move by the smallest step. */
function getVoicePitch(chord: Chord, voiceIndex: number, instrument: Instrument): number {
  const minPitch = instrument.lowestVoicePitch ?? DEFAULT_LOWEST_VOICE_PITCH;
  const pitches = chord.intervals
    .map((interval) => getLowestPitchFrom(minPitch, chord.rootPitchClass + interval))
    .sort((first, second) => first - second);
  return pitches[voiceIndex % pitches.length] + 12 * Math.floor(voiceIndex / pitches.length);
}

function resolvePatternSymbol(symbol: string, chord: Chord, nextChord: Chord, instrument: Instrument): number {
  const bassPitch = getLowestPitchFrom(LOWEST_BASS_PITCH, chord.bassPitchClass);
  const fifthInterval = chord.intervals.includes(6) ? 6 : 7;
  if (symbol === 'root') return bassPitch;
  if (symbol === 'octave') return bassPitch + 12;
  if (symbol === 'fifth') return getLowestPitchFrom(bassPitch + 1, chord.rootPitchClass + fifthInterval);
  if (symbol === 'lead') return getLowestPitchFrom(LOWEST_BASS_PITCH, nextChord.bassPitchClass) - 1;
  if (symbol in DRUM_PITCHES) return DRUM_PITCHES[symbol];
  if (/^[1-7]$/.test(symbol)) return getVoicePitch(chord, Number(symbol) - 1, instrument);
  throw new Error(`Invalid pattern symbol "${symbol}"`);
}

function arrangePart(part: Part, chords: Chord[], beatsPerBar: number, transpose: number): WrittenNote[] {
  const { instrument } = part;
  const isMelody = 'melody' in part;
  const { tokens, beatCount } = parseTokens(isMelody ? part.melody : part.pattern, beatsPerBar);
  const sectionBeatCount = chords[chords.length - 1].endBeat;
  if (isMelody && beatCount !== sectionBeatCount) {
    throw new Error(`Melody "${part.melody}" has ${beatCount} beats; expected ${sectionBeatCount}`);
  }
  const pitchOffset = instrument.isDrumKit ? 0 : transpose + (part.transpose ?? 0);
  const notes: WrittenNote[] = [];
  for (let repeatBeat = 0; repeatBeat < sectionBeatCount; repeatBeat += beatCount) {
    for (const token of tokens) {
      const startBeat = repeatBeat + token.startBeat;
      const chordIndex = chords.findIndex((chord) => startBeat < chord.endBeat);
      if (chordIndex < 0) break;
      const chord = chords[chordIndex];
      const nextChord = chords[(chordIndex + 1) % chords.length];
      const endBeat = !isMelody && instrument.isSustained ? chord.endBeat : startBeat + token.beatCount;
      token.symbols.forEach((symbol, strumIndex) => {
        const pitch = isMelody ? parsePitch(symbol) : resolvePatternSymbol(symbol, chord, nextChord, instrument);
        notes.push({ instrument, pitch: pitch + pitchOffset, startBeat, endBeat, strumIndex, isMelody });
      });
    }
  }
  return notes;
}

export function arrangeSection(section: Section, beatsPerBar: number): { notes: WrittenNote[]; beatCount: number } {
  const chords = parseChords(section.chords, beatsPerBar);
  return {
    notes: section.parts.flatMap((part) => arrangePart(part, chords, beatsPerBar, section.transpose ?? 0)),
    beatCount: chords[chords.length - 1].endBeat,
  };
}
