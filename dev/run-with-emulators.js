// Usage: node dev/run-with-emulators.js COMMAND [ARGUMENT...]
import { execa } from "execa";

import { startBackend } from "./stack/backend.js";
import { runWithServices } from "./stack/processes.js";

const [command, ...commandArguments] = process.argv.slice(2);

// The tests' expected distances come from the sample streets, not from an imported map.
process.env.SAMPLE_MAP = "1";

runWithServices(async () => {
  await startBackend();
  await execa(command, commandArguments, { stdio: "inherit", preferLocal: true });
});
