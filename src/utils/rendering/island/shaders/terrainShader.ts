import { MAP_SHADER_LIBRARY } from './shaderLibrary';

const UNIFORMS = `
uniform shader reliefMap;  // light, rock, sand
uniform shader biomeMap;   // woodland, heath, wetland
uniform shader moistureMap;
uniform shader detailTile; // grass strokes, rock facets, cell edges
uniform float3 detailTransform;
uniform float3 nextDetailTransform;
uniform float detailBlend;
uniform float fineAmount;
uniform float snow;
uniform float ice;
uniform float drought;
uniform float3 seaTint;
uniform float3 dryMeadowColor;
uniform float3 wetMeadowColor;
uniform float3 woodlandColor;
uniform float3 heathTurfColor;
uniform float3 heatherColor;
uniform float3 marshColor;
uniform float3 sedgeColor;

struct Noise { float3 coarse; float3 medium; float3 fine; };
`;

const SEA = `
float3 getSeaDepthColor(float depth, Noise noise) {
  float level = depth + (noise.coarse.x * 0.2 + noise.medium.z * 0.07) * smoothstep(0.0, 0.35, depth) * (1.1 - depth);
  float band = level * 6.0;
  level = mix(level, (floor(band) + smoothstep(0.36, 0.64, fract(band))) / 6.0, 0.42 * getFalloff(0.7, 0.95, level));
  float3 color = mix(float3(0.72, 0.92, 0.80), float3(0.36, 0.84, 0.78), smoothstep(0.0, 0.15, level));
  color = mix(color, float3(0.13, 0.70, 0.74), smoothstep(0.10, 0.40, level));
  color = mix(color, float3(0.05, 0.49, 0.65), smoothstep(0.34, 0.68, level));
  return mix(color, float3(0.035, 0.285, 0.49), smoothstep(0.60, 1.0, level));
}

float getFoam(float offshoreM, float cells, float rock, Noise noise) {
  float phase = fract(sqrt(max(offshoreM + noise.medium.y * 1.6, 0.0)) * 1.25 + noise.coarse.z * 1.3 + time * 0.1);
  float crest = smoothstep(0.0, 0.05, phase) * (getFalloff(0.08, 0.2, phase) + getFalloff(0.1, 0.6, phase) * cells * 0.8);
  crest *= smoothstep(-0.12, 0.08, noise.medium.x * 0.7 + noise.coarse.y * 0.5 + 0.2 - offshoreM * 0.028);
  crest *= getFalloff(3.0, 13.0, offshoreM);
  float surfWidthM = 0.5 + rock * 0.15 + noise.medium.z * 2.0 + cells * (0.5 + rock * 0.8);
  return max(getEdge(surfWidthM - offshoreM, 0.12 + metersPerPixel) * 0.95, crest * (0.85 - rock * 0.3));
}

float3 shadeSea(float2 point, float offshoreM, float depth, float rock, Noise noise) {
  float2 swellTexel = transformPoint(point, coarseTransform) * float2(2.0, 6.0);
  float swell = sampleNoise(swellTexel + noise.coarse.xy * 50.0 + noise.medium.xy * 7.0 + time * 3.0).x;
  float cells = detailTile.eval(transformPoint(point, mediumTransform) * 2.0 + noise.medium.xy * 46.0 + noise.fine.xy * 7.0 + time).b;

  float3 color = getSeaDepthColor(depth, noise);
  float reef = smoothstep(0.07, 0.13, noise.coarse.y * 0.8 + noise.medium.x * 0.62 + rock * 0.08);
  reef *= smoothstep(0.07, 0.2, depth) * getFalloff(0.35, 0.75, depth);
  color = mix(color, color * float3(0.5, 0.70, 0.76), reef * (0.62 + noise.medium.y));
  color += float3(0.16, 0.15, 0.10) * cells * getFalloff(0.05, 0.55, depth) * (0.55 + noise.medium.y * 1.4);
  float swellLight = smoothstep(0.0, 0.04, swell) + smoothstep(0.13, 0.17, swell) - 0.6;
  float sparkle = cells * cells * smoothstep(0.02, 0.26, swell + noise.coarse.z * 0.4);
  color += (float3(0.008, 0.028, 0.028) * swellLight + float3(0.04, 0.085, 0.08) * sparkle) * smoothstep(0.25, 0.7, depth);
  color = mix(color, dot(color, float3(0.2, 0.6, 0.2)) * float3(0.62, 0.96, 1.22), ice * 0.62) * seaTint;
  return mix(color, float3(0.98, 1.0, 0.98), getFoam(offshoreM, cells, rock, noise));
}
`;

const LAND = `
float3 shadeTurf(float2 cell, float light, float stroke, float3 breakup, Noise noise) {
  float3 biome = biomeMap.eval(cell).rgb;
  float moisture = moistureMap.eval(cell).a - drought * 0.3;
  float wetness = saturate(moisture * 1.5 - 0.25 + noise.coarse.x * 0.9 + breakup.z + noise.fine.y * 0.8 - light * 0.6);
  wetness = mix(wetness, (floor(wetness * 4.0) + smoothstep(0.3, 0.7, fract(wetness * 4.0))) / 4.0, 0.6);
  float3 color = mix(dryMeadowColor, wetMeadowColor, wetness);

  float3 marsh = mix(marshColor, sedgeColor, smoothstep(-0.1, 0.16, breakup.x + noise.coarse.z * 0.4));
  color = mix(color, marsh, smoothstep(0.3, 0.65, biome.b + breakup.y));
  float3 heath = mix(heathTurfColor, dryMeadowColor * float3(0.93, 0.84, 1.0), smoothstep(0.0, 0.2, noise.coarse.y + breakup.z));
  heath = mix(heath, heatherColor, smoothstep(-0.04, 0.08, breakup.y + stroke * 0.7 + biome.g * 0.3 - 0.36));
  color = mix(color, heath, smoothstep(0.25, 0.6, biome.g + breakup.x));
  // Below the canopy, its shade gives way to leaf litter.
  float3 woodland = mix(woodlandColor, float3(0.4, 0.36, 0.18), getFalloff(0.012, 0.02, metersPerPixel) * (0.7 + breakup.y * 1.5));
  color = mix(color, woodland * (1.0 + breakup.x * 0.7), smoothstep(0.3, 0.85, biome.r + breakup.z * 0.7));
  color = mix(color, float3(0.85, 0.73, 0.42), drought * (1.0 - biome.r * 0.6) * (0.8 - wetness * 0.5));
  return color * (1.0 + stroke * float3(0.95, 0.8, 0.6));
}

float3 shadeSand(float2 cell, float coastM, float stroke, float3 breakup, Noise noise) {
  float ripple = sin(dot(cell, float2(4.2, 5.3)) + noise.medium.y * 8.0 + noise.coarse.x * 16.0);
  ripple *= smoothstep(-0.15, 0.1, noise.coarse.z + noise.medium.x * 0.6) * getFalloff(0.25, 0.45, metersPerPixel);
  float fineRipple = sin(dot(cell, float2(16.0, 20.0)) + noise.medium.y * 70.0 + noise.fine.x * 9.0);
  fineRipple *= getFalloff(0.05, 0.12, metersPerPixel);
  float3 color = mix(float3(0.97, 0.90, 0.72), float3(0.93, 0.82, 0.60), saturate(0.3 + noise.coarse.y * 1.6 + breakup.z * 0.5));
  color *= 1.0 + (ripple * 0.055 + fineRipple * 0.035) * smoothstep(2.0, 7.0, coastM) * float3(1.0, 1.1, 0.9) + stroke * 0.08;
  color = mix(color, float3(0.78, 0.71, 0.53), getFalloff(0.7, 1.5, coastM + noise.medium.z * 1.6) * 0.75);
  return mix(color, float3(0.72, 0.73, 0.76), snow * 0.7);
}

// Dunes are a sawtooth: the windward face brightens up to a sharp crest, and the lee face fades out below it.
float getDuneLight(float2 cell, Noise noise) {
  float meander = sin(dot(cell, float2(0.34, -0.26)) + noise.coarse.x * 9.0) * 0.17 + noise.medium.x * 0.07;
  float phase = fract(dot(cell, float2(0.085, 0.108)) + noise.coarse.z * 1.1 + meander);
  float pastCrest = smoothstep(0.0, 0.015 + metersPerPixel * 0.14, phase);
  float light = mix(smoothstep(0.45, 1.0, phase) * 0.26, -0.36 * getFalloff(0.05, 0.62, phase), pastCrest * step(phase, 0.62));
  return (light + 0.26 * (1.0 - pastCrest)) * smoothstep(-0.32, 0.08, noise.coarse.y + noise.medium.z * 0.3);
}

// A scar's value falls from 1 as it ages: charcoal and ash give way to patches of bright new growth.
float3 addBurnScar(float3 color, float scar, float3 breakup) {
  float3 charcoal = mix(float3(0.13, 0.10, 0.09), float3(0.5, 0.46, 0.44), smoothstep(-0.1, 0.4, breakup.z));
  float3 regrowth = mix(color, dryMeadowColor * float3(0.8, 1.0, 0.7), 0.6 * smoothstep(0.3, 0.45, scar));
  float3 singed = mix(regrowth, color * float3(0.8, 0.55, 0.34), smoothstep(0.42, 0.55, scar + breakup.x * 0.5));
  return mix(color, mix(singed, charcoal, smoothstep(0.52, 0.72, scar + breakup.x * 0.5)), smoothstep(0.1, 0.3, scar));
}

float3 shadePond(float2 point, float2 cell, float pondM, float3 detail, Noise noise) {
  float3 water = mix(float3(0.42, 0.76, 0.68), float3(0.12, 0.53, 0.65), smoothstep(0.0, 2.2, pondM + noise.medium.x));
  water += float3(0.2, 0.22, 0.22) * smoothstep(-0.02, 0.3, noise.coarse.z + noise.medium.y * 0.45);
  float ripple = sampleNoise(transformPoint(point, fineTransform) * float2(1.0, 5.0) + noise.fine.xy * 30.0 + time * 4.0).x;
  water += float3(0.08, 0.1, 0.09) * (smoothstep(0.17, 0.22, ripple + noise.medium.y * 0.5) + ripple * 0.6) * fineAmount;
  float3 frozen = mix(float3(0.82, 0.94, 0.97), float3(0.52, 0.79, 0.88), smoothstep(0.0, 2.2, pondM + noise.medium.x * 2.0));
  frozen += pow(detail.b, 4.0) * 0.2 + (detail.r - 0.48) * 0.15;
  // Ice grows from the bank inwards.
  float3 color = mix(water * seaTint, frozen, getFalloff(0.0, 0.6, pondM - ice * 9.0 + 0.6));
  float bankShadow = getFalloff(-0.2, 0.3, decodeDistance(waterMap.eval(cell - float2(0.45, 0.5)).g, 8.0));
  color *= 1.0 - bankShadow * float3(0.38, 0.3, 0.22);
  return color + 0.2 * getFalloff(0.0, 0.1 + metersPerPixel, pondM) * (1.0 - bankShadow);
}

float3 shadeLand(float2 cell, float coastM, float3 relief, float3 detail, Noise noise) {
  float light = relief.r - 0.5;
  float stroke = detail.r - 0.48;
  float facet = detail.g - 0.48;
  float3 breakup = noise.medium * 0.75 + noise.fine * 0.35 + stroke * 0.4;
  float3 color = shadeTurf(cell, light, stroke, breakup, noise);

  float sandLevel = relief.b - 0.5 + breakup.x * 0.55;
  if (sandLevel > -0.35) {
    float3 sand = shadeSand(cell, coastM, stroke, breakup, noise);
    color = mix(color, sand, 0.4 * smoothstep(-0.35, 0.0, sandLevel));
    color = mix(color * (1.0 - 0.14 * getFalloff(0.0, 0.09, abs(sandLevel + 0.02))), sand, getEdge(sandLevel, 0.035));
    light += getDuneLight(cell, noise) * smoothstep(0.0, 0.22, sandLevel) * smoothstep(3.5, 10.0, coastM);
  }
  float rockCover = getEdge(relief.g - 0.5 + breakup.y * 0.7 + facet * 0.5, 0.07);
  float3 rock = mix(float3(0.36, 0.36, 0.38), float3(0.56, 0.57, 0.60), smoothstep(0.2, 1.6, coastM));
  color = mix(color, rock * (0.92 + facet * 2.2), rockCover);
  color = addBurnScar(color, sampleHazards(cell, noise.medium, noise.fine).r, breakup + float3(0.0, 0.0, stroke));

  float snowDepth = min(coastM - 0.9, 2.2) * 0.24 + breakup.x * 0.9 - rockCover * (0.5 - facet * 2.0);
  float snowCover = getEdge(snowDepth - (1.0 - snow), 0.08) * smoothstep(0.0, 0.3, snow);
  color = mix(color, float3(0.94, 0.96, 0.99) + (noise.medium.z + stroke) * float3(0.084, 0.063, 0.028), snowCover);

  // Turf shades towards teal, sand towards umber and snow towards blue.
  float sandCover = getEdge(sandLevel, 0.1);
  float3 shadowTint = mix(mix(float3(0.44, 0.57, 0.74), float3(0.77, 0.66, 0.60), sandCover), float3(0.64, 0.76, 0.91), snowCover);
  float3 sunTint = mix(float3(1.28, 1.21, 1.06), float3(1.08, 1.1, 1.1), max(sandCover, snowCover));
  return color * mix(float3(1.0), light < 0.0 ? shadowTint : sunTint, saturate(abs(light) * 2.5));
}
`;

/** Sea, shore, biomes, ponds, snow and burn scars, from the whole island down to a view of about 2 m. */
export const TERRAIN_SHADER = `${MAP_SHADER_LIBRARY}${UNIFORMS}${SEA}${LAND}
half4 main(float2 point) {
  Noise noise = Noise(
    sampleNoise(transformPoint(point, coarseTransform)),
    sampleNoise(transformPoint(point, mediumTransform)),
    sampleNoise(transformPoint(point, fineTransform)) * fineAmount
  );
  float2 cell = getWarpedCell(point, noise.medium, noise.fine);
  // The outermost cells are always deep sea, so the shelf continues from just inside them.
  float2 innerCell = clamp(cell, 3.0, 253.0);
  float3 water = waterMap.eval(innerCell).rgb;
  float3 relief = reliefMap.eval(cell).rgb;
  float coastM = decodeDistance(water.r, 32.0);

  float3 sea = float3(0.0);
  if (coastM < metersPerPixel) {
    float beyondGridM = distance(cell, innerCell) * 1.25;
    sea = shadeSea(point, beyondGridM - coastM, 1.0 - (1.0 - water.b) * exp(-beyondGridM * 0.08), relief.g, noise);
    sea *= mix(float3(1.0), float3(0.55, 0.68, 0.78), saturate((0.5 - relief.r) * 3.0));
    if (coastM < -metersPerPixel) return half4(sea, 1.0);
  }

  float3 detail = mix(
    detailTile.eval(transformPoint(point, detailTransform)).rgb,
    detailTile.eval(transformPoint(point, nextDetailTransform)).rgb,
    detailBlend
  );
  float3 color = shadeLand(cell, coastM, relief, detail, noise);

  float pondM = decodeDistance(water.g, 8.0);
  if (pondM > -1.2) {
    float mud = smoothstep(-0.9, -0.1, pondM + detail.r - 0.48) * (1.0 - snow) * smoothstep(0.0, 2.0, coastM);
    float3 estuary = float3(0.57, 0.88, 0.79) * seaTint;
    float3 pond = mix(estuary, shadePond(point, cell, pondM, detail, noise), max(ice, smoothstep(0.0, 7.0, coastM)));
    color = mix(color * mix(float3(1.0), float3(0.62, 0.6, 0.58), mud), pond, getEdge(pondM, metersPerPixel));
    sea = mix(sea, estuary, getEdge(pondM, 0.4) * 0.8 * (1.0 - ice));
  }
  return half4(mix(sea, color, getEdge(coastM, metersPerPixel)), 1.0);
}
`;
