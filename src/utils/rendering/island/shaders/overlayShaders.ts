import { MAP_SHADER_LIBRARY } from './shaderLibrary';

/** In territoryMap, red is the player's influence and green the rivals'. 0.5 is the border, and 1 unit spans 24 m. */
export const TERRITORY_SHADER = `${MAP_SHADER_LIBRARY}
uniform shader territoryMap;
uniform float3 playerColor;
uniform float3 rivalColor;

float4 addTerritory(float4 base, float influence, float3 color) {
  float borderWidth = metersPerPixel / 20.0;
  float fill = smoothstep(0.5 - borderWidth, 0.5, influence) * (0.08 + 0.24 * getFalloff(0.5, 0.62, influence));
  // The fill is partly additive, so it warms dark canopy instead of turning it gray.
  float4 filled = base * (1.0 - fill) + float4(color * color, 0.62) * fill;
  return compositeOver(filled, color, getFalloff(0.0, borderWidth * 2.0, abs(influence - 0.5)) * 0.8);
}

half4 main(float2 point) {
  float2 cell = transformPoint(point, gridTransform);
  float2 influence = territoryMap.eval(cell + sampleNoise(cell * 1.6).xy * 6.0).rg;
  if (max(influence.x, influence.y) < 0.4) return half4(0.0);
  // Where territories overlap, the stronger influence holds the ground.
  influence = min(influence, 0.49 + (influence - influence.yx) * 0.5);
  influence = min(influence, 0.5 + (decodeDistance(waterMap.eval(cell).r, 32.0) - 1.5) / 24.0);
  return half4(addTerritory(addTerritory(float4(0.0), influence.x, playerColor), influence.y, rivalColor));
}
`;

/** Shallow, silty run-off with streaks of foam. The drowned plants show through, which sets it apart from a pond. */
export const FLOOD_SHADER = `${MAP_SHADER_LIBRARY}
half4 main(float2 point) {
  float2 texel = transformPoint(point, fineTransform);
  float3 medium = sampleNoise(transformPoint(point, mediumTransform));
  float3 fine = sampleNoise(texel);
  float2 cell = getWarpedCell(point, medium, fine);
  float level = sampleHazards(cell, medium, fine).b;
  if (level < 0.01) return half4(0.0);

  // Tussocks break the surface wherever it is shallow.
  float depth = level - 0.3 + (fine.x * 0.9 + medium.z * 0.7) * (1.15 - level) * smoothstep(0.0, 0.2, level);
  float3 current = sampleNoise(texel * float2(1.0, 3.0) + medium.xy * 150.0 + float2(time * 8.0, 0.0));
  float3 color = mix(float3(0.58, 0.56, 0.4), float3(0.64, 0.62, 0.52), smoothstep(0.0, 0.6, depth + medium.x));
  color = mix(color, float3(0.74, 0.86, 0.96), smoothstep(-0.12, 0.2, current.x * 0.6 + medium.y * 0.9) * 0.85);
  float foam = getFalloff(0.0, 0.03, abs(current.y)) * smoothstep(0.0, 0.15, current.z + medium.x);
  float rim = getFalloff(0.0, 0.03, abs(depth - 0.015)) * (0.5 + fine.y * 2.0);

  float4 result = float4(0.03, 0.03, 0.02, 0.3) * smoothstep(0.02, 0.25, level);
  float cover = smoothstep(0.0, 0.02, depth);
  result = compositeOver(result, color, cover * mix(0.5, 0.82, smoothstep(0.0, 0.6, depth)));
  result = compositeOver(result, float3(0.96, 0.94, 0.86), saturate(max(rim, foam * cover)) * 0.65);
  return half4(result * getFalloff(0.42, 0.62, waterMap.eval(cell).g));
}
`;

/** Flames that lean downwind, and embers in the fresh scar behind them. */
export const FIRE_SHADER = `${MAP_SHADER_LIBRARY}
uniform float3 flameTransform;

half4 main(float2 point) {
  float3 medium = sampleNoise(transformPoint(point, mediumTransform));
  float3 fine = sampleNoise(transformPoint(point, fineTransform));
  float2 cell = getWarpedCell(point, medium, fine);
  float2 texel = transformPoint(point, flameTransform);
  float3 tongue = sampleNoise(float2(texel.x * 4.0 - texel.y, texel.y + time * 40.0));
  float3 hazards = sampleHazards(cell, medium, fine);

  float reach = smoothstep(-0.15, 0.3, tongue.x);
  float upwindFlame = sampleHazards(cell + float2(0.6, 2.2) * reach, medium, fine).g;
  float heat = max(hazards.g * (0.85 + tongue.y * 2.2), upwindFlame * (1.15 - reach * 0.6 + tongue.z));
  float embers = smoothstep(0.16, 0.3, sampleNoise(texel * 8.0).z + tongue.y * 0.2 + medium.y * 0.2);
  heat += embers * smoothstep(0.93, 1.0, hazards.r) * 0.6;
  float3 color = float3(smoothstep(0.08, 0.42, heat), smoothstep(0.25, 1.15, heat) * 0.88, smoothstep(0.75, 1.35, heat) * 0.6);
  return half4(color, color.r * 0.8);
}
`;

/** The factor that multiplies the scene: the sky's light, the shade of leaves and clouds, and local lights. */
export const LIGHTING_SHADER = `${MAP_SHADER_LIBRARY}
uniform float3 dappleTransform;
uniform float2 viewportSize;
uniform float3 skyLight;
uniform float cloudAmount;
uniform float dappleAmount;
uniform float3 lodgeLight;  // x and y in points, strength
uniform float3 strikeLight; // x and y in points, strength
uniform float fireAmount;

float getFireGlow(float2 cell) {
  float glow = 0.0;
  for (float angle = 0.0; angle < 6.0; angle += 1.257) glow += hazardMap.eval(cell + float2(cos(angle), sin(angle)) * 2.2).g;
  return glow * 0.45;
}

half4 main(float2 point) {
  float edge = length(point / viewportSize - float2(0.48, 0.46));
  float3 light = skyLight;
  if (cloudAmount > 0.0) {
    float cloud = sampleNoise(transformPoint(point, coarseTransform) + time * 2.0).x;
    light *= 1.0 + cloudAmount * (cloud * 0.7 - smoothstep(0.35, 0.8, edge) * 0.35);
  }
  if (dappleAmount > 0.0) {
    float2 texel = transformPoint(point, dappleTransform);
    float fleck = sampleNoise(float2(texel.x + texel.y, texel.y - texel.x)).y;
    float shade = smoothstep(-0.12, 0.3, fleck * 0.6 * smoothstep(0.15, 0.5, edge * 1.3) + edge * 1.1 - 0.46);
    light *= mix(float3(1.0, 1.0, 0.97), float3(0.56, 0.59, 0.72), shade * dappleAmount);
  }
  if (fireAmount > 0.0) light += float3(0.8, 0.3, -0.05) * getFireGlow(transformPoint(point, gridTransform)) * fireAmount;
  light += float3(0.9, 0.52, 0.12) * lodgeLight.z * exp(-distance(point, lodgeLight.xy) * metersPerPixel * 0.44);
  light += float3(0.7, 0.72, 0.95) * strikeLight.z * exp(-distance(point, strikeLight.xy) * 0.008);
  return half4(saturate(light), 1.0);
}
`;

/** A bank of cloud along the top edge, lit from within by lightning. */
export const STORM_CLOUD_SHADER = `${MAP_SHADER_LIBRARY}
uniform float widthPt;
uniform float3 boltLight; // x in points, y in points, strength

float sampleDensity(float2 position) {
  float3 billow = sampleNoise(position * float2(130.0, 190.0) + time * 2.0);
  return 0.62 - position.y * 2.4 + billow.x * 0.9 + sampleNoise(position * 330.0 + billow.yz * 40.0).y * 0.16;
}

half4 main(float2 point) {
  float2 position = point / widthPt;
  float density = sampleDensity(position);
  float rim = saturate(0.6 + (density - sampleDensity(position + float2(0.01, 0.008))) * 4.0);
  float glow = exp(-distance(position, boltLight.xy / widthPt) * 5.0) * boltLight.z;
  float3 color = float3(0.11, 0.11, 0.21) + float3(0.13, 0.12, 0.17) * rim + float3(0.66, 0.66, 0.86) * glow * (0.4 + rim * 0.6);
  float alpha = smoothstep(-0.12, 0.42, density) * 0.94 * getFalloff(0.35, 0.5, position.y);
  return half4(saturate(color) * alpha, alpha);
}
`;

/** The grain of the lodge's deck, which lies under the tube and is too fine for the lodge's sprite. */
export const DECK_GRAIN_SHADER = `${MAP_SHADER_LIBRARY}
uniform float3 acrossTransform;
uniform float3 alongTransform;

half4 main(float2 point) {
  float2 texel = float2(transformPoint(point, acrossTransform).x, transformPoint(point, alongTransform).y);
  float rings = sin(sampleNoise(texel).x * 46.0);
  float fibers = sampleNoise(texel * float2(14.0, 3.0)).y;
  return half4(compositeOver(float4(0.0), float3(0.26, 0.14, 0.06), saturate(0.13 + rings * 0.09 + fibers * 0.6)));
}
`;
