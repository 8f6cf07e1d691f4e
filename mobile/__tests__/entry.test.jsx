// Runs index.js, the production entry, with Firebase on the emulators and a mocked NetInfo.
import {
  createProcess,
  killProcess,
  signIn,
  startProcess,
  waitForStoredText
} from "../jest/app-process";
import { createCustomer, createDriver, getPointNorthOfPickup, readDocument } from "../jest/backend";
import { createAssignedJob } from "../jest/jobs";

jest.mock("expo-location");
jest.mock("expo-task-manager");

const DEFERRED_MODULES = {
  gazetteer: "@/maps/data/towns.json",
  phoneMetadata: "libphonenumber-js/min/metadata",
  customerHome: "@/screens/customer/home/request-home-screen",
  driverHome: "@/screens/driver/requests/requests-screen",
  agentHome: "@/screens/agent/threads-screen"
};

const createPendingPromise = () => new Promise(() => {});

let evaluatedModules;
let unmountApp;

function mockDevice({ isOffline, language }) {
  const NetInfo = require("@react-native-community/netinfo");
  NetInfo.addEventListener.mockImplementation((listener) => listener({ isConnected: !isOffline }));
  jest.doMock("expo-localization", () => ({ getLocales: () => [{ languageCode: language }] }));

  const Location = require("expo-location");
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  Location.startLocationUpdatesAsync.mockResolvedValue();
  Location.getCurrentPositionAsync.mockImplementation(createPendingPromise);
  Location.watchPositionAsync.mockImplementation(createPendingPromise);
}

/** Evaluates the entry in a new process, and returns the root component that it registers. */
async function loadEntry({ storage, isOffline = true, language = "en" } = {}) {
  const { firebase } = await createProcess({ storage, isOffline });
  jest.spyOn(require("@/adapters/firebase"), "createFirebase").mockReturnValue(firebase);
  mockDevice({ isOffline, language });
  evaluatedModules = [];
  for (const [name, path] of Object.entries(DEFERRED_MODULES)) {
    jest.doMock(path, () => {
      evaluatedModules.push(name);
      return jest.requireActual(path);
    });
  }

  const registerComponent = jest.spyOn(require("react-native").AppRegistry, "registerComponent");
  require("../index");
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent();
}

/** Returns the queries of the rendered app. */
function renderRoot(Root) {
  const { render } = require("@testing-library/react-native/pure");
  global.IS_REACT_ACT_ENVIRONMENT = false;
  unmountApp = render(<Root />).unmount;
  return require("../jest/interactions");
}

/** Returns the storage of a phone on which `user` ran the app until it had stored `text`. */
async function createStoredSession(user, text = user.id) {
  await startProcess();
  await signIn(user);
  await waitForStoredText(text);
  return killProcess();
}

function runLocationTask({ lat, lng }) {
  const [[, runTask]] = require("expo-task-manager").defineTask.mock.calls;
  const coords = { latitude: lat, longitude: lng, speed: 10, heading: 90 };
  return runTask({ data: { locations: [{ coords }] } });
}

describe("a cold start without a network", () => {
  afterEach(() => unmountApp?.());

  test("shows the welcome screen before the gazetteer, phone metadata or any home", async () => {
    const { findButton } = renderRoot(await loadEntry());

    await findButton("Send code");

    expect(evaluatedModules).toEqual([]);
  });

  test("is in Arabic on an Arabic phone", async () => {
    const { findTestId } = renderRoot(await loadEntry({ language: "ar" }));

    expect((await findTestId("direction-root")).props.style.direction).toBe("rtl");
  });

  test("shows a customer's home before the gazetteer, phone metadata or other homes", async () => {
    const storage = await createStoredSession(await createCustomer());

    await renderRoot(await loadEntry({ storage })).findHeading("What are we moving?");

    expect(evaluatedModules).toEqual(["customerHome"]);
  });

  test.each([
    ["customer", /Samer.* is getting ready/],
    ["driver", /Layla.* is waiting for you/]
  ])("shows the %s their last job", async (role, expectedText) => {
    const assignment = await createAssignedJob();
    const storage = await createStoredSession(assignment[role], "Birzeit");

    const { findAlert, findText, getText } = renderRoot(await loadEntry({ storage }));

    await findText(expectedText);
    expect(getText(await findAlert(/reconnect/))).toMatch(/^No internet/);
  });
});

describe("the location task, with no React tree", () => {
  test("ends only when an online driver's position is on the server", async () => {
    const driver = await createDriver();
    const storage = await createStoredSession(driver, '"isOnline":true');
    await loadEntry({ storage, isOffline: false });
    const point = getPointNorthOfPickup(4);

    await runLocationTask(point);

    expect(await readDocument(`presence/${driver.id}`)).toMatchObject({ ...point, heading: 90 });
  });

  test("stops itself when nobody is signed in", async () => {
    await loadEntry();

    await runLocationTask(getPointNorthOfPickup(4));

    expect(require("expo-location").stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });
});

test("the deferred data is evaluated by its first use", async () => {
  await loadEntry();

  require("@/maps/gazetteer").getGazetteer();
  require("@shayyal/backend/domain/phone").parsePhone("0599123456");

  expect(evaluatedModules).toEqual(["gazetteer", "phoneMetadata"]);
});
