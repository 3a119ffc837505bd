import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

import type { Terrain } from '../types/terrain';
import { recordIslandPicture, type IslandFraming } from '../utils/rendering/island/islandPicture';
import { useGraphics } from './useGraphics';

/** While a seed is being typed, only the last one is drawn. */
const DEBOUNCE_MS = 200;

export interface IslandPictureState {
  /** The previous picture stays until the next one is ready. */
  picture: SkPicture | null;
  hasFailed: boolean;
}

/** getTerrain is null while there is no island to draw, and must keep its identity between renders. */
export function useIslandPicture(
  getTerrain: (() => Terrain) | null,
  framing: IslandFraming,
  widthPt: number,
  heightPt: number,
): IslandPictureState {
  const graphics = useGraphics();
  const [state, setState] = useState<IslandPictureState>({ picture: null, hasFailed: false });

  useEffect(() => {
    if (!getTerrain || widthPt === 0) return;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      try {
        const picture = await recordIslandPicture(graphics, getTerrain(), framing, { widthPt, heightPt });
        if (isCurrent) setState({ picture, hasFailed: false });
        else picture.dispose();
      } catch {
        if (isCurrent) setState({ picture: null, hasFailed: true });
      }
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [graphics, getTerrain, framing, widthPt, heightPt]);

  // The canvas may still replay a picture for a few frames after its replacement.
  useEffect(() => () => void setTimeout(() => state.picture?.dispose(), DEBOUNCE_MS), [state.picture]);
  return state;
}
