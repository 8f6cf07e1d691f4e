module.exports = require("@shayyal/mobile/tailwind.config");
