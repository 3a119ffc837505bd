import type { AntView, ItemKind } from './antSprite';
import type { Route } from './farmNest';

export type BroodStage = 'egg' | 'larva' | 'pupa';
export type AdultCaste = 'queen' | 'worker';
export type Caste = AdultCaste | BroodStage;
export type AntRole = 'nurse' | 'digger' | 'forager' | 'undertaker' | 'scout' | 'none';
export type AntNature = 'bold' | 'calm' | 'curious' | 'steady';

export type LoadKind = Extract<
  ItemKind,
  | BroodStage
  | 'corpse'
  | 'soilPellet'
  | 'sawdust'
  | 'needle'
  | 'refuse'
  | 'seed'
  | 'oatFlake'
  | 'leafFragment'
  | 'droplet'
  | 'preyPiece'
  | 'springtail'
>;

export type QueenTask = 'land' | 'shedWings' | 'layEgg';
export type IdleTask = 'emerge' | 'rest' | 'groom' | 'meet' | 'patrol' | 'returnToNest';
export type NurseTask =
  'tendBrood' | 'tendFungus' | 'attendQueen' | 'collectLarvalFood' | 'feedLarvae' | 'collectBrood' | 'carryBrood';
export type DiggerTask = 'dig' | 'carrySoil' | 'dropSoil' | 'inspectWalls';
export type ForagerTask =
  | 'leaveNest'
  | 'search'
  | 'followTrail'
  | 'approachFood'
  | 'huntSpringtail'
  | 'carryFoodHome'
  | 'carryFoodDown'
  | 'storeFood'
  | 'walkToPort'
  | 'climbToPort';
export type UndertakerTask = 'collectCorpse' | 'collectRefuse' | 'carryToMidden';
export type AntTask = QueenTask | IdleTask | NurseTask | DiggerTask | ForagerTask | UndertakerTask;

/** What a movement's destination rests on: the ground outside, a room's floor, or a wall (the glass included). */
export type Footing = 'surface' | 'floor' | 'wall';

/** The facts that an ant keeps for life, also when she leaves the farm. */
export interface AntIdentity {
  id: number;
  /** The tick of her emergence as an adult; negative for the queen. */
  birthTick: number;
  nature: AntNature;
  sizeMm: number;
}

/**
 * An adult in the farm. She walks from (fromX, fromY), along route if there is one, to (toX, toY) between startTick
 * and arriveTick, and performs her task there until endTick.
 */
export interface Ant extends AntIdentity {
  caste: AdultCaste;
  role: AntRole;
  /** She dies of old age at her first decision inside a room after this tick. */
  deathTick: number;
  task: AntTask;
  /** The brood item, corpse, room, food item or dig site that task refers to. */
  targetId: number;
  load: LoadKind | null;
  /** The source of a food load, or -1. */
  foodItemId: number;
  loadSugarUg: number;
  loadProteinUg: number;
  loadSoilMm2: number;
  /** The nest node from which her next route starts. */
  nodeId: number;
  route: Route | null;
  fromX: number;
  fromY: number;
  toX: number;
  toY: number;
  fromFooting: Footing;
  toFooting: Footing;
  startTick: number;
  arriveTick: number;
  endTick: number;
  /** Her position in Farm.workers. Not saved. */
  workerIndex: number;
  /** The remaining fields serve only her pose. They are not saved and no rule reads them. */
  leadInMm: number;
  pathLengthMm: number;
  startHeading: number;
  leadInHeading: number;
  endHeading: number;
  walkedMm: number;
}

export interface BroodItem {
  id: number;
  stage: BroodStage;
  laidTick: number;
  /** The reading of Farm.degreeDays when the egg was laid. */
  laidDegreeDays: number;
  /** The room that holds it or, while it is carried, the room that it came from. */
  roomId: number;
  isCarried: boolean;
}

/** x and y follow the convention of AntSprite: the body's centre in the top view, the ground in the side view. */
export interface AntPose {
  x: number;
  y: number;
  /** Radians clockwise from +x. */
  heading: number;
  view: AntView;
  isWalking: boolean;
  /** The total distance walked, in mm. */
  walkedMm: number;
}

/** What the Ant card and the Lens show. */
export interface AntProfile extends AntIdentity {
  caste: AdultCaste;
  role: AntRole;
  ageDays: number;
  isCallow: boolean;
  hasWings: boolean;
  /** What she is doing, in the player's words: "Carrying a larva to the nursery". */
  activity: string;
  load: ItemKind | null;
  scene: 'farm' | 'island';
}
