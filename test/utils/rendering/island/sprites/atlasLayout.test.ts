import autumnSource from '../../../../../assets/island/autumn.webp';
import effectsSource from '../../../../../assets/island/effects.webp';
import groundSource from '../../../../../assets/island/ground.webp';
import springSource from '../../../../../assets/island/spring.webp';
import summerSource from '../../../../../assets/island/summer.webp';
import winterSource from '../../../../../assets/island/winter.webp';
import type { Graphics } from '../../../../../src/types/graphics';
import { computeAtlasLayout, type AtlasCell } from '../../../../../src/utils/rendering/island/sprites/atlasLayout';
import {
  EFFECT_SPRITES,
  GROUND_SPRITES,
  MAP_SPRITES,
  type SpriteCatalog,
} from '../../../../../src/utils/rendering/island/sprites/spriteCatalog';
import { createNodeGraphics } from '../../../../../tools/nodeGraphics';

const CATALOGS: [string, SpriteCatalog<string>][] = Object.entries({ MAP_SPRITES, GROUND_SPRITES, EFFECT_SPRITES });
const ATLASES: [string, number, SpriteCatalog<string>][] = [
  ['spring', springSource, MAP_SPRITES],
  ['summer', summerSource, MAP_SPRITES],
  ['autumn', autumnSource, MAP_SPRITES],
  ['winter', winterSource, MAP_SPRITES],
  ['ground', groundSource, GROUND_SPRITES],
  ['effects', effectsSource, EFFECT_SPRITES],
];

function doCellsOverlap(first: AtlasCell, second: AtlasCell): boolean {
  return (['x', 'y'] as const).every(
    (axis) => first[axis] < second[axis] + second.sizePx && second[axis] < first[axis] + first.sizePx,
  );
}

describe.each(CATALOGS)('the layout of %s', (_name, catalog) => {
  const layout = computeAtlasLayout(catalog);

  it('has no overlapping cells', () => {
    const cells = Object.values(layout.variants)
      .flat()
      .flatMap(({ body, shadow }) => (shadow ? [body, shadow] : [body]));
    expect(cells.filter((cell) => cells.some((other) => other !== cell && doCellsOverlap(cell, other)))).toEqual([]);
  });

  it('fits the largest texture that phones support', () => {
    expect(layout.heightPx).toBeLessThanOrEqual(4096);
  });
});

describe('the committed atlases', () => {
  let graphics: Graphics;

  beforeAll(async () => {
    graphics = await createNodeGraphics();
  });

  it.each(ATLASES)('%s has the size of its layout', async (_name, source, catalog) => {
    const image = await graphics.loadImage(source);
    expect(computeAtlasLayout(catalog)).toMatchObject({ widthPx: image.width(), heightPx: image.height() });
  });
});
