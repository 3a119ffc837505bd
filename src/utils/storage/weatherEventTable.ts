import type { WeatherEvent, WeatherKind } from '../../types/records';
import type { WeatherEventQuery } from '../../types/recordStore';
import type { SqlDatabase, SqlValue } from '../../types/sqlDatabase';
import { getTickRange } from './dayRange';
import { countRows, type RowBatch } from './sqlRows';

const WEATHER_KINDS: WeatherKind[] = ['lightning', 'downpour', 'storm', 'drought', 'fire', 'snow'];

// Listing the known kinds excludes rows whose kind is damaged.
const FILTERED_EVENTS = `weather_event
  WHERE colony_id = ? AND tick BETWEEN ? AND ? AND id < ? AND kind IN (SELECT value FROM json_each(?))`;

function getQueryParameters(colonyId: string, query: WeatherEventQuery): SqlValue[] {
  return [colonyId, ...getTickRange(query), query.beforeId ?? Number.MAX_SAFE_INTEGER, JSON.stringify(WEATHER_KINDS)];
}

export function createWeatherEventBatch(events: WeatherEvent[]): RowBatch {
  return {
    tableName: 'weather_event',
    columnNames: ['id', 'tick', 'kind', 'source', 'x', 'y', 'radius_m', 'ants_killed'],
    rowsJson: JSON.stringify(
      events.map(({ id, tick, kind, source, x, y, radiusM, antsKilled }) => [
        id,
        tick,
        kind,
        source,
        x,
        y,
        radiusM,
        antsKilled,
      ]),
    ),
  };
}

export function listWeatherEvents(
  database: SqlDatabase,
  colonyId: string,
  query: WeatherEventQuery,
): Promise<WeatherEvent[]> {
  return database.getAllAsync<WeatherEvent>(
    `SELECT id, tick, kind, source, x, y, radius_m AS radiusM, ants_killed AS antsKilled
     FROM ${FILTERED_EVENTS} ORDER BY id`,
    getQueryParameters(colonyId, query),
  );
}

export function countWeatherEvents(database: SqlDatabase, colonyId: string, query: WeatherEventQuery): Promise<number> {
  return countRows(database, FILTERED_EVENTS, getQueryParameters(colonyId, query));
}
