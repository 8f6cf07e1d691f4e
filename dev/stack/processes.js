import { createWriteStream, mkdirSync } from "node:fs";
import path from "node:path";

import { execa } from "execa";

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, ".cache");
const INTERRUPTED_EXIT_CODE = 130;

const services = [];
let isExiting = false;

async function stopServicesAndExit(exitCode) {
  if (isExiting) return;
  isExiting = true;
  for (const service of services) service.kill("SIGINT");
  await Promise.all(services);
  process.exit(exitCode);
}

function exitWithError(error) {
  if (!isExiting) console.error(error.shortMessage ?? error.message);
  return stopServicesAndExit(1);
}

/** Starts a long-running program, logs it to .cache/NAME.log, and resolves at `readyText`. */
export function startService({ name, command, args, readyText, ...options }) {
  const logPath = path.join(CACHE_DIRECTORY, `${name}.log`);
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  // Detached, so that Ctrl-C reaches it once: a second SIGINT makes the Firebase CLI orphan Java.
  const service = execa(command, args, {
    cwd: ROOT_DIRECTORY,
    detached: true,
    all: true,
    buffer: false,
    reject: false,
    stdin: "ignore",
    ...options
  });
  services.push(service);
  service.all.pipe(createWriteStream(logPath));
  service.then(() =>
    exitWithError(new Error(`${name} stopped. See ${path.relative(".", logPath)}.`))
  );

  return new Promise((resolve) => {
    service.all.on("data", (chunk) => {
      if (chunk.includes(readyText)) resolve();
    });
  });
}

/** Runs `main`, and stops every service when it ends, fails or is interrupted. */
export function runWithServices(main) {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => stopServicesAndExit(INTERRUPTED_EXIT_CODE));
  }
  process.on("uncaughtException", exitWithError);
  main().then(() => stopServicesAndExit(0), exitWithError);
}
