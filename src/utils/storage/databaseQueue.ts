import type { SqlDatabase } from '../../types/sqlDatabase';
import { MIGRATIONS } from './migrations';
import { convertToSaveStoreError, SaveStoreError } from './saveStoreError';
import { runInTransaction } from './transaction';

export type EnqueueDatabaseTask = <Result>(task: (database: SqlDatabase) => Promise<Result>) => Promise<Result>;

async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [header] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = header?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new SaveStoreError('newerDatabase', `user_version ${storedVersion} exceeds ${MIGRATIONS.length}`);
  }
  // Switching to WAL rewrites the file header, so it must follow the version check.
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  for (let version = storedVersion + 1; version <= MIGRATIONS.length; version++) {
    await runInTransaction(database, () =>
      database.execAsync(`${MIGRATIONS[version - 1]}; PRAGMA user_version = ${version}`),
    );
  }
}

async function openMigratedDatabase(openDatabase: () => Promise<SqlDatabase>): Promise<SqlDatabase> {
  let database: SqlDatabase | undefined;
  try {
    database = await openDatabase();
    await migrateDatabase(database);
    return database;
  } catch (error) {
    // A failure to close must not replace the error that explains why the database is unusable.
    await database?.closeAsync().catch(() => undefined);
    throw convertToSaveStoreError(error, 'unopenableDatabase');
  }
}

/**
 * Serializes all access to one connection, reads included, so that no query can join another task's transaction.
 * The first task opens and migrates the database; if that fails, the next task tries again.
 */
export function createDatabaseQueue(openDatabase: () => Promise<SqlDatabase>): EnqueueDatabaseTask {
  let database: SqlDatabase | undefined;
  let lastTask: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = lastTask.then(async () => {
      database ??= await openMigratedDatabase(openDatabase);
      try {
        return await task(database);
      } catch (error) {
        throw convertToSaveStoreError(error, 'queryFailed');
      }
    });
    lastTask = result.catch(() => undefined);
    return result;
  };
}
