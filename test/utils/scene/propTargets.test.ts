import { createOverviewCamera } from '../../../src/utils/rendering/camera/cameraMath';
import { listPropTargets } from '../../../src/utils/scene/propTargets';
import { createSceneArea, getCameraLimits } from '../../../src/utils/scene/sceneLimits';

const INSETS = { top: 64, bottom: 84, left: 0, right: 0 };

describe.each([
  [320, 568],
  [390, 844],
  [844, 390],
  [700, 412],
  [412, 760],
  [820, 820],
])('in a %i×%i scene', (width, height) => {
  const area = createSceneArea({ width, height }, INSETS, 0);
  const targets = listPropTargets(createOverviewCamera(getCameraLimits('farm', area, {})), area);

  it('has a target for all seven props', () => {
    expect(targets).toHaveLength(7);
  });

  it('makes each target at least 44 pt', () => {
    expect(Math.min(...targets.flatMap(({ rect }) => [rect.width, rect.height]))).toBeGreaterThanOrEqual(44);
  });
});
