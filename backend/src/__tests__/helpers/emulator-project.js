import { randomUUID } from "node:crypto";

import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

async function clearProject(projectId) {
  const projectPath = `emulator/v1/projects/${projectId}`;
  const urls = [
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/${projectPath}/databases/(default)/documents`,
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/${projectPath}/accounts`
  ];
  await Promise.all(urls.map((url) => fetch(url, { method: "DELETE" })));
}

/** Runs `operation({ projectId, firestore, auth })` in a new project, then deletes its data. */
export async function runInEmulatorProject(operation) {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);
  try {
    return await operation({ projectId, firestore, auth: getAuth(app) });
  } finally {
    await firestore.terminate();
    await Promise.all([deleteApp(app), clearProject(projectId)]);
  }
}
