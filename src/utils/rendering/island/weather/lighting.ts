import type { MapScene } from '../../../../types/islandMap';
import type { IslandPoint } from '../../../../types/terrain';
import { lerp, smoothstep } from '../../../math';
import { MAX_BYTE, sampleLayer } from '../../../simulation/island/terrain/terrainGrid';
import type { DrawingScope } from '../../common/drawingScope';
import { enterMeterSpace, getTileTransform, projectX, projectY } from '../mapView';
import { LIGHTING_SHADER, STORM_CLOUD_SHADER } from '../shaders/overlayShaders';
import type { LiveSprites } from '../sprites/liveSprites';
import { LODGE_PORCH_WINDOWS, LODGE_WALL_WINDOWS, STATION_WINDOW, type WindowFrame } from '../sprites/spriteCatalog';
import { NOISE_TILE_PX, type DrawMapShader } from '../terrain/mapShaders';
import { getBuildingEnlargement, getZoomOpacity, ZOOM_RANGES } from '../zoomLevels';
import { getSkyLight } from './skyLight';
import { getFlashStrength, type Strike } from './strikeTracker';

const DAPPLE_PERIOD_M = 0.85;
const PORCH_OFFSET_Y_M = 4.5;
const WINDOW_GLOW_TINT = Float32Array.of(1, 0.66, 0.26, 0.5);
const STORM_CLOUD_HEIGHT_RATIO = 0.5;

export interface Lighting {
  /** Multiplies everything drawn so far by the light of the sky, and lights the windows. */
  drawLight(scene: MapScene, strikes: Strike[]): void;
  drawStormClouds(scene: MapScene, strikes: Strike[]): void;
}

/** Returns the x and y in points, and the strength, of the latest flash. */
function getFlash({ view, frame }: MapScene, strikes: Strike[]): number[] {
  const strike = strikes.filter(({ event }) => event.kind === 'lightning').pop();
  if (!strike) return [0, 0, 0];
  return [
    projectX(view, strike.event.x),
    projectY(view, strike.event.y),
    getFlashStrength(strike, frame.isReducedMotion),
  ];
}

/** Leaves shade the ground most under trees, and hardly at all on sand. */
function getDappleAmount({ view, frame, island: { terrain } }: MapScene): number {
  const getWeight = (layer: Uint8Array): number =>
    sampleLayer(terrain, layer, frame.camera.centerX, frame.camera.centerY) / MAX_BYTE;
  const closeness = smoothstep(150, 1200, view.scale) * lerp(1, 0.55, smoothstep(2500, 7000, view.scale));
  return closeness * (0.7 + getWeight(terrain.woodland) * 0.3 - getWeight(terrain.dunes) * 0.45);
}

export function createLighting(
  scope: DrawingScope,
  drawShader: DrawMapShader,
  { effects, batch }: LiveSprites,
): Lighting {
  const panePaint = scope.createPaint('#FFE3A0');

  function drawWindows(
    { canvas, view }: MapScene,
    building: IslandPoint,
    frames: WindowFrame[],
    opacity: number,
  ): void {
    const size = getBuildingEnlargement(view.scale);
    enterMeterSpace(canvas, view, building.x, building.y);
    canvas.scale(size, size);
    for (const [x, y, width, height] of frames)
      batch.addBody(effects.glow[0], x + width / 2, y + height, width + 1, 0, WINDOW_GLOW_TINT);
    batch.flush(canvas, opacity);
    panePaint.setAlphaf(opacity * 0.7);
    for (const [x, y, width, height] of frames) canvas.drawRect({ x, y, width, height }, panePaint);
    canvas.restore();
  }

  return {
    drawLight(scene, strikes) {
      const { canvas, view, frame, weather, island } = scene;
      const { lodge, station } = island.terrain.landmarks;
      const { sky } = frame;
      const skyLight = getSkyLight(sky, weather, frame.isScentVisible);
      const dappleAmount = getDappleAmount(scene) * (1 - weather.snowCover * 0.5);
      if (dappleAmount === 0 && skyLight.every((channel) => channel === 1)) return;
      const lampStrength = Math.max(1 - sky.daylight, weather.storm);
      drawShader(canvas, view, {
        source: LIGHTING_SHADER,
        isMultiplied: true,
        uniforms: [
          ...getTileTransform(view, DAPPLE_PERIOD_M, NOISE_TILE_PX),
          view.widthPt,
          view.heightPt,
          ...skyLight,
          Math.max(weather.storm, weather.rain * 0.5),
          dappleAmount,
          projectX(view, lodge.x),
          projectY(view, lodge.y + PORCH_OFFSET_Y_M),
          lampStrength,
          ...getFlash(scene, strikes),
          island.burningCells.length > 0 ? 1 : 0,
        ],
      });
      const windowOpacity = lampStrength * getZoomOpacity(ZOOM_RANGES.shrubs, view.scale);
      if (windowOpacity === 0) return;
      drawWindows(scene, lodge, [...LODGE_WALL_WINDOWS, ...LODGE_PORCH_WINDOWS], windowOpacity);
      drawWindows(scene, station, [STATION_WINDOW], windowOpacity);
    },
    drawStormClouds(scene, strikes) {
      const { canvas, view, weather } = scene;
      const sizePt = Math.min(view.widthPt, view.heightPt);
      const [flashX, , flashStrength] = getFlash(scene, strikes);
      drawShader(canvas, view, {
        source: STORM_CLOUD_SHADER,
        uniforms: [sizePt, flashX, 0, flashStrength],
        rect: { ...view.rect, height: sizePt * STORM_CLOUD_HEIGHT_RATIO - view.rect.y },
        opacity: weather.storm * getZoomOpacity(ZOOM_RANGES.stormClouds, view.scale),
      });
    },
  };
}
