import type { Posture } from '../../src/types/layout';
import type { Services } from '../../src/types/services';
import { colonyViewStore, flyTo, updateColonyView } from '../../src/utils/runner/colonyViewStore';
import { openColonyStore } from '../../src/utils/runner/openColony';
import { createBrowserFiles } from '../fakes/browserFiles';
import { createCenteredPosture, createFakePostureSource } from '../fakes/postureSource';
import { installScenarios } from './installScenarios';

const postureSource = createFakePostureSource();

/** What the end-to-end tests and the browser's console reach as globalThis.devControls. */
const devControls = {
  setPosture: (kind: Posture['kind']): void =>
    postureSource.setPosture(createCenteredPosture(kind, window.innerWidth, window.innerHeight)),
  getRunner: () => openColonyStore.getState().runner,
  getView: colonyViewStore.getState,
  updateView: updateColonyView,
  flyTo,
};

declare global {
  interface Window {
    devControls: typeof devControls;
  }
}

/** Applies the URL's posture and scenario parameters, and returns services that run in a browser. */
export async function createPreviewServices(deviceServices: Services): Promise<Services> {
  const parameters = new URLSearchParams(window.location.search);
  const services = { ...deviceServices, ...createBrowserFiles(), postureSource };
  const posture = parameters.get('posture');
  if (posture === 'tabletop' || posture === 'book') devControls.setPosture(posture);
  await installScenarios(parameters.get('scenario')?.split(',') ?? [], services, parameters.has('paused'));
  window.devControls = devControls;
  return services;
}
