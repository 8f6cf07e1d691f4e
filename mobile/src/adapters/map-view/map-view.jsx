import { useState } from "react";
import { StyleSheet, View } from "react-native";
import NativeMapView from "react-native-maps";

import { mapColors } from "@/design/tokens";

import { getViewport, useMapCamera } from "./map-camera";
import { GOOGLE_MAP_STYLE } from "./map-theme";
import { getMapPoint, toNativeRegion } from "./native-coordinates";
import { DriverMarker, PinMarker, RouteLine } from "./native-overlays";
import { PinDragHandle } from "./pin-drag-handle";

const CAMERA_DURATION_MS = 450;

/** Fills its parent with Google Maps on Android and Apple Maps on iOS. See docs/maps.md. */
export function MapView({
  markers = [],
  driverPosition,
  route,
  isRouteApproximate,
  focusPoints,
  focusKey,
  padding,
  isInteractive = true,
  onUserPan,
  onCenterChange
}) {
  const [map, setMap] = useState(null);
  const [isReady, setIsReady] = useState(false);
  const [isCameraMoving, setIsCameraMoving] = useState(false);
  const [draggedMarkerId, setDraggedMarkerId] = useState(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const viewport = getViewport(size, padding);
  const { region, handleUserPan, reportCenter } = useMapCamera({
    focusPoints,
    focusKey,
    viewport,
    isReady,
    moveCamera,
    getPointAt: (position) => getMapPoint(map, position),
    onUserPan,
    onCenterChange
  });
  const [initialRegion] = useState(() => toNativeRegion(region));
  const draggableMarkers = isReady ? markers.filter((marker) => marker.onDragEnd) : [];

  function moveCamera(nextRegion, { isAnimated }) {
    map.animateToRegion(toNativeRegion(nextRegion), isAnimated ? CAMERA_DURATION_MS : 0);
  }

  function handleCameraMoveStart(_region, { isGesture }) {
    setIsCameraMoving(true);
    if (isGesture) handleUserPan();
  }

  function handleCameraMoveEnd() {
    setIsCameraMoving(false);
    reportCenter();
  }

  return (
    <View
      testID="map"
      style={[styles.container, { pointerEvents: isInteractive ? "auto" : "none" }]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <NativeMapView
        ref={setMap}
        testID="native-map"
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        // On Android, a padding change between layout and `onMapReady` dereferences a null map.
        mapPadding={
          isReady ? { top: viewport.top, bottom: viewport.bottom, left: 0, right: 0 } : undefined
        }
        customMapStyle={GOOGLE_MAP_STYLE}
        userInterfaceStyle="dark"
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsIndoors={false}
        poiClickEnabled={false}
        onMapReady={() => setIsReady(true)}

        onRegionChangeStart={handleCameraMoveStart}
        onRegionChangeComplete={handleCameraMoveEnd}
        // Only Google Maps reports `isGesture`, so Apple Maps needs these two events.
        onPanDrag={handleUserPan}
        onDoublePress={handleUserPan}
      >
        {markers.map((marker) => (
          <PinMarker key={marker.id} marker={marker} isHidden={marker.id === draggedMarkerId} />
        ))}
        {driverPosition && <DriverMarker store={driverPosition} />}
        {/* Last, because it loads last: the version in Expo Go loses children after an insert. */}
        {route?.length > 1 && <RouteLine points={route} isApproximate={isRouteApproximate} />}
      </NativeMapView>
      {draggableMarkers.map((marker) => (
        <PinDragHandle
          key={marker.id}
          map={map}
          marker={marker}
          isCameraMoving={isCameraMoving}
          isDragging={marker.id === draggedMarkerId}
          onDraggingChange={(isDragging) => setDraggedMarkerId(isDragging ? marker.id : null)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", inset: 0, direction: "ltr", backgroundColor: mapColors.land }
});
