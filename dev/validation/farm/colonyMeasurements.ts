import type { AntRole } from '../../../src/types/ant';
import type { Colony } from '../../../src/types/colony';
import type { StatSample } from '../../../src/types/records';
import type { SpeciesId } from '../../../src/types/species';
import { advanceColony } from '../../../src/utils/simulation/colony/advanceColony';
import { applyCommand } from '../../../src/utils/simulation/colony/applyCommand';
import { removeWorker } from '../../../src/utils/simulation/farm/adults';
import { getForagerCount } from '../../../src/utils/simulation/farm/population';
import { getStoredUg } from '../../../src/utils/simulation/farm/stores';
import { TICKS_PER_DAY } from '../../../src/utils/simulation/time/calendar';
import { unscheduleItem } from '../../../src/utils/simulation/time/timingWheel';
import { advanceDays, advanceUntil, releaseColony } from '../../testColonies';

/** Returns the days from the first egg to the first worker, or null if none emerges within maxDays of the release. */
export function measureFirstBroodDays(speciesId: SpeciesId, targetC: number, maxDays: number): number | null {
  const colony = releaseColony(speciesId);
  const { farm } = colony;
  applyCommand(colony, { type: 'setHeatMat', enabled: true, targetC });
  advanceUntil(colony, () => farm.brood.length > 0);
  const tickCount = advanceUntil(colony, () => farm.workers.length > 0 || colony.tick >= maxDays * TICKS_PER_DAY);
  return farm.workers.length > 0 ? tickCount / TICKS_PER_DAY : null;
}

/** Returns R² of the linear regression of nest area on worker count, over the samples with more than 200 workers. */
export function measureAreaLinearity(samples: readonly StatSample[]): number {
  const points = samples
    .filter(({ workers }) => workers > 200)
    .map((sample) => ({ x: sample.workers, y: sample.nestAreaCm2 ?? 0 }));
  const getMean = (getValue: (point: { x: number; y: number }) => number): number =>
    points.reduce((sum, point) => sum + getValue(point), 0) / points.length;
  const meanX = getMean(({ x }) => x);
  const meanY = getMean(({ y }) => y);
  const covariance = getMean(({ x, y }) => (x - meanX) * (y - meanY));
  return covariance ** 2 / (getMean(({ x }) => (x - meanX) ** 2) * getMean(({ y }) => (y - meanY) ** 2));
}

/** Stops growth with a mat that is too hot. Returns the area dug in 50 days of that, as a share of the 50 days before. */
export function measureDiggingAfterGrowthStops(colony: Colony): number {
  const measureDugAreaMm2 = (): number => {
    const startAreaMm2 = colony.farm.nest.dugAreaMm2;
    // The span covers many of the steps in which the largest rooms are widened.
    advanceDays(colony, 50);
    return colony.farm.nest.dugAreaMm2 - startAreaMm2;
  };
  const growingAreaMm2 = measureDugAreaMm2();
  applyCommand(colony, { type: 'setHeatMat', enabled: true, targetC: 33 });
  advanceDays(colony, 25);
  return measureDugAreaMm2() / growingAreaMm2;
}

export interface AgeSummary {
  minDays: number;
  medianDays: number;
  maxDays: number;
}

export function summarizeAges({ farm, tick }: Colony, roles: readonly AntRole[]): AgeSummary {
  const ages = farm.workers
    .filter(({ role }) => roles.includes(role))
    .map(({ birthTick }) => (tick - birthTick) / TICKS_PER_DAY)
    .sort((first, second) => first - second);
  return { minDays: ages[0], medianDays: ages[ages.length >> 1], maxDays: ages[ages.length - 1] };
}

/** Removes every forager and scout. Returns their share of the workers 7 days later, relative to their earlier share. */
export function measureForagerRecovery(colony: Colony): number {
  const { farm } = colony;
  const initialShare = getForagerCount(farm) / farm.workers.length;
  for (const worker of farm.workers.filter(({ role }) => role === 'forager' || role === 'scout')) {
    unscheduleItem(farm.wheel, worker, worker.endTick);
    removeWorker(farm, worker);
  }
  advanceDays(colony, 7);
  return getForagerCount(farm) / farm.workers.length / initialShare;
}

/** Turns the feeder off and removes the prey. Once the loads under way are home, returns the largest rise of the stores. */
export function measureLargestStoreRiseUg(colony: Colony, dayCount: number): number {
  const { farm } = colony;
  const getTotalUg = (): number => getStoredUg(farm, 'sugar') + getStoredUg(farm, 'protein');
  applyCommand(colony, { type: 'setAutoFeeder', enabled: false });
  advanceUntil(colony, () => {
    farm.ecology.springtails = 0;
    return farm.workers.every((worker) => worker.loadSugarUg + worker.loadProteinUg === 0);
  });
  let largestRiseUg = -Infinity;
  for (let tick = 0; tick < dayCount * TICKS_PER_DAY; tick++) {
    const previousUg = getTotalUg();
    farm.ecology.springtails = 0;
    advanceColony(colony, 1);
    largestRiseUg = Math.max(largestRiseUg, getTotalUg() - previousUg);
  }
  return largestRiseUg;
}

function countTrailDepartures(colony: Colony, tickCount: number): number {
  let count = 0;
  for (let tick = 0; tick < tickCount; tick++) {
    advanceColony(colony, 1);
    count += colony.farm.workers.filter(
      ({ task, startTick }) => task === 'followTrail' && startTick === colony.tick,
    ).length;
  }
  return count;
}

/** Empties the dish. Returns the traffic on its trail two minutes later, as a share of the traffic before. */
export function measureStaleTrailTraffic(colony: Colony): number {
  const activeCount = countTrailDepartures(colony, 400);
  applyCommand(colony, { type: 'setAutoFeeder', enabled: false });
  advanceColony(colony, 1200);
  return countTrailDepartures(colony, 400) / activeCount;
}

/** Returns the kinds of the colony's next count moments, as presses of Next moment would find them. */
export function listNextMomentKinds(colony: Colony, count: number): (string | undefined)[] {
  return Array.from({ length: count }, () => {
    const previous = colony.records.latestMoment;
    advanceUntil(colony, () => colony.records.latestMoment !== previous, 60 * TICKS_PER_DAY);
    return colony.records.latestMoment?.kind;
  });
}
