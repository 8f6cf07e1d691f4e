import { setAdapters } from "@/adapters/registry";
import { getProfile, useSessionStore } from "@/state/session-store";
import { loadStores } from "@/state/stores";
import { syncClock } from "@/sync/clock-sync";
import { syncConnection } from "@/sync/connection-sync";
import { syncInbox } from "@/sync/inbox-sync";
import { syncJobs } from "@/sync/job-sync";
import { syncLanguage } from "@/sync/language-sync";
import { combineCleanups, runForValue } from "@/sync/lifecycle";
import { syncOutbox } from "@/sync/outbox-sync";
import { syncPresence } from "@/sync/presence-sync";
import { syncPush } from "@/sync/push-sync";
import { syncSession } from "@/sync/session-sync";

// Each process takes the user's profile and returns the function that stops it.
const SHARED_PROCESSES = [syncClock, syncLanguage, syncOutbox, syncPush];
const PROCESSES_BY_ROLE = {
  customer: [...SHARED_PROCESSES, syncJobs, syncInbox],
  driver: [...SHARED_PROCESSES, syncJobs, syncInbox, syncPresence],
  agent: SHARED_PROCESSES
};

let startup;

function startUserProcesses(role) {
  return combineCleanups(
    ...PROCESSES_BY_ROLE[role].map((startProcess) => startProcess(getProfile()))
  );
}

async function startProcesses(adapters) {
  setAdapters(adapters);
  await loadStores();
  syncConnection();
  syncSession();
  // A change of account clears the profile first, so the role alone identifies a session.
  runForValue(useSessionStore, (state) => state.profile?.role, startUserProcesses);
}

/**
 * Loads the stores and starts, once, the processes that keep them in step with the server.
 * They run outside React, because the background location task has no React tree.
 */
export function startSync(adapters) {
  startup ??= startProcesses(adapters);
  return startup;
}
