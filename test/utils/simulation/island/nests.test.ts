import { advanceDays, type OpenColony } from '../../../../dev/testColonies';
import { getPointDistance } from '../../../../src/utils/simulation/island/geometry';
import { admitBrood, getIslandDemand } from '../../../../src/utils/simulation/island/migration';
import { removeNest, tryAbandonNest } from '../../../../src/utils/simulation/island/nestLoss';
import { chooseNestSite } from '../../../../src/utils/simulation/island/nestSites';
import { getNestWorkerCount, getTubeMouth, listFactionNests } from '../../../../src/utils/simulation/island/nests';
import { getOutdoorPopulation } from '../../../../src/utils/simulation/island/outdoorSample';
import { findRoute } from '../../../../src/utils/simulation/island/routing';
import { isDryLand } from '../../../../src/utils/simulation/island/terrain/terrainGrid';
import { measureTerritory } from '../../../../src/utils/simulation/island/territory';
import { addTrail } from '../../../../src/utils/simulation/island/trails';
import { createRandomStream } from '../../../../src/utils/simulation/random/randomStream';
import {
  admitWorkers,
  advanceWithinDays,
  createEmptyIsland,
  findBiomeSite,
  getPosition,
  getTestTerrain,
  listExposedAnts,
  listNoteTexts,
  placeNest,
} from '../../../fixtures/islandColony';

const WOODLAND = findBiomeSite('woodland');
const YARD = { x: 0, y: 18 };
const DECEMBER_DAY = 250;

function placeSuppliedNest(colony: OpenColony, workerCount: number) {
  const nest = placeNest(colony, YARD, workerCount);
  const link = addTrail(colony.island, { kind: 'link', factionId: 0, fromNestId: 0, toNestId: nest.id }, [
    getTubeMouth(colony.island),
    nest,
  ]);
  advanceDays(colony, 1);
  return { nest, link };
}

describe('founding a nest', () => {
  it('needs at least 20 workers', () => {
    const colony = createEmptyIsland();
    admitWorkers(colony, 19);
    advanceDays(colony, 40);
    expect(listFactionNests(colony.island, 0)).toEqual([]);
  });

  it('sends the founders out behind one scout', () => {
    const colony = createEmptyIsland();
    admitWorkers(colony, 25);
    advanceDays(colony, 17);
    const activities = colony.island.ants.filter((ant) => ant.factionId === 0).map((ant) => ant.activity);
    expect(activities.sort()).toEqual([...new Array(24).fill('foundingNest'), 'leadingFounders']);
  });

  it('records a moment at the new nest', () => {
    const colony = createEmptyIsland();
    admitWorkers(colony, 25);
    advanceWithinDays(colony, () => listFactionNests(colony.island, 0).length > 0, 34, 1);
    const [{ x, y }] = listFactionNests(colony.island, 0);
    expect(colony.records.latestMoment).toMatchObject({ kind: 'newNest', location: { scene: 'island', x, y } });
  });

  it('lets a large nest found another', () => {
    const colony = createEmptyIsland();
    placeSuppliedNest(colony, 130);
    advanceWithinDays(colony, () => listFactionNests(colony.island, 0).length > 1, 90);
    expect(getNestWorkerCount(listFactionNests(colony.island, 0)[1])).toBeGreaterThanOrEqual(20);
  });

  it.each([
    ['wood', 'woodland'],
    ['harvester', 'dunes'],
  ] as const)('leads %s ants to the %s', (speciesId, biome) => {
    const candidates = [findBiomeSite('heath'), findBiomeSite('dunes'), WOODLAND];
    expect(chooseNestSite(createEmptyIsland(0).island, speciesId, candidates, 10)).toEqual(findBiomeSite(biome));
  });

  it('rejects a site within 10 m of another nest', () => {
    const colony = createEmptyIsland(0);
    placeNest(colony, YARD, 50);
    expect(chooseNestSite(colony.island, 'wood', [{ x: YARD.x + 9.9, y: YARD.y }], 10)).toBeNull();
  });
});

describe('opening the port in winter', () => {
  it('notes that the ants will settle in spring', () => {
    expect(listNoteTexts(createEmptyIsland(DECEMBER_DAY))).toContainEqual(expect.stringContaining('settle in spring'));
  });

  it('keeps scouts at the mouth of the tube until spring', () => {
    const colony = createEmptyIsland(300);
    admitWorkers(colony, 40);
    advanceDays(colony, 30);
    expect(colony.island.expeditions).toEqual([]);
    expect(colony.island.ants.some((ant) => ant.activity === 'searching')).toBe(true);
    advanceWithinDays(colony, () => listFactionNests(colony.island, 0).length > 0, 40);
  });
});

describe('an outdoor nest', () => {
  it('keeps ants within 30 cm of its entrance', () => {
    const colony = createEmptyIsland();
    const nest = placeNest(colony, WOODLAND, 200);
    advanceDays(colony, 20);
    const nearbyAnts = listExposedAnts(colony).filter((ant) => getPointDistance(getPosition(colony, ant), nest) < 0.3);
    expect(nearbyAnts.length).toBeGreaterThan(20);
  });

  it('stays busy while many of its ants are on long journeys', () => {
    const colony = createEmptyIsland();
    const { nest } = placeSuppliedNest(colony, 700);
    advanceWithinDays(colony, () => nest.travelerCount >= 50, 40);
    advanceDays(colony, 8);
    expect(nest.individualCount - nest.travelerCount).toBeGreaterThan(100);
  });

  it('has no ants in the open in winter', () => {
    const colony = createEmptyIsland(DECEMBER_DAY - 16);
    const nest = placeNest(colony, WOODLAND, 100);
    advanceDays(colony, 35);
    expect(nest.individualCount).toBe(0);
  });

  it('raises eggs from the farm into workers in summer', () => {
    const colony = createEmptyIsland();
    placeSuppliedNest(colony, 60);
    admitBrood(colony.island, 100);
    advanceDays(colony, 45);
    const births = colony.records.pendingSamples.reduce(
      (sum, sample) => sum + (sample.scope === 'outdoor' ? sample.births : 0),
      0,
    );
    expect(births).toBeGreaterThan(30);
  });

  it('takes no brood once its link to the tube is gone', () => {
    const colony = createEmptyIsland();
    const { link } = placeSuppliedNest(colony, 60);
    expect(getIslandDemand(colony, colony.island).broodCount).toBeGreaterThan(0);
    link.toNestId = null;
    advanceDays(colony, 1);
    expect(getIslandDemand(colony, colony.island).broodCount).toBe(0);
  });

  it('dies out with too few workers', () => {
    const colony = createEmptyIsland();
    placeNest(colony, WOODLAND, 5);
    advanceDays(colony, 1);
    expect(listNoteTexts(colony)).toContain('Your nest in the woodland has died out.');
  });

  it('leaves a link that fades away after the nest is lost', () => {
    const colony = createEmptyIsland();
    const { nest, link } = placeSuppliedNest(colony, 60);
    link.strength = 0.5;
    removeNest(colony.island, nest, 'deathsRival');
    advanceDays(colony, 45);
    expect(colony.island.trails).not.toContain(link);
  });

  it('loses no ant when it is abandoned in old age', () => {
    const colony = createEmptyIsland(0);
    const parent = placeNest(colony, YARD, 300);
    const nest = placeNest(colony, WOODLAND, 200);
    addTrail(colony.island, { kind: 'link', factionId: 0, fromNestId: parent.id, toNestId: nest.id }, [parent, nest]);
    nest.foundedTick -= 4 * 365 * 107;
    for (let day = 0; day < 10_000; day++) tryAbandonNest(colony, colony.island, nest);
    expect(colony.island.nests).toMatchObject([{ id: parent.id, countedWorkers: 500 }]);
  });

  it('loses territory to a neighbor', () => {
    const colony = createEmptyIsland(0);
    const nest = placeNest(colony, WOODLAND, 900);
    const soleAreaM2 = nest.territoryM2;
    placeNest(colony, { x: WOODLAND.x + 10, y: WOODLAND.y }, 900, 1);
    measureTerritory(colony.island, nest);
    expect(nest.territoryM2).toBeLessThan(soleAreaM2 * 0.9);
  });

  it("is not counted when it is a rival's", () => {
    const colony = createEmptyIsland();
    placeNest(colony, WOODLAND, 200, 1);
    advanceDays(colony, 3);
    expect(getOutdoorPopulation(colony.island)).toBe(0);
  });
});

describe('foraging', () => {
  function createForagingColony(speciesId: 'black_garden' | 'leafcutter' = 'black_garden') {
    const colony = createEmptyIsland(70, speciesId);
    const nest = placeNest(colony, WOODLAND, 200);
    const findBusySource = () =>
      nest.foodSources.find((source) => source.amountG > 0 && (source.trail?.walkerCount ?? 0) >= 20);
    advanceWithinDays(colony, () => findBusySource() !== undefined, 50);
    return { colony, nest, source: findBusySource()! };
  }

  it('strengthens a trail with its traffic', () => {
    expect(createForagingColony().source.trail?.strength).toBeGreaterThan(0.3);
  });

  it("finds food of the species' diet", () => {
    expect(createForagingColony('leafcutter').source.kind).toBe('leaves');
  });

  it('cuts the traffic to an exhausted source by 90%', () => {
    const { colony, source } = createForagingColony();
    source.amountG = 0;
    advanceDays(colony, 15);
    expect(source.trail?.walkerCount).toBeLessThanOrEqual(2);
  });

  it('adds no food to the stores without a source', () => {
    const colony = createEmptyIsland(DECEMBER_DAY);
    const nest = placeNest(colony, WOODLAND, 200);
    const initialFoodG = nest.foodG;
    advanceDays(colony, 20);
    expect(nest.foodG).toBeLessThan(initialFoodG);
  });
});

describe('findRoute', () => {
  const terrain = getTestTerrain();

  it('goes around a pond', () => {
    const pondPoint = { x: 19, y: 20 };
    expect(isDryLand(terrain, pondPoint.x, pondPoint.y)).toBe(false);
    const route = findRoute(terrain, createRandomStream('1', 'route'), { x: 10, y: 20 }, { x: 27, y: 20 });
    expect(route?.every(({ x, y }) => isDryLand(terrain, x, y))).toBe(true);
  });

  it('finds no route out to sea', () => {
    expect(findRoute(terrain, createRandomStream('1', 'route'), YARD, { x: -150, y: 18 })).toBeNull();
  });
});
