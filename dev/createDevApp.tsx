import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/components/App';
import { createDeviceServices } from '../src/utils/device/createDeviceServices';
import { createPreviewServices } from './preview/createPreviewServices';

/** A phone gets the real services. The browser preview gets stand-ins for those that cannot run there. */
export async function createDevApp(): Promise<ComponentType> {
  const deviceServices = createDeviceServices();
  const services = Platform.OS === 'web' ? await createPreviewServices(deviceServices) : deviceServices;
  return function DevApp() {
    return <App services={services} />;
  };
}
