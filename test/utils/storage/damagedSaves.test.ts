import { ALL_DAYS, createIslandColony, createAgedColony, openTestStore } from './storeFixtures';

const IS_DAMAGED_COLONY = "colony_id = 'colony-1'";

const STATE_DAMAGE = [
  "UPDATE colony SET species = 'wasp' WHERE id = 'colony-1'",
  "UPDATE colony SET tick = tick + 1 WHERE id = 'colony-1'",
  "UPDATE colony SET island_seed = '43' WHERE id = 'colony-1'",
  "UPDATE colony SET state = substr(state, 1, 100) WHERE id = 'colony-1'",
  `UPDATE habitat SET data = json_set(data, '$.moisturePct', 12) WHERE ${IS_DAMAGED_COLONY}`,
  `DELETE FROM habitat WHERE ${IS_DAMAGED_COLONY}`,
  `UPDATE ecology SET data = json_set(data, '$.springtails', 'many') WHERE ${IS_DAMAGED_COLONY}`,
  `UPDATE ant SET data = replace(data, 'queen', 'drone') WHERE ${IS_DAMAGED_COLONY}`,
  `DELETE FROM ant WHERE ${IS_DAMAGED_COLONY} AND position = 3`,
  `UPDATE nest SET data = json_set(data, '$.x', null) WHERE ${IS_DAMAGED_COLONY} AND scene = 'island'`,
  `UPDATE room SET data = json_set(data, '$.nodeId', 9999) WHERE ${IS_DAMAGED_COLONY}`,
  `UPDATE trail SET data = json_set(data, '$.strength', -4) WHERE ${IS_DAMAGED_COLONY}`,
  `UPDATE food_item SET data = json_set(data, '$.type', 'cake') WHERE ${IS_DAMAGED_COLONY}`,
  `UPDATE terrain SET layers = zeroblob(length(layers)) WHERE ${IS_DAMAGED_COLONY}`,
  `UPDATE terrain SET layers = x'010203' WHERE ${IS_DAMAGED_COLONY}`,
  `DELETE FROM terrain WHERE ${IS_DAMAGED_COLONY}`,
];

let intactFileBytes: Uint8Array;

beforeAll(async () => {
  const { store, database } = await openTestStore();
  await store.saveColony(createIslandColony());
  await store.saveColony(createAgedColony(1, { id: 'colony-2', name: 'Intact' }));
  intactFileBytes = database.exportBytes();
});

async function openDamagedStore(damage: string) {
  const { store, database } = await openTestStore(intactFileBytes);
  await database.execAsync(damage);
  return store;
}

describe('damaged state', () => {
  it.each(STATE_DAMAGE)('fails only its own colony after: %s', async (damage) => {
    const store = await openDamagedStore(damage);

    await expect(store.loadColony('colony-1')).rejects.toMatchObject({ code: 'corruptColony' });
    await expect(store.loadColony('colony-2')).resolves.toMatchObject({ name: 'Intact' });
  });

  it('is listed at once when the summary is damaged', async () => {
    const store = await openDamagedStore("UPDATE colony SET species = 'wasp' WHERE id = 'colony-1'");

    expect(await store.listColonies()).toContainEqual({ status: 'damaged', id: 'colony-1', name: 'Clover Hill' });
  });

  it('is listed after a failed load when another table is damaged', async () => {
    const store = await openDamagedStore(`DELETE FROM habitat WHERE ${IS_DAMAGED_COLONY}`);

    await store.loadColony('colony-1').catch(() => undefined);

    expect(await store.listColonies()).toContainEqual({ status: 'damaged', id: 'colony-1', name: 'Clover Hill' });
  });

  it('can be deleted', async () => {
    const store = await openDamagedStore("UPDATE colony SET state = '' WHERE id = 'colony-1'");

    await store.deleteColony('colony-1');

    expect(await store.listColonies()).toMatchObject([{ id: 'colony-2' }]);
  });
});

describe('a damaged record', () => {
  it('does not stop the colony from loading', async () => {
    const store = await openDamagedStore(
      "UPDATE stat_sample SET workers = 9e999; UPDATE field_note SET category = '?'; UPDATE weather_event SET kind = '?'",
    );

    await expect(store.loadColony('colony-1')).resolves.toMatchObject({ name: 'Clover Hill' });
  });

  it('is omitted from the samples', async () => {
    const store = await openDamagedStore('UPDATE stat_sample SET workers = 9e999 WHERE day = 1');

    const samples = await store.listSamples('colony-1', { firstDay: 0, lastDay: 2, scope: 'farm' });

    expect(samples.map(({ day }) => day)).toEqual([0, 2]);
  });

  it('is omitted from the field notes', async () => {
    const store = await openDamagedStore("UPDATE field_note SET category = '?' WHERE id != 2");

    expect(await store.listFieldNotes('colony-1', { ...ALL_DAYS, scope: 'all' })).toMatchObject([{ id: 2 }]);
  });

  it('is omitted from the weather events', async () => {
    const store = await openDamagedStore("UPDATE weather_event SET kind = '?'");

    expect(await store.listWeatherEvents('colony-1', ALL_DAYS)).toEqual([]);
  });
});
