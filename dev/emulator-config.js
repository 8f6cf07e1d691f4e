export const PROJECT_ID = "demo-shayyal";
export const CLIENT_CONFIG = { projectId: PROJECT_ID, apiKey: "emulator" };
export const LOOPBACK_HOST = "127.0.0.1";
export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, metro: 8081, devServer: 8090 };

/** The variables that point firebase-admin at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: "none"
};
