import { rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { buildRoutingMap } from "../../scripts/map/build-routing-map.js";

function formatTags(tags) {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join("");
}

function formatOsmXml(roads) {
  const nodeIds = new Map();

  function getNodeId({ lat, lng }) {
    const attributes = `lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}"`;
    if (!nodeIds.has(attributes)) nodeIds.set(attributes, nodeIds.size + 1);
    return nodeIds.get(attributes);
  }

  const ways = roads.map(({ points, tags }, index) => {
    const references = points.map((point) => `<nd ref="${getNodeId(point)}"/>`).join("");
    return `<way id="${index + 1}">${references}${formatTags(tags)}</way>`;
  });
  const nodes = [...nodeIds].map(([attributes, id]) => `<node id="${id}" ${attributes}/>`);
  return ['<osm version="0.6">', ...nodes, ...ways, "</osm>"].join("\n");
}

/** Builds a routing map from `roads` (`{ points, tags }`), which join where points are equal. */
export async function buildMapFromRoads({ roads, zones, mapDirectory }) {
  const osmPath = path.join(mapDirectory, "roads.osm");
  await writeFile(osmPath, formatOsmXml(roads));
  await buildRoutingMap({ osmPath, zones, mapDirectory });
  await rm(osmPath);
}
