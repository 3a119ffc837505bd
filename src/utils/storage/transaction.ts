import type { SqlDatabase } from '../../types/sqlDatabase';

/**
 * Runs task atomically. expo-sqlite's own wrappers are avoided: when a full disk makes SQLite roll back by itself,
 * their ROLLBACK fails and hides the original error.
 */
export async function runInTransaction(database: SqlDatabase, task: () => Promise<void>): Promise<void> {
  await database.execAsync('BEGIN IMMEDIATE');
  try {
    await task();
    await database.execAsync('COMMIT');
  } catch (error) {
    if (await database.isInTransactionAsync()) await database.execAsync('ROLLBACK');
    throw error;
  }
}
