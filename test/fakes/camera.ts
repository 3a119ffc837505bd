import { createCameraDirector } from '../../src/utils/scene/cameraDirector';
import { createSceneArea } from '../../src/utils/scene/sceneLimits';

export const PHONE_AREA = createSceneArea({ width: 390, height: 844 }, { top: 70, bottom: 90, left: 0, right: 0 }, 0);

/** Returns a director whose camera completes each motion at once. */
export function createTestDirector(runner, { isReducedMotion = false } = {}) {
  let camera = { centerX: 0, centerY: 0, scale: 1 };
  const controller = {
    getCamera: () => camera,
    setLimits: jest.fn(),
    moveCamera: jest.fn((_kind, target) => {
      camera = target;
    }),
  };
  return { controller, director: createCameraDirector(runner, controller, isReducedMotion) };
}
