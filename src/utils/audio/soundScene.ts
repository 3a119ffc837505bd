import type { ListenerLocation, SoundScene } from '../../types/audio';
import type { Colony } from '../../types/colony';
import type { ColonyViewState } from '../../types/colonyView';
import type { Farm } from '../../types/farm';
import type { Island } from '../../types/island';
import type { Biome, IslandPoint, Terrain } from '../../types/terrain';
import { smoothstep } from '../math';
import { getPointDistance } from '../simulation/island/geometry';
import {
  BIOMES,
  getCellCenter,
  getCoastDistanceM,
  MAX_BYTE,
  sampleLayer,
} from '../simulation/island/terrain/terrainGrid';
import { getIslandWeather } from '../simulation/island/weather';
import { getDay, getSeason } from '../simulation/time/calendar';
import { MAX_ANT_VIEW_WIDTH_MM } from './soundMix';

type SoundView = Pick<ColonyViewState, 'sceneId' | 'nestId' | 'camera' | 'sceneWidthPt'>;

const SURF_RANGE_M = 28;
/** A view this wide takes in the coast wherever it is centered. */
const WHOLE_ISLAND_VIEW_WIDTH_M = 260;
const WHOLE_ISLAND_SHORE_PROXIMITY = 0.55;

function getBiomeShares(terrain: Terrain, { x, y }: IslandPoint): Record<Biome, number> {
  const entries = BIOMES.map((biome) => [biome, sampleLayer(terrain, terrain[biome], x, y) / MAX_BYTE]);
  return Object.fromEntries(entries);
}

function describeOutdoorLocation(
  kind: 'island' | 'nest',
  island: Island,
  point: IslandPoint,
  viewWidthM: number,
): ListenerLocation {
  const { terrain, burningCells } = island;
  return {
    kind,
    biomeShares: getBiomeShares(terrain, point),
    shoreProximity: Math.max(
      smoothstep(SURF_RANGE_M, 0, getCoastDistanceM(terrain, point.x, point.y)),
      smoothstep(SURF_RANGE_M, WHOLE_ISLAND_VIEW_WIDTH_M, viewWidthM) * WHOLE_ISLAND_SHORE_PROXIMITY,
    ),
    fireDistanceM: burningCells.reduce(
      (minDistanceM, { cellIndex }) =>
        Math.min(minDistanceM, getPointDistance(point, getCellCenter(terrain, cellIndex))),
      Infinity,
    ),
    stationDistanceM: getPointDistance(point, terrain.landmarks.station),
  };
}

function describeLodgeLocation(farm: Farm, center: IslandPoint, viewWidthMm: number): ListenerLocation {
  let nearbyAntCount = 0;
  if (viewWidthMm < MAX_ANT_VIEW_WIDTH_MM) {
    // An ant is counted where her current segment ends, which is precise enough for a volume.
    farm.adultsById.forEach(({ toX, toY }) => {
      if (Math.max(Math.abs(toX - center.x), Math.abs(toY - center.y)) < viewWidthMm / 2) nearbyAntCount++;
    });
  }
  return { kind: 'lodge', viewWidthMm, nearbyAntCount };
}

function describeListenerLocation(
  { farm, island }: Colony,
  { sceneId, nestId, camera, sceneWidthPt }: SoundView,
): ListenerLocation {
  const center = { x: camera?.centerX ?? 0, y: camera?.centerY ?? 0 };
  const viewWidth = camera ? sceneWidthPt / camera.scale : Infinity;
  if (sceneId === 'farm' || island === null) return describeLodgeLocation(farm, center, viewWidth);
  const nest = sceneId === 'nest' ? island.nests.find(({ id }) => id === nestId) : undefined;
  return nest
    ? describeOutdoorLocation('nest', island, nest, 0)
    : describeOutdoorLocation('island', island, center, viewWidth);
}

export function describeSoundScene(colony: Colony, view: SoundView, daylight: number): SoundScene {
  const { rain, storm } = getIslandWeather(colony);
  return {
    location: describeListenerLocation(colony, view),
    season: getSeason(getDay(colony.tick)),
    daylight,
    rain,
    storm,
  };
}
