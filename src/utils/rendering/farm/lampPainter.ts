import type { SkCanvas } from '@shopify/react-native-skia';

import type { Habitat } from '../../../types/farm';
import { lerp, smoothstep } from '../../math';
import { FARM_HEIGHT_MM, FARM_WIDTH_MM, GROUND_Y } from '../../simulation/farm/farmGeometry';
import { DEFAULT_LIGHT_COLOR } from '../../simulation/farm/habitat';
import { mixHexColors, parseHexColor } from '../common/color';
import type { DrawingScope } from '../common/drawingScope';
import { GLASS_RECT } from './farmView';
import { getLampLight, type LightSettings } from './lampLight';
import type { SceneryPainter } from './sceneryPainter';

export interface LampPainter {
  drawAir(canvas: SkCanvas, habitat: Habitat): void;
  /** Colors everything that has been drawn so far. */
  drawLight(canvas: SkCanvas, habitat: Habitat): void;
}

/** The artwork is painted as if under a lamp of this color. */
const PAINTED_LAMP_COLOR = parseHexColor(DEFAULT_LIGHT_COLOR);
/** The share of a colored lamp's tint that is applied; the remainder keeps the ants legible. */
const TINT_STRENGTH = 0.82;
const VIEWING_LIGHT_GAINS = [0.62, 0.2, 0.15];
const EXPOSURE_EXPONENT = 0.42;
const MAX_GAIN = 1.5;
const AIR_RECT = { ...GLASS_RECT, height: GROUND_Y + 10 };
const HEAT_GLOW_HEIGHT_MM = 46;
const HEAT_GLOW_RECT = {
  x: 0,
  y: FARM_HEIGHT_MM - HEAT_GLOW_HEIGHT_MM,
  width: FARM_WIDTH_MM,
  height: HEAT_GLOW_HEIGHT_MM,
};

/** Returns the factors by which the lamp multiplies the artwork's red, green and blue. */
export function getLightGains(settings: LightSettings): number[] {
  if (settings.lightMode === 'off') return VIEWING_LIGHT_GAINS;
  const { color, intensity } = getLampLight(settings);
  const ratios = parseHexColor(color).map((channel, index) => channel / PAINTED_LAMP_COLOR[index]);
  const peakRatio = Math.max(...ratios, 0.01);
  const exposure = intensity ** EXPOSURE_EXPONENT;
  // A strong color takes light away from the other channels, so its own channel gains some back.
  const tints = ratios.map((ratio) => lerp(1, ratio / peakRatio, TINT_STRENGTH));
  const meanTint = 0.3 * tints[0] + 0.55 * tints[1] + 0.15 * tints[2];
  return tints.map((tint) => Math.min(MAX_GAIN, (tint * exposure) / Math.sqrt(meanTint)));
}

export function createLampPainter(scope: DrawingScope, drawScenery: SceneryPainter): LampPainter {
  const airColors = ['#6c5c28', '#4c5028', '#34442a', '#7c8648'];
  const airPaint = scope.createPaint(
    scope.createLinearGradient([0, 0], [0, AIR_RECT.height], airColors, [0, 0.2, 0.56, 1]),
  );
  airPaint.setDither(true);
  const dimmingPaint = scope.createPaint('#ffffff', { blendMode: 'Modulate' });
  const brighteningPaint = scope.createPaint('#000000', { blendMode: 'ColorDodge' });
  const heatGlow = scope.createLinearGradient(
    [0, HEAT_GLOW_RECT.y],
    [0, FARM_HEIGHT_MM],
    ['#ff500000', '#ff501018', '#ff641c88'],
  );
  const heatPaint = scope.createPaint(heatGlow, { blendMode: 'Screen' });

  return {
    drawAir(canvas, habitat) {
      const { color, intensity } = getLampLight(habitat);
      canvas.drawRect(AIR_RECT, airPaint);
      const tint = mixHexColors(color, '#ffc858', 0.62);
      drawScenery(canvas, 'lampGlow', { x: FARM_WIDTH_MM / 2, y: 0, tint, opacity: intensity ** 0.7 });
    },
    drawLight(canvas, habitat) {
      const gains = getLightGains(habitat);
      if (gains.some((gain) => gain < 0.99)) {
        dimmingPaint.setColor(Float32Array.of(...gains.map((gain) => Math.min(1, gain)), 1));
        canvas.drawRect(GLASS_RECT, dimmingPaint);
      }
      if (gains.some((gain) => gain > 1.01)) {
        // Color dodge divides by one minus the source.
        brighteningPaint.setColor(Float32Array.of(...gains.map((gain) => 1 - 1 / Math.max(1, gain)), 1));
        canvas.drawRect(GLASS_RECT, brighteningPaint);
      }
      if (habitat.heatMatOn) {
        heatPaint.setAlphaf(lerp(0.12, 1, smoothstep(20, 36, habitat.heatTargetC) ** 3));
        canvas.drawRect(HEAT_GLOW_RECT, heatPaint);
      }
    },
  };
}
