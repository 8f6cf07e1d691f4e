import { act, screen } from "@testing-library/react-native";

import { animateToRegion, emitLayout, emitMapEvent, renderMap, renderReadyMap } from "./render-map";

const PICKUP = { lat: 31.9, lng: 35.2 };
const DROP = { lat: 32, lng: 35.3 };
const PADDING = { top: 100, bottom: 300 };

const getLastRegion = () => animateToRegion.mock.lastCall[0];
const getNativeProps = () => screen.getByTestId("native-map").props;

test.each([
  ["layout", emitLayout],
  ["onMapReady", () => emitMapEvent("onMapReady")]
])("the camera does not move after %s alone", async (_title, emitEvent) => {
  renderMap({ focusPoints: [PICKUP] });

  await emitEvent();

  expect(animateToRegion).not.toHaveBeenCalled();
});

test("padding reaches the native map only once it is ready", async () => {
  renderMap({ padding: PADDING });
  emitLayout();
  expect(getNativeProps().mapPadding).toBeUndefined();

  await emitMapEvent("onMapReady");

  expect(getNativeProps().mapPadding).toEqual({ top: 100, bottom: 300, left: 0, right: 0 });
});

test("padding that would cover the whole map is reduced", async () => {
  await renderReadyMap({ padding: { top: 200, bottom: 700 } });

  expect(getNativeProps().mapPadding).toMatchObject({ top: 36, bottom: 700 });
});

test("one focus point is shown about 700 m across", async () => {
  await renderReadyMap({ focusPoints: [PICKUP] });

  expect(getLastRegion()).toMatchObject({
    latitude: 31.9,
    longitude: 35.2,
    latitudeDelta: expect.closeTo(0.0063, 4)
  });
});

test("several focus points are fitted with a margin of 56 points", async () => {
  await renderReadyMap({ focusPoints: [PICKUP, DROP], padding: PADDING });

  expect(getLastRegion()).toEqual({
    latitude: 31.95,
    longitude: 35.25,
    latitudeDelta: expect.closeTo(0.139, 3),
    longitudeDelta: expect.closeTo(0.139, 3)
  });
});

test("without focus points the camera shows the centre of the service area", async () => {
  await renderReadyMap({ focusPoints: [] });

  expect(getLastRegion()).toMatchObject({ latitude: 31.9038, longitude: 35.2034 });
});

test.each([
  ["focus points", { focusPoints: [DROP] }],
  ["padding", { padding: PADDING }]
])("the camera jumps at first and animates on a change of %s", async (_title, changedProps) => {
  const setProps = await renderReadyMap({ focusPoints: [PICKUP] });

  setProps(changedProps);

  expect(animateToRegion.mock.calls.map(([, durationMs]) => durationMs)).toEqual([0, 450]);
});

test("equal focus points in a new array do not move the camera", async () => {
  const setProps = await renderReadyMap({ focusPoints: [PICKUP] });

  setProps({ focusPoints: [{ ...PICKUP }] });

  expect(animateToRegion).toHaveBeenCalledTimes(1);
});

test.each([
  ["onPanDrag", {}],
  ["onDoublePress", {}],
  ["onRegionChangeStart", { isGesture: true }]
])("the camera stops following after %s", async (handlerName, nativeEvent) => {
  const setProps = await renderReadyMap({ focusPoints: [PICKUP] });

  await emitMapEvent(handlerName, nativeEvent);
  setProps({ focusPoints: [DROP] });

  expect(getLastRegion().latitude).toBe(31.9);
});

test("onUserPan fires once for the many events of a pan", async () => {
  const onUserPan = jest.fn();
  await renderReadyMap({ onUserPan });

  await emitMapEvent("onPanDrag");
  await emitMapEvent("onPanDrag");

  expect(onUserPan).toHaveBeenCalledTimes(1);
});

test("onUserPan does not fire for the camera's own move", async () => {
  const onUserPan = jest.fn();
  await renderReadyMap({ onUserPan });

  await emitMapEvent("onRegionChangeStart", { isGesture: false });

  expect(onUserPan).not.toHaveBeenCalled();
});

test("a new focusKey resumes following", async () => {
  const setProps = await renderReadyMap({ focusPoints: [PICKUP], focusKey: 0 });
  await emitMapEvent("onPanDrag");

  setProps({ focusKey: 1 });

  expect(animateToRegion).toHaveBeenCalledTimes(2);
});

test("onCenterChange receives the centre of the padded area", async () => {
  const onCenterChange = jest.fn();
  await renderReadyMap({ padding: PADDING, onCenterChange });

  await emitMapEvent("onRegionChangeComplete");

  expect(onCenterChange).toHaveBeenCalledWith({ lat: 31.7, lng: 35.2 });
});

test("onCenterChange fires when the sheet collapses after a pan", async () => {
  const onCenterChange = jest.fn();
  const setProps = await renderReadyMap({ padding: PADDING, onCenterChange });
  await emitMapEvent("onPanDrag");

  await act(async () => setProps({ padding: { top: 100, bottom: 100 } }));

  expect(onCenterChange).toHaveBeenCalledWith({ lat: 31.6, lng: 35.2 });
});
