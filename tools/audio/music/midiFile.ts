import type { PerformedNote } from './performance';

interface MidiEvent {
  timeMs: number;
  bytes: number[];
}

const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const CONTROL_CHANGE = 0xb0;
const PROGRAM_CHANGE = 0xc0;
const VOLUME_CONTROLLER = 7;
const PAN_CONTROLLER = 10;
const REVERB_CONTROLLER = 91;
const REVERB_SEND = 96;
const DRUM_CHANNEL = 9;
const END_OF_TRACK = [0xff, 0x2f, 0];
/** At MIDI's default tempo of 120 beats per minute, this makes one tick last 1 ms. */
const TICKS_PER_BEAT = 500;

function encodeVariableLength(value: number): number[] {
  const bytes = [value & 0x7f];
  for (let rest = value >> 7; rest > 0; rest >>= 7) bytes.unshift((rest & 0x7f) | 0x80);
  return bytes;
}

function encodeChunk(type: string, bytes: number[]): Buffer {
  const header = Buffer.alloc(8);
  header.write(type);
  header.writeUInt32BE(bytes.length, 4);
  return Buffer.concat([header, Buffer.from(bytes)]);
}

/** Returns a format 0 Standard MIDI File of durationSeconds, with one channel per instrument. */
export function encodeMidiFile(notes: PerformedNote[], durationSeconds: number): Buffer {
  const events: MidiEvent[] = [{ timeMs: Math.round(durationSeconds * 1000), bytes: END_OF_TRACK }];
  [...new Set(notes.map((note) => note.instrument))].forEach((instrument, index) => {
    const channel = instrument.isDrumKit ? DRUM_CHANNEL : index;
    const setupMessages = [
      [PROGRAM_CHANGE | channel, instrument.program],
      [CONTROL_CHANGE | channel, VOLUME_CONTROLLER, instrument.volume],
      [CONTROL_CHANGE | channel, PAN_CONTROLLER, Math.round(64 + instrument.pan * 63)],
      [CONTROL_CHANGE | channel, REVERB_CONTROLLER, REVERB_SEND],
    ];
    events.push(...setupMessages.map((bytes) => ({ timeMs: 0, bytes })));
    for (const note of notes.filter((candidate) => candidate.instrument === instrument)) {
      events.push(
        { timeMs: Math.round(note.startSeconds * 1000), bytes: [NOTE_ON | channel, note.pitch, note.velocity] },
        { timeMs: Math.round(note.endSeconds * 1000), bytes: [NOTE_OFF | channel, note.pitch, 0] },
      );
    }
  });
  events.sort((first, second) => first.timeMs - second.timeMs);
  const trackBytes = events.flatMap((event, index) => [
    ...encodeVariableLength(event.timeMs - (events[index - 1]?.timeMs ?? 0)),
    ...event.bytes,
  ]);
  const headerBytes = [0, 0, 0, 1, TICKS_PER_BEAT >> 8, TICKS_PER_BEAT & 0xff];
  return Buffer.concat([encodeChunk('MThd', headerBytes), encodeChunk('MTrk', trackBytes)]);
}
