import type { Colony } from '../../types/colony';
import type { FieldNote, StatSample, WeatherEvent } from '../../types/records';
import type {
  FieldNoteFilter,
  FieldNoteQuery,
  RecordStore,
  SampleExtremesQuery,
  SampleQuery,
  DayRange,
} from '../../types/recordStore';
import { getDay } from '../simulation/time/calendar';
import { isDayInRange } from './dayRange';

/** The queries of RecordStore for one running colony, including the records that are not saved yet. */
export interface RecordReader {
  listSamples(query: SampleQuery): Promise<StatSample[]>;
  /** Unsaved samples are all returned, whether or not they hold an extreme. */
  listSampleExtremes(query: SampleExtremesQuery): Promise<StatSample[]>;
  countSamples(query: SampleQuery): Promise<number>;
  listFieldNotes(query: FieldNoteQuery): Promise<FieldNote[]>;
  countFieldNotes(filter: FieldNoteFilter): Promise<number>;
  listWeatherEvents(range: DayRange): Promise<WeatherEvent[]>;
  countWeatherEvents(range: DayRange): Promise<number>;
}

/** The pending records that match a query, and the same query limited to the records that precede all pending ones. */
interface SplitQuery<Row, Query> {
  pending: Row[];
  savedQuery: Query;
}

function splitSampleQuery<Query extends SampleQuery>(colony: Colony, query: Query): SplitQuery<StatSample, Query> {
  const { pendingSamples } = colony.records;
  const lastSavedDay = pendingSamples.length > 0 ? pendingSamples[0].day - 1 : getDay(colony.tick);
  return {
    pending: pendingSamples.filter(
      (sample) => isDayInRange(sample.day, query) && (!query.scope || sample.scope === query.scope),
    ),
    savedQuery: { ...query, lastDay: Math.min(query.lastDay, lastSavedDay) },
  };
}

function isNoteInFilter(note: FieldNote, filter: FieldNoteFilter): boolean {
  return (
    isDayInRange(getDay(note.tick), filter) &&
    note.id < (filter.beforeId ?? Infinity) &&
    (filter.scope === 'all' || note.scope === filter.scope) &&
    (filter.category === undefined || note.category === filter.category) &&
    (filter.isPlayerAction === undefined || note.isPlayerAction === filter.isPlayerAction)
  );
}

function splitNoteQuery<Query extends FieldNoteFilter>(colony: Colony, query: Query): SplitQuery<FieldNote, Query> {
  const { pendingNotes, nextNoteId } = colony.records;
  return {
    pending: pendingNotes.filter((note) => isNoteInFilter(note, query)),
    savedQuery: { ...query, beforeId: Math.min(query.beforeId ?? Infinity, pendingNotes[0]?.id ?? nextNoteId) },
  };
}

function splitWeatherQuery(colony: Colony, range: DayRange): SplitQuery<WeatherEvent, DayRange & { beforeId: number }> {
  const { pendingWeatherEvents, nextWeatherEventId } = colony.records;
  return {
    pending: pendingWeatherEvents.filter((event) => isDayInRange(getDay(event.tick), range)),
    savedQuery: { ...range, beforeId: pendingWeatherEvents[0]?.id ?? nextWeatherEventId },
  };
}

/**
 * Each query is split synchronously at the first pending record, so a save that commits while the query waits
 * neither repeats nor hides a record.
 */
export function createRecordReader(store: RecordStore, colony: Colony): RecordReader {
  return {
    async listSamples(query) {
      const { pending, savedQuery } = splitSampleQuery(colony, query);
      return (await store.listSamples(colony.id, savedQuery)).concat(pending);
    },
    async listSampleExtremes(query) {
      const { pending, savedQuery } = splitSampleQuery(colony, query);
      if (savedQuery.lastDay < savedQuery.firstDay) return pending;
      return (await store.listSampleExtremes(colony.id, savedQuery)).concat(pending);
    },
    async countSamples(query) {
      const { pending, savedQuery } = splitSampleQuery(colony, query);
      return (await store.countSamples(colony.id, savedQuery)) + pending.length;
    },
    async listFieldNotes(query) {
      const { pending, savedQuery } = splitNoteQuery(colony, query);
      const saved = await store.listFieldNotes(colony.id, savedQuery);
      return pending.reverse().concat(saved).slice(0, query.limit);
    },
    async countFieldNotes(filter) {
      const { pending, savedQuery } = splitNoteQuery(colony, filter);
      return (await store.countFieldNotes(colony.id, savedQuery)) + pending.length;
    },
    async listWeatherEvents(range) {
      const { pending, savedQuery } = splitWeatherQuery(colony, range);
      return (await store.listWeatherEvents(colony.id, savedQuery)).concat(pending);
    },
    async countWeatherEvents(range) {
      const { pending, savedQuery } = splitWeatherQuery(colony, range);
      return (await store.countWeatherEvents(colony.id, savedQuery)) + pending.length;
    },
  };
}
