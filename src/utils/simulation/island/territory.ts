import type { Island, OutdoorNest } from '../../../types/island';
import { getDistance, roundTo } from '../../math';
import { getPointDistance } from './geometry';
import { getNestWorkerCount } from './nests';
import { getCellIndex, isDryCell } from './terrain/terrainGrid';

const BASE_RADIUS_M = 4;
const RADIUS_PER_ROOT_WORKER_M = 0.25;
/** Territory is measured on a lattice of this spacing. */
const SAMPLE_SPACING_M = 2.5;

/**
 * Sets a nest's territory radius from its workers, and measures the dry land within it. Where territories overlap,
 * a point belongs to the nest whose edge lies furthest beyond it.
 */
export function measureTerritory(island: Island, nest: OutdoorNest): void {
  const radiusM = roundTo(BASE_RADIUS_M + RADIUS_PER_ROOT_WORKER_M * Math.sqrt(getNestWorkerCount(nest)), 2);
  if (radiusM !== nest.territoryRadiusM) island.revisions.layout++;
  nest.territoryRadiusM = radiusM;
  const neighbors = island.nests.filter(
    (other) => other !== nest && getPointDistance(other, nest) < radiusM + other.territoryRadiusM,
  );
  const isHeld = (x: number, y: number): boolean => {
    const depthM = radiusM - getDistance(x, y, nest.x, nest.y);
    if (depthM < 0 || !isDryCell(island.terrain, getCellIndex(island.terrain, x, y))) return false;
    return neighbors.every((other) => other.territoryRadiusM - getDistance(x, y, other.x, other.y) < depthM);
  };
  const firstX = Math.ceil((nest.x - radiusM) / SAMPLE_SPACING_M) * SAMPLE_SPACING_M;
  const firstY = Math.ceil((nest.y - radiusM) / SAMPLE_SPACING_M) * SAMPLE_SPACING_M;
  let sampleCount = 0;
  for (let y = firstY; y <= nest.y + radiusM; y += SAMPLE_SPACING_M) {
    for (let x = firstX; x <= nest.x + radiusM; x += SAMPLE_SPACING_M) if (isHeld(x, y)) sampleCount++;
  }
  nest.territoryM2 = sampleCount * SAMPLE_SPACING_M * SAMPLE_SPACING_M;
}
