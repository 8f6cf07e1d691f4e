import { act, screen } from "@testing-library/react-native";

import { queryClient } from "@/api/query-client";
import { useLocationStore } from "@/state/location-store";

import { returnFromSettings } from "../../../jest/app-state";
import {
  createCustomer,
  DROP,
  getPointNorthOfPickup,
  PICKUP,
  readCustomerJobs
} from "../../../jest/backend";
import {
  enterText,
  findAlert,
  findButton,
  findHeading,
  findLabel,
  findText,
  pressButton,
  pressControl,
  waitForTextRemoval
} from "../../../jest/interactions";
import { adapters, deviceStore, renderApp } from "../../../jest/render-app";
import { waitUntil } from "../../../jest/wait-until";

const RAMALLAH = { lat: 31.9038, lng: 35.2034 };

let customer;

beforeEach(async () => {
  customer = await createCustomer();
});

async function pasteCoordinates({ lat, lng }) {
  await enterText("Search for a place", `${lat.toFixed(5)}, ${lng.toFixed(5)}`);
  await pressButton(/ km$/);
}

/** Leaves Set locations open, with the pickup at the device and the drop-off at `drop`. */
async function startBooking(serviceName, drop = DROP) {
  await renderApp(customer);
  await pressButton(serviceName);
  await pressButton("Choose drop-off");
  await pasteCoordinates(drop);
}

async function confirmEstimate() {
  await pressButton("Confirm");
  await findButton("Cancel request");
  const jobs = await readCustomerJobs(customer);
  expect(jobs).toHaveLength(1);
  return jobs[0];
}

async function submitBooking() {
  await pressButton("Confirm locations");
  return confirmEstimate();
}

const getMapProps = () => screen.UNSAFE_getAllByType(adapters.MapView).at(-1).props;

describe("estimate", () => {
  test("a 10 km tow without a road route is ₪144 to ₪184, marked approximate", async () => {
    await startBooking("Tow");

    await pressButton("Confirm locations");

    expect(await findHeading("₪144 – ₪184")).toBeVisible();
    expect(screen.getByText("10 km × ₪6")).toBeVisible();
    expect(screen.getByText("Estimated price · approximate")).toBeVisible();
  });

  test("a price that changed is shown and needs a second confirmation", async () => {
    await startBooking("Tow");
    // The phone holds a route of 20 km from earlier, where the server now finds 10 km.
    const outdatedRoute = { distanceKm: 20, durationMin: 30, polyline: null, isApproximate: false };
    queryClient.setQueryData(["route", PICKUP.lat, PICKUP.lng, DROP.lat, DROP.lng], outdatedRoute);
    await pressButton("Confirm locations");
    await findHeading("₪198 – ₪253");

    await pressButton("Confirm");

    expect(await findAlert(/The price has changed/)).toBeVisible();
    expect(await findHeading("₪144 – ₪184")).toBeVisible();
    expect(await readCustomerJobs(customer)).toHaveLength(0);
    expect(await confirmEstimate()).toMatchObject({ estMid: 160 });
  });

  test("offline, a banner shows and Confirm is disabled", async () => {
    await startBooking("Tow");

    await adapters.network.setOffline(true);
    await pressButton("Confirm locations");

    await findHeading("₪144 – ₪184");
    expect(await findAlert(/No internet/)).toBeVisible();
    expect(await findButton("Confirm")).toBeDisabled();
  });
});

describe("services", () => {
  test("a tow is booked with its vehicle, rolling state and note", async () => {
    await startBooking("Tow");

    await pressControl("radio", "SUV");
    await pressControl("switch", "The car can roll");
    await pressButton("Add a note");
    await enterText("Note for the driver", "Flat tyre");
    await pressButton("Done");

    expect(await submitBooking()).toMatchObject({
      service: "tow",
      details: { vehicleType: "suv", rolls: false },
      note: "Flat tyre",
      estMid: 210
    });
  });

  test("cargo is booked with its load", async () => {
    await startBooking("Cargo");

    await pressControl("radio", "Large");

    expect(await submitBooking()).toMatchObject({
      service: "cargo",
      details: { load: "large" },
      estMid: 110,
      estMax: 127
    });
  });

  test("furniture is booked with rooms and floor typed in Arabic digits", async () => {
    await startBooking("Furniture");

    await enterText("Rooms", "٣");
    await enterText("Floor", "١٢");

    expect(await submitBooking()).toMatchObject({
      service: "furniture",
      details: { rooms: 3, floor: 12, elevator: false },
      estMid: 1000
    });
  });

  test("a picked time schedules the job", async () => {
    const date = new Date(Date.now() + 3 * 86_400_000);
    await startBooking("Cargo");

    await pressButton("Now");
    act(() => screen.UNSAFE_getByType(adapters.DateTimePicker).props.onChange(date));
    await pressButton("Set time");

    const job = await submitBooking();
    expect([job.status, job.scheduledAt.toMillis()]).toEqual(["scheduled", date.getTime()]);
  });
});

describe("validation", () => {
  test("a drop-off 100 m from the pickup shows an error and disables Confirm", async () => {
    await startBooking("Tow", getPointNorthOfPickup(0.1));

    expect(await findAlert("Pickup and drop-off must be at least 200 m apart.")).toBeVisible();
    expect(await findButton("Confirm locations")).toBeDisabled();
  });

  test("11 rooms shows an error and stays in the field", async () => {
    await startBooking("Furniture");

    await enterText("Rooms", "11");

    expect(await findAlert("Enter 1 to 10 rooms.")).toBeVisible();
    expect(await findLabel("Rooms")).toHaveDisplayValue("11");
    expect(await findButton("Confirm locations")).toBeDisabled();
  });
});

describe("addresses", () => {
  test("a town typed in Arabic becomes the drop-off", async () => {
    await renderApp(customer, { position: RAMALLAH });
    await pressButton("Cargo");
    await pressButton("Choose drop-off");

    await enterText("Search for a place", "اريحا");
    await pressButton("Jericho");

    expect(await findButton("Drop-off")).toHaveTextContent(/Jericho/);
  });

  test("the centre of the map becomes the drop-off", async () => {
    await renderApp(customer);
    await pressButton("Tow");
    await pressButton("Choose drop-off");
    await pressButton("Choose on the map");
    await findButton("Use this spot");

    act(() => getMapProps().onCenterChange({ lat: -10.5, lng: -20.25 }));
    await pressButton("Use this spot");

    expect(await findButton("Drop-off")).toHaveTextContent(/-10.50000, -20.25000/);
  });

  test("a saved address is one tap on Set locations", async () => {
    await renderApp(customer);
    await pressControl("tab", "Profile");
    await pressButton("Saved addresses");
    await pressButton("My garage");
    await pasteCoordinates(DROP);
    await findButton("Remove My garage");
    await pressButton("Back");
    await pressControl("tab", "Request");

    await pressButton("Tow");
    await pressButton("My garage");

    expect(getMapProps().markers[1].point).toMatchObject(DROP);
  });
});

describe("location", () => {
  test.each([
    ["denied", "Location access is off.", "settings:app"],
    ["disabled", "Your phone's location is switched off.", "settings:location"]
  ])("%s location shows a banner that opens Settings", async (locationAccess, problem, link) => {
    await renderApp(customer, { locationAccess });
    await findAlert(`${problem} You can still place the pin by hand.`);

    await pressButton("Open settings");

    expect(deviceStore.getState().openedLinks).toEqual([link]);
  });

  test("a return from Settings with access removes the banner", async () => {
    await renderApp(customer, { locationAccess: "denied" });
    await findAlert(/Location access is off/);

    deviceStore.setState({ locationAccess: "precise" });
    await returnFromSettings();

    await waitForTextRemoval(/Location access is off/);
  });

  test("an approximate position has to be confirmed as the pickup", async () => {
    await renderApp(customer, { locationAccess: "approximate" });

    await pressButton("Tow");

    expect(await findAlert(/We only have your approximate location. Drag/)).toBeVisible();
    expect(await findButton("Pick up at this pin")).toBeEnabled();
  });

  test("an approximate position is not offered in the search", async () => {
    await renderApp(customer, { locationAccess: "approximate" });
    await pressButton("Tow");

    await pressButton(/^Pickup · /);

    await findButton("Choose on the map");
    expect(screen.queryByText("Use my current location")).toBeNull();
  });

  test("a position that is 10 minutes old cannot become the pickup while a fix is pending", async () => {
    await renderApp(customer);
    await waitUntil(() => expect(useLocationStore.getState().position).toMatchObject(PICKUP));
    useLocationStore.setState({ positionTimeMs: Date.now() - 600_000 });
    jest.spyOn(adapters.location, "getPosition").mockReturnValueOnce(new Promise(() => {}));

    await pressButton("Tow");

    expect(await findButton("Finding your location…")).toBeDisabled();
  });

  test("without a fix, dragging the pin sets the pickup", async () => {
    await renderApp(customer, { position: null });
    await pressButton("Tow");
    await findAlert(/We can't find your position. Drag/);

    act(() => getMapProps().markers[0].onDragEnd({ lat: -10.5, lng: -20.25 }));

    expect(await findText(/-10.50000, -20.25000/)).toBeVisible();
    expect(await findButton("Choose drop-off")).toBeEnabled();
  });

  test("roadside help sends the position by SMS while offline", async () => {
    await renderApp(customer, { position: RAMALLAH });
    await findHeading("What are we moving?");
    await adapters.network.setOffline(true);

    await pressButton("Roadside help");
    await pressButton("Send my location by SMS");

    const [link] = deviceStore.getState().openedLinks;
    expect(decodeURIComponent(link)).toMatch(/^sms:.*\?q=31.90380,35.20340$/s);
  });
});
