import { HINT_IDS, type HintContext, selectHint } from '../../../src/components/hints/hints';

const LONE_QUEEN: HintContext = {
  broodCount: 0,
  workerCount: 0,
  isAtNormalSpeed: true,
  isLodgeVisible: false,
  hasReturned: false,
};

describe('selectHint', () => {
  it('starts with the pinch hint', () => {
    expect(selectHint(LONE_QUEEN, [])?.id).toBe('pinch');
  });

  it('withholds the other hints until they are useful', () => {
    expect(selectHint(LONE_QUEEN, ['pinch'])).toBeUndefined();
  });

  it.each([
    ['speed', { broodCount: 1 }],
    ['props', { isLodgeVisible: true }],
    ['tapAnt', { workerCount: 1 }],
    ['away', { hasReturned: true }],
  ])('selects %s when %j', (expectedId, changes) => {
    expect(selectHint({ ...LONE_QUEEN, ...changes }, ['pinch'])?.id).toBe(expectedId);
  });

  it('never repeats a hint', () => {
    const context = { broodCount: 9, workerCount: 9, isAtNormalSpeed: true, isLodgeVisible: true, hasReturned: true };
    expect(selectHint(context, HINT_IDS)).toBeUndefined();
  });
});
