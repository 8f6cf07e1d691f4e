import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { defineInt, defineSecret, defineString, select } from "firebase-functions/params";

import { createFcmSender } from "./src/adapters/fcm-sender.js";
import { IMPORTED_MAP_DIRECTORY } from "./src/adapters/map-directory.js";
import { createPushService } from "./src/adapters/push-service.js";
import { systemClock } from "./src/adapters/system-clock.js";
import { createValhallaRouter } from "./src/adapters/valhalla-router.js";
import { createFunctions } from "./src/create-functions.js";

const codeSecret = defineSecret("SIGN_IN_CODE_SECRET");

const smtpHost = defineString("SMTP_HOST");
const smtpPort = defineInt("SMTP_PORT", { default: 587 });
const smtpUser = defineString("SMTP_USER");
const smtpPassword = defineSecret("SMTP_PASSWORD");
const mailFrom = defineString("MAIL_FROM", {
  description: "Sender of sign-in codes, such as Shayyal <no-reply@example.com>"
});

const apnsHost = defineString("APNS_HOST", {
  input: select(["api.push.apple.com", "api.sandbox.push.apple.com"])
});
const apnsTeamId = defineString("APNS_TEAM_ID");
const apnsKeyId = defineString("APNS_KEY_ID");
const apnsBundleId = defineString("APNS_BUNDLE_ID");
const apnsSigningKey = defineSecret("APNS_SIGNING_KEY");

/**
 * Defers `loadFunction` to the first call. Every function loads this file at a cold start,
 * and a secret has a value only in the functions that bind it.
 */
function createLazyFunction(loadFunction) {
  let functionPromise;
  return async (...callArguments) => {
    functionPromise ??= loadFunction();
    const loadedFunction = await functionPromise;
    return loadedFunction(...callArguments);
  };
}

async function loadCodeSender() {
  const { createSmtpMailer } = await import("./src/adapters/smtp-mailer.js");
  const connection = {
    host: smtpHost.value(),
    port: smtpPort.value(),
    auth: { user: smtpUser.value(), pass: smtpPassword.value() }
  };
  return createSmtpMailer({ connection, from: mailFrom.value() }).sendSignInCode;
}

async function loadFcmSender() {
  const { getMessaging } = await import("firebase-admin/messaging");
  return createFcmSender(getMessaging());
}

async function loadApnsSender() {
  const { ApnsClient } = await import("apns2");
  const { createApnsSender } = await import("./src/adapters/apns-sender.js");
  const apnsClient = new ApnsClient({
    host: apnsHost.value(),
    team: apnsTeamId.value(),
    keyId: apnsKeyId.value(),
    defaultTopic: apnsBundleId.value(),
    signingKey: apnsSigningKey.value()
  });
  return createApnsSender(apnsClient, systemClock);
}

initializeApp();
const firestore = getFirestore();

// The Firebase CLI names each function after its export, and ES module exports are static.
export const {
  acceptOffer,
  cancelJob,
  closeSupportThread,
  createJob,
  createProfile,
  deleteAccount,
  getRoute,
  getServerTime,
  listEligibleDrivers,
  markMessagesDelivered,
  notifyJobChange,
  notifyNewMessage,
  notifyNewOffer,
  openSupportThread,
  processDeadlines,
  rateJob,
  reassignJob,
  registerPushToken,
  requestCode,
  resumeAccountDeletions,
  unregisterPushToken,
  updateJobStatus,
  updateSupportThread,
  verifyCode
} = createFunctions({
  firestore,
  auth: getAuth(),
  clock: systemClock,
  mailer: { sendSignInCode: createLazyFunction(loadCodeSender) },
  push: createPushService({
    firestore,
    senders: { android: createLazyFunction(loadFcmSender), ios: createLazyFunction(loadApnsSender) }
  }),
  router: createValhallaRouter({ mapDirectory: IMPORTED_MAP_DIRECTORY }),
  getCodeSecret: () => codeSecret.value(),
  signInSecrets: [codeSecret, smtpPassword],
  pushSecrets: [apnsSigningKey]
});
