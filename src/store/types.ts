import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import type { SecureStore, Sharing } from '../types/dependencies';
import type { rootReducer } from './rootReducer';

export interface ThunkExtra {
  httpClient: AxiosInstance;
  secureStore: SecureStore;
  sharing: Sharing;
}

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  ThunkExtra
>;
