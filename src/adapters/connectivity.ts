import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Reports whether healthUrl answers, until the returned function is called. */
  subscribe: (healthUrl: string, listener: (isOnline: boolean) => void) => () => void;
  /** Probes healthUrl now instead of at the next interval. */
  refresh: () => void;
}

export const nativeConnectivity: Connectivity = {
  subscribe: (healthUrl, listener) => {
    NetInfo.configure({
      // The default probe contacts Google, and says nothing about our server.
      useNativeReachability: false,
      reachabilityUrl: healthUrl,
      reachabilityMethod: 'HEAD',
      reachabilityTest: (response) => Promise.resolve(response.status === 200),
      reachabilityShortTimeout: 3_000,
      reachabilityLongTimeout: 60_000,
      reachabilityRequestTimeout: 10_000,
    });
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      if (isConnected === false) {
        listener(false);
      } else if (isConnected && isInternetReachable !== null) {
        listener(isInternetReachable);
      }
    });
  },
  refresh: () => void NetInfo.refresh(),
};
