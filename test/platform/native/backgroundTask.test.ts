import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { backgroundTask } from '../../../src/platform/native/backgroundTask';
import { createDeferred } from '../../support/deferred';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function registerHandler(handler = jest.fn().mockResolvedValue(undefined)) {
  backgroundTask.registerHandler(handler);
  const [config, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall;
  const [onHeadlessEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return { handler, config, onEvent, onTimeout, onHeadlessEvent };
}

test('asks for a run every six hours, also after closing and rebooting', () => {
  expect(registerHandler().config).toMatchObject({
    minimumFetchInterval: 360,
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

test('finishes the task only after the handler', async () => {
  const work = createDeferred<void>();
  const { onEvent } = registerHandler(jest.fn(() => work.promise));

  const run = onEvent('task-1');
  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  work.resolve();
  await run;

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('finishes the task at its timeout', () => {
  registerHandler().onTimeout('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test.each([
  [false, 1],
  [true, 0],
])(
  'a headless event with timeout %s runs the handler %i times and finishes',
  async (timeout, expected) => {
    const { handler, onHeadlessEvent } = registerHandler();

    await onHeadlessEvent({ taskId: 'task-1', timeout });

    expect(handler).toHaveBeenCalledTimes(expected);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  },
);

describe('when Android starts the process in the background', () => {
  let platform;

  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
    AppState.currentState = 'background';
    backgroundTask.registerHandler(jest.fn());
  });

  afterEach(() => platform.restore());

  test('the running job is not rescheduled', () => {
    expect(BackgroundFetch.configure).not.toHaveBeenCalled();
  });

  test('opening the app schedules the task', () => {
    const [, handleChange] = AppState.addEventListener.mock.lastCall;

    handleChange('active');

    expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
  });
});
