import { createReadStream } from "node:fs";
import { pipeline } from "node:stream/promises";

import { OSMTransform } from "osm-pbf-parser-node";

import { parseLandmarkTags } from "./landmark-tags.js";

/** `OSMTransform` throws on corrupt input, which no caller can catch; this emits the error. */
class OsmParser extends OSMTransform {
  _transform(chunk, encoding, callback) {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(error);
    }
  }
}

async function readElements(osmPath, isSelected) {
  const elements = [];
  try {
    await pipeline(createReadStream(osmPath), new OsmParser(), async (batches) => {
      for await (const batch of batches) elements.push(...batch.filter(isSelected));
    });
  } catch (cause) {
    throw new Error(`${osmPath} is not a readable .osm.pbf file: ${cause.message}`, { cause });
  }
  return elements;
}

/** Returns a Map by id. Each call is one pass over the file, so memory holds only these `ids`. */
async function readElementsById(osmPath, type, ids) {
  if (ids.length === 0) return new Map();
  const idSet = new Set(ids);
  const elements = await readElements(
    osmPath,
    (element) => element.type === type && idSet.has(element.id)
  );
  return new Map(elements.map((element) => [element.id, element]));
}

function getMemberWayIds({ members = [] }) {
  return members.filter(({ type }) => type === "way").map(({ ref }) => ref);
}

function getCentroid(nodes) {
  const getMean = (key) => nodes.reduce((sum, node) => sum + node[key], 0) / nodes.length;
  return { lat: getMean("lat"), lng: getMean("lon") };
}

/** Returns the gazetteer entries of the landmarks that are mapped as nodes, ways or relations. */
export async function readLandmarks(osmPath) {
  const elements = await readElements(osmPath, ({ tags }) => tags && parseLandmarkTags(tags));
  const ways = await readElementsById(osmPath, "way", elements.flatMap(getMemberWayIds));
  const getNodeIds = (element) =>
    element.refs ?? getMemberWayIds(element).flatMap((id) => ways.get(id)?.refs ?? []);
  const nodes = await readElementsById(osmPath, "node", elements.flatMap(getNodeIds));

  return elements.flatMap((element) => {
    // An extract lacks the nodes that lie beyond its boundary.
    const outline =
      element.type === "node"
        ? [element]
        : [...new Set(getNodeIds(element))].flatMap((id) => nodes.get(id) ?? []);
    return outline.length > 0
      ? { ...parseLandmarkTags(element.tags), ...getCentroid(outline) }
      : [];
  });
}
