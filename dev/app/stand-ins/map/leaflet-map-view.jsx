import "leaflet/dist/leaflet.css";
import "./map.css";

import { SERVICE_AREA } from "@shayyal/backend/domain/service-area";
import L from "leaflet";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";

import { getViewport, useMapCamera } from "@/adapters/map-view/map-camera";
import { fonts, mapColors } from "@/design/tokens";
import { useLanguage } from "@/i18n/use-language";

import {
  DriverMarker,
  PinMarker,
  RouteLine,
  TownNames,
  useLeafletEvents
} from "./leaflet-overlays";
import { fetchMapResource, RoadLayer } from "./road-layer";

const MAP_OPTIONS = {
  center: SERVICE_AREA.center,
  zoom: 15,
  minZoom: 7,
  maxZoom: 18,
  zoomSnap: 0,
  // Leaflet ignores a camera move that arrives during a zoom animation.
  zoomAnimation: false,
  fadeAnimation: false,
  trackResize: false,
  keyboard: false,
  zoomControl: false,
  attributionControl: false
};
const FILL_STYLE = { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 };
const NOTE_STYLE = {
  position: "absolute",
  left: 12,
  padding: "1px 8px",
  borderRadius: 10,
  whiteSpace: "nowrap",
  pointerEvents: "none",
  font: `12px ${fonts.regular}, sans-serif`,
  color: mapColors.label,
  background: `${mapColors.land}CC`
};

function RoadSourceNote({ bottom }) {
  const [note, setNote] = useState(null);
  useEffect(() => {
    fetchMapResource("info.json")
      .then((response) => response.json())
      .then(({ isSample }) =>
        setNote(isSample ? "Sample roads · طرق تجريبية" : "© OpenStreetMap contributors")
      )
      .catch(() => setNote("Roads unavailable · الطرق غير متاحة"));
  }, []);
  return note && <div style={{ ...NOTE_STYLE, bottom: bottom + 6 }}>{note}</div>;
}

/** The browser's stand-in for `MapView`, with the same props. */
export function LeafletMapView(props) {
  const { markers = [], driverPosition, route, isInteractive = true } = props;
  const { language } = useLanguage();
  const containerRef = useRef(null);
  const isMovingCameraRef = useRef(false);
  const [map, setMap] = useState(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const viewport = getViewport(size, props.padding);

  useEffect(() => {
    const leafletMap = L.map(containerRef.current, MAP_OPTIONS).addLayer(new RoadLayer());
    setMap(leafletMap);
    return () => leafletMap.remove();
  }, []);
  useEffect(() => {
    map?.invalidateSize({ pan: false });
  }, [map, size]);

  function moveCamera({ lat, lng, latSpan, lngSpan }, { isAnimated }) {
    const corners = [-0.5, 0.5].map((side) => [lat + side * latSpan, lng + side * lngSpan]);
    isMovingCameraRef.current = true;
    map.fitBounds(corners, {
      paddingTopLeft: [0, viewport.top],
      paddingBottomRight: [0, viewport.bottom],
      animate: isAnimated
    });
    isMovingCameraRef.current = false;
  }

  const { handleUserPan, reportCenter } = useMapCamera({
    ...props,
    viewport,
    isReady: Boolean(map),
    moveCamera,
    getPointAt: (position) => ({ ...map.containerPointToLatLng(position) })
  });
  useLeafletEvents(map, {
    dragstart: handleUserPan,
    zoomstart: () => !isMovingCameraRef.current && handleUserPan(),
    moveend: reportCenter
  });

  return (
    <View
      testID="map"
      dir="ltr"
      style={FILL_STYLE}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <div
        ref={containerRef}
        inert={!isInteractive}
        style={{ ...FILL_STYLE, isolation: "isolate", background: mapColors.land }}
      />
      <RoadSourceNote bottom={viewport.bottom} />
      {map && (
        <>
          <TownNames map={map} language={language} />
          {route?.length > 1 && (
            <RouteLine map={map} points={route} isApproximate={props.isRouteApproximate} />
          )}
          {markers.map((marker) => (
            <PinMarker key={marker.id} map={map} marker={marker} />
          ))}
          {driverPosition && <DriverMarker map={map} store={driverPosition} />}
        </>
      )}
    </View>
  );
}
