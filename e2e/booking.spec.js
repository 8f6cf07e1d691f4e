import { adminFirestore } from "../dev/admin.js";
import { createAssignedJob, readDocument } from "./support/backend.js";
import { chooseDrop, confirmEstimate, openTowEstimate } from "./support/booking.js";
import { expect, test } from "./support/fixtures.js";

// The road from the centre of Ramallah to this point is 10.0 km long on the sample streets.
const DROP_AT_10_KM = "31.97050, 35.19390";

test("acceptance 1: a 10 km tow shows the formula's range and a route line", async ({
  users,
  openApp
}) => {
  const app = await openApp(await users.createCustomer());

  await openTowEstimate(app, DROP_AT_10_KM);

  await expect(app.getText("10 km × ₪6")).toBeVisible();
  await expect(app.getText("₪144 – ₪184")).toBeVisible();
  await expect(app.getByTestId("route-line")).toBeVisible();
  await expect(app.getText("approximate")).toBeHidden();
});

test("acceptance 2: a drop-off 100 m from the pickup cannot be confirmed", async ({
  users,
  openApp
}) => {
  const app = await openApp(await users.createCustomer());

  await app.getByRole("button", /^Tow/).click();
  await chooseDrop(app, "31.90470, 35.20340");

  await expect(app.getText("Pickup and drop-off must be at least 200 m apart.")).toBeVisible();
  await expect(app.getButton("Confirm locations")).toBeDisabled();
});

test("a trip off the road network is booked at an approximate price", async ({
  users,
  openApp
}) => {
  const app = await openApp(await users.createCustomer(), { position: { lat: 30, lng: 31 } });

  // 0.09 degrees of latitude are 10.0 km, and 13.0 km after the detour factor.
  await openTowEstimate(app, "30.09000, 31.00000");
  await expect(app.getText("Estimated price · approximate")).toBeVisible();
  const jobId = await confirmEstimate(app);

  expect(await readDocument(`jobs/${jobId}`)).toMatchObject({
    isApproximate: true,
    distanceKm: 13,
    estMid: 178
  });
});

test("a customer without location permission books from a dragged pin", async ({
  users,
  openApp
}) => {
  const app = await openApp(await users.createCustomer(), { locationAccess: "denied" });
  await app.getByRole("button", /^Cargo/).click();

  await app.getByTestId("marker-pickup").hover();
  const pin = await app.getByTestId("marker-pickup").boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(pin.x + pin.width / 2, pin.y - 60, { steps: 5 });
  await app.page.mouse.up();
  await chooseDrop(app, "Birzeit");
  await app.tapButton("Confirm locations");
  const jobId = await confirmEstimate(app);

  expect((await readDocument(`jobs/${jobId}`)).pickupLat).toBeGreaterThan(31.9045);
});

test("a request with search takes 5 taps", async ({ users, openApp }) => {
  const app = await openApp(await users.createCustomer());

  await openTowEstimate(app, "بير زيت", "Birzeit");
  await confirmEstimate(app);

  expect(await app.getTapCount()).toBe(5);
});

test("a request to a saved address takes 4 taps", async ({ users, openApp }) => {
  const app = await openApp(await users.createCustomer());
  await app.restart("/address/saved");
  await app.getByRole("button", "My garage").click();
  await app.fillField("Search for a place", "birzeit");
  await app.getByRole("button", "Birzeit").first().click();
  await app.getButton("Remove My garage").waitFor();
  await app.restart();

  await app.getByRole("button", /^Tow/).click();
  await app.tapButton("My garage");
  await app.tapButton("Confirm locations");
  await confirmEstimate(app);

  expect(await app.getTapCount()).toBe(4);
});

test("Request again takes 2 taps and is priced afresh", async ({ users, openApp }) => {
  const customer = await users.createCustomer();
  const pastJobId = await createAssignedJob(customer, await users.createDriver(), {
    status: "completed"
  });
  await adminFirestore.doc(`jobs/${pastJobId}`).update({ estMid: 90 });
  const app = await openApp(customer);

  await app.getByRole("button", "Request again").click();
  const jobId = await confirmEstimate(app);

  expect(await app.getTapCount()).toBe(2);
  expect(await readDocument(`jobs/${jobId}`)).toMatchObject({ distanceKm: 9.9, estMid: 159 });
});
