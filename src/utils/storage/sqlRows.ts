import type { SqlDatabase, SqlValue } from '../../types/sqlDatabase';

export interface RowBatch {
  tableName: string;
  /** The columns after colony_id. */
  columnNames: string[];
  /** A JSON array with one array of column values per row. */
  rowsJson: string;
}

/**
 * Inserts the batch with one statement and one bound string, instead of a native round trip per row. Rows whose
 * primary key exists are skipped, so that overlapping saves can write the same records.
 */
export async function insertRows(database: SqlDatabase, colonyId: string, batch: RowBatch): Promise<void> {
  const values = batch.columnNames.map((_name, index) => `value ->> ${index}`);
  // Without a WHERE clause, SQLite parses ON as a join constraint.
  await database.runAsync(
    `INSERT INTO ${batch.tableName} (colony_id, ${batch.columnNames.join(', ')})
     SELECT ?, ${values.join(', ')} FROM json_each(?) WHERE true ON CONFLICT DO NOTHING`,
    [colonyId, batch.rowsJson],
  );
}

/** source is the SQL that follows FROM. */
export async function countRows(database: SqlDatabase, source: string, parameters: SqlValue[]): Promise<number> {
  const [row] = await database.getAllAsync<{ count: number }>(`SELECT count(*) AS count FROM ${source}`, parameters);
  return row.count;
}
