import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';

import { recordPicture } from '../utils/rendering/common/canvas';
import { type DrawingScope, withDrawingScope } from '../utils/rendering/common/drawingScope';
import { useGraphics } from './useGraphics';

/** A canvas draws asynchronously, so it may still hold a picture for a few frames after React replaces it. */
const DISPOSAL_DELAY_MS = 1000;

const pendingDisposals = new WeakMap<SkPicture, ReturnType<typeof setTimeout>>();

/** Records draw again whenever its identity changes, so it must be memoized. */
export function useRecordedPicture(draw: (scope: DrawingScope, canvas: SkCanvas) => void): SkPicture {
  const graphics = useGraphics();
  const picture = useMemo(
    () => withDrawingScope(graphics, (scope) => recordPicture(graphics, (canvas) => draw(scope, canvas))),
    [graphics, draw],
  );

  useEffect(() => {
    // React can clean up and run this effect again with the same picture.
    clearTimeout(pendingDisposals.get(picture));
    return () => {
      pendingDisposals.set(
        picture,
        setTimeout(() => picture.dispose(), DISPOSAL_DELAY_MS),
      );
    };
  }, [picture]);

  return picture;
}
