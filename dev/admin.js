import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import { EMULATOR_ENVIRONMENT, PROJECT_ID } from "./emulator-config.js";

Object.assign(process.env, EMULATOR_ENVIRONMENT);
const app = initializeApp({ projectId: PROJECT_ID }, "dev-admin");

/** Admin access to the dev project on the emulators, which bypasses the rules. */
export const adminFirestore = getFirestore(app);
export const adminAuth = getAuth(app);
