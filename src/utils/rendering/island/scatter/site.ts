import { createNoise2D } from 'simplex-noise';

import type { IslandPoint, Terrain } from '../../../../types/terrain';
import { getBounds, isNearBounds } from '../../../simulation/island/geometry';
import { getBuildingClearanceM } from '../../../simulation/island/terrain/landmarks';
import {
  getCellIndex,
  getCoastDistanceM,
  getFreshWaterDistanceM,
  MAX_BYTE,
} from '../../../simulation/island/terrain/terrainGrid';
import { createArtRandom } from '../../common/random';

const FOOTPATH_HALF_WIDTH_M = 0.5;
/** No layer needs more clearance than this. */
const MAX_CLEARANCE_M = 6;

/** The ground at one candidate position. Weights and covers run from 0 to 1. */
export interface Site {
  x: number;
  y: number;
  coastM: number;
  freshWaterM: number;
  woodland: number;
  meadow: number;
  heath: number;
  dunes: number;
  wetland: number;
  light: number;
  rock: number;
  sand: number;
  isDry: boolean;
  /** Dry, and neither sand nor rock. */
  isTurf: boolean;
  /** Returns smooth noise in about [-0.9, 0.9]; each channel is an independent pattern. */
  getPatch(wavelengthM: number, channel: number): number;
}

export interface SiteSampler {
  terrain: Terrain;
  /** Differs between islands. */
  seed: number;
  /** Returns one reused object. */
  sampleSite(x: number, y: number): Site;
  /** Returns the distance from the buildings and footpaths. */
  getClearanceM(x: number, y: number): number;
}

export function getSegmentDistanceM(start: IslandPoint, end: IslandPoint, x: number, y: number): number {
  const spanX = end.x - start.x;
  const spanY = end.y - start.y;
  const projection = ((x - start.x) * spanX + (y - start.y) * spanY) / (spanX * spanX + spanY * spanY);
  const fraction = projection > 1 ? 1 : projection > 0 ? projection : 0;
  const offsetX = start.x + spanX * fraction - x;
  const offsetY = start.y + spanY * fraction - y;
  return Math.sqrt(offsetX * offsetX + offsetY * offsetY);
}

export function createSiteSampler(terrain: Terrain, reliefBytes: Uint8Array): SiteSampler {
  const { landmarks } = terrain;
  const seed = Math.round(landmarks.jettyDirection.y * 1e4);
  const sampleNoise = createNoise2D(createArtRandom(seed));
  // A coarse outline is accurate enough for a clearance, and much quicker to measure.
  const footpathSegments = landmarks.footpaths.flatMap((path) => {
    const points = path.filter((_, index) => index % 4 === 0 || index === path.length - 1);
    return points.slice(1).map((end, index) => ({ start: points[index], end }));
  });
  const footpathBounds = getBounds(landmarks.footpaths.flat());
  const site: Site = {
    x: 0,
    y: 0,
    coastM: 0,
    freshWaterM: 0,
    woodland: 0,
    meadow: 0,
    heath: 0,
    dunes: 0,
    wetland: 0,
    light: 0,
    rock: 0,
    sand: 0,
    isDry: false,
    isTurf: false,
    getPatch: (wavelengthM, channel) => 0.9 * sampleNoise(site.x / wavelengthM + channel * 31.7, site.y / wavelengthM),
  };

  function sampleSite(x: number, y: number): Site {
    const cellIndex = getCellIndex(terrain, x, y);
    site.x = x;
    site.y = y;
    site.coastM = getCoastDistanceM(terrain, x, y);
    site.freshWaterM = getFreshWaterDistanceM(terrain, x, y);
    site.woodland = terrain.woodland[cellIndex] / MAX_BYTE;
    site.meadow = terrain.meadow[cellIndex] / MAX_BYTE;
    site.heath = terrain.heath[cellIndex] / MAX_BYTE;
    site.dunes = terrain.dunes[cellIndex] / MAX_BYTE;
    site.wetland = terrain.wetland[cellIndex] / MAX_BYTE;
    site.light = reliefBytes[cellIndex * 4] / MAX_BYTE;
    site.rock = reliefBytes[cellIndex * 4 + 1] / MAX_BYTE;
    site.sand = reliefBytes[cellIndex * 4 + 2] / MAX_BYTE;
    site.isDry = site.freshWaterM < -0.4 && site.coastM > 1;
    site.isTurf = site.isDry && site.sand < 0.4 && site.rock < 0.45;
    return site;
  }

  function getClearanceM(x: number, y: number): number {
    let clearanceM = getBuildingClearanceM(landmarks, x, y);
    if (!isNearBounds(footpathBounds, x, y, MAX_CLEARANCE_M)) return clearanceM;
    for (const { start, end } of footpathSegments) {
      const distanceM = getSegmentDistanceM(start, end, x, y) - FOOTPATH_HALF_WIDTH_M;
      if (distanceM < clearanceM) clearanceM = distanceM;
    }
    return clearanceM;
  }

  return { terrain, seed, sampleSite, getClearanceM };
}
