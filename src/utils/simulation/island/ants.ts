import type { AntIdentity, AntRole } from '../../../types/ant';
import type { Colony } from '../../../types/colony';
import type { Island, IslandActivity, IslandAnt, OutdoorDeathCause, OutdoorNest } from '../../../types/island';
import type { IslandPoint } from '../../../types/terrain';
import { createAntIdentity } from '../farm/adults';
import { nextChance, nextInRange } from '../random/randomStream';
import { getSpecies } from '../species/speciesCatalog';
import { TICKS_PER_DAY } from '../time/calendar';
import { getAntPoint, setAntTrail } from './antMovement';
import { getPointDistance, isNearBounds } from './geometry';
import { getNestWorkerCount, PLAYER_FACTION_ID } from './nests';

export const MAX_INDIVIDUAL_COUNT = 2000;
/** The farm numbers its ants from 1; a separate range keeps the farm independent of events outdoors. */
export const FIRST_OUTDOOR_ANT_ID = 100_000_000;

/** The age at which a worker takes up work in the open, as a fraction of her lifespan. */
const EMERGENCE_AGE_RATIO = { min: 0.15, max: 0.6 };
const OLD_AGE_DEATH_PROBABILITY = 0.08;

export const ACTIVITY_ROLES: Record<IslandActivity, AntRole> = {
  emigrating: 'forager',
  tubeOutbound: 'nurse',
  tubeInbound: 'forager',
  tendingMound: 'digger',
  searching: 'scout',
  walkingToFood: 'forager',
  returningFromFood: 'forager',
  carrying: 'forager',
  surveyingSite: 'scout',
  reportingSite: 'scout',
  leadingFounders: 'scout',
  foundingNest: 'digger',
  waitingAtSite: 'digger',
  marching: 'forager',
  fighting: 'forager',
  retreating: 'forager',
  returningHome: 'forager',
};

/** Adds an individual who stands at position. The caller starts her first segment and schedules her. */
export function addAnt(
  island: Island,
  identity: AntIdentity,
  nest: OutdoorNest | null,
  position: IslandPoint,
): IslandAnt {
  const ant: IslandAnt = {
    id: identity.id,
    birthTick: identity.birthTick,
    nature: identity.nature,
    sizeMm: identity.sizeMm,
    factionId: nest ? nest.factionId : PLAYER_FACTION_ID,
    nest,
    activity: 'returningHome',
    load: null,
    loadUg: 0,
    trail: null,
    fromDistanceM: 0,
    toDistanceM: 0,
    fromX: position.x,
    fromY: position.y,
    toX: position.x,
    toY: position.y,
    startTick: 0,
    endTick: 0,
    emergeTick: 0,
    previousDirectionX: 0,
    previousDirectionY: 0,
    listIndex: island.ants.length,
    isRetired: false,
  };
  island.ants.push(ant);
  if (nest) nest.individualCount++;
  return ant;
}

/** Returns how many of nest's counted workers can become individuals now, up to requestedCount. */
export function getAvailableWorkerCount(island: Island, nest: OutdoorNest, requestedCount: number): number {
  return Math.min(requestedCount, nest.countedWorkers, MAX_INDIVIDUAL_COUNT - island.ants.length);
}

/** Turns one of nest's counted workers into an individual who comes out at emergeTick. */
export function addEmergingAnt(colony: Colony, island: Island, nest: OutdoorNest, emergeTick: number): IslandAnt {
  const species = getSpecies(nest.speciesId);
  const ageRatio = nextInRange(island.random, EMERGENCE_AGE_RATIO.min, EMERGENCE_AGE_RATIO.max);
  const birthTick = Math.max(0, colony.tick - Math.round(ageRatio * species.workerLifespanDays * TICKS_PER_DAY));
  const identity = createAntIdentity(species, island.random, island.nextAntId++, birthTick, getNestWorkerCount(nest));
  const ant = addAnt(island, identity, nest, nest);
  nest.countedWorkers--;
  ant.emergeTick = emergeTick;
  return ant;
}

export function transferAnt(ant: IslandAnt, nest: OutdoorNest | null): void {
  if (ant.nest) ant.nest.individualCount--;
  if (nest) nest.individualCount++;
  ant.nest = nest;
}

/** The ant's entry stays on the timing wheel and is skipped when it is due. */
function removeAnt(island: Island, ant: IslandAnt): void {
  const lastAnt = island.ants[island.ants.length - 1];
  island.ants[ant.listIndex] = lastAnt;
  lastAnt.listIndex = ant.listIndex;
  island.ants.pop();
  ant.listIndex = -1;
  setAntTrail(ant, null);
  transferAnt(ant, null);
}

/** Turns an individual back into one of nest's counted workers. */
export function retireAnt(island: Island, ant: IslandAnt, nest: OutdoorNest): void {
  nest.countedWorkers++;
  ant.isRetired = true;
  removeAnt(island, ant);
}

export function killAnt(island: Island, ant: IslandAnt, cause: OutdoorDeathCause): void {
  if (ant.factionId === PLAYER_FACTION_ID) island.today[cause]++;
  removeAnt(island, ant);
}

/** Decides, each time an ant comes home, whether she dies of age. Past her lifespan she has a few trips left. */
export function diesOfAge(colony: Colony, island: Island, ant: IslandAnt): boolean {
  const { workerLifespanDays } = getSpecies(ant.nest ? ant.nest.speciesId : colony.speciesId);
  const isPastLifespan = colony.tick - ant.birthTick > workerLifespanDays * TICKS_PER_DAY;
  return isPastLifespan && nextChance(island.random, OLD_AGE_DEATH_PROBABILITY);
}

/** Weather and predators reach neither an ant underground nor one in the tube. */
export function isExposed(ant: IslandAnt, time: number): boolean {
  return ant.emergeTick <= time && ant.trail?.kind !== 'tube';
}

/** No straight segment is longer than this, so it bounds the distance between an ant and her segment's end. */
const MAX_STRAIGHT_SEGMENT_M = 4;

/** Lists the ants within radiusM of center at time, whether exposed or not. */
export function listAntsNear(island: Island, center: IslandPoint, radiusM: number, time: number): IslandAnt[] {
  const point = { x: 0, y: 0 };
  const reachM = radiusM + MAX_STRAIGHT_SEGMENT_M;
  const { x, y } = center;
  return island.ants.filter((ant) => {
    const isPossible = ant.trail
      ? isNearBounds(ant.trail.path.bounds, x, y, radiusM)
      : ant.toX > x - reachM && ant.toX < x + reachM && ant.toY > y - reachM && ant.toY < y + reachM;
    return isPossible && getPointDistance(getAntPoint(ant, time, point), center) <= radiusM;
  });
}
