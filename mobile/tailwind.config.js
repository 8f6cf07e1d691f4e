const path = require("node:path");

const { colors, fonts, radii, sizes, typeScale } = require("./src/design/tokens");

const toPixels = (value) => `${value}px`;
const mapValues = (object, transform) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));

module.exports = {
  content: [path.join(__dirname, "src/**/*.{js,jsx}")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Each weight is its own font family, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: "transparent" },
    fontFamily: fonts,
    fontSize: mapValues(typeScale, (metrics) => metrics.map(toPixels)),
    extend: {
      borderRadius: mapValues(radii, toPixels),
      spacing: {
        target: toPixels(sizes.touchTarget),
        input: toPixels(sizes.input),
        button: toPixels(sizes.button)
      }
    }
  }
};
