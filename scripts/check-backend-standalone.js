// A deploy uploads backend/ alone, where the workspace's hoisted packages and lockfile are missing.
import { cp, mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import { execa } from "execa";

const BACKEND_DIRECTORY = fileURLToPath(new URL("../backend", import.meta.url));
const EXCLUDED_NAME_PATTERN = /^(node_modules|__tests__|map-data.*|\..+)$/;

/** Returns a script that imports every module, since the entry defers some to their first use. */
async function createImportScript(sourceDirectory) {
  const relativePaths = await readdir(sourceDirectory, { recursive: true });
  return relativePaths
    .filter((relativePath) => relativePath.endsWith(".js"))
    .map((relativePath) => `import "${pathToFileURL(path.join(sourceDirectory, relativePath))}";`)
    .join("\n");
}

async function checkBackendCopy(directory) {
  const manifestPath = path.join(directory, "manifest.json");
  const runCommand = execa({
    cwd: directory,
    stderr: "inherit",
    env: {
      GCLOUD_PROJECT: "demo-standalone",
      METADATA_SERVER_DETECTION: "none",
      FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath
    }
  });

  await cp(BACKEND_DIRECTORY, directory, {
    recursive: true,
    filter: (sourcePath) => !EXCLUDED_NAME_PATTERN.test(path.basename(sourcePath))
  });
  await runCommand`npm install --omit=dev --no-audit --no-fund --prefer-offline --loglevel=error`;
  // The Firebase CLI discovers functions with this binary.
  await runCommand`npm exec --no -- firebase-functions`;
  const importScript = await createImportScript(path.join(directory, "src"));
  await runCommand({ input: importScript })`node --input-type=module`;

  const { endpoints } = JSON.parse(await readFile(manifestPath, "utf8"));
  const functionCount = Object.keys(endpoints).length;
  if (functionCount === 0) throw new Error("backend/index.js exports no function");
  console.log(`backend/ installs alone and exports ${functionCount} functions.`);
}

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "shayyal-backend-"));
try {
  await checkBackendCopy(temporaryDirectory);
} finally {
  await rm(temporaryDirectory, { recursive: true, force: true });
}
