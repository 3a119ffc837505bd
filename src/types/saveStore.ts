import type { Colony, PortState, SoilId } from './colony';
import type { ExperimentResult } from './experiment';
import type { RecordStore } from './recordStore';
import type { SpeciesId } from './species';

export type SaveStoreErrorCode =
  | 'diskFull'
  /** One colony's rows failed validation. Other colonies are unaffected. */
  | 'corruptColony'
  | 'missingColony'
  /** The database could not be opened. The file is left untouched, and the next call retries. */
  | 'unopenableDatabase'
  /** The database was written by a later version of the app. The file is left untouched. */
  | 'newerDatabase'
  | 'queryFailed';

export interface ColonySummary {
  status: 'ok';
  id: string;
  name: string;
  speciesId: SpeciesId;
  soilId: SoilId;
  seed: string;
  tick: number;
  population: number;
  portState: PortState;
  createdAt: string;
  /** The image last passed to saveThumbnail, as a data URI. */
  thumbnail: string | null;
  /** True when there is no thumbnail or it shows another tick. */
  isThumbnailStale: boolean;
}

export interface DamagedColonySummary {
  status: 'damaged';
  id: string;
  /** Null when the stored name is itself damaged. */
  name: string | null;
}

export type ColonyListEntry = ColonySummary | DamagedColonySummary;

export interface ColonyIdentity {
  id: string;
  name: string;
  createdAt: string;
}

/** Calls run one at a time, in call order. Every rejection is a SaveStoreError. */
export interface SaveStore extends RecordStore {
  /** Lists the most recently saved colony first. A colony that failed to load is listed as damaged. */
  listColonies(): Promise<ColonyListEntry[]>;
  /**
   * Captures the colony synchronously and writes it in one transaction. The pending records that were written are
   * removed from the colony after the commit. Saving a deleted colony writes nothing.
   */
  saveColony(colony: Colony): Promise<void>;
  loadColony(colonyId: string): Promise<Colony>;
  renameColony(colonyId: string, name: string): Promise<void>;
  /** Copies the last save, with its records, thumbnail and experiment results. */
  duplicateColony(colonyId: string, copy: ColonyIdentity): Promise<void>;
  deleteColony(colonyId: string): Promise<void>;
  /** Writes nothing when the colony has no save. */
  saveThumbnail(colonyId: string, jpegBytes: Uint8Array, tick: number): Promise<void>;
  saveExperimentResult(colonyId: string, result: ExperimentResult): Promise<void>;
  /** Lists the newest result first, and omits damaged ones. */
  listExperimentResults(colonyId: string): Promise<ExperimentResult[]>;
  deleteExperimentResult(colonyId: string, resultId: string): Promise<void>;
}
