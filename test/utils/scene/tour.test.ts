import { advanceDays } from '../../../dev/testColonies';
import { convertScreenToWorld } from '../../../src/utils/rendering/camera/cameraMath';
import { colonyViewStore, resetColonyView } from '../../../src/utils/runner/colonyViewStore';
import { createSceneArea } from '../../../src/utils/scene/sceneLimits';
import { chooseTourSubject, startTour } from '../../../src/utils/scene/tour';
import { createTestDirector } from '../../fakes/camera';
import { createReleasedColony, startTestRunner } from '../../fakes/runner';
import { createEmptyIsland, findBiomeSite, placeNest } from '../../fixtures/islandColony';

const FULL_SCREEN_AREA = createSceneArea({ width: 390, height: 844 }, { top: 0, bottom: 0, left: 0, right: 0 }, 0);
const SCENE_BOUNDS = {
  farm: { minX: 0, maxX: 300, minY: 0, maxY: 400 },
  island: { minX: -160, maxX: 160, minY: -160, maxY: 160 },
};

function createSettledIsland() {
  const colony = createEmptyIsland();
  ['woodland', 'meadow', 'heath', 'dunes'].forEach((biome, index) =>
    placeNest(colony, findBiomeSite(biome), 900, index === 3 ? 1 : 0),
  );
  advanceDays(colony, 10);
  return colony;
}

/** Returns the world point at the center of the screen, once a second, through 10 shots. */
function recordTourCenters(colony, mode) {
  const { runner, clock } = startTestRunner(colony);
  const { director } = createTestDirector(runner);
  const stopTour = startTour(colony, mode);
  const centers = Array.from({ length: 170 }, () => {
    clock.advanceFrames(60);
    const { camera } = director.updateShot(FULL_SCREEN_AREA, 1000);
    const { sceneId } = colonyViewStore.getState();
    jest.advanceTimersByTime(1000);
    return { sceneId, ...convertScreenToWorld(camera, FULL_SCREEN_AREA, { x: 195, y: 422 }) };
  });
  stopTour();
  return centers;
}

function isInBounds({ sceneId, x, y }) {
  const { minX, maxX, minY, maxY } = SCENE_BOUNDS[sceneId];
  return x >= minX && x <= maxX && y >= minY && y <= maxY;
}

beforeEach(() => {
  jest.useFakeTimers();
  resetColonyView();
});

it('stays on the glass in a farm tour of a lone queen', () => {
  expect(recordTourCenters(createReleasedColony(), 'farmTour').filter((center) => !isInBounds(center))).toEqual([]);
});

it('stays in bounds in a colony tour of a settled island', () => {
  expect(recordTourCenters(createSettledIsland(), 'colonyTour').filter((center) => !isInBounds(center))).toEqual([]);
});

it('visits both the island and the farm in a colony tour', () => {
  const sceneIds = recordTourCenters(createSettledIsland(), 'colonyTour').map(({ sceneId }) => sceneId);
  expect(new Set(sceneIds)).toEqual(new Set(['island', 'farm']));
});

it('chooses a different kind of subject from the previous shot', () => {
  const colony = createSettledIsland();
  const firstKind = chooseTourSubject(colony, 'colonyTour', []).kind;
  expect(chooseTourSubject(colony, 'colonyTour', [firstKind]).kind).not.toBe(firstKind);
});
