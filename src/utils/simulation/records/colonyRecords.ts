import type { Colony } from '../../../types/colony';
import type { ColonyRecords, FieldNote, Moment, WeatherEvent } from '../../../types/records';

type NoteInput = Pick<FieldNote, 'category' | 'text'> & Partial<Omit<FieldNote, 'id' | 'tick'>>;

export function createColonyRecords(): ColonyRecords {
  return {
    pendingSamples: [],
    pendingNotes: [],
    pendingWeatherEvents: [],
    nextNoteId: 1,
    nextWeatherEventId: 1,
    noteMemory: { reportedKeys: [], activeWarnings: [], monthBirths: 0, monthDeaths: 0, monthStartWorkers: 0 },
    latestMoment: null,
  };
}

/** Appends a note at the current tick. It defaults to the farm scope, with no location. */
export function addFieldNote(colony: Colony, note: NoteInput): void {
  colony.records.pendingNotes.push({
    id: colony.records.nextNoteId++,
    tick: colony.tick,
    scope: note.scope ?? 'farm',
    category: note.category,
    text: note.text,
    isPlayerAction: note.isPlayerAction ?? false,
    location: note.location ?? null,
    weatherEventId: note.weatherEventId ?? null,
  });
}

/** Appends a weather event at the current tick and returns its id. */
export function addWeatherEvent(colony: Colony, event: Omit<WeatherEvent, 'id' | 'tick'>): number {
  const id = colony.records.nextWeatherEventId++;
  colony.records.pendingWeatherEvents.push({ id, tick: colony.tick, ...event });
  return id;
}

export function recordMoment(colony: Colony, moment: Omit<Moment, 'tick'>): void {
  colony.records.latestMoment = { ...moment, tick: colony.tick };
}

/** Returns true the first time that it is called with key for this colony. */
export function markReported(colony: Colony, key: string): boolean {
  const { reportedKeys } = colony.records.noteMemory;
  if (reportedKeys.includes(key)) return false;
  reportedKeys.push(key);
  return true;
}
