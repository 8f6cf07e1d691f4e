// Exports the production Hermes bundles to mobile/dist, and checks what went into them.
import { existsSync } from "node:fs";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { execa } from "execa";

import { LANDMARKS_PATH, readGazetteer, TOWNS_PATH } from "./map/gazetteer-files.js";

const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, "../mobile");
const PLATFORMS = ["android", "ios"];
// Strings that only the dev entry and its stand-ins contain.
const DEV_MARKERS = ["demo-shayyal", "test-customer", "fake-token", "leaflet"];

async function checkBundle(platform) {
  const bundleDirectory = path.join(MOBILE_DIRECTORY, "dist/_expo/static/js", platform);
  const [bundleName] = await readdir(bundleDirectory);
  const bundlePath = path.join(bundleDirectory, bundleName);
  const bytecode = await readFile(bundlePath);
  const devMarker = DEV_MARKERS.find((marker) => bytecode.includes(marker));
  if (devMarker) throw new Error(`the ${platform} bundle contains "${devMarker}" from dev/`);
  console.log(`${platform} bundle: ${(bytecode.length / 1e6).toFixed(2)} MB`);
}

await execa("expo", ["export", ...PLATFORMS.flatMap((platform) => ["--platform", platform])], {
  cwd: MOBILE_DIRECTORY,
  preferLocal: true,
  stdio: "inherit",
  env: { BUNDLE_ONLY: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" }
});
for (const platform of PLATFORMS) await checkBundle(platform);

const towns = await readGazetteer(TOWNS_PATH);
const landmarks = existsSync(LANDMARKS_PATH) ? await readGazetteer(LANDMARKS_PATH) : [];
console.log(`Gazetteer: ${towns.length} towns, ${landmarks.length} landmarks`);
