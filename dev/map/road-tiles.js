import { loadValhallaActor } from "@shayyal/backend/adapters/valhalla-actor";

const TILE_PATH = /^\/map\/tiles\/(\d{1,2})\/(\d{1,7})\/(\d{1,7})\.mvt$/;

function sendResponse(response, statusCode, contentType, body) {
  response.writeHead(statusCode, { "Content-Type": contentType }).end(body);
}

/**
 * Returns a node:http handler for the browser's stand-in map. It serves `/map/info.json`, and the
 * router's roads as vector tiles at `/map/tiles/{z}/{x}/{y}.mvt`.
 */
export function createRoadTileHandler({ mapDirectory, isSample }) {
  let actorPromise;

  async function sendTile(response, [z, x, y]) {
    try {
      actorPromise ??= loadValhallaActor(mapDirectory);
      const actor = await actorPromise;
      const tile = await actor.tile({ tile: { z, x, y } });
      sendResponse(response, 200, "application/vnd.mapbox-vector-tile", tile);
    } catch (error) {
      sendResponse(response, 503, "text/plain", `tile ${z}/${x}/${y} failed: ${error.message}`);
    }
  }

  return (request, response) => {
    const tileMatch = TILE_PATH.exec(request.url);
    if (tileMatch) return sendTile(response, tileMatch.slice(1).map(Number));
    if (request.url === "/map/info.json") {
      return sendResponse(response, 200, "application/json", JSON.stringify({ isSample }));
    }
    return sendResponse(response, 404, "text/plain", "unknown map URL");
  };
}
