import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Raising this needs a `migrate` function and a test that opens the previous format. */
const FORMAT_VERSION = 1;

/** Returns a store that AsyncStorage keeps under `shayyal.NAME`. `loadStores` reads it. */
export function createPersistedStore(name, initialState) {
  return create(
    persist(() => initialState, {
      name: `shayyal.${name}`,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true
    })
  );
}
