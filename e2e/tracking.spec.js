import { fileURLToPath } from "node:url";

import { getVehiclePhotoUrl } from "../dev/accounts.js";
import { createAssignedJob, NEAR_PICKUP, readDocument } from "./support/backend.js";
import { expect, test } from "./support/fixtures.js";

const BIRZEIT = { lat: 31.9696, lng: 35.1941 };

test("acceptance 6: the driver's marker moves within 10 seconds and the ETA updates", async ({
  users,
  openApp
}) => {
  const [customer, driver] = [
    await users.createCustomer(),
    await users.createDriver({ position: BIRZEIT })
  ];
  await createAssignedJob(customer, driver);
  const driverApp = await openApp(driver, { position: BIRZEIT });
  const app = await openApp(customer);
  await app.page.clock.install();
  await app.restart();
  await expect(app.getByTestId("eta")).toHaveText(/Arrives in 1\d min/);

  await driverApp.tapButton("Show the route");
  await driverApp.tapButton("I'm on the way");
  await driverApp.setDevice({ position: NEAR_PICKUP });

  await expect(app.page.getByTestId("marker-driver")).toHaveAttribute("data-lat", "31.9122", {
    timeout: 10_000
  });
  await app.page.clock.fastForward(30_000);
  await expect(app.getByTestId("eta")).toHaveText(/Arrives in [1-4] min/);
});

test("acceptance 11: a driver without location permission stays offline", async ({
  users,
  openApp
}) => {
  const driver = await users.createDriver({ position: null });
  const app = await openApp(driver, { locationAccess: "denied" });

  await app.getByRole("switch", "Online").click();
  await app.tapButton("Open settings");
  await app.tapButton("Not now");

  expect(await app.getOpenedLinks()).toEqual(["settings:app"]);
  await expect(app.getByRole("switch", "Online")).not.toBeChecked();
  expect(await readDocument(`presence/${driver.id}`)).toBeUndefined();
});

test("a new driver registers a vehicle and goes online", async ({ users, openApp }) => {
  const driver = await users.createDriver({ vehicle: null, position: null });
  const app = await openApp(driver);

  await app.tapButton("Set up my vehicle");
  await app.getByRole("checkbox", "Tow").click();
  await app.fillField("Plate number", " ٦-٤٨٢١-h ");
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.tapButton("Add a photo");
  await (await fileChooser).setFiles(fileURLToPath(getVehiclePhotoUrl("tow")));
  await app.getText("Change photo").waitFor();
  await app.tapButton("Save");
  await app.tapButton("Go online");

  await expect(app.getText("Watching for requests")).toBeVisible();
  expect(await readDocument(`vehicles/${driver.id}`)).toMatchObject({
    plate: "6-4821-H",
    services: ["tow"]
  });
});

test("a driver completes a job and both sides rate it", async ({ users, openApp }) => {
  const [customer, driver] = [await users.createCustomer(), await users.createDriver()];
  await createAssignedJob(customer, driver);
  const [app, driverApp] = [await openApp(customer), await openApp(driver)];

  for (const action of [
    "Show the route",
    "I'm on the way",
    "I've arrived",
    "Start the job",
    "Complete the job",
    "Yes, it's delivered"
  ]) {
    await driverApp.tapButton(action);
  }
  for (const [raterApp, stars] of [
    [app, "4 stars"],
    [driverApp, "5 stars"]
  ]) {
    await raterApp.getByRole("radio", stars).click();
    await raterApp.tapButton("Send rating");
    await raterApp.getText("Thanks for your rating.").waitFor();
  }

  expect(await readDocument(`users/${driver.id}`)).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  expect(await readDocument(`users/${customer.id}`)).toMatchObject({
    ratingAvg: 5,
    ratingCount: 1
  });
});

test("a start without a network shows the last job and can call the driver", async ({
  users,
  openApp
}) => {
  const customer = await users.createCustomer();
  await createAssignedJob(customer, await users.createDriver());
  const app = await openApp(customer);
  await app.getText("Samer Khalil").waitFor();

  await app.restartOffline();
  await app.tapButton("Call");

  await expect(app.getText("No internet.")).toBeVisible();
  await expect(app.getButton("Cancel request")).toBeDisabled();
  expect(await app.getOpenedLinks()).toEqual(["tel:+970599000202"]);
});
