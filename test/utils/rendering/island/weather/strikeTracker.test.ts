import type { WeatherEvent } from '../../../../../src/types/records';
import { createStrikeTracker, getFlashStrength } from '../../../../../src/utils/rendering/island/weather/strikeTracker';

const BOLT: WeatherEvent = {
  id: 1,
  tick: 1000,
  kind: 'lightning',
  source: 'player',
  x: 0,
  y: 0,
  radiusM: 1.5,
  antsKilled: 0,
};

describe('createStrikeTracker', () => {
  it('ages a strike in real time while the simulation is paused', () => {
    const trackStrikes = createStrikeTracker();
    trackStrikes([BOLT], { time: 1000, animationTimeS: 50 });
    expect(trackStrikes([BOLT], { time: 1000, animationTimeS: 52 })).toEqual([{ event: BOLT, ageS: 2 }]);
  });

  it('drops a strike after 4 s', () => {
    const trackStrikes = createStrikeTracker();
    trackStrikes([BOLT], { time: 1000, animationTimeS: 50 });
    expect(trackStrikes([BOLT], { time: 1000, animationTimeS: 54 })).toEqual([]);
  });

  it('does not replay a strike from before the map was shown', () => {
    expect(createStrikeTracker()([BOLT], { time: 2000, animationTimeS: 0 })).toEqual([]);
  });

  it('shows only the latest 6 of 100 quick calls', () => {
    const events = Array.from({ length: 100 }, (_, id) => ({ ...BOLT, id }));
    const strikes = createStrikeTracker()(events, { time: 1000, animationTimeS: 0 });
    expect(strikes.map(({ event }) => event.id)).toEqual([94, 95, 96, 97, 98, 99]);
  });
});

describe('getFlashStrength', () => {
  it('is 1 as lightning strikes', () => {
    expect(getFlashStrength({ event: BOLT, ageS: 0 }, false)).toBe(1);
  });

  it('is 0 under reduced motion', () => {
    expect(getFlashStrength({ event: BOLT, ageS: 0 }, true)).toBe(0);
  });
});
