import { minutesInHour } from 'date-fns/constants';
import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundTask } from '../device';

const INTERVAL_MINUTES = 6 * minutesInHour;

function finishTask(taskId: string): void {
  BackgroundFetch.finish(taskId);
}

function scheduleTask(runTask: (taskId: string) => Promise<void>): void {
  BackgroundFetch.configure(
    {
      minimumFetchInterval: INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    runTask,
    finishTask,
  ).catch(() => {
    // iOS rejects while the user has Background App Refresh turned off.
  });
}

function runOnNextActivation(callback: () => void): void {
  const subscription = AppState.addEventListener('change', status => {
    if (status === 'active') {
      subscription.remove();
      callback();
    }
  });
}

export const backgroundTask: BackgroundTask = {
  registerHandler(handler) {
    function runTask(taskId: string): Promise<void> {
      return handler().finally(() => finishTask(taskId));
    }

    // Android starts this task unless the app is visible. See MainActivity.onStop.
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );

    // On Android, scheduling would cancel the job that started this process.
    if (Platform.OS === 'android' && AppState.currentState !== 'active') {
      runOnNextActivation(() => scheduleTask(runTask));
    } else {
      scheduleTask(runTask);
    }
  },
};
