import type { Ant, AntProfile } from '../../../types/ant';
import type { Colony } from '../../../types/colony';
import type { SceneLocation } from '../../../types/scene';
import { getDistance } from '../../math';
import { describeActivity } from '../farm/activityText';
import { getAntAgeFacts, hasWings } from '../farm/adults';
import { computeAntPose, createAntPose } from '../farm/antPose';
import { locateFarmAnt } from '../farm/farmLocations';
import { findFoodItem } from '../farm/foodItems';
import { describeIslandAnt, locateIslandAnt } from '../island/islandQueries';

/** The queen counts as this much nearer, in her own lengths, so that a tap on her is not taken by her retinue. */
const QUEEN_PRIORITY_RATIO = 0.25;

/** Returns null when the ant has died, or is inside an outdoor nest. */
export function describeAnt(colony: Colony, antId: number): AntProfile | null {
  const ant = colony.farm.adultsById.get(antId);
  if (!ant) return colony.island && describeIslandAnt(colony, antId);
  const { id, birthTick, nature, sizeMm, caste, role, load } = ant;
  const activity = describeActivity(colony.farm, ant);
  return {
    id,
    birthTick,
    nature,
    sizeMm,
    caste,
    role,
    load,
    activity,
    ...getAntAgeFacts(ant, colony.tick),
    hasWings: hasWings(ant),
    scene: 'farm',
  };
}

export function locateAnt(colony: Colony, antId: number, time: number): SceneLocation | null {
  const ant = colony.farm.adultsById.get(antId);
  return ant ? locateFarmAnt(colony.farm, ant, time) : colony.island && locateIslandAnt(colony, antId, time);
}

/** Returns the id of the adult nearest to (x, y) among those for which isEligible holds. */
export function findNearestFarmAnt(
  colony: Colony,
  x: number,
  y: number,
  time: number,
  maxDistanceMm: number,
  isEligible: (ant: Ant) => boolean = () => true,
): number | null {
  const pose = createAntPose();
  let nearestId: number | null = null;
  let nearestMm = maxDistanceMm;
  colony.farm.adultsById.forEach((ant) => {
    if (!isEligible(ant)) return;
    computeAntPose(colony.farm.nest, ant, time, pose);
    const distanceMm =
      getDistance(x, y, pose.x, pose.y) - (ant.caste === 'queen' ? ant.sizeMm * QUEEN_PRIORITY_RATIO : 0);
    if (distanceMm > nearestMm) return;
    nearestId = ant.id;
    nearestMm = distanceMm;
  });
  return nearestId;
}

/** Returns the id of the ant who has carried a piece of the food item for longest, or null while nobody does. */
export function findFoodCarrier(colony: Colony, foodItemId: number): number | null {
  return findFoodItem(colony.farm, foodItemId)?.carrierAntIds[0] ?? null;
}
