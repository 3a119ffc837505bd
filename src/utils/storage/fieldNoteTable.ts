import type { FieldNote, NoteCategory } from '../../types/records';
import type { FieldNoteFilter, FieldNoteQuery } from '../../types/recordStore';
import type { SceneLocation } from '../../types/scene';
import type { SqlDatabase, SqlValue } from '../../types/sqlDatabase';
import { getTickRange } from './dayRange';
import { countRows, type RowBatch } from './sqlRows';

interface FieldNoteRow extends Omit<FieldNote, 'isPlayerAction' | 'location'> {
  isPlayerAction: number;
  scene: SceneLocation['scene'] | null;
  x: number | null;
  y: number | null;
}

export const NOTE_CATEGORIES: NoteCategory[] = [
  'population',
  'nest',
  'food',
  'habitat',
  'ecology',
  'island',
  'weather',
];

const NO_LIMIT = -1;
const FILTERED_NOTES = `field_note
  WHERE colony_id = ?1 AND tick BETWEEN ?2 AND ?3 AND id < ?4 AND ?5 IN ('all', scope)
  AND category IN (SELECT value FROM json_each(?6)) AND (?7 IS NULL OR is_player_action = ?7)`;

function getFilterParameters(colonyId: string, filter: FieldNoteFilter): SqlValue[] {
  return [
    colonyId,
    ...getTickRange(filter),
    filter.beforeId ?? Number.MAX_SAFE_INTEGER,
    filter.scope,
    // Listing the known categories also excludes rows whose category is damaged.
    JSON.stringify(filter.category ? [filter.category] : NOTE_CATEGORIES),
    filter.isPlayerAction === undefined ? null : Number(filter.isPlayerAction),
  ];
}

function convertRowToNote({ isPlayerAction, scene, x, y, ...fields }: FieldNoteRow): FieldNote {
  const hasLocation = (scene === 'farm' || scene === 'island') && x !== null && y !== null;
  return { ...fields, isPlayerAction: isPlayerAction === 1, location: hasLocation ? { scene, x, y } : null };
}

export function createFieldNoteBatch(notes: FieldNote[]): RowBatch {
  const rows = notes.map(({ id, tick, scope, category, text, isPlayerAction, location, weatherEventId }) => [
    ...[id, tick, scope, category, text, isPlayerAction, weatherEventId],
    ...(location ? [location.scene, location.x, location.y] : [null, null, null]),
  ]);
  return {
    tableName: 'field_note',
    columnNames: ['id', 'tick', 'scope', 'category', 'text', 'is_player_action', 'weather_event_id', 'scene', 'x', 'y'],
    rowsJson: JSON.stringify(rows),
  };
}

export async function listFieldNotes(
  database: SqlDatabase,
  colonyId: string,
  query: FieldNoteQuery,
): Promise<FieldNote[]> {
  const rows = await database.getAllAsync<FieldNoteRow>(
    `SELECT id, tick, scope, category, text, is_player_action AS isPlayerAction, weather_event_id AS weatherEventId,
       scene, x, y
     FROM ${FILTERED_NOTES} ORDER BY id DESC LIMIT ?8`,
    [...getFilterParameters(colonyId, query), query.limit ?? NO_LIMIT],
  );
  return rows.map(convertRowToNote);
}

export function countFieldNotes(database: SqlDatabase, colonyId: string, filter: FieldNoteFilter): Promise<number> {
  return countRows(database, FILTERED_NOTES, getFilterParameters(colonyId, filter));
}
