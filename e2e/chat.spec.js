import { backdateJob, createAssignedJob } from "./support/backend.js";
import { test as baseTest, expect } from "./support/fixtures.js";

const test = baseTest.extend({
  /** A started job, with its chat open on the customer's phone. */
  async chat({ users, openApp }, provide) {
    const [customer, driver] = [await users.createCustomer(), await users.createDriver()];
    const jobId = await createAssignedJob(customer, driver, { status: "in_progress" });
    const app = await openApp(customer);
    await app.tapButton("Chat");
    await app.getText("No messages yet").waitFor();
    await provide({ app, driver, jobId });
  }
});

async function sendMessage(app, text) {
  await app.fillField("Message", text);
  await app.tapButton("Send");
}

async function getMessageAlerts(app) {
  const alerts = await app.getAlerts();
  return alerts.filter((alert) => alert.data.type === "message").map((alert) => alert.body);
}

test("acceptance 7: the driver sees a message live, and gets a push in the background", async ({
  chat,
  openApp
}) => {
  const driverApp = await openApp(chat.driver);
  await driverApp.tapButton("Chat");

  await sendMessage(chat.app, "I'm by the pharmacy");
  await expect(driverApp.getText("I'm by the pharmacy")).toBeVisible();
  await expect(chat.app.getByRole("img", "Delivered")).toBeVisible();

  await driverApp.setInBackground(true);
  await sendMessage(chat.app, "Use the back gate");
  await expect.poll(() => getMessageAlerts(driverApp)).toContain("Use the back gate");
});

test("tapping a message's push opens its chat", async ({ chat, openApp }) => {
  const driverApp = await openApp(chat.driver);
  await sendMessage(chat.app, "Use the back gate");
  await expect.poll(() => getMessageAlerts(driverApp)).toEqual(["Use the back gate"]);

  await driverApp.tapAlert("Use the back gate");

  await expect(driverApp.page).toHaveURL(`/chat/${chat.jobId}`);
});

test("acceptance 8: a completed job's chat is read-only, and empty after an hour", async ({
  chat
}) => {
  const { app, driver, jobId } = chat;
  await driver.sendMessage(jobId, "Almost there");

  await driver.callFunction("updateJobStatus", { jobId, status: "completed" });
  await expect(app.getText("this chat is read-only")).toBeVisible();
  await expect(app.getText("Almost there")).toBeVisible();
  await expect(app.getByRole("textbox", "Message")).toBeHidden();

  await backdateJob(jobId, 3_600_000);
  await app.restart(`/chat/${jobId}`);
  await expect(app.getText("This chat is empty")).toBeVisible();
});

test("acceptance 9: a message sent in airplane mode is delivered on reconnect", async ({
  chat,
  openApp
}) => {
  const driverApp = await openApp(chat.driver);
  await driverApp.tapButton("Chat");

  await chat.app.setOffline(true);
  await sendMessage(chat.app, "Still here");
  await expect(chat.app.getText("No internet.")).toBeVisible();
  await expect(chat.app.getByRole("img", "Waiting")).toBeVisible();

  await chat.app.setOffline(false);
  await expect(chat.app.getByRole("img", "Delivered")).toBeVisible();
  await expect(driverApp.getByTestId("message")).toHaveText([/Still here/]);
});
