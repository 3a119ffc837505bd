import { MAP_SHADER_LIBRARY } from './shaderLibrary';

/** The ground seen from an ant's distance. The maps only tint it, so their float32 coordinates cause no jitter. */
export const SOIL_SHADER = `${MAP_SHADER_LIBRARY}
uniform shader reliefMap;
uniform shader soilTile;
uniform float3 soilTransform;
uniform float3 microTransform;
uniform float3 undulationTransform;
uniform float microAmount;
uniform float snow;
uniform float ice;

half4 main(float2 point) {
  float3 medium = sampleNoise(transformPoint(point, mediumTransform));
  float3 fine = sampleNoise(transformPoint(point, fineTransform));
  float2 cell = getWarpedCell(point, medium, fine);
  float3 relief = reliefMap.eval(cell).rgb;
  float3 water = waterMap.eval(cell).rgb;

  float3 soil = soilTile.eval(transformPoint(point, soilTransform)).rgb;
  if (microAmount > 0.0) {
    soil = mix(soil, soilTile.eval(transformPoint(point, microTransform)).rgb * (0.45 + soil.g * 1.25), microAmount);
  }
  // The difference of two samples along the direction of the light shades shallow bumps.
  float2 texel = transformPoint(point, undulationTransform);
  float3 local = sampleNoise(texel + 1.6);
  float bump = local.y - sampleNoise(texel - 1.6).y;
  soil *= 1.0 + bump * float3(1.15, 1.1, 0.85);
  float grain = soil.g / 0.42;

  float3 color = soil * float3(1.25, 1.28, 1.27) * (1.0 + local.x * 0.3);
  float3 breakup = medium * 0.75 + fine * 0.35;
  color = mix(color, float3(0.92, 0.82, 0.63) * (0.52 + grain * 0.46), getEdge(relief.b - 0.5 + breakup.x * 0.55, 0.12));
  color = mix(color, float3(0.55, 0.55, 0.56) * (0.3 + grain * 0.7), getEdge(relief.g - 0.5 + breakup.y * 0.7, 0.08));
  float scar = sampleHazards(cell, medium, fine).r;
  color = mix(color, float3(0.24, 0.21, 0.2) * grain * (1.0 + local.z * 2.0), smoothstep(0.45, 0.75, scar + local.x * 0.3));
  float snowCover = getEdge(snow * 1.5 - 0.75 + local.z * 0.6 + breakup.x, 0.1) * smoothstep(0.0, 0.3, snow);
  float snowLight = smoothstep(0.2, 1.35, grain + bump * 1.5 + fine.z * 1.2 + local.x * 0.5);
  color = mix(color, mix(float3(0.6, 0.72, 0.9), float3(0.98, 0.98, 1.0), snowLight), snowCover);

  float seaM = -decodeDistance(water.r, 32.0);
  float pondM = decodeDistance(water.g, 8.0);
  float waterM = max(seaM, pondM) + local.x * 0.08;
  color *= 1.0 - 0.3 * smoothstep(-0.3, 0.0, waterM) * (1.0 - snowCover);
  if (waterM < -0.02) return half4(color, 1.0);

  float ripple = sampleNoise(texel * float2(1.0, 2.0) + local.xy * 24.0 + time * 4.0).x;
  float3 open = mix(float3(0.42, 0.8, 0.73), float3(0.1, 0.52, 0.65), smoothstep(0.0, 1.0, max(water.b * 1.5, pondM / 2.2)));
  open = mix(open + ripple * 0.16 + smoothstep(0.18, 0.24, ripple) * 0.1, float3(0.76, 0.9, 0.95) + local.x * 0.2, ice * step(seaM, pondM));
  return half4(mix(color, open, getEdge(waterM, 0.02) * mix(0.45, 0.96, smoothstep(0.0, 1.2, waterM))), 1.0);
}
`;
