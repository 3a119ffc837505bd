import type { AntSprite, AntSprites } from '../../../../src/types/antSprite';
import type { Graphics } from '../../../../src/types/graphics';
import { TAU } from '../../../../src/utils/math';
import { loadAntSprites } from '../../../../src/utils/rendering/ant/antSprites';
import { CHITIN_SHADER } from '../../../../src/utils/rendering/ant/chitinShader';
import { createLiveAntRenderer } from '../../../../src/utils/rendering/ant/liveAnt';
import { createAntSprite, createSpriteBatch } from '../../../../src/utils/rendering/ant/spriteBatch';
import { recordPicture, renderImage } from '../../../../src/utils/rendering/common/canvas';
import { compileShader } from '../../../../src/utils/rendering/common/shader';
import { ALPHA_OFFSET, readImagePixels } from '../../../../tools/ants/transparentImage';
import { createNodeGraphics } from '../../../../tools/nodeGraphics';
import { BYTES_PER_PIXEL } from '../../../../tools/pixelImage';

const IMAGE_SIZE_PX = 200;
const ANT: AntSprite = {
  ...createAntSprite(),
  x: 100,
  y: 100,
  length: 110,
  form: 'major',
  isWalking: true,
  load: 'seed',
};

let graphics: Graphics;
let sprites: AntSprites;

beforeAll(async () => {
  graphics = await createNodeGraphics();
  sprites = await loadAntSprites(graphics, 'harvester');
});

function listOpaquePixels(draw: Parameters<typeof renderImage>[3]): number[] {
  const pixels = readImagePixels(graphics, renderImage(graphics, IMAGE_SIZE_PX, IMAGE_SIZE_PX, draw));
  return [...Array(IMAGE_SIZE_PX ** 2).keys()].filter((index) => pixels[index * BYTES_PER_PIXEL + ALPHA_OFFSET] > 160);
}

describe('drawLiveAnt', () => {
  it.each([
    ['top', 0.7],
    ['side', 0.2],
    ['side', 3],
  ] as const)('covers the same pixels as the %s sprite at heading %d', (view, heading) => {
    const ant = { ...ANT, view, heading };
    const batch = createSpriteBatch(graphics, sprites);
    batch.begin(1);
    batch.addAnt(ant);
    const spritePixels = new Set(listOpaquePixels((canvas) => batch.draw(canvas)));
    const livePixels = listOpaquePixels((canvas) =>
      createLiveAntRenderer(graphics, 'harvester', sprites).drawLiveAnt(canvas, ant, 1),
    );
    expect(livePixels.filter((index) => spritePixels.has(index)).length / livePixels.length).toBeGreaterThan(0.9);
  });

  it('creates no paint when it draws a pose again', () => {
    const renderer = createLiveAntRenderer(graphics, 'harvester', sprites);
    const recordAnt = () => recordPicture(graphics, (canvas) => renderer.drawLiveAnt(canvas, ANT, 1)).dispose();
    recordAnt();
    const createPaint = jest.spyOn(graphics.Skia, 'Paint');
    recordAnt();
    expect(createPaint).not.toHaveBeenCalled();
    createPaint.mockRestore();
  });

  it('keeps no handle to a chitin shader while the ant turns', () => {
    const renderer = createLiveAntRenderer(graphics, 'harvester', sprites);
    const makeShader = jest.spyOn(compileShader(graphics, CHITIN_SHADER), 'makeShader');
    for (let heading = 0; heading < TAU; heading += 0.1) {
      recordPicture(graphics, (canvas) => renderer.drawLiveAnt(canvas, { ...ANT, heading }, 1)).dispose();
    }
    const shaders = makeShader.mock.results.map(({ value }) => value.ref);
    makeShader.mockRestore();
    expect(shaders.length).toBeGreaterThan(0);
    expect(shaders.filter((shader) => !shader.isDeleted()).length).toBe(0);
  });
});
