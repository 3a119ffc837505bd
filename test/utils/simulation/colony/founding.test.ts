import { advanceDays, advanceUntil, listFarmSamples, releaseColony } from '../../../../dev/testColonies';
import { listNextMomentKinds } from '../../../../dev/validation/farm/colonyMeasurements';
import { advanceColony } from '../../../../src/utils/simulation/colony/advanceColony';
import { describeAnt } from '../../../../src/utils/simulation/colony/antQueries';
import { createColony } from '../../../../src/utils/simulation/colony/createColony';
import { listFarmSubjects } from '../../../../src/utils/simulation/colony/farmSubjects';
import { SPECIES_IDS } from '../../../../src/utils/simulation/species/speciesCatalog';

describe.each(SPECIES_IDS)('a %s queen', (speciesId) => {
  it('digs within 10 s', () => {
    const colony = releaseColony(speciesId);

    expect(advanceUntil(colony, () => colony.farm.nest.dugAreaMm2 > 0)).toBeLessThanOrEqual(100);
  });

  it('lays within 60 s', () => {
    const colony = releaseColony(speciesId);

    expect(advanceUntil(colony, () => colony.farm.brood.length > 0)).toBeLessThanOrEqual(600);
  });

  it('provides five different moments in a row', () => {
    expect(new Set(listNextMomentKinds(releaseColony(speciesId), 5)).size).toBe(5);
  });
});

describe('a new colony', () => {
  it('records one queen on day 0', () => {
    expect(listFarmSamples(releaseColony('harvester'))).toMatchObject([
      { day: 0, population: 1, queens: 1, workers: 0 },
    ]);
  });

  it('has a queen who sheds her wings before she digs', () => {
    const colony = releaseColony('harvester');
    const onRelease = describeAnt(colony, 1);
    advanceUntil(colony, () => colony.farm.nest.dugAreaMm2 > 0);

    expect([onRelease?.hasWings, describeAnt(colony, 1)?.hasWings]).toEqual([true, false]);
  });

  it('offers the queen as the first subject of a tour', () => {
    expect(listFarmSubjects(releaseColony('wood'))[0]).toMatchObject({ kind: 'queen', antId: 1 });
  });

  it('raises a pale first worker', () => {
    const colony = releaseColony('fire');
    advanceUntil(colony, () => colony.farm.workers.length > 0);

    expect(describeAnt(colony, colony.farm.workers[0].id)).toMatchObject({ isCallow: true, ageDays: 0, role: 'nurse' });
  });

  it('digs a different nest for each seed', () => {
    const [first, second] = ['9007199254740992', '9007199254740993'].map((seed) => releaseColony('harvester', seed));
    advanceDays(first, 5);
    advanceDays(second, 5);

    expect(first.farm.nest.rooms[0].floorYs).not.toEqual(second.farm.nest.rooms[0].floorYs);
  });

  it('has the same records however the ticks are batched', () => {
    const [batched, stepped] = [releaseColony('fire'), releaseColony('fire')];
    advanceColony(batched, 5000);
    for (let tick = 0; tick < 5000; tick++) advanceColony(stepped, 1);

    expect(stepped.records).toEqual(batched.records);
  });

  it('acceptance check 4: Soil is cosmetic', () => {
    const [loam, volcanic] = (['loam', 'volcanic'] as const).map((soilId) =>
      createColony({
        id: soilId,
        name: soilId,
        speciesId: 'harvester',
        soilId,
        seed: '42',
        createdAt: '2026-04-01T00:00:00.000Z',
      }),
    );
    advanceDays(loam, 10);
    advanceDays(volcanic, 10);

    expect(listFarmSamples(loam)[10].population).toBeGreaterThan(1);
    expect(volcanic.records.pendingSamples).toEqual(loam.records.pendingSamples);
  });
});
