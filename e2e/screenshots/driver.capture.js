import { fileURLToPath } from "node:url";

import { DAY_MS } from "@shayyal/backend/domain/limits";

import { getVehiclePhotoUrl } from "../../dev/accounts.js";
import { requestJob } from "../../dev/request-job.js";
import { backdateJob, createAssignedJob, NEAR_PICKUP } from "../support/backend.js";
import { failService, stallService, test } from "./fixtures.js";

test("driver setup", async ({ users, openApp, capture, t, samples }) => {
  const driver = await users.createDriver({
    name: samples.drivers[0],
    vehicle: null,
    position: null
  });
  const app = await openApp(driver, { locationAccess: "denied" });
  await capture(app, "driver-no-vehicle", t("driver.noVehicleTitle"));
  await app.tapButton(t("driver.addVehicle"));
  await app.tapButton(t("common.save"));
  await capture(app, "driver-vehicle-invalid", t("errors.service_required"));

  await app.getByRole("checkbox", t("service.tow")).click();
  await app.fillField(t("vehicle.plate"), "6-4821-93");
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.tapButton(t("vehicle.addPhoto"));
  await (await fileChooser).setFiles(fileURLToPath(getVehiclePhotoUrl("tow")));
  await capture(app, "driver-vehicle", t("vehicle.changePhoto"));
  await app.tapButton(t("common.save"));
  await capture(app, "driver-offline", t("driver.offlineTitle"));
  await app.tapButton(t("driver.goOnline"));
  await capture(app, "driver-location-denied", t("location.requiredTitle"));
  await app.tapButton(t("common.notNow"));
  await app.tapTab(t("tabs.job"));
  await capture(app, "driver-no-job", t("driver.noJobTitle"));
  await app.restart("/history");
  await capture(app, "driver-history-empty", t("jobs.driverEmptyTitle"));
  await stallService(app, "firestore");
  await app.restart();
  await capture(app, "driver-loading");
  await failService(app, "firestore");
  await app.restart("/earnings");
  await capture(app, "driver-earnings-error", t("loadError.title"));
});

test("driver job", async ({ users, openApp, capture, t, samples }) => {
  const customer = await users.createCustomer({ name: samples.customer });
  const driver = await users.createDriver({ name: samples.drivers[0] });
  const app = await openApp(driver, { position: NEAR_PICKUP });
  await capture(app, "driver-requests-empty", t("driver.noRequestsTitle"));
  const jobId = await requestJob(customer, { note: samples.note });
  const furnitureJobId = await requestJob(customer, {
    service: "furniture",
    details: { rooms: 3, floor: 2, elevator: false }
  });
  await app
    .getByTestId(`request-${furnitureJobId}`)
    .getByRole("button", { name: t("offer.send") })
    .click();
  await capture(app, "driver-offer", t("offer.title"));
  await app.tapButton(t("offer.submit"));
  await app.getText(t("offer.withdraw")).waitFor();
  await app.getText(t("driver.requestsTitle")).scrollIntoViewIfNeeded();
  await capture(app, "driver-requests", t("offer.withdraw"));
  await customer.callFunction("cancelJob", { jobId: furnitureJobId });
  await capture(app, "driver-offer-lost", t("common.ok"));

  await driver.sendOffer(jobId, { price: 170, etaMin: 4 });
  await customer.callFunction("acceptOffer", { jobId, driverId: driver.id, expectedPrice: 170 });
  await capture(app, "driver-assigned", t("driver.assignedTitle"));
  await app.tapButton(t("driver.assignedAction"));
  await app.tapButton(t("driver.action.en_route"));
  await capture(app, "driver-job", t("driver.action.arrived"));
  await app.setDevice({ locationAccess: "disabled" });
  await capture(app, "driver-location-off", t("location.blockedTitle"));
  await app.setDevice({ locationAccess: "precise" });
  await app.tapButton(t("driver.action.arrived"));
  await capture(app, "driver-job-arrived", t("driver.action.in_progress"));
  await app.tapButton(t("driver.action.in_progress"));
  await app.getButton(t("driver.action.completed")).waitFor();
  await app.setOffline(true);
  await capture(app, "driver-job-offline", t("offline.banner"));
  await app.setOffline(false);
  await app.tapButton(t("driver.action.completed"));
  await capture(app, "driver-complete", t("driver.completeTitle"));
  await app.tapButton(t("driver.completeConfirm"));
  await capture(app, "driver-completed", t("rating.comment"));

  const cancelledJobId = await createAssignedJob(customer, driver);
  await app.getText(t("driver.assignedTitle")).waitFor();
  await customer.callFunction("cancelJob", {
    jobId: cancelledJobId,
    cancelNote: "found_other_help"
  });
  await capture(app, "driver-job-cancelled", t("driver.lostJob.customer"));

  const reassignedJobId = await createAssignedJob(customer, driver);
  await app.getText(t("driver.assignedTitle")).waitFor();
  const [agent, otherDriver] = [await users.createAgent(), await users.createDriver()];
  await agent.callFunction("reassignJob", { jobId: reassignedJobId, driverId: otherDriver.id });
  await capture(app, "driver-job-reassigned", t("driver.lostJob.reassigned"));
});

test("driver profile", async ({ users, openApp, capture, t, samples }) => {
  const customer = await users.createCustomer({ name: samples.customer });
  const driver = await users.createDriver({
    name: samples.drivers[0],
    ratingAvg: 4.9,
    ratingCount: 212
  });
  for (const ageInDays of [0, 0, 1, 2, 2, 2, 4, 6]) {
    await backdateJob(
      await createAssignedJob(customer, driver, { status: "completed" }),
      ageInDays * DAY_MS
    );
  }
  const app = await openApp(driver);
  await app.tapTab(t("tabs.profile"));
  await capture(app, "driver-profile", t("earnings.title"));
  await app.tapButton(t("earnings.title"));
  await capture(app, "driver-earnings", t("earnings.chart"));
  await app.tapButton(t("common.back"));
  await app.tapButton(t("jobs.historyTitle"));
  await capture(app, "driver-history", t("jobs.section.past"));
});
