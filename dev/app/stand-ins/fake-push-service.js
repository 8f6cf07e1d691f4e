import { createStore } from "zustand";

import { fetchRecords } from "../../records";
import { deviceStore } from "./fake-device";

const POLL_INTERVAL_MS = 1000;

/**
 * A PushService that polls the dev server for the signed-in user's pushes. `alertStore` holds the
 * alerts that a phone would show, and `openAlert` taps one.
 */
export function createFakePushService(auth, host) {
  const alertStore = createStore(() => ({ alerts: [], receivedCount: 0 }));
  let openHandler;

  function onMessage(shouldAlert) {
    async function receivePushes() {
      const pushes = await fetchRecords("pushes", { userId: auth.currentUser?.uid }, host).catch(
        () => null
      );
      const { alerts, receivedCount } = alertStore.getState();
      if (!pushes || pushes.length <= receivedCount) return;
      const newAlerts = pushes.slice(receivedCount).filter((push) => shouldAlert(push.data));
      alertStore.setState({ alerts: [...alerts, ...newAlerts], receivedCount: pushes.length });
    }
    const timer = setInterval(receivePushes, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  function onOpen(handler) {
    openHandler = handler;
    return () => {
      openHandler = undefined;
    };
  }

  function openAlert(alert) {
    alertStore.setState({ alerts: [] });
    openHandler?.(alert.data);
  }

  async function register() {
    await auth.authStateReady();
    if (!deviceStore.getState().isPushAllowed) return { status: "denied" };
    return { status: "granted", token: `fake-token-${auth.currentUser.uid}`, platform: "android" };
  }

  return {
    register,
    onMessage,
    onOpen,
    dismissAll: () => alertStore.setState(alertStore.getInitialState()),
    alertStore,
    openAlert
  };
}
