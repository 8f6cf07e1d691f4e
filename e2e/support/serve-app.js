// Exports the dev app for the browser and serves it on Metro's port.
import { createServer } from "node:http";
import path from "node:path";

import { execa } from "execa";
import sirv from "sirv";

import { LOOPBACK_HOST, PORTS } from "../../dev/emulator-config.js";
import { EXPO_OPTIONS } from "../../dev/stack/expo.js";

await execa("expo", ["export", "--platform", "web"], EXPO_OPTIONS);
createServer(sirv(path.join(EXPO_OPTIONS.cwd, "dist"), { single: true })).listen(
  PORTS.metro,
  LOOPBACK_HOST
);
