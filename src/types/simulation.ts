/** A seeded generator of signed 32-bit integers. */
export interface RandomStream {
  next(): number;
  getState(): readonly number[];
}

/** Items waiting for a tick, in a ring of slots indexed by tick. */
export interface TimingWheel<Item> {
  slots: Item[][];
}

export type Season = 'spring' | 'summer' | 'autumn' | 'winter';

export interface CalendarDate {
  /** From 1. The year number changes on 1 January. */
  year: number;
  /** 0 (January) to 11. */
  monthIndex: number;
  /** From 1. */
  dayOfMonth: number;
  /** 0 (1 January) to 364. */
  dayOfYear: number;
  season: Season;
}

export interface NumberRange {
  min: number;
  max: number;
}
