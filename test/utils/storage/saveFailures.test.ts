import { openSqlJsDatabase } from '../../../dev/sqlJsDatabase';
import { advanceDays } from '../../../dev/testColonies';
import type { Farm } from '../../../src/types/farm';
import type { SqlDatabase } from '../../../src/types/sqlDatabase';
import { applyCommand } from '../../../src/utils/simulation/colony/applyCommand';
import { SaveStoreError } from '../../../src/utils/storage/saveStoreError';
import { createSqliteSaveStore } from '../../../src/utils/storage/sqliteSaveStore';
import { ALL_DAYS, createIslandColony, createAgedColony, dumpDatabase, openTestStore } from './storeFixtures';

/** Wraps database so that the statement with the index passed to failAt rejects without running. */
function createFailingDatabase(database: SqlDatabase) {
  let remainingCount = Infinity;
  function countStatement(): void {
    if (remainingCount-- === 0) throw new Error('disk I/O error');
  }
  const failingDatabase: SqlDatabase = {
    ...database,
    execAsync: async (source) => (countStatement(), database.execAsync(source)),
    runAsync: async (source, parameters) => (countStatement(), database.runAsync(source, parameters)),
    getAllAsync: async (source, parameters) => (countStatement(), database.getAllAsync(source, parameters)),
  };
  return { failingDatabase, failAt: (statementIndex: number) => (remainingCount = statementIndex) };
}

async function limitDatabaseToCurrentSize(database: SqlDatabase): Promise<void> {
  await database.execAsync('PRAGMA max_page_count = 1');
}

describe('a failure at any statement of a save', () => {
  it('leaves the previous save and the pending records intact', async () => {
    const database = await openSqlJsDatabase();
    const { failingDatabase, failAt } = createFailingDatabase(database);
    const store = createSqliteSaveStore(async () => failingDatabase);
    await store.saveColony(createAgedColony(45));
    const previousDump = JSON.stringify(await dumpDatabase(database));
    const colony = createIslandColony();
    const previousRecords = JSON.stringify(colony.records);

    let statementIndex = 0;
    for (; ; statementIndex++) {
      failAt(statementIndex);
      const error = await store.saveColony(colony).catch((saveError) => saveError);
      if (!error) break;
      expect(error.code).toBe('queryFailed');
      expect(JSON.stringify(await dumpDatabase(database))).toBe(previousDump);
      expect(JSON.stringify(colony.records)).toBe(previousRecords);
    }

    expect(statementIndex).toBeGreaterThan(20);
  });
});

describe('a full disk', () => {
  async function failSaveOnFullDisk() {
    const { store, database } = await openTestStore();
    const colony = createAgedColony(1);
    await store.saveColony(colony);
    await limitDatabaseToCurrentSize(database);
    advanceDays(colony, 30);
    applyCommand(colony, { type: 'mistFarm' });
    const error = await store.saveColony(colony).catch((saveError) => saveError);
    return { store, database, colony, error };
  }

  it('is reported as diskFull', async () => {
    expect((await failSaveOnFullDisk()).error).toMatchObject({ code: 'diskFull' });
  });

  it('keeps the previous save', async () => {
    const { store, colony } = await failSaveOnFullDisk();

    expect((await store.loadColony(colony.id)).tick).toBe(107);
  });

  it('loses no record once space is freed', async () => {
    const { store, database, colony } = await failSaveOnFullDisk();

    await database.execAsync('PRAGMA max_page_count = 100000');
    await store.saveColony(colony);

    expect(await store.countSamples(colony.id, { ...ALL_DAYS, scope: 'farm' })).toBe(32);
  });

  it('leaves no partial duplicate', async () => {
    const { store, database } = await openTestStore();
    await store.saveColony(createAgedColony(30));
    await limitDatabaseToCurrentSize(database);

    const copying = store.duplicateColony('colony-1', { id: 'colony-2', name: 'Copy', createdAt: '2026-01-01' });

    await expect(copying).rejects.toMatchObject({ code: 'diskFull' });
    expect(await store.listColonies()).toHaveLength(1);
  });
});

describe('NaN in the running colony', () => {
  it.each<[string, (farm: Farm) => void]>([
    ['the habitat', (farm) => (farm.habitat.moisturePct = NaN)],
    ['an ant', (farm) => (farm.queen!.sizeMm = NaN)],
    ['the nest', (farm) => (farm.nest.dugAreaMm2 = NaN)],
  ])('does not replace the previous save when it is in %s', async (_description, damageFarm) => {
    const { store } = await openTestStore();
    const colony = createAgedColony(1);
    await store.saveColony(colony);
    advanceDays(colony, 1);
    damageFarm(colony.farm);

    await expect(store.saveColony(colony)).rejects.toBeInstanceOf(SaveStoreError);
    expect((await store.loadColony(colony.id)).tick).toBe(107);
  });
});

describe('opening the database', () => {
  async function createFileBytes(source: string): Promise<Uint8Array> {
    const database = await openSqlJsDatabase();
    await database.execAsync(source);
    return database.exportBytes();
  }

  it('refuses a newer version without changing the file', async () => {
    const fileBytes = await createFileBytes('CREATE TABLE future (id); PRAGMA user_version = 999');
    const { store, database } = await openTestStore(fileBytes);
    jest.spyOn(database, 'closeAsync').mockResolvedValue();

    await expect(store.saveColony(createAgedColony())).rejects.toMatchObject({ code: 'newerDatabase' });
    expect(database.exportBytes()).toEqual(fileBytes);
  });

  it('refuses a file that is not a database before any write', async () => {
    const { store, database } = await openTestStore(new Uint8Array(4096).fill(7));
    const executeStatements = jest.spyOn(database, 'execAsync');

    await expect(store.listColonies()).rejects.toMatchObject({ code: 'unopenableDatabase' });
    expect(executeStatements).not.toHaveBeenCalled();
  });

  it('is tried again by the next call', async () => {
    const openDatabase = jest
      .fn(() => openSqlJsDatabase())
      .mockRejectedValueOnce(new Error('unable to open database file'));
    const store = createSqliteSaveStore(openDatabase);

    await expect(store.listColonies()).rejects.toMatchObject({ code: 'unopenableDatabase' });
    expect(await store.listColonies()).toEqual([]);
  });

  it('rolls back a migration that fails', async () => {
    const { store, database } = await openTestStore(await createFileBytes('CREATE TABLE thumbnail (id)'));
    jest.spyOn(database, 'closeAsync').mockResolvedValue();

    await expect(store.listColonies()).rejects.toMatchObject({ code: 'unopenableDatabase' });
    expect(Object.keys(await dumpDatabase(database))).toEqual(['thumbnail']);
  });
});
