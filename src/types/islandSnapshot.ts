import type { AntNature, AntRole } from './ant';
import type { FoodSource, Island, OutdoorNest, Trail } from './island';

export type NestRecord = Omit<OutdoorNest, 'foodSources' | 'individualCount'>;

export interface TrailRecord extends Omit<Trail, 'path' | 'walkerCount'> {
  /** The points as x, y, x, y, ... in millimetres. */
  path: number[];
}

export interface FoodSourceRecord extends Omit<FoodSource, 'trail'> {
  trailId: number | null;
}

/** An ant in the open, the player's or a rival's. Lengths are in millimetres; ticks after birthTick are relative. */
export type IslandAntRow = [
  id: number,
  caste: 'worker' | 'rival',
  role: AntRole,
  birthTick: number,
  nature: AntNature,
  sizeMm: number,
  x: number,
  y: number,
  /** FARM_NEST_ID for an ant of the tube's mouth. */
  nestId: number,
  activityIndex: number,
  loadIndex: number,
  loadUg: number,
  startTick: number,
  endTick: number,
  emergeTick: number,
  /** The segment's end as [x, y], or on a trail [fromDistance, toDistance, trailId]. */
  ...segment: number[],
];

export interface IslandState extends Pick<
  Island,
  | 'nextEntityId'
  | 'nextAntId'
  | 'searcherCount'
  | 'rivalSpeciesId'
  | 'expeditions'
  | 'fights'
  | 'predators'
  | 'nuptialFlight'
  | 'lastFlightYear'
  | 'burningCells'
  | 'fireReport'
  | 'floods'
  | 'recentWeatherEvents'
  | 'today'
> {
  random: number[];
  weatherRandom: number[];
  foodSources: FoodSourceRecord[];
  burnScars: [cellIndex: number, igniteTick: number][];
}

/** A JSON-plain deep copy of an Island without its terrain. The order of every array is part of the state. */
export interface IslandSnapshot {
  nests: NestRecord[];
  trails: TrailRecord[];
  ants: IslandAntRow[];
  state: IslandState;
}
