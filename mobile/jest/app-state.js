import { AppState } from "react-native";

/** Reports "active", "inactive" or "background", and resolves when the app has handled it. */
export async function setAppState(appState) {
  const subscriptions = AppState.addEventListener.mock.calls.filter(([type]) => type === "change");
  await Promise.all(subscriptions.map(([, listener]) => listener(appState)));
}

export async function returnFromSettings() {
  await setAppState("background");
  await setAppState("active");
}
