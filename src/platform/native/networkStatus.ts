import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../device';

export function createNetworkStatus(): NetworkStatus {
  // The default reachability test polls a Google host. configure() must
  // precede the first subscription, which would start that test.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while unknown; a request then reports its own failure.
    subscribeToStatus: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
