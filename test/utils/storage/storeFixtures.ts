import { openSqlJsDatabase } from '../../../dev/sqlJsDatabase';
import { advanceDays, createTestColony } from '../../../dev/testColonies';
import type { Colony } from '../../../src/types/colony';
import type { FieldNote, StatSample } from '../../../src/types/records';
import { applyCommand } from '../../../src/utils/simulation/colony/applyCommand';
import { generateTerrain } from '../../../src/utils/simulation/island/terrain/generateTerrain';
import { TICKS_PER_DAY } from '../../../src/utils/simulation/time/calendar';
import { SAMPLE_FIELDS } from '../../../src/utils/storage/sampleColumns';
import { createSqliteSaveStore } from '../../../src/utils/storage/sqliteSaveStore';

export const ALL_DAYS = { firstDay: 0, lastDay: 100_000 };

let cachedTerrain: Colony['terrain'] = null;

export function createAgedColony(dayCount = 0, overrides?: Parameters<typeof createTestColony>[0]): Colony {
  const colony = createTestColony({
    speciesId: 'fire',
    seed: '42',
    createdAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  });
  advanceDays(colony, dayCount);
  return colony;
}

/** Returns a small colony that has rows in every state table and record table. */
export function createIslandColony(): Colony {
  const colony = createAgedColony(45);
  cachedTerrain ??= generateTerrain(colony.seed);
  colony.terrain = cachedTerrain;
  colony.phase = 'full';
  applyCommand(colony, { type: 'setPortState', portState: 'open' });
  advanceDays(colony, 3);
  applyCommand(colony, { type: 'triggerDownpour', x: 20, y: 20 });
  advanceDays(colony, 1);
  return colony;
}

export function createSample(day: number, overrides: Partial<StatSample> = {}): StatSample {
  return {
    day,
    scope: 'farm',
    ...Object.fromEntries(SAMPLE_FIELDS.map((field) => [field, 0])),
    ...overrides,
  } as StatSample;
}

export function createNote(id: number, day: number, overrides: Partial<FieldNote> = {}): FieldNote {
  return {
    id,
    tick: day * TICKS_PER_DAY,
    scope: 'farm',
    category: 'nest',
    text: `Note ${id}`,
    isPlayerAction: false,
    location: null,
    weatherEventId: null,
    ...overrides,
  };
}

/** Replaces the colony's pending notes. */
export function setPendingNotes(colony: Colony, notes: FieldNote[]): void {
  colony.records.pendingNotes = notes;
  colony.records.nextNoteId = Math.max(0, ...notes.map(({ id }) => id)) + 1;
}

export async function openTestStore(fileBytes?: Uint8Array) {
  const database = await openSqlJsDatabase(fileBytes);
  return { database, store: createSqliteSaveStore(async () => database) };
}

/** Returns the rows of every table, by table name. */
export async function dumpDatabase(database: Awaited<ReturnType<typeof openSqlJsDatabase>>) {
  const tables = await database.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  const dump: Record<string, Record<string, unknown>[]> = {};
  for (const { name } of tables) dump[name] = await database.getAllAsync(`SELECT * FROM ${name}`, []);
  return dump;
}
