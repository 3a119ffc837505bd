import type { Farm } from '../../../types/farm';

export const FARM_CAPACITY = 4500;
/** 95% of the capacity: the farm counts as full from here. */
export const FULL_POPULATION = 4275;

/** Counts the queen, the workers and the brood. */
export function getFarmPopulation(farm: Farm): number {
  return (farm.queen ? 1 : 0) + farm.workers.length + farm.brood.length;
}

export function getForagerCount(farm: Farm): number {
  return farm.roleCounts.forager + farm.roleCounts.scout;
}

/** Counts the workers who have reached their resting place. */
export function countRestingWorkers(farm: Farm): number {
  const { workers, tick } = farm;
  let count = 0;
  for (let index = 0; index < workers.length; index++) {
    const worker = workers[index];
    if (worker.task === 'rest' && worker.arriveTick <= tick) count++;
  }
  return count;
}
