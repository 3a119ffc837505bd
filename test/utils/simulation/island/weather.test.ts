import {
  getIslandWeather,
  getNestTemperatureC,
  isDormantSeason,
} from '../../../../src/utils/simulation/island/weather';

const DAYS = {
  midJuly: 106,
  lastOfNovember: 243,
  firstOfDecember: 244,
  midJanuary: 289,
  lastOfFebruary: 333,
  firstOfMarch: 334,
};

function getWeatherOnDay(day: number, seed = '3') {
  return getIslandWeather({ seed, tick: day * 107 });
}

describe('getIslandWeather', () => {
  const decade = Array.from({ length: 3650 }, (_, day) => getWeatherOnDay(day));

  it('covers the ground with snow and freezes the ponds in midwinter', () => {
    expect(getWeatherOnDay(DAYS.midJanuary)).toMatchObject({ snowCover: 1, pondIce: 1 });
  });

  it('has neither snow nor ice in midsummer', () => {
    expect(getWeatherOnDay(DAYS.midJuly)).toMatchObject({ snowCover: 0, pondIce: 0, snowfall: 0 });
  });

  it('brings every condition within ten years', () => {
    const conditions = new Set(decade.map((weather) => weather.condition));
    expect([...conditions].sort()).toEqual(['clear', 'cloudy', 'drought', 'rain', 'snow', 'storm']);
  });

  it('dries the ground most in a drought', () => {
    const driest = decade.reduce((best, weather) =>
      weather.moistureOffsetPct < best.moistureOffsetPct ? weather : best,
    );
    expect(driest.drought).toBe(1);
  });

  it('differs between seeds', () => {
    expect(decade.some((weather, day) => getWeatherOnDay(day, '4').condition !== weather.condition)).toBe(true);
  });
});

describe('getNestTemperatureC', () => {
  it('runs from 5 °C in midwinter to 27 °C in midsummer', () => {
    expect([DAYS.midJanuary, DAYS.midJuly].map((day) => Math.round(getNestTemperatureC(day * 107)))).toEqual([5, 27]);
  });
});

describe('isDormantSeason', () => {
  it('holds from 1 December to the end of February', () => {
    const days = [DAYS.lastOfNovember, DAYS.firstOfDecember, DAYS.lastOfFebruary, DAYS.firstOfMarch];
    expect(days.map((day) => isDormantSeason(day * 107))).toEqual([false, true, true, false]);
  });
});
