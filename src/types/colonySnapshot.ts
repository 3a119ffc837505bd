import type { AdultCaste, AntNature, AntRole, BroodStage } from './ant';
import type { Colony } from './colony';
import type { Corpse, DailyCounters, Ecology, FarmProgress, FoodItem, Habitat, Nutrition } from './farm';
import type { DigSite, RoomRecord, Shaft } from './farmNest';
import type { IslandSnapshot } from './islandSnapshot';
import type { NoteMemory } from './records';

/** Coordinates are in tenths of a millimetre, and endTick is relative to the snapshot's tick. */
export type AdultRow = [
  id: number,
  caste: AdultCaste,
  role: AntRole,
  birthTick: number,
  nature: AntNature,
  sizeMm: number,
  x: number,
  y: number,
  lifespanTicks: number,
  /** Packs the task, the load and both footings. */
  stateCode: number,
  targetId: number,
  nodeId: number,
  endTick: number,
  /** The remaining values are present only while she walks or carries a load. */
  ...movement: number[],
];

/** birthTick is the tick of laying. */
export type BroodRow = [
  id: number,
  caste: BroodStage,
  role: 'none',
  birthTick: number,
  nature: null,
  sizeMm: null,
  roomId: number,
  isCarried: 0 | 1,
  laidDegreeDays: number,
];

export type AntRow = AdultRow | BroodRow;

export interface NestState {
  shapeSeed: number;
  random: number[];
  nodes: [x: number, y: number, radiusMm: number][];
  tunnels: [fromNodeId: number, toNodeId: number, dugPointCount: number, scent: number][];
  shafts: Shaft[];
  chimneyNodeIds: number[];
  entranceNodeId: number;
  digSites: DigSite[];
  nextDigSiteId: number;
  failedPlanCount: number;
  dugAreaMm2: number;
  moundDepositedMm2: number;
  log: [x: number, y: number, width: number, height: number] | null;
}

export interface FarmState {
  random: number[];
  nest: NestState;
  /** The routes in use, each as its start node's id followed by its tunnels' ids. */
  routes: number[][];
  corpses: Corpse[];
  nutrition: Nutrition;
  progress: FarmProgress;
  today: DailyCounters;
}

export interface ColonyState extends FarmState {
  modelVersion: number;
  nextNoteId: number;
  nextWeatherEventId: number;
  noteMemory: NoteMemory;
}

export type ColonyHeader = Omit<Colony, 'farm' | 'terrain' | 'island' | 'records'>;

/** A JSON-plain deep copy of everything but the terrain and the pending records. */
export interface ColonySnapshot extends ColonyHeader {
  /** The order of the rows is part of the state. */
  ants: AntRow[];
  rooms: RoomRecord[];
  foodItems: FoodItem[];
  habitat: Habitat;
  ecology: Ecology;
  state: ColonyState;
  island: IslandSnapshot | null;
}
