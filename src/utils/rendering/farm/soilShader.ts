import { MASK_SHADER_LIBRARY } from './maskShaderLibrary';

/** The soil face against the glass, with the mound, the log, algae and dampness. Transparent in the air. */
export const SOIL_SHADER = `
${MASK_SHADER_LIBRARY}
uniform shader clod;    // The grain tile, enlarged.
uniform shader thatch;  // Covers the mound where it is opaque.
uniform float grainContrast;
uniform float3 spoilColor;
uniform float groundY;
uniform float wetness;     // -1 for dust, 0 for the mister's range, 1 for saturated soil.
uniform float4 dampRegion; // Center x and y, radii x and y.
uniform float algaeCover;

half4 main(float2 p) {
  float defocus = getDefocus(p);
  float3 fine = sampleGrain(p, defocus);
  float depth = toDistance(mask.eval(p).b) + (fine.g - 0.42) * 1.3;
  // The brightest needles of a thatch mound stick out of its outline.
  float4 needles = p.y < groundY + 8.0 ? thatch.eval(p) : float4(0.0);
  depth += (needles.r - 0.3) * 5.0 * needles.a * smoothstep(groundY - 3.0, groundY - 8.0, p.y) * step(-3.0, depth);
  if (depth < -pixelSize) return half4(0.0);

  float3 patches = sampleNoise(p * float2(0.7, 1.0));
  float3 coarse = clod.eval(float2(p.x + p.y * 0.21, p.y - p.x * 0.21)).rgb;
  float3 color = beds.eval(p + float2(0.0, patches.g * 3.0 + (coarse.g - 0.5) * mix(7.0, 1.0, magnification) + (fine.r - 0.5) * 2.0)).rgb;
  float spoil = smoothstep(groundY + 1.0, groundY - 6.0, p.y + patches.g * 10.0 + (coarse.g - 0.5) * 7.0);
  color = mix(color, spoilColor * mix(1.25, 0.95, smoothstep(0.0, 3.5, depth)), spoil);

  color *= mix(0.84 + patches.g * 0.36 + patches.b * 0.16, 0.9, max(spoil, 1.0 - grainContrast));
  float coarseness = mix(0.3, 0.75, max(spoil, smoothstep(-0.15, 0.2, patches.b))) * (1.0 - 0.8 * magnification);
  float contrast = grainContrast * mix(0.8, 1.15, magnification);
  color *= mix(float3(1.0), fine * 2.0, contrast) * mix(float3(1.0), coarse * 1.95, coarseness * grainContrast);
  color *= 1.0 + float3(0.34, 0.3, 0.2) * smoothstep(3.5, 0.0, depth) * (1.0 - spoil);

  float algaeDepth = p.y - groundY + patches.r * 14.0 + (coarse.g - 0.5) * 6.0;
  float algae = smoothstep(4.0 + 9.0 * algaeCover, -2.0, algaeDepth) * (1.0 - spoil);
  algae *= smoothstep(0.0, 0.3, algaeCover * 1.1 - 0.45 + patches.b + p.x * 0.0006) * min(1.0, algaeCover * 8.0);
  color = mix(color, float3(0.24, 0.36, 0.11) * fine * 2.0, algae * 0.7);

  color = mix(color, needles.rgb * mix(1.7, 1.15, smoothstep(groundY - 60.0, groundY, p.y)), needles.a * spoil);

  float4 timber = wood.eval(p + (coarse.rg - 0.5) * 0.5);
  if (timber.a > 0.0) {
    float fiber = grain.eval(p * float2(0.045, 2.2)).g;
    color = color * (1.0 - timber.a) + timber.rgb * (0.72 + fiber * 0.56);
  }

  float dampDistance = length((p - dampRegion.xy) / dampRegion.zw) + patches.b * 0.5 + patches.r * 0.2;
  float damp = max(smoothstep(1.1, 0.55, dampDistance) * 0.8, max(wetness, 0.0) * (0.85 + patches.b * 0.5));
  color *= mix(float3(1.0), float3(0.54, 0.52, 0.5), damp);
  float dust = max(-wetness, 0.0) * (1.0 - damp);
  color = mix(color, color * 0.95 + float3(0.17, 0.15, 0.12) * fine * 2.0, dust);

  float alpha = smoothstep(-pixelSize, pixelSize, depth);
  return half4(saturate(color * getLampFalloff(p)) * alpha, alpha);
}
`;
