import {
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { ApiClient } from '../api/apiClient';
import { baseApi } from '../api/baseApi';
import type { AppDependencies } from '../platform/AppDependencies';
import type { CredentialStorage } from '../storage/credentialStorage';
import type { RecordStorage } from '../storage/recordStorage';
import type { ResponseCache } from '../storage/responseCache';
import { reduceRootState } from './rootReducer';
import type { RootState } from './slices';

/** What thunks and effects use for I/O. */
export interface ThunkContext {
  dependencies: AppDependencies;
  apiClient: ApiClient;
  credentials: CredentialStorage;
  responseCache: ResponseCache;
  userRecords: RecordStorage;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
};
export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  ThunkContext
>;

export function createAppStore(
  context: ThunkContext,
  registerEffects: (startListening: StartListening) => void,
): AppStore {
  const effects = createListenerMiddleware<
    RootState,
    AppDispatch,
    ThunkContext
  >({ extra: context });
  registerEffects(effects.startListening);
  return configureStore({
    reducer: reduceRootState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks visit every cached row on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(effects.middleware)
        .concat(baseApi.middleware),
    // The default waits for an animation frame, which a background task never gets.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });
}
