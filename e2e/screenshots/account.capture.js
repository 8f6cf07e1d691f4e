import { randomUUID } from "node:crypto";

import { fetchRecords } from "../../dev/records.js";
import { requestJob } from "../../dev/request-job.js";
import { test } from "./fixtures.js";

test("sign-up", async ({ openApp, capture, t }) => {
  const app = await openApp(null);
  await capture(app, "welcome", t("signIn.prompt"));
  await app.fillField(t("signIn.email"), "layla@");
  await app.tapButton(t("signIn.sendCode"));
  await capture(app, "welcome-invalid", t("errors.invalid_email"));

  const email = `layla.${randomUUID().slice(0, 4)}@example.com`;
  await app.fillField(t("signIn.email"), email);
  await app.tapButton(t("signIn.sendCode"));
  await app.fillField(t("signIn.code"), "481");
  await capture(app, "code", t("signIn.codeTitle"));
  const [{ code }] = await fetchRecords("mail", { email });
  await app.fillField(t("signIn.code"), code === "000000" ? "111111" : "000000");
  await capture(app, "code-wrong", t("errors.wrong_code"));

  await app.fillField(t("signIn.code"), code);
  await capture(app, "onboarding", t("onboarding.title"));
  await app.tapButton(t("onboarding.continueAs.customer"));
  await capture(app, "onboarding-invalid", t("errors.invalid_phone"));
});

test("profile", async ({ users, openApp, capture, t, samples }) => {
  const customer = await users.createCustomer({
    name: samples.customer
  });
  const app = await openApp(customer);
  await app.tapTab(t("tabs.profile"));
  await capture(app, "profile", t("profile.language"));
  await app.tapButton(t("profile.edit"));
  await capture(app, "profile-edit", t("profile.phoneHint"));
  await app.fillField(t("profile.name"), samples.longName);
  await app.tapButton(t("common.back"));
  await capture(app, "profile-discard", t("discard.title"));
  await app.tapButton(t("discard.confirm"));
  await app.tapButton(t("privacy.title"));
  await capture(app, "privacy", t("privacy.heading.collected"));
  await app.tapButton(t("common.back"));

  await app.tapButton(t("profile.signOut"));
  await capture(app, "profile-sign-out", t("profile.signOutTitle"));
  await app.tapButton(t("common.notNow"));
  await app.tapButton(t("profile.delete"));
  await capture(app, "profile-delete", t("profile.deleteTitle"));
  await requestJob(customer);
  await capture(app, "profile-delete-blocked", t("profile.blockedTitle"));
});

test("errors", async ({ users, openApp, capture, t }) => {
  const app = await openApp(await users.createCustomer());
  await app.getText(t("home.question")).waitFor();
  await app.page.evaluate(() => {
    window.shayyal.adapters.MapView = () => {
      throw new Error("simulated render failure");
    };
  });
  await app
    .getByRole("button", t("service.tow"))
    .click({ timeout: 2000 })
    .catch(() => {});
  await capture(app, "crash", t("crash.title"));
  await app.restart("/no-such-page");
  await capture(app, "not-found", t("notFound.title"));
});
