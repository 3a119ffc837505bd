import { GOLDEN_ANGLE, smoothstep, TAU } from '../../../src/utils/math';
import { mixColors } from '../../../src/utils/rendering/common/color';
import { createFractalNoise, offsetPoint, ORIGIN, samplePointInDisc, varyColor, type Random } from '../geometry';
import { addEllipsoid, addStroke, addSurface, type Relief } from '../relief/relief';

const sampleNoise = createFractalNoise(22);

export function buildMoss(relief: Relief, random: Random): void {
  const channel = random(0, 30);
  for (let shoot = 0; shoot < 1500; shoot++) {
    const center = samplePointInDisc(random, 0.92);
    const thickness = 0.72 - Math.hypot(...center) + sampleNoise(...center, 0.6, 2, channel) * 0.26;
    if (thickness < -0.1 * random()) continue;
    const z = Math.sqrt(Math.max(0, thickness)) * 0.3 + random(0.02, 0.05) + sampleNoise(...center, 0.3, 1, 5) * 0.035;
    const color = varyColor(random, mixColors([0.24, 0.35, 0.14], [0.53, 0.64, 0.22], smoothstep(0.04, 0.32, z)), 0.1);
    const phase = random(0, TAU);
    for (let angle = phase; angle < phase + TAU; angle += 0.9) {
      const leaf = { length: 0.028, width: 0.0085, angle, slope: 0.2, color };
      addEllipsoid(relief, offsetPoint(center, angle, 0.024), Math.max(0.01, z), leaf);
    }
  }
}

export function buildClover(relief: Relief, random: Random): void {
  for (let stem = 0; stem < 6; stem++) {
    const z = random(0.15, 0.42);
    const size = random(0.23, 0.32);
    const phase = random(0, TAU);
    const color = varyColor(random, [0.34, 0.55, 0.24], 0.09);
    const center = addStroke(relief, ORIGIN, 0.02, {
      angle: stem * GOLDEN_ANGLE,
      length: 0.25 + stem * 0.075,
      rise: z * 0.7,
      width: 0.012,
      tipWidth: 0.01,
      color: [0.5, 0.64, 0.3],
    });
    for (let leaflet = 0; leaflet < 3; leaflet++) {
      addSurface(relief, center, size * 1.1, phase + (leaflet * TAU) / 3, (u, v) => {
        const fraction = u / size;
        const lateral = Math.abs(v) / size;
        if (fraction <= 0 || fraction >= 1 || lateral > 0.44 * Math.sin(Math.PI * fraction ** 1.5) ** 0.55) return null;
        const chevron = smoothstep(0.08, 0.02, Math.abs(fraction - 0.62 + lateral * 0.65));
        const marking = chevron * 0.45 + smoothstep(0.025, 0, lateral) * 0.3;
        const fold =
          lateral * 0.4 - lateral ** 2 * 0.45 + fraction * 0.1 + Math.sin((fraction - lateral) * 60) * 0.0022;
        return [z + size * fold, mixColors(color, [0.76, 0.88, 0.62], marking), 0.08];
      });
    }
  }
}

export function buildDaisy(relief: Relief, random: Random): void {
  const petalCount = 38;
  const floretCount = 130;
  for (let petal = 0; petal < petalCount; petal++) {
    const angle = (petal / petalCount) * TAU + random(-0.04, 0.04);
    addEllipsoid(relief, offsetPoint(ORIGIN, angle, random(0.5, 0.57)), 0.6 + (petal % 2) * 0.05, {
      length: 0.38,
      width: 0.07,
      thickness: 0.025,
      angle,
      slope: random(-0.05, 0.15),
      color: [1.06, 0.99, 0.94],
    });
  }
  for (let floret = 0; floret < floretCount; floret++) {
    const fraction = floret / floretCount;
    const center = offsetPoint(ORIGIN, floret * GOLDEN_ANGLE, Math.sqrt(fraction) * 0.26);
    addEllipsoid(relief, center, 0.82 - fraction * 0.14, { length: 0.028, color: [1, 0.76, 0.14] });
  }
}

/** Builds woody stems with scale leaves at the base and bells towards the tip. */
export function buildHeatherSprig(relief: Relief, random: Random): void {
  for (let stem = 0; stem < 26; stem++) {
    const heading = stem * GOLDEN_ANGLE;
    const length = random(0.45, 0.88);
    const rise = random(0.15, 0.5);
    const curl = random(-0.4, 0.4);
    const bellColor = varyColor(random, [0.8, 0.48, 0.78], 0.1);
    for (let fraction = 0.08; fraction < 1; fraction += 0.014) {
      const stemAngle = heading + curl * fraction;
      const angle = stemAngle + random(-1, 1);
      const isBell = random() < smoothstep(0.35, 0.7, fraction) * 0.85;
      const center = offsetPoint(offsetPoint(ORIGIN, stemAngle, fraction * length), angle, 0.04);
      addEllipsoid(relief, center, 0.04 + rise * fraction + random(0, 0.03), {
        length: isBell ? 0.026 : 0.036,
        width: isBell ? 0.018 : 0.009,
        angle,
        color: varyColor(random, isBell ? bellColor : [0.3, 0.44, 0.2], 0.1),
      });
    }
  }
}
