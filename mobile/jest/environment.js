const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** Node loads these ES modules itself, once a worker. Jest would compile them for each file. */
function loadDevBackend() {
  return {
    ...require("../../backend/src/__tests__/helpers/emulator-project.js"),
    ...require("../../dev/admin.js"),
    ...require("../../dev/records.js"),
    ...require("../../e2e/support/backend.js"),
    adminSdk: require("firebase-admin/firestore")
  };
}

/** Firestore sends aggregate queries through XMLHttpRequest, which Node lacks. */
function XMLHttpRequest() {
  const { JSDOM } = require("jsdom");
  const { window } = new JSDOM("", { url: "http://localhost" });
  return new window.XMLHttpRequest();
}

module.exports = class AppEnvironment extends ReactNativeEnvironment {
  #timers = [];

  constructor(config, context) {
    super(config, context);
    Object.assign(this.global, { loadDevBackend, XMLHttpRequest });
    Object.assign(this.global.process.env, {
      // Babel inlines this variable, but does not compile expo-router.
      EXPO_OS: config.projectConfig.testEnvironmentOptions.platform,
      // The Firebase SDK needs Node's fetch, which Expo otherwise replaces with its native module.
      EXPO_PUBLIC_USE_RN_FETCH: "1"
    });
    this.global.setTimeout = (...parameters) => {
      this.#timers.push(setTimeout(...parameters));
      return this.#timers.at(-1);
    };
  }

  // Request timeouts and react-query's garbage collection would keep the worker for minutes.
  async teardown() {
    this.#timers.forEach(clearTimeout);
    await super.teardown();
  }
};
