import { getCalendarDate, getDay, getSeason, getSeasonalWarmth } from '../../../../src/utils/simulation/time/calendar';

describe('calendar', () => {
  it('counts a day as 107 ticks', () => {
    expect([106, 107].map(getDay)).toEqual([0, 1]);
  });

  it.each([
    [61, 'spring', 'summer'],
    [153, 'summer', 'autumn'],
    [244, 'autumn', 'winter'],
    [334, 'winter', 'spring'],
  ])('changes on day %i from %s to %s', (day, before, after) => {
    expect([getSeason(day - 1), getSeason(day)]).toEqual([before, after]);
  });

  it('dates a day before the release', () => {
    expect(getCalendarDate(-30)).toMatchObject({ year: 1, monthIndex: 2, dayOfMonth: 2 });
  });

  it('is coldest on 15 January and warmest half a year later', () => {
    expect([getSeasonalWarmth(289), getSeasonalWarmth(289 + 182.5)]).toEqual([0, 1]);
  });
});
