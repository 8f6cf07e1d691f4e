/** Searches for a drop-off from Set locations, and picks the first result that matches `resultName`. */
export async function chooseDrop(app, query, resultName = query) {
  await app.tapButton("Choose drop-off");
  await app.fillField("Search for a place", query);
  await app.getByRole("button", resultName).first().click();
}

export async function openTowEstimate(app, ...dropSearch) {
  await app.getByRole("button", /^Tow/).click();
  await chooseDrop(app, ...dropSearch);
  await app.tapButton("Confirm locations");
}

/** Confirms the estimate on screen, and returns the id of the new job. */
export async function confirmEstimate(app) {
  await app.tapButton("Confirm");
  await app.page.waitForURL("/tracking/*");
  return app.page.url().split("/").at(-1);
}
