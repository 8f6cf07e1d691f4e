import { test as baseTest, expect } from "@playwright/test";

import { App } from "./app.js";
import { createUserFactory } from "./backend.js";

function initializeDevice(device) {
  window.testDevice = device;
  window.tapCount = 0;
  document.addEventListener("click", () => (window.tapCount += 1), { capture: true });
}

export const test = baseTest.extend({
  async users({ locale }, provide) {
    const users = createUserFactory(locale);
    await provide(users);
    await users.removeAll();
  },

  // Depends on `users`, so that a driver's app stops writing before its data is removed.
  async openApp({ browser, users: _users }, provide) {
    const contexts = [];
    const pageErrors = [];

    /** Opens the app on a new phone, signed in as `user` unless that is null. */
    await provide(async (user, device = {}) => {
      contexts.push(await browser.newContext());
      const page = await contexts.at(-1).newPage();
      page.on("pageerror", (error) => pageErrors.push(error.stack));
      await page.addInitScript(initializeDevice, device);
      await page.goto("/");
      await page.waitForURL("/welcome");
      if (user) {
        await page.evaluate(
          async (userId) => void (await window.shayyal.signInAs(userId)),
          user.id
        );
        await page.waitForURL(/customer|tracking|driver|agent|onboarding/);
      }
      return new App(page);
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  }
});

export { expect };
