import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { runProgram } from '../ffmpeg';
import { encodeMidiFile } from './midiFile';
import { performScore } from './performance';
import type { Score } from './score';

const SOUNDFONT_PATH = process.env.SOUNDFONT_PATH ?? '/usr/share/sounds/sf2/FluidR3_GM.sf2';
const TAIL_SECONDS = 2.5;

/** Performs score with FluidSynth and returns the path of a floating-point WAV file in workDirectory. */
export function renderTrack(score: Score, workDirectory: string): string {
  const [midiPath, synthesizedPath, filteredPath] = ['track.mid', 'synthesized.wav', 'filtered.wav'].map((name) =>
    path.join(workDirectory, name),
  );
  const notes = performScore(score);
  const endSeconds = Math.max(...notes.map((note) => note.endSeconds));
  writeFileSync(midiPath, encodeMidiFile(notes, endSeconds + TAIL_SECONDS));

  const settings = [
    'synth.chorus.active=0',
    'synth.dynamic-sample-loading=1',
    'synth.reverb.damp=0.45',
    'synth.reverb.level=0.6',
    'synth.reverb.width=1',
    `synth.reverb.room-size=${score.roomSize}`,
  ].flatMap((setting) => ['-o', setting]);
  runProgram('fluidsynth', [
    '-niq',
    '-g',
    '1',
    '-r',
    '44100',
    '-O',
    'float',
    ...settings,
    '-F',
    synthesizedPath,
    SOUNDFONT_PATH,
    midiPath,
  ]);

  const filters = [
    'highpass=f=45',
    `lowpass=f=${score.lowPassHz}`,
    `atrim=end=${endSeconds + TAIL_SECONDS}`,
    `afade=t=out:st=${endSeconds}:d=${TAIL_SECONDS}`,
  ];
  runProgram('ffmpeg', ['-y', '-i', synthesizedPath, '-af', filters.join(','), '-c:a', 'pcm_f32le', filteredPath]);
  return filteredPath;
}
