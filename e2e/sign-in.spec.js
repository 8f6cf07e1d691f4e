import { randomUUID } from "node:crypto";

import { fetchRecords } from "../dev/records.js";
import { expect, test } from "./support/fixtures.js";

test("a new user signs up with an emailed code, typed as people type", async ({ openApp }) => {
  const app = await openApp(null);
  const email = `layla.${randomUUID()}@example.com`;

  await app.fillField("Email", ` ${email.toUpperCase()} `);
  await app.tapButton("Send code");
  await app.getText("Check your email").waitFor();
  const [{ code }] = await fetchRecords("mail", { email });
  await app.fillField("Sign-in code", `Your code: ${code}`);
  await app.fillField("Name", "Layla Haddad");
  await app.fillField("Phone number", "٠٥٩٩١٢٣٤٥٦");
  await app.tapButton("Continue as a customer");
  await app.tapTab("Profile");

  await expect(app.getText("+970599123456")).toBeVisible();
  await expect(app.getText(email)).toBeVisible();
});

test("sign-in survives a restart", async ({ users, openApp }) => {
  const app = await openApp(await users.createCustomer());

  await app.restart();

  await expect(app.getText("What are we moving?")).toBeVisible();
});

test("a link to another role's screen opens the user's own home", async ({ users, openApp }) => {
  const app = await openApp(await users.createCustomer());

  await app.restart("/agent/jobs");

  await expect(app.page).toHaveURL("/customer");
});

test("acceptance 12: Request home is right-to-left and in Arabic", async ({ users, openApp }) => {
  const app = await openApp(await users.createCustomer({ name: "ليلى حداد" }));

  await app.tapTab("Profile");
  await app.getByRole("radio", "العربية").click();
  await app.tapTab("اطلب");

  await expect(app.getText("ماذا ننقل لك؟")).toBeVisible();
  const firstTile = await app.getByRole("button", /^ونش/).boundingBox();
  const lastTile = await app.getByRole("button", /^أثاث/).boundingBox();
  expect(firstTile.x).toBeGreaterThan(lastTile.x);
  const labels = await app
    .getByRole("button")
    .or(app.getByRole("tab"))
    .or(app.getByRole("heading"))
    .evaluateAll((elements) => elements.map((element) => element.ariaLabel ?? element.textContent));
  expect(labels.join(" ")).not.toMatch(/[A-Za-z]/);
});
