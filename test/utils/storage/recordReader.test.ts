import { advanceDays } from '../../../dev/testColonies';
import type { FieldNoteQuery } from '../../../src/types/recordStore';
import { createRecordReader } from '../../../src/utils/storage/recordReader';
import {
  ALL_DAYS,
  createIslandColony,
  createNote,
  createAgedColony,
  openTestStore,
  setPendingNotes,
} from './storeFixtures';

describe('samples', () => {
  it('continue from the saved ones into the pending ones', async () => {
    const { store } = await openTestStore();
    const colony = createAgedColony(2);
    await store.saveColony(colony);
    advanceDays(colony, 2);

    const samples = await createRecordReader(store, colony).listSamples({ scope: 'farm', firstDay: 1, lastDay: 3 });

    expect(samples.map(({ day }) => day)).toEqual([1, 2, 3]);
  });

  it('are counted once when a save commits while the query waits', async () => {
    const { store } = await openTestStore();
    const colony = createAgedColony(2);

    const [, count] = await Promise.all([
      store.saveColony(colony),
      createRecordReader(store, colony).countSamples({ ...ALL_DAYS, scope: 'farm' }),
    ]);

    expect(count).toBe(3);
  });
});

describe('saving', () => {
  it('changes no record', async () => {
    const { store } = await openTestStore();
    const colony = createIslandColony();
    const reader = createRecordReader(store, colony);
    const readRecords = () =>
      Promise.all([
        reader.listSamples(ALL_DAYS),
        reader.listFieldNotes({ ...ALL_DAYS, scope: 'all' }),
        reader.listWeatherEvents(ALL_DAYS),
        reader.countWeatherEvents(ALL_DAYS),
      ]);
    const pendingRecords = await readRecords();

    await store.saveColony(colony);

    expect(await readRecords()).toEqual(pendingRecords);
  });
});

describe.each(['pending', 'saved'])('%s field notes', (state) => {
  const cases: [string, Partial<FieldNoteQuery>, number[]][] = [
    ['newest first', {}, [4, 3, 2, 1]],
    ['by scope', { scope: 'outdoor' }, [3]],
    ['by category', { category: 'food' }, [2]],
    ['by author', { isPlayerAction: true }, [4]],
    ['by day', { firstDay: 1, lastDay: 2 }, [3, 2]],
    ['by page', { beforeId: 4, limit: 2 }, [3, 2]],
  ];

  it.each(cases)('are listed %s', async (_description, query, expectedIds) => {
    const { store } = await openTestStore();
    const colony = createAgedColony(3);
    setPendingNotes(colony, [
      createNote(1, 0),
      createNote(2, 1, { category: 'food' }),
      createNote(3, 2, { scope: 'outdoor' }),
      createNote(4, 3, { isPlayerAction: true }),
    ]);
    if (state === 'saved') await store.saveColony(colony);

    const notes = await createRecordReader(store, colony).listFieldNotes({ ...ALL_DAYS, scope: 'all', ...query });

    expect(notes.map(({ id }) => id)).toEqual(expectedIds);
  });
});
