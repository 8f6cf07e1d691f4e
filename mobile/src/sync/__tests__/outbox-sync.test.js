import { setTimeout as sleep } from "node:timers/promises";

import seedrandom from "seedrandom";

import { killProcess, signIn, startProcess } from "../../../jest/app-process";
import { readMessageBodies } from "../../../jest/backend";
import { createAssignedJob } from "../../../jest/jobs";
import { waitUntil } from "../../../jest/wait-until";

const SEED = process.env.SEED ?? String(Date.now());

let customer;
let driver;
let jobId;
let network;

beforeEach(async () => {
  ({ customer, driver, jobId } = await createAssignedJob());
  ({ network } = await startProcess());
  await signIn(customer);
});

const loadOutbox = () => require("@/state/outbox-store");
const getQueuedMessages = () => loadOutbox().useOutboxStore.getState().messages;
const waitForEmptyOutbox = () => waitUntil(() => expect(getQueuedMessages()).toEqual([]));

function enqueueMessage(body, fields) {
  loadOutbox().enqueueMessage({ threadId: jobId, senderId: customer.id, body, ...fields });
}

async function restartApp({ isOffline } = {}) {
  ({ network } = await startProcess({ storage: await killProcess(), isOffline }));
}

/** Leaves the phone offline, with `body` on the server and still in the outbox. */
async function loseAcknowledgement(body) {
  await network.setOffline(false);
  await waitForEmptyOutbox();
  network.dropResponsesAfter(body);
  enqueueMessage(body);
  await waitUntil(async () => expect(await readMessageBodies(jobId)).toContain(body));
  await network.setOffline(true);
  expect(getQueuedMessages()).toMatchObject([{ body, status: "waiting" }]);
}

test(`100 messages arrive once and in order through random faults (SEED=${SEED})`, async () => {
  const random = seedrandom(SEED);
  const bodies = Array.from({ length: 100 }, (_, index) => `Message ${index}.`);

  for (const body of bodies) {
    if (random() < 0.05) await loseAcknowledgement(body);
    else enqueueMessage(body);
    // The next fault interrupts the send at a random stage.
    await sleep(random() * 20);
    if (random() < 0.3) await network.setOffline(random() < 0.4);
    if (random() < 0.08) await restartApp({ isOffline: random() < 0.5 });
  }
  await network.setOffline(false);

  await waitForEmptyOutbox();
  expect(await readMessageBodies(jobId)).toEqual(bodies);
});

test.each([
  ["a reconnect", () => network.setOffline(false)],
  ["a restart", restartApp]
])("a message whose acknowledgement was lost counts as sent after %s", async (_name, recover) => {
  await loseAcknowledgement("Behind the bakery");

  await recover();

  await waitForEmptyOutbox();
  expect(await readMessageBodies(jobId)).toEqual(["Behind the bakery"]);
});

test("a refused message fails and does not block the next one", async () => {
  const supportThreadId = `support_${customer.id}`;
  await network.setOffline(true);
  enqueueMessage("Are you close?");
  enqueueMessage("My driver is late", { threadId: supportThreadId });
  await driver.callFunction("cancelJob", { jobId });

  await network.setOffline(false);

  await waitUntil(() =>
    expect(getQueuedMessages()).toMatchObject([{ body: "Are you close?", status: "failed" }])
  );
  expect(await readMessageBodies(supportThreadId)).toEqual(["My driver is late"]);
});

test("a queued message is never sent under the next account on the phone", async () => {
  await network.setOffline(true);
  enqueueMessage("From the customer");
  await require("@/api/account").signOutLocally();
  await network.setOffline(false);

  await signIn(driver);
  enqueueMessage("From the driver", { senderId: driver.id });

  await waitForEmptyOutbox();
  expect(await readMessageBodies(jobId)).toEqual(["From the driver"]);
});
