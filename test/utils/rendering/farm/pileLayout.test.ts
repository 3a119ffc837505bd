import type { Room } from '../../../../src/types/farmNest';
import { listPileItems, listPiles } from '../../../../src/utils/rendering/farm/pileLayout';
import { getRoomDetail } from '../../../../src/utils/rendering/farm/roomDetail';
import { getRoomCeilingY, getRoomFloorY } from '../../../../src/utils/simulation/farm/nest/roomShape';
import { createInhabitedFarm } from './farmFixtures';

const { nest, species } = createInhabitedFarm(100);

function createNursery(larvaCount: number): Room {
  const broodCounts = { egg: 0, larva: larvaCount, pupa: 0 };
  return {
    ...nest.rooms[0],
    type: 'brood',
    broodStage: 'larva',
    broodCounts,
    sugarUg: 0,
    proteinUg: 0,
    refuseCount: 0,
  };
}

function listItems(room: Room) {
  return listPiles(room, species).flatMap((pile) => listPileItems(room, pile));
}

describe('room piles', () => {
  it('shows nothing in an empty room', () => {
    expect(listItems(createNursery(0))).toEqual([]);
  });

  it('shows each larva of a small brood', () => {
    expect(listItems(createNursery(7)).map(({ kind }) => kind)).toEqual(Array(7).fill('larva'));
  });

  it('keeps an overfull pile inside the room', () => {
    const room = createNursery(5000);

    const strayItems = listItems(room).filter(({ x, y }) => y > getRoomFloorY(room, x) || y < getRoomCeilingY(room, x));

    expect(strayItems).toEqual([]);
  });

  it('leaves the other larvae in position when one is added', () => {
    const before = listItems(createNursery(7));

    const [, ...after] = listItems(createNursery(8));

    after.forEach(({ x, y }, index) =>
      expect(Math.hypot(x - before[index].x, y - before[index].y)).toBeLessThan(0.001),
    );
  });
});

describe('getRoomDetail', () => {
  it.each([
    [0, ''],
    [1, '1 larva'],
    [1200, '1,200 larvae'],
  ])('describes a nursery of %i larvae as "%s"', (larvaCount, expectedDetail) => {
    expect(getRoomDetail(createNursery(larvaCount))).toBe(expectedDetail);
  });

  it.each([
    [200, '1 mg'],
    [340_000, '340 mg'],
    [1_260_000, '1.3 g'],
  ])('describes a store of %i micrograms as "%s"', (sugarUg, expectedDetail) => {
    expect(getRoomDetail({ ...createNursery(0), type: 'food', broodStage: null, sugarUg })).toBe(expectedDetail);
  });
});
