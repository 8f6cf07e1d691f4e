const { createMetroConfig } = require("@shayyal/mobile/create-metro-config");

module.exports = createMetroConfig(__dirname);
