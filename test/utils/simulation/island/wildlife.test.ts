import { advanceDays } from '../../../../dev/testColonies';
import { advanceColony } from '../../../../src/utils/simulation/colony/advanceColony';
import { tryStartFight } from '../../../../src/utils/simulation/island/behavior/fights';
import { listFactionNests } from '../../../../src/utils/simulation/island/nests';
import { updateNuptialFlight } from '../../../../src/utils/simulation/island/nuptialFlight';
import { getOutdoorPopulation } from '../../../../src/utils/simulation/island/outdoorSample';
import { tryAddPredator } from '../../../../src/utils/simulation/island/predators';
import { tryReplaceRivals } from '../../../../src/utils/simulation/island/rivals';
import {
  advanceWithinDays,
  createEmptyIsland,
  findBiomeSite,
  listNoteTexts,
  placeNest,
} from '../../../fixtures/islandColony';

const WOODLAND = findBiomeSite('woodland');
const JULY_DAY = 95;

function repeatUntil(action: () => void, isDone: () => boolean): void {
  for (let attempt = 0; attempt < 5000 && !isDone(); attempt++) action();
}

describe('a border fight', () => {
  function startFight(playerWorkerCount: number, rivalWorkerCount: number) {
    const colony = createEmptyIsland();
    const nest = placeNest(colony, { x: -6, y: 16 }, playerWorkerCount);
    const rival = placeNest(colony, { x: 6, y: 16 }, rivalWorkerCount, 1);
    repeatUntil(
      () => tryStartFight(colony, colony.island, rival),
      () => colony.island.fights.length > 0,
    );
    advanceWithinDays(colony, () => colony.island.fights[0].startTick !== null, 20, 1);
    return { colony, nest, rival, fight: colony.island.fights[0] };
  }

  it('records a moment when the two sides meet', () => {
    const { colony, fight } = startFight(300, 300);
    expect(colony.records.latestMoment).toMatchObject({ kind: 'fight', location: { x: fight.x, y: fight.y } });
  });

  it('costs both sides workers', () => {
    const { colony, fight } = startFight(300, 300);
    advanceDays(colony, 10);
    expect(Math.min(fight.playerLossCount, fight.rivalLossCount)).toBeGreaterThan(10);
  });

  it('ends with a much weaker nest overrun', () => {
    const { colony, nest } = startFight(200, 900);
    advanceDays(colony, 16);
    expect(colony.island.nests).not.toContain(nest);
  });
});

describe('rivals', () => {
  it('return to an island where they have died out', () => {
    const colony = createEmptyIsland(JULY_DAY);
    repeatUntil(
      () => tryReplaceRivals(colony, colony.island),
      () => colony.island.nests.length > 0,
    );
    expect(listFactionNests(colony.island, 1)).toHaveLength(1);
  });
});

describe('predators', () => {
  it.each([
    ['spider', 'woodland'],
    ['bird', 'woodland'],
    ['antlion', 'dunes'],
  ] as const)('include a %s that kills ants in the %s', (kind, biome) => {
    const colony = createEmptyIsland(70, 'harvester');
    const { island } = colony;
    const nest = placeNest(colony, findBiomeSite(biome), 250);
    advanceWithinDays(colony, () => nest.foodSources.some((source) => (source.trail?.walkerCount ?? 0) > 20), 60);
    repeatUntil(
      () => {
        island.predators = [];
        tryAddPredator(colony, island);
      },
      () => island.predators[0]?.kind === kind,
    );
    const [predator] = island.predators;
    advanceDays(colony, 6);
    expect(predator.killCount).toBeGreaterThan(0);
  });
});

describe('the nuptial flight', () => {
  function tryFlight(day: number, workerCount: number) {
    const colony = createEmptyIsland(day);
    placeNest(colony, WOODLAND, workerCount);
    repeatUntil(
      () => updateNuptialFlight(colony, colony.island),
      () => colony.island.nuptialFlight !== null,
    );
    return colony;
  }

  it("is noted for a mature colony in its species' months", () => {
    expect(listNoteTexts(tryFlight(JULY_DAY, 2500))).toContainEqual(expect.stringContaining('nuptial flight'));
  });

  it('changes no count', () => {
    expect(getOutdoorPopulation(tryFlight(JULY_DAY, 2500).island)).toBe(2500);
  });

  it('happens once a year', () => {
    const colony = tryFlight(JULY_DAY, 2500);
    advanceColony(colony, 30 * 107);
    expect(listNoteTexts(colony).filter((text) => text.includes('nuptial flight'))).toHaveLength(1);
  });

  it('does not happen in another month', () => {
    expect(tryFlight(2, 2500).island.nuptialFlight).toBeNull();
  });

  it('does not happen in a young colony', () => {
    expect(tryFlight(JULY_DAY, 500).island.nuptialFlight).toBeNull();
  });
});
