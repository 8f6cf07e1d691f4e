import { isSupportThreadId } from "@shayyal/backend/domain/threads";
import { router } from "expo-router";
import { useEffect } from "react";

import { getAdapters } from "@/adapters/registry";
import { navigateWithoutDuplicate } from "@/components/navigation";

/** Returns the path of the screen that a tapped push opens for `role`, or null for none. */
function getPushPath({ type, jobId, threadId }, role) {
  if (type === "message" && role === "agent") return `/threads/${threadId}`;
  if (type === "message") return isSupportThreadId(threadId) ? "/support" : `/chat/${threadId}`;
  if (role === "driver") return type === "request" ? "/driver" : "/driver/job";
  return role === "customer" && jobId ? `/tracking/${jobId}` : null;
}

/** Call from the role's tabs, which mount only when the session and navigation are ready. */
export function usePushNavigation(role) {
  useEffect(
    () =>
      getAdapters().push.onOpen((data) => {
        const path = getPushPath(data, role);
        if (data.type === "message") router.navigate(path);
        else if (path) navigateWithoutDuplicate(path);
      }),
    [role]
  );
}
