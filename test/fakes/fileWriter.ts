import type { FileWriter } from '../../src/types/services';

export interface FakeFileWriter extends FileWriter {
  /** The contents of the export directory, by file name. */
  files: Map<string, string | Uint8Array>;
  /** While true, writeFile leaves a partial file and throws. */
  isDiskFull: boolean;
}

export function createFakeFileWriter(): FakeFileWriter {
  const fileWriter: FakeFileWriter = {
    files: new Map(),
    isDiskFull: false,
    writeFile(fileName, content) {
      fileWriter.files.set(fileName, fileWriter.isDiskFull ? content.slice(0, 1) : content);
      if (fileWriter.isDiskFull) throw new Error('ENOSPC: no space left on device');
      return `file:///cache/export/${fileName}`;
    },
    deleteFiles() {
      fileWriter.files.clear();
    },
  };
  return fileWriter;
}
