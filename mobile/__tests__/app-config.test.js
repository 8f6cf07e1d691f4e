import { execFileSync } from "node:child_process";
import path from "node:path";

import createConfig from "../app.config";
import appJson from "../app.json";
import arabicTexts from "../assets/store-texts.ar.json";

const STORE_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: "firebase-key",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "demo-project",
  EXPO_PUBLIC_FIREBASE_APP_ID: "app-id",
  GOOGLE_MAPS_ANDROID_API_KEY: "maps-key",
  GOOGLE_SERVICES_FILE: "google-services.json"
};

afterEach(() => jest.restoreAllMocks());

test.each(Object.keys(STORE_VARIABLES))("a store build without %s fails and names it", (name) => {
  jest.replaceProperty(process, "env", { ...STORE_VARIABLES, [name]: "" });

  expect(() => createConfig({ config: appJson.expo })).toThrow(`variables: ${name}.`);
});

test("react-native-maps is at least 1.29.11, before which Android kept removed markers", () => {
  const { version } = require("react-native-maps/package.json");

  expect(version.localeCompare("1.29.11", "en", { numeric: true })).toBeGreaterThanOrEqual(0);
});

describe("the native configuration", () => {
  let infoPlist;
  let manifest;

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
      {
        cwd: path.join(__dirname, ".."),
        env: { ...process.env, ...STORE_VARIABLES, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" }
      }
    );
    const { ios, android } = JSON.parse(output)._internal.modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
  });

  const getUsageKeys = () =>
    Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

  test("the Android manifest requests only the permissions in use", () => {
    const permissions = manifest["uses-permission"]
      .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
      .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""));

    expect(permissions.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "VIBRATE"
    ]);
  });

  test("iOS asks only for location while in use and for photos", () => {
    expect(getUsageKeys().sort()).toEqual([
      "NSLocationWhenInUseUsageDescription",
      "NSPhotoLibraryUsageDescription"
    ]);
  });

  test("each iOS permission text has an Arabic translation", () => {
    const untranslatedKeys = getUsageKeys().filter((key) => !/[ء-ي]/.test(arabicTexts.ios[key]));

    expect(untranslatedKeys).toEqual([]);
  });

  test("both platforms declare the app's languages", () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(["ar", "en"]);
    expect(manifest.application[0].$["android:localeConfig"]).toBe("@xml/locales_config");
  });

  test("both platforms refuse cleartext traffic", () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
    expect(manifest.application[0].$["android:usesCleartextTraffic"]).toBe("false");
  });

  test("iOS keeps location running in the background", () => {
    expect(infoPlist.UIBackgroundModes).toContain("location");
  });

  test("the Maps key reaches the Android manifest", () => {
    expect(manifest.application[0]["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "maps-key" }
    });
  });
});
