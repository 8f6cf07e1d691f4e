import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { getZonesPath } from "@shayyal/backend/adapters/map-directory";
import { createValhallaRouter } from "@shayyal/backend/adapters/valhalla-router";
import { execaNode } from "execa";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";

import { readGazetteer } from "../gazetteer-files.js";
import { importExtract } from "../import-extract.js";
import { encodeOsmPbf } from "./encode-osm-pbf.js";

const GARAGE = { id: 1, lat: 32.01, lng: 35.1, tags: { shop: "car_repair", name: "كراج التجربة" } };
const EXTRACT = encodeOsmPbf({
  nodes: [
    GARAGE,
    { id: 2, lat: 32, lng: 35.1 },
    { id: 3, lat: 32.09, lng: 35.1 },
    { id: 4, lat: 32.02, lng: 35.11 },
    { id: 5, lat: 32.02, lng: 35.113 },
    { id: 6, lat: 32.023, lng: 35.11 }
  ],
  ways: [
    { id: 1, nodeIds: [2, 3], tags: { highway: "primary", name: "Test Road" } },
    { id: 2, nodeIds: [4, 5, 6, 4], tags: { amenity: "hospital", name: "Test Hospital" } },
    { id: 3, nodeIds: [4, 5] },
    { id: 4, nodeIds: [5, 6, 4] },
    { id: 5, nodeIds: [98, 99], tags: { amenity: "fuel", name: "Station Outside the Extract" } }
  ],
  relations: [{ id: 1, wayIds: [3, 4], tags: { amenity: "university", name: "Test University" } }]
});
const ZONE_RING = [
  [35.3, 32],
  [35.31, 32],
  [35.31, 32.01],
  [35.3, 32]
];
const ZONES = JSON.stringify({
  type: "FeatureCollection",
  features: [{ type: "Feature", geometry: { type: "MultiPolygon", coordinates: [[ZONE_RING]] } }]
});

const rootDirectory = await mkdtemp(path.join(tmpdir(), "import-"));
const outputDirectory = path.join(rootDirectory, "output");
const mapDirectory = path.join(outputDirectory, "map-data");
const landmarksPath = path.join(outputDirectory, "landmarks.json");

async function runImport({ extract = EXTRACT, zones = ZONES, ...options } = {}) {
  const osmPath = path.join(rootDirectory, "input.osm.pbf");
  const zonesPath = path.join(rootDirectory, "zones.geojson");
  await writeFile(osmPath, extract);
  await writeFile(zonesPath, zones);
  return importExtract({
    osmPath,
    zonesPath,
    mapDirectory,
    landmarksPath,
    onProgress: vi.fn(),
    ...options
  });
}

async function readOutput() {
  return {
    fileNames: (await readdir(outputDirectory, { recursive: true })).sort(),
    landmarks: await readGazetteer(landmarksPath),
    zones: JSON.parse(await readFile(getZonesPath(mapDirectory), "utf8"))
  };
}

function runScript(fileName, ...scriptArguments) {
  return execaNode(path.resolve(import.meta.dirname, "../..", fileName), scriptArguments, {
    reject: false
  });
}

beforeAll(() => runImport());
afterAll(() => rm(rootDirectory, { recursive: true }));

test("the router finds a route on the imported roads", async () => {
  const router = createValhallaRouter({ mapDirectory });

  const route = await router.getRoute({ lat: 32, lng: 35.1 }, { lat: 32.09, lng: 35.1 });

  expect(route.distanceKm).toBe(10);
});

test("landmarks come from nodes, and from the centres of ways and relations", async () => {
  expect((await readOutput()).landmarks).toMatchObject([
    { category: "garage", lat: 32.01, lng: 35.1, names: { ar: "كراج التجربة" } },
    { category: "health", lat: 32.021, lng: 35.111, names: { en: "Test Hospital" } },
    { category: "education", lat: 32.021, lng: 35.111, names: { en: "Test University" } }
  ]);
});

test("the outer rings of the no-transit zones are stored with the tiles", async () => {
  expect((await readOutput()).zones).toEqual([ZONE_RING]);
});

test.each([
  ["a missing extract", { osmPath: path.join(rootDirectory, "missing.pbf") }, "no such file"],
  ["an empty extract", { extract: "" }, "not a readable .osm.pbf file"],
  ["a text file", { extract: "<html>Not found</html>" }, "not a readable .osm.pbf file"],
  ["a truncated extract", { extract: EXTRACT.subarray(0, -20) }, "not a readable .osm.pbf file"],
  [
    "a corrupt block",
    { extract: Buffer.from(EXTRACT).fill(7, 120, 160) },
    "not a readable .osm.pbf file"
  ],
  [
    "an extract without roads",
    { extract: encodeOsmPbf({ nodes: [GARAGE] }) },
    "built no routing tiles"
  ],
  ["zones that are not JSON", { zones: "{" }, "not a readable GeoJSON file"],
  [
    "zones that are not polygons",
    { zones: '{"type":"Point","coordinates":[35,32]}' },
    "Expected 'Polygon'"
  ]
])(
  "an import of %s fails and keeps the previous import",
  async (_title, options, expectedMessage) => {
    const previousOutput = await readOutput();

    await expect(runImport(options)).rejects.toThrow(expectedMessage);

    expect(await readOutput()).toEqual(previousOutput);
  }
);

test("a failure to replace the landmarks restores the previous map", async () => {
  const previousOutput = await readOutput();
  const occupiedPath = path.join(rootDirectory, "occupied");
  await mkdir(occupiedPath);

  await expect(runImport({ zonesPath: null, landmarksPath: occupiedPath })).rejects.toThrow(
    "EISDIR"
  );

  expect(await readOutput()).toEqual(previousOutput);
});

test("a second import replaces the first", async ({ onTestFinished }) => {
  onTestFinished(() => runImport());

  await runImport({ zonesPath: null });

  expect((await readOutput()).zones).toEqual([]);
});

describe("command line", () => {
  test("import-map prints its usage when the extract is not given", async () => {
    expect(await runScript("import-map.js")).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining("Usage: npm run import:map")
    });
  });

  test("check-map accepts an imported map", async () => {
    expect((await runScript("check-map.js", mapDirectory)).exitCode).toBe(0);
  });

  test("check-map refuses a directory without tiles", async () => {
    expect(await runScript("check-map.js", rootDirectory)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining("has no routing tiles")
    });
  });
});
