import { useEffect, useEffectEvent, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

const ANIMATION_DURATION_MS = 1200;

function interpolatePosition(start, end, fraction) {
  const shortestTurn = ((end.heading - start.heading + 540) % 360) - 180;
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
    heading: (start.heading + shortestTurn * fraction + 360) % 360
  };
}

/**
 * Returns a position that glides to each new `{ lat, lng, heading }`. The marker animation of
 * react-native-maps cannot turn a marker, and on iOS drops a target that arrives while it runs.
 */
export function useAnimatedPosition({ lat, lng, heading }) {
  const isReducedMotion = useReducedMotion();
  const [position, setPosition] = useState({ lat, lng, heading });
  const getPosition = useEffectEvent(() => position);

  useEffect(() => {
    const start = getPosition();
    const isAtTarget = start.lat === lat && start.lng === lng && start.heading === heading;
    if (isReducedMotion || isAtTarget) return undefined;

    const target = { lat, lng, heading };
    const startMs = performance.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const fraction = (performance.now() - startMs) / ANIMATION_DURATION_MS;
      setPosition(fraction < 1 ? interpolatePosition(start, target, fraction) : target);
      if (fraction < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [lat, lng, heading, isReducedMotion]);

  return isReducedMotion ? { lat, lng, heading } : position;
}
