import { FARM_HEIGHT_MM, FARM_WIDTH_MM } from '../../simulation/farm/farmGeometry';
import { MASK_SHADER_LIBRARY } from './maskShaderLibrary';
import { LOOSE_GRAIN_COLUMN_COUNT } from './textureLayout';

/** Tunnels and rooms, composited over the soil face. */
export const CAVITY_SHADER = `
${MASK_SHADER_LIBRARY}
uniform shader looseGrains; // One stone per unit square.
uniform float3 wallColor;
uniform float3 lipColor;

float getOutlineOffset(float3 patches) {
  return patches.r * 4.4 + patches.g * 1.5;
}

float3 hashCell(float2 cell) {
  float3 value = fract(cell.xyx * float3(0.1031, 0.1030, 0.0973));
  value += dot(value, value.yxz + 33.33);
  return fract((value.xxy + value.yzz) * value.zyx);
}

// Returns the stone of the rotated grid cell that contains p, if the cell's center lies on a cavity's outline.
// The test uses the center and not p, so that a stone is never cut.
float4 sampleLooseGrain(float2 p, float cellSize, float2 axis, float2 band, float3 soilColor) {
  float2x2 rotation = float2x2(axis.x, axis.y, -axis.y, axis.x);
  float2 cell = floor(rotation * p / cellSize);
  float3 random = hashCell(cell + 512.0);
  float size = cellSize * mix(0.72, 1.0, random.x);
  float2 center = ((cell + 0.5) * cellSize + (random.yz - 0.5) * (cellSize - size)) * rotation;
  float2 local = (p - center) / size;
  if (dot(local, local) > 0.25) return float4(0.0);

  float3 coverage = mask.eval(center).rgb;
  float edge = toDistance(coverage.r) + getOutlineOffset(sampleNoise(center));
  if (edge < band.x || edge > band.y * (0.35 + random.y) || coverage.b > 0.55) return float4(0.0);

  float upness = smoothstep(-0.12, 0.2, mask.eval(center - float2(0.0, 1.2)).r - coverage.r);
  float lightness = mix(0.16, 0.55 + 0.45 * random.z, upness) * smoothstep(3.4, 0.4, edge);
  float3 tint = mix(soilColor * 1.25, lipColor, lightness) * (0.9 + 0.3 * random.x);
  float2 variant = floor(fract(random.zy * 7.0) * ${LOOSE_GRAIN_COLUMN_COUNT}.0);
  float4 stone = looseGrains.eval(variant + 0.5 + local);
  return float4(min(stone.rgb * tint, stone.a), stone.a);
}

half4 main(float2 p) {
  float3 coverage = mask.eval(p).rgb;
  if (coverage.g < 0.004 || coverage.b > 0.9 || p.x < 0.0 || p.x > ${FARM_WIDTH_MM}.0 || p.y > ${FARM_HEIGHT_MM}.0) return half4(0.0);

  float defocus = getDefocus(p);
  float3 patches = sampleNoise(p);
  float timber = wood.eval(p).a;
  float roughness = 1.0 - 0.65 * timber;
  float3 grainColor = sampleGrain(p * mix(float2(1.0), float2(0.08, 1.6), step(0.5, timber)) + 11.0, defocus);
  float fine = grainColor.g - 0.5;
  float outlineOffset = getOutlineOffset(patches) * roughness;
  float smoothEdge = toDistance(coverage.r) + outlineOffset;
  float edge = smoothEdge + fine * mix(1.7, 0.7, smoothstep(0.35, 0.1, pixelSize)) * roughness;
  float ground = smoothstep(0.75, 0.3, coverage.b);

  // Light spills from the cavity onto the surrounding soil.
  float3 spill = wallColor * wallColor * mix(0.08, 0.16, magnification) * sqrt(coverage.g) * (1.0 + 1.6 * fine);
  float4 result = float4(spill, spill.r) * smoothstep(0.004, 0.04, coverage.g);
  if (smoothEdge > 2.6) return half4(result * ground);

  // The soil side has a light chamfer, strongest on floors. A dark rim would read as a drop shadow.
  float below = toDistance(mask.eval(p + float2(0.0, 2.2)).r) + outlineOffset;
  float above = toDistance(mask.eval(p - float2(0.0, 1.6)).r) + outlineOffset;
  float upness = smoothstep(0.15, 0.8, (below - above) / 3.8);
  float lip = smoothstep(mix(1.5, 1.2, upness), 0.0, edge) * mix(0.14, 0.85, upness);
  result = mix(result, float4(lipColor * min(0.86 + fine * 1.1, 1.0), 1.0), lip);

  float3 soilColor = beds.eval(p).rgb;
  float softness = pixelSize + defocus * 0.3;
  if (edge < softness) {
    // The hard-edged cast shadow is what makes the cavity read as concave.
    float towardLamp = toDistance(mask.eval(p - float2(1.9, 2.3)).r) + outlineOffset * 0.6;
    float penumbra = mix(0.8, 1.9, magnification);
    float lit = smoothstep(penumbra, -penumbra, towardLamp + patches.g * 2.6 + fine * 0.9 * (1.0 - magnification));
    float relief = (patches.g - sampleNoise(p - float2(0.3, 0.6)).g) * roughness;
    float backGrain = mix(fine, softGrain.eval(p * 1.3).g - 0.5, magnification * (1.0 - timber));
    float3 baseColor = mix(wallColor, float3(0.96, 0.74, 0.45), timber);
    float3 wall = baseColor * (1.0 + patches.g * 0.24 + relief * 0.8 + backGrain * mix(0.36 + 0.3 * magnification, 0.5, timber));

    // Rooms darken toward the vault and glow toward the floor.
    float vault = smoothstep(0.0, 0.42, mask.eval(p + float2(0.0, 4.0)).g - mask.eval(p - float2(0.0, 5.0)).g);
    wall *= mix(float3(1.0), float3(0.78, 0.71, 0.64), vault * smoothstep(0.5, 0.8, coverage.g + vault * 0.2));
    float3 shade = mix(float3(0.17, 0.12, 0.09), float3(0.68, 0.59, 0.52), smoothstep(0.3, -2.0, edge));
    float openness = max(smoothstep(0.3, -2.0, edge), upness);
    wall *= mix(shade, mix(float3(0.7, 0.6, 0.5), float3(1.0), openness), lit);

    // The floor recedes from the glass, so its grains blur toward the back wall.
    float floorMask = smoothstep(-0.7, 0.4, below + backGrain * 1.4) * smoothstep(0.3, 0.7, (below - smoothEdge) / 2.2);
    wall *= 1.0 - 0.14 * smoothstep(-2.4, -0.4, below) * upness;
    float floorGrain = mix(backGrain, fine, smoothstep(-2.2, -1.0, smoothEdge));
    float3 floorColor = mix(baseColor, lipColor, 0.6) * (0.92 + floorGrain * mix(0.6, 1.15, magnification));
    wall = mix(wall, floorColor, floorMask * mix(0.4, 0.95, lit));

    wall = mix(wall * 0.97 / max(1.0, wall.r * 0.97), soilColor, 0.07);
    result = mix(result, float4(wall, 1.0), smoothstep(softness, -softness, edge));
  }
  result *= ground;

  float grainOpacity = smoothstep(0.75, 0.3, pixelSize) * (1.0 - defocus) * (1.0 - timber);
  if (grainOpacity > 0.0 && smoothEdge > -1.5) {
    float4 stone = sampleLooseGrain(p, 1.05, float2(0.94, 0.34), float2(-0.3, 1.2), soilColor) * grainOpacity;
    result = result * (1.0 - stone.a) + stone;
    stone = sampleLooseGrain(p, 1.7, float2(0.57, 0.82), float2(0.1, 1.1), soilColor) * grainOpacity;
    result = result * (1.0 - stone.a) + stone;
    if (magnification > 0.0) {
      stone = sampleLooseGrain(p, 0.7, float2(0.8, -0.6), float2(-0.5, 1.0), soilColor) * grainOpacity;
      stone *= min(1.0, magnification * 3.0);
      result = result * (1.0 - stone.a) + stone;
    }
  }
  return half4(result.rgb * getLampFalloff(p), result.a);
}
`;
