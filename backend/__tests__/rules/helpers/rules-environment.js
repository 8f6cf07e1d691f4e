import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import {
  deleteDoc,
  doc,
  getDocFromServer,
  setDoc,
  setLogLevel,
  updateDoc,
  writeBatch
} from "firebase/firestore";
import { afterAll, beforeAll, beforeEach } from "vitest";

import { SEED_DOCUMENTS, USERS } from "./documents.js";

export const RULES_SOURCE = readFileSync(
  new URL("../../../firestore.rules", import.meta.url),
  "utf8"
);

/** `newUser` is signed in and has no profile. The others are user ids, except `signedOut`. */
const CALLERS = [...Object.keys(USERS), "newUser", "signedOut"];

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === "permission-denied") return false;
    throw error;
  }
}

/** Registers hooks that load the rules into a new project and start each test from the seed. */
export function setUpRules() {
  const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
  let environment;
  let isModified = true;
  const clients = {};

  function runAsServer(operation) {
    isModified = true;
    return environment.withSecurityRulesDisabled((context) => operation(context.firestore()));
  }

  function mergeAsServer(documentsByPath) {
    return runAsServer((firestore) => {
      const batch = writeBatch(firestore);
      for (const [path, data] of Object.entries(documentsByPath)) {
        batch.set(doc(firestore, path), data, { merge: true });
      }
      return batch.commit();
    });
  }

  async function resetDatabase() {
    await environment.clearFirestore();
    await mergeAsServer(SEED_DOCUMENTS);
    isModified = false;
  }

  /** Runs an operation as each of `callers` and returns those that the rules allow. */
  async function getAllowedCallers({ read, write }, callers = CALLERS) {
    const allowedCallers = [];
    for (const caller of callers) {
      if (!(await isAllowed((read ?? write)(clients[caller], caller)))) continue;
      allowedCallers.push(caller);
      if (write) await resetDatabase();
    }
    return allowedCallers;
  }

  function createWriter(writeDocument) {
    return async (caller, path, ...writeArguments) => {
      const wasAllowed = await isAllowed(
        writeDocument(doc(clients[caller], path), ...writeArguments)
      );
      isModified ||= wasAllowed;
      return wasAllowed;
    };
  }

  beforeAll(async () => {
    // The SDK logs each denied write, and most writes here are expected to be denied.
    setLogLevel("silent");
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { rules: RULES_SOURCE }
    });
    for (const caller of CALLERS) {
      const context =
        caller === "signedOut"
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(caller);
      clients[caller] = context.firestore({ ignoreUndefinedProperties: true });
    }
  });
  beforeEach(async () => {
    if (isModified) await resetDatabase();
  });
  afterAll(() => environment.cleanup());

  return {
    projectId,
    getAllowedCallers,
    canGet: (caller, path) => isAllowed(getDocFromServer(doc(clients[caller], path))),
    canSet: createWriter(setDoc),
    canUpdate: createWriter(updateDoc),
    canDelete: createWriter(deleteDoc),
    mergeAsServer,
    deleteAsServer: (path) => runAsServer((firestore) => deleteDoc(doc(firestore, path)))
  };
}
