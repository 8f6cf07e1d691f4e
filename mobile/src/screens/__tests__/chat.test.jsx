import { fireEvent, screen } from "@testing-library/react-native";

import {
  adminFirestore,
  backdateJob,
  createCustomer,
  fetchRecords,
  getTimestampAgo,
  readMessageBodies,
  writeDocuments
} from "../../../jest/backend";
import {
  enterText,
  findAlert,
  findButton,
  findHeading,
  findLabel,
  findRole,
  findText,
  pressButton
} from "../../../jest/interactions";
import { createAssignedJob } from "../../../jest/jobs";
import { adapters, openActiveJob, renderApp, tapPush } from "../../../jest/render-app";
import { waitUntil } from "../../../jest/wait-until";

async function openJobChat() {
  const assignment = await openActiveJob();
  await pressButton("Chat");
  await findHeading("No messages yet");
  return assignment;
}

/** Returns the id of the thread. */
async function openSupportChat() {
  const customer = await createCustomer();
  await renderApp(customer);
  await pressButton("Support");
  await findHeading("How can we help?");
  return `support_${customer.id}`;
}

async function sendMessage(body) {
  await enterText("Message", body);
  await pressButton("Send");
}

const getListedMessages = () => screen.getByTestId("message-list").props.data;

function getDirection(element) {
  return element.props.style?.direction ?? getDirection(element.parent);
}

describe("ticks", () => {
  test("a message is Sent, and Delivered once the other phone has it", async () => {
    const { driver, jobId } = await openJobChat();
    await sendMessage("Behind the bakery");
    await findRole("img", "Sent");

    await driver.callFunction("markMessagesDelivered", { threadId: jobId });

    expect(await findRole("img", "Delivered")).toBeVisible();
  });

  test("a message written offline is Waiting, and Sent after the reconnect", async () => {
    const threadId = await openSupportChat();
    await adapters.network.setOffline(true);
    await findAlert("No internet. Messages will send when you reconnect.");
    await sendMessage("I need help");
    await findRole("img", "Waiting");

    await adapters.network.setOffline(false);

    expect(await findRole("img", "Sent")).toBeVisible();
    expect(await readMessageBodies(threadId)).toEqual(["I need help"]);
  });

  test("a queued message is Not sent if the job ended meanwhile", async () => {
    const { driver, jobId } = await openJobChat();
    await adapters.network.setOffline(true);
    await sendMessage("Are you close?");
    await driver.callFunction("cancelJob", { jobId });

    await adapters.network.setOffline(false);

    expect(await findRole("img", "Not sent")).toBeVisible();
  });
});

describe("composer", () => {
  test("1,000 characters are sent", async () => {
    const threadId = await openSupportChat();

    await sendMessage("ش".repeat(1000));

    await findRole("img", "Sent");
    expect(await readMessageBodies(threadId)).toEqual(["ش".repeat(1000)]);
  });

  test("1,001 characters show an error and disable Send", async () => {
    await openSupportChat();

    await enterText("Message", "ش".repeat(1001));

    expect(await findAlert("Shorten the message to 1000 characters.")).toBeVisible();
    expect(await findButton("Send")).toBeDisabled();
  });

  test("a draft survives leaving the chat", async () => {
    await openSupportChat();
    await enterText("Message", "My car is");

    await pressButton("Back");
    await pressButton("Support");

    expect(await findLabel("Message")).toHaveDisplayValue("My car is");
  });
});

describe("messages", () => {
  test("a quick reply sent in Arabic is read in English", async () => {
    const { driver, jobId } = await openJobChat();

    await driver.sendMessage(jobId, "أنا في الطريق", "on_my_way");

    expect(await findText("On my way")).toBeVisible();
  });

  test("each bubble has the direction of its own text", async () => {
    await openSupportChat();

    await sendMessage("5 دقائق OK");
    await sendMessage("OK شكرًا");

    expect(getDirection(await findText("5 دقائق OK"))).toBe("rtl");
    expect(getDirection(await findText("OK شكرًا"))).toBe("ltr");
  });

  test("scrolling to the oldest of 30 messages loads the earlier ones", async () => {
    const { customer, jobId: threadId } = await createAssignedJob();
    const bodies = Array.from({ length: 33 }, (_, index) => `Message ${index}`);
    await writeDocuments(
      adminFirestore,
      bodies.map((body, index) => [
        `threads/${threadId}/messages/${index}`,
        { threadId, senderId: customer.id, body, sentAt: getTimestampAgo(index * 1000) }
      ])
    );
    await renderApp(customer);
    await pressButton("Chat");
    await findText("Message 0");
    expect(getListedMessages()).toHaveLength(30);

    fireEvent(screen.getByTestId("message-list"), "endReached");

    await waitUntil(() => expect(getListedMessages().map(({ body }) => body)).toEqual(bodies));
  });

  test("the chat of an ended job is read-only, and empty an hour later", async () => {
    const { driver, jobId } = await openJobChat();
    await driver.sendMessage(jobId, "The road is closed");
    await driver.callFunction("cancelJob", { jobId });
    await findAlert("The job has ended, so this chat is read-only.");
    await findText("The road is closed");
    expect(screen.queryByLabelText("Message")).toBeNull();

    await backdateJob(jobId, 3_600_000);

    expect(await findHeading("This chat is empty")).toBeVisible();
  });
});

describe("alerts", () => {
  test("the Chat button counts its unread messages until they are read", async () => {
    const { customer, driver, jobId } = await createAssignedJob();
    await driver.sendMessage(jobId, "Leaving now");
    await driver.sendMessage(jobId, "Five minutes");
    await renderApp(customer);
    const button = await findButton(/Unread messages: 2/);
    expect(button).toHaveProp("accessibilityHint", "Unread messages: 2");

    fireEvent.press(button);
    await findText("Five minutes");
    await pressButton("Back");

    expect(await findButton("Chat")).toHaveTextContent("Chat");
  });

  test("a message in the open chat raises no alert", async () => {
    const { customer, driver, jobId } = await openJobChat();
    const { alertStore } = adapters.push;
    const hasMessagePush = (pushes) => pushes.some(({ data }) => data.type === "message");

    await driver.sendMessage(jobId, "Five minutes");

    await waitUntil(async () => {
      const pushes = await fetchRecords("pushes", { userId: customer.id });
      expect(hasMessagePush(pushes.slice(0, alertStore.getState().receivedCount))).toBe(true);
    });
    expect(hasMessagePush(alertStore.getState().alerts)).toBe(false);
  });

  test("a message in a closed chat raises an alert that opens it", async () => {
    const { driver, jobId } = await openJobChat();
    await pressButton("Back");
    await findButton("Chat");
    await driver.sendMessage(jobId, "Five minutes");
    const getMessageAlert = () =>
      adapters.push.alertStore.getState().alerts.find(({ body }) => body === "Five minutes");
    await waitUntil(() => expect(getMessageAlert()).toBeDefined());

    await tapPush(getMessageAlert().data);

    expect(await findText("Five minutes")).toBeVisible();
  });
});

describe("push taps", () => {
  test("repeated taps leave one copy of each screen", async () => {
    const { jobId } = await openActiveJob();

    await tapPush({ type: "message", threadId: jobId });
    await tapPush({ type: "job", jobId });
    await tapPush({ type: "message", threadId: jobId });

    await findLabel("Message");
    expect(screen.getAllByLabelText("Message", { includeHiddenElements: true })).toHaveLength(1);
    expect(screen.getAllByTestId("eta", { includeHiddenElements: true })).toHaveLength(1);
  });

  test("an open sheet does not cover the screen that a tap opens", async () => {
    const { jobId } = await openActiveJob();
    await pressButton("Cancel request");
    await findHeading("Cancel this request?");

    await tapPush({ type: "message", threadId: jobId });

    await findLabel("Message");
    expect(screen.UNSAFE_queryByType("Modal")).toBeNull();
  });
});
