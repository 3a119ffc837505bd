import type { CsvDocument, ExportState } from '../../../src/types/export';
import { runExport } from '../../../src/utils/export/runExport';
import { createFakeFileWriter } from '../../fakes/fileWriter';
import { unzipFiles } from './exportFixtures';

const ANTS: CsvDocument = { name: 'ants', slices: [() => 'id\r\n', async () => '1\r\n'] };
const NESTS: CsvDocument = { name: 'nests', slices: [() => 'name\r\n', () => '"蚁群 🐜"\r\n'] };

function createExporter() {
  const fileWriter = createFakeFileWriter();
  const shareSheet = { isAvailable: jest.fn(async () => true), shareFile: jest.fn(async () => {}) };
  const controller = new AbortController();
  const states: ExportState[] = [];
  const exportDocuments = (documents: CsvDocument[]) =>
    runExport(
      { fileWriter, shareSheet },
      { colonyName: 'Test', documents, signal: controller.signal, onStateChange: (state) => states.push(state) },
    );
  return { fileWriter, shareSheet, controller, states, exportDocuments };
}

describe('runExport', () => {
  it('shares one table as a CSV file', async () => {
    const { fileWriter, shareSheet, exportDocuments } = createExporter();

    await exportDocuments([ANTS]);

    expect(fileWriter.files.get('queenright-Test-ants.csv')).toBe('id\r\n1\r\n');
    expect(shareSheet.shareFile).toHaveBeenCalledWith('file:///cache/export/queenright-Test-ants.csv', {
      mimeType: 'text/csv',
    });
  });

  it('shares several tables as one ZIP archive', async () => {
    const { fileWriter, exportDocuments } = createExporter();

    await exportDocuments([ANTS, NESTS]);

    expect(unzipFiles(fileWriter.files.get('queenright-Test-records.zip')!)).toEqual({
      'ants.csv': 'id\r\n1\r\n',
      'nests.csv': 'name\r\n"蚁群 🐜"\r\n',
    });
  });

  it('archives a table that spans many deflate blocks', async () => {
    const { fileWriter, exportDocuments } = createExporter();
    const sliceTexts = Array.from({ length: 12 }, (_value, index) => `${index},"蚁"\r\n`.repeat(index * 1500));

    await exportDocuments([{ name: 'ants', slices: sliceTexts.map((text) => () => text) }, NESTS]);

    expect(unzipFiles(fileWriter.files.get('queenright-Test-records.zip')!)['ants.csv']).toBe(sliceTexts.join(''));
  });

  it('reports progress after each slice', async () => {
    const { states, exportDocuments } = createExporter();

    await exportDocuments([ANTS, NESTS]);

    expect(states.flatMap((state) => (state.status === 'writing' ? [state.progress] : []))).toEqual([
      0, 0.25, 0.5, 0.75, 1,
    ]);
  });

  it('deletes the previous export', async () => {
    const { fileWriter, exportDocuments } = createExporter();

    await exportDocuments([ANTS]);
    await exportDocuments([NESTS]);

    expect([...fileWriter.files.keys()]).toEqual(['queenright-Test-nests.csv']);
  });

  it('removes the partial file when the write fails', async () => {
    const { fileWriter, exportDocuments } = createExporter();
    fileWriter.isDiskFull = true;

    expect(await exportDocuments([ANTS])).toEqual({ status: 'writeFailed' });
    expect(fileWriter.files.size).toBe(0);
  });

  it('writes nothing when the records cannot be read', async () => {
    const { fileWriter, exportDocuments } = createExporter();
    const unreadable: CsvDocument = { name: 'ants', slices: [() => Promise.reject(new Error('disk I/O error'))] };

    expect(await exportDocuments([unreadable])).toEqual({ status: 'readFailed' });
    expect(fileWriter.files.size).toBe(0);
  });

  it('keeps the file when sharing is unavailable', async () => {
    const { fileWriter, shareSheet, exportDocuments } = createExporter();
    shareSheet.isAvailable.mockResolvedValue(false);

    expect(await exportDocuments([ANTS])).toMatchObject({ status: 'sharingUnavailable' });
    expect(fileWriter.files.size).toBe(1);
  });

  it('treats a share sheet that fails as unavailable', async () => {
    const { shareSheet, exportDocuments } = createExporter();
    shareSheet.shareFile.mockRejectedValue(new Error('Another share request is being processed'));

    expect(await exportDocuments([ANTS])).toMatchObject({ status: 'sharingUnavailable' });
  });

  it('writes nothing after it is aborted', async () => {
    const { fileWriter, controller, exportDocuments } = createExporter();

    const exporting = exportDocuments([ANTS]);
    controller.abort();

    expect(await exporting).toEqual({ status: 'idle' });
    expect(fileWriter.files.size).toBe(0);
  });
});
