import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { createStore } from "zustand";

import { renderReadyMap } from "./render-map";

jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: jest.fn()
}));

const START = { lat: 31.9, lng: 35.2, heading: 340 };
const END = { lat: 32, lng: 35.2, heading: 60 };

async function renderDriver(initialPosition) {
  const driverPosition = createStore(() => ({ position: initialPosition }));
  await renderReadyMap({ driverPosition });
  return (position) => act(() => driverPosition.setState({ position }));
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));
const getLatitude = () => screen.getByTestId("marker-driver").props.coordinate.latitude;

function getHeading() {
  if (Platform.OS === "android") return screen.getByTestId("marker-driver-heading").props.rotation;
  return parseFloat(screen.getByTestId("driver-heading").props.style.transform[0].rotate);
}

beforeEach(() => useReducedMotion.mockReturnValue(false));

test("the marker appears with the first position", async () => {
  const setPosition = await renderDriver(null);
  expect(screen.queryByTestId("marker-driver")).toBeNull();

  setPosition(START);

  expect(getLatitude()).toBe(31.9);
});

test("the marker glides to a new position", async () => {
  const setPosition = await renderDriver(START);

  setPosition(END);
  advanceTime(600);
  expect(getLatitude()).toBeCloseTo(31.95, 2);

  advanceTime(700);
  expect(getLatitude()).toBe(32);
});

test("a position that arrives during a glide continues from where the marker is", async () => {
  const setPosition = await renderDriver(START);
  setPosition(END);
  advanceTime(600);

  setPosition({ ...END, lat: 31.85 });
  advanceTime(600);

  expect(getLatitude()).toBeCloseTo(31.9, 2);
});

test("the heading turns the short way, through north", async () => {
  const setPosition = await renderDriver(START);

  setPosition(END);
  advanceTime(600);

  expect(getHeading()).toBeCloseTo(20, -1);
});

test("the marker jumps under reduced motion", async () => {
  useReducedMotion.mockReturnValue(true);
  const setPosition = await renderDriver(START);

  setPosition(END);

  expect([getLatitude(), getHeading()]).toEqual([32, 60]);
});

test("a position update does not render the map again", async () => {
  const setPosition = await renderDriver(START);
  // `MapView` creates this handler anew on every render.
  const { onLayout } = screen.getByTestId("map").props;

  setPosition(END);
  advanceTime(1300);

  expect(screen.getByTestId("map").props.onLayout).toBe(onLayout);
});
