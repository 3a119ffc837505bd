import type { MapScene } from '../../../../types/islandMap';
import { lerp, smoothstep, TAU } from '../../../math';
import { TERRAIN_SPAN_M } from '../../../simulation/island/terrain/terrainGrid';
import { hashToFloat } from '../../../simulation/random/hash';
import { isInView, projectX, projectY, wrapValue } from '../mapView';
import type { LiveSprites } from '../sprites/liveSprites';
import { getZoomOpacity, ZOOM_RANGES } from '../zoomLevels';

/** Clouds stay offshore, where they hide no nest. u and v run from 0 to 1 across the land's bounds. */
const OFFSHORE_CLOUDS = [
  { u: -0.12, v: -0.04, radiusM: 44 },
  { u: 1.1, v: 0.04, radiusM: 28 },
  { u: 1.06, v: 1.08, radiusM: 46 },
  { u: -0.06, v: 1.02, radiusM: 32 },
  { u: -0.62, v: 0.42, radiusM: 48 },
  { u: 1.6, v: 0.6, radiusM: 40 },
];
const CLOUD_SWAY_M = 7;
const CLOUD_SHADOW_OFFSET_M = 12;
const OVERHEAD_CLOUD_COUNT = 7;
const WIND_M_PER_S = 0.9;
const GULL_FLOCKS = [
  { u: 0.85, v: 0.14, gullCount: 3 },
  { u: 0.18, v: 0.9, gullCount: 2 },
];
const GULL_ORBIT_RADIUS_M = 16;
const GULL_RADIUS_PT = 6;
const GULL_SHADOW_TINT = Float32Array.of(0.01, 0.12, 0.25, 0.35);

function drawGulls({ canvas, view, island }: MapScene, { effects, batch }: LiveSprites): void {
  const { minX, minY, maxX, maxY } = island.terrain.landmarks.landBounds;
  for (const { u, v, gullCount } of GULL_FLOCKS) {
    for (let index = 0; index < gullCount; index++) {
      const angle = view.motionTimeS * 0.14 + u * TAU - index * 0.4;
      const orbitRadiusM = GULL_ORBIT_RADIUS_M + (index % 2) * 5;
      const x = projectX(view, lerp(minX, maxX, u) + Math.cos(angle) * orbitRadiusM);
      const y = projectY(view, lerp(minY, maxY, v) + Math.sin(angle) * orbitRadiusM);
      // A gull beats her wings through the first frames of each cycle, and glides through the rest.
      const beatIndex = Math.floor(view.motionTimeS * 7 + index * 5) % 20;
      const wingFrame = effects.gull[beatIndex < 6 ? beatIndex % effects.gull.length : 0];
      batch.addBody(wingFrame, x + 6, y + 7, GULL_RADIUS_PT, angle + TAU / 4, GULL_SHADOW_TINT);
      batch.addBody(wingFrame, x, y, GULL_RADIUS_PT, angle + TAU / 4);
    }
  }
  batch.flush(canvas, getZoomOpacity(ZOOM_RANGES.territory, view.scale));
}

/** The clouds above the camera show only as shadows that drift across the island. */
function drawOverheadShadows({ canvas, view, weather }: MapScene, { effects, batch }: LiveSprites): void {
  const spanM = TERRAIN_SPAN_M * 1.5;
  for (let index = 0; index < OVERHEAD_CLOUD_COUNT; index++) {
    const x = wrapValue(hashToFloat(index, 1) * spanM + view.motionTimeS * WIND_M_PER_S, spanM) - spanM / 2;
    const y = ((index + 0.5) / OVERHEAD_CLOUD_COUNT - 0.5) * TERRAIN_SPAN_M;
    const radiusPt = lerp(30, 46, hashToFloat(index, 2)) * smoothstep(spanM / 2, spanM / 3, Math.abs(x)) * view.scale;
    if (!isInView(view, { x, y }, 2 * radiusPt)) continue;
    batch.addShadow(effects.cloud[index % effects.cloud.length], projectX(view, x), projectY(view, y), radiusPt);
  }
  batch.flush(canvas, 0.26 * smoothstep(0, 0.5, weather.cloudCover + 0.1) * smoothstep(0.95, 0.7, weather.cloudCover));
}

function drawOffshoreClouds({ canvas, view, island, weather }: MapScene, { effects, batch }: LiveSprites): void {
  const opacity = getZoomOpacity(ZOOM_RANGES.clouds, view.scale) * smoothstep(0, 0.12, weather.cloudCover);
  if (opacity === 0) return;
  const { minX, minY, maxX, maxY } = island.terrain.landmarks.landBounds;
  const clouds = OFFSHORE_CLOUDS.map(({ u, v, radiusM }, index) => ({
    frame: effects.cloud[index % effects.cloud.length],
    x: projectX(view, lerp(minX, maxX, u) + Math.sin(view.motionTimeS * 0.03 + index) * CLOUD_SWAY_M),
    y: projectY(view, lerp(minY, maxY, v)),
    radiusPt: radiusM * view.scale,
  }));
  const offsetPt = CLOUD_SHADOW_OFFSET_M * view.scale;
  for (const { frame, x, y, radiusPt } of clouds) batch.addShadow(frame, x + offsetPt, y + offsetPt, radiusPt);
  batch.flush(canvas, opacity * 0.36);
  for (const { frame, x, y, radiusPt } of clouds) batch.addBody(frame, x, y, radiusPt);
  batch.flush(canvas, opacity);
}

export function drawSky(scene: MapScene, sprites: LiveSprites): void {
  if (getZoomOpacity(ZOOM_RANGES.lowPlants, scene.view.scale) === 0) return;
  drawOverheadShadows(scene, sprites);
  if (getZoomOpacity(ZOOM_RANGES.territory, scene.view.scale) > 0 && scene.weather.storm === 0)
    drawGulls(scene, sprites);
  drawOffshoreClouds(scene, sprites);
}
