import type { Ant, AntIdentity, AntRole, BroodItem, BroodStage } from './ant';
import type { LightMode, ManualFoodType } from './command';
import type { FarmNest, Room } from './farmNest';
import type { RandomStream, TimingWheel } from './simulation';
import type { Species } from './species';

export interface Habitat {
  lightMode: LightMode;
  /** #RRGGBB */
  lightColor: string;
  brightness: number;
  misterAuto: boolean;
  heatMatOn: boolean;
  heatTargetC: number;
  /** The farm's mean, 0 to 100. */
  moisturePct: number;
  temperatureC: number;
  dryDays: number;
  wetDays: number;
  hotDays: number;
  /** The tick of the latest manual or automatic misting; negative before the first. */
  lastMistTick: number;
}

export interface Ecology {
  mouldPct: number;
  /** Fractional; records and labels round it down. */
  springtails: number;
  algaePct: number;
  mossPct: number;
  grassPct: number;
  /** Consecutive days on which some of the soil was above 70% moisture. */
  dampDays: number;
}

export type FoodType = ManualFoodType | 'auto';

/** Food on the surface. The auto-feeder's dish is the permanent item of type 'auto'. */
export interface FoodItem {
  id: number;
  type: FoodType;
  x: number;
  placedTick: number;
  initialUg: number;
  /** An exhausted item stays listed until its pieces are home and its trail has faded. */
  remainingUg: number;
  /** The scent of the surface trail between the entrance and x, in the units of Tunnel.scent. */
  trailScent: number;
  /** The ants that are carrying a piece of it, earliest first. Empty for the dish. */
  carrierAntIds: number[];
  /** The room that received the first piece. */
  carriedToRoomId: number | null;
}

export interface Corpse {
  /** The id that she had when alive. */
  id: number;
  roomId: number;
  x: number;
  y: number;
  sizeMm: number;
  deathTick: number;
}

export interface Nutrition {
  isAutoFeederOn: boolean;
  /** The queen's body reserves, which feed her first brood. They are not stores. */
  reserveUg: number;
  daysWithoutSugar: number;
  daysWithoutLarvalFood: number;
  /** Fractions of a death that carry over to the next day. */
  pendingWorkerDeaths: number;
  pendingLarvaDeaths: number;
}

export interface DailyCounters {
  eggsLaid: number;
  births: number;
  deathsAge: number;
  deathsStarvation: number;
  broodDeaths: number;
}

/** The farm's scalar state, saved as it is. */
export interface FarmProgress {
  /** Shared with the island: every individual takes its id from here. */
  nextAntId: number;
  nextFoodItemId: number;
  /** Accumulated degree-days above the species' threshold. */
  degreeDays: number;
  /** Eggs that the queen is ready to lay. */
  eggCredit: number;
  /** The queen's condition, which drifts around 1 and scales her laying rate. */
  vigor: number;
  /** Deaths and departures that she has yet to replace. */
  unreplacedLossCount: number;
  /** The fraction of a brood death from the habitat that carries over. */
  pendingBroodDeaths: number;
  /** The number of workers that should still leave through the port. */
  emigrantQuota: number;
  /** Where the queen's shed wings lie. */
  wingsX: number;
}

/** Something that the rules report for the colony's records. */
export type FarmEvent =
  | { type: 'queenDigging' | 'eggLaid' | 'workerEmerged' | 'springtailCaught' | 'corpseCarried'; ant: Ant }
  | { type: 'broodDeveloped'; stage: BroodStage; room: Room }
  | { type: 'roomFinished' | 'queenMoved'; room: Room }
  | { type: 'foodDelivered'; item: FoodItem; room: Room }
  | { type: 'broodHarmed'; deathCount: number }
  | { type: 'workerDeparted'; identity: AntIdentity };

export interface Farm {
  species: Species;
  /** Equal to Colony.tick, except in a nest interior, which has a clock of its own. */
  tick: number;
  random: RandomStream;
  nest: FarmNest;
  /** Null in a nest interior. */
  queen: Ant | null;
  /** In no particular order. */
  workers: Ant[];
  adultsById: Map<number, Ant>;
  wheel: TimingWheel<Ant>;
  roleCounts: Record<AntRole, number>;
  /** The sum of birthTick over each role, from which its mean age follows. */
  roleBirthTickSums: Record<AntRole, number>;
  /** In order of laying, and therefore of id: pupae, then larvae, then eggs. */
  brood: BroodItem[];
  broodCounts: Record<BroodStage, number>;
  corpses: Corpse[];
  foodItems: FoodItem[];
  habitat: Habitat;
  ecology: Ecology;
  nutrition: Nutrition;
  progress: FarmProgress;
  today: DailyCounters;
  /** Emptied after every tick. */
  events: FarmEvent[];
}

export type HabitatWarning = 'dry' | 'wet' | 'hot';
export type Nutrient = 'sugar' | 'protein';

export interface StoreLevels {
  sugarG: number;
  proteinG: number;
  sugarDays: number;
  proteinDays: number;
  /** The smaller of sugarDays and proteinDays. */
  days: number;
  /** True while the queen's body reserves still cover what the stores lack. */
  hasReserves: boolean;
}
