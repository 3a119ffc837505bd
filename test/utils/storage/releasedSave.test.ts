import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { advanceDays } from '../../../dev/testColonies';
import { getPopulation } from '../../../src/utils/simulation/colony/colonyStatus';
import { ALL_DAYS, openTestStore } from './storeFixtures';

const FILE_BYTES = gunzipSync(readFileSync(join(__dirname, '../../fixtures/save-1.0.0.db.gz')));

describe.each([
  { id: 'farm', name: 'Clover Hill', seed: '9007199254740993', portState: 'closed', day: 70 },
  { id: 'island', name: '蚁群 🐜', seed: '-7', portState: 'open', day: 450 },
])('the $id colony of the 1.0 database', ({ day, ...header }) => {
  it('opens with its identity and its whole population', async () => {
    const { store } = await openTestStore(FILE_BYTES);

    const colony = await store.loadColony(header.id);

    expect(colony).toMatchObject({ ...header, tick: day * 107 + 53 });
    expect(await store.listColonies()).toContainEqual(
      expect.objectContaining({ id: header.id, population: getPopulation(colony) }),
    );
  });

  it('keeps every field note', async () => {
    const { store } = await openTestStore(FILE_BYTES);
    const { records } = await store.loadColony(header.id);

    const notes = await store.listFieldNotes(header.id, { ...ALL_DAYS, scope: 'all' });

    expect(notes).toHaveLength(records.nextNoteId - 1);
  });

  it('continues its daily records without a gap', async () => {
    const { store } = await openTestStore(FILE_BYTES);
    const colony = await store.loadColony(header.id);

    advanceDays(colony, 10);
    await store.saveColony(colony);

    const samples = await store.listSamples(header.id, { ...ALL_DAYS, scope: 'all' });
    expect(samples.map((sample) => sample.day)).toEqual([...Array(day + 11).keys()]);
  });
});

it('keeps the outdoor nests and the ants in the open of the 1.0 database', async () => {
  const { store } = await openTestStore(FILE_BYTES);

  const { island } = await store.loadColony('island');

  expect({ nestCount: island.nests.length, antCount: island.ants.length }).toEqual({ nestCount: 4, antCount: 870 });
});
