import type { Colony } from '../../../../types/colony';
import type { Expedition, Island, IslandAnt, OutdoorNest, Trail } from '../../../../types/island';
import type { NumberRange } from '../../../../types/simulation';
import type { IslandPoint } from '../../../../types/terrain';
import { formatCount } from '../../../format/formatCount';
import { nextChance, nextFloat, nextIndex } from '../../random/randomStream';
import { TICKS_PER_DAY } from '../../time/calendar';
import { scheduleAnt, walkTrailBack, walkTrailOut, walkTrailSection } from '../antMovement';
import { addEmergingAnt, getAvailableWorkerCount, transferAnt } from '../ants';
import { getPointDistance, nextPointNear } from '../geometry';
import { addIslandNote, recordIslandMoment } from '../islandNotes';
import { chooseNestSite, MIN_NEST_SPACING_M } from '../nestSites';
import {
  addNest,
  DAILY_RATION_G,
  FARM_NEST_ID,
  findNest,
  getNestWorkerCount,
  getTubeMouth,
  listFactionNests,
  MIN_FOUNDER_COUNT,
  PLAYER_FACTION_ID,
} from '../nests';
import { findRoute } from '../routing';
import { BIOME_NAMES } from '../terrain/terrainGrid';
import { measureTerritory } from '../territory';
import { getPathEnd } from '../trailPath';
import { addTrail, depositScent, findTrail } from '../trails';
import { getFileDelayTicks } from './carrier';
import { enterNest } from './nestWorker';

interface SiteSearch {
  distanceM: NumberRange;
  minSpacingM: number;
  candidateCount: number;
}

/** The first site is close, so that the first nest appears within minutes of opening the port. */
const FIRST_SITE_SEARCH: SiteSearch = {
  distanceM: { min: 5, max: 6.5 },
  minSpacingM: MIN_NEST_SPACING_M,
  candidateCount: 16,
};
/** For a new start beside an older nest that has lost its link to the tube. */
const RESTART_SITE_SEARCH: SiteSearch = {
  distanceM: { min: 7, max: 20 },
  minSpacingM: MIN_NEST_SPACING_M,
  candidateCount: 16,
};
/** A young colony spreads out widely; an older one also fills the gaps. */
const YOUNG_SITE_SEARCH: SiteSearch = { distanceM: { min: 23, max: 32 }, minSpacingM: 20, candidateCount: 8 };
const SITE_SEARCH: SiteSearch = { distanceM: { min: 16, max: 26 }, minSpacingM: 15, candidateCount: 8 };

/**
 * A nest sends out a scout once it has baseWorkers + workersPerNest × the nests and expeditions of its colony.
 * For the first youngNestCount nests the founders go with her at once; later she surveys the site alone first.
 */
const EXPANSION_RULES = {
  outdoor: { baseWorkers: 50, workersPerNest: 24, maxNestCount: 32, dailyProbability: 0.12, youngNestCount: 9 },
  rival: { baseWorkers: 400, workersPerNest: 80, maxNestCount: 5, dailyProbability: 0.006, youngNestCount: 0 },
};
/** A few more than the minimum, since some die on the way. */
const FOLLOWER_COUNT = MIN_FOUNDER_COUNT + 4;
const EXPEDITION_TICKS = 260 * TICKS_PER_DAY;
const SITE_INSPECTION_TICKS = 60;
const GATHERING_RANGE_M = 0.15;
/** Founders bring this many days of food in their crops, from their parent nest if they have one. */
const PROVISION_DAYS = 20;

function findExpedition(island: Island, trail: Trail): Expedition | null {
  return island.expeditions.find((expedition) => expedition.trailId === trail.id) ?? null;
}

function listExpeditionTrails(island: Island): Trail[] {
  return island.expeditions.flatMap(({ trailId }) => findTrail(island, trailId) ?? []);
}

export function findMouthExpedition(island: Island): Expedition | null {
  return island.expeditions.find((expedition) => expedition.parentNestId === FARM_NEST_ID) ?? null;
}

function tryStartExpedition(
  colony: Colony,
  island: Island,
  parent: OutdoorNest | null,
  search: SiteSearch,
): Trail | null {
  const origin: IslandPoint = parent ?? getTubeMouth(island);
  const candidates = Array.from({ length: search.candidateCount }, () =>
    nextPointNear(island.random, origin, search.distanceM.min, search.distanceM.max),
  );
  const site = chooseNestSite(island, parent?.speciesId ?? colony.speciesId, candidates, search.minSpacingM);
  const route = site && findRoute(island.terrain, island.random, origin, site);
  if (!route) return null;
  const fromNestId = parent?.id ?? FARM_NEST_ID;
  const factionId = parent?.factionId ?? PLAYER_FACTION_ID;
  const trail = addTrail(island, { kind: 'link', factionId, fromNestId, toNestId: null }, route);
  const expiryTick = colony.tick + EXPEDITION_TICKS;
  island.expeditions.push({ trailId: trail.id, parentNestId: fromNestId, expiryTick, hasLeader: false });
  return trail;
}

/** Starts an expedition from the tube's mouth once a scout and her founders have gathered there. */
export function tryStartMouthExpedition(colony: Colony, island: Island): Expedition | null {
  const gatheredCount = island.ants.filter((ant) => ant.nest === null && ant.trail === null).length;
  if (gatheredCount <= MIN_FOUNDER_COUNT) return null;
  const isCrowded = island.nests.some((nest) => getPointDistance(nest, getTubeMouth(island)) < 2 * MIN_NEST_SPACING_M);
  const trail = tryStartExpedition(colony, island, null, isCrowded ? RESTART_SITE_SEARCH : FIRST_SITE_SEARCH);
  return trail && findExpedition(island, trail);
}

/** Once a day: a nest that has grown large enough may send a scout to look for a new site. */
export function trySendSiteScout(colony: Colony, island: Island, nest: OutdoorNest): void {
  const rules = EXPANSION_RULES[nest.kind];
  if ((nest.kind === 'outdoor' && !nest.isSupplied) || !nextChance(island.random, rules.dailyProbability)) return;
  const factionTrails = listExpeditionTrails(island).filter((trail) => trail.factionId === nest.factionId);
  const plannedCount = listFactionNests(island, nest.factionId).length + factionTrails.length;
  const ownCount = factionTrails.filter((trail) => trail.fromNestId === nest.id).length;
  const requiredWorkerCount = (rules.baseWorkers + rules.workersPerNest * plannedCount) * (1 + ownCount);
  if (plannedCount >= rules.maxNestCount || getNestWorkerCount(nest) < requiredWorkerCount) return;
  const partySize = FOLLOWER_COUNT + 1;
  if (getAvailableWorkerCount(island, nest, partySize) < partySize) return;
  const isYoung = plannedCount < rules.youngNestCount;
  const trail = tryStartExpedition(colony, island, nest, isYoung ? YOUNG_SITE_SEARCH : SITE_SEARCH);
  if (!trail) return;
  const scout = addEmergingAnt(colony, island, nest, colony.tick + 1);
  if (isYoung) recruitFounders(colony, island, scout, nest, trail);
  else walkTrailOut(scout, 'surveyingSite', trail, scout.emergeTick);
  scheduleAnt(island, scout, colony.tick);
}

/** Sends an ant along the expedition's trail at startTick. The first to go is its scout. */
export function joinExpedition(island: Island, ant: IslandAnt, expedition: Expedition, startTick: number): void {
  const trail = findTrail(island, expedition.trailId);
  if (!trail) throw new Error(`Expedition trail ${expedition.trailId} does not exist`);
  walkTrailOut(ant, expedition.hasLeader ? 'foundingNest' : 'leadingFounders', trail, startTick);
  depositScent(trail);
  expedition.hasLeader = true;
}

export function inspectSite(colony: Colony, ant: IslandAnt, trail: Trail): void {
  walkTrailBack(ant, 'reportingSite', trail, colony.tick + SITE_INSPECTION_TICKS);
}

/** The scout is home. She leads the founders out, or waits at the entrance until enough of them can go. */
export function recruitFounders(
  colony: Colony,
  island: Island,
  scout: IslandAnt,
  nest: OutdoorNest,
  trail: Trail,
): void {
  const expedition = findExpedition(island, trail);
  if (!expedition) return enterNest(colony, island, scout, nest);
  if (trail.isBlocked || getAvailableWorkerCount(island, nest, FOLLOWER_COUNT) < FOLLOWER_COUNT) {
    scout.emergeTick = colony.tick + TICKS_PER_DAY;
    return walkTrailBack(scout, 'reportingSite', trail, scout.emergeTick);
  }
  joinExpedition(island, scout, expedition, colony.tick + 1);
  for (let index = 1; index <= FOLLOWER_COUNT; index++) {
    const founder = addEmergingAnt(colony, island, nest, colony.tick + getFileDelayTicks(island, index));
    joinExpedition(island, founder, expedition, founder.emergeTick);
    scheduleAnt(island, founder, colony.tick);
  }
}

function foundNest(colony: Colony, island: Island, trail: Trail, founders: readonly IslandAnt[]): OutdoorNest {
  const parent = findNest(island, trail.fromNestId);
  const nest = addNest(colony, island, trail.factionId, getPathEnd(trail.path));
  trail.toNestId = nest.id;
  island.expeditions = island.expeditions.filter((expedition) => expedition.trailId !== trail.id);
  for (const founder of founders) transferAnt(founder, nest);
  nest.foodG = Math.min(founders.length * DAILY_RATION_G * PROVISION_DAYS, parent?.foodG ?? Infinity);
  if (parent) parent.foodG -= nest.foodG;
  measureTerritory(island, nest);

  const biome = BIOME_NAMES[nest.biome].toLowerCase();
  if (nest.kind === 'rival') {
    addIslandNote(colony, 'island', `A rival colony has spread to a new nest in the ${biome}.`, nest);
    return nest;
  }
  const nestCount = listFactionNests(island, PLAYER_FACTION_ID).length;
  const total = nestCount === 1 ? '' : ` The colony now has ${nestCount} outdoor nests.`;
  addIslandNote(
    colony,
    'island',
    `${formatCount(founders.length)} workers founded a nest in the ${biome}.${total}`,
    nest,
  );
  recordIslandMoment(colony, 'newNest', `A new nest in the ${biome}`, nest);
  return nest;
}

/** A founder is at the site. She waits there until MIN_FOUNDER_COUNT have arrived and the nest is founded. */
export function gatherAtSite(colony: Colony, island: Island, ant: IslandAnt, trail: Trail): void {
  let nest = findNest(island, trail.toNestId);
  if (!nest && !findExpedition(island, trail)) return walkTrailBack(ant, 'returningHome', trail, colony.tick);
  if (!nest && ant.activity !== 'waitingAtSite') {
    const founders = island.ants.filter(
      (other) => other.trail === trail && (other === ant || other.activity === 'waitingAtSite'),
    );
    if (founders.length >= MIN_FOUNDER_COUNT) nest = foundNest(colony, island, trail, founders);
  }
  const { lengthM } = trail.path;
  if (nest) {
    transferAnt(ant, nest);
    return walkTrailSection(ant, 'returningHome', trail, ant.toDistanceM, lengthM, colony.tick);
  }
  const nextDistanceM = lengthM - nextFloat(island.random) * GATHERING_RANGE_M;
  const startTick = colony.tick + nextIndex(island.random, 25);
  walkTrailSection(ant, 'waitingAtSite', trail, ant.toDistanceM, nextDistanceM, startTick);
}

/** Abandons the expeditions that have taken too long. Their ants go home when they next reach the site. */
export function expireExpeditions(island: Island, tick: number): void {
  island.expeditions = island.expeditions.filter((expedition) => expedition.expiryTick > tick);
}
