import type { RangePreset } from '../../types/chart';
import type { Colony } from '../../types/colony';
import type { CsvDocument, ExportTableId } from '../../types/export';
import type { RecordScope } from '../../types/records';
import type { DayRange, SampleQuery } from '../../types/recordStore';
import { getPresetRange } from '../charts/rangePresets';
import { getDay } from '../simulation/time/calendar';
import { splitDayRange } from '../storage/dayRange';
import type { RecordReader } from '../storage/recordReader';
import { ANT_COLUMNS, countAntRows, listAntRows } from './antRows';
import { type CsvColumn, formatCsvHeader, formatCsvRows } from './csv';
import { DAILY_RECORD_COLUMNS } from './dailyRecordsCsv';
import { listNestRows, NEST_COLUMNS } from './nestRows';
import { FIELD_NOTE_COLUMNS, WEATHER_EVENT_COLUMNS } from './recordColumns';

interface ExportContext {
  reader: RecordReader;
  colony: Colony;
  scope: RecordScope;
  range: DayRange;
}

interface ExportTable {
  countRows(context: ExportContext): number | Promise<number>;
  /** Ants and nests are captured by this call; records are read slice by slice. */
  createDocument(context: ExportContext): CsvDocument;
}

type ReadRows<Row> = () => Row[] | Promise<Row[]>;

const SAMPLE_SLICE_DAY_COUNT = 40;
const EVENT_SLICE_DAY_COUNT = 365;
const SLICE_ROW_COUNT = 300;

function createDocument<Row>(
  colony: Colony,
  name: string,
  columns: CsvColumn<Row>[],
  pages: ReadRows<Row>[],
): CsvDocument {
  const rowSlices = pages.map((readRows) => async () => formatCsvRows(columns, await readRows()));
  return { name, slices: [() => formatCsvHeader(colony, columns), ...rowSlices] };
}

function prependColonyColumn<Row>(colony: Colony, columns: CsvColumn<Row>[]): CsvColumn<Row>[] {
  return [{ name: 'colony', getValue: () => colony.name }, ...columns];
}

function paginateRows<Row>(rows: Row[]): ReadRows<Row>[] {
  const pageCount = Math.ceil(rows.length / SLICE_ROW_COUNT);
  return Array.from(
    { length: pageCount },
    (_value, page) => () => rows.slice(page * SLICE_ROW_COUNT, (page + 1) * SLICE_ROW_COUNT),
  );
}

/** The scope All exports the farm and outdoor rows too, beside their total. */
function createSampleQuery(scope: RecordScope, range: DayRange): SampleQuery {
  return scope === 'all' ? range : { ...range, scope };
}

export const EXPORT_TABLES: Record<ExportTableId, ExportTable> = {
  dailyRecords: {
    countRows: ({ reader, scope, range }) => reader.countSamples(createSampleQuery(scope, range)),
    createDocument({ reader, colony, scope, range }) {
      const pages = splitDayRange(range, SAMPLE_SLICE_DAY_COUNT).map(
        (pageRange) => () => reader.listSamples(createSampleQuery(scope, pageRange)),
      );
      return createDocument(colony, 'daily-records', DAILY_RECORD_COLUMNS, pages);
    },
  },
  fieldNotes: {
    countRows: ({ reader, scope, range }) => reader.countFieldNotes({ ...range, scope }),
    createDocument({ reader, colony, scope, range }) {
      const pages = splitDayRange(range, EVENT_SLICE_DAY_COUNT).map(
        (pageRange) => async () => (await reader.listFieldNotes({ ...pageRange, scope })).reverse(),
      );
      return createDocument(colony, 'field-notes', prependColonyColumn(colony, FIELD_NOTE_COLUMNS), pages);
    },
  },
  // Weather never reaches the farm.
  weather: {
    countRows: ({ reader, scope, range }) => (scope === 'farm' ? 0 : reader.countWeatherEvents(range)),
    createDocument({ reader, colony, scope, range }) {
      const ranges = scope === 'farm' ? [] : splitDayRange(range, EVENT_SLICE_DAY_COUNT);
      const pages = ranges.map((pageRange) => () => reader.listWeatherEvents(pageRange));
      return createDocument(colony, 'weather', prependColonyColumn(colony, WEATHER_EVENT_COLUMNS), pages);
    },
  },
  ants: {
    countRows: ({ colony, scope }) => countAntRows(colony, scope),
    createDocument: ({ colony, scope }) =>
      createDocument(
        colony,
        'ants',
        prependColonyColumn(colony, ANT_COLUMNS),
        paginateRows(listAntRows(colony, scope)),
      ),
  },
  nests: {
    countRows: ({ colony, scope }) => listNestRows(colony, scope).length,
    createDocument: ({ colony, scope }) =>
      createDocument(
        colony,
        'nests',
        prependColonyColumn(colony, NEST_COLUMNS),
        paginateRows(listNestRows(colony, scope)),
      ),
  },
};

export const EXPORT_TABLE_IDS = Object.keys(EXPORT_TABLES) as ExportTableId[];

/** Fixes the range at the current day, so that a running colony does not lengthen an export. */
export function createExportContext(
  reader: RecordReader,
  colony: Colony,
  scope: RecordScope,
  preset: RangePreset,
): ExportContext {
  return { reader, colony, scope, range: getPresetRange(preset, getDay(colony.tick)) };
}
