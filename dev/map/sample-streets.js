// Generates fictional streets on a square lattice, whose unit is one block, and then bends them.
import { SERVICE_AREA } from "@shayyal/backend/domain/service-area";
import seedrandom from "seedrandom";

/** About 90 m a side. */
const BLOCK_DEGREES = { lat: 0.0008, lng: 0.00094 };
const NEIGHBOR_OFFSETS = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1]
];
const WARP_WAVELENGTHS = [31, 23, 13, 9, 6, 4];
const AVENUE_SPACING = 8;
const CURVE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
/** Towns this many blocks from the centre of the service area get more streets. */
const DETAILED_RADIUS = 110;

const getDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);
const getCellKey = ({ x, y }) => `${Math.round(x)},${Math.round(y)}`;

function interpolatePosition(start, end, fraction) {
  return {
    x: start.x * (1 - fraction) + end.x * fraction,
    y: start.y * (1 - fraction) + end.y * fraction
  };
}

function toLatticeTown({ lat, lng, population }) {
  return {
    x: Math.round((lng - SERVICE_AREA.center.lng) / BLOCK_DEGREES.lng),
    y: Math.round((lat - SERVICE_AREA.center.lat) / BLOCK_DEGREES.lat),
    population
  };
}

/** Returns a function that shears a lattice position by random waves into a `{lat, lng}`. */
function createProjection(random) {
  const waves = WARP_WAVELENGTHS.map((length) => ({ length, angle: random() * 2 * Math.PI }));
  return ({ x, y }) => {
    for (const { length, angle } of waves) {
      const phase = (2 * Math.PI * (x * Math.cos(angle) + y * Math.sin(angle))) / length;
      const shift = 0.045 * length * Math.sin(phase);
      x -= shift * Math.sin(angle);
      y += shift * Math.cos(angle);
    }
    const { lat, lng } = SERVICE_AREA.center;
    return { lat: lat + y * BLOCK_DEGREES.lat, lng: lng + x * BLOCK_DEGREES.lng };
  };
}

/** Returns the edges of the Gabriel graph of `towns`, which is connected and has no crossings. */
function getNeighborPairs(towns) {
  const isBetween = ({ x, y }, start, end) =>
    (x - start.x) * (x - end.x) + (y - start.y) * (y - end.y) < 0;
  return towns
    .flatMap((start, index) => towns.slice(index + 1).map((end) => [start, end]))
    .filter(([start, end]) => !towns.some((town) => isBetween(town, start, end)));
}

/** Joins two towns with a winding road that has a junction in each cell that it crosses. */
function addMainRoad(network, [start, end], random) {
  const stepCount = Math.max(Math.abs(end.x - start.x), Math.abs(end.y - start.y));
  const highway = start.population + end.population > 12_000 ? "primary" : "secondary";
  const bend = (random() - 0.5) * 0.2;
  let previous = start;
  for (let step = 1; step <= stepCount; step += 1) {
    const { x, y } = interpolatePosition(start, end, step / stepCount);
    const offset = bend * Math.sin((2 * Math.PI * step) / stepCount);
    const next = { x: x - offset * (end.y - start.y), y: y + offset * (end.x - start.x) };
    addSegment(network, previous, next, highway);
    previous = next;
  }
}

function addSegment({ junctions, segments }, start, end, highway) {
  const [startKey, endKey] = [start, end].map(getCellKey);
  const segmentKey = [startKey, endKey].sort().join(" ");
  if (startKey === endKey || segments.has(segmentKey)) return;
  if (!junctions.has(startKey)) junctions.set(startKey, start);
  if (!junctions.has(endKey)) junctions.set(endKey, end);
  segments.set(segmentKey, { start: junctions.get(startKey), end: junctions.get(endKey), highway });
}

/** Returns, by cell key, the probability of a street, which falls towards the edge of a town. */
function getStreetProbabilities(towns) {
  const probabilities = new Map();
  for (const town of towns) {
    const isDetailed = getDistance(town, { x: 0, y: 0 }) < DETAILED_RADIUS;
    const radius = Math.round(Math.cbrt(town.population) * (isDetailed ? 1 : 0.25));
    for (let x = town.x - radius; x <= town.x + radius; x += 1) {
      for (let y = town.y - radius; y <= town.y + radius; y += 1) {
        const key = getCellKey({ x, y });
        const probability = 1 - (getDistance(town, { x, y }) / radius) ** 2;
        if (probability > (probabilities.get(key) ?? 0)) probabilities.set(key, probability);
      }
    }
  }
  return probabilities;
}

/** Grows streets outwards from existing junctions, so that every street is reachable. */
function addLocalStreets(network, towns, random) {
  const probabilities = getStreetProbabilities(towns);
  const addJitter = (value) => Math.round(value) + (random() - 0.5) * 0.2;
  // A Map iterator also visits the junctions that the loop adds.
  for (const junction of network.junctions.values()) {
    for (const [xOffset, yOffset] of NEIGHBOR_OFFSETS) {
      const neighbor = { x: addJitter(junction.x + xOffset), y: addJitter(junction.y + yOffset) };
      const cellKey = getCellKey(neighbor);
      const isAvenue =
        Math.round(xOffset === 0 ? junction.x + 2 : junction.y - 2) % AVENUE_SPACING === 0;
      // A street stops short of most junctions that exist already, which varies the block sizes.
      const streetRatio = network.junctions.has(cellKey) ? 0.2 : 0.8;
      if (random() < (probabilities.get(cellKey) ?? 0) * (isAvenue ? 1.5 : streetRatio)) {
        addSegment(network, junction, neighbor, isAvenue ? "tertiary" : "residential");
      }
    }
  }
}

/** Returns the roads, as `{ points, tags }`, of a connected street network that joins `towns`. */
export function generateSampleStreets(towns) {
  const random = seedrandom("sample-streets");
  const projectPosition = createProjection(random);
  const latticeTowns = [{ ...SERVICE_AREA.center, population: 20_000 }, ...towns].map(
    toLatticeTown
  );
  const network = { junctions: new Map(), segments: new Map() };

  for (const pair of getNeighborPairs(latticeTowns)) addMainRoad(network, pair, random);
  addLocalStreets(network, latticeTowns, random);

  return [...network.segments.values()].map(({ start, end, highway }) => ({
    points: CURVE_FRACTIONS.map((fraction) =>
      projectPosition(interpolatePosition(start, end, fraction))
    ),
    tags: { highway }
  }));
}
