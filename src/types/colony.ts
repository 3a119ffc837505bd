import type { Farm } from './farm';
import type { Island } from './island';
import type { ColonyRecords } from './records';
import type { SpeciesId } from './species';
import type { Terrain } from './terrain';

export type SoilId = 'loam' | 'sand' | 'red_clay' | 'chalk' | 'peat' | 'volcanic';
export type PortState = 'closed' | 'decided_contained' | 'open';
export type ColonyPhase = 'founding' | 'growing' | 'full' | 'expanding';
export type Speed = 1 | 2 | 5 | 10 | 25;

export interface Colony {
  id: string;
  name: string;
  speciesId: SpeciesId;
  soilId: SoilId;
  /** A signed 64-bit integer in canonical decimal form. */
  seed: string;
  /** ISO 8601 timestamp. */
  createdAt: string;
  /** The number of ticks simulated since the release. */
  tick: number;
  /** Read by the runner only; the simulation never depends on speed or isPaused. */
  speed: Speed;
  isPaused: boolean;
  portState: PortState;
  phase: ColonyPhase;
  farm: Farm;
  /** Null until generated: the runner generates it in slices, and opening the port generates it if it is still null. */
  terrain: Terrain | null;
  /** Null until the port is open. */
  island: Island | null;
  records: ColonyRecords;
}
