import * as Linking from "expo-linking";
import { Platform, Share } from "react-native";

function openLocationSettings() {
  // iOS has no public link to the system-wide switch.
  return Platform.OS === "android"
    ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
    : Linking.openSettings();
}

export const linking = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  openLocationSettings,
  shareText: (message) => Share.share({ message })
};
