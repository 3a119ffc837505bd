import type { StatSample } from '../../types/records';
import { formatDate } from '../format/formatDate';
import { SAMPLE_COLUMN_NAMES, SAMPLE_FIELDS } from '../storage/sampleColumns';
import { type CsvColumn, type CsvSource, formatCsvFile } from './csv';

export const DAILY_RECORD_COLUMNS: CsvColumn<StatSample>[] = [
  { name: 'day', getValue: (sample) => sample.day },
  { name: 'date', getValue: (sample) => formatDate(sample.day) },
  { name: 'scope', getValue: (sample) => sample.scope },
  ...SAMPLE_FIELDS.map((field) => ({
    name: SAMPLE_COLUMN_NAMES[field],
    getValue: (sample: StatSample) => sample[field],
  })),
];

export function formatDailyRecordsCsv(source: CsvSource, samples: StatSample[]): string {
  return formatCsvFile(source, DAILY_RECORD_COLUMNS, samples);
}
