import { createFirebase } from "@/adapters/firebase";

import { CLIENT_CONFIG } from "../emulator-config";
import { connectToEmulators } from "../emulator-connection";
import { createFakePushService } from "./stand-ins/fake-push-service";

/** Returns the `firebase` and `push` adapters for the dev backend at `host`. */
export function createEmulatorAdapters(host, authPersistence) {
  const firebase = connectToEmulators(createFirebase(CLIENT_CONFIG, authPersistence), host);
  return { firebase, push: createFakePushService(firebase.auth, host) };
}
