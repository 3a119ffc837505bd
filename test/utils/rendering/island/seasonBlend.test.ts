import { getSeasonBlend } from '../../../../src/utils/rendering/island/seasonBlend';

const TICKS_PER_DAY = 107;
const FIRST_OF_JUNE_DAY = 61;

describe('getSeasonBlend', () => {
  it('is plain spring at the release', () => {
    expect(getSeasonBlend(0)).toEqual({ from: 'spring', to: 'spring', progress: 0 });
  });

  it('is halfway on the first day of a season', () => {
    expect(getSeasonBlend(FIRST_OF_JUNE_DAY * TICKS_PER_DAY)).toEqual({ from: 'spring', to: 'summer', progress: 0.5 });
  });

  it('is complete 8 days into a season', () => {
    expect(getSeasonBlend((FIRST_OF_JUNE_DAY + 8) * TICKS_PER_DAY).from).toBe('summer');
  });
});
