import type { ExperimentResult } from '../../types/experiment';
import type { SqlDatabase } from '../../types/sqlDatabase';
import { computeTextChecksum } from './checksum';
import { createMissingColonyError } from './colonyTables';

export async function writeExperimentResult(
  database: SqlDatabase,
  colonyId: string,
  result: ExperimentResult,
): Promise<void> {
  const data = JSON.stringify(result);
  const { changes } = await database.runAsync(
    `INSERT OR REPLACE INTO experiment_result (colony_id, id, created_at, checksum, data)
     SELECT id, ?, ?, ?, ? FROM colony WHERE id = ?`,
    [result.id, result.createdAt, computeTextChecksum(data), data, colonyId],
  );
  if (changes === 0) throw createMissingColonyError(colonyId);
}

export async function listExperimentResults(database: SqlDatabase, colonyId: string): Promise<ExperimentResult[]> {
  const rows = await database.getAllAsync<{ data: string; checksum: number }>(
    'SELECT data, checksum FROM experiment_result WHERE colony_id = ? ORDER BY created_at DESC, rowid DESC',
    [colonyId],
  );
  return rows
    .filter(({ data, checksum }) => computeTextChecksum(data) === checksum)
    .map(({ data }) => JSON.parse(data));
}

export async function deleteExperimentResult(database: SqlDatabase, colonyId: string, resultId: string): Promise<void> {
  await database.runAsync('DELETE FROM experiment_result WHERE colony_id = ? AND id = ?', [colonyId, resultId]);
}
