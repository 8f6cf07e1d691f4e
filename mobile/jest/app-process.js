// A process of the app: fresh modules, and only AsyncStorage left from the previous one.
import { signInAs } from "../../dev/emulator-connection";
import { PICKUP } from "./backend";
import { startNetworkProxy } from "./network-proxy";
import { waitUntil } from "./wait-until";

// These are slow to evaluate, and keep no state once their Firebase app is deleted.
for (const name of ["firebase/app", "firebase/auth", "firebase/firestore", "firebase/functions"]) {
  const sharedModule = require(name);
  jest.doMock(name, () => sharedModule);
}

const loadAsyncStorage = () => require("@react-native-async-storage/async-storage");

let runningAdapters;

afterEach(() => runningAdapters && killProcess());

/** Returns the adapters of a process in which no code of the app has run yet. */
export async function createProcess({ storage = {}, isOffline = false, projectId } = {}) {
  jest.resetModules();
  await loadAsyncStorage().multiSet(Object.entries(storage));
  require("../../dev/app/stand-ins/fake-device").deviceStore.setState({ position: PICKUP });
  const network = await startNetworkProxy();
  await network.setOffline(isOffline);
  runningAdapters = require("./test-adapters").createTestAdapters(network, projectId);
  return runningAdapters;
}

/** Starts the app without its screens, and returns its adapters. */
export async function startProcess(options) {
  const adapters = await createProcess(options);
  await require("@/sync/start-sync").startSync(adapters);
  return adapters;
}

/** Resolves when the running process has the profile of `user`. */
export async function signIn(user) {
  const { getProfile } = require("@/state/session-store");
  await signInAs(runningAdapters.firebase.auth, user.id);
  await waitUntil(() => expect(getProfile()?.id).toBe(user.id));
}

export async function readStorage() {
  const storage = loadAsyncStorage();
  return Object.fromEntries(await storage.multiGet(await storage.getAllKeys()));
}

export function waitForStoredText(text) {
  return waitUntil(async () => expect(Object.values(await readStorage()).join()).toContain(text));
}

/** Ends the process without warning, and returns what AsyncStorage held at that moment. */
export async function killProcess() {
  const storage = await readStorage();
  await require("./test-adapters").closeTestAdapters(runningAdapters);
  runningAdapters = undefined;
  return storage;
}
