import NetInfo from "@react-native-community/netinfo";

/** Any HTTP response from `probeUrl` counts as a working connection. */
export function createNetwork(probeUrl) {
  NetInfo.configure({
    reachabilityUrl: probeUrl,
    reachabilityTest: async () => true,
    useNativeReachability: false
  });
  return {
    watchConnection(onChange) {
      // Both fields are null until they are known, which does not mean offline.
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        onChange({ isOffline: isConnected === false || isInternetReachable === false })
      );
    }
  };
}
