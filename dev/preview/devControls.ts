import type { ColonyViewState } from '../../src/types/colonyView';
import type { Posture } from '../../src/types/layout';
import type { SimulationRunner } from '../../src/types/runner';
import type { SaveStore, SaveStoreErrorCode } from '../../src/types/saveStore';
import { colonyViewStore, flyTo, updateColonyView } from '../../src/utils/runner/colonyViewStore';
import { openColonyStore } from '../../src/utils/runner/openColony';
import { updateSettings } from '../../src/utils/settings/settingsStore';
import { injectSaveStoreFailure } from '../fakes/failingSaveStore';
import { createCenteredPosture, type FakePostureSource } from '../fakes/postureSource';

/** What the end-to-end tests, the screenshots and the browser's console reach as window.devControls. */
interface DevControls {
  /** Folds the window across its current middle. */
  setPosture(kind: Posture['kind']): void;
  getRunner(): SimulationRunner | null;
  getView(): ColonyViewState;
  updateView: typeof updateColonyView;
  flyTo: typeof flyTo;
  updateSettings: typeof updateSettings;
  injectSaveStoreFailure(code: SaveStoreErrorCode): void;
}

declare global {
  interface Window {
    devControls: DevControls;
  }
}

export function createDevControls(postureSource: FakePostureSource, saveStore: SaveStore): DevControls {
  return {
    setPosture: (kind) => postureSource.setPosture(createCenteredPosture(kind, window.innerWidth, window.innerHeight)),
    getRunner: () => openColonyStore.getState().runner,
    getView: colonyViewStore.getState,
    updateView: updateColonyView,
    flyTo,
    updateSettings,
    injectSaveStoreFailure: (code) => injectSaveStoreFailure(saveStore, code),
  };
}
