import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import { rememberReducer } from 'redux-remember';

import { createHttpClient } from '../services/httpClient';
import type { AppDependencies } from '../types/dependencies';
import { api } from './api';
import { addBagSyncListeners } from './bagSync';
import { addCacheUpdateListeners } from './cacheUpdates';
import { addConnectivityListeners } from './connectivityEffects';
import { addMarkSyncListeners } from './markSync';
import { createPersistenceEnhancer, waitForRehydration } from './persistence';
import { rootReducer } from './rootReducer';
import { addSavedQueryListeners } from './savedQueries';
import { addSessionListeners, restoreSession } from './sessionEffects';
import type { AppDispatch, RootState, ThunkExtra } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Resolves when the persisted state and the token are loaded. Waits for no request. */
export async function createStore(
  dependencies: AppDependencies,
): Promise<AppStore> {
  const extra: ThunkExtra = {
    httpClient: createHttpClient(dependencies),
    secureStore: dependencies.secureStore,
    sharing: dependencies.sharing,
  };

  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    ThunkExtra
  >({ extra });
  addBagSyncListeners(listeners.startListening);
  addCacheUpdateListeners(listeners.startListening);
  addConnectivityListeners(listeners.startListening);
  addMarkSyncListeners(listeners.startListening);
  addSavedQueryListeners(listeners.startListening);
  addSessionListeners(listeners.startListening);

  const store = configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both development checks traverse the whole API cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers().concat(
        createPersistenceEnhancer(dependencies.storage),
      ),
  });

  // Rehydration replaces the whole state, so an earlier action would be lost.
  await waitForRehydration(store);
  await store.dispatch(restoreSession());
  return store;
}
