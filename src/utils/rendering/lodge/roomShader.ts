/** The wall, the desk and the things on it, lit by the sky and the farm's lamp. Coordinates are millimeters. */
export const ROOM_SHADER = `
uniform shader wall;
uniform shader desk;
uniform shader deskItems;
uniform float deskY;
uniform float4 windowRect;
uniform float3 ambientLight;
uniform float3 windowLight;
uniform float3 sunbeamLight;
uniform float3 lampLight;

const float2 FARM_CENTER = float2(150.0, 208.0);
const float2 FARM_HALF_SIZE = float2(158.0, 216.0);
const float2 DESK_LIGHT_CENTER = float2(150.0, 438.0);

float getFalloff(float2 offset, float2 radius) {
  float closeness = saturate(1.0 - length(offset / radius));
  return closeness * closeness;
}

float3 addLight(float3 light, float3 addition) {
  return 1.0 - (1.0 - light) * (1.0 - saturate(addition));
}

float3 getSurfaceColor(float2 point) {
  float depth = point.y - deskY;
  float3 color;
  if (depth < 0.0) {
    color = wall.eval(float2(point.x, depth)).rgb * (1.0 - 0.65 * smoothstep(-13.0, 0.0, depth));
  } else {
    color = desk.eval(float2(point.x, depth)).rgb;
    float reflection = smoothstep(150.0, 125.0, abs(point.x - 150.0)) * smoothstep(535.0, 420.0, point.y);
    color = addLight(color, lampLight * float3(0.3, 0.24, 0.15) * reflection);
  }
  return color;
}

half4 main(float2 point) {
  float2 windowCenter = windowRect.xy + windowRect.zw * float2(0.5, 0.65);
  float3 light = ambientLight;
  light = addLight(light, lampLight * 0.95 * getFalloff(point - float2(150.0, 150.0), float2(460.0, 380.0)));
  light = addLight(light, lampLight * getFalloff(point - DESK_LIGHT_CENTER, float2(360.0, 130.0)));
  light = addLight(light, windowLight * getFalloff(point - windowCenter, windowRect.zw * 1.1 + 90.0));

  // Pale paper and porcelain catch more of the light than the timber does.
  half4 items = deskItems.eval(point);
  float3 color = getSurfaceColor(point) * light * (1.0 - items.a) + items.rgb * addLight(light, light * 0.5);
  float farmDistance = length(max(abs(point - FARM_CENTER) - FARM_HALF_SIZE + 6.0, 0.0));
  color *= 1.0 - 0.6 * smoothstep(20.0, 2.0, farmDistance);
  color = addLight(color, lampLight * float3(0.3, 0.23, 0.12) * getFalloff(point - DESK_LIGHT_CENTER - float2(0.0, 6.0), float2(200.0, 36.0)));

  float2 beamPoint = (point - windowRect.xy) / windowRect.zw;
  float beamAcross = beamPoint.x - 0.3 * beamPoint.y;
  float beam = smoothstep(0.62, 0.4, abs(beamAcross - 0.4)) * smoothstep(0.3, 1.0, beamPoint.y) * smoothstep(2.1, 1.0, beamPoint.y);
  return half4(addLight(color, sunbeamLight * beam), 1.0);
}`;
