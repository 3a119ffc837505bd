// Coordinates are view units, with the origin on the horizon at the window's left edge.

const HASH_FUNCTION = `
float2 hashCell(float2 cell) {
  float3 value = fract(cell.xyx * float3(0.1031, 0.103, 0.0973));
  value += dot(value, value.yzx + 33.33);
  return fract((value.xx + value.yz) * value.zy);
}

// Returns the coverage of one round speck in each cell of a grid; density is the fraction of cells that have one.
float getSpeck(float2 gridPoint, float radius, float density) {
  float2 random = hashCell(floor(gridPoint));
  float distanceToCenter = length(fract(gridPoint) - 0.2 - random * 0.6);
  return smoothstep(radius, radius * 0.4, distanceToCenter) * step(fract(random.x * 57.0 + random.y * 31.0), density);
}`;

export const SKY_AND_SEA_SHADER = `
uniform shader noise;
uniform float timeS;
uniform float2 extent; // The height of the sky and of the land.
uniform float3 zenithColor;
uniform float3 skyColor;
uniform float3 horizonColor;
uniform float3 cloudColor;
uniform float3 cloudShadeColor;
uniform float3 farSeaColor;
uniform float3 nearSeaColor;
uniform float3 sun; // Position and visibility.
uniform float3 moon;
uniform float cloudCover;
${HASH_FUNCTION}

float3 getSky(float2 point) {
  float altitude = -point.y;
  float ratio = altitude / extent.x;
  float3 color = mix(mix(horizonColor, skyColor, smoothstep(0.0, 0.42, ratio)), zenithColor, smoothstep(0.3, 1.0, ratio));

  float twinkle = 0.75 + 0.25 * sin(timeS * 1.7 + point.x);
  color += moon.z * twinkle * smoothstep(2.0, 22.0, altitude) * (getSpeck(point / 4.0, 0.09, 0.25) * 0.6 + getSpeck(point / 13.0, 0.045, 0.35));

  float moonDistance = length(point - moon.xy);
  float3 moonColor = float3(1.0, 0.98, 0.92) - 0.2 * smoothstep(0.45, 0.7, noise.eval((point - moon.xy) * 0.016).r);
  color += moon.z * float3(0.36, 0.42, 0.55) * exp(-moonDistance / 16.0);
  color = mix(color, moonColor, moon.z * smoothstep(7.6, 7.1, moonDistance));

  float sunDistance = length(point - sun.xy);
  color += sun.z * float3(0.7, 0.52, 0.26) * exp(-sunDistance / 22.0);
  color = mix(color, float3(1.0, 0.99, 0.92), sun.z * smoothstep(8.0, 5.0, sunDistance));

  float2 cloudPoint = float2(point.x * 0.0017 + altitude * 0.0006 + timeS * 0.0009, sqrt(altitude + 6.0) * 0.066);
  float density = noise.eval(cloudPoint).g;
  float densityAbove = noise.eval(cloudPoint + float2(0.004, 0.016)).g;
  float threshold = mix(0.58, 0.12, cloudCover);
  float opacity = smoothstep(threshold, threshold + 0.22, density) * smoothstep(0.0, 14.0, altitude) * (0.95 - 0.62 * moon.z);
  return mix(color, mix(cloudShadeColor, cloudColor, smoothstep(-0.12, 0.06, density - densityAbove)), opacity);
}

float3 getSea(float2 point) {
  float depth = point.y / extent.y;
  float3 color = mix(farSeaColor, nearSeaColor, smoothstep(0.0, 0.55, depth));
  float waveRow = sqrt(point.y + 1.0) * 1.3;
  float wave = noise.eval(float2(point.x * 0.014 + timeS * 0.004, waveRow)).r + noise.eval(float2(point.x * 0.023 - timeS * 0.006, waveRow * 1.3)).b;
  float lowSun = sun.z * smoothstep(-70.0, -10.0, sun.y) * smoothstep(9.0, 2.0, sun.y);
  float reflection = max(moon.z, lowSun) * exp(-abs(point.x - moon.x) / (5.0 + depth * 26.0));
  float sparkle = smoothstep(1.2 - reflection * 0.4, 1.5 - reflection * 0.4, wave);
  color *= 0.9 + wave * 0.1;
  float3 reflectionColor = mix(float3(0.8, 0.52, 0.16), float3(0.85, 0.8, 0.68), moon.z);
  return color + mix(cloudColor * 0.24, reflectionColor, reflection) * sparkle;
}

half4 main(float2 point) {
  return half4(saturate(point.y < 0.0 ? getSky(point) : getSea(point)), 1.0);
}`;

export const LAND_SHADER = `
uniform shader noise;
uniform float2 span; // The y of the summit and of the shore.
uniform float3 litColor;
uniform float3 landColor;
uniform float3 shadeColor;
uniform float3 heathColor;
uniform float4 haze;
uniform float flowerDensity;
${HASH_FUNCTION}

half4 main(float2 point) {
  float ratio = saturate((point.y - span.x) / (span.y - span.x));
  float3 patches = noise.eval(point * float2(0.0024, 0.011) + span.y * 0.01).rgb;
  float3 color = mix(litColor, landColor, smoothstep(-0.25, 0.8, ratio + (patches.r - 0.5) * 0.9));
  color = mix(color, shadeColor, smoothstep(0.55, 0.8, patches.g) * 0.42);
  color = mix(color, heathColor, smoothstep(0.58, 0.76, patches.b) * 0.5);
  color *= 0.94 + 0.12 * noise.eval(point * float2(0.035, 0.05)).g;
  float density = flowerDensity * smoothstep(0.25, 0.7, ratio) * patches.r * 2.0;
  color = mix(color, float3(1.0, 0.98, 0.92), getSpeck(point / 2.6, 0.2, density));
  color = mix(color, float3(0.97, 0.84, 0.36), getSpeck(point / 3.1 + 40.0, 0.17, density));
  return half4(mix(color, haze.rgb, haze.a), 1.0);
}`;

/** What moves in front of the land. The result is premultiplied. */
export const WEATHER_SHADER = `
uniform float timeS;
uniform float2 extent;
uniform float3 dropColor;
uniform float rain;
uniform float snowfall;
uniform float leafFall;
uniform float fireflies;
uniform float birds;
uniform float lightning;
${HASH_FUNCTION}

half4 addLayer(half4 color, float3 layerColor, float alpha) {
  return color * (1.0 - alpha) + half4(layerColor * alpha, alpha);
}

float getRainStreak(float2 point, float scale, float speed) {
  float2 gridPoint = float2((point.x + point.y * 0.2) * scale, (point.y - timeS * speed) * scale * 0.07);
  gridPoint.y += hashCell(float2(floor(gridPoint.x), 7.0)).x;
  return getSpeck(gridPoint, 0.2, rain * 0.75);
}

float getFallingSpeck(float2 point, float spacing, float speed, float radius, float density) {
  float sway = sin(point.y * 0.09 + timeS * 0.9 + spacing) * 2.5;
  return getSpeck(float2(point.x + sway + timeS * 2.0, point.y - timeS * speed) / spacing, radius / spacing, density);
}

float getBird(float2 point, float phase) {
  float2 offset = point - float2(mod(timeS * 3.0 + 110.0 + phase * 8.0, 330.0), -15.0 - 4.0 * sin(phase * 2.0));
  float wingX = abs(offset.x);
  float wingY = -wingX * (0.75 + 0.4 * sin(timeS * 5.0 + phase * 2.0)) + wingX * wingX * 0.22;
  return smoothstep(0.42, 0.15, abs(offset.y - wingY)) * smoothstep(2.6, 2.0, wingX);
}

half4 main(float2 point) {
  half4 color = half4(0.0);
  color = addLayer(color, float3(0.22, 0.28, 0.34), birds * (getBird(point, 0.0) + getBird(point, 1.0) + getBird(point, 2.2)));
  float2 drift = float2(sin(timeS * 0.4 + point.y * 0.1), cos(timeS * 0.3 + point.x * 0.05)) * 2.0;
  float firefly = getSpeck((point + drift) / 12.0, 0.13, 0.4) * (0.55 + 0.45 * sin(timeS * 1.3 + point.x * 0.21));
  color = addLayer(color, float3(0.9, 1.0, 0.55), fireflies * firefly * smoothstep(0.55, 0.7, point.y / extent.y));
  color = addLayer(color, dropColor * float3(0.95, 0.52, 0.18), getFallingSpeck(point, 19.0, 7.0, 1.2, leafFall * 0.4));
  color = addLayer(color, dropColor, 0.3 * getRainStreak(point, 0.7, 110.0) + 0.45 * getRainStreak(point, 0.33, 170.0));
  color = addLayer(color, dropColor, 0.8 * getFallingSpeck(point, 5.0, 6.0, 0.6, snowfall * 0.7));
  color = addLayer(color, dropColor, getFallingSpeck(point, 11.0, 12.0, 1.25, snowfall * 0.7));
  color = addLayer(color, float3(0.9, 0.92, 1.0), lightning * 0.45 * smoothstep(extent.y, -extent.x * 0.6, point.y));

  // Darkens the corners, so that the farm's lamp stays the brightest thing in the room.
  float2 viewPoint = float2(point.x / 214.0, (point.y + extent.x) / (extent.x + extent.y));
  return addLayer(color, float3(0.08, 0.06, 0.03), 0.04 + 0.3 * smoothstep(0.2, 0.8, length(viewPoint - 0.54)));
}`;
