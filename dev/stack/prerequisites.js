import { once } from "node:events";
import { createServer } from "node:net";

import which from "which";

import { LOOPBACK_HOST } from "../emulator-config.js";

const INSTALL_HINTS = {
  java: "Install Java 17 or later.",
  firebase: "Install the Firebase CLI: npm install --global firebase-tools@14"
};

export async function assertProgramsInstalled() {
  for (const [program, hint] of Object.entries(INSTALL_HINTS)) {
    if (!(await which(program, { nothrow: true })))
      throw new Error(`\`${program}\` is not on PATH. ${hint}`);
  }
}

/** `portsByName` maps the name of each service to its port. */
export async function assertPortsFree(portsByName) {
  for (const [name, port] of Object.entries(portsByName)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    try {
      await once(server, "listening");
    } catch {
      throw new Error(`Port ${port} (${name}) is in use. Stop the process that holds it.`);
    }
    await once(server.close(), "close");
  }
}

export function findChromium() {
  const candidates = [process.env.CHROMIUM_PATH, "chromium", "chromium-browser"].filter(Boolean);
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath)
    throw new Error("`chromium` is not on PATH. Install it, or set CHROMIUM_PATH.");
  return executablePath;
}
