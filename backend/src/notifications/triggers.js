import { onDocumentCreated, onDocumentWritten } from "firebase-functions/firestore";

import { toRecord } from "../database.js";
import { SERVICE_AREA } from "../domain/service-area.js";
import { deliverNotifications } from "./deliver-notifications.js";
import { getJobNotifications, getOfferNotifications } from "./job-notifications.js";
import { getMessageNotifications } from "./message-notifications.js";

/** Returns the Firestore triggers that send push. They bind `adapters.pushSecrets`, if given. */
export function createNotificationTriggers(adapters) {
  const getOptions = (document) => ({
    document,
    region: SERVICE_AREA.functionsRegion,
    secrets: adapters.pushSecrets ?? []
  });
  const createHandler = (getNotifications) => async (event) =>
    deliverNotifications(adapters, event.id, await getNotifications(event.data));

  return {
    notifyJobChange: onDocumentWritten(
      getOptions("jobs/{jobId}"),
      createHandler(({ before, after }) =>
        getJobNotifications(adapters, toRecord(before), toRecord(after))
      )
    ),
    notifyNewOffer: onDocumentCreated(
      getOptions("jobs/{jobId}/offers/{driverId}"),
      createHandler((snapshot) => getOfferNotifications(adapters, snapshot.data()))
    ),
    notifyNewMessage: onDocumentCreated(
      getOptions("threads/{threadId}/messages/{messageId}"),
      createHandler((snapshot) => getMessageNotifications(adapters, snapshot))
    )
  };
}
