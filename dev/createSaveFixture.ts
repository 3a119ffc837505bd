import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import packageJson from '../package.json';
import type { Colony } from '../src/types/colony';
import { advanceColony } from '../src/utils/simulation/colony/advanceColony';
import { applyCommand } from '../src/utils/simulation/colony/applyCommand';
import { createColony } from '../src/utils/simulation/colony/createColony';
import { TICKS_PER_DAY } from '../src/utils/simulation/time/calendar';
import { createSqliteSaveStore } from '../src/utils/storage/sqliteSaveStore';
import { openSqlJsDatabase } from './sqlJsDatabase';

const CREATED_AT = '2026-01-01T00:00:00.000Z';
/** Saving in the middle of a day captures the day's counters and ants in mid-task. */
const PARTIAL_DAY_TICKS = 53;

function createFarmColony(): Colony {
  const identity = { id: 'farm', name: 'Clover Hill', createdAt: CREATED_AT };
  const colony = createColony({ ...identity, speciesId: 'harvester', soilId: 'sand', seed: '9007199254740993' });
  advanceColony(colony, 70 * TICKS_PER_DAY);
  applyCommand(colony, { type: 'addFood', foodType: 'cricket' });
  advanceColony(colony, PARTIAL_DAY_TICKS);
  return colony;
}

/** Fire ants fill the farm first, which keeps the history short. By day 450 they have outdoor nests and trails. */
function createIslandColony(): Colony {
  const identity = { id: 'island', name: '蚁群 🐜', createdAt: CREATED_AT };
  const colony = createColony({ ...identity, speciesId: 'fire', soilId: 'loam', seed: '-7' });
  advanceColony(colony, 380 * TICKS_PER_DAY);
  applyCommand(colony, { type: 'setPortState', portState: 'open' });
  advanceColony(colony, 70 * TICKS_PER_DAY);
  applyCommand(colony, { type: 'triggerDownpour', x: 20, y: 20 });
  advanceColony(colony, PARTIAL_DAY_TICKS);
  return colony;
}

/** Writes a database of the current version to test/fixtures. A released version's file is never written again. */
async function writeSaveFixture(): Promise<void> {
  const database = await openSqlJsDatabase();
  const store = createSqliteSaveStore(async () => database);
  await store.saveColony(createFarmColony());
  await store.saveColony(createIslandColony());
  const outputPath = `test/fixtures/save-${packageJson.version}.db.gz`;
  writeFileSync(outputPath, gzipSync(database.exportBytes()));
  console.log(`Wrote ${outputPath}`);
}

writeSaveFixture();
