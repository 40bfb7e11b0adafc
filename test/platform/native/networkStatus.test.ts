import NetInfo from '@react-native-community/netinfo';
import { createNetworkStatus } from '../../../src/platform/native/networkStatus';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

beforeEach(() => jest.clearAllMocks());

test('turns the reachability test off before any subscription', () => {
  createNetworkStatus();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
  expect(NetInfo.addEventListener).not.toHaveBeenCalled();
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkStatus().subscribeToStatus(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});

test("returns the library's unsubscribe function", () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(unsubscribe);

  expect(createNetworkStatus().subscribeToStatus(jest.fn())).toBe(unsubscribe);
});
