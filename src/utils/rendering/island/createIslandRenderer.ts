import type { SkCanvas } from '@shopify/react-native-skia';

import type { Colony } from '../../../types/colony';
import type { Graphics } from '../../../types/graphics';
import type { Island } from '../../../types/island';
import type { MapScene } from '../../../types/islandMap';
import type { PickableRenderer, SceneFrame } from '../../../types/scene';
import { clamp } from '../../math';
import { TERRAIN_SPAN_M } from '../../simulation/island/terrain/terrainGrid';
import { getIslandWeather } from '../../simulation/island/weather';
import { createDrawingScope, type DrawingScope } from '../common/drawingScope';
import { type AntLayer, loadAntLayer } from './colony/antLayer';
import { createNestLayer } from './colony/nestLayer';
import { createPathPainter } from './colony/pathPainter';
import { createTerritoryLayer } from './colony/territoryLayer';
import { createTrailLayer } from './colony/trailLayer';
import { createTubeLayer } from './colony/tubeLayer';
import { drawBirds, drawGroundPredators, drawNuptialFlight } from './colony/wildlife';
import { loadGroundLayer } from './groundLayer';
import { loadLandscape } from './landscape';
import { createMapView } from './mapView';
import { getSeasonBlend } from './seasonBlend';
import { loadLiveSprites } from './sprites/liveSprites';
import { computeHazardBytes, getHazardKey } from './terrain/hazardMap';
import { createGridImage } from './terrain/textures';
import { drawFire, drawFloods } from './weather/hazardLayer';
import { createLighting } from './weather/lighting';
import { drawFallingFoliage, drawPrecipitation } from './weather/particles';
import { drawSky } from './weather/skySprites';
import { createStrikeLayer } from './weather/strikeLayer';
import { createStrikeTracker } from './weather/strikeTracker';

/** Tile work, in scatter candidates, follows real time: detail arrives equally soon at any frame rate. */
const WORK_PER_SECOND = 15_000;
const WORK_INTERVAL_S = { min: 1 / 120, max: 1 };
const WHOLE_ISLAND_VIEW = createMapView(
  { centerX: 0, centerY: 0, scale: 1 },
  { widthPt: TERRAIN_SPAN_M, heightPt: TERRAIN_SPAN_M, overscanPt: 0 },
  0,
);

function getOpenIsland({ island }: Colony): Island {
  if (!island) throw new Error('colony.island is null; the map needs an open port');
  return island;
}

function createScene(canvas: SkCanvas, colony: Colony, frame: SceneFrame): MapScene {
  return {
    canvas,
    frame,
    island: getOpenIsland(colony),
    tick: colony.tick,
    view: createMapView(frame.camera, frame.viewport, frame.isReducedMotion ? 0 : frame.animationTimeS),
    seasons: getSeasonBlend(colony.tick),
    weather: getIslandWeather(colony),
  };
}

async function loadLayers(scope: DrawingScope, colony: Colony, ants: AntLayer): Promise<(scene: MapScene) => boolean> {
  const island = getOpenIsland(colony);
  const conditions = {
    island,
    tick: colony.tick,
    seasons: getSeasonBlend(colony.tick),
    weather: getIslandWeather(colony),
  };
  const landscape = await loadLandscape(scope, island.terrain, conditions.seasons);
  const { drawShader } = landscape;
  const sprites = await loadLiveSprites(scope);
  const ground = await loadGroundLayer(scope, landscape, sprites);
  const paths = createPathPainter(scope);
  const trails = createTrailLayer(scope, paths);
  const tube = createTubeLayer(scope, paths);
  const nests = createNestLayer(scope, sprites);
  const lighting = createLighting(scope, drawShader, sprites);
  const drawTerritory = createTerritoryLayer(scope, drawShader);
  const drawStrikes = createStrikeLayer(scope, sprites);
  const trackStrikes = createStrikeTracker();
  await landscape.prepareView(WHOLE_ISLAND_VIEW, conditions);
  let previousTimeS = -Infinity;

  /** Returns true while any cache is out of date. */
  function updateCaches(scene: MapScene): boolean {
    const { animationTimeS } = scene.frame;
    const budget = {
      remaining: WORK_PER_SECOND * clamp(animationTimeS - previousTimeS, WORK_INTERVAL_S.min, WORK_INTERVAL_S.max),
    };
    previousTimeS = animationTimeS;
    paths.update(scene);
    return [
      landscape.hazardTexture.update(getHazardKey(scene.island, scene.tick), animationTimeS, () =>
        createGridImage(scope.graphics, computeHazardBytes(scene.island, scene.tick), island.terrain.gridSize),
      ),
      ground.update(scene, budget),
      landscape.update(scene.view, scene, budget),
    ].includes(true);
  }

  function drawLand(scene: MapScene): void {
    const { canvas, view, seasons } = scene;
    landscape.drawLowGround(canvas, view, scene);
    ground.draw(scene);
    landscape.drawShrubs(canvas, view);
    trails.drawTracks(scene);
    nests.drawMounds(scene, landscape.getAtlas(seasons).frames.mound[0]);
    drawFloods(scene, drawShader, sprites);
    landscape.drawBuildings(canvas, view, seasons);
    ground.drawDeckGrain(scene);
    tube.drawFloor(scene);
    drawGroundPredators(scene, sprites);
    ants.draw(scene);
    tube.drawGlass(scene);
    landscape.drawCanopy(canvas, view);
  }

  return (scene) => {
    const areCachesStale = updateCaches(scene);
    const strikes = trackStrikes(scene.island.recentWeatherEvents, scene.frame);
    drawLand(scene);
    const isTerritoryStale = drawTerritory(scene);
    drawBirds(scene, sprites);
    drawNuptialFlight(scene, sprites);
    drawSky(scene, sprites);
    drawFallingFoliage(scene, sprites);

    // What follows gives its own light, or must stay legible in the dark.
    lighting.drawLight(scene, strikes);
    if (scene.frame.isScentVisible) trails.drawScent(scene);
    else trails.drawLines(scene);
    drawFire(scene, drawShader, sprites);
    lighting.drawStormClouds(scene, strikes);
    drawPrecipitation(scene, sprites);
    drawStrikes(scene, strikes);
    nests.drawMarkers(scene);
    ants.drawSelection(scene);
    return areCachesStale || isTerritoryStale || strikes.length > 0;
  };
}

/** Loads the map's images and scatters the whole island, so that any view wider than 50 m is complete at once. */
export async function createIslandRenderer(graphics: Graphics, colony: Colony): Promise<PickableRenderer> {
  const scope = createDrawingScope(graphics);
  try {
    const ants = await loadAntLayer(scope, colony.speciesId, getOpenIsland(colony).rivalSpeciesId);
    const drawScene = await loadLayers(scope, colony, ants);
    return {
      draw: (canvas, currentColony, frame) => drawScene(createScene(canvas, currentColony, frame)),
      findDrawnAnt: ants.findDrawnAnt,
      dispose: scope.dispose,
    };
  } catch (error) {
    scope.dispose();
    throw error;
  }
}
