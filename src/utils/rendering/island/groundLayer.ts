import soilSource from '../../../../assets/island/soil.webp';
import type { MapScene } from '../../../types/islandMap';
import type { DrawingScope } from '../common/drawingScope';
import type { Landscape } from './landscape';
import { areBoundsNear, getTileTransform, projectBounds } from './mapView';
import { COVER_LEVEL, FINE_LITTER_LEVEL, TUFT_LEVEL } from './scatter/groundLevels';
import { createGroundStyle } from './scatter/spriteStyles';
import { createTileCache, type WorkBudget } from './scatter/tileCache';
import { DECK_GRAIN_SHADER } from './shaders/overlayShaders';
import type { LiveSprites } from './sprites/liveSprites';
import { LODGE_DECK } from './sprites/spriteCatalog';
import { drawSoil } from './terrain/drawTerrain';
import { NOISE_TILE_PX } from './terrain/mapShaders';
import { loadTileTexture } from './terrain/textures';
import { getZoomOpacity, ZOOM_RANGES } from './zoomLevels';

/** Across and along the planks. */
const DECK_GRAIN_PERIODS_M = [0.2, 2.4];

/** The soil, litter and grass blades that replace the landscape close to the ground. */
export interface GroundLayer {
  /** Returns true while tiles are pending. */
  update(scene: MapScene, budget: WorkBudget): boolean;
  draw(scene: MapScene): void;
  /** Draws over the lodge. */
  drawDeckGrain(scene: MapScene): void;
}

export async function loadGroundLayer(
  scope: DrawingScope,
  landscape: Landscape,
  { ground }: LiveSprites,
): Promise<GroundLayer> {
  const soilTile = await loadTileTexture(scope, soilSource);
  const caches = [FINE_LITTER_LEVEL, COVER_LEVEL, TUFT_LEVEL].map((level) => ({
    tiles: scope.track(createTileCache(landscape, level)),
    passIndices: level.passes.map((_, index) => index),
  }));
  return {
    update(scene, budget) {
      const style = createGroundStyle(scene, ground);
      // The coarsest level fills first.
      return [...caches]
        .reverse()
        .map(({ tiles }) => tiles.update(scene.view, style, budget))
        .includes(true);
    },
    draw(scene) {
      drawSoil(scene.canvas, scene.view, scene, landscape, soilTile);
      for (const { tiles, passIndices } of caches) tiles.draw(scene.canvas, scene.view, passIndices);
    },
    drawDeckGrain({ canvas, view, weather }) {
      if (!areBoundsNear(LODGE_DECK, view.bounds, 0)) return;
      landscape.drawShader(canvas, view, {
        source: DECK_GRAIN_SHADER,
        uniforms: DECK_GRAIN_PERIODS_M.flatMap((periodM) => getTileTransform(view, periodM, NOISE_TILE_PX)),
        rect: projectBounds(view, LODGE_DECK, 0),
        opacity: getZoomOpacity(ZOOM_RANGES.soil, view.scale) * (1 - weather.snowCover),
      });
    },
  };
}
