import { formatSeasonAndDate } from '../../../src/utils/format/formatDate';

describe('formatSeasonAndDate', () => {
  it.each([
    [0, 'Spring · 1 Apr, Year 1'],
    [275, 'Winter · 1 Jan, Year 2'],
    [834, 'Summer · 14 Jul, Year 3'],
  ])('formats day %i as "%s"', (day, expected) => {
    expect(formatSeasonAndDate(day)).toBe(expected);
  });
});
