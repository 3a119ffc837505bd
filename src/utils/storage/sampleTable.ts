import type { RecordScope, StatSample } from '../../types/records';
import type { SampleExtremesQuery, SampleQuery } from '../../types/recordStore';
import type { SqlDatabase, SqlValue } from '../../types/sqlDatabase';
import { splitDayRange } from './dayRange';
import { SAMPLE_COLUMN_NAMES, SAMPLE_FIELDS } from './sampleColumns';
import { countRows, type RowBatch } from './sqlRows';

const SCOPES: RecordScope[] = ['farm', 'outdoor', 'all'];
const SELECTED_COLUMNS = ['day', 'scope', ...SAMPLE_FIELDS.map((field) => `${SAMPLE_COLUMN_NAMES[field]} AS ${field}`)];
const SELECT_SAMPLES = `SELECT ${SELECTED_COLUMNS.join(', ')} FROM stat_sample`;
const QUERY_CONDITION = 'colony_id = ? AND scope IN (SELECT value FROM json_each(?)) AND day BETWEEN ? AND ?';

function getQueryParameters(colonyId: string, query: SampleQuery): SqlValue[] {
  return [colonyId, JSON.stringify(query.scope ? [query.scope] : SCOPES), query.firstDay, query.lastDay];
}

function isIntactSample(sample: StatSample): boolean {
  return SAMPLE_FIELDS.every((field) => sample[field] === null || Number.isFinite(sample[field]));
}

export function createSampleBatch(samples: StatSample[]): RowBatch {
  const fields = ['scope', 'day', ...SAMPLE_FIELDS] as const;
  const rows = samples.map((sample) => fields.map((field) => sample[field]));
  return {
    tableName: 'stat_sample',
    columnNames: ['scope', 'day', ...Object.values(SAMPLE_COLUMN_NAMES)],
    rowsJson: JSON.stringify(rows),
  };
}

export async function listSamples(database: SqlDatabase, colonyId: string, query: SampleQuery): Promise<StatSample[]> {
  const samples = await database.getAllAsync<StatSample>(
    `${SELECT_SAMPLES} WHERE ${QUERY_CONDITION}
     ORDER BY day, CASE scope WHEN 'farm' THEN 0 WHEN 'outdoor' THEN 1 ELSE 2 END`,
    getQueryParameters(colonyId, query),
  );
  return samples.filter(isIntactSample);
}

export function countSamples(database: SqlDatabase, colonyId: string, query: SampleQuery): Promise<number> {
  return countRows(database, `stat_sample WHERE ${QUERY_CONDITION}`, getQueryParameters(colonyId, query));
}

/** Downsamples in SQLite, so the number of rows that reach JavaScript does not depend on the length of the range. */
export async function listSampleExtremes(
  database: SqlDatabase,
  colonyId: string,
  query: SampleExtremesQuery,
): Promise<StatSample[]> {
  const buckets = splitDayRange(query, Math.ceil((query.lastDay - query.firstDay + 1) / query.bucketCount));
  const orderings = [
    ...query.maximumFields.map((field) => `${SAMPLE_COLUMN_NAMES[field]} DESC`),
    ...query.minimumFields.map((field) => `${SAMPLE_COLUMN_NAMES[field]} ASC`),
  ];
  const extremeDaySelects = orderings.map(
    (ordering) => `
      SELECT (
        SELECT day FROM stat_sample
        WHERE colony_id = ?1 AND scope = ?2 AND day BETWEEN bucket.value ->> 'firstDay' AND bucket.value ->> 'lastDay'
        ORDER BY ${ordering}, day LIMIT 1
      ) FROM json_each(?5) AS bucket`,
  );
  const samples = await database.getAllAsync<StatSample>(
    `${SELECT_SAMPLES} WHERE colony_id = ?1 AND scope = ?2
     AND day IN (${['SELECT ?3', 'SELECT ?4', ...extremeDaySelects].join(' UNION ')}) ORDER BY day`,
    [colonyId, query.scope, query.firstDay, query.lastDay, JSON.stringify(buckets)],
  );
  return samples.filter(isIntactSample);
}
