import { parseArgs } from "node:util";

import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";

/**
 * Runs a command that takes `--project ID`, one positional argument and `optionNames`, and prints
 * the result of `execute(firestore, argument, options)`. The project has no default, so that a
 * command never changes production by accident.
 */
export async function runOperatorCommand({ usage, optionNames = [], execute }) {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: Object.fromEntries(
        ["project", ...optionNames].map((name) => [name, { type: "string" }])
      )
    });
    const { project: projectId, ...options } = values;
    if (!projectId || positionals.length !== 1) throw new Error(`Usage: ${usage}`);

    console.log(await execute(getFirestore(initializeApp({ projectId })), positionals[0], options));
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
