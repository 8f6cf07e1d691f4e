// Usage: node dev/run-with-emulators.js NPM_SCRIPT...
import { execa } from "execa";

import { startBackend } from "./stack/backend.js";
import { runWithServices } from "./stack/processes.js";

// The tests' expected distances come from the sample streets, not from an imported map.
process.env.SAMPLE_MAP = "1";

runWithServices(async () => {
  await startBackend();
  for (const script of process.argv.slice(2))
    await execa("npm", ["run", script], { stdio: "inherit" });
});
