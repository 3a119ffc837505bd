import type { Vector2 } from '../../../src/types/geometry';
import { GOLDEN_ANGLE, TAU } from '../../../src/utils/math';
import { mixColors, type Rgb } from '../../../src/utils/rendering/common/color';
import { offsetPoint, ORIGIN, samplePointInDisc, scaleColor, varyColor, type Random } from '../geometry';
import { addEllipsoid, addStroke, type Relief } from '../relief/relief';

const INNER_BOUGH_COUNT = 2;
const CLUMPS_PER_BOUGH = 17;
const LEAVES_PER_CLUMP = 44;
const PETALS_PER_CLUMP = 10;
const CONIFER_TIER_COUNT = 5;
const MAX_BRANCH_DEPTH = 4;

interface Crown {
  color: Rgb;
  boughCount: number;
  leafLength: number;
  /** Narrow leaves that point away from the trunk, as on a willow. */
  isWeeping?: boolean;
  blossom?: { color: Rgb; clumpRatio: number };
}

function addClump(relief: Relief, random: Random, crown: Crown, center: Vector2, z: number, color: Rgb): void {
  const radius = random(0.065, 0.11);
  if (crown.blossom && random() < crown.blossom.clumpRatio) {
    for (let petal = 0; petal < PETALS_PER_CLUMP; petal++) {
      const petalCenter = samplePointInDisc(random, 0.06, center);
      addEllipsoid(relief, petalCenter, z + 0.11, { length: 0.034, color: crown.blossom.color });
    }
  }
  for (let leaf = 0; leaf < LEAVES_PER_CLUMP; leaf++) {
    const angle = random(0, TAU);
    const fraction = Math.sqrt(random());
    const point = offsetPoint(center, angle, fraction * radius);
    addEllipsoid(relief, point, z + Math.sqrt(1 - fraction ** 2) * radius * 0.8, {
      length: crown.leafLength,
      width: crown.leafLength * (crown.isWeeping ? 0.22 : 0.6),
      thickness: 0.004,
      angle: (crown.isWeeping ? Math.atan2(point[1], point[0]) : angle) + random(-0.4, 0.4),
      slope: random(-0.5, 0.1),
      color: varyColor(random, color, 0.06),
    });
  }
}

/** Builds three nested levels of spheres: boughs, clumps and leaves. */
export function buildCrown(relief: Relief, random: Random, crown: Crown): void {
  const { color, boughCount } = crown;
  const sunlitColor: Rgb = [color[0] * 1.3, color[1] * 1.14, color[2]];
  const phase = random(0, TAU);
  for (let bough = 0; bough < boughCount + INNER_BOUGH_COUNT; bough++) {
    const isInner = bough >= boughCount;
    const radius = random(0.23, 0.34) + (isInner ? 0.04 : 0);
    const center = isInner
      ? offsetPoint(ORIGIN, phase + bough * Math.PI, 0.17)
      : offsetPoint(ORIGIN, phase + (bough / boughCount) * TAU + random(-0.22, 0.22), random(0.4, 0.55));
    const z = isInner ? random(0.52, 0.66) : random(0.28, 0.46);
    const boughColor = varyColor(random, mixColors(color, sunlitColor, isInner ? 0.7 : 0.1), 0.06);
    addEllipsoid(relief, center, z - 0.05, { length: radius * 0.8, color: scaleColor(color, 0.55) });
    for (let clump = 0; clump < CLUMPS_PER_BOUGH; clump++) {
      const fraction = Math.sqrt((clump + 0.3) / CLUMPS_PER_BOUGH);
      const clumpCenter = offsetPoint(center, clump * GOLDEN_ANGLE + random(-0.3, 0.3), fraction * radius);
      const clumpZ = z + Math.sqrt(1 - fraction ** 2) * radius * 0.85;
      addClump(relief, random, crown, clumpCenter, clumpZ, varyColor(random, boughColor, 0.05));
    }
  }
}

/** Builds stacked whorls of needle sprays on a cone. */
export function buildConifer(relief: Relief, random: Random, color: Rgb): void {
  const tipColor: Rgb = [0.42, 0.64, 0.36];
  for (let tier = 0; tier < CONIFER_TIER_COUNT; tier++) {
    const branchCount = 17 - tier * 3;
    const phase = random(0, TAU);
    for (let branch = 0; branch < branchCount; branch++) {
      const angle = phase + (branch / branchCount) * TAU + random(-0.1, 0.1);
      const length = (0.9 - tier * 0.18) * random(0.88, 1.03);
      for (let spray = 0; spray < 150 - tier * 22; spray++) {
        const inset = random() ** 0.7 * Math.min(0.36, length);
        const lateral = random(-1, 1);
        const halfWidth = Math.min(inset * 0.72, (length - inset) * 0.6);
        const point = offsetPoint(offsetPoint(ORIGIN, angle, length - inset), angle + TAU / 4, lateral * halfWidth);
        addEllipsoid(relief, point, 0.14 + tier * 0.25 + inset * (0.5 - Math.abs(lateral) * 0.22) + random(0, 0.02), {
          length: 0.05,
          width: 0.011,
          thickness: 0.004,
          angle: angle + lateral * 0.9,
          slope: -0.4,
          color: varyColor(random, mixColors(color, tipColor, (1 - inset / 0.36) * 0.42 + tier * 0.07), 0.07),
        });
      }
    }
  }
}

export function buildBareTree(relief: Relief, random: Random, trunkColor: Rgb, twigColor: Rgb): void {
  function addBranch(start: Vector2, z: number, angle: number, length: number, depth: number): void {
    const curl = random(-0.5, 0.5);
    const width = 0.04 * 0.7 ** depth;
    const rise = length * 0.7;
    const color = mixColors(trunkColor, twigColor, (depth / MAX_BRANCH_DEPTH) ** 2);
    const tip = addStroke(relief, start, z, { angle, length, rise, curl, width, tipWidth: width * 0.7, color });
    if (depth === MAX_BRANCH_DEPTH) return;
    for (const spread of depth % 2 ? [-0.7, 0, 0.7] : [-0.45, 0.45]) {
      addBranch(tip, z + rise, angle + curl + spread + random(-0.2, 0.2), length * random(0.62, 0.8), depth + 1);
    }
  }

  for (let limb = 0; limb < 5; limb++) {
    addBranch(ORIGIN, 0.3, (limb / 5) * TAU + random(-0.35, 0.35), random(0.2, 0.31), 0);
  }
}
