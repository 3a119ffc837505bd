import { unzipSync } from 'fflate';
import Papa from 'papaparse';

type CsvRow = Record<string, string | number | null>;

/** Parses an exported file as docs/data.md advises: by skipping its first line. */
export function parseCsv(text: string): CsvRow[] {
  const body = text.slice(text.indexOf('\r\n') + 2);
  return Papa.parse<CsvRow>(body, { header: true, dynamicTyping: true, skipEmptyLines: true, newline: '\r\n' }).data;
}

/** Returns the text of each file in a ZIP archive, by name, with its byte order mark. */
export function unzipFiles(content: string | Uint8Array): Record<string, string> {
  const entries = Object.entries(unzipSync(content as Uint8Array));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, Buffer.from(bytes).toString()]));
}
