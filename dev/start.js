import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import { setLogLevel } from "firebase/firestore";

import { createAccount } from "./accounts.js";
import { PORTS, PROJECT_ID } from "./emulator-config.js";
import { SIMULATED_CUSTOMER, SIMULATED_DRIVERS } from "./sample-accounts.js";
import { runSimulatedCustomer } from "./simulation/simulated-customer.js";
import { startSimulatedDriver } from "./simulation/simulated-driver.js";
import { startBackend } from "./stack/backend.js";
import { startMetro } from "./stack/expo.js";
import { assertPortsFree } from "./stack/prerequisites.js";
import { runWithServices } from "./stack/processes.js";

const OPTIONS = { lan: { type: "boolean" }, "backend-only": { type: "boolean" } };

async function startSimulation() {
  // The clients would log a lost connection while the emulators shut down.
  setLogLevel("silent");
  await Promise.all(
    [SIMULATED_CUSTOMER, ...SIMULATED_DRIVERS.map(({ account }) => account)].map(createAccount)
  );
  await Promise.all(SIMULATED_DRIVERS.map(startSimulatedDriver));
  runSimulatedCustomer();
}

function getPhoneInstructions(isLan) {
  if (!isLan) return "run `npm run dev -- --lan`";
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  return lanInterface
    ? `open exp://${lanInterface.address}:${PORTS.metro} in Expo Go`
    : "no network interface found";
}

async function startApp(isLan) {
  await assertPortsFree({ metro: PORTS.metro });
  await startBackend({ isLan });
  await Promise.all([startSimulation(), startMetro({ isLan })]);
  console.log(`
Shayyal is running. Ctrl-C stops it.
  Browser  http://localhost:${PORTS.metro} (the first load compiles for about a minute)
  Phone    ${getPhoneInstructions(isLan)}
  Sign in  with the toolbar's test logins, or with any email: the toolbar shows its code
  Logs     .cache/emulators.log, .cache/metro.log`);
}

runWithServices(async () => {
  const { values } = parseArgs({ options: OPTIONS });
  if (values["backend-only"]) {
    await startBackend({ isLan: values.lan });
    console.log(`The emulators are running as project ${PROJECT_ID}. Ctrl-C stops them.`);
  } else {
    await startApp(values.lan);
  }
  // Never resolves: a signal ends the process.
  await new Promise(() => {});
});
