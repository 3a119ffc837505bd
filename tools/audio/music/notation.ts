export interface Token {
  symbols: string[];
  startBeat: number;
  beatCount: number;
}

export interface Chord {
  startBeat: number;
  endBeat: number;
  rootPitchClass: number;
  bassPitchClass: number;
  /** Semitones above the root. */
  intervals: number[];
}

const PITCH_CLASSES: Record<string, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const ACCIDENTALS: Record<string, number> = { '': 0, '#': 1, b: -1 };

// Seventh and ninth chords leave the root to the bass.
const CHORD_INTERVALS: Record<string, number[]> = {
  '': [0, 4, 7],
  m: [0, 3, 7],
  sus4: [0, 5, 7],
  add9: [2, 4, 7],
  '6': [4, 7, 9],
  m6: [3, 7, 9],
  '7': [4, 7, 10],
  '9': [2, 4, 10],
  m7: [3, 7, 10],
  maj7: [4, 7, 11],
  m7b5: [3, 6, 10],
};

function parsePitchClass(name: string): number {
  return (PITCH_CLASSES[name[0]] + ACCIDENTALS[name.slice(1)] + 12) % 12;
}

/** Returns the MIDI pitch of a note name; C4 is 60. */
export function parsePitch(name: string): number {
  const match = /^([A-G][#b]?)(\d)$/.exec(name);
  if (!match) throw new Error(`Invalid note name "${name}"`);
  return parsePitchClass(match[1]) + (Number(match[2]) + 1) * 12;
}

function splitBars(text: string): string[][] {
  return text.split('|').map((bar) => bar.trim().split(/\s+/));
}

/** Parses a melody or a pattern. Throws if a bar does not contain exactly beatsPerBar beats. */
export function parseTokens(text: string, beatsPerBar: number): { tokens: Token[]; beatCount: number } {
  const tokens: Token[] = [];
  let beat = 0;
  let beatCount = 1;
  splitBars(text).forEach((words, barIndex) => {
    for (const word of words) {
      const [symbols, length] = word.split(':');
      if (length !== undefined) beatCount = Number(length);
      if (symbols === '~') tokens[tokens.length - 1].beatCount += beatCount;
      else if (symbols !== 'r') tokens.push({ symbols: symbols.split('+'), startBeat: beat, beatCount });
      beat += beatCount;
    }
    if (beat !== (barIndex + 1) * beatsPerBar) {
      throw new Error(`Bar "${words.join(' ')}" does not contain ${beatsPerBar} beats`);
    }
  });
  return { tokens, beatCount: beat };
}

export function parseChords(text: string, beatsPerBar: number): Chord[] {
  return splitBars(text).flatMap((names, barIndex) =>
    names.map((name, index) => {
      const match = /^([A-G][#b]?)([^/]*)(?:\/([A-G][#b]?))?$/.exec(name);
      const intervals = match && CHORD_INTERVALS[match[2]];
      if (!intervals) throw new Error(`Invalid chord name "${name}"`);
      return {
        startBeat: (barIndex + index / names.length) * beatsPerBar,
        endBeat: (barIndex + (index + 1) / names.length) * beatsPerBar,
        rootPitchClass: parsePitchClass(match[1]),
        bassPitchClass: parsePitchClass(match[3] ?? match[1]),
        intervals,
      };
    }),
  );
}
