import { fetchRecords } from "../dev/records.js";
import { requestJob } from "../dev/request-job.js";
import { backdateJob, createAssignedJob, NEAR_PICKUP, readDocument } from "./support/backend.js";
import { chooseDrop, confirmEstimate, openTowEstimate } from "./support/booking.js";
import { expect, test } from "./support/fixtures.js";

test("acceptance 3: an accepted offer assigns the job and rejects the others", async ({
  users,
  openApp
}) => {
  const driver = await users.createDriver({ position: null });
  const otherDriver = await users.createDriver({ name: "Yousef Awad" });
  const driverApp = await openApp(driver, { position: NEAR_PICKUP });
  await driverApp.tapButton("Go online");
  const app = await openApp(await users.createCustomer());

  await openTowEstimate(app, "Birzeit");
  const jobId = await confirmEstimate(app);
  await otherDriver.sendOffer(jobId, { price: 150, etaMin: 9 });
  await driverApp.tapButton("Send offer");
  await driverApp.fillField("Your price", "١٧٥");
  await driverApp.tapButton("Send this offer");
  await app.getByTestId(`offer-${driver.id}`).getByRole("button", { name: "Accept" }).click();

  await expect(app.getText("Agreed price")).toBeVisible();
  await expect(driverApp.getText("You have been assigned")).toBeVisible();
  expect(await readDocument(`jobs/${jobId}`)).toMatchObject({
    status: "assigned",
    driverId: driver.id,
    agreedPrice: 175
  });
  await expect
    .poll(() => readDocument(`jobs/${jobId}/offers/${otherDriver.id}`))
    .toMatchObject({ status: "rejected" });
});

test("acceptance 4: the nearest driver is assigned after 90 seconds", async ({
  users,
  openApp
}) => {
  await users.createDriver({ name: "Five Kilometres", position: { lat: 31.9488, lng: 35.2034 } });
  const nearDriver = await users.createDriver({
    name: "Two Kilometres",
    position: { lat: 31.9218, lng: 35.2034 }
  });
  const customer = await users.createCustomer();
  const app = await openApp(customer);
  const jobId = await requestJob(customer);

  await backdateJob(jobId, 90_000);

  await expect(app.getText("Two Kilometres")).toBeVisible();
  expect(await readDocument(`jobs/${jobId}`)).toMatchObject({
    driverId: nearDriver.id,
    agreedPrice: 159
  });
});

test("acceptance 5: a request expires after 10 minutes and the customer is notified", async ({
  users,
  openApp
}) => {
  const customer = await users.createCustomer();
  const jobId = await requestJob(customer);
  const app = await openApp(customer);
  await app.getText("Finding drivers").waitFor();

  await backdateJob(jobId, 600_000);

  await expect(app.getText("No driver found")).toBeVisible();
  expect((await readDocument(`jobs/${jobId}`)).status).toBe("expired");
  await expect
    .poll(() => fetchRecords("pushes", { userId: customer.id }))
    .toMatchObject([{ title: "No driver found", data: { jobId } }]);
});

test("a scheduled request starts its search 30 minutes before its time", async ({
  users,
  openApp
}) => {
  const app = await openApp(await users.createCustomer());
  const scheduledDay = new Date(Date.now() + 2 * 86_400_000).toISOString().slice(0, 10);
  await app.getByRole("button", /^Furniture/).click();
  await chooseDrop(app, "Birzeit");
  await app.tapButton("Now");
  await app.getByTestId("date-time-picker").fill(`${scheduledDay}T09:00`);
  await app.tapButton("Set time");
  await app.tapButton("Confirm locations");
  const jobId = await confirmEstimate(app);
  await app.getText("We'll start looking for a driver at 8:30 AM").waitFor();

  const { scheduledAt } = await readDocument(`jobs/${jobId}`);
  await backdateJob(jobId, scheduledAt.toMillis() - Date.now() - 1_800_000);

  await expect(app.getText("Finding drivers")).toBeVisible();
});

test("a withdrawn offer can no longer be accepted", async ({ users, openApp }) => {
  const customer = await users.createCustomer();
  const driverApp = await openApp(await users.createDriver());
  const app = await openApp(customer);
  await requestJob(customer);
  await driverApp.tapButton("Accept at estimate");
  await app.getButton("Accept").waitFor();

  await driverApp.tapButton("Withdraw");

  await expect(app.getText("The driver withdrew this offer")).toBeVisible();
  await expect(app.getButton("Accept")).toBeHidden();
});

test("a driver learns that another driver was chosen", async ({ users, openApp }) => {
  const customer = await users.createCustomer();
  const [driver, acceptedDriver] = [await users.createDriver(), await users.createDriver()];
  const app = await openApp(driver);
  const jobId = await requestJob(customer);
  await driver.sendOffer(jobId, { price: 180, etaMin: 5 });
  await acceptedDriver.sendOffer(jobId, { price: 150, etaMin: 5 });

  await customer.callFunction("acceptOffer", {
    jobId,
    driverId: acceptedDriver.id,
    expectedPrice: 150
  });

  await expect(app.getText("Another driver was chosen over your offer of ₪180.")).toBeVisible();
});

test("a customer's cancellation reaches the driver with its reason", async ({ users, openApp }) => {
  const [customer, driver] = [await users.createCustomer(), await users.createDriver()];
  await createAssignedJob(customer, driver);
  const [app, driverApp] = [await openApp(customer), await openApp(driver)];
  await driverApp.getText("You have been assigned").waitFor();

  await app.tapButton("Cancel request");
  await app.getByRole("radio", "Found other help").click();
  await app.tapButton("Yes, cancel");

  await expect(driverApp.getText("The customer cancelled")).toBeVisible();
  await expect(driverApp.getText("Reason: Found other help")).toBeVisible();
});

test("one tap searches again after the driver cancels", async ({ users, openApp }) => {
  const [customer, driver] = [await users.createCustomer(), await users.createDriver()];
  const jobId = await createAssignedJob(customer, driver);
  const app = await openApp(customer);
  await app.getText("Agreed price").waitFor();
  await driver.callFunction("cancelJob", { jobId, cancelNote: "road_closed" });

  await app.getByRole("button", "Try again").click();

  await expect(app.getText("Finding drivers")).toBeVisible();
  expect(app.page.url()).not.toContain(jobId);
});
