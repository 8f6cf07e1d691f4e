import { onAuthStateChanged } from "firebase/auth";

import { getAdapters } from "@/adapters/registry";
import { signOutLocally } from "@/api/account";
import { getDocumentRef } from "@/api/documents";
import { queryClient } from "@/api/query-client";
import { listenToDocument } from "@/realtime/listeners";
import { useSessionStore } from "@/state/session-store";
import { clearUserStores } from "@/state/stores";
import { runForValue } from "@/sync/lifecycle";

function handleAuthChange(authUser) {
  const userId = authUser?.uid ?? null;
  if (userId === useSessionStore.getState().userId) return;
  clearUserStores();
  queryClient.clear();
  useSessionStore.setState({ userId });
}

function handleProfileChange(profile) {
  if (profile?.deletedAt) signOutLocally();
  else useSessionStore.setState({ profile, isProfileMissing: profile === null });
}

/** The stored session shows the first screen. Auth, which waits for the network, corrects it. */
export function syncSession() {
  onAuthStateChanged(getAdapters().firebase.auth, handleAuthChange);
  runForValue(
    useSessionStore,
    (state) => state.userId,
    (userId) => listenToDocument(getDocumentRef("users", userId), handleProfileChange)
  );
}
