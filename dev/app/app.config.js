const { expo } = require("@shayyal/mobile/app.json");

const { version, orientation, userInterfaceStyle, backgroundColor } = expo;

module.exports = {
  name: "Shayyal Dev",
  slug: "shayyal-dev",
  scheme: "shayyal-dev",
  platforms: ["ios", "android", "web"],
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  extra: { router: { sitemap: false } }
};
