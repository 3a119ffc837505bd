import type { Colony } from '../../types/colony';
import type { Command } from '../../types/command';
import type { ExperimentCondition, ExperimentDesign, ExperimentFactor } from '../../types/experiment';
import { HEAT_TARGET_RANGE_C } from '../simulation/farm/habitat';

export const DURATIONS_DAYS = [30, 60, 120];
export const REPLICATE_COUNTS = [1, 2, 3, 4, 5];

const DEFAULT_DURATION_DAYS = 60;
const DEFAULT_REPLICATE_COUNT = 3;
/** The suggested heat treatment differs from the colony's setting by this much. */
const SUGGESTED_HEAT_CHANGE_C = 5;

/** The three settings of a colony that an experiment can change. */
export type ColonyConditions = Record<ExperimentFactor, ExperimentCondition>;

export function getColonyConditions({ farm }: Colony): ColonyConditions {
  return {
    heat: { factor: 'heat', enabled: farm.habitat.heatMatOn, targetC: farm.habitat.heatTargetC },
    mister: { factor: 'mister', enabled: farm.habitat.misterAuto },
    feeder: { factor: 'feeder', enabled: farm.nutrition.isAutoFeederOn },
  };
}

/** Returns a treatment that differs clearly from control. */
export function suggestTreatment(control: ExperimentCondition): ExperimentCondition {
  if (control.factor !== 'heat' || !control.enabled) return { ...control, enabled: !control.enabled };
  const coolerC = control.targetC - SUGGESTED_HEAT_CHANGE_C;
  const targetC = coolerC >= HEAT_TARGET_RANGE_C.min ? coolerC : control.targetC + SUGGESTED_HEAT_CHANGE_C;
  return { ...control, targetC };
}

export function createDefaultDesign(control: ExperimentCondition): ExperimentDesign {
  return {
    control,
    treatment: suggestTreatment(control),
    durationDays: DEFAULT_DURATION_DAYS,
    replicateCount: DEFAULT_REPLICATE_COUNT,
  };
}

/** Returns the number of sim-days that all of the runs of design simulate together. */
export function countSimulatedDays(design: Pick<ExperimentDesign, 'durationDays' | 'replicateCount'>): number {
  return 2 * design.replicateCount * design.durationDays;
}

export function createConditionCommand(condition: ExperimentCondition): Command {
  switch (condition.factor) {
    case 'heat':
      return { type: 'setHeatMat', enabled: condition.enabled, targetC: condition.targetC };
    case 'mister':
      return { type: 'setMisterAuto', enabled: condition.enabled };
    case 'feeder':
      return { type: 'setAutoFeeder', enabled: condition.enabled };
  }
}
