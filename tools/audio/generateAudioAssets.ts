import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { TrackId } from '../../src/types/audio';
import { createArtRandom } from '../../src/utils/rendering/common/random';
import { hashString } from '../../src/utils/simulation/random/hash';
import { LOOP_SYNTHESIZERS } from './ambience/loops';
import { ONE_SHOT_SYNTHESIZERS } from './ambience/oneShots';
import { mixSignals, type Random, SAMPLE_RATE, type Signal } from './ambience/signal';
import { runProgram, writeNormalizedFile } from './ffmpeg';
import { AUDIO_DIRECTORY, reportAudioMeasurements } from './measurements';
import { renderTrack } from './music/renderTrack';
import type { Score } from './music/score';
import { AFTER_THE_RAIN } from './scores/afterTheRain';
import { CLOVER_PATH } from './scores/cloverPath';
import { FIRST_LIGHT } from './scores/firstLight';
import { NUPTIAL_WALTZ } from './scores/nuptialWaltz';
import { NURSERY } from './scores/nursery';
import { SMALL_ERRANDS } from './scores/smallErrands';
import { TIDE_POOLS } from './scores/tidePools';
import { WINTER_CLUSTER } from './scores/winterCluster';

const SCORES: Record<TrackId, Score> = {
  firstLight: FIRST_LIGHT,
  cloverPath: CLOVER_PATH,
  nuptialWaltz: NUPTIAL_WALTZ,
  smallErrands: SMALL_ERRANDS,
  afterTheRain: AFTER_THE_RAIN,
  tidePools: TIDE_POOLS,
  nursery: NURSERY,
  winterCluster: WINTER_CLUSTER,
};

const TRACK_LUFS = -21;
const LOOP_LUFS = -27;
const ONE_SHOT_LUFS = -22;
/** Above the absolute gate of the loudness meter, whatever level a synthesizer returns. */
const WORKING_RMS_LEVEL = 0.03;

function getOutputPath(group: string, fileName: string): string {
  mkdirSync(path.join(AUDIO_DIRECTORY, group), { recursive: true });
  return path.join(AUDIO_DIRECTORY, group, fileName);
}

/** Returns the path of a floating-point WAV file in workDirectory. */
function synthesizeSound(soundId: string, synthesize: (random: Random) => Signal, workDirectory: string): string {
  const signal = mixSignals([synthesize(createArtRandom(hashString(soundId, 0))), WORKING_RMS_LEVEL]);
  const filePath = path.join(workDirectory, 'sound.wav');
  const inputArgs = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '1', '-i', '-'];
  runProgram('ffmpeg', ['-y', ...inputArgs, '-c:a', 'pcm_f32le', filePath], new Uint8Array(signal.buffer));
  return filePath;
}

export async function generateAudioAssets(): Promise<void> {
  const workDirectory = mkdtempSync(path.join(tmpdir(), 'queenright-audio-'));
  try {
    for (const [trackId, score] of Object.entries(SCORES)) {
      const sourcePath = renderTrack(score, workDirectory);
      writeNormalizedFile(sourcePath, getOutputPath('tracks', `${trackId}.m4a`), TRACK_LUFS, [
        '-c:a',
        'aac',
        '-b:a',
        '96k',
      ]);
    }
    // Loops are uncompressed, because an AAC encoder pads the end of a file with silence.
    for (const [loopId, synthesize] of Object.entries(LOOP_SYNTHESIZERS)) {
      const sourcePath = synthesizeSound(loopId, synthesize, workDirectory);
      writeNormalizedFile(sourcePath, getOutputPath('loops', `${loopId}.wav`), LOOP_LUFS, ['-c:a', 'pcm_s16le']);
    }
    for (const [oneShotId, synthesize] of Object.entries(ONE_SHOT_SYNTHESIZERS)) {
      const sourcePath = synthesizeSound(oneShotId, synthesize, workDirectory);
      writeNormalizedFile(sourcePath, getOutputPath('oneShots', `${oneShotId}.m4a`), ONE_SHOT_LUFS, [
        '-c:a',
        'aac',
        '-b:a',
        '56k',
      ]);
    }
  } finally {
    rmSync(workDirectory, { recursive: true });
  }
  reportAudioMeasurements();
}
