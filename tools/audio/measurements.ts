import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { type Loudness, measureLoudness, runProgram } from './ffmpeg';

export const AUDIO_DIRECTORY = path.resolve(__dirname, '../../assets/audio');

interface Measurement extends Loudness {
  name: string;
  durationS: number;
  byteCount: number;
  /** For a loop: the step from its last sample to its first, divided by the RMS step between neighboring samples. */
  seamStepRatio: number | null;
}

const MAX_TRUE_PEAK_DB = -1;
const MAX_TRACK_LOUDNESS_SPREAD_LU = 2;
const MAX_SEAM_STEP_RATIO = 3;
const MAX_TOTAL_BYTES = 27_000_000;

function measureSeamStepRatio(filePath: string): number {
  const { stdout } = runProgram('ffmpeg', ['-i', filePath, '-f', 'f32le', '-']);
  const samples = new Float32Array(new Uint8Array(stdout).buffer);
  const steps = samples.map((sample, index) => sample - samples[(index || samples.length) - 1]);
  return Math.abs(steps[0]) / Math.sqrt(steps.reduce((sum, step) => sum + step * step, 0) / steps.length);
}

function measureGroup(group: string): Measurement[] {
  return readdirSync(path.join(AUDIO_DIRECTORY, group)).map((name) => {
    const filePath = path.join(AUDIO_DIRECTORY, group, name);
    const { stdout } = runProgram('ffprobe', ['-show_entries', 'format=duration', '-of', 'csv=p=0', filePath]);
    return {
      name,
      durationS: Math.round(Number(stdout.toString()) * 10) / 10,
      byteCount: statSync(filePath).size,
      ...measureLoudness(filePath),
      seamStepRatio: group === 'loops' ? Number(measureSeamStepRatio(filePath).toFixed(2)) : null,
    };
  });
}

/** Prints the measurements of every audio file. Throws if one exceeds a limit. */
export function reportAudioMeasurements(): void {
  const tracks = measureGroup('tracks');
  const measurements = [...tracks, ...measureGroup('loops'), ...measureGroup('oneShots')];
  const totalBytes = measurements.reduce((sum, { byteCount }) => sum + byteCount, 0);
  console.table(measurements);
  console.log(`totalBytes: ${totalBytes}`);

  for (const { name, truePeakDb, seamStepRatio } of measurements) {
    if (truePeakDb > MAX_TRUE_PEAK_DB) throw new Error(`${name}: truePeakDb ${truePeakDb} exceeds ${MAX_TRUE_PEAK_DB}`);
    if ((seamStepRatio ?? 0) > MAX_SEAM_STEP_RATIO)
      throw new Error(`${name}: seamStepRatio ${seamStepRatio} exceeds ${MAX_SEAM_STEP_RATIO}`);
  }
  const trackLufs = tracks.map(({ integratedLufs }) => integratedLufs);
  const spreadLu = Math.max(...trackLufs) - Math.min(...trackLufs);
  if (spreadLu > MAX_TRACK_LOUDNESS_SPREAD_LU)
    throw new Error(`spreadLu ${spreadLu} exceeds ${MAX_TRACK_LOUDNESS_SPREAD_LU}`);
  if (totalBytes > MAX_TOTAL_BYTES) throw new Error(`totalBytes ${totalBytes} exceeds ${MAX_TOTAL_BYTES}`);
}
