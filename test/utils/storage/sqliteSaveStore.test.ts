import { advanceDays } from '../../../dev/testColonies';
import type { ExperimentResult } from '../../../src/types/experiment';
import { createColonySnapshot } from '../../../src/utils/simulation/colony/colonySnapshot';
import { advanceColony } from '../../../src/utils/simulation/colony/advanceColony';
import { ALL_DAYS, createIslandColony, createAgedColony, dumpDatabase, openTestStore } from './storeFixtures';

const COPY = { id: 'colony-2', name: 'Copy', createdAt: '2026-02-02T00:00:00.000Z' };

function createResult(id: string, createdAt: string): ExperimentResult {
  const condition = { factor: 'mister', enabled: true } as const;
  const design = { control: condition, treatment: condition, durationDays: 30, replicateCount: 1 };
  return { id, createdAt, startDay: 3, design, pairs: [] };
}

describe('saveColony and loadColony', () => {
  it.each([
    ['a farm', () => createAgedColony(40)],
    ['a colony with an island', createIslandColony],
  ])('resumes %s exactly', async (_description, createColony) => {
    const { store } = await openTestStore();
    const original = createColony();
    advanceColony(original, 53);
    await store.saveColony(original);
    const loaded = await store.loadColony(original.id);

    advanceDays(original, 5);
    advanceDays(loaded, 5);

    expect(createColonySnapshot(loaded)).toEqual(createColonySnapshot(original));
    expect(loaded.records.pendingSamples).toEqual(original.records.pendingSamples);
  });

  it.each(['9007199254740993', '-9223372036854775808'])('keeps every digit of the seed %s', async (seed) => {
    const { store } = await openTestStore();
    await store.saveColony(createAgedColony(0, { seed }));

    expect((await store.loadColony('colony-1')).seed).toBe(seed);
  });

  it.each(["'); DROP TABLE colony; --", '蚁群 🐜', '007'])('keeps the name %s as text', async (name) => {
    const { store } = await openTestStore();
    await store.saveColony(createAgedColony(0, { name }));

    expect((await store.loadColony('colony-1')).name).toBe(name);
  });

  it('keeps the speed and the pause', async () => {
    const { store } = await openTestStore();
    await store.saveColony(Object.assign(createAgedColony(), { speed: 25, isPaused: true }));

    expect(await store.loadColony('colony-1')).toMatchObject({ speed: 25, isPaused: true });
  });

  it('saves the state at the time of the call', async () => {
    const { store } = await openTestStore();
    const colony = createAgedColony(1);

    const saving = store.saveColony(colony);
    advanceDays(colony, 1);
    await saving;

    expect((await store.loadColony(colony.id)).tick).toBe(107);
  });

  it('leaves pending only the samples added during the save', async () => {
    const { store } = await openTestStore();
    const colony = createAgedColony(1);

    const saving = store.saveColony(colony);
    advanceDays(colony, 1);
    await saving;

    expect(colony.records.pendingSamples.map(({ day }) => day)).toEqual([2, 2, 2]);
  });

  it('neither repeats nor drops a sample when saves overlap', async () => {
    const { store } = await openTestStore();
    const colony = createAgedColony(1);

    const firstSave = store.saveColony(colony);
    advanceDays(colony, 1);
    const secondSave = store.saveColony(colony);
    advanceDays(colony, 1);
    await Promise.all([firstSave, secondSave]);
    await store.saveColony(colony);

    const samples = await store.listSamples(colony.id, { ...ALL_DAYS, scope: 'farm' });
    expect(samples.map(({ day }) => day)).toEqual([0, 1, 2, 3]);
  });

  it('writes the terrain only once', async () => {
    const { store, database } = await openTestStore();
    const colony = createIslandColony();
    await store.saveColony(colony);
    const runStatement = jest.spyOn(database, 'runAsync');

    await store.saveColony(colony);

    expect(runStatement).not.toHaveBeenCalledWith(expect.stringContaining('terrain'), expect.anything());
  });

  it.each([
    ['ant', { caste: 'queen', role: 'none', scene: 'farm' }],
    ['room', { type: 'queen' }],
    ['nest', { kind: 'rival', x: expect.any(Number) }],
    ['trail', { from_nest_id: expect.any(Number), strength: expect.any(Number) }],
    ['food_item', { type: 'auto', amount_g: expect.any(Number) }],
  ])('generates the query columns of the %s table', async (tableName, expectedColumns) => {
    const { store, database } = await openTestStore();
    await store.saveColony(createIslandColony());

    expect((await dumpDatabase(database))[tableName]).toContainEqual(expect.objectContaining(expectedColumns));
  });

  it.each(['habitat', 'ecology'])('generates every column of the %s table', async (tableName) => {
    const { store, database } = await openTestStore();
    await store.saveColony(createAgedColony(1));

    expect(Object.values((await dumpDatabase(database))[tableName][0])).not.toContain(null);
  });

  it('rejects an unknown id as missing', async () => {
    const { store } = await openTestStore();

    await expect(store.loadColony('unknown')).rejects.toMatchObject({ code: 'missingColony' });
  });
});

describe('listColonies', () => {
  it('summarizes a saved colony', async () => {
    const { store } = await openTestStore();
    await store.saveColony(createAgedColony());

    expect(await store.listColonies()).toMatchObject([
      {
        status: 'ok',
        name: 'Clover Hill',
        speciesId: 'fire',
        tick: 0,
        population: 1,
        portState: 'closed',
        thumbnail: null,
      },
    ]);
  });

  it('returns the saved thumbnail as a data URI', async () => {
    const { store } = await openTestStore();
    await store.saveColony(createAgedColony());
    await store.saveThumbnail('colony-1', Uint8Array.of(1, 2, 3), 0);

    expect(await store.listColonies()).toMatchObject([
      { thumbnail: 'data:image/jpeg;base64,AQID', isThumbnailStale: false },
    ]);
  });

  it('marks a thumbnail of an earlier tick as stale', async () => {
    const { store } = await openTestStore();
    await store.saveColony(createAgedColony(1));
    await store.saveThumbnail('colony-1', Uint8Array.of(1), 0);

    expect(await store.listColonies()).toMatchObject([{ isThumbnailStale: true }]);
  });
});

describe('renameColony', () => {
  it('is not undone by a later save of the running colony', async () => {
    const { store } = await openTestStore();
    const colony = createAgedColony();
    await store.saveColony(colony);

    await store.renameColony(colony.id, 'Elm Hollow');
    await store.saveColony(colony);

    expect((await store.loadColony(colony.id)).name).toBe('Elm Hollow');
  });
});

describe('duplicateColony', () => {
  it('copies the state under the new identity', async () => {
    const { store } = await openTestStore();
    const colony = createIslandColony();
    await store.saveColony(colony);

    await store.duplicateColony(colony.id, COPY);

    expect(createColonySnapshot(await store.loadColony(COPY.id))).toEqual({ ...createColonySnapshot(colony), ...COPY });
  });

  it('copies the records, which outlive the original', async () => {
    const { store } = await openTestStore();
    const colony = createAgedColony(2);
    const samples = [...colony.records.pendingSamples];
    await store.saveColony(colony);

    await store.duplicateColony(colony.id, COPY);
    await store.deleteColony(colony.id);

    expect(await store.listSamples(COPY.id, ALL_DAYS)).toEqual(samples);
  });
});

describe('deleteColony', () => {
  it('empties every table', async () => {
    const { store, database } = await openTestStore();
    await store.saveColony(createIslandColony());
    await store.saveThumbnail('colony-1', Uint8Array.of(1), 0);
    await store.saveExperimentResult('colony-1', createResult('a', '2026-01-01'));

    await store.deleteColony('colony-1');

    expect(Object.values(await dumpDatabase(database)).flat()).toEqual([]);
  });

  it('wins over the saves that are called before and after it', async () => {
    const { store } = await openTestStore();
    const colony = createAgedColony();

    await Promise.all([
      store.saveColony(colony),
      store.deleteColony(colony.id),
      store.saveColony(colony),
      store.saveThumbnail(colony.id, Uint8Array.of(1), 0),
    ]);

    expect(await store.listColonies()).toEqual([]);
  });
});

describe('experiment results', () => {
  const olderResult = createResult('a', '2026-01-01');
  const newerResult = createResult('b', '2026-01-02');

  async function openStoreWithResults() {
    const { store, database } = await openTestStore();
    await store.saveColony(createAgedColony());
    await store.saveExperimentResult('colony-1', olderResult);
    await store.saveExperimentResult('colony-1', newerResult);
    return { store, database };
  }

  it('are listed newest first', async () => {
    const { store } = await openStoreWithResults();

    expect(await store.listExperimentResults('colony-1')).toEqual([newerResult, olderResult]);
  });

  it('can be deleted one at a time', async () => {
    const { store } = await openStoreWithResults();

    await store.deleteExperimentResult('colony-1', 'b');

    expect(await store.listExperimentResults('colony-1')).toEqual([olderResult]);
  });

  it('omit a damaged one', async () => {
    const { store, database } = await openStoreWithResults();

    await database.execAsync("UPDATE experiment_result SET data = '{' WHERE id = 'b'");

    expect(await store.listExperimentResults('colony-1')).toEqual([olderResult]);
  });
});
