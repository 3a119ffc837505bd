import Papa from 'papaparse';

import type { Colony } from '../../types/colony';
import { MODEL_VERSION } from '../simulation/modelVersion';

export interface CsvColumn<Row> {
  name: string;
  /** Null is written as an empty cell. */
  getValue(row: Row): string | number | null;
}

export type CsvSource = Pick<Colony, 'speciesId' | 'seed'>;

// Excel on Windows decodes a file without a byte order mark in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
const TEXT_OPTIONS: Papa.UnparseConfig = { quotes: true, escapeFormulae: /^[=+\-@\t\r]/ };

/** Returns the byte order mark, the comment line and the column names. */
export function formatCsvHeader<Row>(source: CsvSource, columns: CsvColumn<Row>[]): string {
  const provenance = `species ${source.speciesId}; seed ${source.seed}; model version ${MODEL_VERSION}`;
  const comment = `# Simplified simulation data from Queenright (${provenance}). Not measurements of real ants.`;
  return BYTE_ORDER_MARK + comment + LINE_BREAK + columns.map((column) => column.name).join(',') + LINE_BREAK;
}

/** Returns one terminated line per row. Text is always quoted, and prefixed with ' if it could start a formula. */
export function formatCsvRows<Row>(columns: CsvColumn<Row>[], rows: readonly Row[]): string {
  // Papa Parse is 7 times slower than join on Hermes, so it receives no numbers and each distinct text only once.
  const cellsByText = new Map<string, string>();

  function formatCell(value: string | number | null): string | number {
    if (typeof value !== 'string') return value ?? '';
    const cell = cellsByText.get(value) ?? Papa.unparse([[value]], TEXT_OPTIONS);
    cellsByText.set(value, cell);
    return cell;
  }

  return rows.map((row) => columns.map((column) => formatCell(column.getValue(row))).join(',') + LINE_BREAK).join('');
}

export function formatCsvFile<Row>(source: CsvSource, columns: CsvColumn<Row>[], rows: readonly Row[]): string {
  return formatCsvHeader(source, columns) + formatCsvRows(columns, rows);
}
