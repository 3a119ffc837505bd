import { openSqlJsDatabase } from '../../dev/sqlJsDatabase';
import type { SaveStore } from '../../src/types/saveStore';
import { createSqliteSaveStore } from '../../src/utils/storage/sqliteSaveStore';

/** Returns the real store on an empty in-memory database. */
export function createFakeSaveStore(): SaveStore {
  return createSqliteSaveStore(() => openSqlJsDatabase());
}
