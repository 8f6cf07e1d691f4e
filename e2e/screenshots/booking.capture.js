import { SERVICE_AREA } from "@shayyal/backend/domain/service-area";

import { createAssignedJob } from "../support/backend.js";
import { failService, stallService, test } from "./fixtures.js";

test("first booking", async ({ users, openApp, capture, t, samples, locale }) => {
  const app = await openApp(await users.createCustomer({ name: samples.customer }));
  await capture(app, "home", t("home.question"));
  await app.getByRole("button", t("service.tow")).click();
  await capture(app, "locations-empty", t("booking.whereTo"));
  await app.tapButton(t("booking.chooseDrop"));
  await app.tapButton(t("address.chooseOnMap"));
  await capture(app, "address-pin", t("address.moveMap"));
  await app.tapButton(t("address.usePin"));
  await capture(app, "locations-too-close", t("errors.trip_too_short"));

  await app.getByRole("button", new RegExp(`. ${t("stop.drop")}$`)).click();
  await app.fillField(t("address.search"), "zzzzqq");
  await capture(app, "address-no-match", t("address.noMatchTitle"));
  await app.fillField(t("address.search"), locale === "ar" ? "بير" : "bir");
  await capture(app, "address-results", /Birzeit|بيرزيت/);
  await app
    .getByRole("button", /^(Birzeit|بيرزيت)/)
    .first()
    .click();
  await capture(app, "locations-tow", t("booking.confirmLocations"));

  await app.tapButton(t("schedule.now"));
  await capture(app, "locations-schedule", t("schedule.title"));
  await app.tapButton(t("schedule.asSoonAsPossible"));
  await app.tapButton(t("booking.addNote"));
  await capture(app, "locations-note", t("booking.noteHint"));
  await app.tapButton(t("common.done"));
  await app.tapButton(t("booking.confirmLocations"));
  await capture(app, "estimate", t("estimate.noHiddenFees"));
  await failService(app, "functions");
  await app.tapButton(t("estimate.confirm"));
  await capture(app, "estimate-error", t("errors.network"));
});

test("returning customer", async ({ users, openApp, capture, t, samples }) => {
  const customer = await users.createCustomer({ name: samples.customer });
  await createAssignedJob(customer, await users.createDriver(), { status: "completed" });
  const app = await openApp(customer);
  await capture(app, "home-returning", t("home.requestAgain"));
  await app.tapButton(t("roadside.title"));
  await capture(app, "roadside-help", t("roadside.safety"));

  await app.restart("/address/saved");
  await app.getByRole("button", t("stop.home")).click();
  await app.fillField(t("address.search"), "Beitunia");
  await app
    .getByRole("button", /^(Be?i|Bay|بيتونيا)/)
    .first()
    .click();
  await capture(app, "saved-addresses", t("address.savedBody"));

  await app.restart();
  await app.getByRole("button", t("service.cargo")).click();
  await capture(app, "locations-cargo", t("stop.home"));
  await app.tapButton(t("common.back"));
  await app.getByRole("button", t("service.furniture")).click();
  await app.tapButton(t("booking.chooseDrop"));
  await capture(app, "address-suggestions", t("address.group.recent"));
  await app.getByRole("button", t("stop.home")).click();
  await app.fillField(t("booking.rooms"), "8");
  await app.fillField(t("booking.floor"), "4");
  await capture(app, "locations-furniture", t("booking.elevator"));

  await stallService(app, "functions");
  await app.tapButton(t("booking.confirmLocations"));
  await capture(app, "estimate-loading");
  await app.getText(t("estimate.approximate")).waitFor({ timeout: 30_000 });
  await capture(app, "estimate-approximate", t("estimate.approximate"));
});

test("no location and no network", async ({ users, openApp, capture, t, samples }) => {
  const app = await openApp(await users.createCustomer({ name: samples.customer }), {
    locationAccess: "denied"
  });
  await capture(app, "home-location-denied", t("location.problem.denied"));
  await app.setDevice({ locationAccess: "approximate" });
  await app.getByRole("button", t("service.tow")).click();
  await capture(app, "locations-approximate", t("location.problem.approximate"));
  await app.setDevice({ locationAccess: "precise", position: null });
  await app.tapButton(t("common.back"));
  await capture(app, "home-no-fix", t("location.problem.noFix"));
  await app.setDevice({ position: SERVICE_AREA.center });
  await app.tapButton(t("common.tryAgain"));
  await app.setOffline(true);
  await capture(app, "home-offline", t("offline.banner"));
});
