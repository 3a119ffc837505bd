import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '../../src/types/graphics';
import type { FrameRecord } from '../../src/utils/rendering/ant/spriteLayout';
import { renderImage } from '../../src/utils/rendering/common/canvas';
import type { Bitmap } from './bitmap';

const GAP_PX = 1;
/** Some phones draw nothing from a larger texture. */
const MAX_SHEET_SIZE_PX = 4096;

function packFramesInRows(bitmaps: Bitmap[], sheetWidthPx: number): FrameRecord[] {
  const frames: FrameRecord[] = [];
  const getHeight = (index: number): number => bitmaps[index].visibleBounds.height;
  let [x, y, rowBottom] = [0, 0, 0];
  for (const index of [...bitmaps.keys()].sort((first, second) => getHeight(second) - getHeight(first))) {
    const { image, visibleBounds, lengthPx, isMirrored } = bitmaps[index];
    const { width, height } = visibleBounds;
    if (x + width > sheetWidthPx) [x, y] = [0, rowBottom + GAP_PX];
    const pivotX = image.width() / 2 - visibleBounds.x;
    const pivotY = image.height() / 2 - visibleBounds.y;
    frames[index] = [x, y, width, height, isMirrored ? width - pivotX : pivotX, pivotY, lengthPx];
    x += width + GAP_PX;
    rowBottom = Math.max(rowBottom, y + height);
  }
  return frames;
}

/** The frames are in the order of bitmaps. */
export function packSheet(
  graphics: Graphics,
  bitmaps: Bitmap[],
  widthPx: number,
): { image: SkImage; frames: FrameRecord[] } {
  const frames = packFramesInRows(bitmaps, widthPx);
  const heightPx = Math.max(...frames.map(([, y, , height]) => y + height));
  if (heightPx > MAX_SHEET_SIZE_PX) throw new RangeError(`Sheet heightPx ${heightPx} exceeds ${MAX_SHEET_SIZE_PX}`);
  const image = renderImage(graphics, widthPx, heightPx, (canvas) =>
    bitmaps.forEach(({ image: source, visibleBounds, isMirrored }, index) => {
      const [x, y, width, height] = frames[index];
      canvas.save();
      canvas.clipRect({ x, y, width, height }, graphics.ClipOp.Intersect, false);
      canvas.translate(isMirrored ? x + width : x, y);
      canvas.scale(isMirrored ? -1 : 1, 1);
      canvas.drawImage(source, -visibleBounds.x, -visibleBounds.y);
      canvas.restore();
    }),
  );
  return { image, frames };
}
