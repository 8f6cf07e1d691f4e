import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { Actor } from "@valhallajs/valhallajs";
import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";

import { buildMapFromRoads } from "../../../../dev/map/build-map-from-roads.js";
import { decodePolyline } from "../../domain/route.js";
import { createValhallaRouter } from "../valhalla-router.js";

/** Returns a 10 km road from `south` to `north` along `lng`, and a 13.8 km detour to its east. */
function createLoop(lng, directTags = {}) {
  const south = { lat: 32, lng };
  const north = { lat: 32.09, lng };
  const detour = [south, { lat: 32, lng: lng + 0.02 }, { lat: 32.09, lng: lng + 0.02 }, north];
  const tags = { highway: "primary", maxspeed: "60" };
  const roads = [
    { points: [south, north], tags: { ...tags, ...directTags } },
    { points: detour, tags }
  ];
  return { south, north, roads };
}

function createZone(lng) {
  const [west, east] = [lng - 0.005, lng + 0.005];
  return [
    [west, 32.04],
    [east, 32.04],
    [east, 32.05],
    [west, 32.05],
    [west, 32.04]
  ];
}

const openLoop = createLoop(35.01);
const oneWayLoop = createLoop(35.11, { oneway: "yes" });
const truckBanLoop = createLoop(35.21, { hgv: "no" });
const zoneLoop = createLoop(35.31);
const zoneOnDetourLoop = createLoop(35.41, { oneway: "yes" });

let mapDirectory;
let router;

beforeAll(async () => {
  mapDirectory = await mkdtemp(path.join(tmpdir(), "router-"));
  const loops = [openLoop, oneWayLoop, truckBanLoop, zoneLoop, zoneOnDetourLoop];
  const zones = [createZone(35.31), createZone(35.43)];
  await buildMapFromRoads({ roads: loops.flatMap(({ roads }) => roads), zones, mapDirectory });
  router = createValhallaRouter({ mapDirectory });
});

afterAll(() => rm(mapDirectory, { recursive: true }));

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test("getRoute returns the road distance, and the free-flow time multiplied by 1.4", async () => {
  const route = await router.getRoute(openLoop.south, openLoop.north);

  expect(route).toEqual({ distanceKm: 10, durationMin: 14, polyline: expect.any(String) });
});

test("getRoute returns a polyline that decodes to the road", async () => {
  const { polyline } = await router.getRoute(openLoop.south, openLoop.north);

  expect(decodePolyline(polyline)).toEqual([
    { lat: 32, lng: 35.01 },
    { lat: 32.09, lng: 35.01 }
  ]);
});

test.each([
  ["follows a one-way street", oneWayLoop.south, oneWayLoop.north, 10],
  ["does not drive against a one-way street", oneWayLoop.north, oneWayLoop.south, 13.8],
  ["avoids a road that bans trucks", truckBanLoop.south, truckBanLoop.north, 13.8],
  ["avoids a no-transit zone", zoneLoop.south, zoneLoop.north, 13.8],
  ["enters the zone that holds the destination", zoneLoop.south, { lat: 32.045, lng: 35.31 }, 5],
  ["leaves the zone that holds the origin", { lat: 32.045, lng: 35.31 }, zoneLoop.north, 5],
  ["snaps a point 1.5 km from a road", openLoop.south, { lat: 32.045, lng: 34.994 }, 5]
])("getRoute %s", async (_title, origin, destination, expectedDistanceKm) => {
  const { distanceKm } = await router.getRoute(origin, destination);

  expect(distanceKm).toBe(expectedDistanceKm);
});

test("getRoute rejects when the only road crosses a zone far from both endpoints", async () => {
  const { north, south } = zoneOnDetourLoop;

  await expect(router.getRoute(north, south)).rejects.toThrow("No path");
});

test("getRoute rejects a point 2.5 km from the nearest road", async () => {
  const destination = { lat: 32.045, lng: 34.983 };

  await expect(router.getRoute(openLoop.south, destination)).rejects.toThrow("No suitable edges");
});

test("getRoute keeps the results of concurrent requests apart", async () => {
  const latitudes = [32.009, 32.018, 32.027, 32.036, 32.045, 32.054, 32.063, 32.072];

  const routes = await Promise.all(
    latitudes.map((lat) => router.getRoute(openLoop.south, { lat, lng: 35.01 }))
  );

  expect(routes.map(({ distanceKm }) => distanceKm)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

test("getRoute rejects when Valhalla takes 5 seconds", async () => {
  vi.useFakeTimers();
  vi.spyOn(Actor.prototype, "route").mockReturnValue(new Promise(() => {}));

  const routePromise = router.getRoute(openLoop.south, openLoop.north);
  vi.advanceTimersByTime(5000);

  await expect(routePromise).rejects.toThrow("timed out after 5000 milliseconds");
});

test("a router without tiles fails on getRoute, not on creation", async () => {
  const emptyRouter = createValhallaRouter({ mapDirectory: path.join(mapDirectory, "missing") });

  await expect(emptyRouter.getRoute(openLoop.south, openLoop.north)).rejects.toThrow(
    "has no routing tiles"
  );
});
