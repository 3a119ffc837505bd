import type { Graphics } from '../../../src/types/graphics';
import { CHITIN_SHADER } from '../../../src/utils/rendering/ant/chitinShader';
import { CAVITY_SHADER } from '../../../src/utils/rendering/farm/cavityShader';
import { SOIL_SHADER as FARM_SOIL_SHADER } from '../../../src/utils/rendering/farm/soilShader';
import * as overlayShaders from '../../../src/utils/rendering/island/shaders/overlayShaders';
import { SOIL_SHADER as ISLAND_SOIL_SHADER } from '../../../src/utils/rendering/island/shaders/soilShader';
import {
  BIOME_MAP_SHADER,
  RELIEF_MAP_SHADER,
  WATER_MAP_SHADER,
} from '../../../src/utils/rendering/island/shaders/terrainMapShaders';
import { TERRAIN_SHADER } from '../../../src/utils/rendering/island/shaders/terrainShader';
import { ROOM_SHADER } from '../../../src/utils/rendering/lodge/roomShader';
import { LAND_SHADER, SKY_AND_SEA_SHADER, WEATHER_SHADER } from '../../../src/utils/rendering/lodge/viewShaders';
import { FUNGUS_SHADER } from '../../../tools/ants/items/fungus';
import { createNodeGraphics } from '../../../tools/nodeGraphics';

const SHADERS = {
  CHITIN_SHADER,
  FUNGUS_SHADER,
  CAVITY_SHADER,
  FARM_SOIL_SHADER,
  ISLAND_SOIL_SHADER,
  TERRAIN_SHADER,
  BIOME_MAP_SHADER,
  RELIEF_MAP_SHADER,
  WATER_MAP_SHADER,
  ...overlayShaders,
  ROOM_SHADER,
  LAND_SHADER,
  SKY_AND_SEA_SHADER,
  WEATHER_SHADER,
};

let graphics: Graphics;

beforeAll(async () => {
  graphics = await createNodeGraphics();
});

it.each(Object.entries(SHADERS))('compiles %s', (_name, source) => {
  expect(graphics.Skia.RuntimeEffect.Make(source)).not.toBeNull();
});
