import { convertWorldToScreen, createOverviewCamera } from '../../../src/utils/rendering/camera/cameraMath';
import {
  colonyViewStore,
  openPanel,
  resetColonyView,
  showScene,
  updateColonyView,
} from '../../../src/utils/runner/colonyViewStore';
import { getCameraLimits } from '../../../src/utils/scene/sceneLimits';
import { listSceneDestinations } from '../../../src/utils/scene/sceneSummary';
import { handleSceneDoubleTap, handleSceneTap } from '../../../src/utils/scene/sceneTaps';
import { PHONE_AREA } from '../../fakes/camera';
import { startTestRunner } from '../../fakes/runner';
import { createEmptyIsland, findBiomeSite, placeNest } from '../../fixtures/islandColony';

function createTapOnNest() {
  const colony = createEmptyIsland();
  const nest = placeNest(colony, findBiomeSite('meadow'), 300);
  const limits = getCameraLimits('island', PHONE_AREA, colony);
  const camera = createOverviewCamera(limits);
  const tap = {
    runner: startTestRunner(colony).runner,
    camera,
    limits,
    point: convertWorldToScreen(camera, PHONE_AREA, nest),
  };
  return { colony, nest, tap, haptics: { playHeavyImpact: jest.fn() } };
}

beforeEach(() => {
  resetColonyView();
  showScene('island');
});

it('opens a tapped nest', () => {
  const { nest, tap, haptics } = createTapOnNest();
  handleSceneTap(tap, haptics);
  expect(colonyViewStore.getState()).toMatchObject({ sceneId: 'nest', nestId: nest.id });
});

it('flies down to a double-tapped nest', () => {
  const { nest, tap } = createTapOnNest();
  handleSceneDoubleTap(tap);
  expect(colonyViewStore.getState().cameraRequest).toMatchObject({
    location: { x: nest.x, y: nest.y },
    viewWidth: 0.45,
  });
});

it('selects the ant that the map has drawn under a tap', () => {
  const { tap, haptics } = createTapOnNest();
  handleSceneTap({ ...tap, point: { x: 1, y: 1 }, findDrawnAnt: () => 42 }, haptics);
  expect(colonyViewStore.getState().selectedAntId).toBe(42);
});

it('flies down to a double-tapped border fight', () => {
  const { colony, nest, tap } = createTapOnNest();
  const fightPoint = { x: nest.x + 3, y: nest.y };
  colony.island.fights.push(fightPoint);
  handleSceneDoubleTap({ ...tap, point: convertWorldToScreen(tap.camera, PHONE_AREA, fightPoint) });
  expect(colonyViewStore.getState().cameraRequest.location).toMatchObject(fightPoint);
});

it('calls lightning at the tapped point while the Weather tool is open', () => {
  const { colony, nest, tap, haptics } = createTapOnNest();
  openPanel('weather');
  handleSceneTap(tap, haptics);
  expect(colony.records.pendingWeatherEvents).toContainEqual(
    expect.objectContaining({ kind: 'lightning', x: expect.closeTo(nest.x, 1) }),
  );
});

it.each([
  ['lightning', 1],
  ['downpour', 0],
])('plays the haptic for %s %i times', (weatherTool, expectedCount) => {
  const { tap, haptics } = createTapOnNest();
  updateColonyView({ panelId: 'weather', weatherTool });
  handleSceneTap(tap, haptics);
  expect(haptics.playHeavyImpact).toHaveBeenCalledTimes(expectedCount);
});

it('opens a nest through the screen reader destinations', () => {
  const { colony, nest } = createTapOnNest();
  listSceneDestinations(colony, 'island')[0].show();
  expect(colonyViewStore.getState().nestId).toBe(nest.id);
});
