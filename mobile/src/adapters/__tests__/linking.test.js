import { Alert, Linking, Platform, Share } from "react-native";

import { linking } from "@/adapters/linking";

beforeEach(() => jest.clearAllMocks());

test("openUrl hands the URL to the system", async () => {
  await linking.openUrl("tel:+970599123456");

  expect(Linking.openURL).toHaveBeenCalledWith("tel:+970599123456");
});

test("openUrl says so when no app handles the URL", async () => {
  const alert = jest.spyOn(Alert, "alert").mockReturnValue();
  Linking.openURL.mockRejectedValueOnce(new Error("No Activity found to handle Intent"));

  await linking.openUrl("geo:0,0?q=31.9,35.2");

  expect(alert).toHaveBeenCalledWith("No app on this phone can open that.");
});

test("openSettings opens the app's settings", async () => {
  await linking.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("openLocationSettings opens the system's switch on Android, and the app's page on iOS", async () => {
  await linking.openLocationSettings();

  expect({
    intents: Linking.sendIntent.mock.calls.map(([action]) => action),
    appSettingsCount: Linking.openSettings.mock.calls.length
  }).toEqual(
    Platform.select({
      android: { intents: ["android.settings.LOCATION_SOURCE_SETTINGS"], appSettingsCount: 0 },
      ios: { intents: [], appSettingsCount: 1 }
    })
  );
});

test("shareText opens the share sheet with the text", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});

  await linking.shareText("Plate: 6-4821-93");

  expect(share).toHaveBeenCalledWith({ message: "Plate: 6-4821-93" });
});
