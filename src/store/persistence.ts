import type { Store, StoreEnhancer } from '@reduxjs/toolkit';
import { rememberEnhancer } from 'redux-remember';

import type { KeyValueStorage } from '../types/dependencies';
import { PERSISTED_SLICES } from './rootReducer';
import type { RootState } from './types';

/** Increment when a persisted slice or a saved API response changes shape. */
export const STORAGE_FORMAT_VERSION = 1;

function serializeSlice(state: unknown): string {
  return JSON.stringify({ version: STORAGE_FORMAT_VERSION, state });
}

/** Returns undefined, which selects the slice's initial state, for another version or invalid JSON. */
function parseSlice(text: string): unknown {
  try {
    const { version, state } = JSON.parse(text);
    return version === STORAGE_FORMAT_VERSION ? state : undefined;
  } catch {
    // An exception would make redux-remember discard the other slices too.
    return undefined;
  }
}

export function createPersistenceEnhancer(
  storage: KeyValueStorage,
): StoreEnhancer {
  return rememberEnhancer(
    storage,
    PERSISTED_SLICES.map(slice => slice.reducerPath),
    { prefix: 'potli:', serialize: serializeSlice, unserialize: parseSlice },
  );
}

export function waitForRehydration(store: Store<RootState>): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(() => {
      if (store.getState().isRehydrated) {
        unsubscribe();
        resolve();
      }
    });
  });
}
