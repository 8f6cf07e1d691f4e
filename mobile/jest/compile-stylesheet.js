const { mkdir, readFile, writeFile } = require("node:fs/promises");
const path = require("node:path");

const INPUT_PATH = path.join(__dirname, "../src/design/global.css");
const OUTPUT_PATH = path.join(__dirname, "../../.cache/native-stylesheet.json");

/** Compiles the Tailwind classes to native styles, as Metro does, once before all tests. */
module.exports = async function compileStylesheet() {
  process.env.NATIVEWIND_OS = "native";
  const tailwind = require("tailwindcss")(require("../tailwind.config"));
  const source = await readFile(INPUT_PATH, "utf8");
  const { css } = await require("postcss")(tailwind).process(source, { from: INPUT_PATH });

  const { cssToReactNativeRuntime } = require("react-native-css-interop/css-to-rn");
  const options = { inlineRem: 16, ignorePropertyWarningRegex: ["^--tw-"] };
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(OUTPUT_PATH, JSON.stringify(cssToReactNativeRuntime(css, options)));
};
