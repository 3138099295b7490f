import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '../network';

export function createNativeNetwork(apiUrl: string): NetworkStatus {
  // The default address is Google's, which iOS would poll from the first subscription.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    // Android's own check fails on networks that block Google but reach the server.
    useNativeReachability: false,
  });
  return {
    // Both fields are null until they are known, which does not count as offline.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
