import type { Colony } from '../../../types/colony';
import type { Island, IslandAnt } from '../../../types/island';
import type { WeatherEvent } from '../../../types/records';
import type { IslandPoint } from '../../../types/terrain';
import { formatCount, formatQuantity } from '../../format/formatCount';
import { addWeatherEvent } from '../records/colonyRecords';
import { getAntPoint } from './antMovement';
import { isExposed, killAnt, listAntsNear } from './ants';
import { extinguishFire, tryIgnite } from './fire';
import { addFlood } from './flood';
import { PLAYER_FACTION_ID } from './nests';
import { BIOME_NAMES, getBiomeAt, getCellIndex, getCellSizeM } from './terrain/terrainGrid';

export const LIGHTNING_RADIUS_M = 1.5;
export const DOWNPOUR_RADIUS_M = 15;

const MAX_RECENT_EVENT_COUNT = 16;

export interface StrikeOutcome {
  event: WeatherEvent;
  /** What happened, in the player's words. */
  text: string;
  hasStartedFire: boolean;
}

function recordStrike(colony: Colony, island: Island, fields: Omit<WeatherEvent, 'id' | 'tick'>): WeatherEvent {
  const event = { id: addWeatherEvent(colony, fields), tick: colony.tick, ...fields };
  island.recentWeatherEvents = [...island.recentWeatherEvents, event].slice(-MAX_RECENT_EVENT_COUNT);
  return event;
}

/** "no ants", "3 of your ants", "3 rival ants" or "5 ants (3 yours, 2 rivals)". */
function describeVictims(victims: readonly IslandAnt[]): string {
  const playerCount = victims.filter((ant) => ant.factionId === PLAYER_FACTION_ID).length;
  const rivalCount = victims.length - playerCount;
  if (victims.length === 0) return 'no ants';
  if (rivalCount === 0) return `${formatCount(playerCount)} of your ants`;
  if (playerCount === 0) return formatQuantity(rivalCount, 'rival ant');
  return `${formatCount(victims.length)} ants (${formatCount(playerCount)} yours, ${formatQuantity(rivalCount, 'rival')})`;
}

function listExposedAnts(colony: Colony, island: Island, center: IslandPoint, radiusM: number): IslandAnt[] {
  return listAntsNear(island, center, radiusM, colony.tick).filter((ant) => isExposed(ant, colony.tick));
}

/** Kills every exposed ant within LIGHTNING_RADIUS_M of point, and ignites dry ground. */
export function strikeLightning(
  colony: Colony,
  island: Island,
  point: IslandPoint,
  source: WeatherEvent['source'],
): StrikeOutcome {
  const { x, y } = point;
  const biome = getBiomeAt(island.terrain, x, y);
  const victims = biome ? listExposedAnts(colony, island, point, LIGHTNING_RADIUS_M) : [];
  for (const ant of victims) killAnt(island, ant, 'deathsWeather');
  const hasStartedFire = biome !== null && tryIgnite(colony, island, point, source);
  const antsKilled = victims.length;
  const event = recordStrike(colony, island, {
    kind: 'lightning',
    source,
    x,
    y,
    radiusM: LIGHTNING_RADIUS_M,
    antsKilled,
  });
  if (!biome) return { event, text: 'Lightning struck the sea and did no harm.', hasStartedFire };
  const strike = `Lightning struck the ${BIOME_NAMES[biome].toLowerCase()} and killed ${describeVictims(victims)}.`;
  return { event, text: hasStartedFire ? `${strike} The dry ground caught fire.` : strike, hasStartedFire };
}

/** Floods the low ground within DOWNPOUR_RADIUS_M of point, drowns the exposed ants on it and puts out fire. */
export function strikeDownpour(
  colony: Colony,
  island: Island,
  point: IslandPoint,
  source: WeatherEvent['source'],
): StrikeOutcome {
  const { x, y } = point;
  const cellSizeM = getCellSizeM(island.terrain);
  const hasExtinguishedFire = extinguishFire(island, point, DOWNPOUR_RADIUS_M);
  const flood = addFlood(island, point, DOWNPOUR_RADIUS_M, colony.tick);
  const floodedCells = new Set(flood?.cellIndices);
  const victims = listExposedAnts(colony, island, point, DOWNPOUR_RADIUS_M + cellSizeM).filter((ant) => {
    const position = getAntPoint(ant, colony.tick, { x: 0, y: 0 });
    return floodedCells.has(getCellIndex(island.terrain, position.x, position.y));
  });
  for (const ant of victims) killAnt(island, ant, 'deathsWeather');
  const antsKilled = victims.length;
  const event = recordStrike(colony, island, {
    kind: 'downpour',
    source,
    x,
    y,
    radiusM: DOWNPOUR_RADIUS_M,
    antsKilled,
  });
  if (!flood) return { event, text: 'A downpour fell on the sea and did no harm.', hasStartedFire: false };
  const areaM2 = floodedCells.size * cellSizeM * cellSizeM;
  const downpour = `A downpour flooded ${formatCount(areaM2)} m² and drowned ${describeVictims(victims)}.`;
  return { event, text: hasExtinguishedFire ? `${downpour} It doused the flames.` : downpour, hasStartedFire: false };
}
