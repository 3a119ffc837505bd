import { openDatabaseAsync } from 'expo-sqlite';

import type { Colony } from '../../src/types/colony';
import type { Services } from '../../src/types/services';
import { DATABASE_NAME } from '../../src/utils/device/createDeviceServices';
import { openColony } from '../../src/utils/runner/openColony';
import { parseScenario } from '../scenarios/scenarioFormat';

const CORRUPT_SCENARIO_NAME = 'corrupt-save';

async function fetchScenario(name: string): Promise<Colony> {
  const response = await fetch(`/scenarios/${encodeURIComponent(name)}.json`);
  const isJson = response.headers.get('content-type')?.includes('json');
  if (!isJson) throw new Error(`Scenario "${name}" is not built; run "npm run scenarios -- ${name}"`);
  return parseScenario(await response.text());
}

async function damageSave(colonyId: string): Promise<void> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  await database.runAsync("UPDATE colony SET species = 'unknown' WHERE id = ?", colonyId);
}

/** Saves each named scenario that is not in the store yet. A single scenario is also opened. */
export async function installScenarios(names: string[], services: Services, isPaused: boolean): Promise<void> {
  const { saveStore } = services;
  for (const name of names) {
    const colony = await fetchScenario(name);
    const isSaved = (await saveStore.listColonies()).some(({ id }) => id === colony.id);
    if (!isSaved) await saveStore.saveColony(colony);

    if (name === CORRUPT_SCENARIO_NAME) await damageSave(colony.id);
    else if (names.length === 1) openColony({ ...(await saveStore.loadColony(colony.id)), isPaused }, services);
  }
}
