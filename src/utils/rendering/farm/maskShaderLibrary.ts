import { NOISE_TILE_MM } from './textureLayout';

/** Standard deviation of the blur from which the shaders recover a signed distance. */
export const EDGE_BLUR_MM = 1.3;

/** Uniforms and functions shared by the soil and cavity shaders. All coordinates are millimeters. */
export const MASK_SHADER_LIBRARY = `
uniform shader mask;       // R: cavities, narrow blur. G: cavities, wide blur. B: air, narrow blur.
uniform shader noise;      // R: outline offset. G: mottling. B: broad patches.
uniform shader grain;      // Tileable lit grains with a mean of about 0.5.
uniform shader softGrain;  // The same tile, out of focus.
uniform shader beds;       // The soil's color by position.
uniform shader wood;       // The buried log; transparent outside it.
uniform float pixelSize;
uniform float magnification; // 0 for the whole farm, 1 for a single ant.
uniform float3 focusBand;    // Center y, half height and strength of the depth of field.

// Inverts the blur of a straight edge with the logistic approximation of the normal distribution.
float toDistance(float coverage) {
  float clamped = clamp(coverage, 0.008, 0.992);
  return ${(EDGE_BLUR_MM / 1.702).toFixed(4)} * log((1.0 - clamped) / clamped);
}

float3 sampleNoise(float2 p) {
  return noise.eval(p / ${NOISE_TILE_MM}.0).rgb - 0.5;
}

float getDefocus(float2 p) {
  return focusBand.z * smoothstep(0.3, 0.8, abs(p.y - focusBand.x) / focusBand.y);
}

float3 sampleGrain(float2 p, float defocus) {
  float3 sharp = grain.eval(p).rgb;
  if (defocus <= 0.0) return sharp;
  return mix(sharp, softGrain.eval(p).rgb, defocus);
}

float3 getLampFalloff(float2 p) {
  float distanceRatio = length((p - float2(150.0, 130.0)) / float2(250.0, 360.0));
  return mix(float3(1.0), float3(0.8, 0.74, 0.66), smoothstep(0.4, 1.0, distanceRatio));
}
`;
