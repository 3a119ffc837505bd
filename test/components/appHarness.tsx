import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Dimensions } from 'react-native';

import { createTestColony } from '../../dev/testColonies';
import { App } from '../../src/components/App';
import type { Colony } from '../../src/types/colony';
import type { Services } from '../../src/types/services';
import { openColony } from '../../src/utils/runner/openColony';
import { createFakeServices } from '../fakes/services';
import { renderWithProviders } from '../renderWithProviders';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

export async function createServicesWithColonies(...colonies: Colony[]) {
  const services = await createFakeServices();
  for (const colony of colonies) await services.saveStore.saveColony(colony);
  return services;
}

/** Renders the whole app in a phone's window and waits until the colony list has loaded. */
export async function renderApp(services: Services): Promise<void> {
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  render(<App services={services} />);
  await screen.findByText('Colonies');
  await act(() => services.saveStore.listColonies().catch(() => undefined));
}

/** Renders element with colony open. */
export async function renderWithColony(element: ReactElement, colony = createTestColony()) {
  const services = await createServicesWithColonies(colony);
  const runner = openColony(colony, services);
  renderWithProviders(element, services);
  await act(async () => {});
  return { colony, runner, services };
}

/** Presses the control with the given accessible name and flushes the promises that the press starts. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
