import type { SkCanvas } from '@shopify/react-native-skia';

import type { Atlas, LandConditions, MapView, SeasonBlend } from '../../../types/islandMap';
import type { IslandPoint, Terrain } from '../../../types/terrain';
import { recordPicture } from '../common/canvas';
import type { DrawingScope } from '../common/drawingScope';
import { enterMeterSpace, projectX, projectY } from './mapView';
import { FLOWER_LEVEL, OVERVIEW_LEVEL, OVERVIEW_PASS } from './scatter/mapLevels';
import { createSiteSampler } from './scatter/site';
import { createMapStyle, getSpriteSeason } from './scatter/spriteStyles';
import { createTileCache, type ScatterContext, type WorkBudget } from './scatter/tileCache';
import { createYardSprites, drawFence } from './scatter/yard';
import { createAtlasBatch } from './sprites/atlasBatch';
import { loadSeasonAtlases } from './sprites/seasonAtlases';
import { BUILDING_FRAMES, type MapSpriteName } from './sprites/spriteCatalog';
import { createCachedTexture, type CachedTexture } from './terrain/cachedTexture';
import { drawTerrain } from './terrain/drawTerrain';
import { createMapShaderPainter, type DrawMapShader } from './terrain/mapShaders';
import { loadTerrainMaps, type TerrainMaps } from './terrain/terrainMaps';
import { getBuildingEnlargement, getZoomOpacity, ZOOM_RANGES } from './zoomLevels';

/** The scatter candidates that prepareView handles before it lets the interface run. */
const PREPARATION_SLICE_WORK = 4000;
const BUILDING_RANK = 0.5;

/** The island without its ants and weather, down to a view of a few metres. The draw methods are in drawing order. */
export interface Landscape extends ScatterContext {
  maps: TerrainMaps;
  hazardTexture: CachedTexture;
  drawShader: DrawMapShader;
  getAtlas(seasons: SeasonBlend): Atlas<MapSpriteName>;
  /** Builds all the tiles of view, in slices. */
  prepareView(view: MapView, conditions: LandConditions): Promise<void>;
  /** Returns true while tiles or images are pending. */
  update(view: MapView, conditions: LandConditions, budget: WorkBudget): boolean;
  drawLowGround(canvas: SkCanvas, view: MapView, conditions: LandConditions): void;
  drawShrubs(canvas: SkCanvas, view: MapView): void;
  drawBuildings(canvas: SkCanvas, view: MapView, seasons: SeasonBlend): void;
  drawCanopy(canvas: SkCanvas, view: MapView): void;
}

/** scope disposes of the landscape. */
export async function loadLandscape(
  scope: DrawingScope,
  terrain: Terrain,
  initialSeasons: SeasonBlend,
  overviewLevel = OVERVIEW_LEVEL,
): Promise<Landscape> {
  const { graphics } = scope;
  const { lodge, station, jetty, jettyDirection, harborSide } = terrain.landmarks;
  const atlases = scope.track(await loadSeasonAtlases(graphics, initialSeasons));
  const maps = await loadTerrainMaps(scope, terrain);
  const hazardTexture = scope.track(createCachedTexture(graphics));
  const drawShader = createMapShaderPainter(scope, maps, hazardTexture.getShader);
  const batch = scope.track(createAtlasBatch(graphics));
  const context = { graphics, batch, sampler: createSiteSampler(terrain, maps.reliefBytes) };
  const overviewTiles = scope.track(createTileCache(context, overviewLevel, createYardSprites(terrain)));
  const flowerTiles = scope.track(createTileCache(context, FLOWER_LEVEL));
  const fence = scope.track(recordPicture(graphics, (canvas) => drawFence(canvas, scope, harborSide)));

  function getAtlas(seasons: SeasonBlend): Atlas<MapSpriteName> {
    return atlases.getAtlas(getSpriteSeason(seasons, BUILDING_RANK));
  }

  function update(view: MapView, conditions: LandConditions, budget: WorkBudget): boolean {
    const isLoading = atlases.update(conditions.seasons);
    const style = createMapStyle(conditions, atlases);
    return [overviewTiles, flowerTiles].map((tiles) => tiles.update(view, style, budget)).includes(true) || isLoading;
  }

  function drawBuildings(canvas: SkCanvas, view: MapView, seasons: SeasonBlend): void {
    const { frames } = getAtlas(seasons);
    function addBuilding(name: keyof typeof BUILDING_FRAMES, position: IslandPoint, size: number, angle = 0): void {
      const { radiusM, offsetXM, offsetYM } = BUILDING_FRAMES[name];
      const x = position.x + (offsetXM * Math.cos(angle) - offsetYM * Math.sin(angle)) * size;
      const y = position.y + (offsetXM * Math.sin(angle) + offsetYM * Math.cos(angle)) * size;
      batch.addBody(frames[name][0], projectX(view, x), projectY(view, y), radiusM * size * view.scale, angle);
    }

    if (getZoomOpacity(ZOOM_RANGES.soil, view.scale) < 1) {
      enterMeterSpace(canvas, view, lodge.x, lodge.y);
      canvas.drawPicture(fence);
      canvas.restore();
    }
    const size = getBuildingEnlargement(view.scale);
    addBuilding('jetty', jetty, 1, Math.atan2(jettyDirection.y, jettyDirection.x));
    addBuilding('station', station, size);
    addBuilding('lodge', lodge, size);
    batch.flush(canvas);
  }

  return {
    ...context,
    maps,
    hazardTexture,
    drawShader,
    getAtlas,
    update,
    drawBuildings,
    async prepareView(view, conditions) {
      while (update(view, conditions, { remaining: PREPARATION_SLICE_WORK })) {
        await new Promise((resolve) => setTimeout(resolve, 0));
      }
    },
    drawLowGround(canvas, view, conditions) {
      drawTerrain(canvas, view, conditions, { maps, drawShader });
      overviewTiles.draw(canvas, view, [OVERVIEW_PASS.footpaths]);
      overviewTiles.draw(canvas, view, [OVERVIEW_PASS.flowerDots]);
      flowerTiles.draw(canvas, view, [0]);
      overviewTiles.draw(canvas, view, [OVERVIEW_PASS.lowPlants]);
    },
    drawShrubs: (canvas, view) => overviewTiles.draw(canvas, view, [OVERVIEW_PASS.shrubs]),
    drawCanopy: (canvas, view) =>
      overviewTiles.draw(canvas, view, [OVERVIEW_PASS.smallTrees, OVERVIEW_PASS.largeTrees]),
  };
}
