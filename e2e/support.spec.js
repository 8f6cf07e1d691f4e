import { createAssignedJob, readDocument } from "./support/backend.js";
import { test as baseTest, expect } from "./support/fixtures.js";

const test = baseTest.extend({
  /** An assigned job, open on the customer's phone, and an agent's phone. */
  async job({ users, openApp }, provide) {
    const [customer, driver] = [await users.createCustomer(), await users.createDriver()];
    const jobId = await createAssignedJob(customer, driver);
    const [app, agentApp] = [await openApp(customer), await openApp(await users.createAgent())];
    await provide({ app, agentApp, customer, driver, jobId });
  }
});

test("an agent answers a customer's question about a job and closes the thread", async ({
  job
}) => {
  const { app, agentApp, customer } = job;
  const threadCard = agentApp.getByTestId(`support_${customer.id}`);
  await app.tapButton("Support");
  await app.fillField("Message", "My driver isn't moving");
  await app.tapButton("Send");
  await expect(threadCard).toContainText("Tow · Assigned");

  await threadCard.click();
  await agentApp.fillField("Message", "I'm calling him now");
  await agentApp.tapButton("Send");
  await expect(app.getText("I'm calling him now")).toBeVisible();

  await agentApp.tapButton("Close thread");
  await agentApp.getByRole("dialog").getByRole("button", { name: "Close thread" }).click();
  await expect(agentApp.getText("Open threads")).toBeVisible();
  await expect(threadCard).toBeHidden();
});

test("an agent cancels a job with a reason that the customer sees", async ({ job }) => {
  const { app, agentApp, jobId } = job;
  await agentApp.tapTab("Jobs");
  await agentApp.getByTestId(`job-${jobId}`).click();

  await agentApp.tapButton("Cancel job");
  await agentApp.fillField("Reason", "The checkpoint is closed");
  await agentApp.tapButton("Yes, cancel");

  await expect(app.getText("Support cancelled this job")).toBeVisible();
  await expect(app.getText("Reason: The checkpoint is closed")).toBeVisible();
});

test("an agent reassigns a job at the same price", async ({ job, users, openApp }) => {
  const { app, agentApp, driver, jobId } = job;
  const newDriver = await users.createDriver({ name: "Yousef Awad" });
  const previousDriverApp = await openApp(driver);
  await agentApp.restart(`/dispatch/${jobId}`);

  await agentApp.tapButton("Reassign");
  await agentApp.getByRole("button", "Yousef Awad").click();
  await agentApp.tapButton("Assign");

  await expect(app.getText("Yousef Awad")).toBeVisible();
  await expect(previousDriverApp.getText("Support moved this job to another driver")).toBeVisible();
  expect(await readDocument(`jobs/${jobId}`)).toMatchObject({
    driverId: newDriver.id,
    agreedPrice: 170
  });
});
