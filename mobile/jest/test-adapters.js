import { deleteApp } from "firebase/app";
import { signOut } from "firebase/auth";
import { setLogLevel } from "firebase/firestore";

import { createFirebase } from "@/adapters/firebase";

import { fakeLinking, fakeLocation } from "../../dev/app/stand-ins/fake-device";
import { createFakePushService } from "../../dev/app/stand-ins/fake-push-service";
import { CLIENT_CONFIG, LOOPBACK_HOST } from "../../dev/emulator-config";
import { connectToEmulators } from "../../dev/emulator-connection";

// The SDK logs each lost connection.
setLogLevel("silent");

/** Returns the adapters that are not views, with Firebase behind the proxy `network`. */
export function createTestAdapters(network, projectId = CLIENT_CONFIG.projectId) {
  const firebase = createFirebase({ ...CLIENT_CONFIG, projectId });
  connectToEmulators(firebase, LOOPBACK_HOST, network.ports);
  return {
    firebase,
    network,
    location: fakeLocation,
    linking: fakeLinking,
    push: createFakePushService(firebase.auth)
  };
}

/** Signs out first, which stops the user's background processes. */
export async function closeTestAdapters({ firebase, network }) {
  network.close();
  await signOut(firebase.auth);
  await deleteApp(firebase.auth.app);
}
