import { advanceDays, advanceUntil, growColony, releaseColony, reloadColony } from '../../../../dev/testColonies';
import {
  measureLargestStoreRiseUg,
  measureStaleTrailTraffic,
} from '../../../../dev/validation/farm/colonyMeasurements';
import {
  listHomingTimeRatios,
  listUnsupportedPoses,
  measureLongestStallSeconds,
} from '../../../../dev/validation/farm/movementMeasurements';
import { advanceColony } from '../../../../src/utils/simulation/colony/advanceColony';
import { describeAnt, findNearestFarmAnt, locateAnt } from '../../../../src/utils/simulation/colony/antQueries';
import { computeAntPose, createAntPose } from '../../../../src/utils/simulation/farm/antPose';
import { SPECIES_IDS } from '../../../../src/utils/simulation/species/speciesCatalog';

const colony = growColony('fire', 300);

describe('movement', () => {
  it.each(SPECIES_IDS)('keeps a founding %s queen in dug space or on the surface', (speciesId) => {
    expect(listUnsupportedPoses(releaseColony(speciesId), 800, 1)).toEqual([]);
  });

  it('keeps every worker in dug space or on the surface', () => {
    expect(listUnsupportedPoses(reloadColony(colony), 1000, 13)).toEqual([]);
  });

  it('never moves an ant more than 5 mm in a tick', () => {
    const copy = reloadColony(colony);
    const [before, after] = [createAntPose(), createAntPose()];
    const ants = copy.farm.workers.slice(0, 40);
    let largestStepMm = 0;
    for (let tick = 0; tick < 600; tick++) {
      const positions = ants.map((ant) => {
        computeAntPose(copy.farm.nest, ant, copy.tick + 0.5, before);
        return { ...before };
      });
      advanceColony(copy, 1);
      ants.forEach((ant, index) => {
        computeAntPose(copy.farm.nest, ant, copy.tick + 0.5, after);
        largestStepMm = Math.max(largestStepMm, Math.hypot(after.x - positions[index].x, after.y - positions[index].y));
      });
    }

    expect(largestStepMm).toBeLessThanOrEqual(5);
  });

  it('leaves no walking ant in one spot for 60 s', () => {
    expect(measureLongestStallSeconds(reloadColony(colony), 900)).toBeLessThan(60);
  });

  it('brings laden foragers home within 3 times the direct time', () => {
    const ratios = listHomingTimeRatios(reloadColony(colony), 600);

    expect(ratios.length).toBeGreaterThan(20);
    expect(Math.max(...ratios)).toBeLessThanOrEqual(3);
  });
});

describe('foraging', () => {
  it('adds nothing to the stores with no feeder and no prey', () => {
    expect(measureLargestStoreRiseUg(reloadColony(colony), 15)).toBe(0);
  });

  it('abandons the trail to an exhausted source', () => {
    expect(measureStaleTrailTraffic(reloadColony(colony))).toBeLessThanOrEqual(0.1);
  });

  it('includes catching springtails', () => {
    expect(colony.records.pendingNotes.map(({ text }) => text)).toContain(
      'A scout caught a springtail for the first time.',
    );
  });
});

describe('work in the nest', () => {
  it('sorts most pupae into the pupa rooms', () => {
    const sortedCount = colony.farm.nest.usableRooms.pupa.reduce((sum, room) => sum + room.broodCounts.pupa, 0);

    expect(sortedCount / colony.farm.broodCounts.pupa).toBeGreaterThan(0.5);
  });

  it('takes a dead worker to the midden', () => {
    const copy = reloadColony(colony);
    const [midden] = copy.farm.nest.usableRooms.midden;
    advanceUntil(copy, () => copy.farm.workers.some(({ load }) => load === 'corpse'));
    const undertaker = copy.farm.workers.find(({ load }) => load === 'corpse');
    advanceUntil(copy, () => undertaker?.arriveTick === copy.tick);

    expect(undertaker).toMatchObject({ role: 'undertaker', load: 'corpse', nodeId: midden.nodeId });
  });

  it('raises the mound only with soil that was dug', () => {
    const copy = reloadColony(colony);
    const { nest } = copy.farm;
    const [initialDugMm2, initialDepositMm2] = [nest.dugAreaMm2, nest.mound.depositedMm2];
    advanceDays(copy, 30);

    expect((nest.mound.depositedMm2 - initialDepositMm2) / (nest.dugAreaMm2 - initialDugMm2)).toBeCloseTo(1.2, 0);
  });
});

describe('ant queries', () => {
  it('describe every ant’s activity without a placeholder', () => {
    const activities = colony.farm.workers.map(({ id }) => describeAnt(colony, id)?.activity);

    expect(activities.filter((activity) => !/^[A-Z][a-z ]+$/.test(activity ?? ''))).toEqual([]);
  });

  it('find the queen at her own location', () => {
    const { x, y } = locateAnt(colony, 1, colony.tick) ?? { x: NaN, y: NaN };

    expect(findNearestFarmAnt(colony, x, y, colony.tick, 10)).toBe(1);
  });

  it('find no ant in undug soil', () => {
    expect(findNearestFarmAnt(colony, 10, 395, colony.tick, 10)).toBeNull();
  });

  it('describe an unknown id as null', () => {
    expect(describeAnt(colony, 999999)).toBeNull();
  });
});
