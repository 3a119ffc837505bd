import { advanceDays, type OpenColony, releaseColony, reloadColony } from '../../../../dev/testColonies';
import type { Colony } from '../../../../src/types/colony';
import { advanceColony } from '../../../../src/utils/simulation/colony/advanceColony';
import { applyCommand } from '../../../../src/utils/simulation/colony/applyCommand';
import { describeAnt } from '../../../../src/utils/simulation/colony/antQueries';
import { createColonySnapshot } from '../../../../src/utils/simulation/colony/colonySnapshot';
import { getPopulation, isPortDecisionDue } from '../../../../src/utils/simulation/colony/colonyStatus';
import { getPointDistance } from '../../../../src/utils/simulation/island/geometry';
import { listFactionNests } from '../../../../src/utils/simulation/island/nests';
import { advanceWithinDays, ISLAND_SEED, openPort } from '../../../fixtures/islandColony';

// These tests share one real full farm in spring, and the same colony 40 days after its port opened.
let fullColony: Colony;
let settledColony: OpenColony;
let firstNestTicks: number;

beforeAll(() => {
  fullColony = releaseColony('fire', ISLAND_SEED);
  advanceWithinDays(fullColony, () => isPortDecisionDue(fullColony) && fullColony.tick >= 365 * 107, 500, 107);
  const colony = openPort(reloadColony(fullColony));
  advanceWithinDays(colony, () => listFactionNests(colony.island, 0).length > 0, 40);
  firstNestTicks = colony.tick - fullColony.tick;
  advanceColony(colony, 40 * 107 - firstNestTicks);
  settledColony = colony;
}, 60_000);

describe('opening the port of a full farm', () => {
  it('acceptance check 7: port decision', () => {
    const queenId = fullColony.farm.queen?.id as number;
    expect(settledColony.portState).toBe('open');
    expect(describeAnt(settledColony, queenId)).toMatchObject({ caste: 'queen', scene: 'farm' });
  });

  it('has ants in the tube within 10 seconds', () => {
    const colony = openPort(reloadColony(fullColony));
    advanceColony(colony, 100);
    expect(colony.island.ants.some((ant) => ant.trail?.kind === 'tube')).toBe(true);
  });

  it('keeps the identity of a worker who enters the tube', () => {
    const colony = openPort(reloadColony(fullColony));
    advanceColony(colony, 100);
    const { id } = colony.island.ants.filter((ant) => ant.trail?.kind === 'tube')[0];
    const { birthTick, nature, sizeMm } = fullColony.farm.adultsById.get(id) ?? {};
    expect(describeAnt(colony, id)).toMatchObject({ birthTick, nature, sizeMm, scene: 'island' });
  });

  it('founds the first nest within 6 minutes', () => {
    expect(firstNestTicks).toBeLessThanOrEqual(3600);
  });

  it('founds the first nest at least 10 m from the farm', () => {
    const [nest] = listFactionNests(settledColony.island, 0);
    expect(getPointDistance(nest, settledColony.island.terrain.landmarks.tube[0])).toBeGreaterThanOrEqual(10);
  });

  it('finds three rival colonies on the island', () => {
    const rivals = settledColony.island.nests.filter((nest) => nest.kind === 'rival');
    expect(new Set(rivals.map((nest) => nest.factionId)).size).toBe(3);
  });

  it('accounts for every ant with eggs laid and deaths', () => {
    const samples = settledColony.records.pendingSamples.filter((sample) => sample.scope === 'all');
    const change = samples.reduce((sum, sample) => sum + sample.eggsLaid - sample.deaths - sample.broodDeaths, 0);
    expect(getPopulation(settledColony)).toBe(getPopulation(fullColony) + change);
  });
});

describe('a colony with an open port', () => {
  it('acceptance check 9: farm is sealed', () => {
    const treated = reloadColony(settledColony);
    const untreated = reloadColony(settledColony);
    applyCommand(treated, { type: 'triggerDownpour', x: 0, y: 0 });
    for (const colony of [treated, untreated]) advanceDays(colony, 2);
    expect(treated.island.floods).toHaveLength(1);
    expect(treated.farm.habitat.moisturePct).toBe(untreated.farm.habitat.moisturePct);
  });

  it('reaches the same records and island tick by tick with reloads as in one call', () => {
    const direct = reloadColony(settledColony);
    advanceColony(direct, 600);
    const reloadedSamples = [];
    let reloaded = reloadColony(settledColony);
    for (let tick = 1; tick <= 600; tick++) {
      advanceColony(reloaded, 1);
      if (tick % 130 !== 0) continue;
      reloadedSamples.push(...reloaded.records.pendingSamples);
      reloaded = reloadColony(reloaded);
    }
    expect(createColonySnapshot(reloaded).island).toEqual(createColonySnapshot(direct).island);
    expect([...reloadedSamples, ...reloaded.records.pendingSamples]).toEqual(direct.records.pendingSamples);
  });
});
