import { memo, useEffect, useState } from "react";
import { Platform } from "react-native";
import { Marker, Polyline } from "react-native-maps";
import { useStore } from "zustand";

import { getRouteStrokes } from "./map-theme";
import { DriverView, HeadingView, PinView } from "./marker-views";
import { toCoordinate } from "./native-coordinates";
import { useAnimatedPosition } from "./use-animated-position";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const VIEW_TRACKING_DURATION_MS = 600;

/** A marker that tracks its view only for the first draw, because tracking flickers on Android. */
function StaticViewMarker(props) {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsTracking(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return <Marker anchor={CENTER_ANCHOR} tracksViewChanges={isTracking} {...props} />;
}

export function PinMarker({ marker, isHidden }) {
  const { id, type, point, label, accessibilityLabel } = marker;
  return (
    <StaticViewMarker
      // A new key draws the changed view.
      key={`${type} ${label}`}
      testID={`marker-${id}`}
      coordinate={toCoordinate(point)}
      opacity={isHidden ? 0 : 1}
    >
      <PinView type={type} label={label} accessibilityLabel={accessibilityLabel} />
    </StaticViewMarker>
  );
}

function AnimatedDriverMarker({ position }) {
  const { heading, ...point } = useAnimatedPosition(position);
  const coordinate = toCoordinate(point);
  // Google Maps rotates the marker's bitmap. Apple Maps has no `rotation`, but shows a live view.
  const isBitmapMarker = Platform.OS === "android";
  return (
    <>
      <StaticViewMarker
        testID="marker-driver-heading"
        coordinate={coordinate}
        rotation={isBitmapMarker ? heading : undefined}
        zIndex={1}
      >
        <HeadingView heading={isBitmapMarker ? 0 : heading} />
      </StaticViewMarker>
      <StaticViewMarker testID="marker-driver" coordinate={coordinate} zIndex={2}>
        <DriverView />
      </StaticViewMarker>
    </>
  );
}

export function DriverMarker({ store }) {
  const position = useStore(store, (state) => state.position);
  return position ? <AnimatedDriverMarker position={position} /> : null;
}

export const RouteLine = memo(function RouteLine({ points, isApproximate }) {
  const coordinates = points.map(toCoordinate);
  // Android cannot remove a dash pattern from a polyline, so each stroke has its own key.
  return getRouteStrokes(isApproximate).map(({ id, color, width, dashPattern }, index) => (
    <Polyline
      key={id}
      testID={`route-${id}`}
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={dashPattern}
      lineCap="round"
      lineJoin="round"
      zIndex={index}
    />
  ));
});
