import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  Timestamp
} from "firebase/firestore";

import { getAdapters } from "@/adapters/registry";
import { withTimeout } from "@/api/requests";

export const getDatabase = () => getAdapters().firebase.firestore;
export const getDocumentRef = (...segments) => doc(getDatabase(), ...segments);
export const getCollectionRef = (...segments) => collection(getDatabase(), ...segments);

function convertTimestamps(value) {
  if (value instanceof Timestamp) return value.toMillis();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (value === null || typeof value !== "object") return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, convertTimestamps(field)])
  );
}

/** Returns a document as plain JSON with its `id` and times in milliseconds, or null if missing. */
export function toRecord(snapshot) {
  return snapshot.exists() ? { id: snapshot.id, ...convertTimestamps(snapshot.data()) } : null;
}

// Both read from the server only: offline, the SDK's cache would answer "nothing" with no error.
export const readDocument = async (documentRef) =>
  toRecord(await withTimeout(getDocFromServer(documentRef)));
export const readSnapshots = async (query) => (await withTimeout(getDocsFromServer(query))).docs;
