import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { emitMapEvent, renderReadyMap } from "./render-map";

const PICKUP = {
  id: "pickup",
  type: "pickup",
  point: { lat: 31.9, lng: 35.2 },
  accessibilityLabel: "Pickup"
};
const ROUTE = [PICKUP.point, { lat: 32, lng: 35.3 }];
const COORDINATE = { latitude: 31.9, longitude: 35.2 };

async function dragPickup(finalState) {
  const translation = { translationX: 50, translationY: 100 };
  fireGestureHandler(getByGestureTestId("drag-pickup"), [
    { state: State.ACTIVE, ...translation },
    { state: finalState, ...translation }
  ]);
  await act(() => jest.runOnlyPendingTimersAsync());
}

test("the map is dark on Google Maps and on Apple Maps", async () => {
  await renderReadyMap();

  expect(screen.getByTestId("native-map").props).toMatchObject({
    userInterfaceStyle: "dark",
    customMapStyleString: expect.stringContaining('"elementType":"geometry"')
  });
});

test("a map that is not interactive ignores touches", async () => {
  await renderReadyMap({ isInteractive: false });

  expect(screen.getByTestId("map")).toHaveStyle({ pointerEvents: "none" });
});

test.each(["pickup", "drop", "search"])("a %s pin is drawn at its point", async (type) => {
  await renderReadyMap({ markers: [{ ...PICKUP, type }] });

  expect(screen.getByTestId("marker-pickup")).toHaveProp("coordinate", COORDINATE);
  expect(screen.getByLabelText("Pickup")).toBeOnTheScreen();
});

test("a marker stops tracking its view after the first draw", async () => {
  await renderReadyMap({ markers: [PICKUP] });

  act(() => jest.advanceTimersByTime(600));

  expect(screen.getByTestId("marker-pickup")).toHaveProp("tracksViewChanges", false);
});

test("a new label is drawn", async () => {
  const setProps = await renderReadyMap({ markers: [PICKUP] });
  act(() => jest.advanceTimersByTime(600));

  setProps({ markers: [{ ...PICKUP, label: "Ramallah" }] });

  expect(screen.getByTestId("marker-pickup")).toHaveTextContent("Ramallah");
  expect(screen.getByTestId("marker-pickup")).toHaveProp("tracksViewChanges", true);
});

test("only a marker with onDragEnd has a drag handle, which lies over it", async () => {
  await renderReadyMap({
    markers: [
      { ...PICKUP, onDragEnd: jest.fn() },
      { ...PICKUP, id: "fixed" }
    ]
  });

  expect(screen.getByTestId("handle-pickup")).toHaveStyle({ left: 200, top: 100 });
  expect(screen.queryByTestId("handle-fixed")).toBeNull();
});

test("the drag handle ignores touches while the camera moves", async () => {
  await renderReadyMap({ markers: [{ ...PICKUP, onDragEnd: jest.fn() }] });

  await emitMapEvent("onRegionChangeStart");

  expect(screen.getByTestId("handle-pickup")).toHaveStyle({ pointerEvents: "none" });
});

test("onDragEnd receives the point under the released pin", async () => {
  const onDragEnd = jest.fn();
  await renderReadyMap({ markers: [{ ...PICKUP, onDragEnd }] });

  await dragPickup(State.END);

  expect(onDragEnd).toHaveBeenCalledWith({ lat: 31.8, lng: 35.25 });
});

test("a cancelled drag leaves the pin at its point", async () => {
  const onDragEnd = jest.fn();
  await renderReadyMap({ markers: [{ ...PICKUP, onDragEnd }] });

  await dragPickup(State.CANCELLED);

  expect(onDragEnd).not.toHaveBeenCalled();
  expect(screen.getByTestId("marker-pickup")).toHaveProp("opacity", 1);
});

test("a route is a solid line through its points", async () => {
  await renderReadyMap({ route: ROUTE });

  expect(screen.getByTestId("route-line").props).toMatchObject({
    coordinates: [COORDINATE, { latitude: 32, longitude: 35.3 }],
    lineDashPattern: undefined
  });
});

test("an approximate route is dashed", async () => {
  await renderReadyMap({ route: ROUTE, isRouteApproximate: true });

  expect(screen.getByTestId("route-dashes")).toHaveProp("lineDashPattern", [6, 12]);
});
