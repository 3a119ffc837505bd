export type ExportTableId = 'dailyRecords' | 'fieldNotes' | 'weather' | 'ants' | 'nests';

export interface CsvDocument {
  /** Lowercase words joined by hyphens, without an extension: "daily-records". */
  name: string;
  /** Each slice produces the next part of the file's text. The interface updates between slices. */
  slices: (() => string | Promise<string>)[];
}

export interface ExportedFile {
  uri: string;
  mimeType: string;
}

export type ExportState =
  | { status: 'idle' }
  | { status: 'writing'; progress: number }
  | { status: 'sharing' }
  | { status: 'shared' | 'sharingUnavailable'; file: ExportedFile }
  | { status: 'readFailed' | 'writeFailed' };
