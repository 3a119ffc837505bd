import initializeSqlJs from 'sql.js';

import type { SqlDatabase, SqlValue } from '../src/types/sqlDatabase';

export interface SqlJsDatabase extends SqlDatabase {
  /** Returns the bytes of the database file. */
  exportBytes(): Uint8Array;
}

/** Opens an in-memory SQLite database in Node, empty or from the bytes of a database file. */
export async function openSqlJsDatabase(fileBytes?: Uint8Array): Promise<SqlJsDatabase> {
  const { Database } = await initializeSqlJs();
  // sql.js writes through to the array that it is given.
  const database = new Database(fileBytes && Uint8Array.from(fileBytes));

  return {
    async execAsync(source) {
      database.exec(source);
    },
    async runAsync(source, parameters) {
      database.run(source, parameters);
      return { changes: database.getRowsModified() };
    },
    async getAllAsync<Row>(source: string, parameters: SqlValue[]) {
      const statement = database.prepare(source, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    // sql.js does not expose sqlite3_get_autocommit, but BEGIN fails exactly when a transaction is open.
    async isInTransactionAsync() {
      try {
        database.exec('BEGIN; ROLLBACK');
        return false;
      } catch {
        return true;
      }
    },
    async closeAsync() {
      database.close();
    },
    exportBytes() {
      const bytes = database.export();
      // Exporting reopens the connection, which resets its pragmas.
      database.exec('PRAGMA foreign_keys = ON');
      return bytes;
    },
  };
}
