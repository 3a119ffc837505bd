import type { Colony } from '../../../../src/types/colony';
import type { Graphics } from '../../../../src/types/graphics';
import type { Camera, SceneFrame, SceneRenderer } from '../../../../src/types/scene';
import { renderImage } from '../../../../src/utils/rendering/common/canvas';
import { createIslandRenderer } from '../../../../src/utils/rendering/island/createIslandRenderer';
import { createStillFrame } from '../../../../src/utils/rendering/stillFrame';
import { applyCommand } from '../../../../src/utils/simulation/colony/applyCommand';
import { createNodeGraphics } from '../../../../tools/nodeGraphics';
import { getMeanColor } from '../meanColor';
import { createIslandColony } from './islandFixtures';

const SIZE_PT = 32;
const VIEWPORT = { widthPt: SIZE_PT, heightPt: SIZE_PT, pixelRatio: 1, overscanPt: 0 };
const MEADOW = { centerX: 0, centerY: 13, scale: 8 };
const FRAME_INTERVAL_S = 5;

let graphics: Graphics;
let renderer: SceneRenderer;
let animationTimeS = 0;
const colony = createIslandColony();

beforeAll(async () => {
  graphics = await createNodeGraphics();
  renderer = await createIslandRenderer(graphics, colony);
}, 60_000);

afterAll(() => renderer.dispose());

function drawFrame(camera: Camera, overrides: Partial<SceneFrame> = {}): { pixels: Uint8Array; needsFrame: boolean } {
  animationTimeS += FRAME_INTERVAL_S;
  const frame = { ...createStillFrame(camera, VIEWPORT, colony.tick), animationTimeS, ...overrides };
  let needsFrame = false;
  const image = renderImage(
    graphics,
    SIZE_PT,
    SIZE_PT,
    (canvas) => (needsFrame = renderer.draw(canvas, colony, frame)),
  );
  const pixels = image.readPixels() as Uint8Array;
  image.dispose();
  return { pixels, needsFrame };
}

describe('createIslandRenderer', () => {
  it('rejects a colony whose port is closed', async () => {
    await expect(createIslandRenderer(graphics, { ...colony, island: null } as Colony)).rejects.toThrow(
      'colony.island is null',
    );
  });

  it.each([2, 10, 32, 125, 650, 18_000])('covers the viewport at %d points per metre', (scale) => {
    expect(getMeanColor(drawFrame({ ...MEADOW, scale }).pixels).alpha).toBe(255);
  });

  it('needs no further frame for the overview', () => {
    expect(drawFrame({ ...MEADOW, scale: 2 }).needsFrame).toBe(false);
  });

  it('draws the sea blue', () => {
    const { red, blue } = getMeanColor(drawFrame({ centerX: 158, centerY: 0, scale: 8 }).pixels);
    expect(blue).toBeGreaterThan(2 * red);
  });

  it('draws the meadow green', () => {
    const { red, green, blue } = getMeanColor(drawFrame(MEADOW).pixels);
    expect(green).toBeGreaterThan(Math.max(red, blue));
  });

  it('moves the soil by exactly one pixel for a pan of one point at the deepest zoom, far from the origin', () => {
    const scale = 18_000;
    const centerY = colony.island.terrain.landmarks.landBounds.maxY - 30;
    const getMiddleRow = (centerX: number, firstColumn: number) => {
      const start = (SIZE_PT * SIZE_PT) / 2 + firstColumn;
      return drawFrame({ centerX, centerY, scale }).pixels.slice(start * 4, (start + 8) * 4);
    };

    const [before, after] = [getMiddleRow(0.1, 12), getMiddleRow(0.1 + 1 / scale, 11)];

    expect(Math.max(...before.map((value, index) => Math.abs(value - after[index])))).toBeLessThanOrEqual(1);
  });

  it('asks for frames while a weather call is showing', () => {
    applyCommand(colony, { type: 'triggerLightning', x: 158, y: 0 });
    expect([drawFrame(MEADOW).needsFrame, drawFrame(MEADOW).needsFrame]).toEqual([true, false]);
  });
});
