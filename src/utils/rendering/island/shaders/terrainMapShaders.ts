import { DISTANCE_DECODER } from './shaderLibrary';

/** The children that every shader here declares, after noiseTile. */
export const TERRAIN_LAYER_NAMES = [
  'coast',
  'freshWater',
  'elevation',
  'moisture',
  'cliff',
  'woodland',
  'heath',
  'dunes',
  'wetland',
] as const;

// These shaders run once per island, with one pixel per cell of 1.25 m.
const HEADER = `
uniform shader noiseTile;
${TERRAIN_LAYER_NAMES.map((name) => `uniform shader ${name};`).join('\n')}
${DISTANCE_DECODER}
`;

/** Packs coast distance, fresh-water distance and sea depth. */
export const WATER_MAP_SHADER = `${HEADER}
half4 main(float2 cell) {
  float encodedCoast = coast.eval(cell).a;
  float offshoreM = max(0.0, -decodeDistance(encodedCoast, 32.0));
  // The distance saturates at 32 m, so the shelf steepens to reach the full depth there.
  offshoreM /= 1.0 - smoothstep(14.0, 40.0, offshoreM) * 0.7;
  float shelfWidthM = 34.0 + (noiseTile.eval(cell * 0.9).r - 0.5) * 50.0;
  float depth = 1.0 - exp(-pow(offshoreM / shelfWidthM, 1.15) * 1.7);
  return half4(encodedCoast, freshWater.eval(cell).a, depth, 1.0);
}
`;

/** Packs hill light (0.5 is level ground in full sun), rock cover and sand cover. */
export const RELIEF_MAP_SHADER = `${HEADER}
float getHeightM(float2 cell) { return elevation.eval(cell).a * 25.5; }

// Samples on the corners between cells average four bytes each, which smooths their steps.
float2 getSlope(float2 cell, float reach) {
  float falling = getHeightM(cell + reach) - getHeightM(cell - reach);
  float rising = getHeightM(cell + float2(reach, -reach)) - getHeightM(cell + float2(-reach, reach));
  return float2(falling + rising, falling - rising) / (reach * 5.0);
}

float getLight(float2 cell, float2 slope) {
  float heightM = getHeightM(cell);
  float diffuse = (dot(slope, float2(0.56, 0.6)) + 0.57) / length(float3(slope, 1.0));
  float2 broadSlope = getSlope(cell, 3.5);
  float horizon = 0.0;
  for (float distanceM = 2.0; distanceM < 18.0; distanceM += 3.0) {
    horizon = max(horizon, (getHeightM(cell - float2(0.54, 0.58) * distanceM) - heightM) / distanceM);
  }
  return 0.5 + (diffuse - 0.57) * 0.8 + (broadSlope.x + broadSlope.y) * 0.1 - smoothstep(0.4, 0.85, horizon) * 0.16;
}

half4 main(float2 cell) {
  float coastM = decodeDistance(coast.eval(cell).a, 32.0);
  float cliffCover = cliff.eval(cell).a;
  if (coastM < -14.0) return half4(0.5, cliffCover, 1.0 - cliffCover * 0.8, 1.0);
  float3 noise = noiseTile.eval(cell * 2.3).rgb - 0.5;
  float duneCover = dunes.eval(cell).a;
  float2 slope = mix(getSlope(cell, 0.5), getSlope(cell, 1.5), 0.5);
  float rock = max(smoothstep(0.95, 1.55, length(slope)) * (1.0 - duneCover), cliffCover * (1.0 - smoothstep(1.5, 4.5, coastM)));
  float beachWidthM = (4.6 + noise.x * 9.0) * (1.0 - cliffCover) * (1.0 - wetland.eval(cell).a * 0.55);
  float beach = (1.0 - smoothstep(-3.0, 3.0, coastM - beachWidthM)) * (1.0 - cliffCover * 0.8);
  float sand = max(duneCover * (0.84 + (noiseTile.eval(cell * 4.1).g - 0.5) * 1.3), beach);
  return half4(saturate(float3(getLight(cell, slope), rock, sand)), 1.0);
}
`;

/** Packs the woodland, heath and wetland weights. */
export const BIOME_MAP_SHADER = `${HEADER}
half4 main(float2 cell) { return half4(woodland.eval(cell).a, heath.eval(cell).a, wetland.eval(cell).a, 1.0); }
`;
