import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { PinView } from "./marker-views";
import { getMapPoint, getScreenPosition } from "./native-coordinates";

const HANDLE_SIZE = 56;
const NO_TRANSLATION = { x: 0, y: 0 };

/**
 * An invisible target over `marker` that drags a copy of its pin at first touch, where a native
 * draggable marker needs a long press. `onDraggingChange` lets the map hide the marker meanwhile.
 */
export function PinDragHandle({ map, marker, isCameraMoving, isDragging, onDraggingChange }) {
  const { lat, lng } = marker.point;
  const [position, setPosition] = useState(null);
  const translation = useSharedValue(NO_TRANSLATION);
  const translationStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translation.get().x }, { translateY: translation.get().y }]
  }));

  useEffect(() => {
    if (!isCameraMoving) getScreenPosition(map, { lat, lng }).then(setPosition);
  }, [map, lat, lng, isCameraMoving]);

  if (!position) return null;

  async function finishDrag(xOffset, yOffset, isCompleted) {
    const point =
      isCompleted && (await getMapPoint(map, { x: position.x + xOffset, y: position.y + yOffset }));
    if (point) marker.onDragEnd(point);
    onDraggingChange(false);
  }

  const gesture = Gesture.Pan()
    .withTestId(`drag-${marker.id}`)
    .minDistance(2)
    .onStart(() => {
      translation.set(NO_TRANSLATION);
      scheduleOnRN(onDraggingChange, true);
    })
    .onUpdate((event) => translation.set({ x: event.translationX, y: event.translationY }))
    .onEnd((event, isCompleted) => {
      scheduleOnRN(finishDrag, event.translationX, event.translationY, isCompleted);
    });

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={`handle-${marker.id}`}
        collapsable={false}
        style={[
          styles.handle,
          { left: position.x, top: position.y, pointerEvents: isCameraMoving ? "none" : "box-only" }
        ]}
      >
        {isDragging && (
          <Animated.View style={translationStyle}>
            <PinView type={marker.type} accessibilityLabel={marker.accessibilityLabel} />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    margin: -HANDLE_SIZE / 2,
    alignItems: "center",
    justifyContent: "center"
  }
});
