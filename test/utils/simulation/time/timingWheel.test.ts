import {
  createTimingWheel,
  scheduleItem,
  takeDueItems,
  unscheduleItem,
} from '../../../../src/utils/simulation/time/timingWheel';

describe('timing wheel', () => {
  it('returns the items of a tick in the order in which they were scheduled', () => {
    const wheel = createTimingWheel<string>();
    scheduleItem(wheel, 'first', 5000);
    scheduleItem(wheel, 'later', 5001);
    scheduleItem(wheel, 'second', 5000);

    expect(takeDueItems(wheel, 5000)).toEqual(['first', 'second']);
  });

  it('returns an item only once', () => {
    const wheel = createTimingWheel<string>();
    scheduleItem(wheel, 'item', 7);
    takeDueItems(wheel, 7);

    expect(takeDueItems(wheel, 7 + 2048)).toEqual([]);
  });

  it('omits an unscheduled item', () => {
    const wheel = createTimingWheel<string>();
    scheduleItem(wheel, 'removed', 7);
    scheduleItem(wheel, 'kept', 7);
    unscheduleItem(wheel, 'removed', 7);

    expect(takeDueItems(wheel, 7)).toEqual(['kept']);
  });
});
