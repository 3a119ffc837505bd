import type { SkPicture } from '@shopify/react-native-skia';

import type { Graphics } from '../../../types/graphics';
import type { LandConditions } from '../../../types/islandMap';
import type { Camera } from '../../../types/scene';
import type { Terrain } from '../../../types/terrain';
import { recordPicture } from '../common/canvas';
import { createDrawingScope } from '../common/drawingScope';
import { loadLandscape } from './landscape';
import { createMapView } from './mapView';
import { OVERVIEW_LEVEL, THUMBNAIL_LEVEL } from './scatter/mapLevels';

/** 'island' fits the whole island, and 'lodge' shows the harbor and the lodge's surroundings. */
export type IslandFraming = 'island' | 'lodge';

const ISLAND_MARGIN_M = 6;
const LODGE_VIEW_WIDTH_M = 96;
const CLEAR_SUMMER_DAY: LandConditions = {
  tick: 0,
  seasons: { from: 'summer', to: 'summer', progress: 0 },
  weather: { snowCover: 0, pondIce: 0, drought: 0 },
  island: null,
};

function getCamera({ landmarks }: Terrain, framing: IslandFraming, widthPt: number, heightPt: number): Camera {
  const { minX, minY, maxX, maxY } = landmarks.landBounds;
  if (framing === 'lodge')
    return { centerX: landmarks.jetty.x * 0.4, centerY: -2, scale: widthPt / LODGE_VIEW_WIDTH_M };
  return {
    centerX: (minX + maxX) / 2,
    centerY: (minY + maxY) / 2,
    scale: Math.min(widthPt / (maxX - minX + ISLAND_MARGIN_M), heightPt / (maxY - minY + ISLAND_MARGIN_M)),
  };
}

/** Records a still picture of an island without ants. The caller disposes of it. */
export async function recordIslandPicture(
  graphics: Graphics,
  terrain: Terrain,
  framing: IslandFraming,
  { widthPt, heightPt }: { widthPt: number; heightPt: number },
): Promise<SkPicture> {
  const scope = createDrawingScope(graphics);
  try {
    const conditions = CLEAR_SUMMER_DAY;
    const view = createMapView(getCamera(terrain, framing, widthPt, heightPt), { widthPt, heightPt, overscanPt: 0 }, 0);
    const level = framing === 'island' ? THUMBNAIL_LEVEL : OVERVIEW_LEVEL;
    const landscape = await loadLandscape(scope, terrain, conditions.seasons, level);
    await landscape.prepareView(view, conditions);
    return recordPicture(graphics, (canvas) => {
      landscape.drawLowGround(canvas, view, conditions);
      landscape.drawShrubs(canvas, view);
      landscape.drawBuildings(canvas, view, conditions.seasons);
      landscape.drawCanopy(canvas, view);
    });
  } finally {
    scope.dispose();
  }
}
