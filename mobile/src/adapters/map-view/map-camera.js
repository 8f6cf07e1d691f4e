import { getBoundingBox } from "@shayyal/backend/domain/geometry";
import { SERVICE_AREA } from "@shayyal/backend/domain/service-area";
import { useEffect, useEffectEvent, useRef } from "react";
import { useReducedMotion } from "react-native-reanimated";

/** The camera shows at least this radius, which is street zoom on a phone. */
const MIN_VISIBLE_RADIUS_KM = 0.35;
/** The room, in points, that a pin and its label need beyond the outermost focus point. */
const FOCUS_MARGIN = 56;
/** Google Maps throws if padding leaves no room for the bounds. */
const MIN_VISIBLE_HEIGHT = 64;

/** Returns the part of a map of `size` that `padding` leaves visible, and its centre in points. */
export function getViewport(size, padding) {
  const maxPadding = Math.max(0, size.height - MIN_VISIBLE_HEIGHT);
  const bottom = Math.min(padding?.bottom ?? 0, maxPadding);
  const top = Math.min(padding?.top ?? 0, maxPadding - bottom);
  const height = size.height - top - bottom;
  return {
    top,
    bottom,
    width: size.width,
    height,
    center: { x: size.width / 2, y: top + height / 2 }
  };
}

/** Returns the middle of `values`, and the half span that fits them in `length` with margins. */
function getAxisRange(values, length) {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  const contentRatio = Math.max(0.5, 1 - (2 * FOCUS_MARGIN) / length);
  return { middle: (min + max) / 2, halfSpan: (max - min) / 2 / contentRatio };
}

/** Returns the centre and the spans, in degrees, that show `focusPoints` in `viewport`. */
function getFocusRegion(focusPoints, viewport) {
  const points = focusPoints?.length > 0 ? focusPoints : [SERVICE_AREA.center];
  const latRange = getAxisRange(
    points.map(({ lat }) => lat),
    viewport.height
  );
  const lngRange = getAxisRange(
    points.map(({ lng }) => lng),
    viewport.width
  );
  const center = { lat: latRange.middle, lng: lngRange.middle };
  const minBox = getBoundingBox(center, MIN_VISIBLE_RADIUS_KM);
  return {
    ...center,
    latSpan: 2 * Math.max(latRange.halfSpan, minBox.maxLat - center.lat),
    lngSpan: 2 * Math.max(lngRange.halfSpan, minBox.maxLng - center.lng)
  };
}

/**
 * Calls `moveCamera(region, { isAnimated })` whenever the region around `focusPoints` or the
 * viewport changes, from `isReady` until `handleUserPan` is called. A new `focusKey` resumes it.
 * `reportCenter` passes `getPointAt(viewport.center)` to `onCenterChange`.
 */
export function useMapCamera({
  focusPoints,
  focusKey,
  viewport,
  isReady,
  moveCamera,
  getPointAt,
  onUserPan,
  onCenterChange
}) {
  const isReducedMotion = useReducedMotion();
  const isFollowingRef = useRef(true);
  const hasMovedRef = useRef(false);
  const region = getFocusRegion(focusPoints, viewport);
  // Callers pass new arrays on every render, so changes are detected by value.
  const targetKey = JSON.stringify([region, viewport]);
  const canMove = isReady && viewport.width > 0 && viewport.height > 0;

  const followRegion = useEffectEvent(() => {
    moveCamera(region, { isAnimated: hasMovedRef.current && !isReducedMotion });
    hasMovedRef.current = true;
  });

  async function reportCenter() {
    if (!onCenterChange || !canMove) return;
    const center = await getPointAt(viewport.center);
    if (center) onCenterChange(center);
  }
  const reportShiftedCenter = useEffectEvent(reportCenter);

  useEffect(() => {
    isFollowingRef.current = true;
  }, [focusKey]);

  useEffect(() => {
    if (canMove && isFollowingRef.current) followRegion();
  }, [canMove, targetKey, focusKey]);

  // After a pan, new padding shifts the centre although the camera does not move.
  useEffect(() => {
    if (!isFollowingRef.current) reportShiftedCenter();
  }, [viewport.center.x, viewport.center.y]);

  function handleUserPan() {
    if (!isFollowingRef.current) return;
    isFollowingRef.current = false;
    onUserPan?.();
  }

  return { region, handleUserPan, reportCenter };
}
