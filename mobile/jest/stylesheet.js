// Metro compiles the Tailwind stylesheet. Jest loads this empty module for it.
module.exports = {};
