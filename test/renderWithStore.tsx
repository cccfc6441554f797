import '../src/i18n';

import { NavigationContainer } from '@react-navigation/native';
import { render, userEvent } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { SnackbarHost } from '../src/components/feedback';
import { DependenciesContext } from '../src/context/DependenciesContext';
import { createTestStore } from './createTestStore';
import { FakeServer } from './FakeServer';

/** Renders a shared component with the app's providers. For a screen, use renderApp. */
export async function renderWithStore(
  element: ReactElement,
  server = new FakeServer(),
) {
  const { dependencies, store } = await createTestStore(server);

  function Providers({ children }: PropsWithChildren) {
    return (
      <GestureHandlerRootView>
        <DependenciesContext value={dependencies}>
          <Provider store={store}>
            <SnackbarHost>
              <NavigationContainer>{children}</NavigationContainer>
            </SnackbarHost>
          </Provider>
        </DependenciesContext>
      </GestureHandlerRootView>
    );
  }

  render(element, { wrapper: Providers });
  return { dependencies, server, store, user: userEvent.setup() };
}
