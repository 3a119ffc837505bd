import type { BroodStage } from './ant';
import type { Rectangle } from './scene';
import type { RandomStream } from './simulation';
import type { NestArchitecture } from './species';

export type RoomType = 'queen' | 'brood' | 'food' | 'midden' | 'general' | 'fungus';

/** A room type, with brood rooms told apart by the stage that nurses bring to them. */
export type RoomPurpose = Exclude<RoomType, 'brood'> | BroodStage;

export interface PathPoint {
  x: number;
  y: number;
  radiusMm: number;
}

export interface NestNode extends PathPoint {
  id: number;
  /** The fully dug tunnels that meet here, in order of id. */
  tunnels: Tunnel[];
  /** The room whose centre this node is. */
  room: Room | null;
}

/** A short, nearly straight edge of the nest graph. The cavity is the union of the circles of the dug points. */
export interface Tunnel {
  id: number;
  fromNodeId: number;
  toNodeId: number;
  /** About 3 mm apart, from one node to the other, both included. */
  points: PathPoint[];
  /** The number of leading points that are dug; 0 while the tunnel is only planned. */
  dugPointCount: number;
  /** Trail pheromone: a laden forager adds 1. Half of it evaporates in about 30 s. */
  scent: number;
}

export interface RoomRecord {
  id: number;
  type: RoomType;
  /** The stage that a brood room is meant for. */
  broodStage: BroodStage | null;
  nodeId: number;
  /** The centre of the floor. */
  x: number;
  floorY: number;
  plannedWidthMm: number;
  plannedHeightMm: number;
  /** From 0 (only planned, with no cavity) to ROOM_GROWTH_STEP_COUNT. */
  growthStep: number;
  sugarUg: number;
  proteinUg: number;
  /** Pieces of waste: husks, unsuitable food and, in a midden, the dead. */
  refuseCount: number;
}

export interface Room extends RoomRecord {
  /** The current size. */
  widthMm: number;
  heightMm: number;
  /** The current outline, sampled at equal steps from x - widthMm / 2 to x + widthMm / 2. Empty at growthStep 0. */
  floorYs: number[];
  ceilingYs: number[];
  broodCounts: Record<BroodStage, number>;
}

export interface Mound {
  /** The soil and thatch that the ants have dropped on the surface. */
  depositedMm2: number;
  x: number;
  /** The current size; it changes in steps of 0.5 mm. */
  heightMm: number;
  halfWidthMm: number;
}

/** A run of tunnels, dug in order, and the room at its end if there is one. */
export interface DigSite {
  id: number;
  tunnelIds: number[];
  roomId: number | null;
  /** Soil removed that does not yet amount to one step of the outline. */
  progressMm2: number;
}

/** One of the species' main shafts, which the planner extends as rooms are needed. */
export interface Shaft {
  offsetMm: number;
  endY: number;
  nodeIds: number[];
}

export interface Route {
  startNodeId: number;
  endNodeId: number;
  tunnels: Tunnel[];
  /** The distance between the two nodes, in path steps. */
  stepCount: number;
  /** The steps left out at the start. A route begins and ends just inside a room, not at its centre. */
  skippedStepCount: number;
  entry: PathPoint;
  exit: PathPoint;
  /** The point before exit. */
  approach: PathPoint;
  lengthMm: number;
  /** Filled in by getRoutePoints when the route is first drawn. */
  points: PathPoint[] | null;
}

/** Derived from the graph on demand. It is not saved and does not affect any outcome. */
export interface RouteCache {
  /** By goal node id: the distance from every node, in path points. */
  distances: Map<number, number[]>;
  routes: Map<number, Route>;
  branches: Map<number, Route[]>;
  wanderRoutes: Map<number, Route | null>;
  /** By node id: the keys in wanderRoutes whose walks reached that node. */
  wanderKeys: number[][];
}

export interface FarmNest {
  architecture: NestArchitecture;
  /** Seeds the ground line, the shafts' meander and the rooms' outlines. */
  shapeSeed: number;
  /** Used by the planner alone, so that the sequence of rooms depends only on the seed. */
  random: RandomStream;
  nodes: NestNode[];
  tunnels: Tunnel[];
  /** Indexed by id; includes planned rooms, whose growthStep is 0. */
  rooms: Room[];
  shafts: Shaft[];
  /** The line that each shaft follows, dug or not. Derived when it is first needed. */
  shaftLines: PathPoint[][] | null;
  /** The nodes of the passage that rises through the mound, from ground level upwards. */
  chimneyNodeIds: number[];
  /** The highest chimney node that lies below the surface. */
  entranceNodeId: number;
  digSites: DigSite[];
  nextDigSiteId: number;
  /** Consecutive planning rounds that found no space. */
  failedPlanCount: number;
  dugAreaMm2: number;
  mound: Mound;
  /** The surface, mound included, at every SURFACE_STEP_MM from x = 0. */
  surfaceYs: number[];
  log: Rectangle | null;
  /** The rooms that are large enough to use, by purpose. Derived. */
  usableRooms: Record<RoomPurpose | 'all' | 'storage', Room[]>;
  routeCache: RouteCache;
  /** Increases by 1 with each change to the cavities or the surface. Not saved. */
  revision: number;
  /** The bounds of the latest changes, oldest first; the last belongs to revision. */
  changedRectangles: Rectangle[];
}
