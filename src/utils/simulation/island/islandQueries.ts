import type { AntProfile } from '../../../types/ant';
import type { ItemKind } from '../../../types/antSprite';
import type { Colony } from '../../../types/colony';
import type { Island, IslandActivity, IslandAnt, IslandLoad, OutdoorNest, Trail } from '../../../types/island';
import type { SceneLocation } from '../../../types/scene';
import type { IslandPoint } from '../../../types/terrain';
import { getAntAgeFacts } from '../farm/adults';
import { ACTIVITY_ROLES } from './ants';
import { findBest, getPointDistance, isNearBounds } from './geometry';
import { computeIslandAntPose, createIslandAntPose } from './islandAntPose';
import { toIslandLocation } from './islandNotes';
import { PLAYER_FACTION_ID } from './nests';

/** The point on a trail that a view should show: at an ant if the trail has any. */
export interface TrailPoint extends IslandPoint {
  trail: Trail;
  antId: number | null;
}

export const LOAD_ITEM_KINDS: Record<IslandLoad, ItemKind> = {
  seeds: 'seed',
  honeydew: 'droplet',
  insect: 'preyPiece',
  leaves: 'leafFragment',
  brood: 'larva',
  soil: 'soilPellet',
};

const ACTIVITY_TEXTS: Record<IslandActivity, string> = {
  emigrating: 'Leaving for the island through the tube',
  tubeOutbound: 'Heading out through the tube',
  tubeInbound: 'Heading back to the farm through the tube',
  tendingMound: 'Tidying the mound',
  searching: 'Scouting',
  walkingToFood: 'On her way to food',
  returningFromFood: 'Coming home with nothing',
  carrying: 'Walking between nests',
  surveyingSite: 'Looking for a new nest site',
  reportingSite: 'Bringing news of a nest site',
  leadingFounders: 'Leading founders to a new nest site',
  foundingNest: 'Following a scout to found a nest',
  waitingAtSite: 'Waiting for the other founders',
  marching: 'Marching to the border',
  fighting: 'Fighting at the border',
  retreating: 'Leaving the fight',
  returningHome: 'Going home',
};

const LOAD_TEXTS: Record<IslandLoad, string> = {
  seeds: 'Carrying a seed',
  honeydew: 'Carrying honeydew',
  insect: 'Carrying a piece of an insect',
  leaves: 'Carrying a piece of leaf',
  brood: 'Carrying a larva to an outdoor nest',
  soil: 'Carrying soil onto the mound',
};

export function findIslandAnt(island: Island, antId: number): IslandAnt | null {
  const { ants } = island;
  for (let index = 0; index < ants.length; index++) if (ants[index].id === antId) return ants[index];
  return null;
}

function getPosePoint(ant: IslandAnt, time: number): IslandPoint {
  const pose = createIslandAntPose();
  computeIslandAntPose(ant, time, pose);
  return { x: pose.x, y: pose.y };
}

/** Returns null once the ant has died or has joined the counted workers inside a nest. */
export function describeIslandAnt(colony: Colony, antId: number): AntProfile | null {
  const ant = colony.island && findIslandAnt(colony.island, antId);
  if (!ant) return null;
  const openActivity = ant.load ? LOAD_TEXTS[ant.load] : ACTIVITY_TEXTS[ant.activity];
  return {
    id: ant.id,
    birthTick: ant.birthTick,
    nature: ant.nature,
    sizeMm: ant.sizeMm,
    caste: 'worker',
    role: ACTIVITY_ROLES[ant.activity],
    ...getAntAgeFacts(ant, colony.tick),
    hasWings: false,
    activity: ant.emergeTick > colony.tick ? 'Just inside the entrance' : openActivity,
    load: ant.load && LOAD_ITEM_KINDS[ant.load],
    scene: 'island',
  };
}

export function locateIslandAnt(colony: Colony, antId: number, time: number): SceneLocation | null {
  const ant = colony.island && findIslandAnt(colony.island, antId);
  return ant && toIslandLocation(getPosePoint(ant, time));
}

function findNearestVisibleAnt(ants: readonly IslandAnt[], point: IslandPoint, time: number): IslandAnt | null {
  return findBest(ants, (ant) =>
    ant.emergeTick > time ? -Infinity : -getPointDistance(getPosePoint(ant, time), point),
  );
}

/** Returns the nearest of the player's ants above ground among ants. Rivals have no card. */
export function findNearestIslandAnt(
  ants: readonly IslandAnt[],
  point: IslandPoint,
  maxDistanceM: number,
  time: number,
): IslandAnt | null {
  const playerAnts = ants.filter((ant) => ant.factionId === PLAYER_FACTION_ID);
  const ant = findNearestVisibleAnt(playerAnts, point, time);
  return ant && getPointDistance(getPosePoint(ant, time), point) <= maxDistanceM ? ant : null;
}

export function findNestAt(island: Island, x: number, y: number, radiusM: number): OutdoorNest | null {
  const nest = findBest(island.nests, (candidate) => -getPointDistance(candidate, { x, y }));
  return nest && getPointDistance(nest, { x, y }) <= radiusM ? nest : null;
}

export function findNearestTrailPoint(
  colony: Colony,
  x: number,
  y: number,
  maxDistanceM: number,
  time: number,
): TrailPoint | null {
  if (!colony.island) return null;
  const target = { x, y };
  const candidates = colony.island.trails
    .filter((trail) => trail.strength > 0 && isNearBounds(trail.path.bounds, x, y, maxDistanceM))
    .flatMap((trail) => trail.path.points.map((point) => ({ trail, ...point, antId: null })));
  const nearest = findBest(candidates, (candidate) => -getPointDistance(candidate, target));
  if (!nearest || getPointDistance(nearest, target) > maxDistanceM) return null;
  const ant = findNearestVisibleAnt(
    colony.island.ants.filter(({ trail }) => trail === nearest.trail),
    target,
    time,
  );
  return ant ? { trail: nearest.trail, ...getPosePoint(ant, time), antId: ant.id } : nearest;
}
