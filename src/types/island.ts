import type { AntIdentity } from './ant';
import type { StatSample, WeatherEvent } from './records';
import type { RandomStream, TimingWheel } from './simulation';
import type { SpeciesId } from './species';
import type { Biome, IslandBounds, IslandPoint, Terrain } from './terrain';

export interface OutdoorNest extends IslandPoint {
  id: number;
  kind: 'outdoor' | 'rival';
  /** 0 for the player's colony; each rival colony has its own positive id. */
  factionId: number;
  speciesId: SpeciesId;
  /** A 32-bit integer from which the nest's interior is generated. */
  seed: number;
  biome: Biome;
  foundedTick: number;
  /** Workers inside the nest, which are not individuals. */
  countedWorkers: number;
  /** The number of IslandAnt individuals that belong to the nest. */
  individualCount: number;
  /** Those of them who are on long journeys, counted once a day. */
  travelerCount: number;
  /** The individuals that the nest keeps on its mound and its food trails, set once a day. */
  localQuota: number;
  eggs: number;
  larvae: number;
  pupae: number;
  foodG: number;
  /** True while unbroken trails join a player's nest to the tube. Always false for rivals. */
  isSupplied: boolean;
  territoryRadiusM: number;
  territoryM2: number;
  /** The members of Island.foodSources in the nest's range. */
  foodSources: FoodSource[];
}

export type TrailKind = 'tube' | 'link' | 'food' | 'raid';

/** The geometry of a trail, which never changes. */
export interface TrailPath {
  points: IslandPoint[];
  /** The distance along the path at each point. */
  distancesM: number[];
  lengthM: number;
  bounds: IslandBounds;
}

export interface Trail {
  id: number;
  kind: TrailKind;
  factionId: number;
  /** The nest at the start of the path; FARM_NEST_ID stands for the tube's mouth. */
  fromNestId: number;
  /** The nest at the end of a link. Null for other kinds and for a link to a site that is not settled. */
  toNestId: number | null;
  path: TrailPath;
  /** Scent, from 0 to 1. */
  strength: number;
  /** True while fire or flood water lies across the path. */
  isBlocked: boolean;
  walkerCount: number;
}

export type FoodSourceKind = 'seeds' | 'honeydew' | 'insect' | 'leaves';

export interface FoodSource extends IslandPoint {
  id: number;
  kind: FoodSourceKind;
  /** The nest in whose foraging range the source lies. */
  nestId: number;
  /** An exhausted source stays, with amountG 0, until its trail has faded. */
  amountG: number;
  initialAmountG: number;
  expiryTick: number;
  /** Null until a scout has found the source. */
  trail: Trail | null;
}

export type IslandActivity =
  | 'emigrating'
  | 'tubeOutbound'
  | 'tubeInbound'
  | 'tendingMound'
  | 'searching'
  | 'walkingToFood'
  | 'returningFromFood'
  | 'carrying'
  | 'surveyingSite'
  | 'reportingSite'
  | 'leadingFounders'
  | 'foundingNest'
  | 'waitingAtSite'
  | 'marching'
  | 'fighting'
  | 'retreating'
  | 'returningHome';

export type IslandLoad = FoodSourceKind | 'brood' | 'soil';

/** An ant in the open. Her segment runs along trail when it is set, and in a straight line otherwise. */
export interface IslandAnt extends AntIdentity {
  factionId: number;
  /** Null for an ant that belongs to the tube's mouth. */
  nest: OutdoorNest | null;
  activity: IslandActivity;
  load: IslandLoad | null;
  loadUg: number;
  trail: Trail | null;
  fromDistanceM: number;
  toDistanceM: number;
  /** The end points of the segment, on a trail too. */
  fromX: number;
  fromY: number;
  toX: number;
  toY: number;
  /** She stands at the start of the segment until startTick and reaches its end at endTick. */
  startTick: number;
  endTick: number;
  /** She is underground, and not drawn, before this tick. */
  emergeTick: number;
  /** Her direction at the end of the previous segment, not normalized. It affects only her pose. */
  previousDirectionX: number;
  previousDirectionY: number;
  /** Her index in Island.ants, or -1 after her removal. */
  listIndex: number;
  /** True once she has been removed alive, to join a nest's counted workers. */
  isRetired: boolean;
}

export interface IslandAntPose extends IslandPoint {
  /** Radians, clockwise from +x. */
  heading: number;
  isWalking: boolean;
  /** The distance walked in the current segment. */
  walkedM: number;
  isUnderground: boolean;
}

/** A search for a nest site, from the scout's departure to the founding. The site is the end of the trail. */
export interface Expedition {
  trailId: number;
  /** FARM_NEST_ID for an expedition from the tube's mouth. */
  parentNestId: number;
  expiryTick: number;
  /** True once the scout has set out with the founders. */
  hasLeader: boolean;
}

export interface Fight extends IslandPoint {
  id: number;
  nestIds: [number, number];
  /** The raid trails, in the order of nestIds. */
  trailIds: [number, number];
  /** Null while the two sides are still marching. */
  startTick: number | null;
  endTick: number;
  playerLossCount: number;
  rivalLossCount: number;
}

export type PredatorKind = 'spider' | 'antlion' | 'bird';

/** A predator stands at (fromX, fromY) until startTick and reaches (toX, toY) at endTick. An antlion never moves. */
export interface Predator {
  id: number;
  kind: PredatorKind;
  /** A bird flies while 'arriving' and 'leaving'. */
  activity: 'arriving' | 'lurking' | 'striking' | 'feeding' | 'leaving';
  /** The nest whose ants it hunts. */
  nestId: number;
  fromX: number;
  fromY: number;
  toX: number;
  toY: number;
  startTick: number;
  endTick: number;
  leaveTick: number;
  killCount: number;
}

export interface NuptialFlight extends IslandPoint {
  startTick: number;
  endTick: number;
}

export interface BurningCell {
  /** An index into the terrain grid. */
  cellIndex: number;
  igniteTick: number;
  endTick: number;
  /** From 0 to 1. It falls with each cell that the fire crosses, which limits the fire's size. */
  vigor: number;
}

export interface Flood extends IslandPoint {
  id: number;
  radiusM: number;
  startTick: number;
  /** The terrain cells that are still under water, lowest first. */
  cellIndices: number[];
  initialCellCount: number;
}

/** The totals of the fire that is burning now, reported when it goes out. */
export interface FireReport extends IslandPoint {
  source: WeatherEvent['source'];
  cellCount: number;
  antsKilled: number;
}

export type OutdoorDeathCause = 'deathsAge' | 'deathsStarvation' | 'deathsPredator' | 'deathsRival' | 'deathsWeather';

/** The events of the current day among the player's ants. */
export type OutdoorCounters = Pick<StatSample, 'births' | 'broodDeaths' | OutdoorDeathCause>;

export interface Island {
  terrain: Terrain;
  random: RandomStream;
  weatherRandom: RandomStream;
  /** The next id for a nest, trail, food source, fight, predator or flood. */
  nextEntityId: number;
  /** The next id for an ant that emerges outdoors. */
  nextAntId: number;
  rivalSpeciesId: SpeciesId;
  /** The player's and the rivals' nests, oldest first. */
  nests: OutdoorNest[];
  /** The first trail is the tube. */
  trails: Trail[];
  ants: IslandAnt[];
  /** An upper bound on the ants that are searching: counted once a day, and raised by each new search. */
  searcherCount: number;
  wheel: TimingWheel<IslandAnt>;
  foodSources: FoodSource[];
  expeditions: Expedition[];
  fights: Fight[];
  predators: Predator[];
  nuptialFlight: NuptialFlight | null;
  lastFlightYear: number;
  burningCells: BurningCell[];
  fireReport: FireReport | null;
  /** The tick at which each scorched cell ignited, by cell index, oldest first. */
  burnScars: Map<number, number>;
  floods: Flood[];
  /** The number of fires and floods on each terrain cell. Derived from burningCells and floods. */
  hazardCounts: Uint8Array;
  /** The latest lightning strikes and downpours, oldest first. */
  recentWeatherEvents: WeatherEvent[];
  today: OutdoorCounters;
  /** Cache keys for drawing. They are not saved and do not affect the simulation. */
  revisions: {
    /** Increases when a nest or trail appears or disappears, or a territory radius changes. */
    layout: number;
    /** Increases when burningCells, burnScars or floods change. */
    ground: number;
  };
}

export type WeatherCondition = 'clear' | 'cloudy' | 'rain' | 'storm' | 'snow' | 'drought';

/** The ratios run from 0 to 1 and change smoothly from tick to tick. */
export interface IslandWeather {
  /** Changes once the sky has finished its transition to the new spell. */
  condition: WeatherCondition;
  temperatureC: number;
  cloudCover: number;
  rain: number;
  storm: number;
  snowfall: number;
  snowCover: number;
  pondIce: number;
  drought: number;
  /** Percentage points added to the terrain's moisture. */
  moistureOffsetPct: number;
}
