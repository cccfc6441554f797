import type { InitialState } from '@react-navigation/native';
import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../src/App';
import type { ProfileResponse } from '../src/store/api';
import type { AppDependencies } from '../src/types/dependencies';
import type {
  ParentTabParamList,
  StackParamList,
} from '../src/types/navigation';
import { createTestDependencies, TEST_TOKEN } from './createTestDependencies';
import { setDefaultResponses } from './defaultResponses';
import { FakeServer } from './FakeServer';
import { InMemorySecureStore } from './InMemorySecureStore';
import { waitForPersistence } from './timers';

type ParamList = ParentTabParamList & StackParamList;

interface RenderAppOptions<RouteName extends keyof ParamList> {
  server?: FakeServer;
  initialRoute?: RouteName;
  params?: ParamList[RouteName];
  /** The role in the default response of `GET /me`. */
  role?: ProfileResponse['role'];
  isSignedIn?: boolean;
  dependencies?: Partial<AppDependencies>;
}

/** Puts the route above the first screen of its flow, so that "back" has a destination. */
function buildNavigationState(
  name: keyof ParamList,
  params?: object,
): InitialState {
  const route = { name, params };
  switch (name) {
    case 'Welcome':
    case 'Onboarding':
      return { routes: [route] };
    case 'Phone':
    case 'Code':
      return { routes: [{ name: 'Welcome' }, route] };
    case 'Home':
    case 'Bag':
    case 'Orders':
    case 'You':
      return { routes: [{ name: 'Tabs', state: { routes: [route] } }] };
    case 'RiderToday':
      return { routes: [{ name: 'Rider' }] };
    case 'TrialRun':
      return {
        routes: [
          { name: 'Rider', state: { routes: [{ name: 'RiderToday' }, route] } },
        ],
      };
    default:
      return { routes: [{ name: 'Tabs' }, route] };
  }
}

/** Renders the whole app. It starts asynchronously, so begin with a `findBy` query. */
export function renderApp<RouteName extends keyof ParamList>({
  server = new FakeServer(),
  initialRoute,
  params,
  role = 'parent',
  isSignedIn = true,
  dependencies: overrides,
}: RenderAppOptions<RouteName> = {}) {
  setDefaultResponses(server, role);
  const dependencies = createTestDependencies(server, {
    secureStore: new InMemorySecureStore(isSignedIn ? TEST_TOKEN : null),
    ...overrides,
  });
  const app = (
    <App
      dependencies={dependencies}
      initialNavigationState={
        initialRoute && buildNavigationState(initialRoute, params)
      }
    />
  );
  render(app);

  /** Starts the app again at `initialRoute`, with the same storage and keystore. */
  async function restartApp() {
    await waitForPersistence();
    screen.unmount();
    render(app);
  }

  return { dependencies, restartApp, server, user: userEvent.setup() };
}
