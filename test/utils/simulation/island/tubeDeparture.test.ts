import { admitWorkers, createEmptyIsland } from '../../../fixtures/islandColony';

it('sends workers who reach the port together into the tube one at a time', () => {
  const colony = createEmptyIsland();
  admitWorkers(colony, 20);
  expect(new Set(colony.island.ants.map((ant) => ant.startTick)).size).toBe(20);
});
