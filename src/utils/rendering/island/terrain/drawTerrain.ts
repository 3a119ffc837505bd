import type { SkCanvas, SkShader } from '@shopify/react-native-skia';

import type { LandConditions, MapView } from '../../../../types/islandMap';
import type { Season } from '../../../../types/simulation';
import { lerp, smoothstep } from '../../../math';
import { parseHexColor } from '../../common/color';
import { getTileTransform } from '../mapView';
import { SOIL_SHADER } from '../shaders/soilShader';
import { TERRAIN_SHADER } from '../shaders/terrainShader';
import { getZoomOpacity, ZOOM_RANGES } from '../zoomLevels';
import { NOISE_TILE_PX, type DrawMapShader } from './mapShaders';
import type { TerrainMaps } from './terrainMaps';

const DETAIL_TILE_PX = 512;
const DETAIL_TILE_PT = 218;
const SOIL_TILE_PX = 1024;
const SOIL_PERIOD_M = 0.256;
const MICRO_SOIL_PERIOD_M = 0.06;
const UNDULATION_PERIOD_M = 0.233;

/** The sea's tint, then dry meadow, wet meadow, woodland, heath turf, heather, marsh and sedge. */
const SEASON_COLORS: Record<Season, number[]> = {
  spring: parseColors('#FFFFFF #B8DA70 #66B85C #3F7A45 #86985A #8A7490 #4FA06E #9DC468'),
  summer: parseColors('#FFFFFF #C2CF60 #569E48 #2C5C3A #86A056 #85607E #3E9168 #86B45A'),
  autumn: parseColors('#FAEBE0 #D2B865 #949447 #7A4C2A #8E7A4A #8A5654 #6E8250 #BC9F55'),
  winter: parseColors('#F2F2F7 #A8A584 #84907A #6A6660 #7E786C #6E5E6C #7A8C86 #A39C7E'),
};

function parseColors(hexList: string): number[] {
  return hexList.split(' ').flatMap(parseHexColor);
}

interface TerrainPainter {
  maps: TerrainMaps;
  drawShader: DrawMapShader;
}

export function drawTerrain(
  canvas: SkCanvas,
  view: MapView,
  { seasons, weather }: LandConditions,
  { maps, drawShader }: TerrainPainter,
): void {
  if (getZoomOpacity(ZOOM_RANGES.soil, view.scale) === 1) return;
  // Blending two periods, each a power of 2, keeps the detail at about the same size on screen at every zoom.
  const detailLevel = Math.log2(DETAIL_TILE_PT / view.scale);
  const detailPeriodM = 2 ** Math.floor(detailLevel);
  const nextColors = SEASON_COLORS[seasons.to];
  drawShader(canvas, view, {
    source: TERRAIN_SHADER,
    children: [maps.relief, maps.biome, maps.moisture, maps.detailTile],
    uniforms: [
      ...getTileTransform(view, detailPeriodM, DETAIL_TILE_PX),
      ...getTileTransform(view, detailPeriodM * 2, DETAIL_TILE_PX),
      smoothstep(0.3, 0.7, detailLevel - Math.floor(detailLevel)),
      smoothstep(1.5, 7, view.scale),
      weather.snowCover,
      weather.pondIce,
      weather.drought,
      ...SEASON_COLORS[seasons.from].map((channel, index) => lerp(channel, nextColors[index], seasons.progress)),
    ],
  });
}

export function drawSoil(
  canvas: SkCanvas,
  view: MapView,
  { weather }: LandConditions,
  { maps, drawShader }: TerrainPainter,
  soilTile: SkShader,
): void {
  drawShader(canvas, view, {
    source: SOIL_SHADER,
    children: [maps.relief, soilTile],
    uniforms: [
      ...getTileTransform(view, SOIL_PERIOD_M, SOIL_TILE_PX),
      ...getTileTransform(view, MICRO_SOIL_PERIOD_M, SOIL_TILE_PX),
      ...getTileTransform(view, UNDULATION_PERIOD_M, NOISE_TILE_PX),
      smoothstep(2500, 7000, view.scale),
      weather.snowCover,
      weather.pondIce,
    ],
    opacity: getZoomOpacity(ZOOM_RANGES.soil, view.scale),
  });
}
