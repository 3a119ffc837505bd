import type { Colony, Speed } from './colony';
import type { Command, CommandResult } from './command';
import type { Unsubscribe } from './services';

export interface RunnerStatus {
  /** True when the device delivers less than 90% of the chosen speed. */
  isLagging: boolean;
  /** The measured speed while isLagging, rounded to an integer. */
  deliveredSpeed: number;
  /** True while Next moment runs at 25×. */
  isSeekingMoment: boolean;
  /** 0 to 1; 1 once colony.terrain exists. */
  terrainProgress: number;
  /** The error of the latest save, or null if it succeeded. */
  saveError: unknown;
  /** An exception thrown by the simulation. The runner then stops and never saves again. */
  fatalError: unknown;
}

export interface SimulationRunner {
  /** Mutable: only the runner changes it. */
  readonly colony: Colony;
  getStatus(): RunnerStatus;
  /** Returns the fractional tick to draw. */
  getTime(): number;
  /** Returns the speed at which the simulation advances now; 0 when paused, suspended or in the background. */
  getEffectiveSpeed(): number;
  /** onChange is called 4 times a second while the simulation advances, and after each command or status change. */
  subscribe(onChange: () => void): Unsubscribe;
  /** onFrame is called after each display frame in which the simulation advanced. */
  subscribeToFrames(onFrame: () => void): Unsubscribe;
  dispatch(command: Command): CommandResult;
  /** Also resumes a paused colony and ends Next moment. */
  setSpeed(speed: Speed): void;
  pause(): void;
  /** Stops the simulation, without changing colony.isPaused, until the returned function is called. */
  suspend(): Unsubscribe;
  /** Runs at 25× until the next moment, then drops to 1×. */
  seekNextMoment(): void;
  /** Never rejects: a failure appears in getStatus().saveError. Resolves to true on success. */
  save(): Promise<boolean>;
  /** Stops the frame loop permanently. */
  dispose(): void;
}
