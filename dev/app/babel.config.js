module.exports = require("@shayyal/mobile/babel.config");
