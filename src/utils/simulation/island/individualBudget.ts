import type { Island, IslandActivity, OutdoorNest } from '../../../types/island';
import { MAX_INDIVIDUAL_COUNT } from './ants';
import { getNestWorkerCount } from './nests';
import { isDormantSeason } from './weather';

// The individuals in the open are shared out so that every nest looks busy. The split depends on the state alone.

/** Slots that the quotas leave free for the next founders, fighters and carriers. */
const RESERVED_INDIVIDUAL_COUNT = 50;
const SHARE_WEIGHTS: Record<OutdoorNest['kind'], number> = { outdoor: 1, rival: 0.55 };
const MAX_LOCAL_COUNT_PER_NEST = 130;
const MAX_OPEN_WORKER_RATIO = 0.6;

const JOURNEY_ACTIVITIES: ReadonlySet<IslandActivity> = new Set<IslandActivity>([
  'carrying',
  'surveyingSite',
  'reportingSite',
  'leadingFounders',
  'foundingNest',
  'waitingAtSite',
  'marching',
  'fighting',
]);

/** Returns how many more individuals nest should send out; negative when those who come home should stay in. */
export function getLocalVacancyCount(nest: OutdoorNest): number {
  return nest.localQuota === 0 ? -1 : nest.localQuota - (nest.individualCount - nest.travelerCount);
}

/** Once a day: counts the searchers and the travellers, and shares the remaining individuals among the nests. */
export function updateIndividualBudget(island: Island, tick: number): void {
  const { ants, nests } = island;
  let budget = MAX_INDIVIDUAL_COUNT - RESERVED_INDIVIDUAL_COUNT;
  island.searcherCount = 0;
  for (const nest of nests) nest.travelerCount = 0;
  for (let index = 0; index < ants.length; index++) {
    const { activity, nest } = ants[index];
    if (activity === 'searching') island.searcherCount++;
    if (nest && !JOURNEY_ACTIVITIES.has(activity)) continue;
    budget--;
    if (nest) nest.travelerCount++;
  }

  const totalWeight = nests.reduce((sum, nest) => sum + SHARE_WEIGHTS[nest.kind], 0);
  for (const nest of nests) {
    const share = isDormantSeason(tick) ? 0 : (Math.max(0, budget) * SHARE_WEIGHTS[nest.kind]) / totalWeight;
    nest.localQuota = Math.floor(
      Math.min(share, MAX_LOCAL_COUNT_PER_NEST, getNestWorkerCount(nest) * MAX_OPEN_WORKER_RATIO),
    );
  }
}
