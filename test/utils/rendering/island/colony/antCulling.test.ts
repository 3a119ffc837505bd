import type { IslandAnt, Trail } from '../../../../../src/types/island';
import { listAntsInView } from '../../../../../src/utils/rendering/island/colony/antCulling';
import { createTrailPath } from '../../../../../src/utils/simulation/island/trailPath';
import { createTestView } from '../islandFixtures';

const CLOSE_VIEW = createTestView(0, 0, 4000);
const FRAME = { time: 10, spriteBudget: 300 };

function createAnts(count: number, overrides: Partial<IslandAnt> = {}): IslandAnt[] {
  const fields = {
    trail: null,
    activity: 'searching',
    emergeTick: 0,
    fromX: 0,
    fromY: 0,
    toX: 0,
    toY: 0,
    ...overrides,
  };
  return Array.from({ length: count }, (_, id) => ({ id, ...fields }) as IslandAnt);
}

describe('listAntsInView', () => {
  it('omits an ant outside the view', () => {
    expect(listAntsInView(createAnts(1, { fromX: 1, toX: 2 }), CLOSE_VIEW, FRAME)).toEqual([]);
  });

  it('keeps an ant whose segment crosses the view', () => {
    expect(listAntsInView(createAnts(1, { fromX: -1, toX: 1 }), CLOSE_VIEW, FRAME)).toHaveLength(1);
  });

  it.each([
    [10, 0],
    [50, 1],
    [90, 0],
  ])('at time %d lists %d of the ants on a trail that passes the view halfway', (time, expectedCount) => {
    const trail = {
      kind: 'link',
      path: createTrailPath([
        { x: -5, y: 0 },
        { x: 5, y: 0 },
      ]),
    } as Trail;
    const segment = { fromX: -5, toX: 5, fromDistanceM: 0, toDistanceM: 10, startTick: 0, endTick: 100 };
    expect(listAntsInView(createAnts(1, { trail, ...segment }), CLOSE_VIEW, { ...FRAME, time })).toHaveLength(
      expectedCount,
    );
  });

  it('omits an ant that is underground', () => {
    expect(listAntsInView(createAnts(1, { emergeTick: 11 }), CLOSE_VIEW, FRAME)).toEqual([]);
  });

  it('keeps to the sprite budget', () => {
    expect(listAntsInView(createAnts(2000), CLOSE_VIEW, FRAME).length).toBeLessThanOrEqual(300);
  });

  it('keeps the same ants when their order changes', () => {
    const listIds = (ants: IslandAnt[]) => new Set(listAntsInView(ants, CLOSE_VIEW, FRAME).map((ant) => ant.id));
    expect(listIds(createAnts(2000).reverse())).toEqual(listIds(createAnts(2000)));
  });

  it('shows every worker on a mound close up', () => {
    expect(listAntsInView(createAnts(64, { activity: 'tendingMound' }), CLOSE_VIEW, FRAME)).toHaveLength(64);
  });

  it('thins the workers on a mound from afar', () => {
    expect(
      listAntsInView(createAnts(64, { activity: 'tendingMound' }), createTestView(0, 0, 20), FRAME).length,
    ).toBeLessThan(8);
  });
});
