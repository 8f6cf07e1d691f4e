import {
  killProcess,
  readStorage,
  signIn,
  startProcess,
  waitForStoredText
} from "../../../jest/app-process";
import {
  adminFirestore,
  createCustomer,
  expectDocument,
  getTimestampAgo,
  updateDocument
} from "../../../jest/backend";
import { createAssignedJob } from "../../../jest/jobs";
import { waitUntil } from "../../../jest/wait-until";

const HOUR_MS = 3_600_000;

const signOutUser = () => require("@/sync/sign-out").signOutUser();
const setLanguage = (language) => require("@/state/language-store").setLanguage(language);

async function startCustomerApp(profile) {
  const [customer, adapters] = await Promise.all([createCustomer(profile), startProcess()]);
  await signIn(customer);
  return { customer, ...adapters };
}

async function countPushTokens(user) {
  return (await adminFirestore.collection("pushTokens").where("userId", "==", user.id).get()).size;
}

describe("session", () => {
  test.each([false, true])("sign-in survives a restart with isOffline %s", async (isOffline) => {
    const { customer } = await startCustomerApp();

    const { firebase } = await startProcess({ storage: await killProcess(), isOffline });
    await firebase.auth.authStateReady();

    expect(firebase.auth.currentUser.uid).toBe(customer.id);
    expect(require("@/state/session-store").getProfile().name).toBe("Layla Haddad");
  });

  test.each([
    ["signing out", signOutUser],
    [
      "a deletion on another phone",
      ({ id }) => updateDocument(`users/${id}`, { deletedAt: getTimestampAgo(0) })
    ]
  ])("%s leaves nothing of the user in AsyncStorage", async (_action, endSession) => {
    const [{ customer, jobId }] = await Promise.all([createAssignedJob(), startProcess()]);
    await signIn(customer);
    await waitForStoredText("Samer Khalil");
    require("@/state/chat-store").markThreadRead(jobId, 1);
    require("@/state/outbox-store").enqueueMessage({
      threadId: "ended-job",
      senderId: customer.id,
      body: "Behind the bakery"
    });
    await waitForStoredText('"status":"failed"');

    await endSession(customer);

    const personalData = new RegExp(`${customer.id}|${jobId}|Layla|Samer|970599|Ramallah|bakery`);
    await waitUntil(async () =>
      expect(JSON.stringify(await readStorage())).not.toMatch(personalData)
    );
  });

  test("signing out unregisters the push token", async () => {
    const { customer } = await startCustomerApp();
    await waitUntil(async () => expect(await countPushTokens(customer)).toBe(1));

    await signOutUser();

    expect(await countPushTokens(customer)).toBe(0);
  });

  test("a sign-out that cannot unregister the push token keeps the user signed in", async () => {
    const { customer, firebase, network } = await startCustomerApp();
    await waitForStoredText("fake-token");
    await network.setOffline(true);

    await expect(signOutUser()).rejects.toMatchObject({ code: "functions/internal" });

    expect(firebase.auth.currentUser.uid).toBe(customer.id);
  });
});

describe("language", () => {
  test("a new phone takes the language of the profile", async () => {
    await startCustomerApp({ language: "ar" });

    expect(require("@/i18n").i18n.language).toBe("ar");
  });

  test("a chosen language is saved to the profile", async () => {
    const { customer } = await startCustomerApp();

    setLanguage("ar");

    await expectDocument(`users/${customer.id}`, { language: "ar" });
  });

  test("the language outlasts sign-out and a restart", async () => {
    await startCustomerApp({ language: "ar" });
    await signOutUser();

    await startProcess({ storage: await killProcess() });

    expect(require("@/i18n").i18n.language).toBe("ar");
  });
});

describe("server clock", () => {
  const getTrueTimeMs = Date.now;

  afterEach(() => {
    Date.now = getTrueTimeMs;
  });

  function setDeviceClockError(errorMs) {
    Date.now = () => getTrueTimeMs() + errorMs;
  }

  /** The remaining error is at most the duration of the call, which times out at 20 s. */
  function expectCorrectServerTime() {
    const { getServerTimeMs } = require("@/state/server-clock");
    return waitUntil(() =>
      expect(Math.abs(getServerTimeMs() - getTrueTimeMs())).toBeLessThan(20_000)
    );
  }

  test.each([-3, 3])(
    "a device clock that is off by %i h is corrected at sign-in",
    async (hours) => {
      setDeviceClockError(hours * HOUR_MS);

      await startCustomerApp();

      await expectCorrectServerTime();
    }
  );

  test("a device clock that was changed in Settings is corrected on return", async () => {
    setDeviceClockError(HOUR_MS);
    await startCustomerApp();
    await expectCorrectServerTime();

    setDeviceClockError(-HOUR_MS);
    await require("../../../jest/app-state").returnFromSettings();

    await expectCorrectServerTime();
  });
});
