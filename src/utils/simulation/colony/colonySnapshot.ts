import type { Colony } from '../../../types/colony';
import type { ColonyHeader, ColonySnapshot, ColonyState } from '../../../types/colonySnapshot';
import type { ColonyRecords, NoteMemory } from '../../../types/records';
import type { Terrain } from '../../../types/terrain';
import { createFarmSnapshot, restoreFarm } from '../farm/snapshot/farmSnapshot';
import { assertValid, copyValidRecord, isCount } from '../farm/snapshot/validation';
import { createIslandSnapshot, restoreIsland } from '../island/islandSnapshot';
import { MODEL_VERSION } from '../modelVersion';
import { createColonyRecords } from '../records/colonyRecords';
import { SPECIES_IDS } from '../species/speciesCatalog';
import { COLONY_PHASES, PORT_STATES } from './colonyValues';

function copyHeader(source: ColonyHeader): ColonyHeader {
  const { id, name, speciesId, soilId, seed, createdAt, tick, speed, isPaused, portState, phase } = source;
  return { id, name, speciesId, soilId, seed, createdAt, tick, speed, isPaused, portState, phase };
}

function copyNoteMemory(memory: NoteMemory): NoteMemory {
  return { ...memory, reportedKeys: [...memory.reportedKeys], activeWarnings: [...memory.activeWarnings] };
}

export function createColonySnapshot(colony: Colony): ColonySnapshot {
  const { nextNoteId, nextWeatherEventId, noteMemory } = colony.records;
  const farm = createFarmSnapshot(colony.farm);
  return {
    ...copyHeader(colony),
    ...farm,
    state: {
      ...farm.state,
      modelVersion: MODEL_VERSION,
      nextNoteId,
      nextWeatherEventId,
      noteMemory: copyNoteMemory(noteMemory),
    },
    island: colony.island && createIslandSnapshot(colony.island, colony.tick),
  };
}

function restoreRecords({ nextNoteId, nextWeatherEventId, noteMemory }: ColonyState): ColonyRecords {
  assertValid(isCount(nextNoteId) && isCount(nextWeatherEventId), 'a record id is not a count');
  const records = createColonyRecords();
  const validMemory = copyValidRecord(noteMemory, records.noteMemory, 'noteMemory');
  return { ...records, nextNoteId, nextWeatherEventId, noteMemory: copyNoteMemory(validMemory) };
}

/** Rebuilds a colony that continues exactly as the original would. Throws when snapshot holds a bad value. */
export function restoreColony(snapshot: ColonySnapshot, terrain: Terrain | null): Colony {
  const { state, island, tick } = snapshot;
  assertValid(
    isCount(state.modelVersion) && state.modelVersion <= MODEL_VERSION,
    `modelVersion is ${state.modelVersion}`,
  );
  assertValid(SPECIES_IDS.includes(snapshot.speciesId), `speciesId is ${snapshot.speciesId}`);
  assertValid(isCount(tick), `tick is ${tick}`);
  assertValid(
    PORT_STATES.includes(snapshot.portState) && COLONY_PHASES.includes(snapshot.phase),
    'portState or phase is unknown',
  );
  assertValid(
    (snapshot.portState === 'open') === (island !== null && terrain !== null),
    'the island does not match portState',
  );
  return {
    ...copyHeader(snapshot),
    farm: restoreFarm(snapshot),
    terrain,
    island: island && terrain && restoreIsland(island, terrain, tick),
    records: restoreRecords(state),
  };
}
