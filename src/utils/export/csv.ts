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
// Papa Parse's default pattern does not match text that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** Returns the byte order mark, the comment line and the column names. */
export function formatCsvHeader<Row>(source: CsvSource, columns: CsvColumn<Row>[]): string {
  const provenance = `species ${source.speciesId}; seed ${source.seed}; model version ${MODEL_VERSION}`;
  const comment = `# Simplified simulation data from Queenright (${provenance}). Not measurements of real ants.`;
  return BYTE_ORDER_MARK + comment + LINE_BREAK + columns.map((column) => column.name).join(',') + LINE_BREAK;
}

/** Returns one terminated line per row. Text is always quoted, and prefixed with ' if it could start a formula. */
export function formatCsvRows<Row>(columns: CsvColumn<Row>[], rows: readonly Row[]): string {
  if (rows.length === 0) return '';
  const cells = rows.map((row) => columns.map((column) => column.getValue(row)));
  const options = {
    newline: LINE_BREAK,
    quotes: (value: unknown) => typeof value === 'string',
    escapeFormulae: FORMULA_PREFIX,
  };
  return Papa.unparse(cells, options) + LINE_BREAK;
}

export function formatCsvFile<Row>(source: CsvSource, columns: CsvColumn<Row>[], rows: readonly Row[]): string {
  return formatCsvHeader(source, columns) + formatCsvRows(columns, rows);
}
