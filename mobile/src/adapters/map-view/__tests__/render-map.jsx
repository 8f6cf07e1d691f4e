// Renders `MapView` on the JavaScript of react-native-maps, with only its native calls replaced.
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import NativeMapView from "react-native-maps";

import { MapView } from "@/adapters/map-view/map-view";

/** The fake projection has (32, 35) at its top left corner. */
const POINTS_PER_DEGREE = 1000;

export const animateToRegion = jest
  .spyOn(NativeMapView.prototype, "animateToRegion")
  .mockReturnValue();

jest.spyOn(NativeMapView.prototype, "coordinateForPoint").mockImplementation(async ({ x, y }) => ({
  latitude: 32 - y / POINTS_PER_DEGREE,
  longitude: 35 + x / POINTS_PER_DEGREE
}));

jest
  .spyOn(NativeMapView.prototype, "pointForCoordinate")
  .mockImplementation(async ({ latitude, longitude }) => ({
    x: Math.round((longitude - 35) * POINTS_PER_DEGREE),
    y: Math.round((32 - latitude) * POINTS_PER_DEGREE)
  }));

beforeEach(() => {
  jest.useFakeTimers();
  animateToRegion.mockClear();
});

export function emitMapEvent(handlerName, nativeEvent = {}) {
  return act(async () => screen.getByTestId("native-map").props[handlerName]({ nativeEvent }));
}

export function emitLayout() {
  fireEvent(screen.getByTestId("map"), "layout", {
    nativeEvent: { layout: { width: 400, height: 800 } }
  });
}

export function renderMap(props) {
  render(<MapView {...props} />);
}

/** Renders a map of 400 by 800 points that is ready, and returns a function that changes props. */
export async function renderReadyMap(props) {
  renderMap(props);
  emitLayout();
  await emitMapEvent("onMapReady");
  return (changedProps) => screen.rerender(<MapView {...props} {...changedProps} />);
}
