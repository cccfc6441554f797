import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from '../../types/dependencies';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google host to compute isInternetReachable.
  configure({ reachabilityShouldRun: () => false });

  return {
    addListener(listener) {
      // isConnected is null while the state is unknown, which must not block requests.
      return addEventListener(state => listener(state.isConnected !== false));
    },
  };
}
