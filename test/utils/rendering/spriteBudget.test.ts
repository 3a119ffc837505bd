import { adaptSpriteBudget } from '../../../src/utils/rendering/spriteBudget';

it('shrinks after a slow frame', () => {
  expect(adaptSpriteBudget(1000, 12)).toBeLessThan(1000);
});

it('grows after a fast frame', () => {
  expect(adaptSpriteBudget(1000, 2)).toBeGreaterThan(1000);
});

it('never falls below 300', () => {
  expect(adaptSpriteBudget(300, 50)).toBe(300);
});
