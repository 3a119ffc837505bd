import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '../../../../src/types/graphics';
import { loadAntSprites } from '../../../../src/utils/rendering/ant/antSprites';
import { RIVAL_SHEETS, SPECIES_SHEETS } from '../../../../src/utils/rendering/ant/sheetAssets';
import { createNodeGraphics } from '../../../../tools/nodeGraphics';

let graphics: Graphics;

beforeAll(async () => {
  graphics = await createNodeGraphics();
});

function createGraphicsWithFakeImage() {
  const disposeImage = jest.fn();
  const loadImage = jest.fn(async () => ({ dispose: disposeImage }) as unknown as SkImage);
  return { fakeGraphics: { ...graphics, loadImage }, loadImage, disposeImage };
}

describe('loadAntSprites', () => {
  it('decodes a sheet once for two callers', async () => {
    const { fakeGraphics, loadImage } = createGraphicsWithFakeImage();
    await Promise.all([loadAntSprites(fakeGraphics, 'fire'), loadAntSprites(fakeGraphics, 'fire')]);
    expect(loadImage).toHaveBeenCalledTimes(1);
  });

  it('disposes of the image with the last reference', async () => {
    const { fakeGraphics, disposeImage } = createGraphicsWithFakeImage();
    const first = await loadAntSprites(fakeGraphics, 'fire');
    const second = await loadAntSprites(fakeGraphics, 'fire');
    first.dispose();
    expect(disposeImage).not.toHaveBeenCalled();
    second.dispose();
    expect(disposeImage).toHaveBeenCalledTimes(1);
  });

  it('loads again after a failure', async () => {
    const { fakeGraphics, loadImage } = createGraphicsWithFakeImage();
    loadImage.mockRejectedValueOnce(new Error('Decoding failed'));
    await expect(loadAntSprites(fakeGraphics, 'fire')).rejects.toThrow('Decoding failed');
    await expect(loadAntSprites(fakeGraphics, 'fire')).resolves.toHaveProperty('image');
  });
});

describe.each([
  ['species', SPECIES_SHEETS],
  ['rival', RIVAL_SHEETS],
])('the %s sheets', (_, sheets) => {
  it.each(Object.entries(sheets))('match the size of their layout for %s', async (__, { imageSource, layout }) => {
    const image = await graphics.loadImage(imageSource);
    expect(Math.max(...layout.frames.map(([, y, , height]) => y + height))).toBe(image.height());
    expect(Math.max(...layout.frames.map(([x, , width]) => x + width))).toBeLessThanOrEqual(image.width());
    image.dispose();
  });
});
