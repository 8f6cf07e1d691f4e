import { registerRootComponent } from "expo";

import { deviceAdapters } from "@/adapters/device-adapters";
import { createFirebase } from "@/adapters/firebase";
import { defineLocationTask } from "@/adapters/location";
import { createNetwork } from "@/adapters/network";
import { pushService } from "@/adapters/push-service";
import { App } from "@/app";
import { handleBackgroundPosition } from "@/sync/background-position";

const adapters = {
  ...deviceAdapters,
  push: pushService,
  network: createNetwork("https://firestore.googleapis.com/"),
  firebase: createFirebase({
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID
  })
};

defineLocationTask((position) => handleBackgroundPosition(adapters, position));
registerRootComponent(() => <App adapters={adapters} />);
