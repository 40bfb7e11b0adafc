import { z } from 'zod';
import type { AppDependencies } from '../../../src/platform/AppDependencies';
import type { NetworkStatus } from '../../../src/platform/device';
import { createPersistentObservable, type Observable } from '../observable';

export interface PreviewNetwork extends NetworkStatus {
  /** Cuts the app off, while the page itself can still be reloaded. */
  isAirplaneMode: Observable<boolean>;
  fetch: AppDependencies['fetch'];
}

export function createPreviewNetwork(): PreviewNetwork {
  const isAirplaneMode = createPersistentObservable(
    'airplaneMode',
    z.boolean(),
    false,
  );

  let connection = new AbortController();
  function updateConnection(): void {
    if (isAirplaneMode.getValue()) {
      connection.abort(new TypeError('Network request failed'));
    } else if (connection.signal.aborted) {
      connection = new AbortController();
    }
  }
  updateConnection();
  isAirplaneMode.subscribe(updateConnection);

  return {
    isAirplaneMode,
    fetch(url, options) {
      const signal = options.signal
        ? AbortSignal.any([connection.signal, options.signal])
        : connection.signal;
      return fetch(url, { ...options, signal });
    },
    subscribeToStatus(listener) {
      function reportStatus(): void {
        listener(navigator.onLine && !isAirplaneMode.getValue());
      }
      const unsubscribe = isAirplaneMode.subscribe(reportStatus);
      window.addEventListener('online', reportStatus);
      window.addEventListener('offline', reportStatus);
      reportStatus();
      return () => {
        unsubscribe();
        window.removeEventListener('online', reportStatus);
        window.removeEventListener('offline', reportStatus);
      };
    },
  };
}
