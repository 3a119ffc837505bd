import type { SkImage, SkShader } from '@shopify/react-native-skia';

import detailSource from '../../../../../assets/island/detail.webp';
import noiseSource from '../../../../../assets/island/noise.webp';
import type { Terrain } from '../../../../types/terrain';
import { renderImage } from '../../common/canvas';
import { withDrawingScope, type DrawingScope } from '../../common/drawingScope';
import { compileShader } from '../../common/shader';
import {
  BIOME_MAP_SHADER,
  RELIEF_MAP_SHADER,
  TERRAIN_LAYER_NAMES,
  WATER_MAP_SHADER,
} from '../shaders/terrainMapShaders';
import { createGridImage, createMapTexture, loadTileTexture, MAP_CELL_COUNT } from './textures';

/** The textures of an island that never change. */
export interface TerrainMaps {
  noiseTile: SkShader;
  detailTile: SkShader;
  water: SkShader;
  relief: SkShader;
  biome: SkShader;
  moisture: SkShader;
  /** The RGBA bytes of relief, on the terrain's grid: hill light, rock cover, sand cover. */
  reliefBytes: Uint8Array;
}

/** Derives the maps from terrain's layers with shaders. scope disposes of them. */
export async function loadTerrainMaps(scope: DrawingScope, terrain: Terrain): Promise<TerrainMaps> {
  const { graphics } = scope;
  const { gridSize } = terrain;
  const noiseTile = await loadTileTexture(scope, noiseSource);
  const detailTile = await loadTileTexture(scope, detailSource);
  const layers = TERRAIN_LAYER_NAMES.map((name) =>
    createMapTexture(scope, createGridImage(graphics, terrain[name], gridSize)),
  );

  function bakeMap(source: string): SkImage {
    return withDrawingScope(graphics, (bakeScope) => {
      const shader = bakeScope.track(
        compileShader(graphics, source).makeShaderWithChildren([], [noiseTile, ...layers]),
      );
      return renderImage(graphics, gridSize, gridSize, (canvas) => {
        canvas.scale(gridSize / MAP_CELL_COUNT, gridSize / MAP_CELL_COUNT);
        canvas.drawPaint(bakeScope.createPaint(shader));
      });
    });
  }

  const reliefImage = bakeMap(RELIEF_MAP_SHADER);
  const reliefBytes = reliefImage.readPixels(0, 0, {
    width: gridSize,
    height: gridSize,
    alphaType: graphics.AlphaType.Unpremul,
    colorType: graphics.ColorType.RGBA_8888,
  }) as Uint8Array | null;
  if (!reliefBytes) throw new Error(`Cannot read the relief map of gridSize ${gridSize}`);
  return {
    noiseTile,
    detailTile,
    reliefBytes,
    relief: createMapTexture(scope, reliefImage),
    water: createMapTexture(scope, bakeMap(WATER_MAP_SHADER)),
    biome: createMapTexture(scope, bakeMap(BIOME_MAP_SHADER)),
    moisture: layers[TERRAIN_LAYER_NAMES.indexOf('moisture')],
  };
}
