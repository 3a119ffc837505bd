import { strToU8, Zip, ZipDeflate } from 'fflate';

import type { CsvDocument } from '../../types/export';
import { concatenateBytes } from '../storage/concatenateBytes';
import { createExportFileName } from './exportFileName';

export interface EncodedExport {
  fileName: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** Awaited after each slice with the completed fraction. A rejection stops the export. */
type ReportProgress = (progress: number) => Promise<void>;
type FinishSlice = () => Promise<void>;

// Compressing in JavaScript would triple the export's time. Entries are still deflate streams, because Java's
// ZipInputStream rejects streamed entries of the method "stored".
const COMPRESSION_LEVEL = 0;

async function encodeCsv({ slices }: CsvDocument, finishSlice: FinishSlice): Promise<string> {
  let text = '';
  for (const readSlice of slices) {
    text += await readSlice();
    await finishSlice();
  }
  return text;
}

async function encodeZip(documents: CsvDocument[], finishSlice: FinishSlice): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const { name, slices } of documents) {
    const entry = new ZipDeflate(`${name}.csv`, { level: COMPRESSION_LEVEL });
    archive.add(entry);
    for (const [index, readSlice] of slices.entries()) {
      entry.push(strToU8(await readSlice()), index === slices.length - 1);
      await finishSlice();
    }
  }
  archive.end();
  return concatenateBytes(chunks);
}

/** Encodes one document as a CSV file and several as a ZIP archive, because the share sheet takes one file. */
export async function encodeExport(
  colonyName: string,
  documents: CsvDocument[],
  reportProgress: ReportProgress,
): Promise<EncodedExport> {
  const sliceCount = documents.reduce((count, { slices }) => count + slices.length, 0);
  let finishedCount = 0;
  const finishSlice: FinishSlice = () => reportProgress(++finishedCount / sliceCount);

  if (documents.length === 1) {
    const fileName = createExportFileName(colonyName, documents[0].name, 'csv');
    return { fileName, mimeType: 'text/csv', content: await encodeCsv(documents[0], finishSlice) };
  }
  const fileName = createExportFileName(colonyName, 'records', 'zip');
  return { fileName, mimeType: 'application/zip', content: await encodeZip(documents, finishSlice) };
}
