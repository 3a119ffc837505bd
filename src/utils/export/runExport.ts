import type { CsvDocument, ExportedFile, ExportState } from '../../types/export';
import type { Rectangle } from '../../types/scene';
import type { FileWriter, Services, ShareSheet } from '../../types/services';
import { type EncodedExport, encodeExport } from './encodeExport';

export interface ExportRequest {
  colonyName: string;
  documents: CsvDocument[];
  /** Positions the share popover on iPad. */
  anchor?: Rectangle;
  /** Aborting stops the export after the current slice, before anything is written. */
  signal: AbortSignal;
  onStateChange(state: ExportState): void;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns null if the write fails. Earlier exports are deleted only now, because a recipient may read them late. */
function writeExportFile(fileWriter: FileWriter, { fileName, mimeType, content }: EncodedExport): ExportedFile | null {
  try {
    fileWriter.deleteFiles();
    return { mimeType, uri: fileWriter.writeFile(fileName, content) };
  } catch {
    deletePartialFile(fileWriter);
    return null;
  }
}

function deletePartialFile(fileWriter: FileWriter): void {
  try {
    fileWriter.deleteFiles();
  } catch {
    // The failed write is already reported, and the next export deletes the file.
  }
}

/** Never rejects: a share sheet that fails to open counts as unavailable, and the file remains. */
export async function shareExportedFile(
  shareSheet: ShareSheet,
  file: ExportedFile,
  anchor?: Rectangle,
): Promise<ExportState> {
  try {
    if (!(await shareSheet.isAvailable())) return { status: 'sharingUnavailable', file };
    await shareSheet.shareFile(file.uri, { mimeType: file.mimeType, anchor });
    return { status: 'shared', file };
  } catch {
    return { status: 'sharingUnavailable', file };
  }
}

/** Encodes, writes and shares the documents. Reports intermediate states, and resolves to the final one. */
export async function runExport(
  { fileWriter, shareSheet }: Pick<Services, 'fileWriter' | 'shareSheet'>,
  { colonyName, documents, anchor, signal, onStateChange }: ExportRequest,
): Promise<ExportState> {
  onStateChange({ status: 'writing', progress: 0 });
  let encoded: EncodedExport;
  try {
    encoded = await encodeExport(colonyName, documents, async (progress) => {
      onStateChange({ status: 'writing', progress });
      await yieldToEventLoop();
      if (signal.aborted) throw new Error('The export was aborted');
    });
  } catch {
    return { status: signal.aborted ? 'idle' : 'readFailed' };
  }

  const file = writeExportFile(fileWriter, encoded);
  if (!file) return { status: 'writeFailed' };
  onStateChange({ status: 'sharing' });
  return shareExportedFile(shareSheet, file, anchor);
}
