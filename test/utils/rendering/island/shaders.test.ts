import type { Graphics } from '../../../../src/types/graphics';
import * as overlayShaders from '../../../../src/utils/rendering/island/shaders/overlayShaders';
import { SOIL_SHADER } from '../../../../src/utils/rendering/island/shaders/soilShader';
import {
  BIOME_MAP_SHADER,
  RELIEF_MAP_SHADER,
  WATER_MAP_SHADER,
} from '../../../../src/utils/rendering/island/shaders/terrainMapShaders';
import { TERRAIN_SHADER } from '../../../../src/utils/rendering/island/shaders/terrainShader';
import { createNodeGraphics } from '../../../../tools/nodeGraphics';

const SHADERS = {
  ...overlayShaders,
  SOIL_SHADER,
  TERRAIN_SHADER,
  BIOME_MAP_SHADER,
  RELIEF_MAP_SHADER,
  WATER_MAP_SHADER,
};
let graphics: Graphics;

beforeAll(async () => {
  graphics = await createNodeGraphics();
});

it.each(Object.entries(SHADERS))('%s compiles', (_name, source) => {
  expect(graphics.Skia.RuntimeEffect.Make(source)).not.toBeNull();
});
