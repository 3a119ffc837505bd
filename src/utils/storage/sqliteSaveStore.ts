import type { Colony } from '../../types/colony';
import type { RecordStore } from '../../types/recordStore';
import type { SaveStore } from '../../types/saveStore';
import type { SqlDatabase } from '../../types/sqlDatabase';
import { captureColonySave, type ColonySave, writeColonySave } from './colonySave';
import { copyColony, createMissingColonyError, listColonies, readColony } from './colonyTables';
import { createDatabaseQueue, type EnqueueDatabaseTask } from './databaseQueue';
import { deleteExperimentResult, listExperimentResults, writeExperimentResult } from './experimentResultTable';
import { countFieldNotes, listFieldNotes } from './fieldNoteTable';
import { countSamples, listSampleExtremes, listSamples } from './sampleTable';
import { convertToSaveStoreError } from './saveStoreError';
import { parseColony } from './serializedColony';
import { parseTerrain, readTerrainRow } from './terrainTable';
import { writeThumbnail } from './thumbnailTable';
import { runInTransaction } from './transaction';
import { countWeatherEvents, listWeatherEvents } from './weatherEventTable';

function createRecordStore(enqueue: EnqueueDatabaseTask): RecordStore {
  return {
    listSamples: (colonyId, query) => enqueue((database) => listSamples(database, colonyId, query)),
    listSampleExtremes: (colonyId, query) => enqueue((database) => listSampleExtremes(database, colonyId, query)),
    countSamples: (colonyId, query) => enqueue((database) => countSamples(database, colonyId, query)),
    listFieldNotes: (colonyId, query) => enqueue((database) => listFieldNotes(database, colonyId, query)),
    countFieldNotes: (colonyId, filter) => enqueue((database) => countFieldNotes(database, colonyId, filter)),
    listWeatherEvents: (colonyId, query) => enqueue((database) => listWeatherEvents(database, colonyId, query)),
    countWeatherEvents: (colonyId, query) => enqueue((database) => countWeatherEvents(database, colonyId, query)),
  };
}

/** openDatabase is called by the first operation, and again by the next one if it fails. */
export function createSqliteSaveStore(openDatabase: () => Promise<SqlDatabase>): SaveStore {
  const enqueue = createDatabaseQueue(openDatabase);
  const deletedIds = new Set<string>();
  // Not stored, so that a later version of the app gets another chance to load these colonies.
  const damagedIds = new Set<string>();

  async function saveColony(colony: Colony): Promise<void> {
    let save: ColonySave;
    try {
      save = captureColonySave(colony);
    } catch (error) {
      throw convertToSaveStoreError(error, 'corruptColony');
    }
    await enqueue(async (database) => {
      if (!deletedIds.has(colony.id)) await writeColonySave(database, save);
    });
  }

  async function loadColony(database: SqlDatabase, colonyId: string): Promise<Colony> {
    const serialized = await readColony(database, colonyId);
    const terrainRow = await readTerrainRow(database, colonyId);
    try {
      return parseColony(serialized, terrainRow && parseTerrain(terrainRow));
    } catch (error) {
      damagedIds.add(colonyId);
      throw convertToSaveStoreError(error, 'corruptColony');
    }
  }

  return {
    ...createRecordStore(enqueue),
    listColonies: () => enqueue((database) => listColonies(database, damagedIds)),
    saveColony,
    loadColony: (colonyId) => enqueue((database) => loadColony(database, colonyId)),
    renameColony: (colonyId, name) =>
      enqueue(async (database) => {
        const { changes } = await database.runAsync('UPDATE colony SET name = ? WHERE id = ?', [name, colonyId]);
        if (changes === 0) throw createMissingColonyError(colonyId);
      }),
    duplicateColony: (colonyId, copy) =>
      enqueue((database) => runInTransaction(database, () => copyColony(database, colonyId, copy))),
    deleteColony: (colonyId) =>
      enqueue(async (database) => {
        await database.runAsync('DELETE FROM colony WHERE id = ?', [colonyId]);
        deletedIds.add(colonyId);
      }),
    saveThumbnail: (colonyId, jpegBytes, tick) =>
      enqueue((database) => writeThumbnail(database, colonyId, jpegBytes, tick)),
    saveExperimentResult: (colonyId, result) =>
      enqueue((database) => writeExperimentResult(database, colonyId, result)),
    listExperimentResults: (colonyId) => enqueue((database) => listExperimentResults(database, colonyId)),
    deleteExperimentResult: (colonyId, resultId) =>
      enqueue((database) => deleteExperimentResult(database, colonyId, resultId)),
  };
}
