import { setupListeners } from '@reduxjs/toolkit/query/react';

import { addAppActiveListener, isAppActive } from '../services/appState';
import type { Connectivity } from '../types/dependencies';
import { api } from './api';
import {
  networkChanged,
  selectHasNetwork,
  selectIsOnline,
} from './connectivity';
import type { AppThunk, StartListening } from './types';

export const HEALTH_CHECK_INTERVAL_MS = 3_000;

/** Reports network and foreground changes to the store. Returns the unsubscribe function. */
export function subscribeToDevice(
  connectivity: Connectivity,
): AppThunk<() => void> {
  return (dispatch, getState) =>
    setupListeners(dispatch, (_dispatch, actions) => {
      const removeNetworkListener = connectivity.addListener(hasNetwork => {
        if (hasNetwork !== selectHasNetwork(getState())) {
          dispatch(networkChanged(hasNetwork));
          dispatch(hasNetwork ? actions.onOnline() : actions.onOffline());
        }
      });
      const removeAppActiveListener = addAppActiveListener(isActive => {
        dispatch(isActive ? actions.onFocus() : actions.onFocusLost());
      });
      return () => {
        removeNetworkListener();
        removeAppActiveListener();
      };
    });
}

/** Polls an unreachable API, because no network event reports its recovery. */
export function addConnectivityListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) =>
      selectHasNetwork(state) && !selectIsOnline(state),
    effect: async (
      _action,
      { condition, dispatch, getState, subscribe, unsubscribe },
    ) => {
      unsubscribe();
      try {
        do {
          // After a network change, subscribeToDevice starts the refetch.
          if (await condition(networkChanged.match, HEALTH_CHECK_INTERVAL_MS)) {
            return;
          }
          if (isAppActive() && selectHasNetwork(getState())) {
            await dispatch(
              api.endpoints.getHealth.initiate(undefined, {
                forceRefetch: true,
                subscribe: false,
              }),
            );
          }
        } while (!selectIsOnline(getState()));
        dispatch(api.internalActions.onOnline());
      } finally {
        subscribe();
      }
    },
  });
}
