import type { ColonyIdentity, ColonyListEntry } from '../../types/saveStore';
import type { SqlDatabase } from '../../types/sqlDatabase';
import { findHeaderError } from './saveSchemas';
import { SaveStoreError } from './saveStoreError';
import { ENTITY_LIST_NAMES, ENTITY_LISTS, type SavedHeader, type SerializedColony } from './serializedColony';

type HeaderRow = Omit<SavedHeader, 'isPaused'> & { paused: number };

interface SummaryRow extends HeaderRow {
  thumbnail: string | null;
  thumbnailTick: number | null;
}

const CURRENT_TIMESTAMP = "strftime('%Y-%m-%dT%H:%M:%fZ', 'now')";
const HEADER_COLUMNS = `id, name, species AS speciesId, soil AS soilId, island_seed AS seed, created_at AS createdAt,
  colony.tick AS tick, speed, paused, port_state AS portState, phase, population`;

export function createMissingColonyError(colonyId: string): SaveStoreError {
  return new SaveStoreError('missingColony', `No colony has the id ${colonyId}`);
}

/** The name is written only with the first save, so a running colony cannot undo a rename. */
export async function writeColony(database: SqlDatabase, serialized: SerializedColony): Promise<void> {
  const { header, entityLists, state, checksum } = serialized;
  await database.runAsync(
    `INSERT INTO colony (id, name, species, soil, island_seed, created_at,
       tick, speed, paused, port_state, phase, population, state, checksum, last_saved_at)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11, ?12, ?13, ?14, ${CURRENT_TIMESTAMP})
     ON CONFLICT (id) DO UPDATE SET tick = ?7, speed = ?8, paused = ?9, port_state = ?10, phase = ?11,
       population = ?12, state = ?13, checksum = ?14, last_saved_at = excluded.last_saved_at`,
    [
      ...[header.id, header.name, header.speciesId, header.soilId, header.seed, header.createdAt],
      ...[header.tick, header.speed, Number(header.isPaused), header.portState, header.phase, header.population],
      ...[state, checksum],
    ],
  );
  for (const listName of ENTITY_LIST_NAMES) {
    const { tableName, scene } = ENTITY_LISTS[listName];
    await database.runAsync(`DELETE FROM ${tableName} WHERE colony_id = ? AND scene = ?`, [header.id, scene]);
    await database.runAsync(
      `INSERT INTO ${tableName} (colony_id, scene, position, data) SELECT ?, ?, key, value FROM json_each(?)`,
      [header.id, scene, entityLists[listName]],
    );
  }
}

/** Reads each list of entities as one string, so that thousands of ants cost one conversion and one JSON.parse. */
export async function readColony(database: SqlDatabase, colonyId: string): Promise<SerializedColony> {
  const [row] = await database.getAllAsync<HeaderRow & Pick<SerializedColony, 'state' | 'checksum'>>(
    `SELECT ${HEADER_COLUMNS}, state, checksum FROM colony WHERE id = ?`,
    [colonyId],
  );
  if (!row) throw createMissingColonyError(colonyId);

  const listSelects = ENTITY_LIST_NAMES.map((listName) => {
    const { tableName, scene } = ENTITY_LISTS[listName];
    return `(SELECT '[' || coalesce(group_concat(data, ',' ORDER BY position), '') || ']'
      FROM ${tableName} WHERE colony_id = ?1 AND scene = '${scene}') AS ${listName}`;
  });
  const [entityLists] = await database.getAllAsync<SerializedColony['entityLists']>(
    `SELECT ${listSelects.join(', ')}`,
    [colonyId],
  );
  const { state, checksum, paused, ...header } = row;
  return { header: { ...header, isPaused: paused === 1 }, entityLists, state, checksum };
}

function convertRowToListEntry(row: SummaryRow, isKnownDamaged: boolean): ColonyListEntry {
  const { speed, paused, phase, thumbnailTick, ...summary } = row;
  if (isKnownDamaged || findHeaderError(row)) return { status: 'damaged', id: row.id, name: row.name || null };
  return { status: 'ok', ...summary, isThumbnailStale: thumbnailTick !== row.tick };
}

export async function listColonies(database: SqlDatabase, damagedIds: Set<string>): Promise<ColonyListEntry[]> {
  const rows = await database.getAllAsync<SummaryRow>(
    `SELECT ${HEADER_COLUMNS}, uri AS thumbnail, thumbnail.tick AS thumbnailTick
     FROM colony LEFT JOIN thumbnail ON colony_id = id ORDER BY last_saved_at DESC, colony.rowid DESC`,
    [],
  );
  return rows.map((row) => convertRowToListEntry(row, damagedIds.has(row.id)));
}

/** Copies the colony's row, then its rows in every table that has a colony_id column. */
export async function copyColony(database: SqlDatabase, colonyId: string, copy: ColonyIdentity): Promise<void> {
  const copiedColumns =
    'species, soil, island_seed, tick, speed, paused, port_state, phase, population, state, checksum';
  const { changes } = await database.runAsync(
    `INSERT INTO colony (id, name, created_at, last_saved_at, ${copiedColumns})
     SELECT ?, ?, ?, ${CURRENT_TIMESTAMP}, ${copiedColumns} FROM colony WHERE id = ?`,
    [copy.id, copy.name, copy.createdAt, colonyId],
  );
  if (changes === 0) throw createMissingColonyError(colonyId);

  // table_info omits generated columns.
  const tables = await database.getAllAsync<{ tableName: string; columns: string }>(
    `SELECT tables.name AS tableName, group_concat(columns.name) FILTER (WHERE columns.name != 'colony_id') AS columns
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' GROUP BY tables.name HAVING sum(columns.name = 'colony_id')`,
    [],
  );
  for (const { tableName, columns } of tables) {
    await database.runAsync(
      `INSERT INTO ${tableName} (colony_id, ${columns}) SELECT ?, ${columns} FROM ${tableName} WHERE colony_id = ?`,
      [copy.id, colonyId],
    );
  }
}
