/** Shades one part as an inflated solid. Local space: x in [0, length], y in [-halfWidth, halfWidth]. */
export const CHITIN_SHADER = `
uniform float4x4 profile[6]; // 24 cosine-spaced columns: halfSpan^2, its slope, centreline, its slope.
uniform float4 frame;        // length, halfWidth, depth ratio, end doming
uniform float4 rotation;     // Local-to-screen 2x2 matrix; keeps the light fixed on screen.
uniform float4 view;         // pixels per unit, exposure, rim intensity, mirror bumps (0 or 1)
uniform float4 surface;      // gloss, grain, silk, translucency
uniform float4 pattern;      // facet size, rib count, amber at x = 0, amber at x = length
uniform float4 patchArea;    // Ellipse in unit space: centre x, centre y, radius x, radius y
uniform float4 sutures;      // Unit x of up to four sutures; negative disables one.
uniform float4 sutureBows;   // Curvature of each suture
uniform float2 sutureStyle;  // groove depth, translucent margin intensity
uniform float rootFade;      // Unit length over which the part fades in from x = 0
uniform float4 bumps[6];     // Gaussians in unit space: centre x, centre y, radius x, radius y
uniform float bumpHeights[6];
uniform float3 baseColor;    // All colors are linear RGB.
uniform float3 patchColor;
uniform float3 amberColor;

const float3 KEY_LIGHT = float3(-0.46, -0.58, 0.672);

float2 hashPoint(float2 p) {
  float3 q = fract(p.xyx * float3(0.1031, 0.1030, 0.0973));
  q += dot(q, q.yzx + 33.33);
  return fract((q.xx + q.yz) * q.zy) * 2.0 - 1.0;
}

float2 sampleNoise(float2 p) {
  float2 cell = floor(p), f = fract(p);
  f = f * f * (3.0 - 2.0 * f);
  return mix(mix(hashPoint(cell), hashPoint(cell + float2(1, 0)), f.x),
             mix(hashPoint(cell + float2(0, 1)), hashPoint(cell + float2(1, 1)), f.x), f.y);
}

half4 main(float2 point) {
  float unitX = clamp(point.x / frame.x, 0.002, 0.998), unitY = point.y / frame.y;
  // Interpolate the width profile, and derive the normal of the solid that it sweeps.
  float index = acos(1.0 - 2.0 * unitX) * 23.0 / 3.14159265;
  float4 span = float4(0);
  for (int i = 0; i < 6; i++) span += profile[i] * max(float4(0), 1.0 - abs(index - float(i) * 4.0 - float4(0, 1, 2, 3)));
  float offset = unitY - span.z, height = sqrt(max(span.x - offset * offset, 0.002));
  float slope = 0.5 * span.y + offset * span.w + 0.5 * height * height * frame.w * (1.0 - 2.0 * unitX) / (unitX * (1.0 - unitX));
  float3 normal = normalize(float3(-frame.z * slope * frame.y / frame.x, frame.z * offset, height));
  float facing = normal.z, pixel = 1.0 / view.x, occlusion = 1.0;
  float2 tilt = float2(0);
  float2 wrapped = float2(point.x + normal.x * normal.x * normal.x * frame.y * 0.3, point.y * (1.0 + 0.4 * normal.y * normal.y));
  float2 mottle = sampleNoise(wrapped * 0.45 + 7.0) + 0.5 * sampleNoise(wrapped * 1.3);

  // Bumps and dents.
  float2 bumpPoint = float2(unitX, view.w > 0.5 ? abs(unitY) : unitY);
  float side = view.w > 0.5 && unitY < 0.0 ? -1.0 : 1.0;
  if (bumpHeights[0] != 0.0) for (int i = 0; i < 6; i++) {
    float2 d = (bumpPoint - bumps[i].xy) / bumps[i].zw;
    float bumpHeight = bumpHeights[i] * exp(-dot(d, d));
    tilt += 2.0 * bumpHeight * d * float2(min(1.0, bumps[i].w * frame.y / (bumps[i].z * frame.x)), side);
    occlusion *= 1.0 + min(bumpHeight, 0.0) * 0.95;
  }

  // Albedo: base color, patch, mottling and amber joints.
  float patchMask = 1.0 - smoothstep(0.62, 1.25, length((float2(unitX, unitY) - patchArea.xy) / patchArea.zw) + mottle.x * 0.13 * min(surface.y, 0.8));
  float3 albedo = mix(sqrt(baseColor), sqrt(patchColor), patchMask);
  albedo *= albedo * (1.0 + (0.02 + 0.15 * min(surface.y, 0.9)) * mottle.y);
  float amber = pattern.z * exp(-point.x / (frame.y * 1.3)) + pattern.w * exp((point.x - frame.x) / (frame.y * 1.3));
  albedo = mix(albedo, amberColor, clamp(amber, 0.0, 1.0));

  // Sutures, ribs, eye facets and grain tilt the normal and occlude.
  float silkBand = 1.0;
  if (sutures.x >= 0.0) for (int i = 0; i < 4; i++) {
    float d = (unitX - sutures[i] + sutureBows[i] * height) * frame.x;
    float lineWidth = max(0.2, pixel * 0.6), enabled = step(0.0, sutures[i]);
    float front = smoothstep(-lineWidth, lineWidth, d);
    tilt.x -= enabled * sutureStyle.x * (front * 2.0 - 1.0) * exp(-abs(d) / 1.7);
    occlusion *= 1.0 - enabled * (0.6 * exp(-d * d / (lineWidth * lineWidth * 1.5)) + 0.55 * min(1.0, sutureStyle.y * 3.0) * (1.0 - front) * exp(-abs(d) / 1.6));
    float margin = enabled * front * (1.0 - smoothstep(0.3, 2.1, d));
    albedo = mix(albedo, amberColor * 0.55 + 0.012, margin * sutureStyle.y);
    silkBand *= 1.0 - enabled * 0.7 * (1.0 - front) * exp(-abs(d) / 3.5);
  }
  if (pattern.y > 0.0) {
    float rib = fract((unitX + height * 0.025 - offset * span.w * frame.y * frame.y / (frame.x * frame.x)) * pattern.y) - 0.5;
    tilt.x += rib * abs(rib) * 1.5;
    occlusion *= 1.0 - 0.3 * smoothstep(0.36, 0.5, abs(rib));
  }
  if (pattern.x > 0.0) {
    float2 grid = wrapped / pattern.x, period = float2(1.0, 1.732);
    float2 a = mod(grid, period) - period * 0.5, b = mod(grid - period * 0.5, period) - period * 0.5;
    float2 facet = dot(a, a) < dot(b, b) ? a : b;
    float visibility = smoothstep(1.2, 3.0, pattern.x * view.x);
    tilt += facet * 0.75 * visibility;
    occlusion *= 1.0 - 0.75 * visibility * smoothstep(0.3, 0.55, length(facet));
  }
  float2 grain = sampleNoise(wrapped * float2(4.0, 5.2));
  tilt += surface.y * (grain * 0.15 * smoothstep(1.0, 6.0, view.x) + mottle * 0.035);
  normal = normalize(normal + float3(tilt * (0.35 + 0.65 * facing), 0.0));
  normal.xy = float2(dot(rotation.xy, normal.xy), dot(rotation.zw, normal.xy));

  // Diffuse light.
  float gloss = surface.x, lambert = dot(normal, KEY_LIGHT);
  float diffuse = pow(clamp(lambert * 0.62 + 0.38, 0.0, 1.0), 2.4);
  float edge = smoothstep(0.0, 0.62, facing);
  // A longer path through the cuticle darkens and reddens it; the lit crown turns towards amber.
  float3 tint = mix(float3(0.5, 0.36, 0.32), float3(1.0, 1.14, 1.0), edge * (0.35 + 0.65 * diffuse));
  float3 color = albedo * (0.08 + 1.08 * diffuse) * mix(tint, mix(float3(1.25, 0.95, 0.62), float3(1.08), diffuse * edge), smoothstep(0.08, 0.3, albedo.b)) * view.y;
  // Subsurface term: light leaves on the side opposite KEY_LIGHT, tinted by the cuticle.
  float through = smoothstep(0.0, 0.75, dot(normal.xy, float2(0.62, 0.78))) * smoothstep(0.12, 0.6, facing);
  color += surface.w * through * (albedo * float3(0.5, mix(0.5, 0.4, smoothstep(0.05, 0.3, albedo.g)), 0.22) + amberColor * 0.014);

  // Reflections: a softbox, the sky, two rim lights and the sheen of fine hair.
  float3 reflection = 2.0 * normal.z * normal - float3(0, 0, 1);
  float2 box = float2(dot(reflection, float3(0.783, -0.621, 0.0)), dot(reflection, float3(0.417, 0.526, 0.74)));
  float2 boxSquared = box / float2(0.40, 0.25);
  boxSquared *= boxSquared;
  float softness = mix(1.5, 0.2, gloss);
  float softbox = (1.0 - smoothstep(1.0 - softness, 1.0 + softness, pow(dot(boxSquared, boxSquared), 0.25))) * smoothstep(0.0, 0.4, dot(reflection, KEY_LIGHT));
  float halfway = max(dot(normal, normalize(KEY_LIGHT + float3(0, 0, 1))), 0.0);
  float3 specular = float3(1.0, 0.95, 0.88) * (softbox * mix(0.06, 0.66, gloss * gloss) * (1.0 - box.y * 1.9) + pow(halfway, 26.0) * 0.05 + pow(halfway, 160.0) * 0.3 * gloss);
  specular += float3(0.7, 0.8, 1.0) * 0.014 * gloss * smoothstep(0.0, 0.9, -reflection.y * 0.8 + reflection.x * 0.45) * edge;
  float grazing = (1.0 - smoothstep(0.16, 0.62 - 0.12 * gloss, normal.z)) * smoothstep(0.0, 0.2, facing) * 0.42;
  specular += (float3(0.86, 0.76, 0.68) + min(albedo * 2.5, 0.9)) * view.z * (0.14 + 0.3 * gloss) * grazing * smoothstep(0.35, 0.9, dot(normal.xy, float2(0.88, 0.47)));
  specular += float3(1.0, 0.62, 0.28) * view.z * 0.2 * grazing * smoothstep(0.4, 0.95, dot(normal.xy, float2(-0.75, 0.66)));
  specular += float3(0.95, 0.76, 0.56) * surface.z * silkBand * 0.05 * pow(halfway, 6.0) * (1.0 + 0.7 * sampleNoise(wrapped * float2(0.7, 5.0)).x * smoothstep(1.5, 5.0, view.x));
  color = (color + specular) * occlusion;
  color /= pow(1.0 + pow(max(color.r, max(color.g, color.b)), 5.0), 0.2);  // Hue-preserving shoulder.
  float alpha = rootFade > 0.0 ? smoothstep(0.0, rootFade, unitX) : 1.0;
  return half4(half3(pow(max(color, 0.0), float3(0.4545)) * alpha), alpha);
}
`;
