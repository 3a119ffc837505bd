import type { SoundPlace, SoundScene } from '../../types/audio';
import type { Colony } from '../../types/colony';
import type { ColonyViewState } from '../../types/colonyView';
import type { Island } from '../../types/island';
import type { Biome, IslandPoint, Terrain } from '../../types/terrain';
import { smoothstep } from '../rendering/common/math';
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

export type SoundView = Pick<ColonyViewState, 'sceneId' | 'nestId' | 'camera' | 'sceneWidthPt'>;

const MM_PER_M = 1000;
const SURF_RANGE_M = 28;
/** A view this wide takes in the coast wherever it is centered. */
const WHOLE_ISLAND_VIEW_WIDTH_M = 260;
const WHOLE_ISLAND_SHORE_PROXIMITY = 0.55;
/** The share of a nest's counted workers that are taken to be in a close view of its interior. */
const NEST_VIEW_WORKER_SHARE = 0.1;

function getDistanceM(first: IslandPoint, second: IslandPoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function getBiomeShares(terrain: Terrain, { x, y }: IslandPoint): Record<Biome, number> {
  const entries = BIOMES.map((biome) => [biome, sampleLayer(terrain, terrain[biome], x, y) / MAX_BYTE]);
  return Object.fromEntries(entries);
}

function describeOutdoorPlace(
  kind: 'island' | 'nest',
  island: Island,
  point: IslandPoint,
  viewWidthM: number,
): SoundPlace {
  const { terrain, burningCells } = island;
  return {
    kind,
    biomeShares: getBiomeShares(terrain, point),
    shoreProximity: Math.max(
      smoothstep(SURF_RANGE_M, 0, getCoastDistanceM(terrain, point.x, point.y)),
      smoothstep(SURF_RANGE_M, WHOLE_ISLAND_VIEW_WIDTH_M, viewWidthM) * WHOLE_ISLAND_SHORE_PROXIMITY,
    ),
    fireDistanceM: burningCells.reduce(
      (minDistanceM, { cellIndex }) => Math.min(minDistanceM, getDistanceM(point, getCellCenter(terrain, cellIndex))),
      Infinity,
    ),
    stationDistanceM: getDistanceM(point, terrain.landmarks.station),
  };
}

/** An ant is counted where her current segment ends, which is precise enough for a volume. */
function countAntsNear(ants: { toX: number; toY: number }[], center: IslandPoint, radius: number): number {
  let count = 0;
  for (const { toX, toY } of ants) {
    if (Math.abs(toX - center.x) < radius && Math.abs(toY - center.y) < radius) count++;
  }
  return count;
}

function describeSurroundings(
  { farm, island }: Colony,
  view: SoundView,
): Pick<SoundScene, 'place' | 'viewWidthMm' | 'nearbyAntCount'> {
  const { sceneId, nestId, camera } = view;
  const center = { x: camera?.centerX ?? 0, y: camera?.centerY ?? 0 };
  const viewWidth = camera ? view.sceneWidthPt / camera.scale : Infinity;
  const viewWidthMm = sceneId === 'island' ? viewWidth * MM_PER_M : viewWidth;
  const isClose = viewWidthMm < MAX_ANT_VIEW_WIDTH_MM;

  if (sceneId === 'farm' || island === null) {
    const nearbyAntCount = isClose ? countAntsNear([...farm.adultsById.values()], center, viewWidth / 2) : 0;
    return { place: { kind: 'lodge' }, viewWidthMm, nearbyAntCount };
  }
  const nest = sceneId === 'nest' ? island.nests.find(({ id }) => id === nestId) : undefined;
  if (nest) {
    const nearbyAntCount = isClose ? nest.countedWorkers * NEST_VIEW_WORKER_SHARE : 0;
    return { place: describeOutdoorPlace('nest', island, nest, 0), viewWidthMm, nearbyAntCount };
  }
  return { place: describeOutdoorPlace('island', island, center, viewWidth), viewWidthMm, nearbyAntCount: 0 };
}

export function describeSoundScene(colony: Colony, view: SoundView, daylight: number): SoundScene {
  const { rain, storm } = getIslandWeather(colony);
  return { ...describeSurroundings(colony, view), season: getSeason(getDay(colony.tick)), daylight, rain, storm };
}
