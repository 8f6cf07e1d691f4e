import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import {
  createAgent,
  createCustomer,
  createDriver,
  expectDocument,
  getPointNorthOfPickup,
  getTimestampAgo,
  readDocument,
  readMessageBodies,
  updateDocument
} from "../../../jest/backend";
import {
  enterText,
  findButton,
  findHeading,
  findRole,
  findTestId,
  findText,
  getText,
  pressButton,
  pressControl
} from "../../../jest/interactions";
import { createAssignedJob, createSearchingJob } from "../../../jest/jobs";
import { renderApp } from "../../../jest/render-app";
import { waitUntil } from "../../../jest/wait-until";

const MINUTE_MS = 60_000;

/** Returns the id of a new customer's thread, in which they wrote `ageMs` ago. */
async function createThread(ageMs) {
  const customer = await createCustomer();
  const threadId = `support_${customer.id}`;
  await customer.sendMessage(threadId, "My driver is late");
  await expectDocument(`supportThreads/${threadId}`, { status: "open" });
  const sentAt = getTimestampAgo(ageMs);
  await updateDocument(`supportThreads/${threadId}`, { openedAt: sentAt, waitingSince: sentAt });
  return threadId;
}

async function openThread() {
  const [threadId, agent] = await Promise.all([createThread(30 * MINUTE_MS), createAgent()]);
  await renderApp(agent);
  fireEvent.press(await findTestId(threadId));
  return threadId;
}

async function openJob(jobId) {
  await renderApp(await createAgent());
  await findHeading("Open threads");
  act(() => router.push(`/dispatch/${jobId}`));
}

/** An agent also sees the rows of the tests that run in parallel. */
function sortByListOrder(testIds) {
  const rows = screen.queryAllByTestId(new RegExp(testIds.join("|")));
  return rows.map((row) => row.props.testID);
}

describe("threads", () => {
  test("open threads are listed oldest first, with their waiting time", async () => {
    const newerId = await createThread(30 * MINUTE_MS);
    const olderId = await createThread(45 * MINUTE_MS);

    await renderApp(await createAgent());

    expect(await findTestId(olderId)).toHaveTextContent(/Waiting 45 min.*My driver is late/);
    expect(sortByListOrder([newerId, olderId])).toEqual([olderId, newerId]);
  });

  test("a reply is added to the user's thread", async () => {
    const threadId = await openThread();

    await enterText("Message", "I am calling him now");
    await pressButton("Send");

    await findRole("img", "Sent");
    expect(await readMessageBodies(threadId)).toEqual([
      "My driver is late",
      "I am calling him now"
    ]);
  });

  test("a closed thread leaves the list", async () => {
    const threadId = await openThread();

    await pressButton("Close thread");
    await findHeading("Close this thread?");
    await pressButton("Close thread");

    await findHeading("Open threads");
    await waitUntil(() => expect(sortByListOrder([threadId])).toEqual([]));
  });
});

describe("jobs", () => {
  test("a stuck job is listed before an older one, with its reason", async () => {
    const [older, stuck] = await Promise.all([createAssignedJob(), createAssignedJob()]);
    await Promise.all([
      updateDocument(`jobs/${older.jobId}`, { searchStartedAt: getTimestampAgo(4 * MINUTE_MS) }),
      updateDocument(`presence/${stuck.driver.id}`, { updatedAt: getTimestampAgo(3 * MINUTE_MS) })
    ]);
    const testIds = [`job-${stuck.jobId}`, `job-${older.jobId}`];
    await renderApp(await createAgent());

    await pressControl("tab", "Jobs");

    await waitUntil(() => expect(sortByListOrder(testIds)).toEqual(testIds));
    expect(await findTestId(testIds[0])).toHaveTextContent(/The driver's position isn't updating/);
  });

  test("the detail shows both phone numbers", async () => {
    const { jobId } = await createAssignedJob();

    await openJob(jobId);

    expect(await findText(/\+970599000201/)).toBeVisible();
    expect(await findText(/\+970599000202/)).toBeVisible();
  });

  test("a job is cancelled only with a reason", async () => {
    const jobId = await createSearchingJob(await createCustomer());
    await openJob(jobId);
    await pressButton("Cancel job");
    expect(await findButton("Yes, cancel")).toBeDisabled();

    await enterText("Reason", "Duplicate request");
    await pressButton("Yes, cancel");

    await findHeading("Tow · Cancelled");
    expect(await readDocument(`jobs/${jobId}`)).toMatchObject({
      cancelReason: "agent",
      cancelNote: "Duplicate request"
    });
  });

  test("the free drivers are listed nearest first", async () => {
    const [jobId] = await Promise.all([
      createSearchingJob(await createCustomer()),
      createDriver({ name: "Adel Far", position: getPointNorthOfPickup(5) }),
      createDriver({ name: "Ziad Near", position: getPointNorthOfPickup(3) })
    ]);
    await openJob(jobId);

    await pressButton("Assign a driver");

    await findButton("Ziad Near");
    expect(screen.getAllByText(/ km$/).map(getText)).toEqual(["3 km", "5 km"]);
  });

  test("a reassigned job keeps its price", async () => {
    const [{ jobId }, driver] = await Promise.all([
      createAssignedJob(),
      createDriver({ name: "Yousef Awad" })
    ]);
    await openJob(jobId);

    await pressButton("Reassign");
    await pressButton("Yousef Awad");
    await pressButton("Assign");

    await findHeading("Tow · Assigned");
    expect(await readDocument(`jobs/${jobId}`)).toMatchObject({
      driverId: driver.id,
      agreedPrice: 170
    });
  });
});
