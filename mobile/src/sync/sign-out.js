import { signOutLocally } from "@/api/account";
import { setDriverOffline } from "@/api/presence";
import { callFunction } from "@/api/requests";
import { useDriverStore } from "@/state/driver-store";
import { usePushStore } from "@/state/push-store";
import { getProfile } from "@/state/session-store";

/** Stops dispatch and push for this device, and signs out only if both succeeded. */
export async function signOutUser() {
  if (useDriverStore.getState().isOnline) await setDriverOffline(getProfile().id);
  const { token } = usePushStore.getState();
  if (token) await callFunction("unregisterPushToken", { token });
  await signOutLocally();
}
