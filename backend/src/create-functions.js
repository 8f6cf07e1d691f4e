import { onDocumentCreated } from "firebase-functions/firestore";
import { onSchedule } from "firebase-functions/scheduler";

import { resumePendingErasures } from "./accounts/erase-user-data.js";
import { CALLABLES } from "./callables.js";
import { createCallable } from "./create-callable.js";
import { processUpcomingDeadlines } from "./dispatch/process-due-jobs.js";
import { SERVICE_AREA } from "./domain/service-area.js";
import { expireOrphanedOffers } from "./jobs/offers.js";
import { createNotificationTriggers } from "./notifications/triggers.js";
import { recordSupportMessage } from "./support/record-support-message.js";

const region = SERVICE_AREA.functionsRegion;

function createCallables(adapters) {
  const optionsByRuntime = {
    signIn: { secrets: adapters.signInSecrets },
    // The router runs in process: it is CPU-bound and adds about 160 MiB.
    routing: { memory: "512MiB", concurrency: 4 }
  };
  return Object.fromEntries(
    Object.entries(CALLABLES).map(([name, definition]) => [
      name,
      createCallable(adapters, definition, { region, ...optionsByRuntime[definition.runtime] })
    ])
  );
}

/**
 * Returns every Cloud Function by name. `adapters` holds all that touches the outside world:
 * `{ firestore, auth, clock, mailer, push, router, getCodeSecret, signInSecrets }`.
 */
export function createFunctions(adapters) {
  return {
    ...createCallables(adapters),
    ...createNotificationTriggers(adapters),
    updateSupportThread: onDocumentCreated(
      { region, document: "threads/{threadId}/messages/{messageId}", retry: true },
      (event) => recordSupportMessage(adapters, event.params.threadId, event.data.data())
    ),
    processDeadlines: onSchedule(
      { region, schedule: "* * * * *", timeoutSeconds: 120 },
      async () => {
        await processUpcomingDeadlines(adapters);
        await expireOrphanedOffers(adapters);
      }
    ),
    resumeAccountDeletions: onSchedule({ region, schedule: "0 * * * *", timeoutSeconds: 540 }, () =>
      resumePendingErasures(adapters)
    )
  };
}
