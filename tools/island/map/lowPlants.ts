import { GOLDEN_ANGLE, TAU } from '../../../src/utils/math';
import type { Rgb } from '../../../src/utils/rendering/common/color';
import { offsetPoint, ORIGIN, samplePointInDisc, scaleColor, varyColor, type Random } from '../geometry';
import { addEllipsoid, addStroke, addSurface, type Relief } from '../relief/relief';

interface Tuft {
  baseColor: Rgb;
  tipColor: Rgb;
  bladeCount: number;
  /** The radius within which the blades are rooted. */
  spread: number;
  bladeWidth?: number;
  lean?: number;
  rise?: number;
  seedHeadColor?: Rgb;
}

export function buildHeather(relief: Relief, random: Random, color: Rgb): void {
  for (let cushion = 0; cushion < 17; cushion++) {
    const center = samplePointInDisc(random, 0.66);
    const radius = random(0.16, 0.29);
    const cushionColor = varyColor(random, color, 0.09);
    addEllipsoid(relief, center, 0.01, { length: radius, color: [0.27, 0.33, 0.22] });
    for (let sprig = 0; sprig < 80; sprig++) {
      const angle = random(0, TAU);
      const fraction = Math.sqrt(random());
      const isFoliage = random() < fraction ** 3 * 0.55;
      addEllipsoid(
        relief,
        offsetPoint(center, angle, fraction * radius),
        0.03 + Math.sqrt(1 - fraction ** 2) * radius,
        {
          length: 0.05,
          width: 0.024,
          angle,
          color: isFoliage ? [0.36, 0.46, 0.26] : varyColor(random, cushionColor, 0.13),
        },
      );
    }
  }
}

export function buildTuft(relief: Relief, random: Random, tuft: Tuft): void {
  const { bladeCount, spread, bladeWidth = 0.03, lean = 0.3, seedHeadColor } = tuft;
  for (let blade = 0; blade < bladeCount; blade++) {
    const [directionX, directionY] = offsetPoint([lean * 0.5, -lean], random(0, TAU), 0.6);
    const angle = Math.atan2(directionY, directionX);
    const rise = (tuft.rise ?? 0.5) * random(0.4, 1.2);
    const tip = addStroke(relief, samplePointInDisc(random, spread), 0.02, {
      angle,
      rise,
      length: random(0.45, 1) * (0.92 - spread),
      curl: random(-0.7, 0.7),
      width: bladeWidth,
      color: varyColor(random, tuft.baseColor, 0.1),
      tipColor: varyColor(random, tuft.tipColor, 0.1),
    });
    if (seedHeadColor && blade % 16 === 0) {
      addEllipsoid(relief, tip, rise + 0.03, { length: 0.065, width: 0.028, angle, color: seedHeadColor });
    }
  }
}

export function buildFlowers(relief: Relief, random: Random, petalColor: Rgb): void {
  const flowerCount = 19;
  const color = scaleColor(petalColor, 1.08);
  for (let flower = 0; flower < flowerCount; flower++) {
    const center = offsetPoint(
      ORIGIN,
      flower * GOLDEN_ANGLE + random(-0.5, 0.5),
      Math.sqrt(flower / flowerCount) * 0.8,
    );
    const z = random(0.2, 0.26);
    const radius = random(0.05, 0.082);
    for (let petal = 0; petal < 6; petal++) {
      const angle = (petal / 6) * TAU;
      const petalCenter = offsetPoint(center, angle, radius);
      addEllipsoid(relief, petalCenter, z, { length: radius, width: radius * 0.62, thickness: 0.005, angle, color });
    }
    addEllipsoid(relief, center, z + 0.01, { length: radius * 0.5, color: [1, 0.76, 0.2] });
  }
}

/** Builds the dots that stand for flowers on the overview. */
export function buildFlowerDrift(relief: Relief, random: Random, color: Rgb): void {
  for (let dot = 0; dot < 6; dot++) {
    const center = offsetPoint(ORIGIN, dot * GOLDEN_ANGLE + random(), Math.sqrt(dot / 6) * 0.8);
    addEllipsoid(relief, center, 0.02, { length: random(0.15, 0.22), color: scaleColor(color, 1.06) });
  }
}

export function buildFern(relief: Relief, random: Random, color: Rgb): void {
  for (let frond = 0; frond < 11; frond++) {
    const curl = random(-0.5, 0.5);
    const length = 0.92 - frond * 0.03;
    const rise = 0.2 + frond * 0.025;
    for (let fraction = 0.1; fraction < 1; fraction += 0.075) {
      const stemAngle = frond * GOLDEN_ANGLE + curl * fraction;
      const stemPoint = offsetPoint(ORIGIN, stemAngle, fraction * length);
      const pinnaLength = 0.085 * Math.sin(Math.PI * fraction ** 0.7) + 0.012;
      for (const angle of [stemAngle - 1.15, stemAngle + 1.15]) {
        addEllipsoid(relief, offsetPoint(stemPoint, angle, pinnaLength), 0.02 + rise * Math.sin(fraction * 2.1), {
          length: pinnaLength,
          width: 0.026,
          thickness: 0.008,
          angle,
          color: scaleColor(color, 0.8 + fraction * 0.45),
        });
      }
    }
  }
}

export function buildLilyPads(relief: Relief, random: Random): void {
  const floweringPadIndex = 2;
  for (let pad = 0; pad < 8; pad++) {
    const center = offsetPoint(ORIGIN, pad * GOLDEN_ANGLE, Math.sqrt(pad / 8) * 0.76);
    const radius = random(0.13, 0.24);
    const color = varyColor(random, [0.47, 0.68, 0.33], 0.12);
    addSurface(relief, center, radius, random(0, TAU), (u, v) => {
      const isInside = Math.hypot(u, v) < radius && Math.abs(Math.atan2(v, u)) > 0.22;
      return isInside ? [0.04 + pad * 0.002 + (u * u + v * v) * 0.4, color] : null;
    });
    if (pad !== floweringPadIndex) continue;
    for (let angle = 0; angle < TAU; angle += 0.7) {
      const petalCenter = offsetPoint(center, angle, 0.08);
      addEllipsoid(relief, petalCenter, 0.1, { length: 0.08, width: 0.036, angle, color: [1, 0.85, 0.92] });
    }
  }
}
