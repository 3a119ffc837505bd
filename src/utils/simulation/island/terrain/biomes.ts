import type { RandomStream } from '../../../../types/simulation';
import type { Biome, IslandPoint } from '../../../../types/terrain';
import { getDistance, smoothstep } from '../../../math';
import { nextChance, nextFloat, nextInRange, pickItem } from '../../random/randomStream';
import { findBest, getPerpendicular, getPointDistance, offsetPoint } from '../geometry';
import { computeField, createField, sampleField, type Disc, type Field, type SlicedTask } from './field';
import { getArmTip, type IslandPlan } from './islandPlan';
import type { GenerationContext, Mainland, Outline } from './outline';
import { BIOMES } from './terrainGrid';

export interface BiomeMap {
  /** On the coarse grid. The five weights of a cell sum to 1. */
  weights: Record<Biome, Field>;
  wetlandCenter: IslandPoint;
}

/** A biome's score at a point is the greatest (radiusM - distance) among its anchors. */
type BiomeAnchors = Record<Biome, Disc[]>;

const BORDER_NOISE_M = 10;
/** A biome's weight falls to 0 where its score is this far below the best score. */
const BLEND_WIDTH_M = 22;
/** The defining anchor of a biome keeps other anchors this far away, so every biome appears on every island. */
const ANCHOR_CLEARANCE_M = 24;
const LODGE: IslandPoint = { x: 0, y: 0 };

/** Lists points on both flanks of each arm that lie well inland. */
function listFlankSites(plan: IslandPlan, mainland: Mainland): IslandPoint[] {
  return plan.arms
    .flatMap((arm) => arm.slice(0, -1))
    .flatMap((node) =>
      [1, -1].map((side) => offsetPoint(node, getPerpendicular(node.direction, side), node.radiusM / 2)),
    )
    .filter((site) => mainland.getLandValue(site.x, site.y) > 6 && getPointDistance(site, LODGE) > 28);
}

function chooseAnchors(random: RandomStream, plan: IslandPlan, mainland: Mainland): BiomeAnchors {
  const anchors: BiomeAnchors = { woodland: [], meadow: [{ ...LODGE, radiusM: 7 }], heath: [], dunes: [], wetland: [] };
  const [dunesTip, ...otherTips] = plan.arms.map(getArmTip);
  const flankSites = listFlankSites(plan, mainland);
  const definingSites: IslandPoint[] = [LODGE];
  const getClearanceM = (site: IslandPoint): number =>
    Math.min(...definingSites.map((other) => getPointDistance(site, other)));
  const addAnchor = (biome: Biome, site: IslandPoint, radiusM: number): void => {
    anchors[biome].push({ x: site.x, y: site.y, radiusM });
  };
  const addDefiningAnchor = (biome: Biome, sites: IslandPoint[], getScore: (site: IslandPoint) => number): void => {
    const site = findBest(sites, (candidate) => Math.min(getClearanceM(candidate), 46) + getScore(candidate)) ?? LODGE;
    addAnchor(biome, site, nextInRange(random, 11, 17));
    definingSites.push(site);
  };

  addDefiningAnchor('dunes', [offsetPoint(dunesTip, dunesTip.direction, dunesTip.radiusM * 0.3)], () => 0);
  addDefiningAnchor('heath', nextChance(random, 0.7) ? otherTips : flankSites, () => nextFloat(random) * 12);
  // The wetland stays north or south of the yard, clear of the footpath to the harbour.
  addDefiningAnchor(
    'wetland',
    flankSites,
    (site) =>
      Math.min(Math.abs(site.y), 45) + Math.min(mainland.getLandValue(site.x, site.y), 20) + nextFloat(random) * 10,
  );
  addDefiningAnchor('woodland', flankSites, (site) => -getPointDistance(site, LODGE) * 0.6);

  const woodlandProbability = nextInRange(random, 0.45, 0.85);
  for (const tip of otherTips) {
    if (getClearanceM(tip) > ANCHOR_CLEARANCE_M)
      addAnchor(pickItem(random, ['woodland', 'woodland', 'heath']), tip, 12);
  }
  for (const site of flankSites) {
    if (getClearanceM(site) < ANCHOR_CLEARANCE_M) continue;
    addAnchor(nextChance(random, woodlandProbability) ? 'woodland' : 'meadow', site, nextInRange(random, -4, 6));
  }
  return anchors;
}

function getAnchorScore(anchors: readonly Disc[], x: number, y: number): number {
  let score = -Infinity;
  for (let index = 0; index < anchors.length; index++) {
    const anchorScore = anchors[index].radiusM - getDistance(x, y, anchors[index].x, anchors[index].y);
    if (anchorScore > score) score = anchorScore;
  }
  return score;
}

/** Weights each biome by its noise-warped score, with meadow around the lodge and dunes on the spit. */
export function* computeBiomes(
  { random, createNoise, coarseGridSize }: GenerationContext,
  plan: IslandPlan,
  mainland: Mainland,
  outline: Outline,
): SlicedTask<BiomeMap> {
  const anchors = chooseAnchors(random, plan, mainland);
  yield;
  const anchorLists = BIOMES.map((biome) => anchors[biome]);
  const borderNoises = BIOMES.map(() => createNoise(36, 3));
  const fields = BIOMES.map(() => createField(coarseGridSize));
  const meadowIndex = BIOMES.indexOf('meadow');
  const dunesIndex = BIOMES.indexOf('dunes');
  const scores = BIOMES.map(() => 0);

  const totals = yield* computeField(coarseGridSize, (x, y, cellIndex) => {
    const isNearLand = sampleField(outline.coast, x, y) > -12;
    for (let index = 0; index < scores.length; index++) scores[index] = getAnchorScore(anchorLists[index], x, y);
    if (isNearLand) {
      scores[meadowIndex] += 16 * smoothstep(24, 8, getDistance(0, 0, x, y * 0.75));
      scores[dunesIndex] += 50 * smoothstep(-8, 0, sampleField(outline.spit, x, y));
      const noiseThreshold = Math.max(...scores) - BLEND_WIDTH_M - BORDER_NOISE_M;
      for (let index = 0; index < scores.length; index++) {
        if (scores[index] > noiseThreshold) scores[index] += borderNoises[index](x, y) * BORDER_NOISE_M;
      }
    }
    const bestScore = Math.max(scores[0], scores[1], scores[2], scores[3], scores[4]);
    let total = 0;
    for (let index = 0; index < scores.length; index++) {
      // The fourth power of a linear ramp stands in for the exponential of a softmax.
      const ramp = 1 - (bestScore - scores[index]) / BLEND_WIDTH_M;
      if (ramp <= 0) continue;
      fields[index].values[cellIndex] = ramp * ramp * ramp * ramp;
      total += ramp * ramp * ramp * ramp;
    }
    return total;
  });

  const weights = {} as Record<Biome, Field>;
  for (const [index, biome] of BIOMES.entries()) {
    weights[biome] = yield* divideField(fields[index], totals);
  }
  return { weights, wetlandCenter: anchors.wetland[0] };
}

function divideField(dividend: Field, divisor: Field): SlicedTask<Field> {
  return computeField(dividend.gridSize, (_x, _y, index) => dividend.values[index] / divisor.values[index]);
}
