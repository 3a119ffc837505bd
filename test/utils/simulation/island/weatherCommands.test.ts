import { advanceDays, type OpenColony, releaseColony, reloadColony } from '../../../../dev/testColonies';
import { applyCommand } from '../../../../src/utils/simulation/colony/applyCommand';
import { advanceColony } from '../../../../src/utils/simulation/colony/advanceColony';
import { getPointDistance } from '../../../../src/utils/simulation/island/geometry';
import { getGroundMoisturePct } from '../../../../src/utils/simulation/island/groundMoisture';
import { getRegrowthRatio, isHazardAt } from '../../../../src/utils/simulation/island/hazards';
import { createIslandSnapshot } from '../../../../src/utils/simulation/island/islandSnapshot';
import {
  forEachCellNear,
  getCellCenter,
  getCellIndex,
  isDryCell,
} from '../../../../src/utils/simulation/island/terrain/terrainGrid';
import {
  admitWorkers,
  advanceWithinDays,
  createEmptyIsland,
  findBiomeSite,
  getPosition,
  ISLAND_SEED,
  listExposedAnts,
  listNoteTexts,
  placeNest,
} from '../../../fixtures/islandColony';

const DUNES = findBiomeSite('dunes');
const HEATH = findBiomeSite('heath');
const WOODLAND = findBiomeSite('woodland');
const SEA = { x: -155, y: 0 };

let busyColony: OpenColony;

/** Returns a summer colony with busy nests in the dunes: the player's, and a rival's 2.5 m away. */
function createBusyColony(): OpenColony {
  if (!busyColony) {
    busyColony = createEmptyIsland(95);
    placeNest(busyColony, DUNES, 200);
    placeNest(busyColony, { x: DUNES.x + 2.5, y: DUNES.y }, 200, 1);
    advanceDays(busyColony, 10);
  }
  return reloadColony(busyColony);
}

/** Returns a copy of colony in which all ground is parched. */
function parchGround(colony: OpenColony): OpenColony {
  const { terrain } = colony.island;
  return reloadColony({ ...colony, terrain: { ...terrain, moisture: new Uint8Array(terrain.moisture.length) } });
}

function callLightning(colony: OpenColony, point: { x: number; y: number }) {
  return applyCommand(colony, { type: 'triggerLightning', x: point.x, y: point.y });
}

function callDownpour(colony: OpenColony, point: { x: number; y: number }) {
  return applyCommand(colony, { type: 'triggerDownpour', x: point.x, y: point.y });
}

describe('lightning', () => {
  const countExposedNear = (colony: OpenColony, point = DUNES) =>
    listExposedAnts(colony).filter((ant) => getPointDistance(getPosition(colony, ant), point) <= 1.5).length;

  it('acceptance check 8: lightning', () => {
    const colony = createBusyColony();
    const victimCount = countExposedNear(colony);
    expect(victimCount).toBeGreaterThan(20);
    expect(getGroundMoisturePct(colony, colony.island, DUNES.x, DUNES.y)).toBeLessThan(30);

    callLightning(colony, DUNES);

    expect(countExposedNear(colony)).toBe(0);
    expect(colony.island.burningCells).toHaveLength(1);
    expect(colony.records.pendingWeatherEvents).toMatchObject([
      { kind: 'lightning', source: 'player', antsKilled: victimCount },
    ]);
    expect(colony.records.pendingNotes).toMatchObject([
      { isPlayerAction: true, text: expect.stringContaining(`killed ${victimCount} `) },
    ]);
  });

  it('spares the ants that are further away or underground', () => {
    const colony = createBusyColony();
    const expectedCount = colony.island.ants.length - countExposedNear(colony);
    callLightning(colony, DUNES);
    expect(colony.island.ants).toHaveLength(expectedCount);
  });

  it('kills ants of both sides', () => {
    const result = callLightning(createBusyColony(), { x: DUNES.x + 1.25, y: DUNES.y });
    expect(result.message).toMatch(/killed \d+ ants \(\d+ yours, \d+ rivals\)/);
  });

  it('spares the ants in the tube', () => {
    const colony = createBusyColony();
    admitWorkers(colony, 5);
    expect(callLightning(colony, colony.island.terrain.landmarks.tube[0]).message).toContain('killed no ants');
  });

  it('starts no fire on damp ground', () => {
    const colony = createBusyColony();
    callLightning(colony, WOODLAND);
    expect(colony.island.burningCells).toEqual([]);
  });

  it('says that a strike at sea did no harm', () => {
    expect(callLightning(createBusyColony(), SEA).message).toBe('Lightning struck the sea and did no harm.');
  });
});

describe('fire', () => {
  function burnOut(point: { x: number; y: number }): OpenColony {
    const colony = parchGround(createEmptyIsland(105));
    callLightning(colony, point);
    advanceWithinDays(colony, () => colony.island.fireReport === null, 40);
    return colony;
  }

  it('spreads further in heather than in sand', () => {
    expect(burnOut(HEATH).island.burnScars.size).toBeGreaterThan(3 * burnOut(DUNES).island.burnScars.size);
  });

  it('reports the scorched area when it has burnt out', () => {
    expect(listNoteTexts(burnOut(HEATH))).toContainEqual(
      expect.stringMatching(/^The fire is out\. It scorched [\d,]+ m²/),
    );
  });

  it('leaves ground that regrows in a year', () => {
    const { island, tick } = burnOut(HEATH);
    const cellIndex = getCellIndex(island.terrain, HEATH.x, HEATH.y);
    expect(getRegrowthRatio(island, cellIndex, tick)).toBeLessThan(0.15);
    expect(getRegrowthRatio(island, cellIndex, tick + 365 * 107)).toBe(1);
  });

  it('is put out by a downpour', () => {
    const colony = createBusyColony();
    callLightning(colony, DUNES);
    callDownpour(colony, DUNES);
    expect(colony.island.burningCells).toEqual([]);
  });
});

describe('a downpour', () => {
  /** Returns a colony whose nest lies in the lowest cell near WOODLAND, so that a downpour there floods it. */
  function createLowNestColony() {
    const colony = createEmptyIsland(95);
    const dryRun = reloadColony(colony);
    callDownpour(dryRun, WOODLAND);
    const nest = placeNest(colony, getCellCenter(colony.island.terrain, dryRun.island.floods[0].cellIndices[40]), 200);
    advanceDays(colony, 8);
    return { colony, nest };
  }

  it('floods the lower half of the ground within 15 m', () => {
    const colony = createBusyColony();
    const { terrain } = colony.island;
    callDownpour(colony, WOODLAND);
    const elevations = { flooded: [] as number[], dry: [] as number[] };
    forEachCellNear(terrain, WOODLAND, 15, (index) => {
      if (isDryCell(terrain, index))
        elevations[colony.island.hazardCounts[index] ? 'flooded' : 'dry'].push(terrain.elevation[index]);
    });
    expect(Math.abs(elevations.dry.length - elevations.flooded.length)).toBeLessThanOrEqual(1);
    expect(Math.max(...elevations.flooded)).toBeLessThanOrEqual(Math.min(...elevations.dry));
  });

  it('drowns the exposed ants on flooded ground', () => {
    const { colony } = createLowNestColony();
    const { message } = callDownpour(colony, WOODLAND);
    const positions = listExposedAnts(colony).map((ant) => getPosition(colony, ant));
    expect(message).toMatch(/drowned \d+ of your ants/);
    expect(positions.filter(({ x, y }) => isHazardAt(colony.island, x, y))).toEqual([]);
  });

  it('spares the workers inside a flooded nest', () => {
    const { colony, nest } = createLowNestColony();
    const workerCount = nest.countedWorkers;
    callDownpour(colony, WOODLAND);
    expect(nest.countedWorkers).toBe(workerCount);
  });

  it('drowns no more ants after the first losses', () => {
    const { colony } = createLowNestColony();
    callDownpour(colony, WOODLAND);
    advanceDays(colony, 12);
    const outdoorSamples = colony.records.pendingSamples.filter((sample) => sample.scope === 'outdoor');
    expect(outdoorSamples.slice(-11).map((sample) => sample.deathsWeather)).toEqual(new Array(11).fill(0));
  });

  it('drains completely', () => {
    const colony = createEmptyIsland(95);
    callDownpour(colony, WOODLAND);
    advanceDays(colony, 11);
    expect(colony.island.hazardCounts.includes(1)).toBe(false);
  });

  it('says that a downpour at sea did no harm', () => {
    expect(callDownpour(createBusyColony(), SEA).message).toBe('A downpour fell on the sea and did no harm.');
  });
});

describe('weather calls', () => {
  it('are rejected while the port is closed', () => {
    expect(applyCommand(releaseColony('fire', ISLAND_SEED), { type: 'triggerLightning', x: 0, y: 0 }).isAccepted).toBe(
      false,
    );
  });

  it('are rejected at a point that is not finite', () => {
    expect(callDownpour(createBusyColony(), { x: NaN, y: 0 }).isAccepted).toBe(false);
  });

  it('leave a colony that reloads exactly after a hundred quick calls', () => {
    const colony = createBusyColony();
    for (let index = 0; index < 100; index++) {
      const call = index % 3 === 0 ? callDownpour : callLightning;
      call(colony, { x: DUNES.x + ((index * 7) % 40) - 20, y: DUNES.y + ((index * 13) % 60) });
      advanceColony(colony, 1);
    }
    const reloaded = reloadColony(colony);
    for (const copy of [colony, reloaded]) advanceDays(copy, 5);
    expect(createIslandSnapshot(reloaded.island, reloaded.tick)).toEqual(
      createIslandSnapshot(colony.island, colony.tick),
    );
  });
});
