import type { Colony } from '../../types/colony';
import type {
  ExperimentCondition,
  ExperimentDesign,
  ExperimentGroup,
  ExperimentPair,
  ExperimentProgress,
  ExperimentSeries,
} from '../../types/experiment';
import { roundTo } from '../math';
import { advanceColony } from '../simulation/colony/advanceColony';
import { applyCommand } from '../simulation/colony/applyCommand';
import { createColonySnapshot, restoreColony } from '../simulation/colony/colonySnapshot';
import { reseedColony } from '../simulation/colony/createColony';
import { getStoreLevels } from '../simulation/farm/stores';
import { TICKS_PER_DAY } from '../simulation/time/calendar';
import { countSimulatedDays, createConditionCommand } from './experimentDesign';

/** Yields after each short slice of work, and returns one pair of series per replicate. */
export type ExperimentTask = Generator<ExperimentProgress, ExperimentPair[], void>;

/** A slice of the largest colony takes a few milliseconds on Hermes. */
const TICKS_PER_SLICE = 8;

function appendMeasurements(series: ExperimentSeries, copy: Colony, births: number): void {
  const { sugarG, proteinG } = getStoreLevels(copy.farm);
  series.workers.push(copy.farm.workers.length);
  series.brood.push(copy.farm.brood.length);
  series.births.push(births);
  series.foodG.push(roundTo(sugarG + proteinG, 10000));
}

/** Removes the copy's finished daily samples, and returns the farm's births in them. */
function takeSampledBirths({ records }: Colony): number {
  return records.pendingSamples
    .splice(0)
    .reduce((sum, sample) => sum + (sample.scope === 'farm' ? sample.births : 0), 0);
}

/** Runs copy under condition for durationDays, and yields the number of whole days that are complete. */
function* runCopy(
  copy: Colony,
  condition: ExperimentCondition,
  durationDays: number,
): Generator<number, ExperimentSeries> {
  const result = applyCommand(copy, createConditionCommand(condition));
  if (!result.isAccepted) throw new Error(`The ${condition.factor} condition was rejected: ${result.message}`);
  const series: ExperimentSeries = { workers: [], brood: [], births: [], foodG: [] };
  // The copy can start in the middle of a day, whose earlier births do not belong to the experiment.
  let sampledBirths = -copy.farm.today.births;
  appendMeasurements(series, copy, 0);
  for (let day = 0; day < durationDays; day++) {
    for (let tick = 0; tick < TICKS_PER_DAY; tick += TICKS_PER_SLICE) {
      yield day;
      advanceColony(copy, Math.min(TICKS_PER_SLICE, TICKS_PER_DAY - tick));
    }
    sampledBirths += takeSampledBirths(copy);
    appendMeasurements(series, copy, sampledBirths + copy.farm.today.births);
  }
  return series;
}

/**
 * Captures colony at once and returns the task that runs design on copies of it, one copy at a time.
 * The control and the treatment of a replicate share their random streams; each replicate has its own.
 */
export function createExperimentTask(colony: Colony, design: ExperimentDesign): ExperimentTask {
  const snapshot = createColonySnapshot(colony);
  const { terrain } = colony;
  let finishedDays = 0;

  function* runGroup(replicateIndex: number, group: ExperimentGroup): Generator<ExperimentProgress, ExperimentSeries> {
    const copy = restoreColony(snapshot, terrain);
    reseedColony(copy, replicateIndex);
    const run = runCopy(copy, design[group], design.durationDays);
    for (let slice = run.next(); ; slice = run.next()) {
      if (slice.done) {
        finishedDays += design.durationDays;
        return slice.value;
      }
      yield {
        replicateIndex,
        group,
        day: slice.value,
        ratio: (finishedDays + slice.value) / countSimulatedDays(design),
      };
    }
  }

  function* runPairs(): ExperimentTask {
    const pairs: ExperimentPair[] = [];
    for (let index = 0; index < design.replicateCount; index++) {
      pairs.push({ control: yield* runGroup(index, 'control'), treatment: yield* runGroup(index, 'treatment') });
    }
    return pairs;
  }
  return runPairs();
}
