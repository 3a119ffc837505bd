import { createCountingGraphics } from '../../../dev/benchmark/countingGraphics';
import { resetColonyView } from '../../../src/utils/runner/colonyViewStore';
import { createScenePresenter } from '../../../src/utils/scene/scenePresenter';
import { createTestDirector, PHONE_AREA } from '../../fakes/camera';
import { startTestRunner } from '../../fakes/runner';

const INPUT = { area: PHONE_AREA, pixelRatio: 3, isCovered: false, isReducedMotion: false, pressedPropId: null };

let presenter;

/** Returns a running scene whose images have loaded, and a function that counts the pictures of the next second. */
async function startScene() {
  const { runner, clock, appState } = startTestRunner();
  const output = {
    presentFrame: jest.fn(),
    onLoadingChange: jest.fn(),
    onError: (error) => {
      throw error;
    },
  };
  const services = { clock, appState, graphics: createCountingGraphics().graphics };
  presenter = createScenePresenter(runner, createTestDirector(runner).director, services, output);
  presenter.setInput(INPUT);

  async function countFrames() {
    output.presentFrame.mockClear();
    clock.advanceFrames(60);
    await new Promise(setImmediate);
    return output.presentFrame.mock.calls.length;
  }
  await countFrames();
  await countFrames();
  return { runner, countFrames };
}

beforeEach(resetColonyView);
afterEach(() => presenter.dispose());

it('records one picture per frame while the colony runs', async () => {
  const { countFrames } = await startScene();
  expect(await countFrames()).toBe(60);
});

it('records nothing once a paused scene has settled', async () => {
  const { runner, countFrames } = await startScene();
  runner.pause();
  await countFrames();
  expect(await countFrames()).toBe(0);
});

it('records nothing while covered', async () => {
  const { countFrames } = await startScene();
  presenter.setInput({ ...INPUT, isCovered: true });
  expect(await countFrames()).toBe(0);
});

it('draws the effect of a command while paused', async () => {
  const { runner, countFrames } = await startScene();
  runner.pause();
  await countFrames();
  runner.dispatch({ type: 'setLight', mode: 'off', color: '#FFFFFF', brightness: 1 });
  expect(await countFrames()).toBeGreaterThan(0);
});
