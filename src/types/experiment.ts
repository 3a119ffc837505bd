/** The one condition that differs between the control and the treatment. */
export type ExperimentCondition =
  | { factor: 'heat'; enabled: boolean; targetC: number }
  | { factor: 'mister'; enabled: boolean }
  | { factor: 'feeder'; enabled: boolean };

export type ExperimentFactor = ExperimentCondition['factor'];

export interface ExperimentDesign {
  /** The colony's own setting when the experiment starts. */
  control: ExperimentCondition;
  treatment: ExperimentCondition;
  durationDays: number;
  replicateCount: number;
}

export type ExperimentMetric = 'workers' | 'brood' | 'births' | 'foodG';

/** One value per day for each metric. Index 0 is the start; births is cumulative. */
export type ExperimentSeries = Record<ExperimentMetric, number[]>;

export type ExperimentGroup = 'control' | 'treatment';

export type ExperimentPair = Record<ExperimentGroup, ExperimentSeries>;

export interface ExperimentResult {
  id: string;
  /** ISO 8601 timestamp. */
  createdAt: string;
  /** The colony's day when it was copied. */
  startDay: number;
  design: ExperimentDesign;
  pairs: ExperimentPair[];
}

export interface ExperimentProgress {
  replicateIndex: number;
  group: ExperimentGroup;
  /** The whole days that the current run has completed. */
  day: number;
  /** The completed fraction of the whole experiment, from 0 to 1. */
  ratio: number;
}
