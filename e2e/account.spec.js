import { createAssignedJob, readDocument } from "./support/backend.js";
import { expect, test } from "./support/fixtures.js";

test("acceptance 10: deletion is blocked during a job and succeeds after it", async ({
  users,
  openApp
}) => {
  const [customer, driver] = [await users.createCustomer(), await users.createDriver()];
  const jobId = await createAssignedJob(customer, driver, { status: "in_progress" });
  const app = await openApp(customer);
  await app.tapButton("Back");
  await app.tapTab("Profile");

  await app.tapButton("Delete my account");
  await expect(
    app.getText("You can delete your account once your job is completed or cancelled.")
  ).toBeVisible();
  await app.tapButton("Not now");

  await driver.callFunction("updateJobStatus", { jobId, status: "completed" });
  await app.getText("Delivered").waitFor();
  await app.tapButton("Not now");
  await app.tapButton("Delete my account");
  await app.tapButton("Delete for good");
  await expect(app.getButton("Send code")).toBeVisible();
  expect(await readDocument(`users/${customer.id}`)).toMatchObject({
    name: null,
    phone: null,
    email: null
  });
});

test("a driver's history shows a job whose customer deleted their account", async ({
  users,
  openApp
}) => {
  const [customer, driver] = [await users.createCustomer(), await users.createDriver()];
  const jobId = await createAssignedJob(customer, driver, { status: "completed" });
  await customer.callFunction("deleteAccount");
  const app = await openApp(driver);

  await app.restart(`/jobs/${jobId}`);

  await expect(app.getText("Deleted account")).toBeVisible();
  await expect(app.getText("Address removed")).toBeVisible();
});

test("signing out takes a driver offline", async ({ users, openApp }) => {
  const driver = await users.createDriver();
  const app = await openApp(driver);
  await app.getText("Watching for requests").waitFor();
  await app.tapTab("Profile");

  await app.tapButton("Sign out");
  await app.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await expect(app.getButton("Send code")).toBeVisible();
  expect((await readDocument(`presence/${driver.id}`)).online).toBe(false);
});
