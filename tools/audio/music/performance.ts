import { clamp, smoothstep } from '../../../src/utils/math';
import { createArtRandom } from '../../../src/utils/rendering/common/random';
import { arrangeSection, type WrittenNote } from './arrangement';
import type { Instrument, Score, Section } from './score';

export interface PerformedNote {
  instrument: Instrument;
  pitch: number;
  velocity: number;
  startSeconds: number;
  endSeconds: number;
}

const LEAD_IN_SECONDS = 0.4;
const BARS_PER_PHRASE = 4;
const STEPS_PER_BEAT = 48;
const TIMING_JITTER_SECONDS = 0.012;
const VELOCITY_JITTER = 0.07;
/** Players sound the tune slightly before its accompaniment. */
const MELODY_LEAD_SECONDS = 0.012;
const LEGATO_OVERLAP_SECONDS = 0.03;

/** Returns 0 at both ends of a four-bar phrase and 1 in its middle. */
function getPhraseArch(beat: number, beatsPerBar: number): number {
  const phraseBeatCount = beatsPerBar * BARS_PER_PHRASE;
  return Math.sin((Math.PI * (beat % phraseBeatCount)) / phraseBeatCount);
}

function applySwing(beat: number, offbeatPosition: number): number {
  const fraction = beat % 1;
  return beat - fraction + fraction + (offbeatPosition - 0.5) * 2 * Math.min(fraction, 1 - fraction);
}

/** Returns the elapsed seconds at each step of the section, with rubato and the closing ritardando. */
function computeStepTimes(score: Score, section: Section, beatCount: number): number[] {
  const stepSeconds = 60 / score.beatsPerMinute / STEPS_PER_BEAT;
  const times = [0];
  for (let step = 0; step < beatCount * STEPS_PER_BEAT; step++) {
    const beat = step / STEPS_PER_BEAT;
    const rubato = score.rubato * (0.64 - getPhraseArch(beat, score.beatsPerBar));
    const ritardando = (section.ritardando ?? 0) * smoothstep(beatCount - 2 * score.beatsPerBar, beatCount, beat);
    times.push(times[step] + stepSeconds * (1 + rubato + ritardando));
  }
  return times;
}

/** Louder on strong beats, in the middle of a phrase and, in the tune, on high notes. */
function getEmphasis(note: WrittenNote, beatsPerBar: number): number {
  const isDownbeat = note.startBeat % beatsPerBar === 0;
  const isOnBeat = note.startBeat % 1 === 0;
  const accent = isDownbeat ? 1.05 : isOnBeat ? 0.98 : 0.9;
  const contour = note.isMelody ? 1 + clamp(note.pitch - 74, -10, 10) * 0.007 : 1;
  return accent * contour * (0.92 + 0.13 * getPhraseArch(note.startBeat, beatsPerBar));
}

/** Converts a score to timed notes. The same score always gives the same performance. */
export function performScore(score: Score): PerformedNote[] {
  const random = createArtRandom(score.beatsPerMinute);
  const sampleJitter = (): number => random() + random() - 1;
  const performedNotes: PerformedNote[] = [];
  let sectionStartSeconds = LEAD_IN_SECONDS;
  for (const section of score.sections) {
    const { notes, beatCount } = arrangeSection(section, score.beatsPerBar);
    const stepTimes = computeStepTimes(score, section, beatCount);
    const getSeconds = (beat: number): number =>
      sectionStartSeconds + stepTimes[Math.round(applySwing(beat, score.offbeatPosition ?? 0.5) * STEPS_PER_BEAT)];
    for (const note of notes) {
      const { instrument, pitch } = note;
      const delaySeconds =
        note.strumIndex * (instrument.strumSeconds ?? 0) +
        sampleJitter() * TIMING_JITTER_SECONDS -
        (note.isMelody ? MELODY_LEAD_SECONDS : 0);
      const gain = section.intensity * getEmphasis(note, score.beatsPerBar) * (1 + sampleJitter() * VELOCITY_JITTER);
      performedNotes.push({
        instrument,
        pitch,
        velocity: Math.round(clamp(instrument.velocity * gain, 1, 127)),
        startSeconds: getSeconds(note.startBeat) + delaySeconds,
        endSeconds: getSeconds(note.endBeat) + LEGATO_OVERLAP_SECONDS,
      });
    }
    sectionStartSeconds = getSeconds(beatCount);
  }
  return removeOverlaps(performedNotes);
}

/** A MIDI note-off ends every note of its pitch on the channel, so a note must end before that pitch restarts. */
function removeOverlaps(notes: PerformedNote[]): PerformedNote[] {
  notes.sort((first, second) => first.startSeconds - second.startSeconds);
  const shortenedNotes = notes.map((note, index) => {
    const repeat = notes
      .slice(index + 1)
      .find((other) => other.instrument === note.instrument && other.pitch === note.pitch);
    return { ...note, endSeconds: Math.min(note.endSeconds, (repeat?.startSeconds ?? Infinity) - 0.002) };
  });
  return shortenedNotes.filter((note) => note.endSeconds > note.startSeconds);
}
