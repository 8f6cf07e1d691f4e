import L from "leaflet";
import { useEffect, useEffectEvent, useLayoutEffect, useState } from "react";
import { createPortal } from "react-dom";
import { useStore } from "zustand";

import { getRouteStrokes } from "@/adapters/map-view/map-theme";
import { DriverView, HeadingView, PinView } from "@/adapters/map-view/marker-views";
import { useAnimatedPosition } from "@/adapters/map-view/use-animated-position";
import { fonts, mapColors } from "@/design/tokens";
import { getGazetteer } from "@/maps/gazetteer";

const CENTERED_STYLE = {
  position: "absolute",
  width: "max-content",
  transform: "translate(-50%, -50%)"
};
const TOWN_NAME_STYLE = {
  ...CENTERED_STYLE,
  top: 34,
  color: mapColors.label,
  font: `12px ${fonts.semibold}, sans-serif`,
  paintOrder: "stroke",
  WebkitTextStroke: `3px ${mapColors.land}`
};
const MIN_TOWN_NAME_SPACING = 110;

/** Subscribes `handlers`, keyed by event name, to a Leaflet map or layer. */
export function useLeafletEvents(target, handlers) {
  const eventTypes = Object.keys(handlers).join(" ");
  const dispatchEvent = useEffectEvent((event) => handlers[event.type](event));
  // A layout effect subscribes before the effect that first moves the camera.
  useLayoutEffect(() => {
    const listener = (event) => dispatchEvent(event);
    target?.on(eventTypes, listener);
    return () => target?.off(eventTypes, listener);
  }, [target, eventTypes]);
}

function LeafletMarker({ map, point, pane = "markerPane", zIndexOffset = 0, onDragEnd, children }) {
  const [element] = useState(() => document.createElement("div"));
  const [marker] = useState(() => {
    const icon = L.divIcon({ html: element, className: "", iconSize: [0, 0] });
    return L.marker(point, { icon, pane, zIndexOffset, keyboard: false });
  });
  const isDraggable = Boolean(onDragEnd);

  useEffect(() => {
    L.setOptions(marker, { draggable: isDraggable, interactive: isDraggable });
    marker.addTo(map);
    return () => marker.remove();
  }, [map, marker, isDraggable]);
  useEffect(() => {
    marker.setLatLng([point.lat, point.lng]);
  }, [marker, point.lat, point.lng]);
  useLeafletEvents(marker, { dragend: () => onDragEnd?.({ ...marker.getLatLng() }) });

  return createPortal(children, element);
}

function MarkerContent({ id, point, children }) {
  return (
    <div
      data-testid={`marker-${id}`}
      data-lat={point.lat}
      data-lng={point.lng}
      style={CENTERED_STYLE}
    >
      {children}
    </div>
  );
}

export function PinMarker({ map, marker: { id, point, onDragEnd, ...pin } }) {
  return (
    <LeafletMarker map={map} point={point} onDragEnd={onDragEnd}>
      <MarkerContent id={id} point={point}>
        <PinView {...pin} />
      </MarkerContent>
    </LeafletMarker>
  );
}

function AnimatedDriverMarker({ map, position }) {
  const { heading, ...point } = useAnimatedPosition(position);
  return (
    <LeafletMarker map={map} point={point} zIndexOffset={1000}>
      <div style={CENTERED_STYLE}>
        <HeadingView heading={heading} />
      </div>
      <MarkerContent id="driver" point={position}>
        <DriverView />
      </MarkerContent>
    </LeafletMarker>
  );
}

export function DriverMarker({ map, store }) {
  const position = useStore(store, (state) => state.position);
  return position ? <AnimatedDriverMarker map={map} position={position} /> : null;
}

export function RouteLine({ map, points, isApproximate }) {
  useEffect(() => {
    const lines = getRouteStrokes(isApproximate).map(({ color, width, dashPattern }) =>
      L.polyline(points, {
        color,
        weight: width,
        dashArray: dashPattern,
        interactive: false,
        noClip: true
      }).addTo(map)
    );
    lines.at(-1).getElement().dataset.testid = "route-line";
    return () => lines.forEach((line) => line.remove());
  }, [map, points, isApproximate]);
  return null;
}

/** Returns the towns in view whose names do not crowd that of a larger town. */
function getLabelledTowns(map) {
  const bounds = map.getBounds();
  const visibleTowns = getGazetteer().towns.filter(({ lat, lng }) => bounds.contains([lat, lng]));
  const labelledTowns = [];
  for (const town of visibleTowns.sort((first, second) => second.population - first.population)) {
    const hasLabelCollision = labelledTowns.some(
      (other) => map.project(other).distanceTo(map.project(town)) < MIN_TOWN_NAME_SPACING
    );
    if (!hasLabelCollision) labelledTowns.push(town);
  }
  return labelledTowns;
}

export function TownNames({ map, language }) {
  const [towns, setTowns] = useState(() => getLabelledTowns(map));
  useLeafletEvents(map, { moveend: () => setTowns(getLabelledTowns(map)) });
  return towns.map((town) => (
    <LeafletMarker key={`${town.lat},${town.lng}`} map={map} point={town} pane="shadowPane">
      <div
        aria-hidden
        className="town-name"
        data-name={town.names[language]}
        style={TOWN_NAME_STYLE}
      />
    </LeafletMarker>
  ));
}
