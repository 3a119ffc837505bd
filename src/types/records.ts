import type { SceneLocation } from './scene';

export type RecordScope = 'farm' | 'outdoor' | 'all';

/** One row of the daily records. A value that does not apply to the scope is null. */
export interface StatSample {
  day: number;
  scope: RecordScope;
  population: number;
  queens: number;
  workers: number;
  eggs: number;
  larvae: number;
  pupae: number;
  eggsLaid: number;
  births: number;
  deaths: number;
  deathsAge: number;
  deathsStarvation: number;
  deathsPredator: number;
  deathsRival: number;
  deathsWeather: number;
  broodDeaths: number;
  nurses: number;
  diggers: number;
  foragers: number;
  undertakers: number;
  scouts: number;
  restingWorkers: number;
  foodG: number;
  tempC: number | null;
  moisturePct: number | null;
  mouldPct: number | null;
  springtails: number | null;
  algaePct: number | null;
  mossPct: number | null;
  grassPct: number | null;
  nestAreaCm2: number | null;
  nestCount: number;
  territoryM2: number | null;
}

export type NoteCategory = 'population' | 'nest' | 'food' | 'habitat' | 'ecology' | 'island' | 'weather';

export interface FieldNote {
  /** Increases by 1 with each note of the colony. */
  id: number;
  tick: number;
  scope: 'farm' | 'outdoor';
  category: NoteCategory;
  text: string;
  isPlayerAction: boolean;
  location: SceneLocation | null;
  weatherEventId: number | null;
}

export type WeatherKind = 'lightning' | 'downpour' | 'storm' | 'drought' | 'fire' | 'snow';

export interface WeatherEvent {
  id: number;
  tick: number;
  kind: WeatherKind;
  source: 'player' | 'sim';
  x: number;
  y: number;
  radiusM: number;
  antsKilled: number;
}

/** An event worth watching, at which Next moment stops. */
export interface Moment {
  /** Identifies the type of event, for example 'firstEgg' or 'newRoom'. */
  kind: string;
  tick: number;
  caption: string;
  location: SceneLocation;
  antId: number | null;
}

/** What the farm's notes have already reported, so that each change is reported once. */
export interface NoteMemory {
  /** The keys of the one-time notes that have been written. */
  reportedKeys: string[];
  /** The keys of the warnings that are in force. */
  activeWarnings: string[];
  /** Counts since the last monthly summary. */
  monthBirths: number;
  monthDeaths: number;
  monthStartWorkers: number;
}

/** The pending arrays hold append-only rows that are not saved yet; a committed save removes the rows that it wrote. */
export interface ColonyRecords {
  pendingSamples: StatSample[];
  pendingNotes: FieldNote[];
  pendingWeatherEvents: WeatherEvent[];
  nextNoteId: number;
  nextWeatherEventId: number;
  noteMemory: NoteMemory;
  /** Replaced by a new object at each moment. It is not saved and does not affect the simulation. */
  latestMoment: Moment | null;
}
