import type { Vector2 } from '../../../src/types/geometry';
import { smoothstep, TAU } from '../../../src/utils/math';
import { mixColors, parseHexColor, type Rgb } from '../../../src/utils/rendering/common/color';
import { createFractalNoise, offsetPoint, ORIGIN, scaleColor, type Random } from '../geometry';
import { addSurface, type Relief } from '../relief/relief';

// Lighting is baked, so each heading is a separate variant.
const LEAF_VARIANTS = [
  { isLobed: true, heading: 2.3, baseHex: '#C98A3C', edgeHex: '#8E4E26' },
  { isLobed: false, heading: -0.7, baseHex: '#B4602E', edgeHex: '#7A3A20' },
  { isLobed: true, heading: -1, baseHex: '#9A6436', edgeHex: '#5E3A22' },
  { isLobed: false, heading: 2, baseHex: '#DDB046', edgeHex: '#A9702C' },
  { isLobed: true, heading: 3.5, baseHex: '#B8702F', edgeHex: '#7C4020' },
  { isLobed: false, heading: 0.5, baseHex: '#7E5634', edgeHex: '#4E3420' },
];
const TWIG_HEADINGS = [-0.5, 2];
const STALK_RADIUS = 0.014;
const VEIN_COLOR: Rgb = [0.92, 0.74, 0.44];
const sampleNoise = createFractalNoise(21);

function getLeafHalfWidth(isLobed: boolean, fraction: number, veinDistance: number): number {
  return isLobed
    ? 0.5 * Math.sin(Math.PI * fraction ** 1.25) ** 0.7 * (0.58 + 0.42 * Math.cos(veinDistance * Math.PI) ** 0.6)
    : 0.47 * Math.sin(Math.PI * fraction ** 0.85) ** 0.95 * (1 - veinDistance * 0.07);
}

export function buildLeaf(relief: Relief, random: Random, variantIndex: number): void {
  const { isLobed, heading, baseHex, edgeHex } = LEAF_VARIANTS[variantIndex];
  const [baseColor, edgeColor] = [baseHex, edgeHex].map(parseHexColor);
  const bend = random(-0.16, 0.16);
  const channel = random(0, 40);
  addSurface(relief, ORIGIN, 1, heading, (u, straightV) => {
    const v = straightV - bend * (u * u - 0.3);
    const lateral = Math.abs(v);
    const fraction = (u + 0.74) / 1.68;
    if (fraction >= 1) return null;
    if (fraction <= 0.01) {
      return u > -0.96 && lateral < STALK_RADIUS ? [0.08 + Math.sqrt(STALK_RADIUS ** 2 - v * v), edgeColor] : null;
    }
    const veinPhase = (u - lateral * 0.8 - lateral ** 2 * 0.35) * (isLobed ? 3.1 : 5.6) + (v > 0 ? 0.42 : 0) + 10;
    const veinDistance = Math.abs((veinPhase % 1) - 0.5);
    const halfWidth = getLeafHalfWidth(isLobed, fraction, veinDistance);
    if (lateral > halfWidth) return null;
    const decay = sampleNoise(u, v, 0.3, 4, channel + 2);
    if (decay > 0.98 && lateral > 0.04) return null;

    const midrib = smoothstep(0.02 - fraction * 0.011, 0.004, lateral);
    const vein = Math.max(midrib, smoothstep(isLobed ? 0.028 : 0.05, 0.005, veinDistance) * (0.85 - lateral));
    const venule = smoothstep(0.12, 0, Math.abs(sampleNoise(u, v, 0.07, 1, channel + 3)));
    const browning = smoothstep(
      0,
      1.5,
      (lateral / halfWidth) ** 3 * 0.6 + sampleNoise(u, v, 0.5, 5, channel) * 0.7 + 0.3,
    );
    const rot = Math.max(smoothstep(0.45, 0.95, decay) * 0.62, smoothstep(0.014, 0, halfWidth - lateral) * 0.35);
    const color = mixColors(mixColors(baseColor, edgeColor, browning), [0.3, 0.18, 0.1], rot);
    const curl = 0.08 + lateral ** 2 * 0.5 + lateral * 0.1 + sampleNoise(u, v, 0.8, 3, channel + 1) * 0.048;
    const pleat = Math.sin(veinDistance * Math.PI) * 0.016 * smoothstep(0, 0.1, lateral);
    return [
      curl + pleat + vein * 0.004 - venule * 0.0006,
      mixColors(color, VEIN_COLOR, vein * 0.6 + venule * 0.07),
      0.1,
    ];
  });
}

export function buildLeafFragment(relief: Relief, random: Random, variantIndex: number): void {
  const { baseHex, edgeHex } = LEAF_VARIANTS[variantIndex];
  const color = mixColors(parseHexColor(baseHex), parseHexColor(edgeHex), 0.5);
  const channel = random(0, 40);
  addSurface(relief, ORIGIN, 1, random(0, TAU), (u, v) => {
    if (Math.abs(u) + Math.abs(v) * 1.6 + sampleNoise(u, v, 0.9, 3, channel) * 0.4 > 0.72) return null;
    const sideVeinDistance = Math.abs(((u - Math.abs(v) + 9) % 0.36) - 0.18) + 0.012;
    const vein = smoothstep(0.04, 0.01, Math.min(Math.abs(v), sideVeinDistance));
    return [0.12 + v * v * 0.8 + u * 0.06, mixColors(color, VEIN_COLOR, vein * 0.5)];
  });
}

function addLimb(relief: Relief, center: Vector2, angle: number, halfLength: number, baseRadius: number): void {
  addSurface(relief, center, halfLength + 0.05, angle, (u, straightV) => {
    if (Math.abs(straightV) > 0.12) return null;
    const v = straightV - sampleNoise(u, 0, 0.8, 2, angle) * 0.03;
    const bark = sampleNoise(u * 0.14, v, 0.016, 3);
    const knot = smoothstep(0.45, 0.8, sampleNoise(u, 0, 0.2, 1, 2));
    const radius = baseRadius * (1 - (u / halfLength) * 0.25 + knot * 0.22);
    if (Math.abs(v) > radius || Math.abs(u) > halfLength + bark * 0.02) return null;
    const lichen = smoothstep(0.4, 0.62, sampleNoise(u, v, 0.3, 2, 8) + sampleNoise(u, v, 0.025, 2, 9) * 0.3);
    const color = mixColors(scaleColor([0.46, 0.35, 0.27], 1 + bark * 0.34), [0.62, 0.68, 0.46], lichen * 0.8);
    return [0.02 + Math.sqrt(radius ** 2 - v * v) + bark * 0.0022 + lichen * 0.003, color];
  });
}

export function buildTwig(relief: Relief, variantIndex: number): void {
  const heading = TWIG_HEADINGS[variantIndex];
  const forkHeading = heading - 0.6;
  addLimb(relief, ORIGIN, heading, 0.92, 0.045);
  addLimb(relief, offsetPoint(offsetPoint(ORIGIN, heading, 0.1), forkHeading, 0.24), forkHeading, 0.25, 0.024);
}

export function buildAcorn(relief: Relief): void {
  addSurface(relief, ORIGIN, 1, 0.6, (u, v) => {
    const cup = 1 - ((u + 0.22) / 0.48) ** 2 - (v / 0.49) ** 2;
    if (cup > 0 && u < -0.12 - v * v * 0.3) {
      const twist = Math.asin(v / 0.5) * 13;
      const scales = Math.sin(u * 48 + twist) * Math.sin(u * 48 - twist);
      return [0.1 + Math.sqrt(cup) * 0.49 + scales * 0.012, scaleColor([0.56, 0.46, 0.32], 1 + scales * 0.14)];
    }
    const nut = 1 - Math.abs((u - 0.1) / 0.7) ** 2.5 - (v / 0.42) ** 2;
    if (nut > 0) {
      const color = mixColors([0.76, 0.53, 0.22], [0.5, 0.26, 0.12], smoothstep(-0.2, 0.7, u));
      return [0.1 + Math.sqrt(nut) * 0.42, scaleColor(color, 1 + sampleNoise(u * 0.06, v, 0.04) * 0.07), 0.4];
    }
    const isStalk = Math.abs(v) < 0.045 && u > -0.92 && u < 0.86;
    return isStalk ? [0.3 - v * v * 12, [0.4, 0.3, 0.2]] : null;
  });
}

/** Builds a cockle: ribs that fan out from the hinge, crossed by growth bands. */
export function buildShell(relief: Relief, random: Random): void {
  addSurface(relief, ORIGIN, 1, random(0, TAU), (u, v) => {
    const angle = Math.atan2(v, u + 0.8);
    const rib = Math.cos(angle * 34);
    const fraction = Math.hypot(u + 0.8, v) / (1.6 * Math.cos(angle * 0.8) + rib * 0.015);
    if (Math.abs(angle) > 1 || fraction >= 1) return null;
    const dome = Math.sqrt(Math.sin(Math.PI * fraction ** 0.7) * Math.cos(angle * 1.5)) * 0.4;
    const band = smoothstep(0, 0.7, sampleNoise(fraction, 0, 0.12, 2));
    return [0.02 + dome + rib * 0.012 * fraction, mixColors([0.95, 0.89, 0.8], [0.82, 0.6, 0.48], band), 0.2];
  });
}
