import Constants from "expo-constants";

import { deviceAdapters } from "@/adapters/device-adapters";
import { defineLocationTask } from "@/adapters/location";
import { createNetwork } from "@/adapters/network";
import { handleBackgroundPosition } from "@/sync/background-position";

import { PORTS } from "../emulator-config";
import { createEmulatorAdapters } from "./emulator-adapters";

/** The phone's real map, GPS and pickers, with the emulators on the computer that runs Metro. */
export function createEnvironment() {
  const [host] = Constants.expoConfig.hostUri.split(":");
  const adapters = {
    ...deviceAdapters,
    ...createEmulatorAdapters(host),
    network: createNetwork(`http://${host}:${PORTS.auth}/`)
  };
  defineLocationTask((position) => handleBackgroundPosition(adapters, position));
  return { adapters, host, hasToolbar: true };
}
