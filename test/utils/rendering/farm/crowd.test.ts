import type { Farm } from '../../../../src/types/farm';
import { createCrowd, type Crowd, updateCrowd } from '../../../../src/utils/rendering/farm/crowd';
import { advanceNestInterior } from '../../../../src/utils/simulation/farm/nestInterior';
import { createInhabitedFarm } from './farmFixtures';

const FRAME_DURATION_S = 1 / 60;

function update(crowd: Crowd, farm: Farm, elapsedS: number, spriteBudget = 1000): boolean {
  return updateCrowd(crowd, farm, { time: farm.tick, speed: 1, spriteBudget }, elapsedS);
}

function createFilledCrowd(farm: Farm, spriteBudget?: number): Crowd {
  const crowd = createCrowd(farm.species);
  update(crowd, farm, Infinity, spriteBudget);
  return crowd;
}

describe('updateCrowd', () => {
  it('shows every worker of a young colony in the first frame', () => {
    const crowd = createFilledCrowd(createInhabitedFarm(40));

    expect(crowd.members.filter(({ opacity }) => opacity === 1)).toHaveLength(40);
  });

  it('shows more than 300 workers of a large colony', () => {
    expect(createFilledCrowd(createInhabitedFarm(2400, 'fire')).members.length).toBeGreaterThan(300);
  });

  it('stays within the sprite budget', () => {
    expect(createFilledCrowd(createInhabitedFarm(2400, 'fire'), 300).members.length).toBeLessThanOrEqual(300);
  });

  it('shrinks to a lowered sprite budget', () => {
    const farm = createInhabitedFarm(2400, 'fire');
    const crowd = createFilledCrowd(farm);

    update(crowd, farm, 1, 300);

    expect(crowd.members.length).toBeLessThanOrEqual(300);
  });

  it('changes no opacity by more than 5% in one frame', () => {
    const farm = createInhabitedFarm(900);
    const crowd = createFilledCrowd(farm);
    let maxChange = 0;

    for (let frameIndex = 0; frameIndex < 120; frameIndex++) {
      const before = new Map(crowd.members.map(({ ant, opacity }) => [ant.id, opacity]));
      advanceNestInterior(farm, 1);
      update(crowd, farm, FRAME_DURATION_S);
      const after = new Map(crowd.members.map(({ ant, opacity }) => [ant.id, opacity]));
      for (const id of [...before.keys(), ...after.keys()]) {
        maxChange = Math.max(maxChange, Math.abs((after.get(id) ?? 0) - (before.get(id) ?? 0)));
      }
    }

    expect(maxChange).toBeGreaterThan(0);
    expect(maxChange).toBeLessThan(0.05);
  });

  it('drops a worker who has left the farm', () => {
    const farm = createInhabitedFarm(40);
    const crowd = createFilledCrowd(farm);
    const departedAnt = farm.workers.pop();

    update(crowd, farm, FRAME_DURATION_S);

    expect(crowd.members.map(({ ant }) => ant)).not.toContain(departedAnt);
  });

  it('stops requesting frames once a paused farm has settled', () => {
    const farm = createInhabitedFarm(900);
    const crowd = createFilledCrowd(farm);
    advanceNestInterior(farm, 50);

    const results = Array.from({ length: 300 }, () => update(crowd, farm, FRAME_DURATION_S));

    expect(results.slice(-60)).not.toContain(true);
  });
});
