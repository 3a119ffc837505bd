import { TAU } from '../../../src/utils/math';
import { formatHair } from '../../../src/utils/rendering/ant/hairs';
import { createArtRandom } from '../../../src/utils/rendering/common/random';
import { compileShader } from '../../../src/utils/rendering/common/shader';
import { type ArtContext, drawSvgPath } from '../artwork';

/** Fungus garden: a honeycombed height field about 110 units wide, centred on the origin. */
export const FUNGUS_SHADER = `
float2 hashPoint(float2 p) {
  float3 q = fract(p.xyx * float3(0.1031, 0.1030, 0.0973));
  q += dot(q, q.yzx + 33.33);
  return fract((q.xx + q.yz) * q.zy);
}

float2 sampleNoise(float2 p) {
  p = float2x2(0.8, 0.6, -0.6, 0.8) * p + 200.0;
  float2 cell = floor(p), f = fract(p);
  f = f * f * (3.0 - 2.0 * f);
  return mix(mix(hashPoint(cell), hashPoint(cell + float2(1, 0)), f.x),
             mix(hashPoint(cell + float2(0, 1)), hashPoint(cell + float2(1, 1)), f.x), f.y) * 2.0 - 1.0;
}

// Returns 1 on the walls between Voronoi cells and 0 on the floor of a cell.
float getWallHeight(float2 p) {
  float total = 0.0, largest = 0.0;
  for (int y = -1; y <= 1; y++) for (int x = -1; x <= 1; x++) {
    float2 cell = floor(p) + float2(x, y), offset = p - cell - 0.1 - hashPoint(cell * 7.0 + 90.0) * 0.8;
    float weight = exp(-7.0 * length(offset));
    total += weight;
    largest = max(largest, weight);
  }
  return smoothstep(0.0, 0.42, 1.0 - largest / total);
}

half4 main(float2 p) {
  float2 crumb = sampleNoise(p * 0.5), fleck = sampleNoise(p * 1.5);
  float2 dome = (p + sampleNoise(p * 0.07) * 4.0 + crumb * 0.8 + fleck * 0.35) / float2(50, 43);
  float radius = length(dome);
  float2 cell = dome * float2(3.4, 3.0) * (1.0 + 0.32 * radius * radius);
  float wall = getWallHeight(cell), wallTowardsLight = getWallHeight(cell - float2(0.07, 0.09));
  float light = clamp(0.86 + dot(dome, float2(-0.2, -0.26)) - 0.16 * radius * radius, 0.0, 1.0);
  light *= mix(0.3, 1.0, sqrt(wall)) * (1.0 + 0.5 * (wall - wallTowardsLight)) * (1.0 + 0.09 * crumb.y + 0.13 * fleck.y);
  float3 albedo = mix(float3(0.97, 0.95, 0.89), float3(0.95, 0.84, 0.64), smoothstep(-0.1, 1.0, dome.y));
  // Fresh leaf pulp is added on the topmost walls.
  albedo = mix(albedo, float3(0.5, 0.62, 0.32), 0.85 * wall * smoothstep(0.35, 0.7, -dome.y * 0.75 + crumb.x * 0.4 + fleck.x * 0.15));
  float alpha = 1.0 - smoothstep(0.985, 1.0, radius + (1.0 - wall) * 0.05);
  return half4(half3(min(albedo * pow(float3(light), float3(0.88, 1.02, 1.24)), 1.0) * alpha), alpha);
}
`;

const HYPHA_COUNT = 1400;

export function drawFungusGarden(context: ArtContext): void {
  const { canvas, createPaint, graphics, track } = context;
  canvas.drawOval({ x: -48, y: -39, width: 99, height: 84 }, createPaint('#1E1006', { alpha: 0.4, blur: 3 }));
  const shader = track(compileShader(graphics, FUNGUS_SHADER).makeShader([]));
  canvas.drawOval({ x: -58, y: -51, width: 116, height: 102 }, createPaint(shader));
  const random = createArtRandom(2);
  const hyphae = Array.from({ length: HYPHA_COUNT }, () => {
    const radius = Math.sqrt(random());
    const angle = random() * TAU;
    return formatHair(
      [Math.cos(angle) * radius * 48, Math.sin(angle) * radius * 41],
      [random() * 6 - 3, random() * 6 - 3],
      0.2,
      0.3,
    );
  });
  drawSvgPath(context, hyphae.join(''), '#FFFAEC', { alpha: 0.16 });
}
