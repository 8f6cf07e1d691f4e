import { Timestamp } from "firebase-admin/firestore";
import { test as baseTest, expect, vi } from "vitest";

import { createFunctions } from "../../create-functions.js";
import { runInEmulatorProject } from "./emulator-project.js";

const START_TIME_MS = Date.parse("2027-03-01T08:00:00Z");

/** Returns the time that is `seconds` after the start of a test's clock. */
export const getTimeAt = (seconds) => Timestamp.fromMillis(START_TIME_MS + seconds * 1000);

function createFakeClock() {
  let nowMs = START_TIME_MS;
  return {
    getTimeMs: () => nowMs,
    sleep: vi.fn(async (durationMs) => {
      nowMs += durationMs;
    }),
    getTimestamp: () => Timestamp.fromMillis(nowMs),
    advanceSeconds(seconds) {
      nowMs += Math.round(seconds * 1000);
    }
  };
}

function createBackend({ firestore, auth }) {
  const adapters = {
    firestore,
    auth,
    clock: createFakeClock(),
    mailer: { sendSignInCode: vi.fn(async () => {}) },
    router: {
      getRoute: vi.fn(async () => ({ distanceKm: 10, durationMin: 20, polyline: "encoded-route" }))
    },
    // The fake clock must not advance while a job is still being processed.
    stallTimeoutMs: Infinity,
    getCodeSecret: () => "test-secret",
    signInSecrets: []
  };
  const functions = createFunctions(adapters);
  return {
    ...adapters,
    functions,
    /** Calls a callable's handler directly, so that concurrent calls really overlap. */
    call: (name, userId, data = null, forwardedFor = "203.0.113.1") =>
      functions[name].run({
        data,
        auth: userId && { uid: userId },
        rawRequest: { headers: { "x-forwarded-for": forwardedFor } }
      }),
    getDocument: async (path) => (await firestore.doc(path).get()).data(),
    getDocumentIds: async (path) =>
      (await firestore.collection(path).get()).docs.map(({ id }) => id)
  };
}

/** Runs `operation(backend)` in a new emulator project, with a fake clock, mailer and router. */
export function runWithBackend(operation) {
  return runInEmulatorProject((services) => operation(createBackend(services)));
}

/** Vitest's `test`, with a `backend` fixture. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructured first parameter.
  backend: ({}, runTest) => runWithBackend(runTest)
});

export function expectRefusal(call, reason, details = {}) {
  return expect(call).rejects.toMatchObject({ details: { reason, ...details } });
}

/** Resolves to "ok" or to the reason of the refusal. Any other error rejects. */
export function getOutcome(call) {
  return call.then(
    () => "ok",
    (error) => error.details?.reason ?? Promise.reject(error)
  );
}

/** Returns the data of every document below `parent`, by path. */
export async function readAllDocuments(parent) {
  const collections = await parent.listCollections();
  const refs = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const subtrees = await Promise.all(
    refs.flat().map(async (ref) => {
      const [snapshot, descendants] = await Promise.all([ref.get(), readAllDocuments(ref)]);
      return snapshot.exists ? { [ref.path]: snapshot.data(), ...descendants } : descendants;
    })
  );
  return Object.assign({}, ...subtrees);
}
