import { connectAuthEmulator, signInWithCustomToken } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";

import { LOOPBACK_HOST, PORTS } from "./emulator-config.js";

/** Points the client SDK's services at the emulators, and returns them. */
export function connectToEmulators(firebase, host = LOOPBACK_HOST, ports = PORTS) {
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}

/** The Auth emulator takes plain JSON as a custom token. */
export function signInAs(auth, userId) {
  return signInWithCustomToken(auth, JSON.stringify({ uid: userId }));
}
