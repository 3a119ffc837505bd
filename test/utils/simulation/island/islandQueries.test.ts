import { advanceDays, reloadColony } from '../../../../dev/testColonies';
import type { IslandSnapshot } from '../../../../src/types/islandSnapshot';
import { advanceColony } from '../../../../src/utils/simulation/colony/advanceColony';
import { getPointDistance } from '../../../../src/utils/simulation/island/geometry';
import { computeIslandAntPose, createIslandAntPose } from '../../../../src/utils/simulation/island/islandAntPose';
import {
  describeIslandAnt,
  findNearestIslandAnt,
  findNearestTrailPoint,
  findNestAt,
} from '../../../../src/utils/simulation/island/islandQueries';
import { createIslandSnapshot, restoreIsland } from '../../../../src/utils/simulation/island/islandSnapshot';
import { listIslandSubjects } from '../../../../src/utils/simulation/island/islandSubjects';
import {
  admitWorkers,
  createEmptyIsland,
  findBiomeSite,
  listExposedAnts,
  placeNest,
} from '../../../fixtures/islandColony';

const WOODLAND = findBiomeSite('woodland');
const colony = createEmptyIsland();
placeNest(colony, WOODLAND, 200);
admitWorkers(colony, 30);
advanceDays(colony, 20);

describe('computeIslandAntPose', () => {
  it('never moves an ant more than 15 mm in a tick', () => {
    const copy = reloadColony(colony);
    const previousPoses = new Map();
    let longestStepM = 0;
    for (let tick = 0; tick < 900; tick++) {
      for (const ant of copy.island.ants) {
        const pose = createIslandAntPose();
        computeIslandAntPose(ant, copy.tick, pose);
        longestStepM = Math.max(longestStepM, getPointDistance(previousPoses.get(ant.id) ?? pose, pose));
        previousPoses.set(ant.id, pose);
      }
      advanceColony(copy, 1);
    }
    expect(longestStepM).toBeLessThan(0.015);
  });
});

describe('island queries', () => {
  it('find the ant under a tap', () => {
    const [ant] = listExposedAnts(colony).filter(
      ({ activity, nest }) => activity === 'tendingMound' && nest?.kind === 'outdoor',
    );
    const pose = createIslandAntPose();
    computeIslandAntPose(ant, colony.tick, pose);
    expect(findNearestIslandAnt(colony.island.ants, pose, 0.01, colony.tick)).toBe(ant);
  });

  it('find a nest only within the radius', () => {
    expect([1, 3].map((radiusM) => findNestAt(colony.island, WOODLAND.x + 2, WOODLAND.y, radiusM) !== null)).toEqual([
      false,
      true,
    ]);
  });

  it('lead from a point on a trail to an ant on it', () => {
    const [link] = colony.island.trails.filter((trail) => trail.kind === 'link');
    const { x, y } = link.path.points[link.path.points.length - 1];
    const { antId } = findNearestTrailPoint(colony, x, y, 1, colony.tick) ?? {};
    expect(colony.island.ants.find((ant) => ant.id === antId)?.trail).toBe(link);
  });

  it('describe no ant for an unknown id', () => {
    expect(describeIslandAnt(colony, -5)).toBeNull();
  });

  it('offer a tour the scout who leads the founders', () => {
    expect(listIslandSubjects(colony)).toContainEqual(
      expect.objectContaining({ kind: 'leadingFounders', antId: expect.any(Number) }),
    );
  });
});

describe('restoreIsland', () => {
  it.each<[string, (snapshot: IslandSnapshot) => void, RegExp]>([
    ['a negative worker count', ({ nests }) => (nests[0].countedWorkers = -1), /invalid nest/],
    ['a missing nest', (snapshot) => (snapshot.nests = []), /missing nest/],
    ['a missing tube', (snapshot) => snapshot.trails.shift(), /tube/],
    ['a trail with one point', ({ trails }) => (trails[1].path = [0, 0]), /invalid trail/],
    ['an unknown activity', ({ ants }) => (ants[0][9] = 99), /invalid ant row/],
    ['an ant whose segment has already ended', ({ ants }) => (ants[0][13] = -1), /invalid ant row/],
    ['a burn scar beyond the grid', ({ state }) => state.burnScars.push([70_000, 0]), /invalid burn scar/],
  ])('rejects %s', (_label, corruptSnapshot, expectedMessage) => {
    const snapshot = createIslandSnapshot(colony.island, colony.tick);
    corruptSnapshot(snapshot);
    expect(() => restoreIsland(snapshot, colony.island.terrain, colony.tick)).toThrow(expectedMessage);
  });
});
