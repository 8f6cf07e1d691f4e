const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Returns the Metro configuration for an Expo project at `projectRoot` that renders this app. */
function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, "src/design/global.css"),
    inlineRem: 16,
    disableTypeScriptGeneration: true
  });
}

module.exports = { createMetroConfig };
