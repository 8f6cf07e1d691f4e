import path from "node:path";

import { PORTS } from "../emulator-config.js";
import { ROOT_DIRECTORY, startService } from "./processes.js";

/** The execa options that run the Expo CLI on the dev app, without contacting Expo's servers. */
export const EXPO_OPTIONS = {
  cwd: path.join(ROOT_DIRECTORY, "dev/app"),
  preferLocal: true,
  env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" }
};

export function startMetro({ isLan }) {
  return startService({
    name: "metro",
    command: "expo",
    args: ["start", "--port", String(PORTS.metro), "--host", isLan ? "lan" : "localhost"],
    readyText: "Waiting on",
    ...EXPO_OPTIONS
  });
}
