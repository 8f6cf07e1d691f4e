/** The app on one simulated phone. Locators match only the screen in front. */
export class App {
  constructor(page) {
    this.page = page;
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name });
  }

  getButton(name) {
    return this.page.getByRole("button", { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getByTestId(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  tapButton(name) {
    return this.getButton(name).click();
  }

  tapTab(name) {
    return this.getByRole("tab", name).click();
  }

  fillField(label, text) {
    return this.getByRole("textbox", label).fill(text);
  }

  /** Changes the state of the simulated phone: see dev/app/stand-ins/fake-device.js. */
  setDevice(state) {
    return this.page.evaluate((changes) => window.shayyal.deviceStore.setState(changes), state);
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  setInBackground(isInBackground) {
    return this.page.evaluate(
      (value) => {
        Object.defineProperty(document, "visibilityState", { value, configurable: true });
        document.dispatchEvent(new Event("visibilitychange"));
      },
      isInBackground ? "hidden" : "visible"
    );
  }

  getOpenedLinks() {
    return this.page.evaluate(() => window.shayyal.deviceStore.getState().openedLinks);
  }

  /** Returns the pushes that the phone has shown. */
  getAlerts() {
    return this.page.evaluate(() => window.shayyal.adapters.push.alertStore.getState().alerts);
  }

  async tapAlert(body) {
    const alert = (await this.getAlerts()).find((shownAlert) => shownAlert.body === body);
    await this.page.evaluate(
      (tappedAlert) => window.shayyal.adapters.push.openAlert(tappedAlert),
      alert
    );
  }

  getTapCount() {
    return this.page.evaluate(() => window.tapCount);
  }

  async restart(path = "/") {
    await this.page.goto(path);
  }

  /** Restarts without a network. The bundle still loads, as it does from a phone's storage. */
  async restartOffline(path) {
    const appPort = new URL(this.page.url()).port;
    await this.page.route(
      (url) => url.port !== appPort,
      (route) => route.abort()
    );
    await this.page.addInitScript(() =>
      Object.defineProperty(navigator, "onLine", { value: false })
    );
    await this.restart(path);
  }
}
