import type { TimingWheel } from '../../../types/simulation';

const SLOT_COUNT = 2048;
const SLOT_MASK = SLOT_COUNT - 1;

/** An item must be scheduled between 1 and this many ticks after the current tick. */
export const MAX_DELAY_TICKS = SLOT_COUNT - 1;

export function createTimingWheel<Item>(): TimingWheel<Item> {
  return { slots: Array.from({ length: SLOT_COUNT }, () => []) };
}

export function scheduleItem<Item>(wheel: TimingWheel<Item>, item: Item, dueTick: number): void {
  const slot = wheel.slots[dueTick & SLOT_MASK];
  // On Hermes, an indexed store is cheaper than push.
  slot[slot.length] = item;
}

export function unscheduleItem<Item>(wheel: TimingWheel<Item>, item: Item, dueTick: number): void {
  const slot = wheel.slots[dueTick & SLOT_MASK];
  const index = slot.indexOf(item);
  if (index >= 0) slot.splice(index, 1);
}

/** Removes and returns the items due at tick, in the order in which they were scheduled. */
export function takeDueItems<Item>(wheel: TimingWheel<Item>, tick: number): readonly Item[] {
  const items = wheel.slots[tick & SLOT_MASK];
  wheel.slots[tick & SLOT_MASK] = [];
  return items;
}

/** Lists every item. Scheduling them on an empty wheel in this order reproduces the processing order. */
export function listScheduledItems<Item>(wheel: TimingWheel<Item>): Item[] {
  return ([] as Item[]).concat(...wheel.slots);
}
