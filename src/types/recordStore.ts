import type { FieldNote, NoteCategory, RecordScope, StatSample, WeatherEvent } from './records';

/** A numeric field of a daily sample. */
export type SampleField = Exclude<keyof StatSample, 'day' | 'scope'>;

/** Both ends are inclusive. */
export interface DayRange {
  firstDay: number;
  lastDay: number;
}

export interface SampleQuery extends DayRange {
  /** Omit to select the rows of all three scopes. */
  scope?: RecordScope;
}

export interface SampleExtremesQuery extends DayRange {
  scope: RecordScope;
  /** The range is divided into at most this many buckets of equal length. */
  bucketCount: number;
  maximumFields: SampleField[];
  minimumFields: SampleField[];
}

export interface WeatherEventQuery extends DayRange {
  /** Selects only smaller ids. */
  beforeId?: number;
}

export interface FieldNoteFilter extends DayRange {
  scope: RecordScope;
  category?: NoteCategory;
  isPlayerAction?: boolean;
  /** Selects only smaller ids, which makes it the cursor of the next page. */
  beforeId?: number;
}

export interface FieldNoteQuery extends FieldNoteFilter {
  limit?: number;
}

/** Queries the saved, append-only records of a colony. A row with a damaged value is omitted from lists. */
export interface RecordStore {
  /** Orders by day, then farm, outdoor, all. */
  listSamples(colonyId: string, query: SampleQuery): Promise<StatSample[]>;
  /** Returns, by day, the samples at both ends of the range and those that hold an extreme of their bucket. */
  listSampleExtremes(colonyId: string, query: SampleExtremesQuery): Promise<StatSample[]>;
  countSamples(colonyId: string, query: SampleQuery): Promise<number>;
  /** Orders newest first. */
  listFieldNotes(colonyId: string, query: FieldNoteQuery): Promise<FieldNote[]>;
  countFieldNotes(colonyId: string, filter: FieldNoteFilter): Promise<number>;
  /** Orders oldest first. */
  listWeatherEvents(colonyId: string, query: WeatherEventQuery): Promise<WeatherEvent[]>;
  countWeatherEvents(colonyId: string, query: WeatherEventQuery): Promise<number>;
}
