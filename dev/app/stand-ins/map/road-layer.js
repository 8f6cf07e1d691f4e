import { VectorTile } from "@mapbox/vector-tile";
import L from "leaflet";
import { PbfReader } from "pbf";

import { mapColors } from "@/design/tokens";

import { PORTS } from "../../../emulator-config";

const TILE_SIZE = 256;
/** Valhalla serves no deeper tiles, so deeper zoom levels draw a part of a tile of this one. */
const MAX_SOURCE_ZOOM = 14;
/** In drawing order. `roadClasses` are Valhalla's, and `width` is in pixels at zoom 14. */
const ROAD_STYLES = [
  { roadClasses: [5, 6, 7], color: mapColors.minorRoad, width: 1.5 },
  { roadClasses: [4], color: mapColors.minorRoad, width: 2.8 },
  { roadClasses: [0, 1, 2, 3], color: mapColors.majorRoad, width: 3.4 }
];

export async function fetchMapResource(resourcePath) {
  const response = await fetch(
    `http://${window.location.hostname}:${PORTS.devServer}/map/${resourcePath}`
  );
  if (!response.ok) throw new Error(`${response.url} responded with status ${response.status}`);
  return response;
}

async function fetchRoads(z, x, y) {
  const response = await fetchMapResource(`tiles/${z}/${x}/${y}.mvt`);
  const { edges } = new VectorTile(new PbfReader(await response.arrayBuffer())).layers;
  return Array.from({ length: edges?.length ?? 0 }, (_, index) => edges.feature(index));
}

async function drawTile(canvas, { x, y, z }) {
  const sourceZoom = Math.min(z, MAX_SOURCE_ZOOM);
  const scale = 2 ** (z - sourceZoom);
  const roads = await fetchRoads(sourceZoom, Math.floor(x / scale), Math.floor(y / scale));
  const context = canvas.getContext("2d");
  context.scale(canvas.width / TILE_SIZE, canvas.height / TILE_SIZE);
  context.translate(-(x % scale) * TILE_SIZE, -(y % scale) * TILE_SIZE);
  Object.assign(context, { lineCap: "round", lineJoin: "round" });

  for (const { roadClasses, color, width } of ROAD_STYLES) {
    context.beginPath();
    for (const road of roads.filter(({ properties }) =>
      roadClasses.includes(properties.road_class)
    )) {
      const unitSize = (TILE_SIZE * scale) / road.extent;
      for (const [start, ...points] of road.loadGeometry()) {
        context.moveTo(start.x * unitSize, start.y * unitSize);
        for (const point of points) context.lineTo(point.x * unitSize, point.y * unitSize);
      }
    }
    context.strokeStyle = color;
    context.lineWidth = width * 1.4 ** (z - MAX_SOURCE_ZOOM);
    context.stroke();
  }
}

export const RoadLayer = L.GridLayer.extend({
  createTile(coordinates, onDone) {
    const canvas = document.createElement("canvas");
    canvas.width = canvas.height = TILE_SIZE * Math.max(2, window.devicePixelRatio);
    drawTile(canvas, coordinates).then(
      () => onDone(null, canvas),
      (error) => onDone(error, canvas)
    );
    return canvas;
  }
});
