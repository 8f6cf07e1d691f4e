import * as Linking from "expo-linking";
import { Alert, Platform, Share } from "react-native";

import { i18n } from "@/i18n";

function openLocationSettings() {
  // iOS has no public link to the system-wide switch.
  return Platform.OS === "android"
    ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
    : Linking.openSettings();
}

export const linking = {
  openUrl: (url) => Linking.openURL(url).catch(() => Alert.alert(i18n.t("errors.no_app_for_link"))),
  openSettings: () => Linking.openSettings(),
  openLocationSettings,
  shareText: (message) => Share.share({ message })
};
