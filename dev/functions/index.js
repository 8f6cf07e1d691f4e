import { systemClock } from "@shayyal/backend/adapters/system-clock";
import { createValhallaRouter } from "@shayyal/backend/adapters/valhalla-router";
import { createFunctions } from "@shayyal/backend/create-functions";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import { addRecord } from "../records.js";

initializeApp();

const functions = createFunctions({
  firestore: getFirestore(),
  auth: getAuth(),
  clock: systemClock,
  router: createValhallaRouter({ mapDirectory: process.env.MAP_DIRECTORY }),
  mailer: { sendSignInCode: (mail) => addRecord("mail", mail) },
  push: { send: (userId, payload) => addRecord("pushes", { userId, ...payload }) },
  getCodeSecret: () => "dev-code-secret",
  signInSecrets: []
});

// The emulator loads this module with `require`, which returns the export of this name.
export { functions as "module.exports" };
