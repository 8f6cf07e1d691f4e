const { format } = require("node:util");

require("react-native-gesture-handler/jestSetup");

// React captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 15;

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);
jest.mock("@react-native-community/datetimepicker", () => {
  const { NativeModules } = require("react-native");
  for (const name of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
    NativeModules[`RNC${name}Picker`] = {};
  }
  return jest.requireActual("@react-native-community/datetimepicker");
});
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock")
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `shayyal://${path}`,
  addEventListener: () => ({ remove() {} })
}));
// jest-expo lacks the Android modules that this package loads.
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(() => ({ remove() {} })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn()
}));
jest.mock("react-native-maps", () => {
  require("react-native").NativeModules.RNMapsAirModule = {};
  return jest.requireActual("react-native-maps");
});
jest.mock("react-native-reanimated", () => {
  const reanimated = jest.requireActual("react-native-reanimated");
  reanimated.setUpTests();
  return reanimated;
});
// `require.context` is a feature of Metro.
jest.mock("@/route-context", () => {
  const { getMockContext } = require("expo-router/build/testing-library/mock-config");
  return { routeContext: getMockContext(require("node:path").join(__dirname, "../app")) };
});

const EXPECTED_LOGS = [
  // Background calls that a test's disconnect or sign-out interrupts.
  /^(getServerTime|heartbeat|push registration|saving the language) failed:/,
  /^A phone would open:/
];
const unexpectedLogs = [];

for (const level of ["info", "warn", "error"]) {
  console[level] = (...values) => {
    const message = format(...values);
    if (!EXPECTED_LOGS.some((pattern) => pattern.test(message))) unexpectedLogs.push(message);
  };
}

// A warning from React, React Native or nativewind fails the test that caused it.
afterEach(() => {
  expect(unexpectedLogs.splice(0)).toEqual([]);
});
