import type { LoadKind } from './ant';
import type { ManualFoodType } from './command';
import type { RoomPurpose } from './farmNest';
import type { NumberRange } from './simulation';

export type SpeciesId = 'black_garden' | 'fire' | 'wood' | 'leafcutter' | 'carpenter' | 'harvester';

export interface Development {
  thresholdC: number;
  /** Degree-days above thresholdC from laying to emergence. */
  degreeDays: number;
  /** The fractions of degreeDays spent as an egg and as a larva; the remainder is the pupal stage. */
  eggRatio: number;
  larvaRatio: number;
}

export interface Fecundity {
  /** The brood that a queen without workers raises. */
  firstBroodCount: number;
  /** Her maximum daily rate is baseEggsPerDay + eggsPerWorkerDay × workers. */
  baseEggsPerDay: number;
  eggsPerWorkerDay: number;
  /** True for temperate species, which lay at half rate in winter. */
  slowsInWinter: boolean;
}

export interface Diet {
  /** What the auto-feeder supplies, in the player's words. */
  feederDescription: string;
  /** The loads in which foragers carry the feeder's sugar and protein. One kind for both supplies both at once. */
  sugarLoad: LoadKind;
  proteinLoad: LoadKind;
  /** The load in which they carry offered seeds. */
  seedLoad: LoadKind;
  /** The reason, in the player's words, for each offered food that goes to the midden. */
  unsuitableFoods: Partial<Record<ManualFoodType, string>>;
}

export interface ShaftPlan {
  /** The shaft's horizontal distance from the entrance once it has fanned out. */
  offsetMm: number;
  endY: number;
}

export interface MoundPlan {
  material: 'soil' | 'thatch' | 'sawdust';
  maxHeightMm: number;
  halfWidthMm: number;
  /** 0 is a cone with a crater, 1 a smooth dome. */
  roundness: number;
  /** Whether the ants dig rooms inside the mound. */
  isInhabited: boolean;
}

export interface NestArchitecture {
  entranceX: NumberRange;
  /** The first shaft is the one that the queen starts. */
  shafts: readonly ShaftPlan[];
  tunnelRadiusMm: number;
  meanderMm: number;
  roomWidthMm: NumberRange;
  roomHeightMm: NumberRange;
  /** 0 is an elliptical vault, 1 a gallery with a nearly level ceiling. */
  roomSquareness: number;
  /** The distance from a shaft to the centre of its room, in room widths. */
  roomOffset: NumberRange;
  /** The minimum soil between two rooms. */
  roomGapMm: number;
  /** The chance that a new room is reached from another room rather than from a shaft. */
  chainChance: number;
  /** The number of shortcuts, each of which closes a loop, that the ants dig per room. */
  loopsPerRoom: number;
  /** No room lies below this y. */
  maxFloorY: number;
  /** How far from the centre line a room may lie at maxFloorY. Higher up the nest may be wider. */
  baseHalfWidthMm: number;
  /** The workers are crowded below this dug area: starterAreaMm2 for the first 50, plus areaPerWorkerMm2 each. */
  starterAreaMm2: number;
  areaPerWorkerMm2: number;
  /** The purposes of the first rooms, in digging order, and the repeating sequence for the later ones. */
  firstRooms: readonly RoomPurpose[];
  laterRooms: readonly RoomPurpose[];
  mound: MoundPlan;
  hasLog: boolean;
}

export interface Species {
  id: SpeciesId;
  commonName: string;
  scientificName: string;
  /** A sentence or two on the species and its nest, in the player's words. */
  nestDescription: string;
  isFoundingExperimental: boolean;
  queenLengthMm: number;
  workerLengthMm: NumberRange;
  /** Polymorphic species have many small workers and a few large ones. */
  isPolymorphic: boolean;
  workerLifespanDays: number;
  /** The heat mat's default target. */
  preferredTemperatureC: number;
  hasCocoon: boolean;
  /** Whether workers share liquid food mouth to mouth. */
  sharesFood: boolean;
  development: Development;
  fecundity: Fecundity;
  diet: Diet;
  nest: NestArchitecture;
}
