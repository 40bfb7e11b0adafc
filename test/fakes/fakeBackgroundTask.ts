import type { BackgroundTask } from '../../src/platform/device';

export interface FakeBackgroundTask extends BackgroundTask {
  /** Runs the registered handler, as the system does about every six hours. */
  runHandler(): Promise<void>;
}

export function createFakeBackgroundTask(): FakeBackgroundTask {
  const task: FakeBackgroundTask = {
    runHandler: () => Promise.reject(new Error('no handler is registered')),
    registerHandler(handler) {
      task.runHandler = handler;
    },
  };
  return task;
}
