import type { Island } from '../../../../types/island';
import type { AtlasFrame, LandConditions, ScatterSprite, SeasonBlend } from '../../../../types/islandMap';
import type { Season } from '../../../../types/simulation';
import type { IslandBounds, IslandPoint } from '../../../../types/terrain';
import { getBounds, isNearBounds } from '../../../simulation/island/geometry';
import { areBoundsNear } from '../mapView';
import { selectVariant } from '../sprites/atlas';
import type { SeasonAtlases } from '../sprites/seasonAtlases';
import type { GroundSpriteName, MapSpriteName } from '../sprites/spriteCatalog';
import { getHazardKey, getRegrowth } from '../terrain/hazardMap';
import { getSegmentDistanceM } from './site';
import type { SpriteStyle } from './tileCache';

/** Conditions are rounded to this many steps, so that tiles are not styled again on every frame. */
const CONDITION_STEP_COUNT = 8;

/** The fraction of the sprites that a season shows; the default is 1. */
const SEASON_DENSITIES: Record<Season, Partial<Record<MapSpriteName | GroundSpriteName, number>>> = {
  spring: { leaf: 0.7, acorn: 0.3 },
  summer: { flower: 0.8, flowerDrift: 0.8, leaf: 0.7, acorn: 0.5 },
  autumn: { flower: 0.3, flowerDrift: 0.3, daisy: 0.15, clover: 0.6 },
  winter: {
    flower: 0,
    flowerDrift: 0,
    lily: 0,
    daisy: 0,
    clover: 0.2,
    grass: 0.15,
    fern: 0.4,
    heather: 0.55,
    marram: 0.55,
    reed: 0.55,
    shrub: 0.55,
  },
};
const DRY_TUFT_RATIOS: Record<Season, number> = { spring: 0, summer: 0.04, autumn: 0.55, winter: 0.9 };
const TREE_NAMES = new Set<string>(['broadleaf', 'conifer', 'willow']);
const FIREPROOF_NAMES = new Set<string>(['rock', 'footpath', 'lily', 'pebble', 'grit', 'shell']);
/** Trees are the last to come back after a fire. */
const TREE_REGROWTH_THRESHOLD = 0.6;
const PLANT_REGROWTH_THRESHOLD = 0.2;

/** Ants keep these distances clear, beyond the part of a sprite's radius that may not overhang. */
const TRAIL_HALF_WIDTH_M = 0.022;
const NEST_CLEARING_RADIUS_M = 0.06;
const FOOD_CLEARING_RADIUS_M = 0.025;
const SOLID_RADIUS_RATIO = 0.52;

const MAX_CLEARING_REACH_M = 0.3;
const MIN_OBSTACLE_RADIUS_M = 0.004;

interface Clearing {
  start: IslandPoint;
  end: IslandPoint;
  radiusM: number;
}

function roundCondition(ratio: number): number {
  return Math.round(ratio * CONDITION_STEP_COUNT) / CONDITION_STEP_COUNT;
}

/** Each sprite turns at its own time, so a season arrives tree by tree. rank is in [0, 1). */
export function getSpriteSeason({ from, to, progress }: SeasonBlend, rank: number): Season {
  return rank < roundCondition(progress) ? to : from;
}

function getConditionsKey({ seasons, island, tick }: LandConditions): string {
  return `${seasons.from} ${seasons.to} ${roundCondition(seasons.progress)} ${island ? getHazardKey(island, tick) : ''}`;
}

function isBurned({ island, tick }: LandConditions, { name, x, y, rank }: ScatterSprite<string>): boolean {
  if (!island || island.burnScars.size === 0 || FIREPROOF_NAMES.has(name)) return false;
  const threshold = TREE_NAMES.has(name) ? TREE_REGROWTH_THRESHOLD : PLANT_REGROWTH_THRESHOLD;
  return getRegrowth(island, x, y, tick) < threshold + rank * (1 - TREE_REGROWTH_THRESHOLD);
}

export function createMapStyle(conditions: LandConditions, atlases: SeasonAtlases): SpriteStyle<MapSpriteName> {
  return {
    key: `${getConditionsKey(conditions)} ${atlases.getRevision()}`,
    createSelector: () => (sprite) => {
      const season = getSpriteSeason(conditions.seasons, sprite.rank);
      if (sprite.rank >= (SEASON_DENSITIES[season][sprite.name] ?? 1)) return null;
      const { frames } = atlases.getAtlas(season);
      if (!isBurned(conditions, sprite)) return selectVariant(frames[sprite.name], sprite.variant);
      return TREE_NAMES.has(sprite.name) ? selectVariant(frames.charredTree, sprite.variant) : null;
    },
  };
}

/** Returns the trail segments, entrances and food sources that reach into bounds. */
function listClearings({ trails, nests, foodSources }: Island, bounds: IslandBounds): Clearing[] {
  const isNear = ({ x, y }: IslandPoint): boolean => isNearBounds(bounds, x, y, MAX_CLEARING_REACH_M);
  const clearings: Clearing[] = [
    ...nests.filter(isNear).map((nest) => ({ start: nest, end: nest, radiusM: NEST_CLEARING_RADIUS_M })),
    ...foodSources.filter(isNear).map((food) => ({ start: food, end: food, radiusM: FOOD_CLEARING_RADIUS_M })),
  ];
  for (const { path } of trails) {
    if (!areBoundsNear(path.bounds, bounds, MAX_CLEARING_REACH_M)) continue;
    for (let index = 1; index < path.points.length; index++) {
      const start = path.points[index - 1];
      const end = path.points[index];
      if (!areBoundsNear(getBounds([start, end]), bounds, MAX_CLEARING_REACH_M)) continue;
      clearings.push({ start, end, radiusM: TRAIL_HALF_WIDTH_M });
    }
  }
  return clearings;
}

function isInClearing(clearings: Clearing[], { x, y, radiusM }: ScatterSprite<string>): boolean {
  if (radiusM < MIN_OBSTACLE_RADIUS_M) return false;
  const solidRadiusM = radiusM * SOLID_RADIUS_RATIO;
  for (const clearing of clearings) {
    if (getSegmentDistanceM(clearing.start, clearing.end, x, y) < clearing.radiusM + solidRadiusM) return true;
  }
  return false;
}

/** Leaves the ants' trails and entrances bare. */
export function createGroundStyle(
  conditions: LandConditions,
  frames: Record<GroundSpriteName, AtlasFrame[]>,
): SpriteStyle<GroundSpriteName> {
  const { island, seasons, weather } = conditions;
  const snowCover = roundCondition(weather.snowCover);
  const drought = roundCondition(weather.drought);
  return {
    key: `${getConditionsKey(conditions)} ${snowCover} ${drought} ${island?.revisions.layout}`,
    createSelector(bounds) {
      const clearings = island ? listClearings(island, bounds) : [];
      return (sprite) => {
        const { name, rank } = sprite;
        const season = getSpriteSeason(seasons, rank);
        // Some tufts stand out of the deepest snow.
        const exposedRatio = 1 - snowCover * (name === 'tuft' || name === 'dryTuft' ? 0.85 : 1);
        if (rank >= (SEASON_DENSITIES[season][name] ?? 1) * exposedRatio) return null;
        if (isBurned(conditions, sprite) || isInClearing(clearings, sprite)) return null;
        const isWithered = name === 'tuft' && rank < Math.max(DRY_TUFT_RATIOS[season], drought * 0.8);
        return selectVariant(frames[isWithered ? 'dryTuft' : name], sprite.variant);
      };
    },
  };
}
