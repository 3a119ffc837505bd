/** The inverse of encodeDistance in the simulation's terrainGrid.ts. */
export const DISTANCE_DECODER = `
float decodeDistance(float encoded, float rangeM) {
  float value = encoded * 2.0 - 1.0;
  return value * (abs(value) * 0.85 + 0.15) * rangeM;
}
`;

/**
 * The start of every shader that mapShaders.ts draws. Coordinates are screen points, and each transform is
 * (texel x, texel y, texels per point). The maps span 256 cells of 1.25 m.
 */
export const MAP_SHADER_LIBRARY = `
uniform shader noiseTile;
uniform shader waterMap;  // coast distance, fresh-water distance, sea depth
uniform shader hazardMap; // burn scar, flame, flood depth
uniform float3 gridTransform;
uniform float3 coarseTransform;
uniform float3 mediumTransform;
uniform float3 fineTransform;
uniform float metersPerPixel;
uniform float time;

${DISTANCE_DECODER}

float2 transformPoint(float2 point, float3 transform) { return transform.xy + point * transform.z; }

float3 sampleNoise(float2 texel) { return float3(noiseTile.eval(texel).rgb) - 0.5; }

// The warp hides the bilinear facets of the grid.
float2 getWarpedCell(float2 point, float3 medium, float3 fine) {
  return transformPoint(point, gridTransform) + medium.xy * 0.9 + fine.xy * 0.45;
}

// Fires and floods fill whole cells, so their outlines need a stronger warp.
float3 sampleHazards(float2 cell, float3 medium, float3 fine) {
  return hazardMap.eval(cell + medium.yz * 1.6 + fine.yz * 1.1).rgb;
}

float getEdge(float value, float softness) { return smoothstep(-softness, softness, value); }

// smoothstep is undefined for descending edges.
float getFalloff(float start, float end, float value) { return 1.0 - smoothstep(start, end, value); }

float4 compositeOver(float4 base, float3 color, float alpha) { return float4(color, 1.0) * alpha + base * (1.0 - alpha); }
`;
