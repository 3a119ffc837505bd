import { releaseColony } from '../../../../dev/testColonies';
import type { Colony } from '../../../../src/types/colony';
import type { SceneFrame } from '../../../../src/types/scene';
import { createFarmRenderer } from '../../../../src/utils/rendering/farm/createFarmRenderer';
import { createStillFrame } from '../../../../src/utils/rendering/stillFrame';
import { advanceColony } from '../../../../src/utils/simulation/colony/advanceColony';
import { locateAnt } from '../../../../src/utils/simulation/colony/antQueries';
import { applyCommand } from '../../../../src/utils/simulation/colony/applyCommand';
import { createCountingGraphics } from '../../../../dev/benchmark/countingGraphics';
import { createInhabitedFarm } from './farmFixtures';

const VIEWPORT = { widthPt: 390, heightPt: 844, pixelRatio: 3, overscanPt: 0 };

function createFoundingColony(): Colony {
  const colony = releaseColony('fire');
  advanceColony(colony, 600);
  return colony;
}

async function prepareRenderer(colony: Colony) {
  const { graphics, canvas, takeCallCount } = createCountingGraphics();
  const renderer = await createFarmRenderer(graphics, colony);
  const stillFrame = createStillFrame({ centerX: 150, centerY: 200, scale: 1.1 }, VIEWPORT, colony.farm.tick);
  const draw = (overrides: Partial<SceneFrame> = {}): boolean =>
    renderer.draw(canvas, colony, { ...stillFrame, ...overrides });
  return { renderer, draw, takeCallCount };
}

describe('createFarmRenderer', () => {
  it('completes the picture in its first frame', async () => {
    const { draw } = await prepareRenderer(createFoundingColony());

    expect(draw()).toBe(false);
  });

  it('finds the queen where she is drawn', async () => {
    const colony = createFoundingColony();
    const queenId = colony.farm.queen?.id ?? NaN;
    const { x, y } = locateAnt(colony, queenId, colony.tick) ?? { x: NaN, y: NaN };
    const { renderer, draw } = await prepareRenderer(colony);

    draw();

    expect(renderer.findDrawnAnt(x, y, 10)).toBe(queenId);
  });

  it('finds no ant in solid soil', async () => {
    const { renderer, draw } = await prepareRenderer(createFoundingColony());

    draw();

    expect(renderer.findDrawnAnt(20, 380, 10)).toBeNull();
  });

  it('requests frames while a misting lasts, even when paused', async () => {
    const colony = createFoundingColony();
    const { draw } = await prepareRenderer(colony);
    draw();

    applyCommand(colony, { type: 'mistFarm' });

    expect([draw({ animationTimeS: 1 }), draw({ animationTimeS: 10 })]).toEqual([true, false]);
  });

  it('draws a crowded farm with at most 2,500 native calls', async () => {
    const { draw, takeCallCount } = await prepareRenderer({
      ...createFoundingColony(),
      farm: createInhabitedFarm(2400, 'fire'),
    });
    draw();
    takeCallCount();

    draw({ animationTimeS: 1 / 60 });

    expect(takeCallCount()).toBeLessThanOrEqual(2500);
  });
});
