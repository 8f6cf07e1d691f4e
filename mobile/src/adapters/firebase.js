import AsyncStorage from "@react-native-async-storage/async-storage";
import { SERVICE_AREA } from "@shayyal/backend/domain/service-area";
import { initializeApp } from "firebase/app";
import { getReactNativePersistence, initializeAuth } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";

/** Returns the Firebase services. `persistence` keeps the user signed in across restarts. */
export function createFirebase(config, persistence = getReactNativePersistence(AsyncStorage)) {
  const app = initializeApp(config);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, SERVICE_AREA.functionsRegion)
  };
}
