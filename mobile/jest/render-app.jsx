// Renders the whole app on the emulators, with the phone's own map and date picker.
import { act, cleanupAsync, render } from "@testing-library/react-native";
import { signOut } from "firebase/auth";

import { deviceAdapters } from "@/adapters/device-adapters";
import { App } from "@/app";
import { i18n } from "@/i18n";
import { setLanguage } from "@/state/language-store";
import { setClockOffset } from "@/state/server-clock";

import { deviceStore } from "../../dev/app/stand-ins/fake-device";
import { signInAs } from "../../dev/emulator-connection";
import { setAppState } from "./app-state";
import { PICKUP } from "./backend";
import { findHeading } from "./interactions";
import { createAssignedJob } from "./jobs";
import { startNetworkProxy } from "./network-proxy";
import { closeTestAdapters, createTestAdapters } from "./test-adapters";

export { deviceStore };
export const adapters = { ...deviceAdapters, pickPhoto: jest.fn() };

// Under concurrent commits the emulator can reorder snapshots, and a listener then misses one.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

beforeAll(async () => {
  Object.assign(adapters, createTestAdapters(await startNetworkProxy()));
  // Snapshots arrive from the emulators at any time, so no `act` can enclose them.
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await cleanupAsync();
  await adapters.network.setOffline(false);
  await setAppState("active");
  await signOut(adapters.firebase.auth);
  setLanguage(null);
  await i18n.changeLanguage("en");
  setClockOffset(0);
});

afterAll(() => closeTestAdapters(adapters));

/** Opens the app as `user`, or signed out for null. `device` overrides the simulated phone. */
export async function renderApp(user, device) {
  deviceStore.setState({ ...deviceStore.getInitialState(), position: PICKUP, ...device });
  if (user) await signInAs(adapters.firebase.auth, user.id);
  render(<App adapters={adapters} />);
}

export function tapPush(data) {
  return act(async () => adapters.push.openAlert({ data }));
}

/** Opens the app as the customer of a new assigned job, which it resumes by itself. */
export async function openActiveJob() {
  const assignment = await createAssignedJob();
  await renderApp(assignment.customer);
  await findHeading("Arrives in 5 min");
  return assignment;
}
