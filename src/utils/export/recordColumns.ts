import type { FieldNote, WeatherEvent } from '../../types/records';
import { formatDate } from '../format/formatDate';
import { roundTo } from '../math';
import { getDay, TICKS_PER_SECOND } from '../simulation/time/calendar';
import type { CsvColumn } from './csv';

const EVENT_COLUMNS: CsvColumn<{ id: number; tick: number }>[] = [
  { name: 'id', getValue: ({ id }) => id },
  { name: 'day', getValue: ({ tick }) => getDay(tick) },
  { name: 'date', getValue: ({ tick }) => formatDate(getDay(tick)) },
  { name: 'sim_time_s', getValue: ({ tick }) => tick / TICKS_PER_SECOND },
];

export const FIELD_NOTE_COLUMNS: CsvColumn<FieldNote>[] = [
  ...EVENT_COLUMNS,
  { name: 'scope', getValue: (note) => note.scope },
  { name: 'category', getValue: (note) => note.category },
  { name: 'source', getValue: (note) => (note.isPlayerAction ? 'player' : 'sim') },
  { name: 'text', getValue: (note) => note.text },
  { name: 'weather_event_id', getValue: (note) => note.weatherEventId },
];

export const WEATHER_EVENT_COLUMNS: CsvColumn<WeatherEvent>[] = [
  ...EVENT_COLUMNS,
  { name: 'kind', getValue: (event) => event.kind },
  { name: 'source', getValue: (event) => event.source },
  { name: 'x_m', getValue: (event) => roundTo(event.x, 100) },
  { name: 'y_m', getValue: (event) => roundTo(event.y, 100) },
  { name: 'radius_m', getValue: (event) => roundTo(event.radiusM, 100) },
  { name: 'ants_killed', getValue: (event) => event.antsKilled },
];
