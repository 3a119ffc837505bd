import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { AppProviders } from '../src/components/AppProviders';
import type { Services } from '../src/types/services';

/** Renders element inside the app's providers and an empty navigation container. */
export function renderWithProviders(element: ReactElement, services: Services): ReturnType<typeof render> {
  function Wrapper({ children }: { children: ReactNode }): ReactElement {
    return (
      <AppProviders services={services}>
        <NavigationContainer>{children}</NavigationContainer>
      </AppProviders>
    );
  }
  return render(element, { wrapper: Wrapper });
}
