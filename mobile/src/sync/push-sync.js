import { getAdapters } from "@/adapters/registry";
import { callFunction } from "@/api/requests";
import { i18n } from "@/i18n";
import { scheduleRetry } from "@/realtime/retry";
import { useChatStore } from "@/state/chat-store";
import { subscribeToResume } from "@/state/connection-store";
import { usePushStore } from "@/state/push-store";
import { combineCleanups } from "@/sync/lifecycle";

function shouldAlert({ type, threadId }) {
  return !(type === "message" && threadId === useChatStore.getState().openThreadId);
}

/** Registers this device for push, and checks again on each return from Settings. */
export function syncPush() {
  const { push } = getAdapters();
  let registeredToken;
  let cancelRetry;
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

  function refreshRegistration(canPrompt, attemptCount = 1) {
    cancelRetry?.();
    registerDevice(canPrompt).catch(() => {
      if (isStopped) return;
      cancelRetry = scheduleRetry(attemptCount, () => refreshRegistration(false, attemptCount + 1));
    });
  }

  refreshRegistration(true);
  return combineCleanups(
    subscribeToResume(() => refreshRegistration(false)),
    push.onMessage(shouldAlert),
    push.dismissAll,
    () => {
      isStopped = true;
      cancelRetry?.();
    }
  );
}
