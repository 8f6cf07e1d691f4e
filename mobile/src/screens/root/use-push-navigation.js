import { isSupportThreadId } from "@shayyal/backend/domain/threads";
import { router } from "expo-router";
import { useEffect } from "react";

import { getAdapters } from "@/adapters/registry";

const DRIVER_TABS_PATH = "/driver";

/** Returns the path of the screen that a tapped push opens for `role`, or null for none. */
export function getPushPath({ type, jobId, threadId }, role) {
  if (type === "message" && role === "agent") return `/threads/${threadId}`;
  if (type === "message") return isSupportThreadId(threadId) ? "/support" : `/chat/${threadId}`;
  if (role === "driver") return type === "request" ? DRIVER_TABS_PATH : `${DRIVER_TABS_PATH}/job`;
  return role === "customer" && jobId ? `/tracking/${jobId}` : null;
}

/** Call from the role's tabs, which mount only when the session and navigation are ready. */
export function usePushNavigation(role) {
  useEffect(
    () =>
      getAdapters().push.onOpen((data) => {
        const path = getPushPath(data, role);
        // The tabs are at the bottom of the stack, and `navigate` would push a second copy.
        if (path?.startsWith(DRIVER_TABS_PATH) && router.canDismiss()) router.dismissAll();
        if (path) router.navigate(path);
      }),
    [role]
  );
}
