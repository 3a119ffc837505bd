import { createCountingGraphics } from '../../../../dev/benchmark/countingGraphics';
import type { Colony } from '../../../../src/types/colony';
import type { Graphics } from '../../../../src/types/graphics';
import type { LiveFrame } from '../../../../src/types/liveFrame';
import type { Rectangle, SceneRenderer } from '../../../../src/types/scene';
import { renderImage } from '../../../../src/utils/rendering/common/canvas';
import { compileShader } from '../../../../src/utils/rendering/common/shader';
import { getLodgeLayout } from '../../../../src/utils/rendering/lodge/lodgeLayout';
import { createLodgeRenderer } from '../../../../src/utils/rendering/lodge/lodgeRenderer';
import { ROOM_SHADER } from '../../../../src/utils/rendering/lodge/roomShader';
import * as viewShaders from '../../../../src/utils/rendering/lodge/viewShaders';
import { getSkyState } from '../../../../src/utils/sky/skyState';
import { createNodeGraphics } from '../../../../tools/nodeGraphics';
import { createReleasedColony } from '../../../fakes/runner';
import { getMeanColor } from '../meanColor';

const SAMPLE_PX = 32;
const LAYOUT = getLodgeLayout(0.5);
const MIDNIGHT = getSkyState('slow', 0);
const WALL_RECT = { x: -60, y: 100, width: 40, height: 40 };
const SKY_RECT = { x: 130, y: -120, width: 30, height: 30 };
const LAND_RECT = { x: 70, y: -70, width: 30, height: 30 };

let graphics: Graphics;
let renderer: SceneRenderer<LiveFrame>;

/** Returns a frame whose view is filled by the larger side of rect. */
function createFrame({ x, y, width, height }: Rectangle, overrides: Partial<LiveFrame> = {}): LiveFrame {
  return {
    camera: { centerX: x + width / 2, centerY: y + height / 2, scale: SAMPLE_PX / Math.max(width, height) },
    viewport: { widthPt: SAMPLE_PX, heightPt: SAMPLE_PX, pixelRatio: 1, overscanPt: 0 },
    time: 0,
    speed: 0,
    animationTimeS: 0,
    selectedAntId: null,
    followedAntId: null,
    isScentVisible: false,
    areLabelsVisible: false,
    isReducedMotion: true,
    spriteBudget: 300,
    lodgeLayout: LAYOUT,
    sky: getSkyState('off', 0),
    pressedPropId: null,
    isRadioOn: false,
    isLoudspeakerOn: false,
    ...overrides,
  };
}

function renderMeanColor(frame: LiveFrame, colony: Colony = createReleasedColony()) {
  const image = renderImage(graphics, SAMPLE_PX, SAMPLE_PX, (canvas) => renderer.draw(canvas, colony, frame));
  return getMeanColor(image.readPixels() as Uint8Array);
}

function getPropRect(propId: string) {
  return LAYOUT.props.find((prop) => prop.id === propId)!.rect;
}

beforeAll(async () => {
  graphics = await createNodeGraphics();
  renderer = await createLodgeRenderer(graphics);
});

describe('the lodge shaders', () => {
  it.each(Object.entries({ ROOM_SHADER, ...viewShaders }))('compile: %s', (_name, source) => {
    expect(compileShader(graphics, source).getUniformCount()).toBeGreaterThan(0);
  });
});

describe('the lodge renderer', () => {
  it.each([
    [-900, 0],
    [1200, 0],
    [150, -700],
    [150, 1100],
  ])('paints the room as far out as (%i, %i) mm', (x, y) => {
    expect(renderMeanColor(createFrame({ x, y, width: 64, height: 64 })).red).toBeGreaterThan(20);
  });

  it('darkens the wall at night', () => {
    expect(renderMeanColor(createFrame(WALL_RECT, { sky: MIDNIGHT })).red).toBeLessThan(
      renderMeanColor(createFrame(WALL_RECT)).red * 0.85,
    );
  });

  it("lights the wall in the color of the farm's lamp", () => {
    const colony = createReleasedColony();
    colony.farm.habitat.lightColor = '#0040ff';
    const { red, blue } = renderMeanColor(createFrame(WALL_RECT, { sky: MIDNIGHT }), colony);
    expect(blue / red).toBeGreaterThan(0.7);
  });

  it('shows a red sky in the window at dusk', () => {
    const { red, blue } = renderMeanColor(createFrame(SKY_RECT, { sky: getSkyState('slow', 570_000) }));
    expect(red).toBeGreaterThan(blue * 1.2);
  });

  it('turns the land in the window from green to brown in autumn', () => {
    const [spring, autumn] = [0, 200].map((day) =>
      renderMeanColor(createFrame(LAND_RECT), createReleasedColony({ tick: day * 107 })),
    );
    expect(autumn.red / autumn.green).toBeGreaterThan((spring.red / spring.green) * 1.1);
  });

  it("lights the radio's dial while it is on", () => {
    const [off, on] = [false, true].map((isRadioOn) =>
      renderMeanColor(createFrame(getPropRect('radio'), { isRadioOn })),
    );
    expect(on.red).toBeGreaterThan(off.red + 5);
  });

  it('draws sound waves beside the loudspeaker while it is on', () => {
    const wavesRect = { x: 268, y: -105, width: 22, height: 24 };
    const [off, on] = [false, true].map((isLoudspeakerOn) =>
      renderMeanColor(createFrame(wavesRect, { isLoudspeakerOn })),
    );
    expect(on.red).toBeGreaterThan(off.red + 5);
  });

  it('changes a prop while it is pressed', () => {
    const rect = getPropRect('foodJar');
    expect(renderMeanColor(createFrame(rect, { pressedPropId: 'foodJar' }))).not.toEqual(
      renderMeanColor(createFrame(rect)),
    );
  });
});

describe('the cost of a lodge frame', () => {
  async function countSecondFrameCalls(frame: LiveFrame) {
    const counting = createCountingGraphics();
    const countingRenderer = await createLodgeRenderer(counting.graphics);
    const colony = createReleasedColony();
    countingRenderer.draw(counting.canvas, colony, frame);
    counting.takeCallCount();
    countingRenderer.draw(counting.canvas, colony, frame);
    return counting.takeCallCount();
  }

  it('is at most 65 native calls with everything switched on', async () => {
    expect(
      await countSecondFrameCalls(createFrame(LAYOUT.fitRect, { isRadioOn: true, isLoudspeakerOn: true })),
    ).toBeLessThanOrEqual(65);
  });

  it('is no native call when the glass fills the view', async () => {
    expect(await countSecondFrameCalls(createFrame({ x: 100, y: 100, width: 80, height: 80 }))).toBe(0);
  });
});
