import { growColony, reloadColony } from '../../../../dev/testColonies';
import type { ColonySnapshot } from '../../../../src/types/colonySnapshot';
import { locateAnt } from '../../../../src/utils/simulation/colony/antQueries';
import { createColonySnapshot, restoreColony } from '../../../../src/utils/simulation/colony/colonySnapshot';

const colony = growColony('fire', 60);

describe('restoreColony', () => {
  it('puts every ant where she was', () => {
    const restored = reloadColony(colony);
    const antIds = [...colony.farm.adultsById.keys()];

    expect(antIds.map((id) => locateAnt(restored, id, colony.tick + 0.5))).toEqual(
      antIds.map((id) => locateAnt(colony, id, colony.tick + 0.5)),
    );
  });

  it.each<[string, (snapshot: ColonySnapshot) => unknown]>([
    ['an unknown species', (snapshot) => Object.assign(snapshot, { speciesId: 'termite' })],
    ['a negative tick', (snapshot) => (snapshot.tick = -1)],
    ['an open port with no island', (snapshot) => (snapshot.portState = 'open')],
    ['a later model version', (snapshot) => snapshot.state.modelVersion++],
    ['a missing moisture', (snapshot) => Object.assign(snapshot.habitat, { moisturePct: null })],
    ['negative stores', (snapshot) => (snapshot.rooms[1].sugarUg = -1)],
    ['an ant outside the farm', (snapshot) => (snapshot.ants[0][6] = 99999)],
    ['an ant with an unknown role', (snapshot) => Object.assign(snapshot.ants[0], { 2: 'soldier' })],
    ['an ant at an unknown node', (snapshot) => Object.assign(snapshot.ants[0], { 11: 99999 })],
    ['a duplicated ant', (snapshot) => snapshot.ants.unshift(snapshot.ants[0])],
    ['no queen', (snapshot) => (snapshot.ants = snapshot.ants.filter((row) => row[1] !== 'queen'))],
    ['a tunnel to an unknown node', (snapshot) => (snapshot.state.nest.tunnels[0][1] = 99999)],
    ['no dish', (snapshot) => (snapshot.foodItems = [])],
  ])('throws on %s', (_description, corruptSnapshot) => {
    const snapshot = createColonySnapshot(colony);
    corruptSnapshot(snapshot);

    expect(() => restoreColony(snapshot, null)).toThrow('Invalid colony snapshot');
  });
});
