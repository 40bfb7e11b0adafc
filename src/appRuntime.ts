import { createApiClient } from './api/apiClient';
import type { AccountRegistry } from './api/tokenSource';
import type { AppDependencies } from './platform/AppDependencies';
import { openAlert } from './repositories/alertEventRepository';
import { runBackgroundTask } from './repositories/backgroundRepository';
import { registerEffects } from './repositories/effects';
import { liveMessageReceived } from './repositories/liveRepository';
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
  { network, billing, pushGateway }: AppDependencies,
  store: AppStore,
): void {
  network.subscribeToStatus(isOnline => {
    if (isOnline !== store.getState().device.isOnline) {
      store.dispatch(isOnline ? connectionRestored() : connectionLost());
    }
  });
  billing.onEntitlementChange(entitlement =>
    store.dispatch(entitlementChanged(entitlement)),
  );
  pushGateway.onMessage(message =>
    store.dispatch(liveMessageReceived(message)),
  );
}

/** The system may start the process for one of these, before the state has loaded. */
function registerSystemHandlers({ dependencies, runTask }: AppRuntime): void {
  dependencies.backgroundTask.registerHandler(() =>
    runTask(runBackgroundTask()),
  );
  dependencies.notifications.onPress(notification =>
    runTask(openAlert(notification)),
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

  const runtime: AppRuntime = {
    dependencies,
    store,
    async runTask(task) {
      await startup;
      store.dispatch(clockTicked(dependencies.clock.getTime()));
      return store.dispatch(task).finally(saveState);
    },
  };
  registerSystemHandlers(runtime);
  return runtime;
}
