import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '../../src/types/graphics';
import { renderImage } from '../../src/utils/rendering/common/canvas';
import { withDrawingScope } from '../../src/utils/rendering/common/drawingScope';
import {
  computeAtlasLayout,
  type AtlasCell,
  type VariantCells,
} from '../../src/utils/rendering/island/sprites/atlasLayout';
import type { SpriteCatalog } from '../../src/utils/rendering/island/sprites/spriteCatalog';
import { createRandom, type Random } from './geometry';
import { Painter } from './painter';
import { convertBitmapToImage, halveBitmap, type Bitmap } from './relief/bitmap';
import { createRelief, type Relief } from './relief/relief';
import { projectShadow, shadeRelief, type Shading } from './relief/shading';

interface ReliefModel {
  build(relief: Relief, random: Random, variantIndex: number): void;
  shading: Shading;
  /** Replaces shadeRelief. */
  shade?(relief: Relief): Bitmap;
}

interface VectorModel {
  /** Draws between -1 and 1 on both axes. */
  paint(painter: Painter, random: Random, variantIndex: number): void;
}

export type SpriteModel = ReliefModel | VectorModel;

interface Variant {
  index: number;
  random: Random;
  cells: VariantCells;
}

function drawBitmap(graphics: Graphics, painter: Painter, bitmap: Bitmap, { x, y }: AtlasCell): void {
  const image = convertBitmapToImage(graphics, bitmap);
  painter.drawImage(image, x, y);
  image.dispose();
}

function drawSprite(graphics: Graphics, painter: Painter, model: SpriteModel, variant: Variant): void {
  const { index, random, cells } = variant;
  const { x, y, sizePx } = cells.body;
  if ('paint' in model) {
    painter.drawTransformed({ origin: [x + sizePx / 2, y + sizePx / 2], scale: sizePx / 2 }, () =>
      painter.drawClipped('-1,-1 1,-1 1,1 -1,1', () => model.paint(painter, random, index)),
    );
    return;
  }
  const relief = createRelief(sizePx * 2);
  model.build(relief, random, index);
  drawBitmap(graphics, painter, halveBitmap(model.shade?.(relief) ?? shadeRelief(relief, model.shading)), cells.body);
  if (!cells.shadow) return;
  drawBitmap(graphics, painter, projectShadow(relief, cells.shadow.sizePx, model.shading), cells.shadow);
}

export function bakeAtlas<Name extends string>(
  graphics: Graphics,
  catalog: SpriteCatalog<Name>,
  models: Record<Name, SpriteModel>,
): SkImage {
  const { widthPx, heightPx, variants } = computeAtlasLayout(catalog);
  return renderImage(graphics, widthPx, heightPx, (canvas) =>
    (Object.keys(catalog) as Name[]).forEach((name, spriteIndex) =>
      variants[name].forEach((cells, index) => {
        const variant = { index, cells, random: createRandom(spriteIndex * 100 + index) };
        withDrawingScope(graphics, (scope) => drawSprite(graphics, new Painter(scope, canvas), models[name], variant));
      }),
    ),
  );
}
