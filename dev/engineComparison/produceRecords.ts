import type { Colony } from '../../src/types/colony';
import type { SpeciesId } from '../../src/types/species';
import { formatDailyRecordsCsv } from '../../src/utils/export/dailyRecordsCsv';
import { advanceColony } from '../../src/utils/simulation/colony/advanceColony';
import { applyCommand } from '../../src/utils/simulation/colony/applyCommand';
import { isPortDecisionDue } from '../../src/utils/simulation/colony/colonyStatus';
import { TICKS_PER_DAY } from '../../src/utils/simulation/time/calendar';
import { parseColony, serializeColony } from '../../src/utils/storage/serializedColony';
import { parseTerrain, serializeTerrain } from '../../src/utils/storage/terrainTable';
import { createTestColony } from '../testColonies';

const RELOAD_INTERVAL_DAYS = 97;
const INTERVENTION_INTERVAL_DAYS = 45;

function reloadThroughSaveFormat(colony: Colony): Colony {
  const { pendingSamples, pendingNotes, pendingWeatherEvents } = colony.records;
  const reloaded = parseColony(
    serializeColony(colony),
    colony.terrain && parseTerrain(serializeTerrain(colony.terrain)),
  );
  Object.assign(reloaded.records, { pendingSamples, pendingNotes, pendingWeatherEvents });
  return reloaded;
}

function applyInterventions(colony: Colony): void {
  applyCommand(colony, { type: 'addFood', foodType: 'cricket' });
  applyCommand(colony, { type: 'mistFarm' });
  const nest = colony.island?.nests.at(-1);
  if (!nest) return;
  applyCommand(colony, { type: 'triggerLightning', x: nest.x, y: nest.y });
  applyCommand(colony, { type: 'triggerDownpour', x: nest.x + 20, y: nest.y });
}

/** Runs a colony with commands, reloads and an open port, and returns its CSV, notes, weather events and final save. */
export function produceRecords(speciesId: SpeciesId, seed: string, dayCount: number): string {
  let colony = createTestColony({ name: '蚁群 🐜', speciesId, seed });
  for (let day = 1; day <= dayCount; day++) {
    advanceColony(colony, TICKS_PER_DAY);
    if (isPortDecisionDue(colony)) applyCommand(colony, { type: 'setPortState', portState: 'open' });
    if (day % INTERVENTION_INTERVAL_DAYS === 0) applyInterventions(colony);
    if (day % RELOAD_INTERVAL_DAYS === 0) colony = reloadThroughSaveFormat(colony);
  }
  const { pendingSamples, pendingNotes, pendingWeatherEvents } = colony.records;
  const jsonRecords = [...pendingNotes, ...pendingWeatherEvents, serializeColony(colony)];
  return formatDailyRecordsCsv(colony, pendingSamples) + jsonRecords.map((record) => JSON.stringify(record)).join('\n');
}
