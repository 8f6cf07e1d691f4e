import { once } from "node:events";
import { stat } from "node:fs/promises";
import { createServer } from "node:http";

import { createValhallaRouter } from "@shayyal/backend/adapters/valhalla-router";
import { getDistanceKm } from "@shayyal/backend/domain/geometry";
import { decodePolyline } from "@shayyal/backend/domain/route";
import { SERVICE_AREA } from "@shayyal/backend/domain/service-area";
import { afterAll, beforeAll, expect, test, vi } from "vitest";

import { readGazetteer, TOWNS_PATH } from "../../../scripts/map/gazetteer-files.js";
import { LOOPBACK_HOST } from "../../emulator-config.js";
import { prepareDevMap } from "../dev-map.js";
import { createRoadTileHandler } from "../road-tiles.js";

let devMap;
let server;

const fetchPath = (urlPath) => fetch(`http://${LOOPBACK_HOST}:${server.address().port}${urlPath}`);

beforeAll(async () => {
  vi.stubEnv("SAMPLE_MAP", "1");
  devMap = await prepareDevMap();
  server = createServer(createRoadTileHandler(devMap)).listen(0, LOOPBACK_HOST);
  await once(server, "listening");
});

afterAll(() => server.close());

test.each(["Birzeit", "Jenin", "Hebron", "Jericho", "Qalqilya"])(
  "the sample streets lead from the centre to %s",
  async (townName) => {
    const town = (await readGazetteer(TOWNS_PATH)).find(({ names }) => names.en === townName);

    const { polyline } = await createValhallaRouter(devMap).getRoute(SERVICE_AREA.center, town);

    expect(getDistanceKm(decodePolyline(polyline).at(-1), town)).toBeLessThan(0.2);
  }
);

test("prepareDevMap reuses the sample map that it built", async () => {
  const { mtimeMs } = await stat(devMap.mapDirectory);

  const { mapDirectory } = await prepareDevMap();

  expect((await stat(mapDirectory)).mtimeMs).toBe(mtimeMs);
});

test("the handler reports that the roads are a sample", async () => {
  const response = await fetchPath("/map/info.json");

  expect(await response.json()).toEqual({ isSample: true });
});

test("the handler serves the road layer of the tile that holds Ramallah", async () => {
  const response = await fetchPath("/map/tiles/14/9794/6658.mvt");

  expect(response.status).toBe(200);
  expect(await response.text()).toContain("edges");
});

test.each([
  ["/map/tiles/a/b/c.mvt", 404],
  ["/map/tiles/99/0/0.mvt", 503]
])("the handler answers %s with status %i", async (urlPath, expectedStatus) => {
  expect((await fetchPath(urlPath)).status).toBe(expectedStatus);
});
