import { processColor } from "react-native";

import { TINT_CLASSES } from "@/components/tint-classes";
import { colors, gradients, mapColors } from "@/design/tokens";

const TEXT_TONES = [
  "primary",
  "secondary",
  "tertiary",
  "cyan",
  "lavender",
  "success",
  "warning",
  "danger"
];

/** Returns the [red, green, blue] of `layers`, which are listed from the bottom up. */
function blendLayers(layers) {
  return layers.reduce(
    (base, color) => {
      const argb = processColor(color);
      const alpha = (argb >>> 24) / 255;
      return [16, 8, 0].map(
        (shift, index) => ((argb >>> shift) & 255) * alpha + base[index] * (1 - alpha)
      );
    },
    [0, 0, 0]
  );
}

/** The relative luminance of WCAG 2. */
function getLuminance(layers) {
  const [red, green, blue] = blendLayers(layers)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, backgroundLayers) {
  const luminances = [getLuminance([textColor]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns the colour of a class such as `bg-cyan/10`. */
function getClassColor(className) {
  const [name, opacityPercent] = className.replace("bg-", "").split("/");
  return colors[name] + (opacityPercent ? Math.round(opacityPercent * 2.55).toString(16) : "");
}

const SURFACES = [
  [colors.raised],
  ...[...gradients.page, ...gradients.sheet].flatMap((base) => [
    [base],
    [base, colors.fill],
    ...gradients.card.map((card) => [base, card])
  ])
];

const getMinContrast = (textColor, surfaces) =>
  Math.min(...surfaces.map((layers) => getContrast(textColor, layers)));

test("the formula gives WCAG's 4.54 for #767676 on white", () => {
  expect(getContrast("#767676", ["#FFFFFF"])).toBeCloseTo(4.54);
});

test.each(TEXT_TONES)("%s text has a contrast of 4.5 on each surface", (tone) => {
  expect(getMinContrast(colors[tone], SURFACES)).toBeGreaterThanOrEqual(4.5);
});

test.each(Object.entries(TINT_CLASSES))(
  "%s text has a contrast of 4.5 on %s",
  (tone, className) => {
    const tintedSurfaces = SURFACES.map((layers) => [...layers, getClassColor(className)]);

    expect(getMinContrast(colors[tone], tintedSurfaces)).toBeGreaterThanOrEqual(4.5);
  }
);

test.each([
  ["a primary button", colors.background, gradients.action],
  ["a destructive button", colors.background, [colors.danger]],
  ["the user's own message", colors.secondary, [colors.indigo]],
  ["the map", mapColors.label, [mapColors.land, mapColors.water]]
])("text on %s has a contrast of 4.5", (_name, textColor, backgrounds) => {
  expect(
    getMinContrast(
      textColor,
      backgrounds.map((color) => [color])
    )
  ).toBeGreaterThanOrEqual(4.5);
});
