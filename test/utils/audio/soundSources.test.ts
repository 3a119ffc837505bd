import { readFileSync, statSync } from 'node:fs';

import { SOUND_SOURCES } from '../../../src/utils/audio/soundSources';

const WAV_HEADER_BYTES = 44;
const FILE_PATHS = Object.values(SOUND_SOURCES).map(String);
const LOOP_ENTRIES = Object.entries(SOUND_SOURCES).filter(([, source]) => String(source).endsWith('.wav'));

function readSamples(filePath: number) {
  return new Int16Array(new Uint8Array(readFileSync(filePath).subarray(WAV_HEADER_BYTES)).buffer);
}

describe('the audio files', () => {
  it('stay under 27 MB in all', () => {
    expect(FILE_PATHS.reduce((sum, filePath) => sum + statSync(filePath).size, 0)).toBeLessThan(27_000_000);
  });

  it.each(LOOP_ENTRIES)('hold at least 20 s at 22,050 Hz in the loop %s', (_loopId, source) => {
    expect(readSamples(source).length).toBeGreaterThanOrEqual(441_000);
  });
});
