import type { Farm } from '../../../../src/types/farm';
import { listScentTrails } from '../../../../src/utils/rendering/farm/scentLayer';
import { createInhabitedFarm } from './farmFixtures';

function createScentlessFarm(): Farm {
  const farm = createInhabitedFarm(20);
  farm.nest.tunnels.forEach((tunnel) => (tunnel.scent = 0));
  farm.foodItems.forEach((item) => (item.trailScent = 0));
  return farm;
}

describe('listScentTrails', () => {
  it('finds no trail without scent', () => {
    expect(listScentTrails(createScentlessFarm())).toEqual([]);
  });

  it('gives a busier tunnel a higher level', () => {
    const farm = createScentlessFarm();
    farm.nest.tunnels[0].scent = 1;
    farm.nest.tunnels[1].scent = 50;

    const [faintTrail, busyTrail] = listScentTrails(farm);

    expect(busyTrail.level).toBeGreaterThan(faintTrail.level);
  });

  it('leads a surface trail from the entrance to the food', () => {
    const farm = createScentlessFarm();
    farm.foodItems[0].trailScent = 5;

    const [{ points }] = listScentTrails(farm);

    expect([points[0].x, points.at(-1)?.x]).toEqual([farm.nest.mound.x, 72]);
  });
});
