import type { Services } from '../../src/types/services';
import { createBrowserFiles } from '../fakes/browserFiles';
import { createFakePostureSource } from '../fakes/postureSource';
import { createDevControls } from './devControls';
import { installScenarios } from './installScenarios';

/** Applies the URL's posture and scenario parameters, and returns services that run in a browser. */
export async function createPreviewServices(deviceServices: Services): Promise<Services> {
  const parameters = new URLSearchParams(window.location.search);
  const postureSource = createFakePostureSource();
  const services = { ...deviceServices, ...createBrowserFiles(), postureSource };
  const devControls = createDevControls(postureSource, services.saveStore);
  const posture = parameters.get('posture');
  if (posture === 'tabletop' || posture === 'book') devControls.setPosture(posture);
  await installScenarios(parameters.get('scenario')?.split(',') ?? [], services, parameters.has('paused'));
  window.devControls = devControls;
  return services;
}
