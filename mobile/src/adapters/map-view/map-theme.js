import { mapColors } from "@/design/tokens";

/** The strokes of the route, lowest first: a glow and the line itself. */
const ROUTE_STROKES = [
  { id: "glow", color: mapColors.routeGlow, width: 12 },
  { id: "line", color: mapColors.route, width: 4 }
];
const APPROXIMATE_ROUTE_STROKES = [
  { id: "dashes", color: mapColors.route, width: 4, dashPattern: [6, 12] }
];

export function getRouteStrokes(isApproximate) {
  return isApproximate ? APPROXIMATE_ROUTE_STROKES : ROUTE_STROKES;
}

function createColorRule(featureType, elementType, color) {
  return { featureType, elementType, stylers: [{ color }] };
}

export const GOOGLE_MAP_STYLE = [
  createColorRule("all", "geometry", mapColors.land),
  createColorRule("all", "labels.text.fill", mapColors.label),
  createColorRule("all", "labels.text.stroke", mapColors.land),
  createColorRule("road", "geometry.fill", mapColors.minorRoad),
  createColorRule("road.arterial", "geometry.fill", mapColors.majorRoad),
  createColorRule("road.highway", "geometry.fill", mapColors.majorRoad),
  createColorRule("water", "geometry", mapColors.water),
  { featureType: "all", elementType: "labels.icon", stylers: [{ visibility: "off" }] }
];
