import { createApiClient } from './api/apiClient';
import type { AccountRegistry } from './api/tokenSource';
import type { AppDependencies } from './platform/AppDependencies';
import { registerEffects } from './repositories/effects';
import { createCredentialStorage } from './storage/credentialStorage';
import {
  createRecordStorage,
  type RecordStorage,
} from './storage/recordStorage';
import { createResponseCache } from './storage/responseCache';
import {
  reconnectRequired,
  scopesUpdated,
  selectAccount,
} from './store/accountsSlice';
import { type AppStore, type AppThunk, createAppStore } from './store/appStore';
import { entitlementChanged } from './store/billingSlice';
import {
  clockTicked,
  connectionLost,
  connectionRestored,
} from './store/deviceSlice';
import { createPersistence } from './store/persistence';

/** One per process. The screens and the handlers that run without them share it. */
export interface AppRuntime {
  dependencies: AppDependencies;
  store: AppStore;
  /** Runs `task` once the stored state has loaded, and resolves when its changes are saved. */
  runTask<Result>(task: AppThunk<Promise<Result>>): Promise<Result>;
}

function createStoreWithContext(
  dependencies: AppDependencies,
  userRecords: RecordStorage,
): AppStore {
  const credentials = createCredentialStorage(dependencies.secureStorage);
  const accounts: AccountRegistry = {
    findAccount: accountId => selectAccount(store.getState(), accountId),
    requireReconnect: accountId => store.dispatch(reconnectRequired(accountId)),
    updateScopes: (id, scopes) => store.dispatch(scopesUpdated({ id, scopes })),
  };
  const store: AppStore = createAppStore(
    {
      dependencies,
      credentials,
      userRecords,
      apiClient: createApiClient({ dependencies, credentials, accounts }),
      responseCache: createResponseCache(
        createRecordStorage(dependencies.cacheStorage),
      ),
    },
    registerEffects,
  );
  return store;
}

function subscribeToPlatform(
  { network, billing }: AppDependencies,
  store: AppStore,
): void {
  network.subscribe(isOnline => {
    if (isOnline !== store.getState().device.isOnline) {
      store.dispatch(isOnline ? connectionRestored() : connectionLost());
    }
  });
  billing.onEntitlementChange(entitlement =>
    store.dispatch(entitlementChanged(entitlement)),
  );
}

export function createAppRuntime(dependencies: AppDependencies): AppRuntime {
  const userRecords = createRecordStorage(dependencies.userStorage);
  const store = createStoreWithContext(dependencies, userRecords);
  const { loadState, saveState } = createPersistence(store, userRecords);

  store.dispatch(clockTicked(dependencies.clock.getTime()));
  const startup = loadState().then(() =>
    subscribeToPlatform(dependencies, store),
  );

  return {
    dependencies,
    store,
    async runTask(task) {
      await startup;
      store.dispatch(clockTicked(dependencies.clock.getTime()));
      return store.dispatch(task).finally(saveState);
    },
  };
}
