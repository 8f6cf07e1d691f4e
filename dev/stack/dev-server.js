import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

import { PORTS } from "../emulator-config.js";
import { createRoadTileHandler } from "../map/road-tiles.js";

/** Serves the stand-in map's roads, and keeps what the fake mailer and push sender have sent. */
export async function startDevServer(map, host) {
  const handleMapRequest = createRoadTileHandler(map);
  const recordsByPath = { "/mail": [], "/pushes": [] };

  async function handleRequest(request, response) {
    response.setHeader("Access-Control-Allow-Origin", "*");
    const { pathname, searchParams } = new URL(request.url, "http://localhost");
    const records = recordsByPath[pathname];
    if (!records) return handleMapRequest(request, response);

    if (request.method === "POST") {
      records.push({ ...(await json(request)), timeMs: Date.now() });
      return response.end();
    }
    const isMatch = (record) =>
      [...searchParams].every(([field, value]) => record[field] === value);
    return response.end(JSON.stringify(records.filter(isMatch)));
  }

  await once(createServer(handleRequest).listen(PORTS.devServer, host), "listening");
}
