import NetInfo from "@react-native-community/netinfo";

import { createNetwork } from "@/adapters/network";

const PROBE_URL = "http://127.0.0.1/";

test.each([
  [{ isConnected: false, isInternetReachable: false }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: true, isInternetReachable: true }, false],
  [{ isConnected: true, isInternetReachable: null }, false],
  [{ isConnected: null, isInternetReachable: null }, false]
])("the state %j gives isOffline %s", (state, isOffline) => {
  const onChange = jest.fn();
  createNetwork(PROBE_URL).watchConnection(onChange);
  const [listener] = NetInfo.addEventListener.mock.lastCall;

  listener(state);

  expect(onChange).toHaveBeenLastCalledWith({ isOffline });
});

test("any response from the probe URL counts as reachable", async () => {
  createNetwork(PROBE_URL);

  const [{ reachabilityUrl, reachabilityTest }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityUrl).toBe(PROBE_URL);
  expect(await reachabilityTest({ status: 404 })).toBe(true);
});

test("the probe decides reachability on Android too", () => {
  createNetwork(PROBE_URL);

  expect(NetInfo.configure.mock.lastCall).toMatchObject([{ useNativeReachability: false }]);
});
