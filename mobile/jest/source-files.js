import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

/** Returns the text of the JavaScript files under `directory` of the repository, without tests. */
export function readSource(directory) {
  const rootPath = path.join(__dirname, "../..", directory);
  return readdirSync(rootPath, { recursive: true })
    .filter((name) => /\.jsx?$/.test(name) && !name.includes("__tests__"))
    .map((name) => readFileSync(path.join(rootPath, name), "utf8"))
    .join("\n");
}

/** Returns the distinct values of the first group of `pattern` in `source`. */
export function findMatches(source, pattern) {
  return [...new Set([...source.matchAll(pattern)].map(([, value]) => value))];
}
