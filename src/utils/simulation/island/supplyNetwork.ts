import type { Colony } from '../../../types/colony';
import type { Island, OutdoorNest } from '../../../types/island';
import { nextChance } from '../random/randomStream';
import { trySendCarriers } from './behavior/carrier';
import { findBest, getPointDistance } from './geometry';
import { getNestCapacity } from './nestLife';
import { FARM_NEST_ID, getNestWorkerCount, getTubeMouth, PLAYER_FACTION_ID } from './nests';
import { nextRoundedCount } from './roundedCount';
import { findRoute } from './routing';
import { addTrail, isLinkInUse } from './trails';
import { isDormantSeason } from './weather';

/** The share of the imbalance between two linked nests that moves in a day. */
const DAILY_WORKER_EXCHANGE_RATIO = 0.02;
const DAILY_FOOD_EXCHANGE_RATIO = 0.1;
const DAILY_RELINK_PROBABILITY = 0.1;
const MAX_RELINK_DISTANCE_M = 36;

/** Returns the ids of the nests that links join to the tube's mouth, with FARM_NEST_ID. */
function findConnectedNestIds(island: Island, areBlockedLinksUsable: boolean): Set<number | null> {
  const connectedIds = new Set<number | null>([FARM_NEST_ID]);
  let pendingLinks = island.trails.filter(
    (trail) =>
      trail.factionId === PLAYER_FACTION_ID && isLinkInUse(trail) && (areBlockedLinksUsable || !trail.isBlocked),
  );
  for (let previousSize = 0; connectedIds.size > previousSize;) {
    previousSize = connectedIds.size;
    pendingLinks = pendingLinks.filter(({ fromNestId, toNestId }) => {
      if (!connectedIds.has(fromNestId) && !connectedIds.has(toNestId)) return true;
      connectedIds.add(fromNestId).add(toNestId);
      return false;
    });
  }
  return connectedIds;
}

/** Joins one nest that has lost its way to the farm to the nearest nest that has one, or to the tube's mouth. */
function tryRelinkNest(island: Island): void {
  const connectedIds = findConnectedNestIds(island, true);
  const anchors = [
    { id: FARM_NEST_ID, ...getTubeMouth(island) },
    ...island.nests.filter(({ id }) => connectedIds.has(id)),
  ];
  const pairs = island.nests
    .filter((nest) => nest.kind === 'outdoor' && !connectedIds.has(nest.id))
    .flatMap((nest) => anchors.map((anchor) => ({ nest, anchor, distanceM: getPointDistance(nest, anchor) })))
    .filter(({ distanceM }) => distanceM < MAX_RELINK_DISTANCE_M);
  // The random factor lets a later attempt try another pair when water separates the nearest one.
  const pair = findBest(pairs, ({ distanceM }) => -distanceM * (nextChance(island.random, 0.5) ? 1 : 2));
  const route = pair && findRoute(island.terrain, island.random, pair.anchor, pair.nest);
  if (!pair || !route) return;
  addTrail(
    island,
    { kind: 'link', factionId: PLAYER_FACTION_ID, fromNestId: pair.anchor.id, toNestId: pair.nest.id },
    route,
  );
}

/** Moves workers towards equal crowding, and food towards equal stores per worker. */
function exchangeSupplies(island: Island, first: OutdoorNest, second: OutdoorNest): void {
  const firstWorkerCount = getNestWorkerCount(first);
  const totalWorkerCount = firstWorkerCount + getNestWorkerCount(second);
  if (totalWorkerCount === 0) return;
  const fairFoodG = ((first.foodG + second.foodG) * firstWorkerCount) / totalWorkerCount;
  const movedFoodG = (first.foodG - fairFoodG) * DAILY_FOOD_EXCHANGE_RATIO;
  first.foodG -= movedFoodG;
  second.foodG += movedFoodG;

  const capacityShare = getNestCapacity(first) / (getNestCapacity(first) + getNestCapacity(second));
  const surplusCount = firstWorkerCount - totalWorkerCount * capacityShare;
  const [origin, destination] = surplusCount > 0 ? [first, second] : [second, first];
  const expectedCount = Math.abs(surplusCount) * DAILY_WORKER_EXCHANGE_RATIO;
  const movedCount = Math.min(origin.countedWorkers, nextRoundedCount(island.random, expectedCount));
  origin.countedWorkers -= movedCount;
  destination.countedWorkers += movedCount;
}

/** Runs one day of the links: which nests the farm can supply, the day's totals and the visible carriers. */
export function updateSupplyNetwork(colony: Colony, island: Island): void {
  const suppliedIds = findConnectedNestIds(island, false);
  const nestsById = new Map<number | null, OutdoorNest>();
  let isAnyNestCutOff = false;
  for (const nest of island.nests) {
    nest.isSupplied = suppliedIds.has(nest.id);
    isAnyNestCutOff ||= nest.kind === 'outdoor' && !nest.isSupplied;
    nestsById.set(nest.id, nest);
  }
  if (isDormantSeason(colony.tick)) return;

  for (const link of island.trails) {
    const end = nestsById.get(link.toNestId);
    if (!end || link.isBlocked) continue;
    const start = nestsById.get(link.fromNestId) ?? null;
    trySendCarriers(colony, island, link, end, start);
    if (!start) continue;
    trySendCarriers(colony, island, link, start, end);
    exchangeSupplies(island, start, end);
  }
  if (isAnyNestCutOff && nextChance(island.random, DAILY_RELINK_PROBABILITY)) tryRelinkNest(island);
}
