import { act } from '@testing-library/react-native';

import type { FakeServer } from './FakeServer';

/** Switches the phone's network and renders the resulting updates. */
export function setOnline(server: FakeServer, isOnline: boolean) {
  return act(async () => server.setOnline(isOnline));
}
