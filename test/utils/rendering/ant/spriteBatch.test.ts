import type { SkCanvas, SkRect, SkRSXform } from '@shopify/react-native-skia';

import type { AntSprite, AntSprites, SpriteBatch } from '../../../../src/types/antSprite';
import type { Graphics } from '../../../../src/types/graphics';
import { loadAntSprites } from '../../../../src/utils/rendering/ant/antSprites';
import { createAntSprite, createSpriteBatch } from '../../../../src/utils/rendering/ant/spriteBatch';
import { createNodeGraphics } from '../../../../tools/nodeGraphics';

let graphics: Graphics;
let sprites: AntSprites;
let batch: SpriteBatch;

beforeAll(async () => {
  graphics = await createNodeGraphics();
  sprites = await loadAntSprites(graphics, 'harvester');
});

beforeEach(() => {
  batch = createSpriteBatch(graphics, sprites);
  batch.begin(1);
});

function addAnt(overrides: Partial<AntSprite>): void {
  batch.addAnt({ ...createAntSprite(), length: 16, isWalking: true, ...overrides });
}

function recordAtlasCalls(): { rects: SkRect[]; transforms: SkRSXform[] }[] {
  const drawAtlas = jest.fn();
  batch.draw({ drawAtlas } as unknown as SkCanvas);
  return drawAtlas.mock.calls.map(([, rects, transforms]) => ({ rects, transforms }));
}

describe('createSpriteBatch', () => {
  it('draws a crowd with one drawAtlas call', () => {
    for (let index = 0; index < 300; index++) addAnt({ x: index });
    expect(recordAtlasCalls().map(({ rects, transforms }) => [rects.length, transforms.length])).toEqual([[300, 300]]);
  });

  it('draws nothing after begin', () => {
    addAnt({});
    batch.begin(1);
    expect(recordAtlasCalls()).toEqual([]);
  });

  it('reuses its transforms in the next frame', () => {
    addAnt({});
    const [firstTransform] = recordAtlasCalls()[0].transforms;
    batch.begin(1);
    addAnt({ x: 5 });
    expect(recordAtlasCalls()[0].transforms[0]).toBe(firstTransform);
  });

  it('puts the origin of a rotated sprite on the position of the ant', () => {
    addAnt({ x: 40, y: 70, heading: 2 });
    const { scos, ssin, tx, ty } = recordAtlasCalls()[0].transforms[0];
    const { pivotX, pivotY } = sprites.forms.minor.top[0][0];
    expect(tx + 16 * (scos * pivotX - ssin * pivotY)).toBeCloseTo(40, 3);
    expect(ty + 16 * (ssin * pivotX + scos * pivotY)).toBeCloseTo(70, 3);
  });

  it.each([
    [4, 0],
    [32, 1],
    [60, 2],
    [130, 3],
  ])('uses, for a length of %i px, level %i', (length, levelIndex) => {
    addAnt({ length });
    expect(recordAtlasCalls()[0].rects[0]).toBe(sprites.forms.minor.top[0][levelIndex].rect);
  });

  it('shows the middle gait frame after half a stride', () => {
    addAnt({ gaitDistance: 0.51 / sprites.forms.minor.cyclesPerLength });
    expect(recordAtlasCalls()[0].rects[0]).toBe(sprites.forms.minor.top[4][0].rect);
  });

  it('moves the antennae of a standing ant over time', () => {
    addAnt({ isWalking: false, idleSeconds: 0 });
    addAnt({ isWalking: false, idleSeconds: 0.5 });
    const { rects } = recordAtlasCalls()[0];
    expect(rects[1]).not.toBe(rects[0]);
  });

  it('keeps a side view upright when the ant heads left', () => {
    addAnt({ view: 'side', heading: Math.PI });
    const { rects, transforms } = recordAtlasCalls()[0];
    expect(rects[0]).toBe(sprites.forms.minor.sideLeft[0][0].rect);
    expect(transforms[0].scos).toBeCloseTo(1);
  });

  it('draws a load beneath the ant', () => {
    addAnt({ load: 'seed' });
    expect(recordAtlasCalls()[0].rects.indexOf(sprites.items.seed[0][0].rect)).toBe(0);
  });

  it('wraps the variant of an item', () => {
    batch.addItem('seed', sprites.items.seed.length + 1, 0, 0, 0, 16);
    expect(recordAtlasCalls()[0].rects[0]).toBe(sprites.items.seed[1][0].rect);
  });
});
