import type { SkCanvas, SkRect, SkShader } from '@shopify/react-native-skia';

import type { MapView } from '../../../../types/islandMap';
import { TERRAIN_SPAN_M } from '../../../simulation/island/terrain/terrainGrid';
import type { DrawingScope } from '../../common/drawingScope';
import { compileShader } from '../../common/shader';
import { getTileTransform } from '../mapView';
import type { TerrainMaps } from './terrainMaps';
import { MAP_CELL_COUNT } from './textures';

export const NOISE_TILE_PX = 256;
const NOISE_PERIODS_M = [157, 37, 7.3];
/** Every motion in the shaders repeats after this time, so wrapping it keeps float32 precise without a jump. */
const MOTION_PERIOD_S = 2560;
/** Edges are softened over one pixel of a display with this density. */
const NOMINAL_PIXEL_RATIO = 2;

/** children and uniforms follow those of MAP_SHADER_LIBRARY, in the order in which source declares them. */
interface ShaderPass {
  source: string;
  children?: SkShader[];
  uniforms?: number[];
  /** In points; the default is the whole view. */
  rect?: SkRect;
  opacity?: number;
  /** Multiplies the canvas instead of covering it. */
  isMultiplied?: boolean;
}

export type DrawMapShader = (canvas: SkCanvas, view: MapView, pass: ShaderPass) => void;

export function createMapShaderPainter(
  scope: DrawingScope,
  maps: TerrainMaps,
  getHazardTexture: () => SkShader,
): DrawMapShader {
  const coverPaint = scope.createPaint('#FFFFFF');
  const multiplyPaint = scope.createPaint('#FFFFFF', { blendMode: 'Modulate' });
  const cellsPerMeter = MAP_CELL_COUNT / TERRAIN_SPAN_M;

  return (canvas, view, { source, children = [], uniforms = [], rect = view.rect, opacity = 1, isMultiplied }) => {
    if (opacity <= 0) return;
    const shader = compileShader(scope.graphics, source).makeShaderWithChildren(
      [
        view.originX * cellsPerMeter + MAP_CELL_COUNT / 2,
        view.originY * cellsPerMeter + MAP_CELL_COUNT / 2,
        cellsPerMeter / view.scale,
        ...NOISE_PERIODS_M.flatMap((periodM) => getTileTransform(view, periodM, NOISE_TILE_PX)),
        1 / (view.scale * NOMINAL_PIXEL_RATIO),
        view.motionTimeS % MOTION_PERIOD_S,
        ...uniforms,
      ],
      [maps.noiseTile, maps.water, getHazardTexture(), ...children],
    );
    const paint = isMultiplied ? multiplyPaint : coverPaint;
    paint.setShader(shader);
    paint.setAlphaf(opacity);
    canvas.drawRect(rect, paint);
    shader.dispose();
  };
}
