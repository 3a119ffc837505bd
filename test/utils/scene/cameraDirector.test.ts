import { convertWorldToScreen } from '../../../src/utils/rendering/camera/cameraMath';
import {
  colonyViewStore,
  flyTo,
  followAnt,
  followFood,
  resetColonyView,
  showScene,
} from '../../../src/utils/runner/colonyViewStore';
import { startCinematic } from '../../../src/utils/scene/cinematic';
import { createSceneArea } from '../../../src/utils/scene/sceneLimits';
import { locateAnt } from '../../../src/utils/simulation/colony/antQueries';
import { findFoodItem } from '../../../src/utils/simulation/farm/foodItems';
import { addEmergingAnt, killAnt, retireAnt } from '../../../src/utils/simulation/island/ants';
import { createTestDirector, PHONE_AREA } from '../../fakes/camera';
import { startTestRunner } from '../../fakes/runner';
import { createEmptyIsland, findBiomeSite, placeNest } from '../../fixtures/islandColony';

const ROOM_LOCATION = { scene: 'farm', x: 150, y: 200 };

function startScene(options) {
  const context = startTestRunner();
  const { controller, director } = createTestDirector(context.runner, options);
  function runFrame(area = PHONE_AREA) {
    context.clock.advanceFrames(1);
    return director.updateShot(area, 1000 / 60).camera;
  }
  runFrame();
  return { ...context, controller, director, runFrame };
}

beforeEach(resetColonyView);

it.each([1, 25])('keeps the followed ant near the center at %i×', (speed) => {
  const { runner, colony, runFrame } = startScene();
  runner.setSpeed(speed);
  followAnt(colony.farm.queen.id);
  for (let frameIndex = 0; frameIndex < 120; frameIndex++) runFrame();

  const offsets = Array.from({ length: 600 }, () => {
    const { x, y } = convertWorldToScreen(
      runFrame(),
      PHONE_AREA,
      locateAnt(colony, colony.farm.queen.id, runner.getTime()),
    );
    return Math.hypot(x - 195, y - 412);
  });

  expect(Math.max(...offsets)).toBeLessThan(100);
});

it('follows the ant that picks up the followed food', () => {
  const { runner, colony, runFrame } = startScene();
  runner.setSpeed(25);
  followFood(runner.dispatch({ type: 'addFood', foodType: 'cricket' }).foodItemId);
  while (colonyViewStore.getState().followedFoodItemId !== null) runFrame();
  expect(colonyViewStore.getState().followedAntId).toBe(colony.farm.queen.id);
});

it('shows the followed food until an ant picks it up', () => {
  const { runner, colony, runFrame } = startScene();
  const { foodItemId } = runner.dispatch({ type: 'addFood', foodType: 'cricket' });
  followFood(foodItemId);
  expect(runFrame().centerX).toBeCloseTo(findFoodItem(colony.farm, foodItemId).x);
});

it.each([
  ['enters a nest', (island, ant, nest) => retireAnt(island, ant, nest), 'into the nest'],
  ['dies', (island, ant) => killAnt(island, ant, 'deathsPredator'), 'Her life'],
])('says what happened when the followed ant %s outdoors', (_, removeAnt, expectedText) => {
  const colony = createEmptyIsland();
  const nest = placeNest(colony, findBiomeSite('meadow'), 300);
  const ant = addEmergingAnt(colony, colony.island, nest, colony.tick);
  const { director } = createTestDirector(startTestRunner(colony).runner);
  followAnt(ant.id);
  director.updateShot(PHONE_AREA, 0);

  removeAnt(colony.island, ant, nest);
  director.updateShot(PHONE_AREA, 0);

  expect(colonyViewStore.getState().caption.text).toContain(expectedText);
});

it('says where the ants are when the map has no nest yet', () => {
  const { director } = createTestDirector(startTestRunner(createEmptyIsland()).runner);
  director.updateShot(PHONE_AREA, 0);
  showScene('island');
  director.updateShot(PHONE_AREA, 0);
  expect(colonyViewStore.getState().caption.text).toContain('No nests yet');
});

it('says so when the followed ant no longer exists', () => {
  const { runFrame } = startScene();
  followAnt(987_654);
  runFrame();
  expect(colonyViewStore.getState()).toMatchObject({
    followedAntId: null,
    caption: { text: expect.stringContaining('Her life') },
  });
});

it('keeps a zoomed camera when the layout changes', () => {
  const { runFrame } = startScene();
  flyTo(ROOM_LOCATION);
  const cameraBefore = runFrame();
  const camera = runFrame(createSceneArea({ width: 700, height: 420 }, { top: 0, bottom: 0, left: 0, right: 0 }, 0));
  expect(camera).toEqual(cameraBefore);
});

it('cuts instead of flying under reduced motion', () => {
  const { controller, runFrame } = startScene({ isReducedMotion: true });
  flyTo(ROOM_LOCATION);
  runFrame();
  expect(controller.moveCamera).toHaveBeenLastCalledWith('flight', expect.anything(), 0);
});

it('restores the camera after a tour', () => {
  const { colony, director, runFrame } = startScene();
  flyTo(ROOM_LOCATION);
  const cameraBefore = runFrame();
  const endCinematic = startCinematic(colony, 'farmTour', director);
  runFrame();
  endCinematic();
  const camera = runFrame();
  expect(camera).toEqual({ ...cameraBefore, centerY: expect.closeTo(cameraBefore.centerY) });
});
