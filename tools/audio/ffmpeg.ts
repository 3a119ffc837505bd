import { spawnSync } from 'node:child_process';

export interface Loudness {
  integratedLufs: number;
  truePeakDb: number;
}

const MAX_OUTPUT_BYTES = 2 ** 28;

/** Runs program to completion and returns its output. Throws if it is missing or fails. */
export function runProgram(program: string, args: string[], input?: Uint8Array): { stdout: Buffer; stderr: string } {
  const result = spawnSync(program, args, { input, maxBuffer: MAX_OUTPUT_BYTES });
  if (result.error) throw new Error(`Cannot run ${program}; see docs/assets.md`, { cause: result.error });
  if (result.status !== 0) throw new Error(`${program} exited with status ${result.status}: ${result.stderr}`);
  return { stdout: result.stdout, stderr: result.stderr.toString() };
}

/** Measures a file by EBU R 128. */
export function measureLoudness(filePath: string): Loudness {
  const { stderr } = runProgram('ffmpeg', ['-nostats', '-i', filePath, '-af', 'ebur128=peak=true', '-f', 'null', '-']);
  const summary = stderr.slice(stderr.lastIndexOf('Summary:'));
  return {
    integratedLufs: Number(/I:\s+(\S+) LUFS/.exec(summary)?.[1]),
    truePeakDb: Number(/Peak:\s+(\S+) dBFS/.exec(summary)?.[1]),
  };
}

/** Writes inputPath to outputPath with the constant gain that brings it to targetLufs. */
export function writeNormalizedFile(
  inputPath: string,
  outputPath: string,
  targetLufs: number,
  codecArgs: string[],
): void {
  const gainDb = targetLufs - measureLoudness(inputPath).integratedLufs;
  runProgram('ffmpeg', [
    '-y',
    '-i',
    inputPath,
    '-af',
    `volume=${gainDb}dB`,
    ...codecArgs,
    '-bitexact',
    '-map_metadata',
    '-1',
    outputPath,
  ]);
}
