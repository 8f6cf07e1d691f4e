import { screen } from "@testing-library/react-native";

import { returnFromSettings } from "../../../jest/app-state";
import {
  createAgent,
  createCustomer,
  createDriver,
  expectDocument,
  getPointNorthOfPickup,
  getTimestampAgo,
  PICKUP,
  readDocument,
  updateDocument
} from "../../../jest/backend";
import {
  enterText,
  findAlert,
  findButton,
  findHeading,
  findLabel,
  findRole,
  findTestId,
  findText,
  pressButton,
  pressControl
} from "../../../jest/interactions";
import { createAssignedJob, createCompletedJob, createSearchingJob } from "../../../jest/jobs";
import { adapters, deviceStore, renderApp, tapPush } from "../../../jest/render-app";
import { waitUntil } from "../../../jest/wait-until";

const PHOTO_URL = "data:image/jpeg;base64,/9j/4AAQ";

async function openVehicleSetup() {
  const driver = await createDriver({ vehicle: null, position: null });
  await renderApp(driver);
  await pressButton("Set up my vehicle");
  return driver;
}

async function openOfflineDriver(device) {
  const driver = await createDriver();
  await updateDocument(`presence/${driver.id}`, { online: false });
  await renderApp(driver, device);
  await findHeading("Ready for work?");
  return driver;
}

/** Shows an online driver one request, which is estimated at ₪160. */
async function openRequest() {
  const [customer, driver] = await Promise.all([createCustomer(), createDriver()]);
  const [jobId] = await Promise.all([createSearchingJob(customer), renderApp(driver)]);
  await findHeading("Requests near you");
  return { customer, jobId, offerPath: `jobs/${jobId}/offers/${driver.id}` };
}

async function openAssignedJob() {
  const assignment = await createAssignedJob();
  await renderApp(assignment.driver);
  await findHeading("You have been assigned");
  return assignment;
}

describe("vehicle setup", () => {
  test("a vehicle with a plate in Arabic digits is saved", async () => {
    const driver = await openVehicleSetup();
    adapters.pickPhoto.mockResolvedValueOnce(PHOTO_URL);

    await pressControl("checkbox", "Cargo");
    await enterText("Plate number", "٦-٤٨٢١-٩٣");
    await pressControl("radio", "Large");
    await pressButton("Add a photo");
    await findButton("Change photo");
    await pressButton("Save");

    await expectDocument(`vehicles/${driver.id}`, {
      services: ["cargo"],
      plate: "6-4821-93",
      capacity: "large",
      photoUrl: PHOTO_URL
    });
  });

  test("each invalid field shows its error and keeps its value", async () => {
    await openVehicleSetup();

    await enterText("Plate number", "6");
    await pressButton("Save");

    expect(await findAlert("Choose at least one service.")).toBeVisible();
    expect(await findAlert("Enter a plate of 2 to 12 characters.")).toBeVisible();
    expect(await findAlert("Add a photo of your vehicle.")).toBeVisible();
    expect(await findLabel("Plate number")).toHaveDisplayValue("6");
  });
});

describe("online switch", () => {
  test("going online publishes the device's position", async () => {
    const driver = await openOfflineDriver();

    await pressControl("switch", "Online");

    await findHeading("Watching for requests");
    expect(await readDocument(`presence/${driver.id}`)).toMatchObject({ online: true, ...PICKUP });
  });

  test.each(["denied", "approximate"])(
    "with %s location, the driver is sent to Settings and stays offline",
    async (locationAccess) => {
      const driver = await openOfflineDriver({ locationAccess });

      await pressControl("switch", "Online");
      await pressButton("Open settings");

      expect(deviceStore.getState().openedLinks).toEqual(["settings:app"]);
      expect(await readDocument(`presence/${driver.id}`)).toMatchObject({ online: false });
    }
  );

  test("the switch is disabled without a network", async () => {
    await openOfflineDriver();

    await adapters.network.setOffline(true);

    await findAlert(/No internet/);
    expect(await findRole("switch", "Online")).toBeDisabled();
  });

  test("going offline is refused during a job", async () => {
    await openAssignedJob();

    await pressControl("tab", "Requests");
    await pressControl("switch", "Online");

    expect(await findAlert("You can go offline when your job ends.")).toBeVisible();
  });
});

describe("requests", () => {
  test("only requests within 25 km that the vehicle can serve are listed", async () => {
    const vehicle = { services: ["tow", "cargo"], capacity: "medium" };
    const [customer, driver] = await Promise.all([createCustomer(), createDriver({ vehicle })]);
    const [jobId] = await Promise.all([
      createSearchingJob(customer, { pickupLat: getPointNorthOfPickup(24).lat }),
      createSearchingJob(customer, { pickupLat: getPointNorthOfPickup(25.5).lat }),
      createSearchingJob(customer, { service: "cargo", details: { load: "large" } })
    ]);

    await renderApp(driver);

    expect(await findText("1 request within 25 km")).toBeVisible();
    expect(await findTestId(`request-${jobId}`)).toHaveTextContent(/24 km from you/);
  });

  test("Accept at estimate offers the estimate", async () => {
    const { offerPath } = await openRequest();

    await pressButton("Accept at estimate");

    await expectDocument(offerPath, { price: 160, status: "pending" });
  });

  test("150% of the estimate, typed in Arabic digits, is offered", async () => {
    await openRequest();

    await pressButton("Send offer");
    await enterText("Your price", "٢٤٠");
    await pressButton("Send this offer");

    expect(await findAlert("Your offer of ₪240 is with the customer")).toBeVisible();
  });

  test("a price below 50% shows an error and stays in the field", async () => {
    await openRequest();

    await pressButton("Send offer");
    await enterText("Your price", "79");
    await pressButton("Send this offer");

    expect(await findAlert("Enter a whole price within the range above.")).toBeVisible();
    expect(await findLabel("Your price")).toHaveDisplayValue("79");
  });

  test("an offer after the window shows the refusal of the rules", async () => {
    const { jobId } = await openRequest();
    await updateDocument(`openRequests/${jobId}`, { offersCloseAt: getTimestampAgo(1000) });

    await pressButton("Accept at estimate");

    expect(await findAlert(/Your offer wasn't sent/)).toBeVisible();
  });

  test("Withdraw deletes the offer", async () => {
    const { offerPath } = await openRequest();
    await pressButton("Accept at estimate");

    await pressButton("Withdraw");

    await waitUntil(async () => expect(await readDocument(offerPath)).toBeUndefined());
  });

  test("a driver whose offer lost is told that another was chosen", async () => {
    const [{ customer, jobId }, winner] = await Promise.all([openRequest(), createDriver()]);
    await pressButton("Accept at estimate");
    await findButton("Withdraw");

    await winner.sendOffer(jobId, { price: 150, etaMin: 4 });
    await customer.callFunction("acceptOffer", { jobId, driverId: winner.id, expectedPrice: 150 });

    expect(await findAlert("Another driver was chosen over your offer of ₪160.")).toBeVisible();
  });
});

describe("job", () => {
  test("the four status buttons complete the job", async () => {
    const { jobId } = await openAssignedJob();
    await pressButton("Show the route");

    for (const name of ["I'm on the way", "I've arrived", "Start the job", "Complete the job"])
      await pressButton(name);
    await pressButton("Yes, it's delivered");

    await findHeading(/How was it with .Layla/);
    expect(await readDocument(`jobs/${jobId}`)).toMatchObject({ status: "completed" });
  });

  test("a job push over an unsaved form leaves one set of tabs", async () => {
    await renderApp(await createDriver());
    await pressControl("tab", "Profile");
    await pressButton("Edit profile");
    await enterText("Name", "Samer K");

    await tapPush({ type: "job" });

    await findHeading("Discard your changes?");
    expect(screen.getAllByRole("tab", { includeHiddenElements: true })).toHaveLength(3);
  });

  test("the customer's cancellation is shown", async () => {
    const { customer, jobId } = await openAssignedJob();

    await customer.callFunction("cancelJob", { jobId });

    expect(await findHeading("The customer cancelled")).toBeVisible();
  });

  test("a reassignment by support is shown", async () => {
    const [{ jobId }, agent, otherDriver] = await Promise.all([
      openAssignedJob(),
      createAgent(),
      createDriver()
    ]);

    await agent.callFunction("reassignJob", { jobId, driverId: otherDriver.id });

    expect(await findHeading("Support moved this job to another driver")).toBeVisible();
  });

  test("location that goes off blocks the job until it is back on", async () => {
    await openAssignedJob();

    deviceStore.setState({ locationAccess: "disabled" });
    await returnFromSettings();
    await findHeading("Turn location back on");
    expect(screen.queryByText("Show the route")).toBeNull();

    deviceStore.setState({ locationAccess: "precise" });
    await returnFromSettings();
    expect(await findButton("Show the route")).toBeVisible();
  });

  test.each([
    ["Earnings", () => findLabel("Today · ₪170")],
    ["Job history", () => findButton("₪170")]
  ])("%s shows the price of a completed job", async (linkName, findPrice) => {
    const { driver } = await createCompletedJob();
    await renderApp(driver);

    await pressControl("tab", "Profile");
    await pressButton(linkName);

    expect(await findPrice()).toBeVisible();
  });
});
