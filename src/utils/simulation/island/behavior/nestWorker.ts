import type { AntNature } from '../../../../types/ant';
import type { Colony } from '../../../../types/colony';
import type { FoodSource, Island, IslandAnt, OutdoorNest } from '../../../../types/island';
import { getDistance } from '../../../math';
import { MICROGRAMS_PER_GRAM } from '../../farm/stores';
import { nextChance, nextFloat, nextIndex, nextInRange } from '../../random/randomStream';
import { markReported } from '../../records/colonyRecords';
import { walkTo, walkTrailBack, walkTrailSection } from '../antMovement';
import { diesOfAge, killAnt, retireAnt } from '../ants';
import { FORAGING_RANGE_M } from '../foodSources';
import { getPointDistance, nextPointNear } from '../geometry';
import { isHazardAt } from '../hazards';
import { getLocalVacancyCount } from '../individualBudget';
import { addIslandNote } from '../islandNotes';
import { DAILY_RATION_G, getNestWorkerCount } from '../nests';
import { createShortRoute } from '../routing';
import { addTrail, depositScent } from '../trails';

const MOUND_PROBABILITY = 0.66;
const MOUND_RANGE_M = { min: 0.03, max: 0.22 };
const MOUND_PAUSE_TICKS = { min: 8, max: 55 };
/** The scent strength at which a forager is as likely to follow a trail as to search. */
const SEARCH_THRESHOLDS: Record<AntNature, number> = { bold: 0.24, calm: 0.24, curious: 0.4, steady: 0.12 };
const SEARCH_STEP_M = { min: 0.4, max: 0.8 };
const SEARCH_GIVE_UP_PROBABILITY = 0.12;
/** With the scouts at the tube's mouth, at most 400 ants search freely. */
const MAX_SEARCHER_COUNT = 340;
const DETECTION_RADIUS_M = 0.5;
/** Foragers stop up to this far short of a source's centre, so that they surround it. */
const FEEDING_RING_M = 0.025;
const COLLECT_TICKS = { min: 15, max: 45 };
/** A visible forager stands for all of her nest's foragers: her load is this many rations per represented worker. */
const RATIONS_PER_REPRESENTED_WORKER = 32;
/** An ant that finds a source exhausted weakens its trail by this ratio on her way back. */
const EMPTY_RETURN_RETENTION = 0.8;

/** Picks a food trail with a weight of its squared scent strength, or null to search instead. */
function chooseFoodSource(island: Island, ant: IslandAnt, nest: OutdoorNest): FoodSource | null {
  const getWeight = ({ trail }: FoodSource): number =>
    trail && !trail.isBlocked ? trail.strength * trail.strength : 0;
  let totalWeight = SEARCH_THRESHOLDS[ant.nature] * SEARCH_THRESHOLDS[ant.nature];
  for (const source of nest.foodSources) totalWeight += getWeight(source);
  let roll = nextFloat(island.random) * totalWeight;
  for (const source of nest.foodSources) {
    roll -= getWeight(source);
    if (roll < 0) return source;
  }
  return null;
}

/** Sends an ant from the entrance of nest, at startTick, to the mound, along a food trail or on a search. */
export function startNestTask(island: Island, ant: IslandAnt, nest: OutdoorNest, startTick: number): void {
  const { random } = island;
  ant.emergeTick = startTick;
  if (!nextChance(random, MOUND_PROBABILITY)) {
    const trail = chooseFoodSource(island, ant, nest)?.trail;
    if (trail) {
      const stopDistanceM = trail.path.lengthM - nextFloat(random) * FEEDING_RING_M;
      return walkTrailSection(ant, 'walkingToFood', trail, 0, stopDistanceM, startTick);
    }
    if (island.searcherCount < MAX_SEARCHER_COUNT) {
      island.searcherCount++;
      return walkTo(ant, 'searching', nextPointNear(random, nest, SEARCH_STEP_M.min, SEARCH_STEP_M.max), startTick);
    }
  }
  ant.load = nextChance(random, 0.5) ? 'soil' : null;
  walkTo(ant, 'tendingMound', nextPointNear(random, nest, MOUND_RANGE_M.min, MOUND_RANGE_M.max), startTick);
}

/** The ant has reached the entrance of nest: she unloads, and then dies of age, stays in or goes out again. */
export function enterNest(colony: Colony, island: Island, ant: IslandAnt, nest: OutdoorNest): void {
  nest.foodG += ant.loadUg / MICROGRAMS_PER_GRAM;
  ant.load = null;
  ant.loadUg = 0;
  if (diesOfAge(colony, island, ant)) return killAnt(island, ant, 'deathsAge');
  const isSurplus = getLocalVacancyCount(nest) < 0;
  if (isSurplus || isHazardAt(island, nest.x, nest.y)) return retireAnt(island, ant, nest);
  startNestTask(island, ant, nest, colony.tick + 3 + nextIndex(island.random, ant.nature === 'calm' ? 16 : 8));
}

export function continueMoundWork(colony: Colony, island: Island, ant: IslandAnt, nest: OutdoorNest): void {
  const { random } = island;
  const startTick = colony.tick + Math.floor(nextInRange(random, MOUND_PAUSE_TICKS.min, MOUND_PAUSE_TICKS.max));
  ant.load = null;
  if (nextChance(random, 0.5)) walkTo(ant, 'returningHome', nest, startTick);
  else walkTo(ant, 'tendingMound', nextPointNear(random, nest, MOUND_RANGE_M.min, MOUND_RANGE_M.max), startTick);
}

/** A scout heads for any food that she can smell, and otherwise takes another step or goes home. */
export function continueSearch(colony: Colony, island: Island, ant: IslandAnt, nest: OutdoorNest): void {
  const { random } = island;
  for (const source of nest.foodSources) {
    if (source.amountG > 0 && getDistance(source.x, source.y, ant.toX, ant.toY) < DETECTION_RADIUS_M) {
      return walkTo(ant, 'walkingToFood', source, colony.tick);
    }
  }
  if (nextChance(random, SEARCH_GIVE_UP_PROBABILITY)) return walkTo(ant, 'returningHome', nest, colony.tick);
  // Each step continues roughly along the last one, which covers more ground than a pure random walk.
  const ahead = { x: ant.toX + (ant.toX - ant.fromX) * 0.5, y: ant.toY + (ant.toY - ant.fromY) * 0.5 };
  let target = nextPointNear(random, ahead, SEARCH_STEP_M.min / 2, SEARCH_STEP_M.max / 2);
  if (getPointDistance(target, nest) > FORAGING_RANGE_M || isHazardAt(island, target.x, target.y)) {
    target = nextPointNear(random, { x: (ant.toX + nest.x) / 2, y: (ant.toY + nest.y) / 2 }, 0, SEARCH_STEP_M.min);
  }
  walkTo(ant, 'searching', target, colony.tick + nextIndex(random, 8));
}

const FIRST_TRAIL_NOTES: Record<FoodSource['kind'], string> = {
  seeds: 'A scout found fallen seeds and laid the first food trail on the island.',
  honeydew: 'A scout found aphids to milk and laid the first food trail on the island.',
  insect: 'A scout found a dead insect and laid the first food trail on the island.',
  leaves: 'A scout found tender leaves and laid the first food trail on the island.',
};

/** The ant has reached a source, by its trail or by smell. She takes a load, if any is left, and walks the trail home. */
export function collectFood(colony: Colony, island: Island, ant: IslandAnt, nest: OutdoorNest): void {
  const source = nest.foodSources.find((candidate) =>
    ant.trail ? candidate.trail === ant.trail : candidate.x === ant.toX && candidate.y === ant.toY,
  );
  if (!source) return walkTo(ant, 'returningHome', nest, colony.tick);
  if (!source.trail) {
    const fields = { kind: 'food', factionId: nest.factionId, fromNestId: nest.id, toNestId: null } as const;
    source.trail = addTrail(island, fields, createShortRoute(island.random, nest, source));
    if (nest.kind === 'outdoor' && markReported(colony, 'firstFoodTrail')) {
      addIslandNote(colony, 'food', FIRST_TRAIL_NOTES[source.kind], source);
    }
  }
  const representedWorkerCount = getNestWorkerCount(nest) / Math.max(1, nest.individualCount - nest.travelerCount);
  const loadG = Math.min(source.amountG, DAILY_RATION_G * RATIONS_PER_REPRESENTED_WORKER * representedWorkerCount);
  if (loadG > 0) {
    source.amountG -= loadG;
    ant.load = source.kind;
    ant.loadUg = Math.floor(loadG * MICROGRAMS_PER_GRAM);
    depositScent(source.trail);
  } else {
    source.trail.strength *= EMPTY_RETURN_RETENTION;
  }
  const collectTicks = Math.floor(nextInRange(island.random, COLLECT_TICKS.min, COLLECT_TICKS.max));
  walkTrailBack(ant, 'returningFromFood', source.trail, colony.tick + collectTicks);
}

/** Recruits read the scent at the nest's end of a trail, so a laden forager deposits there as well. */
export function deliverFood(colony: Colony, island: Island, ant: IslandAnt, nest: OutdoorNest): void {
  if (ant.load && ant.trail) depositScent(ant.trail);
  enterNest(colony, island, ant, nest);
}
