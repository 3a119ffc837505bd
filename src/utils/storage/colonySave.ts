import type { Colony } from '../../types/colony';
import type { ColonyRecords } from '../../types/records';
import type { SqlDatabase } from '../../types/sqlDatabase';
import type { Terrain } from '../../types/terrain';
import { writeColony } from './colonyTables';
import { createFieldNoteBatch } from './fieldNoteTable';
import { createSampleBatch } from './sampleTable';
import { serializeColony, type SerializedColony } from './serializedColony';
import { insertRows, type RowBatch } from './sqlRows';
import { writeTerrainOnce } from './terrainTable';
import { runInTransaction } from './transaction';
import { createWeatherEventBatch } from './weatherEventTable';

/** Everything that one save writes. It does not change when the colony advances. */
export interface ColonySave {
  serialized: SerializedColony;
  terrain: Terrain | null;
  recordBatches: RowBatch[];
  /** Removes the records of recordBatches from the colony's pending arrays. */
  removePendingRecords(): void;
}

/** An overlapping save may have removed some rows first, so the end is found by identity and not by count. */
function captureRemoval<Row>(pendingRows: Row[]): () => void {
  const lastCapturedRow = pendingRows[pendingRows.length - 1];
  return () => pendingRows.splice(0, pendingRows.indexOf(lastCapturedRow) + 1);
}

function createRecordBatches(records: ColonyRecords): RowBatch[] {
  return [
    createSampleBatch(records.pendingSamples),
    createFieldNoteBatch(records.pendingNotes),
    createWeatherEventBatch(records.pendingWeatherEvents),
  ];
}

export function captureColonySave(colony: Colony): ColonySave {
  const { pendingSamples, pendingNotes, pendingWeatherEvents } = colony.records;
  const removals = [captureRemoval(pendingSamples), captureRemoval(pendingNotes), captureRemoval(pendingWeatherEvents)];
  return {
    serialized: serializeColony(colony),
    terrain: colony.terrain,
    recordBatches: createRecordBatches(colony.records),
    removePendingRecords: () => removals.forEach((removeRows) => removeRows()),
  };
}

export async function writeColonySave(database: SqlDatabase, save: ColonySave): Promise<void> {
  const colonyId = save.serialized.header.id;
  await runInTransaction(database, async () => {
    await writeColony(database, save.serialized);
    if (save.terrain) await writeTerrainOnce(database, colonyId, save.terrain);
    for (const batch of save.recordBatches) await insertRows(database, colonyId, batch);
  });
  save.removePendingRecords();
}
