import { getLightGains } from '../../../../src/utils/rendering/farm/lampPainter';
import { DEFAULT_LIGHT_COLOR } from '../../../../src/utils/simulation/farm/habitat';

const DEFAULT_LIGHT = { lightMode: 'bright', lightColor: DEFAULT_LIGHT_COLOR, brightness: 1 } as const;

describe('getLightGains', () => {
  it('leaves the artwork unchanged under the default lamp', () => {
    getLightGains(DEFAULT_LIGHT).forEach((gain) => expect(gain).toBeCloseTo(1));
  });

  it('dims the farm in Soft mode', () => {
    expect(Math.max(...getLightGains({ ...DEFAULT_LIGHT, lightMode: 'soft' }))).toBeLessThan(0.85);
  });

  it('brightens the farm at twice the brightness', () => {
    expect(Math.min(...getLightGains({ ...DEFAULT_LIGHT, brightness: 2 }))).toBeGreaterThan(1.25);
  });

  it('favors blue under a blue lamp', () => {
    const [red, , blue] = getLightGains({ ...DEFAULT_LIGHT, lightColor: '#7DB4FF' });

    expect(blue).toBeGreaterThan(red * 1.5);
  });

  it('keeps the farm visible under a black lamp', () => {
    expect(Math.min(...getLightGains({ ...DEFAULT_LIGHT, lightColor: '#000000' }))).toBeGreaterThan(0.4);
  });

  it('gives a dim red light when Off, whatever the color', () => {
    const [red, green, blue] = getLightGains({ lightMode: 'off', lightColor: '#0000FF', brightness: 2 });

    expect(red).toBeLessThan(0.7);
    expect(red).toBeGreaterThan(2 * Math.max(green, blue));
  });
});
