import type { Farm } from '../../../types/farm';
import type { NestArchitecture } from '../../../types/species';
import { hasSpaceToDig, planDigSite } from './nest/planner';

const STARTER_WORKER_COUNT = 50;
const MAX_STARTER_ROOM_COUNT = 5;
const WORKERS_PER_EXTRA_SITE = 450;
const MAX_SITE_COUNT = 5;

/** Returns the dug area below which workerCount workers are crowded. */
export function getRequiredAreaMm2(architecture: NestArchitecture, workerCount: number): number {
  const starterRatio = Math.min(1, workerCount / STARTER_WORKER_COUNT);
  return architecture.starterAreaMm2 * Math.sqrt(starterRatio) + architecture.areaPerWorkerMm2 * workerCount;
}

/** Returns how much more space the workers need; zero or less when they are not crowded. */
export function getCrowdingMm2(farm: Farm): number {
  return getRequiredAreaMm2(farm.nest.architecture, farm.workers.length) - farm.nest.dugAreaMm2;
}

/** Crowded workers look for somewhere new to dig. */
export function openDigSiteIfCrowded(farm: Farm): void {
  const { nest } = farm;
  if (farm.workers.length <= STARTER_WORKER_COUNT && nest.rooms.length >= MAX_STARTER_ROOM_COUNT) return;
  const maxSiteCount = Math.min(MAX_SITE_COUNT, 1 + Math.floor(farm.workers.length / WORKERS_PER_EXTRA_SITE));
  if (nest.digSites.length < maxSiteCount && hasSpaceToDig(nest) && getCrowdingMm2(farm) > 0) planDigSite(nest);
}
