import { useSyncExternalStore } from 'react';

import { addAppActiveListener, isAppActive } from '../services/appState';

/** False while the app is in the background. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(addAppActiveListener, isAppActive);
}
