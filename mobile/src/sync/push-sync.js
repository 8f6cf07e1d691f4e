import { getAdapters } from "@/adapters/registry";
import { callFunction } from "@/api/requests";
import { i18n } from "@/i18n";
import { useChatStore } from "@/state/chat-store";
import { subscribeToResume } from "@/state/connection-store";
import { usePushStore } from "@/state/push-store";
import { combineStops, logFailure } from "@/sync/lifecycle";

function shouldAlert({ type, threadId }) {
  return !(type === "message" && threadId === useChatStore.getState().openThreadId);
}

/** Registers this device for push, and checks again on each return from Settings. */
export function syncPush() {
  const { push } = getAdapters();
  let registeredToken;
  let isStopped = false;

  async function registerDevice(canPrompt) {
    const channelNames = {
      jobs: i18n.t("push.jobsChannel"),
      messages: i18n.t("push.messagesChannel")
    };
    const { status, token, platform } = await push.register({ channelNames, canPrompt });
    if (isStopped) return;
    usePushStore.setState({ status });
    if (!token || token === registeredToken) return;
    usePushStore.setState({ token });
    await callFunction("registerPushToken", { token, platform });
    registeredToken = token;
  }

  const refreshRegistration = (canPrompt) =>
    registerDevice(canPrompt).catch(logFailure("push registration"));

  refreshRegistration(true);
  return combineStops(
    subscribeToResume(() => refreshRegistration(false)),
    push.onMessage(shouldAlert),
    push.dismissAll,
    () => {
      isStopped = true;
    }
  );
}
