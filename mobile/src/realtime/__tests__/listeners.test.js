import { getDoc, getDocs, onSnapshot } from "firebase/firestore";

import { setAdapters } from "@/adapters/registry";
import { getCollectionRef, getDocumentRef } from "@/api/documents";
import { listenToDocument, listenToQuery } from "@/realtime/listeners";
import { scheduleRetry } from "@/realtime/retry";

import { signInAs } from "../../../../dev/emulator-connection";
import { adminFirestore, createCustomer } from "../../../jest/backend";
import { startNetworkProxy } from "../../../jest/network-proxy";
import { closeTestAdapters, createTestAdapters } from "../../../jest/test-adapters";
import { waitUntil } from "../../../jest/wait-until";

jest.mock("@/realtime/retry");
// The real function, observed: the emulator cannot end a listener with a transient error.
jest.mock("firebase/firestore", () => {
  const sdk = jest.requireActual("firebase/firestore");
  return { ...sdk, onSnapshot: jest.fn(sdk.onSnapshot) };
});

const onData = jest.fn();
const onError = jest.fn();
const cancelRetry = jest.fn();

let adapters;
let userPath;
let stopListening;

beforeEach(async () => {
  jest.clearAllMocks();
  scheduleRetry.mockReturnValue(cancelRetry);
  const { id } = await createCustomer();
  userPath = `users/${id}`;
  adapters = createTestAdapters(await startNetworkProxy());
  setAdapters(adapters);
  await signInAs(adapters.firebase.auth, id);
});

afterEach(() => {
  stopListening();
  return closeTestAdapters(adapters);
});

const waitForData = (data) => waitUntil(() => expect(onData.mock.lastCall).toMatchObject([data]));
const saveAddress = (id) => adminFirestore.doc(`${userPath}/savedAddresses/${id}`).set({ lat: 1 });

function failListener() {
  const unsubscribe = onSnapshot.mock.results.at(-1).value;
  const handleError = onSnapshot.mock.lastCall.at(-1);
  unsubscribe();
  handleError({ code: "resource-exhausted" });
}

function failAndRetryListener() {
  failListener();
  const [, runRetry] = scheduleRetry.mock.lastCall;
  runRetry();
}

describe("after an error", () => {
  beforeEach(() => {
    stopListening = listenToDocument(getDocumentRef(userPath), onData, onError);
  });

  test("the retry delivers the document", async () => {
    failAndRetryListener();

    expect(onError).toHaveBeenCalledWith({ code: "resource-exhausted" });
    await waitForData({ name: "Layla Haddad" });
  });

  test("the backoff grows until the server answers, and then starts again", async () => {
    failAndRetryListener();
    failAndRetryListener();
    await waitForData({ name: "Layla Haddad" });
    await getDoc(getDocumentRef(userPath));
    failListener();

    expect(scheduleRetry.mock.calls.map(([failureCount]) => failureCount)).toEqual([1, 2, 1]);
  });

  test("stopping cancels the retry", () => {
    failListener();

    stopListening();

    expect(cancelRetry).toHaveBeenCalledTimes(1);
  });
});

test("a refusal by the rules is reported and not retried", async () => {
  stopListening = listenToDocument(getDocumentRef("users/another-user"), onData, onError);

  await waitUntil(() => expect(onError.mock.lastCall[0].code).toBe("permission-denied"));
  expect(scheduleRetry).not.toHaveBeenCalled();
});

test("a document is not reported as missing while offline, and arrives on reconnect", async () => {
  await adapters.network.setOffline(true);
  stopListening = listenToDocument(getDocumentRef(userPath), onData);
  await expect(getDoc(getDocumentRef(userPath))).rejects.toMatchObject({ code: "unavailable" });

  await adapters.network.setOffline(false);

  await waitForData({ name: "Layla Haddad" });
  expect(onData).not.toHaveBeenCalledWith(null);
});

test("a query is not reported as empty while offline, and arrives on reconnect", async () => {
  const addresses = getCollectionRef(userPath, "savedAddresses");
  await saveAddress("home");
  await adapters.network.setOffline(true);
  stopListening = listenToQuery(addresses, onData);
  expect((await getDocs(addresses)).empty).toBe(true);

  await adapters.network.setOffline(false);

  await waitForData([{ id: "home" }]);
  expect(onData).not.toHaveBeenCalledWith([]);
});

test("an unchanged record of a query keeps its identity", async () => {
  await saveAddress("home");
  stopListening = listenToQuery(getCollectionRef(userPath, "savedAddresses"), onData);
  await waitForData([{ id: "home" }]);
  const [[home]] = onData.mock.lastCall;

  await saveAddress("work");

  await waitForData([{ id: "home" }, { id: "work" }]);
  expect(onData.mock.lastCall[0][0]).toBe(home);
});
