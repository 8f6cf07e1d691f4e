import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { systemClock } from "@shayyal/backend/adapters/system-clock";
import { CALLABLES } from "@shayyal/backend/callables";
import { processDueJobs } from "@shayyal/backend/dispatch/process-due-jobs";
import { INITIAL_PRICING } from "@shayyal/backend/domain/pricing";
import { SERVICE_AREA } from "@shayyal/backend/domain/service-area";

import { createAccount } from "../accounts.js";
import { adminFirestore } from "../admin.js";
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../emulator-config.js";
import { prepareDevMap } from "../map/dev-map.js";
import { TEST_LOGINS } from "../sample-accounts.js";
import { startDevServer } from "./dev-server.js";
import { assertPortsFree, assertProgramsInstalled } from "./prerequisites.js";
import { ROOT_DIRECTORY, startService } from "./processes.js";

const ALL_INTERFACES = "0.0.0.0";
const CONFIG_PATH = path.join(ROOT_DIRECTORY, "firebase.dev.json");
const LAN_CONFIG_PATH = path.join(ROOT_DIRECTORY, "firebase.lan.json");
const DEADLINE_POLL_INTERVAL_MS = 500;

async function startEmulators({ mapDirectory }, isLan) {
  if (isLan) {
    await writeFile(
      LAN_CONFIG_PATH,
      (await readFile(CONFIG_PATH, "utf8")).replaceAll(LOOPBACK_HOST, ALL_INTERFACES)
    );
  }
  await startService({
    name: "emulators",
    command: "firebase",
    // Not --inspect-functions: its one shared worker can run a call against the wrong function.
    args: [
      "emulators:start",
      "--project",
      PROJECT_ID,
      "--config",
      isLan ? LAN_CONFIG_PATH : CONFIG_PATH
    ],
    env: {
      MAP_DIRECTORY: mapDirectory,
      FUNCTIONS_DISCOVERY_TIMEOUT: "60",
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true"
    },
    readyText: "All emulators ready"
  });
}

/** Starts each callable's worker, which takes about 2 s, with a request that changes nothing. */
async function warmUpCallables() {
  const baseUrl = `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/${SERVICE_AREA.functionsRegion}`;
  for (const name of Object.keys(CALLABLES))
    await fetch(`${baseUrl}/${name}`, { method: "OPTIONS" });
}

/** The emulator ignores scheduled functions. */
async function runDeadlineLoop() {
  for (;;) {
    await processDueJobs({ firestore: adminFirestore, clock: systemClock });
    await systemClock.sleep(DEADLINE_POLL_INTERVAL_MS);
  }
}

function createSampleData() {
  const savePricing = (pricing) =>
    adminFirestore.doc(`pricingConfig/${pricing.service}`).set(pricing);
  return Promise.all([
    ...Object.values(INITIAL_PRICING).map(savePricing),
    ...TEST_LOGINS.map(createAccount)
  ]);
}

/** Starts the emulators with prices and test logins, the dev server and the deadline loop. */
export async function startBackend({ isLan = false } = {}) {
  const { metro, ...backendPorts } = PORTS;
  await assertProgramsInstalled();
  await assertPortsFree(backendPorts);

  console.log("Starting the Firebase emulators…");
  const map = await prepareDevMap();
  if (!map.isRouterAvailable)
    console.log("Valhalla has no binary for this platform, so routes are approximate.");
  await startDevServer(map, isLan ? ALL_INTERFACES : LOOPBACK_HOST);
  await startEmulators(map, isLan);
  await createSampleData();
  runDeadlineLoop();
  warmUpCallables();
}
