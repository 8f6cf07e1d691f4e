import { focusManager, onlineManager } from "@tanstack/react-query";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import { AppState } from "react-native";

import { getAdapters } from "@/adapters/registry";
import { getDatabase } from "@/api/documents";
import { useConnectionStore } from "@/state/connection-store";

async function resumeConnection() {
  // Cycling the network resets the SDK's reconnect backoff, which grows to a minute.
  await disableNetwork(getDatabase());
  await enableNetwork(getDatabase());
  useConnectionStore.setState((state) => ({ resumeCount: state.resumeCount + 1 }));
}

// Both handlers tell react-query last: a read that it starts during the cycle would fail.
async function handleConnectionChange({ isOffline }) {
  const wasOffline = useConnectionStore.getState().isOffline;
  useConnectionStore.setState({ isOffline });
  if (wasOffline && !isOffline) await resumeConnection();
  onlineManager.setOnline(!useConnectionStore.getState().isOffline);
}

async function handleAppStateChange(appState) {
  // iOS is "inactive" under a system dialog, with its connections intact.
  const isInForeground = appState !== "background";
  const wasInForeground = useConnectionStore.getState().isInForeground;
  useConnectionStore.setState({ isInForeground });
  if (isInForeground && !wasInForeground) await resumeConnection();
  focusManager.setFocused(useConnectionStore.getState().isInForeground);
}

export function syncConnection() {
  getAdapters().network.watchConnection(handleConnectionChange);
  handleAppStateChange(AppState.currentState);
  AppState.addEventListener("change", handleAppStateChange);
}
